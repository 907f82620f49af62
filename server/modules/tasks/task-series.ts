import {dateIn} from '../../../contract/dates.ts';
import {unticked} from '../../../contract/tasks-checklist.ts';
import {blankTask, responsibleFor} from '../../../contract/tasks-rules.ts';
import {nextOccurrence, seriesFields} from '../../../contract/tasks-series.ts';
import {openStatuses} from '../../../contract/tasks.ts';
import type {Writing} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {found} from '../../platform/http/refusal.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {findProject} from '../projects/projects.queries.ts';
import {activeAmong, copyChoices} from './followers.queries.ts';
import {subtasksBelow} from './task-branch.queries.ts';
import {copySubtasks, subtasksToCopy, withSubtasksOf} from './task-copies.ts';
import {
  deleteTask,
  insertTask,
  lockAnyTask,
  lockTask,
  pick,
  taskRow,
} from './task-rows.ts';
import type {TaskRow} from '../../schema/tables/tasks.ts';

const inherited = [
  'title',
  'description',
  'project_id',
  'parent_id',
  'priority',
  'labels',
  'needs_approval',
  'approval_required_by',
  ...seriesFields,
] as const;

async function stillActive(tx: Writing, ids: string[]): Promise<string[]> {
  const active = await activeAmong(tx, ids);
  return ids.filter(id => active.includes(id));
}

/** A leaver's finished subtask is not handed over, so its copy goes to whoever has the series now. */
async function assigneesOfCopy(
  tx: Writing,
  subtask: TaskRow,
  top: TaskRow,
): Promise<string[]> {
  const staying = await stillActive(tx, responsibleFor(subtask));
  return staying.length > 0
    ? subtask.assignee_ids.filter(id => staying.includes(id))
    : stillActive(tx, responsibleFor(top));
}

/** Stores the occurrence after this one, unless the series or its project has ended. */
async function addSuccessor(
  tx: Writing,
  task: TaskRow,
): Promise<TaskRow | undefined> {
  const {id, org_id, project_id, planned_at} = task;
  if (!planned_at) {
    return undefined;
  }
  const project =
    project_id && found(await findProject(tx, org_id, project_id));
  const {time_zone: timeZone} = await loadOrganisation(tx, org_id);
  const today = dateIn(tx.now, timeZone);
  const due_at = nextOccurrence(task, planned_at, today, timeZone);
  if (!due_at || (project && project.status === 'closed')) {
    return undefined;
  }
  const subtasks = await subtasksToCopy(tx, id);
  const branch = {id, due_at: planned_at, subtasks};
  const next = taskRow(org_id, {
    ...blankTask(newId(), task.creator_id, tx.now.toISOString()),
    ...pick(task, inherited),
    assignee_ids: await stillActive(tx, task.assignee_ids),
    checklist: unticked(task.checklist),
    due_at,
  });
  const top = await insertTask(tx, withSubtasksOf(next, branch));
  await copyChoices(tx, task, top);
  await copySubtasks(tx, {top, timeZone}, branch, async subtask => ({
    ...pick(subtask, ['creator_id', 'project_id', 'approval_required_by']),
    assignee_ids: await assigneesOfCopy(tx, subtask, top),
  }));
  return top;
}

/** Deletes an occurrence with its subtasks, if nobody has touched any of them. */
async function takeBack(
  tx: Writing,
  orgId: string,
  id: string,
): Promise<TaskRow | undefined> {
  // From the bottom up, because every write locks a task before its parent.
  for (const subtask of (await subtasksBelow(tx, id)).reverse()) {
    await lockTask(tx, subtask.id);
  }
  const top = await lockAnyTask(tx, orgId, id);
  const tasks = [top, ...(await subtasksBelow(tx, id))];
  if (tasks.some(task => task.updated_at !== top.created_at)) {
    return undefined;
  }
  for (const task of tasks.reverse()) {
    await deleteTask(tx, task);
  }
  return top;
}

interface SeriesStep {
  /** The changed task, which now names its successor or no longer does. */
  row: TaskRow;
  added?: TaskRow;
  removed?: TaskRow;
}

/** Finishing or skipping an occurrence brings the next. Reopening it takes that back. */
export async function followSeries(
  tx: Writing,
  before: TaskRow | undefined,
  changed: TaskRow,
): Promise<SeriesStep> {
  const {org_id, status, successor_id, repeat_from, due_at} = changed;
  const planned_at =
    repeat_from === before?.repeat_from
      ? before.planned_at
      : repeat_from && due_at;
  const row = {...changed, planned_at};
  if (status === before?.status) {
    return {row};
  }
  if (openStatuses.includes(status)) {
    const removed = successor_id && (await takeBack(tx, org_id, successor_id));
    return removed
      ? {row: {...row, has_successor: false, successor_id: null}, removed}
      : {row};
  }
  const added = !row.has_successor && (await addSuccessor(tx, row));
  return added
    ? {row: {...row, has_successor: true, successor_id: added.id}, added}
    : {row};
}
