import {attachmentApi, maxAttachmentBytes} from '../../contract/attachments.ts';
import {taskApi} from '../../contract/tasks.ts';
import {eventually} from '../support/eventually.ts';
import {sidewaysPhoto} from '../support/pictures.ts';
import {withBackend} from './support/backend';
import {gate} from './support/phone';
import {receiveShare, wipeDisk} from './support/phone-disk';
import {launchWithScreens} from './support/whole-app';

const backend = withBackend();
afterAll(wipeDisk);

async function signIn(app, person) {
  await app.signIn(backend.standIn.url, person);
  app.dispatch(app.session.chooseOrganisation(person.a.id));
}

async function signedIn() {
  const person = await backend.person();
  const app = await launchWithScreens();
  await signIn(app, person);
  await app.screen.findAllByRole('button', {name: 'Help'});
  return {app, client: person.inA};
}

async function tasksOnServer(client) {
  const {items} = await client.call(taskApi.list, {});
  return Promise.all(
    items.map(async ({id, title, description}) => {
      const files = await client.call(attachmentApi.list, {
        owner_type: 'task',
        owner_id: id,
      });
      return {title, description, files: files.items.map(file => file.name)};
    }),
  );
}

const photo = async () => ({
  name: 'Arıza.jpg',
  mime: 'image/jpeg',
  content: await sidewaysPhoto(),
});

test('acceptance 7: a shared photo opens Quick task with the photo attached, and its upload shows progress', async () => {
  const {app, client} = await signedIn();
  const upload = gate();
  backend.standIn.set(/POST \/api\/attachments/, upload);

  receiveShare({files: [await photo()]});
  app.comeToFront();
  await app.screen.findByRole('button', {name: 'Remove: Arıza.jpg'});
  expect(app.screen.getByText('Quick task')).toBeTruthy();
  await app.press('Add task');

  await app.screen.findByText(/Uploading \d+%/);
  expect(app.screen.getByRole('progressbar', {name: 'Arıza.jpg'})).toBeTruthy();
  upload.open();
  await app.screen.findByRole('button', {name: 'Actions: Arıza.jpg'});
  expect(await tasksOnServer(client)).toEqual([
    {title: 'Arıza.jpg', description: '', files: ['Arıza.jpg']},
  ]);
});

test('a link shared before signing in opens after it', async () => {
  const person = await backend.person();
  const text = 'Order this valve\nhttps://shop.example/valve';
  receiveShare({text});
  const app = await launchWithScreens();
  await signIn(app, person);

  await app.screen.findByDisplayValue('Order this valve');
  await app.press('Add task');
  await eventually(async () =>
    expect(await tasksOnServer(person.inA)).toEqual([
      {title: 'Order this valve', description: text, files: []},
    ]),
  );
});

test('a share that starts the app opens too, and a file over 25 MB is refused before any upload', async () => {
  const {app: earlier, client} = await signedIn();
  earlier.kill();
  const film = {
    name: 'film.mp4',
    mime: 'video/mp4',
    content: Buffer.alloc(maxAttachmentBytes + 1),
  };
  receiveShare({files: [film, await photo()]});

  const app = await launchWithScreens(earlier.phone);
  await app.screen.findByText(
    'film.mp4 was not added: it is larger than 25 MB.',
  );
  await app.press('Add task');
  await app.screen.findByRole('button', {name: 'Actions: Arıza.jpg'});
  expect((await tasksOnServer(client))[0].files).toEqual(['Arıza.jpg']);
  expect(backend.standIn.seen(/POST \/api\/attachments/)).toHaveLength(1);
});
