import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {addDays} from '../../../contract/dates.ts';
import type {TaskFilters} from '../../../contract/tasks.ts';
import {layout} from '../../styles';
import {Button} from '../button';
import {Dialog} from '../dialog';
import {Chip, ClockBox} from '../form';
import {useFormat} from '../../hooks/use-format';

export type DueRange = Pick<TaskFilters, 'due_from' | 'due_to'>;

const anyTime: DueRange = {due_from: undefined, due_to: undefined};

function usePresets(): {label: string; range: DueRange}[] {
  const {t} = useTranslation();
  const today = useFormat().today();
  return [
    {
      label: t('tasks.groups.overdue'),
      range: {...anyTime, due_to: addDays(today, -1)},
    },
    {label: t('tasks.groups.today'), range: {due_from: today, due_to: today}},
    {
      label: t('tasks.filters.nextWeek'),
      range: {due_from: today, due_to: addDays(today, 6)},
    },
  ];
}

const isSame = (a: DueRange, b: DueRange): boolean =>
  a.due_from === b.due_from && a.due_to === b.due_to;

export function useDueText(range: DueRange): string | undefined {
  const {t} = useTranslation();
  const format = useFormat();
  const {due_from, due_to} = range;
  const preset = usePresets().find(each => isSame(each.range, range));
  if (due_from && due_to) {
    return preset?.label ?? format.range(due_from, due_to);
  }
  if (due_to) {
    const date = format.date(due_to);
    return preset?.label ?? t('tasks.filters.until', {date});
  }
  return due_from && t('tasks.filters.onwards', {date: format.date(due_from)});
}

interface Props {
  /** As typed, so it may hold half a date. */
  range: DueRange;
  onChange: (range: DueRange) => void;
  onDismiss: () => void;
}

export function DueDialog({range, onChange, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const choose = (chosen: DueRange): void => {
    onChange(chosen);
    onDismiss();
  };
  return (
    <Dialog
      title={t('tasks.fields.due_at')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button onPress={() => choose(anyTime)}>{t('common.clear')}</Button>
          <Button onPress={onDismiss}>{t('common.done')}</Button>
        </>
      }>
      <View style={layout.wrap}>
        {usePresets().map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            checked={isSame(preset.range, range)}
            onPress={() => choose(preset.range)}
          />
        ))}
      </View>
      <ClockBox
        optional
        mode="date"
        label={t('tasks.filters.from')}
        value={range.due_from}
        onChange={date => onChange({due_from: date ?? undefined})}
      />
      <ClockBox
        optional
        mode="date"
        label={t('tasks.filters.to')}
        value={range.due_to}
        onChange={date => onChange({due_to: date ?? undefined})}
      />
    </Dialog>
  );
}
