import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {type Task, workingStatuses} from '../../../../contract/tasks.ts';
import {layout, space} from '../../../styles';
import {useAppTheme} from '../../../themes';
import {Card} from '../../card';
import {Divider} from '../../divider';
import {Icon} from '../../icon';
import {Fact} from '../../rows';
import {StatusChip} from '../../status-chip';
import {Linked} from '../../linked-text';
import {Text} from '../../text';
import {Touchable} from '../../touchable';
import {useFollowerNames} from '../following/use-following';
import {LeaveWarnings} from '../leave-warnings';
import {useTaskLookups} from '../task-lookups';
import {fieldDialogs} from './field-dialogs';
import {useFieldText} from './use-field-text';

interface Props {
  task: Task;
  totalMinutes: number;
  mayChange: boolean;
}

interface ChangeableProps extends Omit<Props, 'totalMinutes'> {
  field: keyof typeof fieldDialogs;
  text: string;
  warns?: boolean;
}

/** A fact that a tap changes in place. */
function Changeable(props: ChangeableProps): ReactNode {
  const {task, mayChange, field, text, warns} = props;
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const [open, setOpen] = useState(false);
  const label = t(`tasks.fields.${field}`);
  const FieldDialog = fieldDialogs[field];
  if (!mayChange) {
    return (
      <Fact label={label}>
        {warns ? <StatusChip tone="danger" label={text} /> : text}
      </Fact>
    );
  }
  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={[layout.touchable, styles.changeable]}
        onPress={() => setOpen(true)}>
        <Fact label={label}>
          <View style={styles.value}>
            <View style={layout.shrink}>
              {warns ? (
                <StatusChip tone="danger" label={text} />
              ) : (
                <Text variant="bodyMedium" style={{color: colors.primary}}>
                  {text}
                </Text>
              )}
            </View>
            <Icon source="menu-down" size={20} color={colors.primary} />
          </View>
        </Fact>
      </Touchable>
      {open ? (
        <FieldDialog task={task} onDismiss={() => setOpen(false)} />
      ) : null}
    </>
  );
}

export function TaskFacts({task, totalMinutes, mayChange}: Props): ReactNode {
  const {t} = useTranslation();
  const {format, nameOf, groupOf} = useTaskLookups();
  const textOf = useFieldText();
  const followers = useFollowerNames(task);
  const overdue = groupOf(task) === 'overdue';
  const due = textOf('due_at', task) || t('tasks.groups.undated');
  return (
    <>
      <Card>
        {task.description ? (
          <View style={layout.stack}>
            <Text selectable variant="bodyLarge">
              <Linked text={task.description} />
            </Text>
            <Divider />
          </View>
        ) : null}
        <View>
          <Changeable
            {...{task, mayChange}}
            field="due_at"
            warns={overdue}
            text={overdue ? t('tasks.overdueSince', {due}) : due}
          />
          <Changeable
            {...{task, mayChange}}
            field="assignee_ids"
            text={textOf('assignee_ids', task) || t('tasks.detail.unassigned')}
          />
          <Changeable
            {...{task, mayChange}}
            field="priority"
            text={textOf('priority', task)}
          />
          {(['project_id', 'labels', 'repeat'] as const).map(field => (
            <Fact key={field} label={t(`tasks.fields.${field}`)}>
              {textOf(field, task)}
            </Fact>
          ))}
          <Fact label={t('tasks.fields.needs_approval')}>
            {task.needs_approval && t('common.yes')}
          </Fact>
          <Fact label={t('tasks.detail.creator')}>
            {nameOf(task.creator_id)}
          </Fact>
          <Fact label={t('following.followers')}>{followers}</Fact>
          <Fact label={t('tasks.detail.timeLogged')}>
            {totalMinutes > 0 && format.minutes(totalMinutes)}
          </Fact>
        </View>
      </Card>
      {mayChange && workingStatuses.includes(task.status) ? (
        <LeaveWarnings assignee_ids={task.assignee_ids} due_at={task.due_at} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  changeable: {
    justifyContent: 'center',
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: space.sm,
  },
  value: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
});
