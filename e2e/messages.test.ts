import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sidewaysPhoto} from '../__tests__/support/pictures.ts';
import {accountApi} from '../contract/accounts.ts';
import {leaveApi} from '../contract/leave.ts';
import {leaveTypeApi} from '../contract/leave-types.ts';
import {memberApi} from '../contract/members.ts';
import {messageApi} from '../contract/messages.ts';
import {notificationApi} from '../contract/notifications.ts';
import {overtimeApi} from '../contract/overtime.ts';
import {transact} from '../server/platform/context.ts';
import {notify} from '../server/modules/notifications/notify.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';

const app = await startApp({now: '2027-02-10T09:00:00Z'});
const org = await app.server.organisation({name: 'Org A'});

const button = (page, name) => page.getByRole('button', {name, exact: true});
const mark = (page, name) => page.getByRole('img', {name, exact: true});
const text = (page, words) =>
  page.getByText(words, {exact: true}).filter({visible: true});
const say = (from, to, body) =>
  from.call(messageApi.send, {threadId: to.id, body});

async function write(page, words) {
  await page.getByRole('textbox', {name: 'Message'}).fill(words);
  await page.keyboard.press('Enter');
  await text(page, words).first().waitFor();
}

/** Pushes reach a page only once its socket is open. */
async function openListening(person, path) {
  const page = await app.open(person, path);
  await page.waitForFunction(() =>
    Object.keys(window.localStorage).some(key => key.endsWith('push-cursor')),
  );
  return page;
}

test('cancelling the only file of a message leaves no empty message', async () => {
  const {employee, manager} = await (await app.server.organisation()).team();
  const page = await app.open(employee, `/messages/${manager.id}`);
  await page.route('**/api/attachments', () => undefined);
  await page.getByRole('button', {name: /^Attach/}).click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'File').click();
  const buffer = Buffer.from('Pump 3');
  await (
    await choosing
  ).setFiles({name: 'a.txt', mimeType: 'text/plain', buffer});
  await text(page, 'a.txt').waitFor();
  await button(page, 'Send').click();
  await button(page, 'Cancel upload: a.txt').click();
  await button(page, 'Cancel upload').click();
  await page.goto('/not-sent');
  await text(page, 'Everything has been sent').waitFor();
});

test('two browsers chat through a lost connection', async () => {
  const {employee, manager} = await org.team();
  const [field, office] = await Promise.all([
    app.open(employee, '/messages'),
    app.open(manager, '/messages'),
  ]);
  await button(field, 'New message').click();
  await field.getByRole('radio', {name: 'Test Manager'}).click();
  await write(field, 'Going down to the boiler room');
  await mark(field, 'Sent').waitFor();
  await office.getByRole('button', {name: /Going down/}).click();
  await mark(field, 'Read').waitFor();

  await field.context().setOffline(true);
  app.server.services.realtime
    .in(`member:${employee.id}`)
    .disconnectSockets(true);
  await write(field, 'No signal here');
  await write(field, 'Valve replaced');
  await mark(field, 'Waiting to be sent').nth(1).waitFor();
  await write(office, 'Check the valve too');
  await mark(office, 'Sent').waitFor();
  await screenshot(field, 'thread-offline');
  assert.equal(await text(field, 'Check the valve too').count(), 0);

  await field.context().setOffline(false);
  await text(field, 'Check the valve too').waitFor();
  await text(office, 'Valve replaced').waitFor();
  await mark(field, 'Read').nth(2).waitFor();
  const {items} = await manager.call(messageApi.list, {id: employee.id});
  assert.deepEqual(items.map(item => item.body).reverse(), [
    'Going down to the boiler room',
    'Check the valve too',
    'No signal here',
    'Valve replaced',
  ]);
  assert.equal(await text(field, 'Valve replaced').count(), 1);
  await assertAccessible(field);
});

test('a photo goes with its message, and a refused message offers retry', async () => {
  const {employee, manager} = await org.team();
  const page = await app.open(employee, `/messages/${manager.id}`);
  await page.getByRole('button', {name: /^Attach/}).click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'File').click();
  const buffer = await sidewaysPhoto();
  await (
    await choosing
  ).setFiles({name: 'vana.jpg', mimeType: 'image/jpeg', buffer});
  await text(page, 'vana.jpg').waitFor();
  await write(page, 'The old valve');
  await mark(page, 'Sent').waitFor();
  const [message] = (await manager.call(messageApi.list, {id: employee.id}))
    .items;
  assert.deepEqual(
    message.attachments.map(file => file.name),
    ['vana.jpg'],
  );
  await page.getByRole('button', {name: 'vana.jpg'}).waitFor();

  await page.context().setOffline(true);
  app.server.services.realtime
    .in(`member:${employee.id}`)
    .disconnectSockets(true);
  await write(page, 'Still there?');
  await org.admin.call(memberApi.update, {id: manager.id, active: false});
  await page.context().setOffline(false);
  await mark(page, 'Not sent').waitFor();
  await screenshot(page, 'thread-refused');
  await org.admin.call(memberApi.update, {id: manager.id, active: true});
  await button(page, 'Try again').click();
  await mark(page, 'Sent').nth(1).waitFor();
});

