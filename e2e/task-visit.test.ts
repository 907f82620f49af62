import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {extractText} from 'unpdf';
import {sidewaysPhoto} from '../__tests__/support/pictures.ts';
import {tasksOf} from '../__tests__/support/tasks.ts';
import {addDays, addMonths, dateIn} from '../contract/dates.ts';
import {projectApi} from '../contract/projects.ts';
import {dueOn} from '../contract/tasks-dates.ts';
import {taskLogApi} from '../contract/tasks-log.ts';
import {taskApi} from '../contract/tasks.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';
import {
  button,
  card,
  centreOf,
  fromMenu,
  goUnderground,
  text,
  untilEqual,
} from './support/tasks.ts';

const app = await startApp();
const newTeam = async () => (await app.server.organisation()).team();
const zone = 'Europe/Istanbul';
const today = dateIn(new Date(), zone);

const box = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});

const dialog = (page: Page) => page.getByRole('dialog').last();

async function sign(page: Page) {
  const {x, y} = await centreOf(page.getByRole('img', {name: 'Signature box'}));
  await page.mouse.move(x - 90, y + 20);
  await page.mouse.down();
  for (let step = 0; step < 30; step++) {
    await page.mouse.move(x - 90 + step * 6, y + 30 * Math.cos(step * 0.8));
  }
  await page.mouse.up();
}

test('a monthly service goes from a template, through an offline visit, to the manager’s notice, the PDF and next month', async () => {
  const {manager, employee} = await newTeam();
  const first = await manager.call(taskApi.create, {
    title: 'Boiler service',
    repeat: 'monthly',
    due_at: dueOn(addDays(today, 400), null, zone),
  });
  await manager.call(taskApi.create, {
    title: 'Order filters',
    parent_id: first.id,
  });
  const office = await app.open(manager, `/tasks/${first.id}`);
  await fromMenu(office, 'Add checklist');
  await box(office, 'Checklist').fill(
    '1. Clean the burner\n2. Test the valve\n',
  );
  await button(office, 'Save').click();
  await fromMenu(office, 'Save as template');
  await button(office, 'Save').click();
  await text(office, 'Template saved: Boiler service').waitFor();

  await office.goto('/tasks');
  await button(office, 'Add task').click();
  await screenshot(office, 'visit-templates');
  await button(dialog(office), /^Boiler service/).click();
  await box(office, 'Title').fill('Boiler 2 service');
  await button(office, /^Assignees/).click();
  await office.getByRole('checkbox', {checked: true}).last().click();
  await office.getByRole('checkbox', {name: /Employee/}).click();
  await button(office, 'Done').click();
  await office.getByRole('checkbox', {name: 'Today'}).click();
  await button(office, 'Create task').click();
  await untilEqual(async () => (await tasksOf(employee)).length, 2);
  const [{id}] = await tasksOf(employee, {q: 'Boiler 2'});

  await office.goto('/notifications');

  const site = await app.open(employee, '/tasks', {serviceWorker: true});
  await goUnderground(site, id);
  await card(site, 'Boiler 2 service').click();
  await button(site, 'Timer').click();
  await site.getByRole('checkbox', {name: 'Clean the burner'}).click();
  await button(site, 'Finish').click();
  await text(
    site,
    '1 line of the checklist is not ticked. 1 subtask is not done.',
  ).waitFor();
  await button(site, 'Cancel').click();

  // The app is closed for three quarters of an hour.
  await site.clock.setSystemTime(Date.now() + 45 * 60_000);
  await site.reload();
  await site.getByRole('checkbox', {name: 'Test the valve'}).click();
  await text(site, '2 of 2 done').waitFor();
  await screenshot(site, 'visit-timing');
  await assertAccessible(site);
  await button(site, 'Finish: Order filters').click();
  await button(site, 'Stop').click();
  await text(site, '45 min').first().waitFor();

  const choosing = site.waitForEvent('filechooser');
  await button(site, 'Take a photo').click();
  await (
    await choosing
  ).setFiles({
    name: 'burner.jpg',
    mimeType: 'image/jpeg',
    buffer: await sidewaysPhoto(),
  });
  await site.getByLabel('What was done?').fill('Replaced the nozzle.');
  await button(site, 'Save').click();
  await button(site, 'Signature').click();
  await box(site, 'Name of the signer').fill('Ayşe Işık');
  await sign(site);
  await screenshot(site, 'visit-signing');
  await button(site, 'Save').click();
  await text(site, 'Signed by Ayşe Işık').waitFor();
  await screenshot(site, 'visit-signed');
  await button(site, 'Finish').click();
  await site.context().setOffline(false);

  await button(office, /finished: Boiler 2 service/).click();
  await office.getByTestId('marked-entry').getByText(/Done/).waitFor();
  await office.getByRole('radio', {name: 'Done', checked: true}).waitFor();
  await text(office, 'Ticked: Clean the burner, Test the valve').waitFor();
  await fromMenu(office, 'Work report');
  const saving = office.waitForEvent('download');
  await button(office, 'Save').click();
  const pdf = await readFile(await (await saving).path());
  const report = await extractText(new Uint8Array(pdf), {mergePages: true});
  assert.match(
    report.text,
    /Boiler 2 service.*☑ Clean the burner.*☑ Test the valve.*45 min.*Replaced the nozzle.*Ayşe Işık/s,
  );
  assert.ok(pdf.includes('/DCTDecode'), 'the photo is in the report');

  const [next] = await tasksOf(employee, {q: 'Boiler 2', status: ['todo']});
  const {subtasks} = await employee.call(taskApi.get, next);
  assert.equal(next.due_at, dueOn(addMonths(today, 1), null, zone));
  assert.deepEqual(
    [...next.checklist, ...subtasks].map(each =>
      'text' in each ? [each.text, each.done] : [each.title, each.status],
    ),
    [
      ['Clean the burner', false],
      ['Test the valve', false],
      ['Order filters', 'todo'],
    ],
  );
});

