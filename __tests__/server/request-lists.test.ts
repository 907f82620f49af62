import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {type RequestFilters} from '../../contract/approvals.ts';
import {substitutionApi} from '../../contract/substitutions.ts';
import {leaveApi} from '../../contract/leave.ts';
import {overtimeApi} from '../../contract/overtime.ts';
import {
  approvalOffice,
  approve,
  inboxOf,
  standIn,
} from '../support/approvals.ts';
import type {Client} from '../support/client.ts';
import {decide, leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

async function everyPage(
  who: Client,
  list: typeof overtimeApi.list | typeof leaveApi.list,
  filters: Partial<RequestFilters>,
) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await who.call(list, {...filters, cursor});
    ids.push(...page.items.map(({id}) => id));
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return ids;
}

test('the pages of a list hold exactly what the reader can open, in order', async () => {
  const office = await approvalOffice(server);
  const {admin, director, manager, employee, colleague} = office;
  const clerk = await office.join();
  const everyone = [admin, director, manager, employee, colleague, clerk];
  await office.setChain(['manager', colleague]);
  await standIn(manager, clerk);
  const requests = [];
  for (const person of [...everyone, ...everyone, employee, employee]) {
    requests.unshift(await office.ask(person));
  }
  await approve(manager, requests[1]?.steps[0]);
  await approve(colleague, requests[1]?.steps[1]);

  for (const reader of everyone) {
    const opened = [];
    for (const {id} of requests) {
      if ((await reader.attempt(overtimeApi.get, {id})).status === 200) {
        opened.push(await office.reload({id}));
      }
    }
    for (const filters of [
      {limit: 1},
      {limit: 3},
      {limit: 2, status: 'approved'},
      {limit: 2, membership_id: employee.id, status: 'pending'},
    ] as Partial<RequestFilters>[]) {
      const expected = opened.filter(
        ({status, membership_id}) =>
          status === (filters.status ?? status) &&
          membership_id === (filters.membership_id ?? membership_id),
      );
      assert.deepEqual(
        await everyPage(reader, overtimeApi.list, filters),
        expected.map(({id}) => id),
      );
    }
  }
});

test('leave that is shortened from its start moves in its approver’s list', async () => {
  const {admin, manager, take} = await leaveOffice(server);
  const {id} = await take('2027-06-01', '2027-06-04');
  const other = await admin.call(leaveApi.create, {
    leave_type_id: (await admin.call(leaveApi.get, {id})).leave_type_id,
    membership_id: manager.id,
    start: '2027-06-02',
    end: '2027-06-02',
    half: 'afternoon',
  });
  assert.deepEqual((await inboxOf(admin))[0]?.summary, {
    type: 'leave',
    leave_type_name: other.type_names,
    start: '2027-06-02',
    end: '2027-06-02',
    half: 'afternoon',
    days: 0.5,
  });
  await decide(admin, other);
  const kept = {start: '2027-06-03', end: '2027-06-04', reason: 'Test'};
  await manager.call(leaveApi.shorten, {id, ...kept});
  assert.deepEqual(await everyPage(manager, leaveApi.list, {limit: 1}), [
    id,
    other.id,
  ]);
});

test('HR names a substitute for a manager who is away unexpectedly', async () => {
  const {admin, manager, colleague, director, ask} =
    await approvalOffice(server);
  const {steps} = await ask();
  const cover = {
    member_id: manager.id,
    substitute_id: colleague.id,
    start: '2027-02-01',
    end: '2027-02-14',
  };
  await colleague.refused(403, substitutionApi.create, cover);
  const {id} = await admin.call(substitutionApi.create, cover);
  await admin.refused(409, substitutionApi.create, cover);
  assert.deepEqual((await director.call(substitutionApi.list)).items, []);
  const [step] = (await approve(colleague, steps[0])).steps;
  assert.deepEqual(
    [step?.approver_id, step?.decided_by],
    [manager.id, colleague.id],
  );

  const outsider = (await server.organisation()).admin;
  await outsider.refused(422, substitutionApi.create, cover);
  await outsider.refused(404, substitutionApi.remove, {id});
  await colleague.refused(404, substitutionApi.remove, {id});
  await admin.call(substitutionApi.remove, {id});
  assert.deepEqual((await manager.call(substitutionApi.list)).items, []);
});
