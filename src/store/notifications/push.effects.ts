import type {Notification} from '../../../contract/notifications.ts';
import {createEmitter, type Unsubscribe} from '../../services/emitter';
import {alerts} from '../../services/push-alerts';
import type {OpenHandler, PushChannel} from '../../services/push.types';
import {isSocketOpen} from '../../services/socket';
import {follow} from '../follow';
import {enqueueMessage} from '../messages';
import {whenDelivered} from '../outbox';
import {selectOrgId, selectSignInId} from '../session/session.selectors';
import {startStore} from '../start';
import {store} from '../store';

export const pushArrivals = createEmitter<Notification>();

const openings = createEmitter();
let pressed: Notification | undefined;

/** Hears which alert was pressed, also if that is what launched the app. */
export function onPushOpened(handler: OpenHandler): Unsubscribe {
  const handOver = (): void => {
    const notification = pressed;
    pressed = undefined;
    if (notification) {
      handler(notification);
    }
  };
  handOver();
  return openings.on(handOver);
}

/** Through the outbox, so that a reply written with no signal is not lost. */
async function reply(to: Notification, text: string): Promise<void> {
  await startStore();
  if (text.trim() && selectSignInId(store.getState())) {
    const message = {threadId: to.subject_id, body: text};
    const entry = store.dispatch(enqueueMessage(to.org_id, message));
    // A refused one is in the "not sent" list.
    await whenDelivered(entry).catch(() => undefined);
  }
}

const mostReconnectSeconds = 15;

/**
 * The socket reconnects by timers, which stand still while an Android app is
 * closed. They run for as long as this does.
 */
async function reconnect(): Promise<void> {
  await startStore();
  for (let second = 0; second < mostReconnectSeconds; second++) {
    await new Promise<void>(resolve => setTimeout(resolve, 1000));
    const orgId = selectOrgId(store.getState());
    if (!orgId || isSocketOpen(orgId)) {
      return;
    }
  }
}

/** For the entry point: it must work when the system starts no screen. */
export function followPush(channel: PushChannel): void {
  channel.onMessage(pushArrivals.emit);
  channel.onOpen(notification => {
    pressed = notification;
    openings.emit();
  });
  channel.onReply(reply);
  channel.register(reconnect);
  follow(store, selectSignInId, () => () => void alerts.stop());
}
