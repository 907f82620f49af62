import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {approve} from '../__tests__/support/approvals.ts';
import {
  postForm,
  signIn as signInByApi,
  testPassword,
} from '../__tests__/support/sign-in.ts';
import {addDays, dateIn} from '../contract/dates.ts';
import {leaveTypeApi} from '../contract/leave-types.ts';
import {leaveApi} from '../contract/leave.ts';
import {memberApi} from '../contract/members.ts';
import {overtimeApi} from '../contract/overtime.ts';
import {inventoryApi} from '../contract/services.ts';
import {taskApi} from '../contract/tasks.ts';
import {
  assertAccessible,
  screenshot,
  signIn,
  startApp,
} from './support/index.ts';
import {button, card} from './support/tasks.ts';

const app = await startApp();

const today = dateIn(new Date(), 'Europe/Istanbul');
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).first().waitFor();
const inDialog = (page: Page, name: string) =>
  button(page.getByRole('dialog'), name);
const field = (page: Page, name: string) =>
  page.getByLabel(name, {exact: true}).filter({visible: true});

async function look(page: Page, name: string) {
  await assertAccessible(page);
  await screenshot(page, `employment-${name}`);
}

const firstNames =
  'Ada Berk Cem Defne Ece Fırat Gül Hakan Irmak Jale Kaan Lale Mert Nil Onur Pelin'.split(
    ' ',
  );
const lastNames =
  'Akın Bulut Çelik Demir Erdem Fidan Güneş Hazar Işık Kaya Levent Mutlu Nalçacı Oral Polat Sezer'.split(
    ' ',
  );
const nameOf = (no: number) =>
  `${firstNames[no % 16]} ${lastNames[Math.floor(no / 16)]}`;

/** A fictional factory: a general manager, 4 managers, 20 foremen and 225 workers. */
function personnelList() {
  const divisions = ['Üretim', 'Bakım', 'Depo', 'Kalite'];
  const place = (
    no: number,
  ): {boss: number | ''; path: string; title: string} => {
    if (no === 1) {
      return {boss: '', path: 'Genel Müdürlük', title: 'Genel müdür'};
    }
    if (no <= 5) {
      return {boss: 1, path: divisions[no - 2], title: 'Müdür'};
    }
    const boss = no <= 25 ? 2 + (no % 4) : 6 + (no % 20);
    const {path} = place(boss);
    return no <= 25
      ? {boss, path: `${path} > Ekip ${no}`, title: 'Ustabaşı'}
      : {boss, path, title: 'Operatör'};
  };
  const rows = Array.from({length: 250}, (_, index) => {
    const no = index + 1;
    const {boss, path, title} = place(no);
    const site = no % 2 ? 'Bursa' : 'Gebze';
    return [no, nameOf(no), title, path, site, boss, '02.03.2015'].join(';');
  });
  const header =
    'Sicil No;Ad Soyad;Unvan;Departman;İşyeri;Yönetici;İşe Giriş Tarihi';
  return Buffer.from([header, ...rows].join('\r\n'));
}

