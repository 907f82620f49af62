import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addDays} from '../../contract/dates.ts';
import {departmentApi} from '../../contract/departments.ts';
import {memberApi} from '../../contract/members.ts';
import {monthEndApi} from '../../contract/month-end.ts';
import {overtimeApi, type OvertimeDetail} from '../../contract/overtime.ts';
import {approvalOffice, approve, inEnglish} from '../support/approvals.ts';
import {leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

// Its clocks change on 14 March 2027, which must not change any duration.
process.env.TZ = 'America/Los_Angeles';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());
const org = await server.organisation();

function shift(start: string, end: string, more = {}) {
  return {date: '2027-03-13', start, end, reason: 'Test', ...more};
}

const codesOf = ({warnings}: OvertimeDetail) => warnings.map(({code}) => code);

const overnight = {ends_next_day: true};

test('22:00–02:00 is 240 minutes with ends_next_day, and refused without', async () => {
  const worker = await org.join();
  const night = shift('22:00', '02:00');
  const {message} = await worker.refused(
    422,
    overtimeApi.create,
    night,
    inEnglish,
  );
  assert.match(message, /Ends next day/);
  const entry = await worker.call(overtimeApi.create, {...night, ...overnight});
  assert.deepEqual([entry.date, entry.minutes], ['2027-03-13', 240]);
});

test('an entry lasts from 1 to 720 minutes', async () => {
  const worker = await org.join();
  for (const input of [
    shift('08:00', '08:00'),
    shift('08:00', '20:01'),
    shift('08:00', '09:00', overnight),
    shift('8:00', '09:00'),
    shift('23:00', '24:00'),
    shift('08:00', '09:00', {date: '2027-02-30'}),
    shift('08:00', '09:00', {reason: ' '}),
  ]) {
    await worker.refused(422, overtimeApi.create, input);
  }
  assert.deepEqual((await worker.call(overtimeApi.list)).items, []);
  const longest = await worker.call(
    overtimeApi.create,
    shift('08:00', '20:00'),
  );
  assert.equal(longest.minutes, 720);
});

test('entries may touch but not overlap, also across midnight', async () => {
  const worker = await org.join();
  const night = shift('22:00', '02:00', overnight);
  const {id} = await worker.call(overtimeApi.create, night);
  const nextDay = {date: '2027-03-14'};
  for (const input of [
    night,
    shift('21:00', '22:01'),
    shift('01:59', '03:00', nextDay),
  ]) {
    await worker.refused(409, overtimeApi.create, input);
  }
  await worker.call(overtimeApi.create, shift('21:00', '22:00'));
  await worker.call(overtimeApi.create, shift('02:00', '03:00', nextDay));
  await (await org.join()).call(overtimeApi.create, night);
  await worker.call(overtimeApi.cancel, {id});
  await worker.call(overtimeApi.create, night);
});

test('passing 270 hours in a year warns and does not block', async () => {
  const worker = await org.join();
  const record = (date: string, end: string) =>
    worker.call(overtimeApi.create, shift('08:00', end, {date}), inEnglish);
  for (let day = 0; day < 27; day++) {
    const {warnings} = await record(addDays('2027-01-01', day), '18:00');
    assert.deepEqual(warnings, []);
  }
  const {id, status, warnings} = await record('2027-12-31', '08:30');
  assert.equal(status, 'pending');
  assert.match(warnings[0]?.message ?? '', /270\.5 hours/);
  const nextYear = await record('2028-01-01', '09:00');
  assert.deepEqual(codesOf(nextYear), ['far_ahead']);
  await worker.call(overtimeApi.cancel, {id});
  const total = await worker.call(overtimeApi.total, {year: 2027});
  assert.equal(total.minutes, 270 * 60);
});

test('an approver cancels wrong hours with a reason, and the right ones replace them', async () => {
  const {admin, manager, employee, colleague, noticesOf} =
    await approvalOffice(server);
  const {id, steps} = await employee.call(
    overtimeApi.create,
    shift('08:00', '20:00'),
  );
  const reason = 'Left at noon';
  await manager.refused(403, overtimeApi.cancel, {id, reason});
  await approve(manager, steps[0]);
  await employee.refused(409, overtimeApi.cancel, {id, reason});
  await colleague.refused(404, overtimeApi.cancel, {id, reason});
  await manager.refused(422, overtimeApi.cancel, {id, reason: ' '});
  const {status, cancellation} = await manager.call(overtimeApi.cancel, {
    id,
    reason,
  });
  assert.deepEqual(
    [status, cancellation?.actor_id, cancellation?.reason],
    ['cancelled', manager.id, reason],
  );
  await admin.refused(409, overtimeApi.cancel, {id, reason});
  assert.equal((await noticesOf(employee)).at(-1), 'Overtime cancelled');

  const right = await employee.call(
    overtimeApi.create,
    shift('08:00', '12:00'),
  );
  await approve(manager, right.steps[0]);
  const month = await admin.call(monthEndApi.overview, {period: '2027-03'});
  assert.equal(month.overtime_minutes, 240);
});

