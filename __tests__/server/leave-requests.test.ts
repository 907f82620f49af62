import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {attachmentApi} from '../../contract/attachments.ts';
import {leaveCalendarApi} from '../../contract/leave-calendar.ts';
import {leaveTypeApi} from '../../contract/leave-types.ts';
import {leaveApi} from '../../contract/leave.ts';
import {memberApi} from '../../contract/members.ts';
import {decide, leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

// Fourteen hours ahead of UTC: no calendar date may follow the machine.
process.env.TZ = 'Pacific/Kiritimati';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

describe('counting', async () => {
  const office = await leaveOffice(server);
  const examples = [
    ['2027-03-08', '2027-03-12', {}, 1.5],
    ['2027-04-22', '2027-04-26', {}, 2],
    ['2027-04-23', '2027-04-23', {half_day: true}, 0],
    ['2027-06-14', '2027-06-16', {half_day: true}, 2.5],
    ['2027-06-14', '2027-06-16', {half_day: true, half: 'afternoon'}, 2.5],
    ['2027-06-14', '2027-06-14', {half_day: false, half: 'morning'}, 1],
    ['2027-12-27', '2028-01-04', {}, 7],
    ['2027-10-28', '2027-10-28', {half_day: true}, 0.5],
    ['2027-10-28', '2027-10-28', {half_day: true, half: 'afternoon'}, 0],
    ['2027-10-25', '2027-10-28', {half_day: true}, 3.5],
    ['2027-05-14', '2027-05-21', {}, 3],
    ['2026-05-25', '2026-05-29', {}, 1.5],
    ['2027-06-01', '2027-06-30', {}, 22],
  ] as const;
  for (const [start, end, more, days] of examples) {
    test(`${start} to ${end} ${JSON.stringify(more)} is ${days}`, async () => {
      const draft = office.draft(start, end, more);
      const preview = await office.employee.call(leaveApi.preview, draft);
      assert.equal(preview.days, days);
    });
  }

  test("a person's own week replaces the organisation's", async () => {
    const worker = await office.join({work_days: [1, 2, 3, 4, 5, 6]});
    const draft = office.draft('2027-05-14', '2027-05-22');
    assert.equal((await worker.call(leaveApi.preview, draft)).days, 4.5);
  });

  test('bad dates and overlong requests are refused', async () => {
    const {refuse} = office;
    assert.ok((await refuse(422, '2027-06-02', '2027-06-01')).fields.end);
    assert.ok((await refuse(422, '2027-02-30')).fields.start);
    assert.match(
      (await refuse(422, '1900-01-01', '2199-01-01')).message,
      /366/,
    );
  });

  test('a request with no working time is refused', async () => {
    const holiday = await office.refuse(422, '2027-04-23', '2027-04-23', {
      half_day: true,
    });
    assert.equal(holiday.code, 'no_working_time');
    await office.refuse(422, '2027-02-13', '2027-02-14');
  });
});

test('three days with two left are refused with the figures, and nothing is saved', async () => {
  const {adjust, refuse, employee, figures, draft} = await leaveOffice(server);
  await adjust(2027, -12);
  const {message} = await refuse(422, '2027-06-14', '2027-06-16');
  assert.match(message, /3 days asked, 2 left/);
  const inTurkish = await employee.refused(
    422,
    leaveApi.create,
    draft('2027-06-14', '2027-06-16', {half_day: true}),
    {headers: {'accept-language': 'tr'}},
  );
  assert.match(inTurkish.message, /2,5 gün istendi, 2 gün kaldı/);
  assert.deepEqual((await employee.call(leaveApi.list)).items, []);
  assert.deepEqual(await figures(2027), [2, 0, 0, 2]);
});

test('a morning and an afternoon share a date, and a third request cannot', async () => {
  const {ask, refuse, employee} = await leaveOffice(server);
  const day = '2027-02-10';
  const morning = await ask(day, day, {half_day: true});
  assert.equal(morning.half, 'morning');
  await refuse(409, day, day, {half_day: true, half: 'morning'});
  await ask(day, day, {half_day: true, half: 'afternoon'});
  await refuse(409, day, day, {half_day: true, half: 'afternoon'});
  await refuse(409, '2027-02-08', '2027-02-12');
  await employee.call(leaveApi.cancel, {id: morning.id});
  await refuse(409, '2027-02-09', day);
  assert.equal((await ask('2027-02-09', day, {half_day: true})).days, 1.5);
});

test('days are held while pending, used when approved and freed otherwise', async () => {
  const {ask, figures, manager, employee} = await leaveOffice(server);
  const past = await ask('2027-01-11', '2027-01-12');
  const rejected = await ask('2027-06-01');
  const withdrawn = await ask('2027-06-02');
  assert.deepEqual(await figures(2027), [14, 0, 4, 10]);
  await decide(manager, past);
  await decide(manager, rejected, 'rejected');
  const bodiless = await fetch(
    `${server.url}/api/leave/${withdrawn.id}/cancel`,
    {
      method: 'POST',
      headers: {
        authorization: `Bearer ${employee.tokens?.access_token}`,
        'x-org-id': employee.org_id,
      },
    },
  );
  assert.equal(bodiless.status, 200);
  assert.deepEqual(await figures(2027), [14, 2, 0, 12]);
  const {items} = await employee.call(leaveApi.list);
  assert.deepEqual(
    items.map(({status}) => status),
    ['cancelled', 'rejected', 'approved'],
  );
  await employee.refused(409, leaveApi.cancel, {id: withdrawn.id});
  await employee.refused(409, leaveApi.cancel, {id: rejected.id});
});

test('a type is limited per event or not at all, and leaves the balance alone', async () => {
  const {ask, refuse, typeId, figures, admin} = await leaveOffice(server);
  const marriage = {leave_type_id: typeId('Marriage')};
  const tooLong = await refuse(422, '2027-06-14', '2027-06-17', marriage);
  assert.match(tooLong.message, /4 days asked.* at most 3 days/);
  await ask('2027-06-14', '2027-06-16', marriage);
  await ask('2027-08-01', '2027-11-30', {leave_type_id: typeId('Maternity')});
  await refuse(409, '2027-06-16');
  assert.deepEqual(await figures(2027), [14, 0, 0, 14]);
  const id = marriage.leave_type_id;
  await admin.call(leaveTypeApi.update, {id, active: false});
  await refuse(422, '2027-07-01', '2027-07-01', marriage);
});

test('an approver or administrator cancels approved leave, with a reason', async () => {
  const office = await leaveOffice(server);
  const {employee, manager, colleague, admin} = office;
  const {id} = await office.take('2027-06-14', '2027-06-16');
  await employee.refused(409, leaveApi.cancel, {id, reason: 'Mine'});
  await colleague.refused(404, leaveApi.cancel, {id, reason: 'Theirs'});
  await manager.refused(422, leaveApi.cancel, {id, reason: '  '});
  await manager.call(leaveApi.cancel, {id, reason: 'Recalled'});
  await admin.refused(409, leaveApi.cancel, {id, reason: 'Again'});
  assert.deepEqual(await office.figures(2027), [14, 0, 0, 14]);
  assert.deepEqual(await office.lines(2027), [
    'grant 14',
    'taken -3',
    'refund 3',
  ]);
  const pending = await office.ask('2027-06-14');
  await manager.refused(403, leaveApi.cancel, {id: pending.id, reason: 'No'});
});

test('shortening returns each day to its own year and frees the dates', async () => {
  const office = await leaveOffice(server);
  const {employee, admin} = office;
  const {id} = await office.take('2027-12-27', '2028-01-04');
  const shorter = {id, start: '2027-12-27', end: '2027-12-29', reason: 'Back'};
  await employee.refused(409, leaveApi.shorten, shorter);
  await admin.refused(422, leaveApi.shorten, {...shorter, end: '2028-01-04'});
  await admin.refused(422, leaveApi.shorten, {...shorter, start: '2027-12-24'});
  const reply = await admin.call(leaveApi.shorten, {
    ...shorter,
    half_day: true,
  });
  assert.equal(reply.days, 2.5);
  assert.deepEqual(await office.figures(2027), [14, 2.5, 0, 11.5]);
  assert.deepEqual(await office.figures(2028), [25.5, 0, 0, 25.5]);
  await admin.refused(422, leaveApi.shorten, shorter);
  await office.ask('2027-12-29', '2027-12-29', {half: 'afternoon'});
  const [change] = (await employee.call(leaveApi.get, {id})).changes;
  assert.deepEqual(
    [change?.actor_id, change?.reason, change?.days_before],
    [admin.id, 'Back', 7],
  );
});

test('only an administrator files for someone else, and the chain still decides', async () => {
  const {draft, admin, manager, employee} = await leaveOffice(server);
  const forEmployee = draft('2027-06-14', '2027-06-14', {
    membership_id: employee.id,
  });
  await manager.refused(403, leaveApi.create, forEmployee);
  const filed = await admin.call(leaveApi.create, forEmployee);
  assert.deepEqual(
    [filed.membership_id, filed.filed_by, filed.steps[0]?.approver_id],
    [employee.id, admin.id, manager.id],
  );
});

test('colleagues learn only who is away and until when', async () => {
  const office = await leaveOffice(server);
  const {employee, manager, colleague, admin} = office;
  await admin.call(memberApi.update, {
    id: colleague.id,
    manager_id: manager.id,
  });
  const sick = {leave_type_id: office.typeId('Sick'), note: 'Private'};
  const {id} = await office.take('2027-06-14', '2027-06-16', sick);
  await office.ask('2027-06-21');
  const absence = {
    membership_id: employee.id,
    start: '2027-06-14',
    end: '2027-06-16',
    half: null,
    from_noon: false,
  };
  const june = {period: '2027-06'};
  assert.deepEqual((await colleague.call(leaveCalendarApi.away)).items, [
    absence,
  ]);
  assert.deepEqual(
    (await colleague.call(leaveCalendarApi.month, june)).entries,
    [{...absence, from_time: null, to_time: null, request: null}],
  );
  const {entries} = await manager.call(leaveCalendarApi.month, june);
  assert.deepEqual(
    entries.map(({request}) => request?.pending),
    [false, true],
  );
  await colleague.refused(404, leaveApi.get, {id});
  await colleague.refused(404, leaveApi.form, {id});
  const owned = {membership_id: employee.id};
  for (const filter of [owned, {}]) {
    assert.deepEqual((await colleague.call(leaveApi.list, filter)).items, []);
    for (const viewer of [manager, admin]) {
      assert.equal((await viewer.call(leaveApi.list, filter)).items.length, 2);
    }
  }

  const theirs = await colleague.call(
    leaveApi.create,
    office.draft('2027-06-16', '2027-06-21'),
  );
  const seenBy = async (who: typeof manager) =>
    (await who.call(leaveApi.get, {id: theirs.id})).team_away;
  assert.deepEqual(await seenBy(colleague), [
    {...absence, from_time: null, to_time: null, request: null},
  ]);
  assert.equal((await seenBy(manager)).length, 2);
});

test('someone who has left is no longer shown as away', async () => {
  const {take, admin, employee} = await leaveOffice(server);
  await take('2027-06-14');
  await admin.call(memberApi.update, {id: employee.id, active: false});
  assert.deepEqual((await admin.call(leaveCalendarApi.away)).items, []);
});

test('a document is as visible as its request', async () => {
  const {take, employee, manager, colleague} = await leaveOffice(server);
  const owner = {
    owner_type: 'leave',
    owner_id: (await take('2027-06-14')).id,
  } as const;
  const files = [{name: 'report.txt', content: 'Fictional report'}];
  const {id} = await employee.call(attachmentApi.upload, owner, {files});
  await manager.call(attachmentApi.file, {id});
  await manager.refused(403, attachmentApi.upload, owner, {files});
  await colleague.refused(404, attachmentApi.file, {id});
});

test("another organisation's ids are refused", async () => {
  const [ours, theirs] = [await leaveOffice(server), await leaveOffice(server)];
  const {id} = await theirs.take('2027-06-14', '2027-06-15');
  const change = {id, start: '2027-06-14', end: '2027-06-14', reason: 'Test'};
  for (const endpoint of [leaveApi.get, leaveApi.cancel, leaveApi.shorten]) {
    await ours.admin.refused(404, endpoint, change);
  }
  await ours.admin.refused(404, leaveTypeApi.update, {
    id: theirs.leave_type_id,
  });
  await ours.admin.refused(422, leaveApi.create, theirs.draft('2027-06-14'));
  await ours.admin.refused(
    422,
    leaveApi.preview,
    ours.draft('2027-06-14', '2027-06-14', {membership_id: theirs.employee.id}),
  );
  assert.deepEqual((await ours.admin.call(leaveCalendarApi.away)).items, []);
});
