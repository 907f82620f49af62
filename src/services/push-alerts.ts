import escapeHtml from 'escape-html';
import i18next from 'i18next';
import {Platform} from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification as Shown,
  type NotificationSettings,
} from 'react-native-notify-kit';
import {
  type Notification,
  notification as notificationSchema,
} from '../../contract/notifications.ts';
import type {Alerts} from './push.types';
import {deviceStorage} from './storage';

const isAndroid = Platform.OS === 'android';
const smallIcon = 'ic_notification';
const keys = {
  asked: 'alerts-asked',
  whileClosed: 'alerts-while-closed',
  lastOpened: 'alert-last-opened',
};

let endServiceTask: (() => void) | undefined;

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

async function show(notification: Notification): Promise<void> {
  const title = i18next.t('notifications.reply');
  const canReply = notification.subject_type === 'thread';
  // Each does nothing on the other platform. Repeating them follows the language.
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
  await notifee.displayNotification({
    id: notification.subject_id,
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
  });
}

const listen: Alerts['listen'] = ({open, reply}) => {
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
      await reply(notification, detail.input ?? '');
    }
  }
  notifee.onBackgroundEvent(handle);
  // The service lasts as long as this promise, or until it is stopped.
  notifee.registerForegroundService(
    () => new Promise(resolve => (endServiceTask = resolve)),
  );
  // These two need the native module, which may not exist while index.js loads.
  setTimeout(async () => {
    notifee.onForegroundEvent(handle);
    openOnce((await notifee.getInitialNotification())?.notification);
  });
};

/** Keeps the process, and with it the socket. Android starts it only from the front. */
async function startService(): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'connection',
    name: i18next.t('notifications.whileClosed.label'),
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification({
    id: 'connection',
    title: i18next.t('notifications.whileClosed.running'),
    android: {channelId, smallIcon, asForegroundService: true, ongoing: true},
  });
}

async function stopService(): Promise<void> {
  if (endServiceTask) {
    await notifee.stopForegroundService();
    endServiceTask();
    endServiceTask = undefined;
  }
}

const whileClosed = {
  isOn: (): boolean => deviceStorage.get(keys.whileClosed) === 'on',
  async turn(on: boolean): Promise<void> {
    await (on ? startService() : stopService());
    deviceStorage.set(keys.whileClosed, on ? 'on' : 'off');
  },
};

export const alerts: Alerts = {
  listen,
  show,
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
    await stopService();
    await notifee.cancelDisplayedNotifications();
  },
  isPermitted: async () => isGranted(await notifee.getNotificationSettings()),
  askPermission: async () => isGranted(await notifee.requestPermission()),
  whileClosed: isAndroid ? whileClosed : undefined,
};
