import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Task} from '../../../../contract/tasks.ts';
import {layout} from '../../../styles';
import {Card} from '../../card';
import {Divider} from '../../divider';
import {Fact} from '../../rows';
import {StatusChip} from '../../status-chip';
import {Text} from '../../text';
import {useTaskLookups} from '../task-lookups';
import {useFieldText} from './use-field-text';

interface Props {
  task: Task;
  totalMinutes: number;
}

export function TaskFacts({task, totalMinutes}: Props): ReactNode {
  const {t} = useTranslation();
  const {format, nameOf, groupOf} = useTaskLookups();
  const textOf = useFieldText();
  const overdue = groupOf(task) === 'overdue';
  const due = textOf('due_at', task);
  return (
    <Card>
      {task.description ? (
        <View style={layout.stack}>
          <Text selectable variant="bodyLarge">
            {task.description}
          </Text>
          <Divider />
        </View>
      ) : null}
      <View>
        <Fact label={t('tasks.fields.due_at')}>
          {overdue ? (
            <StatusChip tone="danger" label={t('tasks.overdueSince', {due})} />
          ) : (
            due
          )}
        </Fact>
        <Fact label={t('tasks.fields.assignee_ids')}>
          {textOf('assignee_ids', task) || t('tasks.detail.unassigned')}
        </Fact>
        {(['priority', 'project_id', 'repeat'] as const).map(field => (
          <Fact key={field} label={t(`tasks.fields.${field}`)}>
            {textOf(field, task)}
          </Fact>
        ))}
        <Fact label={t('tasks.fields.needs_approval')}>
          {task.needs_approval && t('common.yes')}
        </Fact>
        <Fact label={t('tasks.detail.creator')}>{nameOf(task.creator_id)}</Fact>
        <Fact label={t('tasks.detail.timeLogged')}>
          {totalMinutes > 0 && format.minutes(totalMinutes)}
        </Fact>
      </View>
    </Card>
  );
}
