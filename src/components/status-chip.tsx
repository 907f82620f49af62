import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../styles';
import {useAppTheme, type Tone} from '../themes';
import {Icon} from './icon';
import {Text} from './text';

interface Props {
  label: string;
  tone: Tone;
  icon?: string;
}

export function StatusChip({label, tone, icon}: Props): ReactNode {
  const {text, fill} = useAppTheme().tones[tone];
  return (
    <View style={styles.line}>
      <View style={[styles.chip, {backgroundColor: fill}]}>
        {icon ? <Icon source={icon} size={14} color={text} /> : null}
        <Text variant="labelMedium" style={[layout.shrink, {color: text}]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chip as wide as its text in a column, and centred in a row.
  line: {flexDirection: 'row', maxWidth: '100%'},
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    borderRadius: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
