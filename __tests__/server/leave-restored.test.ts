import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {holidayApi} from '../../contract/holidays.ts';
import {leaveApi} from '../../contract/leave.ts';
import {memberApi} from '../../contract/members.ts';
import {leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

const reason = 'Test';

/** Ten days of annual leave, from 2 to 13 August. */
async function onHoliday() {
  const office = await leaveOffice(server);
  const {admin, employee, take, typeId, figures} = office;
  return {
    ...office,
    annual: await take('2027-08-02', '2027-08-13'),
    sick: (start: string, end: string) =>
      take(start, end, {leave_type_id: typeId('Sick')}),
    leavesOn: (leaving_date: string | null) =>
      admin.call(memberApi.update, {id: employee.id, leaving_date}),
    used: async () => (await figures(2027))[1],
  };
}

test('restored leave is charged for sickness that was cancelled meanwhile', async () => {
  const {admin, sick, leavesOn, used} = await onHoliday();
  const {id} = await sick('2027-08-03', '2027-08-04');
  await leavesOn('2027-08-05');
  await admin.call(leaveApi.cancel, {id, reason});
  await leavesOn(null);
  assert.equal(await used(), 10);
});

test('restored leave is not charged for sickness that was approved meanwhile', async () => {
  const {sick, leavesOn, used} = await onHoliday();
  await leavesOn('2027-08-05');
  await sick('2027-08-03', '2027-08-04');
  await leavesOn(null);
  assert.equal(await used(), 8);
});

test('restored leave is not charged for a holiday that was added meanwhile', async () => {
  const {admin, leavesOn, used} = await onHoliday();
  await leavesOn('2027-08-05');
  await admin.call(holidayApi.save, {date: '2027-08-11', name: 'Fair'});
  await leavesOn(null);
  assert.equal(await used(), 9);
});

test('leave whose start was moved meanwhile is not restored', async () => {
  const {admin, annual, leavesOn, used} = await onHoliday();
  await leavesOn('2027-08-05');
  const kept = {start: '2027-08-04', end: '2027-08-05'};
  await admin.call(leaveApi.shorten, {id: annual.id, ...kept, reason});
  await leavesOn(null);
  assert.equal(await used(), 2);
});

for (const [start, end, days] of [
  ['2027-08-09', '2027-08-10', 8],
  ['2027-07-30', '2027-08-09', 4],
] as const) {
  for (const date of ['2027-07-29', '2027-08-05']) {
    test(`leave and sickness from ${start} both come back after a leaving on ${date}`, async () => {
      const {employee, sick, leavesOn, used} = await onHoliday();
      await sick(start, end);
      await leavesOn(date);
      await leavesOn(null);
      const {items} = await employee.call(leaveApi.list, {});
      assert.deepEqual(
        items.map(leave => `${leave.status} ${leave.end}`).sort(),
        [`approved ${end}`, 'approved 2027-08-13'],
      );
      assert.equal(await used(), days);
    });
  }
}
