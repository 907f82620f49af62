import {sql} from 'kysely';
import type {Reading, Writing} from '../../platform/context.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import type {
  CancellationRow,
  HandOverRow,
} from '../../schema/tables/leaving.ts';
import type {Leavers, LeavingMember} from '../members/leaving-hook.ts';

/** Without `ids`, everyone who has a leaving date. `date` takes the place of their own. */
export function leaversIn(
  {db}: Reading,
  orgId: string,
  {ids, date}: {ids?: string[]; date?: string} = {},
): Leavers {
  const leavingDate = date
    ? sql<string>`cast(${date} as varchar)`
    : sql<string>`leaving_date`;
  return db
    .selectFrom('memberships')
    .select(['id', leavingDate.as('leaving_date')])
    .where('org_id', '=', orgId)
    .where(eb => (ids ? eb('id', 'in', ids) : eb('leaving_date', '>', '')))
    .as('leaver');
}

export function everyLeaver(
  {db}: Reading,
  orgId: string,
): Promise<
  Pick<LeavingMember, 'id' | 'display_name' | 'active' | 'leaving_date'>[]
> {
  return db
    .selectFrom('memberships')
    .select(['id', 'display_name', 'active', 'leaving_date'])
    .where('org_id', '=', orgId)
    .where('leaving_date', 'is not', null)
    .$narrowType<{leaving_date: string}>()
    .orderBy('leaving_date', 'desc')
    .orderBy('sort_name')
    .execute();
}

/** Latest first, which is the order to undo them in. */
export function cancellationsOf(
  {db}: Reading,
  memberIds: string[],
): Promise<CancellationRow[]> {
  return db
    .selectFrom('leaving_cancellations')
    .selectAll()
    .where('membership_id', 'in', memberIds)
    .orderBy('id', 'desc')
    .execute();
}

export function addCancellations(
  {db}: Writing,
  rows: CancellationRow[],
): Promise<void> {
  return insertRows(db, 'leaving_cancellations', rows);
}

export async function forgetCancellation(
  {db}: Writing,
  id: string,
): Promise<void> {
  await db.deleteFrom('leaving_cancellations').where('id', '=', id).execute();
}

export function handOversOf(
  {db}: Reading,
  memberIds: string[],
): Promise<HandOverRow[]> {
  return db
    .selectFrom('hand_overs')
    .selectAll()
    .where('membership_id', 'in', memberIds)
    .execute();
}

export async function writeHandOver(
  {db}: Writing,
  row: HandOverRow,
): Promise<void> {
  await db
    .insertInto('hand_overs')
    .values(row)
    .onConflict(conflict => conflict.column('membership_id').doUpdateSet(row))
    .execute();
}

export async function dropHandOver(
  {db}: Writing,
  memberId: string,
): Promise<void> {
  await db
    .deleteFrom('hand_overs')
    .where('membership_id', '=', memberId)
    .execute();
}
