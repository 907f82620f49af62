import escapeHtml from 'escape-html';
import i18next from 'i18next';
import {AppRegistry, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification as Shown,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';
import {
  type Notification,
  notification as notificationSchema,
} from '../../contract/notifications.ts';
import {androidSystem} from './android-system';
import type {Alerts} from './push.types';
import {deviceStorage} from './storage';

const isAndroid = Platform.OS === 'android';
const smallIcon = 'ic_notification';
const keys = {
  asked: 'alerts-asked',
  whileClosed: 'alerts-while-closed',
  lastOpened: 'alert-last-opened',
};

/** Android reads a notification's texts as HTML. */
const asText = (text: string): string => (isAndroid ? escapeHtml(text) : text);

const isGranted = ({authorizationStatus}: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

function carriedBy(shown: Shown | undefined): Notification | undefined {
  const json = shown?.data?.notification;
  return typeof json === 'string'
    ? notificationSchema.safeParse(JSON.parse(json)).data
    : undefined;
}

/** Repeating these follows the language. Each does nothing on the other platform. */
async function declareKinds(): Promise<void> {
  const title = i18next.t('notifications.reply');
  await notifee.setNotificationCategories([
    {
      id: 'message',
      actions: [
        {id: 'reply', title, input: true, authenticationRequired: true},
      ],
    },
  ]);
  await notifee.createChannel({
    id: 'alerts',
    name: i18next.t('notifications.screens.Notifications.title'),
    importance: AndroidImportance.HIGH,
  });
}

/** ConnectionService.kt shows its notification on this channel, by its id. */
const declareQuietChannel = (): Promise<string> =>
  notifee.createChannel({
    id: 'connection',
    name: i18next.t('notifications.whileClosed.label'),
    importance: AndroidImportance.LOW,
    badge: false,
  });

function toShown(notification: Notification, id: string): Shown {
  const title = i18next.t('notifications.reply');
  const canReply = notification.subject_type === 'thread';
  return {
    id,
    title: asText(notification.title),
    body: asText(notification.body),
    data: {notification: JSON.stringify(notification)},
    android: {
      channelId: 'alerts',
      smallIcon,
      pressAction: {id: 'default'},
      ...(canReply && {
        actions: [{title, pressAction: {id: 'reply'}, input: true}],
      }),
    },
    ios: {sound: 'default', ...(canReply && {categoryId: 'message'})},
  };
}

async function show(notification: Notification): Promise<void> {
  await declareKinds();
  await notifee.displayNotification(
    toShown(notification, notification.subject_id),
  );
}

/** Android shows a reply as sending, and ignores a cancel, until the notification is updated. */
async function closeAfterReply({
  subject_id: id,
  title,
}: Notification): Promise<void> {
  if (isAndroid) {
    const android = {channelId: await declareQuietChannel(), smallIcon};
    await notifee.displayNotification({id, title: asText(title), android});
    await notifee.cancelDisplayedNotification(id);
  }
}

const schedule: Alerts['schedule'] = async (orgId, reminders) => {
  const prefix = `reminder/${orgId}/`;
  const wanted = new Map(
    reminders.map(each => [prefix + each.subject_id, each]),
  );
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (id.startsWith(prefix) && !wanted.has(id)) {
      await notifee.cancelTriggerNotification(id);
    }
  }
  await declareKinds();
  for (const [id, reminder] of wanted) {
    await notifee.createTriggerNotification(toShown(reminder, id), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse(reminder.created_at),
      // An exact alarm needs a permission that the store gives to clock apps only.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  }
};

const listen: Alerts['listen'] = ({open, reply, reconnect}) => {
  // A press that launches the app is reported both as an event and at launch.
  function openOnce(shown: Shown | undefined): void {
    const notification = carriedBy(shown);
    if (
      notification &&
      notification.id !== deviceStorage.get(keys.lastOpened)
    ) {
      deviceStorage.set(keys.lastOpened, notification.id);
      open(notification);
    }
  }
  async function handle({type, detail}: Event): Promise<void> {
    const notification = carriedBy(detail.notification);
    if (type === EventType.PRESS) {
      openOnce(detail.notification);
    } else if (type === EventType.ACTION_PRESS && notification) {
      await Promise.allSettled([
        reply(notification, detail.input ?? ''),
        closeAfterReply(notification),
      ]);
    }
  }
  notifee.onBackgroundEvent(handle);
  AppRegistry.registerHeadlessTask('CheckConnection', () => reconnect);
  // These two need the native module, which may not exist while index.js loads.
  setTimeout(async () => {
    notifee.onForegroundEvent(handle);
    openOnce((await notifee.getInitialNotification())?.notification);
  });
};

async function startService(): Promise<void> {
  await declareQuietChannel();
  await androidSystem()?.startConnection(
    i18next.t('notifications.whileClosed.running'),
  );
}

const stopService = (): void => androidSystem()?.stopConnection();

const whileClosed = {
  isOn: (): boolean => deviceStorage.get(keys.whileClosed) === 'on',
  isDecided: (): boolean => deviceStorage.get(keys.whileClosed) !== undefined,
  async turn(on: boolean): Promise<void> {
    await (on ? startService() : stopService());
    deviceStorage.set(keys.whileClosed, on ? 'on' : 'off');
  },
};

export const alerts: Alerts = {
  listen,
  show,
  schedule,
  dismiss: async subjectId => notifee.cancelDisplayedNotification(subjectId),
  async start() {
    if (!deviceStorage.get(keys.asked)) {
      deviceStorage.set(keys.asked, 'yes');
      await notifee.requestPermission();
    }
    if (whileClosed.isOn()) {
      await startService();
    }
  },
  async stop() {
    stopService();
    await notifee.cancelAllNotifications();
  },
  isPermitted: async () => isGranted(await notifee.getNotificationSettings()),
  askPermission: async () => isGranted(await notifee.requestPermission()),
  whileClosed: isAndroid ? whileClosed : undefined,
};
