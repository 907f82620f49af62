import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {androidTray} from './notification-tray';
import {createPhone, launch} from './phone';
import {runOn, systemEvents} from './system';

// Native modules that screens import. A test that uses one says what it does.
jest.mock('@dr.pogodin/react-native-fs', () => mockDisk.fsModule);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({types: {}}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('../../../src/services/push', () => ({
  pushChannel: require('./scripted-push').scriptedPush().channel,
}));

// Jest lays nothing out, so this gives FlashList fixed sizes.
require('@shopify/flash-list/jestSetup');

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

// React Native has a FileReader, and Node does not.
global.FileReader = class {
  async readAsDataURL(blob) {
    const bytes = Buffer.from(await blob.arrayBuffer());
    this.result = `data:${blob.type};base64,${bytes.toString('base64')}`;
    this.onload();
  }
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

/** Asks index.js for the app, as the system does for each window. */
function openWindow(link: string) {
  const {AppRegistry, Linking} = require('react-native');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  Linking.getInitialURL.mockResolvedValue(link || null);
  require('../../../index');
  return register.mock.calls[0][1]();
}

/** Starts the whole app, screens included, in English on a phone's storage. */
export async function launchWithScreens(
  phone = createPhone(),
  {platform = 'ios', link = '', firstAlerts = false} = {},
) {
  const tray = androidTray();
  const prepare = () => {
    runOn(platform);
    const {NativeModules} = require('react-native');
    NativeModules.NotifeeApiModule = tray.native;
    NativeModules.AndroidSystem =
      platform === 'android' ? tray.system : undefined;
  };
  const app = await launch(phone, {realFiles: true, prepare});
  // Loaded late, to share the launched app's copy of each module.
  const {createElement} = require('react');
  const testing = require('@testing-library/react-native/pure');
  require('../../../src/context/language').chooseLanguage('en');
  if (!firstAlerts) {
    // The offer of Android's service would cover the screen under test.
    require('../../../src/services/storage').deviceStorage.set(
      'alerts-while-closed',
      'off',
    );
  }
  // The real server sets the pace, not `act`.
  Object.assign(global, {IS_REACT_ACT_ENVIRONMENT: false});
  testing.configure({asyncUtilTimeout: 30_000});
  const screen = testing.render(createElement(openWindow(link)));
  shown.add(screen.unmount);
  return {
    ...app,
    ...systemEvents(),
    tray,
    screen,
    fireEvent: testing.fireEvent,
    act: (step: () => unknown) => testing.act(async () => void step()),
    press: async (name: string | RegExp) =>
      testing.fireEvent.press(await screen.findByRole('button', {name})),
    /** Android closes the window and opens another, while the code runs on. */
    reopen(newLink: string) {
      screen.rerender(createElement(require('react-native').View));
      screen.rerender(createElement(openWindow(newLink)));
    },
    kill() {
      shown.delete(screen.unmount);
      screen.unmount();
      app.kill();
    },
  };
}

export function shownScreen() {
  const {navigationRef} = require('../../../src/navigation/go');
  return navigationRef.isReady() && navigationRef.getCurrentRoute()?.name;
}
