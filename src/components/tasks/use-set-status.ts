import {useTranslation} from 'react-i18next';
import {responsibleFor, statusAfter} from '../../../contract/tasks-rules.ts';
import {
  type Task,
  type TaskStatus,
  workingStatuses,
} from '../../../contract/tasks.ts';
import {useConfirm, useToast} from '../../context/feedback';
import {useAppDispatch} from '../../store';
import {editTask} from '../../store/tasks';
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
      const undo = {
        label: t('common.undo'),
        onPress: () => move({...task, status}, task.status),
      };
      // Finishing another's task may approve it too, which only the server knows.
      const mayApprove =
        status === 'awaiting_approval' &&
        !responsibleFor(task).includes(viewer.id);
      toast.show(
        t(`tasks.moved.${mayApprove ? 'finished' : status}`, {
          title: task.title,
        }),
        workingStatuses.includes(task.status) ? undo : undefined,
      );
    }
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
    } else {
      apply(task, wanted);
    }
  };
}
