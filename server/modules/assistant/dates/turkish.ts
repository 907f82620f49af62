import {addDays, addMonths, yearOf} from '../../../../contract/dates.ts';
import type {Found} from '../note.ts';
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

const weekdays = [
  'pazartesi',
  'sali',
  'carsamba',
  'persembe',
  'cuma',
  'cumartesi',
  'pazar',
];

const months = [
  'ocak|ocag',
  'subat',
  'mart',
  'nisan',
  'mayis',
  'haziran',
  'temmuz',
  'agustos',
  'eylul',
  'ekim',
  'kasim',
  'aralik|aralig',
];

const units = [
  'bir',
  'iki',
  'uc',
  'dort|dord',
  'bes',
  'alti',
  'yedi',
  'sekiz',
  'dokuz',
];

const tens = [
  'on',
  'yirmi',
  'otuz',
  'kirk',
  'elli',
  'altmis',
  'yetmis',
  'seksen',
  'doksan',
];

const [unit, ten] = [units.join('|'), tens.join('|')];
const inWords = `(?:${ten})(?:(?: )?(?:${unit}))?|${unit}`;
const count = `(?<count>\\d{1,3}|${inWords})`;
const weekday = `(?<weekday>${weekdays.join('|')})`;
const month = `(?<month>${months.join('|')})`;
const next = '(?<next>gelecek|onumuzdeki)';
const nextWeek = '(?:haftaya|(?:gelecek|onumuzdeki) hafta)';
const within = '(?:sonra(?:s[iu]n?)?|icinde|icerisinde)';
// As in "15'i", "15'ine" and "on ikisinde".
const itsDay = `${count}'?s?[iu]n?`;

function countOf({count: word = ''}: Found['parts']): number {
  const [, tenWord, unitWord] = new RegExp(`^(${ten})? *(.*)`).exec(word) ?? [];
  return Number(word) || 10 * placeIn(tens, tenWord) + placeIn(units, unitWord);
}

function namedDate(
  {today}: Calendar,
  parts: Found['parts'],
): string | undefined {
  return ifOnWeekday(
    calendarDate(
      today,
      countOf(parts),
      placeIn(months, parts.month),
      Number(parts.year),
    ),
    placeIn(weekdays, parts.weekday),
  );
}

export const turkishDates: DatePhrase[] = [
  {
    pattern: `${count} ${month}(?:,? (?<year>20\\d\\d))?(?:,? ${weekday})?`,
    dateOf: namedDate,
  },
  {pattern: `${month}'?[iu]n ${itsDay}`, dateOf: namedDate},
  {
    pattern: `${month}(?:'?[iu]n| ayi(?:nin)?)? sonun?`,
    dateOf: ({today}, parts) =>
      endOfMonth(
        today,
        (placeIn(months, parts.month) - Number(today.slice(5, 7)) + 12) % 12,
      ),
  },
  {
    pattern: `(?:${next}|bu) ayin ${itsDay}`,
    dateOf: ({today}, parts) =>
      dayInMonth(today, parts.next ? 1 : 0, countOf(parts)),
  },
  {
    // Alone, "pompaların 15'inde" counts pumps and "altında" means under.
    pattern: `(?:ayin |(?<![iu]n )(?=\\d+'s?[iu]n(?:de|da|[ae] (?:kadar|dek))|(?:yirmi|otuz|on [a-z]+?)s?[iu]n[dae]|yirmi ))${itsDay}`,
    dateOf: ({today}, parts) => comingDayOfMonth(today, countOf(parts)),
  },
  {
    pattern: `${count} is gunu ${within}`,
    dateOf: (calendar, parts) => afterWorkingDays(calendar, countOf(parts)),
  },
  {
    pattern: `${count} (?:gun|(?<weeks>hafta)) ${within}`,
    dateOf: ({today}, parts) =>
      addDays(today, countOf(parts) * (parts.weeks ? 7 : 1)),
  },
  {
    pattern: `${count} (?:ay|(?<years>yil|sene)) ${within}`,
    dateOf: ({today}, parts) =>
      addMonths(today, countOf(parts) * (parts.years ? 12 : 1)),
  },
  {
    pattern: `(?:(?<next>${nextWeek}|gelecek)|bu hafta) ${weekday}`,
    dateOf: ({today}, parts) =>
      inWeek(today, parts.next ? 1 : 0, placeIn(weekdays, parts.weekday)),
  },
  {
    // Alone, "pazar" is also a market and "Cuma" a name.
    pattern: `(?:bu |(?!pazar(?!tesi)(?!'?a? (?:gun|kadar|sabah|aksam))|cuma (?:bey|usta|abi)))${weekday}`,
    dateOf: ({today}, parts) => coming(today, placeIn(weekdays, parts.weekday)),
  },
  {
    pattern: `onumuzdeki ${weekday}`,
    dateOf: ({today}, parts) =>
      coming(addDays(today, 1), placeIn(weekdays, parts.weekday)),
  },
  {
    pattern: 'obur gun|yarindan sonra(?:ki gun)?',
    dateOf: ({today}) => addDays(today, 2),
  },
  {pattern: 'yarin', dateOf: ({today}) => addDays(today, 1)},
  {
    pattern: 'bugun|bu gun|bu (?:sabah|aksam|gece)|gun sonun?',
    dateOf: ({today}) => today,
  },
  {pattern: nextWeek, dateOf: ({today}) => addDays(today, 7)},
  {pattern: `${nextWeek} basin?`, dateOf: ({today}) => inWeek(today, 1, 1)},
  {
    pattern: `(?:${next} |bu )?hafta(?: )?sonun?`,
    dateOf: ({today}, parts) =>
      parts.next ? inWeek(today, 1, saturday) : coming(today, saturday),
  },
  {pattern: 'bu hafta', dateOf: ({today}) => coming(today, friday)},
  {
    pattern: `(?:${next} |bu )?ay(?:in)? sonun?|bu ay`,
    dateOf: ({today}, parts) => endOfMonth(today, parts.next ? 1 : 0),
  },
  {
    pattern: `${next} ay(?:in)? basin?`,
    dateOf: ({today}) => dayInMonth(today, 1, 1),
  },
  {pattern: `${next} ay`, dateOf: ({today}) => addMonths(today, 1)},
  {
    pattern: '(?:bu )?yil(?: )?sonun?',
    dateOf: ({today}) => `${yearOf(today)}-12-31`,
  },
];

/** A word that, beside a date phrase, would change the date that it means. */
export const turkishDateWords = [
  `(?:${weekdays.join('|')}|${months.join('|')}|gun|hafta|ay|yil|sene|bayram|tatil|dun|yarin)(?:'?(?:n?[iu]n|[dt][ae]n))?`,
  'ilk|son|(?:bir|iki|uc|dord)[iu]?nc[iu]|gelecek|onumuzdeki|ertesi|itibaren|sonra(?:ki)?|onceki|evvelki|haftaya|seneye|veya|bucuk|yuz|bin',
  '(?:bas|orta|son|hafta)(?:s?[iu]n?(?:d?[ae])?)',
].join('|');

export const turkishNumbers = `(?:${inWords})`;

export const turkishMonths = months.join('|');
