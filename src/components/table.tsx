import type {ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import {cornerRadius, layout, space, touchTarget} from '../styles';
import {useAppTheme} from '../themes';
import {Muted, Text} from './text';
import {Touchable} from './touchable';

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

interface CellsProps<Item> {
  columns: Column<Item>[];
  item: Item;
}

function contentOf<Item>(column: Column<Item>, item: Item): ReactNode {
  const content = column.cell(item);
  return typeof content === 'object' ? (
    content
  ) : (
    <Text variant="bodyMedium" style={styles.text}>
      {content}
    </Text>
  );
}

function Cells<Item>({columns, item}: CellsProps<Item>): ReactNode {
  return (
    <View style={styles.row}>
      {columns.map((column, index) => (
        <View key={index} role="cell" style={[styles.cell, sizeOf(column)]}>
          {contentOf(column, item)}
        </View>
      ))}
    </View>
  );
}

/** Screen readers take the titles from the header row, as in the wide form. */
function StackedCells<Item>({columns, item}: CellsProps<Item>): ReactNode {
  return (
    <View style={styles.stack}>
      {columns.map((column, index) => (
        <View key={index} role="cell" style={layout.row}>
          <Muted aria-hidden variant="bodyMedium" style={layout.fill}>
            {column.title}
          </Muted>
          <View style={styles.value}>{contentOf(column, item)}</View>
        </View>
      ))}
    </View>
  );
}

const leastWidthForColumns = 600;

/** Columns that scroll sideways if they must. At a phone's width a row is a stack. */
export function Table<Item>({
  label,
  columns,
  items,
  keyOf,
  onPress,
}: Props<Item>): ReactNode {
  const {colors} = useAppTheme();
  const stacked = useWindowDimensions().width < leastWidthForColumns;
  const RowCells = stacked ? StackedCells : Cells;
  const line = {borderColor: colors.outlineVariant};
  return (
    <ScrollView
      horizontal={!stacked}
      tabIndex={0}
      style={[styles.frame, line]}
      contentContainerStyle={styles.grow}>
      <View role="table" aria-label={label} style={styles.grow}>
        <View
          role="row"
          style={
            stacked
              ? styles.unseen
              : [styles.row, {backgroundColor: colors.surfaceVariant}]
          }>
          {columns.map((column, index) => (
            <View
              key={index}
              role="columnheader"
              style={!stacked && [styles.cell, sizeOf(column)]}>
              <Text variant="labelLarge">{column.title}</Text>
            </View>
          ))}
        </View>
        {items.map((item, index) => {
          const key = keyOf(item, index);
          const cells = <RowCells columns={columns} item={item} />;
          return onPress ? (
            <Touchable
              key={key}
              role="row"
              style={[styles.line, line]}
              onPress={() => onPress(item)}>
              {cells}
            </Touchable>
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
  stack: {gap: space.xs, padding: space.md},
  value: {flex: 2, alignItems: 'flex-start'},
  unseen: {height: 1, marginBottom: -2, overflow: 'hidden', opacity: 0},
  text: {maxWidth: '100%'},
});
