import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {workbook} from '../__tests__/support/workbooks.ts';
import {memberApi} from '../contract/members.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';

const app = await startApp();

async function choose(page: Page, name: string, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose a file'}).click();
  await (
    await chooser
  ).setFiles({name, mimeType: 'application/octet-stream', buffer});
}

test('HR chooses a sheet, maps a column and says who a row is', async () => {
  const org = await app.server.organisation();
  const ali = await org.join({display_name: 'Ali Ak', staff_no: '1'});
  await org.join({display_name: 'Banu Bal', staff_no: '2'});
  const page = await app.open(org.admin, '/admin/people/import', {width: 1280});
  const rows = [
    ['Ad Soyad', 'Sicil No', 'Masraf Yeri', 'İşten Çıkış Tarihi', 'Kan Grubu'],
    ['Ali Ak', '11', 'Üretim &gt; Kaynak', '', 'A Rh+'],
    ['Banu Bal', '2', 'Üretim', '30/06/2025', '0 Rh-'],
    ['Cem Can', '3', 'Ar-Ge', '', 'B Rh+'],
  ];
  await choose(
    page,
    'personel.xlsx',
    workbook([
      {name: 'Personel', rows},
      {name: 'Stajyerler', rows: [['Ad Soyad'], ['Ece Er']]},
    ]),
  );
  await page.getByRole('checkbox', {name: 'Personel (3 rows)'}).click();
  await page.getByText('Answer these questions to go on.').waitFor();
  await screenshot(page, 'import-question');
  await page.getByRole('radio', {name: /The saved person/}).click();
  await page.getByRole('button', {name: 'Match columns'}).click();
  await page.getByRole('button', {name: /^Masraf Yeri/}).click();
  await page.getByRole('radio', {name: 'Department'}).click();
  await page
    .getByText(
      /These departments will be added: Üretim, Üretim › Kaynak, Ar-Ge/,
    )
    .waitFor();
  await page.getByText(/^Banu Bal will be deactivated/).waitFor();
  await assertAccessible(page);
  await screenshot(page, 'import-mapped');
  await page.getByRole('button', {name: 'Import 3 people'}).click();
  await page.getByText('1 added, 2 changed').waitFor();
  assert.equal(
    (await org.admin.call(memberApi.get, {id: ali.id})).staff_no,
    '11',
  );
});

test('a manager brings in tasks on a phone, and says who an unknown name is', async () => {
  const org = await app.server.organisation();
  const chief = await org.join({roles: ['manager']});
  await org.join({display_name: 'Ali Ak'});
  const page = await app.open(chief, '/tasks/import', {width: 390});
  await choose(
    page,
    'isler.csv',
    Buffer.from('Başlık;Sorumlu;Son Tarih\nKazan bakımı;A. Ak;05.03.2027'),
  );
  await page.getByRole('radio', {name: /^Ali Ak/}).click();
  await page.getByRole('row', {name: /Kazan bakımı.*Ali Ak/}).waitFor();
  await screenshot(page, 'import-tasks');
  await page.getByRole('button', {name: 'Import 1 task'}).click();
  await page.getByText('1 task added').waitFor();
});
