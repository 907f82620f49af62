import {useTranslation} from 'react-i18next';
import {baseFor, changedFields, mergeEdit} from '../../../contract/edits.ts';
import {rhythmFields} from '../../../contract/tasks-series.ts';
import {
  openStatuses,
  type Task,
  taskApi,
  type TaskChanges,
} from '../../../contract/tasks.ts';
import {useConfirm} from '../../context/feedback';
import {useFormat} from '../../hooks/use-format';
import {useSettleClash} from '../../hooks/use-settle-clash';
import {localError} from '../../services/api-error';
import {useAppDispatch} from '../../store';
import {discard, type OutboxEntry} from '../../store/outbox';
import {useViewer} from '../../store/session';
import {editTask} from '../../store/tasks';
import {useTaskValueText} from './detail/use-field-text';
import {useProjectCheck} from './task-options';

/** `task` is the device's latest copy, and `seen` what the user began with. */
type SaveTaskEdit = (
  task: Task,
  changes: TaskChanges,
  seen: object,
  replaces?: OutboxEntry,
) => Promise<void>;

/** Asks whether a new due time is for this occurrence alone, and adds what moves the series. */
function useSeriesChoice(): (
  task: Task,
  changes: TaskChanges,
) => Promise<TaskChanges> {
  const {t} = useTranslation();
  const {dateOf} = useFormat();
  const confirm = useConfirm();
  return async (task, changes) => {
    const {due_at} = changes;
    const couldMove =
      due_at &&
      task.repeat &&
      openStatuses.includes(task.status) &&
      !rhythmFields.some(field => field in changes) &&
      // Chosen weekdays fix the dates, so only the time of day could follow.
      (task.repeat_weekdays.length === 0 ||
        dateOf(due_at) === dateOf(task.due_at ?? due_at));
    const movesAll =
      couldMove &&
      (await confirm({
        title: t('tasks.series.moveTitle'),
        message: t('tasks.series.moveMessage'),
        confirmLabel: t('tasks.series.moveAll'),
        cancelLabel: t('tasks.series.moveOne'),
      }));
    return movesAll ? {...changes, repeat_from: due_at} : changes;
  };
}

/**
 * Queues a form's changes. A clash that the device already knows of is settled
 * first, while the form is still open. If the user backs out, it throws.
 */
export function useSaveTaskEdit(): SaveTaskEdit {
  const dispatch = useAppDispatch();
  const viewer = useViewer();
  const checkProject = useProjectCheck();
  const settle = useSettleClash(taskApi.update, useTaskValueText());
  const withSeriesChoice = useSeriesChoice();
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
      dispatch(
        editTask(task, await withSeriesChoice(task, left), viewer, replaces),
      );
    } else if (replaces) {
      dispatch(discard(replaces.id));
    }
  };
}
