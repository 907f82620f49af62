import {
  messageApi,
  type Message,
  type SendAck,
} from '../../../contract/messages.ts';
import {
  lockOrganisation,
  transact,
  type Services,
} from '../../platform/context.ts';
import {asRefusal, errorReply} from '../../platform/http/errors.ts';
import {parseInput} from '../../platform/http/input.ts';
import {Refusal} from '../../platform/http/refusal.ts';
import type {MemberSocket} from '../../platform/realtime/realtime.ts';
import {sendMessage} from './messages.service.ts';

const mostWaiting = 200;

const tooMany = new Refusal(429, 'too_many_requests', {
  en: 'Too many messages at once. Wait a moment and send again.',
  tr: 'Aynı anda çok fazla mesaj gönderildi. Biraz bekleyip yeniden deneyin.',
});

async function send(
  services: Services,
  {data: {caller, language}}: MemberSocket,
  payload: unknown,
): Promise<Message> {
  const {input: schema, labels} = messageApi.send;
  const input = parseInput(schema, payload, labels);
  return transact(services, async tx => {
    await lockOrganisation(tx, caller.org_id, 'shared');
    const sender = await services.readmit(tx, messageApi.send.access, caller);
    return sendMessage({...tx, caller: sender, language}, input);
  });
}

/** Takes one socket's messages in turn, so that they keep their order. */
export function acceptMessages(socket: MemberSocket, services: Services): void {
  let turn: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  function refuse(error: unknown): SendAck {
    const refusal = asRefusal(error);
    const {status} = refusal;
    if (status >= 500) {
      services.log.error({err: error}, 'Could not send a message');
    }
    return {error: {status, ...errorReply(refusal, socket.data.language)}};
  }

  function inTurn(payload: unknown): Promise<SendAck> {
    waiting += 1;
    const ack = turn
      .then(() => send(services, socket, payload))
      .then(message => ({message}), refuse)
      .finally(() => (waiting -= 1));
    turn = ack;
    return ack;
  }

  socket.on('message:send', async (...given: unknown[]) => {
    const answer = given.at(-1);
    const ack =
      waiting < mostWaiting ? await inTurn(given[0]) : refuse(tooMany);
    if (typeof answer === 'function') {
      answer(ack);
    }
  });
}
