import {useTranslation} from 'react-i18next';
import {mayLiftApproval} from '../../../../contract/tasks-rules.ts';
import {openStatuses, type Task} from '../../../../contract/tasks.ts';
import {useConfirm, useToast} from '../../../context/feedback';
import {useAction} from '../../../hooks/use-action';
import {useGo} from '../../../navigation/go';
import {useViewer} from '../../../store/session';
import type {Actions} from '../../action-menu';
import {useFollowAction} from '../following/use-following';
import {useSaveTaskEdit} from '../use-save-task-edit';
import {useSetStatus} from '../use-set-status';

export type TaskDialog = 'checklist' | 'report' | 'template';

/** Cancelling a task, and for an occurrence of a series, ending that series. */
function useEndings(task: Task): Actions {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const setStatus = useSetStatus();
  const saveEdit = useSaveTaskEdit();
  const viewer = useViewer();
  const isSure = (what: 'cancel' | 'skip' | 'end'): Promise<boolean> =>
    confirm({
      title: t(`tasks.detail.${what}Title`),
      message: t(`tasks.detail.${what}Message`),
      confirmLabel: t(`tasks.detail.${what}`),
      cancelLabel: what === 'end' ? undefined : t('tasks.detail.keep'),
      danger: true,
    });
  const [endSeries] = useAction(async () => {
    if (await isSure('end')) {
      await saveEdit(task, {repeat: null}, task);
      toast.show(t('tasks.series.ended'));
    }
  });
  const cancelling = task.repeat ? 'skip' : 'cancel';
  const isOpen = openStatuses.includes(task.status);
  return [
    isOpen &&
      mayLiftApproval(task, viewer) && {
        icon: task.repeat ? 'skip-next-outline' : 'close-circle-outline',
        label: t(`tasks.detail.${cancelling}`),
        danger: true,
        onPress: async () =>
          (await isSure(cancelling)) && setStatus(task, 'cancelled'),
      },
    isOpen &&
      task.repeat !== null && {
        icon: 'repeat-off',
        label: t('tasks.detail.end'),
        danger: true,
        onPress: () => endSeries(),
      },
  ];
}

/** What is done less often, and what the task does not use yet. */
export function useTaskMenu(
  task: Task,
  {mayChange, mayCopy}: {mayChange: boolean; mayCopy: boolean},
  open: (dialog: TaskDialog) => void,
): Actions {
  const {t} = useTranslation();
  const go = useGo();
  const endings = useEndings(task);
  const follow = useFollowAction(task);
  const {id, project_id, checklist, subtask_count} = task;
  return [
    follow,
    mayChange &&
      checklist.length === 0 && {
        icon: 'format-list-checks',
        label: t('tasks.checklist.add'),
        onPress: () => open('checklist'),
      },
    mayChange &&
      subtask_count === 0 && {
        icon: 'file-tree-outline',
        label: t('tasks.detail.addSubtask'),
        onPress: () =>
          go.to('TaskForm', {
            parent_id: id,
            project_id: project_id ?? undefined,
          }),
      },
    {
      icon: 'file-pdf-box',
      label: t('tasks.report.title'),
      onPress: () => open('report'),
    },
    mayCopy && {
      icon: 'content-copy',
      label: t('tasks.detail.duplicate'),
      onPress: () => go.to('TaskForm', {copy_of: id}),
    },
    mayCopy && {
      icon: 'bookmark-plus-outline',
      label: t('tasks.templates.save'),
      onPress: () => open('template'),
    },
    ...(mayChange ? endings : []),
  ];
}
