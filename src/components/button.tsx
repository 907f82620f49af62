import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {
  Button as PaperButton,
  IconButton as PaperIconButton,
  type ButtonProps,
} from 'react-native-paper';
import {layout, touchTarget} from '../styles';
import {useAppTheme} from '../themes';
import {singleTap} from './single-tap';
import type {TouchableProps} from './touchable';

/** Paper's own spinner would be announced as a progress bar without a name. */
function spinner({size, color}: {size: number; color: string}): ReactNode {
  return <ActivityIndicator aria-hidden size={size} color={color} />;
}

type Shared = Pick<TouchableProps, 'disabled' | 'style' | 'onPress'>;

interface Props extends Shared, Omit<ButtonProps, keyof Shared> {
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  danger?: boolean;
}

export function Button({
  busy,
  danger,
  style,
  onPress,
  ...props
}: Props): ReactNode {
  const {error, onError} = useAppTheme().colors;
  return (
    <PaperButton
      {...props}
      theme={
        danger ? {colors: {primary: error, onPrimary: onError}} : undefined
      }
      icon={busy ? spinner : props.icon}
      disabled={busy || props.disabled}
      style={[styles.button, style]}
      contentStyle={layout.touchable}
      onPress={singleTap(onPress)}
    />
  );
}

interface IconButtonProps extends Shared {
  icon: string;
  label: string;
  size?: number;
  /** On a disc: in the primary colour, or in a card's. */
  mode?: 'filled' | 'tonal';
  loading?: boolean;
  /** For a stepper, which takes quick taps one after another. */
  repeatable?: boolean;
}

export function IconButton({
  label,
  mode,
  loading,
  repeatable,
  style,
  onPress,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <PaperIconButton
      {...props}
      accessibilityLabel={label}
      icon={loading ? spinner : props.icon}
      mode={mode && (mode === 'filled' ? 'contained' : 'contained-tonal')}
      selected={mode === 'filled'}
      style={[layout.roundTarget, styles.icon, style]}
      contentStyle={StyleSheet.absoluteFill}
      onPress={singleTap(onPress, repeatable)}
    />
  );
}

const styles = StyleSheet.create({
  button: {minWidth: touchTarget, borderRadius: touchTarget / 2},
  icon: {margin: 0},
});
