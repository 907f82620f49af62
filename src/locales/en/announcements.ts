export const announcements = {
  screens: {
    Announcements: {
      title: 'Announcements',
      help: 'News from your organisation, latest first. Pinned announcements stay on top, and those you have not opened are marked “New”.\n\nAdministrators also see what is scheduled, and can write a new one.',
    },
    AnnouncementDetail: {
      title: 'Announcement',
      help: 'Tap a photo or a file to open it. Administrators can see that you opened the announcement.\n\nWhen you are asked to confirm, press “I have read this”. It needs a connection, and the time is recorded.\n\nAdministrators edit, pin and withdraw it from the menu.',
    },
    AnnouncementForm: {
      title: 'New announcement',
      help: 'Everyone in the organisation is notified when the announcement is published. If you set a time, only administrators see it and its files until then.\n\nA pinned announcement stays on top of Home until you unpin it. One that asks for confirmation stays there for each person until they confirm.',
    },
    AnnouncementReaders: {
      title: 'Readers',
      help: 'Every active member is in one of the two lists. Where confirmation is asked for, opening the announcement is not enough.\n\n“Remind” notifies only those who are still waited for.',
    },
  },
  none: 'No announcements yet',
  noneHint: 'News from your organisation appears here.',
  write: 'New announcement',
  unread: 'New',
  toConfirm: 'Read and confirm',
  confirm: 'I have read this',
  confirmedAt: 'You confirmed reading this: {{time}}',
  editedAt: 'Edited: {{time}}',
  scheduledFor: 'Scheduled: {{time}}',
  scheduledNotice:
    'Scheduled: {{time}}. Until then only administrators see it.',
  pinned: 'Pinned',
  pin: 'Pin to the top',
  unpin: 'Unpin',
  publish: 'Publish',
  schedule: 'Schedule',
  withdraw: 'Withdraw',
  withdrawTitle: 'Withdraw this announcement?',
  withdrawMessage:
    'It is removed for everyone, with its files and the record of who read it. This cannot be undone.',
  withdrawn: 'Announcement withdrawn',
  form: {
    editTitle: 'Edit announcement',
    title: 'Title',
    body: 'Text',
    publishAt: 'Publish at',
    publishAtHint: 'Leave empty to publish now.',
    askConfirmation: 'Ask for “I have read this”',
    askConfirmationHint:
      'You will see who has not confirmed, and can remind them.',
    files: 'Photos and files',
    alreadyOut:
      'This is already published. Nobody is notified of an edit or asked to confirm again, so write a new announcement for an important change.',
  },
  readers: {
    confirmed: {
      summary: '{{done}} of {{total}} confirmed',
      waiting: 'Not confirmed',
      done: 'Confirmed',
    },
    opened: {
      summary: '{{done}} of {{total}} opened it',
      waiting: 'Not opened',
      done: 'Opened',
    },
    empty: {waiting: 'Everyone has read it', done: 'Nobody has read it yet'},
    seeWho: 'See who has not',
    confirmedAt: 'Confirmed: {{time}}',
    openedAt: 'Opened: {{time}}',
    notOpened: 'Has not opened it',
    notJoined: 'Has not accepted the invitation to the app',
    remind: 'Remind',
    remindTitle: 'Send a reminder?',
    remindMessage_one: '{{count}} person will be notified.',
    remindMessage_other: '{{count}} people will be notified.',
    reminded_one: '{{count}} person was reminded',
    reminded_other: '{{count}} people were reminded',
  },
};
