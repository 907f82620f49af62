import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {sidewaysPhoto} from '../__tests__/support/pictures.ts';
import {announcementApi} from '../contract/announcements.ts';
import {assertAccessible, startApp} from './support/index.ts';

const app = await startApp();

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});
const shown = (page: Page, text: string) =>
  page.getByText(text).filter({visible: true}).first();

async function write(page: Page, title: string) {
  await button(page, 'New announcement').click();
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await page.getByRole('textbox', {name: 'Text'}).fill('<b>Use</b> exit B.');
}

test('an announcement is published with a picture, confirmed, and withdrawn', async () => {
  const org = await app.server.organisation();
  const employee = await org.join({display_name: 'Çağrı Işık'});
  await org.join({display_name: 'Slow Reader'});
  const editor = await app.open(
    await org.join({roles: ['admin']}),
    '/announcements',
  );
  const reader = await app.open(employee);
  await shown(reader, 'No announcements yet').waitFor();

  await write(editor, 'Fire drill');
  await editor.getByRole('switch', {name: /I have read this/}).click();
  const choosing = editor.waitForEvent('filechooser');
  await button(editor, /^Files?$/).click();
  await (
    await choosing
  ).setFiles({
    name: 'plan.jpg',
    mimeType: 'image/jpeg',
    buffer: await sidewaysPhoto(),
  });
  await shown(editor, 'plan.jpg').waitFor();
  await assertAccessible(editor);
  await button(editor, 'Publish').click();
  await shown(editor, '1 of 4 confirmed').waitFor();

  await button(reader, /Fire drill.*Read and confirm/)
    .first()
    .click();
  await shown(reader, '<b>Use</b> exit B.').waitFor();
  await button(reader, 'plan.jpg').waitFor();
  await assertAccessible(reader);
  await button(reader, 'I have read this').click();
  await shown(reader, 'You confirmed reading this').waitFor();
  await button(reader, 'Back').click();
  await shown(reader, 'Read and confirm').waitFor({state: 'detached'});

  await shown(editor, '2 of 4 confirmed').click();
  await shown(editor, 'Slow Reader').waitFor();
  assert.equal(await editor.getByText('Çağrı Işık').count(), 0);
  await assertAccessible(editor);
  await button(editor, 'Remind').click();
  await button(editor, 'Send').click();
  await shown(editor, '2 people were reminded').waitFor();

  await button(editor, 'Back').click();
  await button(editor, 'More actions').click();
  await editor.getByRole('menuitem', {name: 'Withdraw'}).click();
  await button(editor, 'Withdraw').click();
  await shown(editor, 'No announcements yet').waitFor();
  await shown(reader, 'No announcements yet').waitFor();
});

test('a scheduled one keeps its time through an edit, and can be sent early', async () => {
  const org = await app.server.organisation();
  const admin = await org.join({roles: ['admin']});
  const page = await app.open(admin, '/announcements', {
    timeZone: 'America/New_York',
    theme: 'dark',
  });
  await write(page, 'Summer leave');
  await page.getByLabel('Publish at', {exact: true}).fill('2150-06-01');
  await button(page, 'Schedule').click();
  await shown(page, 'Until then only administrators see it').waitFor();
  const edit = async () => {
    await button(page, 'More actions').click();
    await page.getByRole('menuitem', {name: 'Edit'}).click();
  };

  await edit();
  await page.getByRole('textbox', {name: 'Title'}).fill('Summer plans');
  await button(page, 'Schedule').click();
  await page.getByRole('heading', {name: 'Summer plans'}).waitFor();
  const {items} = await admin.call(announcementApi.list, {only: 'scheduled'});
  assert.equal(items[0]?.published_at, '2150-06-01T06:00:00.000Z');

  await edit();
  await button(page, 'Clear: Publish at').click();
  await button(page, 'Publish').click();
  await shown(page, '1 of 2 opened it').waitFor();
  await button(page, 'Back').click();
  await shown(page, '<b>Use</b> exit B.').waitFor();
  await assertAccessible(page);
});
