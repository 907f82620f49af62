import {useEffect, useRef, type ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {halves, type LeaveSpan} from '../../../contract/leave-count.ts';
import {space} from '../../styles';
import {Chips, DateField, SwitchRow} from '../form';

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
      {start === end ? (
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
        <SwitchRow
          label={t('leave.part.untilNoon')}
          value={half !== null}
          onChange={isHalf => choose(isHalf ? 'morning' : null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dates: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  date: {flexGrow: 1, flexBasis: 160},
});
