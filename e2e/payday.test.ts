import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import type {Locator, Page} from 'playwright-core';
import {pagesOf, pdfOf} from '../__tests__/support/payslips.ts';
import {memberApi} from '../contract/members.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';

const app = await startApp({now: '2027-02-01T09:00:00Z'});

const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});
const menuItem = (page: Page, name: string) =>
  page.getByRole('menuitem', {name});
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).first().waitFor();

async function choose(page: Page, trigger: Locator, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles({
    name: 'bordro.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
}

async function savedPages(page: Page, trigger: Locator) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    trigger.click(),
  ]);
  return pagesOf(await readFile(await download.path()));
}

async function look(page: Page, name: string) {
  await assertAccessible(page);
  await screenshot(page, `payday-${name}`);
}

test('a payday, from the upload through an objection and a correction to the receipts file', async () => {
  const {admin, join} = await app.server.organisation();
  const cagri = await join({
    display_name: 'Çağrı Yıldız',
    national_id: '10000000146',
  });
  await join({display_name: 'Işıl Koç'});
  await join({display_name: 'Ali Kaya', staff_no: '0005'});
  await join({display_name: 'Ali Kaya', staff_no: '0015'});
  const leaver = await join({display_name: 'Ömer Ünal', staff_no: '7'});
  await admin.call(memberApi.update, {id: leaver.id, active: false});
  const own = ['Adı Soyadı: Çağrı Yıldız', 'T.C. Kimlik No: 10000000146'];

  const hr = await app.open(admin, '/admin/payslips', {
    language: 'en',
    width: 1280,
    height: 800,
  });
  const publish = () => button(hr.getByRole('dialog'), 'Publish').click();
  await choose(
    hr,
    button(hr, 'Choose files'),
    await pdfOf(
      [...own, 'Net 40.000,00'],
      ['Adı Soyadı: Işıl Koç'],
      ['Adı Soyadı: Ali Kaya'],
      ['Sicil No: 7'],
    ),
  );
  await shown(hr, /By name only/);
  await look(hr, 'suggested');
  await button(hr, 'Confirm 1 suggestion').click();
  await button(hr, 'Choose the person').click();
  await hr.getByRole('searchbox').fill('5');
  await button(hr, /0015/).waitFor({state: 'detached'});
  await button(hr, /0005/).waitFor();
  await look(hr, 'picker');
  await button(hr, /0005/).click();
  await shown(hr, /Has left/);
  await look(hr, 'unreachable');
  assert.deepEqual(await savedPages(hr, button(hr, 'Print 1 payslip')), [
    'Sicil No: 7',
  ]);
  await button(hr, 'Publish 4 payslips').click();
  await shown(hr, /1 person cannot sign in/);
  await publish();
  await shown(hr, 'Waiting 4');

  const phone = await app.open(cagri, '/payslips', {
    language: 'tr',
    width: 320,
  });
  await button(phone, /Yeni$/).click();
  await button(phone, 'İtiraz et').click();
  await phone
    .getByRole('textbox', {name: 'İtirazınız'})
    .fill('Fazla mesaim eksik.');
  await look(phone, 'objection');
  await button(phone, 'Gönder').click();
  await shown(phone, /İtirazla teslim alındı/);
  await look(phone, 'objected');

  await hr.goto('/notifications');
  await button(hr, /Çağrı Yıldız objects/).click();
  await button(hr, /1 objection/).click();
  await shown(hr, /Fazla mesaim eksik/);
  await look(hr, 'month');
  await button(hr, 'More actions: Çağrı Yıldız').click();
  await choose(
    hr,
    menuItem(hr, 'Replace'),
    await pdfOf([...own, 'Net 41.240,00']),
  );
  await publish();
  await shown(hr, 'Objections 0');

  await button(phone, 'Geri').click();
  await button(phone, /Düzeltildi$/).click();
  await shown(phone, /düzeltmesidir/);
  await look(phone, 'correction');
  await button(phone, 'Teslim aldım').click();
  await shown(hr, 'Acknowledged 1');

  await button(hr, 'Send reminders').click();
  await shown(hr, '2 people were reminded');
  await button(hr, 'More actions').click();
  const receipts = (
    await savedPages(hr, menuItem(hr, 'Receipts as PDF'))
  ).join();
  assert.match(
    receipts,
    /Çağrı Yıldız — Acknowledged with an objection.*Replaced.*Bu bordroyu teslim aldım.*Fazla mesaim eksik.*Çağrı Yıldız — Acknowledged\n/s,
  );
  assert.match(receipts, /not a signature/);
});
