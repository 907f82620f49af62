import {notificationApi} from '../../../contract/notifications.ts';
import {read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {
  listMissedPushes,
  listNotifications,
  listUnreadSubjects,
  markNotificationsRead,
  pruneNotifications,
} from './inbox.ts';
import {listPreferences, setPreferences} from './preferences.ts';

export const notificationsModule: Module = {
  routes: [
    read(notificationApi.list, listNotifications),
    read(notificationApi.unreadSubjects, listUnreadSubjects),
    write(notificationApi.markRead, markNotificationsRead, {concurrent: true}),
    read(notificationApi.missed, listMissedPushes),
    read(notificationApi.preferences, listPreferences),
    write(notificationApi.setPreferences, setPreferences),
  ],
  jobs: [pruneNotifications],
};
