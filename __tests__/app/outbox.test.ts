import {accountApi} from '../../contract/accounts.ts';
import {attachmentApi} from '../../contract/attachments.ts';
import {memberApi} from '../../contract/members.ts';
import {taskApi} from '../../contract/tasks.ts';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {eventually} from '../support/eventually.ts';
import {withBackend} from './support/backend';
import {gate, launch, storedText} from './support/phone';
import {drained, queueOn, tasksOnServer, unsentTexts} from './support/queue';

const backend = withBackend();
const uploads = /POST \/api\/attachments/;
const tooLong = 'x'.repeat(201);

async function start() {
  const context = await backend.signedIn();
  const tasks = require('../../src/store/tables').defineTable('tasks');
  return {
    ...context,
    tasks,
    queue: queueOn(context.app),
    standIn: backend.standIn,
  };
}

test('work done with no signal survives a kill and arrives once, in order', async () => {
  const {app, queue, inA, standIn} = await start();
  standIn.goOffline();
  const {record} = queue.create('Pump');
  queue.attach(record, 'fault.txt');
  queue.log(record, 'Seal replaced');
  queue.rename(record, 'Pump, repaired');
  app.kill();

  const again = await launch(app.phone);
  expect(unsentTexts(again)).toEqual([
    'Pump',
    'fault.txt',
    'Seal replaced',
    'Pump, repaired',
  ]);
  standIn.reset();
  await drained(again);
  expect(await tasksOnServer(inA)).toEqual({
    [record]: {
      title: 'Pump, repaired',
      log: ['Seal replaced'],
      files: ['fault.txt'],
    },
  });
  expect([
    ...new Set(standIn.seen(/^(POST|PATCH)/).map(each => each.line)),
  ]).toEqual([
    'POST /api/tasks',
    'POST /api/attachments',
    `POST /api/tasks/${record}/activities`,
    `PATCH /api/tasks/${record}`,
  ]);
  expect(app.phone.keptFiles.size).toBe(0);
});

test('a task is always on screen, either waiting or delivered', async () => {
  const {app, queue, tasks} = await start();
  const entry = queue.create('Pump');
  const copies = new Set();
  app.store.subscribe(() =>
    copies.add(unsentTexts(app).length + app.select(tasks.select).size),
  );
  expect(await app.outbox.whenDelivered(entry)).toMatchObject({
    id: entry.record,
    status: 'todo',
  });
  expect([...copies]).toEqual([1]);
});

test('a refetch that began before a delivery does not undo it', async () => {
  const {app, a, queue, tasks, standIn} = await start();
  const {id} = await app.outbox.whenDelivered(queue.create('Old'));
  const slow = gate();
  standIn.set(/GET \/api\/tasks/, slow);
  const askedAt = Date.now();
  const refetch = app.dispatch(
    tasks.load(a.id, async () => ({
      rows: (await app.api.call(taskApi.list, {}, {orgId: a.id})).items,
      covers: () => true,
    })),
  );
  await slow.reached;
  queue.rename(id, 'New');
  queue.create('Another');
  queue.log(id, 'Logged');
  await drained(app);
  slow.open();
  await refetch;

  expect(
    app
      .select(tasks.select)
      .values()
      .map(task => task.title)
      .sort(),
  ).toEqual(['Another', 'New']);
  const since = time =>
    app.select(app.outbox.selectDeliveredSince, taskLogApi.addActivity, time);
  expect(since(askedAt)).toMatchObject([{body: 'Logged'}]);
  expect(since(Date.now() + 1)).toEqual([]);
});

test.each([{error: 500}, {error: 429}, {page: 200}, 'lost-reply'] as const)(
  'an entry that meets %j is tried for as long as it takes',
  async fault => {
    const {app, queue, inA, standIn} = await start();
    standIn.set(/POST \/api\/tasks/, fault, 25);
    await app.outbox.whenDelivered(queue.create('Pump'));
    expect(standIn.seen(/POST \/api\/tasks/)).toHaveLength(26);
    expect(Object.keys(await tasksOnServer(inA))).toHaveLength(1);
  },
);

