import assert from 'node:assert/strict';
import {test} from 'node:test';
import {accountApi} from '../contract/accounts.ts';
import {assertAccessible, signIn, startApp} from './support/index.ts';

const app = await startApp();
const first = await app.server.organisation({name: 'Org A'});
const second = await app.server.organisation({name: 'Org B'});

test('a link survives signing in, and its back arrow leads up', async () => {
  const employee = await first.join({display_name: 'Çağrı Işık'});
  const page = await app.visit('/settings');
  await page.getByRole('button', {name: 'Sign in'}).waitFor();
  await assertAccessible(page);
  await signIn(page, employee.login);
  await page.getByRole('heading', {name: 'Settings'}).waitFor();
  await page.getByRole('radio', {name: 'System', checked: true}).waitFor();
  await assertAccessible(page);

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByText('Çağrı Işık').filter({visible: true}).waitFor();
  await page.getByRole('tab', {name: 'More', selected: true}).waitFor();
  await page.waitForURL('/more');
  await assertAccessible(page);
});

test('two memberships bring the picker, and the header switches', async () => {
  const {login} = await first.join({display_name: 'Name in A'});
  await second.join({login, display_name: 'Name in B'});
  const page = await app.visit('/more');
  await signIn(page, login);
  await page.getByRole('heading', {name: 'Choose an organisation'}).waitFor();
  await assertAccessible(page);
  await page.getByRole('button', {name: 'Org B'}).click();
  await page.getByText('Name in B').filter({visible: true}).waitFor();
  assert.equal(await page.getByText('Name in A').count(), 0);

  await page.getByRole('button', {name: 'Switch organisation: Org B'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Org A'}).click();
  await page
    .getByRole('button', {name: 'Switch organisation: Org A'})
    .waitFor();
  await page.getByRole('tab', {name: 'More'}).click();
  await page
    .getByText('Name in A', {exact: true})
    .filter({visible: true})
    .waitFor();
  assert.equal(await page.getByText('Name in B').count(), 0);

  await page.reload();
  await page
    .getByRole('button', {name: 'Switch organisation: Org A'})
    .waitFor();
});

test('the language changes on every open screen without a reload', async () => {
  const employee = await first.join();
  const page = await app.open(employee, '/more', {language: 'tr'});
  let loads = 0;
  page.on('load', () => loads++);
  await page.getByRole('button', {name: 'Ayarlar'}).click();
  const told = page.waitForResponse(
    reply => reply.request().postData() === '{"language":"en"}',
  );
  await page.getByRole('radio', {name: 'English'}).click();
  await page.getByRole('heading', {name: 'Settings'}).waitFor();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('heading', {name: 'More'}).waitFor();
  assert.equal(await page.locator('html').getAttribute('lang'), 'en');
  assert.equal(loads, 0);
  await told;
  assert.equal((await employee.call(accountApi.me)).language, 'en');
});

test('help opens in a sheet and closes', async () => {
  const page = await app.open(await first.join(), '/more', {
    theme: 'dark',
    width: 320,
  });
  await page.getByRole('button', {name: 'Help'}).click();
  const sheet = page.getByRole('dialog', {name: 'More'});
  await sheet.getByText('Everything that is not in the bottom bar').waitFor();
  await assertAccessible(page);
  await sheet.getByRole('button', {name: 'Close'}).click();
  await sheet.waitFor({state: 'detached'});
});

test('an unknown address says so, and losing the network shows a banner', async () => {
  const page = await app.open(await first.join(), '/no/such/page');
  await page
    .getByText('There is nothing at this address')
    .filter({visible: true})
    .waitFor();
  await page.context().setOffline(true);
  await page.getByText('You are offline').filter({visible: true}).waitFor();
  await page.context().setOffline(false);
  await page
    .getByText('You are offline')
    .filter({visible: true})
    .waitFor({state: 'detached'});
});

test('signing out ends the session on the server', async () => {
  const employee = await first.join();
  const page = await app.open(employee, '/settings');
  const sessions = async () =>
    (await employee.call(accountApi.sessions, {})).items.length;
  assert.equal(await sessions(), 2);
  await page.getByRole('button', {name: 'Sign out'}).last().click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await page.getByRole('button', {name: 'Sign in'}).waitFor();
  assert.equal(await sessions(), 1);
});
