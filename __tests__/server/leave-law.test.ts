import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {addDays, yearOf} from '../../contract/dates.ts';
import {homeApi} from '../../contract/home.ts';
import {leaveBalanceApi} from '../../contract/leave-balances.ts';
import {leaveRecordApi} from '../../contract/leave-records.ts';
import {leaveTypeApi} from '../../contract/leave-types.ts';
import {leaveApi} from '../../contract/leave.ts';
import {memberApi, type MemberChanges} from '../../contract/members.ts';
import {organisationApi} from '../../contract/organisations.ts';
import {leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
const on = (date: string) => server.setClock(`${date}T09:00:00Z`);
beforeEach(() => on('2027-01-04'));
after(() => server.stop());

async function employing(
  dates: MemberChanges,
  fields?: Parameters<typeof leaveOffice>[1],
) {
  const office = await leaveOffice(server, fields);
  const {admin, employee, leave_type_id} = office;
  const whose = {membership_id: employee.id, leave_type_id};
  const change = (changes: MemberChanges) =>
    admin.call(memberApi.update, {id: employee.id, ...changes});
  const ledger = (year?: number) =>
    admin.call(leaveBalanceApi.ledger, {...whose, year});
  const balanceOn = async (date: string) => {
    on(date);
    return (await ledger()).balance;
  };
  await change(dates);
  return {
    ...office,
    whose,
    change,
    balanceOn,
    linesIn: async (year: number) =>
      (await ledger(year)).lines.map(({kind, days}) => `${kind} ${days}`),
    /** The grant is announced on its eve, and is in the balance on its day. */
    async earns(days: number, date: string) {
      const eve = await balanceOn(addDays(date, -1));
      assert.deepEqual(eve.next_grant, {date, days});
      on(date);
      const {lines} = await ledger(yearOf(date));
      const grant = lines.find(({kind}) => kind === 'grant');
      assert.deepEqual([grant?.date, grant?.days], [date, days]);
    },
  };
}

test('nothing is earned until a full year has passed, and the date is shown', async () => {
  on('2026-10-01');
  const {balanceOn, employee} = await employing({hire_date: '2026-10-01'});
  const first = {date: '2027-10-01', days: 14};
  const {leave_balances} = await employee.call(homeApi.get);
  assert.deepEqual(
    leave_balances.map(({remaining, next_grant}) => [remaining, next_grant]),
    [[0, first]],
  );
  assert.equal((await balanceOn('2027-09-30')).remaining, 0);
  assert.equal((await balanceOn('2027-10-01')).remaining, 14);
});

test('unpaid leave postpones this and every later date; sick leave does not', async () => {
  const {take, typeId, earns, admin, balanceOn} = await employing({
    hire_date: '2026-10-01',
  });
  const unpaid = {leave_type_id: typeId('Unpaid')};
  const {id} = await take('2027-02-01', '2027-03-02', unpaid);
  await take('2027-04-05', '2027-04-09', {leave_type_id: typeId('Sick')});
  await take('2027-04-12', '2027-04-12', {...unpaid, half_day: true});
  await earns(14, '2027-10-31');
  await earns(14, '2028-10-31');
  await admin.call(leaveApi.cancel, {id, reason: 'Was at work'});
  assert.equal((await balanceOn('2027-10-01')).remaining, 14);
});

test('days that HR enters as not counting postpone the date, once', async () => {
  const {admin, employee, earns} = await employing({hire_date: '2020-09-01'});
  const gap = {
    membership_id: employee.id,
    start: '2027-05-03',
    end: '2027-05-24',
    cause: 'sickness',
    reason: 'Beyond the notice period and six weeks',
  } as const;
  const {id} = await admin.call(leaveRecordApi.addGap, gap);
  await admin.refused(409, leaveRecordApi.addGap, gap);
  await admin.refused(422, leaveRecordApi.addGap, {
    ...gap,
    start: '2019-01-01',
  });
  await admin.refused(422, leaveRecordApi.addGap, {...gap, end: '2072-05-24'});
  await earns(20, '2027-09-23');
  await admin.call(leaveRecordApi.removeGap, {id});
  await earns(20, '2027-09-01');
});

for (const paid of ['by HR', 'at the rehire']) {
  test(`a rehire starts at 0 and keeps earlier service, paid out ${paid}`, async () => {
    on('2026-01-05');
    const {admin, whose, change, earns, balanceOn, linesIn} = await employing({
      hire_date: '2021-03-01',
      leaving_date: '2026-08-31',
    });
    on('2026-09-01');
    await server.runJobs();
    if (paid === 'by HR') {
      await admin.call(leaveBalanceApi.payOut, whose);
      await admin.refused(409, leaveBalanceApi.payOut, whose);
    }
    on('2027-02-01');
    await change({active: true});
    assert.deepEqual(await linesIn(2026), ['grant 14', 'paid_out -14']);
    assert.equal((await balanceOn('2027-03-01')).remaining, 0);
    await earns(20, '2027-08-01');
  });
}

test('undoing a leaving takes its pay-out back', async () => {
  const {admin, whose, change, linesIn} = await employing({});
  await admin.refused(409, leaveBalanceApi.payOut, whose);
  await change({active: false});
  await admin.call(leaveBalanceApi.payOut, whose);
  await change({leaving_date: null});
  assert.deepEqual(await linesIn(2027), ['grant 14']);
});

test('a pay-out is taken back also after its leaving date was corrected', async () => {
  const {admin, whose, change, linesIn} = await employing({});
  await change({leaving_date: '2027-11-30'});
  await admin.call(leaveBalanceApi.payOut, whose);
  await change({leaving_date: '2027-12-15'});
  await change({leaving_date: null});
  assert.deepEqual(await linesIn(2027), ['grant 14']);
});

test('a year that ends on the leaving date is earned, and one day less is not', async () => {
  const {admin, whose, change, linesIn} = await employing({
    hire_date: '2027-01-01',
    leaving_date: '2027-12-30',
  });
  await admin.refused(409, leaveBalanceApi.payOut, whose);
  await change({leaving_date: '2027-12-31'});
  await admin.call(leaveBalanceApi.payOut, whose);
  assert.deepEqual(await linesIn(2028), ['paid_out -14', 'grant 14']);
});

for (const [dates, ...grants] of [
  [{hire_date: '2022-03-15'}, [14, '2027-03-15'], [20, '2028-03-15']],
  [{hire_date: '2012-03-15'}, [20, '2026-03-15'], [26, '2027-03-15']],
  [
    {birth_date: '1977-06-10', hire_date: '2024-04-01'},
    [14, '2027-04-01'],
    [20, '2028-04-01'],
  ],
  [
    {birth_date: '2008-11-20', hire_date: '2026-06-01'},
    [20, '2027-06-01'],
    [14, '2028-06-01'],
  ],
] as const) {
  test(`${JSON.stringify(dates)} earns ${grants.join(' and ')}`, async () => {
    on('2026-01-05');
    const {earns} = await employing({...dates, work_days: [1, 2]});
    for (const [days, date] of grants) {
      await earns(days, date);
    }
  });
}

test('an advance raises the balance now, and the next grant repays what was used', async () => {
  on('2026-11-02');
  const {admin, whose, take, refuse, balanceOn, figures} = await employing({
    hire_date: '2026-10-01',
  });
  const advance = {...whose, reason: 'Wedding', days: 5};
  await refuse(422, '2026-12-07');
  assert.equal(
    (await admin.call(leaveBalanceApi.advance, advance)).remaining,
    5,
  );
  await admin.refused(422, leaveBalanceApi.advance, {...advance, days: 9.5});
  await take('2026-12-07', '2026-12-08');
  assert.deepEqual(await figures(2026), [5, 2, 0, 3]);
  on('2027-02-01');
  await refuse(422, '2027-02-08', '2027-02-11');
  await take('2027-02-08', '2027-02-09');
  assert.deepEqual(await figures(2027), [3, 2, 0, 1]);
  const {remaining, advance: owed} = await balanceOn('2027-10-01');
  assert.deepEqual([remaining, owed], [10, 0]);
  await refuse(422, '2027-11-01', '2027-11-15');
});

test('a cap takes only days above the legal minimum', async () => {
  const {admin, leave_type_id: id, linesIn} = await employing({});
  await admin.call(leaveTypeApi.update, {id, annual_days: 20, carry_cap: 0});
  assert.deepEqual(await linesIn(2028), [
    'carry_over 20',
    'lapsed -6',
    'grant 20',
  ]);
});

test('elsewhere the grant is pro rata, and a new week leaves past years alone', async () => {
  const {change, linesIn, admin} = await employing(
    {hire_date: '2027-11-01'},
    {country: null},
  );
  assert.deepEqual(await linesIn(2027), ['grant 2.5']);
  on('2028-01-10');
  await change({work_days: [1, 2]});
  assert.deepEqual(await linesIn(2028), ['carry_over 2.5', 'grant 6']);
  on('2029-01-10');
  await admin.call(organisationApi.update, {work_days: [1, 2, 3, 4]});
  assert.deepEqual(await linesIn(2029), ['carry_over 8.5', 'grant 7']);
});

test('Home shows another balance only once it has been used', async () => {
  const {employee, take, typeId} = await employing({});
  const shown = async () =>
    (await employee.call(homeApi.get)).leave_balances.map(b => b.remaining);
  assert.deepEqual(await shown(), [14]);
  await take('2027-02-08', '2027-02-09', {leave_type_id: typeId('Treatment')});
  assert.deepEqual(await shown(), [14, 8]);
});
