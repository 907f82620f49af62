import assert from 'node:assert/strict';
import {test} from 'node:test';
import {taskApi} from '../contract/tasks.ts';
import {startApp} from './support/index.ts';
import {button, card, untilEqual} from './support/tasks.ts';

const app = await startApp();
const organisation = await app.server.organisation();

test('a long list keeps its place and few rows while a task covers it', async () => {
  const person = await organisation.join();
  for (let day = 0; day < 150; day++) {
    const due_at = new Date(Date.UTC(2099, 0, 1 + day)).toISOString();
    await person.call(taskApi.create, {title: `Job ${day}.`, due_at});
  }
  const page = await app.open(person, '/tasks');
  await card(page, 'Job 0.').hover();
  await page.mouse.wheel(0, 2000);
  const row = card(page, 'Job 28.');
  await row.hover();
  const place = await row.boundingBox();

  await row.click();
  await button(page, 'Log work').waitFor();
  assert.ok((await page.locator('[aria-label^="Finish: "]').count()) < 90);
  await button(page, 'Back').click();
  assert.deepEqual(await row.boundingBox(), place);
});

test('a tab keeps its place and its view, and readers skip it while it is hidden', async () => {
  const person = await organisation.join();
  for (let day = 0; day < 60; day++) {
    const due_at = new Date(Date.UTC(2099, 0, 1 + day)).toISOString();
    await person.call(taskApi.create, {title: `Job ${day}.`, due_at});
  }
  const page = await app.open(person, '/home');
  const tab = (name: string) => page.getByRole('tab', {name});
  await tab('Tasks').click();
  await card(page, 'Job 0.').hover();
  await page.mouse.wheel(0, 10_000);
  const row = card(page, 'Job 59.');
  await row.hover();
  const place = await row.boundingBox();

  await tab('Leave').click();
  await page.waitForURL('**/leave');
  assert.equal(await row.count(), 0);
  await tab('Tasks').click();
  assert.deepEqual(await row.boundingBox(), place);

  await button(page, 'Kanban').click();
  await tab('More').click();
  await page.goBack();
  await page.waitForURL('**/home');
  await tab('Tasks').click();
  await page.waitForURL('**/tasks?view=kanban');
});

test('the side rail asks before it leaves typed text, and Home’s links set the kept tab’s filters', async () => {
  const person = await organisation.join();
  await person.call(taskApi.create, {title: 'Only job'});
  const page = await app.open(person, '/tasks?view=tree', {width: 1100});
  await button(page, 'Add task').click();
  await button(page, /^Full form/).click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Half a thought');
  await button(page.getByRole('navigation'), 'Home').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await page.waitForURL('**/home');

  await button(page, '1 To do').click();
  await page.waitForURL('**/tasks?scope=mine&status=todo');
  await card(page, 'Only job').waitFor();
  await page.goBack();
  await page.waitForURL('**/home');
});

test('the PDF reader and administration are stored only once they are used', async () => {
  const page = await app.open(organisation.admin, '/more', {
    serviceWorker: true,
  });
  await page.evaluate('navigator.serviceWorker.ready');
  const storedParts = async () => {
    const paths = await page.evaluate<string[]>(`(async () => {
      const cache = await caches.open((await caches.keys())[0]);
      return (await cache.keys()).map(request => request.url);
    })()`);
    return ['task-form', 'pdf-engine', 'pdf.worker', 'people-list'].filter(
      part => paths.some(path => path.includes(`/assets/${part}`)),
    );
  };
  assert.deepEqual(await storedParts(), ['task-form']);

  await page.goto('/admin/people');
  await untilEqual(storedParts, ['task-form', 'people-list']);
});
