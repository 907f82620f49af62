import type {ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import {DataTable} from 'react-native-paper';
import {cornerRadius, layout, space, touchTarget} from '../styles';
import {useAppTheme} from '../themes';
import {singleTap} from './single-tap';
import {Muted, Text} from './text';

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
  return columns.map((column, index) => (
    <View key={index} role="cell" style={[styles.cell, sizeOf(column)]}>
      {contentOf(column, item)}
    </View>
  ));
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
  return (
    <ScrollView
      horizontal={!stacked}
      tabIndex={0}
      style={[styles.frame, {borderColor: colors.outlineVariant}]}
      contentContainerStyle={styles.grow}>
      <DataTable role="table" aria-label={label} style={styles.table}>
        <DataTable.Header
          role="row"
          style={
            stacked
              ? styles.unseen
              : [styles.header, {backgroundColor: colors.surfaceVariant}]
          }>
          {columns.map((column, index) => (
            <View
              key={index}
              role="columnheader"
              style={!stacked && [styles.cell, sizeOf(column)]}>
              <Text variant="labelLarge">{column.title}</Text>
            </View>
          ))}
        </DataTable.Header>
        {items.map((item, index) => (
          <DataTable.Row
            key={keyOf(item, index)}
            role="row"
            accessible={Boolean(onPress)}
            style={styles.row}
            onPress={onPress && singleTap(() => onPress(item))}>
            <RowCells columns={columns} item={item} />
          </DataTable.Row>
        ))}
      </DataTable>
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
  table: {flexGrow: 1, width: 'auto'},
  header: {minHeight: touchTarget, paddingHorizontal: 0},
  row: {paddingHorizontal: 0},
  cell: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  stack: {flex: 1, gap: space.xs, padding: space.md},
  value: {flex: 2, alignItems: 'flex-start'},
  unseen: {height: 1, marginBottom: -2, overflow: 'hidden', opacity: 0},
  text: {maxWidth: '100%'},
});
