import {randomUUID} from 'node:crypto';
import {attachmentApi} from '../../contract/attachments.ts';
import {memberApi} from '../../contract/members.ts';
import {messageApi} from '../../contract/messages.ts';
import {eventually} from '../support/eventually.ts';
import {withBackend} from './support/backend';
import {chatEmitter} from './support/chat-emitter';

const backend = withBackend();

async function chatting() {
  const signedIn = await backend.signedIn();
  const {a, app, inA} = signedIn;
  const effects = require('../../src/store/messages/messages.effects');
  const selectors = require('../../src/store/messages/messages.selectors');
  const peer = await a.join();
  return {
    ...signedIn,
    peer,
    effects,
    send: (body, more = {}) =>
      app.dispatch(
        effects.enqueueMessage(a.id, {threadId: peer.id, body, ...more}),
      ),
    shown: () => app.select(selectors.selectUnbroken, peer.id),
    received: async () =>
      (await peer.call(messageApi.list, {id: inA.id})).items.reverse(),
  };
}

const bodies = messages => messages.map(message => message.body);

test('a message goes over the socket while it is open', async () => {
  const {app, send, shown} = await chatting();
  backend.standIn.set(/POST \/api\/messages/, 'unreachable', Infinity);
  await app.outbox.whenDelivered(send('By socket'));
  expect(bodies(shown())).toEqual(['By socket']);
});

test('a message whose ack is lost is stored once', async () => {
  const {app, effects, inA, send, received} = await chatting();
  const chat = chatEmitter(async message => {
    await inA.call(messageApi.send, message);
    throw new Error('No ack');
  });
  effects.followChat(app.store, chat.channel);
  send('One');
  await app.outbox.whenDelivered(send('Two'));
  expect(bodies(await received())).toEqual(['One', 'Two']);
});

test('a refused message keeps its text, and goes when it is retried', async () => {
  const {a, app, peer, send, shown} = await chatting();
  await a.admin.call(memberApi.update, {id: peer.id, active: false});
  const entry = send('Are you there?');
  await expect(app.outbox.whenDelivered(entry)).rejects.toMatchObject({
    kind: 'refused',
  });
  expect(app.select(app.outbox.selectRefused)).toMatchObject([
    {text: 'Are you there?'},
  ]);
  await a.admin.call(memberApi.update, {id: peer.id, active: true});
  app.dispatch(app.outbox.retry(entry.id));
  await app.outbox.whenDelivered(entry);
  // Leaving ended the peer's session, so the server's reply is read on this phone.
  expect(bodies(shown())).toEqual(['Are you there?']);
});

test('a refused message that is edited goes once, as edited', async () => {
  const {a, app, inA, peer, effects, send, shown} = await chatting();
  const other = await a.join();
  await a.admin.call(memberApi.update, {id: peer.id, active: false});
  const refused = send('Are you there?');
  await expect(app.outbox.whenDelivered(refused)).rejects.toMatchObject({
    kind: 'refused',
  });
  const values = {...refused.input, threadId: other.id, body: 'Can you help?'};
  await app.outbox.whenDelivered(
    app.dispatch(effects.enqueueMessage(a.id, values, refused)),
  );
  const {items} = await other.call(messageApi.list, {id: inA.id});
  expect(bodies(items)).toEqual(['Can you help?']);
  expect(app.select(app.outbox.selectRefused)).toEqual([]);
  expect(shown()).toEqual([]);
});

test('a later text waits for an earlier message, which goes without its cancelled file', async () => {
  const {a, app, send, received} = await chatting();
  backend.standIn.goOffline();
  const id = randomUUID();
  const uploads = ['kept.txt', 'cancelled.txt'].map(name => {
    const record = randomUUID();
    app.phone.keptFiles.set(name, 'content');
    return app.dispatch(
      app.outbox.enqueue({
        endpoint: attachmentApi.upload,
        input: {owner_type: 'message', owner_id: id, id: record, name},
        orgId: a.id,
        record,
        needs: [id],
        file: {uri: name, name, mime: 'text/plain', size: 7},
      }),
    );
  });
  send('With files', {id, attachmentIds: uploads.map(entry => entry.record)});
  const last = send('After');
  app.dispatch(app.outbox.discard(uploads[1].id));
  backend.standIn.reset();
  await app.outbox.whenDelivered(last);
  expect(await received()).toMatchObject([
    {body: 'With files', attachments: [{name: 'kept.txt'}]},
    {body: 'After', attachments: []},
  ]);
});

test.each([
  ['its only file', '', 0, []],
  ['the file of a message with words', 'Look', 0, ['Look']],
  ['a message', 'Look', 1, []],
])('discarding %s leaves nothing behind', async (_, body, place, arrives) => {
  const {a, app, effects, send, received} = await chatting();
  backend.standIn.goOffline();
  const [id, record] = [randomUUID(), randomUUID()];
  app.phone.keptFiles.set('a.txt', 'content');
  const upload = app.dispatch(
    app.outbox.enqueue({
      endpoint: attachmentApi.upload,
      input: {owner_type: 'message', owner_id: id, id: record},
      orgId: a.id,
      record,
      needs: [id],
      file: {uri: 'a.txt', name: 'a.txt', mime: 'text/plain', size: 7},
    }),
  );
  const entries = [upload, send(body, {id, attachmentIds: [record]})];
  app.dispatch(effects.discardWithMessageParts(entries[place]));
  expect(app.select(app.outbox.selectUnsent)).toHaveLength(arrives.length);
  backend.standIn.reset();
  await eventually(() =>
    expect(app.select(app.outbox.selectUnsent)).toEqual([]),
  );
  expect(bodies(await received())).toEqual(arrives);
});

test('a thread hides no gap, and loading the earlier messages closes it', async () => {
  const {a, app, effects, inA, peer, shown} = await chatting();
  for (const body of ['1', '2', '3']) {
    await peer.call(messageApi.send, {threadId: inA.id, body});
  }
  await eventually(() => expect(bodies(shown())).toEqual(['3', '2', '1']));
  const [third, second] = shown();
  const {messages} = require('../../src/store/messages/messages.selectors');
  app.dispatch(messages.remove(a.id, [third.id, second.id]));
  const chat = chatEmitter(jest.fn());
  effects.followChat(app.store, chat.channel);
  chat.emit('message:new', third, a.id);
  expect(bodies(shown())).toEqual(['3']);
  await app.dispatch(effects.loadMessages(a.id, peer.id, third.position));
  expect(bodies(shown())).toEqual(['3', '2', '1']);
});
