import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {layout, space} from '../styles';
import {useAppTheme} from '../themes';
import {Text} from './text';

/** Decoration: the figure is expected in words beside it. */
export function Bar({
  fraction,
  color,
}: {
  fraction: number;
  color?: string;
}): ReactNode {
  const backgroundColor = useAppTheme().colors.outlineVariant;
  return (
    <View aria-hidden style={styles.bar}>
      <ProgressBar
        progress={fraction}
        color={color}
        style={[styles.bar, {backgroundColor}]}
      />
    </View>
  );
}

interface Props {
  label: string;
  /** The figure, if the label does not give it. */
  reading?: string;
  fraction: number;
}

/** A bar under the words that say how full it is. */
export function Meter({label, reading, fraction}: Props): ReactNode {
  return (
    <View style={styles.meter}>
      <View style={layout.row}>
        <Text style={layout.fill}>{label}</Text>
        {reading ? <Text variant="labelLarge">{reading}</Text> : null}
      </View>
      <Bar fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {gap: space.xs, paddingBottom: space.xs},
  bar: {height: 6, borderRadius: 3},
});
