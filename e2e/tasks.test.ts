import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import readWorkbook from 'read-excel-file/node';
import {standIn} from '../__tests__/support/approvals.ts';
import {leaveOffice} from '../__tests__/support/leave.ts';
import {tasksOf} from '../__tests__/support/tasks.ts';
import {projectApi} from '../contract/projects.ts';
import {taskLogApi} from '../contract/tasks-log.ts';
import {taskApi} from '../contract/tasks.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';
import {button, card, text, untilEqual} from './support/tasks.ts';

const now = '2027-02-10T09:00:00Z';
const app = await startApp({now});
const newTeam = async () => (await app.server.organisation()).team();

/** A device whose clock agrees with the server's. */
async function open(...[person, path, options]: Parameters<typeof app.open>) {
  const page = await app.open(person, '/more', options);
  await page.clock.setSystemTime(now);
  await page.goto(path ?? '/tasks');
  return page;
}

const field = (page: Page, name: string) =>
  page.getByLabel(name, {exact: true}).filter({visible: true});

async function assignToEmployee(page: Page) {
  await button(page, /^Assignees/).click();
  await page.getByRole('checkbox', {name: 'Test Manager'}).click();
  await page.getByRole('checkbox', {name: 'Test Employee'}).click();
  await button(page, 'Done').click();
}

test('acceptance 6: an assignee on leave on the due date gives a warning, and the save succeeds', async () => {
  const {manager, employee, take} = await leaveOffice(app.server);
  await take('2027-02-15', '2027-02-17');
  const page = await open(manager, '/tasks/form', {
    timeZone: 'America/Los_Angeles',
  });
  const warning = page.getByRole('alert').filter({
    hasText: 'Test Employee is on leave on the due date (15–17 Feb 2027).',
  });
  await field(page, 'Title').fill('Inspect the crane');
  await assignToEmployee(page);
  await field(page, 'Due').fill('2027-02-17');
  await warning.waitFor();
  await field(page, 'Due').fill('2027-02-18');
  await warning.waitFor({state: 'detached'});
  await field(page, 'Due').fill('2027-02-15');
  await warning.waitFor();
  await assertAccessible(page);
  await screenshot(page, 'tasks-on-leave');

  await button(page, 'Create task').click();
  await untilEqual(
    async () =>
      (await tasksOf(employee)).map(task => [
        task.title,
        task.due_at,
        task.assignee_ids,
      ]),
    [['Inspect the crane', '2027-02-15T15:00:00.000Z', [employee.id]]],
  );
});

test('a manager gives a task, the employee logs, corrects and finishes it, and the manager approves', async () => {
  const {manager, employee} = await newTeam();
  const [office, site] = [await open(manager), await open(employee)];
  await text(site, 'No tasks').waitFor();

  await button(office, 'Add task').click();
  await button(office, /^Full form/).click();
  await button(office, 'Create task').click();
  await text(office, 'Check the marked fields.').waitFor();
  await field(office, 'Title').fill('Service the boiler');
  await assignToEmployee(office);
  await office.getByRole('checkbox', {name: 'Today'}).click();
  await office.getByRole('switch', {name: 'Needs approval'}).click();
  await button(office, 'Create task').click();

  await site.getByRole('heading', {name: 'Today · 1'}).waitFor();
  await card(site, 'Service the boiler').click();
  await site.getByRole('radio', {name: 'In progress'}).click();
  await button(site, 'Log work').click();
  await button(site, 'Save').click();
  await text(site, /Write what was done/).waitFor();
  await site.getByRole('radio', {name: '30 min'}).click();
  await button(site, 'Save').click();
  await button(site, 'Correct this entry').click();
  await site.getByRole('radio', {name: 'Other'}).click();
  await field(site, 'Time spent').fill('1:35');
  await button(site, 'Save').click();
  await button(site, 'Finish').click();

  await text(office, '1 h 35 min').nth(1).waitFor();
  assert.equal(await button(office, 'Correct this entry').count(), 0);
  await button(office, 'Approve').waitFor();
  await screenshot(office, 'tasks-approving');
  await button(office, 'Approve').click();
  await site.getByRole('radio', {name: 'Done', checked: true}).waitFor();
  await site
    .getByRole('list', {name: /Approval/})
    .getByText(/approved/i)
    .waitFor();
  await assertAccessible(site);
});

test("a colleague's change appears at once, for one task's fetch, and survives my edit of another field", async () => {
  const {manager, employee, colleague} = await newTeam();
  const {id} = await manager.call(taskApi.create, {
    title: 'Old title',
    assignee_ids: [employee.id],
  });
  const page = await open(employee);
  await card(page, 'Old title').waitFor();
  await page.waitForLoadState('networkidle');
  const asked: string[] = [];
  page.on('request', request => asked.push(new URL(request.url()).pathname));

  await manager.call(taskApi.update, {id, title: 'New title'});
  await card(page, 'New title').waitFor();
  assert.deepEqual(
    asked.filter(path => path.startsWith('/api/tasks')),
    [`/api/tasks/${id}`],
  );

  await card(page, 'New title').click();
  await manager.call(taskLogApi.addActivity, {task_id: id, body: 'Any news?'});
  await text(page, 'Any news?').waitFor();
  await button(page, 'Edit').click();
  await field(page, 'Description').fill('Mine');
  await manager.call(taskApi.update, {id, title: 'Theirs', priority: 1});
  await button(page, 'Save').click();
  await untilEqual(async () => {
    const {title, priority, description} = await manager.call(taskApi.get, {
      id,
    });
    return [title, priority, description];
  }, ['Theirs', 1, 'Mine']);

  await button(page, 'Back').click();
  await card(page, 'Theirs').waitFor();
  await manager.call(taskApi.update, {id, assignee_ids: [colleague.id]});
  await text(page, 'No tasks').waitFor();
});

