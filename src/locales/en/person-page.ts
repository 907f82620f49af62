export const personPage = {
  screens: {
    AdminEditPerson: {
      title: 'Edit the record',
      help: 'The hire and birth dates decide the annual leave entitlement. The manager decides this person’s requests, and gets the Manager role if they lack it.\n\nA new leaving date is confirmed on the next page, which shows what follows from it.',
    },
  },
  nationalIdHint: 'Seen only by this person and administrators.',
  leave: 'Leave',
  balance: '{{type}}: {{days}} left',
  ledger: 'Open the ledger',
  overtime: 'Overtime',
  payslips: 'Payslips',
  inventory: 'Inventory',
  none: 'Nothing is recorded.',
  more: 'Show more',
};
