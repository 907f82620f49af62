import {useEffect} from 'react';
import {
  type Conversation,
  type Message,
  messageApi,
  type NewMessage,
} from '../../../contract/messages.ts';
import {skip, useRead, useReadPages, useSync} from '../api';
import type {SyncResult} from '../api/use-sync';
import {useAppDispatch, useAppSelector} from '../hooks';
import {type OutboxEntry, useUnsent} from '../outbox';
import {useMembership} from '../session';
import {
  forgetEarlier,
  loadMessages,
  loadNewerThreads,
  markRead,
} from './messages.effects';
import {selectUnbroken} from './messages.selectors';

export type UnsentMessage = OutboxEntry<NewMessage>;

interface Thread extends SyncResult {
  /** Both latest first. */
  unsent: UnsentMessage[];
  sent: Message[];
  loading: boolean;
  /** Up to which position the other person has read. */
  seenUpTo: number;
  /** Missing once the thread's first message is there. */
  loadEarlier?: () => Promise<unknown>;
}

/** A thread with its queued messages. What shows while `watching` counts as read. */
export function useThread(id: string, watching: boolean): Thread {
  const dispatch = useAppDispatch();
  const orgId = useMembership().org_id;
  // The socket's events keep it current, so only a gap makes it load again.
  const sync = useSync(`thread ${id}`, [], () => loadMessages(orgId, id));
  const marks = useRead(messageApi.readMarks, {id}).data;
  const sent = useAppSelector(state => selectUnbroken(state, id));
  const unsent = useUnsent(messageApi.send).filter(
    ({input, record}) =>
      input.threadId === id && !sent.some(message => message.id === record),
  );
  useEffect(
    () => () => dispatch(forgetEarlier(orgId, id)),
    [dispatch, orgId, id],
  );

  const position = sent.find(each => each.sender_id === id)?.position ?? 0;
  const queued = useUnsent(messageApi.markRead).flatMap(({input}) =>
    input.id === id ? (input.position ?? []) : [],
  );
  const hasUnread = position > Math.max(marks?.mine ?? 0, ...queued);
  useEffect(() => {
    if (watching && hasUnread) {
      void dispatch(markRead(orgId, id, position));
    }
  }, [dispatch, watching, hasUnread, id, position, orgId]);

  const oldest = sent.at(-1)?.position ?? 1;
  return {
    ...sync,
    sent,
    unsent: unsent.reverse(),
    loading: sent.length === 0 && marks?.last !== 0 && !sync.error,
    seenUpTo: marks?.theirs ?? 0,
    loadEarlier:
      oldest > 1 ? () => dispatch(loadMessages(orgId, id, oldest)) : undefined,
  };
}

export interface ConversationLine extends Conversation {
  state?: 'pending' | 'failed';
}

interface Conversations {
  read: ReturnType<typeof useReadPages<typeof messageApi.conversations>>;
  lines: ConversationLine[];
}

/** The threads that were read here, of which the server has not yet heard. */
function useReadOffline(): Set<string> {
  return new Set(useUnsent(messageApi.markRead).map(({input}) => input.id));
}

export function useUnreadMessages(): number {
  const total = useRead(messageApi.unread, {}).data?.count ?? 0;
  const readHere = useReadOffline();
  const {items} = useReadPages(
    messageApi.conversations,
    readHere.size > 0 ? {} : skip,
  );
  return items.reduce(
    (left, {id, unread}) => Math.max(0, left - (readHere.has(id) ? unread : 0)),
    total,
  );
}

const threadsKept = 10;

/** Keeps the list of threads, and the latest threads themselves, on the device. */
export function useMessagesKeptCurrent(): void {
  const dispatch = useAppDispatch();
  const orgId = useMembership().org_id;
  const {items} = useReadPages(messageApi.conversations, {});
  useEffect(() => {
    dispatch(loadNewerThreads(orgId, items.slice(0, threadsKept))).catch(
      () => undefined,
    );
  }, [dispatch, orgId, items]);
}

/** My threads, with those that have a queued message at the top. */
export function useConversations(): Conversations {
  const me = useMembership().id;
  const read = useReadPages(messageApi.conversations, {});
  const readHere = useReadOffline();
  const lines = new Map<string, ConversationLine>(
    read.items.map(item => [
      item.id,
      readHere.has(item.id) ? {...item, unread: 0} : item,
    ]),
  );
  for (const {input, text, createdAt, refusal} of useUnsent(messageApi.send)) {
    lines.set(input.threadId, {
      id: input.threadId,
      preview: text,
      last_sender_id: me,
      last_at: createdAt,
      unread: lines.get(input.threadId)?.unread ?? 0,
      state: refusal ? 'failed' : 'pending',
    });
  }
  return {
    read,
    lines: [...lines.values()].sort(
      (a, b) => Date.parse(b.last_at) - Date.parse(a.last_at),
    ),
  };
}
