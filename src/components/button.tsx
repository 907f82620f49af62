import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {
  Button as PaperButton,
  IconButton as PaperIconButton,
  type ButtonProps,
  type IconButtonProps,
} from 'react-native-paper';
import {layout, touchTarget} from '../styles';
import {useAppTheme} from '../themes';

/** Paper's own spinner is a progress bar with no name inside the button. */
function spinner({size, color}: {size: number; color: string}): ReactNode {
  return <ActivityIndicator aria-hidden size={size} color={color} />;
}

interface Props extends ButtonProps {
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  danger?: boolean;
}

/** Paper's button, tall enough for a thumb. */
export function Button({busy, danger, style, ...props}: Props): ReactNode {
  const {colors} = useAppTheme();
  const red = {colors: {primary: colors.error, onPrimary: colors.onError}};
  return (
    <PaperButton
      contentStyle={layout.touchable}
      theme={danger ? red : undefined}
      {...props}
      style={[styles.button, style]}
      icon={busy ? spinner : props.icon}
      disabled={busy || props.disabled}
    />
  );
}

export function IconButton({
  label,
  loading,
  style,
  ...props
}: Omit<IconButtonProps, 'ref'> & {label: string}): ReactNode {
  return (
    <PaperIconButton
      accessibilityLabel={label}
      {...props}
      icon={loading ? spinner : props.icon}
      style={[styles.icon, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: touchTarget / 2},
  icon: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: touchTarget / 2,
    margin: 0,
  },
});
