import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../__tests__/support/eventually.ts';
import {codeOf} from '../__tests__/support/second-factor.ts';
import {testPassword} from '../__tests__/support/sign-in.ts';
import {accountApi} from '../contract/accounts.ts';
import {memberApi} from '../contract/members.ts';
import {taskApi} from '../contract/tasks.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';

const app = await startApp();
const org = await app.server.organisation();

const button = (page, name) => page.getByRole('button', {name, exact: true});
const inside = page => button(page, 'Help').waitFor();

async function typePassword(page, {login}) {
  await button(page, 'Sign in').click();
  await page.locator('[name=login]').fill(login);
  await page.locator('[name=password]').fill(testPassword);
}

test('after Join the person is signed in', async () => {
  const {invite_url} = await org.admin.call(memberApi.create, {
    login: 'joiner',
    display_name: 'Test Joiner',
  });
  const page = await app.visit(invite_url);
  await page.locator('[name=password]').fill(testPassword);
  await screenshot(page, 'join');
  await button(page, 'Join').click();
  await inside(page);
});

test('a shared computer keeps nothing, and signs out after 15 idle minutes', async () => {
  const person = await org.join({display_name: 'Shared Person'});
  await person.call(taskApi.create, {title: 'Private errand'});
  const page = await app.visit('/tasks');
  await page.clock.install();
  await typePassword(page, person);
  await page.getByLabel('This is a shared computer').check();
  await screenshot(page, 'sign-in-shared');
  await assertAccessible(page);
  await button(page, 'Sign in').click();
  const errand = page
    .getByText('Private errand')
    .filter({visible: true})
    .first();
  await errand.waitFor();
  await page.clock.fastForward('10:00');
  await page.mouse.move(5, 5);
  await page.clock.fastForward('10:00');
  await errand.waitFor();
  const stored = await page.evaluate(
    '[...Object.keys(localStorage), ...Object.keys(sessionStorage)]',
  );
  assert.deepEqual(
    stored.filter(key => !key.startsWith('device/')),
    [],
  );
  await page.clock.fastForward('06:00');
  await page.getByText('Your session has ended').waitFor();
  await eventually(async () =>
    assert.equal((await person.call(accountApi.sessions)).items.length, 1),
  );
});

test('an administrator sets up two-step sign-in and requires it, and the next one must set it up', async () => {
  const {join} = await app.server.organisation();
  const [first, second] = [
    await join({roles: ['admin']}),
    await join({roles: ['admin'], display_name: 'Second Admin'}),
  ];
  const page = await app.open(first, '/settings/two-step');
  await button(page, 'Set up').click();
  const key = await page.getByText(/^([A-Z2-7]{4} ){7}/).innerText();
  const secret = key.replaceAll(' ', '');
  await page.getByLabel('Code', {exact: true}).fill(codeOf(secret));
  await page.getByLabel('Current password').fill(testPassword);
  await screenshot(page, 'two-step-set-up');
  await assertAccessible(page);
  await button(page, 'Turn on').click();
  const codes = await page.getByText(/^\w{4}-\w{4}-\w{4}/).innerText();
  await screenshot(page, 'two-step-codes');
  await button(page, 'I have saved this').click();
  await page.getByText('10 recovery codes left').waitFor();
  await page.getByRole('switch').click();
  await page.getByText(/signed out.*Second Admin/).waitFor();
  await button(page, 'Require').click();
  await page.getByText('Your organisation requires this').waitFor();
  await screenshot(page, 'two-step-on');

  const elsewhere = await app.visit();
  await typePassword(elsewhere, first);
  await button(elsewhere, 'Sign in').click();
  await elsewhere.getByLabel('Code').fill(codes.slice(0, 14));
  await button(elsewhere, 'Continue').click();
  await inside(elsewhere);

  const next = await app.visit('/', {theme: 'dark'});
  await typePassword(next, second);
  await button(next, 'Sign in').click();
  await next
    .getByLabel('Code')
    .fill(codeOf(await next.locator('code').innerText()));
  await screenshot(next, 'two-step-forced');
  await button(next, 'Continue').click();
  await next.getByText('Keep your recovery codes').waitFor();
  await screenshot(next, 'two-step-forced-codes');
  await next.getByRole('link', {name: 'Continue'}).click();
  await inside(next);
});
