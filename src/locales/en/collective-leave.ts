export const collectiveLeave = {
  screens: {
    CollectiveLeave: {
      title: 'Collective leave',
      help: 'Leave for many people at once, such as a summer shutdown. It is approved as it is booked, and everyone is told.\n\nUndoing it cancels all of it and returns the days. To let one person work, open their request under Leave requests and cancel or shorten it.',
    },
    CollectiveLeaveForm: {
      title: 'New collective leave',
      help: 'Choose the dates and the people, then look at the preview before you book. Each person is counted by their own work week.\n\nSomeone without enough days takes the rest as an advance, which their next grant repays. Leave that someone already has in these dates stays, and only the other days are booked.',
    },
  },
  add: 'New collective leave',
  empty: 'No collective leave yet',
  who: 'For whom',
  audiences: {
    everyone: 'Everyone',
    workplace: 'A department or site',
    people: 'Chosen people',
  },
  people: 'People',
  noteHint: 'Optional. Everyone who takes the leave sees it.',
  preview: 'Preview',
  book_one: 'Book for {{count}} person',
  book_other: 'Book for {{count}} people',
  total_one: '{{count}} person takes {{days}}. Nothing is booked yet.',
  total_other: '{{count}} people take {{days}} in all. Nothing is booked yet.',
  nothing: 'None of these people has a working day free in these dates.',
  advance: '{{days}} in advance',
  booked: '{{days}} to book',
  concerns: {
    short: {
      title: 'Not enough days: {{count}}',
      hint: 'They take the rest as an advance, which their next grant repays.',
    },
    already_away: {
      title: 'Already away: {{count}}',
      hint: 'Their own leave stays, whether it is approved or pending. Only the other days are booked.',
    },
    outside_employment: {
      title: 'Joining or leaving: {{count}}',
      hint: 'Only the days on which they are employed are booked.',
    },
    days_vary: {
      title: 'Working days vary: {{count}}',
      hint: 'They are counted by their usual week. If that is wrong, leave them out and file their leave one by one.',
    },
  },
  done_one: 'Booked for {{count}} person.',
  done_other: 'Booked for {{count}} people.',
  size_one: '{{count}} person',
  size_other: '{{count}} people',
  undo: 'Undo for everyone',
  undoMessage:
    'The leave of {{dates}} is cancelled, days already passed included. The days return, and everyone is told why.',
  undone_one: 'Cancelled for {{count}} person.',
  undone_other: 'Cancelled for {{count}} people.',
};
