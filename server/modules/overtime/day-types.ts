import {addDays} from '../../../contract/dates.ts';
import {workCalendar} from '../../../contract/leave-count.ts';
import {
  splitByDayType,
  type MinutesByDayType,
  type Shift,
} from '../../../contract/overtime.ts';
import type {MemberReading} from '../../platform/context.ts';
import {holidaysBetween} from '../holidays/holidays.queries.ts';

type WithDayTypes<Entry> = Omit<Entry, 'work_days'> & {
  minutes_by_day_type: MinutesByDayType;
};

/** Splits entries by the week that each was entered under, and by the holidays as they stand. */
export async function withDayTypes<Entry extends Shift & {work_days: number[]}>(
  context: MemberReading,
  entries: Entry[],
): Promise<WithDayTypes<Entry>[]> {
  const dates = entries.map(({date}) => date).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) {
    return [];
  }
  const holidays = await holidaysBetween(
    context,
    context.caller.org_id,
    first,
    addDays(last, 1),
  );
  return entries.map(entry => {
    const {work_days, ...shown} = entry;
    const calendar = workCalendar(work_days, holidays);
    return {...shown, minutes_by_day_type: splitByDayType(entry, calendar)};
  });
}