test('an edit whose reply was lost does not overwrite a later one', async () => {
  const {app, queue, inA, standIn} = await start();
  const {id} = await app.outbox.whenDelivered(queue.create('Pump'));
  const slow = gate();
  standIn.set(/PATCH/, slow);
  queue.rename(id, 'Earlier');
  await slow.reached;
  app.kill();
  await inA.call(taskApi.update, {id, title: 'Later'});

  await drained(await launch(app.phone));
  expect(standIn.seen(/PATCH/)).toHaveLength(2);
  expect((await tasksOnServer(inA))[id].title).toBe('Later');
});

test('a refusal takes along what depends on it, and a retry brings both back', async () => {
  const {app, queue, inA, standIn} = await start();
  standIn.set(/POST \/api\/tasks$/, {error: 422});
  const refused = queue.create('Refused');
  queue.log(refused.record, 'Queued before');
  await app.outbox.whenDelivered(queue.create('Unrelated'));
  await expect(app.outbox.whenDelivered(refused)).rejects.toThrow(
    'Switched on',
  );
  const later = queue.log(refused.record, 'Queued after');
  expect(app.select(app.outbox.selectRefused)).toMatchObject([
    {text: 'Refused', refusal: {message: 'Switched on'}},
    {text: 'Queued before', refusal: {code: 'depends_on_unsent'}},
    {text: 'Queued after', refusal: {code: 'depends_on_unsent'}},
  ]);
  expect(app.select(app.outbox.selectWaiting)).toEqual([]);

  app.dispatch(app.outbox.retry(later.id));
  await drained(app);
  expect((await tasksOnServer(inA))[refused.record].log).toEqual([
    'Queued after',
    'Queued before',
  ]);
});

test('a refused edit does not hold up the next, and can be discarded', async () => {
  const {app, queue} = await start();
  const {record} = queue.create('Pump');
  const bad = queue.rename(record, tooLong);
  await app.outbox.whenDelivered(queue.rename(record, 'Valve'));
  expect(unsentTexts(app)).toEqual([tooLong]);
  app.dispatch(app.outbox.discard(bad.id));
  expect(storedText(app.phone)).not.toContain(tooLong);
});

test('an entry that keeps breaking the server steps aside, and keeps its turn on its own task', async () => {
  const {app, queue, inA, standIn} = await start();
  const {id} = await app.outbox.whenDelivered(queue.create('Pump'));
  standIn.set(/PATCH/, {error: 500}, Infinity);
  queue.rename(id, 'Renamed');
  queue.log(id, 'After the rename');
  await app.outbox.whenDelivered(queue.create('Valve'));
  expect(unsentTexts(app)).toEqual(['Renamed', 'After the rename']);
  standIn.reset();
  await drained(app);
  expect((await tasksOnServer(inA))[id]).toMatchObject({
    title: 'Renamed',
    log: ['After the rename'],
  });
});

test('a slow upload holds up only its own task, and can be cancelled', async () => {
  const {app, queue, standIn} = await start();
  const slow = gate();
  standIn.set(uploads, slow);
  const {record} = queue.create('Pump');
  const upload = queue.attach(record, 'slow.txt');
  const behind = queue.rename(record, 'Behind the upload');
  await slow.reached;
  await app.outbox.whenDelivered(queue.create('Unrelated'));
  expect(unsentTexts(app)).toEqual(['slow.txt', 'Behind the upload']);
  await eventually(() =>
    expect(app.select(app.outbox.selectProgress, upload.id)).toBe(1),
  );

  app.dispatch(app.outbox.discard(upload.id));
  await expect(app.outbox.whenDelivered(upload)).rejects.toMatchObject({
    kind: 'cancelled',
  });
  await app.outbox.whenDelivered(behind);
  await app.outbox.whenDelivered(queue.attach(record, 'next.txt'));
  expect([unsentTexts(app), app.phone.keptFiles.size]).toEqual([[], 0]);
});

