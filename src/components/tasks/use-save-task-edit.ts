import {baseFor, changedFields, mergeEdit} from '../../../contract/edits.ts';
import {type Task, taskApi, type TaskChanges} from '../../../contract/tasks.ts';
import {useSettleClash} from '../../hooks/use-settle-clash';
import {localError} from '../../services/api-error';
import {useAppDispatch} from '../../store';
import {discard, type OutboxEntry} from '../../store/outbox';
import {editTask, useTaskViewer} from '../../store/tasks';
import {useTaskValueText} from './detail/use-field-text';
import {useProjectCheck} from './task-options';

/** `task` is the device's latest copy, and `seen` what the user began with. */
type SaveTaskEdit = (
  task: Task,
  changes: TaskChanges,
  seen: object,
  replaces?: OutboxEntry,
) => Promise<void>;

/**
 * Queues a form's changes. A clash that the device already knows of is settled
 * first, while the form is still open. If the user backs out, it throws.
 */
export function useSaveTaskEdit(): SaveTaskEdit {
  const dispatch = useAppDispatch();
  const viewer = useTaskViewer();
  const checkProject = useProjectCheck();
  const settle = useSettleClash(taskApi.update, useTaskValueText());
  return async (task, changes, seen, replaces) => {
    const input = {...changes, base: baseFor(changes, seen)};
    const {clashes} = mergeEdit(taskApi.update, input, task);
    const settled =
      Object.keys(clashes).length > 0 ? await settle(input, clashes) : input;
    if (!settled) {
      throw localError('changed_meanwhile');
    }
    const merged = mergeEdit(taskApi.update, settled, task).changes;
    const left = changedFields<TaskChanges>(task, merged);
    checkProject(left.project_id);
    if (Object.keys(left).length > 0) {
      dispatch(editTask(task, left, viewer, replaces));
    } else if (replaces) {
      dispatch(discard(replaces.id));
    }
  };
}
