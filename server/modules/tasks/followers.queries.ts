import {sql} from 'kysely';
import type {Reading, Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {paramRow, prepared, type Params} from '../../platform/db/prepared.ts';
import type {FollowerRow, TaskRow} from '../../schema/tables/tasks.ts';
import {seenBy} from './task-viewers.ts';

type TaskKey = Pick<TaskRow, 'id' | 'org_id'>;

export const followerRows = prepared((db, param: Params<{id: string}>) =>
  db
    .selectFrom('task_followers')
    .select(['member_id', 'follows'])
    .where('task_id', '=', param('id')),
);

const selectSeeing = prepared(
  (db, param: Params<{member_id: string; id: string}>) =>
    db
      .selectFrom('tasks')
      .select('id')
      .where('id', '=', param('id'))
      .where(seenBy(param('member_id'), 'tasks.id')),
);

export async function sees(
  {db}: Reading,
  member_id: string,
  {id}: TaskKey,
): Promise<boolean> {
  return (await selectSeeing(db, {member_id, id})).length > 0;
}

export async function activeAmong(
  {db}: Reading,
  memberIds: string[],
): Promise<string[]> {
  const active: string[] = [];
  for (const ids of batches(memberIds)) {
    const rows = await db
      .selectFrom('memberships')
      .select('id')
      .where('id', 'in', ids)
      .where('active', '=', true)
      .execute();
    active.push(...rows.map(row => row.id));
  }
  return active;
}

const insertUnlessKnown = prepared((db, param: Params<FollowerRow>) =>
  db
    .insertInto('task_followers')
    .values(
      paramRow(param, ['task_id', 'member_id', 'org_id', 'follows', 'chosen']),
    )
    .onConflict(conflict => conflict.doNothing()),
);

/** For someone who comments or is mentioned. One who has stopped stays stopped. */
export async function addFollower(
  {db}: Writing,
  {id: task_id, org_id}: TaskKey,
  member_id: string,
): Promise<void> {
  const row = {task_id, org_id, member_id, follows: true, chosen: false};
  await insertUnlessKnown(db, row);
}

export async function saveChoice(
  {db}: Writing,
  {id: task_id, org_id}: TaskKey,
  member_id: string,
  follows: boolean,
): Promise<void> {
  const choice = {follows, chosen: true};
  await db
    .insertInto('task_followers')
    .values({task_id, org_id, member_id, ...choice})
    .onConflict(conflict =>
      conflict.columns(['task_id', 'member_id']).doUpdateSet(choice),
    )
    .execute();
}

export async function forgetStops(
  {db}: Writing,
  {id}: TaskKey,
  memberIds: string[],
): Promise<void> {
  await db
    .deleteFrom('task_followers')
    .where('task_id', '=', id)
    .where('member_id', 'in', memberIds)
    .where('follows', '=', false)
    .execute();
}

/** Choosing to follow or to stop holds for a series. A comment or a mention is about one occurrence. */
export async function copyChoices(
  {db}: Writing,
  from: TaskKey,
  to: TaskKey,
): Promise<void> {
  await sql`insert into task_followers (task_id, member_id, org_id, follows, chosen)
    select ${to.id}, member_id, org_id, follows, chosen from task_followers
    where task_id = ${from.id} and chosen`.execute(db);
}

/** Those whom the approval itself tells of its outcome. */
export async function requestersOf(
  {db}: Reading,
  {id, org_id}: TaskKey,
): Promise<string[]> {
  const rows = await db
    .selectFrom('approval_requests')
    .select(['requester_id', 'finished_by'])
    .where('org_id', '=', org_id)
    .where('subject_id', '=', id)
    .execute();
  return rows.flatMap(row => [
    row.requester_id,
    row.finished_by ?? row.requester_id,
  ]);
}
