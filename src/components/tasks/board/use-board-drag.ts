import {
  type RefObject,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type {ScrollView, View} from 'react-native';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import type {ShownTask} from '../../../store/tasks';
import {space} from '../../../styles';
import {usePageHeld} from './use-page-held';

export const columnGap = space.sm;
export const boardMargin = space.lg;

/** Within this distance of the board's edge, a held card scrolls it. */
const edge = 56;
const pointsPerTick = 9;
const tickMs = 16;

export interface Point {
  x: number;
  y: number;
}

/**
 * What a card calls while it is dragged. Its identity never changes, so cards
 * are not drawn again.
 */
export interface DragHandle {
  /** In the window. */
  pointer: SharedValue<Point>;
  /** `grip` is where in the card it is held. */
  lift: (task: ShownTask, grip: Point) => void;
  release: (dropped: boolean, x: number) => void;
  /** The click that ends a drag with the mouse must not open the task. */
  isEndOfDrag: () => boolean;
}

export interface Lifted {
  task: ShownTask;
  /** Subtracted from the pointer, it gives the card's place on the board. */
  offset: Point;
}

interface Board {
  columns: number;
  columnWidth: number;
  width: number;
  onDrop: (task: ShownTask, column: number) => void;
}

interface BoardDrag {
  frame: RefObject<View | null>;
  scroller: RefObject<ScrollView | null>;
  scrolled: RefObject<number>;
  handle: DragHandle;
  lifted?: Lifted;
  /** The column under the card. */
  over?: number;
}

export function useBoardDrag(board: Board): BoardDrag {
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const pointer = useSharedValue<Point>({x: 0, y: 0});
  const drag = useRef<{task?: ShownTask; left: number; isEnding: boolean}>({
    left: 0,
    isEnding: false,
  }).current;
  const latest = useRef(board);
  latest.current = board;
  const [lifted, setLifted] = useState<Lifted>();
  const [over, setOver] = useState<number>();
  usePageHeld(useCallback(() => drag.task !== undefined, [drag]));

  const columnAt = useCallback(
    (x: number) => {
      const {columns, columnWidth} = latest.current;
      const along = x - drag.left + scrolled.current - boardMargin;
      const column = Math.floor(along / (columnWidth + columnGap));
      return Math.max(0, Math.min(columns - 1, column));
    },
    [drag],
  );

  useEffect(() => {
    if (!lifted) {
      return undefined;
    }
    const timer = setInterval(() => {
      const {x} = pointer.get();
      const {columns, columnWidth, width} = latest.current;
      const content =
        columns * (columnWidth + columnGap) - columnGap + 2 * boardMargin;
      const direction =
        Number(x - drag.left > width - edge) - Number(x - drag.left < edge);
      if (direction !== 0) {
        const next = scrolled.current + direction * pointsPerTick;
        scrolled.current = Math.max(0, Math.min(content - width, next));
        scroller.current?.scrollTo({x: scrolled.current, animated: false});
      }
      setOver(columnAt(x));
    }, tickMs);
    return () => clearInterval(timer);
  }, [lifted, pointer, drag, columnAt]);

  const handle = useMemo<DragHandle>(
    () => ({
      pointer,
      lift(task, grip) {
        drag.task = task;
        frame.current?.measureInWindow((left, top) => {
          drag.left = left;
          if (drag.task) {
            setLifted({task, offset: {x: left + grip.x, y: top + grip.y}});
          }
        });
      },
      release(dropped, x) {
        const {task} = drag;
        Object.assign(drag, {task: undefined, isEnding: true});
        // A timer and not a comparison of times, since the drop can take long
        // on a slow device.
        setTimeout(() => (drag.isEnding = false), 200);
        setLifted(undefined);
        setOver(undefined);
        if (task && dropped) {
          latest.current.onDrop(task, columnAt(x));
        }
      },
      isEndOfDrag: () => drag.task !== undefined || drag.isEnding,
    }),
    [pointer, drag, columnAt],
  );

  return {frame, scroller, scrolled, handle, lifted, over};
}
