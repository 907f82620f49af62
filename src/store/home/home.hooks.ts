import {useMemo} from 'react';
import {homeApi, type Home, type TaskOverview} from '../../../contract/home.ts';
import {compareTasks, taskMatcher} from '../../../contract/tasks-filters.ts';
import {
  workingStatuses,
  type Task,
  type TaskScope,
} from '../../../contract/tasks.ts';
import {useRead, type ReadResult} from '../api';
import {useAppSelector} from '../hooks';
import {useMembership} from '../session';
import {
  useHeldTasks,
  useTaskViewer,
  useWithPending,
  type ShownTask,
} from '../tasks';
import {tasks} from '../tasks/tasks.tables';

/** With the team's tasks, so that switching to them needs no connection. */
export function useHome(): ReadResult<Home> {
  return useRead(homeApi.get, {team: true});
}

/** My tasks as the Tasks screen lists them, and Home's own until those arrive. */
export function useMyTasks({next_tasks}: Home): ShownTask[] {
  const viewer = useTaskViewer();
  const zone = useMembership().time_zone;
  const listed = useWithPending(next_tasks);
  const held = useHeldTasks();
  return useMemo(() => {
    const byId = new Map([...held, ...listed].map(task => [task.id, task]));
    return [...byId.values()].filter(
      taskMatcher({scope: 'mine'}, viewer, zone),
    );
  }, [viewer, zone, listed, held]);
}

interface ShownOverview extends TaskOverview {
  next_tasks: ShownTask[];
}

const mostNext = 5;

/** Stops at enough, since thousands may follow. */
function firstFew(
  sorted: ShownTask[],
  fits: (task: ShownTask) => boolean,
): ShownTask[] {
  const found: ShownTask[] = [];
  sorted.some(task => fits(task) && found.push(task) === mostNext);
  return found;
}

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
  const viewer = useTaskViewer();
  const zone = useMembership().time_zone;
  const listed = useWithPending(next_tasks);
  const held = useHeldTasks();
  const stored = useAppSelector(tasks.select);
  return useMemo(() => {
    const matches = taskMatcher({scope}, viewer, zone);
    // The server's word holds while the directory, which says who reports to whom, loads.
    const inScope = (task: ShownTask): boolean =>
      matches(task) || (!task.sync && listed.includes(task));
    const listedIds = new Set(listed.map(task => task.id));
    const unsent = held.filter(task => task.sync && !listedIds.has(task.id));
    const asCounted = unsent.flatMap(task => stored[task.id] ?? []);
    // All my open tasks are on the device, so the sixth moves up offline too.
    const last = scope === 'mine' ? next_tasks[mostNext - 1] : undefined;
    const isNext = (task: ShownTask): boolean =>
      workingStatuses.includes(task.status) && inScope(task);
    const following = last
      ? firstFew(
          held,
          task =>
            !task.sync &&
            !listedIds.has(task.id) &&
            compareTasks(task, last) > 0 &&
            isNext(task),
        )
      : [];
    return {
      task_counts: recount(
        task_counts,
        [...next_tasks, ...asCounted.filter(inScope)],
        [...listed, ...unsent].filter(inScope),
      ),
      next_tasks: [...listed, ...unsent, ...following]
        .filter(isNext)
        .sort(compareTasks)
        .slice(0, mostNext),
    };
  }, [task_counts, next_tasks, scope, viewer, zone, listed, held, stored]);
}
