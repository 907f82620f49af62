import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {approvalApi} from '../../contract/approvals.ts';
import {holidayApi} from '../../contract/holidays.ts';
import {leaveApi} from '../../contract/leave.ts';
import {memberApi} from '../../contract/members.ts';
import {organisationApi} from '../../contract/organisations.ts';
import type {Client} from '../support/client.ts';
import {leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

process.env.TZ = 'America/Los_Angeles';

const server = await startTestServer();
beforeEach(() => server.setClock('2027-02-01T09:00:00Z'));
after(() => server.stop());

async function holidaysOf(who: Client, year: number) {
  const {items} = await who.call(holidayApi.list, {year});
  return items.map(day => day.date.slice(5) + (day.half_day ? ' half' : ''));
}

async function noticesTo(who: Client, title: RegExp) {
  const rows = await server.services.database.db
    .selectFrom('notifications')
    .select(['title', 'body'])
    .where('membership_id', '=', who.id)
    .orderBy('id')
    .execute();
  return rows.filter(row => title.test(row.title.en));
}

const daysOf = async (who: Client, {id}: {id: string}) =>
  (await who.call(leaveApi.get, {id})).days;

test("Turkey's holidays for 2027, with the half days", async () => {
  const {admin} = await server.organisation();
  assert.equal(
    (await holidaysOf(admin, 2027)).join(', '),
    '01-01, 03-08 half, 03-09, 03-10, 03-11, 04-23, 05-01, 05-15 half, ' +
      '05-16, 05-17, 05-18, 05-19, 07-15, 08-30, 10-28 half, 10-29',
  );
  // The eve of the Feast of Sacrifice falls on a whole holiday.
  assert.ok((await holidaysOf(admin, 2029)).includes('04-23'));
});

test("Turkey's feasts begin on the Diyanet's dates, each after a half-day eve", async () => {
  const {admin} = await server.organisation();
  const found = [];
  for (let year = 2017; year <= 2032; year++) {
    const {items} = await admin.call(holidayApi.list, {year});
    for (const [name, length] of [
      ['Ramazan', 3],
      ['Kurban', 4],
    ] as const) {
      const [eve, ...days] = items.filter(day => day.names.tr.includes(name));
      assert.equal(eve?.half_day, !eve?.names.tr.includes(','));
      assert.equal(days.filter(day => !day.half_day).length, length);
      found.push(days[0]?.date.slice(5));
    }
  }
  assert.equal(
    found.join(' '),
    '06-25 09-01 06-15 08-21 06-04 08-11 05-24 07-31 05-13 07-20 05-02 07-09 ' +
      '04-21 06-28 04-10 06-16 03-30 06-06 03-20 05-27 03-09 05-16 02-26 05-05 ' +
      '02-14 04-24 02-04 04-13 01-24 04-02 01-14 03-22',
  );
});

test('HR is asked each year to check a list that is only a draft', async () => {
  const checked = await server.organisation({country: 'FR'});
  const {admin} = await server.organisation({country: 'CN'});
  assert.ok(!(await holidaysOf(admin, 2027)).includes('03-08 half'));
  for (const date of ['2027-09-29', '2027-10-02', '2027-10-03']) {
    server.setClock(`${date}T09:00:00Z`);
    await server.runJobs();
  }
  assert.deepEqual(
    (await noticesTo(admin, /holidays/)).map(({title}) => title.en),
    ['Check the holidays of 2027', 'Check the holidays of 2028'],
  );
  assert.deepEqual(await noticesTo(checked.admin, /holidays/), []);
});

test("another country's come from the library; an unknown one has none", async () => {
  const germany = await server.organisation({country: 'DE'});
  assert.equal(
    (await holidaysOf(germany.admin, 2027)).join(', '),
    '01-01, 03-26, 03-29, 05-01, 05-06, 05-17, 10-03, 12-25, 12-26',
  );
  const nowhere = await server.organisation({country: 'ZZ'});
  const noCountry = await server.organisation({country: null});
  assert.deepEqual(await holidaysOf(noCountry.admin, 2027), []);
  assert.deepEqual(await nowhere.admin.call(holidayApi.missingYears), {
    years: [2027, 2028],
    is_draft: true,
  });
  await server.runJobs();
  assert.equal((await noticesTo(nowhere.admin, /No holidays.*2027/)).length, 1);
  assert.deepEqual(await noticesTo(noCountry.admin, /No holidays/), []);
});

test('HR is told once, three months before a year that has no holidays', async () => {
  const {admin, employee, draft} = await leaveOffice(server);
  const preview = await employee.call(
    leaveApi.preview,
    draft('2032-12-30', '2033-01-03'),
  );
  assert.deepEqual(preview.years_without_holidays, [2033]);
  for (const [date, told] of [
    ['09-29', 0],
    ['10-02', 1],
    ['10-03', 1],
  ] as const) {
    server.setClock(`2032-${date}T09:00:00Z`);
    await server.runJobs();
    assert.equal((await noticesTo(admin, /No holidays.*2033/)).length, told);
  }
});

test('a changed holiday recounts pending and coming leave, and tells the owner', async () => {
  const office = await leaveOffice(server);
  const {admin, employee, manager} = office;
  const past = await office.take('2027-01-11', '2027-01-12');
  const latePending = await office.ask('2027-01-13', '2027-01-14');
  const coming = await office.take('2027-06-14', '2027-06-16');
  await employee.refused(403, holidayApi.save, {
    date: '2027-06-15',
    name: 'Test',
  });
  for (const date of ['2027-01-12', '2027-01-13']) {
    await admin.call(holidayApi.save, {date, name: 'Snow day'});
  }
  const bridge = {date: '2027-06-15', name: 'Bridge day'};
  const {id} = await admin.call(holidayApi.save, {...bridge, half_day: true});
  assert.equal(await daysOf(employee, coming), 2.5);
  await admin.call(holidayApi.save, {...bridge, replace: true});
  assert.equal(await daysOf(employee, coming), 2);
  assert.equal(await daysOf(employee, past), 2);
  assert.equal(await daysOf(employee, latePending), 1);
  assert.deepEqual(await office.figures(2027), [14, 4, 1, 9]);
  const [waiting] = (await manager.call(approvalApi.pending)).items;
  assert.equal(waiting?.summary.type === 'leave' && waiting.summary.days, 1);

  await (
    await server.organisation()
  ).admin.refused(404, holidayApi.remove, {id});
  await admin.call(holidayApi.remove, {id});
  assert.deepEqual(await office.figures(2027), [14, 5, 1, 8]);
  const told = await noticesTo(employee, /counted again/);
  assert.equal(told.length, 4);
  assert.match(told[3]?.body.en ?? '', /was 2 days and is now 3 days/);
});

test('a changed week recounts only the days still to come, and only its people', async () => {
  const office = await leaveOffice(server);
  const {admin, employee, colleague} = office;
  await admin.call(memberApi.update, {
    id: colleague.id,
    work_days: [1, 2, 3, 4, 5],
  });
  const dates = office.draft('2027-01-28', '2027-02-08');
  const theirs = await colleague.call(leaveApi.create, dates);
  const underWay = await office.take(dates.start, dates.end);
  await admin.call(organisationApi.update, {work_days: [1, 2, 3, 4, 5, 6]});
  assert.equal(await daysOf(employee, underWay), 9);
  assert.equal(await daysOf(colleague, theirs), 8);
  await admin.call(memberApi.update, {id: employee.id, work_days: [1, 2]});
  assert.equal(await daysOf(employee, underWay), 5);
  assert.deepEqual(await office.figures(2027), [14, 5, 0, 9]);
});

test('a recount that outgrows the balance is advanced from the next year', async () => {
  const office = await leaveOffice(server);
  await office.take('2027-06-01', '2027-06-18');
  await office.admin.call(organisationApi.update, {
    work_days: [1, 2, 3, 4, 5, 6],
  });
  assert.deepEqual(await office.figures(2027), [16, 16, 0, 0]);
  assert.deepEqual(await office.figures(2028), [12, 0, 0, 12]);
  await office.refuse(422, '2027-09-06');
});

test('an approver sees the advance that a recount caused, and its owner is told once', async () => {
  const office = await leaveOffice(server);
  await office.take('2027-06-04', '2027-06-14');
  const {id} = await office.ask('2027-07-02', '2027-07-12');
  await office.admin.call(organisationApi.update, {
    work_days: [1, 2, 3, 4, 5, 6],
  });
  const {balances} = await office.manager.call(leaveApi.get, {id});
  assert.deepEqual([balances[0]?.remaining, balances[0]?.advance], [0, 4]);
  const told = await noticesTo(office.employee, /counted again/);
  assert.deepEqual(
    told.map(({body}) => body.en.match(/was 7 days and is now 9/g)?.length),
    [2],
  );
});
