import {memberApi} from '../../contract/members.ts';
import {eventually} from '../support/eventually.ts';
import {withBackend} from './support/backend';
import {mountHook} from './support/hooks';
import {gate, launch, storedText} from './support/phone';

const backend = withBackend();
const directory = /GET \/api\/directory/;
const useDirectory = api => api.useRead(memberApi.directory, {});
const names = frame => frame.data?.items.map(each => each.display_name) ?? [];
const shows = (hook, name: string) =>
  eventually(() => expect(names(hook.now())).toContain(name));

test('what was seen once is in the first frame of an offline launch', async () => {
  const {app} = await backend.signedIn();
  const first = mountHook(app, useDirectory);
  expect(first.frames[0].loading).toBe(true);
  await shows(first, 'Name in A');
  app.kill();
  backend.standIn.goOffline();

  const again = await launch(app.phone);
  const hook = mountHook(again, useDirectory);
  await eventually(() => expect(again.isOnline()).toBe(false));
  for (const frame of hook.frames) {
    expect(names(frame)).toContain('Name in A');
    expect(frame).toMatchObject({loading: false, error: undefined});
  }
});

test('a launch asks once, though the socket connects after the screen has opened', async () => {
  const {app, a} = await backend.signedIn();
  app.kill();
  backend.standIn.reset();
  // However slow this machine, the wait for the socket does not run out.
  const later = global.setTimeout;
  const patient = jest
    .spyOn(global, 'setTimeout')
    .mockImplementation((run, ms) => later(run, ms === 1000 ? 60_000 : ms));
  const again = await launch(app.phone);
  patient.mockRestore();
  const {isSocketOpen} = require('../../src/services/socket');
  const {whenFetched} = require('../../src/store/api');
  expect(isSocketOpen(a.id)).toBe(false);

  mountHook(again, useDirectory);
  await eventually(() =>
    expect(backend.standIn.seen(directory)).not.toEqual([]),
  );
  await again.dispatch(whenFetched());
  expect(isSocketOpen(a.id)).toBe(true);
  // Fetches at once whatever the connection has outdated.
  require('../../src/store/api/freshness').announceOwnChange([], {});
  await again.dispatch(whenFetched());
  expect(backend.standIn.seen(directory)).toHaveLength(1);
});

test('with nothing to show it reports the failure, and recovers on reconnect', async () => {
  const {app} = await backend.signedIn();
  backend.standIn.goOffline();
  const hook = mountHook(app, useDirectory);
  await eventually(() => expect(hook.now().error?.kind).toBe('offline'));
  backend.standIn.reset();
  await shows(hook, 'Name in A');
});

test('a switch shows nothing of the other organisation, even from a late reply', async () => {
  const {app, a, b} = await backend.signedIn();
  const {useAppSelector} = require('../../src/store');
  const hook = mountHook(app, api => ({
    ...useDirectory(api),
    orgId: useAppSelector(app.session.selectOrgId),
  }));
  await shows(hook, 'Name in A');
  const slow = gate();
  backend.standIn.set(directory, slow);
  const late = hook.now().refresh();
  await slow.reached;

  app.dispatch(app.session.chooseOrganisation(b.id));
  await shows(hook, 'Name in B');
  slow.open();
  await late;
  for (const frame of hook.frames) {
    expect(names(frame)).not.toContain(
      frame.orgId === a.id ? 'Name in B' : 'Name in A',
    );
  }
  app.kill();
  backend.standIn.goOffline();
  const offline = mountHook(await launch(app.phone), useDirectory);
  expect(names(offline.frames[0])).toContain('Name in B');
});

test("a colleague's change arrives, even if it happens during a fetch", async () => {
  const {app, a, inA} = await backend.signedIn();
  const slow = gate();
  backend.standIn.set(directory, slow);
  const hook = mountHook(app, useDirectory);
  await slow.reached;
  const heard = new Promise(resolve =>
    require('../../src/services/socket').onSocket('changed', resolve),
  );
  await a.admin.call(memberApi.update, {id: inA.id, display_name: 'Renamed'});
  await heard;
  slow.open();
  await shows(hook, 'Renamed');
});

