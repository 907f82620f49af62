import {
  addDays,
  addMonths,
  monthBounds,
  weekdayOf,
} from '../../../contract/dates.ts';
import type {LoggedPeriod} from '../../../contract/projects.ts';

export const periodNames = ['thisWeek', 'thisMonth', 'lastMonth'] as const;

export type PeriodName = (typeof periodNames)[number];

export function periodOf(name: PeriodName, today: string): LoggedPeriod {
  if (name === 'thisWeek') {
    const monday = addDays(today, 1 - weekdayOf(today));
    return {from: monday, to: addDays(monday, 6)};
  }
  const day = addMonths(today, name === 'lastMonth' ? -1 : 0);
  const {start, end} = monthBounds(day.slice(0, 7));
  return {from: start, to: end};
}
