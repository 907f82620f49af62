import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pdfOf, uploadMonth} from '../__tests__/support/payslips.ts';
import {afterReset} from '../__tests__/support/sign-in.ts';
import {payslipApi} from '../contract/payslips.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';

const app = await startApp();
const period = '2027-01';

test('after a reset, a colleague enters the code and the sealed payslip opens', async () => {
  const {admin, team} = await app.server.organisation();
  const {employee, colleague} = await team();
  const files = [{name: 'a.pdf', content: await pdfOf(['Net 41.042,00'])}];
  await admin.call(
    payslipApi.publish,
    {membership_id: employee.id, period},
    {files},
  );
  const own = await app.open(await afterReset(admin, employee), '/payslips', {
    language: 'tr',
    width: 320,
  });
  await own.getByRole('button', {name: /Kilitli$/}).click();
  const code = await own.getByText(/^\d{3} \d{3}$/).innerText();
  await assertAccessible(own);
  await screenshot(own, 'payslip-sealed');

  const page = await app.open(colleague, '/payslips', {language: 'en'});
  await page.getByRole('button', {name: 'More actions'}).click();
  await page.getByRole('menuitem', {name: 'Confirm a colleague'}).click();
  await page.getByRole('button', {name: /^Colleague/}).click();
  await page.getByRole('radio', {name: 'Test Employee'}).click();
  await page.getByLabel('The code on their screen').fill(code);
  await assertAccessible(page);
  await screenshot(page, 'payslip-confirm');
  await page.getByRole('button', {name: 'Confirm', exact: true}).click();
  await own.locator('canvas:visible').waitFor();
});

test('HR is asked before a payslip of another month is published', async () => {
  const {admin, join} = await app.server.organisation();
  const owner = await join();
  const page = await app.open(admin, `/admin/payslips/${period}`, {
    language: 'en',
  });
  await page.getByRole('button', {name: 'More actions: Test Person'}).click();
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', {name: 'Upload a payslip'}).click();
  const buffer = await pdfOf(['Dönem: Şubat 2027']);
  await (
    await choosing
  ).setFiles({name: 'a.pdf', mimeType: 'application/pdf', buffer});
  await page.getByRole('button', {name: 'Publish', exact: true}).click();
  await page.getByText(/says February 2027/).waitFor();
  await screenshot(page, 'payslip-other-month');
  assert.deepEqual((await owner.call(payslipApi.list)).items, []);
  await page.getByRole('button', {name: 'Publish anyway'}).click();
  await page.getByText('1 payslip published').waitFor();
  assert.equal((await owner.call(payslipApi.list)).items.length, 1);
});

test('HR cannot assign a page with two people, and is asked before pages are merged', async () => {
  const {admin, join} = await app.server.organisation();
  await join({display_name: 'Çağrı Yıldız', staff_no: '42'});
  const own = ['Adı Soyadı: Çağrı Yıldız', 'Sicil No: 42', 'Net 30.000,00'];
  const content = await pdfOf(
    own,
    ['Banka ödeme listesi (devam)', 'Toplam 9.000.000,00'],
    [...own, 'Adı Soyadı: Örnek İki', 'Sicil No:', 'Net 52.000,00'],
  );
  const {id} = await uploadMonth(admin, period, [{name: 'a.pdf', content}]);
  const page = await app.open(admin, `/admin/payslips/uploads/${id}`, {
    language: 'en',
  });
  await page.getByText(/holds more than one person/).waitFor();
  const choose = page.getByRole('button', {name: 'Choose the person'});
  assert.equal(await choose.count(), 1);
  await choose.click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /Çağrı Yıldız/})
    .click();
  await page.getByText(/already has a payslip in this upload/).waitFor();
  await screenshot(page, 'payslip-merge');
  await page.getByRole('button', {name: 'Add the pages'}).click();
  await page.getByText('Unmatched 1').waitFor();
});
