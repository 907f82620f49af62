import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {memberApi} from '../../contract/members.ts';
import {setUpLink} from '../../server/modules/joining/set-up.ts';
import {transact} from '../../server/platform/context.ts';
import {Client} from '../support/client.ts';
import {setUpOperator} from '../support/organisation.ts';
import {startTestServer} from '../support/server.ts';
import {
  codeFrom,
  postForm,
  signIn,
  signInAddress,
  testPassword,
} from '../support/sign-in.ts';

const server = await startTestServer();
after(server.stop);
const org = await server.organisation();
const anyone = new Client(server.url);
const verifier = 'v'.repeat(43);

const tryPassword = (login, password) =>
  postForm(signInAddress(server.url, verifier), {login, password});

test('a set-up link works once, and none is given afterwards', async t => {
  const empty = await startTestServer();
  t.after(empty.stop);
  const [link, spare] = [
    await setUpLink(empty.services),
    await setUpLink(empty.services),
  ];
  const refused = await postForm(link, {
    name: 'Kept <b>',
    login: 'a b',
    password: 'short',
  });
  assert.equal(refused.status, 422);
  const page = await refused.text();
  assert.match(page, /value="Kept &lt;b&gt;"/);
  assert.match(page, /Use at least 8 characters/);
  const operator = await setUpOperator(empty.url, link);
  assert.equal((await operator.call(accountApi.me)).is_operator, true);
  assert.deepEqual(
    [(await fetch(link)).status, (await fetch(spare)).status],
    [410, 410],
  );
  assert.equal(await setUpLink(empty.services), undefined);
});

test('the sign-in page returns only to the app', async () => {
  const {login} = await org.join();
  const post = redirect =>
    postForm(signInAddress(server.url, verifier, redirect), {
      login,
      password: testPassword,
    });
  const allowed = await post(`${server.url}/signed-in`);
  assert.match(
    allowed.headers.get('location'),
    /\/signed-in\?code=[\w-]+&state=abc$/,
  );
  for (const redirect of [
    'https://elsewhere.example/signed-in',
    `${server.url}/signed-in/x`,
    'hrtaskapproval://other',
  ]) {
    assert.equal((await post(redirect)).status, 400);
  }
});

test('a code needs its verifier and works once', async () => {
  const {login} = await org.join();
  const code = codeFrom(await tryPassword(login, testPassword));
  await anyone.refused(401, accountApi.startSession, {
    code,
    code_verifier: 'w'.repeat(43),
  });
  const tokens = await anyone.call(accountApi.startSession, {
    code,
    code_verifier: verifier,
  });
  assert.equal(tokens.storage_key.length, 32);
  await anyone.refused(401, accountApi.startSession, {
    code,
    code_verifier: verifier,
  });
});

test('a login typed in capitals on a Turkish keyboard signs in', async () => {
  await org.join({login: 'ismail.isik'});
  assert.equal((await tryPassword(' İSMAİL.IŞIK', testPassword)).status, 303);
});

test('failed sign-ins are throttled per login, and others at that address go on', async () => {
  const [target, colleague] = [await org.join(), await org.join()];
  for (let attempt = 0; attempt < 10; attempt++) {
    assert.equal((await tryPassword(target.login, 'wrong')).status, 401);
  }
  assert.equal((await tryPassword(target.login, testPassword)).status, 429);
  for (let attempt = 0; attempt < 12; attempt++) {
    assert.equal(
      (await tryPassword(colleague.login, testPassword)).status,
      303,
    );
  }
});

test('a refresh can be repeated until its successor is used', async () => {
  const {tokens} = await org.join();
  const lost = await anyone.call(accountApi.refresh, tokens);
  const kept = await anyone.call(accountApi.refresh, tokens);
  assert.equal(kept.storage_key, tokens.storage_key);
  await new Client(server.url, lost).call(accountApi.me);
  const newest = await anyone.call(accountApi.refresh, kept);
  await anyone.refused(401, accountApi.refresh, tokens);
  await anyone.refused(401, accountApi.refresh, lost);
  await new Client(server.url, newest).call(accountApi.me);
});

