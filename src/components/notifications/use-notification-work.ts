import type {Route} from '@react-navigation/native';
import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type Notification,
  notificationApi,
  type Subject,
} from '../../../contract/notifications.ts';
import {useConfirm, useToast} from '../../context/feedback';
import {navigationRef} from '../../navigation/go';
import {destinationOf} from '../../navigation/subjects';
import {alerts} from '../../services/push-alerts';
import {call, useRead} from '../../store/api';
import {useOnline} from '../../store/connection';
import {onPushOpened, pushArrivals} from '../../store/notifications';
import {useMembership, useMemberships} from '../../store/session';
import {useAppInFront} from '../../hooks/use-app-in-front';
import {useOpenNotification} from './use-open-notification';

const idIn = (params?: object): string | undefined =>
  params && 'id' in params ? String(params.id) : undefined;

const shownRoute = (): Route<string> | undefined =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;

function isOnScreen(subject: Subject): boolean {
  const shown = shownRoute();
  if (!shown) {
    return false;
  }
  const [name, params] = destinationOf(subject);
  // A request can also be read, and decided, on its own kind's screen.
  const isItsScreen =
    shown.name === name || subject.subject_type === 'approval';
  return isItsScreen && idIn(shown.params) === idIn(params);
}

const onNavigation = (listener: () => void): (() => void) =>
  navigationRef.addListener('state', listener);

/** However a record was reached, looking at it reads its notifications. */
function useReadOnSight(): void {
  const orgId = useMembership().org_id;
  const [inFront, online] = [useAppInFront(), useOnline()];
  const {data, fetchedAt} = useRead(notificationApi.unreadSubjects, {});
  const subject_id = useSyncExternalStore(
    onNavigation,
    () => data?.items.find(isOnScreen)?.subject_id,
  );
  useEffect(() => {
    if (subject_id && inFront && online) {
      call(notificationApi.markRead, {subject_id}, {orgId}).catch(
        () => undefined,
      );
    }
  }, [subject_id, fetchedAt, inFront, online, orgId]);
}

/** The system's alert about a record goes once that record is in view. */
function useDismissOnSight(): void {
  const inFront = useAppInFront();
  const id = useSyncExternalStore(onNavigation, () =>
    idIn(shownRoute()?.params),
  );
  useEffect(() => {
    if (id && inFront) {
      alerts.dismiss(id).catch(() => undefined);
    }
  }, [id, inFront]);
}

/** While the app is in front, a push is a toast and not the system's alert. */
function useAlerts(): void {
  const {t} = useTranslation();
  const toast = useToast();
  const open = useOpenNotification();
  const inFront = useAppInFront();
  const here = useMembership().org_id;
  const memberships = useMemberships();
  const pressed = useEffectEvent(open);
  const arrived = useEffectEvent((notification: Notification) => {
    const {org_id, title, subject_type} = notification;
    if (!inFront || (org_id === here && isOnScreen(notification))) {
      return;
    }
    const elsewhere = memberships.find(
      each => each.org_id === org_id && org_id !== here,
    );
    const text =
      subject_type === 'thread' ? t('messages.from', {name: title}) : title;
    toast.show(elsewhere ? `${elsewhere.org_name} · ${text}` : text, {
      label: t('notifications.open'),
      onPress: () => void open(notification),
    });
  });
  useEffect(() => {
    const stops = [
      pushArrivals.on(notification => arrived(notification)),
      onPushOpened(notification => void pressed(notification)),
    ];
    return () => stops.forEach(stop => stop());
  }, []);
}

/** Asks for the system's permission, and on Android then offers the service. */
function useAlertsSetUp(): void {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const setUp = useEffectEvent(async () => {
    await alerts.start();
    const {whileClosed} = alerts;
    if (whileClosed?.isDecided() === false && (await alerts.isPermitted())) {
      await whileClosed.turn(
        await confirm({
          title: t('notifications.whileClosed.label'),
          message: t('notifications.whileClosed.offer'),
          confirmLabel: t('notifications.whileClosed.turnOn'),
          cancelLabel: t('notifications.whileClosed.notNow'),
        }),
      );
    }
  });
  // After a failure, the notification settings still have the switch.
  useEffect(() => void setUp().catch(() => undefined), []);
}

export function useNotificationWork(): void {
  useAlertsSetUp();
  useReadOnSight();
  useDismissOnSight();
  useAlerts();
}
