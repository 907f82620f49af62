import {type ReactNode, useCallback, useMemo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {layout, space} from '../styles';
import {Divider} from './divider';
import {EmptyState, type EmptyStateProps} from './empty-state';
import {NotLoaded, Spinner, type Progress} from './loaded';
import {roomForFab, useRefreshControl} from './screen/scrolling';
import {SectionTitle} from './text';
import {VirtualList} from './virtual-list';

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

class Heading {
  constructor(
    readonly key: string,
    readonly title: string,
  ) {}
}

function withHeadings<Item>(
  items: readonly Item[],
  sectionOf: Props<Item>['sectionOf'],
): (Item | Heading)[] {
  const lines: (Item | Heading)[] = [];
  let [section, count] = ['', 0];
  for (const item of items) {
    const title = sectionOf?.(item) ?? '';
    if (title && title !== section) {
      lines.push(new Heading(`heading ${count++}`, title));
    }
    section = title;
    lines.push(item);
  }
  return lines;
}

const kindOf = (line: unknown): string =>
  line instanceof Heading ? 'heading' : 'item';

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
    () => withHeadings(items, sectionOf),
    [items, sectionOf],
  );
  const keyOfLine = useCallback(
    (line: Item | Heading) =>
      line instanceof Heading ? line.key : keyOf(line),
    [keyOf],
  );
  const drawLine = useCallback(
    (line: Item | Heading) =>
      line instanceof Heading ? (
        <View style={styles.spaced}>
          <SectionTitle title={line.title} />
        </View>
      ) : (
        <View style={!rows && styles.spaced}>
          {renderItem(line)}
          {rows ? <Divider /> : null}
        </View>
      ),
    [renderItem, rows],
  );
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
  return (
    <VirtualList
      items={lines}
      keyOf={keyOfLine}
      kindOf={kindOf}
      renderItem={drawLine}
      refreshControl={refreshControl}
      onNearEnd={read?.loadMore}
      header={
        header ? (
          <View style={[styles.spaced, layout.stack]}>{header}</View>
        ) : undefined
      }
      footer={read?.loadingMore ? <Spinner /> : undefined}
    />
  );
}

const styles = StyleSheet.create({
  spaced: {paddingHorizontal: space.lg, paddingTop: space.md},
  empty: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: roomForFab,
  },
});
