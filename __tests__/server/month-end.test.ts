import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import readWorkbook from 'read-excel-file/node';
import {memberApi} from '../../contract/members.ts';
import {monthEndApi} from '../../contract/month-end.ts';
import {overtimeApi} from '../../contract/overtime.ts';
import {inEnglish} from '../support/approvals.ts';
import {decide, leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

process.env.TZ = 'Pacific/Pago_Pago';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

const office = await leaveOffice(server);
const {admin, employee, manager} = office;
const period = '2027-03';

const work = (date: string, reason: string) =>
  employee.call(overtimeApi.create, {
    date,
    start: '22:30',
    end: '02:00',
    ends_next_day: true,
    reason,
  });

await office.take('2027-03-08', '2027-03-12');
await office.take('2027-03-30', '2027-04-02');
await office.ask('2027-03-15');
await decide(manager, await work('2027-03-31', '=1+1'));
await decide(manager, await work('2027-02-28', 'February'));
await decide(manager, await work('2027-03-02', 'Refused'), 'rejected');
await work('2027-03-03', 'Undecided');
server.setClock('2027-04-30T09:00:00Z');
await admin.call(memberApi.update, {
  id: employee.id,
  staff_no: '0042',
  active: false,
});

test('a month holds only its own approved days and minutes', async () => {
  assert.deepEqual(await admin.call(monthEndApi.overview, {period}), {
    leave_days: 3.5,
    overtime_minutes: 210,
    pending: 2,
  });
  const april = await admin.call(monthEndApi.overview, {period: '2027-04'});
  assert.deepEqual(april, {leave_days: 2, overtime_minutes: 0, pending: 0});
});

test('the workbook has totals, leave and overtime, also of someone who left', async () => {
  const {body} = await admin.attempt(monthEndApi.file, {period}, inEnglish);
  const [totals, leave, overtime] = await readWorkbook(body);
  const row = totals?.data.find(cells => cells[0] === '0042') ?? [];
  assert.equal(totals?.data[0]?.[2], 'Annual leave (days)');
  assert.deepEqual([row[2], ...row.slice(-2)], [3.5, 210, 3.5]);
  assert.deepEqual(
    leave?.data.slice(1).map(cells => cells.slice(3)),
    [
      [new Date('2027-03-08'), new Date('2027-03-12'), 1.5, 1.5, 5],
      [new Date('2027-03-30'), new Date('2027-04-02'), 2, 4, 2],
    ],
  );
  assert.deepEqual(
    overtime?.data.slice(1).map(cells => cells.slice(2)),
    [[new Date('2027-03-31'), '22:30', '02:00', 210, '=1+1']],
  );
});

test('in CSV a reason never becomes a formula', async () => {
  const input = {period, format: 'csv', sheet: 'overtime'};
  const {body} = await admin.attempt(monthEndApi.file, input, inEnglish);
  assert.equal(
    String(body).split('\r\n')[1],
    `0042,Test Employee,2027-03-31,22:30,02:00,210,"'=1+1"`,
  );
});

test('only the organisation’s administrators get it', async () => {
  await manager.refused(403, monthEndApi.file, {period});
  await admin.refused(422, monthEndApi.file, {period: '2027-13'});
  const outsider = (await server.organisation()).admin;
  const theirs = await outsider.call(monthEndApi.overview, {period});
  assert.deepEqual(theirs, {leave_days: 0, overtime_minutes: 0, pending: 0});
});
