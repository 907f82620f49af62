import {
  addDays,
  addMonths,
  dateIn,
  daysBetween,
  weekdayOf,
  yearOf,
} from './dates.ts';
import {isSameValue} from './edits.ts';
import {dueOn} from './tasks-dates.ts';
import type {Task, TaskChanges} from './tasks.ts';

/** The fields that say on which dates a series falls. */
export const rhythmFields = [
  'repeat',
  'repeat_every',
  'repeat_weekdays',
] as const;

export const seriesFields = [
  ...rhythmFields,
  'repeat_until',
  'repeat_from',
] as const;

export type Series = Pick<Task, (typeof seriesFields)[number]>;

export const noSeries: Series = {
  repeat: null,
  repeat_every: 1,
  repeat_weekdays: [],
  repeat_until: null,
  repeat_from: null,
};

/**
 * A task's series after an edit. A new rhythm counts from the task's due time.
 * A new due time alone moves one occurrence, and leaves the series as it is.
 */
export function seriesAfter(task: Task, changes: TaskChanges): Series {
  const next = {...task, ...changes};
  const {repeat, repeat_every, repeat_until} = next;
  if (!repeat) {
    return noSeries;
  }
  const repeat_weekdays = repeat === 'weekly' ? next.repeat_weekdays : [];
  const rhythm = {repeat, repeat_every, repeat_weekdays};
  const keepsRhythm = rhythmFields.every(field =>
    isSameValue(task[field], rhythm[field]),
  );
  const repeat_from =
    changes.repeat_from ?? (keepsRhythm ? task.repeat_from : next.due_at);
  return {...rhythm, repeat_until, repeat_from};
}

const monthOf = (date: string): number =>
  yearOf(date) * 12 + Number(date.slice(5, 7));

const upToMultiple = (amount: number, step: number): number =>
  Math.ceil(amount / step) * step;

/** The first date on or after `from` of a series that starts on `first`. */
function firstDateFrom(
  {repeat, repeat_every: every, repeat_weekdays}: Series,
  first: string,
  from: string,
): string {
  if (repeat === 'monthly') {
    const months = upToMultiple(monthOf(from) - monthOf(first), every);
    const date = addMonths(first, months);
    return date >= from ? date : addMonths(first, months + every);
  }
  const step = repeat === 'weekly' ? 7 * every : every;
  const starts =
    repeat_weekdays.length > 0
      ? repeat_weekdays.map(day => addDays(first, day - weekdayOf(first)))
      : [first];
  return starts
    .map(start => addDays(start, upToMultiple(daysBetween(start, from), step)))
    .reduce((a, b) => (a < b ? a : b));
}

/**
 * The due time after the occurrence that the series planned for `planned`, or
 * nothing if the series has ended by then. Dates already past are skipped.
 */
export function nextOccurrence(
  series: Series,
  planned: string,
  today: string,
  timeZone: string,
): string | undefined {
  const {repeat_from, repeat_until} = series;
  if (!repeat_from) {
    return undefined;
  }
  const dayAfter = addDays(dateIn(planned, timeZone), 1);
  const date = firstDateFrom(
    series,
    dateIn(repeat_from, timeZone),
    dayAfter > today ? dayAfter : today,
  );
  return date <= (repeat_until ?? '2199-12-30')
    ? dueOn(date, repeat_from, timeZone)
    : undefined;
}
