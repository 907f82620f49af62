import {addDays, instantAt, wallClock} from '../../../contract/dates.ts';
import type {Language} from '../../../contract/language.ts';
import {defaultDueTime} from '../../../contract/tasks-dates.ts';
import type {Calendar} from './dates/calendar.ts';
import {englishDates} from './dates/english.ts';
import {numericDates} from './dates/numeric.ts';
import {
  isDeadline,
  isPartOfMore,
  isRuledOut,
  tellsOfThePast,
  withSurroundings,
} from './dates/surroundings.ts';
import {clockTime, hasTimeInWords, timePatterns} from './dates/times.ts';
import {turkishDates} from './dates/turkish.ts';
import {
  blanked,
  findAll,
  overlaps,
  type Found,
  type Note,
  type Span,
} from './note.ts';

export interface Reader extends Omit<Calendar, 'today'> {
  now: Date;
  timeZone: string;
  language: Language;
}

interface Due {
  due_at: string | null;
  /** The words that gave it. */
  due_words: string | null;
  /** Those of them that the title does not need. */
  spans: Span[];
}

type FoundDate = Found & {date?: string};

const none: Due = {due_at: null, due_words: null, spans: []};

const times = timePatterns.map(withSurroundings);

/** Of phrases that share words, the longest holds. */
function longest<Each extends Span>(all: Each[]): Each[] {
  const kept: Each[] = [];
  for (const each of all.sort((a, b) => b.end - b.start - (a.end - a.start))) {
    if (!kept.some(other => overlaps(each, other))) {
      kept.push(each);
    }
  }
  return kept;
}

function findDates(folded: string, calendar: Calendar): FoundDate[] {
  const phrases = [
    ...numericDates,
    ...turkishDates,
    ...englishDates(folded, calendar),
  ];
  return longest(
    [...new Map(phrases.map(each => [each.pattern, each.dateOf]))].flatMap(
      ([pattern, dateOf]) =>
        findAll({folded}, withSurroundings(pattern)).map(found => ({
          ...found,
          date: isPartOfMore(folded, found)
            ? undefined
            : dateOf(calendar, found.parts),
        })),
    ),
  );
}

/** In "bugün bozuldu, cumaya kadar bakın" the deadline wins. Two that disagree give nothing. */
function chooseDate(dates: FoundDate[]): FoundDate | undefined {
  const [first, ...others] =
    [
      dates.filter(isDeadline),
      dates.filter(({parts}) => !parts.describes),
      dates,
    ].find(each => each.length > 0) ?? [];
  return others.every(({date}) => date === first?.date) ? first : undefined;
}

/** The due time that a note names. A phrase that is only partly understood gives none. */
export function readDue(note: Note, reader: Reader): Due {
  const clock = wallClock(reader.now, reader.timeZone);
  const applies = (found: Found): boolean =>
    !isRuledOut(note.folded, found) && !tellsOfThePast(note.folded, found);
  const hours = longest(times.flatMap(regex => findAll(note, regex)));
  const named = findDates(blanked(note.folded, hours), {
    ...reader,
    today: clock.date,
  });
  const day = chooseDate(
    named.filter(
      found => applies(found) && !(found.date && found.date < clock.date),
    ),
  );
  const [hour, secondHour] = hours.filter(applies);
  if (
    secondHour ||
    hasTimeInWords(note.folded) ||
    (named.length > 0 && !day?.date)
  ) {
    return none;
  }
  const used = [day, hour]
    .filter(found => found !== undefined)
    .sort((a, b) => a.start - b.start);
  const wordsIn = (text: string): string =>
    used.map(({start, end}) => text.slice(start, end)).join(' ');
  const usualTime = /sabah|morning/.test(wordsIn(note.folded))
    ? '09:00'
    : defaultDueTime;
  const time = hour ? clockTime(hour.parts, wordsIn(note.folded)) : usualTime;
  // With no date, a time that has passed tells of the past unless it is a deadline.
  const date =
    day?.date ??
    (hour &&
      time &&
      (time > clock.time
        ? clock.date
        : isDeadline(hour) && addDays(clock.date, 1)));
  if (
    !date ||
    !time ||
    (date === clock.date && time !== defaultDueTime && time <= clock.time)
  ) {
    return none;
  }
  return {
    due_at: instantAt(date, time, reader.timeZone),
    due_words: wordsIn(note.text),
    spans: used.filter(({parts}) => !parts.describes),
  };
}
