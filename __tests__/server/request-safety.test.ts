import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {PassThrough} from 'node:stream';
import {after, test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {attachmentApi} from '../../contract/attachments.ts';
import {leaveCalendarApi} from '../../contract/leave-calendar.ts';
import {leaveApi} from '../../contract/leave.ts';
import {memberApi} from '../../contract/members.ts';
import {taskApi} from '../../contract/tasks.ts';
import {transactIn} from '../../server/platform/context.ts';
import {scratchFolder} from '../../server/platform/storage/scratch.ts';
import {eventually} from '../support/eventually.ts';
import {leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';
import {testPassword} from '../support/sign-in.ts';
import {snapshotsOf} from '../support/snapshot.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
const snapshot = await snapshotsOf(server);
const office = await leaveOffice(server);
const {admin, employee, colleague} = office;
after(() => server.stop());

const withKey = () => ({headers: {'idempotency-key': randomUUID()}});

test('a repeat gets its link again, though the store holds neither link nor key', async () => {
  const person = {login: 'new@test.example', display_name: 'New'};
  for (const [endpoint, input, field] of [
    [memberApi.create, person, 'invite_url'],
    [leaveCalendarApi.createFeed, {}, 'url'],
  ]) {
    const options = withKey();
    const first = await admin.call(endpoint, input, options);
    assert.deepEqual(await admin.call(endpoint, input, options), first);
    const [token] = /(?<=\/)[\w-]{32}(?=\/|$)/.exec(first[field]);
    const store = [...(await snapshot())].join();
    assert.ok(!store.includes(token));
    assert.ok(!store.includes(options.headers['idempotency-key']));
  }
});

test('a change of password leaves nothing to test guesses against', async () => {
  const same = {current_password: testPassword, password: testPassword};
  const me = await office.join();
  const keys = [withKey(), withKey()];
  for (const options of keys) {
    await me.call(accountApi.changePassword, same, options);
  }
  const rows = await server.services.database.db
    .selectFrom('idempotency_keys')
    .select(['key', 'request_hash'])
    .where('user_id', '=', me.tokens.user_id)
    .execute();
  const stored = rows.flatMap(Object.values);
  const sent = keys.map(({headers}) => headers['idempotency-key']);
  assert.equal(new Set([...stored, ...sent]).size, 6);
});

test('a key that is used again for another file is refused, not answered as done', async () => {
  const {id} = await employee.call(taskApi.create, {title: 'Files'});
  const owner = {owner_type: 'task', owner_id: id};
  const key = withKey();
  const file = (name: string) => ({...key, files: [{name, content: name}]});
  await employee.call(attachmentApi.upload, owner, file('first.txt'));
  await employee.call(attachmentApi.upload, owner, file('first.txt'));
  await employee.refused(422, attachmentApi.upload, owner, file('other.txt'));
  const {items} = await employee.call(attachmentApi.list, owner);
  assert.equal(items.length, 1);
});

for (const [loss, status] of [
  [{roles: []}, 403],
  [{active: false}, 401],
]) {
  const what = JSON.stringify(loss);

  test(`a repeat is not answered after ${what}`, async () => {
    const hr = await office.join({roles: ['admin']});
    const person = {login: randomUUID(), display_name: 'New'};
    const options = withKey();
    await hr.call(memberApi.create, person, options);
    await admin.call(memberApi.update, {id: hr.id, ...loss});
    await hr.refused(status, memberApi.create, person, options);
  });

  test(`an upload that began before ${what} is refused when it ends`, async () => {
    const hr = await office.join({roles: ['admin']});
    const body = new PassThrough();
    body.write(
      '--B\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nName,E-mail,Roles,Active\n',
    );
    const reply = fetch(`${server.url}/api/admin/members/import`, {
      method: 'POST',
      body,
      duplex: 'half',
      headers: {
        'content-type': 'multipart/form-data; boundary=B',
        authorization: `Bearer ${hr.tokens.access_token}`,
        'x-org-id': hr.org_id,
      },
    });
    const scratch = scratchFolder(server.services.settings);
    await eventually(async () => assert.ok((await readdir(scratch)).length));
    await admin.call(memberApi.update, {id: hr.id, ...loss});
    body.end(`Test Person,${hr.login},admin,yes\r\n--B--\r\n`);
    assert.equal((await reply).status, status);
  });
}

test('a new task cannot take the id of a request, here or in another organisation', async () => {
  const {id} = await office.ask('2027-06-14');
  const elsewhere = await server.organisation();
  const task = {id, title: 'Twin', needs_approval: true, status: 'done'};
  for (const client of [employee, colleague, elsewhere.admin]) {
    await client.refused(409, taskApi.create, task);
  }
  const {steps} = await employee.call(leaveApi.get, {id});
  assert.deepEqual(
    steps.map(({state}) => state),
    ['waiting'],
  );
});

test('a reset of access also ends the calendar link', async () => {
  const me = await office.join();
  const {url} = await me.call(leaveCalendarApi.createFeed);
  assert.equal((await fetch(url)).status, 200);
  await admin.call(memberApi.resetAccess, {id: me.id});
  assert.equal((await fetch(url)).status, 404);
});

test('half an emoji reads the same in a reply, a list and a detail', async () => {
  const {id, title} = await colleague.call(taskApi.create, {title: '😀\ud83d'});
  const [listed] = (await colleague.call(taskApi.list)).items;
  const shown = await colleague.call(taskApi.get, {id});
  assert.deepEqual(
    [title, listed.title, shown.title],
    Array(3).fill('😀\ufffd'),
  );
});

/** Sends the requests one by one while the organisation is locked, so that all are admitted before any writes. */
async function admittedTogether(context, requests) {
  const admit = context.mock.method(server.services, 'admit');
  const replies = [];
  await transactIn(server.services, admin.org_id, async () => {
    for (const send of requests) {
      replies.push(send());
      await eventually(() =>
        assert.equal(admit.mock.callCount(), replies.length),
      );
      await admit.mock.calls.at(-1).result;
    }
  });
  return (await Promise.all(replies)).map(({status}) => status).sort();
}

for (const [what, endpoint, change, status] of [
  ['deactivate', memberApi.update, {active: false}, 401],
  ['demote', memberApi.update, {roles: []}, 403],
  ['reset', memberApi.resetAccess, {}, 401],
]) {
  test(`of two administrators who ${what} each other at once, one succeeds`, async context => {
    const [first, second] = [
      await office.join({roles: ['admin']}),
      await office.join({roles: ['admin']}),
    ];
    const statuses = await admittedTogether(context, [
      () => first.attempt(endpoint, {id: second.id, ...change}),
      () => second.attempt(endpoint, {id: first.id, ...change}),
    ]);
    assert.deepEqual(statuses, [200, status]);
  });
}
