import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {serverStatusApi} from '../../contract/server-status.ts';
import {memberApi} from '../../contract/members.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {warnOfDisk} from '../../server/modules/server-status/disk-watch.ts';
import {version} from '../../server/platform/package-info.ts';
import {mailServer} from '../support/mail-server.ts';
import {startTestServer} from '../support/server.ts';

let refusal: string | undefined;
const smtp = await mailServer({
  onRcptTo: ({address}, _session, done) => {
    const message = address.startsWith('nobody')
      ? '5.1.1 No such user'
      : refusal;
    done(message && Object.assign(new Error(message), {responseCode: 554}));
  },
});
await smtp.start();
const server = await startTestServer({settings: {smtpUrl: smtp.url}});
const {admin: operator} = await server.organisation();

after(async () => {
  await server.stop();
  await smtp.stop();
});

test('the test e-mail reaches the operator, or gives the words of the mail server', async () => {
  const recipient = operator.login;
  assert.deepEqual(await operator.call(serverStatusApi.testMail), {
    recipient,
    error: null,
  });
  assert.deepEqual(
    smtp.inbox.map(({to}) => to),
    [recipient],
  );
  refusal = '5.7.1 Relay access denied';
  const {error} = await operator.call(serverStatusApi.testMail);
  assert.equal(error, '554 5.7.1 Relay access denied');
});

test('the status tells waiting mail from failed mail', async () => {
  refusal = '5.7.1 Relay access denied';
  for (const name of ['nobody', 'first', 'second']) {
    await operator.call(memberApi.create, {
      login: `${name}@test.example`,
      display_name: 'Test Person',
    });
  }
  await operator.call(memberApi.mailInvitations, {});
  for (let round = 0; round < 3; round++) {
    await server.runJobs();
  }
  const status = await operator.call(serverStatusApi.get);
  assert.deepEqual(
    [
      status.version,
      status.last_backup_at,
      status.mail?.failed,
      status.mail?.last_error,
    ],
    [version, null, 1, '554 5.7.1 Relay access denied'],
  );
  const queued = await server.services.database.db
    .selectFrom('outgoing_mail')
    .select('id')
    .execute();
  assert.equal(status.mail?.waiting, queued.length - 1);
});

test('the operator is told of a filling disk early, and once a day', async t => {
  const own = await startTestServer({now: '2027-03-01T09:00:00Z'});
  t.after(() => own.stop());
  const {admin} = await own.organisation();
  const {items: memberships} = await admin.call(accountApi.memberships);
  const {disk} = await admin.call(serverStatusApi.get);
  for (const state of ['ok', 'low', 'low', 'full', 'full'] as const) {
    await warnOfDisk(own.services, {...disk, state});
  }
  own.setClock('2027-03-02T09:00:00Z');
  await warnOfDisk(own.services, {...disk, state: 'full'});
  const titles = [];
  for (const {org_id} of memberships) {
    const {items} = await admin
      .in(org_id)
      .call(notificationApi.list, {}, {headers: {'accept-language': 'en'}});
    titles.push(
      ...items.map(({title}) => /running out|refused/.exec(title)?.[0]),
    );
  }
  assert.deepEqual(titles, ['refused', 'refused', 'running out']);
});
