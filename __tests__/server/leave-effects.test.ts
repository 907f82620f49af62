import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {approvalApi} from '../../contract/approvals.ts';
import type {InputOf} from '../../contract/endpoint.ts';
import {holidayApi} from '../../contract/holidays.ts';
import {leaveBalanceApi} from '../../contract/leave-balances.ts';
import {leaveEffectApi} from '../../contract/leave-effects.ts';
import {leaveTypeApi} from '../../contract/leave-types.ts';
import {memberApi} from '../../contract/members.ts';
import {organisationApi} from '../../contract/organisations.ts';
import {leaveOffice, type LeaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
beforeEach(() => server.setClock('2027-02-01T09:00:00Z'));
after(() => server.stop());

/** The employee's line of the preview, once saving is seen to give just that. */
async function previewThenSave(
  {admin, employee}: LeaveOffice,
  change: InputOf<typeof leaveEffectApi.preview>,
  save: () => Promise<unknown>,
) {
  const {changes} = await admin.call(leaveEffectApi.preview, change);
  const line = changes.find(each => each.membership_id === employee.id);
  assert.ok(line, 'the preview names the employee');
  const standing = async () => {
    const {items} = await employee.call(leaveBalanceApi.list, {
      year: line.year,
    });
    const {remaining, advance, next_grant} = items[0] ?? assert.fail();
    return {remaining, advance, next_grant};
  };
  assert.deepEqual(await standing(), line.before);
  await save();
  assert.deepEqual(await standing(), line.after);
  return `${line.year}: ${line.before.remaining} to ${line.after.remaining}`;
}

test('new terms show their effect first, and can wait for next year', async () => {
  const office = await leaveOffice(server);
  const {admin, employee, leave_type_id: id} = office;
  await admin.call(memberApi.update, {
    id: employee.id,
    hire_date: '2010-09-01',
  });
  const edit = (fields: object) => {
    const type = {id, ...fields};
    return previewThenSave(office, {type}, () =>
      admin.call(leaveTypeApi.update, type),
    );
  };
  assert.equal(await edit({grant_on: 'new_year'}), '2027: 0 to 26');
  assert.equal(
    await edit({annual_days: 30, from_year: 2028}),
    '2028: 52 to 56',
  );
  assert.equal(await edit({grant_on: 'anniversary'}), '2027: 26 to 0');
  const annual = async () => (await admin.call(leaveTypeApi.list)).items[0];
  assert.equal((await annual())?.annual_days, 14);
  assert.equal((await annual())?.next_terms?.annual_days, 30);
  await admin.refused(422, leaveTypeApi.update, {id, from_year: 2026});
  server.setClock('2028-01-05T09:00:00Z');
  assert.equal((await annual())?.annual_days, 30);
  assert.equal((await annual())?.next_terms, null);
});

test('a work week and a holiday show their effect first', async () => {
  const office = await leaveOffice(server, {country: null});
  const {admin, employee} = office;
  await office.take('2027-06-14', '2027-06-21');
  const work_days = [1, 2, 3, 4, 5, 6];
  assert.equal(
    await previewThenSave(office, {work_days}, () =>
      admin.call(organisationApi.update, {work_days}),
    ),
    '2027: 8 to 7',
  );
  const holiday = {date: '2027-06-15', name: 'Bridge day'};
  let id = '';
  assert.equal(
    await previewThenSave(office, {holiday}, async () => {
      ({id} = await admin.call(holidayApi.save, holiday));
    }),
    '2027: 7 to 8',
  );
  assert.equal(
    await previewThenSave(office, {removed_holiday: holiday}, () =>
      admin.call(holidayApi.remove, {id}),
    ),
    '2027: 8 to 7',
  );
  const own_week = {membership_id: employee.id, work_days: [1, 2, 3]};
  assert.equal(
    await previewThenSave(office, {own_week}, () =>
      admin.call(memberApi.update, {id: employee.id, work_days: [1, 2, 3]}),
    ),
    '2027: 7 to 3',
  );
});

test('a holiday replaces another only when the caller says so', async () => {
  const {admin} = await leaveOffice(server);
  const holiday = {date: '2027-04-23', name: 'Picnic', half_day: true};
  const {replaces} = await admin.call(leaveEffectApi.preview, {holiday});
  assert.equal(replaces?.half_day, false);
  const {code} = await admin.refused(409, holidayApi.save, holiday);
  assert.equal(code, 'holiday_exists');
  const saved = await admin.call(holidayApi.save, {...holiday, replace: true});
  assert.deepEqual([saved.id, saved.half_day], [replaces?.id, true]);
});

test('a holiday on a past day gives the day back when asked, and once', async () => {
  const office = await leaveOffice(server);
  const {admin} = office;
  await office.take('2027-01-11', '2027-01-13');
  await admin.call(holidayApi.save, {date: '2027-01-11', name: 'Snow'});
  const holiday = {date: '2027-01-12', name: 'Snow', give_back: true};
  assert.equal(
    await previewThenSave(office, {holiday}, () =>
      admin.call(holidayApi.save, holiday),
    ),
    '2027: 11 to 12',
  );
  await admin.call(holidayApi.save, {...holiday, replace: true});
  assert.deepEqual(await office.figures(2027), [14, 2, 0, 12]);
});

test('two types cannot share a name, and approvals follow a new name', async () => {
  const {admin, manager, ask, typeId, leave_type_id} =
    await leaveOffice(server);
  const taken = {tr: 'YILLIK  İZİN', en: 'Other'};
  await admin.refused(409, leaveTypeApi.create, {
    names: taken,
    limit: 'unlimited',
  });
  await admin.refused(409, leaveTypeApi.update, {
    id: typeId('Sick'),
    names: taken,
  });
  await ask('2027-06-14');
  const names = {tr: 'Senelik izin', en: 'Holiday'};
  await admin.call(leaveTypeApi.update, {id: leave_type_id, names});
  const {summary} = (await manager.call(approvalApi.pending)).items[0] ?? {};
  assert.deepEqual(summary?.type === 'leave' && summary.leave_type_name, names);
});
