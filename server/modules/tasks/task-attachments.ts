import type {AttachmentOwner} from '../hooks.ts';
import {attachmentsOf} from '../attachments/attachments.queries.ts';
import type {Writing} from '../../platform/context.ts';
import {found} from '../../platform/http/refusal.ts';
import {wasLatelyAssigned} from './former-assignees.ts';
import {forgetTexts, indexFiles} from './search-texts.queries.ts';
import {findActivity} from './task-log.queries.ts';
import {
  findReadableTask,
  findSeenTask,
  lockAnyTask,
  saveTask,
} from './task-rows.ts';

/** `ownerId` is the task, or one of its activities. */
async function filesChanged(
  tx: Writing,
  orgId: string,
  task_id: string,
  ownerId: string,
): Promise<void> {
  const task = await lockAnyTask(tx, orgId, task_id);
  await saveTask(tx, task, task, ['tasks', 'attachments']);
  const ownerType = ownerId === task_id ? 'task' : 'activity';
  const files = await attachmentsOf(tx, orgId, ownerType, [ownerId]);
  await forgetTexts(tx.db, {task_id, source_id: ownerId, kind: 'file'});
  await indexFiles(
    tx.db,
    [...files.values()].flat().map(file => ({...file, task_id})),
  );
}

export const taskFiles: AttachmentOwner = {
  async access(context, id) {
    const task = await findSeenTask(context, id);
    if (!task) {
      return (await findReadableTask(context, id)) ? 'read' : 'none';
    }
    return task.creator_id === context.caller.id ? 'manage' : 'attach';
  },
  acceptsLateFiles: wasLatelyAssigned,
  changed: (tx, orgId, id) => filesChanged(tx, orgId, id, id),
};

export const activityFiles: AttachmentOwner = {
  async access(context, id) {
    const activity = await findActivity(context, context.caller.org_id, id);
    if (!activity || !(await findReadableTask(context, activity.task_id))) {
      return 'none';
    }
    return activity.author_id === context.caller.id ? 'attach' : 'read';
  },
  async acceptsLateFiles(context, id) {
    const activity = await findActivity(context, context.caller.org_id, id);
    return (
      activity?.author_id === context.caller.id &&
      wasLatelyAssigned(context, activity.task_id)
    );
  },
  async changed(tx, orgId, id) {
    const {task_id} = found(await findActivity(tx, orgId, id));
    await filesChanged(tx, orgId, task_id, id);
  },
};
