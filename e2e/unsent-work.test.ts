import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {sidewaysPhoto} from '../__tests__/support/pictures.ts';
import {titlesOf} from '../__tests__/support/tasks.ts';
import {accountApi} from '../contract/accounts.ts';
import {projectApi} from '../contract/projects.ts';
import {taskLogApi} from '../contract/tasks-log.ts';
import {taskApi} from '../contract/tasks.ts';
import {
  assertAccessible,
  screenshot,
  signIn,
  startApp,
} from './support/index.ts';
import {button, pendingMarks, text, untilEqual} from './support/tasks.ts';

const app = await startApp();
const newTeam = async () => (await app.server.organisation()).team();

async function logWork(page: Page, body: string) {
  await button(page, 'Log work').click();
  await page.getByLabel('What was done?').fill(body);
  await button(page, 'Save').click();
  await text(page, body).waitFor();
}

/** The server stays reachable, but no write gets through. */
const holdWrites = (page: Page) =>
  page.route('**/api/tasks/**', route =>
    route.request().method() === 'GET' ? route.continue() : route.abort(),
  );

/** A task that the employee sees only for as long as it is in their project. */
async function projectTask() {
  const {manager, employee} = await newTeam();
  const project = await manager.call(projectApi.create, {
    name: 'Yard',
    owner_id: employee.id,
  });
  const {id} = await manager.call(taskApi.create, {
    title: 'Check the crane',
    project_id: project.id,
  });
  const moveTo = (project_id: string | null) =>
    manager.call(taskApi.update, {id, project_id});
  return {
    manager,
    employee,
    id,
    takeAway: () => moveTo(null),
    giveBack: () => moveTo(project.id),
  };
}

test('of two refused entries, the retried one arrives once and the discarded one never', async () => {
  const {manager, employee, id, takeAway, giveBack} = await projectTask();
  const page = await app.open(employee, `/tasks/${id}`, {width: 320});
  await holdWrites(page);
  await logWork(page, 'The rope is frayed.');
  await logWork(page, 'Written by mistake.');
  await takeAway();
  await page.unrouteAll();
  await page.goto('/not-sent');
  await button(page, 'Discard').nth(1).waitFor();
  await assertAccessible(page);
  await screenshot(page, 'not-sent');

  await button(page, 'Discard').nth(1).click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await text(page, 'Written by mistake.').waitFor({state: 'detached'});
  await giveBack();
  await button(page, 'Try again').click();
  await text(page, 'Everything has been sent').waitFor();
  const {items} = await manager.call(taskLogApi.log, {task_id: id});
  assert.deepEqual(
    items.flatMap(entry => (entry.kind === 'activity' ? entry.body : [])),
    ['The rope is frayed.'],
  );
});

test('work outlasts a forced sign-out, unseen by the next user of the browser', async () => {
  const {employee, colleague} = await newTeam();
  await employee.call(taskApi.create, {title: 'Oil the press'});
  const page = await app.open(employee, '/tasks');
  const signOutFromAfar = async (person: typeof employee) => {
    const {items} = await person.call(accountApi.sessions);
    for (const {id} of items.filter(session => !session.current)) {
      await person.call(accountApi.revokeSession, {id});
    }
  };
  await holdWrites(page);
  await button(page, 'Finish: Oil the press').click();
  await pendingMarks(page).first().waitFor();
  await signOutFromAfar(employee);
  await button(page, 'Sign in').waitFor();
  await page.unrouteAll();

  await signIn(page, colleague.login);
  await page.goto('/not-sent');
  await text(page, 'Everything has been sent').waitFor();
  assert.deepEqual(await titlesOf(employee, {status: ['done']}), []);
  await signOutFromAfar(colleague);
  await signIn(page, employee.login);
  await untilEqual(
    () => titlesOf(employee, {status: ['done']}),
    ['Oil the press'],
  );
});

