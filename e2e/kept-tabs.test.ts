import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {startApp} from './support/index.ts';
import {button} from './support/tasks.ts';

const app = await startApp();

async function openAsEmployee() {
  const {employee} = await (await app.server.organisation()).team();
  return app.open(employee, '/home');
}

const tab = (page: Page, name: string) => page.getByRole('tab', {name});

test('a sheet or a menu does not stay over the tab that the back button leads to', async () => {
  const page = await openAsEmployee();
  await tab(page, 'Tasks').click();
  await button(page, 'More actions').click();
  await page.getByRole('menu').waitFor();
  await page.goBack();
  await page.getByRole('menu').waitFor({state: 'detached'});

  await tab(page, 'Tasks').click();
  await button(page, 'Add task').click();
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await page.getByRole('dialog').waitFor({state: 'detached'});
  assert.equal(await tab(page, 'Home').getAttribute('aria-selected'), 'true');
});

test('losing the connection while the other tabs’ code loads raises no error', async () => {
  const page = await openAsEmployee();
  await page.route('**/assets/leave-list-*', route => route.abort());
  const cut = page.waitForEvent('requestfailed', request =>
    request.url().includes('leave-list'),
  );
  await page.reload();
  await cut;
  await button(page, 'Help').focus();
  assert.equal(await tab(page, 'Home').getAttribute('aria-selected'), 'true');
});
