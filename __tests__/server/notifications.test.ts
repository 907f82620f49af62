import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {leaveApi} from '../../contract/leave.ts';
import {leaveTypeApi} from '../../contract/leave-types.ts';
import {memberApi} from '../../contract/members.ts';
import {messageApi} from '../../contract/messages.ts';
import {
  defaultChannels,
  notificationApi,
  notificationTypes,
} from '../../contract/notifications.ts';
import {decide} from '../support/leave.ts';
import {mailServer} from '../support/mail-server.ts';
import {startTestServer} from '../support/server.ts';

const smtp = await mailServer();
await smtp.start();
const server = await startTestServer({
  now: '2027-02-01T09:00:00Z',
  settings: {smtpUrl: smtp.url},
});
after(() => server.stop().then(smtp.stop));
const org = await server.organisation({name: 'Org A'});
const otherOrg = await server.organisation({name: 'Org B'});

const choose = (person, type, channels) =>
  person.call(notificationApi.setPreferences, {
    items: [{type, ...defaultChannels, ...channels}],
  });
const say = (from, to, body) =>
  from.call(messageApi.send, {threadId: to.id, body});
const inboxOf = async person => (await person.call(notificationApi.list)).items;
const unreadOf = async person =>
  (await person.call(accountApi.memberships)).items.map(item => item.unread);

async function requestLeave(person) {
  const [annual] = (await person.call(leaveTypeApi.list)).items;
  const dates = {start: '2027-06-14', end: '2027-06-15'};
  return person.call(leaveApi.create, {leave_type_id: annual.id, ...dates});
}

async function mailTo(person) {
  await server.runJobs();
  return smtp.inbox.filter(mail => mail.to === person.login);
}

test('acceptance 10: with push off for leave, a new approval is only in the inbox', async () => {
  const {employee, manager} = await org.team();
  await choose(manager, 'leave', {push: false});
  const {cursor} = await manager.call(notificationApi.missed);
  const firstPush = once(await manager.connect(), 'push');
  const leave = await requestLeave(employee);
  const [notice] = await inboxOf(manager);
  assert.deepEqual([notice.type, notice.subject_id], ['leave', leave.id]);
  assert.deepEqual(await mailTo(manager), []);

  await say(employee, manager, 'Other types are still pushed');
  assert.equal((await firstPush)[0].type, 'message');
  const {items} = await manager.call(notificationApi.missed, {after: cursor});
  assert.deepEqual(
    items.map(item => item.type),
    ['message'],
  );
});

test('choosing some types leaves the others, and a bad choice changes nothing', async () => {
  const person = await org.join();
  await choose(person, 'task', {email: true});
  await person.refused(422, notificationApi.setPreferences, {
    items: [{type: 'leave', ...defaultChannels, push: false}, {type: 'post'}],
  });
  const {items} = await choose(person, 'message', {in_app: false});
  assert.deepEqual(
    items,
    notificationTypes.map(type => ({
      type,
      in_app: type !== 'message',
      push: true,
      email: type === 'task',
    })),
  );
});

test("mail reaches the SMTP server in the recipient's language", async () => {
  for (const [language, wording] of [
    ['tr', /^Org A: Test Employee: .*onayınızı bekliyor$/],
    ['en', /^Org A: Test Employee: .*awaits your approval$/],
  ]) {
    const {employee, manager} = await org.team();
    await manager.call(accountApi.setLanguage, {language});
    await choose(manager, 'leave', {in_app: false, push: false, email: true});
    await requestLeave(employee);
    const mails = await mailTo(manager);
    assert.equal(mails.length, 1);
    assert.match(mails[0].subject, wording);
    assert.deepEqual(await inboxOf(manager), []);
  }
});

test('reading one record leaves the others unread, and the inbox pages', async () => {
  const {employee, manager, colleague} = await org.team();
  const leave = await requestLeave(employee);
  await say(colleague, manager, 'Hello');
  await employee.call(notificationApi.markRead, {subject_id: leave.id});
  assert.deepEqual(await unreadOf(manager), [2]);
  await manager.call(notificationApi.markRead, {subject_id: leave.id});
  assert.deepEqual((await manager.call(notificationApi.unreadSubjects)).items, [
    {subject_type: 'thread', subject_id: colleague.id},
  ]);
  const first = await manager.call(notificationApi.list, {limit: 1});
  const rest = await manager.call(notificationApi.list, {
    cursor: first.next_cursor,
  });
  assert.deepEqual(
    [...first.items, ...rest.items].map(item => [item.type, item.read]),
    [
      ['message', false],
      ['leave', true],
    ],
  );
  await manager.call(notificationApi.markRead);
  assert.deepEqual(await unreadOf(manager), [0]);
});

test('deciding a request without opening it reads its notification, and tells the requester', async () => {
  const {employee, manager} = await org.team();
  await decide(manager, await requestLeave(employee));
  assert.deepEqual(
    [await unreadOf(manager), await unreadOf(employee)],
    [[0], [1]],
  );
});

test('catching up covers every organisation that I am still in, and only what is new and unread', async () => {
  const inA = await org.join();
  const inB = await otherOrg.join({login: inA.login});
  await choose(inA, 'message', {in_app: false});
  await say(org.admin, inA, 'before');
  const start = await inA.call(notificationApi.missed);
  assert.deepEqual(start.items, []);
  await say(otherOrg.admin, inB, 'in B');
  await say(org.admin, inA, 'in A');
  const missed = async cursor =>
    (await inA.call(notificationApi.missed, {after: cursor})).items;
  const both = await missed(start.cursor);
  assert.deepEqual(
    both.map(item => [item.org_id, item.body]),
    [
      [otherOrg.id, 'in B'],
      [org.id, 'in A'],
    ],
  );
  assert.deepEqual(await missed(both[0].id), [both[1]]);
  assert.deepEqual(await unreadOf(inA), [0, 0]);
  await inA.call(messageApi.markRead, {id: org.admin.id});
  await otherOrg.admin.call(memberApi.update, {id: inB.id, active: false});
  assert.deepEqual(await missed(start.cursor), []);
});

test('notifications are pruned after 90 days', async () => {
  const person = await org.join();
  await say(org.admin, person, 'old');
  server.setClock('2027-03-01T09:00:00Z');
  await say(org.admin, person, 'recent');
  server.setClock('2027-05-10T09:00:00Z');
  await server.runJobs();
  const inbox = await inboxOf(person);
  assert.deepEqual(
    inbox.filter(item => item.type === 'message').map(item => item.body),
    ['recent'],
  );
});
