import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {leaveOffice} from '../__tests__/support/leave.ts';
import {attachmentApi} from '../contract/attachments.ts';
import {leaveTypeApi} from '../contract/leave-types.ts';
import {leaveApi} from '../contract/leave.ts';
import {organisationApi} from '../contract/organisations.ts';
import {assertAccessible, startApp} from './support/index.ts';

// The server is a day ahead of the browsers, and Istanbul lies between them.
process.env.TZ = 'Pacific/Kiritimati';
const phone = {language: 'en', timeZone: 'Pacific/Pago_Pago'} as const;
const desk = {...phone, width: 1280};

const now = '2027-02-01T09:00:00Z';
const app = await startApp({now});

const field = (page: Page, name: string) =>
  page.getByLabel(name, {exact: true}).filter({visible: true});
const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name}).last().click();
const sees = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).first().waitFor();

async function pickDates(page: Page, start: string, end: string) {
  await field(page, 'First day').fill(start);
  await field(page, 'Last day').fill(end);
}

test('acceptance 3: with 2 days left, asking for 3 is refused and saves nothing', async () => {
  const {employee, adjust, figures} = await leaveOffice(app.server);
  await adjust(2027, -12);
  const page = await app.open(employee, '/leave', phone);
  await sees(page, 'left of 2');
  await assertAccessible(page);
  await press(page, 'Request leave');
  await pickDates(page, '2027-06-14', '2027-06-16');
  await sees(page, '3 days asked, 2 left');
  const [reply] = await Promise.all([
    page.waitForResponse(response => response.url().endsWith('/api/leave')),
    press(page, 'Send for approval'),
  ]);
  assert.equal(reply.status(), 422);
  await sees(page, '3 days asked, 2 left');
  assert.deepEqual((await employee.call(leaveApi.list)).items, []);
  assert.deepEqual(await figures(2027), [2, 0, 0, 2]);

  await field(page, 'Last day').fill('2027-06-15');
  await sees(page, 'Left afterwards, 2027');
  assert.equal(await page.getByText('3 days asked').count(), 0);
});

test('the form counts day by day, and dates keep their place in any zone', async () => {
  const {employee, figures} = await leaveOffice(app.server);
  const page = await app.open(employee, '/leave/new', phone);
  await pickDates(page, '2027-03-08', '2027-03-12');
  await page
    .getByRole('img', {
      name: 'Monday, 8 March 2027, half-day holiday: 0.5 days',
    })
    .waitFor();
  await sees(page, /^1\.5 days$/);
  await sees(page, /^12\.5 days$/);
  await assertAccessible(page);
  await press(page, 'Send for approval');
  await sees(page, 'Step 1: waiting');
  await sees(page, '8–12 Mar 2027');
  await assertAccessible(page);
  const [saved] = (await employee.call(leaveApi.list)).items;
  assert.deepEqual([saved?.start, saved?.end], ['2027-03-08', '2027-03-12']);

  await press(page, 'Withdraw request');
  await press(page, /^Withdraw$/);
  await sees(page, 'Later changes');
  assert.deepEqual(await figures(2027), [14, 0, 0, 14]);
});

test('an afternoon of sick leave goes with its report, which the approver cannot read', async () => {
  const {employee, manager} = await leaveOffice(app.server);
  const page = await app.open(employee, '/leave/new', phone);
  await press(page, /Leave type/);
  await page.getByRole('radio', {name: 'Sick leave'}).click();
  await sees(page, 'This type asks for a document');
  await field(page, 'First day').fill('2027-02-10');
  await page.getByRole('radio', {name: 'Afternoon'}).click();
  await sees(page, 'Only you and HR see this note');
  await field(page, 'Note').fill('Fictional diagnosis');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, /File/),
  ]);
  const buffer = Buffer.from('Fictional report');
  await chooser.setFiles({name: 'rapor.txt', mimeType: 'text/plain', buffer});
  await sees(page, 'rapor.txt');
  await Promise.all([
    page.waitForResponse(response =>
      response.url().endsWith('/api/attachments'),
    ),
    press(page, 'Send for approval'),
  ]);
  await sees(page, '10 Feb 2027, afternoon');
  const [saved] = (await employee.call(leaveApi.list)).items;
  const {items} = await employee.call(attachmentApi.list, {
    owner_type: 'leave',
    owner_id: saved?.id ?? '',
  });
  assert.deepEqual([saved?.days, items[0]?.name], [0.5, 'rapor.txt']);
  await sees(page, 'Fictional diagnosis');

  for (const path of ['approvals', 'leave']) {
    const theirs = await app.open(manager, `/${path}/${saved?.id}`, phone);
    await sees(theirs, 'A document is attached.');
    assert.equal(await theirs.getByText(/diagnosis|rapor/).count(), 0);
  }
});

