import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {addDays} from '../../contract/dates.ts';
import {holidayApi} from '../../contract/holidays.ts';
import {leaveApi} from '../../contract/leave.ts';
import {monthAfter, monthEndApi} from '../../contract/month-end.ts';
import {overtimeApi} from '../../contract/overtime.ts';
import {decide, leaveOffice, type LeaveOffice} from '../support/leave.ts';
import {rowsOf, sumOfColumn} from '../support/month-end.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-08-02T09:00:00Z'});
after(() => server.stop());

const reason = 'Test';
const night = (date: string) => ({
  date,
  start: '22:00',
  end: '01:00',
  ends_next_day: true,
  reason,
});

test('a sent month stays as it was, and each change is a correction in the next file only', async () => {
  const {admin, employee, manager, take} = await leaveOffice(server);
  const leave = await take('2027-02-01');
  await admin.call(monthEndApi.markSent, {period: '2027-02'});
  const asSent = await rowsOf(admin, {period: '2027-02'});
  await admin.call(leaveApi.cancel, {id: leave.id, reason});
  await decide(
    manager,
    await employee.call(overtimeApi.create, night('2027-02-05')),
  );
  assert.deepEqual(await rowsOf(admin, {period: '2027-02'}), asSent);

  const correctionsIn = async (period: string) =>
    (await rowsOf(admin, {period})).Corrections.map(row =>
      Object.values(row).slice(2, 7),
    );
  const expected = [
    [new Date('2027-02-01'), 'Annual leave', -1, -1, 0],
    [new Date('2027-02-05'), 'Overtime on working days', 0, 0, 120],
    [new Date('2027-02-05'), 'Overtime on days off', 0, 0, 60],
  ];
  assert.deepEqual(await correctionsIn('2027-03'), expected);
  assert.deepEqual(await correctionsIn('2027-04'), []);
  await admin.call(monthEndApi.markSent, {period: '2027-03'});
  assert.deepEqual(await correctionsIn('2027-03'), expected);
  assert.deepEqual(await correctionsIn('2027-04'), []);
  const {sent, corrections} = await admin.call(monthEndApi.sending, {
    period: '2027-03',
  });
  assert.deepEqual([sent?.sent_by, corrections], [admin.id, 3]);
});

test('months are marked once and in order, and only the latest is reopened', async () => {
  const {admin, take} = await leaveOffice(server);
  const {markSent, unmarkSent, overview} = monthEndApi;
  await admin.refused(422, markSent, {period: '2027-09'});
  await admin.call(markSent, {period: '2027-05'});
  for (const period of ['2027-04', '2027-05', '2027-07']) {
    await admin.refused(409, markSent, {period});
  }
  const june = {period: '2027-06'};
  await admin.call(markSent, june);
  await take('2027-06-01');
  assert.equal((await admin.call(overview, june)).leave_days, 0);
  await admin.refused(409, unmarkSent, {period: '2027-05'});
  await admin.call(unmarkSent, june);
  assert.equal((await admin.call(overview, june)).leave_days, 1);
});

const event = fc.record({
  kind: fc.constantFrom(
    'leave',
    'leave',
    'work',
    'work',
    'cancel',
    'shorten',
    'holiday',
  ),
  day: fc.nat(44),
  number: fc.nat(9),
});

type Event = typeof event extends fc.Arbitrary<infer Value> ? Value : never;

/** Whatever the rules refuse, such as an overlap, is simply left out. */
async function happen(
  {admin, employee, manager, draft}: LeaveOffice,
  {kind, day, number}: Event,
) {
  const date = addDays('2027-01-20', day);
  if (kind === 'leave' || kind === 'work') {
    const {status, body} = await (kind === 'leave'
      ? employee.attempt(
          leaveApi.create,
          draft(date, addDays(date, number), {half_day: day % 3 === 0}),
        )
      : employee.attempt(overtimeApi.create, night(date)));
    if (status === 200) {
      await decide(manager, body);
    }
  } else if (kind === 'holiday') {
    await admin.attempt(holidayApi.save, {
      date,
      name: reason,
      give_back: true,
      half_day: number > 6,
    });
  } else if (kind === 'cancel' && day % 2 === 0) {
    const {items} = await employee.call(overtimeApi.list);
    await admin.attempt(overtimeApi.cancel, {
      id: items[number % items.length]?.id ?? 'none',
      reason,
    });
  } else {
    const {items} = await employee.call(leaveApi.list);
    const {id = 'none', start} = items[number % items.length] ?? {};
    await (kind === 'cancel'
      ? admin.attempt(leaveApi.cancel, {id, reason})
      : admin.attempt(leaveApi.shorten, {id, end: start, reason}));
  }
}

const overtimeTitles = {
  working_day: 'Overtime on working days',
  day_off: 'Overtime on days off',
  holiday: 'Overtime on holidays',
} as const;

test('the files of any run of months, corrections included, add up to the ledger', async () => {
  const months = fc.array(fc.array(event, {minLength: 2, maxLength: 8}), {
    minLength: 3,
    maxLength: 5,
  });
  let corrections = 0;
  const addsUp = fc.asyncProperty(months, async run => {
    const office = await leaveOffice(server);
    await office.adjust(2027, 60);
    const files: Awaited<ReturnType<typeof rowsOf>>[] = [];
    let period = '2027-01';
    for (const events of run) {
      for (const each of events) {
        await happen(office, each);
      }
      await office.admin.call(monthEndApi.markSent, {period});
      files.push(await rowsOf(office.admin, {period}));
      period = monthAfter(period);
    }
    const totals = files.flatMap(file => file.Totals);
    const changes = files.flatMap(file => file.Corrections);
    corrections += changes.length;
    const paid = (type: string, unit: string) =>
      sumOfColumn(totals, `${type} (${unit})`) +
      sumOfColumn(
        changes.filter(row => row.Type === type),
        `Change in ${unit}`,
      );

    const [, used] = await office.figures(2027);
    assert.equal(paid('Annual leave', 'days'), used);
    const {items} = await office.employee.call(overtimeApi.list, {
      status: 'approved',
    });
    const splits = items.map(entry => entry.minutes_by_day_type);
    for (const [type, title] of Object.entries(overtimeTitles)) {
      assert.equal(paid(title, 'minutes'), sumOfColumn(splits, type));
    }
  });
  await fc.assert(addsUp, {seed: 19, numRuns: 10});
  assert.ok(corrections > 20);
});