test('an expired access token is refused and can be renewed', async () => {
  const person = await org.join();
  const {items} = await person.call(accountApi.sessions);
  await transact(server.services, ({db}) =>
    db
      .updateTable('session_tokens')
      .set({expires_at: '2020-01-01T00:00:00.000Z'})
      .where('session_id', '=', items[0].id)
      .execute(),
  );
  await person.refused(401, accountApi.me);
  const renewed = await anyone.call(accountApi.refresh, person.tokens);
  await new Client(server.url, renewed).call(accountApi.me);
});

test('revoking a session ends its tokens and its socket, and only its owner can', async () => {
  const phone = await org.join();
  const laptop = await signIn(server.url, phone.login, {device_name: 'Laptop'});
  const {items} = await laptop.call(accountApi.sessions);
  assert.deepEqual(
    items.map(item => [item.device_name, item.current]),
    [
      ['Laptop', true],
      ['Test', false],
    ],
  );
  await org.admin.refused(404, accountApi.revokeSession, {id: items[1].id});
  const closed = once(await phone.connect(), 'disconnect');
  await laptop.call(accountApi.revokeSession, {id: items[1].id});
  await closed;
  await phone.refused(401, accountApi.me);
  await anyone.refused(401, accountApi.refresh, phone.tokens);
  await laptop.call(accountApi.me);
});

test('a socket whose revocation was missed is closed by the next check', async () => {
  const [revoked, other] = [await org.join(), await org.join()];
  const [closing, staying] = [await revoked.connect(), await other.connect()];
  const closed = once(closing, 'disconnect');
  await transact(server.services, ({db}) =>
    db
      .deleteFrom('sessions')
      .where('user_id', '=', revoked.tokens.user_id)
      .execute(),
  );
  await server.runJobs();
  await closed;
  assert.equal(staying.connected, true);
  staying.close();
});

test('changing the password needs the old one and ends the other sessions', async () => {
  const phone = await org.join();
  const laptop = await signIn(server.url, phone.login);
  const password = 'another-password';
  await laptop.refused(422, accountApi.changePassword, {
    current_password: 'wrong',
    password,
  });
  await laptop.call(accountApi.changePassword, {
    current_password: testPassword,
    password,
  });
  await phone.refused(401, accountApi.me);
  await laptop.call(accountApi.me);
  assert.equal((await tryPassword(phone.login, testPassword)).status, 401);
  assert.equal((await tryPassword(phone.login, password)).status, 303);
});

test('an invitation to an existing account needs its password, and works once', async () => {
  const person = await org.join();
  const other = await server.organisation({name: 'Other Test Org'});
  const {invite_url} = await other.admin.call(memberApi.create, {
    login: person.login,
    display_name: 'Test Person',
  });
  await person.in(other.id).refused(403, memberApi.directory);
  assert.equal(
    (await postForm(invite_url, {password: 'a-new-password'})).status,
    422,
  );
  assert.equal(
    (await postForm(invite_url, {password: testPassword})).status,
    200,
  );
  assert.equal(
    (await postForm(invite_url, {password: testPassword})).status,
    410,
  );
  const {items} = await person.call(accountApi.memberships);
  assert.deepEqual(
    items.map(item => item.org_name),
    ['Other Test Org', 'Test Org'],
  );
});

test('correcting a mistyped address ends the invitation that went to it', async () => {
  const {id, invite_url} = await org.admin.call(memberApi.create, {
    login: 'typo@test.example',
    display_name: 'Test Person',
  });
  const {email} = await org.admin.call(memberApi.update, {
    id,
    login: 'right@test.example',
  });
  assert.equal(email, 'right@test.example');
  assert.equal((await fetch(invite_url)).status, 410);
});
