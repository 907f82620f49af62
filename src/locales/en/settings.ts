export const settings = {
  screens: {
    Settings: {
      title: 'Settings',
      help: 'The language applies at once, and your notifications and e-mail follow it. The theme applies to this device only; System follows the device’s own setting.\n\nSigning out removes your data from this device.',
    },
  },
  language: 'Language',
  theme: 'Theme',
  themes: {light: 'Light', dark: 'Dark', system: 'System'},
  account: 'Account',
  about: 'About',
  version: 'Version',
};
