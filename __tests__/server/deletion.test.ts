import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {PDFDocument} from 'pdf-lib';
import {accountApi} from '../../contract/accounts.ts';
import {deletionApi} from '../../contract/deletion.ts';
import {leaveApi} from '../../contract/leave.ts';
import {leaveTypeApi} from '../../contract/leave-types.ts';
import {memberApi} from '../../contract/members.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {payslipApi} from '../../contract/payslips.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(server.stop);
const org = await server.organisation();
const otherOrg = await server.organisation();

const rowsOf = (table, column, value) =>
  server.services.database.db
    .selectFrom(table)
    .selectAll()
    .where(column, '=', value)
    .execute();

async function erase(person, {admin}) {
  const {id} = await person.call(deletionApi.ask);
  return admin.call(deletionApi.complete, {id});
}

test('completing a request ends access, erases contact details and the account, and keeps leave and payroll', async () => {
  const person = await org.join({phone: '+90 555 000 00 00'});
  const [annual] = (await person.call(leaveTypeApi.list)).items;
  const leave = await person.call(leaveApi.create, {
    leave_type_id: annual.id,
    start: '2027-06-14',
    end: '2027-06-15',
  });
  const pdf = await PDFDocument.create();
  pdf.addPage();
  await org.admin.call(
    payslipApi.publish,
    {membership_id: person.id, period: '2027-01'},
    {files: [{name: 'payslip.pdf', content: await pdf.save()}]},
  );
  const closed = once(await person.connect(), 'disconnect');

  const request = await person.call(deletionApi.ask);
  assert.deepEqual(await person.call(deletionApi.ask), request);
  const [notice] = (await org.admin.call(notificationApi.list)).items;
  assert.equal(notice.subject_id, request.id);
  await org.admin.call(deletionApi.complete, {id: request.id});

  await closed;
  await person.refused(401, accountApi.me);
  assert.deepEqual(await rowsOf('users', 'id', person.tokens.user_id), []);
  const [member] = await rowsOf('memberships', 'id', person.id);
  assert.deepEqual([member.active, member.phone], [false, null]);
  assert.ok(!JSON.stringify(member).includes(person.login));
  assert.equal((await org.admin.call(leaveApi.get, {id: leave.id})).days, 2);
  assert.equal(
    (await rowsOf('payslips', 'membership_id', person.id)).length,
    1,
  );
  await org.admin.refused(409, deletionApi.complete, {id: request.id});

  const returned = await org.join({login: person.login});
  assert.deepEqual((await returned.call(payslipApi.list)).items, []);
});

test('the account stays until its last active membership goes', async () => {
  const inA = await org.join();
  const inB = await otherOrg.join({login: inA.login});
  const third = await server.organisation();
  const ended = await third.join({login: inA.login});
  await third.admin.call(memberApi.update, {id: ended.id, active: false});
  await erase(inA, org);
  await inA.refused(403, deletionApi.mine);
  const member = await otherOrg.admin.call(memberApi.get, {id: inB.id});
  assert.equal(member.email, inA.login);
  await erase(inB, otherOrg);
  assert.deepEqual(await rowsOf('users', 'id', inA.tokens.user_id), []);
});

test("only the organisation's administrators complete a request, and not a withdrawn one", async () => {
  const {employee, manager} = await org.team();
  const {id} = await employee.call(deletionApi.ask);
  assert.equal((await org.admin.call(deletionApi.list)).items[0].id, id);
  await manager.refused(403, deletionApi.list);
  await manager.refused(403, deletionApi.complete, {id});
  await otherOrg.admin.refused(404, deletionApi.complete, {id});
  await employee.call(deletionApi.withdraw);
  await org.admin.refused(404, deletionApi.complete, {id});
  assert.deepEqual(await employee.call(deletionApi.mine), {request: null});
});

test('neither the operator nor the last administrator can be deleted', async () => {
  const {admin: operator, join} = await server.organisation();
  const admin = await join({roles: ['admin']});
  const refusal = await operator.refused(409, deletionApi.ask);
  assert.equal(refusal.code, 'operator_account');
  const {id} = await admin.call(deletionApi.ask);
  await admin.refused(403, deletionApi.complete, {id});
  await admin.call(memberApi.update, {id: operator.id, roles: []});
  const {code} = await admin.refused(409, deletionApi.complete, {id});
  assert.equal(code, 'last_administrator');
});
