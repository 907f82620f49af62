import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import readWorkbook from 'read-excel-file/node';
import {extractText} from 'unpdf';
import {collectiveLeaveApi} from '../../contract/collective-leave.ts';
import {departmentApi} from '../../contract/departments.ts';
import type {Endpoint} from '../../contract/endpoint.ts';
import {leaveBalanceApi} from '../../contract/leave-balances.ts';
import {leaveRecordApi} from '../../contract/leave-records.ts';
import {leaveApi} from '../../contract/leave.ts';
import {memberApi} from '../../contract/members.ts';
import {inEnglish} from '../support/approvals.ts';
import type {Client} from '../support/client.ts';
import {leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
const on = (date: string) => server.setClock(`${date}T09:00:00Z`);
beforeEach(() => on('2027-01-04'));
after(() => server.stop());

async function pagesOf(who: Client, endpoint: Endpoint, input: object) {
  const {body} = await who.attempt(endpoint, input, inEnglish);
  const {text} = await extractText(new Uint8Array(body));
  return text.map(page => page.replace(/\s+/g, ' '));
}

/** Six years of service, with leave last year and this, and road leave beside it. */
async function veteran() {
  const office = await leaveOffice(server);
  const {admin, employee, take, typeId} = office;
  const department = await admin.call(departmentApi.create, {name: 'Döküm'});
  await admin.call(memberApi.update, {
    id: employee.id,
    display_name: 'Çağrı Işık',
    hire_date: '2021-03-01',
    staff_no: '=1+1',
    national_id: '10000000146',
    department_id: department.id,
  });
  await admin.call(leaveRecordApi.addGap, {
    membership_id: employee.id,
    start: '2026-06-01',
    end: '2026-06-10',
    cause: 'military',
    reason: 'Test',
  });
  await admin.call(
    leaveApi.create,
    office.draft('2026-12-14', '2026-12-18', {
      membership_id: employee.id,
      approved: true,
    }),
  );
  const leave = await take('2027-06-14', '2027-06-25', {address: 'Datça'});
  await take('2027-06-28', '2027-06-29', {leave_type_id: typeId('Road')});
  await office.ask('2027-09-06');
  on('2027-07-01');
  return {...office, department, leave};
}

test('the register has a row for each service year and each approved leave', async () => {
  const {admin, department} = await veteran();
  const input = {department_id: department.id};
  const {body} = await admin.attempt(leaveRecordApi.register, {
    ...input,
    format: 'xlsx',
  });
  const [table] = await readWorkbook(body);
  const text = (cell: unknown) =>
    cell instanceof Date ? cell.toISOString().slice(0, 10) : (cell ?? '');
  const person = 'Çağrı Işık,=1+1,10000000146,2021-03-01';
  assert.deepEqual(
    table?.data.slice(1).map(row => row.map(text).join()),
    [
      `${person},2025-03-01,,,,,,,2026-03-01,5,14,2026-12-14,2026-12-18,5,,`,
      `${person},2026-03-01,,10,,,,,2027-03-11,6,20,2027-06-14,2027-06-25,10,2,`,
    ],
  );
  const [page = '', ...more] = await pagesOf(
    admin,
    leaveRecordApi.register,
    input,
  );
  assert.deepEqual(more, []);
  assert.match(page, /Çağrı Işık.*10000000146/);
  assert.match(
    page,
    /01.03.2026 10 11.03.2027 6 20 14.06.2027 25.06.2027 10 2/,
  );
  assert.equal((await pagesOf(admin, leaveRecordApi.register, {})).length, 4);
});

test('the request form shows private facts to its owner and HR only', async () => {
  const {employee, manager, leave} = await veteran();
  const form = async (who: Client) =>
    (await pagesOf(who, leaveApi.form, {id: leave.id})).join();
  const own = await form(employee);
  for (const fact of [
    'Department Döküm',
    'National id 10000000146',
    'Hire date 01.03.2021',
    'Entitlement date 11.03.2027',
    'Road leave 2 days',
    'Address on leave Datça',
    'Back at work 30.06.2027',
  ]) {
    assert.ok(own.includes(fact), fact);
  }
  assert.doesNotMatch(await form(manager), /10000000146|Datça|11\.03\.2027/);
});

test('collective leave before the first year is an advance, and the rest is paid out', async () => {
  const {admin, employee, leave_type_id} = await leaveOffice(server);
  const {id} = employee;
  const balance = async () =>
    (await admin.call(leaveBalanceApi.list, {membership_id: id})).items[0];
  const statement = async () =>
    (await pagesOf(admin, leaveRecordApi.statement, {id})).join();
  await admin.call(memberApi.update, {id, hire_date: '2026-10-01'});
  await admin.call(collectiveLeaveApi.book, {
    leave_type_id,
    start: '2027-08-02',
    end: '2027-08-13',
    membership_ids: [id],
  });
  assert.equal((await balance())?.advance, 10);
  await admin.refused(409, leaveRecordApi.statement, {id});
  await admin.call(memberApi.update, {id, leaving_date: '2027-09-01'});
  assert.match(await statement(), /Used -10 days Taken in advance 10 days/);

  await admin.call(memberApi.update, {id, leaving_date: '2028-06-30'});
  on('2027-10-01');
  assert.equal((await balance())?.remaining, 4);
  on('2028-06-30');
  const sum = /01.10.2027 14 days Used -10 days Unused, to be paid out 4 days/;
  assert.match(await statement(), sum);
  await admin.call(leaveBalanceApi.payOut, {membership_id: id});
  assert.match(await statement(), sum);
  assert.match(await statement(), /Marked as paid out 4 days/);
  assert.equal((await balance())?.remaining, 0);
});