test('minutes are split by working day, day off and holiday, also across midnight', async () => {
  const {employee, admin} = await leaveOffice(server);
  const cases = [
    ['2027-02-02', '18:00', '20:30', [150, 0, 0]],
    ['2027-02-05', '22:00', '03:00', [120, 180, 0]],
    ['2027-02-07', '23:00', '00:00', [0, 60, 0]],
    ['2027-04-22', '23:30', '01:00', [30, 0, 60]],
    ['2027-04-23', '22:00', '01:00', [0, 60, 120]],
    // Labour Day is a Saturday, and the eve of Republic Day is a holiday from noon.
    ['2027-05-01', '09:00', '11:00', [0, 0, 120]],
    ['2027-10-28', '12:00', '15:00', [60, 0, 120]],
  ] as const;
  for (const [date, start, end] of cases) {
    await employee.call(
      overtimeApi.create,
      shift(start, end, {date, ends_next_day: end < start}),
    );
  }
  // A new week leaves what was worked as it was.
  await admin.call(memberApi.update, {id: employee.id, work_days: [6, 7]});
  const {items} = await employee.call(overtimeApi.list);
  assert.deepEqual(
    items.map(entry => Object.values(entry.minutes_by_day_type)).reverse(),
    cases.map(each => each[3]),
  );
  const later = await employee.call(
    overtimeApi.create,
    shift('18:00', '19:00', {date: '2027-02-09'}),
  );
  assert.equal(later.minutes_by_day_type.day_off, 60);
});

test('a manager, a head or an administrator enters it for someone, who is told', async () => {
  const {admin, manager, employee, colleague, noticesOf} =
    await approvalOffice(server);
  const theirs = (date: string) =>
    shift('18:00', '20:00', {date, membership_id: employee.id});
  await colleague.refused(403, overtimeApi.create, theirs('2027-02-01'));
  const {id} = await admin.call(departmentApi.create, {
    name: 'Plant',
    head_id: colleague.id,
  });
  await admin.call(memberApi.update, {id: employee.id, department_id: id});
  for (const [day, by] of [manager, colleague, admin].entries()) {
    const entry = await by.call(
      overtimeApi.create,
      theirs(addDays('2027-02-01', day)),
    );
    assert.deepEqual(
      [entry.membership_id, entry.filed_by, entry.status],
      [employee.id, by.id, 'pending'],
    );
  }
  assert.equal(
    (await noticesOf(employee)).at(-1),
    'Overtime was entered for you',
  );
  assert.equal(
    (await manager.call(overtimeApi.total, {year: 2027})).minutes,
    0,
  );
});

test('for several people it is saved for all or for none, and a refusal names whom', async () => {
  const {admin, employee, colleague} = await approvalOffice(server);
  const input = {
    ...shift('18:00', '20:00'),
    membership_ids: [colleague.id, employee.id, colleague.id],
  };
  const own = await employee.call(overtimeApi.create, shift('19:00', '21:00'));
  const {message} = await admin.refused(
    409,
    overtimeApi.createForSeveral,
    input,
    inEnglish,
  );
  assert.match(message, /^Test Employee: This overlaps/);
  assert.deepEqual((await colleague.call(overtimeApi.list)).items, []);
  await employee.call(overtimeApi.cancel, {id: own.id});
  const {items} = await admin.call(overtimeApi.createForSeveral, input);
  assert.deepEqual(
    items.map(entry => entry.membership_id),
    [colleague.id, employee.id],
  );
});

test('owner and approver are warned of leave, a long day, a long night and a far date', async () => {
  const {employee, manager, take, typeId} = await leaveOffice(server);
  await take('2027-02-09');
  await take('2027-02-11', undefined, {
    leave_type_id: typeId('Hourly'),
    from_time: '09:00',
    to_time: '10:00',
  });
  const cases = [
    ['2027-02-08', '22:00', '00:30', ['on_leave']],
    ['2027-02-09', '18:00', '19:00', ['on_leave']],
    ['2027-02-11', '18:00', '19:00', []],
    ['2027-02-11', '09:30', '10:30', ['on_leave']],
    ['2027-02-13', '07:00', '18:00', []],
    ['2027-02-13', '19:00', '19:01', ['daily_limit']],
    ['2027-02-15', '22:00', '05:30', []],
    ['2027-02-17', '20:00', '08:00', ['daily_limit', 'night_limit']],
    ['2027-03-03', '18:00', '19:00', []],
    ['2027-03-04', '18:00', '19:00', ['far_ahead']],
  ] as const;
  for (const [date, start, end, codes] of cases) {
    const entry = await employee.call(
      overtimeApi.create,
      shift(start, end, {date, ends_next_day: end < start}),
    );
    const seen = await manager.call(overtimeApi.get, {id: entry.id});
    assert.deepEqual([codesOf(entry), codesOf(seen)], [codes, codes], date);
  }
});
