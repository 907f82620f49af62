import {casual, type ParsedResult} from 'chrono-node/en';
import {addDays, addMonths, yearOf} from '../../../../contract/dates.ts';
import {
  afterWorkingDays,
  calendarDate,
  coming,
  comingDayOfMonth,
  dayInMonth,
  endOfMonth,
  friday,
  ifOnWeekday,
  inWeek,
  placeIn,
  saturday,
  type Calendar,
  type DatePhrase,
} from './calendar.ts';

const counts = 'one two three four five six seven eight nine ten'.split(' ');

const weekdays =
  'monday tuesday wednesday thursday friday saturday sunday'.split(' ');

const nth = '(?:the )?(?<day>\\d{1,2})(?:st|nd|rd|th)';
const endOf = '(?:the )?end of (?:(?<next>next) |the |this )?';

/** The ways of naming a deadline at work that Chrono does not know. */
const workPhrases: DatePhrase[] = [
  {
    pattern: `${nth} (?:of )?(?:(?<next>next)|this) month`,
    dateOf: ({today}, {day, next}) =>
      dayInMonth(today, next ? 1 : 0, Number(day)),
  },
  {
    // "On the 3rd floor" names no date.
    pattern: `(?<=(?:by|on|for|until|till|before|due) )${nth}(?: of the month|(?<=(?:by|until|till) the \\w+)|(?! (?!at |by |before |and |or |if |please)[a-z]))`,
    dateOf: ({today}, {day}) => comingDayOfMonth(today, Number(day)),
  },
  {
    pattern: `(?:in|within) (?<count>\\d{1,3}|${counts.join('|')}) (?:business|working|work) days?`,
    dateOf: (calendar, {count}) =>
      afterWorkingDays(calendar, Number(count) || placeIn(counts, count)),
  },
  {
    pattern: `today|tonight|this (?:morning|afternoon|evening)|(?:the )?end of (?:the )?day|eod`,
    dateOf: ({today}) => today,
  },
  {
    pattern: '(?:the )?day after (?:tomorrow|tmrw)',
    dateOf: ({today}) => addDays(today, 2),
  },
  {
    pattern: `(?:(?<next>next)|this) week,?(?: on)? (?<weekday>${weekdays.join('|')})`,
    dateOf: ({today}, {next, weekday}) =>
      inWeek(today, next ? 1 : 0, placeIn(weekdays, weekday)),
  },
  {pattern: 'next week', dateOf: ({today}) => addDays(today, 7)},
  {pattern: 'next month', dateOf: ({today}) => addMonths(today, 1)},
  {
    pattern: '(?:this|the) weekend',
    dateOf: ({today}) => coming(today, saturday),
  },
  {
    pattern: `${endOf}week|this week`,
    dateOf: ({today}, {next}) =>
      next ? inWeek(today, 1, friday) : coming(today, friday),
  },
  {
    pattern: `${endOf}month|this month`,
    dateOf: ({today}, {next}) => endOfMonth(today, next ? 1 : 0),
  },
  {
    pattern: `${endOf}year`,
    dateOf: ({today}, {next}) => `${yearOf(today) + (next ? 1 : 0)}-12-31`,
  },
];

function dateOfResult(
  {today}: Calendar,
  {start, end, text}: ParsedResult,
): string | undefined {
  const [day, month, year] = (['day', 'month', 'year'] as const).map(
    part => start.get(part) ?? 0,
  ) as [number, number, number];
  // Chrono numbers Sunday 0.
  const weekday = start.isCertain('weekday')
    ? start.get('weekday') || 7
    : undefined;
  if (end || start.isCertain('hour') || /^for /.test(text)) {
    return undefined;
  }
  if (weekday && !start.isCertain('day') && !/\b(last|past)\b/.test(text)) {
    // Chrono starts its weeks on Sunday, and ours start on Monday.
    return /\bnext\b/.test(text)
      ? inWeek(today, 1, weekday)
      : /\bweek\b/.test(text)
        ? inWeek(today, 0, weekday)
        : coming(today, weekday);
  }
  const hasNoYear = start.isCertain('day') && !start.isCertain('year');
  return ifOnWeekday(
    calendarDate(today, day, month, hasNoYear ? undefined : year),
    weekday,
  );
}

function isAboutDay(
  {start, text, index}: ParsedResult,
  folded: string,
): boolean {
  const before = folded.slice(0, index);
  const after = folded.slice(index + text.length);
  // "Sat" and "sun" are words in both languages, and "pump 5 may leak" names no date.
  const isOtherWord =
    (/^\W*(sat|sun|mon|wed)\W*$/.test(text) &&
      !/\b(by|on|until|till|before|due) $/.test(before)) ||
    (/\bmay$/.test(text) && /^ (?!at |by |and |or )[a-z]/.test(after));
  const namesDay =
    start.isCertain('day') ||
    start.isCertain('weekday') ||
    /^(in|within) |(later|from now)$/.test(text);
  // Dates in figures are read for both languages, by the organisation's custom.
  return (
    namesDay &&
    !isOtherWord &&
    /[a-z]{3}/.test(text) &&
    !/\bnow$/.test(text.replace('from now', ''))
  );
}

/** The English date phrases to look for in this note. */
export function englishDates(folded: string, {today}: Calendar): DatePhrase[] {
  const found = casual
    .parse(folded, new Date(`${today}T12:00`))
    .filter(result => isAboutDay(result, folded));
  return [
    ...workPhrases,
    ...found.map(result => ({
      pattern: result.text
        .replace(/^\W+|\W+$/g, '')
        .replace(/[^\w ]/g, '\\$&')
        .replace(/ +/g, ' '),
      dateOf: (calendar: Calendar) => dateOfResult(calendar, result),
    })),
  ];
}

/** A word that, beside a date phrase, would change the date that it means. */
export const englishDateWords = [
  '(?:day|week|weekend|fortnight|month|year|(?:mon|tues|wednes|thurs|fri|satur|sun)day)s?',
  'first|second|third|fourth|fifth|last|next|following|after|later|early|late|mid|end|start|beginning|or',
  'jan(?:uary)?|feb(?:ruary)?|march|apr(?:il)?|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?',
  'twenty|thirty|hundred|thousand',
].join('|');

export const englishNumbers = `(?:${counts.join('|')})`;
