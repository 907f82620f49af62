import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import iconv from 'iconv-lite';
import type {Page} from 'playwright-core';
import {pagesOf, pdfOf} from '../__tests__/support/payslips.ts';
import {testPassword} from '../__tests__/support/sign-in.ts';
import {memberApi} from '../contract/members.ts';
import {payslipApi} from '../contract/payslips.ts';
import {setUpLink} from '../server/modules/joining/set-up.ts';
import {
  assertAccessible,
  screenshot,
  signIn,
  startApp,
} from './support/index.ts';

const [empty, app] = [await startApp(), await startApp()];

const desk = {width: 1280, height: 800};
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).first().waitFor();
const agree = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true}).click();

async function choose(page: Page, trigger, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles({name, mimeType: 'application/octet-stream', buffer});
}

async function downloaded(page: Page, name: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, name).click(),
  ]);
  return readFile(await download.path());
}

async function look(page: Page, name: string) {
  await screenshot(page, `onboarding-${name}`);
  await assertAccessible(page);
}

const personnelList = (hired: string) =>
  iconv.encode(
    [
      'Kurgu Tekstil personel listesi;;;;;;',
      'Sicil No;Adı Soyadı;E-posta;İşe Giriş Tarihi;Yönetici;Devreden İzin;Servis',
      `0042;Çağrı Yıldız;;${hired};1042;3,5;Kuzey`,
      '1042;Işıl Koç;isil@kurgu.example;01.09.2012;;10;',
      '0007;Ömer Ünal;;15.01.2024;1042;;Güney',
    ].join('\r\n'),
    'windows-1254',
  );

test('from an empty server to an invited employee opening their own payslip', async () => {
  const hr = await empty.visit(await setUpLink(empty.server.services), desk);
  const founder = {
    name: 'Kurgu Tekstil',
    display_name: 'Selin Aydın',
    login: 'selin@kurgu.example',
    password: testPassword,
  };
  for (const [name, value] of Object.entries(founder)) {
    await hr.locator(`[name=${name}]`).fill(value);
  }
  await button(hr, 'Create').click();
  await hr.getByRole('heading', {name: 'Ready'}).waitFor();
  await hr.goto('/admin/set-up');
  await signIn(hr, founder.login);
  await shown(hr, '1 of 5 steps done');
  await look(hr, 'checklist');

  await button(hr, 'Import people').click();
  await choose(
    hr,
    button(hr, 'Choose a file'),
    'personel.csv',
    personnelList('03/25/2020'),
  );
  await hr
    .getByRole('row', {name: /^3 İşe Giriş Tarihi .*month seems to come first/})
    .waitFor();
  assert.equal(await button(hr, /^Import \d/).count(), 0);
  await look(hr, 'import-problems');
  await choose(
    hr,
    button(hr, 'Choose another file'),
    'personel.csv',
    personnelList('25.03.2020'),
  );
  await hr
    .getByRole('row', {
      name: /Çağrı Yıldız New 0042 cagri.yildiz 25 Mar 2020 Işıl Koç 3.5/,
    })
    .waitFor();
  await look(hr, 'import-preview');
  await button(hr, 'Import 3 people').click();
  await button(hr, 'Invite people').click();
  await shown(hr, '3 of 4 people have not joined yet.');
  await look(hr, 'invitations');
  const [cards] = await pagesOf(
    await downloaded(hr, 'For those without e-mail (2)'),
  );
  const invitation = /Çağrı Yıldız[^]*?(http\S+)/.exec(cards)[1];

  await button(hr, 'Back').click();
  await button(hr, 'Upload payslips').click();
  const payroll = await pdfOf(
    ['Sicil No: 1042', 'Işıl Koç', 'Net 90.042,00'],
    ['Sicil No: 42', 'Çağrı Yıldız', 'Net 41.042,00'],
    ['Sayfa 2/2'],
    ['Ö. Ünal', 'Net 38.000,00'],
  );
  await choose(hr, button(hr, 'Choose files'), 'bordro.pdf', payroll);
  await shown(hr, 'bordro.pdf, page 4');
  await look(hr, 'unmatched');
  await button(hr, 'Look').click();
  await hr.locator('canvas:visible').waitFor();
  await button(hr, 'Back').click();
  await button(hr, 'Choose the person').click();
  await hr.getByRole('searchbox').fill('omer');
  await hr
    .getByRole('dialog')
    .getByRole('button', {name: /Ömer Ünal/})
    .click();
  await button(hr, 'Cannot receive 3').click();
  await shown(hr, /bordro.pdf, pages 2–3/);
  await look(hr, 'matched');
  await button(hr, 'Publish 3 payslips').click();
  await shown(hr, /1 person still has no payslip/);
  await look(hr, 'publish');
  await agree(hr, 'Publish');
  await shown(hr, '0042 · Has not joined · Not opened yet');

  const phone = await empty.visit(invitation, {language: 'tr'});
  await phone.locator('[name=password]').fill(testPassword);
  await button(phone, 'Katıl').click();
  await button(phone, 'Yardım').waitFor();
  await phone.goto('/payslips');
  await button(phone, /Yeni$/).waitFor();
  await look(phone, 'payslips');
  await button(phone, /Yeni$/).click();
  await shown(phone, /1 ?\/ ?2/);
  await look(phone, 'viewer');
  const own = await pagesOf(await downloaded(phone, /kaydet/i));
  assert.deepEqual(own, [
    'Sicil No: 42\nÇağrı Yıldız\nNet 41.042,00',
    'Sayfa 2/2',
  ]);
  const payslipId = phone.url().split('/').at(-1);
  await button(phone, 'Geri').click();
  await button(phone, /Onay bekliyor$/).waitFor();
  const stored = await phone.context().storageState({indexedDB: true});
  assert.doesNotMatch(JSON.stringify(stored), /size_bytes|application\/pdf/);

  await shown(hr, /0042 · Opened/);
  await look(hr, 'month');
  await hr.goto('/admin/set-up');
  await shown(hr, '5 of 5 steps done');
  await hr.goto(`/payslips/${payslipId}`);
  await shown(hr, 'Not found');
});

