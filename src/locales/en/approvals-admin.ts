export const approvalsAdmin = {
  screens: {
    AdminChains: {
      title: 'Approval chains',
      help: 'Each type of request passes through its steps in order. Nobody decides their own request, and nobody is asked twice.\n\nA step with nobody to fill it goes to the administrators: for instance when the person has no manager, or the approver has left or has not accepted their invitation yet. A request is approved at once only when nobody else could decide it.\n\nA leave type can have a chain of its own, such as sick leave straight to HR. A step for leave can apply only above so many working days, such as long unpaid leave on to the general manager.',
    },
    AdminVehicles: {
      title: 'Vehicles',
      help: 'The vehicles that staff can request. Select a row to change it.\n\nA vehicle that is out of service can no longer be requested or approved. Its history and its approved bookings stay, and everyone with a trip ahead is told.',
    },
    AdminAudit: {
      title: 'Audit log',
      help: 'Who decided or changed what, latest first. Narrow it by area, person or dates. Entries cannot be edited or deleted.\n\nDecisions on tasks are listed without the task’s title, because administrators do not see other people’s tasks.',
    },
    AdminMonthEnd: {
      title: 'Month-end export',
      help: 'A month’s approved leave and overtime, for payroll. The Excel file has a sheet each for totals, leave, overtime, people by days, corrections and the key to its codes. A CSV file holds one of them.\n\nLeave that spans two months is split by day. Overtime that passes midnight belongs to the date on which it began.\n\nMark a month as sent when it goes to payroll. Its figures then stay as they are, and later changes appear as corrections in the next month’s file.',
    },
  },
  person: 'Person',
  edit: 'Edit: {{name}}',
  chains: {
    note: 'A change applies to new requests. Those already waiting keep the chain that they started with.',
    creator: 'The task’s creator (their manager, if they finished it)',
    step: 'Step {{order}}',
    add: 'Add a step',
    aboveDays: 'Only above so many days (optional)',
    above: '{{name}} (above {{days}})',
    byLeaveType: 'By leave type',
    general: 'Follows the chain for leave',
    useGeneral: '{{name}}: go back to the chain for leave',
    remove: 'Remove step {{order}}',
    left: '{{name}} (has left, so the administrators decide)',
  },
  fleet: {
    add: 'Add a vehicle',
    empty: 'No vehicles yet',
    state: 'Status',
    inService: 'In service',
    outOfService: 'Out of service',
  },
  audit: {
    when: 'When',
    area: 'Area',
    actor: 'Done by',
    action: 'What happened',
    from: 'From',
    to: 'To',
    older: 'Show older entries',
    empty: 'No entries match',
    areas: {
      people: 'People',
      organisation: 'Organisation',
      leave: 'Leave',
      approvals: 'Approvals',
      payslips: 'Payslips',
    },
  },
  monthEnd: {
    approved: 'Approved for this month',
    pending_one:
      '{{count}} request in this month is still pending, and is left out of the export.',
    pending_other:
      '{{count}} requests in this month are still pending, and are left out of the export.',
    notAttendance:
      'The export holds approved absences and overtime, not attendance.',
    waiting: 'Pending requests',
    show: 'Show',
    hide: 'Hide',
    firstOnly: 'The first {{shown}} are shown.',
    sending: {
      title: 'Sending to payroll',
      open: 'Not sent yet. Once it is marked as sent, later changes go into the next month’s file as corrections.',
      inOrder: 'Months are marked as sent in order. The next is {{month}}.',
      sent: 'Marked as sent by {{name}}, {{at}}. Its figures no longer change.',
      corrections_one:
        'This file carries {{count}} correction to earlier months.',
      corrections_other:
        'This file carries {{count}} corrections to earlier months.',
      mark: {
        action: 'Mark as sent',
        title: 'Mark {{month}} as sent?',
        message:
          'The whole organisation’s figures are fixed as they are now, and their file is downloaded. Give payroll that file: an earlier one may be out of date.',
        confirm: 'Mark and download',
      },
      reopen: {
        action: 'Reopen the month',
        title: 'Reopen {{month}}?',
        message:
          'Do this only if payroll has not used the file. Changes since it was sent return to this month, and are no longer listed as corrections.',
        confirm: 'Reopen',
      },
    },
    xlsx: 'Download for Excel',
    csv: {
      totals: 'Totals (CSV)',
      leave: 'Leave (CSV)',
      overtime: 'Overtime (CSV)',
      days: 'People by days (CSV)',
      corrections: 'Corrections (CSV)',
      key: 'Key (CSV)',
    },
  },
};
