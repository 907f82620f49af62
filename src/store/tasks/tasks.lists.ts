import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {compareTasks} from '../../../contract/tasks-filters.ts';
import type {RootState} from '../store';
import {selectTasksById, type ShownTask} from './tasks.selectors';

export type TaskTest = (task: ShownTask) => boolean;

/** Every task on the device, in order of due time. */
export const selectSortedTasks = createSelector(selectTasksById, rows =>
  rows.values().sort(compareTasks),
);

/**
 * Selects the tasks that pass a test. The list keeps its identity until one of
 * its own tasks changes, so other changes do not redraw it.
 */
export function taskListOf(
  matches: TaskTest,
): (state: RootState) => ShownTask[] {
  return createSelector(selectSortedTasks, all => all.filter(matches), {
    memoizeOptions: {resultEqualityCheck: shallowEqual},
  });
}
