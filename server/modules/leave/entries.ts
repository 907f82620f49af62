import {yearOf} from '../../../contract/dates.ts';
import {chargesOf, type CountedDay} from '../../../contract/leave-count.ts';
import type {Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {newId} from '../../platform/db/ids.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import type {EntryRow, LeaveRow} from '../../schema/tables/leave.ts';
import type {MemberRow} from '../../schema/tables/members.ts';

type NewEntry = Omit<EntryRow, 'id'>;

export async function addEntries(
  {db}: Writing,
  entries: NewEntry[],
): Promise<void> {
  await insertRows(
    db,
    'leave_entries',
    entries.map(entry => ({...entry, id: newId()})),
  );
}

/** One ledger line for each year in which a request's count differs from `before`. */
export function entriesFor(
  request: LeaveRow,
  before: CountedDay[],
  after: CountedDay[],
  line: Pick<EntryRow, 'kind'> & Partial<Pick<EntryRow, 'reason' | 'actor_id'>>,
): NewEntry[] {
  const byDate = new Map(chargesOf(before).map(({date, days}) => [date, days]));
  for (const {date, days} of chargesOf(after)) {
    byDate.set(date, (byDate.get(date) ?? 0) - days);
  }
  const {id: request_id, org_id, membership_id, leave_type_id} = request;
  const shared = {org_id, membership_id, leave_type_id, request_id};
  const byYear = new Map<number, NewEntry>();
  for (const [date, days] of [...byDate].filter(([, change]) => change !== 0)) {
    const year = yearOf(date);
    const entry = byYear.get(year) ?? {
      ...shared,
      reason: null,
      actor_id: null,
      ...line,
      year,
      date,
      days: 0,
    };
    byYear.set(year, {...entry, days: entry.days + days});
  }
  return [...byYear.values()].filter(({days}) => days !== 0);
}

/** Reserves a pending request's days in the balance. */
export function pendingEntries(request: LeaveRow): NewEntry[] {
  return entriesFor(request, [], request.breakdown, {kind: 'pending'});
}

export async function releasePending(
  {db}: Writing,
  requestIds: string[],
): Promise<void> {
  for (const batch of batches(requestIds)) {
    await db
      .deleteFrom('leave_entries')
      .where('request_id', 'in', batch)
      .where('kind', '=', 'pending')
      .execute();
  }
}

const takePending = prepared((db, param: Params<{id: string}>) =>
  db
    .updateTable('leave_entries')
    .set({kind: 'taken'})
    .where('request_id', '=', param('id'))
    .where('kind', '=', 'pending'),
);

export async function markTaken({db}: Writing, id: string): Promise<void> {
  await takePending(db, {id});
}

/** Of the current spell, whichever leaving date it was entered under. */
export async function removePayOut(
  {db}: Writing,
  {org_id, id, hire_date}: Pick<MemberRow, 'org_id' | 'id' | 'hire_date'>,
): Promise<void> {
  await db
    .deleteFrom('leave_entries')
    .where(eb => eb.and({org_id, membership_id: id, kind: 'paid_out'}))
    .where('date', '>=', hire_date ?? '')
    .execute();
}
