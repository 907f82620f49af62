import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {approvalApi} from '../../contract/approvals.ts';
import {substitutionApi} from '../../contract/substitutions.ts';
import {memberApi} from '../../contract/members.ts';
import {overtimeApi} from '../../contract/overtime.ts';
import {
  approvalOffice,
  approve,
  inboxOf,
  refusesApproval,
  standIn,
} from '../support/approvals.ts';
import {startTestServer} from '../support/server.ts';
import {postForm, testPassword} from '../support/sign-in.ts';

const monday = '2027-02-01T09:00:00Z';
const server = await startTestServer({now: monday});
after(() => server.stop());

const askedIn = ({steps}: {steps: {asked_ids: string[]}[]}) =>
  steps.map(step => step.asked_ids);

describe('who is asked', () => {
  test('an empty step goes to the administrators, and the first of them decides', async () => {
    const {admin, colleague, join, ask} = await approvalOffice(server);
    const second = await join({display_name: 'Second Admin', roles: ['admin']});
    const {steps} = await ask(colleague);
    assert.equal((await inboxOf(admin)).length, 1);
    const decided = await approve(second, (await inboxOf(second))[0]);
    assert.equal(decided.steps[0]?.approver_id, second.id);
    assert.deepEqual(await inboxOf(admin), []);
    const {message} = await refusesApproval(409, admin, steps[0]);
    assert.match(message, /^Second Admin/);
  });

  test('nobody decides their own, as a named member or as an administrator', async () => {
    const {admin, employee, join, ask, setChain} = await approvalOffice(server);
    await setChain([employee]);
    assert.deepEqual(askedIn(await ask()), [[admin.id]]);
    const second = await join({roles: ['admin']});
    await setChain(['admin']);
    const own = await ask(admin);
    assert.deepEqual(askedIn(own), [[second.id]]);
    await refusesApproval(403, admin, own.steps[0]);
  });

  test('nobody is asked twice', async () => {
    const {admin, manager, colleague, join, ask, reload, setChain} =
      await approvalOffice(server);
    await setChain(['manager', manager]);
    assert.deepEqual(askedIn(await ask()), [[manager.id]]);
    await setChain(['manager', 'managers_manager', 'admin']);
    assert.deepEqual(askedIn(await ask(colleague)), [[admin.id]]);

    const second = await join({roles: ['admin']});
    const entry = await ask(colleague);
    assert.equal(entry.steps.length, 2);
    const {steps} = await approve(admin, entry.steps[0]);
    assert.deepEqual(steps[1]?.asked_ids, [second.id]);
    await refusesApproval(403, admin, steps[1]);
    await approve(second, steps[1]);
    assert.equal((await reload(entry)).status, 'approved');
  });

  test('a request is approved at once only when nobody else could decide', async () => {
    const {admin, director, ask, change, setChain} =
      await approvalOffice(server);
    const {status, steps} = await ask(admin);
    assert.equal(status, 'approved');
    assert.equal(steps[0]?.kind, 'automatic');
    assert.match(steps[0].reason ?? '', /başka kimse olmadığı için/);
    await setChain(['admin']);
    await change(admin, {manager_id: director.id});
    assert.deepEqual(askedIn(await ask(admin)), [[director.id]]);
  });

  test('administrators cover for an invited manager until they join', async () => {
    const {admin, employee, ask, change, reload} = await approvalOffice(server);
    const invited = await admin.call(memberApi.create, {
      login: 'invited.manager',
      display_name: 'Invited Manager',
    });
    await change(employee, {manager_id: invited.id});
    await change(admin, {manager_id: invited.id});
    const entry = await ask();
    assert.deepEqual(askedIn(entry), [[admin.id]]);
    assert.deepEqual(askedIn(await ask(admin)), [[invited.id]]);
    await postForm(invited.invite_url, {password: testPassword});
    assert.deepEqual(askedIn(await reload(entry)), [[invited.id]]);
  });
});

describe('a waiting step', () => {
  test('follows a change of manager', async () => {
    const {employee, manager, colleague, ask, change, noticesOf} =
      await approvalOffice(server);
    const {id, steps} = await ask();
    await change(employee, {manager_id: colleague.id});
    await change(manager, {manager_id: null});
    assert.deepEqual(await inboxOf(manager), []);
    await manager.refused(404, overtimeApi.get, {id});
    await refusesApproval(404, manager, steps[0]);
    assert.equal((await noticesOf(colleague)).length, 1);
    assert.equal((await approve(colleague, steps[0])).status, 'approved');
  });

  test('follows the manager’s manager, and leaves decided steps alone', async () => {
    const {manager, colleague, ask, change, reload, setChain} =
      await approvalOffice(server);
    await setChain(['manager', 'managers_manager']);
    const entry = await ask();
    await approve(manager, entry.steps[0]);
    await change(manager, {manager_id: colleague.id});
    assert.deepEqual(askedIn(await reload(entry)), [
      [manager.id],
      [colleague.id],
    ]);
  });

  test('follows a deactivation and a change of role', async () => {
    const {admin, manager, colleague, ask, change, reload, noticesOf} =
      await approvalOffice(server);
    const entry = await ask();
    await change(manager, {active: false});
    assert.deepEqual(askedIn(await reload(entry)), [[admin.id]]);
    await change(colleague, {roles: ['admin']});
    assert.equal((await inboxOf(colleague)).length, 1);
    await change(colleague, {roles: []});
    assert.deepEqual(await inboxOf(colleague), []);
    assert.equal((await noticesOf(admin)).length, 1);
  });

  test('is settled when the last person who could decide leaves', async () => {
    const {admin, director, ask, change, reload} = await approvalOffice(server);
    await change(admin, {manager_id: director.id});
    const entry = await ask(admin);
    await change(director, {active: false});
    const {status, steps} = await reload(entry);
    assert.equal(status, 'approved');
    assert.deepEqual(
      steps.map(step => step.kind),
      ['automatic'],
    );
  });
});

