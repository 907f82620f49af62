import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {after, test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {identityProviderApi} from '../../contract/identity-providers.ts';
import {memberApi} from '../../contract/members.ts';
import {vouchedLogin} from '../../server/modules/identity-providers/claims.ts';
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
    'login_claim',
    'accept_unverified',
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

async function refusalFor(subject) {
  const response = await visit(await callbackFor(subject));
  assert.equal(response.status, 403);
  return response.text();
}

const loginOf = async client => (await client.call(accountApi.me)).login;

test('after the first sign-in only that subject opens the account, until access is reset', async () => {
  const {id, login} = await ours.join({roles: ['admin']});
  provider.people.first = {email: login};
  provider.people.second = {email: login};
  await signInAs('first');
  assert.match(await refusalFor('second'), /tied to another account/);
  provider.people.first = {email: 'renamed@test.example'};
  assert.equal(await loginOf(await signInAs('first')), login);

  await ours.admin.call(memberApi.resetAccess, {id});
  assert.equal(await loginOf(await signInAs('second')), login);
  provider.people.first = {email: login};
  assert.match(await refusalFor('first'), /tied to another account/);
});

test('an address whose domain Microsoft has not verified is refused', async () => {
  provider.people.guest = {email: (await ours.join()).login, xms_edov: false};
  assert.match(await refusalFor('guest'), /xms_edov/);
});

test('a Google account must be managed by the domain of its address', () => {
  const withGoogle = claims =>
    vouchedLogin(
      {login_claim: 'email', accept_unverified: true},
      {
        iss: 'https://accounts.google.com',
        sub: '1',
        email_verified: true,
        ...claims,
      },
    );
  const email = 'hr@test.example';
  assert.equal(withGoogle({email, hd: 'test.example'}), email);
  assert.equal(
    withGoogle({email: 'fictional@gmail.com'}),
    'fictional@gmail.com',
  );
  for (const hd of [undefined, 'other.example']) {
    assert.throws(() => withGoogle({email, hd}), /not managed/);
  }
});

test('an issuer that stands for every tenant is refused', async context => {
  const tenants = createServer((_, response) =>
    response
      .setHeader('content-type', 'application/json')
      .end(JSON.stringify({issuer})),
  ).listen(0, '127.0.0.1');
  await once(tenants, 'listening');
  context.after(() => tenants.close().closeAllConnections());
  const issuer = `http://127.0.0.1:${tenants.address().port}/{tenantid}/v2.0`;
  const {message} = await theirs.admin.refused(422, identityProviderApi.set, {
    ...provider.settings,
    issuer,
  });
  assert.match(message, /every tenant/);
});

test('the phone asks the provider to authenticate again, and a browser does not', async () => {
  const promptFor = async returnTo => {
    const start = signInAddress(server.url, code_verifier, returnTo);
    const {headers} = await visit(
      start.replace('/sign-in', `/oidc/${ours.id}`),
    );
    return new URL(headers.get('location')).searchParams.get('prompt');
  };
  assert.equal(await promptFor(undefined), 'login');
  assert.equal(await promptFor(`${server.url}/signed-in`), null);
});

async function choose(context, choice) {
  await ours.admin.call(identityProviderApi.set, {
    ...provider.settings,
    client_secret: '',
    ...choice,
  });
  context.after(() =>
    ours.admin.call(identityProviderApi.set, provider.settings),
  );
}

async function testAs(subject) {
  const {url} = await ours.admin.call(identityProviderApi.test);
  return (await visit(await provider.authorise(url, subject))).text();
}

test('a provider that marks every address unverified works once that is accepted', async context => {
  const {login} = await ours.join();
  provider.people.authentik = {email: login, email_verified: false};
  assert.match(await testAs('authentik'), /as unverified/);
  await choose(context, {accept_unverified: true});
  assert.equal(await loginOf(await signInAs('authentik')), login);
});

test('a provider with no address works by the chosen claim, and the subject is still bound', async context => {
  const {login} = await ours.join();
  const claims = {email: undefined, upn: login.toUpperCase()};
  Object.assign(provider.people, {adfs: claims, tester: claims});
  assert.match(await testAs('tester'), /no “email” claim/);
  await choose(context, {login_claim: 'upn'});
  assert.match(await testAs('tester'), /would sign in as Test Person/);
  assert.equal(await loginOf(await signInAs('adfs')), login);
  assert.match(await refusalFor('tester'), /tied to another account/);
});

test('the test names a wrong secret and an unknown person, and refusals are logged', async context => {
  const warn = context.mock.method(server.services.log, 'warn');
  assert.match(await testAs('nobody@test.example'), /has the login nobody@/);
  await choose(context, {client_secret: 'mistyped'});
  assert.match(await testAs('nobody@test.example'), /invalid_client/);
  assert.deepEqual(
    warn.mock.calls.map(call => call.arguments[0].reason),
    ['no_such_member', 'provider_failed'],
  );
});
