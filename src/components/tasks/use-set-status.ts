import {useTranslation} from 'react-i18next';
import {responsibleFor, statusAfter} from '../../../contract/tasks-rules.ts';
import {
  type Task,
  type TaskStatus,
  workingStatuses,
} from '../../../contract/tasks.ts';
import {useConfirm, useToast} from '../../context/feedback';
import {useAppDispatch} from '../../store';
import {editTask, stopTimerOn} from '../../store/tasks';
import {useTaskLookups} from './task-lookups';

/** Changes a status in the next frame, offline too. Closing a task can be undone. */
export function useSetStatus(): (task: Task, wanted: TaskStatus) => void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {viewer} = useTaskLookups();
  const confirm = useConfirm();
  const toast = useToast();
  const move = (task: Task, status: TaskStatus): boolean => {
    try {
      dispatch(editTask(task, {status}, viewer));
      return true;
    } catch (error) {
      toast.showError(error);
      return false;
    }
  };
  const apply = (task: Task, wanted: TaskStatus): void => {
    const status = statusAfter(task, wanted);
    if (move(task, wanted) && status !== 'todo' && status !== 'in_progress') {
      dispatch(stopTimerOn(task.id));
      const undo = {
        label: t('common.undo'),
        onPress: () => move({...task, status}, task.status),
      };
      // Finishing another's task may approve it too, which only the server knows.
      const mayApprove =
        status === 'awaiting_approval' &&
        !responsibleFor(task).includes(viewer.id);
      const outcome =
        task.repeat && status === 'cancelled' ? 'skipped' : status;
      toast.show(
        t(`tasks.moved.${mayApprove ? 'finished' : outcome}`, {
          title: task.title,
        }),
        workingStatuses.includes(task.status) ? undo : undefined,
      );
    }
  };
  const leftOpen = (task: Task): string => {
    const lines = task.checklist.filter(line => !line.done).length;
    const subtasks = task.subtask_count - task.subtasks_done;
    return [
      lines > 0 && t('tasks.detail.openLines', {count: lines}),
      subtasks > 0 && t('tasks.detail.openSubtasks', {count: subtasks}),
    ]
      .filter(Boolean)
      .join(' ');
  };
  return (task, wanted) => {
    if (statusAfter(task, wanted) === task.status) {
      return;
    }
    if (task.needs_approval && task.status === 'done') {
      void confirm({
        title: t('tasks.detail.reopenTitle'),
        message: t('tasks.detail.reopenMessage'),
        confirmLabel: t('tasks.detail.reopen'),
      }).then(isSure => isSure && apply(task, wanted));
    } else if (
      wanted !== 'cancelled' &&
      !workingStatuses.includes(wanted) &&
      leftOpen(task)
    ) {
      void confirm({
        title: t('tasks.detail.finishTitle', {title: task.title}),
        message: leftOpen(task),
        confirmLabel: t('tasks.detail.finishAnyway'),
      }).then(isSure => isSure && apply(task, wanted));
    } else {
      apply(task, wanted);
    }
  };
}
