// FlashList also runs in a browser, but it recycles rows without reordering
// them in the page, so the Tab key and screen readers would jump about.
import {useVirtualizer} from '@tanstack/react-virtual';
import {
  type CSSProperties,
  memo,
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {roomForFab} from './screen/scrolling';
import type {VirtualListProps} from './virtual-list.types';

const usualRowHeight = (): number => 88;

type RowProps<Item> = Pick<VirtualListProps<Item>, 'renderItem'> & {item: Item};

function ItemRow<Item>({item, renderItem}: RowProps<Item>): ReactNode {
  return renderItem(item);
}

const Row = memo(ItemRow) as typeof ItemRow;

export function VirtualList<Item>({
  items,
  keyOf,
  renderItem,
  header,
  footer,
  onNearEnd,
}: VirtualListProps<Item>): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const virtualizer = useVirtualizer({
    count: items.length,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback(
      (index: number) => keyOf(items[index] as Item),
      [items, keyOf],
    ),
    estimateSize: usualRowHeight,
    initialRect: {width: innerWidth, height: innerHeight},
    scrollMargin: headerHeight,
    overscan: 4,
    useFlushSync: false,
  });
  const rows = virtualizer.getVirtualItems();

  const isNearEnd = items.length - (rows.at(-1)?.index ?? 0) < 10;
  const askForMore = useEffectEvent(() => onNearEnd?.());
  useEffect(() => {
    if (isNearEnd) {
      askForMore();
    }
  }, [isNearEnd, items.length]);

  // Padding takes the place of the rows that are not drawn.
  const paddingTop = (rows[0]?.start ?? headerHeight) - headerHeight;
  const height = virtualizer.getTotalSize();
  return (
    <div ref={scroller} tabIndex={0} style={frame}>
      <View
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
        {header}
      </View>
      <div style={{minHeight: height - paddingTop, paddingTop}}>
        {rows.map(({key, index}) => (
          <div key={key} ref={virtualizer.measureElement} data-index={index}>
            <Row item={items[index] as Item} renderItem={renderItem} />
          </div>
        ))}
      </div>
      <View style={{paddingBottom: roomForFab}}>{footer}</View>
    </div>
  );
}

const frame: CSSProperties = {
  flex: 1,
  overflow: 'hidden auto',
  // The virtualiser keeps the scroll position itself.
  overflowAnchor: 'none',
  contain: 'strict',
};
