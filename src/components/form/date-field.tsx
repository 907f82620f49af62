import {useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {instantAt, wallClock, type WallClock} from '../../../contract/dates.ts';
import {date as dateSchema} from '../../../contract/fields.ts';
import {layout, space} from '../../styles';
import {IconButton} from '../button';
import {useFormat} from '../../hooks/use-format';
import {ClockInput} from './clock-input';
import {FieldFrame, useBinding, type Bound, type InputProps} from './field';

interface ClockProps extends InputProps {
  /** Offers a button that empties the field. */
  optional?: boolean;
}

interface Controlled {
  value: string | null | undefined;
  onChange: (value: string | null) => void;
}

function Clearable({
  label,
  hint,
  error,
  optional,
  disabled,
  value,
  onChange,
  children,
}: ClockProps & Controlled & {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  return (
    <FieldFrame hint={hint} error={error}>
      <View style={layout.row}>
        <View style={layout.fill}>{children}</View>
        {optional && value && !disabled ? (
          <IconButton
            icon="close"
            size={20}
            label={t('common.form.clearField', {label})}
            style={styles.clear}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}

/** A calendar date or a time of day that is not tied to a form. */
export function ClockBox(
  props: ClockProps & Controlled & {mode: 'date' | 'time'},
): ReactNode {
  const {mode, label, error, disabled, value, onChange} = props;
  return (
    <Clearable {...props}>
      <ClockInput
        {...{mode, label, error, disabled}}
        value={value ?? ''}
        onChange={next => onChange(next || null)}
      />
    </Clearable>
  );
}

/** A browser orders day and month by its own language, which may not be the user's. */
function useSpeltDate(date: string | null | undefined): string | undefined {
  const format = useFormat();
  const {data} = dateSchema.safeParse(date);
  return data && format.longDate(data);
}

export function DateField<Values extends FieldValues>(
  props: Bound<Values> & ClockProps,
): ReactNode {
  const binding = useBinding(props);
  const spelt = useSpeltDate(binding.value);
  return <ClockBox hint={spelt} {...props} {...binding} mode="date" />;
}

export function TimeField<Values extends FieldValues>(
  props: Bound<Values> & ClockProps,
): ReactNode {
  return <ClockBox {...props} {...useBinding(props)} mode="time" />;
}

/**
 * A half-typed date or time gives text that the schema refuses, so it is not
 * saved as empty.
 */
function instantOf({date, time}: WallClock, zone: string): string | null {
  if (!date) {
    return null;
  }
  const whole = time && dateSchema.safeParse(date).success;
  return whole ? instantAt(date, time, zone) : `${date}T`;
}

/** An instant, entered as a date and a time in the organisation's zone. */
export function DateTimeField<Values extends FieldValues>(
  props: Bound<Values> & ClockProps & {defaultTime?: string},
): ReactNode {
  const {label, disabled, defaultTime = '18:00'} = props;
  const {t} = useTranslation();
  const {zone} = useFormat();
  const binding = useBinding<Values, string | null>(props);
  const {value = null, onChange, error} = binding;
  const [typed, setTyped] = useState<WallClock>({date: '', time: ''});
  const stored =
    value && Date.parse(value) ? wallClock(value, zone) : {date: '', time: ''};
  const shown = instantOf(typed, zone) === value ? typed : stored;
  const spelt = useSpeltDate(shown.date);
  const change = (next: WallClock): void => {
    setTyped(next);
    onChange(instantOf(next, zone));
  };
  return (
    <Clearable hint={spelt} {...props} {...binding}>
      <View style={layout.wrap}>
        <View style={styles.date}>
          <ClockInput
            {...{label, error, disabled}}
            mode="date"
            value={shown.date}
            onChange={date => change({date, time: shown.time || defaultTime})}
          />
        </View>
        <View style={styles.time}>
          <ClockInput
            {...{error, disabled}}
            mode="time"
            label={t('common.time')}
            spokenLabel={t('common.form.timeOf', {label})}
            value={shown.time}
            onChange={time => change({...shown, time})}
          />
        </View>
      </View>
    </Clearable>
  );
}

const styles = StyleSheet.create({
  date: {flexGrow: 3, flexBasis: 160},
  time: {flexGrow: 2, flexBasis: 124},
  clear: {marginTop: 6, marginHorizontal: -space.xs},
});
