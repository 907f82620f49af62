import i18next from 'i18next';
import {attachmentApi} from '../../../contract/attachments.ts';
import {
  type Message,
  messageApi,
  type NewMessage,
} from '../../../contract/messages.ts';
import {call} from '../../services/api';
import type {ChatChannel} from '../../services/chat';
import {newId} from '../../services/ids';
import {announceChange} from '../api/freshness';
import type {AppStore} from '../follow';
import {enqueue, type OutboxEntry, setTransport} from '../outbox';
import type {AppThunk} from '../store';
import {messages, selectStored} from './messages.selectors';

const pageSize = 50;

export function enqueueMessage(
  orgId: string,
  {id = newId(), ...message}: NewMessage,
): AppThunk<OutboxEntry<NewMessage>> {
  return enqueue({
    endpoint: messageApi.send,
    input: {id, ...message},
    orgId,
    record: id,
    // Sharing the thread keeps a later text behind this message's uploads.
    needs: [message.threadId, ...(message.attachmentIds ?? [])],
    table: messages,
    label: i18next.t('messages.message'),
    text: message.body ?? '',
  });
}

/** Loads a thread's latest messages, or those before a position. */
export function loadMessages(
  orgId: string,
  id: string,
  before?: number,
): AppThunk<Promise<unknown>> {
  const input = {id, limit: pageSize, cursor: before};
  return messages.load(orgId, async () => ({
    rows: (await call(messageApi.list, input, {orgId})).items,
  }));
}

/** The device keeps a thread's latest page, and fetches the rest when asked. */
export function forgetEarlier(orgId: string, threadId: string): AppThunk {
  return (dispatch, getState) => {
    const earlier = selectStored(getState(), threadId).slice(pageSize);
    const ids = earlier.map(message => message.id);
    dispatch(messages.remove(orgId, ids));
  };
}

/** The user may have cancelled an upload while its message waited for it. */
async function withUploadedFiles({
  input,
  record,
  orgId,
}: OutboxEntry<NewMessage>): Promise<NewMessage> {
  if (!input.attachmentIds?.length) {
    return input;
  }
  const owner = {owner_type: 'message', owner_id: record} as const;
  const {items} = await call(attachmentApi.list, owner, {orgId});
  return {...input, attachmentIds: items.map(file => file.id)};
}

/**
 * Tries the socket first. Whatever goes wrong there, HTTP has the last word:
 * it renews tokens, reaches every organisation, and answers in today's language.
 */
async function deliver(
  channel: ChatChannel,
  entry: OutboxEntry<NewMessage>,
): Promise<Message> {
  const {orgId} = entry;
  const input = await withUploadedFiles(entry);
  const ack = await channel.send(input, orgId).catch(() => undefined);
  return ack && 'message' in ack
    ? ack.message
    : call(messageApi.send, input, {orgId});
}

export function followChat({dispatch}: AppStore, channel: ChatChannel): void {
  const refresh = (): void => announceChange({topics: ['messages']});
  setTransport(messageApi.send, entry => deliver(channel, entry));
  channel.on('message:new', (message, orgId) => {
    dispatch(messages.put(orgId, [message]));
    refresh();
  });
  channel.on('message:read', refresh);
  channel.on('unread:count', refresh);
}
