import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {mailServer} from '../support/mail-server.ts';
import {startTestServer} from '../support/server.ts';
import {shareUserName} from '../support/shared-user-name.ts';
import {postForm, signIn} from '../support/sign-in.ts';

const smtp = await mailServer();
await smtp.start();
const server = await startTestServer({settings: {smtpUrl: smtp.url}});
after(() => server.stop().then(smtp.stop));
const org = await server.organisation();

async function askForReset(login) {
  const response = await postForm(`${server.url}/forgot-password`, {login});
  assert.equal(response.status, 200);
  return response.text();
}

async function mailTo(address) {
  await server.runJobs();
  return smtp.inbox.filter(mail => mail.to === address);
}

const linkIn = mail => mail.text.match(/http\S+/)[0];

test("a reset link arrives in the account's language, works once and ends every session", async () => {
  const person = await org.join();
  await person.call(accountApi.setLanguage, {language: 'tr'});
  assert.equal(
    await askForReset(person.login),
    await askForReset('nobody@test.example'),
  );
  const [mail] = await mailTo(person.login);
  assert.equal(mail.subject, 'Parolanızı sıfırlayın');
  const password = 'a-new-password';
  assert.equal((await postForm(linkIn(mail), {password})).status, 200);
  assert.equal((await postForm(linkIn(mail), {password})).status, 410);
  await person.refused(401, accountApi.me);
  await signIn(server.url, person.login, {password});
});

test('nobody can flood an inbox with reset links', async () => {
  const {login} = await org.join();
  await Promise.all(Array.from({length: 6}, () => askForReset(login)));
  assert.equal((await mailTo(login)).length, 3);
});

test('an address that one organisation set cannot reset an account that another shares', async () => {
  const person = await org.join({
    login: 'floor.staff',
    email: 'set-by-hr@test.example',
  });
  await askForReset('floor.staff');
  const [mail] = await mailTo('set-by-hr@test.example');
  assert.equal((await fetch(linkIn(mail))).status, 200);
  await shareUserName(server, person);
  assert.equal((await fetch(linkIn(mail))).status, 410);
  await askForReset('floor.staff');
  assert.equal((await mailTo('set-by-hr@test.example')).length, 1);
});

test('mail waits for a dead mail server, then arrives once', async () => {
  const {login} = await org.join();
  await smtp.stop();
  await askForReset(login);
  assert.deepEqual(await mailTo(login), []);
  await smtp.start();
  server.setClock(new Date(Date.now() + 60_000).toISOString());
  await Promise.all([server.runJobs(), server.runJobs()]);
  assert.equal((await mailTo(login)).length, 1);
});

test('a password is never sent to a mail server that offers no TLS', async context => {
  const passwords = [];
  const plain = await mailServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    onAuth({password}, _, done) {
      passwords.push(password);
      done(null, {user: 'hr'});
    },
  });
  await plain.start();
  context.after(() => {
    server.services.settings.smtpUrl = smtp.url;
    return plain.stop();
  });
  for (const query of ['', '?requireTLS=false']) {
    server.services.settings.smtpUrl =
      plain.url.replace('//', '//hr:fictional@') + query;
    await askForReset((await org.join()).login);
    await server.runJobs();
  }
  assert.deepEqual([passwords, plain.inbox], [[], []]);
});