test('the views share their filters, the address sets them, and the export follows them', async () => {
  const {manager, employee} = await newTeam();
  const project = await manager.call(projectApi.create, {name: 'Line 2'});
  const give = (title: string, fields: object) =>
    manager.call(taskApi.create, {
      title,
      assignee_ids: [employee.id],
      ...fields,
    });
  const project_id = project.id;
  const root = await give('Rebuild', {
    project_id,
    due_at: '2027-02-08T09:00:00Z',
  });
  await give('Strip', {project_id, parent_id: root.id, status: 'done'});
  // Already the 20th in the organisation's zone.
  await give('Weld', {
    project_id,
    parent_id: root.id,
    due_at: '2027-02-19T22:00:00Z',
  });
  await give('Sweep', {due_at: '2027-02-10T15:00:00Z'});

  const page = await open(manager, '/tasks?scope=team');
  await card(page, 'Strip').waitFor();
  assert.deepEqual(
    await page.getByRole('heading', {level: 2}).allTextContents(),
    ['Overdue · 1', 'Today · 1', 'Later · 1', 'Finished · 1'],
  );
  await assertAccessible(page);
  await button(page, 'Project').click();
  await page.getByRole('radio', {name: 'Line 2'}).click();
  await card(page, 'Sweep').waitFor({state: 'detached'});

  await text(page, 'Tree').click();
  await text(page, '1 of 2 done').waitFor();
  await button(page, 'Hide subtasks: Rebuild').click();
  await card(page, 'Weld').waitFor({state: 'detached'});

  await text(page, 'Calendar').click();
  await text(page, 'Nothing is due on this day').waitFor();
  await button(page, 'Saturday, 20 February 2027, 1 task').click();
  await card(page, 'Weld').waitFor();

  await button(page, 'More actions').click();
  const saving = page.waitForEvent('download');
  await page.getByRole('menuitem', {name: 'Export to Excel'}).click();
  const cells = JSON.stringify(await readWorkbook(await (await saving).path()));
  assert.deepEqual(
    [cells.includes('Weld'), cells.includes('Sweep')],
    [true, false],
  );

  await page.goto(
    `/tasks?assignee_id=${employee.id}&status=done,nonsense&due_to=soon`,
  );
  await card(page, 'Strip').waitFor();
  assert.equal(await card(page, 'Weld').count(), 0);
});

test('a quick task is a title and one tap, from the saved defaults', async () => {
  const {manager, employee} = await newTeam();
  const page = await open(manager);
  await button(page, 'Add task').click();
  await button(page, /^Quick task/).click();
  await button(page, 'Change defaults').click();
  await button(page, 'Assignee').click();
  await page.getByRole('radio', {name: 'Test Employee'}).click();
  await field(page, 'Days until due').fill('1');
  await page.getByRole('radio', {name: 'High'}).click();
  await button(page, 'Save').click();

  await text(page, 'Tomorrow 18:00').waitFor();
  await field(page, 'Title').fill('Call the supplier');
  await button(page, 'Add task').click();
  await untilEqual(
    async () =>
      (await tasksOf(employee)).map(task => [
        task.title,
        task.priority,
        task.due_at,
      ]),
    [['Call the supplier', 2, '2027-02-11T15:00:00.000Z']],
  );
});

test('the on-leave warning needs no connection, though the form was never opened', async () => {
  const {manager, take} = await leaveOffice(app.server);
  await take('2027-02-15', '2027-02-17');
  const page = await app.open(manager, '/more', {serviceWorker: true});
  await page.evaluate('navigator.serviceWorker.ready');
  await untilEqual(
    () =>
      page.evaluate(
        `Object.keys(localStorage).some(key => key.includes('/away'))`,
      ),
    true,
  );
  await page.context().setOffline(true);
  await page.clock.setSystemTime(now);
  await page.goto('/tasks/form');
  await assignToEmployee(page);
  await field(page, 'Due').fill('2027-02-17');
  await text(page, /^Test Employee is on leave/).waitFor();
});

test('a substitute can decide a task, and is offered no way to change it', async () => {
  const {manager, employee, colleague} = await newTeam();
  await standIn(manager, colleague);
  const {id} = await manager.call(taskApi.create, {
    title: 'Inspect the crane',
    assignee_ids: [employee.id],
    needs_approval: true,
  });
  await employee.call(taskApi.update, {id, status: 'done'});
  const page = await open(colleague, `/tasks/${id}`);
  await button(page, 'Approve').waitFor();
  await page.getByRole('heading', {name: 'Activity'}).waitFor();
  const changes = /^(Edit|Add subtask|Log work|Gallery|Signature|Due: )/;
  assert.equal(await button(page, changes).count(), 0);
  assert.equal(await page.getByRole('radio', {disabled: false}).count(), 0);
});
