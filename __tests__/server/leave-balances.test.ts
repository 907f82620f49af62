import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {leaveBalanceApi} from '../../contract/leave-balances.ts';
import {leaveTypeApi} from '../../contract/leave-types.ts';
import {leaveApi} from '../../contract/leave.ts';
import {memberApi, type MemberChanges} from '../../contract/members.ts';
import {inEnglish} from '../support/approvals.ts';
import {decide, leaveOffice, type LeaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

// Eleven hours behind UTC: no year may turn by the machine's clock.
process.env.TZ = 'Pacific/Pago_Pago';

const server = await startTestServer();
beforeEach(() => server.setClock('2027-02-01T09:00:00Z'));
after(() => server.stop());

const setDates = ({admin, employee}: LeaveOffice, changes: MemberChanges) =>
  admin.call(memberApi.update, {id: employee.id, ...changes});

const setTerms = ({admin, leave_type_id}: LeaveOffice, terms: object) =>
  admin.call(leaveTypeApi.update, {id: leave_type_id, ...terms});

test('a new member has 14 days from the year they join, and only HR enters earlier leave, as history', async () => {
  const {admin, employee, draft, figures, refuse} = await leaveOffice(server);
  assert.deepEqual(await figures(2027), [14, 0, 0, 14]);
  assert.deepEqual(await figures(2026), [0, 0, 0, 0]);
  const {code, message} = await refuse(422, '2026-12-28', '2027-01-05');
  assert.equal(code, 'insufficient_balance');
  assert.match(message, /begins on 01.01.2027. Ask HR/);
  const earlier = draft('2026-12-28', '2027-01-05');
  await admin.refused(422, leaveApi.create, earlier);
  await admin.call(leaveApi.create, {
    ...earlier,
    membership_id: employee.id,
    approved: true,
  });
  assert.deepEqual(await figures(2026), [0, 0, 0, 0]);
  assert.deepEqual(await figures(2027), [14, 2, 0, 12]);
});

test('the law raises the grant in Turkey only', async () => {
  for (const [country, days] of [
    ['TR', 26],
    [null, 14],
  ] as const) {
    const office = await leaveOffice(server, {country});
    await setDates(office, {hire_date: '2012-01-10'});
    assert.equal((await office.figures(2027))[0], days);
  }
});

test('the ledger says why the law raised a grant', async () => {
  const office = await leaveOffice(server);
  const {employee, leave_type_id} = office;
  for (const [hire_date, birth_date, reason] of [
    ['2022-01-10', '1990-01-01', null],
    ['2021-01-10', '1990-01-01', 'Legal minimum for 6 years of service'],
    ['2022-01-10', '1977-01-10', 'Legal minimum by age'],
  ]) {
    await setDates(office, {hire_date, birth_date});
    const {lines} = await employee.call(
      leaveBalanceApi.ledger,
      {leave_type_id},
      inEnglish,
    );
    assert.equal(lines[0]?.reason, reason);
  }
});

test("the year turns at the organisation's midnight, with no job run", async () => {
  const {take, employee, lines} = await leaveOffice(server);
  await take('2027-06-14', '2027-06-18');
  const current = async (instant: string) => {
    server.setClock(instant);
    const [balance] = (await employee.call(leaveBalanceApi.list)).items;
    return [balance?.year, balance?.remaining];
  };
  assert.deepEqual(await current('2027-12-31T20:59:00Z'), [2027, 9]);
  assert.deepEqual(await current('2027-12-31T21:00:00Z'), [2028, 23]);
  assert.deepEqual(await current('2030-03-01T09:00:00Z'), [2030, 51]);
  assert.deepEqual(await lines(2030), ['carry_over 37', 'grant 14']);
});

test('each day is charged to its own year, whenever it is approved', async () => {
  const {ask, manager, figures} = await leaveOffice(server);
  const request = await ask('2027-12-27', '2028-01-04');
  assert.deepEqual(await figures(2027), [14, 0, 5, 9]);
  assert.deepEqual(await figures(2028), [23, 0, 2, 21]);
  server.setClock('2028-02-01T09:00:00Z');
  await decide(manager, request);
  assert.deepEqual(await figures(2027), [14, 5, 0, 9]);
  assert.deepEqual(await figures(2028), [23, 2, 0, 21]);
});

test('carried days cannot be spent twice, in either order', async () => {
  const {ask, refuse, admin, employee, leave_type_id, figures} =
    await leaveOffice(server);
  assert.equal((await ask('2028-06-01', '2028-07-06')).days, 26);
  const {message} = await refuse(422, '2027-06-14', '2027-06-16');
  assert.match(message, /3 days asked, 2 left.*other booked days/);
  await admin.refused(422, leaveBalanceApi.adjust, {
    membership_id: employee.id,
    leave_type_id,
    year: 2027,
    days: -2.5,
    reason: 'Test',
  });
  server.setClock('2028-08-01T09:00:00Z');
  await ask('2027-06-14', '2027-06-15');
  await refuse(422, '2028-09-04');
  assert.deepEqual(await figures(2028), [26, 0, 26, 0]);
});

test('the two years of one request do not share the same carried days', async () => {
  const {adjust, refuse, ask} = await leaveOffice(server);
  await adjust(2028, -14);
  await adjust(2027, -8);
  const {message} = await refuse(422, '2027-12-27', '2028-01-04');
  assert.match(message, /2028: 2 days asked, 1 left/);
  await ask('2027-12-27', '2028-01-03');
});

test('a late refund reaches the following years, up to the cap', async () => {
  const office = await leaveOffice(server);
  await setTerms(office, {carry_cap: 5, follows_law: false});
  const {id} = await office.take('2027-06-01', '2027-06-16');
  server.setClock('2028-03-01T09:00:00Z');
  assert.deepEqual(await office.lines(2028), ['carry_over 2', 'grant 14']);
  await office.admin.call(leaveApi.cancel, {id, reason: 'Was at work'});
  assert.deepEqual(await office.lines(2028), [
    'carry_over 14',
    'lapsed -9',
    'grant 14',
  ]);
});

test('new terms leave past years as they were', async () => {
  const office = await leaveOffice(server);
  server.setClock('2028-03-01T09:00:00Z');
  await setTerms(office, {annual_days: 18, carry_cap: 0, follows_law: false});
  assert.deepEqual(await office.figures(2027), [14, 0, 0, 14]);
  assert.deepEqual(await office.figures(2028), [32, 0, 0, 32]);
  // The 14 days that the law gave in 2027 outlast the cap.
  assert.deepEqual(await office.figures(2029), [32, 0, 0, 32]);
});

test('days that a corrected hire date takes away are advanced, then repaid', async () => {
  const office = await leaveOffice(server);
  await setDates(office, {hire_date: '2019-01-10'});
  await office.take('2027-06-01', '2027-06-28');
  await setDates(office, {hire_date: '2024-01-10'});
  assert.deepEqual(await office.figures(2027), [20, 20, 0, 0]);
  assert.deepEqual(await office.lines(2027), [
    'grant 14',
    'taken -20',
    'advance 6',
  ]);
  assert.deepEqual(await office.lines(2028), ['advance_repaid -6', 'grant 14']);
  await office.refuse(422, '2027-09-06');
});

test('an anniversary grant pays only for dates from the anniversary on', async () => {
  const office = await leaveOffice(server);
  await setDates(office, {hire_date: '2025-09-06'});
  await setTerms(office, {follows_law: false, carry_cap: 3});
  const [balance] = (await office.employee.call(leaveBalanceApi.list)).items;
  assert.equal(balance?.entitled, 0);
  assert.deepEqual(balance?.next_grant, {date: '2027-09-06', days: 14});
  const {message} = await office.refuse(422, '2027-09-03', '2027-09-07');
  assert.match(message, /1 day asked, 0 left.*06\.09\.2027/);
  await office.take('2027-09-06', '2027-09-07');
  assert.deepEqual(await office.figures(2027), [2, 2, 0, 0]);
  server.setClock('2027-09-06T06:00:00Z');
  assert.deepEqual(await office.figures(2027), [14, 2, 0, 12]);

  // The cap waits for the next anniversary, not for 1 January.
  server.setClock('2028-02-01T09:00:00Z');
  await office.take('2028-06-05', '2028-06-09');
  assert.deepEqual(await office.figures(2028), [12, 5, 0, 7]);
  server.setClock('2028-09-06T06:00:00Z');
  assert.deepEqual(await office.figures(2028), [22, 5, 0, 17]);
});

test('no days are granted for the years that someone had left', async () => {
  const office = await leaveOffice(server);
  await setDates(office, {active: false});
  server.setClock('2029-05-01T09:00:00Z');
  const {items} = await office.admin.call(leaveBalanceApi.everyone, {
    q: 'employee',
  });
  assert.deepEqual(
    items.map(({balances}) => balances[0]?.remaining),
    [14],
  );
  await setDates(office, {active: true});
  const {admin, employee, leave_type_id} = office;
  for (const [year, days] of [
    [2027, [14, -14]],
    [2029, []],
    [2030, [14]],
  ] as const) {
    const whose = {membership_id: employee.id, leave_type_id, year};
    const {lines} = await admin.call(leaveBalanceApi.ledger, whose);
    assert.deepEqual(
      lines.map(line => line.days),
      days,
    );
  }
});

test('someone entered as having left last year is granted nothing', async () => {
  const {admin} = await server.organisation();
  const {id} = await admin.call(memberApi.create, {
    login: 'test.leaver',
    display_name: 'Test Leaver',
    leaving_date: '2026-11-30',
  });
  const left = async () =>
    (await admin.call(leaveBalanceApi.list, {membership_id: id})).items[0]
      ?.remaining;
  assert.equal(await left(), 0);
  await admin.call(memberApi.update, {id, leaving_date: null});
  assert.equal(await left(), 14);
});

test('an added yearly type has a balance of its own, after annual leave', async () => {
  const {admin, employee, ask} = await leaveOffice(server);
  const names = {tr: 'Mazeret izni', en: ''};
  await admin.refused(422, leaveTypeApi.create, {names, limit: 'per_event'});
  await employee.refused(403, leaveTypeApi.create, {names, limit: 'unlimited'});
  const {id} = await admin.call(leaveTypeApi.create, {
    names,
    limit: 'yearly',
    annual_days: 3,
  });
  await ask('2027-06-14', '2027-06-14', {leave_type_id: id});
  const {items} = await employee.call(leaveBalanceApi.list);
  assert.deepEqual(
    items.map(({type_names, remaining}) => [type_names.en, remaining]),
    [
      ['Annual leave', 14],
      ['Treatment of a disabled or chronically ill child', 10],
      ['Mazeret izni', 2],
    ],
  );
});

test('an adjustment needs an administrator, a reason and half days', async () => {
  const office = await leaveOffice(server);
  const {admin, manager, employee, leave_type_id} = office;
  const sound = {
    membership_id: employee.id,
    leave_type_id,
    year: 2027,
    days: 1,
    reason: 'Test',
  };
  await manager.refused(403, leaveBalanceApi.adjust, sound);
  for (const fault of [
    {days: 0},
    {days: 0.3},
    {days: -14.5},
    {reason: ' '},
    {leave_type_id: office.typeId('Sick')},
  ]) {
    await admin.refused(422, leaveBalanceApi.adjust, {...sound, ...fault});
  }
  const stranger = (await server.organisation()).admin.id;
  await admin.refused(404, leaveBalanceApi.adjust, {
    ...sound,
    membership_id: stranger,
  });
  await office.adjust(2026, 3.5);
  assert.deepEqual(await office.lines(2027), ['carry_over 3.5', 'grant 14']);
});

test('a balance is open to its owner, their manager and administrators', async () => {
  const {employee, manager, colleague, admin, leave_type_id} =
    await leaveOffice(server);
  const input = {membership_id: employee.id, leave_type_id};
  for (const endpoint of [leaveBalanceApi.list, leaveBalanceApi.ledger]) {
    assert.equal((await manager.attempt(endpoint, input)).status, 200);
    assert.equal((await admin.attempt(endpoint, input)).status, 200);
    await colleague.refused(404, endpoint, input);
  }
  await manager.refused(403, leaveBalanceApi.everyone);
});
