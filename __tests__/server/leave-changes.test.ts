import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {leaveChainApi} from '../../contract/approval-chains.ts';
import {approvalApi} from '../../contract/approvals.ts';
import {leaveCalendarApi} from '../../contract/leave-calendar.ts';
import {leaveApi} from '../../contract/leave.ts';
import {holidayApi} from '../../contract/holidays.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {organisationApi} from '../../contract/organisations.ts';
import {inboxOf, inEnglish} from '../support/approvals.ts';
import {decide, leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

const reason = 'Plans changed';

test('the owner asks to shorten and then to cancel, and the approver decides', async () => {
  const {employee, manager, take, figures} = await leaveOffice(server);
  const {id} = await take('2027-06-14', '2027-06-18');
  const ask = (end?: string) =>
    employee.call(leaveApi.askToCancel, {id, reason, end});
  await employee.refused(422, leaveApi.askToCancel, {
    id,
    reason,
    end: '2027-06-18',
  });
  await employee.refused(422, leaveApi.askToCancel, {
    id,
    reason,
    end: '2027-06-01',
  });
  await manager.refused(403, leaveApi.askToCancel, {id, reason});

  const shorter = await ask('2027-06-15');
  await employee.refused(409, leaveApi.askToCancel, {id, reason});
  const [waiting] = await inboxOf(manager);
  assert.deepEqual(
    [waiting?.subject_id, waiting?.outlook?.balance?.left],
    [id, 12],
  );
  assert.deepEqual(await figures(2027), [14, 5, 0, 9]);
  await decide(manager, shorter);
  assert.deepEqual(await figures(2027), [14, 2, 0, 12]);

  await decide(manager, await ask(), 'rejected');
  assert.equal((await employee.call(leaveApi.get, {id})).status, 'approved');
  const {items} = await employee.call(notificationApi.list, {}, inEnglish);
  assert.equal(items[0]?.title, 'Request to cancel leave rejected');

  await decide(manager, await ask());
  assert.equal((await employee.call(leaveApi.get, {id})).status, 'cancelled');
  assert.deepEqual(await figures(2027), [14, 0, 0, 14]);
  const history = await manager.call(approvalApi.history);
  assert.deepEqual(history.items.map(each => each.status).sort(), [
    'approved',
    'approved',
    'cancelled',
    'rejected',
  ]);
});

test('an ask ends when it is taken back, or when HR changes the leave first', async () => {
  const {admin, employee, manager, take, figures} = await leaveOffice(server);
  const {id} = await take('2027-06-14', '2027-06-18');
  const ends = [
    () => employee.call(leaveApi.withdrawAsk, {id}),
    () =>
      admin.call(leaveApi.shorten, {
        id,
        start: '2027-06-14',
        end: '2027-06-15',
        reason,
      }),
    () => admin.call(leaveApi.cancel, {id, reason}),
  ];
  const used = [];
  for (const end of ends) {
    await employee.call(leaveApi.askToCancel, {id, reason});
    await end();
    assert.deepEqual(await inboxOf(manager), []);
    used.push((await figures(2027))[1]);
  }
  assert.deepEqual(used, [5, 2, 0]);
});

test('sickness inside annual leave gives the days back, until it is cancelled', async () => {
  const office = await leaveOffice(server);
  const {admin, manager, colleague, take, ask, refuse, figures} = office;
  const sick = {leave_type_id: office.typeId('Sick')};
  const annual = await ask('2027-08-23', '2027-09-03');
  await refuse(409, '2027-08-25', '2027-08-26', sick);
  await decide(manager, annual);
  await refuse(409, '2027-08-25', '2027-08-26', {
    leave_type_id: office.typeId('Unpaid'),
  });
  const sickness = await ask('2027-08-25', '2027-08-26', sick);
  await refuse(409, '2027-08-26', '2027-08-27', sick);
  assert.deepEqual(await figures(2027), [14, 9, 0, 5]);
  await decide(manager, sickness);
  assert.deepEqual(await figures(2027), [14, 7, 0, 7]);

  const {entries} = await colleague.call(leaveCalendarApi.month, {
    period: '2027-08',
    scope: 'organisation',
  });
  const {items} = await colleague.call(leaveCalendarApi.away);
  for (const seen of [entries, items]) {
    assert.deepEqual(
      seen.map(({start, end}) => [start, end]),
      [['2027-08-23', '2027-09-03']],
    );
  }

  await admin.call(organisationApi.update, {work_days: [1, 2, 3, 4, 5, 6]});
  assert.deepEqual(await figures(2027), [14, 8, 0, 6]);
  await take('2027-11-01', '2027-11-06');
  await admin.call(leaveApi.cancel, {id: sickness.id, reason});
  assert.deepEqual(await figures(2027), [16, 16, 0, 0]);
  await admin.call(leaveApi.cancel, {id: annual.id, reason});
  assert.deepEqual(await figures(2027), [14, 6, 0, 8]);
});

test('a holiday on a sick day, and shorter sickness, count no day twice', async () => {
  const {admin, take, typeId, figures} = await leaveOffice(server);
  await take('2027-06-14', '2027-06-18');
  const {id} = await take('2027-06-16', '2027-06-22', {
    leave_type_id: typeId('Sick'),
  });
  await admin.call(holidayApi.save, {date: '2027-06-17', name: 'Factory day'});
  assert.deepEqual(await figures(2027), [14, 2, 0, 12]);
  await admin.call(leaveApi.shorten, {
    id,
    start: '2027-06-16',
    end: '2027-06-16',
    half: 'afternoon',
    reason,
  });
  assert.deepEqual(await figures(2027), [14, 3.5, 0, 10.5]);
});

test('HR records leave as approved, for others only and within the balance', async () => {
  const {admin, manager, employee, draft, figures} = await leaveOffice(server);
  const recorded = {membership_id: employee.id, approved: true};
  await employee.refused(
    403,
    leaveApi.create,
    draft('2027-06-14', '2027-06-14', recorded),
  );
  await manager.refused(
    403,
    leaveApi.create,
    draft('2027-06-14', '2027-06-14', recorded),
  );
  await admin.refused(
    403,
    leaveApi.create,
    draft('2027-06-14', '2027-06-14', {approved: true}),
  );
  await admin.refused(
    422,
    leaveApi.create,
    draft('2027-06-01', '2027-06-30', recorded),
  );
  const leave = await admin.call(
    leaveApi.create,
    draft('2027-06-14', '2027-06-18', recorded),
  );
  assert.deepEqual(
    [leave.status, leave.steps, await inboxOf(manager)],
    ['approved', [], []],
  );
  assert.deepEqual(await figures(2027), [14, 5, 0, 9]);
  await decide(
    manager,
    await employee.call(leaveApi.askToCancel, {id: leave.id, reason}),
  );
  assert.deepEqual(await figures(2027), [14, 0, 0, 14]);
});

test('a manager reports a team member sick, and later steps still decide', async () => {
  const {admin, manager, employee, colleague, draft, typeId} =
    await leaveOffice(server);
  const leave_type_id = typeId('Sick');
  const sick = (date: string) =>
    draft(date, date, {leave_type_id, membership_id: employee.id});
  await colleague.refused(403, leaveApi.create, sick('2027-02-01'));
  assert.equal(
    (await manager.call(leaveApi.create, sick('2027-02-01'))).status,
    'approved',
  );
  await admin.call(leaveChainApi.set, {
    leave_type_id,
    steps: [{kind: 'admin'}],
  });
  const {id, status} = await manager.call(leaveApi.create, sick('2027-02-02'));
  assert.deepEqual([status, (await inboxOf(admin)).length], ['pending', 1]);
  assert.equal(
    (await manager.call(leaveApi.cancel, {id, reason})).status,
    'cancelled',
  );
});
