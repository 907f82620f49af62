import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {
  emptyActivity,
  hasContent,
  type Activity,
  type taskLogApi,
} from '../../../contract/tasks-log.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import type {ChangesOf} from '../../platform/http/edits.ts';
import {
  forbidden,
  invalidField,
  notFound,
} from '../../platform/http/refusal.ts';
import {wasLatelyAssigned} from './former-assignees.ts';
import {
  filesOfEntries,
  findActivity,
  insertEntry,
  presentActivity,
  updateActivity,
} from './task-log.queries.ts';
import {findSeenTask, lockAnyTask, lockTask, saveTask} from './task-rows.ts';
import type {EntryRow, TaskRow} from '../../schema/tables/tasks.ts';

async function withFiles(tx: MemberWriting, row: EntryRow): Promise<Activity> {
  return presentActivity(row, (await filesOfEntries(tx, [row])).get(row.id));
}

/** A task that the caller may log work on, although they may no longer see it. */
async function lockTaskForWork(
  tx: MemberWriting,
  id: string,
): Promise<TaskRow> {
  await lockTask(tx, id);
  const seen = await findSeenTask(tx, id);
  if (!seen && !(await wasLatelyAssigned(tx, id))) {
    throw notFound();
  }
  return seen ?? lockAnyTask(tx, tx.caller.org_id, id);
}

export async function addActivity(
  tx: MemberWriting,
  input: ParsedInputOf<typeof taskLogApi.addActivity>,
): Promise<Activity> {
  const {caller} = tx;
  const task = await lockTaskForWork(tx, input.task_id);
  const earlier = input.id && (await findActivity(tx, caller.org_id, input.id));
  if (
    earlier &&
    earlier.task_id === task.id &&
    earlier.author_id === caller.id
  ) {
    return withFiles(tx, earlier);
  }
  const now = tx.now.toISOString();
  const {id = newId(), body = '', minutes = null, created_at = now} = input;
  const row: EntryRow = {
    id,
    org_id: caller.org_id,
    task_id: task.id,
    author_id: caller.id,
    body,
    minutes,
    edit: null,
    // A phone's clock may run ahead.
    created_at: created_at < now ? created_at : now,
    edited_at: null,
  };
  await insertEntry(tx.db, row);
  const total_minutes = task.total_minutes + (minutes ?? 0);
  await saveTask(tx, task, {...task, total_minutes});
  return presentActivity(row);
}

export async function lockOwnActivity(
  tx: MemberWriting,
  {task_id, id}: {task_id: string; id: string},
): Promise<{task: TaskRow; activity: EntryRow}> {
  const task = await lockTaskForWork(tx, task_id);
  const activity = await findActivity(tx, task.org_id, id);
  if (activity?.task_id !== task.id) {
    throw notFound();
  }
  if (activity.author_id !== tx.caller.id) {
    throw forbidden({
      en: 'Only its author can correct an activity.',
      tr: 'Bir aktiviteyi yalnızca onu yazan kişi düzeltebilir.',
    });
  }
  return {task, activity};
}

export async function correctActivity(
  tx: MemberWriting,
  {task_id, id, ...changes}: ChangesOf<typeof taskLogApi.correctActivity>,
): Promise<Activity> {
  const {task, activity: before} = await lockOwnActivity(tx, {task_id, id});
  const after = {...before, ...changes, edited_at: tx.now.toISOString()};
  if (!hasContent(after)) {
    throw invalidField('body', emptyActivity);
  }
  await updateActivity(tx, after);
  const total_minutes =
    task.total_minutes + (after.minutes ?? 0) - (before.minutes ?? 0);
  await saveTask(tx, task, {...task, total_minutes});
  return withFiles(tx, after);
}
