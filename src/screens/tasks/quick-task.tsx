import {type ReactNode, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {quickTaskFields} from '../../../contract/tasks-rules.ts';
import {
  initialQuickTaskDefaults,
  newTask,
  taskApi,
} from '../../../contract/tasks.ts';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {AttachmentList} from '../../components/files/attachment-list';
import {DraftAttachments} from '../../components/files/draft-attachments';
import {useAttachmentDraft} from '../../components/files/use-attachment-draft';
import {
  TextField,
  useEndpointForm,
  useFormDraft,
  useLeaveGuard,
} from '../../components/form';
import {Notice} from '../../components/notice';
import {Fact} from '../../components/rows';
import {Screen} from '../../components/screen';
import type {TaskPlace} from '../../components/tasks/add-sheet';
import {useFieldText} from '../../components/tasks/detail/use-field-text';
import {LeaveWarnings} from '../../components/tasks/leave-warnings';
import type {TaskValues} from '../../components/tasks/task-fields';
import {useCreateTask} from '../../components/tasks/use-create-task';
import {
  type Shared,
  useSharedContent,
} from '../../components/tasks/use-shared-content';
import {Muted} from '../../components/text';
import {useFormat} from '../../hooks/use-format';
import {useToast} from '../../context/feedback';
import {useGo} from '../../navigation/go';
import {useRead} from '../../store/api';
import {useMembership} from '../../store/session';

interface Params extends TaskPlace {
  /** The id of a share from another app, to start from. */
  id?: string;
  description?: string;
}

const suggestedTitleLength = 80;

/** With a title already there, a share is one tap from being a task. */
function titleFor({text, files}: Shared): string {
  const [line = ''] = (text.trim() || files[0]?.name || '').split('\n');
  return [...line].slice(0, suggestedTitleLength).join('');
}

function DefaultsCard(fields: ReturnType<typeof quickTaskFields>): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const textOf = useFieldText();
  return (
    <Card
      actions={
        <Button icon="tune-variant" onPress={() => go.to('QuickTaskDefaults')}>
          {t('tasks.quick.defaults')}
        </Button>
      }>
      {(['assignee_ids', 'due_at', 'priority', 'project_id'] as const).map(
        field => (
          <Fact key={field} label={t(`tasks.fields.${field}`)}>
            {textOf(field, fields)}
          </Fact>
        ),
      )}
    </Card>
  );
}

/** Stays on screen so that the files can be seen going up. */
function Uploads({taskId}: {taskId: string}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <Screen
      footer={
        <Button
          mode="contained"
          onPress={() => go.replace('TaskDetail', {id: taskId})}>
          {t('tasks.form.open')}
        </Button>
      }>
      <Notice tone="success" text={t('tasks.form.created')} />
      <AttachmentList
        owner={{owner_type: 'task', owner_id: taskId}}
        attachments={[]}
        fetchedAt={0}
      />
      <Muted>{t('tasks.quick.uploadHint')}</Muted>
    </Screen>
  );
}

function Composer({
  id: shareId,
  description = '',
  project_id,
  due_at,
  onUploading,
}: Params & {onUploading: (taskId: string) => void}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const toast = useToast();
  const draft = useAttachmentDraft();
  const create = useCreateTask(draft);
  const defaults = useRead(taskApi.quickDefaults, {}).data;
  const usual = quickTaskFields(
    defaults ?? initialQuickTaskDefaults,
    useMembership(),
    useFormat().today(),
  );
  const fields = {
    ...usual,
    project_id: project_id ?? usual.project_id,
    due_at: due_at ?? usual.due_at,
  };
  const form = useEndpointForm(newTask, {title: '', description});
  useFormDraft(form);
  const {control, formState} = form;
  const [problems, setProblems] = useState<string[]>([]);
  const described = useWatch({control, name: 'description'});
  const [hasDescription, setHasDescription] = useState(false);
  if (described && !hasDescription) {
    setHasDescription(true);
  }
  const hasFiles = draft.files.length > 0;
  useLeaveGuard(hasFiles && !formState.isDirty && !formState.isSubmitting);
  useSharedContent(shareId, shared => {
    form.setValue('title', titleFor(shared), {shouldDirty: true});
    form.setValue('description', shared.text, {shouldDirty: true});
    draft.add(shared.files);
    setProblems(shared.problems);
  });

  const save = async (values: TaskValues): Promise<void> => {
    const id = await create({...fields, ...newTask.parse(values)});
    if (hasFiles) {
      onUploading(id);
      return;
    }
    go.back();
    toast.show(t('tasks.form.created'), {
      label: t('tasks.form.open'),
      onPress: () => go.to('TaskDetail', {id}),
    });
  };
  const submit = (): void => void form.submit(save);

  return (
    <Screen
      footer={
        <Button mode="contained" busy={formState.isSubmitting} onPress={submit}>
          {t('tasks.quick.submit')}
        </Button>
      }>
      <TextField
        control={control}
        name="title"
        label={t('tasks.fields.title')}
        autoFocus={!shareId}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {hasDescription ? (
        <TextField
          multiline
          control={control}
          name="description"
          label={t('tasks.fields.description')}
        />
      ) : null}
      {problems.length > 0 ? (
        <Notice tone="danger" text={problems.join('\n')} />
      ) : null}
      {form.refusal ? <Notice tone="danger" text={form.refusal} /> : null}
      <DraftAttachments draft={draft} />
      <LeaveWarnings {...fields} />
      <DefaultsCard {...fields} />
    </Screen>
  );
}

export default function QuickTask(params: Params): ReactNode {
  const [uploadingTo, setUploadingTo] = useState<string>();
  return uploadingTo ? (
    <Uploads taskId={uploadingTo} />
  ) : (
    <Composer {...params} onUploading={setUploadingTo} />
  );
}
