import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {mailProblemApi} from '../../contract/mail.ts';
import {memberApi} from '../../contract/members.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {peopleImportApi} from '../../contract/people-import.ts';
import {isUnknownRecipient} from '../../server/platform/mail/smtp.ts';
import {mailServer} from '../support/mail-server.ts';
import {startTestServer} from '../support/server.ts';

let refusal: [number, string] | undefined;
const connections = {open: 0, most: 0};
const smtp = await mailServer({
  onConnect(_, done) {
    connections.most = Math.max(connections.most, ++connections.open);
    done();
  },
  onClose: () => connections.open--,
  onRcptTo: (_address, _session, done) =>
    done(
      refusal &&
        Object.assign(new Error(refusal[1]), {responseCode: refusal[0]}),
    ),
});
await smtp.start();
const server = await startTestServer({settings: {smtpUrl: smtp.url}});
after(() => server.stop().then(smtp.stop));

async function afterMinutes(minutes) {
  server.setClock(
    new Date(
      server.services.clock().getTime() + minutes * 60_000,
    ).toISOString(),
  );
  await server.runJobs();
}

async function invite(count) {
  const {admin} = await server.organisation();
  const rows = Array.from(
    {length: count},
    (_, n) => `Person ${n},p${n}@test.example`,
  );
  const content = ['Name,E-mail', ...rows].join('\n');
  await admin.call(
    peopleImportApi.import,
    {},
    {files: [{name: 'a.csv', content}]},
  );
  await admin.call(memberApi.mailInvitations);
  smtp.inbox.length = 0;
  await server.runJobs();
  return {
    admin,
    problems: async () => (await admin.call(mailProblemApi.list)).items,
    notices: async () =>
      (await admin.call(notificationApi.list)).items.filter(
        ({subject_type}) => subject_type === 'mail',
      ),
  };
}

test('invitations that a relay refuses are shown, reported once, and arrive when it is mended', async () => {
  refusal = [554, '5.7.1 Relay access denied'];
  const {problems, notices} = await invite(25);
  assert.deepEqual(
    (await problems()).map(({purpose, last_error, failed_at}) => [
      purpose,
      last_error,
      failed_at,
    ]),
    Array(25).fill(['invitation', '554 5.7.1 Relay access denied', null]),
  );
  for (const minutes of [1, 1, 5]) {
    await afterMinutes(minutes);
  }
  assert.equal((await notices()).length, 1);
  refusal = undefined;
  await afterMinutes(5 * 24 * 60);
  assert.equal(smtp.inbox.length, 25);
  assert.deepEqual(await problems(), []);
  assert.ok(connections.most <= 3, `${connections.most} connections at once`);
});

test('an unknown recipient is given up at once, and tried again only when an administrator asks', async () => {
  refusal = [550, '5.1.1 User unknown'];
  const {admin, problems, notices} = await invite(2);
  refusal = undefined;
  await afterMinutes(120);
  const [first, second] = await problems();
  assert.ok(first.failed_at && second.failed_at);
  assert.equal((await notices()).length, 1);
  await admin.call(mailProblemApi.discard, first);
  await admin.call(mailProblemApi.retry);
  await server.runJobs();
  assert.deepEqual(
    smtp.inbox.map(({to}) => to),
    [second.recipient],
  );
});

test('other mail is marked as not sent after 14 days, and forgotten 30 days later', async () => {
  refusal = [451, '4.3.0 Try later'];
  const {problems} = await invite(1);
  await afterMinutes(15 * 24 * 60);
  assert.ok((await problems())[0].failed_at);
  await afterMinutes(31 * 24 * 60);
  assert.deepEqual(await problems(), []);
});

test('only an answer about the recipient counts as an unknown recipient', () => {
  const answers = {
    '550 5.1.1 <a@test.example>: Recipient address rejected: User unknown': true,
    '550 5.1.10 RESOLVER.ADR.RecipientNotFound': true,
    '550 5.1.1 <sender@test.example> does not exist': true,
    '550 No such user here': true,
    '550 5.1.0 <hr@test.example>: Sender address rejected: User unknown': false,
    '550 Sender verify failed: unknown user': false,
    '550 5.7.54 SMTP; Unable to relay recipient in non-accepted domain': false,
    '550 relay not permitted': false,
    '530 5.7.0 Authentication required': false,
    '552 5.2.2 Mailbox full': false,
    '450 4.1.1 User unknown': false,
  };
  for (const [response, expected] of Object.entries(answers)) {
    const error = {
      command: 'RCPT TO',
      response,
      responseCode: parseInt(response, 10),
    };
    assert.equal(isUnknownRecipient(error), expected, response);
  }
});
