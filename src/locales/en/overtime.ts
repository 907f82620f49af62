export const overtime = {
  screens: {
    Overtime: {
      title: 'Overtime',
      help: 'The overtime that you recorded, and where each entry stands. The yearly total counts approved and pending entries.\n\nManagers also see their team’s entries under “Everyone”, and administrators the whole organisation’s.',
    },
    OvertimeForm: {
      title: 'Record overtime',
      help: 'Enter the date on which the work began, its hours and why it was needed. If it passed midnight, switch on “Ends next day”.\n\nAn entry is at most 12 hours and cannot overlap another. A day of leave, more than 11 hours in a day or 7.5 at night, a date far ahead and more than 270 hours in a year each give a warning, and the entry can still be sent.\n\nManagers and HR can choose several people. Each gets an entry of their own, and is told.',
    },
    OvertimeDetail: {
      title: 'Overtime entry',
      help: 'The entry and its way along the approval chain. You can withdraw your own entry while it is pending; to correct one, withdraw it and record it again.\n\nOnce it is approved, an approver or HR can cancel it with a reason, and the right hours can then be recorded.',
    },
  },
  add: 'Record overtime',
  empty: 'No overtime recorded',
  who: 'Who worked',
  filedBy: 'Entered by',
  entered: 'Recorded for {{people}} people.',
  done: 'Done',
  dayTypes: {
    working_day: 'On a working day',
    day_off: 'On a day off',
    holiday: 'On a holiday',
  },
  date: 'Date',
  start: 'Start',
  end: 'End',
  endsNextDay: 'Ends next day',
  hours: 'Hours',
  intoNextDay: '{{start}}–{{end}} (next day)',
  duration: 'Duration',
  yearTotal: 'Total in {{year}}',
  thisEntry: 'This entry is {{duration}}.',
  withinLimit: 'Total in {{year}}: {{total}} of {{limit}}.',
  overLimit: 'Total in {{year}}: {{total}}, above the limit of {{limit}}.',
};
