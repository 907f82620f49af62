import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {chainApi} from '../../contract/approval-chains.ts';
import {approvalApi} from '../../contract/approvals.ts';
import {attachmentApi} from '../../contract/attachments.ts';
import {auditApi} from '../../contract/audit.ts';
import {leaveApi} from '../../contract/leave.ts';
import {memberApi} from '../../contract/members.ts';
import {overtimeApi} from '../../contract/overtime.ts';
import {substitutionApi} from '../../contract/substitutions.ts';
import {
  approvalOffice,
  approve,
  inboxOf,
  inEnglish,
  standIn,
} from '../support/approvals.ts';
import type {Client} from '../support/client.ts';
import {decide, leaveOffice, type LeaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const now = '2027-02-01T09:00:00Z';
const server = await startTestServer({now});
after(() => server.stop());
afterEach(() => server.setClock(now));

const report = {files: [{name: 'report.txt', content: 'Fictional'}]};

/** Each gives someone a say over the employee's leave, and a way to end it. */
const roles: Record<
  string,
  (office: LeaveOffice, person: Client) => Promise<() => Promise<unknown>>
> = {
  async 'a substitute who was removed'({manager}, person) {
    const {id} = await standIn(manager, person);
    return () => manager.call(substitutionApi.remove, {id});
  },
  async 'a substitute whose period is over'({manager}, person) {
    await standIn(manager, person, '2027-02-01', '2027-02-01');
    return async () => server.setClock('2027-02-02T09:00:00Z');
  },
  async 'a former manager'({admin, employee, manager}, person) {
    const {id} = employee;
    await admin.call(memberApi.update, {id, manager_id: person.id});
    return () => admin.call(memberApi.update, {id, manager_id: manager.id});
  },
  async 'the substitute of a former manager'(
    {admin, employee, manager},
    person,
  ) {
    await standIn(manager, person);
    return () =>
      admin.call(memberApi.update, {id: employee.id, manager_id: admin.id});
  },
  async 'a former manager’s manager'({admin, manager: {id}}, person) {
    await admin.call(chainApi.set, {
      subject_type: 'leave',
      steps: [{kind: 'managers_manager'}],
    });
    await admin.call(memberApi.update, {id, manager_id: person.id});
    return () => admin.call(memberApi.update, {id, manager_id: null});
  },
  async 'someone who was taken out of the chain'({admin}, person) {
    const name = ({id}: Client) =>
      admin.call(chainApi.set, {
        subject_type: 'leave',
        steps: [{kind: 'member', member_id: id}],
      });
    await name(person);
    return () => name(admin);
  },
  async 'a former administrator'({admin}, {id}) {
    await admin.call(chainApi.set, {
      subject_type: 'leave',
      steps: [{kind: 'admin'}],
    });
    await admin.call(memberApi.update, {id, roles: ['employee', 'admin']});
    return () => admin.call(memberApi.update, {id, roles: ['employee']});
  },
};

for (const [who, give] of Object.entries(roles)) {
  test(`${who} keeps a line in their history, and nothing else`, async () => {
    const office = await leaveOffice(server);
    const person = await office.join();
    const end = await give(office, person);
    const leave = await office.ask('2027-06-14', '2027-06-18', {
      note: 'Family',
    });
    const {id} = leave;
    await decide(person, leave);
    const seen = await person.call(leaveApi.get, {id});
    assert.deepEqual([seen.note, seen.may_cancel], ['Family', true]);
    assert.equal((await person.call(leaveApi.list)).items.length, 1);

    await end();
    const owner = {owner_type: 'leave', owner_id: id} as const;
    const file = await office.employee.call(
      attachmentApi.upload,
      owner,
      report,
    );
    const shorter = {
      id,
      start: '2027-06-14',
      end: '2027-06-15',
      reason: 'Test',
    };
    await office.admin.call(leaveApi.shorten, shorter);
    for (const endpoint of [leaveApi.get, leaveApi.form, approvalApi.get]) {
      await person.refused(404, endpoint, {id});
    }
    await person.refused(404, leaveApi.cancel, {id, reason: 'Test'});
    await person.refused(404, leaveApi.shorten, {
      ...shorter,
      end: '2027-06-14',
    });
    await person.refused(404, attachmentApi.file, {id: file.id});
    await person.refused(404, attachmentApi.list, owner);
    for (const filter of [{}, {membership_id: office.employee.id}]) {
      assert.deepEqual((await person.call(leaveApi.list, filter)).items, []);
    }
    const [line] = (await person.call(approvalApi.history)).items;
    assert.deepEqual([line?.decision, line?.status], ['approved', null]);
    assert.equal(line?.summary.type === 'leave' && line.summary.days, 5);
  });
}

test('a removed substitute loses what the manager decided in their period', async () => {
  const {ask, manager, colleague} = await approvalOffice(server);
  const substitution = await standIn(manager, colleague);
  const {id, steps} = await ask();
  await approve(manager, steps[0]);
  await colleague.call(overtimeApi.get, {id});
  await manager.call(substitutionApi.remove, {id: substitution.id});
  await colleague.refused(404, overtimeApi.get, {id});
  await colleague.refused(404, overtimeApi.cancel, {id, reason: 'Test'});
});

test('while an approver is away, what their substitute may not decide goes to the administrators', async () => {
  const {ask, admin, manager, employee} = await approvalOffice(server);
  const waiting = async () => [
    (await inboxOf(manager)).length,
    (await inboxOf(admin)).length,
  ];
  await ask();
  const {id} = await standIn(manager, employee);
  assert.deepEqual(await waiting(), [1, 1]);
  await manager.call(substitutionApi.remove, {id});
  await standIn(manager, employee, '2027-02-02', '2027-02-02');
  assert.deepEqual(await waiting(), [1, 0]);
  for (const [day, expected] of [
    ['02', [1, 1]],
    ['03', [1, 0]],
  ] as const) {
    server.setClock(`2027-02-${day}T09:00:00Z`);
    await server.runJobs();
    assert.deepEqual(await waiting(), expected);
  }
});

test('an administrator decides for an approver who is away, and is recorded as such', async () => {
  const {ask, admin, manager, employee} = await approvalOffice(server);
  await standIn(manager, employee);
  const {status, steps} = await approve(admin, (await ask()).steps[0]);
  assert.deepEqual(
    [status, steps[0]?.kind, steps[0]?.approver_id],
    ['approved', 'admin', admin.id],
  );
});

test('a step stays with an approver who is away when no administrator could take it', async () => {
  const {ask, change, admin, manager} = await approvalOffice(server);
  await change(admin, {manager_id: manager.id});
  await standIn(manager, admin);
  const {status, steps} = await ask(admin);
  assert.deepEqual([status, steps[0]?.approver_id], ['pending', manager.id]);
});

test('the audit log and a bulk decision say when only a first step was approved', async () => {
  const {ask, setChain, admin, manager, director} =
    await approvalOffice(server);
  await setChain(['manager', 'managers_manager']);
  const {steps} = await ask();
  for (const [index, person, status, line] of [
    [0, manager, 'pending', 'Overtime, step 1 of 2 approved'],
    [1, director, 'approved', 'Overtime approved'],
  ] as const) {
    const {results} = await person.call(approvalApi.decideMany, {
      ids: [steps[index]?.id ?? ''],
      decision: 'approved',
    });
    assert.equal(results[0]?.status, status);
    const {items} = await admin.call(auditApi.list, {}, inEnglish);
    assert.equal(items[0]?.summary.split(' · ')[0], `Test Employee: ${line}`);
  }
});
