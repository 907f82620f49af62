export const payslips = {
  screens: {
    Payslips: {
      title: 'Payslips',
      help: 'Your payslips, newest first. Only you can open them: your manager and HR cannot.\n\nHR sees when you first opened one and when you acknowledged it. That is evidence of delivery, not a signature.\n\nPayslips are not kept on this device, so opening one needs a connection.\n\nAfter HR resets your access, earlier payslips are sealed, so that nobody can read them in your name. Open one to see how a colleague unseals them.',
    },
    PayslipViewer: {
      title: 'Payslip',
      help: 'Pinch, or use the buttons, to zoom. Scroll for further pages.\n\nThe file is removed from this device when you leave. To keep a copy, save or share it.\n\nAcknowledge it once you have read it. If something on it is wrong, choose Object instead: HR is told, and can send you a correction.',
    },
  },
  new: 'New',
  corrected: 'Corrected',
  toAcknowledge: 'To acknowledge',
  states: {
    missing: 'No payslip',
    unopened: 'Not opened yet',
    opened: 'Opened {{when}}',
    acknowledged: 'Acknowledged {{when}}',
    objected: 'Acknowledged with an objection {{when}}',
  },
  endings: {replaced: 'Replaced', withdrawn: 'Withdrawn'},
  obstacles: {left: 'Has left', not_joined: 'Has not joined'},
  receipt: {
    acknowledge: 'Acknowledge',
    object: 'Object',
    objectTitle: 'Acknowledge with an objection',
    objection: 'Your objection',
    objectHint:
      'It goes to HR only. It stays on the receipt and cannot be changed.',
    send: 'Send',
    read: 'Read',
    correction: 'This corrects your earlier payslip.',
  },
  month: {
    tabs: {
      all: 'All',
      unacknowledged: 'Waiting {{waiting}}',
      objected: 'Objections {{objected}}',
      acknowledged: 'Acknowledged {{acknowledged}}',
      missing: 'Missing',
    },
    acknowledged: '{{acknowledged}} of {{published}} acknowledged',
    objections_one: '{{count}} objection',
    objections_other: '{{count}} objections',
    remind: 'Send reminders',
    reminded_one: '{{count}} person was reminded',
    reminded_other: '{{count}} people were reminded',
    nobodyReminded:
      'No reminder was sent. Those waiting had one in the last 24 hours, or cannot sign in.',
    export: 'Receipts as {{format}}',
  },
  preview: {
    tabs: {
      matched: 'Matched',
      unreachable: 'Cannot receive',
      suggested: 'Suggested',
      unmatched: 'Unmatched',
      missing: 'Missing',
    },
    byNationalId: 'By national id',
    byName: 'By name only',
    suggestedText:
      'Only the name on these pages matches a person, so they are not published until you confirm. Leave out any that is wrong first.',
    confirm_one: 'Confirm {{count}} suggestion',
    confirm_other: 'Confirm {{count}} suggestions',
    unreachableText:
      'These people cannot sign in. Print their payslips now, one-sided, and hand them over: you cannot open them after publishing.',
    print_one: 'Print {{count}} payslip',
    print_other: 'Print {{count}} payslips',
    unreachableOutcome_one:
      '{{count}} person cannot sign in to open theirs. Print it first, under “Cannot receive”.',
    unreachableOutcome_other:
      '{{count}} people cannot sign in to open theirs. Print them first, under “Cannot receive”.',
  },
  sealed: {
    mark: 'Sealed',
    title: 'This payslip is sealed',
    why: 'HR reset or changed how you sign in. So that nobody can read your earlier payslips in your name, a colleague must confirm that this is you.',
    code: 'Your code',
    steps: {
      password:
        'If anyone else knows your password, change it in Settings first.',
      show: 'Show the code to a colleague who has used the app for a long time and is not an administrator.',
      enter:
        'In their own app, they open Payslips, choose “Confirm a colleague” from the menu and type it. They do not see your payslips.',
    },
    otherwise:
      'If you signed in with a company account, try your password instead. If nobody can confirm, ask HR to publish the payslip again.',
  },
  confirm: {
    title: 'Confirm a colleague',
    text: 'Enter the code only if this person has shown it to you themselves. It unseals their earlier payslips, and your name is recorded.',
    person: 'Colleague',
    code: 'The code on their screen',
    submit: 'Confirm',
    done: 'Confirmed',
  },
  publishedOn: 'Published {{date}}',
  empty: 'No payslips yet',
  emptyHint: 'You will be notified when HR publishes one.',
  offline:
    'For your privacy, payslips are not kept on this device. Connect to see them.',
};
