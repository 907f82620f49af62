import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertAccessible, screenshot, startApp} from './support/index.ts';
import {button} from './support/tasks.ts';

const app = await startApp();
const organisation = await app.server.organisation();

test('an administrator’s privacy notice shows before sign-in, above the app’s own', async () => {
  const page = await app.open(organisation.admin, '/settings');
  await button(page, 'Privacy notice').click();
  await page.getByText(/no advertising or tracking/).waitFor();
  await button(page, 'Edit').click();
  await page.getByRole('textbox').fill('Veri sorumlusu: <b>Örnek A.Ş.</b>');
  await button(page, 'Save').click();
  await button(page, 'Edit').waitFor();

  const visitor = await app.visit('/', {language: 'tr'});
  await button(visitor, 'Aydınlatma metni').click();
  await visitor.getByText('Veri sorumlusu: <b>Örnek A.Ş.</b>').waitFor();
  await assertAccessible(visitor);
  await screenshot(visitor, 'privacy');
});

test('an iPhone is shown how to install the app, once, and is asked to keep its data', async () => {
  const page = await app.open(await organisation.join(), '/home');
  const hint = page.getByText(/Add to Home Screen/);
  await page.getByText('Quick actions').waitFor();
  assert.equal(await hint.count(), 0);
  await page.addInitScript(`
    Object.defineProperty(navigator, 'userAgent', {value: 'iPhone'});
    navigator.storage.persist = async () => (window.askedToKeep = true);`);
  await page.reload();
  await hint.waitFor();
  assert.equal(await page.evaluate('window.askedToKeep'), true);
  await screenshot(page, 'install');
  await button(page, 'Close').click();
  await page.reload();
  await page.getByText('Quick actions').waitFor();
  assert.equal(await hint.count(), 0);
});
