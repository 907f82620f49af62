import type {Writing} from '../../platform/context.ts';
import {updateParents} from './task-family.ts';
import {insertTask, saveTask} from './task-rows.ts';
import {followSeries} from './task-series.ts';
import type {TaskRow} from '../../schema/tables/tasks.ts';

/** Stores a new or changed task, with what follows for its parent and its series. */
export async function storeTask(
  tx: Writing,
  before: TaskRow | undefined,
  changed: TaskRow,
): Promise<TaskRow> {
  const {row, added, removed} = await followSeries(tx, before, changed);
  const after = await (before
    ? saveTask(tx, before, row)
    : insertTask(tx, row));
  await updateParents(tx, before, after);
  await updateParents(tx, removed, added);
  return after;
}
