import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import readWorkbook from 'read-excel-file/node';
import {departmentApi} from '../../contract/departments.ts';
import {memberApi} from '../../contract/members.ts';
import {monthEndApi} from '../../contract/month-end.ts';
import {overtimeApi} from '../../contract/overtime.ts';
import {inEnglish} from '../support/approvals.ts';
import {decide, leaveOffice} from '../support/leave.ts';
import {rowsOf} from '../support/month-end.ts';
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
  const first = totals?.data[0]?.indexOf('Overtime (minutes)') ?? 0;
  assert.deepEqual(
    [row[2], ...row.slice(first, first + 5)],
    [3.5, 210, 3.5, 210, 0, 0],
  );
  assert.deepEqual(
    leave?.data.slice(1).map(cells => cells.slice(3, 8)),
    [
      [new Date('2027-03-08'), new Date('2027-03-12'), 1.5, 1.5, 5],
      [new Date('2027-03-30'), new Date('2027-04-02'), 2, 4, 2],
    ],
  );
  assert.deepEqual(
    overtime?.data.slice(1).map(cells => cells.slice(2, 7)),
    [[new Date('2027-03-31'), '22:30', '02:00', 210, '=1+1']],
  );
});

test('in CSV a reason never becomes a formula', async () => {
  const input = {period, format: 'csv', sheet: 'overtime'};
  const {body} = await admin.attempt(monthEndApi.file, input, inEnglish);
  assert.equal(
    String(body).split('\r\n')[1],
    `0042,Test Employee,2027-03-31,22:30,02:00,210,"'=1+1",210,0,0,,,`,
  );
});

test('only the organisation’s administrators get it', async () => {
  await manager.refused(403, monthEndApi.file, {period});
  await admin.refused(422, monthEndApi.file, {period: '2027-13'});
  const outsider = (await server.organisation()).admin;
  const theirs = await outsider.call(monthEndApi.overview, {period});
  assert.deepEqual(theirs, {leave_days: 0, overtime_minutes: 0, pending: 0});
});

test('the pending requests are listed, earliest first', async () => {
  const {items} = await admin.call(monthEndApi.pending, {period});
  assert.deepEqual(
    items.map(({type, start}) => `${type} ${start}`),
    ['overtime 2027-03-03', 'leave 2027-03-15'],
  );
});

test('people by days shows leave, days off, holidays and overtime, for a department or a site', async () => {
  const plant = await leaveOffice(server);
  const {id} = plant.employee;
  const department = await plant.admin.call(departmentApi.create, {
    name: 'Plant',
  });
  await plant.admin.call(memberApi.update, {
    id,
    department_id: department.id,
    site: 'Gebze',
    national_id: '10000000146',
    leaving_date: '2027-10-30',
  });
  await plant.take('2027-10-01', '2027-10-04', {half_day: true});
  await plant.take('2027-10-28');
  await plant.take('2027-10-05', undefined, {
    leave_type_id: plant.typeId('Hourly'),
    from_time: '09:00',
    to_time: '10:30',
  });
  const shift = {
    date: '2027-10-09',
    start: '09:00',
    end: '11:05',
    reason: 'Test',
  };
  await decide(
    plant.manager,
    await plant.employee.call(overtimeApi.create, shift),
  );

  const scope = {period: '2027-10', department_id: department.id};
  const {Days, Totals, Key, Leave} = await rowsOf(plant.admin, scope);
  assert.equal(Days.length, 1);
  assert.deepEqual(
    [1, 2, 4, 5, 6, 9, 28, 29, 31].map(day => Days[0]?.[day]),
    [
      'AL',
      'OFF',
      '½AL',
      'HL 1:30',
      null,
      'OFF + OT 2:05',
      '½AL + ½HOL',
      'HOL',
      '×',
    ],
  );
  for (const row of [Days[0], Totals[0], Leave[0]]) {
    assert.deepEqual(
      [row?.Department, row?.Site, row?.['National id']],
      ['Plant', 'Gebze', '10000000146'],
    );
  }
  assert.equal(Totals[0]?.['Hourly leave (minutes)'], 90);
  assert.equal(Totals[0]?.['Overtime on days off (minutes)'], 125);
  assert.match(String(Key[0]?.Meaning), /not attendance/);
  const codes = Key.flatMap(row => row.Code ?? []);
  assert.equal(new Set(codes).size, codes.length);
  assert.deepEqual(
    await plant.admin.call(monthEndApi.overview, {...scope, site: 'Elsewhere'}),
    {leave_days: 0, overtime_minutes: 0, pending: 0},
  );
});

test('leave that an upgrade left standing after a leaving date is not listed', async () => {
  const old = await leaveOffice(server);
  await old.take('2027-06-07', '2027-06-11');
  await old.take('2027-06-21');
  await server.services.database.transact(({db}) =>
    db
      .updateTable('memberships')
      .set({active: false, leaving_date: '2027-06-08'})
      .where('id', '=', old.employee.id)
      .execute(),
  );
  const {Leave} = await rowsOf(old.admin, {period: '2027-06'});
  assert.deepEqual(
    Leave.map(row => [row.End, row['Days in this month'], row['Days in all']]),
    [[new Date('2027-06-08'), 2, 2]],
  );
});
