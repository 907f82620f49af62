export const messages = {
  screens: {
    Conversations: {
      title: 'Messages',
      help: 'Write to any colleague, one to one. Only the two of you can see a conversation; managers and administrators cannot.\n\nThe number beside a name is how many messages you have not read.',
    },
    Thread: {
      title: 'Conversation',
      help: 'One tick means that the server has your message, and two that it has been read. A cloud means that it waits on this device, and goes when there is a connection.\n\nThe paper clip attaches photos and files of up to 25 MB each. In a browser, Enter sends and Shift+Enter starts a new line.',
    },
  },
  readMark: 'Conversation marked as read',
  message: 'Message',
  new: 'New message',
  from: 'New message from {{name}}',
  you: 'You: {{text}}',
  none: 'No messages yet',
  noneHint: 'Choose a colleague to start a conversation.',
  private: 'Only the two of you can see what you write here.',
  earlier: 'Show earlier messages',
  sent: 'Sent',
  seen: 'Read',
  hasLeft: '{{name}} is no longer in this organisation.',
  tooLong: 'A message can have at most {{most}} characters.',
  tooManyFiles: 'A message can have at most {{most}} files.',
};
