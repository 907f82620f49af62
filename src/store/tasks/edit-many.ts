import {baseFor, changedFields} from '../../../contract/edits.ts';
import {changedTask, type TaskViewer} from '../../../contract/tasks-rules.ts';
import type {Task, TaskChanges} from '../../../contract/tasks.ts';
import {toApiError} from '../api';
import type {AppThunk} from '../store';
import {editTask} from './tasks.effects';

export interface TaskChange {
  task: Task;
  changes: TaskChanges;
}

export interface ManyEdited {
  /** For each task that changed, the change that takes it back. */
  undo: TaskChange[];
  refused: {task: Task; reason: string}[];
}

/** Queues one edit for each task, so that a clash on one holds up no other. */
export function editTasks(
  wanted: TaskChange[],
  viewer: TaskViewer,
): AppThunk<ManyEdited> {
  return dispatch => {
    const outcome: ManyEdited = {undo: [], refused: []};
    for (const {task, changes: given} of wanted) {
      const after = changedTask(task, given, viewer.id);
      const differences = changedFields(task, after);
      // Only what would really change: finishing a task that awaits approval does not.
      const changes: TaskChanges = baseFor(differences, given);
      if (Object.keys(changes).length > 0) {
        try {
          dispatch(editTask(task, changes, viewer));
          outcome.undo.push({task: after, changes: baseFor(changes, task)});
        } catch (error) {
          outcome.refused.push({task, reason: toApiError(error).message});
        }
      }
    }
    return outcome;
  };
}

/** Gives one person's place on a task to another, and keeps everyone else's. */
export function handOver(task: Task, from: string, to: string): TaskChanges {
  const others = task.assignee_ids.filter(id => id !== from);
  return {assignee_ids: [...new Set([...others, to])]};
}
