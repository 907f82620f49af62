import {addDays, addMonths} from '../../contract/dates.ts';
import {sumDays} from '../../contract/leave-count.ts';
import type {Reading} from '../context.ts';

export interface MonthTotal {
  membership_id: string;
  leave_type_id: string;
  days: number;
}

export function monthRange(period: string): {from: string; to: string} {
  const from = `${period}-01`;
  return {from, to: addDays(addMonths(from, 1), -1)};
}

/** The approved leave days that fall in a month (YYYY-MM), by person and type. */
export async function leaveDaysInMonth(
  {db}: Reading,
  orgId: string,
  period: string,
): Promise<MonthTotal[]> {
  const {from, to} = monthRange(period);
  const requests = await db
    .selectFrom('leave_requests')
    .select(['membership_id', 'leave_type_id', 'breakdown'])
    .where('org_id', '=', orgId)
    .where('status', '=', 'approved')
    .where('end', '>=', from)
    .where('start', '<=', to)
    .execute();
  const totals = new Map<string, MonthTotal>();
  for (const {breakdown, ...whose} of requests) {
    const key = `${whose.membership_id} ${whose.leave_type_id}`;
    const days = sumDays(breakdown.filter(day => day.date.startsWith(period)));
    totals.set(key, {...whose, days: days + (totals.get(key)?.days ?? 0)});
  }
  return [...totals.values()].filter(({days}) => days > 0);
}
