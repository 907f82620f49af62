import {dateIn} from '../../../contract/dates.ts';
import type {Task} from '../../../contract/tasks.ts';
import {newId} from '../../services/ids';
import {useAppSelector} from '../hooks';
import {selectMembership} from '../session';
import type {AppThunk, RootState} from '../store';
import {defineTable} from '../tables';
import {activeOrgId, logActivity} from './tasks.effects';

export interface Timer {
  task: Pick<Task, 'id' | 'title'>;
  startedAt: number;
  /** Chosen at the start, so that stopping it in two tabs logs the time once. */
  activityId: string;
}

/** One row, which is emptied and not removed, because other tabs ignore removals. */
const timers = defineTable<{id: 'mine'; running?: Timer}>('task-timer');

/** A timer that ran for longer may have been forgotten, so its time is asked for. */
export const longestUnasked = 12 * 60;

export function selectTimer(state: RootState): Timer | undefined {
  return timers.select(state).get('mine')?.running;
}

export function useTimer(): Timer | undefined {
  return useAppSelector(selectTimer);
}

export function minutesSoFar({startedAt}: Timer): number {
  return Math.max(1, Math.round((Date.now() - startedAt) / 60_000));
}

function setTimer(running?: Timer): AppThunk {
  return (dispatch, getState) =>
    dispatch(timers.put(activeOrgId(getState()), [{id: 'mine', running}]));
}

/** Only its start is stored, so it goes on while the app is closed. */
export function startTimer({id, title}: Timer['task']): AppThunk {
  return (dispatch, getState) => {
    if (!selectTimer(getState())) {
      const startedAt = Date.now();
      dispatch(setTimer({task: {id, title}, startedAt, activityId: newId()}));
    }
  };
}

export function discardTimer(): AppThunk {
  return setTimer();
}

/** Queues the time as an activity, on the date on which the timer started. */
export function stopTimer(timer: Timer, minutes: number): AppThunk {
  return (dispatch, getState) => {
    const {task, startedAt, activityId: id} = timer;
    const zone = selectMembership(getState())?.time_zone ?? 'UTC';
    const worked_on = dateIn(new Date(startedAt), zone);
    dispatch(logActivity(task, {id, minutes, worked_on}));
    dispatch(discardTimer());
  };
}

/** For a task that is being closed. A timer that may have been forgotten goes on. */
export function stopTimerOn(taskId: string): AppThunk {
  return (dispatch, getState) => {
    const timer = selectTimer(getState());
    if (timer?.task.id === taskId && minutesSoFar(timer) <= longestUnasked) {
      dispatch(stopTimer(timer, minutesSoFar(timer)));
    }
  };
}
