import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {leaveBalanceApi} from '../../contract/leave-balances.ts';
import {leaveCalendarApi} from '../../contract/leave-calendar.ts';
import {leaveTypeApi} from '../../contract/leave-types.ts';
import {leaveApi} from '../../contract/leave.ts';
import {holidayApi} from '../../contract/holidays.ts';
import {memberApi} from '../../contract/members.ts';
import {inboxOf} from '../support/approvals.ts';
import {decide, leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

const day = '2027-02-10';
const hours =
  (leave_type_id: string) => (from_time: string, to_time: string) => ({
    leave_type_id,
    from_time,
    to_time,
  });

test('hours take no days, and overlap only where the times do', async () => {
  const {ask, take, refuse, typeId, figures, colleague} =
    await leaveOffice(server);
  const at = hours(typeId('Hourly'));
  const first = await take(day, day, at('09:00', '10:20'));
  assert.deepEqual(
    [first.minutes, first.days, first.to_time],
    [80, 0, '10:20'],
  );
  await ask(day, day, at('10:20', '11:00'));
  await refuse(409, day, day, at('10:00', '10:10'));
  await refuse(409, day);
  await ask(day, day, {half: 'afternoon'});
  await refuse(409, day, day, at('12:30', '13:30'));
  assert.deepEqual(await figures(2027), [14, 0, 0.5, 13.5]);
  assert.deepEqual((await colleague.call(leaveCalendarApi.away)).items, []);
});

test('hours need two times, in order, on one working date', async () => {
  const {refuse, ask, typeId} = await leaveOffice(server);
  const at = hours(typeId('Hourly'));
  await refuse(422, day, day, {leave_type_id: typeId('Hourly')});
  await refuse(422, day, day, at('11:00', '11:00'));
  await refuse(422, day, '2027-02-11', at('09:00', '10:00'));
  await refuse(422, day, day, {from_time: '09:00', to_time: '10:00'});
  await refuse(422, '2027-02-13', '2027-02-13', at('09:00', '10:00'));
  const eve = await ask('2027-10-28', '2027-10-28', at('12:00', '15:00'));
  assert.equal(eve.minutes, 60);
});

test('a yearly allowance of hours is charged by the quarter, and nursing leave by the day', async () => {
  const {admin, employee, take, ask, refuse, typeId} =
    await leaveOffice(server);
  const {id} = await admin.call(leaveTypeApi.create, {
    names: {tr: 'Mazeret', en: 'Errands'},
    unit: 'hours',
    limit: 'yearly',
    annual_days: 4,
  });
  const left = async () =>
    (await employee.call(leaveBalanceApi.list)).items.find(
      each => each.leave_type_id === id,
    )?.remaining;
  const errand = await take(day, day, hours(id)('09:00', '11:05'));
  assert.equal(await left(), 1.75);
  const {message} = await refuse(422, day, day, hours(id)('14:00', '16:00'));
  assert.match(message, /2 h asked, 1 h 45 min left/);
  await admin.call(leaveApi.cancel, {id: errand.id, reason: 'Test'});
  assert.equal(await left(), 4);

  const nursing = hours(typeId('Nursing'));
  await ask(day, day, nursing('08:00', '09:00'));
  await refuse(422, day, day, nursing('16:00', '17:00'));
  await ask(day, day, nursing('16:30', '17:00'));
  await ask('2027-02-11', '2027-02-11', nursing('08:00', '09:30'));
});

test('a range can start at noon', async () => {
  const {ask, refuse} = await leaveOffice(server);
  const leave = await ask('2027-06-14', '2027-06-16', {
    from_noon: true,
    half_day: true,
  });
  assert.deepEqual(leave.days, 2);
  await refuse(409, '2027-06-14', '2027-06-14', {half: 'afternoon'});
  await ask('2027-06-11', '2027-06-14', {half_day: true});
  await ask('2027-06-16', '2027-06-17', {from_noon: true});
});

test('someone whose days vary ticks their dates, and nobody else may', async () => {
  const {admin, manager, employee, ask, refuse} = await leaveOffice(server);
  const worked_dates = ['2027-06-15', '2027-06-19', '2027-06-20'];
  await refuse(422, '2027-06-14', '2027-06-20', {worked_dates});
  await admin.call(memberApi.update, {id: employee.id, days_vary: true});
  await refuse(422, '2027-06-14', '2027-06-20');
  const leave = await ask('2027-06-14', '2027-06-20', {worked_dates});
  assert.equal(leave.days, 3);
  await admin.call(holidayApi.save, {date: '2027-06-19', name: 'Factory day'});
  const seen = await manager.call(leaveApi.get, leave);
  assert.deepEqual([seen.days, seen.worked_dates], [2, worked_dates]);
});

test('beside each approval: the balance afterwards, the team away, and a split event', async () => {
  const {admin, manager, colleague, ask, draft, typeId} =
    await leaveOffice(server);
  await admin.call(memberApi.update, {
    id: colleague.id,
    manager_id: manager.id,
  });
  await decide(
    manager,
    await colleague.call(leaveApi.create, draft('2027-06-15')),
  );
  await ask('2027-06-14', '2027-06-18');
  const marriage = {leave_type_id: typeId('Marriage')};
  await ask('2027-09-01', '2027-09-03', marriage);
  await ask('2027-09-06', '2027-09-08', marriage);
  const flagged = {
    balance: null,
    team_away: 0,
    event_excess: {days: 6, limit: 3},
  };
  assert.deepEqual(
    (await inboxOf(manager)).map(item => item.outlook),
    [
      {balance: {left: 9, unit: 'days'}, team_away: 1, event_excess: null},
      flagged,
      flagged,
    ],
  );
});