test('a burst causes one fetch, and a covered screen waits until it is back', async () => {
  const {app} = await backend.signedIn();
  const listeners = {};
  const navigation = {
    isFocused: () => true,
    addListener: (event, listener) => {
      listeners[event] = listener;
    },
  };
  const front = mountHook(app, useDirectory);
  const covered = mountHook(
    app,
    api => api.useRead(memberApi.addressBook, {}),
    navigation,
  );
  await Promise.all([front.now().refresh(), covered.now().refresh()]);
  await eventually(() => expect(covered.now().refreshing).toBe(false));
  listeners.blur();
  const {data, fetchedAt} = front.now();
  const renders = covered.frames.length;
  backend.standIn.reset();

  const {announceChange} = require('../../src/store/api/freshness');
  for (let count = 0; count < 20; count++) {
    announceChange({topics: ['members']});
  }
  await eventually(() =>
    expect(front.now().fetchedAt).toBeGreaterThan(fetchedAt),
  );
  expect(front.now().data).toBe(data);
  expect(backend.standIn.seen(/directory|members\b/)).toHaveLength(1);
  expect(covered.frames).toHaveLength(renders);
  listeners.focus();
  await eventually(() =>
    expect(backend.standIn.seen(/\/members\b/)).toHaveLength(1),
  );
});

test('a list grows by pages and keeps its length through a refetch', async () => {
  const {app, a} = await backend.signedIn();
  await a.join();
  const hook = mountHook(app, api =>
    api.useReadPages(memberApi.addressBook, {limit: 1}),
  );
  await eventually(() => expect(hook.now().items).toHaveLength(1));
  hook.now().loadMore();
  await eventually(() => expect(hook.now().items).toHaveLength(2));
  await hook.now().refresh();
  await eventually(() =>
    expect(hook.now()).toMatchObject({refreshing: false, loadingMore: false}),
  );
  expect(hook.now().items).toHaveLength(2);
  hook.now().loadMore();
  await eventually(() => expect(hook.now().hasMore).toBe(false));
  expect(new Set(names(hook.now())).size).toBe(3);
});

test('a covered list that goes out of date keeps its rows, and its length when it returns', async () => {
  const {app, a, inA} = await backend.signedIn();
  await a.join();
  const listeners = {};
  const list = mountHook(
    app,
    api => api.useReadPages(memberApi.addressBook, {limit: 1}),
    {
      isFocused: () => true,
      addListener: (event, listener) => void (listeners[event] = listener),
    },
  );
  const front = mountHook(app, useDirectory);
  await eventually(() => expect(list.now().items).toHaveLength(1));
  for (const length of [2, 3]) {
    list.now().loadMore();
    await eventually(() => {
      expect(list.now().items).toHaveLength(length);
      expect(list.now().loadingMore).toBe(false);
    });
  }
  const from = list.frames.length;
  listeners.blur();
  await a.admin.call(memberApi.update, {id: inA.id, display_name: 'Renamed'});
  await shows(front, 'Renamed');
  expect(names(list.now())).not.toContain('Renamed');

  listeners.focus();
  await shows(list, 'Renamed');
  const lengths = list.frames.slice(from).map(frame => frame.items.length);
  expect([...new Set(lengths)]).toEqual([3]);
});

test('what changed in an organisation while another was active shows on return', async () => {
  const {app, a, b, inA} = await backend.signedIn();
  const hook = mountHook(app, useDirectory);
  await shows(hook, 'Name in A');
  app.dispatch(app.session.chooseOrganisation(b.id));
  await shows(hook, 'Name in B');
  await a.admin.call(memberApi.update, {id: inA.id, display_name: 'Renamed'});
  app.dispatch(app.session.chooseOrganisation(a.id));
  await shows(hook, 'Renamed');
});

test('a confidential reply is never stored, and a forbidden one is withdrawn', async () => {
  const {app, a, inA} = await backend.signedIn();
  await a.admin.call(memberApi.update, {
    id: inA.id,
    roles: ['admin'],
    staff_no: 'S-4711',
  });
  const hook = mountHook(app, api => api.useRead(memberApi.list, {}));
  await shows(hook, 'Name in A');
  expect(storedText(app.phone)).not.toContain('S-4711');

  await a.admin.call(memberApi.update, {id: inA.id, roles: ['employee']});
  await eventually(() => expect(hook.now().error?.kind).toBe('forbidden'));
  expect(hook.now().data).toBeUndefined();
});

