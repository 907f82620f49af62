import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {chainApi} from '../../contract/approval-chains.ts';
import {approvalApi} from '../../contract/approvals.ts';
import {auditApi} from '../../contract/audit.ts';
import {overtimeApi} from '../../contract/overtime.ts';
import {taskApi} from '../../contract/tasks.ts';
import {
  approvalOffice,
  approve,
  inboxOf,
  inEnglish,
  refusesApproval,
} from '../support/approvals.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

test('by default the manager alone decides, and both sides are told', async () => {
  const {employee, manager, admin, ask, reload, noticesOf} =
    await approvalOffice(server);
  const entry = await ask();
  const [item, ...others] = await inboxOf(manager);
  assert.deepEqual(others, []);
  assert.equal(item?.subject_id, entry.id);
  assert.equal(item.requester_name, 'Test Employee');
  assert.deepEqual(item.summary, {
    type: 'overtime',
    date: '2027-01-01',
    start: '18:00',
    end: '20:00',
    minutes: 120,
  });
  assert.deepEqual(await manager.call(approvalApi.count), {count: 1});
  assert.deepEqual(await inboxOf(admin), []);

  await approve(manager, item);
  const {status, steps} = await reload(entry);
  assert.equal(status, 'approved');
  assert.deepEqual(
    steps.map(step => [step.order, step.approver_id, step.decision]),
    [[1, manager.id, 'approved']],
  );
  assert.match(steps[0]?.decided_at ?? '', /^2027-02-01T09/);
  assert.deepEqual(await inboxOf(manager), []);
  assert.deepEqual(await noticesOf(manager), [
    'Test Employee: Overtime awaits your approval',
  ]);
  assert.deepEqual(await noticesOf(employee), ['Overtime approved']);
});

test('steps are decided in order, and each only once', async () => {
  const {manager, director, ask, reload, setChain, noticesOf} =
    await approvalOffice(server);
  await setChain(['manager', 'managers_manager']);
  const entry = await ask();
  const [first, second] = entry.steps;
  assert.deepEqual(await inboxOf(director), []);
  assert.deepEqual(await noticesOf(director), []);
  await refusesApproval(409, director, second);
  await refusesApproval(403, director, first);

  assert.equal((await approve(manager, first)).status, 'pending');
  assert.equal((await noticesOf(director)).length, 1);
  const {message} = await refusesApproval(409, manager, first);
  assert.equal(message, 'Test Manager has already approved this request.');
  await refusesApproval(403, manager, second);
  await approve(director, second);
  assert.equal((await reload(entry)).status, 'approved');
});

test('a rejection needs a reason, and ends the chain', async () => {
  const {employee, manager, director, ask, reload, setChain, noticesOf} =
    await approvalOffice(server);
  await setChain(['manager', 'managers_manager']);
  const entry = await ask();
  const rejection = {
    id: entry.steps[0]?.id ?? '',
    decision: 'rejected',
  } as const;
  for (const reason of [undefined, null, '', ' \n ']) {
    await manager.refused(422, approvalApi.decide, {...rejection, reason});
  }
  await manager.call(approvalApi.decide, {
    ...rejection,
    reason: ' Not agreed ',
  });
  const {status, steps} = await reload(entry);
  assert.equal(status, 'rejected');
  assert.deepEqual(
    steps.map(({state, reason}) => [state, reason]),
    [
      ['decided', 'Not agreed'],
      ['skipped', null],
    ],
  );
  const {message} = await refusesApproval(409, director, steps[1]);
  assert.match(message, /Test Manager has already rejected/);
  assert.deepEqual(await noticesOf(employee), ['Overtime rejected']);
});

test('a withdrawn request leaves the list and cannot be decided', async () => {
  const {employee, manager, ask} = await approvalOffice(server);
  const {id, steps} = await ask();
  await manager.refused(403, overtimeApi.cancel, {id});
  await employee.call(overtimeApi.cancel, {id});
  assert.deepEqual(await inboxOf(manager), []);
  const {code} = await refusesApproval(409, manager, steps[0]);
  assert.equal(code, 'request_closed');
  await employee.refused(409, overtimeApi.cancel, {id});
});

test('a request is seen by its owner, manager, approvers and administrators only', async () => {
  const office = await approvalOffice(server);
  const {employee, manager, admin, director, colleague} = office;
  const named = await office.join();
  const outsider = (await server.organisation()).admin;
  await office.setChain([named]);
  const {id, steps} = await office.ask();
  for (const viewer of [employee, manager, named, admin]) {
    await viewer.call(overtimeApi.get, {id});
    assert.equal((await viewer.call(overtimeApi.list)).items.length, 1);
    const {my_step_id} = await viewer.call(approvalApi.get, {id});
    assert.equal(my_step_id, viewer === named ? steps[0]?.id : null);
  }
  for (const viewer of [employee, manager, admin]) {
    await refusesApproval(403, viewer, steps[0]);
  }
  for (const stranger of [colleague, director, outsider]) {
    await stranger.refused(404, overtimeApi.get, {id});
    await stranger.refused(404, approvalApi.get, {id});
    await refusesApproval(404, stranger, steps[0]);
    const filter = {membership_id: employee.id};
    assert.deepEqual((await stranger.call(overtimeApi.list, filter)).items, []);
  }
});

