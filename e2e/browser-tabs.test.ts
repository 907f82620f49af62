import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import type {Client} from '../__tests__/support/client.ts';
import {taskLogApi} from '../contract/tasks-log.ts';
import {taskApi} from '../contract/tasks.ts';
import {startApp} from './support/index.ts';

const app = await startApp();
const organisation = await app.server.organisation();

const helpButton = (page: Page) => page.getByRole('button', {name: 'Help'});
const signInButton = (page: Page) =>
  page.getByRole('button', {name: 'Sign in', exact: true});
const keysOf = (prefix: string) =>
  `Object.keys(localStorage).filter(key => key.startsWith('${prefix}'))`;

async function anotherTab(page: Page) {
  const tab = await page.context().newPage();
  await tab.goto('/');
  await helpButton(tab).first().waitFor();
  return tab;
}

/** Stores an entry as that tab's app would. */
function queueRename(tab: Page, person: Client, id: string, order: number) {
  const title = `Title ${order}`;
  const entry = {
    version: 1,
    id: randomUUID(),
    order,
    createdAt: new Date().toISOString(),
    userId: person.tokens?.user_id,
    orgId: person.org_id,
    method: 'PATCH',
    path: '/tasks/:id',
    input: {id, title},
    topics: ['tasks'],
    record: id,
    needs: [],
    label: 'Test',
    text: title,
  };
  const key = `outbox/${entry.userId}/${entry.id}`;
  return tab.evaluate(
    `localStorage.setItem('${key}', '${JSON.stringify(entry)}')`,
  );
}

test('the app opens offline at any address, and stores nothing of the API', async () => {
  const page = await app.open(await organisation.join(), '/', {
    serviceWorker: true,
  });
  await page.evaluate('navigator.serviceWorker.ready');
  const storedPaths = await page.evaluate<string[]>(`(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(request => new URL(request.url).pathname);
  })()`);
  assert.ok(storedPaths.includes('/'));
  assert.deepEqual(
    storedPaths.filter(path => /^\/(api|sign-in)\b/.test(path)),
    [],
  );

  await page.context().setOffline(true);
  await page.goto('/more');
  await helpButton(page).first().waitFor();
  await assert.rejects(page.goto('/sign-in'));
});

test(
  'two tabs send their entries once and in order, through an expired token',
  {timeout: 60_000},
  async () => {
    const person = await organisation.join();
    const {id} = await person.call(taskApi.create, {title: 'Title 0'});
    const first = await app.open(person);
    const tabs = [first, await anotherTab(first)];
    await first.context().setOffline(true);
    for (let order = 1; order <= 12; order++) {
      await queueRename(tabs[order % 2]!, person, id, order);
    }
    await first.evaluate(`{
    const key = 'session/credentials';
    const stored = JSON.parse(localStorage.getItem(key));
    localStorage.setItem(key, JSON.stringify({...stored, access_token: 'expired'}));
  }`);
    await first.context().setOffline(false);
    for (const tab of tabs) {
      while ((await tab.evaluate<string[]>(keysOf('outbox/'))).length) {
        await tab.evaluate('new Promise(requestIdleCallback)');
      }
      assert.equal(await signInButton(tab).count(), 0);
    }

    const {items} = await person.call(taskLogApi.log, {task_id: id});
    assert.deepEqual(
      items.flatMap(entry => (entry.kind === 'edit' && entry.to.title) || []),
      Array.from({length: 12}, (_, n) => `Title ${12 - n}`),
    );
  },
);

test('signing out in one tab signs the other out, and leaves nothing', async () => {
  const first = await app.open(await organisation.join(), '/settings');
  const second = await anotherTab(first);
  await first.getByRole('button', {name: 'Sign out'}).last().click();
  await first
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await signInButton(second).waitFor();
  assert.deepEqual(await first.evaluate(keysOf('session/')), []);
});
