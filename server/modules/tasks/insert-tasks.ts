import type {Writing} from '../../platform/context.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import type {TaskRow} from '../../schema/tables/tasks.ts';
import {indexTasks} from './search-texts.queries.ts';
import {numbered} from './task-rows.ts';
import {addViewers, peopleBehind} from './task-viewers.ts';

/** Stores many new tasks at once. They have no parent, series or approval. */
export async function insertTasks(
  tx: Writing,
  tasks: TaskRow[],
): Promise<void> {
  if (tasks.length > 0) {
    const rows = await numbered(tx, tasks);
    await insertRows(tx.db, 'tasks', rows);
    await indexTasks(tx.db, rows);
    const viewers = await peopleBehind(tx, await addViewers(tx, ...rows));
    tellMembers(tx, viewers, {topics: ['tasks']});
  }
}
