import {type ReactNode, useMemo, useState} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isSameValue} from '../../../contract/edits.ts';
import {
  hasLabel,
  labelsAmong,
  labelsFrom,
  maxLabelLength,
  maxLabels,
} from '../../../contract/tasks-labels.ts';
import {useStoredTasks} from '../../store/tasks';
import {layout} from '../../styles';
import {Chip, TextBox} from '../form';
import type {Bound} from '../form/field';

const mostSuggested = 8;

/** The labels of the tasks on this device. */
export function useKnownLabels(): string[] {
  const tasks = useStoredTasks();
  return useMemo(() => labelsAmong(tasks), [tasks]);
}

/** Labels typed with commas between them. Those in use are added with one tap. */
export function LabelsField<Values extends FieldValues>({
  control,
  name,
}: Bound<Values>): ReactNode {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const labels: string[] = field.value ?? [];
  const [typed, setTyped] = useState('');
  const suggested = useKnownLabels()
    .filter(known => !hasLabel(labels, known))
    .slice(0, mostSuggested);
  const limits = {labels: maxLabels, length: maxLabelLength};
  return (
    <View style={layout.stack}>
      <TextBox
        label={t('tasks.fields.labels')}
        hint={t('tasks.labels.hint')}
        error={fieldState.error && t('tasks.labels.limits', limits)}
        autoCapitalize="none"
        value={
          isSameValue(labelsFrom(typed), labels) ? typed : labels.join(', ')
        }
        onChangeText={text => {
          setTyped(text);
          field.onChange(labelsFrom(text));
        }}
      />
      {suggested.length > 0 ? (
        <View style={layout.wrap}>
          {suggested.map(label => (
            <Chip
              key={label}
              role="button"
              icon="plus"
              label={label}
              checked={false}
              onPress={() => field.onChange([...labels, label])}
            />
          ))}
        </View>
      ) : null}
    </View>
  );
}
