import type {MemberReading, Reading, Writing} from '../../platform/context.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {invalidField} from '../../platform/http/refusal.ts';
import type {LeaveTypeRow} from '../../schema/tables/leave.ts';

const findTypes = prepared((db, param: Params<{org_id: string}>) =>
  db
    .selectFrom('leave_types')
    .selectAll()
    .where('org_id', '=', param('org_id'))
    .orderBy('id'),
);

/** Oldest first, which puts annual leave first. Retired ones are included. */
export function loadLeaveTypes(
  {db}: Reading,
  org_id: string,
): Promise<LeaveTypeRow[]> {
  return findTypes(db, {org_id});
}

const findType = prepared((db, param: Params<{org_id: string; id: string}>) =>
  db
    .selectFrom('leave_types')
    .selectAll()
    .where('org_id', '=', param('org_id'))
    .where('id', '=', param('id')),
);

/** The type in use that an input's `leave_type_id` names. */
export async function chosenType(
  {db, caller}: MemberReading,
  id: string,
): Promise<LeaveTypeRow> {
  const [type] = await findType(db, {org_id: caller.org_id, id});
  if (!type?.active) {
    throw invalidField('leave_type_id', {
      en: 'This leave type is not in use in this organisation.',
      tr: 'Bu izin türü bu kurumda kullanılmıyor.',
    });
  }
  return type;
}

export async function storeType(
  {db}: Writing,
  type: LeaveTypeRow,
): Promise<void> {
  await db
    .insertInto('leave_types')
    .values(type)
    .onConflict(conflict => conflict.column('id').doUpdateSet(type))
    .execute();
}

export async function hasOffer({db}: Reading, orgId: string): Promise<boolean> {
  const rows = await db
    .selectFrom('leave_terms_offers')
    .select('org_id')
    .where('org_id', '=', orgId)
    .execute();
  return rows.length > 0;
}

export async function closeOffer({db}: Writing, orgId: string): Promise<void> {
  await db
    .deleteFrom('leave_terms_offers')
    .where('org_id', '=', orgId)
    .execute();
}
