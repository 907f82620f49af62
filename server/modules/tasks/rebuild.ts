import type {Transaction} from '../../platform/db/database.ts';
import {everyRow, recomputeColumns} from '../../platform/db/every-row.ts';
import type {TaskRow} from '../../schema/tables/tasks.ts';
import {rebuildSearchTexts} from './search-texts.queries.ts';
import {taskRow} from './task-rows.ts';
import {addViewers} from './task-viewers.ts';

/** Each task's list JSON, search text and viewers, and everyone's counts. */
export async function rebuildTasks(tx: Transaction): Promise<void> {
  const {db} = tx;
  await recomputeColumns(db, 'tasks', row => {
    const {reply_json, search_text, label_keys} = taskRow(row.org_id, row);
    return {reply_json, search_text, label_keys};
  });
  await db.deleteFrom('task_viewers').execute();
  await db.deleteFrom('task_counts').execute();
  for await (const tasks of everyRow<TaskRow>(db, 'tasks')) {
    await addViewers(tx, ...tasks);
  }
  await rebuildSearchTexts(db);
}
