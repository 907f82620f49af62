import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PDFDocument} from 'pdf-lib';
import type {Page} from 'playwright-core';
import {sidewaysPhoto} from '../__tests__/support/pictures.ts';
import {staffedOrganisation} from '../__tests__/support/resources.ts';
import {goalApi} from '../contract/performance.ts';
import {assertAccessible, startApp} from './support/index.ts';

const app = await startApp();
const {admin, manager, employee, colleague, quality} =
  await staffedOrganisation(app.server);

const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});
const press = (page: Page, name: string) => button(page, name).last().click();
const field = (page: Page, label: string) =>
  page.getByLabel(label, {exact: true}).filter({visible: true}).last();
const see = (page: Page, text: string) =>
  page.getByText(text).filter({visible: true}).first().waitFor();
const openCard = (page: Page, name: string) =>
  page.getByRole('button', {name}).click();

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).fill(value);
  }
}

async function pick(page: Page, label: string, name: string) {
  await press(page, label);
  await page.getByRole('dialog').getByRole('radio', {name}).click();
}

async function chooseFile(
  page: Page,
  trigger: string,
  name: string,
  buffer: Buffer,
  mimeType: string,
) {
  const opening = page.waitForEvent('filechooser');
  await press(page, trigger);
  await (await opening).setFiles({name, buffer, mimeType});
}

/** Saves a form, and waits for the record's page. */
async function save(page: Page, heading: string) {
  await assertAccessible(page);
  await press(page, 'Save');
  await page.getByRole('heading', {name: heading}).waitFor();
}

test('portal: an administrator publishes, and an employee reads and answers once', async () => {
  const editor = await app.open(admin, '/portal?tab=surveys');
  await press(editor, 'Add survey');
  await fill(editor, {
    Title: 'Breaks',
    Closes: '2150-01-01',
    Question: 'Tea?',
    Options: 'Yes',
  });
  await press(editor, 'Save');
  await see(editor, 'Write 2 to 10 different options.');
  assert.equal(await field(editor, 'Question').inputValue(), 'Tea?');
  await fill(editor, {Options: 'Yes\nNo\n'});
  await press(editor, 'Add question');
  await fill(editor, {Question: 'When?', Options: 'Morning\nNoon'});
  await save(editor, 'Breaks');

  await editor.goto('/portal/gallery/write');
  await fill(editor, {Title: 'Picnic'});
  await chooseFile(
    editor,
    'Gallery',
    'lake.jpg',
    await sidewaysPhoto(),
    'image/jpeg',
  );
  await see(editor, 'lake.jpg');
  await save(editor, 'Picnic');

  const page = await app.open(employee, '/portal?tab=surveys');
  await openCard(page, 'Breaks');
  await page.getByRole('radio', {name: 'Yes'}).click();
  assert.ok(await button(page, 'Send answers').isDisabled());
  await page.getByRole('radio', {name: 'Noon'}).click();
  await press(page, 'Send answers');
  await see(page, 'The totals appear when the survey closes.');
  assert.equal(await button(page, 'Send answers').count(), 0);
  await page.goto('/portal?tab=gallery');
  await openCard(page, 'Picnic');
  await page.getByRole('button', {name: 'lake.jpg'}).waitFor();
  await page.goto('/portal/events/write');
  await see(page, 'Not authorised');
});

test('services: a request reaches its assignee, whose answer the requester follows', async () => {
  const page = await app.open(employee, '/services');
  await page.getByRole('searchbox').fill('quality');
  await button(page, 'E-mail Test Manager').waitFor({state: 'detached'});
  await button(page, 'E-mail Test Quality').waitFor();
  await press(page, 'Requests');
  await press(page, 'New request');
  await fill(page, {Title: 'New boots'});
  await pick(page, 'Assignee', 'Test Colleague');
  await save(page, 'New boots');
  assert.equal(await page.getByRole('radio').count(), 0);

  const assignee = await app.open(colleague, '/notifications');
  await openCard(assignee, 'New boots');
  await assignee.getByRole('radio', {name: 'Resolved'}).click();
  await see(page, 'Resolved');
  await press(assignee, 'Edit');
  await fill(assignee, {Reply: 'Collect them from the store.'});
  await save(assignee, 'New boots');
  await see(page, 'Collect them from the store.');
});

test('quality: staff publish a revision and an audit, which an employee reads', async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Lock the switch', {x: 50, y: 750});
  const staff = await app.open(quality, '/quality');
  await press(staff, 'Add document');
  await fill(staff, {'Document code': 'TL-07', Title: 'Lockout'});
  await save(staff, 'Lockout');
  await chooseFile(
    staff,
    'Add revision',
    'lockout.pdf',
    Buffer.from(await pdf.save()),
    'application/pdf',
  );
  await press(staff, 'Publish');
  await see(staff, 'Revision 1');
  await staff.goto('/quality/audits/write');
  await press(staff, 'Add finding');
  await fill(staff, {Scope: 'Workshop', Finding: 'No drip tray'});
  await save(staff, 'Workshop');

  const page = await app.open(employee, '/quality');
  await openCard(page, 'Lockout');
  await press(page, 'Open PDF');
  await see(page, 'Lock the switch');
  await page.goto('/quality?tab=audits');
  await openCard(page, 'Workshop');
  await see(page, 'No drip tray');
  assert.equal(await button(page, 'Edit').count(), 0);
});

test('performance: an evaluation reaches its subject once submitted, and a goal is kept', async () => {
  const page = await app.open(employee, '/performance');
  const evaluator = await app.open(manager, '/performance');
  await press(evaluator, 'Evaluate');
  await pick(evaluator, 'Person', 'Test Employee');
  await evaluator.getByRole('radio', {name: '1'}).first().click();
  await evaluator.getByRole('radio', {name: 'Competency'}).click();
  await press(evaluator, 'Change and clear');
  await evaluator
    .getByRole('radio', {name: 'Competency', checked: true})
    .waitFor();
  for (const score of await evaluator.getByRole('radio', {name: '4'}).all()) {
    await score.click();
  }
  await save(evaluator, 'Test Employee');
  await see(page, 'No evaluations yet');
  await press(evaluator, 'Submit evaluation');
  await press(evaluator, 'Send');
  await see(page, '4 / 5');

  await press(page, 'Goals');
  await press(page, 'Add goal');
  await fill(page, {Title: 'Learn welding', 'Target date': '2150-01-01'});
  await save(page, 'Learn welding');
  await press(page, 'Edit');
  await fill(page, {'Progress (%)': '140'});
  await press(page, 'Save');
  await see(page, 'Must be at most 100.');
  await fill(page, {'Progress (%)': '40'});
  await save(page, 'Learn welding');
  await see(page, '40%');
  await press(page, 'More actions');
  await page.getByRole('menuitem', {name: 'Delete'}).click();
  await press(page, 'Delete');
  await see(page, 'No goals yet');
  assert.deepEqual((await employee.call(goalApi.list)).items, []);
});
