import assert from 'node:assert/strict';
import {setTimeout as pause} from 'node:timers/promises';
import type {Locator, Page} from 'playwright-core';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', {name, exact: true});

export const text = (page: Page, shown: string | RegExp) =>
  page.getByText(shown, {exact: true}).filter({visible: true});

/** A task's card in any view. Its name goes on with the task's details. */
export const card = (within: Page | Locator, title: string) =>
  within.getByRole('button', {name: new RegExp(`^${title}`)});

export const column = (page: Page, name: string) =>
  page.getByRole('group', {name, exact: true});

export const pendingMarks = (within: Page | Locator) =>
  within.getByRole('img', {name: 'Waiting to be sent'});

/** Polls the server until it gives what is expected. */
export async function untilEqual(
  read: () => Promise<unknown>,
  expected: unknown,
) {
  for (let tries = 0; ; tries++) {
    try {
      return assert.deepEqual(await read(), expected);
    } catch (error) {
      if (tries > 400) {
        throw error;
      }
      await pause(50);
    }
  }
}

export async function centreOf(target: Locator) {
  const box = await target.boundingBox();
  assert.ok(box);
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

/** Waits until the app and the task's log are on the device, then cuts the line. */
export async function goUnderground(page: Page, taskId: string) {
  await page.evaluate('navigator.serviceWorker.ready');
  await untilEqual(
    () =>
      page.evaluate(
        `Object.keys(localStorage).some(key => key.endsWith('task-records/${taskId}'))`,
      ),
    true,
  );
  await page.context().setOffline(true);
}

export async function fromMenu(page: Page, name: string) {
  await button(page, 'More actions').click();
  await page.getByRole('menuitem', {name}).click();
}
