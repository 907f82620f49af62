import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View, type ViewStyle} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';
import {cornerRadius, space, touchTarget} from '../styles';
import {useAppTheme} from '../themes';

export interface Column<Item> {
  title: string;
  /** The least width in points. Spare room is shared in proportion. */
  width: number;
  numeric?: boolean;
  cell: (item: Item) => ReactNode;
}

interface Props<Item> {
  label: string;
  columns: Column<Item>[];
  items: readonly Item[];
  keyOf: (item: Item, index: number) => string;
  onPress?: (item: Item) => void;
}

function sizeOf({width, numeric}: Column<never>): ViewStyle {
  return {
    width,
    flexGrow: width,
    alignItems: numeric ? 'flex-end' : 'flex-start',
  };
}

function Cells<Item>({
  columns,
  item,
}: {
  columns: Column<Item>[];
  item: Item;
}): ReactNode {
  return (
    <View style={styles.row}>
      {columns.map((column, index) => {
        const content = column.cell(item);
        return (
          <View key={index} role="cell" style={[styles.cell, sizeOf(column)]}>
            {typeof content === 'object' ? (
              content
            ) : (
              <Text variant="bodyMedium" style={styles.text}>
                {content}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** Columns that scroll sideways when the window is too narrow for them. */
export function Table<Item>({
  label,
  columns,
  items,
  keyOf,
  onPress,
}: Props<Item>): ReactNode {
  const {colors} = useAppTheme();
  const line = {borderColor: colors.outlineVariant};
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={[styles.frame, line]}
      contentContainerStyle={styles.grow}>
      <View role="table" aria-label={label} style={styles.grow}>
        <View
          role="row"
          style={[styles.row, {backgroundColor: colors.surfaceVariant}]}>
          {columns.map((column, index) => (
            <View
              key={index}
              role="columnheader"
              style={[styles.cell, sizeOf(column)]}>
              <Text variant="labelLarge">{column.title}</Text>
            </View>
          ))}
        </View>
        {items.map((item, index) => {
          const key = keyOf(item, index);
          const cells = <Cells columns={columns} item={item} />;
          return onPress ? (
            <TouchableRipple
              key={key}
              role="row"
              style={[styles.line, line]}
              onPress={() => onPress(item)}>
              {cells}
            </TouchableRipple>
          ) : (
            <View key={key} role="row" style={[styles.line, line]}>
              {cells}
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 0,
    flexShrink: 0,
    borderWidth: 1,
    borderRadius: cornerRadius,
  },
  grow: {flexGrow: 1},
  line: {borderTopWidth: StyleSheet.hairlineWidth},
  row: {flexDirection: 'row', alignItems: 'center', minHeight: touchTarget},
  cell: {paddingHorizontal: space.md, paddingVertical: space.xs},
  text: {maxWidth: '100%'},
});
