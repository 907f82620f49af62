import {type ReactNode, useState} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {readDuration} from '../../../contract/duration.ts';
import {useFormat} from '../../hooks/use-format';
import {TextBox} from '../form';
import type {Bound} from '../form/field';

/** Text that is no duration is passed on as it is, for the schema to refuse. */
function valueOf(text: string): number | string | null {
  return text.trim() ? (readDuration(text) ?? text) : null;
}

/** Minutes, typed as "1:30", "1,5" or "90". What was understood shows underneath. */
export function DurationField<Values extends FieldValues>({
  control,
  name,
  autoFocus,
}: Bound<Values> & {autoFocus?: boolean}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {field, fieldState} = useController({control, name});
  const [typed, setTyped] = useState('');
  const value: unknown = field.value ?? null;
  const isRead = typeof value === 'number';
  return (
    <TextBox
      autoFocus={autoFocus}
      keyboardType="numbers-and-punctuation"
      label={t('tasks.log.timeSpent')}
      hint={isRead ? format.minutes(value) : t('tasks.log.timeHint')}
      error={
        fieldState.error &&
        t(isRead ? 'tasks.log.timeLimit' : 'tasks.log.timeHint')
      }
      value={valueOf(typed) === value ? typed : String(value ?? '')}
      onChangeText={text => {
        setTyped(text);
        field.onChange(valueOf(text));
      }}
    />
  );
}
