import {
  addDays,
  addMonths,
  daysBetween,
  monthBounds,
  weekdayOf,
  yearOf,
} from '../../../../contract/dates.ts';
import {date} from '../../../../contract/fields.ts';
import type {Found} from '../note.ts';

export interface Calendar {
  today: string;
  /** Whether the organisation's country writes 3 April as 03/04. */
  dayFirst: boolean;
  isWorkingDay(date: string): boolean;
}

export interface DatePhrase {
  /** For folded text: lower case, with no Turkish marks. */
  pattern: string;
  /** Nothing when the words name no single date. */
  dateOf(calendar: Calendar, parts: Found['parts']): string | undefined;
}

export const [friday, saturday] = [5, 6];

/** How far ahead working days are counted, and so holidays must be known. */
export const workingDaysReach = 366;

// "5 January" on the 6th is yesterday, and not a deadline a year away.
const recentPastDays = 60;

export function coming(today: string, weekday: number): string {
  return addDays(today, (weekday - weekdayOf(today) + 7) % 7);
}

export function inWeek(
  today: string,
  weeksAhead: number,
  weekday: number,
): string {
  return addDays(today, 7 * weeksAhead - weekdayOf(today) + weekday);
}

export function endOfMonth(today: string, monthsAhead: number): string {
  return monthBounds(addMonths(today, monthsAhead).slice(0, 7)).end;
}

function validDate(...parts: (number | string)[]): string | undefined {
  return date.safeParse(
    parts.map(part => String(part).padStart(2, '0')).join('-'),
  ).data;
}

export function dayInMonth(
  today: string,
  monthsAhead: number,
  day: number,
): string | undefined {
  return validDate(addMonths(today, monthsAhead).slice(0, 7), day);
}

/** "The 15th" is this month's until it has passed. */
export function comingDayOfMonth(
  today: string,
  day: number,
): string | undefined {
  return dayInMonth(today, day < Number(today.slice(8)) ? 1 : 0, day);
}

export function calendarDate(
  today: string,
  day: number,
  month: number,
  year?: number,
): string | undefined {
  return year
    ? validDate(year, month, day)
    : [-1, 0, 1]
        .map(offset => validDate(yearOf(today) + offset, month, day))
        .find(each => each && daysBetween(each, today) <= recentPastDays);
}

/** "Wednesday 22 January" says two things when that date is a Sunday. */
export function ifOnWeekday(
  day: string | undefined,
  weekday: number | undefined,
): string | undefined {
  return day && (!weekday || weekdayOf(day) === weekday) ? day : undefined;
}

export function afterWorkingDays(
  {today, isWorkingDay}: Calendar,
  count: number,
): string | undefined {
  return Array.from({length: workingDaysReach}, (_, index) =>
    addDays(today, index + 1),
  ).filter(isWorkingDay)[count - 1];
}

/** The place of a word, from 1, in a list of its spellings such as "ocak|ocag". */
export function placeIn(names: string[], word = ''): number {
  return names.findIndex(spellings => spellings.split('|').includes(word)) + 1;
}
