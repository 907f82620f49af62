import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Home} from '../../../contract/home.ts';
import {taskScopes, type TaskScope} from '../../../contract/tasks.ts';
import {useGo} from '../../navigation/go';
import {useTaskOverview} from '../../store/home';
import {Row} from '../rows';
import {Tabs} from '../tabs';
import {TaskRow} from '../tasks/task-row';
import {Panel, Section} from './section';
import {StatusChart} from './status-chart';

export function TasksSection({home}: {home: Home}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const [chosen, setChosen] = useState<TaskScope>('mine');
  const team = chosen === 'team' ? home.team_tasks : null;
  const scope = team ? 'team' : 'mine';
  const {task_counts, next_tasks} = useTaskOverview(team ?? home, scope);
  const hasAny = Object.values(task_counts).some(Boolean);
  return (
    <Section
      title={t('home.tasks.title')}
      link={{onPress: () => go.to('Tasks', {scope})}}>
      {home.team_tasks ? (
        <Tabs
          options={taskScopes.map(value => ({
            value,
            label: t(`tasks.filters.scopes.${value}`),
          }))}
          value={scope}
          onChange={setChosen}
        />
      ) : null}
      <Panel>
        {hasAny ? (
          <StatusChart
            counts={task_counts}
            onPress={status => go.to('Tasks', {scope, status})}
          />
        ) : null}
        {next_tasks.map(task => (
          <TaskRow key={task.id} task={task} />
        ))}
        {next_tasks.length === 0 ? (
          <Row
            icon="clipboard-check-outline"
            title={t(hasAny ? 'home.tasks.allDone' : 'home.tasks.none')}
            description={t(`home.tasks.hints.${scope}`)}
            onPress={() => go.to(team ? 'TaskForm' : 'QuickTask')}
          />
        ) : null}
      </Panel>
    </Section>
  );
}
