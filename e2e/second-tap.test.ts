import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as pause} from 'node:timers/promises';
import moment from 'moment';
import type {Locator} from 'playwright-core';
import {testPassword} from '../__tests__/support/sign-in.ts';
import {tasksOf} from '../__tests__/support/tasks.ts';
import {memberApi} from '../contract/members.ts';
import {taskApi} from '../contract/tasks.ts';
import {startApp} from './support/index.ts';
import {button, centreOf, text, untilEqual} from './support/tasks.ts';

const app = await startApp();
const newTeam = async () => (await app.server.organisation()).team();

/**
 * Taps, and taps the same place again once `arrived` is on the screen. The
 * page's clock moves by 300 ms in between, however slow the machine is.
 */
async function doubleTap(target: Locator, arrived: Locator) {
  const page = target.page();
  await target.click({trial: true});
  const {x, y} = await centreOf(target);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await page.mouse.click(x, y);
  for (let elapsed = 0; elapsed < 300; elapsed += 50) {
    await page.clock.runFor(50);
  }
  await arrived.waitFor();
  await page.mouse.click(x + 3, y - 3);
  await page.clock.resume();
}

for (const path of ['/tasks', '/home']) {
  test(`a double tap on a circle at ${path} finishes one task, which Undo names`, async () => {
    const {employee} = await newTeam();
    const due_at = new Date(Date.now() - 3_600_000).toISOString();
    for (const title of ['Pump', 'Valve', 'Crane']) {
      await employee.call(taskApi.create, {title, due_at});
    }
    const page = await app.open(employee, path);
    const circle = button(page, /^Finish: /).first();
    const title = (await circle.getAttribute('aria-label'))?.split(': ')[1];
    const toast = text(page, `Task done: ${title}`);
    const finished = async () =>
      (await tasksOf(employee))
        .filter(task => task.status === 'done')
        .map(task => task.title);
    await doubleTap(circle, toast);
    await untilEqual(finished, [title]);
    await toast.waitFor();
    await button(page, 'Undo').click();
    await untilEqual(finished, []);
  });
}

test('a double tap on Create task or Save does not finish the task', async () => {
  const {employee} = await newTeam();
  const page = await app.open(employee, '/tasks/form');
  const title = page.getByLabel('Title', {exact: true}).filter({visible: true});
  const finish = button(page, 'Finish');
  for (const [name, typed] of [
    ['Create task', 'Pump'],
    ['Save', 'Valve'],
  ]) {
    await title.fill(typed);
    await doubleTap(button(page, name), finish);
    await button(page, 'Edit').click();
    await untilEqual(
      async () =>
        (await tasksOf(employee)).map(task => [task.title, task.status]),
      [[typed, 'todo']],
    );
  }
});

test('steppers and check boxes take every quick tap', async () => {
  const {employee} = await newTeam();
  const page = await app.open(employee, '/tasks?view=calendar');
  const monthsAhead = (count: number) =>
    text(
      page,
      moment().utcOffset(180).add(count, 'months').format('MMMM YYYY'),
    );
  await doubleTap(button(page, 'Next month'), monthsAhead(1));
  await monthsAhead(2).waitFor();

  await button(page, 'Status').click();
  const box = page.getByRole('checkbox', {name: 'Done'});
  await doubleTap(box, page.getByRole('checkbox', {checked: true}));
  await page.getByRole('checkbox', {name: 'Done', checked: false}).waitFor();
  await box.press('Space');
  assert.ok(await box.isChecked());
});

test("a double tap on an invitation's Join joins", async () => {
  const {admin} = await app.server.organisation();
  const {invite_url} = await admin.call(memberApi.create, {
    display_name: 'New Person',
    login: 'new@second-tap.example',
  });
  const page = await app.visit(invite_url);
  await page.locator('[name=password]').fill(testPassword);
  // On a weak signal, the server has acted long before its answer arrives.
  const {x, y} = await centreOf(button(page, 'Join'));
  await page.route(
    invite_url,
    async route => {
      const response = await route.fetch();
      await page.mouse.click(x, y);
      await pause(200);
      await route.fulfill({response});
    },
    {times: 1},
  );
  await page.mouse.click(x, y);
  await page.getByRole('button', {name: 'Help', exact: true}).waitFor();
});
