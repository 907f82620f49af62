import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {roomForFab} from './screen/scrolling';
import type {VirtualListProps} from './virtual-list.types';

/** Scrolls through any number of rows, and draws only those near the view. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return (
    <FlashList
      data={props.items}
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
