import {FlashList} from '@shopify/flash-list';
import {type ReactNode, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {roomForFab} from './screen/scrolling';
import type {VirtualListProps} from './virtual-list.types';

/** Rows are drawn and measured in batches until the view is full. */
const firstBatch = {initialDrawBatchSize: 7};

/** Scrolls through any number of rows, and draws only those near the view. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  // The rows out of view are drawn after the first paint.
  const drawDistance = useDeferredValue(400, 0);
  return (
    <FlashList
      data={props.items}
      drawDistance={drawDistance}
      overrideProps={firstBatch}
      keyExtractor={props.keyOf}
      getItemType={props.kindOf}
      renderItem={({item}) => <>{props.renderItem(item)}</>}
      // A new first row should come into view, not hide above the old one.
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={props.refreshControl}
      onEndReached={props.onNearEnd}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({content: {paddingBottom: roomForFab}});
