export const payslips = {
  screens: {
    Payslips: {
      title: 'Payslips',
      help: 'Your payslips, newest first. Only you can open them: your manager and HR cannot.\n\nHR sees when you first opened one, as proof that you received it.\n\nPayslips are not kept on this device, so opening one needs a connection.',
    },
    PayslipViewer: {
      title: 'Payslip',
      help: 'Pinch, or use the buttons, to zoom. Scroll for further pages.\n\nThe file is removed from this device when you leave. To keep a copy, save or share it.\n\nIf something on it is wrong, tell HR: they can replace it.',
    },
  },
  new: 'New',
  publishedOn: 'Published {{date}}',
  empty: 'No payslips yet',
  emptyHint: 'You will be notified when HR publishes one.',
  offline:
    'For your privacy, payslips are not kept on this device. Connect to see them.',
};
