import {dateIn} from '../../../contract/dates.ts';
import {nextOccurrence} from '../../../contract/tasks-dates.ts';
import {blankTask} from '../../../contract/tasks-rules.ts';
import type {Writing} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {found} from '../../platform/http/refusal.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {findProject} from '../projects/projects.queries.ts';
import {updateParents} from './task-family.ts';
import {insertTask, pick, saveTask, taskRow} from './task-rows.ts';
import type {TaskRow} from '../../schema/tables/tasks.ts';

const inherited = [
  'title',
  'description',
  'project_id',
  'parent_id',
  'priority',
  'needs_approval',
  'approval_required_by',
  'repeat',
] as const;

async function stillActive(tx: Writing, task: TaskRow): Promise<string[]> {
  const active: string[] = [];
  for (const id of task.assignee_ids) {
    if ((await loadMemberRow(tx, task.org_id, id)).active) {
      active.push(id);
    }
  }
  return active;
}

/** The task that follows a finished one, unless its project has closed. */
async function successorOf(
  tx: Writing,
  task: TaskRow,
): Promise<TaskRow | undefined> {
  const {org_id, project_id, repeat, repeat_from, due_at} = task;
  if (task.status !== 'done' || task.has_successor) {
    return undefined;
  }
  if (!repeat || !repeat_from || !due_at) {
    return undefined;
  }
  const project =
    project_id && found(await findProject(tx, org_id, project_id));
  if (project && project.status === 'closed') {
    return undefined;
  }
  const {time_zone} = await loadOrganisation(tx, org_id);
  const today = dateIn(tx.now, time_zone);
  const next = taskRow(org_id, {
    ...blankTask(newId(), task.creator_id, tx.now.toISOString()),
    ...pick(task, inherited),
    assignee_ids: await stillActive(tx, task),
    due_at: nextOccurrence({repeat, repeat_from, due_at}, today, time_zone),
  });
  return {...next, repeat_from};
}

/** Stores a new or changed task, with what follows for its parent and its series. */
export async function storeTask(
  tx: Writing,
  before: TaskRow | undefined,
  changed: TaskRow,
): Promise<TaskRow> {
  const successor =
    before?.status === 'done' ? undefined : await successorOf(tx, changed);
  const row = successor ? {...changed, has_successor: true} : changed;
  const after = await (before
    ? saveTask(tx, before, row)
    : insertTask(tx, row));
  await updateParents(tx, before, after);
  if (successor) {
    await storeTask(tx, undefined, successor);
  }
  return after;
}
