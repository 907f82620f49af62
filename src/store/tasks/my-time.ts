import {taskLogApi} from '../../../contract/tasks-log.ts';
import {skip, useRead} from '../api';
import {useAppSelector} from '../hooks';
import {entriesFor, selectWaiting} from '../outbox';
import {useMembership} from '../session';
import {records} from './tasks.tables';

/**
 * The minutes that I have logged on a date, besides the activity `exceptId`.
 * Offline, it counts the logs that the device holds and what is unsent.
 */
export function useMinutesLogged(
  date: string | undefined,
  exceptId?: string,
): number {
  const myId = useMembership().id;
  const read = useRead(taskLogApi.myTime, date ? {worked_on: date} : skip);
  const stored = useAppSelector(records.select);
  const waiting = useAppSelector(selectWaiting);
  const minutes = new Map<string | undefined, number>();
  for (const entry of stored.values().flatMap(record => record.log.items)) {
    if (
      entry.kind === 'activity' &&
      entry.author_id === myId &&
      entry.worked_on === date
    ) {
      minutes.set(entry.id, entry.minutes ?? 0);
    }
  }
  read.data?.items.forEach(each => minutes.set(each.id, each.minutes));
  for (const {record, input} of [
    ...entriesFor(waiting, taskLogApi.addActivity),
    ...entriesFor(waiting, taskLogApi.correctActivity),
  ]) {
    const isOnDate = input.worked_on
      ? input.worked_on === date
      : minutes.has(record);
    if (!isOnDate) {
      minutes.delete(record);
    } else if (input.minutes !== undefined) {
      minutes.set(record, input.minutes ?? 0);
    }
  }
  entriesFor(waiting, taskLogApi.deleteEntry).forEach(({record}) =>
    minutes.delete(record),
  );
  minutes.delete(exceptId);
  return [...minutes.values()].reduce((sum, each) => sum + each, 0);
}
