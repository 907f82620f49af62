import {useTranslation} from 'react-i18next';
import type {Task, TaskChanges} from '../../../../contract/tasks.ts';
import {useToast} from '../../../context/feedback';
import {useAppDispatch} from '../../../store';
import {useViewer} from '../../../store/session';
import {editTasks, type ManyEdited, stopTimerOn} from '../../../store/tasks';

type EditMany = (changesOf: (task: Task) => TaskChanges) => void;

/** What each dialog that changes the selected tasks is given. */
export interface ChangeProps {
  tasks: Task[];
  /** The person whose tasks the list shows, if it shows only one person's. */
  holderId?: string;
  edit: EditMany;
  onDismiss: () => void;
}

const isEnding = ({status}: TaskChanges): boolean =>
  status === 'done' || status === 'cancelled';

/** Changes the tasks, offers Undo, and hands back those that the rules did not allow. */
export function useEditMany(
  tasks: Task[],
  onEdited: (refused: ManyEdited['refused']) => void,
): EditMany {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const viewer = useViewer();
  const takeBack = (undo: ManyEdited['undo']): void => {
    const {refused} = dispatch(editTasks(undo, viewer));
    toast.show(refused[0]?.reason ?? t('manyTasks.undone'));
  };
  return changesOf => {
    const wanted = tasks.map(task => ({task, changes: changesOf(task)}));
    const {undo, refused} = dispatch(editTasks(wanted, viewer));
    undo
      .filter(({task}) => isEnding(changesOf(task)))
      .forEach(({task}) => dispatch(stopTimerOn(task.id)));
    if (undo.length > 0) {
      toast.show(t('manyTasks.changed', {count: undo.length}), {
        label: t('common.undo'),
        onPress: () => takeBack(undo),
      });
    } else if (refused.length === 0) {
      toast.show(t('manyTasks.nothingChanged'));
    }
    onEdited(refused);
  };
}
