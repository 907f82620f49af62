import type {Found} from '../note.ts';
import {calendarDate, type Calendar, type DatePhrase} from './calendar.ts';

function asWritten(
  {today}: Calendar,
  {day, month, year}: Found['parts'],
): string | undefined {
  return calendarDate(today, Number(day), Number(month), Number(year));
}

function slashed(
  calendar: Calendar,
  {first, second, year}: Found['parts'],
): string | undefined {
  const dayFirst = asWritten(calendar, {day: first, month: second, year});
  const monthFirst = asWritten(calendar, {day: second, month: first, year});
  const couldBeEither =
    Number(first) <= 12 &&
    Number(second) <= 12 &&
    Number(first) !== Number(second);
  return couldBeEither && !calendar.dayFirst
    ? undefined
    : (dayFirst ?? monthFirst);
}

/** With no year, "2.10" is a version and "3/4" a pipe, unless a word makes it a date. */
function saidAsDate(pattern: string): string {
  return `(?=(?<=(?:by|on|until|till|before|due|gec) )|[\\d./]+(?:'| tarih))${pattern}`;
}

export const numericDates: DatePhrase[] = [
  {
    pattern: '(?<year>20\\d\\d)[-/](?<month>\\d\\d)[-/](?<day>\\d\\d)',
    dateOf: asWritten,
  },
  {
    pattern: '(?<day>\\d{1,2})\\.(?<month>\\d{1,2})\\.(?<year>20\\d\\d)',
    dateOf: asWritten,
  },
  {
    pattern: '(?<first>\\d{1,2})[/-](?<second>\\d{1,2})[/-](?<year>20\\d\\d)',
    dateOf: slashed,
  },
  {
    pattern: saidAsDate('(?<first>\\d{1,2})/(?<second>\\d{1,2})'),
    dateOf: slashed,
  },
  {
    pattern: `(?<!saat )${saidAsDate('(?<day>\\d{1,2})\\.(?<month>0[1-9]|1[0-2])')}`,
    // 14.05 and 9.10 are as likely to be times of day.
    dateOf: (calendar, parts) =>
      Number(parts.day) < 24 && Number(parts.month) % 5 === 0
        ? undefined
        : asWritten(calendar, parts),
  },
];
