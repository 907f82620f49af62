import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {defaultDueTime} from '../../../contract/tasks-dates.ts';
import {numberText} from '../../../contract/tasks-names.ts';
import {normalPriority, type Task} from '../../../contract/tasks.ts';
import type {ShownTask} from '../../store/tasks';
import {layout, space} from '../../styles';
import {taskStatusTones, type Tone, useAppTheme} from '../../themes';
import {Icon} from '../icon';
import {PendingMark} from '../pending-mark';
import {Muted, Text} from '../text';
import {priorityKey} from './task-looks';
import {useTaskLookups} from './task-lookups';

interface TagProps {
  icon?: string;
  text: string;
  tone?: Tone;
}

function Tag({icon, text, tone}: TagProps): ReactNode {
  const {colors, tones} = useAppTheme();
  const color = tone ? tones[tone].text : colors.onSurfaceVariant;
  return (
    <View style={styles.tag}>
      {icon ? <Icon source={icon} size={14} color={color} /> : null}
      <Text
        variant={tone ? 'labelMedium' : 'bodySmall'}
        // A warning wraps under large text; a long name is cut short.
        numberOfLines={tone ? undefined : 1}
        style={[layout.shrink, {color}]}>
        {text}
      </Text>
    </View>
  );
}

function useDueTag(task: Task): TagProps | null {
  const {t} = useTranslation();
  const {format, groupOf} = useTaskLookups();
  const overdue = groupOf(task) === 'overdue';
  if (!task.due_at) {
    return null;
  }
  const due = format.dateTime(task.due_at).replace(` ${defaultDueTime}`, '');
  const icon = task.repeat ? 'repeat' : 'calendar-blank-outline';
  return overdue
    ? {icon, text: t('tasks.overdueSince', {due}), tone: 'danger'}
    : {icon, text: due};
}

/** The assignees, left out when the user is the only one. */
function usePeopleTag({assignee_ids}: Task): TagProps | null {
  const {nameOf, viewer} = useTaskLookups();
  const name = nameOf(assignee_ids.find(id => id !== viewer.id));
  const others = assignee_ids.length - 1;
  if (!name) {
    return null;
  }
  return others > 0
    ? {icon: 'account-multiple-outline', text: `${name} +${others}`}
    : {icon: 'account-outline', text: name};
}

export interface SummaryProps {
  task: ShownTask;
  /**
   * A detail to leave out because the list already shows it, as a board's
   * column shows the status.
   */
  omit?: 'status' | 'subtasks' | 'project';
}

/** A task's title, with its main details underneath. */
export function TaskSummary({task, omit}: SummaryProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const project = useTaskLookups().projectName(task.project_id);
  const {status, priority, subtask_count, subtasks_done, checklist} = task;
  const closed = status === 'done' || status === 'cancelled';
  const tags: (TagProps | false | null)[] = [
    omit !== 'status' &&
      status !== 'todo' && {
        text: t(`tasks.statuses.${status}`),
        tone: taskStatusTones[status],
      },
    useDueTag(task),
    !closed &&
      priority < normalPriority && {
        icon: 'flag',
        text: t(priorityKey(priority)),
        tone: priority === 1 ? 'danger' : 'warning',
      },
    omit !== 'subtasks' &&
      subtask_count > 0 && {
        icon: 'file-tree-outline',
        text: `${subtasks_done}/${subtask_count}`,
      },
    checklist.length > 0 && {
      icon: 'format-list-checks',
      text: `${checklist.filter(line => line.done).length}/${checklist.length}`,
    },
    usePeopleTag(task),
    omit !== 'project' && !!project && {icon: 'folder-outline', text: project},
    task.labels.length > 0 && {
      icon: 'tag-outline',
      text: task.labels.join(', '),
    },
  ];
  return (
    <View style={styles.summary}>
      <View style={layout.row}>
        <Text
          variant="titleMedium"
          numberOfLines={3}
          style={[
            styles.title,
            {color: closed ? colors.onSurfaceVariant : colors.primary},
            closed && styles.closed,
          ]}>
          {task.title}
        </Text>
        <PendingMark state={task.sync} />
        <Muted style={styles.number}>{numberText(task.number)}</Muted>
      </View>
      {tags.some(Boolean) ? (
        <View style={styles.tags}>
          {tags.map((tag, place) => tag && <Tag key={place} {...tag} />)}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: space.xs},
  title: {flex: 1, lineHeight: 22},
  number: {alignSelf: 'flex-start', lineHeight: 22},
  closed: {textDecorationLine: 'line-through'},
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.xs,
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
});
