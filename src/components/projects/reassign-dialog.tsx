import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {leaveCalendarApi} from '../../../contract/leave-calendar.ts';
import {projectApi} from '../../../contract/projects.ts';
import type {Task} from '../../../contract/tasks.ts';
import {useToast} from '../../context/feedback';
import {useRead} from '../../store/api';
import {useAppDispatch} from '../../store';
import {useDirectory, useViewer} from '../../store/session';
import {editTask} from '../../store/tasks';
import {SelectDialog} from '../form';
import type {Option} from '../tabs';
import {useFormat} from '../../hooks/use-format';
import {periodOf} from './periods';

interface Props {
  task: Task;
  /** The assignee who is replaced. Other assignees stay. */
  from: string;
  onDismiss: () => void;
}

/** The manager and their team, each with their load and any leave on the due date. */
function useCandidates(
  {task, from}: Props,
  managerId: string,
): Option<string>[] {
  const {t} = useTranslation();
  const format = useFormat();
  const {colleagues} = useDirectory();
  const viewer = useViewer();
  const today = format.today();
  const loads = useRead(projectApi.workload, periodOf('thisWeek', today)).data;
  const absences = useRead(leaveCalendarApi.away, {}).data;
  const due = task.due_at ? format.dateOf(task.due_at) : today;
  const day = due > today ? due : today;
  return colleagues
    .filter(({id}) => id !== from && (id === managerId || viewer.leads(id)))
    .map(({id, display_name}) => {
      const load = loads?.items.find(each => each.membership_id === id);
      const away = absences?.items.find(
        each =>
          each.membership_id === id && each.start <= day && day <= each.end,
      );
      const facts = [
        load && t('projects.openTasks', {count: load.open}),
        away &&
          t('projects.awayDuring', {range: format.range(away.start, away.end)}),
      ];
      return {
        value: id,
        label: display_name,
        description: facts.filter(Boolean).join(' · '),
      };
    });
}

export function ReassignDialog(props: Props): ReactNode {
  const {task, from, onDismiss} = props;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const viewer = useViewer();
  const {nameOf} = useDirectory();
  const assign = (before: string[], assignee_ids: string[]): void =>
    dispatch(editTask({...task, assignee_ids: before}, {assignee_ids}, viewer));
  const handTo = (id: string): void => {
    const staying = task.assignee_ids.filter(
      each => each !== from && each !== id,
    );
    const handed = [...staying, id];
    assign(task.assignee_ids, handed);
    toast.show(
      t('projects.reassigned', {name: nameOf(id), title: task.title}),
      {
        label: t('common.undo'),
        onPress: () => assign(handed, task.assignee_ids),
      },
    );
  };
  return (
    <SelectDialog
      label={t('projects.reassign')}
      options={useCandidates(props, viewer.id)}
      value={null}
      onChange={(id: string | null) => id && handTo(id)}
      onDismiss={onDismiss}
    />
  );
}
