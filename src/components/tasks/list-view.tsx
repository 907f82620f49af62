import {type ReactNode, useMemo} from 'react';
import {dueGroups} from '../../../contract/tasks-dates.ts';
import {useTranslation} from '../../context/translation';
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
    const places = list.items.map(groupOf);
    const groups = dueGroups.map(group => {
      const tasks = list.items.filter((_, index) => places[index] === group);
      const heading = `${t(`tasks.groups.${group}`)} · ${tasks.length}`;
      // What was due last is what was finished last, more often than not.
      const ordered = group === 'finished' ? tasks.reverse() : tasks;
      return {group, heading, tasks: ordered};
    });
    const headings = new Map(groups.map(each => [each.group, each.heading]));
    return {
      items: groups.flatMap(each => each.tasks),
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
