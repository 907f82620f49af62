import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {changedFields} from '../../../contract/edits.ts';
import {
  newTask,
  normalPriority,
  type Task,
  taskChanges,
} from '../../../contract/tasks.ts';
import {AfterFirstPaint} from '../../components/after-first-paint';
import {DraftAttachments} from '../../components/files/draft-attachments';
import {useAttachmentDraft} from '../../components/files/use-attachment-draft';
import {
  useEndpointForm,
  useFormDraft,
  useLeaveGuard,
} from '../../components/form';
import {Button} from '../../components/button';
import {NotLoaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {
  formValuesOf,
  TaskFields,
  type TaskValues,
} from '../../components/tasks/task-fields';
import {useCreateTask} from '../../components/tasks/use-create-task';
import {useSaveTaskEdit} from '../../components/tasks/use-save-task-edit';
import {SectionTitle} from '../../components/text';
import {useToast} from '../../context/feedback';
import {useGo} from '../../navigation/go';
import {useTask, useTaskViewer} from '../../store/tasks';

/** What a new task starts with. */
interface Prefill {
  parent_id?: string;
  project_id?: string;
  assignee_id?: string;
  title?: string;
  description?: string;
  due_at?: string | null;
  priority?: number;
}

function startingValues(prefill: Prefill, myId: string): TaskValues {
  return {
    title: prefill.title ?? '',
    description: prefill.description ?? '',
    assignee_ids: [prefill.assignee_id ?? myId],
    project_id: prefill.project_id ?? null,
    parent_id: prefill.parent_id ?? null,
    due_at: prefill.due_at || null,
    priority: prefill.priority ?? normalPriority,
    needs_approval: false,
    repeat: null,
  };
}

function Editor({task, ...prefill}: Prefill & {task?: Task}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const toast = useToast();
  const viewer = useTaskViewer();
  const draft = useAttachmentDraft();
  const create = useCreateTask(draft);
  const saveEdit = useSaveTaskEdit();
  const [initial] = useState(() =>
    task ? formValuesOf(task) : startingValues(prefill, viewer.id),
  );
  const form = useEndpointForm(newTask, initial);
  useFormDraft(form);
  const {isDirty, isSubmitting} = form.formState;
  useLeaveGuard(draft.files.length > 0 && !isDirty && !isSubmitting);

  const save = async (values: TaskValues): Promise<void> => {
    if (task) {
      const changes = changedFields(initial, taskChanges.parse(values));
      await saveEdit(task, changes, initial);
      await draft.attachTo({owner_type: 'task', owner_id: task.id});
      go.back();
      return;
    }
    const id = await create(newTask.parse(values));
    toast.show(t('tasks.form.created'));
    if (prefill.parent_id) {
      go.back();
    } else {
      go.replace('TaskDetail', {id});
    }
  };

  return (
    <Screen
      title={task && t('tasks.form.editTitle')}
      footer={
        <>
          {form.refusal ? <Notice tone="danger" text={form.refusal} /> : null}
          <Button
            mode="contained"
            busy={isSubmitting}
            onPress={() => form.submit(save)}>
            {t(task ? 'common.save' : 'tasks.form.create')}
          </Button>
        </>
      }>
      <TaskFields form={form} task={task} />
      <AfterFirstPaint>
        <SectionTitle title={t('files.attachments')} />
        <DraftAttachments draft={draft} />
      </AfterFirstPaint>
    </Screen>
  );
}

function ExistingTask({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const read = useTask(id);
  // Typed text outlasts the task being taken away.
  const [first, setFirst] = useState(read.data);
  if (!first && read.data) {
    setFirst(read.data);
  }
  return first ? (
    <Editor task={read.data ?? first} />
  ) : (
    <Screen title={t('tasks.form.editTitle')}>
      <NotLoaded error={read.error} refresh={read.refresh} />
    </Screen>
  );
}

export default function TaskForm({
  id,
  ...prefill
}: Prefill & {id?: string}): ReactNode {
  return id ? <ExistingTask id={id} /> : <Editor {...prefill} />;
}
