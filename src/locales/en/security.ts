export const security = {
  screens: {
    SecondFactor: {
      title: 'Two-step sign-in',
      help: 'With two-step sign-in, your password alone does not open your account. Each sign-in also asks for a code from an authenticator app on your phone.\n\nIf you lose the phone, use a recovery code. If you lose those too, an administrator can reset your access.',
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
