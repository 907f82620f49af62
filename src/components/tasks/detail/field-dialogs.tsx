import {type ReactNode, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {changedFields} from '../../../../contract/edits.ts';
import {
  newTask,
  type Task,
  type TaskChanges,
  taskChanges,
} from '../../../../contract/tasks.ts';
import {useAction} from '../../../hooks/use-action';
import {
  FormDialog,
  SelectDialog,
  useEndpointForm,
  useMemberOptions,
} from '../../form';
import {LeaveWarnings} from '../leave-warnings';
import {DueField, formValuesOf} from '../task-fields';
import {usePriorityOptions} from '../task-options';
import {useSaveTaskEdit} from '../use-save-task-edit';

interface Props {
  task: Task;
  onDismiss: () => void;
}

function useSave(task: Task): (changes: TaskChanges) => Promise<void> {
  const saveEdit = useSaveTaskEdit();
  const [seen] = useState(task);
  return changes => saveEdit(task, changedFields(seen, changes), seen);
}

function DueDialog({task, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const save = useSave(task);
  const form = useEndpointForm(newTask, formValuesOf(task));
  const due_at = useWatch({control: form.control, name: 'due_at'});
  return (
    <FormDialog
      {...{form, onDismiss}}
      title={t('tasks.fields.due_at')}
      onSubmit={values => save({due_at: taskChanges.parse(values).due_at})}>
      <DueField form={form} />
      <LeaveWarnings assignee_ids={task.assignee_ids} due_at={due_at} />
    </FormDialog>
  );
}

/** The choice is saved when the list closes, so that a swap is one change. */
function AssigneeDialog({task, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const [save] = useAction(useSave(task));
  const [atFirst] = useState(task.assignee_ids);
  const [chosen, setChosen] = useState(atFirst);
  const latest = useRef(chosen);
  return (
    <SelectDialog
      multiple
      label={t('tasks.fields.assignee_ids')}
      options={useMemberOptions(atFirst)}
      value={chosen}
      onChange={ids => setChosen((latest.current = ids))}
      onDismiss={() => {
        void save({assignee_ids: latest.current});
        onDismiss();
      }}
    />
  );
}

function PriorityDialog({task, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const [save] = useAction(useSave(task));
  return (
    <SelectDialog
      label={t('tasks.fields.priority')}
      options={usePriorityOptions()}
      value={task.priority}
      onChange={priority => priority && save({priority})}
      onDismiss={onDismiss}
    />
  );
}

/** The fields that change in place, each with its dialog. */
export const fieldDialogs = {
  due_at: DueDialog,
  assignee_ids: AssigneeDialog,
  priority: PriorityDialog,
};
