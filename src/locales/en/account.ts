export const account = {
  screens: {
    SignIn: {
      title: 'Sign in',
      help: 'Sign in opens your organisation’s sign-in page. Use the e-mail address or user name from your invitation.\n\nIf you have no invitation, or have forgotten your password and have no e-mail address, ask your HR department.',
    },
    ServerAddress: {
      title: 'Server address',
      help: 'Your organisation runs its own server, and the app talks to no other. Its address is the start of your invitation link; you can paste the whole link.\n\nYou are asked only once.',
    },
    OrganisationPicker: {
      title: 'Choose an organisation',
      help: 'Each organisation has its own tasks, leave and messages. The number beside one is what you have not read there.\n\nTo switch later, press the organisation’s name at the top of Home.',
    },
    More: {
      title: 'More',
      help: 'Everything that is not in the bottom bar is here. You see only what your role allows.\n\nIf you belong to several organisations, press the name at the top to switch.',
    },
    NotSent: {
      title: 'Not sent',
      help: 'Tasks, activities, attachments and messages are kept on this device until the server has them. They go by themselves when there is a connection.\n\nA change that the server refused stays here with the reason and your text. Edit it and send it again, try again once the cause is gone, or discard it. If someone else changed the same thing meanwhile, Compare shows both values and lets you keep one.',
    },
    NotFound: {
      title: 'Page not found',
      help: 'The link may be incomplete, or lead to an administration page, which opens only in a browser.',
    },
  },
  groups: {
    work: 'Work',
    me: 'Personal',
    company: 'Company',
    admin: 'Administration',
    app: 'App',
  },
  signIn: {
    hint: 'Your tasks, leave, approvals and payslips in one place.',
    action: 'Sign in',
  },
  server: {
    title: 'Connect to your organisation',
    hint: 'Enter the address that your HR department gave you.',
    example: 'hr.example.com',
    connect: 'Connect',
    change: 'Change server',
  },
  picker: {
    title: 'Choose an organisation',
    hint: 'You can switch at any time.',
  },
  noMembership: {
    title: 'You are not in an organisation',
    hint: 'Ask your HR department for an invitation link.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this device?',
    message: 'What is stored here for offline use will be removed.',
    unsent_one:
      '{{count}} change has not been sent yet. Signing out deletes it for good.',
    unsent_other:
      '{{count}} changes have not been sent yet. Signing out deletes them for good.',
  },
  notSent: {
    refused: 'Refused by the server',
    compare: 'Compare',
    task: 'Task',
    recipient: 'Recipient',
    empty: 'Everything has been sent',
    discardTitle: 'Discard this change?',
    discardMessage: 'It exists only on this device and cannot be brought back.',
  },
  notFound: {
    title: 'There is nothing at this address',
    hint: 'Check the link, or start again from the beginning.',
    action: 'Go to the home page',
  },
  privacy: {
    title: 'Privacy notice',
    ofApp: 'What the app does with your data',
    notLoaded:
      'The organisation’s own notice could not be loaded. Connect and open this again.',
    field: 'Your organisation’s notice',
    hint: 'Anyone can read it from the sign-in screen. Name the data controller, the purposes, the legal grounds, the recipients and people’s rights.',
    standard:
      'Your organisation runs this app’s server and is responsible for your data. The app has no advertising or tracking, and sends nothing to its makers.\n\nThe server keeps your name, contact and employment details, tasks, requests, payslips, messages and files, the devices that you sign in on, and a log of changes. Leave records may include health information. Colleagues see these as their roles allow. If your organisation has set them up, data also goes to its e-mail, file storage, sign-in and assistant services.\n\nThis device keeps a copy for use with no signal. Signing out removes that copy. The camera, photos and files are used only when you attach something.\n\nYou can ask for your account to be deleted in Settings; leave and payroll records stay. To see or correct your data, or to learn how long it is kept, ask your organisation’s HR.',
  },
};
