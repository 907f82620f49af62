import {messageApi} from '../../../contract/messages.ts';
import {read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {dropAbandonedDrafts, messageFiles} from './message-files.ts';
import {countUnread, listConversations} from './messages.queries.ts';
import {
  listMessages,
  loadReadMarks,
  markThreadRead,
  sendMessage,
} from './messages.service.ts';
import {acceptMessages} from './messages.socket.ts';

export const messagesModule: Module = {
  routes: [
    write(messageApi.send, sendMessage, {concurrent: true}),
    read(messageApi.unread, context => countUnread(context, context.caller.id)),
    read(messageApi.conversations, listConversations),
    read(messageApi.list, listMessages),
    read(messageApi.readMarks, loadReadMarks),
    write(messageApi.markRead, markThreadRead, {concurrent: true}),
  ],
  socketConnected: acceptMessages,
  attachmentOwners: {message: messageFiles},
  jobs: [dropAbandonedDrafts],
};
