import type {Server as HttpServer} from 'node:http';
import {Server, type DefaultEventsMap, type Socket} from 'socket.io';
import {socketPath, type Change} from '../../../contract/events.ts';
import type {CalledBy, Caller, Writing} from '../context.ts';

type SocketData = CalledBy<Caller & {session_id: string}>;

type Events = DefaultEventsMap;

export type Realtime = Server<Events, Events, Events, SocketData>;

export type MemberSocket = Socket<Events, Events, Events, SocketData>;

export const rooms = {
  organisation: (id: string): string => `organisation:${id}`,
  member: (id: string): string => `member:${id}`,
  user: (id: string): string => `user:${id}`,
  session: (id: string): string => `session:${id}`,
};

export function createRealtime(server: HttpServer): Realtime {
  return new Server(server, {
    path: socketPath,
    serveClient: false,
    maxHttpBufferSize: 100_000,
  });
}

/** Sends a socket event once the transaction has committed. */
export function emitTo(
  tx: Writing,
  to: string[],
  event: string,
  payload: unknown,
): void {
  // With no room named, Socket.IO would send to everyone.
  if (to.length > 0) {
    tx.afterCommit(() => tx.services.realtime.to(to).emit(event, payload));
  }
}

export function tellMembers(
  tx: Writing,
  memberIds: (string | null | undefined)[],
  change: Change,
): void {
  const to = memberIds.flatMap(id => (id ? [rooms.member(id)] : []));
  emitTo(tx, to, 'changed', change);
}

export function tellUser(tx: Writing, userId: string, change: Change): void {
  emitTo(tx, [rooms.user(userId)], 'changed', change);
}

export function tellOrganisation(
  tx: Writing,
  orgId: string,
  change: Change,
): void {
  emitTo(tx, [rooms.organisation(orgId)], 'changed', change);
}

export function disconnect(tx: Writing, room: string): void {
  tx.afterCommit(() => tx.services.realtime.in(room).disconnectSockets(true));
}
