import {addDays} from '../../../contract/dates.ts';
import type {Shift} from '../../../contract/overtime.ts';
import {requestReader} from '../approvals/request-lists.ts';
import type {MemberReading, Writing} from '../../platform/context.ts';
import type {Tables} from '../../platform/db/tables.ts';

const liveStatuses = ['pending', 'approved'] as const;

export const {list: listEntries, load: loadEntry} = requestReader(
  {type: 'overtime', table: 'overtime_entries', start: 'date'},
  db =>
    db
      .selectFrom('overtime_entries as r')
      .select(['id', 'membership_id', 'status', 'created_at', 'cancellation'])
      .select(['date', 'start', 'end', 'ends_next_day', 'minutes', 'reason'])
      .select(['filed_by', 'work_days']),
);

/** The member's pending and approved entries that could touch one on that date. */
export function shiftsAround(
  {db, caller}: MemberReading,
  memberId: string,
  date: string,
): Promise<Shift[]> {
  return db
    .selectFrom('overtime_entries')
    .select(['date', 'start', 'end', 'ends_next_day'])
    .where('org_id', '=', caller.org_id)
    .where('membership_id', '=', memberId)
    .where(eb => eb.between('date', addDays(date, -1), addDays(date, 1)))
    .where('status', 'in', liveStatuses)
    .execute();
}

export async function minutesInYear(
  {db, caller}: MemberReading,
  memberId: string,
  year: number,
): Promise<number> {
  const row = await db
    .selectFrom('overtime_entries')
    .select(eb => eb.fn.sum<number | null>('minutes').as('minutes'))
    .where('org_id', '=', caller.org_id)
    .where('membership_id', '=', memberId)
    .where(eb => eb.between('date', `${year}-01-01`, `${year}-12-31`))
    .where('status', 'in', liveStatuses)
    .executeTakeFirst();
  return row?.minutes ?? 0;
}

export async function insertEntry(
  {db}: Writing,
  row: Tables['overtime_entries'],
): Promise<void> {
  await db.insertInto('overtime_entries').values(row).execute();
}
