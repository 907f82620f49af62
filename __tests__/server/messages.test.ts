import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {attachmentApi} from '../../contract/attachments.ts';
import {memberApi} from '../../contract/members.ts';
import {messageApi} from '../../contract/messages.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {transact} from '../../server/platform/context.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(server.stop);
const org = await server.organisation();
const otherOrg = await server.organisation();

const say = (from, to, body, more = {}) =>
  from.call(messageApi.send, {threadId: to.id, body, ...more});

const bodiesOf = async (reader, peer) =>
  (await reader.call(messageApi.list, {id: peer.id})).items
    .map(item => item.body)
    .reverse();

const upload = (person, owner_id) =>
  person.attempt(
    attachmentApi.upload,
    {owner_type: 'message', owner_id},
    {files: [{name: 'ölçüm.txt', content: '6 bar'}]},
  );

test('a message sent over the socket reaches the two people and nobody else', async () => {
  const {employee, manager, colleague} = await org.team();
  const [from, to, bystander] = await Promise.all(
    [employee, manager, colleague].map(person => person.connect()),
  );
  const overheard = [];
  bystander.onAny(event => overheard.push(event));
  const arriving = Promise.all(
    ['message:new', 'unread:count', 'push'].map(name => once(to, name)),
  );
  const {message} = await from.emitWithAck('message:send', {
    threadId: manager.id,
    body: ' Merhaba ',
    attachmentIds: [],
  });
  const [[received], [unread], [push]] = await arriving;
  assert.deepEqual(received, {...message, threadId: employee.id});
  assert.equal(received.body, 'Merhaba');
  assert.deepEqual(unread, {count: 1});
  assert.deepEqual([push.title, push.body], ['Test Employee', 'Merhaba']);

  const marked = Promise.all([
    once(from, 'message:read'),
    once(to, 'unread:count'),
  ]);
  await manager.call(messageApi.markRead, {id: employee.id});
  assert.deepEqual(await marked, [
    [{threadId: manager.id, readerId: manager.id, position: 1}],
    [{count: 0}],
  ]);
  assert.equal((await manager.call(notificationApi.list)).items[0].read, true);
  // Its own answer comes after anything that was sent to it earlier.
  await bystander.emitWithAck('message:send', {});
  assert.deepEqual(overheard, []);
  assert.deepEqual(await bodiesOf(colleague, employee), []);
  assert.deepEqual(await bodiesOf(org.admin, manager), []);
});

test('messages keep their order, and a repeated id is stored and announced once', async () => {
  const {employee, manager} = await org.team();
  const socket = await employee.connect();
  const bodies = Array.from({length: 20}, (_, index) => `m${index}`);
  const sends = bodies.map(body => ({
    id: randomUUID(),
    threadId: manager.id,
    body,
  }));
  const acks = await Promise.all(
    [...sends, ...sends].map(send => socket.emitWithAck('message:send', send)),
  );
  assert.deepEqual(
    await employee.call(messageApi.send, sends[3]),
    acks[3].message,
  );
  assert.deepEqual(await bodiesOf(manager, employee), bodies);
  assert.deepEqual(await manager.call(messageApi.unread), {count: 20});
  assert.equal((await manager.call(notificationApi.list)).items.length, 1);
  await manager.refused(409, messageApi.send, {
    ...sends[0],
    threadId: employee.id,
  });
});

