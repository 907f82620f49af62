import type {AttachmentOwner} from '../hooks.ts';
import {found} from '../../platform/http/refusal.ts';
import {wasLatelyAssigned} from './former-assignees.ts';
import {findActivity} from './task-log.queries.ts';
import {
  findReadableTask,
  findSeenTask,
  lockAnyTask,
  saveTask,
} from './task-rows.ts';

export const taskFiles: AttachmentOwner = {
  async access(context, id) {
    const task = await findSeenTask(context, id);
    if (!task) {
      return (await findReadableTask(context, id)) ? 'read' : 'none';
    }
    return task.creator_id === context.caller.id ? 'manage' : 'attach';
  },
  acceptsLateFiles: wasLatelyAssigned,
  async changed(tx, orgId, id) {
    const task = await lockAnyTask(tx, orgId, id);
    await saveTask(tx, task, task, ['tasks', 'attachments']);
  },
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
    await taskFiles.changed(tx, orgId, task_id);
  },
};
