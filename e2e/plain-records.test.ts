import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../__tests__/support/eventually.ts';
import {staffedOrganisation} from '../__tests__/support/resources.ts';
import {addDays, dateIn, instantAt} from '../contract/dates.ts';
import {messageApi} from '../contract/messages.ts';
import {evaluationApi} from '../contract/performance.ts';
import {portalItemApi, surveyActions, surveyApi} from '../contract/portal.ts';
import {correctiveActionApi} from '../contract/quality.ts';
import {meetingApi, trainingApi} from '../contract/services.ts';
import {assertAccessible, startApp} from './support/index.ts';

const app = await startApp();
const org = await staffedOrganisation(app.server);
const {manager, employee, colleague, quality} = org;
const admin = await org.join({roles: ['admin']});
const zone = 'Europe/Istanbul';
const tomorrow = addDays(dateIn(new Date(), zone), 1);
const starts_at = instantAt(tomorrow, '14:00', zone);
const visible = {visible: true};
const button = (page, name) => page.getByRole('button', {name, exact: true});

test('an employee joins a training, is warned of a clash, and sees an overdue action and their own answer', async () => {
  await admin.call(trainingApi.create, {title: 'First aid', starts_at});
  await manager.call(meetingApi.create, {
    title: 'Plan',
    starts_at,
    location: 'Room A',
  });
  const page = await app.open(employee, '/services?tab=trainings');
  await page.getByRole('button', {name: /First aid/}).click();
  await button(page, 'Join').click();
  await button(page, 'Leave the training').waitFor();

  await page.goto('/services?tab=meetings');
  await button(page, 'Plan a meeting').click();
  await page.getByLabel('Start', {exact: true}).fill(tomorrow);
  await page.getByLabel('Start (time)').fill('14:30');
  await page.getByLabel('End', {exact: true}).fill(tomorrow);
  assert.equal(await page.getByLabel('End (time)').inputValue(), '15:30');
  await page.getByRole('textbox', {name: 'Place'}).fill('Room A');
  await page.getByText('Room A is already booked at that time.').waitFor();
  await assertAccessible(page);

  await quality.call(correctiveActionApi.create, {
    finding: 'No tray',
    owner_id: employee.id,
    due: '2020-01-01',
  });
  const {id} = await admin.call(surveyApi.create, {
    title: 'Tea',
    closes_at: starts_at,
    questions: [{text: 'Tea?', options: ['Yes', 'No']}],
  });
  for (const person of [employee, manager, colleague]) {
    await person.call(surveyActions.answer, {id, answers: [1]});
  }
  await admin.call(surveyActions.close, {id});
  page.on('dialog', dialog => dialog.accept());
  await page.goto('/quality?tab=actions');
  await page.getByText('Overdue').filter(visible).waitFor();
  await page.goto('/portal?tab=surveys');
  await page.getByRole('button', {name: /Tea/}).click();
  await page.getByText('No (your answer)').waitFor();
});

test("a menu is added to the day that shows, and changing an evaluation's kind asks first", async () => {
  const page = await app.open(admin, '/portal?tab=menu');
  await button(page, 'Next day').click();
  await button(page, 'Add menu').click();
  await button(page, 'Save').click();
  await eventually(async () => {
    const {items} = await admin.call(portalItemApi.list, {
      kind: 'menu',
      day: tomorrow,
    });
    assert.equal(items.length, 1);
  });

  await page.goto('/performance');
  await button(page, 'Evaluate').click();
  await page.getByRole('button', {name: /^Person/}).click();
  await page.getByRole('radio', {name: 'Test Employee'}).waitFor();
  assert.equal(
    await page.getByRole('dialog').getByRole('radio', {checked: true}).count(),
    0,
  );
  await page.getByRole('radio', {name: 'Test Employee'}).click();
  await page.getByRole('radio', {name: '4', exact: true}).first().click();
  await page.getByRole('radio', {name: /Competency/}).click();
  await page.getByText('Clear the scores?').waitFor();
  await page.getByRole('dialog').getByRole('button', {name: 'Cancel'}).click();
  await button(page, 'Save').click();
  await eventually(async () => {
    const [{kind, scores}] = (await admin.call(evaluationApi.list)).items;
    assert.deepEqual([kind, scores], ['task', {quality: 4}]);
  });
});

test('a conversation that was never opened is read with no signal, and stays read', async () => {
  await manager.call(messageApi.send, {
    threadId: colleague.id,
    body: 'Gate 2 is closed',
  });
  const page = await app.open(colleague, '/messages', {serviceWorker: true});
  await page.evaluate('navigator.serviceWorker.ready');
  await page.reload();
  await page.getByText('Gate 2 is closed').waitFor();
  await eventually(async () =>
    assert.ok(
      await page.evaluate(
        `Object.values(localStorage).some(row => row.includes('"body":"Gate 2'))`,
      ),
      'the thread is stored',
    ),
  );
  await page.context().setOffline(true);
  await page.getByRole('button', {name: /Test Manager/}).click();
  await page.getByRole('textbox', {name: 'Message'}).waitFor();
  await page
    .getByText('Gate 2 is closed', {exact: true})
    .filter(visible)
    .waitFor();
  assert.equal((await colleague.call(messageApi.unread)).count, 1);
  await page.context().setOffline(false);
  await eventually(async () =>
    assert.equal((await colleague.call(messageApi.unread)).count, 0),
  );
});
