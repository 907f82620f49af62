import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Text} from '../text';

/** A bar under the words that say how full it is. */
export function Meter({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View style={styles.meter}>
      <Text variant="bodyMedium">{label}</Text>
      <View style={[styles.bar, {backgroundColor: colors.outlineVariant}]}>
        <View
          style={[
            styles.bar,
            {width: `${fraction * 100}%`, backgroundColor: colors.primary},
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {gap: space.sm},
  bar: {height: 6, borderRadius: 3},
});
