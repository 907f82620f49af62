import type {TaskPeople} from '../../../contract/tasks-followers.ts';
import type {
  MemberReading,
  MemberWriting,
  Reading,
} from '../../platform/context.ts';
import {found} from '../../platform/http/refusal.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import type {TaskRow} from '../../schema/tables/tasks.ts';
import {
  activeAmong,
  followerRows,
  saveChoice,
  sees,
} from './followers.queries.ts';
import {findReadableTask, findSeenTask, lockTask} from './task-rows.ts';
import {everyoneWhoSees} from './task-viewers.ts';

/**
 * The creator and the assignees follow without a row of their own, so making
 * a task writes nothing more. Some of the others may no longer see the task.
 */
export async function followersOf(
  {db}: Reading,
  task: TaskRow,
  formerAssignees: string[] = [],
): Promise<string[]> {
  const ids = new Set([
    task.creator_id,
    ...task.assignee_ids,
    ...formerAssignees,
  ]);
  for (const {member_id, follows} of await followerRows(db, task)) {
    if (follows) {
      ids.add(member_id);
    } else {
      ids.delete(member_id);
    }
  }
  return [...ids];
}

export async function thoseWhoSee(
  context: Reading,
  task: TaskRow,
  memberIds: string[],
): Promise<string[]> {
  const seeing: string[] = [];
  for (const id of memberIds) {
    const isOwn = id === task.creator_id || task.assignee_ids.includes(id);
    if (isOwn || (await sees(context, id, task))) {
      seeing.push(id);
    }
  }
  return seeing;
}

async function peopleOf(context: Reading, task: TaskRow): Promise<TaskPeople> {
  const everyone = await everyoneWhoSees(context, task);
  const viewer_ids = await activeAmong(context, everyone);
  const followers = await followersOf(context, task);
  const follower_ids = followers.filter(id => viewer_ids.includes(id));
  return {follower_ids, viewer_ids};
}

export async function showPeople(
  context: MemberReading,
  {task_id}: {task_id: string},
): Promise<TaskPeople> {
  return peopleOf(context, found(await findReadableTask(context, task_id)));
}

export async function chooseFollowing(
  tx: MemberWriting,
  {task_id, following}: {task_id: string; following: boolean},
): Promise<TaskPeople> {
  await lockTask(tx, task_id);
  const task = found(await findSeenTask(tx, task_id));
  await saveChoice(tx, task, tx.caller.id, following);
  const people = await peopleOf(tx, task);
  tellMembers(tx, people.viewer_ids, {topics: ['tasks'], id: task.id});
  return people;
}
