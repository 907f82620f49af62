import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {announcementApi as api} from '../../contract/announcements.ts';
import {attachmentApi} from '../../contract/attachments.ts';
import {homeApi} from '../../contract/home.ts';
import {memberApi} from '../../contract/members.ts';
import type {Client} from '../support/client.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
after(() => server.stop());
beforeEach(() => server.setClock('2027-02-01T06:00:00Z'));

const notice = {title: 'Fire drill', body: 'Meet by the car park.'};
const later = '2027-02-03T06:00:00.000Z';

async function company() {
  const org = await server.organisation();
  return {...org, employee: await org.join({display_name: 'Çağrı'})};
}

async function titles(person: Client, input = {}) {
  const {items} = await person.call(api.list, input);
  return items.map(item => item.title);
}

async function onHome(person: Client) {
  const home = await person.call(homeApi.get);
  return [home.announcements, home.prominent_announcements].map(items =>
    items.map(item => item.title),
  );
}

async function unread(person: Client) {
  const {items} = await person.call(accountApi.memberships);
  return items.find(item => item.org_id === person.org_id)?.unread;
}

function attach(person: Client, owner_id: string) {
  return person.attempt(
    attachmentApi.upload,
    {owner_type: 'announcement', owner_id},
    {files: [{name: 'plan.txt', content: 'Exit B'}]},
  );
}

test('everyone but the author is told, and opening it clears both marks', async () => {
  const {admin, employee} = await company();
  const adminsBefore = await unread(admin);
  const {id} = await admin.call(api.create, notice);
  assert.deepEqual(
    [await unread(admin), await unread(employee)],
    [adminsBefore, 1],
  );
  assert.equal((await employee.call(api.get, {id})).read_at, null);

  await employee.call(api.markRead, {id});
  const {read_at, readership} = await employee.call(api.get, {id});
  assert.match(read_at ?? '', /^2027-02-01/);
  assert.equal(readership, null);
  assert.equal(await unread(employee), 0);
  server.setClock(later);
  await employee.call(api.markRead, {id});
  assert.equal((await employee.call(api.get, {id})).read_at, read_at);
});

test('a scheduled one and its files are hidden until its time, and notify once', async () => {
  const {admin, employee} = await company();
  const {id} = await admin.call(api.create, {
    ...notice,
    pinned: true,
    published_at: later,
  });
  const file = (await attach(admin, id)).body;
  await server.runJobs();
  assert.deepEqual(await titles(admin, {only: 'scheduled'}), ['Fire drill']);
  assert.deepEqual(await titles(employee, {q: 'drill'}), []);
  assert.deepEqual(await titles(employee, {only: 'pinned'}), []);
  assert.deepEqual(await onHome(employee), [[], []]);
  assert.equal(await unread(employee), 0);
  await employee.refused(403, api.list, {only: 'scheduled'});
  await employee.refused(404, api.get, {id});
  await employee.refused(404, api.markRead, {id});
  await employee.refused(404, attachmentApi.file, {id: file.id});
  await admin.refused(409, api.remind, {id});

  // No job ran at its time, as when the server is off.
  server.setClock('2027-02-05T06:00:00Z');
  assert.deepEqual(await onHome(employee), [['Fire drill'], ['Fire drill']]);
  assert.equal(
    String(await employee.call(attachmentApi.file, {id: file.id})),
    'Exit B',
  );
  await Promise.all([server.runJobs(), server.runJobs()]);
  await admin.call(api.update, {id, pinned: false});
  assert.equal(await unread(employee), 1);
  assert.equal((await employee.call(api.get, {id})).published_at, later);
});

