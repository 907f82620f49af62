import {accountApi} from '../../contract/accounts.ts';
import {memberApi} from '../../contract/members.ts';
import {eventually} from '../support/eventually.ts';
import {withBackend} from './support/backend';
import {launch, storedText, submitSignIn} from './support/phone';

const backend = withBackend();
const sessionKey = 'hrtaskapproval.session';

describe('the server address', () => {
  test('is asked for once, and a pasted link will do', async () => {
    const app = await launch();
    expect(app.stage()).toBe('needs-server');
    const pasted = ` ${backend.standIn.url.toUpperCase()}/tasks?x=1 `;
    await app.dispatch(app.session.setServerAddress(pasted));
    app.kill();

    const again = await launch(app.phone);
    expect(again.stage()).toBe('signed-out');
    expect(again.store.getState().session.serverAddress).toBe(
      backend.standIn.url,
    );
  });

  test('must be an address at which our server answers', async () => {
    const app = await launch();
    const set = typed => app.dispatch(app.session.setServerAddress(typed));
    await expect(set('two words')).rejects.toMatchObject({code: 'bad_address'});
    backend.standIn.set(/health/, {page: 200});
    await expect(set(backend.standIn.url)).rejects.toMatchObject({
      code: 'no_server',
    });
    expect(app.stage()).toBe('needs-server');
  });

  test('must be HTTPS in a release build', async () => {
    const app = await launch();
    Object.assign(global, {__DEV__: false});
    const outcome = app.dispatch(
      app.session.setServerAddress(backend.standIn.url),
    );
    Object.assign(global, {__DEV__: true});
    await expect(outcome).rejects.toMatchObject({code: 'needs_https'});
    expect(backend.standIn.seen(/./)).toEqual([]);
  });
});

describe('signing in', () => {
  test('a member of two organisations picks one; a member of one does not', async () => {
    const person = await backend.person();
    const app = await launch();
    await app.signIn(backend.standIn.url, person);
    expect(app.stage()).toBe('choosing');
    expect(app.openAuth.mock.calls[0][2].ephemeralWebSession).toBe(true);

    await app.dispatch(app.session.signOut());
    const {login} = await person.b.join();
    await app.signIn(backend.standIn.url, {...person, login});
    expect(app.select(app.session.selectMembership).org_name).toBe('Org B');
  });

  test('giving up is no error, and an answer to another attempt is refused', async () => {
    const person = await backend.person();
    const app = await launch();
    await app.dispatch(app.session.setServerAddress(backend.standIn.url));
    app.openAuth.mockResolvedValueOnce({type: 'cancel'});
    await app.dispatch(app.session.signIn());
    expect(app.store.getState().session.problem).toBeUndefined();

    app.openAuth.mockImplementationOnce(async url => ({
      type: 'success',
      url: (await submitSignIn(url, person)).replace('state=', 'state=x'),
    }));
    await app.dispatch(app.session.signIn());
    expect(app.stage()).toBe('signed-out');
    expect(app.store.getState().session.problem).toMatch(/Giriş tamamlanamadı/);
    expect(backend.standIn.seen(/auth\/session/)).toEqual([]);
  });

  test('tokens are encrypted with a key that only the keychain holds', async () => {
    const {phone} = (await backend.signedIn()).app;
    const {password, options} = phone.keychain.get(sessionKey)!;
    const holders = [...phone.files.values()].filter(file =>
      [...file.values.values()].join().includes('refresh_token'),
    );
    expect(holders.map(file => file.config)).toMatchObject([
      {encryptionKey: password, encryptionType: 'AES-256'},
    ]);
    expect(password).toHaveLength(32);
    expect(options).toMatchObject({
      accessible: 'after first unlock',
      storage: 'aes-gcm',
    });
    expect(storedText(phone)).not.toContain(password);
  });
});

describe('a later launch', () => {
  test('opens the last organisation with no network', async () => {
    const {app, b} = await backend.signedIn();
    app.dispatch(app.session.chooseOrganisation(b.id));
    app.kill();
    backend.standIn.goOffline();

    const again = await launch(app.phone);
    await eventually(() => expect(again.isOnline()).toBe(false));
    expect(again.select(again.session.selectMembership).org_name).toBe('Org B');
    backend.standIn.reset();
    await eventually(() => expect(again.isOnline()).toBe(true));
  });

  test('waits for a locked keychain', async () => {
    const {app} = await backend.signedIn();
    app.kill();
    app.phone.keychainErrors.push(
      ...Array(20).fill('User interaction is not allowed.'),
    );
    const timers = jest
      .spyOn(global, 'setTimeout')
      .mockImplementation((run, ms) => ms === 1000 && setImmediate(run));
    const again = await launch(app.phone);
    timers.mockRestore();
    expect(app.phone.keychainErrors).toEqual([]);
    expect(again.stage()).toBe('ready');
  });

  test('deletes the file that a sign-out emptied', async () => {
    const {app} = await backend.signedIn();
    const sessionFiles = () =>
      [...app.phone.files].filter(([id]) => id.startsWith('session-'));
    await app.dispatch(app.session.signOut());
    expect(sessionFiles().map(([, file]) => file.values.size)).toEqual([0]);
    app.kill();
    await launch(app.phone);
    expect(sessionFiles()).toEqual([]);
  });

  test('after a reinstall clears the keychain', async () => {
    const {app} = await backend.signedIn();
    app.kill();
    app.phone.files.clear();
    expect((await launch(app.phone)).stage()).toBe('needs-server');
    expect(app.phone.keychain.has(sessionKey)).toBe(false);
  });

  test('from a backup, which has no keys, starts signed out', async () => {
    const {app} = await backend.signedIn();
    app.kill();
    app.phone.keychain.clear();
    expect((await launch(app.phone)).stage()).toBe('signed-out');
    expect(storedText(app.phone)).not.toContain('refresh_token');
  });
});

describe('the end of access', () => {
  test('signing out ends the session on the server and leaves nothing', async () => {
    const {app, inA} = await backend.signedIn();
    await app.dispatch(app.session.signOut());
    const {items} = await inA.call(accountApi.sessions, {});
    expect(items.map(each => each.device_name)).not.toContain('iPhone');
    expect(app.stage()).toBe('signed-out');
    expect(storedText(app.phone)).not.toMatch(/token|Org A/);
    expect(app.phone.keychain.has(sessionKey)).toBe(false);
  });

  test('a session revoked elsewhere returns to sign-in unprompted', async () => {
    const {app, inA} = await backend.signedIn();
    const {items} = await inA.call(accountApi.sessions, {});
    const {id} = items.find(each => each.device_name === 'iPhone')!;
    await inA.call(accountApi.revokeSession, {id});
    await eventually(() => expect(app.stage()).toBe('signed-out'));
    expect(app.store.getState().session.problem).toMatch(/sona erdi/);
  });

  test('an ended membership is left, and its data wiped', async () => {
    const {app, a, inA} = await backend.signedIn();
    const notes = require('../../src/store/tables').defineTable('notes');
    app.dispatch(notes.put(a.id, [{id: '1', text: 'Only for A'}]));
    expect(storedText(app.phone)).toContain('Only for A');

    await a.admin.call(memberApi.update, {id: inA.id, active: false});
    await eventually(() => expect(app.stage()).toBe('choosing'));
    app.dispatch(notes.put(a.id, [{id: '2', text: 'Only for A, and late'}]));
    expect(storedText(app.phone)).not.toContain('Only for A');
    expect(app.select(notes.select).size).toBe(0);
  });
});
