import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {createPhone, launch} from './phone';

// Native modules that screens import. A test that uses one says what it does.
jest.mock('@dr.pogodin/react-native-fs', () => mockDisk.fsModule);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({types: {}}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');

jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

/** Loaded once, so that the disk outlasts a restart. */
const mockDisk = require('./phone-disk');

// React Native's networking reads a file part from its address.
const append = FormData.prototype.append;
FormData.prototype.append = function (field, part) {
  if (!part?.uri) {
    return append.call(this, field, part);
  }
  const content = readFileSync(fileURLToPath(part.uri));
  return append.call(this, field, new Blob([content], part), part.name);
};

// With a cold cache, compiling the app takes longer than a test may.
beforeAll(async () => {
  require('../../../src/App');
  const {tabs} = require('../../../src/navigation/routes');
  await Promise.all(tabs.map(tab => tab.load()));
}, 600_000);

const shown = new Set<() => void>();
afterEach(() => {
  shown.forEach(unmount => unmount());
  shown.clear();
});

/** Starts the whole app, screens included, in English on a phone's storage. */
export async function launchWithScreens(phone = createPhone()) {
  const app = await launch(phone, {realFiles: true});
  // Loaded late, to share the launched app's copy of each module.
  const {createElement} = require('react');
  const testing = require('@testing-library/react-native/pure');
  require('../../../src/context/language').chooseLanguage('en');
  // The real server sets the pace, not `act`.
  Object.assign(global, {IS_REACT_ACT_ENVIRONMENT: false});
  testing.configure({asyncUtilTimeout: 30_000});
  const screen = testing.render(
    createElement(require('../../../src/App').default),
  );
  shown.add(screen.unmount);
  return {
    ...app,
    screen,
    fireEvent: testing.fireEvent,
    press: async (name: string | RegExp) =>
      testing.fireEvent.press(await screen.findByRole('button', {name})),
    /** As the system does when it brings the app to the front. */
    comeToFront() {
      const {AppState} = require('react-native');
      AppState.addEventListener.mock.calls.forEach(([, hear]) =>
        hear('active'),
      );
    },
    kill() {
      shown.delete(screen.unmount);
      screen.unmount();
      app.kill();
    },
  };
}