test('the time moves only while it is scheduled, and never into the past', async () => {
  const {admin, employee} = await company();
  const past = {...notice, published_at: '2027-01-31T06:00:00Z'};
  assert.ok((await admin.refused(422, api.create, past)).fields.published_at);
  const {id} = await admin.call(api.create, {...notice, published_at: later});
  const draft = await admin.call(api.update, {id, body: 'Exit B.'});
  assert.deepEqual([draft.scheduled, draft.edited_at], [true, null]);

  await admin.call(api.update, {id, published_at: null});
  assert.equal(await unread(employee), 1);
  await admin.refused(409, api.update, {id, published_at: later});
  assert.equal(
    (await admin.call(api.update, {id, pinned: true})).edited_at,
    null,
  );
  assert.ok((await admin.call(api.update, {id, title: 'Drill'})).edited_at);
  assert.deepEqual(await titles(employee, {q: 'exit drill'}), ['Drill']);
});

test('a withdrawn one leaves the lists, Home, the inbox and the files', async () => {
  const {admin, employee, join} = await company();
  const reader = await join();
  const {id} = await admin.call(api.create, {...notice, pinned: true});
  const file = (await attach(admin, id)).body;
  await reader.call(api.markRead, {id});
  await admin.call(api.withdraw, {id});
  for (const person of [admin, employee]) {
    assert.deepEqual(await titles(person), []);
    assert.deepEqual(await onHome(person), [[], []]);
    await person.refused(404, api.get, {id});
    await person.refused(404, attachmentApi.file, {id: file.id});
  }
  assert.equal(await unread(employee), 0);
});

test('administrators see who has not confirmed, and remind only them', async () => {
  const {admin, employee, join} = await company();
  const opener = await join({display_name: 'Demet'});
  const leaver = await join({display_name: 'Leaver'});
  await admin.call(memberApi.create, {login: 'invited', display_name: 'Cem'});
  const {id} = await admin.call(api.create, {
    ...notice,
    needs_confirmation: true,
  });
  await admin.call(memberApi.update, {id: leaver.id, active: false});
  await opener.call(api.markRead, {id});
  await employee.call(api.markRead, {id, confirmed: true});
  await employee.call(api.markRead, {id});

  const {items} = await admin.call(api.readers, {id});
  assert.deepEqual(
    items.map(each => [each.display_name, each.joined, each.read_at !== null]),
    [
      ['Cem', false, false],
      ['Demet', true, true],
    ],
  );
  assert.deepEqual((await admin.call(api.get, {id})).readership, {
    done: 2,
    waiting: 2,
  });
  assert.deepEqual(await admin.call(api.remind, {id}), {reminded: 2});
  assert.deepEqual([await unread(employee), await unread(opener)], [0, 1]);
  assert.deepEqual((await onHome(opener))[1], ['Fire drill']);
  assert.deepEqual((await onHome(employee))[1], []);
});

test('Home has the three latest, while an old pin stays on top', async () => {
  const {admin, employee} = await company();
  for (const title of ['1', '2', '3', '4', '5']) {
    await admin.call(api.create, {
      title,
      body: '😀'.repeat(200),
      pinned: title === '1',
    });
  }
  assert.deepEqual(await onHome(employee), [['5', '4', '3'], ['1']]);
  const first = await employee.call(api.list, {limit: 3});
  assert.equal(first.items[0]?.excerpt, `${'😀'.repeat(160)}…`);
  assert.deepEqual(await titles(employee, {cursor: first.next_cursor}), [
    '2',
    '1',
  ]);
});

test('only its own administrators can change one, and only its members read it', async () => {
  const {admin, employee} = await company();
  const {admin: outsider} = await server.organisation();
  const {id} = await admin.call(api.create, notice);
  await employee.refused(403, api.create, notice);
  assert.equal((await attach(employee, id)).status, 403);
  for (const endpoint of [api.update, api.withdraw, api.readers, api.remind]) {
    await employee.refused(403, endpoint, {id});
    await outsider.refused(404, endpoint, {id});
  }
  await outsider.refused(404, api.get, {id});
  await outsider.refused(404, api.markRead, {id});
  assert.deepEqual(await titles(outsider), []);
  await admin.refused(422, api.create, {title: ' ', body: 'x'});
});
