import {sql} from 'kysely';
import type {Reading} from '../../platform/context.ts';
import {seenBy} from './task-viewers.ts';
import type {TaskRow} from '../../schema/tables/tasks.ts';

/** Everything below a task, level by level. With `viewerId`, only what they see. */
export function subtasksBelow(
  {db}: Reading,
  id: string,
  viewerId?: string,
): Promise<TaskRow[]> {
  const branch = sql<{id: string; depth: number}>`(
    with recursive branch (id, depth) as (
      select id, 1 from tasks where parent_id = ${id}
      union all
      select t.id, depth + 1 from branch join tasks t on t.parent_id = branch.id
    )
    select id, depth from branch)`;
  return db
    .selectFrom(branch.as('below'))
    .innerJoin('tasks', 'tasks.id', 'below.id')
    .selectAll('tasks')
    .where(viewerId ? seenBy(viewerId, 'tasks.id') : sql.lit(true))
    .orderBy('below.depth')
    .orderBy('tasks.created_at')
    .orderBy('tasks.id')
    .execute();
}
