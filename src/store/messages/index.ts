export {discardWithMessageParts, enqueueMessage} from './messages.effects';
export {
  type ConversationLine,
  type UnsentMessage,
  useConversations,
  useThread,
} from './messages.hooks';
