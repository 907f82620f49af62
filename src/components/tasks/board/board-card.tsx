import {memo, type ReactNode, useCallback, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {
  type ComposedGesture,
  Gesture,
  GestureDetector,
  type PanGesture,
  PointerType,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {statusAfter} from '../../../../contract/tasks-rules.ts';
import type {TaskStatus} from '../../../../contract/tasks.ts';
import {useGo} from '../../../navigation/go';
import type {ShownTask} from '../../../store/tasks';
import {cornerRadius, space, touchTarget} from '../../../styles';
import {useAppTheme} from '../../../themes';
import {ActionMenu} from '../../action-menu';
import {singleTap} from '../../single-tap';
import {statusIcons} from '../task-looks';
import {TaskSummary} from '../task-summary';
import {useSetStatus} from '../use-set-status';
import type {DragHandle, Lifted, Point} from './use-board-drag';

const holdMs = 250;

/**
 * By touch a drag starts after a long press, so that swiping still scrolls. By
 * mouse it starts at once.
 */
function useDragGesture(task: ShownTask, handle: DragHandle): ComposedGesture {
  // Cards are recycled, and the gesture outlives the task that it was made for.
  const current = useRef(task);
  current.current = task;
  const {pointer, release} = handle;
  const lift = useCallback(
    (grip: Point) => handle.lift(current.current, grip),
    [handle],
  );
  return useMemo(() => {
    const drag = (): PanGesture =>
      Gesture.Pan()
        .onStart(event => {
          'worklet';
          pointer.set({x: event.absoluteX, y: event.absoluteY});
          scheduleOnRN(lift, {x: event.x, y: event.y});
        })
        .onUpdate(event => {
          'worklet';
          pointer.set({x: event.absoluteX, y: event.absoluteY});
        })
        .onEnd((event, dropped) => {
          'worklet';
          scheduleOnRN(release, dropped, event.absoluteX);
        });
    const byMouse = drag()
      .minDistance(6)
      .onTouchesDown((event, state) => {
        'worklet';
        if (event.pointerType !== PointerType.MOUSE) {
          state.fail();
        }
      });
    return Gesture.Race(drag().activateAfterLongPress(holdMs), byMouse);
  }, [pointer, lift, release]);
}

const destinations: TaskStatus[] = ['todo', 'in_progress', 'done'];

function MoveMenu({task}: {task: ShownTask}): ReactNode {
  const {t} = useTranslation();
  const setStatus = useSetStatus();
  const actions = destinations
    .map(wanted => statusAfter(task, wanted))
    .filter(status => status !== task.status)
    .map(status => ({
      icon: statusIcons[status],
      label: t(`tasks.statuses.${status}`),
      onPress: () => setStatus(task, status),
    }));
  return (
    <ActionMenu
      label={t('tasks.board.move', {title: task.title})}
      actions={actions}
    />
  );
}

interface Props {
  task: ShownTask;
  handle: DragHandle;
  isLifted: boolean;
}

function DraggableCard({task, handle, isLifted}: Props): ReactNode {
  const {colors} = useAppTheme();
  const go = useGo();
  const gesture = useDragGesture(task, handle);
  const open = (): void => {
    if (!handle.isEndOfDrag()) {
      go.to('TaskDetail', {id: task.id});
    }
  };
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: colors.surfaceVariant},
        isLifted && styles.left,
      ]}>
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View collapsable={false} style={styles.grip}>
          <Pressable
            role="button"
            style={({pressed}) => [styles.body, pressed && styles.pressed]}
            onPress={singleTap(open)}>
            <TaskSummary task={task} omit="status" />
          </Pressable>
        </View>
      </GestureDetector>
      <MoveMenu task={task} />
    </View>
  );
}

export const BoardCard = memo(DraggableCard);

interface LiftedProps extends Lifted, Pick<DragHandle, 'pointer'> {
  width: number;
}

/** The copy of a card that follows the pointer, above every column. */
export function LiftedCard({
  task,
  offset,
  pointer,
  width,
}: LiftedProps): ReactNode {
  const {colors} = useAppTheme();
  const place = useAnimatedStyle(() => ({
    transform: [
      // Gives the card a layer of its own, so that moving it repaints nothing.
      {perspective: 1000},
      {translateX: pointer.get().x - offset.x},
      {translateY: pointer.get().y - offset.y},
      {rotate: '2deg'},
    ],
  }));
  const look = {
    width,
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.primary,
  };
  return (
    <Animated.View aria-hidden style={[styles.lifted, look, place]}>
      <TaskSummary task={task} omit="status" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: cornerRadius,
  },
  left: {opacity: 0.35},
  grip: {flex: 1},
  body: {minHeight: touchTarget, padding: space.md, paddingRight: 0},
  pressed: {opacity: 0.7},
  lifted: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: space.md,
    paddingRight: touchTarget,
    borderWidth: 1,
    borderRadius: cornerRadius,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'none',
  },
});
