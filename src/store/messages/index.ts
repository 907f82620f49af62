export {discardWithMessageParts, enqueueMessage} from './messages.effects';
export {
  type ConversationLine,
  type UnsentMessage,
  useConversations,
  useMessagesKeptCurrent,
  useThread,
  useUnreadMessages,
} from './messages.hooks';
