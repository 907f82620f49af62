import {
  Fragment,
  memo,
  type ReactNode,
  useCallback,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {type TaskStatus, taskStatuses} from '../../../../contract/tasks.ts';
import type {ShownTask} from '../../../store/tasks';
import {cornerRadius, layout, space} from '../../../styles';
import {taskStatusTones, useAppTheme} from '../../../themes';
import {AfterFirstPaint} from '../../after-first-paint';
import {EmptyState} from '../../empty-state';
import {Icon} from '../../icon';
import {NotLoaded} from '../../loaded';
import {Muted, Text} from '../../text';
import {VirtualList} from '../../virtual-list';
import {statusIcons} from '../task-looks';
import {useSetStatus} from '../use-set-status';
import {idOf, type ViewProps} from '../view-props';
import {BoardCard, LiftedCard} from './board-card';
import {
  boardMargin,
  columnGap,
  type DragHandle,
  useBoardDrag,
} from './use-board-drag';

const leastColumnWidth = 256;

interface ColumnProps {
  status: TaskStatus;
  tasks: ShownTask[];
  width: number;
  handle: DragHandle;
  liftedId: string | undefined;
  isTarget: boolean;
  /** It starts past the window's edge, so its cards are drawn a moment later. */
  isBeyond: boolean;
}

function StatusColumn(props: ColumnProps): ReactNode {
  const {status, tasks, width, handle, liftedId, isTarget} = props;
  const {t} = useTranslation();
  const {colors, tones} = useAppTheme();
  const {text, fill} = tones[taskStatusTones[status]];
  const name = t(`tasks.statuses.${status}`);
  const [Frame] = useState(() => (props.isBeyond ? AfterFirstPaint : Fragment));
  const own = useMemo(() => {
    const found = tasks.filter(task => task.status === status);
    return status === 'done' ? found.reverse() : found;
  }, [tasks, status]);
  const drawCard = useCallback(
    (task: ShownTask) => (
      <View style={styles.slot}>
        <BoardCard
          task={task}
          handle={handle}
          isLifted={task.id === liftedId}
        />
      </View>
    ),
    [handle, liftedId],
  );
  return (
    <View
      role="group"
      aria-label={name}
      style={[
        styles.column,
        {width, borderColor: isTarget ? text : colors.outlineVariant},
        isTarget && {backgroundColor: fill},
      ]}>
      <View style={[layout.row, styles.heading]}>
        <Icon source={statusIcons[status]} size={18} color={text} />
        <Text
          role="heading"
          aria-level={2}
          variant="titleSmall"
          style={[layout.shrink, {color: text}]}>
          {name}
        </Text>
        <Muted variant="labelLarge">{own.length}</Muted>
      </View>
      <Frame>
        <VirtualList
          items={own}
          keyOf={idOf}
          renderItem={drawCard}
          header={
            own.length > 0 ? undefined : (
              <Muted style={[layout.padded, layout.centredText]}>
                {t('tasks.board.empty')}
              </Muted>
            )
          }
        />
      </Frame>
    </View>
  );
}

const Column = memo(StatusColumn);

function Board({tasks}: {tasks: ShownTask[]}): ReactNode {
  const setStatus = useSetStatus();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const statuses = taskStatuses.filter(
    status =>
      status !== 'cancelled' || tasks.some(task => task.status === status),
  );
  const columns = statuses.length;
  const share = (width - 2 * boardMargin + columnGap) / columns - columnGap;
  const columnWidth = Math.max(leastColumnWidth, Math.floor(share));
  const {frame, scroller, scrolled, handle, lifted, over} = useBoardDrag({
    columns,
    columnWidth,
    width,
    onDrop: (task, column) => setStatus(task, statuses[column] ?? task.status),
  });
  return (
    <View
      ref={frame}
      style={layout.fill}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scroller}
        horizontal
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) => {
          scrolled.current = nativeEvent.contentOffset.x;
        }}
        contentContainerStyle={styles.board}>
        {statuses.map((status, index) => (
          <Column
            key={status}
            {...{status, tasks, handle}}
            width={columnWidth}
            liftedId={
              lifted?.task.status === status ? lifted.task.id : undefined
            }
            isBeyond={index * columnWidth > width}
            isTarget={over === index && lifted?.task.status !== status}
          />
        ))}
      </ScrollView>
      {lifted ? (
        <LiftedCard
          {...lifted}
          pointer={handle.pointer}
          width={columnWidth - 2 * space.sm}
        />
      ) : null}
    </View>
  );
}

export function BoardView({list, empty}: ViewProps): ReactNode {
  if (list.loading || list.error) {
    return <NotLoaded error={list.error} refresh={list.refresh} />;
  }
  return list.items.length > 0 ? (
    <GestureHandlerRootView style={layout.fill}>
      <Board tasks={list.items} />
    </GestureHandlerRootView>
  ) : (
    <EmptyState {...empty} />
  );
}

const styles = StyleSheet.create({
  board: {
    gap: columnGap,
    paddingHorizontal: boardMargin,
    paddingVertical: space.sm,
  },
  column: {
    borderWidth: 1,
    borderRadius: cornerRadius + space.xs,
    overflow: 'hidden',
  },
  heading: {padding: space.md},
  slot: {paddingHorizontal: space.sm, paddingBottom: space.sm},
});
