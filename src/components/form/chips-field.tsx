import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {layout, space, touchTarget} from '../../styles';
import {useAppTheme} from '../../themes';
import {Icon} from '../icon';
import {Muted, Text} from '../text';
import {Touchable} from '../touchable';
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
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
  onPress: () => void;
}

/** A filter or a choice, tall enough for a thumb. */
export function Chip({
  label,
  icon,
  checked,
  role = 'checkbox',
  disabled,
  onPress,
}: ChipProps): ReactNode {
  const {colors} = useAppTheme();
  const color = checked ? colors.onSecondaryContainer : colors.onSurfaceVariant;
  const shownIcon = icon ?? (checked ? 'check' : undefined);
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.chip,
        {borderColor: checked ? colors.primary : colors.outline},
        checked && {backgroundColor: colors.secondaryContainer},
      ]}>
      <View style={layout.row}>
        {shownIcon ? <Icon source={shownIcon} size={18} color={color} /> : null}
        <Text variant="labelLarge" style={[layout.shrink, {color}]}>
          {label}
        </Text>
      </View>
    </Touchable>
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
  chip: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: 10,
  },
});
