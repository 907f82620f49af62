import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {apiTokenApi} from '../../contract/api-tokens.ts';
import {attachmentApi} from '../../contract/attachments.ts';
import {auditApi} from '../../contract/audit.ts';
import {leaveTypeApi} from '../../contract/leave-types.ts';
import {leaveApi} from '../../contract/leave.ts';
import {memberApi} from '../../contract/members.ts';
import {messageApi} from '../../contract/messages.ts';
import {monthEndApi} from '../../contract/month-end.ts';
import {payslipApi} from '../../contract/payslips.ts';
import {taskApi} from '../../contract/tasks.ts';
import {Client} from '../support/client.ts';
import {pdfOf} from '../support/payslips.ts';
import {startTestServer} from '../support/server.ts';
import {snapshotsOf} from '../support/snapshot.ts';

const now = '2027-02-01T09:00:00Z';
const server = await startTestServer({now});
after(server.stop);
const org = await server.organisation();

async function programOf(person, fields = {}) {
  const {id, token} = await person.call(apiTokenApi.create, {
    name: 'Payroll',
    ...fields,
  });
  return new Client(server.url, {access_token: token}, '', id);
}

const files = [{name: 'a.pdf', content: await pdfOf(['Net'])}];

test('a token reads with its owner’s rights, in their organisation only, and is stored as a hash', async () => {
  const [program, employees] = [
    await programOf(org.admin),
    await programOf(await org.join()),
  ];
  await program.call(monthEndApi.overview, {period: '2027-01'});
  await program.in(org.id).call(memberApi.list);
  await employees.refused(403, memberApi.list);
  await program
    .in((await server.organisation()).id)
    .refused(403, memberApi.list);
  await program.refused(403, taskApi.create, {title: 'From a program'});
  await assert.rejects(program.in(org.id).connect());
  const stored = [...(await (await snapshotsOf(server))())].join();
  assert.ok(!stored.includes(program.tokens.access_token));
});

test('a token that writes cannot arrange a way in, and the log names it', async () => {
  const {admin, join} = await server.organisation();
  const {id} = await join();
  const program = await programOf(admin, {read_only: false});
  await program.call(taskApi.create, {title: 'From a program'});
  await program.call(
    payslipApi.publish,
    {membership_id: id, period: '2027-01'},
    {files},
  );
  for (const endpoint of [
    memberApi.create,
    memberApi.update,
    memberApi.resetAccess,
    apiTokenApi.create,
    accountApi.changePassword,
    leaveTypeApi.update,
  ]) {
    await program.refused(403, endpoint, {id});
  }
  const log = (await admin.call(auditApi.list)).items.map(
    ({summary}) => summary,
  );
  assert.match(log[0], /\(API token “Payroll”\)$/);
  assert.deepEqual(log.slice(1, 3), [
    'First request of the day (API token “Payroll”)',
    'Made the API token “Payroll”: read and write, for 90 days',
  ]);
});

test('it opens neither the note and report of sick leave nor a message’s file, although its owner does', async () => {
  const owner = await org.join({roles: ['admin']});
  const sick = (await owner.call(leaveTypeApi.list)).items.find(
    type => type.health,
  );
  const leave = await owner.call(leaveApi.create, {
    leave_type_id: sick.id,
    start: '2027-02-02',
    end: '2027-02-02',
    note: 'Diagnosis',
  });
  const program = await programOf(owner, {read_only: false});
  assert.equal((await owner.call(leaveApi.get, leave)).note, 'Diagnosis');
  assert.doesNotMatch(
    JSON.stringify(await program.call(leaveApi.get, {id: leave.id})),
    /Diagnosis/,
  );
  await program.refused(403, messageApi.conversations);
  for (const record of [
    {owner_type: 'leave', owner_id: leave.id},
    {owner_type: 'message', owner_id: randomUUID()},
  ]) {
    const {id} = await owner.call(attachmentApi.upload, record, {files});
    await owner.call(attachmentApi.file, {id});
    await program.refused(404, attachmentApi.file, {id});
    await program.refused(404, attachmentApi.list, record);
  }
});

const endings = {
  'its owner revokes it': (owner, {id}) => owner.call(apiTokenApi.revoke, {id}),
  'an administrator revokes it': (_, {id}) =>
    org.admin.call(apiTokenApi.revoke, {id}),
  'access is reset': ({id}) => org.admin.call(memberApi.resetAccess, {id}),
  'its owner is deactivated, and stays ended when they return': async ({
    id,
  }) => {
    await org.admin.call(memberApi.update, {id, active: false});
    await org.admin.call(memberApi.update, {id, active: true});
  },
  'it expires': () => server.setClock('2027-05-03T09:00:00Z'),
};

for (const [when, end] of Object.entries(endings)) {
  test(`a token ends when ${when}`, async () => {
    const owner = await org.join();
    const program = await programOf(owner);
    await program.call(taskApi.list);
    await end(owner, program);
    await program.refused(401, taskApi.list);
  });
}
