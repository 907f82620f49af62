import {
  addDays,
  addMonths,
  daysBetween,
  weekdayOf,
  yearOf,
} from '../../../contract/dates.ts';
import {date} from '../../../contract/fields.ts';
import type {Language} from '../../../contract/language.ts';
import type {Found} from './note.ts';

// Patterns are written for folded text: lower case, with no Turkish marks.

const weekdays = [
  'pazartesi|monday',
  'sali|tuesday',
  'carsamba|wednesday',
  'persembe|thursday',
  'cuma|friday',
  'cumartesi|saturday',
  'pazar|sunday',
];

const months = [
  'ocak|ocag|january|jan',
  'subat|february|feb',
  'mart|march|mar',
  'nisan|april|apr',
  'mayis|may',
  'haziran|june|jun',
  'temmuz|july|jul',
  'agustos|august|aug',
  'eylul|september|sept|sep',
  'ekim|october|oct',
  'kasim|november|nov',
  'aralik|aralig|december|dec',
];

const numbers = [
  'bir|one|an|a',
  'iki|two|a couple of',
  'uc|three',
  'dort|four',
  'bes|five',
  'alti|six',
  'yedi|seven',
  'sekiz|eight',
  'dokuz|nine',
  'on|ten',
];

const weekday = `(?<weekday>${weekdays.join('|')})`;
const month = `(?<month>${months.join('|')})`;
const count = `(?<count>\\d{1,3}|on bes|${numbers.join('|')})`;
const day = '(?<day>\\d{1,2})(?:st|nd|rd|th)?';
const year = '(?:,? (?<year>20\\d\\d))?';
const nextWeek = 'haftaya|(?:gelecek|onumuzdeki) hafta|next week';

const [friday, saturday] = [5, 6];

// "5 January" on the 6th is yesterday, and not a deadline a year away.
const recentPastDays = 60;

function placeIn(names: string[], word = ''): number {
  return (
    names.findIndex(spellings =>
      spellings.split('|').includes(word.replace(/ +/g, ' ')),
    ) + 1
  );
}

function countOf(word = ''): number {
  return Number(word) || placeIn(numbers, word) || 15;
}

function coming(today: string, wanted: number): string {
  return addDays(today, (wanted - weekdayOf(today) + 7) % 7);
}

function inNextWeek(today: string, wanted: number): string {
  return addDays(today, 7 - weekdayOf(today) + wanted);
}

function calendarDate(
  today: string,
  parts: Found['parts'],
): string | undefined {
  const monthNumber = Number(parts.month) || placeIn(months, parts.month);
  const inYear = (number: number | string): string | undefined =>
    date.safeParse(
      [number, monthNumber, parts.day]
        .map(part => String(part).padStart(2, '0'))
        .join('-'),
    ).data;
  if (parts.year) {
    return inYear(parts.year);
  }
  return [-1, 0, 1]
    .map(offset => inYear(yearOf(today) + offset))
    .find(
      candidate => candidate && daysBetween(candidate, today) <= recentPastDays,
    );
}

function later(
  today: string,
  {count: word, unit = ''}: Found['parts'],
): string {
  const amount = countOf(word);
  return /^(ay|month)/.test(unit)
    ? addMonths(today, amount)
    : addDays(today, amount * (/^(hafta|week)/.test(unit) ? 7 : 1));
}

export interface DatePhrase {
  pattern: string;
  dateOf(
    today: string,
    parts: Found['parts'],
    language: Language,
  ): string | undefined;
}

/** The more specific first: a later phrase does not get words that are taken. */
export const datePhrases: DatePhrase[] = [
  {
    pattern: '(?<year>20\\d\\d)-(?<month>\\d\\d)-(?<day>\\d\\d)',
    dateOf: calendarDate,
  },
  {
    pattern: '(?<day>\\d{1,2})\\.(?<month>\\d{1,2})\\.(?<year>20\\d\\d)',
    dateOf: calendarDate,
  },
  {
    pattern: '(?<day>\\d{1,2})/(?<month>\\d{1,2})/(?<year>20\\d\\d)',
    // In English, 03/04 could be either month.
    dateOf: (today, parts, language) =>
      language === 'tr' || Number(parts.day) > 12
        ? calendarDate(today, parts)
        : undefined,
  },
  // "Pump 5 may leak" names no date.
  {
    pattern: `(?:the )?${day}(?: of)? (?!may [a-z])${month}${year}`,
    dateOf: calendarDate,
  },
  {pattern: `${month} (?:the )?${day}${year}`, dateOf: calendarDate},
  {
    pattern: `${count} (?<unit>gun|hafta|ay) (?:sonra(?:s[iu]n?)?|icinde|icerisinde)`,
    dateOf: later,
  },
  {pattern: `(?:in|within) ${count} (?<unit>day|week|month)s?`, dateOf: later},
  {
    pattern: `(?:${nextWeek}(?: on)?|next) ${weekday}`,
    dateOf: (today, parts) =>
      inNextWeek(today, placeIn(weekdays, parts.weekday)),
  },
  {
    pattern: `${weekday} next week`,
    dateOf: (today, parts) =>
      inNextWeek(today, placeIn(weekdays, parts.weekday)),
  },
  {
    // Alone, "pazar" is also a market and "Cuma" a name.
    pattern: `(?:(?:bu|this) |(?!pazar(?!tesi)(?!'?a? (?:gun|kadar|sabah|aksam))|cuma (?:bey|usta|abi)))${weekday}`,
    dateOf: (today, parts) => coming(today, placeIn(weekdays, parts.weekday)),
  },
  {
    pattern: 'obur gun|yarindan sonra|(?:the )?day after tomorrow',
    dateOf: today => addDays(today, 2),
  },
  {pattern: 'yarin|tomorrow', dateOf: today => addDays(today, 1)},
  {
    pattern:
      'bugun|bu gun|bu (?:sabah|aksam|gece)|gun sonun?|today|tonight|this (?:morning|afternoon|evening)|(?:the )?end of (?:the )?day|eod',
    dateOf: today => today,
  },
  {pattern: nextWeek, dateOf: today => addDays(today, 7)},
  {
    pattern: '(?:bu )?hafta(?: )?sonun?|(?:this|the) weekend',
    dateOf: today => coming(today, saturday),
  },
  {
    pattern: 'bu hafta|this week|(?:the )?end of (?:the |this )?week',
    dateOf: today => coming(today, friday),
  },
  {
    pattern:
      '(?:bu )?ay(?:in)? sonun?|bu ay|this month|(?:the )?end of (?:the |this )?month',
    dateOf: today => addDays(addMonths(`${today.slice(0, 8)}01`, 1), -1),
  },
  {
    pattern: '(?:gelecek|onumuzdeki) ay|next month',
    dateOf: today => addMonths(today, 1),
  },
  {
    pattern: 'yil(?: )?sonun?|(?:the )?end of (?:the )?year',
    dateOf: today => `${yearOf(today)}-12-31`,
  },
];
