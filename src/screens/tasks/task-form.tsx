import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {changedFields} from '../../../contract/edits.ts';
import {unticked} from '../../../contract/tasks-checklist.ts';
import {taskTemplateApi} from '../../../contract/tasks-templates.ts';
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
import {EmptyState} from '../../components/empty-state';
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
import {useRead} from '../../store/api';
import {useViewer} from '../../store/session';
import {useTask} from '../../store/tasks';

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
    repeat_every: 1,
    repeat_weekdays: [],
    repeat_until: null,
    checklist: [],
    labels: [],
  };
}

/** A template, or a task that is being duplicated. */
interface Original {
  id: string;
  fields: Partial<TaskValues>;
  /** Says which subtasks come with it. Absent if it has none. */
  subtasks?: string;
}

interface EditorProps extends Prefill {
  task?: Task;
  original?: Original;
}

function Editor({task, original, ...prefill}: EditorProps): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const toast = useToast();
  const viewer = useViewer();
  const draft = useAttachmentDraft();
  const create = useCreateTask(draft);
  const saveEdit = useSaveTaskEdit();
  const [initial] = useState(() =>
    task
      ? formValuesOf(task)
      : {...startingValues(prefill, viewer.id), ...original?.fields},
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
    const id = await create({
      ...newTask.parse(values),
      subtasks_from: original?.subtasks ? original.id : undefined,
    });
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
      {original?.subtasks ? (
        <Notice tone="info" icon="file-tree-outline" text={original.subtasks} />
      ) : null}
      <TaskFields form={form} task={task} />
      <AfterFirstPaint>
        <SectionTitle title={t('files.attachments')} />
        <DraftAttachments draft={draft} />
      </AfterFirstPaint>
    </Screen>
  );
}

/** Typed text outlasts the record being taken away. */
function useLatest<Item>(item: Item | undefined): Item | undefined {
  const [first, setFirst] = useState(item);
  if (!first && item) {
    setFirst(item);
  }
  return item ?? first;
}

function ExistingTask({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const read = useTask(id);
  const task = useLatest(read.data);
  return task ? (
    <Editor task={task} />
  ) : (
    <Screen title={t('tasks.form.editTitle')}>
      <NotLoaded error={read.error} refresh={read.refresh} />
    </Screen>
  );
}

function Duplicate({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const viewer = useViewer();
  const read = useTask(id);
  const task = useLatest(read.data);
  if (!task) {
    return (
      <Screen>
        <NotLoaded error={read.error} refresh={read.refresh} />
      </Screen>
    );
  }
  // Someone who was only given a subtask may not be allowed to add to its parent.
  const keepsParent =
    task.creator_id === viewer.id || viewer.leads(task.creator_id);
  const fields = {
    ...formValuesOf(task),
    parent_id: keepsParent ? task.parent_id : null,
    checklist: unticked(task.checklist),
  };
  const subtasks =
    task.subtask_count > 0 ? t('tasks.form.copiesSubtasks') : undefined;
  return <Editor original={{id, fields, subtasks}} />;
}

function FromTemplate({id, ...prefill}: Prefill & {id: string}): ReactNode {
  const {t} = useTranslation();
  const read = useRead(taskTemplateApi.list, {});
  const template = useLatest(read.data?.items.find(each => each.id === id));
  if (!template) {
    return (
      <Screen>
        {read.data ? (
          <EmptyState
            icon="bookmark-outline"
            title={t('tasks.form.noTemplate')}
          />
        ) : (
          <NotLoaded error={read.error} refresh={read.refresh} />
        )}
      </Screen>
    );
  }
  const {fields, subtask_count: count} = template;
  const subtasks = count > 0 ? t('tasks.form.subtasks', {count}) : undefined;
  return <Editor {...prefill} original={{id, fields, subtasks}} />;
}

export default function TaskForm({
  id,
  copy_of,
  template_id,
  ...prefill
}: Prefill & {id?: string; copy_of?: string; template_id?: string}): ReactNode {
  if (id) {
    return <ExistingTask id={id} />;
  }
  if (copy_of) {
    return <Duplicate id={copy_of} />;
  }
  return template_id ? (
    <FromTemplate {...prefill} id={template_id} />
  ) : (
    <Editor {...prefill} />
  );
}
