import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {compareTasks} from '../../../contract/tasks-filters.ts';
import type {RootState} from '../store';
import {Rows} from '../tables';
import {selectMyId, selectTasksById, type ShownTask} from './tasks.selectors';

export type TaskTest = (task: ShownTask) => boolean;

export type TaskListSelector = (state: RootState) => ShownTask[];

/** Where a task lies, or belongs, in a list that is in order. */
function placeIn(list: ShownTask[], task: ShownTask): number {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const other = list[middle];
    if (other && compareTasks(other, task) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function rearranged(
  list: ShownTask[],
  leaving: ShownTask[],
  arriving: ShownTask[],
): ShownTask[] {
  const next = list.slice();
  leaving.forEach(task => next.splice(placeIn(next, task), 1));
  arriving.forEach(task => next.splice(placeIn(next, task), 0, task));
  return next;
}

/** Every list on screen asks about the same two versions. */
const differencesOf = lruMemoize(
  (rows: Rows<ShownTask>, older: Rows<ShownTask>) =>
    rows.differencesFrom(older),
);

/** Keeps a list in step with the tasks, looking only at those that changed. */
function listKeeper(
  matches: TaskTest,
  seen: Rows<ShownTask>,
  list: ShownTask[],
): TaskListSelector {
  const listed = (task?: ShownTask): task is ShownTask =>
    task !== undefined && matches(task);
  return state => {
    const rows = selectTasksById(state);
    if (rows !== seen) {
      const differences = differencesOf(rows, seen);
      const leaving = differences.map(each => each.before).filter(listed);
      const arriving = differences.map(each => each.after).filter(listed);
      if (leaving.length + arriving.length > 0) {
        list = rearranged(list, leaving, arriving);
      }
      seen = rows;
    }
    return list;
  };
}

const selectAll = listKeeper(() => true, Rows.none, []);

/**
 * Selects the tasks that pass a test, in the order of every list. The list
 * keeps its identity until one of its own tasks changes.
 */
export function taskListOf(matches: TaskTest): TaskListSelector {
  let select: TaskListSelector | undefined;
  return state => {
    // Kept in step meanwhile, so that a new list needs no sorting.
    const all = selectAll(state);
    select ??= listKeeper(matches, selectTasksById(state), all.filter(matches));
    return select(state);
  };
}

/** `taskListOf` for a test that depends on who I am. */
export function myTaskListOf(
  matches: (task: ShownTask, myId: string) => boolean,
): TaskListSelector {
  const selectorFor = createSelector(selectMyId, myId =>
    taskListOf(task => matches(task, myId)),
  );
  return state => selectorFor(state)(state);
}
