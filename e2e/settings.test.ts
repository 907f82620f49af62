import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startOpenIdProvider} from '../__tests__/support/openid-provider.ts';
import {signIn, testPassword} from '../__tests__/support/sign-in.ts';
import {accountApi} from '../contract/accounts.ts';
import {identityProviderApi} from '../contract/identity-providers.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';

const app = await startApp();
const org = await app.server.organisation();

const button = (page, name) => page.getByRole('button', {name, exact: true});
const inDialog = (page, name) => button(page.getByRole('dialog'), name);

test('acceptance 11: signing the other session out returns that device to Sign-in', async () => {
  const person = await org.join();
  const [here, there] = await Promise.all([
    app.open(person, '/settings'),
    app.open(person, '/settings'),
  ]);
  // Leaves the two browsers as the only sessions.
  await person.call(accountApi.signOut);
  await button(here, 'Sessions').click();
  await here.getByText('This device').waitFor();
  assert.equal(await here.getByText(/^Last seen/).count(), 2);
  await assertAccessible(here);
  await button(here, 'Sign out device').click();
  await inDialog(here, 'Sign out device').click();
  await button(there, 'Sign in').waitFor();
  await here.reload();
  await here.getByText('This device').waitFor();
  await button(here, 'Sign out device').waitFor({state: 'detached'});
});

test('a password is changed only with the current one, typed twice', async () => {
  const person = await org.join();
  const page = await app.open(person, '/settings');
  await button(page, 'Change password').click();
  const submit = async (current, repeated) => {
    await page.getByLabel('Current password').fill(current);
    await page.getByLabel('New password').fill('another-password');
    await page.getByLabel('Repeat the password').fill(repeated);
    await button(page, 'Save').click();
  };
  await submit(testPassword, 'another-pasword');
  await page.getByText('The two passwords differ.').waitFor();
  await submit('a guess', 'another-password');
  await page.getByText('The current password is wrong.').waitFor();
  await submit(testPassword, 'another-password');
  await page.getByText('Your password has been changed.').waitFor();
  await signIn(app.server.url, person.login, {password: 'another-password'});
});

test('a member asks for deletion, and an administrator completes it from the notification', async () => {
  const person = await org.join({display_name: 'Test Leaver'});
  const leaver = await app.open(person, '/settings');
  await button(leaver, 'Delete account').click();
  await button(leaver, 'Request deletion').click();
  await inDialog(leaver, 'Send').click();
  await button(leaver, 'Withdraw request').waitFor();

  const admin = await app.open(org.admin, '/notifications');
  await admin.getByRole('button', {name: /Test Leaver asks/}).click();
  await button(admin, 'Delete account').click();
  await inDialog(admin, 'Delete').click();
  await admin.getByText('Deleted', {exact: true}).waitFor();
  await button(leaver, 'Sign in').waitFor();
});

test('the help page has the help of the screens that the reader may open', async () => {
  const page = await app.open(await org.join(), '/settings/help');
  await page
    .getByRole('textbox')
    .or(page.getByRole('searchbox'))
    .fill('account');
  await page.getByText('If you do not recognise a device').waitFor();
  await page
    .getByRole('textbox')
    .or(page.getByRole('searchbox'))
    .fill('OpenID');
  await page.getByText('Nothing matches your search').waitFor();
});

test('an administrator sets, tests and removes the identity provider', async t => {
  const stored = () => org.admin.call(identityProviderApi.get);
  const {redirect_uri} = await stored();
  const {settings, authorise, stop} = await startOpenIdProvider(redirect_uri);
  t.after(stop);
  const page = await app.open(org.admin, '/admin/identity-provider');
  await page.getByText(redirect_uri).waitFor();
  await page.getByLabel('Name on the sign-in page').fill(settings.label);
  await page.getByLabel('Issuer address').fill(settings.issuer);
  await page.getByLabel('Client id').fill(settings.client_id);
  await page.getByLabel('Client secret').fill(settings.client_secret);
  await button(page, 'Save').click();
  await button(page, 'Remove provider').waitFor();
  assert.equal((await stored()).provider?.issuer, settings.issuer);
  const [toProvider] = await Promise.all([
    page
      .context()
      .waitForEvent('request', request =>
        request.url().startsWith(settings.issuer),
      ),
    button(page, 'Test sign-in').click(),
  ]);
  const verdict = await fetch(
    await authorise(toProvider.url(), 'unverified@test.example'),
  );
  assert.match(await verdict.text(), /as unverified/);
  await screenshot(page, 'identity-provider');

  const shared = await app.visit();
  await button(shared, 'Sign in').click();
  await shared.getByLabel('This is a shared computer').check();
  const link = await shared
    .getByRole('link', {name: 'Sign in with Test ID'})
    .getAttribute('href');
  const {headers} = await fetch(app.server.url + link, {redirect: 'manual'});
  assert.match(headers.get('location'), /prompt=login/);

  await button(page, 'Remove provider').click();
  await inDialog(page, 'Remove').click();
  await button(page, 'Remove provider').waitFor({state: 'detached'});
  assert.equal((await stored()).provider, null);
});