test('among 250 people, a team lead is invited, leaves and is rehired', async () => {
  const {admin} = await app.server.organisation();
  const hr = await app.open(admin, '/admin/people/import', {
    width: 1280,
    height: 1000,
  });
  const [chooser] = await Promise.all([
    hr.waitForEvent('filechooser'),
    button(hr, 'Choose a file').click(),
  ]);
  await chooser.setFiles({
    name: 'personel.csv',
    mimeType: 'text/csv',
    buffer: personnelList(),
  });
  await button(hr, 'Import 250 people').click();
  await shown(hr, /250 (people )?added/);

  const recordOf = async (no: number) =>
    (await admin.call(memberApi.list, {q: nameOf(no)})).items.find(
      each => each.staff_no === String(no),
    );
  const joined = async (no: number) => {
    const {id, login} = await recordOf(no);
    const {url} = await admin.call(memberApi.resetAccess, {id});
    await postForm(url, {password: testPassword});
    return signInByApi(app.server.url, login);
  };
  const [manager, deputy] = [await joined(4), await joined(40)];
  const [name, {id, login}] = [nameOf(6), await recordOf(6)];

  // She is invited from her page, and finds her own record on her phone.
  await hr.goto('/admin/people');
  await button(hr, /^Search/).click();
  await hr.getByRole('searchbox').fill(name);
  await button(hr, new RegExp(name)).click();
  await shown(hr, 'Depo › Ekip 6');
  await button(hr, 'Get a new link').click();
  await inDialog(hr, 'Get a new link').click();
  const invitation = await field(hr, 'Link').inputValue();
  await inDialog(hr, 'Done').click();
  const phone = await app.visit(invitation, {language: 'tr', theme: 'dark'});
  await phone.locator('[name=password]').fill(testPassword);
  await button(phone, 'Katıl').click();
  await button(phone, 'Yardım').waitFor();
  await phone.goto('/me');
  await shown(phone, nameOf(4));
  await button(phone, 'Telefonumu değiştir').click();
  await field(phone, 'Telefon').fill('0555 000 06 06');
  await phone.getByRole('switch').click();
  await inDialog(phone, 'Kaydet').click();
  await shown(phone, '0555 000 06 06 (rehberde gizli)');
  await look(phone, 'own-record');
  await Promise.all([
    phone.waitForEvent('download'),
    button(phone, 'İndir').click(),
  ]);

  const foreman = await signInByApi(app.server.url, login);
  await manager.call(taskApi.create, {
    title: 'Count the pallets',
    assignee_ids: [id],
  });
  const types = (await foreman.call(leaveTypeApi.list)).items;
  const leave = await foreman.call(leaveApi.create, {
    leave_type_id: types.find(type => type.names.en.startsWith('Unpaid')).id,
    start: addDays(today, 30),
    end: addDays(today, 44),
  });
  await approve(manager, leave.steps[0]);
  await foreman.call(overtimeApi.create, {
    date: addDays(today, -1),
    start: '18:00',
    end: '20:00',
    reason: 'Stocktaking',
  });
  await admin.call(inventoryApi.create, {
    title: 'Hand scanner',
    assignee_id: id,
  });
  await button(hr, /Hand scanner/).waitFor();
  await look(hr, 'person');

  // A leaving by mistake: her work stays with her manager, and it is undone.
  await button(hr, 'Record leaving').click();
  await hr.getByRole('switch', {name: 'End access now'}).click();
  await button(hr, 'Record the leaving').click();
  await shown(hr, /^Left on/);
  await button(phone, /^Giriş/).waitFor();
  const boss = await app.open(manager, '/approvals');
  await shown(boss, /Has left/);
  await boss.goto(`/workload/${id}`);
  await card(boss, 'Count the pallets').waitFor();
  await boss.goto('/tasks?scope=team');
  await button(boss, 'Assignee').click();
  await boss.getByRole('dialog').getByRole('searchbox').fill(name);
  await boss.getByRole('radio', {name: `${name} (has left)`}).click();
  await card(boss, 'Count the pallets').waitFor();
  await button(hr, 'Undo the leaving').click();
  await inDialog(hr, 'Undo the leaving').click();
  await button(hr, 'Record leaving').waitFor();
  assert.equal(
    (await admin.call(leaveApi.get, {id: leave.id})).status,
    'approved',
  );

  // She gives a week's notice, and one of her team takes over.
  await button(hr, 'Record leaving').click();
  await field(hr, 'Last working day').fill(addDays(today, 7));
  for (const text of [
    'Leave (1)',
    'Hand scanner',
    'Count the pallets',
    'Direct reports (11)',
  ]) {
    await shown(hr, text);
  }
  await button(hr, /^Hand everything to/).click();
  await hr.getByRole('dialog').getByRole('searchbox').fill(nameOf(40));
  await hr.getByRole('radio', {name: nameOf(40)}).click();
  await look(hr, 'leaving');
  await button(hr, 'Record the leaving').click();
  await shown(hr, /^Leaves on/);
  app.server.setClock(`${addDays(today, 8)}T09:00:00Z`);
  await app.server.runJobs();
  await shown(hr, /^Left on/);
  const successor = await app.open(deputy, '/notifications');
  await button(
    successor,
    new RegExp(`You have taken over from ${name}`),
  ).click();
  await card(successor, 'Count the pallets').waitFor();
  assert.equal((await recordOf(60)).manager_id, deputy.id);
  await hr.goto('/admin/leavers');
  await shown(hr, /Inventory: 1$/);
  await look(hr, 'leavers');

  // She comes back, with the password that she had.
  await hr.goto(`/admin/people/${id}`);
  await button(hr, 'Rehire').click();
  await field(hr, 'New hire date').fill(addDays(today, 60));
  await inDialog(hr, 'Rehire').click();
  await shown(hr, 'Earlier employment');
  await signIn(phone, login);
  await button(phone, 'Yardım').waitFor();
  const {hire_date, earlier_spells} = await recordOf(6);
  assert.deepEqual(
    [hire_date, earlier_spells],
    [
      addDays(today, 60),
      [{hire_date: '2015-03-02', leaving_date: addDays(today, 7)}],
    ],
  );
});
