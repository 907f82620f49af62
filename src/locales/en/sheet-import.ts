export const sheetImport = {
  screens: {
    TaskImport: {
      title: 'Import tasks',
      help: 'Choose an XLSX or CSV file with one task on each row. Only the title is required. The exports of Jira, Trello and this app are read as they are.\n\nThe preview asks about any person, project or status that it does not know. Tasks that are saved already are left as they are, so you can send the same file again.',
    },
    AdminLeaveImport: {
      title: 'Import past leave',
      help: 'Choose an XLSX or CSV file with one leave on each row: who, which type, the first day and the last. It is recorded as approved, and nobody is notified.\n\nLeave from before a person’s balance began is history: it appears in the register and changes no balance. Later leave comes off the balance, and the preview says how much.',
    },
  },
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  nothingSavedYet: 'Nothing has been saved yet.',
  sheets: 'Sheets to read',
  sheet_one: '{{name}} ({{count}} row)',
  sheet_other: '{{name}} ({{count}} rows)',
  dateOrder: 'Dates such as {{example}}',
  day_first: 'Day first',
  month_first: 'Month first',
  columns: 'What each column holds',
  matchColumns: 'Match columns',
  allKnown: 'Every column is imported.',
  ignored: 'These columns are not imported: {{columns}}',
  leftOut: 'Not imported',
  example: 'For example: {{example}}',
  questions: 'Answer these questions to go on.',
  answer: 'Your answer',
  row: 'Row',
  column: 'Column',
  problem: 'Problem',
  problems_one:
    '{{count}} problem. Correct it in the file, then choose the file again.',
  problems_other:
    '{{count}} problems. Correct them in the file, then choose the file again.',
  added: 'New: {{count}}',
  changed: 'Changed: {{count}}',
  unchanged: 'Already saved: {{count}}',
  upToDate: 'There is nothing new to save in this file.',
  firstOf: 'The first {{shown}} of {{total}} are shown.',
  tasks: {
    dropTitle: 'Bring in a list of tasks',
    dropHint:
      'XLSX or CSV, with columns such as Title, Assignee and Due, or an export from Jira or Trello. You see a preview first.',
    confirm_one: 'Import {{count}} task',
    confirm_other: 'Import {{count}} tasks',
    imported_one: '{{count}} task added',
    imported_other: '{{count}} tasks added',
  },
  leave: {
    dropTitle: 'Drop your list of past leave here',
    dropHint:
      'XLSX or CSV, with columns such as Name or Staff no, Leave type, First day, Last day and Days. You see a preview first.',
    offBalance: 'Off the balance',
    charged:
      'Some of this leave is from after the balances began, so it comes off them: {{days}} in all.',
    onlyHistory: 'This leave is kept as history. No balance changes.',
    confirm_one: 'Import {{count}} leave record',
    confirm_other: 'Import {{count}} leave records',
    imported_one: '{{count}} leave record added',
    imported_other: '{{count}} leave records added',
  },
  people: {
    dropTitle: 'Drop your personnel list here',
    dropHint:
      'XLSX or CSV, with columns such as Name, E-mail, Staff no, Department, Hire date and Manager. You see a preview first.',
    template: 'Download the template',
    change: 'Change',
    new: 'New',
    leaver: 'Leaving date {{date}}',
    signsInAs: 'Signs in as',
    newDepartments: 'These departments will be added: {{names}}',
    deactivated_one:
      '{{names}} will be deactivated, and can no longer sign in.',
    deactivated_other:
      '{{count}} people will be deactivated, and can no longer sign in: {{names}}',
    reactivated_one: '{{names}} had left, and will be active again.',
    reactivated_other:
      '{{count}} people who had left will be active again: {{names}}',
    starting_at_zero_one:
      '{{names}} has worked here for over a year, but would start with no annual leave. Add a Remaining leave column if days are owed.',
    starting_at_zero_other:
      '{{count}} people have worked here for over a year, but would start with no annual leave. Add a Remaining leave column if days are owed: {{names}}',
    remove: 'Remove record',
    removeText:
      'The record of {{name}} is deleted for good. Do this only if it was entered by mistake.',
    removed: 'The record of {{name}} was removed',
    confirm_one: 'Import {{count}} person',
    confirm_other: 'Import {{count}} people',
    imported: '{{added}} added, {{changed}} changed',
    inviteNext: 'The new people can sign in once they have an invitation.',
  },
};