test('the cache drops its oldest replies, through restarts too', async () => {
  const {app, a} = await backend.signedIn();
  const fill = (from: number, to: number) => {
    const cache = require('../../src/store/api/reads.cache');
    for (let n = from; n < to; n++) {
      cache.saveSnapshot(a.id, `/${n}`, {
        fetchedAt: 1e12 + n,
        data: 'x'.repeat(99_000),
      });
    }
    return n => cache.readSnapshot(a.id, `/${n}`) !== undefined;
  };
  fill(0, 10);
  app.kill();
  await launch(app.phone);
  expect([0, 4, 5, 14].map(fill(10, 15))).toEqual([false, false, true, true]);
});

test('a write sent again after a lost reply is applied once, and shows', async () => {
  const {app, a, inA} = await backend.signedIn();
  await a.admin.call(memberApi.update, {id: inA.id, roles: ['admin']});
  const list = mountHook(app, useDirectory);
  const [send] = mountHook(app, api => api.useWrite(memberApi.create)).now();
  const input = {login: 'newcomer', display_name: 'Newcomer'};
  backend.standIn.set(/POST/, 'lost-reply');
  await expect(send(input)).rejects.toMatchObject({kind: 'offline'});
  await expect(send(input)).resolves.toMatchObject(input);
  await shows(list, 'Newcomer');
  await expect(send(input)).rejects.toMatchObject({status: 409});
});

describe('a table', () => {
  const rows = Array.from({length: 5000}, (_, n) => ({
    id: `${n}`,
    title: `Row ${n}`,
  }));
  const notesTable = () =>
    require('../../src/store/tables').defineTable('notes');
  const notesIn = app =>
    app
      .select(notesTable().select)
      .values()
      .sort((a, b) => a.id - b.id);

  test('writes one row for one edit among thousands, and survives a restart', async () => {
    const {app, a, b} = await backend.signedIn();
    const notes = notesTable();
    app.dispatch(notes.put(a.id, rows));
    const before = app.select(notes.select);
    const {values} = [...app.phone.files.values()].find(
      file => file.values.size > 5000,
    )!;
    const writes = jest.spyOn(values, 'set');
    const edited = rows.map(row => ({
      ...row,
      ...(row.id === '7' && {title: 'Edited'}),
    }));
    app.dispatch(notes.put(a.id, edited));
    expect(writes).toHaveBeenCalledTimes(1);
    expect(app.select(notes.select).get('8')).toBe(before.get('8'));

    app.kill();
    const again = await launch(app.phone);
    expect(notesIn(again)).toEqual(edited);
    again.dispatch(again.session.chooseOrganisation(b.id));
    expect(notesIn(again)).toEqual([]);
  });

  test('drops what a load covers and omits, but nothing newer than the load', async () => {
    const {app, a} = await backend.signedIn();
    const notes = notesTable();
    app.dispatch(notes.put(a.id, rows.slice(0, 3)));
    await app.dispatch(
      notes.load(a.id, async () => {
        app.dispatch(notes.put(a.id, [{id: '0', title: 'Newer'}, rows[3]]));
        return {rows: [rows[0]], covers: row => row.id !== '2'};
      }),
    );
    expect(notesIn(app)).toEqual([{id: '0', title: 'Newer'}, rows[2], rows[3]]);
  });

  test('keeps a late load out of the organisation switched to', async () => {
    const {app, a, b} = await backend.signedIn();
    const notes = notesTable();
    await app.dispatch(
      notes.load(a.id, async () => {
        app.dispatch(app.session.chooseOrganisation(b.id));
        return {rows: [rows[0]]};
      }),
    );
    expect(notesIn(app)).toEqual([]);
    app.dispatch(app.session.chooseOrganisation(a.id));
    expect(notesIn(app)).toEqual([rows[0]]);
  });
});