test('with no room left in the browser, the cache gives way and nothing is lost', async () => {
  const {employee} = await newTeam();
  const {id} = await employee.call(taskApi.create, {title: 'Oil the press'});
  const page = await app.open(employee, `/tasks/${id}`);
  await text(page, 'Nothing has been logged yet.').waitFor();
  await holdWrites(page);
  await page.evaluate(`for (let size = 2 ** 23, key = 0; size >= 1; ) {
    try { localStorage.setItem('filler' + key++, 'x'.repeat(size)); } catch { size /= 2; }
  }`);
  await logWork(page, 'Two litres added.');
  await page.unrouteAll();
  await page.reload();
  await untilEqual(
    async () =>
      (await employee.call(taskLogApi.log, {task_id: id})).items.length,
    1,
  );
  await text(page, 'Two litres added.').waitFor();
});

test('a refused photo can be saved before it is discarded', async () => {
  const {employee, id, takeAway} = await projectTask();
  const page = await app.open(employee, `/tasks/${id}`);
  await page.route('**/api/attachments*', route => route.abort());
  const buffer = await sidewaysPhoto();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (
    await choosing
  ).setFiles({name: 'rope.jpg', mimeType: 'image/jpeg', buffer});
  await page.getByRole('progressbar', {name: 'rope.jpg'}).waitFor();
  await takeAway();
  await page.unrouteAll();

  await page.goto('/not-sent');
  const saving = page.waitForEvent('download');
  await button(page, 'Save a copy').click();
  assert.deepEqual(await readFile(await (await saving).path()), buffer);
});

test('refused work is edited, moved to another task and sent again', async () => {
  const {employee, id, takeAway} = await projectTask();
  const other = await employee.call(taskApi.create, {title: 'Oil the press'});
  const page = await app.open(employee, `/tasks/${id}`);
  await holdWrites(page);
  await logWork(page, 'The rope is frayed.');
  await takeAway();
  await page.unrouteAll();
  await page.goto('/not-sent');
  await button(page, 'Edit').click();
  await button(page, /^Task(:|$)/).click();
  await page.getByRole('radio', {name: 'Oil the press'}).click();
  await page.getByLabel('What was done?').fill('The belt is frayed.');
  await button(page, 'Send').click();
  await text(page, 'Everything has been sent').waitFor();
  const {items} = await employee.call(taskLogApi.activities, {
    task_id: other.id,
  });
  assert.deepEqual(
    items.map(each => each.body),
    ['The belt is frayed.'],
  );
});

test('a task refused for its closed project is edited, and its log follows it', async () => {
  const {manager} = await newTeam();
  const {id} = await manager.call(projectApi.create, {name: 'Yard'});
  const page = await app.open(manager, `/tasks/form?project_id=${id}`);
  await page.route('**/api/tasks', route => route.abort());
  await page.getByRole('textbox', {name: 'Title'}).fill('Check the crane');
  await button(page, 'Create task').click();
  await logWork(page, 'The rope is frayed.');
  await manager.call(projectApi.update, {id, status: 'closed'});
  await page.unrouteAll();
  await page.goto('/not-sent');
  await button(page, 'Edit').first().click();
  await button(page, 'Project: Yard').click();
  await button(page, 'Clear').click();
  await screenshot(page, 'not-sent-edit');
  await button(page, 'Send').click();
  await text(page, 'Everything has been sent').waitFor();
  const [task] = (await manager.call(taskApi.list)).items;
  const {items} = await manager.call(taskLogApi.activities, {
    task_id: task.id,
  });
  assert.deepEqual([task.project_id, items.length], [null, 1]);
});

test('an upload that meets a server error says so, can be retried, and does not hold back Finish', async () => {
  const {employee} = await newTeam();
  const {id} = await employee.call(taskApi.create, {title: 'Oil the press'});
  const page = await app.open(employee, `/tasks/${id}`);
  const json = {code: 'storage_full', message: 'The disk is full.'};
  await page.route('**/api/attachments', route =>
    route.fulfill({status: 507, json}),
  );
  const buffer = await sidewaysPhoto();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (
    await choosing
  ).setFiles({name: 'rope.jpg', mimeType: 'image/jpeg', buffer});
  await text(page, json.message).waitFor();
  await button(page, 'Finish').click();
  await untilEqual(
    () => titlesOf(employee, {status: ['done']}),
    ['Oil the press'],
  );
  await screenshot(page, 'upload-failed');
  const retried = page.waitForRequest('**/api/attachments');
  await button(page, 'Try again: rope.jpg').click();
  await retried;
  await page.unrouteAll();
  await button(page, 'Actions: rope.jpg').waitFor();
});
