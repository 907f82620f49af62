import {resolve} from 'node:path';

// Jest's preset resolves iOS's files. These are Android's own versions of those
// that decide what the app does there.
const androidFiles = [
  'react-native/Libraries/Utilities/Platform',
  'react-native/Libraries/Utilities/BackHandler',
  '@react-native-community/datetimepicker/src/DateTimePickerAndroid',
  '@react-native-community/datetimepicker/src/picker',
];

// These exist for Android only.
for (const name of ['datepicker', 'timepicker']) {
  const file = resolve(
    `node_modules/@react-native-community/datetimepicker/src/${name}`,
  );
  jest.doMock(file, () => jest.requireActual(`${file}.android`), {
    virtual: true,
  });
}

/** Call it at a launch, before anything imports React Native. */
export function runOn(platform: string) {
  if (platform === 'ios') {
    androidFiles.forEach(file => jest.dontMock(file));
    return;
  }
  for (const file of androidFiles) {
    jest.doMock(file, () => jest.requireActual(`${file}.android`));
  }
  const {NativeModules} = require('react-native');
  const constants = NativeModules.PlatformConstants.getConstants();
  Object.assign(NativeModules, {
    PlatformConstants: {getConstants: () => ({...constants, Version: 36})},
    RNCDatePicker: {open: jest.fn()},
    RNCTimePicker: {open: jest.fn()},
  });
}

/** Tells the listeners of one of the preset's mocks that are still listening. */
function tell({addEventListener: {mock}}, type: string, event: unknown) {
  mock.calls
    .filter((_, at) => mock.results[at].value.remove.mock.calls.length === 0)
    .filter(([heard]) => heard === type)
    .forEach(([, hear]) => hear(event));
}

/** What the system does to a running app. */
export function systemEvents() {
  const {AppState, DeviceEventEmitter, Linking} = require('react-native');
  const become = (state: string) => {
    AppState.currentState = state;
    tell(AppState, 'change', state);
  };
  return {
    comeToFront: () => become('active'),
    goToBackground: () => become('background'),
    followLink: (url: string) => tell(Linking, 'url', {url}),
    pressBack: () => DeviceEventEmitter.emit('hardwareBackPress'),
    raiseKeyboard: (height: number) =>
      DeviceEventEmitter.emit('keyboardDidShow', {
        endCoordinates: {height, screenY: 500},
      }),
  };
}
