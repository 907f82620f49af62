import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {identityProviderApi} from '../../contract/identity-providers.ts';
import {memberApi} from '../../contract/members.ts';
import {secondFactorApi} from '../../contract/second-factor.ts';
import {periodOf} from '../../server/modules/second-factor/codes.ts';
import {Client} from '../support/client.ts';
import {startOpenIdProvider} from '../support/openid-provider.ts';
import {linkIn, withMail} from '../support/queued-mail.ts';
import {codeOf, turnOnSecondFactor} from '../support/second-factor.ts';
import {startTestServer} from '../support/server.ts';
import {
  afterReset,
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

function stepIn(response) {
  const location = response.headers.get('location');
  assert.match(location, /^\/sign-in\/code\//);
  return server.url + location;
}

async function secondStepOf({login}) {
  const page = signInAddress(server.url, code_verifier);
  return stepIn(await postForm(page, {login, password: testPassword}));
}

async function sessionFrom(response) {
  const code = codeFrom(response);
  const tokens = await new Client(server.url).call(accountApi.startSession, {
    code,
    code_verifier,
  });
  return new Client(server.url, tokens, org.id);
}

const statusWith = async (person, code) =>
  (await postForm(await secondStepOf(person), {code})).status;

test('codes agree with the examples of RFC 6238', async context => {
  const secret = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
  context.mock.timers.enable({apis: ['Date'], now: 1111111109_000});
  assert.equal(await periodOf(secret, '081 804'), 0x23523ec);
  assert.equal(await periodOf(secret, '050471'), 0x23523ed);
  assert.equal(await periodOf(secret, '287082'), undefined);
});

test('turning it on needs the password and a right code, and ends the other sessions', async () => {
  const person = await org.join();
  const other = await signIn(server.url, person.login);
  const {secret} = await person.call(secondFactorApi.newKey);
  for (const [field, wrong] of [
    ['password', 'guessed'],
    ['code', codeOf(secret, 9)],
  ]) {
    const input = {
      secret,
      code: codeOf(secret),
      password: testPassword,
      [field]: wrong,
    };
    const {fields} = await person.refused(422, secondFactorApi.turnOn, input);
    assert.deepEqual(Object.keys(fields), [field]);
  }
  await turnOnSecondFactor(person);
  await other.refused(401, accountApi.me);
  assert.equal((await person.call(secondFactorApi.status)).on, true);
});

test('a sign-in then needs a code, and each code works once', async () => {
  const person = await org.join();
  const {secret, code, recovery_codes} = await turnOnSecondFactor(person);
  const step = await secondStepOf(person);
  assert.equal((await fetch(step.replace('/code/', '/continue/'))).status, 410);
  assert.equal((await postForm(step, {code})).status, 422);
  const next = codeOf(secret, 1);
  await (
    await sessionFrom(await postForm(step, {code: next}))
  ).call(accountApi.me);
  assert.equal(await statusWith(person, next), 422);
  const typed = recovery_codes[3].toUpperCase().replaceAll('-', ' ');
  assert.deepEqual(
    [await statusWith(person, typed), await statusWith(person, typed)],
    [303, 422],
  );
  assert.equal(
    (await person.call(secondFactorApi.status)).recovery_codes_left,
    9,
  );
});

test('guesses sent at once get five tries', async () => {
  const person = await org.join();
  const {recovery_codes} = await turnOnSecondFactor(person);
  const step = await secondStepOf(person);
  const replies = await Promise.all(
    Array.from({length: 8}, (_, guess) =>
      postForm(step, {code: `guess${guess}`}),
    ),
  );
  assert.equal(replies.filter(({status}) => status === 422).length, 5);
  assert.equal(await statusWith(person, recovery_codes[0]), 429);
});

test('new recovery codes replace the old, and turning off needs a code', async () => {
  const person = await org.join();
  const [first, second] = (await turnOnSecondFactor(person)).recovery_codes;
  const {recovery_codes} = await person.call(
    secondFactorApi.renewRecoveryCodes,
    {code: first},
  );
  await person.refused(422, secondFactorApi.turnOff, {code: second});
  await person.call(secondFactorApi.turnOff, {code: recovery_codes[0]});
  await signIn(server.url, person.login);
});

test('a link from the mailbox keeps the second factor, and a reset of access removes it', async context => {
  const person = await org.join();
  const {recovery_codes} = await turnOnSecondFactor(person);
  const begun = await secondStepOf(person);
  await context.test('by e-mail', async inner => {
    const mailTo = withMail(server, inner);
    await postForm(`${server.url}/forgot-password`, {login: person.login});
    const [{body}] = await mailTo(person.login);
    await postForm(linkIn(body), {password: testPassword});
    await secondStepOf(person);
    assert.equal(
      (await postForm(begun, {code: recovery_codes[0]})).status,
      410,
    );
  });
  const again = await afterReset(org.admin, person);
  assert.equal((await again.call(secondFactorApi.status)).on, false);
});

test('an identity provider does not get round it', async context => {
  const {id, admin, join} = await server.organisation();
  const provider = await startOpenIdProvider(
    (await admin.call(identityProviderApi.get)).redirect_uri,
  );
  context.after(provider.stop);
  await admin.call(identityProviderApi.set, provider.settings);
  const person = await join();
  const {secret} = await turnOnSecondFactor(person);
  const start = signInAddress(server.url, code_verifier).replace(
    '/sign-in',
    `/oidc/${id}`,
  );
  const step = stepIn(
    await fetch(await provider.authorise(start, person.login), {
      redirect: 'manual',
    }),
  );
  assert.equal((await postForm(step, {code: codeOf(secret, 1)})).status, 303);
});

test('where it is required, every administrator sets it up before they get in', async context => {
  // The operator administers every organisation of a test server.
  const own = await startTestServer();
  context.after(own.stop);
  const {id, admin, join} = await own.organisation();
  const [hr, promoted, employee] = [
    await join({roles: ['admin'], display_name: 'Second Admin'}),
    await join(),
    await join(),
  ];
  await admin.refused(409, secondFactorApi.setRule, {required: true});
  const {recovery_codes} = await turnOnSecondFactor(admin);
  assert.deepEqual(
    await admin.call(secondFactorApi.setRule, {required: true}),
    {
      required: true,
      without: ['Second Admin'],
    },
  );
  await admin.call(memberApi.update, {id: promoted.id, roles: ['admin']});
  await hr.refused(401, memberApi.list);
  await promoted.refused(401, memberApi.list);
  await employee.call(accountApi.me);
  await admin.refused(409, secondFactorApi.turnOff, {code: recovery_codes[0]});

  const {headers} = await postForm(signInAddress(own.url, code_verifier), {
    login: hr.login,
    password: testPassword,
  });
  const step = own.url + headers.get('location');
  const [secret] = (await (await fetch(step)).text()).match(
    /[A-Z2-7]{32}(?=<)/,
  );
  assert.equal((await postForm(step, {code: codeOf(secret, 9)})).status, 422);
  const page = await (await postForm(step, {code: codeOf(secret)})).text();
  assert.equal(page.match(/<li>/g).length, 10);
  const [onward] = page.match(/\/sign-in\/continue\/[\w-]+/);
  const code = codeFrom(await fetch(own.url + onward, {redirect: 'manual'}));
  const tokens = await new Client(own.url).call(accountApi.startSession, {
    code,
    code_verifier,
  });
  await new Client(own.url, tokens, id).call(memberApi.list);
});
