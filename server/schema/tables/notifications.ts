import type {Phrase} from '../../../contract/language.ts';
import type {
  Channels,
  Notification,
  NotificationType,
} from '../../../contract/notifications.ts';

export interface NotificationRow extends Omit<Notification, 'title' | 'body'> {
  membership_id: string;
  title: Phrase;
  body: Phrase;
  /** Shown in the inbox. A row that is only pushed is kept for catching up. */
  in_app: boolean;
  push: boolean;
}

export interface NotificationsTables {
  notifications: NotificationRow;
  notification_prefs: Channels & {user_id: string; type: NotificationType};
}
