import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../themes';

export function Divider(): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.line, {backgroundColor: colors.outlineVariant}]} />
  );
}

const styles = StyleSheet.create({line: {height: StyleSheet.hairlineWidth}});
