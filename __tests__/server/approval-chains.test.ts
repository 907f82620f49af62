import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {chainApi, leaveChainApi} from '../../contract/approval-chains.ts';
import {departmentApi} from '../../contract/departments.ts';
import {leaveApi} from '../../contract/leave.ts';
import {memberApi} from '../../contract/members.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {overtimeApi} from '../../contract/overtime.ts';
import {substitutionApi} from '../../contract/substitutions.ts';
import {
  approvalOffice,
  approve,
  inboxOf,
  inEnglish,
  standIn,
} from '../support/approvals.ts';
import {decide, leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

const asked = ({steps}: {steps: {approver_id: string | null}[]}) =>
  steps.map(step => step.approver_id);

test('a leave type follows its own chain, and a step can wait for long leave', async () => {
  const {admin, manager, ask, typeId, join} = await leaveOffice(server);
  const boss = await join();
  const [sick, unpaid] = ['Sick', 'Unpaid'].map(name => ({
    leave_type_id: typeId(name),
  }));
  await admin.call(leaveChainApi.set, {...sick, steps: [{kind: 'admin'}]});
  await admin.call(leaveChainApi.set, {
    ...unpaid,
    steps: [
      {kind: 'manager'},
      {kind: 'member', member_id: boss.id, above_days: 5},
    ],
  });
  assert.deepEqual(asked(await ask('2027-02-02')), [manager.id]);
  assert.deepEqual(asked(await ask('2027-02-03', '2027-02-03', sick)), [
    admin.id,
  ]);
  assert.deepEqual(asked(await ask('2027-06-07', '2027-06-13', unpaid)), [
    manager.id,
  ]);
  const long = await ask('2027-06-14', '2027-06-21', unpaid);
  assert.deepEqual(asked(long), [manager.id, boss.id]);

  await decide(boss, await decide(manager, long));
  assert.equal((await boss.call(leaveApi.get, long)).status, 'approved');
  await admin.call(leaveChainApi.remove, unpaid);
  await boss.refused(404, leaveApi.get, long);
  await admin.refused(404, leaveChainApi.remove, unpaid);
  assert.deepEqual(asked(await ask('2027-07-01', '2027-07-30', unpaid)), [
    manager.id,
  ]);
});

test('a number of days needs leave, and a step for shorter leave', async () => {
  const {admin} = await leaveOffice(server);
  const long = {kind: 'admin', above_days: 3};
  await admin.refused(422, chainApi.set, {
    subject_type: 'leave',
    steps: [long],
  });
  await admin.refused(422, chainApi.set, {
    subject_type: 'overtime',
    steps: [{kind: 'manager'}, long],
  });
});

test('the nearest head decides, and the step follows the organisation', async () => {
  const office = await approvalOffice(server);
  const {admin, employee, director, colleague, change, ask, reload} = office;
  const top = await admin.call(departmentApi.create, {
    name: 'Plant',
    head_id: director.id,
  });
  const line = await admin.call(departmentApi.create, {
    name: 'Line',
    parent_id: top.id,
  });
  const setHead = (head_id: string | null) =>
    admin.call(departmentApi.update, {id: line.id, head_id});
  await office.setChain(['department_head']);
  const entry = await ask();
  assert.deepEqual(asked(entry), [admin.id]);
  await change(employee, {department_id: line.id});
  assert.deepEqual(asked(await reload(entry)), [director.id]);
  await setHead(colleague.id);
  assert.deepEqual(asked(await reload(entry)), [colleague.id]);
  assert.deepEqual(await inboxOf(director), []);
  await setHead(employee.id);
  assert.deepEqual(asked(await reload(entry)), [director.id]);

  await approve(director, entry.steps[0]);
  assert.equal(
    (await director.call(overtimeApi.get, entry)).status,
    'approved',
  );
  await admin.call(departmentApi.update, {id: top.id, head_id: null});
  await director.refused(404, overtimeApi.get, entry);
});

test('a head who approved leave cannot cancel it once another head is nearer', async () => {
  const {admin, employee, colleague, ask, join} = await leaveOffice(server);
  const head = await join();
  const top = await admin.call(departmentApi.create, {
    name: 'Plant',
    head_id: head.id,
  });
  const line = await admin.call(departmentApi.create, {
    name: 'Line',
    parent_id: top.id,
  });
  await admin.call(memberApi.update, {id: employee.id, department_id: line.id});
  await admin.call(chainApi.set, {
    subject_type: 'leave',
    steps: [{kind: 'department_head'}],
  });
  const leave = await ask('2027-02-10');
  await decide(head, leave);
  assert.equal((await head.call(leaveApi.get, leave)).may_cancel, true);
  await admin.call(departmentApi.update, {id: line.id, head_id: colleague.id});
  const {status} = await head.attempt(leaveApi.cancel, {
    id: leave.id,
    reason: 'Test',
  });
  assert.ok(status === 403 || status === 404);
});

test('a substitute is told when they are removed', async () => {
  const {manager, colleague} = await approvalOffice(server);
  await manager.call(substitutionApi.remove, await standIn(manager, colleague));
  const {items} = await colleague.call(notificationApi.list, {}, inEnglish);
  assert.match(items[0]?.title ?? '', /no longer stands in/);
});
