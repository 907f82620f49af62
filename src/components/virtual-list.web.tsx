import {type Range, useVirtualizer} from '@tanstack/react-virtual';
import {
  type CSSProperties,
  memo,
  type ReactNode,
  type Ref,
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {roomForFab} from './screen/scrolling';
import type {VirtualListProps} from './virtual-list.types';

const usualRowHeight = (): number => 88;

const heightOfContent = (line: Element): number =>
  line.firstElementChild?.getBoundingClientRect().height ?? 0;

/** Rows are drawn ahead while the list rests, so that a flick draws none. */
const ahead = {step: 5, stepMs: 30, most: 40};

/**
 * At rest, rows further than this from the view are not painted, which halves
 * the cost of showing or changing the list. A scroll paints them all at once.
 */
const paintedMargin = 6;

/** Line numbers, both included. */
interface Span {
  from: number;
  to: number;
}

/** The lines in view, and those of `ready` that are within reach of them. */
function linesToDraw(view: Range, ready: Span | undefined): number[] {
  const margin = ready ? 3 : 0;
  let [from, to] = [view.startIndex - margin, view.endIndex + margin];
  if (ready && ready.from <= to && ready.to >= from) {
    from = Math.max(Math.min(from, ready.from), view.startIndex - ahead.most);
    to = Math.min(Math.max(to, ready.to), view.endIndex + ahead.most);
  }
  // The header is line 0. It stays drawn, since it may hold what was typed.
  const lines = [0];
  for (let line = Math.max(1, from); line <= to && line < view.count; line++) {
    lines.push(line);
  }
  return lines;
}

interface LineProps<Item> extends Pick<VirtualListProps<Item>, 'renderItem'> {
  ref: Ref<HTMLDivElement>;
  index: number;
  /** The height of the rows above it that are not drawn. */
  gap: number;
  /** Set while the row is not painted. */
  blankHeight: number | undefined;
  item: Item;
}

function ItemLine<Item>(props: LineProps<Item>): ReactNode {
  const {ref, index, gap, blankHeight, item, renderItem} = props;
  const content = useMemo(() => renderItem(item), [renderItem, item]);
  const style: CSSProperties = {
    // A row that only moves is then neither laid out nor painted again.
    contain: 'content',
    contentVisibility: blankHeight === undefined ? undefined : 'hidden',
    height: blankHeight,
    marginTop: gap,
  };
  return (
    <div ref={ref} data-index={index} style={style}>
      {content}
    </div>
  );
}

const Line = memo(ItemLine) as typeof ItemLine;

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
  const [ready, setReady] = useState<Span>();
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
    measureElement: heightOfContent,
    // Bars take the rest. Rows that are missing are added before the paint.
    initialRect: {width: innerWidth, height: innerHeight * 0.7},
    rangeExtractor: useCallback(
      (view: Range) => linesToDraw(view, ready),
      [ready],
    ),
    isScrollingResetDelay: 300,
    useFlushSync: false,
  });
  const lines = virtualizer.getVirtualItems();
  const {isScrolling, range} = virtualizer;
  const {startIndex = 0, endIndex = 0} = range ?? {};
  const isBlank = (line: number): boolean =>
    !isScrolling &&
    (line < startIndex - paintedMargin || line > endIndex + paintedMargin);
  const [from, to] = [lines[1]?.index ?? 0, lines.at(-1)?.index ?? 0];
  useEffect(() => {
    const wider = {
      from: Math.max(from - ahead.step, startIndex - ahead.most),
      to: Math.min(to + ahead.step, endIndex + ahead.most),
    };
    const widen = (): void => startTransition(() => setReady(wider));
    const timer = isScrolling ? undefined : setTimeout(widen, ahead.stepMs);
    return () => clearTimeout(timer);
  }, [from, to, startIndex, endIndex, isScrolling]);

  const isNearEnd = items.length - endIndex < 10;
  const askForMore = useEffectEvent(() => onNearEnd?.());
  useEffect(() => {
    if (isNearEnd) {
      askForMore();
    }
  }, [isNearEnd, items.length]);

  const below = virtualizer.getTotalSize() - (lines.at(-1)?.end ?? 0);
  return (
    <div ref={scroller} tabIndex={0} style={frame}>
      <div
        ref={virtualizer.measureElement}
        data-index={0}
        style={{...column, marginTop: lines[0]?.start}}>
        {header}
      </div>
      {lines.map(({key, index, start, size}, place) => {
        const item = items[index - 1];
        return item === undefined ? null : (
          <Line
            key={key}
            ref={virtualizer.measureElement}
            gap={start - (lines[place - 1]?.end ?? 0)}
            blankHeight={isBlank(index) ? size : undefined}
            {...{index, item, renderItem}}
          />
        );
      })}
      <div style={{...column, paddingTop: below, paddingBottom: roomForFab}}>
        {footer}
      </div>
    </div>
  );
}

/** Lays its content out as a View does, so that text fills the width. */
const column: CSSProperties = {display: 'flex', flexDirection: 'column'};

const frame: CSSProperties = {
  flex: 1,
  overflow: 'hidden auto',
  // The virtualiser keeps the place itself.
  overflowAnchor: 'none',
  contain: 'strict',
  // A layer of its own, so that scrolling paints nothing.
  willChange: 'scroll-position',
};
