import {recordPath} from '../../../contract/notifications.ts';
import {screen} from '../../navigation/screen-route';
import {useMembership} from '../../store/session';

function useUnreadNotifications(): number {
  return useMembership().unread;
}

export const notificationsRoutes = {
  Notifications: screen({
    path: 'notifications',
    load: () => import('./notifications'),
    menu: {group: 'me', icon: 'bell-outline', order: 2},
    shortcut: {icon: 'bell-outline'},
    useBadge: useUnreadNotifications,
  }),
  LinkedRecord: screen({
    path: recordPath,
    load: () => import('./linked-record'),
  }),
  NotificationSettings: screen({
    path: 'settings/notifications',
    load: () => import('./notification-settings'),
  }),
};
