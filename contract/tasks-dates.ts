import {addDays, instantAt, wallClock} from './dates.ts';
import {workingStatuses, type Task} from './tasks.ts';

/** The time of day of a task that was given only a date. */
export const defaultDueTime = '18:00';

export const dueGroups = [
  'overdue',
  'today',
  'later',
  'undated',
  'finished',
] as const;

export type DueGroup = (typeof dueGroups)[number];

export function startOfDate(date: string, timeZone: string): string {
  return instantAt(date, '00:00', timeZone);
}

export function endOfDate(date: string, timeZone: string): string {
  const next = Date.parse(startOfDate(addDays(date, 1), timeZone));
  return new Date(next - 1).toISOString();
}

/**
 * Sorts tasks into groups. One is overdue from the day after its due date,
 * and "finished" once nothing is left to do, even if approval is awaited.
 */
export function dueGrouper(
  today: string,
  timeZone: string,
): (task: Pick<Task, 'status' | 'due_at'>) => DueGroup {
  const start = startOfDate(today, timeZone);
  const end = endOfDate(today, timeZone);
  return ({status, due_at}) => {
    if (!workingStatuses.includes(status)) {
      return 'finished';
    }
    if (due_at === null) {
      return 'undated';
    }
    if (due_at < start) {
      return 'overdue';
    }
    return due_at <= end ? 'today' : 'later';
  };
}

/** Moves a due time to another date, and keeps its time of day. */
export function dueOn(
  date: string,
  dueAt: string | null,
  timeZone: string,
): string {
  const time = dueAt ? wallClock(dueAt, timeZone).time : defaultDueTime;
  return instantAt(date, time, timeZone);
}
