import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {inboxOf} from '../__tests__/support/approvals.ts';
import {decide, leaveOffice} from '../__tests__/support/leave.ts';
import {pdfOf, uploadMonth} from '../__tests__/support/payslips.ts';
import {dateIn, yearOf} from '../contract/dates.ts';
import {memberApi} from '../contract/members.ts';
import {overtimeApi} from '../contract/overtime.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';

const app = await startApp();
const today = dateIn(new Date(), 'Europe/Istanbul');
const desk = {width: 1100, theme: 'dark'} as const;

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true}).last();

async function look(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await assertAccessible(page);
  await screenshot(page, `corrections-${name}`);
}

const office = () =>
  leaveOffice(app.server, {work_days: [1, 2, 3, 4, 5, 6, 7]});

test('a manager cancels overtime that they approved, and the reason stays on it', async () => {
  const {employee, manager} = await office();
  const shift = {date: today, start: '08:00', end: '20:00', reason: 'Repair'};
  const entry = await employee.call(overtimeApi.create, shift);
  await decide(manager, entry);
  const page = await app.open(manager, `/approvals/${entry.id}`);
  await button(page, /Open the request/).click();
  await button(page, 'Cancel request').click();
  await page.getByRole('textbox', {name: 'Reason'}).fill('Left at noon');
  await button(page, 'Cancel request').click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await look(page, 'Left at noon', 'overtime');
  const {status} = await employee.call(overtimeApi.get, {id: entry.id});
  assert.equal(status, 'cancelled');
});

test('HR names a substitute for a manager', async () => {
  const {admin, colleague, ask} = await office();
  await ask(`${yearOf(today)}-09-15`);
  const page = await app.open(admin, '/approvals/substitutes', desk);
  await button(page, /Name a substitute/).click();
  for (const [label, name] of [
    [/^Approver who is away/, 'Test Manager'],
    [/^Substitute/, 'Test Colleague'],
  ] as const) {
    await button(page, label).click();
    await page.getByRole('radio', {name}).click();
  }
  await page.getByLabel('Last day', {exact: true}).fill(today);
  await button(page, 'Save').click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await look(page, 'Test Colleague for Test Manager', 'substitute');
  assert.equal((await inboxOf(colleague)).length, 1);
});

test('days that a corrected hire date leaves uncovered show as an advance', async () => {
  const {admin, employee, take} = await office();
  const {id} = employee;
  const year = yearOf(today);
  await admin.call(memberApi.update, {id, hire_date: `${year - 8}-01-10`});
  await take(`${year}-09-06`, `${year}-09-25`);
  await admin.call(memberApi.update, {id, hire_date: `${year - 3}-01-10`});
  const hr = await app.open(admin, '/admin/leave-balances', desk);
  await look(hr, /^[\d.]+ days$/, 'balances');
  await button(hr, 'Ledger: Test Employee').click();
  await look(hr, /Includes [\d.]+ days advanced/, 'ledger');
});

test('the preview warns of payslips that are for another month', async () => {
  const {admin, join} = await office();
  await join({staff_no: '42'});
  const content = await pdfOf(['Ocak 2027', 'Sicil No: 42']);
  const {id} = await uploadMonth(admin, '2026-12', [{name: 'a.pdf', content}]);
  const hr = await app.open(admin, `/admin/payslips/uploads/${id}`, desk);
  await look(hr, /says January 2027, but .* December 2026/, 'month');
});
