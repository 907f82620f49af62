import {monthBounds} from '../../../contract/dates.ts';
import type {Employment} from '../../../contract/employment.ts';
import type {MonthScope, PendingRequest} from '../../../contract/month-end.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {paramsOf} from '../../platform/db/prepared.ts';
import type {Tables} from '../../platform/db/tables.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {SentMonthRow} from '../../schema/tables/month-end.ts';
import {periodOf, touches} from '../leave/leave-filters.ts';
import {worksIn} from '../members/workplace.queries.ts';

const personColumns = [
  'id',
  'staff_no',
  'display_name',
  'national_id',
  'site',
  'active',
  'work_days',
  'hire_date',
  'leaving_date',
  'earlier_spells',
] as const;

export type Person = Pick<MemberRow, (typeof personColumns)[number]> & {
  department: string | null;
};

/** In name order, with those who have left: they may still be owed pay. */
export function peopleIn(
  {db, caller}: MemberReading,
  scope: MonthScope,
): Promise<Person[]> {
  return db
    .selectFrom('memberships as m')
    .leftJoin('departments as d', 'd.id', 'm.department_id')
    .select(personColumns.map(column => `m.${column}` as const))
    .select('d.name as department')
    .where('m.org_id', '=', caller.org_id)
    .where(worksIn('m', scope))
    .orderBy('m.sort_name')
    .orderBy('m.id')
    .execute();
}

const leaveColumns = [
  'membership_id',
  'leave_type_id',
  'start',
  'end',
  'half',
  'from_noon',
  'from_time',
  'to_time',
  'covered_by',
  'breakdown',
] as const;

export type ApprovedLeave = Pick<LeaveRow, (typeof leaveColumns)[number]> &
  Employment;

export function approvedLeaveIn(
  {db, caller}: MemberReading,
  period: string,
): Promise<ApprovedLeave[]> {
  const {start, end} = monthBounds(period);
  return db
    .selectFrom('leave_requests as r')
    .innerJoin('memberships as m', 'm.id', 'r.membership_id')
    .select(leaveColumns.map(column => `r.${column}` as const))
    .select(['m.hire_date', 'm.leaving_date', 'm.earlier_spells'])
    .where('r.org_id', '=', caller.org_id)
    .where('r.status', '=', 'approved')
    .where(touches(paramsOf(periodOf(start, end))))
    .orderBy('r.start')
    .orderBy('r.from_time')
    .execute();
}

const overtimeColumns = [
  'membership_id',
  'date',
  'start',
  'end',
  'ends_next_day',
  'minutes',
  'reason',
  'work_days',
] as const;

export function approvedOvertimeIn(
  {db, caller}: MemberReading,
  period: string,
): Promise<
  Pick<Tables['overtime_entries'], (typeof overtimeColumns)[number]>[]
> {
  const {start, end} = monthBounds(period);
  return db
    .selectFrom('overtime_entries')
    .select(overtimeColumns)
    .where('org_id', '=', caller.org_id)
    .where('status', '=', 'approved')
    .where(eb => eb.between('date', start, end))
    .orderBy('date')
    .orderBy('start')
    .execute();
}

/** Earliest first. */
export async function pendingIn(
  {db, caller}: MemberReading,
  scope: MonthScope,
): Promise<PendingRequest[]> {
  const {start, end} = monthBounds(scope.period);
  const leave = await db
    .selectFrom('leave_requests as r')
    .innerJoin('memberships as m', 'm.id', 'r.membership_id')
    .select(['r.id', 'r.membership_id', 'r.start', 'r.end'])
    .where('r.org_id', '=', caller.org_id)
    .where('r.status', '=', 'pending')
    .where(touches(paramsOf(periodOf(start, end))))
    .where(worksIn('m', scope))
    .execute();
  const overtime = await db
    .selectFrom('overtime_entries as r')
    .innerJoin('memberships as m', 'm.id', 'r.membership_id')
    .select(['r.id', 'r.membership_id', 'r.date as start', 'r.date as end'])
    .where('r.org_id', '=', caller.org_id)
    .where('r.status', '=', 'pending')
    .where(eb => eb.between('r.date', start, end))
    .where(worksIn('m', scope))
    .execute();
  return [
    ...leave.map(row => ({...row, type: 'leave' as const})),
    ...overtime.map(row => ({...row, type: 'overtime' as const})),
  ].sort((a, b) => a.start.localeCompare(b.start));
}

export type SentMonth = Omit<SentMonthRow, 'org_id' | 'lines'>;

/** Oldest first. */
export function sentMonths({db, caller}: MemberReading): Promise<SentMonth[]> {
  return db
    .selectFrom('sent_months')
    .select(['period', 'sent_at', 'sent_by', 'corrections'])
    .where('org_id', '=', caller.org_id)
    .orderBy('period')
    .execute();
}

export async function linesAsSent(
  {db, caller}: MemberReading,
  period: string,
): Promise<SentMonthRow['lines'] | undefined> {
  const row = await db
    .selectFrom('sent_months')
    .select('lines')
    .where(eb => eb.and({org_id: caller.org_id, period}))
    .executeTakeFirst();
  return row?.lines;
}

export function insertSentMonth(
  {db}: MemberWriting,
  row: SentMonthRow,
): Promise<void> {
  return insertRows(db, 'sent_months', [row]);
}

export async function deleteSentMonth(
  {db, caller}: MemberWriting,
  period: string,
): Promise<void> {
  await db
    .deleteFrom('sent_months')
    .where(eb => eb.and({org_id: caller.org_id, period}))
    .execute();
}
