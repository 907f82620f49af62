import {type ReactNode, useState} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {isSameValue} from '../../../contract/edits.ts';
import {
  checklistFrom,
  type ChecklistLine,
  maxChecklistLines,
  maxLineLength,
} from '../../../contract/tasks-checklist.ts';
import {newSecret} from '../../services/ids';
import {TextBox} from '../form';
import type {Bound} from '../form/field';

const textsOf = (lines: ChecklistLine[]): string[] =>
  lines.map(line => line.text);

/** A whole checklist as text, so that it can be typed or pasted in one go. */
export function ChecklistField<Values extends FieldValues>({
  control,
  name,
  autoFocus,
}: Bound<Values> & {autoFocus?: boolean}): ReactNode {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const lines: ChecklistLine[] = field.value ?? [];
  const [before] = useState(lines);
  const [typed, setTyped] = useState('');
  const read = (text: string): ChecklistLine[] =>
    checklistFrom(text, before, () => newSecret(8));
  const limits = {lines: maxChecklistLines, length: maxLineLength};
  return (
    <TextBox
      multiline
      autoFocus={autoFocus}
      label={t('tasks.fields.checklist')}
      hint={t('tasks.checklist.hint')}
      error={fieldState.error && t('tasks.checklist.limits', limits)}
      value={
        isSameValue(textsOf(read(typed)), textsOf(lines))
          ? typed
          : textsOf(lines).join('\n')
      }
      onChangeText={text => {
        setTyped(text);
        field.onChange(read(text));
      }}
    />
  );
}