test('a long thread opens at its end and pages back to its start', async () => {
  const {employee, manager} = await org.team();
  for (let line = 1; line <= 55; line++) {
    await say(manager, employee, `Line ${line}`);
  }
  const page = await app.open(employee, `/messages/${manager.id}`);
  await text(page, 'Line 55').waitFor();
  assert.equal(await text(page, 'Line 5').count(), 0);
  await text(page, 'Line 6').scrollIntoViewIfNeeded();
  await button(page, 'Show earlier messages').click();
  await text(page, 'Line 1').waitFor();
});

test('a notification from another organisation asks, switches and opens', async () => {
  const other = await app.server.organisation({name: 'Org B'});
  const inA = await org.join();
  const inB = await other.join({login: inA.login});
  const page = await openListening(inA, '/more');

  await say(other.admin, inB, 'First');
  await button(page, 'Open').click();
  await page.getByText('This notification is from Org B').waitFor();
  await button(page, 'Cancel').click();
  assert.match(page.url(), /\/more$/);

  await say(other.admin, inB, 'Second');
  await button(page, 'Open').click();
  await screenshot(page, 'switch-prompt');
  await button(page, 'Switch and open').click();
  await text(page, 'Second').waitFor();
  assert.match(page.url(), new RegExp(`/messages/${other.admin.id}$`));
  await write(page, 'Answered in B');
  await mark(page, 'Sent').waitFor();
  const {items} = await other.admin.call(messageApi.list, {id: inB.id});
  assert.equal(items[0].body, 'Answered in B');
});

test("in a hidden tab a push is the browser's notification, which opens the record", async () => {
  const {employee, manager} = await org.team();
  const page = await openListening(employee, '/more');
  // Headless Chromium has no notification centre, and its tabs are never hidden.
  await page.evaluate(`
    window.Notification = class {
      static permission = 'granted';
      constructor(title, {body}) { window.shown = Object.assign(this, {title, body}); }
      close() {}
    };
    Object.defineProperty(document, 'visibilityState', {get: () => 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  `);
  await say(manager, employee, 'Call me');
  await page.waitForFunction(() => window.shown?.body === 'Call me');
  await page.evaluate('window.shown.onclick()');
  await text(page, 'Call me').waitFor();
  assert.deepEqual(await employee.call(messageApi.unread), {count: 1});
});

test('acceptance 10: with push switched off, an approval shows only in the inbox, and opening it reads it', async () => {
  const {employee, manager} = await org.team();
  const [annual] = (await employee.call(leaveTypeApi.list)).items;
  const page = await openListening(manager, '/settings/notifications');
  assert.ok(
    await page.getByRole('checkbox', {name: 'Leave: E-mail'}).isDisabled(),
  );
  await Promise.all([
    page.waitForResponse(response => response.request().method() === 'PUT'),
    page.getByRole('checkbox', {name: 'Leave: Push'}).click(),
  ]);
  await assertAccessible(page);
  const {cursor} = await manager.call(notificationApi.missed);
  await employee.call(leaveApi.create, {
    leave_type_id: annual.id,
    start: '2027-06-14',
    end: '2027-06-15',
  });
  const pushed = await manager.call(notificationApi.missed, {after: cursor});
  assert.deepEqual(pushed.items, []);

  await page.goto('/notifications');
  await mark(page, 'Unread').waitFor();
  await assertAccessible(page);
  await page.getByRole('button', {name: /awaits your approval/}).click();
  await button(page, 'Approve').waitFor();
  await page.goBack();
  await page.getByRole('button', {name: /awaits your approval/}).waitFor();
  await mark(page, 'Unread').waitFor({state: 'detached'});
});

test('reaching a record without its notification reads that too', async () => {
  const {employee, manager} = await org.team();
  const {id} = await employee.call(overtimeApi.create, {
    date: '2027-02-09',
    start: '18:00',
    end: '20:00',
    reason: 'Repair',
  });
  const page = await app.open(manager, '/approvals');
  await Promise.all([
    page.waitForResponse(/notifications\/read$/),
    page
      .getByRole('button', {name: /Test Employee/})
      .first()
      .click(),
  ]);
  assert.match(page.url(), new RegExp(id));
  assert.equal((await manager.call(accountApi.memberships)).items[0].unread, 0);
});

test('a notification of a kind that the app does not know is shown, and read there', async () => {
  const {employee} = await org.team();
  const title = 'From a newer server';
  await transact(app.server.services, tx =>
    notify(tx, [employee.id], {
      org_id: org.id,
      type: 'other',
      subject_type: 'not_invented_yet',
      subject_id: employee.id,
      title: {en: title, tr: title},
    }),
  );
  const page = await app.open(employee, '/notifications');
  await page.getByRole('button', {name: new RegExp(title)}).click();
  await mark(page, 'Unread').waitFor({state: 'detached'});
  assert.equal(
    (await employee.call(accountApi.memberships)).items[0].unread,
    0,
  );
});
