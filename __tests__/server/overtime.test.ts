import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addDays} from '../../contract/dates.ts';
import {monthEndApi} from '../../contract/month-end.ts';
import {overtimeApi} from '../../contract/overtime.ts';
import {approvalOffice, approve, inEnglish} from '../support/approvals.ts';
import {startTestServer} from '../support/server.ts';

// Its clocks change on 14 March 2027, which must not change any duration.
process.env.TZ = 'America/Los_Angeles';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());
const org = await server.organisation();

function shift(start: string, end: string, more = {}) {
  return {date: '2027-03-13', start, end, reason: 'Test', ...more};
}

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
  assert.deepEqual((await record('2028-01-01', '09:00')).warnings, []);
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
