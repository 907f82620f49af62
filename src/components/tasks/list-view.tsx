import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {dueGroups} from '../../../contract/tasks-dates.ts';
import type {ShownTask} from '../../store/tasks';
import {List} from '../list';
import {useTaskLookups} from './task-lookups';
import {TaskRow} from './task-row';
import {idOf, type ViewProps} from './view-props';

const drawRow = (task: ShownTask): ReactNode => <TaskRow task={task} />;

const drawInProject = (task: ShownTask): ReactNode => (
  <TaskRow task={task} omit="project" />
);

export function ListView({
  list,
  empty,
  projectCard,
}: ViewProps & {projectCard?: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const {groupOf} = useTaskLookups();
  const grouped = useMemo(() => {
    const groups = dueGroups.map(group => ({group, tasks: [] as ShownTask[]}));
    for (const task of list.items) {
      groups[dueGroups.indexOf(groupOf(task))]?.tasks.push(task);
    }
    const headings = new Map(
      groups.map(({group, tasks}) => [
        group,
        `${t(`tasks.groups.${group}`)} · ${tasks.length}`,
      ]),
    );
    // Latest due date first, which is usually also the most recently finished.
    const ordered = groups.map(({group, tasks}) =>
      group === 'finished' ? tasks.reverse() : tasks,
    );
    return {
      // With thousands of tasks, `flat` takes many times as long.
      items: ([] as ShownTask[]).concat(...ordered),
      sectionOf: (task: ShownTask) => headings.get(groupOf(task)) ?? '',
    };
  }, [list.items, groupOf, t]);
  return (
    <List
      {...grouped}
      read={list}
      keyOf={idOf}
      renderItem={projectCard ? drawInProject : drawRow}
      header={projectCard}
      empty={empty}
    />
  );
}
