import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {auditApi} from '../../contract/audit.ts';
import {memberApi} from '../../contract/members.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {payslipApi} from '../../contract/payslips.ts';
import {recoverUser} from '../../server/modules/joining/recovery.ts';
import {transact} from '../../server/platform/context.ts';
import {Client} from '../support/client.ts';
import {pdfOf} from '../support/payslips.ts';
import {linkIn, withMail} from '../support/queued-mail.ts';
import {turnOnSecondFactor} from '../support/second-factor.ts';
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

const code_verifier = 'v'.repeat(43);
const signInPage = signInAddress(
  server.url,
  code_verifier,
  `${server.url}/signed-in`,
);

async function sessionFrom(response) {
  const code = codeFrom(response);
  return new Client(
    server.url,
    await new Client(server.url).call(accountApi.startSession, {
      code,
      code_verifier,
    }),
  );
}

test('a member of two organisations gets back in through the operator, with earlier payslips sealed', async () => {
  const person = await org.join();
  await (await server.organisation()).join({login: person.login});
  await turnOnSecondFactor(person);
  const {id} = await org.admin.call(
    payslipApi.publish,
    {membership_id: person.id, period: '2027-01'},
    {files: [{name: 'a.pdf', content: await pdfOf(['Net'])}]},
  );
  assert.match(
    await (await fetch(signInPage)).text(),
    /whoever runs this server/,
  );
  const {message} = await org.admin.refused(403, memberApi.resetAccess, {
    id: person.id,
  });
  assert.match(message, /recover command/);

  const {url} = await transact(server.services, tx =>
    recoverUser(tx, person.login.toUpperCase()),
  );
  await postForm(url, {password: 'recovered-password'});
  const back = await signIn(server.url, person.login, {
    password: 'recovered-password',
    org_id: org.id,
  });
  await back.refused(403, payslipApi.pdf, {id});
  assert.match(
    (await back.call(notificationApi.list)).items[0].title,
    /recovery link/,
  );
  assert.match(
    (await org.admin.call(auditApi.list)).items[0].summary,
    /operator issued a recovery link/,
  );
});

test('Forgot password finds a user name by its recorded address', async context => {
  const email = 'home@test.example';
  await org.join({login: 'floor.worker', email});
  const mailTo = withMail(server, context);
  await postForm(`${server.url}/forgot-password`, {login: 'Home@test.example'});
  const [{body}] = await mailTo(email);
  assert.match(body, /floor\.worker/);
  await postForm(linkIn(body), {password: 'another-password'});
  await signIn(server.url, 'floor.worker', {password: 'another-password'});
});

async function joinWith(login, fields = {}, headers = {}) {
  const {invite_url} = await org.admin.call(memberApi.create, {
    login,
    display_name: 'Test Joiner',
  });
  const joined = await postForm(
    invite_url,
    {password: testPassword, ...fields},
    headers,
  );
  const cookie = joined.headers.getSetCookie().join().split(';')[0];
  return () =>
    fetch(signInPage.replace('/sign-in', '/sign-in/joined'), {
      redirect: 'manual',
      headers: {cookie},
    });
}

test('Join signs in the browser that pressed it, once, and never for another site’s form', async () => {
  const comeBack = await joinWith('joiner', {shared_computer: 'yes'});
  const joiner = await sessionFrom(await comeBack());
  assert.equal((await joiner.call(accountApi.me)).login, 'joiner');
  assert.equal(joiner.tokens.shared_computer, true);
  const forged = await joinWith('forger', {}, {'sec-fetch-site': 'cross-site'});
  for (const attempt of [comeBack, forged]) {
    assert.match((await attempt()).headers.get('location'), /^\/sign-in\?/);
  }
});

test('a shared computer’s session ends after 15 idle minutes, and another does not', async () => {
  const own = await org.join();
  const shared = await sessionFrom(
    await postForm(signInPage, {
      login: own.login,
      password: testPassword,
      shared_computer: 'yes',
    }),
  );
  const idleFor = minutes =>
    transact(server.services, ({db}) =>
      db
        .updateTable('sessions')
        .set({last_seen: new Date(Date.now() - minutes * 60_000).toISOString()})
        .where('user_id', '=', own.tokens.user_id)
        .execute(),
    );
  await idleFor(14);
  await shared.call(accountApi.refresh, shared.tokens);
  await idleFor(15);
  await shared.refused(401, accountApi.me);
  await shared.refused(401, accountApi.refresh, shared.tokens);
  await server.runJobs();
  const {items} = await own.call(accountApi.sessions);
  assert.deepEqual(
    items.map(({current}) => current),
    [true],
  );
});
