import type {CollectiveLeave} from '../../../contract/collective-leave.ts';
import type {WorkplaceFilter} from '../../../contract/departments.ts';
import type {Page, Paging} from '../../../contract/fields.ts';
import type {
  MemberReading,
  MemberWriting,
  Writing,
} from '../../platform/context.ts';
import {paged} from '../../platform/db/paging.ts';
import {paramsOf} from '../../platform/db/prepared.ts';
import type {LeaveRow, LeaveTables} from '../../schema/tables/leave.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {worksIn} from '../members/workplace.queries.ts';
import {periodOf, touches} from './leave-filters.ts';
import {liveStatuses} from './requests.queries.ts';

const staffColumns = [
  'id',
  'display_name',
  'work_days',
  'days_vary',
  'hire_date',
  'leaving_date',
  'earlier_spells',
  'active',
] as const;

export type Worker = Pick<MemberRow, (typeof staffColumns)[number]>;

export function peopleAt(
  {db, caller}: MemberReading,
  workplace: WorkplaceFilter,
): Promise<Worker[]> {
  return db
    .selectFrom('memberships as m')
    .select(staffColumns)
    .where('org_id', '=', caller.org_id)
    .where(worksIn('m', workplace))
    .orderBy('sort_name')
    .execute();
}

const spanColumns = [
  'membership_id',
  'start',
  'end',
  'half',
  'from_noon',
  'from_time',
  'to_time',
] as const;

/** Everyone's pending and approved leave that touches the dates. */
export function leaveDuring(
  {db, caller}: MemberReading,
  {start, end}: {start: string; end: string},
): Promise<Pick<LeaveRow, (typeof spanColumns)[number]>[]> {
  return db
    .selectFrom('leave_requests as r')
    .select(spanColumns)
    .where('org_id', '=', caller.org_id)
    .where('status', 'in', liveStatuses)
    .where(touches(paramsOf(periodOf(start, end))))
    .execute();
}

export function listCollectiveLeave(
  {db, caller}: MemberReading,
  paging: Paging,
): Promise<Page<CollectiveLeave>> {
  const query = db
    .selectFrom('collective_leaves as c')
    .innerJoin('leave_types as t', 't.id', 'c.leave_type_id')
    .select([
      'c.id',
      'c.leave_type_id',
      't.names as type_names',
      'c.start',
      'c.end',
      'c.note',
    ])
    .select(['c.people', 'c.created_by', 'c.created_at', 'c.undone_at'])
    .where('c.org_id', '=', caller.org_id);
  return paged(query, paging, ['c.id'], 'desc');
}

export function findCollectiveLeave(
  {db, caller}: MemberReading,
  id: string,
): Promise<LeaveTables['collective_leaves'] | undefined> {
  return db
    .selectFrom('collective_leaves')
    .selectAll()
    .where(eb => eb.and({org_id: caller.org_id, id}))
    .executeTakeFirst();
}

export async function markUndone(
  {db, now}: MemberWriting,
  id: string,
): Promise<void> {
  await db
    .updateTable('collective_leaves')
    .set({undone_at: now.toISOString()})
    .where('id', '=', id)
    .execute();
}

export function standingRequestsOf(
  {db}: MemberReading,
  collective_id: string,
): Promise<LeaveRow[]> {
  return db
    .selectFrom('leave_requests')
    .selectAll()
    .where(eb => eb.and({collective_id, status: 'approved'}))
    .execute();
}

/** Writes the status and the changes of a batch of stored requests, in one statement. */
export async function writeCancelled(
  {db}: Writing,
  rows: LeaveRow[],
): Promise<void> {
  await db
    .insertInto('leave_requests')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(eb => ({
        status: eb.ref('excluded.status'),
        changes: eb.ref('excluded.changes'),
      })),
    )
    .execute();
}