test('deciding several at once reports on each', async () => {
  const {employee, manager, ask, reload} = await approvalOffice(server);
  const entries = [await ask(), await ask(), await ask(manager), await ask()];
  await employee.call(overtimeApi.cancel, {id: entries[1]?.id ?? ''});
  const ids = entries.flatMap(entry => entry.steps.map(step => step.id));
  await manager.refused(422, approvalApi.decideMany, {
    ids,
    decision: 'rejected',
  });
  const {results} = await manager.call(approvalApi.decideMany, {
    ids: [...ids, ...ids],
    decision: 'approved',
  });
  assert.deepEqual(
    results.map(({refusal}) => refusal?.code),
    [undefined, 'request_closed', 'forbidden', undefined],
  );
  assert.deepEqual(
    (await Promise.all(entries.map(reload))).map(({status}) => status),
    ['approved', 'cancelled', 'pending', 'approved'],
  );
});

test('the list pages oldest first, and the history latest first', async () => {
  const {manager, ask} = await approvalOffice(server);
  const ids = [(await ask()).id, (await ask()).id, (await ask()).id];
  const first = await manager.call(approvalApi.pending, {limit: 2});
  const cursor = first.next_cursor ?? '';
  const rest = await manager.call(approvalApi.pending, {limit: 2, cursor});
  const items = [...first.items, ...rest.items];
  assert.deepEqual(
    items.map(item => item.subject_id),
    ids,
  );
  assert.equal(rest.next_cursor, null);
  for (const item of items) {
    await approve(manager, item);
  }
  const history = await manager.call(approvalApi.history);
  assert.deepEqual(
    history.items.map(item => item.subject_id),
    ids.reverse(),
  );
});

test('only administrators set chains, from their own people, for new requests', async () => {
  const {admin, manager, director, ask, reload, setChain} =
    await approvalOffice(server);
  const outsider = (await server.organisation()).admin;
  const chain = (...steps: object[]) => ({subject_type: 'overtime', steps});
  await manager.refused(403, chainApi.set, chain({kind: 'admin'}));
  await admin.refused(422, chainApi.set, chain());
  await admin.refused(422, chainApi.set, chain({kind: 'member'}));
  const foreign = {kind: 'member', member_id: outsider.id};
  await admin.refused(422, chainApi.set, chain(foreign));

  const earlier = await ask();
  await setChain(['manager', director]);
  await approve(manager, earlier.steps[0]);
  assert.equal((await reload(earlier)).status, 'approved');
  assert.equal((await ask()).steps.length, 2);
  const {items} = await admin.call(chainApi.list);
  assert.deepEqual(
    items.map(({subject_type, steps}) => `${subject_type} ${steps.length}`),
    ['leave 1', 'overtime 2', 'vehicle 1', 'task 1'],
  );
});

test('the open screens of the approver learn of a new request', async () => {
  const {manager, ask} = await approvalOffice(server);
  const socket = await manager.connect();
  const change = new Promise(resolve =>
    socket.on('changed', ({topics}) => {
      if (topics.includes('approvals')) {
        resolve(topics);
      }
    }),
  );
  await ask();
  assert.deepEqual(await change, ['approvals', 'overtime']);
  socket.close();
});

test('the audit log says who decided what, but names no task', async () => {
  const {admin, employee, manager, ask} = await approvalOffice(server);
  await approve(manager, (await ask()).steps[0]);
  const {id} = await manager.call(taskApi.create, {
    title: 'Secret',
    assignee_ids: [employee.id],
    needs_approval: true,
  });
  await employee.call(taskApi.update, {id, status: 'done'});
  await admin.refused(404, approvalApi.get, {id});
  await approve(manager, (await inboxOf(manager))[0]);

  const log = async (filters: object) =>
    (await admin.call(auditApi.list, filters, inEnglish)).items.map(
      entry => entry.summary,
    );
  const day = {from: '2027-02-01', to: '2027-02-01'};
  assert.deepEqual(await log({actor_id: manager.id, ...day}), [
    'Test Employee: Task approved',
    'Test Employee: Overtime approved · 01.01.2027 18:00 – 20:00',
  ]);
  assert.equal((await log({area: 'approvals'})).length, 2);
  assert.deepEqual(await log({from: '2027-02-02'}), []);
  await manager.refused(403, auditApi.list);
});
