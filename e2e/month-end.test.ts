import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {decide, leaveOffice} from '../__tests__/support/leave.ts';
import {dateIn} from '../contract/dates.ts';
import {memberApi} from '../contract/members.ts';
import {overtimeApi} from '../contract/overtime.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';

const app = await startApp();
const today = dateIn(new Date(), 'Europe/Istanbul');

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});
const field = (page: Page, label: string) =>
  page.getByLabel(label, {exact: true}).filter({visible: true});
const shows = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).first().waitFor();

async function download(page: Page, name: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, name).click(),
  ]);
  return readFile(await file.path(), 'utf8');
}

test('overtime for a team misses its month, and reaches payroll as a correction', async () => {
  const {admin, manager, employee} = await leaveOffice(app.server, {
    country: null,
    work_days: [1, 2, 3, 4, 5, 6, 7],
  });
  await admin.call(memberApi.update, {id: employee.id, site: 'Gebze'});
  const phone = await app.open(manager, '/overtime/new');
  await button(phone, /^Who worked/).click();
  await phone.getByRole('checkbox', {name: 'Test Employee'}).click();
  await button(phone, 'Done').click();
  await field(phone, 'Start').fill('07:00');
  await field(phone, 'End').fill('19:00');
  await field(phone, 'Reason').fill('Stocktaking');
  await screenshot(phone, 'overtime-for-several');
  await button(phone, 'Send for approval').click();
  await shows(phone, 'Recorded for 2 people.');
  await shows(phone, /at most 11 hours/);
  await assertAccessible(phone);
  await screenshot(phone, 'overtime-entered');

  const desk = await app.open(admin, '/admin/month-end', {width: 1200});
  if (Number(today.slice(8)) <= 15) {
    await button(desk, 'Next month').click();
  }
  await button(desk, 'Show').click();
  await button(desk, /^Test Employee/).waitFor();
  await assertAccessible(desk);
  await screenshot(desk, 'month-end-pending');
  await button(desk, /^Test Employee/).click();
  await shows(desk, 'Entered by');
  await desk.goBack();
  await button(desk, 'Mark as sent').click();
  await download(desk, 'Mark and download');
  await shows(desk, /^Marked as sent by/);

  const [entry] = (await employee.call(overtimeApi.list)).items;
  assert.ok(entry);
  await decide(manager, entry);
  await button(desk, 'Next month').click();
  await shows(desk, 'This file carries 1 correction to earlier months.');
  const csv = await download(desk, 'Corrections (CSV)');
  assert.ok(csv.includes(`${today},Overtime on working days,0,0,720,,Gebze`));
});
