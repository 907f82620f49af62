import {
  isEmployed,
  spellsOf,
  type Employment,
} from '../../../contract/employment.ts';
import {halvesTaken, sumDays} from '../../../contract/leave-count.ts';
import type {MonthOverview, MonthScope} from '../../../contract/month-end.ts';
import type {MemberReading} from '../../platform/context.ts';
import type {LeaveLine, MonthLines} from '../../schema/tables/month-end.ts';
import {withDayTypes} from '../overtime/day-types.ts';
import {
  approvedLeaveIn,
  approvedOvertimeIn,
  linesAsSent,
  pendingIn,
  peopleIn,
  type ApprovedLeave,
} from './month-end.queries.ts';

function hasLeftBy(person: Employment, date: string): boolean {
  return (
    !isEmployed(person, date) &&
    spellsOf(person).some(({leaving_date}) => (leaving_date ?? date) < date)
  );
}

function leaveLine(row: ApprovedLeave, period: string): LeaveLine {
  const {membership_id, leave_type_id, start, from_time, to_time} = row;
  const counted = row.breakdown.filter(({date}) => !hasLeftBy(row, date));
  return {
    membership_id,
    leave_type_id,
    start,
    end: counted.at(-1)?.date ?? row.end,
    from_time,
    to_time,
    days: sumDays(counted),
    dates: counted
      .filter(({date}) => date.startsWith(period))
      .map(({date, days, minutes = 0}) => ({
        date,
        days,
        calendar_days: from_time ? 0 : halvesTaken(row, date).length / 2,
        minutes,
      })),
  };
}

/** What stands approved for a month today, without leave after a leaving date. */
export async function presentLines(
  context: MemberReading,
  period: string,
): Promise<MonthLines> {
  const leave = await approvedLeaveIn(context, period);
  const overtime = await approvedOvertimeIn(context, period);
  return {
    leave: leave
      .map(row => leaveLine(row, period))
      .filter(line => line.dates.length > 0),
    overtime: await withDayTypes(context, overtime),
  };
}

/** A month that was sent stays as it was, because its changes go into the next. */
export async function linesOf(
  context: MemberReading,
  period: string,
): Promise<MonthLines> {
  return (await linesAsSent(context, period)) ?? presentLines(context, period);
}

export function sumOf<Item>(
  items: Item[],
  amount: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + amount(item), 0);
}

/** Tells the lines of those who pass the filter from the rest. */
export async function scopeTest(
  context: MemberReading,
  scope: MonthScope,
): Promise<(line: {membership_id: string}) => boolean> {
  const ids = new Set((await peopleIn(context, scope)).map(({id}) => id));
  return line => ids.has(line.membership_id);
}

export async function showOverview(
  context: MemberReading,
  scope: MonthScope,
): Promise<MonthOverview> {
  const {leave, overtime} = await linesOf(context, scope.period);
  const inScope = await scopeTest(context, scope);
  return {
    leave_days: sumOf(leave.filter(inScope), line => sumDays(line.dates)),
    overtime_minutes: sumOf(overtime.filter(inScope), line => line.minutes),
    pending: (await pendingIn(context, scope)).length,
  };
}
