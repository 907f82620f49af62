import {type ReactNode, useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {dueGroups} from '../../../contract/tasks-dates.ts';
import type {ShownTask} from '../../store/tasks';
import {List} from '../list';
import type {Selection} from './many/use-selection';
import {useTaskLookups} from './task-lookups';
import {TaskRow} from './task-row';
import {idOf, type ViewProps} from './view-props';

interface Props extends ViewProps {
  projectCard?: ReactNode;
  selection?: Selection;
}

export function ListView({
  list,
  empty,
  projectCard,
  selection,
}: Props): ReactNode {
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
  const omit = projectCard ? 'project' : undefined;
  const drawRow = useCallback(
    (task: ShownTask) => (
      <TaskRow
        {...{task, omit}}
        selected={selection?.ids?.has(task.id)}
        onSelect={selection?.toggle}
      />
    ),
    [omit, selection],
  );
  return (
    <List
      {...grouped}
      read={list}
      keyOf={idOf}
      renderItem={drawRow}
      header={projectCard}
      empty={empty}
    />
  );
}
