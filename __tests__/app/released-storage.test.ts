import {memberApi} from '../../contract/members.ts';
import {eventually} from '../support/eventually.ts';
import first from './fixtures/phone-d899a55.json';
import second from './fixtures/phone-a594fed.json';
import {withBackend} from './support/backend';
import {mountHook} from './support/hooks';
import {createPhone, launch, storedText} from './support/phone';

const backend = withBackend();

/** A phone with what a released app wrote, for a fictional person, with no signal. */
function phoneWith({files, keychain}) {
  const phone = createPhone();
  for (const [id, {config, values}] of files) {
    phone.files.set(id, {config, values: new Map(Object.entries(values))});
  }
  keychain.forEach(([service, secret]) => phone.keychain.set(service, secret));
  phone.files.get('device')!.values.set('server-address', backend.standIn.url);
  backend.standIn.goOffline();
  return phone;
}

describe.each([
  ['d899a55', first],
  ['a594fed', second],
])('what release %s stored', (_, stored) => {
  test('opens with its session, replies, tasks and unsent work', async () => {
    const app = await launch(phoneWith(stored));
    expect(app.select(app.session.selectMembership).org_name).toBe('Org A');
    require('../../src/locales');
    const tasks = require('../../src/store/tasks');
    const hook = mountHook(app, api => {
      const [task] = tasks.useTaskList([{scope: 'mine'}]).items;
      return {
        task,
        log: tasks.useTaskLog(task).entries.map(entry => entry.body),
        book: api.useReadPages(memberApi.addressBook, {limit: 1}).items,
        directory: api.useRead(memberApi.directory, {}).data.items,
      };
    });
    hook.unmount();
    const [shown] = hook.frames;
    expect(shown).toMatchObject({
      task: {title: 'Pump', status: 'in_progress', sync: 'pending'},
      log: ['Seal replaced', 'Seal checked'],
    });
    expect(shown.book).toHaveLength(2);
    expect(shown.directory).toContainEqual(
      expect.objectContaining({display_name: 'Name in A'}),
    );
  });

  test('goes at sign-out, except for the theme and the language', async () => {
    const app = await launch(phoneWith(stored));
    await app.dispatch(app.session.signOut());
    expect(storedText(app.phone)).not.toMatch(/token|Org A|Name in|Pump|Seal/);
    app.kill();
    expect((await launch(app.phone)).store.getState()).toMatchObject({
      preferences: {theme: 'dark', language: 'en'},
    });
  });
});

test('a theme chosen after the update replaces the earlier one', async () => {
  const app = await launch(phoneWith(second));
  const {
    themeChosen,
  } = require('../../src/store/preferences/preferences.reducer');
  app.dispatch(themeChosen('light'));
  await eventually(() => expect(storedText(app.phone)).toContain('light'));
  app.kill();
  expect((await launch(app.phone)).store.getState()).toMatchObject({
    preferences: {theme: 'light', language: 'en'},
  });
});