test('one occurrence is moved in place, and time is typed, warned about and deleted', async () => {
  const {employee} = await newTeam();
  const due_at = dueOn(today, null, zone);
  const {id} = await employee.call(taskApi.create, {
    title: 'Round',
    repeat: 'weekly',
    due_at,
  });
  await employee.call(taskLogApi.addActivity, {task_id: id, minutes: 23 * 60});
  const load = () => employee.call(taskApi.get, {id});
  const page = await app.open(employee, `/tasks/${id}`);

  await button(page, /^Due: /).click();
  await page.getByRole('checkbox', {name: 'Tomorrow'}).click();
  await button(page, 'Save').click();
  await button(page, 'Only this one').click();
  await button(page, 'Priority: Normal').click();
  await page.getByRole('radio', {name: 'Urgent'}).click();
  await button(page, /^Assignees: /).click();
  await page.getByRole('checkbox', {name: /Employee/}).click();
  await button(dialog(page), 'Done').click();
  await untilEqual(async () => {
    const task = await load();
    return [task.due_at, task.repeat_from, task.priority, task.assignee_ids];
  }, [dueOn(addDays(today, 1), null, zone), due_at, 1, [employee.id]]);

  await button(page, 'Log work').click();
  await page.getByRole('radio', {name: 'Other'}).click();
  await box(page, 'Time spent').fill('1.30');
  await button(page, 'Save').click();
  await text(page, 'Check the marked fields.').waitFor();
  await box(page, 'Time spent').fill('1,5');
  await text(page, 'Check the marked fields.').waitFor({state: 'detached'});
  await text(page, /^That makes 24 h 30 min of your work/).waitFor();
  await screenshot(page, 'visit-long-day');
  await button(page, 'Date of the work: Today').click();
  await page.getByLabel('Date of the work').fill(addDays(today, -1));
  await text(page, /^That makes/).waitFor({state: 'detached'});
  await button(page, 'Save').click();
  await text(page, 'Work done yesterday').waitFor();

  await button(page, 'Correct this entry').last().click();
  await button(page, 'Delete this entry').click();
  await button(page, 'Delete').click();
  await text(page, 'Deleted an entry (23 h)').waitFor();
  await untilEqual(async () => (await load()).total_minutes, 90);

  await fromMenu(page, 'Duplicate');
  await box(page, 'Title').fill('Second round');
  await button(page, 'Create task').click();
  await fromMenu(page, 'Skip this one');
  await button(dialog(page), 'Skip this one').click();
  await untilEqual(
    async () =>
      (await tasksOf(employee, {q: 'Second'})).map(each => each.status),
    ['cancelled', 'todo'],
  );
});

test('the filters hide finished work as overdue, offer closed projects and refuse reversed dates', async () => {
  const {manager} = await newTeam();
  const project = await manager.call(projectApi.create, {name: 'Yard'});
  const due_at = dueOn(addDays(today, -3), null, zone);
  await manager.call(taskApi.create, {
    title: 'Late',
    due_at,
    project_id: project.id,
  });
  await manager.call(taskApi.create, {title: 'Closed', due_at, status: 'done'});
  await manager.call(projectApi.update, {id: project.id, status: 'closed'});
  const page = await app.open(manager, '/tasks');
  await card(page, 'Closed').waitFor();

  await button(page, 'Due').click();
  await page.getByLabel('From').fill(today);
  await page.getByLabel('Until').fill(addDays(today, -1));
  await text(page, 'The end cannot be before the start.').waitFor();
  assert.ok(await button(page, 'Done').isDisabled());
  await page.getByRole('checkbox', {name: 'Overdue'}).click();
  await button(page, 'Due: Overdue').waitFor();
  await card(page, 'Late').waitFor();
  assert.equal(await card(page, 'Closed').count(), 0);
  await button(page, 'Project').click();
  await page.getByRole('radio', {name: /^Yard/}).click();
  await button(page, 'Project: Yard').waitFor();
  await card(page, 'Late').waitFor();
});
