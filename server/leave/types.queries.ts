import type {MemberReading, Reading} from '../context.ts';
import {prepared} from '../db/prepared.ts';
import {invalidField} from '../http/refusal.ts';
import type {LeaveTypeRow} from './leave.tables.ts';

const findTypes = prepared((db, {org_id}: {org_id: string}) =>
  db
    .selectFrom('leave_types')
    .selectAll()
    .where('org_id', '=', org_id)
    .orderBy('id'),
);

/** Oldest first, which puts annual leave first. Retired ones are included. */
export function loadLeaveTypes(
  {db}: Reading,
  org_id: string,
): Promise<LeaveTypeRow[]> {
  return findTypes(db, {org_id});
}

/** The type in use that an input's `leave_type_id` names. */
export async function chosenType(
  context: MemberReading,
  id: string,
): Promise<LeaveTypeRow> {
  const types = await loadLeaveTypes(context, context.caller.org_id);
  const type = types.find(candidate => candidate.id === id);
  if (!type?.active) {
    throw invalidField('leave_type_id', {
      en: 'This leave type is not in use in this organisation.',
      tr: 'Bu izin türü bu kurumda kullanılmıyor.',
    });
  }
  return type;
}
