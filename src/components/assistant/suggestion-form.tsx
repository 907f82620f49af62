import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Suggestion} from '../../../contract/assistant.ts';
import {newTask} from '../../../contract/tasks.ts';
import {defaultDueTime} from '../../../contract/tasks-dates.ts';
import {useGo} from '../../navigation/go';
import {Button} from '../button';
import {
  ChipsField,
  DateTimeField,
  Form,
  TextField,
  useEndpointForm,
} from '../form';
import {usePriorityOptions} from '../tasks/task-options';
import {Muted, SectionTitle} from '../text';

interface Props {
  suggestion: Suggestion;
  projectId?: string;
  onBack: () => void;
}

const suggested = newTask.pick({
  title: true,
  description: true,
  due_at: true,
  priority: true,
});

export function SuggestionForm({
  suggestion: {due_words, ...suggestion},
  projectId,
  onBack,
}: Props): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const form = useEndpointForm(suggested, suggestion);
  const {control} = form;
  const isDueAsRead = useWatch({control, name: 'due_at'}) === suggestion.due_at;
  return (
    <>
      <SectionTitle title={t('assistant.suggestion')} />
      <Form
        form={form}
        submitLabel={t('assistant.accept')}
        onSubmit={values =>
          go.replace('TaskForm', {...values, project_id: projectId})
        }>
        <TextField
          control={control}
          name="title"
          label={t('tasks.fields.title')}
        />
        <TextField
          control={control}
          name="description"
          label={t('tasks.fields.description')}
          multiline
        />
        <DateTimeField
          optional
          control={control}
          name="due_at"
          label={t('tasks.fields.due_at')}
          defaultTime={defaultDueTime}
        />
        {due_words && isDueAsRead ? (
          <Muted>{t('assistant.dueWords', {words: due_words})}</Muted>
        ) : null}
        <ChipsField
          control={control}
          name="priority"
          label={t('tasks.fields.priority')}
          options={usePriorityOptions()}
        />
      </Form>
      <Button onPress={onBack}>{t('assistant.editNote')}</Button>
    </>
  );
}
