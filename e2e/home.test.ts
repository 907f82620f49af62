import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import type {Client} from '../__tests__/support/client.ts';
import {leaveOffice} from '../__tests__/support/leave.ts';
import {titlesOf} from '../__tests__/support/tasks.ts';
import {announcementApi} from '../contract/announcements.ts';
import {addDays, dateIn} from '../contract/dates.ts';
import {homeApi} from '../contract/home.ts';
import {taskApi} from '../contract/tasks.ts';
import {assertAccessible, signIn, startApp} from './support/index.ts';

const app = await startApp();

const region = (page: Page, name: string | RegExp) =>
  page.getByRole('region', {name});
const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});

function give(from: Client, to: Client, title: string, dueInDays: number) {
  const date = addDays(dateIn(new Date(), 'Europe/Istanbul'), dueInDays);
  return from.call(taskApi.create, {
    title,
    assignee_ids: [to.id],
    due_at: `${date}T09:00:00Z`,
  });
}

/** Holds back the replies to Home until `release` is called. */
async function holdHome(page: Page, orgId: string) {
  let release = () => {};
  const gate = new Promise<void>(resolve => (release = resolve));
  await page.route('**/api/home*', async route => {
    if (route.request().headers()['x-org-id'] === orgId) {
      await gate;
    }
    await route.continue();
  });
  return release;
}

test('acceptance 1: an empty organisation shows no tasks, 14 days and no approvals', async () => {
  const page = await app.open(await (await app.server.organisation()).join());
  await region(page, 'Tasks').getByText('No tasks').waitFor();
  await region(page, 'Leave').getByText('14 days left').waitFor();
  await region(page, 'Approvals').getByText('No approvals waiting').waitFor();
  await page.getByRole('tab', {name: 'Home', selected: true}).waitFor();
  await assertAccessible(page);
});

async function memberOfTwo() {
  const a = await app.server.organisation({name: 'Org A'});
  const b = await app.server.organisation({name: 'Org B'});
  const inA = await a.join();
  const inB = await b.join({login: inA.login});
  await give(a.admin, inA, 'Task of A', 3);
  await give(b.admin, inB, 'Task of B', 3);
  await a.admin.call(announcementApi.create, {title: 'News of A', body: '…'});
  await b.admin.call(announcementApi.create, {title: 'News of B', body: '…'});
  return inA;
}

test('acceptance 2: two memberships bring the picker, and Org B shows only its data', async () => {
  const {login} = await memberOfTwo();
  const page = await app.visit();
  await signIn(page, login);
  await page.getByRole('heading', {name: 'Choose an organisation'}).waitFor();
  await page.getByRole('button', {name: 'Org B'}).click();
  await page.getByText('Task of B').filter({visible: true}).waitFor();
  await page.getByText('News of B').filter({visible: true}).waitFor();
  await button(page, '1 To do').waitFor();
  assert.equal(await page.getByText(/of A\b/).count(), 0);
});

test('after a switch no frame has the other organisation, even from a late reply', async () => {
  const inA = await memberOfTwo();
  const page = await app.open(inA);
  await page.getByText('Task of A').filter({visible: true}).waitFor();
  const release = await holdHome(page, inA.org_id);
  const asked = page.waitForRequest('**/api/home*');
  await button(page, 'Refresh').click();
  const late = await asked;
  await page.evaluate(`
    window.mixed = 0;
    new MutationObserver(() => {
      const inB = document.querySelector('[aria-label="Switch organisation: Org B"]');
      window.mixed += Boolean(inB && / of A/.test(document.body.textContent));
    }).observe(document.body, {subtree: true, childList: true, characterData: true, attributes: true});
  `);
  await button(page, 'Switch organisation: Org A').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /Org B.*2 unread/})
    .click();
  await page.getByText('Task of B').filter({visible: true}).waitFor();
  release();
  await (await late.response())?.finished();
  await button(page, 'Finish: Task of B').click();
  await button(page, '1 Done').waitFor();
  assert.equal(await page.evaluate('window.mixed'), 0);
});

test('a cached Home is drawn before any reply, and without the chart library', async () => {
  const org = await app.server.organisation();
  const employee = await org.join();
  await give(org.admin, employee, 'Seen before', 3);
  const page = await app.open(employee);
  await region(page, 'Tasks').locator('svg path').first().waitFor();
  await page.route(/\/api\/|donut-ring/, () => {});
  await page.reload({waitUntil: 'commit'});
  await page.getByText('Seen before').filter({visible: true}).waitFor();
  await page.getByRole('img', {name: '1 task'}).waitFor();
  await page.getByText('14 days left').filter({visible: true}).waitFor();
});

