import * as z from 'zod';
import {addDays, eachDate, weekdayOf} from './dates.ts';
import {phrase} from './fields.ts';
import type {Holiday} from './holidays.ts';
import {formatNumber, type Phrase} from './language.ts';
import type {LeaveType} from './leave-types.ts';
import {
  halfOf,
  halves,
  noon,
  spanContains,
  type Half,
  type LeaveSpan,
} from './leave-spans.ts';

/** A span, with the facts of its request that change what it costs. */
export interface CountedSpan extends LeaveSpan {
  /** The dates ticked by someone whose days vary. They replace the work week. */
  worked_dates?: string[] | null;
  /** Approved sickness inside annual leave, which costs nothing. */
  covered_by?: LeaveSpan[];
}

export const countedDay = z.object({
  date: z.string(),
  kind: z.enum(['work', 'rest', 'holiday', 'half_holiday']),
  holiday: phrase.optional(),
  days: z.number(),
  /** For leave in hours, which takes no days. */
  minutes: z.number().optional(),
  /** Other leave covers the date, or half of it, in this one's place. */
  covered: z.boolean().optional(),
});

export type CountedDay = z.output<typeof countedDay>;

type CalendarDay = Pick<CountedDay, 'kind' | 'holiday'>;

/** What each date is for one person. `isWorked` overrules their week. */
export type WorkCalendar = (date: string, isWorked?: boolean) => CalendarDay;

export interface LeaveCount {
  days: number;
  minutes: number;
  breakdown: CountedDay[];
}

export function workCalendar(
  workDays: number[],
  holidays: Omit<Holiday, 'id'>[],
): WorkCalendar {
  const byDate = new Map(holidays.map(holiday => [holiday.date, holiday]));
  return (date, isWorked = workDays.includes(weekdayOf(date))) => {
    const holiday = byDate.get(date);
    if (!isWorked) {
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
  const byDate = new Map(
    breakdown.map(({date, kind, holiday}) => [
      date,
      {kind, ...(holiday && {holiday})},
    ]),
  );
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

/** The halves of a date that the leave takes, whether or not they are worked. */
export function halvesTaken(span: CountedSpan, date: string): Half[] {
  return halves.filter(half => {
    const part = halfOf(date, half);
    return (
      spanContains(span, part) &&
      !span.covered_by?.some(other => spanContains(other, part))
    );
  });
}

function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function workedMinutes(from: string, to: string, {kind}: CalendarDay): number {
  const until = {
    work: to,
    half_holiday: to < noon ? to : noon,
    holiday: from,
    rest: from,
  }[kind];
  return Math.max(0, minuteOfDay(until) - minuteOfDay(from));
}

function countDay(
  span: CountedSpan,
  date: string,
  day: CalendarDay,
): CountedDay {
  const {from_time, to_time, covered_by = []} = span;
  if (from_time && to_time) {
    return {
      ...day,
      date,
      days: 0,
      minutes: workedMinutes(from_time, to_time, day),
    };
  }
  const taken = halvesTaken(span, date).filter(half =>
    workedHalves[day.kind].includes(half),
  );
  const isCovered = covered_by.some(
    ({start, end}) => start <= date && date <= end,
  );
  return {
    ...day,
    date,
    days: taken.length / 2,
    ...(isCovered && {covered: true}),
  };
}

/** The counting rule: half a day for each worked half that the leave takes, or else its minutes. */
export function countLeave(
  span: CountedSpan,
  calendar: WorkCalendar,
): LeaveCount {
  const breakdown = eachDate(span.start, span.end).map(date =>
    countDay(span, date, calendar(date, span.worked_dates?.includes(date))),
  );
  return {
    days: sumDays(breakdown),
    minutes: breakdown[0]?.minutes ?? 0,
    breakdown,
  };
}

export function isEmpty({
  days,
  minutes,
}: Omit<LeaveCount, 'breakdown'>): boolean {
  return days === 0 && minutes === 0;
}

/** What each date takes from a balance, in the type's unit. Hours are rounded up to the quarter. */
export function chargesOf(
  breakdown: CountedDay[],
): {date: string; days: number}[] {
  return breakdown.map(({date, days, minutes}) => ({
    date,
    days: minutes ? Math.ceil(minutes / 15) / 4 : days,
  }));
}

/** A half day is one too. */
export function isWorkingDay(date: string, calendar: WorkCalendar): boolean {
  return workedHalves[calendar(date).kind].length > 0;
}

/** The date that many working days after `date`. */
export function addWorkingDays(
  date: string,
  count: number,
  calendar: WorkCalendar,
): string {
  let reached = date;
  for (let left = count; left > 0;) {
    reached = addDays(reached, 1);
    left -= isWorkingDay(reached, calendar) ? 1 : 0;
  }
  return reached;
}

export function daysPhrase(days: number): Phrase {
  return {
    en: `${formatNumber(days, 'en')} ${Math.abs(days) === 1 ? 'day' : 'days'}`,
    tr: `${formatNumber(days, 'tr')} gün`,
  };
}

/** "1 h 30 min" */
export function minutesPhrase(total: number): Phrase {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const say = (hour: string, minute: string): string =>
    [
      hours > 0 && `${hours} ${hour}`,
      (minutes > 0 || hours === 0) && `${minutes} ${minute}`,
    ]
      .filter(Boolean)
      .join(' ');
  return {en: say('h', 'min'), tr: say('sa', 'dk')};
}

/** How long a request is: in days, or for leave in hours as a time. */
export function lengthPhrase({
  days,
  minutes = 0,
  from_time,
}: LeaveSpan & {days: number; minutes?: number}): Phrase {
  return from_time ? minutesPhrase(minutes) : daysPhrase(days);
}

/** An amount of a balance or a limit, in its type's unit. */
export function amountPhrase(amount: number, unit: LeaveType['unit']): Phrase {
  if (unit === 'days') {
    return daysPhrase(amount);
  }
  const {en, tr} = minutesPhrase(Math.abs(amount) * 60);
  return amount < 0 ? {en: `-${en}`, tr: `-${tr}`} : {en, tr};
}
