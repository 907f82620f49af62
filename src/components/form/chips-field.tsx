import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Chip as PaperChip} from 'react-native-paper';
import {layout, space, touchTarget} from '../../styles';
import {singleTap} from '../single-tap';
import {Muted} from '../text';
import {
  chosenIn,
  toggle,
  useSelection,
  type BoundChoice,
  type ChoiceProps,
  type Key,
  type Selection,
} from './choice';
import {FieldFrame} from './field';

interface ChipProps {
  label: string;
  icon?: string;
  checked: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  spokenLabel?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A filter or a choice, tall enough for a thumb. */
export function Chip({
  label,
  icon,
  checked,
  role = 'checkbox',
  spokenLabel,
  disabled,
  onPress,
}: ChipProps): ReactNode {
  return (
    <PaperChip
      compact
      mode={checked ? 'flat' : 'outlined'}
      icon={icon}
      selected={checked}
      disabled={disabled}
      accessibilityRole={role}
      accessibilityLabel={spokenLabel}
      style={styles.chip}
      textStyle={styles.text}
      onPress={singleTap(onPress, role === 'checkbox')}>
      {label}
    </PaperChip>
  );
}

/** A few options, all in view. */
export function Chips<Value extends Key>(
  props: ChoiceProps<Value> & Selection<Value>,
): ReactNode {
  const {label, hint, error, options, optional, multiple, disabled} = props;
  const chosen = chosenIn(props);
  const press = (value: Value): void =>
    optional && !props.multiple && chosen.includes(value)
      ? props.onChange(null)
      : toggle(props, value);
  return (
    <FieldFrame hint={hint} error={error}>
      <Muted variant="labelLarge" style={styles.label}>
        {label}
      </Muted>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={layout.wrap}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            role={multiple ? 'checkbox' : 'radio'}
            checked={chosen.includes(option.value)}
            disabled={disabled}
            onPress={() => press(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export function ChipsField<Values extends FieldValues, Value extends Key>({
  multiple,
  ...props
}: BoundChoice<Values> & ChoiceProps<Value>): ReactNode {
  return (
    <Chips {...props} {...useSelection<Values, Value>({...props, multiple})} />
  );
}

const styles = StyleSheet.create({
  label: {marginBottom: space.sm},
  chip: {minWidth: touchTarget, maxWidth: '100%'},
  text: {flexShrink: 1, marginVertical: space.md},
});
