import {requestParts} from '../../../contract/endpoint.ts';
import {taskLogApi} from '../../../contract/tasks-log.ts';
import {
  openStatuses,
  taskApi,
  type TaskFilters,
} from '../../../contract/tasks.ts';
import type {Unsubscribe} from '../../services/emitter';
import {isSocketOpen} from '../../services/socket';
import {toApiError} from '../api';
import {changes, type HeardChange} from '../api/freshness';
import {invalidate, readsApi} from '../api/reads.api';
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

/**
 * The tag of every load of tasks. They do not use the `tasks` topic, because a
 * change that names its task fetches that task alone.
 */
export const taskLoads = 'task loads';

export const myOpenTasks: TaskFilters = {scope: 'mine', status: openStatuses};

export const myOpenTag = 'my open tasks';

const addressOf = (filters: TaskFilters): string =>
  requestParts(taskApi.list, filters).url;

/**
 * Loads a list, and resolves to whether it reached the end. Every screen shares
 * one load of my open tasks, which lasts while the socket reports changes.
 */
export function loadList(
  orgId: string,
  query: Query,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const run = (): Promise<boolean> => dispatch(loadTasks(orgId, query));
    if (addressOf(query.filters) !== addressOf(myOpenTasks)) {
      return run();
    }
    const key = `${getState().session.signInId} ${orgId} ${myOpenTag}`;
    const tags = [taskLoads, myOpenTag];
    const {outcome} = await dispatch(
      readsApi.endpoints.load.initiate(
        {key, orgId, tags, run},
        {subscribe: false, forceRefetch: !isSocketOpen(orgId)},
      ),
    ).unwrap();
    return outcome === true;
  };
}

/** The outbox names a delivered entry of the log, not its task. */
function taskIdOf(state: RootState, id: string): string {
  const delivered = [
    ...selectDeliveredSince(state, taskLogApi.addActivity),
    ...selectDeliveredSince(state, taskLogApi.correctActivity),
    ...selectDeliveredSince(state, taskLogApi.sign),
    ...selectDeliveredSince(state, taskLogApi.deleteEntry),
  ];
  return delivered.find(entry => entry.id === id)?.task_id ?? id;
}

function unlessMissing(error: unknown): void {
  if (toApiError(error).kind !== 'missing') {
    throw error;
  }
}

/**
 * Brings the device's tasks up to date after a burst of changes. This is the
 * one place that decides what to ask the server for.
 */
function catchUp(orgId: string, heard: HeardChange[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {size} = tasks.select(getState());
    const ids = new Set(
      heard.flatMap(({id}) => (id ? taskIdOf(getState(), id) : [])),
    );
    const areListsCheaper = ids.size > Math.max(20, size / 50);
    if (areListsCheaper || heard.some(({id}) => !id)) {
      dispatch(invalidate([taskLoads]));
    }
    if (ids.size > 0 && !areListsCheaper) {
      await Promise.all(
        [...ids].map(id => dispatch(loadTask(orgId, id)).catch(unlessMissing)),
      );
      await dispatch(prefetchMyRecords(orgId));
      if (tasks.select(getState()).size > size) {
        dispatch(prune(orgId));
      }
    }
  };
}

/** Follows changes to tasks until the result is called. */
export function followTaskChanges(orgId: string): AppThunk<Unsubscribe> {
  // The socket will name the tasks that a write of the user's own changed.
  const isNews = (change?: HeardChange): change is HeardChange =>
    !!change?.topics.includes('tasks') && !(change.own && isSocketOpen(orgId));
  return dispatch =>
    changes.on(burst => {
      dispatch(catchUp(orgId, burst.filter(isNews))).catch(() =>
        dispatch(invalidate([taskLoads])),
      );
    });
}