test('offline, Home says how old it is, and a finished task moves the figures', async () => {
  const org = await app.server.organisation();
  const employee = await org.join();
  for (const day of [1, 2, 3, 4, 5, 6]) {
    await give(org.admin, employee, `Job ${day}`, day + 1);
  }
  const page = await app.open(employee, '/tasks', {serviceWorker: true});
  await page.getByText('Job 6').filter({visible: true}).waitFor();
  await page.getByRole('tab', {name: 'Home'}).click();
  await button(page, '6 To do').waitFor();
  await page.evaluate('navigator.serviceWorker.ready');
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 3 * 3_600_000);
  await page.reload();
  await page.getByText('Updated 3 hours ago').filter({visible: true}).waitFor();
  assert.equal(
    await page.getByText('Job 6').filter({visible: true}).count(),
    0,
  );

  await button(page, 'Finish: Job 1').click();
  await button(page, '5 To do').waitFor();
  await button(page, '1 Done').waitFor();
  await page.getByText('Job 6').filter({visible: true}).waitFor();
  assert.equal(await button(page, 'Finish: Job 1').count(), 0);

  await page.context().setOffline(false);
  await give(org.admin, employee, 'Arrived since', 0);
  await page.getByText('Arrived since').filter({visible: true}).waitFor();
  await page.getByText('Updated just now').filter({visible: true}).waitFor();
  await button(page, '6 To do').waitFor();
  await button(page, '1 Done').waitFor();
  assert.deepEqual(await titlesOf(employee, {status: ['done']}), ['Job 1']);
});

test('a manager approves in one tap, and each figure opens its own tasks', async () => {
  const office = await leaveOffice(app.server, {country: null});
  const {manager, employee} = office;
  const monday = addDays(
    '2001-01-01',
    7 * Math.ceil((Date.now() - Date.parse('2001-01-01')) / 604_800_000),
  );
  await office.ask(monday);
  await give(manager, manager, 'Own late', -2);
  await give(manager, manager, 'Own later', 5);
  await give(manager, employee, 'Team job', 5);
  const [page, theirs] = [await app.open(manager), await app.open(employee)];
  await theirs
    .getByText('Waiting for: Test Manager')
    .filter({visible: true})
    .waitFor();
  await button(page, '1 approval').waitFor();
  await assertAccessible(page);
  await page.getByRole('button', {name: /^Approve: Test Employee/}).click();
  await page
    .getByText('No approvals waiting')
    .filter({visible: true})
    .waitFor();
  await region(theirs, 'My waiting requests').waitFor({state: 'detached'});

  async function assertOpens(figure: string, title: string) {
    await button(page, figure).click();
    await page.getByRole('heading', {name: 'Tasks', level: 1}).waitFor();
    await button(page, `Finish: ${title}`).waitFor();
    assert.equal(await page.getByRole('button', {name: /^Finish:/}).count(), 1);
    await page.goBack();
  }
  await assertOpens('1 overdue', 'Own late');
  await button(page, '2 To do').waitFor();
  await region(page, 'Tasks').getByText('My team').click();
  await assertOpens('1 To do', 'Team job');
});

test('the overdue and due-today chips count past the five tasks shown', async () => {
  const org = await app.server.organisation();
  const employee = await org.join();
  for (const [place, day] of [-3, -3, -2, -2, -1, -1, 0, 0, 4].entries()) {
    await give(org.admin, employee, `Job ${place}`, day);
  }
  const page = await app.open(employee);
  await button(page, '6 overdue').waitFor();
  await button(page, 'Finish: Job 0').click();
  await button(page, '5 overdue').waitFor();
  await button(page, '2 due today').click();
  await button(page, 'Finish: Job 7').waitFor();
  assert.equal(await page.getByRole('button', {name: /^Finish:/}).count(), 2);
});

test('a long press edits the quick actions, within what the role allows', async () => {
  const employee = await (await app.server.organisation()).join();
  const page = await app.open(employee, '/', {width: 320, theme: 'dark'});
  await button(page, 'Quick task').click({delay: 900});
  await button(page, 'Remove: Quick task').click();
  await button(page, 'Add: New task').click();
  assert.equal(
    await page.getByRole('button', {name: /Announce|workload/}).count(),
    0,
  );
  const moveUp = button(page, 'Move up: New task');
  while (await moveUp.isEnabled()) {
    await moveUp.click();
  }
  await assertAccessible(page);
  await button(page, 'Save').click();
  await region(page, 'Quick actions')
    .getByRole('button', {name: 'New task'})
    .click();
  await page.getByRole('heading', {name: 'New task'}).waitFor();
  const keys = (await employee.call(homeApi.get)).quick_actions.map(
    each => each.action_key,
  );
  assert.deepEqual([keys[0], keys.includes('quick_task')], ['new_task', false]);
});
