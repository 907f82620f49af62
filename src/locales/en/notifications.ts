export const notifications = {
  screens: {
    LinkedRecord: {
      title: 'Link from an e-mail',
      help: 'The link in a notification e-mail opens its record. If the record is in another of your organisations, you are asked to switch first.',
    },
    Notifications: {
      title: 'Notifications',
      help: 'What has happened in this organisation that concerns you. Press one to open its record. Opening the record in any other way also marks it as read.\n\nNotifications are kept for 90 days.',
    },
    NotificationSettings: {
      title: 'Notification settings',
      help: 'Choose how each type reaches you: in the app’s list, as a push alert on your devices, or by e-mail. Your choices are saved at once and apply in all your organisations.\n\nE-mail goes to the address that HR has for you. On Android, push can also reach you with the app closed; on an iPhone and in a browser, only while the app is open.\n\nWith push on for tasks, the phone app reminds you an hour before a task of yours is due, even with no signal.',
    },
  },
  none: 'No notifications',
  noneHint: 'Assignments, approvals, payslips and announcements appear here.',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  open: 'Open',
  dueAt: 'Due at {{time}}',
  reply: 'Reply',
  browserOnly: 'This page opens only in a browser.',
  notAMember: 'You are no longer in that organisation.',
  switch: {
    message:
      'This notification is from {{name}}. Switch to it and open the item? Anything unsaved on this screen will be lost.',
    confirm: 'Switch and open',
  },
  types: {
    task: 'Tasks',
    leave: 'Leave',
    overtime: 'Overtime',
    vehicle: 'Vehicles',
    payslip: 'Payslips',
    announcement: 'Announcements',
    message: 'Messages',
    other: 'Other',
  },
  channels: {in_app: 'In app', push: 'Push', email: 'E-mail'},
  noMail: 'E-mail is unavailable: this server is not set up to send it.',
  permission: {
    missing: 'Push alerts are not allowed on this device yet.',
    allow: 'Allow',
    blocked: 'Allow notifications in the browser’s settings for this site.',
  },
  whileClosed: {
    label: 'Alerts with the app closed',
    hint: 'Stays connected to your organisation’s server, which uses some battery.',
    offer:
      'Without this, messages and approval requests reach you only while the app is open. The app stays connected to your organisation’s server, which uses some battery. You can change this in the notification settings.',
    turnOn: 'Turn on',
    notNow: 'Not now',
    running: 'Connected for alerts',
    impossible:
      'On this device, push alerts arrive only while the app is open.',
  },
};
