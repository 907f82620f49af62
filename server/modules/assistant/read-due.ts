import {addDays, instantAt, wallClock} from '../../../contract/dates.ts';
import type {Language} from '../../../contract/language.ts';
import {defaultDueTime} from '../../../contract/tasks-dates.ts';
import {compareText} from '../../../contract/text.ts';
import {datePhrases} from './date-phrases.ts';
import {
  findAll,
  overlaps,
  words,
  type Found,
  type Note,
  type Span,
} from './note.ts';

export interface Reader {
  now: Date;
  timeZone: string;
  language: Language;
}

// "Yarınki toplantı" and "Friday's audit" give a date and belong in the title.
const ending =
  "(?:(?<describes>'s|'?(?:[dt][ae])?k[iu])|'?(?:y?[aeiu]|[dt][ae]n?))?";
const partOfDay =
  '(?: gunu(?:ne)?)?(?: (?:sabah|aksam|gece)(?:s?[iu]n?)?[ae]?| (?:morning|afternoon|evening|night))?';

function withSurroundings(pattern: string): RegExp {
  return words(
    `(?:(?<by>by|before|until|till|due(?: on| by)?|no later than|en gec) |(?:on|for|at) )?(?:${pattern})` +
      `${ending}${partOfDay}(?: (?<until>kadar|dek|once|icinde)| icin)?`,
  );
}

const dates = datePhrases.map(phrase => ({
  ...phrase,
  regex: withSurroundings(phrase.pattern),
}));

const times = [
  '(?:saat )?(?<hour>[01]?\\d|2[0-3]):(?<minute>[0-5]\\d)(?: )?(?<half>am|pm)?',
  '(?<hour>1[0-2]|0?[1-9])(?: )?(?<half>am|pm)',
  'saat (?<hour>[01]?\\d|2[0-3])(?:\\.(?<minute>[0-5]\\d))?',
  "(?<hour>[01]?\\d|2[0-3])\\.(?<minute>[0-5]\\d)(?='[dty]?[ae])",
  'oglen|ogleye|noon',
].map(withSurroundings);

/** "Not tomorrow", "geçen cuma" and "pazartesiden beri" set no due date. */
function isRuledOut({folded}: Note, {start, end}: Span): boolean {
  return (
    /\b(not|last|since|every|instead of|gecen|her) +$/.test(
      folded.slice(0, start),
    ) || /^ +(degil|olmaz|yerine|beri|bu yana)\b/.test(folded.slice(end))
  );
}

function findDate(
  note: Note,
  today: string,
  language: Language,
): (Found & {date: string}) | undefined {
  const taken: (Found & {date?: string})[] = [];
  for (const {regex, dateOf} of dates) {
    const fresh = findAll(note, regex).filter(
      found => !taken.some(other => overlaps(found, other)),
    );
    taken.push(
      ...fresh.map(found => ({
        ...found,
        date: dateOf(today, found.parts, language),
      })),
    );
  }
  const possible = taken.flatMap(({date, ...found}) =>
    date && date >= today && !isRuledOut(note, found) ? [{...found, date}] : [],
  );
  // "Bugün bozuldu, cumaya kadar bakın": a deadline word wins, else the last date.
  const deadlines = possible.filter(({parts}) => parts.by ?? parts.until);
  return (deadlines.length > 0 ? deadlines : possible).sort((a, b) =>
    compareText(b.date, a.date),
  )[0];
}

function clockTime(
  {hour = '12', minute, half}: Found['parts'],
  dayWords: string,
): string {
  // "Saat 3'te" is in the afternoon unless the note says morning.
  const isLate = half
    ? half === 'pm'
    : /aksam|evening|tonight|afternoon/.test(dayWords) ||
      (/^[1-6]$/.test(hour) && !/sabah|morning/.test(dayWords));
  const hours =
    half || isLate ? (Number(hour) % 12) + (isLate ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minute ?? '00'}`;
}

/** The due time that a note names, and the words that name it. */
export function readDue(
  note: Note,
  {now, timeZone, language}: Reader,
): {due_at: string | null; spans: Span[]} {
  const clock = wallClock(now, timeZone);
  const day = findDate(note, clock.date, language);
  const hour = times
    .flatMap(regex => findAll(note, regex))
    .find(found => !isRuledOut(note, found) && !(day && overlaps(found, day)));
  const dayWords = day ? note.folded.slice(day.start, day.end) : '';
  const usualTime = /sabah|morning/.test(dayWords) ? '09:00' : defaultDueTime;
  const time = hour ? clockTime(hour.parts, dayWords) : usualTime;
  // With no date, a time that has passed tells of the past unless it is a deadline.
  const isDeadline = hour?.parts.by ?? hour?.parts.until;
  const impliedDate =
    time > clock.time ? clock.date : isDeadline && addDays(clock.date, 1);
  const date = day?.date ?? (hour && impliedDate);
  if (!date) {
    return {due_at: null, spans: []};
  }
  const spans = [day, hour].flatMap(found =>
    found && !found.parts.describes ? [found] : [],
  );
  return {due_at: instantAt(date, time, timeZone), spans};
}
