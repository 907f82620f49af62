import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, List} from 'react-native-paper';
import {layout, space} from '../styles';
import {useAppTheme} from '../themes';
import {singleTap} from './single-tap';
import {Muted, Text} from './text';
import type {TouchableProps} from './touchable';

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
  descriptionLines = 0,
  icon,
  left,
  right,
  role = 'button',
  onPress,
  ...pressable
}: RowProps): ReactNode {
  const {colors} = useAppTheme();
  const chevron = onPress && (
    <Icon source="chevron-right" size={22} color={colors.onSurfaceVariant} />
  );
  const start = icon ? (
    <Icon source={icon} size={24} color={colors.primary} />
  ) : (
    left
  );
  return (
    <List.Item
      {...pressable}
      accessible={Boolean(onPress)}
      role={onPress && role}
      title={title}
      titleNumberOfLines={0}
      description={description}
      descriptionNumberOfLines={descriptionLines}
      left={() => start}
      right={() => right ?? chevron}
      style={styles.row}
      containerStyle={styles.line}
      contentStyle={styles.texts}
      onPress={onPress && singleTap(onPress, role === 'checkbox')}
    />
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
      <List.Subheader
        role="heading"
        aria-level={2}
        style={[styles.groupTitle, {color: colors.primary}]}>
        {title}
      </List.Subheader>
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
  row: {paddingLeft: space.lg, paddingRight: space.lg},
  line: {alignItems: 'center', gap: space.lg},
  texts: {flexBasis: 0, paddingLeft: 0},
  groupTitle: {paddingVertical: space.xs, fontWeight: '500'},
  fact: {flexDirection: 'row', gap: space.md, paddingVertical: 2},
  label: {flex: 2},
  value: {flex: 3, alignItems: 'flex-start'},
  valueText: {maxWidth: '100%'},
});
