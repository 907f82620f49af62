import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import type {Locator, Page} from 'playwright-core';
import {extractText} from 'unpdf';
import {collectiveLeaveApi} from '../contract/collective-leave.ts';
import {leaveBalanceApi} from '../contract/leave-balances.ts';
import {leaveTypeApi} from '../contract/leave-types.ts';
import {leaveApi} from '../contract/leave.ts';
import {memberApi} from '../contract/members.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';

const app = await startApp({now: '2027-02-01T09:00:00Z'});

const field = (page: Page, name: string) =>
  page.getByLabel(name, {exact: true}).filter({visible: true});
const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name}).last().click();
const sees = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).first().waitFor();

async function upload(page: Page, lines: string[]) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  const buffer = Buffer.from(lines.join('\n'));
  await (await chooser).setFiles({name: 'a.csv', mimeType: 'text/csv', buffer});
}

async function menuItem(page: Page, person: string, name: string) {
  await press(page, `More: ${person}`);
  return page.getByRole('menuitem', {name});
}

async function printedBy(page: Page, control: Locator) {
  const download = page.waitForEvent('download');
  await control.click();
  const bytes = await readFile(await (await download).path());
  const {text} = await extractText(new Uint8Array(bytes));
  return text.join(' ').replace(/\s+/g, ' ');
}

test('one HR year, from the import to a leaver’s statement', async () => {
  const {admin} = await app.server.organisation();
  const desk = {language: 'en', width: 1280} as const;
  const page = await app.open(admin, '/admin/people/import', desk);
  const on = async (date: string, path: string) => {
    app.server.setClock(`${date}T09:00:00Z`);
    await page.clock.setSystemTime(`${date}T09:00:00Z`);
    await page.goto(path);
  };
  const balanceOf = async (membership_id: string) => {
    const {items} = await admin.call(leaveBalanceApi.list, {membership_id});
    return [items[0]?.remaining, items[0]?.advance];
  };

  // February: the spreadsheet comes in, with last December's leave.
  await upload(page, [
    'Ad Soyad;Sicil No;İşe Giriş Tarihi;Kalan İzin',
    'Ayşe Kurgu;1;15.03.2021;6',
    'Berk Kurgu;2;01.10.2026;0',
  ]);
  await press(page, 'Import 2 people');
  await sees(page, '2 added');
  await on('2027-02-01', '/admin/leave/import');
  await upload(page, [
    'Sicil No;İzin Türü;Başlangıç;Bitiş;Gün',
    '1;Yıllık izin;14.12.2026;18.12.2026;5',
  ]);
  await press(page, 'Import 1 leave record');
  await sees(page, '1 leave record added');
  const {items} = await admin.call(memberApi.list, {q: 'Kurgu'});
  const [ayse = '', berk = ''] = items.map(({id}) => id);
  assert.deepEqual(await balanceOf(ayse), [6, 0]);

  // April: Ayşe has earned her sixth year, and Berk is lent two days.
  await on('2027-04-05', '/admin/leave-balances');
  await (await menuItem(page, 'Berk Kurgu', 'Allow an advance')).click();
  await field(page, 'Days').fill('2');
  await field(page, 'Reason').fill('Moving house');
  await press(page, 'Save');
  await page.getByRole('cell', {name: '2 days'}).waitFor();
  await assertAccessible(page);
  await screenshot(page, 'hr-year-balances');
  assert.deepEqual(await balanceOf(ayse), [26, 0]);

  // August: the shutdown, during which Ayşe is ill for two days.
  const [annual, sick] = (await admin.call(leaveTypeApi.list)).items;
  await admin.call(collectiveLeaveApi.book, {
    leave_type_id: annual?.id,
    start: '2027-08-02',
    end: '2027-08-13',
    membership_ids: [ayse, berk],
  });
  await admin.call(leaveApi.create, {
    membership_id: ayse,
    leave_type_id: sick?.id,
    start: '2027-08-03',
    end: '2027-08-04',
    approved: true,
  });
  assert.deepEqual(await balanceOf(berk), [0, 10]);

  // September: a day of the shutdown is declared a holiday after all.
  await on('2027-09-01', '/admin/holidays');
  await press(page, 'Add a holiday');
  await field(page, 'Date').fill('2027-08-13');
  await field(page, 'Name').fill('Founding day');
  await page.getByRole('switch', {name: 'Give the day back'}).click();
  await press(page, 'Save');
  await sees(page, 'Annual leave 2027: 18 days → 19 days');
  await screenshot(page, 'hr-year-effect');
  await press(page, 'Apply');
  await page.getByRole('cell', {name: 'Founding day'}).waitFor();

  // December: the registers are printed, and Berk leaves.
  await admin.call(memberApi.update, {id: berk, leaving_date: '2027-12-15'});
  await on('2027-12-15', '/admin/leave-balances');
  const registers = await printedBy(
    page,
    page.getByRole('button', {name: 'Registers (PDF)'}),
  );
  assert.match(registers, /15.03.2026 5 14 14.12.2026 18.12.2026 5/);
  assert.match(registers, /15.03.2027 6 20 02.08.2027 13.08.2027 7/);
  assert.match(
    await printedBy(
      page,
      await menuItem(page, 'Berk Kurgu', 'Leaver’s statement'),
    ),
    /01.10.2027 14 days Used -9 days Unused, to be paid out 5 days/,
  );
  await (await menuItem(page, 'Berk Kurgu', 'Mark as paid out')).click();
  await press(page, 'Mark as paid out');
  await sees(page, 'is marked as paid out');
  assert.deepEqual(await balanceOf(berk), [0, 0]);
});
