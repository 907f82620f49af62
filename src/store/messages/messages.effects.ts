import i18next from 'i18next';
import {attachmentApi} from '../../../contract/attachments.ts';
import {
  type Conversation,
  type Message,
  messageApi,
  type NewMessage,
} from '../../../contract/messages.ts';
import {call} from '../../services/api';
import {toApiError} from '../../services/api-error';
import type {ChatChannel} from '../../services/chat';
import {newId} from '../../services/ids';
import {announceChange} from '../api/freshness';
import type {AppStore} from '../follow';
import {
  discard,
  enqueue,
  entriesFor,
  selectUnsent,
  setTransport,
  type OutboxEntry,
} from '../outbox';
import type {AppThunk} from '../store';
import {messages, selectStored} from './messages.selectors';

const pageSize = 50;

export function enqueueMessage(
  orgId: string,
  {id = newId(), ...message}: NewMessage,
  replaces?: OutboxEntry,
): AppThunk<OutboxEntry<NewMessage>> {
  return enqueue({
    endpoint: messageApi.send,
    input: {id, ...message},
    orgId,
    record: id,
    // Naming the thread makes later messages in it wait for this one's uploads.
    needs: [message.threadId, ...(message.attachmentIds ?? [])],
    table: messages,
    label: i18next.t('messages.message'),
    text: message.body ?? '',
    replaces,
  });
}

/** Discards an entry, and leaves neither an empty message nor a message's stray files. */
export function discardWithMessageParts({id, record}: OutboxEntry): AppThunk {
  return (dispatch, getState) => {
    const unsent = selectUnsent(getState());
    const fileIdsOf = ({input}: OutboxEntry<NewMessage>): string[] =>
      input.attachmentIds ?? [];
    const message = entriesFor(unsent, messageApi.send).find(
      each => each.id === id || fileIdsOf(each).includes(record),
    );
    const fileIds = message ? fileIdsOf(message) : [];
    const left = fileIds.filter(fileId => fileId !== record);
    if (message?.id === id) {
      const files = unsent.filter(each => fileIds.includes(each.record));
      [message, ...files].forEach(each => dispatch(discard(each.id)));
      return;
    }
    if (message && (message.input.body || left.length > 0)) {
      const input = {...message.input, attachmentIds: left};
      dispatch(enqueueMessage(message.orgId, input, message));
    } else if (message) {
      dispatch(discard(message.id));
    }
    dispatch(discard(id));
  };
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

/** Marks a thread as read now or, with no connection, as soon as there is one. */
export function markRead(
  orgId: string,
  id: string,
  position: number,
): AppThunk<Promise<void>> {
  const input = {id, position};
  return async dispatch => {
    await call(messageApi.markRead, input, {orgId}).catch((error: unknown) => {
      if (toApiError(error).kind === 'offline') {
        dispatch(
          enqueue({
            endpoint: messageApi.markRead,
            input,
            orgId,
            record: id,
            label: i18next.t('messages.readMark'),
            text: '',
          }),
        );
      }
    });
  };
}

/** Fetches those of the threads whose latest message the device does not have. */
export function loadNewerThreads(
  orgId: string,
  conversations: Conversation[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const {id, last_at} of conversations) {
      if ((selectStored(getState(), id)[0]?.created_at ?? '') < last_at) {
        await dispatch(loadMessages(orgId, id));
      }
    }
  };
}

/** The device keeps a thread's latest page, and fetches the rest when asked. */
export function forgetEarlier(orgId: string, threadId: string): AppThunk {
  return (dispatch, getState) => {
    const earlier = selectStored(getState(), threadId).slice(pageSize);
    const ids = earlier.map(message => message.id);
    dispatch(messages.remove(orgId, ids));
  };
}

/** A stored queue may hold a message that still names a cancelled upload. */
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
  const attachmentIds = input.attachmentIds.filter(id =>
    items.some(file => file.id === id),
  );
  return {...input, attachmentIds};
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
