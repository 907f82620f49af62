import {EventEmitter} from 'node:events';
import type {ChatEvents} from '../../../contract/messages.ts';
import type {ChatChannel} from '../../../src/services/chat';

/** The chat's socket events inside one process. `answer` plays the server's ack. */
export function chatEmitter(answer: ChatChannel['send']) {
  const events = new EventEmitter();
  const channel: ChatChannel = {
    send: answer,
    on(event, handler) {
      events.on(event, handler);
      return () => void events.off(event, handler);
    },
  };
  return {
    channel,
    emit<Event extends keyof ChatEvents>(
      event: Event,
      payload: ChatEvents[Event],
      orgId: string,
    ) {
      events.emit(event, payload, orgId);
    },
  };
}
