import * as z from 'zod';
import {dayFirst} from './dates.ts';
import {inEachLanguage, type Phrase} from './language.ts';

export const halves = ['morning', 'afternoon'] as const;

export type Half = (typeof halves)[number];

/** The afternoon begins when a half-day holiday does. */
export const noon = '13:00';

export const leaveSpan = z.object({
  start: z.string(),
  end: z.string(),
  /** The only part of the last date that is taken, if any. */
  half: z.enum(halves).nullable(),
  /** The first of several dates is taken from noon. */
  from_noon: z.boolean().optional(),
  /** Leave in hours has both times, on one date. */
  from_time: z.string().nullish(),
  to_time: z.string().nullish(),
});

export type LeaveSpan = z.output<typeof leaveSpan>;

export type FullSpan = LeaveSpan & {
  from_noon: boolean;
  from_time: string | null;
  to_time: string | null;
};

type AskedSpan = Omit<LeaveSpan, 'half'> & {
  half_day?: boolean;
  half?: Half | null;
};

/** A half day is the morning, unless a single date's afternoon is asked for. */
export function spanOf(input: AskedSpan): FullSpan {
  const {start, end, from_noon = false, from_time, to_time} = input;
  const whole = {
    start,
    end,
    half: null,
    from_noon: false,
    from_time: null,
    to_time: null,
  };
  if (from_time && to_time) {
    return {...whole, from_time, to_time};
  }
  const isHalfDay = input.half_day ?? Boolean(input.half);
  if (start !== end) {
    return {...whole, from_noon, half: isHalfDay ? 'morning' : null};
  }
  const half = isHalfDay ? (input.half ?? 'morning') : null;
  return {...whole, half: from_noon ? 'afternoon' : half};
}

// Where a span begins and ends, as text that sorts by time.
function beginning({start, half, from_noon, from_time}: LeaveSpan): string {
  return `${start} ${from_time ?? (from_noon || half === 'afternoon' ? noon : '00:00')}`;
}

function ending({end, half, to_time}: LeaveSpan): string {
  return `${end} ${to_time ?? (half === 'morning' ? noon : '24:00')}`;
}

export function spansOverlap(a: LeaveSpan, b: LeaveSpan): boolean {
  return beginning(a) < ending(b) && beginning(b) < ending(a);
}

export function spanContains(outer: LeaveSpan, inner: LeaveSpan): boolean {
  return beginning(outer) <= beginning(inner) && ending(inner) <= ending(outer);
}

export function halfOf(date: string, half: Half): LeaveSpan {
  return {start: date, end: date, half};
}

/** The shortest span of whole and half days that holds both. */
export function spanAround(a: LeaveSpan, b: LeaveSpan): FullSpan {
  const first = beginning(a) <= beginning(b) ? a : b;
  const last = ending(a) >= ending(b) ? a : b;
  return spanOf({
    start: first.start,
    end: last.end,
    from_noon: first.from_noon || first.half === 'afternoon',
    half_day: last.half === 'morning',
  });
}

/** The part of a span up to the end of an earlier date. */
export function spanUntil(span: LeaveSpan, end: string): FullSpan {
  return spanOf({start: span.start, end, from_noon: span.from_noon});
}

function partsOf({start, end, half, from_noon}: LeaveSpan): Phrase[] {
  if (start === end) {
    const names = {
      morning: {en: 'morning', tr: 'öğleden önce'},
      afternoon: {en: 'afternoon', tr: 'öğleden sonra'},
    };
    return half ? [names[half]] : [];
  }
  return [
    ...(from_noon
      ? [{en: 'first day from noon', tr: 'ilk gün öğleden itibaren'}]
      : []),
    ...(half ? [{en: 'last day until noon', tr: 'son gün öğlene kadar'}] : []),
  ];
}

/** "14.06.2027 – 16.06.2027 (last day until noon)", for messages and forms. */
export function spanPhrase(span: LeaveSpan): Phrase {
  const {start, end, from_time, to_time} = span;
  const dates =
    start === end ? dayFirst(start) : `${dayFirst(start)} – ${dayFirst(end)}`;
  return inEachLanguage(language => {
    const part = from_time
      ? `${from_time} – ${to_time}`
      : partsOf(span)
          .map(each => each[language])
          .join(', ');
    return part ? `${dates} (${part})` : dates;
  });
}
