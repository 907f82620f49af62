import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sidewaysPhoto} from '../__tests__/support/pictures.ts';
import {titlesOf} from '../__tests__/support/tasks.ts';
import {taskLogApi} from '../contract/tasks-log.ts';
import {taskApi} from '../contract/tasks.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';
import {
  button,
  card,
  centreOf,
  column,
  fromMenu,
  goUnderground,
  pendingMarks,
  text,
  untilEqual,
} from './support/tasks.ts';

const app = await startApp();
const newTeam = async () => (await app.server.organisation()).team();

test('acceptance 8: a card dragged offline stays moved and pending, and reaches the server', async () => {
  const {employee} = await newTeam();
  const {id} = await employee.call(taskApi.create, {title: 'Oil the press'});
  const page = await app.open(employee, '/tasks?view=kanban');
  const unmoved = card(column(page, 'To do'), 'Oil the press');
  await unmoved.waitFor();
  const statusOnServer = async () =>
    (await employee.call(taskApi.get, {id})).status;
  await page.context().setOffline(true);

  await text(page, /^You are offline/).waitFor();
  const from = await centreOf(unmoved);
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(310, from.y + 40, {steps: 12});
  await screenshot(page, 'tasks-dragging');
  await page.mouse.up();

  const moved = card(column(page, 'In progress'), 'Oil the press');
  await pendingMarks(moved).waitFor();
  assert.equal(await unmoved.count(), 0);
  assert.equal(await statusOnServer(), 'todo');

  await page.context().setOffline(false);
  await pendingMarks(moved).waitFor({state: 'detached'});
  assert.equal(await statusOnServer(), 'in_progress');
  assert.equal(await moved.count(), 1);
});

test('a photo, 45 minutes and a closed task survive a reload with no signal, and the manager sees each once', async () => {
  const {manager, employee} = await newTeam();
  const given = {assignee_ids: [employee.id]};
  await manager.call(taskApi.create, {...given, title: 'Paint the gate'});
  const {id} = await manager.call(taskApi.create, {
    ...given,
    title: 'Kazan dairesi sızıntısı',
  });
  await manager.call(taskLogApi.addActivity, {
    task_id: id,
    body: 'The key is at the gate.',
  });
  const page = await app.open(employee, '/more', {serviceWorker: true});
  await goUnderground(page, id);

  // Neither the list nor the task has been opened before.
  await page.goto('/tasks');
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('SIZINTI');
  await card(page, 'Paint the gate').waitFor({state: 'detached'});
  await card(page, 'Kazan').click();
  await text(page, 'The key is at the gate.').waitFor();

  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Take a photo').click();
  await (
    await choosing
  ).setFiles({
    name: 'fault.jpg',
    mimeType: 'image/jpeg',
    buffer: await sidewaysPhoto(),
  });
  await page.getByLabel('What was done?').fill('Replaced the seal.');
  await page.getByRole('radio', {name: '45 min'}).click();
  await screenshot(page, 'tasks-logging');
  await button(page, 'Save').click();
  await button(page, 'Finish').click();

  await page.reload();
  await page.getByRole('radio', {name: 'Done', checked: true}).waitFor();
  const entry = page
    .getByRole('listitem')
    .filter({hasText: 'Replaced the seal.'});
  await entry.getByText('fault.jpg').waitFor();
  assert.equal(await pendingMarks(entry).count(), 2);
  await assertAccessible(page);
  await entry.scrollIntoViewIfNeeded();
  await screenshot(page, 'tasks-basement');
  assert.equal((await manager.call(taskApi.get, {id})).status, 'todo');

  const office = await app.open(manager, `/tasks/${id}`);
  await page.context().setOffline(false);
  await office.getByRole('radio', {name: 'Done', checked: true}).waitFor();
  await pendingMarks(page).first().waitFor({state: 'detached'});
  for (const device of [office, page]) {
    await text(device, 'Status: To do → Done').waitFor();
    assert.equal(await text(device, 'Replaced the seal.').count(), 1);
    assert.equal(await button(device, 'fault.jpg').count(), 1);
    // On the entry, and as the task's total.
    assert.equal(await text(device, '45 min').count(), 2);
  }
  const {items} = await manager.call(taskLogApi.activities, {task_id: id});
  assert.deepEqual(
    items.map(each => [each.minutes, each.attachments.length]),
    [
      [null, 0],
      [45, 1],
    ],
  );
});

test('a task, its subtask and an entry made offline arrive in order', async () => {
  const {employee} = await newTeam();
  const {id} = await employee.call(taskApi.create, {title: 'Earlier task'});
  const page = await app.open(employee, '/more', {serviceWorker: true});
  await goUnderground(page, id);

  await page.goto('/tasks/form');
  await page.getByLabel('Title').fill('Overhaul the pump');
  await button(page, 'Create task').click();
  await text(page, 'Nothing has been logged yet.').waitFor();
  await fromMenu(page, 'Add subtask');
  await page.getByRole('textbox', {name: 'Title'}).fill('Order bearings');
  await button(page, 'Create task').click();
  await button(page, 'Finish: Order bearings').click();
  await text(page, '1 of 1 done').waitFor();

  await page.context().setOffline(false);
  await untilEqual(
    () => titlesOf(employee, {status: ['done']}),
    ['Order bearings'],
  );
  const {items} = await employee.call(taskApi.list, {q: 'overhaul'});
  assert.deepEqual(
    items.map(each => each.subtasks_done),
    [1],
  );
});

test('work logged offline is recorded although the task was reassigned meanwhile', async () => {
  const {manager, employee, colleague} = await newTeam();
  const {id} = await manager.call(taskApi.create, {
    title: 'Check the crane',
    assignee_ids: [employee.id],
  });
  const page = await app.open(employee, `/tasks/${id}`, {serviceWorker: true});
  await goUnderground(page, id);
  await button(page, 'Log work').click();
  await page.getByLabel('What was done?').fill('The rope is frayed.');
  await button(page, 'Save').click();
  await pendingMarks(page).first().waitFor();
  await manager.call(taskApi.update, {id, assignee_ids: [colleague.id]});

  await page.context().setOffline(false);
  await text(page, 'Not found').waitFor();
  await untilEqual(async () => {
    const {items} = await manager.call(taskLogApi.activities, {task_id: id});
    return items.map(activity => activity.body);
  }, ['The rope is frayed.']);
});
