// Stand-ins for the native modules that nearly every part of the app reaches.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-mmkv', () => require('./device').mmkvModule);
jest.mock('react-native-keychain', () => require('./device').keychainModule);
jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: {openAuth: jest.fn()},
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  readdir: async () => [],
  unlink: async () => undefined,
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
