import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {notificationApi} from '../contract/notifications.ts';
import {organisationApi} from '../contract/organisations.ts';
import {qualityAuditApi} from '../contract/quality.ts';
import {taskApi} from '../contract/tasks.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';
import {button, pendingMarks, untilEqual} from './support/tasks.ts';

const app = await startApp();
const org = await app.server.organisation();
const {manager, employee, colleague} = await org.team();

async function givenTask() {
  const {id} = await manager.call(taskApi.create, {
    title: 'Check the crane',
    description: 'Look at the rope.',
    assignee_ids: [employee.id],
  });
  return {
    id,
    change: changes => manager.call(taskApi.update, {id, ...changes}),
    load: () => manager.call(taskApi.get, {id}),
  };
}

async function keep(page: Page, version: RegExp) {
  await page.getByRole('radio', {name: version}).click();
  await button(page, 'Save choice').click();
}

test('a task finished offline stays cancelled until its assignee has seen both', async () => {
  const {id, change, load} = await givenTask();
  const page = await app.open(employee, `/tasks/${id}`);
  await page.route('**/api/tasks/**', route =>
    route.request().method() === 'GET' ? route.continue() : route.abort(),
  );
  await button(page, 'Finish').click();
  await pendingMarks(page).first().waitFor();
  await change({status: 'cancelled'});
  await page.unrouteAll();
  await page.goto('/not-sent');
  await button(page, 'Compare').click();
  assert.equal((await load()).status, 'cancelled');
  await page.getByRole('radio', {name: /Saved now\s*Cancelled/}).waitFor();
  await keep(page, /Yours\s*Done/);
  await untilEqual(async () => (await load()).status, 'done');
});

test("an open task form keeps a colleague's warning and both new assignees", async () => {
  const {id, change, load} = await givenTask();
  const page = await app.open(employee, `/tasks/form?id=${id}`);
  await page.getByRole('textbox', {name: 'Description'}).fill('Grease it.');
  await button(page, /^Assignees/).click();
  await page.getByRole('checkbox', {name: /Test Colleague/}).click();
  await button(page, 'Done').click();
  const fetched = page.waitForResponse(/\/api\/tasks/);
  await change({
    description: 'Look at the rope. Switch the power off first!',
    assignee_ids: [employee.id, manager.id],
  });
  await (await fetched).finished();
  await button(page, 'Save').click();
  await page.getByRole('radio', {name: /Yours\s*Grease it/}).waitFor();
  await assertAccessible(page);
  await screenshot(page, 'clash');
  await keep(page, /power off/);
  await untilEqual(
    async () => (await load()).assignee_ids,
    [employee.id, manager.id, colleague.id],
  );
  assert.match((await load()).description, /power off/);
});

test('two people each add a finding to an audit', async () => {
  const auditor = await org.join({roles: ['quality']});
  const {id} = await auditor.call(qualityAuditApi.create, {
    scope: 'Stores',
    date: '2027-02-01',
  });
  const page = await app.open(auditor, `/quality/audits/write?id=${id}`);
  await button(page, 'Add finding').click();
  await page.getByRole('textbox', {name: 'Finding'}).fill('Blocked exit');
  const findings = [{text: 'No labels', severity: 'minor' as const}];
  await auditor.call(qualityAuditApi.update, {id, findings});
  await button(page, 'Save').click();
  await untilEqual(async () => {
    const audit = await auditor.call(qualityAuditApi.get, {id});
    return audit.findings.map(finding => finding.text);
  }, ['No labels', 'Blocked exit']);
});

test('a form that is sent at once asks too, and backing out loses nothing', async () => {
  const {admin} = await app.server.organisation();
  const page = await app.open(admin, '/admin/organisation', {width: 1280});
  const name = page.getByRole('textbox', {name: /name/i});
  await name.fill('Mine Ltd');
  await admin.call(organisationApi.update, {name: 'Theirs Ltd', locale: 'en'});
  await button(page, 'Save').click();
  await button(page.getByRole('dialog'), 'Cancel').click();
  assert.equal(await name.inputValue(), 'Mine Ltd');
  await button(page, 'Save').click();
  await keep(page, /Mine Ltd/);
  await untilEqual(async () => {
    const saved = await admin.call(organisationApi.get);
    return [saved.name, saved.locale];
  }, ['Mine Ltd', 'en']);
});

test('notification settings left open undo no change from another device', async () => {
  const person = await org.join();
  const page = await app.open(person, '/settings/notifications');
  const box = (name: string, checked?: boolean) =>
    page.getByRole('checkbox', {name: `Tasks: ${name}`, checked});
  const saved = async () =>
    (await person.call(notificationApi.preferences)).items[0];
  const off = {type: 'task', in_app: false, push: false, email: false} as const;
  await box('In app').click();
  await untilEqual(async () => (await saved()).in_app, false);
  await person.call(notificationApi.setPreferences, {items: [off]});
  await box('Push', false).waitFor();
  await box('In app').click();
  await untilEqual(saved, {...off, in_app: true});
});
