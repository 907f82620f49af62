import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {addDays} from '../../../contract/dates.ts';
import {date as dateSchema} from '../../../contract/fields.ts';
import {type TaskFilters, workingStatuses} from '../../../contract/tasks.ts';
import {layout} from '../../styles';
import {Button} from '../button';
import {Dialog} from '../dialog';
import {Chip, ClockBox} from '../form';
import {useFormat} from '../../hooks/use-format';

/** Only unfinished work is overdue, so that choice sets the status too. */
export type DueRange<Status = string> = Pick<
  TaskFilters,
  'due_from' | 'due_to'
> & {
  status?: Status;
};

const unfinished = workingStatuses.join();

const anyTime: DueRange = {due_from: undefined, due_to: undefined};

function usePresets(): {label: string; range: DueRange}[] {
  const {t} = useTranslation();
  const today = useFormat().today();
  return [
    {
      label: t('tasks.groups.overdue'),
      range: {...anyTime, due_to: addDays(today, -1), status: unfinished},
    },
    {label: t('tasks.groups.today'), range: {due_from: today, due_to: today}},
    {
      label: t('tasks.filters.nextWeek'),
      range: {due_from: today, due_to: addDays(today, 6)},
    },
  ];
}

const isSame = (preset: DueRange, range: DueRange<unknown>): boolean =>
  preset.due_from === range.due_from &&
  preset.due_to === range.due_to &&
  (!preset.status || preset.status === String(range.status));

function isReversed({due_from, due_to}: DueRange): boolean {
  const [from, to] = [due_from, due_to].map(
    end => dateSchema.safeParse(end).data,
  );
  return Boolean(from && to && from > to);
}

export function useDueText(range: DueRange<unknown>): string | undefined {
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
  const presets = usePresets();
  const [typed, setTyped] = useState<DueRange>({
    due_from: range.due_from,
    due_to: range.due_to,
  });
  const isOverdue = presets.some(
    each => each.range.status && isSame(each.range, range),
  );
  const choose = (chosen: DueRange): void => {
    onChange({...(isOverdue && {status: undefined}), ...chosen});
    onDismiss();
  };
  const type = (ends: DueRange): void => {
    const next = {...typed, ...ends};
    setTyped(next);
    if (!isReversed(next)) {
      onChange(next);
    }
  };
  return (
    <Dialog
      title={t('tasks.fields.due_at')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button onPress={() => choose(anyTime)}>{t('common.clear')}</Button>
          <Button disabled={isReversed(typed)} onPress={onDismiss}>
            {t('common.done')}
          </Button>
        </>
      }>
      <View style={layout.wrap}>
        {presets.map(preset => (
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
        value={typed.due_from}
        onChange={date => type({due_from: date ?? undefined})}
      />
      <ClockBox
        optional
        mode="date"
        label={t('tasks.filters.to')}
        value={typed.due_to}
        error={isReversed(typed) ? t('tasks.filters.reversed') : undefined}
        onChange={date => type({due_to: date ?? undefined})}
      />
    </Dialog>
  );
}
