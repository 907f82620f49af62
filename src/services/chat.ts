import type {ChatEvents, NewMessage, SendAck} from '../../contract/messages.ts';
import type {Unsubscribe} from './emitter';
import {emitWithAck, onSocket} from './socket';

export interface ChatChannel {
  /** Emits "message:send". Rejects if no answer comes. */
  send(message: NewMessage, orgId: string): Promise<SendAck>;
  on<Event extends keyof ChatEvents>(
    event: Event,
    handler: (payload: ChatEvents[Event], orgId: string) => void,
  ): Unsubscribe;
}

export const chatChannel: ChatChannel = {
  send: (message, orgId) => emitWithAck('message:send', message, orgId),
  on: onSocket,
};
