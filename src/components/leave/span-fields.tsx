import {useEffect, useRef, type ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {halves, type LeaveSpan} from '../../../contract/leave-spans.ts';
import {space} from '../../styles';
import {Chips, DateField, SwitchField, SwitchRow, TimeField} from '../form';

/** The dates and the half day, inside a `FormProvider`. */
export function SpanFields(): ReactNode {
  const {t} = useTranslation();
  const {control, getValues, setValue} = useFormContext<LeaveSpan>();
  const [start, end, half] = useWatch({
    control,
    name: ['start', 'end', 'half'],
  });
  const choose = (part: LeaveSpan['half']): void =>
    setValue('half', part, {shouldDirty: true});

  // One day is the commonest request, so the end follows the start until chosen.
  const followed = useRef<string>(undefined);
  useEffect(() => {
    const last = getValues('end') ?? '';
    if (start && (last < start || last === followed.current)) {
      followed.current = start;
      setValue('end', start);
    }
  }, [start, getValues, setValue]);

  // A single date's afternoon becomes a range that starts at noon.
  const isSingle = start === end;
  useEffect(() => {
    if (isSingle) {
      setValue('from_noon', false);
    } else if (getValues('half') === 'afternoon') {
      setValue('from_noon', true);
      setValue('half', null);
    }
  }, [isSingle, getValues, setValue]);

  return (
    <>
      <View style={styles.dates}>
        {(['start', 'end'] as const).map(name => (
          <View key={name} style={styles.date}>
            <DateField
              control={control}
              name={name}
              label={t(`leave.${name}`)}
            />
          </View>
        ))}
      </View>
      {isSingle ? (
        <Chips
          label={t('leave.part.label')}
          value={half ?? 'whole'}
          onChange={part => choose(part === 'whole' ? null : part)}
          options={(['whole', ...halves] as const).map(value => ({
            value,
            label: t(`leave.part.${value}`),
          }))}
        />
      ) : (
        <>
          <SwitchField
            control={control}
            name="from_noon"
            label={t('leave.part.fromNoon')}
          />
          <SwitchRow
            label={t('leave.part.untilNoon')}
            value={half !== null}
            onChange={isHalf => choose(isHalf ? 'morning' : null)}
          />
        </>
      )}
    </>
  );
}

/** One date and two times, inside a `FormProvider`. */
export function HourFields(): ReactNode {
  const {t} = useTranslation();
  const {control, setValue} = useFormContext<LeaveSpan>();
  const start = useWatch({control, name: 'start'});
  useEffect(() => setValue('end', start), [start, setValue]);
  return (
    <>
      <DateField control={control} name="start" label={t('leave.date')} />
      <View style={styles.dates}>
        {(['from_time', 'to_time'] as const).map(name => (
          <View key={name} style={styles.time}>
            <TimeField
              control={control}
              name={name}
              label={t(`leave.${name}`)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dates: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  date: {flexGrow: 1, flexBasis: 160},
  time: {flexGrow: 1, flexBasis: 120},
});
