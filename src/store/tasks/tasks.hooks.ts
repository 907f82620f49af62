import {useCallback, useEffect, useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {leaveCalendarApi} from '../../../contract/leave-calendar.ts';
import {taskMatcher} from '../../../contract/tasks-filters.ts';
import {taskTemplateApi} from '../../../contract/tasks-templates.ts';
import {type Task, taskApi, type TaskFilters} from '../../../contract/tasks.ts';
import {type SyncResult, useRead, useSync} from '../api';
import {invalidate} from '../api/reads.api';
import {useAppDispatch, useAppSelector} from '../hooks';
import {entriesFor, selectWaiting} from '../outbox';
import {useMembership, useViewer} from '../session';
import type {Rows} from '../tables';
import {withNewerFields} from '../tables/older-rows';
import {useLostTasksForgotten} from './lost-tasks';
import {taskListOf, type TaskTest} from './tasks.lists';
import {loadTask, prefetchMyRecords, type Query} from './tasks.loading';
import {claim, loadedLists, prune} from './tasks.retention';
import {selectTasksById, type ShownTask} from './tasks.selectors';
import {
  followTaskChanges,
  loadList,
  myOpenTag,
  myOpenTasks,
  taskLoads,
} from './tasks.sync';
import {links, type TaskLinks} from './tasks.tables';

function useQueries(filterSets: TaskFilters[]): Query[] {
  const viewer = useViewer();
  const zone = useMembership().time_zone;
  const text = JSON.stringify(filterSets);
  return useMemo(
    () =>
      (JSON.parse(text) as TaskFilters[]).map(filters => ({
        filters,
        matches: taskMatcher(filters, viewer, zone),
      })),
    [text, viewer, zone],
  );
}

/** Keeps my open tasks, and what their screens need, on the device and current. */
export function useTasksKeptCurrent(): void {
  const dispatch = useAppDispatch();
  const {org_id, time_zone} = useMembership();
  const viewer = useViewer();
  useLostTasksForgotten();
  useRead(taskApi.quickDefaults, {});
  useRead(taskTemplateApi.list, {});
  useRead(leaveCalendarApi.away, {});
  useEffect(() => dispatch(followTaskChanges(org_id)), [dispatch, org_id]);
  useSync('tasks kept current', [taskLoads], orgId => async () => {
    const matches = taskMatcher(myOpenTasks, viewer, time_zone);
    await dispatch(loadList(orgId, {filters: myOpenTasks, matches}));
    await dispatch(prefetchMyRecords(orgId));
    dispatch(prune(orgId));
  });
}

export interface TaskList extends SyncResult {
  /** In order of due time, with unsent changes applied. */
  items: ShownTask[];
  /** True only while there is nothing to show. */
  loading: boolean;
  /** More than `mostListed` tasks match. */
  cut: boolean;
}

/** The tasks that match any of the sets of filters: at once from the device, then from the server. */
export function useTaskList(filterSets: TaskFilters[]): TaskList {
  const queries = useQueries(filterSets);
  const dispatch = useAppDispatch();
  const name = `tasks ${JSON.stringify(filterSets)}`;
  const matches = useMemo(
    () => (task: Task) => queries.some(query => query.matches(task)),
    [queries],
  );
  const sync = useSync(name, [taskLoads, name], orgId => async () => {
    // One after another, so a task removed from one set can arrive with the next.
    const ends: boolean[] = [];
    for (const query of queries) {
      ends.push(await dispatch(loadList(orgId, query)));
    }
    loadedLists.set(name, matches);
    dispatch(prune(orgId));
    return {cut: !ends.every(Boolean)};
  });
  useEffect(() => claim({matches}), [matches]);
  const items = useStoredTasks(matches);
  const {refresh: reload} = sync;
  const refresh = useCallback(() => {
    dispatch(invalidate([myOpenTag]));
    return reload();
  }, [dispatch, reload]);
  const unknown = items.length === 0 && !sync.outcome;
  const error = unknown ? sync.error : undefined;
  const cut = sync.outcome?.cut ?? false;
  return {...sync, refresh, items, cut, error, loading: unknown && !error};
}

/** Tasks from another read, with unsent changes and anything newer applied. */
export function useWithPending(fetched: readonly Task[]): ShownTask[] {
  const whole = useMemo(
    () => fetched.map(task => withNewerFields('tasks', task)),
    [fetched],
  );
  return useAppSelector(state => {
    const shown = selectTasksById(state);
    return whole.map(task => {
      const stored = shown.get(task.id);
      return stored && (stored.sync || stored.updated_at >= task.updated_at)
        ? stored
        : task;
    });
  }, shallowEqual);
}

const anyTask = (): boolean => true;

/** The device's tasks that pass a memoised test, in order of due time. */
export function useStoredTasks(matches: TaskTest = anyTask): ShownTask[] {
  return useAppSelector(useMemo(() => taskListOf(matches), [matches]));
}

export function useTasksById(): Rows<ShownTask> {
  return useAppSelector(selectTasksById);
}

export function useSubtasks(id: string): ShownTask[] {
  return useStoredTasks(
    useCallback((task: ShownTask) => task.parent_id === id, [id]),
  );
}

/** The parent, if I may see it, the steps of the approval, and my rights. */
export function useTaskLinks(task: Task): Omit<TaskLinks, 'id'> {
  const {id, parent_id} = task;
  const stored = useAppSelector(state => links.select(state).get(id));
  const parent = useAppSelector(state =>
    selectTasksById(state).get(parent_id ?? ''),
  );
  const named = stored?.parent?.id === parent_id ? stored?.parent : null;
  return {
    parent: parent ?? named ?? null,
    steps: stored?.steps ?? [],
    read_only: stored?.read_only ?? false,
    comment_only: stored?.comment_only ?? false,
  };
}

/** One task. Its subtasks and its log are kept current with it. */
export function useTask(id: string): SyncResult & {data?: ShownTask} {
  useEffect(() => claim({id}), [id]);
  const data = useAppSelector(state => selectTasksById(state).get(id));
  const isUnsent = useAppSelector(state =>
    entriesFor(selectWaiting(state), taskApi.create).some(
      entry => entry.record === id,
    ),
  );
  // Each visit loads again, because the log of a closed task is not followed.
  const [visit] = useState(Date.now);
  // A task that disappears is asked for again, so that the error can say why.
  const [wasShown, setWasShown] = useState(false);
  if (data && !wasShown) {
    setWasShown(true);
  }
  const name = `task ${id} ${visit} ${wasShown && !data}`;
  const sync = useSync(isUnsent ? undefined : name, [taskLoads], orgId =>
    loadTask(orgId, id),
  );
  return {...sync, data};
}
