import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {responsibleFor} from '../../../contract/tasks-rules.ts';
import {workingStatuses, type Task} from '../../../contract/tasks.ts';
import {IconButton} from '../../components/button';
import {List} from '../../components/list';
import {ReassignDialog} from '../../components/projects/reassign-dialog';
import {Screen} from '../../components/screen';
import {TaskRow} from '../../components/tasks/task-row';
import {useDirectory} from '../../store/session';
import {useTaskList} from '../../store/tasks';

export default function WorkloadPerson({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const {nameOf} = useDirectory();
  const [moving, setMoving] = useState<Task>();
  // A filter by assignee would miss what they made for themselves and left unassigned.
  const list = useTaskList([{scope: 'team', status: workingStatuses}]);
  const tasks = useMemo(
    () => list.items.filter(task => responsibleFor(task).includes(id)),
    [list.items, id],
  );
  return (
    <Screen
      scroll={false}
      title={nameOf(id) || undefined}
      subtitle={t('projects.openTasks', {count: tasks.length})}>
      <List
        read={list}
        items={tasks}
        keyOf={task => task.id}
        empty={{
          icon: 'checkbox-marked-circle-outline',
          title: t('projects.nothingOpen'),
        }}
        renderItem={task => (
          <TaskRow
            task={task}
            right={
              <IconButton
                icon="account-arrow-right-outline"
                label={t('projects.reassignNamed', {title: task.title})}
                onPress={() => setMoving(task)}
              />
            }
          />
        )}
      />
      {moving ? (
        <ReassignDialog
          task={moving}
          from={id}
          onDismiss={() => setMoving(undefined)}
        />
      ) : null}
    </Screen>
  );
}
