import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {taskApi} from '../../contract/tasks.ts';
import {eventually} from '../support/eventually.ts';
import {sidewaysPhoto} from '../support/pictures.ts';
import {withBackend} from './support/backend';
import {createPhone, storedText} from './support/phone';
import {fsModule, wipeDisk} from './support/phone-disk';
import {launchWithScreens, shownScreen} from './support/whole-app';

const backend = withBackend();
afterAll(wipeDisk);

// One test launches the whole app three times.
jest.setTimeout(240_000);

const android = {platform: 'android'};

async function signedIn(options = {}) {
  const person = await backend.person();
  const app = await launchWithScreens(createPhone(), options);
  await app.signIn(backend.standIn.url, person);
  app.dispatch(app.session.chooseOrganisation(person.a.id));
  await eventually(() => expect(shownScreen()).toBe('Home'));
  return {...person, app};
}

const open = (...destination) =>
  require('../../src/navigation/go').go.to(...destination);

/** The picker makes an empty file, the camera fills it, and Android kills the app. */
async function killDuringCamera(app, button: string, photo: Buffer | string) {
  const {CachesDirectoryPath} = fsModule;
  const launchCamera = jest.fn(() => {
    mkdirSync(CachesDirectoryPath, {recursive: true});
    writeFileSync(
      join(CachesDirectoryPath, 'rn_image_picker_lib_temp_1.jpg'),
      photo,
    );
    return new Promise(() => undefined);
  });
  require('react-native-image-picker').launchCamera = launchCamera;
  await app.press(button);
  await eventually(() => expect(launchCamera).toHaveBeenCalled());
  await app.act(app.goToBackground);
  app.kill();
  return launchWithScreens(app.phone, android);
}

test('killed behind the camera, twice, the app reopens the entry with its text and both photos', async () => {
  const {inA, app} = await signedIn(android);
  const {id} = await inA.call(taskApi.create, {title: 'Fix the leak'});
  open('TaskDetail', {id});
  await app.press('Log work');
  app.fireEvent.press(await app.screen.findByRole('radio', {name: '45 min'}));
  const photo = await sidewaysPhoto();
  const photos = (of, count) =>
    eventually(() =>
      expect(
        of.screen.queryAllByRole('button', {name: /^Remove.*jpg/}),
      ).toHaveLength(count),
    );
  const second = await killDuringCamera(app, 'Take a photo', photo);
  await photos(second, 1);
  const third = await killDuringCamera(second, 'Take a photo', photo);
  await photos(third, 2);
  await third.press('Save');
  await eventually(async () => {
    const {items} = await inA.call(taskLogApi.activities, {task_id: id});
    expect(items.map(each => [each.minutes, each.attachments.length])).toEqual([
      [45, 2],
    ]);
  });
  expect(storedText(third.phone)).not.toContain('draft/');
});

test('a form comes back after a kill, and says so when the photo did not', async () => {
  const {app} = await signedIn(android);
  open('TaskForm');
  app.fireEvent.changeText(
    await app.screen.findByLabelText('Title'),
    'Half a thought',
  );
  const again = await killDuringCamera(app, 'Camera', '');
  await again.screen.findByDisplayValue('Half a thought');
  await again.screen.findByText(/no photo was kept/);
  await again.press('Back');
  await again.press('Discard');
  await eventually(() =>
    expect(storedText(again.phone)).not.toContain('Half a thought'),
  );
});

test('Android offers its service after the permission, and reminds of my open tasks by itself', async () => {
  const {inA, app} = await signedIn({...android, firstAlerts: true});
  await app.press('Turn on');
  await eventually(() => expect(app.tray.shown.has('connection')).toBe(true));

  const due_at = '2099-03-02T14:00:00.000Z';
  const {id} = await inA.call(taskApi.create, {
    title: 'Check the boiler',
    due_at,
  });
  await inA.call(taskApi.create, {title: 'No date'});
  const reminders = () => [...app.tray.scheduled.values()];
  await eventually(() =>
    expect(reminders()).toMatchObject([
      {
        notification: {title: 'Check the boiler', body: 'Due at 17:00'},
        trigger: {timestamp: Date.parse('2099-03-02T13:00:00Z')},
      },
    ]),
  );
  await inA.call(taskApi.update, {id, status: 'done'});
  await eventually(() => expect(reminders()).toEqual([]));
});

test('on iOS the page scrolls a multi-line field clear of the keyboard', async () => {
  const {app} = await signedIn();
  open('OvertimeForm');
  await app.screen.findByLabelText('Reason');
  const {KeyboardAvoidingView, ScrollView, TextInput} = require('react-native');
  const frame = app.screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
  const page = frame.findByType(ScrollView);
  TextInput.State.currentlyFocusedInput = () => ({
    measureLayout: (_within, measured) => measured(0, 500, 300, 104),
  });
  page.props.onLayout({nativeEvent: {layout: {height: 400}}});
  expect(page.instance.scrollTo).toHaveBeenLastCalledWith({y: 220});
});

test('a queued attachment is shared from the cache, and stays queued', async () => {
  await launchWithScreens(createPhone(), android);
  const {adoptFile, localFiles} = require('../../src/services/local-file');
  const path = join(fsModule.CachesDirectoryPath, 'picked');
  mkdirSync(fsModule.CachesDirectoryPath, {recursive: true});
  writeFileSync(path, 'Readings');
  const queued = await localFiles.keep(
    await adoptFile(path, {name: 'ölçüm.txt', mime: 'text/plain'}),
  );
  const share = (require('react-native-share').open = jest.fn());
  await require('../../src/services/share-file').fileSharing.share(queued);
  const shared = fileURLToPath(share.mock.calls[0][0].url);
  expect(shared.startsWith(fsModule.CachesDirectoryPath)).toBe(true);
  for (const file of [
    shared,
    fileURLToPath((await localFiles.display(queued)).uri),
  ]) {
    expect(await fsModule.readFile(file)).toBe('Readings');
  }
});

test.each([
  [
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    'untrusted_certificate',
  ],
  ['Bu sunucunun sertifikası geçersiz.', 'untrusted_certificate'],
  ['Failed to connect to /10.0.0.1:443', 'no_server'],
])('the system’s words “%s” are told as %s', async (response, code) => {
  jest.resetModules();
  const axios = require('axios');
  axios.defaults.adapter = () =>
    Promise.reject(
      new axios.AxiosError('Network Error', 'ERR_NETWORK', undefined, {
        response,
      }),
    );
  const {checkServer} = require('../../src/services/server-check');
  await expect(checkServer(backend.standIn.url)).rejects.toMatchObject({code});
});
