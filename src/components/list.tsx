import {FlashList} from '@shopify/flash-list';
import {useDeferredValue, useMemo, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {layout, space} from '../styles';
import {Divider} from './divider';
import {EmptyState, type EmptyStateProps} from './empty-state';
import {NotLoaded, Spinner, type Progress} from './loaded';
import {roomForFab, useRefreshControl} from './screen/scrolling';
import {SectionTitle} from './text';

interface Source extends Progress {
  loading: boolean;
  refreshing: boolean;
  loadingMore?: boolean;
  loadMore?: () => void;
}

interface Props<Item> {
  items: readonly Item[];
  /** A `useRead` or `useReadPages` result: loading, failure, refresh and paging. */
  read?: Source;
  keyOf: (item: Item) => string;
  /** Rows are recycled, so keep no state of an item inside its row. */
  renderItem: (item: Item) => ReactNode;
  /** A heading is drawn wherever this changes, so sort the items by it. */
  sectionOf?: (item: Item) => string;
  /** Scrolls with the list, and is shown above an empty one too. */
  header?: ReactNode;
  empty: EmptyStateProps;
  /** `Row`s from edge to edge with dividers, in place of spaced cards. */
  rows?: boolean;
}

type Line<Item> = {key: string} & ({heading: string} | {item: Item});

function linesOf<Item>(
  items: readonly Item[],
  keyOf: Props<Item>['keyOf'],
  sectionOf: Props<Item>['sectionOf'],
): Line<Item>[] {
  const lines: Line<Item>[] = [];
  let section: string | undefined;
  for (const item of items) {
    const [key, heading] = [keyOf(item), sectionOf?.(item)];
    if (heading && heading !== section) {
      lines.push({key: `above ${key}`, heading});
    }
    section = heading;
    lines.push({key, item});
  }
  return lines;
}

/** Rows are drawn and measured in batches until the view is full. */
const firstBatch = {initialDrawBatchSize: 7};

/** A list of any length. It scrolls by itself: use `<Screen scroll={false}>`. */
export function List<Item>({
  items,
  read,
  keyOf,
  renderItem,
  sectionOf,
  header,
  empty,
  rows,
}: Props<Item>): ReactNode {
  const refreshControl = useRefreshControl(read);
  const lines = useMemo(
    () => linesOf(items, keyOf, sectionOf),
    [items, keyOf, sectionOf],
  );
  // The rows out of view are drawn after the first paint.
  const drawDistance = useDeferredValue(400, 0);
  if (lines.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.empty}>
        {header}
        {read?.loading || read?.error ? (
          <NotLoaded error={read.error} refresh={read.refresh} />
        ) : (
          <EmptyState {...empty} />
        )}
      </ScrollView>
    );
  }
  const drawLine = (line: Line<Item>): ReactNode =>
    'heading' in line ? (
      <SectionTitle title={line.heading} />
    ) : (
      renderItem(line.item)
    );
  return (
    <FlashList
      tabIndex={0}
      data={lines}
      drawDistance={drawDistance}
      overrideProps={firstBatch}
      keyExtractor={line => line.key}
      getItemType={line => ('heading' in line ? 'heading' : 'item')}
      renderItem={({item: line}) =>
        rows && 'item' in line ? (
          <View>
            {drawLine(line)}
            <Divider />
          </View>
        ) : (
          <View style={styles.spaced}>{drawLine(line)}</View>
        )
      }
      // A new first row should come into view, not hide above the old one.
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={refreshControl}
      onEndReached={read?.loadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        header ? (
          <View style={[styles.spaced, layout.stack]}>{header}</View>
        ) : null
      }
      ListFooterComponent={read?.loadingMore ? <Spinner /> : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: roomForFab},
  spaced: {paddingHorizontal: space.lg, paddingTop: space.md},
  empty: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: roomForFab,
  },
});
