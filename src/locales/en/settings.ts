export const settings = {
  screens: {
    Settings: {
      title: 'Settings',
      help: 'The language applies at once, and your notifications and e-mail follow it. The theme applies to this device only; System follows the device’s own setting.\n\nSigning out removes your data from this device.',
    },
    Sessions: {
      title: 'Sessions',
      help: 'Every device that is signed in to your account. Signing one out ends its access at once.\n\nIf you do not recognise a device, sign it out and change your password.',
    },
    HelpTopics: {
      title: 'Help topics',
      help: 'The help of every screen that you can open, in one place. The question mark at the top of a screen shows the same text.',
    },
    DeleteAccount: {
      title: 'Delete account',
      help: 'Your request goes to this organisation’s administrators. You can withdraw it until one of them completes it.\n\nIf you belong to several organisations, ask in each. The account itself is deleted with the last.',
    },
    DeletionRequests: {
      title: 'Deletion requests',
      help: 'Members who have asked for their account to be deleted. Completing a request ends their access, passes their waiting approvals on, and erases their login, e-mail address and phone number. Leave and payroll records stay.\n\nYour own request must be completed by another administrator.',
    },
    AdminIdentityProvider: {
      title: 'Single sign-on',
      help: 'Lets members sign in with the account that your organisation already gives them, through any OpenID Connect provider.\n\nRegister a client there with the redirect address shown here, then enter its details. Saving checks that the provider answers.',
    },
  },
  language: 'Language',
  theme: 'Theme',
  themes: {light: 'Light', dark: 'Dark', system: 'System'},
  preferences: 'Preferences',
  account: 'Account',
  about: 'About',
  version: 'Version',
  password: {
    change: 'Change password',
    current: 'Current password',
    new: 'New password',
    repeat: 'Repeat the password',
    hint: 'At least {{least}} characters. Your other devices will be signed out.',
    changed: 'Your password has been changed.',
  },
  sessions: {
    current: 'This device',
    lastSeen: 'Last seen {{when}}',
    end: 'Sign out device',
    confirm: 'Sign out {{name}}?',
    effect: 'That device will have to sign in again.',
    ended: '{{name}} has been signed out.',
  },
  deletion: {
    erased:
      'When an administrator completes your request, you lose access to this organisation, and your login, e-mail address and phone number are erased from it.',
    kept: 'Your employer must keep your staff, leave and payroll records. Your name also stays on the tasks and messages that you wrote. Download any payslips that you need first.',
    ask: 'Request deletion',
    askTitle: 'Send the deletion request?',
    askMessage: 'Once an administrator completes it, it cannot be undone.',
    waiting: 'Your request of {{date}} is waiting for an administrator.',
    withdraw: 'Withdraw request',
    complete: 'Delete account',
    completeTitle: 'Delete the account of {{name}}?',
    completeMessage:
      'Their access ends and their contact details are erased. Leave and payroll records stay. This cannot be undone.',
    status: {pending: 'Waiting', done: 'Deleted'},
    none: 'No deletion requests',
    noneHint: 'Members ask from their own Settings, and you are notified.',
  },
  provider: {
    redirect: 'Redirect address',
    redirectHint: 'Register this address with your provider.',
    label: 'Name on the sign-in page',
    issuer: 'Issuer address',
    clientId: 'Client id',
    clientSecret: 'Client secret',
    secretHint: 'Leave it empty to keep the saved one.',
    claim: 'Claim that holds the login',
    claimHint:
      'Usually email. Use upn for ADFS, and preferred_username for Entra accounts with no mailbox. People must not be able to change it themselves.',
    unverified: 'Accept unverified addresses',
    unverifiedHint:
      'Authentik marks every address as unverified. Turn this on only if people cannot change their own address there.',
    testTitle: 'Try the saved settings',
    testHint:
      'Sign in at the provider with any member’s account. A new tab shows whom it matches, or what is wrong. Nobody is signed in here.',
    test: 'Test sign-in',
    remove: 'Remove provider',
    removeTitle: 'Remove the provider?',
    removeMessage: 'Members will then need a password to sign in.',
  },
};
