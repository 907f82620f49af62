import {useSyncExternalStore} from 'react';
import {requestParts} from '../../../contract/endpoint.ts';
import {taskLogApi} from '../../../contract/tasks-log.ts';
import {
  openStatuses,
  taskApi,
  type TaskFilters,
} from '../../../contract/tasks.ts';
import {createEmitter, type Unsubscribe} from '../../services/emitter';
import {isSocketOpen} from '../../services/socket';
import {changes, type SyncResult, toApiError, useSync} from '../api';
import {selectDeliveredSince} from '../outbox';
import type {AppThunk, RootState} from '../store';
import {
  loadTask,
  loadTasks,
  prefetchMyRecords,
  type Query,
} from './tasks.loading';
import {prune} from './tasks.retention';
import {tasks} from './tasks.tables';

const burstMs = 150;

/** With more changes than this at once, loading the lists again is cheaper. */
function mostSingleFetches(state: RootState): number {
  return Math.max(20, tasks.select(state).size / 50);
}

export const myOpenTasks: TaskFilters = {scope: 'mine', status: openStatuses};

/** The latest load of my open tasks, until a change may have been missed. */
let myOpenLoad: Promise<boolean> | undefined;

export function forgetMyOpenLoad(): void {
  myOpenLoad = undefined;
}

const addressOf = (filters: TaskFilters): string =>
  requestParts(taskApi.list, filters).url;

/** `loadTasks`, except that my open tasks load once while the socket tells of changes. */
export function loadList(
  orgId: string,
  query: Query,
): AppThunk<Promise<boolean>> {
  return dispatch => {
    if (addressOf(query.filters) !== addressOf(myOpenTasks)) {
      return dispatch(loadTasks(orgId, query));
    }
    if (!myOpenLoad || !isSocketOpen(orgId)) {
      myOpenLoad = dispatch(loadTasks(orgId, query));
      myOpenLoad.catch(forgetMyOpenLoad);
    }
    return myOpenLoad;
  };
}

let round = 0;
const rounds = createEmitter();

function outdateEverything(): void {
  forgetMyOpenLoad();
  round += 1;
  rounds.emit();
}

/** `useSync`, except that a change which names its task does not repeat the load. */
export function useTaskSync(
  name: string | undefined,
  load: (orgId: string) => AppThunk<Promise<unknown>>,
): SyncResult {
  const current = useSyncExternalStore(rounds.on, () => round);
  return useSync(name && `tasks ${current} ${name}`, [], load);
}

/** The outbox names a delivered activity, not its task. */
function taskIdOf(state: RootState, id: string): string {
  const delivered = [
    ...selectDeliveredSince(state, taskLogApi.addActivity),
    ...selectDeliveredSince(state, taskLogApi.correctActivity),
  ];
  return delivered.find(activity => activity.id === id)?.task_id ?? id;
}

function catchUp(orgId: string, ids: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {size} = tasks.select(getState());
    const unlessGone = (error: unknown): void => {
      if (toApiError(error).kind !== 'missing') {
        throw error;
      }
    };
    await Promise.all(
      ids.map(id => dispatch(loadTask(orgId, id)).catch(unlessGone)),
    );
    await dispatch(prefetchMyRecords(orgId));
    if (tasks.select(getState()).size > size) {
      dispatch(prune(orgId));
    }
  };
}

/** Fetches each task that a change names, until the result is called. */
export function followTaskChanges(orgId: string): AppThunk<Unsubscribe> {
  return (dispatch, getState) => {
    const named = new Set<string | undefined>();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const flush = (): void => {
      const ids = [...named].filter(id => id !== undefined);
      const areMany = ids.length > mostSingleFetches(getState());
      if (named.has(undefined) || areMany) {
        outdateEverything();
      }
      if (ids.length > 0 && !areMany) {
        dispatch(catchUp(orgId, ids)).catch(outdateEverything);
      }
      named.clear();
      timer = undefined;
    };
    const stop = changes.on(change => {
      // The socket will name the tasks that a write of the user's own changed.
      const isEchoed = change?.own && isSocketOpen(orgId);
      if (!change) {
        forgetMyOpenLoad();
      } else if (change.topics.includes('tasks') && !isEchoed) {
        named.add(change.id && taskIdOf(getState(), change.id));
        timer ??= setTimeout(flush, burstMs);
      }
    });
    return () => {
      stop();
      forgetMyOpenLoad();
      clearTimeout(timer);
    };
  };
}
