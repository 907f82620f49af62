import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {
  type Notification,
  notificationApi,
} from '../../../contract/notifications.ts';
import {useFormat} from '../../hooks/use-format';
import {newId} from '../../services/ids';
import {alerts} from '../../services/push-alerts';
import {skip, useRead} from '../../store/api';
import {useMembership} from '../../store/session';
import {type ShownTask, useStoredTasks} from '../../store/tasks';
import {isMineToDo} from '../../store/tasks/tasks.retention';

const leadMs = 60 * 60_000;

/** iOS keeps 64 for an app, and a person may be in two organisations. */
const mostReminders = 30;

/** Lets a burst of changes, such as a sync, schedule once. */
const settleMs = 1000;

const isPhone = Platform.OS !== 'web';

/** Has the phone itself remind me an hour before each of my tasks is due. */
export function useDueReminders(): void {
  const {t} = useTranslation();
  const format = useFormat();
  const {id: me, org_id} = useMembership();
  const {data} = useRead(notificationApi.preferences, isPhone ? {} : skip);
  const isWanted =
    isPhone && data?.items.find(({type}) => type === 'task')?.push !== false;
  const tasks = useStoredTasks(
    useCallback(
      (task: ShownTask) =>
        isWanted && task.due_at !== null && isMineToDo(task, me),
      [isWanted, me],
    ),
  );
  useEffect(() => {
    const timer = setTimeout(() => {
      const reminders = tasks
        .map(task => ({task, due: Date.parse(task.due_at ?? '')}))
        .filter(({due}) => due - leadMs > Date.now() + settleMs)
        .sort((a, b) => a.due - b.due)
        .slice(0, mostReminders)
        .map(({task, due}): Notification => ({
          id: newId(),
          org_id,
          type: 'task',
          subject_type: 'task',
          subject_id: task.id,
          title: task.title,
          body: t('notifications.dueAt', {
            time: format.time(task.due_at ?? ''),
          }),
          read: false,
          created_at: new Date(due - leadMs).toISOString(),
        }));
      // The next change tries again.
      alerts.schedule(org_id, reminders).catch(() => undefined);
    }, settleMs);
    return () => clearTimeout(timer);
  }, [tasks, org_id, t, format]);
}
