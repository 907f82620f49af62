import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, space, touchTarget} from '../styles';
import {useAppTheme} from '../themes';
import {Icon} from './icon';
import {Muted, Text} from './text';
import {Touchable} from './touchable';
import type {TouchableProps} from './touchable.types';

interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  description?: string;
  /** Cuts a longer description short. */
  descriptionLines?: number;
  icon?: string;
  left?: ReactNode;
  /** Takes the place of the chevron that a pressable row has. */
  right?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
}

/** A line of a menu or a plain list. It brings its own side margins. */
export function Row({
  title,
  description,
  descriptionLines,
  icon,
  left,
  right,
  onPress,
  ...pressable
}: RowProps): ReactNode {
  const {colors} = useAppTheme();
  const chevron = onPress && (
    <Icon source="chevron-right" size={22} color={colors.onSurfaceVariant} />
  );
  const content = (
    <>
      {icon ? <Icon source={icon} size={24} color={colors.primary} /> : left}
      <View style={layout.fill}>
        <Text variant="bodyLarge">{title}</Text>
        {description ? (
          <Muted numberOfLines={descriptionLines}>{description}</Muted>
        ) : null}
      </View>
      {right ?? chevron}
    </>
  );
  return onPress ? (
    <Touchable {...pressable} style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface ChoiceRowProps extends Omit<RowProps, 'right' | 'role'> {
  checked: boolean;
  /** A check box in place of a radio button. */
  multiple?: boolean;
}

export function ChoiceRow({
  checked,
  multiple,
  ...row
}: ChoiceRowProps): ReactNode {
  const {colors} = useAppTheme();
  const [on, off] = multiple
    ? ['checkbox-marked', 'checkbox-blank-outline']
    : ['check-circle', 'circle-outline'];
  return (
    <Row
      {...row}
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={checked}
      right={
        <Icon
          source={checked ? on : off}
          size={24}
          color={checked ? colors.primary : colors.outline}
        />
      }
    />
  );
}

interface RowGroupProps {
  title: string;
  role?: 'radiogroup';
  children: ReactNode;
}

/** Rows under a small heading, from edge to edge of the page. */
export function RowGroup({title, role, children}: RowGroupProps): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View style={layout.bleed}>
      <Text
        role="heading"
        aria-level={2}
        variant="labelLarge"
        style={[styles.groupTitle, {color: colors.primary}]}>
        {title}
      </Text>
      <View role={role} aria-label={role && title}>
        {children}
      </View>
    </View>
  );
}

interface FactProps {
  label: string;
  children: ReactNode;
}

/** A label and its value. Without a value it draws nothing. */
export function Fact({label, children}: FactProps): ReactNode {
  if (!children && children !== 0) {
    return null;
  }
  return (
    <View style={styles.fact}>
      <Muted variant="bodyMedium" style={styles.label}>
        {label}
      </Muted>
      <View style={styles.value}>
        {typeof children === 'object' ? (
          children
        ) : (
          <Text selectable variant="bodyMedium" style={styles.valueText}>
            {children}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: touchTarget + space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  groupTitle: {paddingHorizontal: space.lg, paddingVertical: space.xs},
  fact: {flexDirection: 'row', gap: space.md, paddingVertical: 2},
  label: {flex: 2},
  value: {flex: 3, alignItems: 'flex-start'},
  valueText: {maxWidth: '100%'},
});
