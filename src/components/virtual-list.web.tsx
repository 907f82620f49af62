import {
  defaultRangeExtractor,
  type Range,
  useVirtualizer,
} from '@tanstack/react-virtual';
import {
  type CSSProperties,
  memo,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import {roomForFab} from './screen/scrolling';
import type {VirtualListProps} from './virtual-list.types';

const usualRowHeight = (): number => 88;
const rowsOutOfView = 5;

/** The header is line 0. It stays drawn, since it may hold what was typed. */
const withHeader = (range: Range): number[] => [
  ...new Set([0, ...defaultRangeExtractor(range)]),
];

type RowProps<Item> = Pick<VirtualListProps<Item>, 'renderItem'> & {item: Item};

function ItemRow<Item>({item, renderItem}: RowProps<Item>): ReactNode {
  return renderItem(item);
}

const Row = memo(ItemRow) as typeof ItemRow;

/** Rows lie in the page's own flow, so nothing waits for them to be measured. */
export function VirtualList<Item>({
  items,
  keyOf,
  renderItem,
  header,
  footer,
  onNearEnd,
}: VirtualListProps<Item>): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const virtualizer = useVirtualizer({
    count: items.length + 1,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback(
      (line: number) => {
        const item = items[line - 1];
        return item === undefined ? line : keyOf(item);
      },
      [items, keyOf],
    ),
    estimateSize: usualRowHeight,
    initialRect: {width: innerWidth, height: innerHeight},
    // The rows out of view are drawn after the first paint.
    overscan: useDeferredValue(rowsOutOfView, 0),
    rangeExtractor: withHeader,
    useFlushSync: false,
  });
  const lines = virtualizer.getVirtualItems();
  const last = lines.at(-1);
  const isNearEnd = last?.index === items.length;
  const askForMore = useEffectEvent(() => onNearEnd?.());
  useEffect(() => {
    if (isNearEnd) {
      askForMore();
    }
  }, [isNearEnd, items.length]);
  return (
    <div ref={scroller} tabIndex={0} style={frame}>
      {lines.map(({key, index, start}, place) => {
        const item = items[index - 1];
        return (
          <div
            key={key}
            ref={virtualizer.measureElement}
            data-index={index}
            style={{marginTop: start - (lines[place - 1]?.end ?? 0)}}>
            {item === undefined ? header : <Row {...{item, renderItem}} />}
          </div>
        );
      })}
      <div
        style={{
          paddingTop: virtualizer.getTotalSize() - (last?.end ?? 0),
          paddingBottom: roomForFab,
        }}>
        {footer}
      </div>
    </div>
  );
}

const frame: CSSProperties = {
  flex: 1,
  overflow: 'hidden auto',
  // The virtualiser keeps the place itself.
  overflowAnchor: 'none',
  contain: 'strict',
  // A layer of its own, so that scrolling paints nothing.
  willChange: 'scroll-position',
};
