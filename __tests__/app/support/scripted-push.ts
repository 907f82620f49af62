import type {Notification} from '../../../contract/notifications.ts';
import {createEmitter} from '../../../src/services/emitter';
import type {PushChannel, ReplyHandler} from '../../../src/services/push.types';

/** A `PushChannel` whose events a test plays, once it is registered. */
export function scriptedPush() {
  const messages = createEmitter<Notification>();
  const openings = createEmitter<Notification>();
  const repliers = new Set<ReplyHandler>();
  let registered = false;
  const channel: PushChannel = {
    register: () => void (registered = true),
    onMessage: messages.on,
    onOpen: openings.on,
    onReply(handler) {
      repliers.add(handler);
      return () => void repliers.delete(handler);
    },
  };
  return {
    channel,
    arrive: (item: Notification) => registered && messages.emit(item),
    press: (item: Notification) => registered && openings.emit(item),
    reply: (item: Notification, text: string) =>
      registered && Promise.all([...repliers].map(to => to(item, text))),
  };
}
