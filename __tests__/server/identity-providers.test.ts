import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {identityProviderApi} from '../../contract/identity-providers.ts';
import {memberApi} from '../../contract/members.ts';
import {Client} from '../support/client.ts';
import {startOpenIdProvider} from '../support/openid-provider.ts';
import {startTestServer} from '../support/server.ts';
import {codeFrom, signInAddress} from '../support/sign-in.ts';

const server = await startTestServer();
const [ours, theirs] = [
  await server.organisation(),
  await server.organisation(),
];
const {redirect_uri} = await ours.admin.call(identityProviderApi.get);
const provider = await startOpenIdProvider(redirect_uri);
after(() => server.stop().then(provider.stop));
await ours.admin.call(identityProviderApi.set, provider.settings);

const code_verifier = 'v'.repeat(43);

async function callbackFor(email) {
  const page = await (
    await fetch(signInAddress(server.url, code_verifier))
  ).text();
  const link = page.match(/href="(\/oidc[^"]+)">Sign in with Test ID/)[1];
  return provider.authorise(server.url + link.replaceAll('&amp;', '&'), email);
}

const visit = address => fetch(address, {redirect: 'manual'});

async function signInAs(email) {
  const code = codeFrom(await visit(await callbackFor(email)));
  const tokens = await new Client(server.url).call(accountApi.startSession, {
    code,
    code_verifier,
  });
  return new Client(server.url, tokens, ours.id);
}

test('an invited person joins by signing in through the provider', async () => {
  const {id} = await ours.admin.call(memberApi.create, {
    login: 'new@test.example',
    display_name: 'Test Person',
  });
  const person = await signInAs('New@test.example');
  const {items} = await person.call(accountApi.memberships);
  assert.deepEqual(
    items.map(item => item.id),
    [id],
  );
});

test('a callback works once', async () => {
  const callback = await callbackFor((await ours.join()).login);
  assert.deepEqual(
    [(await visit(callback)).status, (await visit(callback)).status],
    [303, 410],
  );
});

test("the provider never opens another organisation's data or the operator's account", async () => {
  const stranger = await theirs.join();
  const claimed = await theirs.join();
  await ours.admin.call(memberApi.create, {
    login: claimed.login,
    display_name: 'Claimed',
  });
  const shared = await ours.join();
  await theirs.join({login: shared.login});
  const unverified = await ours.join({login: 'unverified@test.example'});
  for (const {login} of [stranger, claimed, shared, unverified, ours.admin]) {
    assert.equal((await visit(await callbackFor(login))).status, 403, login);
  }
});

test('joining a second organisation ends the sessions that the provider opened', async () => {
  const byPassword = await ours.join();
  const byProvider = await signInAs(byPassword.login);
  await byProvider.call(memberApi.directory);
  await theirs.join({login: byPassword.login});
  await byProvider.in(theirs.id).refused(401, memberApi.directory);
  await byPassword.in(theirs.id).call(memberApi.directory);
});

test('the secret is never given back, and an address that is no provider is refused', async () => {
  const saved = await ours.admin.call(identityProviderApi.get);
  assert.deepEqual(Object.keys(saved.provider), [
    'label',
    'issuer',
    'client_id',
  ]);
  for (const issuer of ['not an address', `${server.url}/api`]) {
    const error = await theirs.admin.refused(422, identityProviderApi.set, {
      ...provider.settings,
      issuer,
    });
    assert.equal(error.code, 'provider_failed');
  }
  assert.equal(
    (await theirs.admin.call(identityProviderApi.get)).provider,
    null,
  );
});
