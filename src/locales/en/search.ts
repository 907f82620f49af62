export const search = {
  screens: {
    Search: {
      title: 'Search',
      help: 'Finds the tasks that you may see, by their number, wording, labels, log and file names. It also finds people, projects and announcements.\n\nThe start of a word is enough from three letters on. Capitals and Turkish letters make no difference.\n\nWith no connection, it searches what is on this device.',
    },
  },
  everywhere: 'Search everywhere',
  widen: 'Everywhere',
  start: 'What are you looking for?',
  startHint:
    'A task’s number, a serial number in a log, a file, a person, a project or an announcement.',
  noneHint: 'Try fewer words, or the start of a word.',
  more: 'There are more matches. Add a word to narrow them down.',
  onDevice: 'Only what is on this device was searched.',
  kinds: {
    task: 'Tasks',
    member: 'People',
    project: 'Projects',
    announcement: 'Announcements',
  },
  foundIn: {log: 'Log: {{excerpt}}', file: 'File: {{excerpt}}'},
};
