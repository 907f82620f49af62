export const security = {
  screens: {
    SecondFactor: {
      title: 'Two-step sign-in',
      help: 'With two-step sign-in, your password alone does not open your account. Each sign-in also asks for a code from an authenticator app on your phone.\n\nIf you lose the phone, use a recovery code. If you lose those too, an administrator can reset your access.',
    },
    ApiTokens: {
      title: 'API tokens',
      help: 'A token lets a program, such as payroll, work with your rights in this organisation. It never opens a payslip, a message, or the note or documents of health leave, and it cannot change people or how anyone signs in.\n\nAdministrators see everyone’s tokens and can revoke them. A token also ends when its owner is deactivated or their password is reset.',
    },
  },
  copy: 'Copy',
  share: 'Share',
  copied: 'Copied.',
  kept: 'I have saved this',
  factor: {
    title: 'Authenticator app',
    on: 'On',
    off: 'Off',
    offText:
      'Add a six-digit code from your phone to each sign-in, so that a stolen password is not enough. Any authenticator app will do.',
    onText: 'Each sign-in asks for a code.',
    requiredText:
      'Each sign-in asks for a code. Your organisation requires this of administrators.',
    codesLeft_one: 'You have {{count}} recovery code left.',
    codesLeft_other: 'You have {{count}} recovery codes left.',
    setUp: 'Set up',
    scan: 'Scan this with your authenticator app, or type the key into it. Then enter the code that it shows. Your other devices will be signed out.',
    qrCode: 'QR code of the key',
    openApp: 'Open authenticator app',
    noApp: 'This phone has no authenticator app.',
    code: 'Code',
    codeHint: 'From your authenticator app, or a recovery code.',
    turnOn: 'Turn on',
    turnOff: 'Turn off',
    renew: 'New recovery codes',
    codesTitle: 'Your recovery codes',
    codesHint:
      'If you lose your phone, each of these lets you in once. Keep them away from the phone. They are not shown again.',
  },
  tokens: {
    new: 'New token',
    make: 'Create',
    name: 'Name',
    nameHint: 'The program that will use it. The audit log shows this name.',
    validFor: 'Valid for',
    readOnly: 'Read only',
    readOnlyHint:
      'Turn this off only if the program must add or change records.',
    writes: 'Can write',
    expired: 'Expired',
    expires: 'Expires',
    lastUsed: 'Last used',
    never: 'Not yet',
    shownOnce:
      'Give this token to the program now. It is not shown again, and anyone who has it can act as you.',
    revoke: 'Revoke',
    revokeTitle: 'Revoke {{name}}?',
    revokeMessage: 'The program that uses it stops working at once.',
    revoked: '{{name}} has been revoked.',
    none: 'No tokens',
    noneHint:
      'Create one for a program that needs to read from here, such as payroll.',
  },
  rule: {
    title: 'For the organisation',
    label: 'Require it of administrators',
    hint: 'An administrator who has none sets it up at their next sign-in.',
    ownFirst: 'Set it up for yourself first.',
    signsOut:
      'These administrators will be signed out, and set it up when they sign in again: {{names}}',
    confirm: 'Require',
  },
};
