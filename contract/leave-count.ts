import * as z from 'zod';
import {addDays, dayFirst, eachDate, weekdayOf} from './dates.ts';
import {phrase} from './fields.ts';
import type {Holiday} from './holidays.ts';
import {formatNumber, type Phrase} from './language.ts';

export const halves = ['morning', 'afternoon'] as const;

export type Half = (typeof halves)[number];

/** `half` is the only part of the last date that is taken, if any. */
export interface LeaveSpan {
  start: string;
  end: string;
  half: Half | null;
}

export const countedDay = z.object({
  date: z.string(),
  kind: z.enum(['work', 'rest', 'holiday', 'half_holiday']),
  holiday: phrase.optional(),
  days: z.number(),
});

export type CountedDay = z.output<typeof countedDay>;

type CalendarDay = Omit<CountedDay, 'date' | 'days'>;

/** What each date is for one person. */
export type WorkCalendar = (date: string) => CalendarDay;

export interface LeaveCount {
  days: number;
  breakdown: CountedDay[];
}

export function workCalendar(
  workDays: number[],
  holidays: Omit<Holiday, 'id'>[],
): WorkCalendar {
  const byDate = new Map(holidays.map(holiday => [holiday.date, holiday]));
  return date => {
    const holiday = byDate.get(date);
    if (!workDays.includes(weekdayOf(date))) {
      return {kind: 'rest'};
    }
    if (!holiday) {
      return {kind: 'work'};
    }
    return {
      kind: holiday.half_day ? 'half_holiday' : 'holiday',
      holiday: holiday.names,
    };
  };
}

/** The calendar as it stood when these days were counted. */
export function calendarAsCounted(breakdown: CountedDay[]): WorkCalendar {
  const byDate = new Map(breakdown.map(day => [day.date, day]));
  return date => byDate.get(date) ?? {kind: 'rest'};
}

const workedHalves: Record<CountedDay['kind'], readonly Half[]> = {
  work: halves,
  half_holiday: ['morning'],
  holiday: [],
  rest: [],
};

export function sumDays(items: {days: number}[]): number {
  return items.reduce((total, item) => total + item.days, 0);
}

/** The counting rule: half a day for each worked half that the leave covers. */
export function countLeave(
  {start, end, half}: LeaveSpan,
  calendar: WorkCalendar,
): LeaveCount {
  const breakdown = eachDate(start, end).map(date => {
    const day = calendar(date);
    const taken = workedHalves[day.kind].filter(
      worked => date !== end || half === null || worked === half,
    );
    return {...day, date, days: taken.length / 2};
  });
  return {days: sumDays(breakdown), breakdown};
}

/** A half day is the morning, unless a single date's afternoon is asked for. */
export function spanOf(input: {
  start: string;
  end: string;
  half_day?: boolean;
  half?: Half | null;
}): LeaveSpan {
  const {start, end} = input;
  const chosen = start === end ? input.half : null;
  const isHalfDay = input.half_day ?? Boolean(input.half);
  return {start, end, half: isHalfDay ? (chosen ?? 'morning') : null};
}

// Each half of a date as text that sorts by time.
const firstHalf = ({start, half}: LeaveSpan): string =>
  `${start}${half === 'afternoon' ? 2 : 1}`;
const lastHalf = ({end, half}: LeaveSpan): string =>
  `${end}${half === 'morning' ? 1 : 2}`;

export function spansOverlap(a: LeaveSpan, b: LeaveSpan): boolean {
  return firstHalf(a) <= lastHalf(b) && firstHalf(b) <= lastHalf(a);
}

export function spanContains(outer: LeaveSpan, inner: LeaveSpan): boolean {
  return (
    firstHalf(outer) <= firstHalf(inner) && lastHalf(inner) <= lastHalf(outer)
  );
}

/** The date that many working days after `date`. A half day is one. */
export function addWorkingDays(
  date: string,
  count: number,
  calendar: WorkCalendar,
): string {
  let reached = date;
  for (let left = count; left > 0;) {
    reached = addDays(reached, 1);
    left -= workedHalves[calendar(reached).kind].length > 0 ? 1 : 0;
  }
  return reached;
}

export function daysPhrase(days: number): Phrase {
  return {
    en: `${formatNumber(days, 'en')} ${Math.abs(days) === 1 ? 'day' : 'days'}`,
    tr: `${formatNumber(days, 'tr')} gün`,
  };
}

/** "14.06.2027 – 16.06.2027 (last day until noon)", for messages and forms. */
export function spanPhrase({start, end, half}: LeaveSpan): Phrase {
  const dates =
    start === end ? dayFirst(start) : `${dayFirst(start)} – ${dayFirst(end)}`;
  if (half === null) {
    return {en: dates, tr: dates};
  }
  if (start !== end) {
    return {
      en: `${dates} (last day until noon)`,
      tr: `${dates} (son gün öğlene kadar)`,
    };
  }
  return half === 'morning'
    ? {en: `${dates} (morning)`, tr: `${dates} (öğleden önce)`}
    : {en: `${dates} (afternoon)`, tr: `${dates} (öğleden sonra)`};
}
