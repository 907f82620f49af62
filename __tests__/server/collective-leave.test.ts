import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {collectiveLeaveApi} from '../../contract/collective-leave.ts';
import {departmentApi} from '../../contract/departments.ts';
import {leaveCalendarApi} from '../../contract/leave-calendar.ts';
import {leaveApi} from '../../contract/leave.ts';
import {memberApi} from '../../contract/members.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {inboxOf, inEnglish} from '../support/approvals.ts';
import {leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

const shutdown = {start: '2027-08-02', end: '2027-08-13'};

test('a shutdown is previewed, booked around other leave, and undone as a whole', async () => {
  const office = await leaveOffice(server);
  const {admin, manager, employee, colleague, figures, leave_type_id} = office;
  const newcomer = await office.join({hire_date: '2026-10-01'});
  await office.take('2027-08-04', '2027-08-05', {half_day: true});
  const input = {
    ...shutdown,
    leave_type_id,
    membership_ids: [employee.id, colleague.id, newcomer.id],
  };

  const preview = await admin.call(collectiveLeaveApi.book, {
    ...input,
    dry_run: true,
  });
  const lineOf = ({id}: {id: string}) =>
    preview.people
      .filter(each => each.membership_id === id)
      .flatMap(each => [each.days, each.short, each.already_away]);
  assert.deepEqual([employee, colleague, newcomer].map(lineOf), [
    [8.5, 0, true],
    [10, 0, false],
    [10, 10, false],
  ]);
  assert.deepEqual(
    [preview.id, await figures(2027)],
    [null, [14, 1.5, 0, 12.5]],
  );

  const booked = await admin.call(collectiveLeaveApi.book, input);
  assert.deepEqual(booked.people, preview.people);
  await admin.refused(409, collectiveLeaveApi.book, input);
  assert.deepEqual(await figures(2027), [14, 10, 0, 4]);
  assert.deepEqual(await figures(2027, newcomer), [10, 10, 0, 0]);
  const told = await colleague.call(notificationApi.list, {}, inEnglish);
  assert.equal(told.items[0]?.title, 'Collective leave: Annual leave');

  await office.take('2027-08-09', '2027-08-10', {
    leave_type_id: office.typeId('Sick'),
  });
  assert.deepEqual(await figures(2027), [14, 8, 0, 6]);
  await colleague.call(leaveApi.askToCancel, {
    id: told.items[0]?.subject_id ?? '',
    reason: 'Test',
  });
  const undoing = {id: booked.id ?? '', reason: 'The order came in'};
  assert.deepEqual(await admin.call(collectiveLeaveApi.undo, undoing), {
    people: 3,
  });
  await admin.refused(409, collectiveLeaveApi.undo, undoing);
  assert.deepEqual(await figures(2027), [14, 1.5, 0, 12.5]);
  assert.deepEqual(await figures(2027, newcomer), [0, 0, 0, 0]);
  assert.deepEqual(await inboxOf(manager), []);
  assert.ok((await admin.call(collectiveLeaveApi.list)).items[0]?.undone_at);
});

test('it takes a department with those below, within employment, and the calendar filters alike', async () => {
  const {admin, employee, colleague, leave_type_id, take} =
    await leaveOffice(server);
  const plant = await admin.call(departmentApi.create, {name: 'Plant'});
  const line = await admin.call(departmentApi.create, {
    name: 'Line',
    parent_id: plant.id,
  });
  await admin.call(memberApi.update, {
    id: colleague.id,
    department_id: line.id,
    leaving_date: '2027-08-04',
  });
  await take('2027-08-03');
  const {people} = await admin.call(collectiveLeaveApi.book, {
    ...shutdown,
    leave_type_id,
    department_id: plant.id,
  });
  assert.deepEqual(
    people.map(each => [
      each.membership_id,
      each.days,
      each.outside_employment,
    ]),
    [[colleague.id, 3, true]],
  );
  const awayIn = async (filter: object) =>
    (
      await admin.call(leaveCalendarApi.month, {
        week_from: '2027-08-02',
        scope: 'organisation',
        ...filter,
      })
    ).entries.map(entry => entry.membership_id);
  assert.deepEqual(await awayIn({}), [colleague.id, employee.id]);
  assert.deepEqual(await awayIn({department_id: plant.id}), [colleague.id]);
  assert.deepEqual(await awayIn({site: 'Elsewhere'}), []);
});

test('taking back a leaving does not bring back a shutdown that was undone', async () => {
  const {admin, employee, leave_type_id, figures} = await leaveOffice(server);
  const {id} = await admin.call(collectiveLeaveApi.book, {
    ...shutdown,
    leave_type_id,
    everyone: true,
  });
  await admin.call(memberApi.update, {
    id: employee.id,
    leaving_date: '2027-07-30',
  });
  await admin.call(collectiveLeaveApi.undo, {id: id ?? '', reason: 'Test'});
  await admin.call(memberApi.update, {id: employee.id, leaving_date: null});
  assert.deepEqual(await figures(2027), [14, 0, 0, 14]);
});

test('it needs people of this organisation, and a type that suits', async () => {
  const {admin, leave_type_id, typeId} = await leaveOffice(server);
  const stranger = (await server.organisation()).admin;
  for (const wrong of [
    {},
    {membership_ids: []},
    {membership_ids: [stranger.id]},
    {everyone: true, leave_type_id: typeId('Sick')},
    {everyone: true, leave_type_id: typeId('Hourly')},
  ]) {
    await admin.refused(422, collectiveLeaveApi.book, {
      ...shutdown,
      leave_type_id,
      ...wrong,
    });
  }
});
