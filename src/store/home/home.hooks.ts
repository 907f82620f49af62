import {useCallback, useMemo} from 'react';
import {homeApi, type Home, type TaskOverview} from '../../../contract/home.ts';
import {compareTasks, taskMatcher} from '../../../contract/tasks-filters.ts';
import {
  workingStatuses,
  type Task,
  type TaskFilters,
  type TaskScope,
} from '../../../contract/tasks.ts';
import {useRead, type ReadResult} from '../api';
import {useAppSelector} from '../hooks';
import {useMembership, useViewer} from '../session';
import {useStoredTasks, useWithPending, type ShownTask} from '../tasks';
import {taskListOf} from '../tasks/tasks.lists';
import {tasks} from '../tasks/tasks.tables';

function useMatcher(filters: TaskFilters): (task: Task) => boolean {
  const viewer = useViewer();
  const zone = useMembership().time_zone;
  return useMemo(
    () => taskMatcher(filters, viewer, zone),
    [filters, viewer, zone],
  );
}

/** With the team's tasks, so that switching to them needs no connection. */
export function useHome(): ReadResult<Home> {
  return useRead(homeApi.get, {team: true});
}

/** My work that is due by a date, from Home's reply and the device's tasks. */
export function useWorkDueBy({next_tasks}: Home, due_to: string): ShownTask[] {
  const matches = useMatcher(
    useMemo(() => ({scope: 'mine', status: workingStatuses, due_to}), [due_to]),
  );
  const listed = useWithPending(next_tasks);
  const stored = useStoredTasks(matches);
  return [
    ...stored.filter(task => !listed.some(({id}) => id === task.id)),
    ...listed.filter(matches),
  ];
}

interface ShownOverview extends TaskOverview {
  next_tasks: ShownTask[];
}

const mostNext = 5;

const isWorking = (task: Task): boolean =>
  workingStatuses.includes(task.status);

const selectPending = taskListOf(task => task.sync !== undefined);

function recount(
  counts: TaskOverview['task_counts'],
  before: Task[],
  after: Task[],
): TaskOverview['task_counts'] {
  const result = {...counts};
  for (const {status} of after) {
    result[status] += 1;
  }
  for (const {status} of before) {
    result[status] = Math.max(0, result[status] - 1);
  }
  return result;
}

/** The server's figures and next tasks, as they will be once the outbox is sent. */
export function useTaskOverview(
  {task_counts, next_tasks}: TaskOverview,
  scope: TaskScope,
): ShownOverview {
  const matches = useMatcher(useMemo(() => ({scope}), [scope]));
  const listed = useWithPending(next_tasks);
  const pending = useAppSelector(selectPending);
  const working = useStoredTasks(
    useCallback(
      (task: ShownTask) => !task.sync && isWorking(task) && matches(task),
      [matches],
    ),
  );
  const stored = useAppSelector(tasks.select);
  return useMemo(() => {
    // Until the directory says who reports to whom, use the server's answer.
    const inScope = (task: ShownTask): boolean =>
      matches(task) || (!task.sync && listed.includes(task));
    const listedIds = new Set(listed.map(task => task.id));
    const unsent = pending.filter(task => !listedIds.has(task.id));
    const asCounted = unsent.flatMap(task => stored.get(task.id) ?? []);
    // All my open tasks are on the device, so the sixth moves up offline too.
    const last = scope === 'mine' ? next_tasks[mostNext - 1] : undefined;
    const following = last
      ? working
          .filter(
            task => !listedIds.has(task.id) && compareTasks(task, last) > 0,
          )
          .slice(0, mostNext)
      : [];
    return {
      task_counts: recount(
        task_counts,
        [...next_tasks, ...asCounted.filter(inScope)],
        [...listed, ...unsent].filter(inScope),
      ),
      next_tasks: [...listed, ...unsent, ...following]
        .filter(task => isWorking(task) && inScope(task))
        .sort(compareTasks)
        .slice(0, mostNext),
    };
  }, [
    task_counts,
    next_tasks,
    scope,
    matches,
    listed,
    pending,
    working,
    stored,
  ]);
}