test('two people writing at once share one numbering, which pages without gaps', async () => {
  const {employee, manager} = await org.team();
  await Promise.all(
    Array.from({length: 12}, (_, index) =>
      index % 2 ? say(employee, manager, 'a') : say(manager, employee, 'b'),
    ),
  );
  const positions = [];
  let cursor;
  do {
    const input = {id: manager.id, limit: 4, cursor};
    const page = await employee.call(messageApi.list, input);
    positions.push(...page.items.map(item => item.position));
    cursor = page.next_cursor;
  } while (cursor);
  assert.deepEqual(positions, [12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
  assert.deepEqual(await employee.call(messageApi.unread), {count: 6});
});

test('a read mark leaves later messages unread, and never moves back or ahead', async () => {
  const {employee, manager, colleague} = await org.team();
  for (const body of ['one', 'two', 'three']) {
    await say(manager, employee, body);
  }
  server.setClock('2027-02-01T12:00:00Z');
  await say(colleague, employee, 'later');
  const mark = position =>
    employee.call(messageApi.markRead, {id: manager.id, position});
  await mark(2);
  await mark(1);
  const {items} = await employee.call(messageApi.conversations);
  assert.deepEqual(
    items.map(({id, preview, unread}) => [id, preview, unread]),
    [
      [colleague.id, 'later', 1],
      [manager.id, 'three', 1],
    ],
  );
  await mark(99);
  assert.deepEqual(
    await manager.call(messageApi.readMarks, {id: employee.id}),
    {mine: 0, theirs: 3, last: 3},
  );
});

test('the socket refuses what the route refuses, and stays open', async () => {
  const {employee, manager, colleague} = await org.team();
  const stranger = await otherOrg.join();
  await org.admin.call(memberApi.update, {id: colleague.id, active: false});
  const socket = await employee.connect();
  for (const payload of [
    {},
    {threadId: manager.id, body: '  '},
    {threadId: manager.id, body: 'x'.repeat(4001)},
    {threadId: manager.id, body: 'a\0'},
    {threadId: manager.id, attachmentIds: [randomUUID()]},
    ...[employee, colleague, stranger].map(to => ({
      threadId: to.id,
      body: 'a',
    })),
  ]) {
    const reply = await employee.refused(422, messageApi.send, payload);
    assert.deepEqual(await socket.emitWithAck('message:send', payload), {
      error: {status: 422, ...reply},
    });
  }
  socket.emit('message:send');
  assert.equal((await socket.emitWithAck('message:send', 7)).error.status, 422);
  assert.deepEqual((await employee.call(messageApi.conversations)).items, []);
  for (const route of ['list', 'readMarks', 'markRead']) {
    await employee.refused(404, messageApi[route], {id: stranger.id});
  }
});

test('a revoked session loses its socket, and cannot send even before that', async () => {
  const {employee, manager} = await org.team();
  const closed = once(await manager.connect(), 'disconnect');
  await manager.call(accountApi.signOut);
  await closed;

  const socket = await employee.connect();
  await transact(server.services, ({db}) =>
    db
      .deleteFrom('sessions')
      .where('user_id', '=', employee.tokens.user_id)
      .execute(),
  );
  const send = {threadId: manager.id, body: 'late'};
  assert.equal(
    (await socket.emitWithAck('message:send', send)).error.status,
    401,
  );
});

test("a file is its sender's alone until the message goes, and then the two people's", async () => {
  const {employee, manager, colleague} = await org.team();
  const draftId = randomUUID();
  const {id} = (await upload(employee, draftId)).body;
  const statuses = () =>
    Promise.all(
      [employee, manager, colleague, org.admin].map(
        async person => (await person.attempt(attachmentApi.file, {id})).status,
      ),
    );
  assert.deepEqual(await statuses(), [200, 404, 404, 404]);
  assert.equal((await upload(colleague, draftId)).status, 404);
  const taken = {threadId: manager.id, body: 'mine'};
  await colleague.refused(409, messageApi.send, {...taken, id: draftId});
  await colleague.refused(422, messageApi.send, {
    ...taken,
    attachmentIds: [id],
  });

  const message = await say(employee, manager, '', {attachmentIds: [id]});
  assert.deepEqual(
    message.attachments.map(file => file.name),
    ['ölçüm.txt'],
  );
  assert.deepEqual(await statuses(), [200, 200, 404, 404]);
  assert.equal((await upload(employee, message.id)).status, 403);
  await employee.refused(403, attachmentApi.remove, {id});
  await employee.refused(422, messageApi.send, {
    threadId: colleague.id,
    attachmentIds: [id],
  });
});

test('files whose message never came are dropped after a month', async () => {
  const {employee, manager} = await org.team();
  const sent = (await upload(employee, randomUUID())).body;
  const abandoned = (await upload(employee, randomUUID())).body;
  await say(employee, manager, '', {attachmentIds: [sent.id]});
  await server.runJobs();
  await employee.call(attachmentApi.file, {id: abandoned.id});
  server.setClock('2027-03-15T09:00:00Z');
  await server.runJobs();
  await employee.refused(404, attachmentApi.file, {id: abandoned.id});
  await manager.call(attachmentApi.file, {id: sent.id});
});
