import assert from 'node:assert/strict';
import {test} from 'node:test';
import {taskApi} from '../contract/tasks.ts';
import {assertAccessible, startApp} from './support/index.ts';
import {
  button,
  card,
  centreOf,
  column,
  text,
  untilEqual,
} from './support/tasks.ts';

const app = await startApp();

async function openBoard(fields = {}) {
  const {manager, employee} = await (await app.server.organisation()).team();
  const {id} = await manager.call(taskApi.create, {
    title: 'Oil the press',
    assignee_ids: [employee.id],
    ...fields,
  });
  const page = await app.open(employee, '/tasks?view=kanban');
  const status = async () => (await manager.call(taskApi.get, {id})).status;
  return {page, status, start: await centreOf(card(page, 'Oil the press'))};
}

async function fingerOn(page: Awaited<ReturnType<typeof app.open>>) {
  const device = await page.context().newCDPSession(page);
  await device.send('Emulation.setTouchEmulationEnabled', {enabled: true});
  return (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...touchPoints: {x: number; y: number}[]
  ) => device.send('Input.dispatchTouchEvent', {type, touchPoints});
}

test('a card held by a finger at the edge scrolls the board to a column that was out of sight', async () => {
  const {page, status, start} = await openBoard();
  const touch = await fingerOn(page);
  await touch('touchStart', start);
  // The lifted copy appears once the hold is recognised.
  await text(page, 'Oil the press').nth(1).waitFor();
  for (const x of [180, 240, 300, 370]) {
    await touch('touchMove', {x, y: start.y});
  }
  await untilEqual(
    async () => (await centreOf(column(page, 'Done'))).x < 260,
    true,
  );
  await touch('touchEnd');
  await card(column(page, 'Done'), 'Oil the press').waitFor();
  await untilEqual(status, 'done');

  await button(page, 'Undo').click();
  await untilEqual(status, 'todo');
});

test('a swipe that begins on a card scrolls the board and moves nothing', async () => {
  const {page, status, start} = await openBoard();
  const touch = await fingerOn(page);
  await Promise.all([
    touch('touchStart', {x: 200, y: start.y}),
    ...[170, 130, 90, 40].map(x => touch('touchMove', {x, y: start.y})),
    touch('touchEnd'),
  ]);
  await untilEqual(
    async () => (await centreOf(column(page, 'To do'))).x < 100,
    true,
  );
  assert.equal(await status(), 'todo');
});

test("a card's menu moves it too, and a click opens it", async () => {
  const {page, status} = await openBoard({needs_approval: true});
  await assertAccessible(page);
  await button(page, 'Move: Oil the press').click();
  await page.getByRole('menuitem', {name: 'Awaiting approval'}).click();
  await untilEqual(status, 'awaiting_approval');
  await card(column(page, 'Awaiting approval'), 'Oil the press').click();
  await page
    .getByRole('radio', {name: 'Awaiting approval', checked: true})
    .waitFor();
});
