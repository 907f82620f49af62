export const mail = {
  screens: {
    AdminMailProblems: {
      title: 'Unsent e-mail',
      help: 'The e-mail that the mail server has not taken, each with the server’s answer. It is tried again by itself for 14 days, unless the address does not exist.\n\nCorrect a wrong address on the person’s page, and invite them again. For any other answer, show it to whoever runs this server.',
    },
  },
  purposes: {
    invitation: 'Invitation',
    reset: 'Password link',
    notice: 'Notification',
  },
  waiting: 'Still trying',
  failed: 'Not sent',
  advice:
    'If an address is wrong, correct it on the person’s page. Show any other answer to whoever runs this server.',
  retry: 'Try again',
  retrying: 'Trying again. What is sent leaves this list.',
  discardTitle: 'Remove this e-mail?',
  discardMessage: 'It will not be sent to {{recipient}}.',
  none: 'No e-mail has been refused',
  noneHint:
    'If the mail server refuses one, it is listed here and you are notified.',
  notice: 'Some e-mail could not be sent: {{reason}}',
  show: 'Show',
};