test('an approver shortens leave, and the ledger shows the days coming back', async () => {
  const {employee, manager, take, leave_type_id} = await leaveOffice(
    app.server,
  );
  const {id} = await take('2027-06-14', '2027-06-18');
  const ledger = await app.open(
    employee,
    `/leave/ledger/${leave_type_id}?year=2027`,
    phone,
  );
  await sees(ledger, /^9 days$/);
  const page = await app.open(manager, `/leave/${id}`, phone);
  await press(page, 'Shorten leave');
  await field(page, 'Last day').fill('2027-06-15');
  await field(page, 'Reason').fill('Line stopped');
  await press(page, /^Shorten$/);
  await sees(page, 'Shortened from 5 days to 2 days');
  await sees(ledger, /Test Manager · Line stopped/);
  await sees(ledger, /^12 days$/);
  await assertAccessible(ledger);
});

test('HR files leave, then changes a holiday, the week, a type and a balance', async () => {
  const {admin, employee, figures} = await leaveOffice(app.server);
  const page = await app.open(admin, '/admin/leave', desk);
  await page.clock.setFixedTime(now);
  await press(page, 'File for someone');
  await pickDates(page, '2027-06-14', '2027-06-20');
  await press(page, 'Send for approval');
  await sees(page, 'This is required.');
  await press(page, /Person/);
  await page.getByRole('radio', {name: 'Test Employee'}).click();
  await press(page, 'Send for approval');
  await sees(page, 'Filed by');
  assert.deepEqual(await figures(2027), [14, 0, 5, 9]);

  await page.goto('/admin/holidays');
  await press(page, 'Add a holiday');
  await field(page, 'Date').fill('2027-06-15');
  await field(page, 'Name').fill('Factory day');
  await press(page, 'Save');
  await sees(page, 'Annual leave 2027: 9 days → 10 days');
  await press(page, 'Apply');
  await page.getByRole('cell', {name: 'Factory day'}).waitFor();
  await assertAccessible(page);
  assert.deepEqual(await figures(2027), [14, 0, 4, 10]);

  await page.goto('/admin/organisation');
  await sees(page, 'Does Saturday count');
  await page.getByRole('checkbox', {name: 'Sat'}).click();
  await press(page, 'Save');
  await sees(page, 'What this changes');
  await assertAccessible(page);
  await press(page, 'Go back');
  await sees(page, 'Nothing has been saved yet.');
  assert.deepEqual(await figures(2027), [14, 0, 4, 10]);
  await press(page, 'Save');
  await press(page, 'Apply');
  await sees(page, /^Saved/);
  assert.ok((await admin.call(organisationApi.get)).work_week_confirmed);
  assert.deepEqual(await figures(2027), [14, 0, 5, 9]);

  await page.goto('/admin/leave-types');
  await page.getByRole('cell', {name: 'Annual leave'}).click();
  await field(page, 'Days a year').fill('16');
  await press(page, 'Save');
  await press(page, 'Apply');
  await page.getByRole('cell', {name: '16 days a year'}).waitFor();
  const [annual] = (await employee.call(leaveTypeApi.list)).items;
  assert.deepEqual([annual?.carry_cap, annual?.follows_law], [null, true]);

  await page.goto('/admin/leave-balances');
  await press(page, 'Adjust: Test Employee');
  await field(page, 'Days').fill('-1.5');
  await field(page, 'Reason').fill('Taken on paper');
  await press(page, 'Save');
  await page.getByRole('cell', {name: '9.5', exact: true}).waitFor();
  await assertAccessible(page);
  assert.deepEqual(await figures(2027), [14.5, 0, 5, 9.5]);
});
