import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {changedFields} from '../../../contract/edits.ts';
import type {Endpoint, InputOf} from '../../../contract/endpoint.ts';
import {messageApi} from '../../../contract/messages.ts';
import {compareTasks} from '../../../contract/tasks-filters.ts';
import {taskLogApi} from '../../../contract/tasks-log.ts';
import {blankTask} from '../../../contract/tasks-rules.ts';
import {
  newTask,
  openStatuses,
  type Task,
  type taskApi,
  taskChanges,
} from '../../../contract/tasks.ts';
import {localError} from '../../services/api-error';
import {useAppDispatch} from '../../store';
import {enqueueMessage} from '../../store/messages';
import type {OutboxEntry} from '../../store/outbox';
import {useDirectory, useViewer} from '../../store/session';
import {createTask, logActivity, useStoredTasks} from '../../store/tasks';
import {
  FormDialog,
  MemberField,
  SelectField,
  TextField,
  useEndpointForm,
} from '../form';
import {DurationField} from '../tasks/duration-field';
import {mentionsIn} from '../tasks/following/mentions';
import {formValuesOf, TaskFields} from '../tasks/task-fields';
import {useProjectCheck} from '../tasks/task-options';
import {useSaveTaskEdit} from '../tasks/use-save-task-edit';

// Each dialog opens one kind of refused entry, and queues it again as changed.

interface Props<E extends Endpoint> {
  entry: OutboxEntry<InputOf<E>>;
  onDismiss: () => void;
}

function useFrame({entry, onDismiss}: Props<Endpoint>): {
  title: string;
  submitLabel: string;
  onDismiss: () => void;
} {
  const {t} = useTranslation();
  return {title: entry.label, submitLabel: t('common.send'), onDismiss};
}

export function NewTaskDialog(props: Props<typeof taskApi.create>): ReactNode {
  const {entry} = props;
  const dispatch = useAppDispatch();
  const viewer = useViewer();
  const checkProject = useProjectCheck();
  const blank = blankTask(entry.record, viewer.id, entry.createdAt);
  const task = {...blank, ...entry.input};
  const form = useEndpointForm(newTask, formValuesOf(task));
  return (
    <FormDialog
      {...useFrame(props)}
      form={form}
      onSubmit={values => {
        checkProject(values.project_id);
        dispatch(createTask(newTask.parse(values), viewer, entry));
      }}>
      <TaskFields form={form} />
    </FormDialog>
  );
}

export function TaskEditDialog(
  props: Props<typeof taskApi.update> & {task: Task},
): ReactNode {
  const {entry, task} = props;
  const {base, status, ...fields} = entry.input;
  const saveEdit = useSaveTaskEdit();
  const [seen] = useState({...task, ...base});
  const form = useEndpointForm(newTask, formValuesOf({...task, ...fields}));
  return (
    <FormDialog
      {...useFrame(props)}
      form={form}
      onSubmit={values => {
        const wanted = taskChanges.parse({...values, ...(status && {status})});
        return saveEdit(task, changedFields(seen, wanted), seen, entry);
      }}>
      <TaskFields form={form} task={task} />
    </FormDialog>
  );
}

/** An activity can be moved, since the usual refusal is that its task is out of reach. */
export function ActivityDialog(
  props: Props<typeof taskLogApi.addActivity>,
): ReactNode {
  const {entry} = props;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {nameOf} = useDirectory();
  const {task_id, body = '', minutes = null, worked_on} = entry.input;
  const tasks = useStoredTasks()
    .filter(task => task.id === task_id || openStatuses.includes(task.status))
    .sort(compareTasks);
  const form = useEndpointForm(taskLogApi.addActivity, {
    task_id: tasks.some(task => task.id === task_id) ? task_id : '',
    body,
    minutes,
  });
  const {control} = form;
  const send = (values: InputOf<typeof taskLogApi.addActivity>): void => {
    const task = tasks.find(each => each.id === values.task_id);
    if (!task) {
      throw localError('depends_on_unsent');
    }
    const fields = {body: values.body, minutes: values.minutes, worked_on};
    const mention_ids = mentionsIn({...entry.input, ...fields}, nameOf);
    dispatch(logActivity(task, {...fields, mention_ids}, entry));
  };
  return (
    <FormDialog {...useFrame(props)} form={form} onSubmit={send}>
      <SelectField
        control={control}
        name="task_id"
        label={t('account.notSent.task')}
        options={tasks.map(task => ({value: task.id, label: task.title}))}
      />
      <TextField
        multiline
        control={control}
        name="body"
        label={t('tasks.log.body')}
      />
      <DurationField control={control} name="minutes" />
    </FormDialog>
  );
}

export function MessageDialog(props: Props<typeof messageApi.send>): ReactNode {
  const {entry} = props;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useEndpointForm(messageApi.send, entry.input);
  return (
    <FormDialog
      {...useFrame(props)}
      form={form}
      onSubmit={values => dispatch(enqueueMessage(entry.orgId, values, entry))}>
      <MemberField
        control={form.control}
        name="threadId"
        label={t('account.notSent.recipient')}
      />
      <TextField
        multiline
        control={form.control}
        name="body"
        label={t('messages.message')}
      />
    </FormDialog>
  );
}
