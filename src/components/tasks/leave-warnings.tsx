import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {daysBetween} from '../../../contract/dates.ts';
import {instant} from '../../../contract/fields.ts';
import {leaveCalendarApi} from '../../../contract/leave-calendar.ts';
import type {TaskChanges} from '../../../contract/tasks.ts';
import {useRead} from '../../store/api';
import {useDirectory} from '../../store/session';
import {Notice} from '../notice';
import {useFormat} from '../../hooks/use-format';

/**
 * Names each assignee who is on leave on the due date, and never stops a save.
 * The coming year's absences are read once, so it is instant and works offline.
 */
export function LeaveWarnings({
  assignee_ids = [],
  due_at,
}: Pick<TaskChanges, 'assignee_ids' | 'due_at'>): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf} = useDirectory();
  const due = instant.safeParse(due_at).data;
  const date = due && format.dateOf(due);
  const daysAhead = date ? daysBetween(format.today(), date) : 0;
  const from = daysAhead < 0 || daysAhead >= 365 ? date : undefined;
  const absences = useRead(leaveCalendarApi.away, {from}).data?.items;
  return assignee_ids.map(id => {
    const away = absences?.find(
      ({membership_id, start, end}) =>
        membership_id === id && date && start <= date && date <= end,
    );
    return (
      away && (
        <Notice
          key={id}
          tone="warning"
          icon="beach"
          text={t('tasks.form.onLeave', {
            name: nameOf(id),
            dates: format.range(away.start, away.end),
          })}
        />
      )
    );
  });
}
