import {memberApi} from '../../contract/members.ts';
import {organisationApi} from '../../contract/organisations.ts';
import {eventually} from '../support/eventually.ts';
import {withBackend} from './support/backend';
import {gate} from './support/phone';

const backend = withBackend();
const directory = /GET \/api\/directory/;
const refresh = /auth\/refresh/;

async function start() {
  const context = await backend.signedIn();
  const read = (options = {}) =>
    context.app.api.call(
      memberApi.directory,
      {},
      {orgId: context.a.id, ...options},
    );
  return {...context, read, standIn: backend.standIn};
}

test('requests that meet a 401 together share one refresh', async () => {
  const {read, standIn} = await start();
  const slow = gate();
  standIn.set(directory, 'unauthorised', 3);
  standIn.set(refresh, slow);
  const replies = Promise.all([read(), read(), read()]);
  await eventually(() => expect(standIn.seen(directory)).toHaveLength(3));
  slow.open();
  expect((await replies).map(reply => reply.items.length)).toEqual([2, 2, 2]);
  expect(standIn.seen(refresh)).toHaveLength(1);
});

test.each([
  ['unreachable', 'offline'],
  ['lost-reply', 'offline'],
  [{page: 401}, 'offline'],
  [{error: 500}, 'failed'],
] as const)('a refresh that meets %j can be repeated', async (fault, kind) => {
  const {app, read, standIn} = await start();
  standIn.set(directory, 'unauthorised', 2);
  standIn.set(refresh, fault);
  await expect(read()).rejects.toMatchObject({kind});
  expect(app.stage()).toBe('ready');
  expect((await read()).items).toHaveLength(2);
});

test('a refused refresh ends the session', async () => {
  const {app, read, standIn} = await start();
  standIn.set(/directory|refresh/, 'unauthorised', 2);
  await expect(read()).rejects.toMatchObject({kind: 'signed-out'});
  expect(app.stage()).toBe('signed-out');
});

test.each([200, 403, 502, 503, 504])(
  "someone else's page with status %i means offline",
  async page => {
    const {app, read, standIn} = await start();
    standIn.set(/./, {page}, Infinity);
    await expect(read()).rejects.toMatchObject({kind: 'offline'});
    expect([app.isOnline(), app.stage()]).toEqual([false, 'ready']);
  },
);

test('silence means offline, and cancelling does not', async () => {
  const {app, read, standIn} = await start();
  const [first, second] = [gate(), gate()];
  standIn.set(directory, first);
  standIn.set(directory, second);
  const request = new AbortController();
  const cancelled = read({signal: request.signal});
  await first.reached;
  request.abort();
  await expect(cancelled).rejects.toMatchObject({kind: 'cancelled'});
  expect(app.isOnline()).toBe(true);
  await expect(read({timeoutMs: 1})).rejects.toMatchObject({kind: 'offline'});
});

test('a 403 changes nothing', async () => {
  const {app, a} = await start();
  await expect(
    app.api.call(organisationApi.create, {name: 'Mine'}, {orgId: a.id}),
  ).rejects.toMatchObject({kind: 'forbidden', status: 403});
  expect([app.isOnline(), app.stage()]).toEqual([true, 'ready']);
});

test("409 and 422 carry the server's words, in the language on screen", async () => {
  const {app, a, inA} = await start();
  await a.admin.call(memberApi.update, {id: inA.id, roles: ['admin']});
  const create = input => app.api.call(memberApi.create, input, {orgId: a.id});
  await expect(create({login: 'someone'})).rejects.toMatchObject({
    kind: 'refused',
    status: 422,
    fields: {display_name: 'Bu alan zorunlu.'},
  });
  await require('i18next').init({lng: 'en'});
  await expect(create({login: 'someone'})).rejects.toMatchObject({
    fields: {display_name: 'This is required.'},
  });
  await expect(
    create({login: inA.login, display_name: 'Twin'}),
  ).rejects.toMatchObject({
    kind: 'refused',
    status: 409,
  });
});

test('a reply that outlives its session reaches nobody, not even the next user', async () => {
  const {app, a, person, read, standIn} = await start();
  const slow = gate();
  standIn.set(directory, slow);
  const late = read();
  await slow.reached;
  await app.dispatch(app.session.signOut());
  await app.signIn(standIn.url, {...person, login: (await a.join()).login});
  slow.open();
  await expect(late).rejects.toMatchObject({kind: 'signed-out'});
  expect(app.stage()).toBe('ready');
});
