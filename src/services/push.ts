import {AppState} from 'react-native';
import {
  type Notification,
  notificationApi,
} from '../../contract/notifications.ts';
import {call} from './api';
import {sessionVault} from './credentials';
import {createEmitter} from './emitter';
import {alerts} from './push-alerts';
import type {PushChannel, ReplyHandler} from './push.types';
import {reachability} from './reachability';
import {onSocket} from './socket';

const cursorKey = 'push-cursor';
const mostRemembered = 100;

const arrivals = createEmitter<Notification>();
const openings = createEmitter<Notification>();
const replyHandlers = new Set<ReplyHandler>();

/** A push can come both live and in the catching up that runs beside it. */
let heard: string[] = [];
let isCaughtUp = false;

function moveCursor(to: string): void {
  if (to > (sessionVault()?.get(cursorKey) ?? '')) {
    sessionVault()?.set(cursorKey, to);
  }
}

function deliver(notification: Notification): void {
  if (heard.includes(notification.id)) {
    return;
  }
  heard = [...heard.slice(-mostRemembered), notification.id];
  arrivals.emit(notification);
  if (AppState.currentState !== 'active') {
    // Without permission the system refuses, and the inbox still has it.
    alerts.show(notification).catch(() => undefined);
  }
}

async function catchUp(): Promise<void> {
  isCaughtUp = false;
  const after = sessionVault()?.get(cursorKey);
  try {
    const missed = await call(
      notificationApi.missed,
      {after},
      {orgId: undefined},
    );
    missed.items.forEach(deliver);
    moveCursor(missed.cursor);
    isCaughtUp = true;
  } catch {
    // The cursor stays before the gap until a later try succeeds.
  }
}

/** Push with no vendor: our own socket, and the system's notifications. */
export const pushChannel: PushChannel = {
  register(reconnect) {
    onSocket('connect', catchUp);
    reachability.on(reachable => reachable && !isCaughtUp && void catchUp());
    onSocket<Notification>('push', notification => {
      deliver(notification);
      if (isCaughtUp) {
        moveCursor(notification.id);
      }
    });
    alerts.listen({
      open: openings.emit,
      reconnect,
      async reply(notification, text) {
        await Promise.all([...replyHandlers].map(to => to(notification, text)));
      },
    });
  },
  onMessage: arrivals.on,
  onOpen: openings.on,
  onReply(handler) {
    replyHandlers.add(handler);
    return () => void replyHandlers.delete(handler);
  },
};
