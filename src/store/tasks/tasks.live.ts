import {useSyncExternalStore} from 'react';
import {taskLogApi} from '../../../contract/tasks-log.ts';
import {createEmitter, type Unsubscribe} from '../../services/emitter';
import {changes, type SyncResult, toApiError, useSync} from '../api';
import {selectDeliveredSince} from '../outbox';
import type {AppThunk, RootState} from '../store';
import {loadTask, prefetchMyRecords} from './tasks.loading';
import {prune} from './tasks.retention';

const burstMs = 150;
/** With more changes than this at once, loading the lists again is cheaper. */
const mostSingleFetches = 20;

let round = 0;
const rounds = createEmitter();

function outdateEverything(): void {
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
  return async dispatch => {
    const unlessGone = (error: unknown): void => {
      if (toApiError(error).kind !== 'missing') {
        throw error;
      }
    };
    await Promise.all(
      ids.map(id => dispatch(loadTask(orgId, id)).catch(unlessGone)),
    );
    await dispatch(prefetchMyRecords(orgId));
    dispatch(prune(orgId));
  };
}

/** Fetches each task that a change names, until the result is called. */
export function followTaskChanges(orgId: string): AppThunk<Unsubscribe> {
  return (dispatch, getState) => {
    const named = new Set<string | undefined>();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const flush = (): void => {
      const ids = [...named].filter(id => id !== undefined);
      if (named.has(undefined) || ids.length > mostSingleFetches) {
        outdateEverything();
      }
      if (ids.length > 0 && ids.length <= mostSingleFetches) {
        dispatch(catchUp(orgId, ids)).catch(outdateEverything);
      }
      named.clear();
      timer = undefined;
    };
    const stop = changes.on(change => {
      if (change?.topics.includes('tasks')) {
        named.add(change.id && taskIdOf(getState(), change.id));
        timer ??= setTimeout(flush, burstMs);
      }
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  };
}