test.each([{error: 500}, {page: 502}] as const)(
  'an upload that keeps meeting %j says why, holds nothing up, and still arrives',
  async fault => {
    const {app, queue, inA, standIn} = await start();
    standIn.set(uploads, fault, Infinity);
    const {record} = queue.create('Pump');
    const upload = queue.attach(record, 'photo.txt');
    await app.outbox.whenDelivered(queue.rename(record, 'Finished'));
    const [failing] = app.select(app.outbox.selectUnsent);
    expect(app.outbox.problemOf(failing)).toBeTruthy();
    standIn.reset();
    await app.outbox.whenDelivered(upload);
    expect((await tasksOnServer(inA))[record].files).toEqual(['photo.txt']);
  },
);

test('an upload whose file is gone is refused, not tried for ever', async () => {
  const {app, queue} = await start();
  const upload = queue.attach(queue.create('Pump').record, 'gone.txt');
  app.phone.keptFiles.clear();
  await expect(app.outbox.whenDelivered(upload)).rejects.toMatchObject({
    code: 'file_missing',
  });
});

test('a file comes back under the name it was sent with', async () => {
  const {app, a, queue} = await start();
  const name = 'Arıza şeması.txt';
  const {id} = await app.outbox.whenDelivered(
    queue.attach(queue.create('Pump').record, name),
  );
  const download = input =>
    app.api.download(attachmentApi.file, input, {orgId: a.id});
  expect(await download({id})).toMatchObject({name, size: 7});
  await expect(download({id: a.id})).rejects.toMatchObject({kind: 'missing'});
});

test('a forced sign-out keeps the queue for that user alone', async () => {
  const {app, a, inA, person, queue, standIn} = await start();
  standIn.set(/POST \/api\/tasks/, {error: 500}, Infinity);
  queue.create('Mine');
  const {items} = await inA.call(accountApi.sessions, {});
  await inA.call(
    accountApi.revokeSession,
    items.find(each => each.device_name === 'iPhone'),
  );
  await eventually(() => expect(app.stage()).toBe('signed-out'));
  expect(unsentTexts(app)).toEqual([]);

  standIn.reset();
  const other = await a.join();
  await app.signIn(standIn.url, {...person, login: other.login});
  await app.outbox.whenDelivered(queue.create('Theirs'));
  await app.dispatch(app.session.signOut());
  expect(Object.values(await tasksOnServer(other))).toMatchObject([
    {title: 'Theirs'},
  ]);

  await app.signIn(standIn.url, person);
  await drained(app);
  expect(Object.values(await tasksOnServer(inA))).toMatchObject([
    {title: 'Mine'},
  ]);
});

test('a chosen sign-out leaves no entry or file on the phone', async () => {
  const {app, queue, standIn} = await start();
  standIn.goOffline();
  queue.attach(queue.create('Private').record, 'private.txt');
  await app.dispatch(app.session.signOut());
  expect(storedText(app.phone)).not.toMatch(/private/i);
  expect(app.phone.keptFiles.size).toBe(0);
});

test('an entry for an ended membership keeps its text in "not sent"', async () => {
  const {app, a, inA, queue, standIn} = await start();
  standIn.goOffline();
  queue.create('Too late');
  await a.admin.call(memberApi.update, {id: inA.id, active: false});
  standIn.reset();
  await drained(app);
  expect(app.select(app.outbox.selectRefused)).toMatchObject([
    {text: 'Too late', refusal: {code: 'not_a_member'}},
  ]);
});

test('an endpoint can bring its own transport', async () => {
  const {app, queue, standIn} = await start();
  app.outbox.setTransport(taskApi.create, async entry => ({
    ...entry.input,
    by: 'socket',
  }));
  expect(await app.outbox.whenDelivered(queue.create('Pump'))).toMatchObject({
    by: 'socket',
  });
  expect(standIn.seen(/POST \/api\/tasks/)).toEqual([]);
});
