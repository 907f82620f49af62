import {sql} from 'kysely';
import {workingStatuses} from '../../../contract/tasks.ts';
import type {Reading, Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {notRead} from '../notifications/unread.ts';
import {scopeRelations} from './task-relations.ts';

export async function lastMorning(
  {db}: Reading,
  orgId: string,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('task_mornings')
    .select('sent_on')
    .where('org_id', '=', orgId)
    .executeTakeFirst();
  return row?.sent_on;
}

export async function saveMorning(
  {db}: Writing,
  org_id: string,
  sent_on: string,
): Promise<void> {
  await db
    .insertInto('task_mornings')
    .values({org_id, sent_on})
    .onConflict(conflict => conflict.column('org_id').doUpdateSet({sent_on}))
    .execute();
}

export interface DueTask {
  member_id: string;
  work_days: number[] | null;
  title: string;
  /** These two count all of the person's, listed or not. */
  total: number;
  overdue: number;
}

/** A few of each person's unfinished tasks that are due by the day's end, today's first. */
export function dueTasks(
  {db}: Reading,
  orgId: string,
  day: {start: string; end: string},
  mostEach: number,
): Promise<DueTask[]> {
  const overPerson = sql`over (partition by v.member_id)`;
  const ranked = db
    .selectFrom('memberships as m')
    .innerJoin('task_viewers as v', 'v.member_id', 'm.id')
    .select([
      'v.member_id',
      'v.task_id',
      sql<number>`row_number() over (partition by v.member_id order by v.due_key desc, v.task_id)`.as(
        'place',
      ),
      sql<number>`cast(count(*) ${overPerson} as integer)`.as('total'),
      sql<number>`cast(count(case when v.due_key < ${day.start} then 1 end) ${overPerson} as integer)`.as(
        'overdue',
      ),
    ])
    .where('m.org_id', '=', orgId)
    .where('m.active', '=', true)
    .where('v.tie', 'in', scopeRelations.mine)
    .where('v.status', 'in', workingStatuses)
    .where('v.due_key', '<=', day.end);
  return db
    .selectFrom(ranked.as('due'))
    .innerJoin('tasks as t', 't.id', 'due.task_id')
    .innerJoin('memberships as owner', 'owner.id', 'due.member_id')
    .select(['member_id', 'owner.work_days', 't.title', 'total', 'overdue'])
    .where('place', '<=', mostEach)
    .orderBy('place')
    .execute();
}

/** Yesterday's list is out of date once today's comes. */
export async function dropUnreadMornings(
  {db}: Writing,
  memberIds: string[],
): Promise<void> {
  for (const ids of batches(memberIds)) {
    await db
      .deleteFrom('notifications')
      .where('membership_id', 'in', ids)
      .where('subject_type', '=', 'tasks_due')
      .where(notRead)
      .execute();
  }
}
