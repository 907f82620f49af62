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
    title: 'Sealed. Your code is {{code}}',
    hint: 'This payslip is older than the access that HR arranged for you, so it stays sealed until someone confirms that it is you.\n\nShow this screen to a long-serving colleague who is not an administrator. In their own app they choose Payslips, then “Confirm a colleague” from the menu. They do not see your payslips.\n\nIf you signed in with a company account, signing in with your password may be enough. If nothing helps, HR can publish it again.',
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
