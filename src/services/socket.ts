import {io, type Socket} from 'socket.io-client';
import {type SocketAuth, socketPath} from '../../contract/events.ts';
import {membershipDenied, renewCredentials} from './api';
import {localError} from './api-error';
import {backoffMs} from './backoff';
import {type Credentials, readCredentials} from './credentials';
import {createEmitter, type Unsubscribe} from './emitter';
import {currentLanguage} from './language';
import {serverAddress} from './server-address';

const ackTimeoutMs = 10_000;
const longestWaitMs = 30_000;

const events = createEmitter<{name: string; payload: unknown; orgId: string}>();
let current: {socket: Socket; orgId: string} | undefined;

/**
 * Hears a server event, or "connect", "connect_error" and "disconnect",
 * through every reconnection and switch. The handler is told whose event it is.
 */
export function onSocket<Payload>(
  event: string,
  handler: (payload: Payload, orgId: string) => void,
): Unsubscribe {
  return events.on(({name, payload, orgId}) => {
    if (name === event) {
      handler(payload as Payload, orgId);
    }
  });
}

export function isSocketOpen(orgId: string): boolean {
  return current?.orgId === orgId && current.socket.connected;
}

/** Throws an offline `ApiError` unless that organisation's socket answers. */
export async function emitWithAck<Ack>(
  event: string,
  payload: unknown,
  orgId: string,
): Promise<Ack> {
  if (!current || !isSocketOpen(orgId)) {
    throw localError('offline');
  }
  return current.socket
    .timeout(ackTimeoutMs)
    .emitWithAck(event, payload)
    .catch(() => Promise.reject(localError('offline')));
}

/** Socket.IO retries a lost link itself, but not one that the server ended. */
function returnWhenTurnedAway(socket: Socket): Unsubscribe {
  let refusals = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const comeBack = (): void => {
    if (!socket.active && current?.socket === socket) {
      const wait = refusals ? backoffMs(refusals - 1, longestWaitMs) : 0;
      refusals += 1;
      timer = setTimeout(() => socket.connect(), wait);
    }
  };
  socket.on('connect', () => (refusals = 0));
  socket.on('connect_error', comeBack).on('disconnect', comeBack);
  return () => clearTimeout(timer);
}

/** Holds the organisation's socket open until the result is called. */
export function openSocket(orgId: string): Unsubscribe {
  let presented: Credentials | undefined;
  const socket = io(serverAddress.get(), {
    path: socketPath,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: longestWaitMs,
    auth(present) {
      presented = readCredentials();
      present({
        token: presented?.access_token ?? '',
        org_id: orgId,
        language: currentLanguage(),
      } satisfies SocketAuth);
    },
  });
  current = {socket, orgId};
  const pass = (name: string, payload?: unknown): void =>
    events.emit({name, payload, orgId});
  socket.onAny(pass);
  socket.on('connect', () => pass('connect'));
  socket.on('disconnect', () => pass('disconnect'));
  socket.on('connect_error', ({message}) => {
    pass('connect_error');
    if (message === 'unauthorised' && presented) {
      // A failure has its own effects: it ends the session or shows as offline.
      renewCredentials(presented).catch(() => undefined);
    } else if (message === 'not_a_member') {
      membershipDenied.emit(orgId);
    }
  });
  const stopReturning = returnWhenTurnedAway(socket);
  return () => {
    current = undefined;
    stopReturning();
    socket.offAny().off().disconnect();
  };
}
