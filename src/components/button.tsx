import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {layout, space, touchTarget} from '../styles';
import {useAppTheme} from '../themes';
import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';
import type {TouchableProps} from './touchable.types';

interface Shared extends Pick<
  TouchableProps,
  'disabled' | 'style' | 'onPress'
> {
  icon?: string;
}

interface MarkProps {
  icon: string | undefined;
  spins: boolean | undefined;
  size: number;
  color: string;
}

function Mark({icon, spins, size, color}: MarkProps): ReactNode {
  if (spins) {
    return <ActivityIndicator aria-hidden size={size} color={color} />;
  }
  return icon ? <Icon source={icon} size={size} color={color} /> : null;
}

interface Props extends Shared {
  mode?: 'text' | 'outlined' | 'contained';
  /** Narrow margins. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  danger?: boolean;
  textColor?: string;
  accessibilityLabel?: string;
  children: ReactNode;
}

export function Button({
  mode = 'text',
  icon,
  compact,
  busy,
  danger,
  textColor,
  accessibilityLabel,
  style,
  onPress,
  children,
  ...props
}: Props): ReactNode {
  const {colors} = useAppTheme();
  const disabled = busy || props.disabled;
  const [accent, onAccent] = danger
    ? [colors.error, colors.onError]
    : [colors.primary, colors.onPrimary];
  const color = disabled
    ? colors.onSurfaceDisabled
    : (textColor ?? (mode === 'contained' ? onAccent : accent));
  const grounds = {
    text: null,
    outlined: {borderColor: disabled ? colors.surfaceDisabled : colors.outline},
    contained: {backgroundColor: disabled ? colors.surfaceDisabled : accent},
  };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[mode],
        compact && styles.compact,
        grounds[mode],
        style,
      ]}>
      {icon || busy ? (
        <Mark icon={icon} spins={busy} size={18} color={color} />
      ) : null}
      <Text
        variant="labelLarge"
        numberOfLines={1}
        style={[layout.shrink, {color}]}>
        {children}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Shared {
  icon: string;
  label: string;
  size?: number;
  /** On a disc: in the primary colour, or in a card's. */
  mode?: 'filled' | 'tonal';
  loading?: boolean;
}

export function IconButton({
  icon,
  label,
  size = 24,
  mode,
  loading,
  disabled,
  style,
  onPress,
}: IconButtonProps): ReactNode {
  const {colors} = useAppTheme();
  const [ink, disc] = disabled
    ? [colors.onSurfaceDisabled, colors.surfaceDisabled]
    : mode === 'filled'
      ? [colors.onPrimary, colors.primary]
      : [colors.onSurfaceVariant, colors.surfaceVariant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[layout.roundTarget, mode && {backgroundColor: disc}, style]}>
      <Mark icon={icon} spins={loading} size={size} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: 64,
    minHeight: touchTarget,
    borderRadius: touchTarget / 2,
  },
  text: {paddingHorizontal: space.md},
  outlined: {paddingHorizontal: space.xl, borderWidth: 1},
  contained: {paddingHorizontal: space.xl},
  compact: {minWidth: touchTarget, paddingHorizontal: space.sm},
});
