import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {taskApi} from '../../contract/tasks.ts';
import {eventually} from '../support/eventually.ts';
import {sidewaysPhoto} from '../support/pictures.ts';
import {withBackend} from './support/backend';
import {storedText} from './support/phone';
import {fsModule, wipeDisk} from './support/phone-disk';
import {launchWithScreens} from './support/whole-app';

const backend = withBackend();
afterAll(wipeDisk);

async function readyTheCamera() {
  const path = join(fsModule.CachesDirectoryPath, 'camera', 'shot.jpg');
  mkdirSync(join(path, '..'), {recursive: true});
  writeFileSync(path, await sidewaysPhoto());
  const shot = {
    uri: pathToFileURL(path).href,
    fileName: 'shot.jpg',
    type: 'image/jpeg',
  };
  require('react-native-image-picker').launchCamera = async () => ({
    assets: [shot],
  });
}

test('a phone killed with no signal still delivers the photo, the time and the closed task, once', async () => {
  const person = await backend.person();
  const {id} = await person.inA.call(taskApi.create, {title: 'Fix the leak'});
  const app = await launchWithScreens();
  await app.signIn(backend.standIn.url, person);
  app.dispatch(app.session.chooseOrganisation(person.a.id));
  await eventually(() =>
    expect(storedText(app.phone)).toContain(`task-records/${id}`),
  );
  backend.standIn.goOffline();
  await readyTheCamera();

  require('../../src/navigation/go').go.to('Tasks', {view: 'kanban'});
  await app.screen.findByRole('button', {name: 'Move: Fix the leak'});
  await app.press(/^Fix the leak/);
  await app.press('Take a photo');
  app.fireEvent.press(await app.screen.findByRole('radio', {name: '45 min'}));
  await app.press('Save');
  await app.press('Finish');
  await app.screen.findByText(/3 changes will be sent/);
  app.kill();

  backend.standIn.reset();
  backend.standIn.set(/^POST .*activities/, 'lost-reply');
  backend.standIn.set(/^POST \/api\/attachments/, 'lost-reply');
  await launchWithScreens(app.phone);
  await eventually(async () =>
    expect(await person.inA.call(taskApi.get, {id})).toMatchObject({
      status: 'done',
      total_minutes: 45,
    }),
  );
  const {items} = await person.inA.call(taskLogApi.activities, {task_id: id});
  expect(items.map(each => each.attachments.length)).toEqual([1]);
});

test('on a phone, the second half of a double tap is taken from the controls', async () => {
  const person = await backend.person();
  await person.inA.call(taskApi.create, {title: 'Pump'});
  const app = await launchWithScreens();
  await app.signIn(backend.standIn.url, person);
  app.dispatch(app.session.chooseOrganisation(person.a.id));
  app.fireEvent.press(await app.screen.findByLabelText('Tasks'));
  const circle = await app.screen.findByRole('button', {name: 'Finish: Pump'});
  const touch = (timestamp: number, pageY: number) => ({
    nativeEvent: {timestamp, pageX: 40, pageY},
  });
  // React Native asks each view above the touched one whether it takes the touch.
  const captures: ((event: object) => boolean)[] = [];
  for (let view = circle; view; view = view.parent) {
    if (
      view.type === 'View' &&
      view.props.onStartShouldSetResponderCapture &&
      view.props.style === require('../../src/styles').layout.fill
    ) {
      captures.push(view.props.onStartShouldSetResponderCapture);
    }
  }
  const isTaken = (event: object) => captures.some(capture => capture(event));
  expect(isTaken(touch(1000, 200))).toBe(false);
  app.fireEvent.press(circle, touch(1000, 200));
  expect(isTaken(touch(1100, 203))).toBe(true);
  expect(isTaken(touch(1300, 197))).toBe(true);
  expect(isTaken(touch(1100, 244))).toBe(false);
  expect(isTaken(touch(1500, 200))).toBe(false);
});
