export const payslips = {
  screens: {
    Payslips: {
      title: 'Payslips',
      help: 'Your payslips, newest first. Only you can open them: your manager and HR cannot.\n\nHR sees when you first opened one, as proof that you received it.\n\nPayslips are not kept on this device, so opening one needs a connection.\n\nAfter HR resets your access, earlier payslips are sealed, so that nobody can read them in your name. Open one to see how a colleague unseals them.',
    },
    PayslipViewer: {
      title: 'Payslip',
      help: 'Pinch, or use the buttons, to zoom. Scroll for further pages.\n\nThe file is removed from this device when you leave. To keep a copy, save or share it.\n\nIf something on it is wrong, tell HR: they can replace it.',
    },
  },
  new: 'New',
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
