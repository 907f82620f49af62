import type {Phrase} from '../../../contract/language.ts';
import type {
  Channels,
  Notification,
  NotificationType,
} from '../../../contract/notifications.ts';

export interface NotificationRow extends Omit<
  Notification,
  'title' | 'body' | 'entry_id'
> {
  membership_id: string;
  title: Phrase;
  body: Phrase;
  entry_id: string | null;
  /** How many changes it stands for. 0 for a notice that is never updated. */
  changes: number;
  /** Shown in the inbox. A row that is only pushed is kept for catching up. */
  in_app: boolean;
  push: boolean;
}

export interface NotificationsTables {
  notifications: NotificationRow;
  notification_prefs: Channels & {user_id: string; type: NotificationType};
}
