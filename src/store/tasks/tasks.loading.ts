import {maxPageSize} from '../../../contract/fields.ts';
import {compareTasks} from '../../../contract/tasks-filters.ts';
import {taskLogApi} from '../../../contract/tasks-log.ts';
import {taskApi, type Task, type TaskFilters} from '../../../contract/tasks.ts';
import {call, toApiError} from '../api';
import type {AppThunk} from '../store';
import {isOpened, prune, selectMineToDo} from './tasks.retention';
import {links, records, tasks} from './tasks.tables';

/** A longer list is cut, and the user is asked to narrow the filters. */
export const mostListed = 5000;
/** How many of my open tasks, those due first, have their log fetched in advance. */
const mostPrefetched = 200;
const recordsPerRequest = 50;

export interface Query {
  filters: TaskFilters;
  /** The same filters, for tasks on the device. */
  matches: (task: Task) => boolean;
}

/**
 * Loads a list page by page, and removes any stored task that a page should
 * have listed and did not. Resolves to whether it reached the end.
 */
export function loadTasks(
  orgId: string,
  {filters, matches}: Query,
): AppThunk<Promise<boolean>> {
  return async dispatch => {
    let cursor: string | undefined;
    let previous: Task | undefined;
    for (let count = 0; count < mostListed; count += maxPageSize) {
      const [input, after] = [
        {...filters, cursor, limit: maxPageSize},
        previous,
      ];
      const page = await dispatch(
        tasks.load(orgId, async () => {
          const {items, next_cursor} = await call(taskApi.list, input, {orgId});
          const last = next_cursor ? items.at(-1) : undefined;
          const covers = (task: Task): boolean =>
            (!after || compareTasks(task, after) > 0) &&
            (!last || compareTasks(task, last) <= 0) &&
            matches(task) &&
            // An open task is left to its screen, which says why it has gone.
            !isOpened(task.id);
          return {rows: items, covers, last, next_cursor};
        }),
      );
      if (!page.next_cursor) {
        return true;
      }
      [cursor, previous] = [page.next_cursor, page.last];
    }
    return false;
  };
}

function loadRecords(orgId: string, ids: string[]): AppThunk<Promise<unknown>> {
  return records.load(orgId, async () => {
    const fetchedAt = Date.now();
    const {items} = await call(taskLogApi.records, {ids}, {orgId});
    return {rows: items.map(record => ({...record, fetchedAt}))};
  });
}

/** Makes my open tasks readable offline, log included, though never opened. */
export function prefetchMyRecords(orgId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const [stored, logs] = [
      tasks.select(getState()),
      records.select(getState()),
    ];
    // Compares the stored rows, since the server has not seen unsent changes.
    const ids = selectMineToDo(getState())
      .slice(0, mostPrefetched)
      .flatMap(({id}) => stored.get(id) ?? [])
      .filter(task => (logs.get(task.id)?.updated_at ?? '') < task.updated_at)
      .map(task => task.id);
    while (ids.length > 0) {
      await dispatch(loadRecords(orgId, ids.splice(0, recordsPerRequest)));
    }
  };
}

/** One task with its subtasks. One that I may no longer see leaves the device. */
export function loadTask(orgId: string, id: string): AppThunk<Promise<void>> {
  const fetchTask: AppThunk<Promise<unknown>> = dispatch =>
    dispatch(
      tasks.load(orgId, async () => {
        const reply = await call(taskApi.get, {id}, {orgId});
        const {parent, steps, read_only, comment_only, subtasks, ...task} =
          reply;
        dispatch(
          links.put(orgId, [{id, parent, steps, read_only, comment_only}]),
        );
        const covers = (stored: Task): boolean =>
          stored.parent_id === id &&
          subtasks.length < maxPageSize &&
          !isOpened(stored.id);
        return {rows: [task, ...subtasks], covers};
      }),
    );
  return async dispatch => {
    try {
      await Promise.all([
        dispatch(fetchTask),
        isOpened(id) && dispatch(loadRecords(orgId, [id])),
      ]);
    } catch (error) {
      if (toApiError(error).kind === 'missing') {
        dispatch(tasks.remove(orgId, [id]));
        dispatch(records.remove(orgId, [id]));
        dispatch(prune(orgId));
      }
      throw error;
    }
  };
}