test('HR adds a person, edits them and deactivates them', async () => {
  const {admin, join} = await app.server.organisation();
  const chief = await join({display_name: 'Murat Şahin', staff_no: '7'});
  const page = await app.open(admin, '/admin/people', desk);
  await button(page, 'Add a person').click();
  const field = (name: string) =>
    page.getByRole('textbox', {name, exact: true});
  await field('Full name').fill('Gül Erdem');
  await field('E-mail or user name').fill('gul@test.example');
  await field('Staff no').fill('7');
  await button(page, 'Save').click();
  await shown(page, '7 already belongs to Murat Şahin.');
  await field('Staff no').fill('008');
  await button(page, 'Save').click();
  await button(page, 'Get a new link').click();
  await agree(page, 'Get a new link');
  assert.match(await field('Link').inputValue(), /\/invite\//);
  await agree(page, 'Done');
  await look(page, 'person');

  const saved = async () =>
    (await admin.call(memberApi.list, {q: 'gul'})).items[0];
  const before = await saved();
  await button(page, 'Edit').click();
  await field('Full name').waitFor();
  await admin.call(memberApi.update, {
    id: before.id,
    position: 'Set meanwhile',
  });
  await button(page, /^Manager/).click();
  await page.getByRole('radio', {name: 'Murat Şahin'}).click();
  await page.getByRole('checkbox', {name: 'Quality'}).click();
  await button(page, 'Save').click();
  await button(page, 'Edit').waitFor();
  assert.deepEqual(await saved(), {
    ...before,
    email: 'gul@test.example',
    position: 'Set meanwhile',
    manager_id: chief.id,
    roles: ['employee', 'quality'],
  });
  await button(page, 'Edit').click();
  await page.getByLabel('Leaving date', {exact: true}).fill('2020-01-31');
  await button(page, 'Save').click();
  await shown(page, 'Gül Erdem loses access to this organisation at once.');
  assert.equal((await saved()).active, true);
  await button(page, 'Record the leaving').click();
  await button(page, 'Rehire').waitFor();
  assert.equal((await saved()).active, false);
});

test('a scan gets its reason, and a withdrawn payslip leaves the open viewer', async () => {
  const {admin, join} = await app.server.organisation();
  const owner = await join({display_name: 'Elif Özkan'});
  const hr = await app.open(admin, '/admin/payslips', desk);
  await choose(hr, button(hr, 'Choose files'), 'scan.pdf', await pdfOf([], []));
  await shown(hr, /scan.pdf: It is a scan/);

  await hr.goto('/admin/payslips/2027-01');
  await button(hr, 'More actions: Elif Özkan').click();
  await choose(
    hr,
    hr.getByRole('menuitem', {name: 'Upload a payslip'}),
    'elif.pdf',
    await pdfOf(['Net 1,00']),
  );
  await agree(hr, 'Publish');
  await shown(hr, 'Not opened yet');
  const [{id}] = (await owner.call(payslipApi.list)).items;
  const phone = await app.open(owner, `/payslips/${id}`);
  await phone.locator('canvas:visible').waitFor();

  await button(hr, 'More actions: Elif Özkan').click();
  await hr.getByRole('menuitem', {name: 'Withdraw'}).click();
  await agree(hr, 'Withdraw');
  await shown(phone, 'Not found');
  assert.equal(await phone.locator('canvas:visible').count(), 0);
});

test('the import preview stops a newcomer with a member’s mailbox, and shows old and new values', async () => {
  const org = await app.server.organisation();
  const {login} = await org.join({
    display_name: 'Ayşe Kaya',
    hire_date: '2020-03-02',
  });
  const hr = await app.open(org.admin, '/admin/people/import');
  const list = row => Buffer.from(`Name;E-mail;Hire date;Position\n${row}`);
  await choose(
    hr,
    button(hr, 'Choose a file'),
    'a.csv',
    list(`Burak Aksoy;${login};;`),
  );
  await shown(
    hr,
    /belongs to Ayşe Kaya, and this row seems to be someone else/,
  );
  await choose(
    hr,
    button(hr, 'Choose another file'),
    'b.csv',
    list(`Ayşe Kaya;${login};03.02.2020;Usta`),
  );
  await shown(hr, 'Hire date: 2 Mar 2020 → 3 Feb 2020');
  await screenshot(hr, 'import-differences');
});
