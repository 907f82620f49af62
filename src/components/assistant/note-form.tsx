import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  assistantApi,
  assistantTimeoutMs,
  type Suggestion,
} from '../../../contract/assistant.ts';
import {useGo} from '../../navigation/go';
import {useWrite} from '../../store/api';
import {Button} from '../button';
import {Form, TextField, useEndpointForm} from '../form';
import {Notice} from '../notice';
import type {TaskPlace} from '../tasks/add-sheet';
import {Muted} from '../text';

interface Props {
  note: string;
  place: TaskPlace;
  onSuggested: (note: string, suggestion: Suggestion) => void;
}

export function NoteForm({note, place, onSuggested}: Props): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const [ask] = useWrite(assistantApi.suggest);
  const [unavailable, setUnavailable] = useState(false);
  const form = useEndpointForm(assistantApi.suggest, {note});

  const suggest = async (values: {note: string}): Promise<void> => {
    setUnavailable(false);
    await ask(values, {timeoutMs: assistantTimeoutMs}).then(
      suggestion => onSuggested(values.note, suggestion),
      () => setUnavailable(true),
    );
  };
  const writeByHand = (): Promise<void> =>
    form.submit(values =>
      go.replace('TaskForm', {...place, description: values.note}),
    );

  return (
    <>
      <Form form={form} submitLabel={t('assistant.suggest')} onSubmit={suggest}>
        <Muted>{t('assistant.intro')}</Muted>
        <TextField
          control={form.control}
          name="note"
          label={t('assistant.note')}
          multiline
          autoFocus
        />
        {unavailable ? (
          <Notice tone="warning" text={t('assistant.unavailable')} />
        ) : null}
      </Form>
      <Button onPress={writeByHand}>{t('assistant.byHand')}</Button>
    </>
  );
}
