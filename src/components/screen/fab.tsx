import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../styles';
import {useAppTheme} from '../../themes';
import type {Action} from '../action-menu';
import {Icon} from '../icon';
import {Text} from '../text';
import {Touchable} from '../touchable';

/** A screen's main action, floating over its lower corner. */
export function Fab({icon, label, disabled, onPress}: Action): ReactNode {
  const {colors} = useAppTheme();
  const [color, backgroundColor] = disabled
    ? [colors.onSurfaceDisabled, colors.surfaceVariant]
    : [colors.onPrimary, colors.primary];
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[styles.fab, {backgroundColor}]}>
      <Icon source={icon} size={24} color={color} />
      <Text variant="labelLarge" style={{color}}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    margin: space.lg,
    paddingLeft: space.lg,
    paddingRight: space.xl,
    borderRadius: space.lg,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.3)',
  },
});
