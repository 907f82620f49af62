import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {cornerRadius, layout, space, touchTarget} from '../../styles';
import {useAppTheme} from '../../themes';
import {Icon} from '../icon';
import {Text} from '../text';
import {Touchable} from '../touchable';

interface ToolProps {
  icon: string;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** An icon over its name. Several share a row. */
export function Tool({icon, label, ...press}: ToolProps): ReactNode {
  const {colors} = useAppTheme();
  const color = press.disabled ? colors.onSurfaceDisabled : colors.primary;
  return (
    <Touchable {...press} aria-label={label} style={styles.tool}>
      <View style={layout.centred}>
        <Icon source={icon} size={22} color={color} />
        <Text variant="labelSmall" style={[layout.centredText, {color}]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: touchTarget,
    paddingVertical: space.sm,
    borderRadius: cornerRadius,
  },
});
