import {createSelector} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {compareTasks} from '../../../contract/tasks-filters.ts';
import {blankTask, changedTask} from '../../../contract/tasks-rules.ts';
import {taskApi, type Task} from '../../../contract/tasks.ts';
import {
  entriesFor,
  type OutboxEntry,
  selectUnsent,
  selectWaiting,
} from '../outbox';
import {selectMembership} from '../session';
import type {RootState} from '../store';
import type {Rows} from '../tables';
import {tasks} from './tasks.tables';

export interface ShownTask extends Task {
  /** Set while the task, its log or its files have something unsent. */
  sync?: 'pending' | 'failed';
}

export function selectMyId(state: RootState): string {
  return selectMembership(state)?.id ?? '';
}

function applyEdits(
  rows: Record<string, ShownTask>,
  waiting: OutboxEntry[],
  myId: string,
): void {
  for (const entry of entriesFor(waiting, taskApi.create)) {
    const blank = blankTask(entry.record, myId, entry.createdAt);
    // The server's row is here already if only the reply was lost.
    rows[entry.record] ??= changedTask(blank, entry.input, myId);
  }
  for (const {record, input, createdAt} of entriesFor(
    waiting,
    taskApi.update,
  )) {
    const task = rows[record];
    if (task) {
      // Dated anew, or an old task would not count as recently finished.
      rows[record] = {...changedTask(task, input, myId), updated_at: createdAt};
    }
  }
}

/** The tasks that have something unsent, each with its mark. */
function withMarks(rows: Rows<ShownTask>, unsent: OutboxEntry[]): ShownTask[] {
  const marked = new Map<string, ShownTask>();
  for (const {table, record, needs, refusal} of unsent) {
    for (const id of table === tasks.name ? [record] : needs) {
      const task = rows[id];
      if (task && marked.get(id)?.sync !== 'failed') {
        marked.set(id, {...task, sync: refusal ? 'failed' : 'pending'});
      }
    }
  }
  return [...marked.values()];
}

let shownLast: Rows<ShownTask> = {};

/**
 * The server's tasks with the outbox laid over them. A task that did not
 * change keeps its identity, so its row is not drawn again.
 */
export const selectTasksById = createSelector(
  [tasks.select, selectWaiting, selectUnsent, selectMyId],
  (held, waiting, unsent, myId): Rows<ShownTask> => {
    const rows: Record<string, ShownTask> = {...held};
    applyEdits(rows, waiting, myId);
    for (const task of withMarks(rows, unsent)) {
      rows[task.id] = copyWithStructuralSharing(shownLast[task.id], task);
    }
    shownLast = rows;
    return rows;
  },
);

let last: {rows: Rows<ShownTask>; sorted: ShownTask[]} = {rows: {}, sorted: []};

/** In the order of every list. Sorting what is nearly in order takes one pass. */
export const selectTasks = createSelector(selectTasksById, rows => {
  const kept = last.sorted
    .map(({id}) => rows[id])
    .filter(task => task !== undefined);
  const added = Object.values(rows).filter(({id}) => !last.rows[id]);
  last = {rows, sorted: kept.concat(added).sort(compareTasks)};
  return last.sorted;
});
