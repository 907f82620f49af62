import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {leaveOffice} from '../__tests__/support/leave.ts';
import {leaveChainApi} from '../contract/approval-chains.ts';
import {leaveApi} from '../contract/leave.ts';
import {memberApi} from '../contract/members.ts';
import {overtimeApi} from '../contract/overtime.ts';
import {assertAccessible, startApp} from './support/index.ts';

const phone = {language: 'en'} as const;
const desk = {...phone, width: 1280};

const now = '2027-02-01T09:00:00Z';
const app = await startApp({now});

const field = (page: Page, name: string) =>
  page.getByLabel(name, {exact: true}).filter({visible: true});
const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name}).last().click();
const sees = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).first().waitFor();

async function choose(page: Page, select: RegExp, name: string) {
  await press(page, select);
  await page.getByRole('radio', {name}).click();
}

test('an employee takes hours, and ticks working days when theirs vary', async () => {
  const {admin, employee} = await leaveOffice(app.server);
  const page = await app.open(employee, '/leave/new', phone);
  await choose(page, /Leave type/, 'Hourly leave');
  await field(page, 'Date').fill('2027-02-10');
  await field(page, 'From').fill('09:00');
  await field(page, 'To').fill('10:30');
  await sees(page, '1 h 30 min');
  await press(page, 'Send for approval');
  await sees(page, '10 Feb 2027 09:00–10:30');

  await admin.call(memberApi.update, {id: employee.id, days_vary: true});
  await page.goto('/leave/new');
  await field(page, 'First day').fill('2027-06-18');
  await field(page, 'Last day').fill('2027-06-21');
  await page.getByRole('checkbox', {name: /19 Jun/}).click();
  await page.getByRole('checkbox', {name: /20 Jun/}).click();
  await sees(page, /^12 days$/);
  await assertAccessible(page);
  await press(page, 'Send for approval');
  await sees(page, 'Ticked as working days');
});

test('the owner asks to shorten, and the manager approves beside the balance', async () => {
  const {employee, manager, take, ask, figures} = await leaveOffice(app.server);
  const {id} = await take('2027-06-14', '2027-06-18');
  await ask('2027-07-01', '2027-07-02');
  const page = await app.open(employee, `/leave/${id}`, phone);
  await press(page, 'Ask to shorten');
  await field(page, 'New last day').fill('2027-06-15');
  await field(page, 'Reason').fill('Back early');
  await press(page, /^Send$/);
  await sees(page, 'Asks to end on 15 Jun 2027: Back early');

  const theirs = await app.open(manager, '/approvals', phone);
  await sees(theirs, '10 days left afterwards');
  await assertAccessible(theirs);
  await press(theirs, /^Approve: .*Asks to end/);
  await sees(page, 'Shortened from 5 days to 2 days');
  assert.deepEqual(await figures(2027), [14, 2, 2, 10]);
});

test('a manager reports someone sick, sees it in the calendar, and approves overtime on its page', async () => {
  const {employee, manager} = await leaveOffice(app.server);
  const page = await app.open(manager, '/leave', phone);
  await page.clock.setFixedTime(now);
  await press(page, 'Report sick');
  await choose(page, /Person/, 'Test Employee');
  await sees(page, /^1 day$/);
  await press(page, 'Report sick');
  await sees(page, 'Step 1: approved');

  await page.goto('/leave/calendar');
  await page
    .getByRole('img', {name: /1 February 2027, 1 person away/})
    .waitFor();
  await assertAccessible(page);
  await press(page, /Test Employee, 1 Feb 2027, Sick leave/);
  await sees(page, 'Filed by');

  const shift = {
    date: '2027-01-28',
    start: '18:00',
    end: '20:00',
    reason: 'Test',
  };
  const {id} = await employee.call(overtimeApi.create, shift);
  await page.goto(`/overtime/${id}`);
  await press(page, /^Approve$/);
  await sees(page, 'Step 1: approved');
});

test('HR books a shutdown and undoes it, records leave, and sets a chain for a type', async () => {
  const {admin, employee, take, adjust, figures} = await leaveOffice(
    app.server,
  );
  await take('2027-08-03');
  await adjust(2027, -6);
  const page = await app.open(admin, '/admin/collective-leave', desk);
  await press(page, 'New collective leave');
  await field(page, 'First day').fill('2027-08-02');
  await field(page, 'Last day').fill('2027-08-13');
  await press(page, 'Preview');
  await sees(page, 'Already away: 1');
  await sees(page, '2 days in advance');
  await assertAccessible(page);
  await press(page, 'Book for 4 people');
  await sees(page, 'Annual leave · 4 people');
  assert.deepEqual(await figures(2027), [10, 10, 0, 0]);
  await press(page, 'Undo for everyone');
  await field(page, 'Reason').fill('The order came in');
  await press(page, 'Undo for everyone');
  await sees(page, 'Cancelled for 4 people');
  assert.deepEqual(await figures(2027), [8, 1, 0, 7]);

  await page.goto('/leave/new?by=admin');
  await choose(page, /Person/, 'Test Employee');
  await field(page, 'First day').fill('2027-09-01');
  await page.getByRole('switch', {name: /Record as approved/}).click();
  await press(page, 'Record leave');
  await sees(page, 'Recorded as approved');
  assert.equal(
    (await employee.call(leaveApi.list)).items[0]?.status,
    'approved',
  );

  await page.goto('/admin/approval-chains');
  await press(page, 'Edit: Unpaid leave');
  await press(page, 'Add a step');
  await choose(page, /Step 2/, 'The department’s head');
  await page
    .getByLabel(/Only above/)
    .last()
    .fill('5');
  await press(page, 'Save');
  await sees(page, 'Manager → The department’s head (above 5 days)');
  assert.equal((await admin.call(leaveChainApi.list)).items.length, 1);
});