describe('a substitute', () => {
  test('decides for the approver on the organisation’s dates of the period', async t => {
    t.after(() => server.setClock(monday));
    const {manager, colleague, ask} = await approvalOffice(server);
    await standIn(manager, colleague, '2027-02-02', '2027-02-03');
    const [decided, left] = [await ask(), await ask()];
    await refusesApproval(404, colleague, decided.steps[0]);

    server.setClock('2027-02-01T21:00:00Z');
    assert.equal((await inboxOf(colleague)).length, 2);
    assert.equal((await inboxOf(manager)).length, 2);
    const [step] = (await approve(colleague, decided.steps[0])).steps;
    assert.equal(step?.approver_id, manager.id);
    assert.equal(step.decided_by, colleague.id);
    const {message} = await refusesApproval(409, manager, step);
    assert.match(message, /^Test Colleague/);

    server.setClock('2027-02-03T21:00:00Z');
    assert.deepEqual(await inboxOf(colleague), []);
    await colleague.refused(404, overtimeApi.get, {id: left.id});
    await colleague.refused(404, overtimeApi.get, {id: decided.id});
    assert.equal((await colleague.call(approvalApi.history)).items.length, 1);
  });

  test('is notified, learns who was first, and sees nothing older', async () => {
    const {manager, colleague, ask, noticesOf} = await approvalOffice(server);
    const old = await ask();
    await approve(manager, old.steps[0]);
    await standIn(manager, colleague);
    const {steps} = await ask();
    assert.equal((await noticesOf(colleague)).length, 1);
    await approve(manager, steps[0]);
    await refusesApproval(409, colleague, steps[0]);
    await colleague.refused(404, overtimeApi.get, {id: old.id});
  });

  test('decides neither their own request nor two steps of one', async () => {
    const {employee, manager, director, ask, setChain} =
      await approvalOffice(server);
    await setChain(['manager', 'managers_manager']);
    await standIn(manager, employee);
    await standIn(director, manager);
    const [first, second] = (await ask()).steps;
    assert.deepEqual(await inboxOf(employee), []);
    await refusesApproval(403, employee, first);
    await approve(manager, first);
    assert.deepEqual(await inboxOf(manager), []);
    await refusesApproval(403, manager, second);
  });

  test('who holds the next step is not asked again', async () => {
    const {manager, director, ask, setChain} = await approvalOffice(server);
    await setChain(['manager', 'managers_manager']);
    await standIn(manager, director);
    const {status} = await approve(director, (await ask()).steps[0]);
    assert.equal(status, 'approved');
  });

  test('is one active colleague at a time, until removed or deactivated', async () => {
    const {manager, colleague, director, ask, change} =
      await approvalOffice(server);
    const outsider = (await server.organisation()).admin;
    const refuse = (status: number, {id}: {id: string}, end = '2027-03-01') =>
      manager.refused(status, substitutionApi.create, {
        substitute_id: id,
        start: '2027-01-10',
        end,
      });
    await refuse(422, manager);
    await refuse(422, outsider);
    await refuse(422, colleague, '2027-01-09');
    await refuse(422, colleague, '2027-01-31');
    const {id} = await standIn(manager, colleague);
    await refuse(409, director);

    await ask();
    await colleague.refused(404, substitutionApi.remove, {id});
    await manager.call(substitutionApi.remove, {id});
    assert.deepEqual(await inboxOf(colleague), []);
    await standIn(manager, colleague);
    await change(colleague, {active: false});
    assert.deepEqual((await manager.call(substitutionApi.list)).items, []);
  });
});

describe('the reminder', () => {
  const cases = [
    ['Monday', '2027-02-01T09:00Z', '2027-02-03T09:00Z'],
    ['Friday', '2027-02-05T12:00Z', '2027-02-09T12:00Z'],
    ['Saturday', '2027-02-06T19:00Z', '2027-02-10T06:00Z'],
    ['the day before 23 April', '2027-04-22T09:00Z', '2027-04-27T09:00Z'],
  ] as const;
  for (const [day, asked, due] of cases) {
    test(`of a request made on ${day} comes once, after two working days`, async () => {
      const {manager, ask, noticesOf} = await approvalOffice(server);
      const remindersAt = async (minutesPastDue: number) => {
        const at = new Date(Date.parse(due) + minutesPastDue * 60_000);
        server.setClock(at.toISOString());
        await Promise.all([server.runJobs(), server.runJobs()]);
        return (await noticesOf(manager)).filter(title => /still/.test(title));
      };
      server.setClock(asked);
      await ask();
      assert.equal((await remindersAt(-10)).length, 0);
      assert.equal((await remindersAt(10)).length, 1);
      assert.equal((await remindersAt(10_000)).length, 1);
    });
  }
});
