import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {workingStatuses} from '../../../contract/tasks.ts';
import {useGo} from '../../navigation/go';
import type {ShownTask} from '../../store/tasks';
import {cornerRadius, layout, space, touchTarget} from '../../styles';
import {taskStatusTones, useAppTheme} from '../../themes';
import {Icon} from '../icon';
import {Touchable} from '../touchable';
import {statusIcons} from './task-looks';
import {type SummaryProps, TaskSummary} from './task-summary';
import {useSetStatus} from './use-set-status';

/** Finishes a task in one tap. */
function StatusMark({task}: {task: ShownTask}): ReactNode {
  const {t} = useTranslation();
  const {tones} = useAppTheme();
  const setStatus = useSetStatus();
  const {status, title} = task;
  const icon = (
    <Icon
      source={statusIcons[status]}
      size={24}
      color={tones[taskStatusTones[status]].text}
    />
  );
  return workingStatuses.includes(status) ? (
    <Touchable
      role="button"
      aria-label={t('tasks.finishNamed', {title})}
      style={[layout.centred, styles.mark]}
      onPress={() => setStatus(task, 'done')}>
      {icon}
    </Touchable>
  ) : (
    <View style={[layout.centred, styles.mark]}>{icon}</View>
  );
}

interface Props extends Pick<SummaryProps, 'omit'> {
  /** From `useTaskList`, or passed through `useWithPending`. */
  task: ShownTask;
  /** A button of the list's own. */
  right?: ReactNode;
  /** Shown under the summary. */
  progress?: ReactNode;
  /** Given only while the user is selecting tasks. */
  selected?: boolean;
  /** Lets a long press select the task. */
  onSelect?: (id: string) => void;
}

function RowCard(props: Props): ReactNode {
  const {task, right, progress, omit, selected, onSelect} = props;
  const {colors} = useAppTheme();
  const go = useGo();
  const isSelecting = selected !== undefined;
  const select = onSelect && ((): void => onSelect(task.id));
  return (
    <View style={[styles.card, {backgroundColor: colors.surfaceVariant}]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        style={styles.body}
        onLongPress={select}
        onPress={
          isSelecting ? select : () => go.to('TaskDetail', {id: task.id})
        }>
        <TaskSummary task={task} omit={omit} />
        {progress}
      </Touchable>
      {isSelecting ? (
        <View style={[layout.centred, styles.mark, styles.untouchable]}>
          <Icon
            source={selected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={selected ? colors.primary : colors.onSurfaceVariant}
          />
        </View>
      ) : (
        <StatusMark task={task} />
      )}
      {right}
    </View>
  );
}

/** A task as a card that opens it. It is drawn again only when its task changes. */
export const TaskRow = memo(RowCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: cornerRadius,
  },
  // Over the body, so that a press lights up the whole card.
  mark: {
    position: 'absolute',
    top: 2,
    left: 2,
    width: touchTarget,
    height: touchTarget,
    borderRadius: touchTarget / 2,
  },
  untouchable: {pointerEvents: 'none'},
  body: {
    flex: 1,
    gap: space.sm,
    minHeight: touchTarget,
    borderRadius: cornerRadius,
    paddingVertical: 13,
    paddingLeft: touchTarget + space.xs,
    paddingRight: space.md,
  },
});
