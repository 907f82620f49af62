import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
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
  const list = useTaskList([{responsible_id: id, status: workingStatuses}]);
  return (
    <Screen
      scroll={false}
      title={nameOf(id) || undefined}
      subtitle={t('projects.openTasks', {count: list.items.length})}>
      <List
        read={list}
        items={list.items}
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
