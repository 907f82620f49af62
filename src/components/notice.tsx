import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {cornerRadius, space} from '../styles';
import {useAppTheme, type Tone} from '../themes';
import {Button} from './button';
import {Icon} from './icon';
import {Text} from './text';

const icons: Record<Tone, string> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  tone: Tone;
  text: string;
  icon?: string;
  action?: {label: string; onPress: () => void};
  /** Square corners, for a banner from edge to edge. */
  banner?: boolean;
}

/** A warning or a fact that stays on the page, and is read out as it appears. */
export function Notice({tone, text, icon, action, banner}: Props): ReactNode {
  const {text: color, fill} = useAppTheme().tones[tone];
  return (
    <View
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.box, !banner && styles.rounded, {backgroundColor: fill}]}>
      <Icon source={icon ?? icons[tone]} size={20} color={color} />
      <Text variant="bodyMedium" style={[styles.text, {color}]}>
        {text}
      </Text>
      {action ? (
        <Button compact textColor={color} onPress={() => action.onPress()}>
          {action.label}
        </Button>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  rounded: {borderRadius: cornerRadius, paddingVertical: space.xs},
  text: {flex: 1, paddingVertical: space.sm},
});
