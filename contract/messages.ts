import * as z from 'zod';
import {attachment} from './attachments.ts';
import {endpoint, type ErrorReply} from './endpoint.ts';
import {byId, id, nothing, pageOf, paging, saying, text} from './fields.ts';

// Two people have one thread, and each knows it by the other's membership id.
// So a conversation can start offline, and nobody can name someone else's.

export const maxMessageLength = 4000;
export const maxMessageFiles = 10;

/** Counts a thread's messages from 1, with no gaps. */
const position = z.coerce.number<number>().int().min(0).max(2e9);

const message = z.object({
  id,
  threadId: id,
  position: z.number(),
  sender_id: id,
  body: z.string(),
  attachments: z.array(attachment),
  created_at: z.string(),
});

export type Message = z.output<typeof message>;

const conversation = z.object({
  id,
  /** The start of the last message; empty if it has only files. */
  preview: z.string(),
  last_sender_id: id,
  last_at: z.string(),
  unread: z.number(),
});

export type Conversation = z.output<typeof conversation>;

/** How far each of the two has read, and how far there is to read. */
const readMarks = z.object({
  mine: z.number(),
  theirs: z.number(),
  last: z.number(),
});

export type ReadMarks = z.output<typeof readMarks>;

const newMessage = z
  .object({
    /** Made by the client, so that sending again stores nothing twice. */
    id: id.optional(),
    threadId: id,
    body: text(maxMessageLength).default(''),
    /** The sender's uploads with the owner type "message" that none has yet. */
    attachmentIds: z.array(id).max(maxMessageFiles).default([]),
  })
  .refine(
    ({body, attachmentIds}) => body !== '' || attachmentIds.length > 0,
    saying(
      {
        en: 'Write a message or attach a file.',
        tr: 'Bir mesaj yazın ya da dosya ekleyin.',
      },
      'body',
    ),
  );

export type NewMessage = z.input<typeof newMessage>;

/** The server's answer to the socket event "message:send". */
export type SendAck =
  {message: Message} | {error: ErrorReply & {status: number}};

/** What the server sends to the sockets of a thread's two people. */
export interface ChatEvents {
  'message:new': Message;
  'message:read': {threadId: string; readerId: string; position: number};
  'unread:count': {count: number};
}

export const messageApi = {
  send: endpoint({
    method: 'POST',
    path: '/messages',
    summary: 'Send a message, as the socket event "message:send" does',
    access: 'member',
    input: newMessage,
    reply: message,
    topics: ['messages'],
    labels: {
      threadId: {en: 'Recipient', tr: 'Alıcı'},
      attachmentIds: {en: 'Attachments', tr: 'Ekler'},
    },
  }),
  unread: endpoint({
    method: 'GET',
    path: '/messages/unread',
    summary: 'How many messages I have not read',
    access: 'member',
    input: nothing,
    reply: z.object({count: z.number()}),
    topics: ['messages'],
  }),
  conversations: endpoint({
    method: 'GET',
    path: '/threads',
    summary: "My threads, latest first; a thread's id is the other person's",
    access: 'member',
    input: paging,
    reply: pageOf(conversation),
    topics: ['messages'],
  }),
  list: endpoint({
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'My messages with a colleague, latest first',
    access: 'member',
    // A page's cursor is the position that its messages come before.
    input: paging.extend({id, cursor: position.optional()}),
    reply: pageOf(message),
    topics: [],
  }),
  readMarks: endpoint({
    method: 'GET',
    path: '/threads/:id/read',
    summary: 'How far each of us has read',
    access: 'member',
    input: byId,
    reply: readMarks,
    topics: ['messages'],
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark a thread as read, up to a position or wholly',
    access: 'member',
    input: byId.extend({position: position.optional()}),
    reply: nothing,
    topics: ['messages', 'notifications'],
  }),
};
