export const resources = {
  screens: {},
  status: 'Status',
  files: 'Photos and files',
  upcoming: 'Upcoming',
  past: 'Past',
  removePart: 'Remove: {{title}}',
  deleteTitle: 'Delete this record?',
  deleteMessage:
    'It is deleted for everyone, with all that belongs to it. This cannot be undone.',
};
