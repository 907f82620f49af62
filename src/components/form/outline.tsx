import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../themes';
import {Text} from '../text';

export const inputHeight = 50;

interface Props {
  /** Sits on the upper edge. An empty input shows it inside by itself. */
  label: string | false;
  focused?: boolean;
  error?: string;
  disabled?: boolean;
  children: ReactNode;
}

/** Material's outline around any input. */
export function Outline({
  label,
  focused,
  error,
  disabled,
  children,
}: Props): ReactNode {
  const {colors} = useAppTheme();
  const accent = error ? colors.error : focused ? colors.primary : undefined;
  const backgroundColor = colors.background;
  return (
    <View style={[styles.box, {backgroundColor}, disabled && styles.disabled]}>
      {children}
      <View
        style={[
          styles.edge,
          focused && styles.thick,
          {borderColor: accent ?? colors.outline},
        ]}
      />
      {label ? (
        <View aria-hidden style={[styles.label, {backgroundColor}]}>
          <Text
            variant="bodySmall"
            numberOfLines={1}
            style={{color: accent ?? colors.onSurfaceVariant}}>
            {label}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {marginTop: 6, borderRadius: 4},
  disabled: {opacity: 0.5},
  edge: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderWidth: 1,
    borderRadius: 4,
    pointerEvents: 'none',
  },
  thick: {borderWidth: 2},
  label: {
    position: 'absolute',
    top: -8,
    left: 10,
    maxWidth: '90%',
    paddingHorizontal: 6,
    pointerEvents: 'none',
  },
});
