import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Text} from '../text';

interface Props {
  label: string;
  /** The figure in words, which is all that a screen reader needs. */
  reading: string;
  fraction: number;
}

export function Meter({label, reading, fraction}: Props): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View style={styles.meter}>
      <View style={layout.row}>
        <Text variant="bodyMedium" style={layout.fill}>
          {label}
        </Text>
        <Text variant="labelLarge">{reading}</Text>
      </View>
      <View style={[styles.track, {backgroundColor: colors.outlineVariant}]}>
        <View style={{flex: fraction, backgroundColor: colors.primary}} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {gap: space.xs, paddingBottom: space.xs},
  track: {flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden'},
});
