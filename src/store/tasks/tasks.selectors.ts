import {createSelector} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {mergeEdit} from '../../../contract/edits.ts';
import {blankTask, changedTask} from '../../../contract/tasks-rules.ts';
import {shareOfProgress} from '../../../contract/tasks-tree.ts';
import {taskApi, type Task} from '../../../contract/tasks.ts';
import {
  entriesFor,
  type OutboxEntry,
  problemOf,
  selectUnsent,
  selectWaiting,
} from '../outbox';
import {selectMembership} from '../session';
import type {RootState} from '../store';
import {Rows} from '../tables';
import {tasks} from './tasks.tables';

export interface ShownTask extends Task {
  /** Set while the task, its log or its files have something unsent. */
  sync?: 'pending' | 'failed';
}

export function selectMyId(state: RootState): string {
  return selectMembership(state)?.id ?? '';
}

/** Moves each parent's "1/3" as the unsent changes to its subtasks will. */
function countInParents(
  stored: Rows<ShownTask>,
  edited: Map<string, ShownTask>,
): void {
  const count = (task: Task | undefined, sign: number): void => {
    const id = task?.parent_id ?? '';
    const parent = edited.get(id) ?? stored.get(id);
    if (task && parent) {
      const {done, total} = shareOfProgress(task);
      edited.set(id, {
        ...parent,
        subtasks_done: parent.subtasks_done + sign * done,
        subtask_count: parent.subtask_count + sign * total,
      });
    }
  };
  for (const task of [...edited.values()]) {
    count(stored.get(task.id), -1);
    count(task, 1);
  }
}

function withEdits(
  stored: Rows<ShownTask>,
  waiting: OutboxEntry[],
  myId: string,
): Rows<ShownTask> {
  const edited = new Map<string, ShownTask>();
  for (const {record, input, createdAt} of entriesFor(
    waiting,
    taskApi.create,
  )) {
    // The server's row is here already if only the reply was lost.
    if (!stored.get(record)) {
      const blank = blankTask(record, myId, createdAt);
      edited.set(record, changedTask(blank, input, myId));
    }
  }
  for (const {record, input, createdAt} of entriesFor(
    waiting,
    taskApi.update,
  )) {
    const task = edited.get(record) ?? stored.get(record);
    if (task) {
      const {changes} = mergeEdit(taskApi.update, input, task);
      // Dated anew, or an old task would not count as recently finished.
      edited.set(record, {
        ...changedTask(task, changes, myId),
        updated_at: createdAt,
      });
    }
  }
  countInParents(stored, edited);
  return stored.with(edited);
}

/** The tasks that have something unsent, each with its mark. */
function markedTasks(
  rows: Rows<ShownTask>,
  unsent: OutboxEntry[],
): Map<string, ShownTask> {
  const marked = new Map<string, ShownTask>();
  for (const entry of unsent) {
    const {table, record, needs} = entry;
    for (const id of table === tasks.name ? [record] : needs) {
      const task = rows.get(id);
      if (task && marked.get(id)?.sync !== 'failed') {
        marked.set(id, {
          ...task,
          sync: problemOf(entry) ? 'failed' : 'pending',
        });
      }
    }
  }
  return marked;
}

let shownLast: Rows<ShownTask> = Rows.none;

/**
 * The server's tasks with the outbox laid over them. A task that did not
 * change keeps its identity, so its row is not drawn again.
 */
export const selectTasksById = createSelector(
  [tasks.select, selectWaiting, selectUnsent, selectMyId],
  (stored, waiting, unsent, myId): Rows<ShownTask> => {
    const rows = withEdits(stored, waiting, myId);
    const marked = markedTasks(rows, unsent);
    for (const [id, task] of marked) {
      marked.set(id, copyWithStructuralSharing(shownLast.get(id), task));
    }
    shownLast = rows.with(marked);
    return shownLast;
  },
);
