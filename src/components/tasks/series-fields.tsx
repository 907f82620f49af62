import type {ReactNode} from 'react';
import {type Control, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {type newTask, repeats} from '../../../contract/tasks.ts';
import {useFormat} from '../../hooks/use-format';
import {ChipsField, DateField, NumberField} from '../form';

const weekdays = [1, 2, 3, 4, 5, 6, 7];

/** How a task repeats. The details show once it does. */
export function SeriesFields({
  control,
}: {
  control: Control<z.input<typeof newTask>>;
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const repeat = useWatch({control, name: 'repeat'});
  return (
    <>
      <ChipsField
        optional
        control={control}
        name="repeat"
        label={t('tasks.fields.repeat')}
        hint={repeat ? t('tasks.form.repeatHint') : undefined}
        options={repeats.map(value => ({
          value,
          label: t(`tasks.repeats.${value}`),
        }))}
      />
      {repeat ? (
        <NumberField
          control={control}
          name="repeat_every"
          keyboardType="number-pad"
          label={t(`tasks.series.interval.${repeat}`)}
        />
      ) : null}
      {repeat === 'weekly' ? (
        <ChipsField
          multiple
          control={control}
          name="repeat_weekdays"
          label={t('tasks.fields.repeat_weekdays')}
          hint={t('tasks.series.weekdaysHint')}
          options={weekdays.map(value => ({
            value,
            label: format.weekday(value),
          }))}
        />
      ) : null}
      {repeat ? (
        <DateField
          optional
          control={control}
          name="repeat_until"
          label={t('tasks.fields.repeat_until')}
        />
      ) : null}
    </>
  );
}
