import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {notificationApi} from '../../contract/notifications.ts';
import {vehicleApi, vehicleRequestApi} from '../../contract/vehicles.ts';
import {
  approvalOffice,
  approve,
  inEnglish,
  refusesApproval,
} from '../support/approvals.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

async function garage() {
  const office = await approvalOffice(server);
  const van = await office.admin.call(vehicleApi.create, {
    name: 'Van',
    plate: '00 tst 1',
  });
  const trip = (from: string, to: string, date = '2027-02-10') => ({
    vehicle_id: van.id,
    from_at: `${date}T${from}:00+03:00`,
    to_at: `${date}T${to}:00+03:00`,
    destination: 'Depot',
    purpose: 'Private matter',
  });
  const request = (...when: Parameters<typeof trip>) =>
    office.employee.call(vehicleRequestApi.create, trip(...when));
  async function book(...when: Parameters<typeof trip>) {
    const {id, steps} = await request(...when);
    await approve(office.manager, steps[0]);
    return {id};
  }
  return {...office, van, trip, request, book};
}

test('an overlap with a booking is refused, and a booking may start as another ends', async () => {
  const {colleague, trip, book} = await garage();
  await book('09:00', '12:00');
  for (const clashing of [
    trip('11:59', '13:00'),
    trip('08:00', '09:01'),
    trip('10:00', '11:00'),
    trip('08:00', '13:00'),
  ]) {
    const {message} = await colleague.refused(
      409,
      vehicleRequestApi.create,
      clashing,
      inEnglish,
    );
    assert.equal(
      message,
      'Van (00 TST 1) is already booked for 10.02.2027 09:00 – 12:00.',
    );
  }
  await book('12:00', '13:00');
  await book('08:00', '09:00');
});

test('the overlap is checked again at approval', async () => {
  const {employee, manager, request} = await garage();
  const first = await request('09:00', '12:00');
  const second = await request('11:00', '14:00');
  await approve(manager, first.steps[0]);
  const {code} = await refusesApproval(409, manager, second.steps[0]);
  assert.equal(code, 'vehicle_overlap');

  await employee.call(vehicleRequestApi.cancel, {id: first.id});
  assert.equal((await approve(manager, second.steps[0])).status, 'approved');
});

test('a clashing request that loses its last approver is rejected, not booked', async () => {
  const {admin, director, trip, book, change} = await garage();
  await change(admin, {manager_id: director.id});
  const {id} = await admin.call(
    vehicleRequestApi.create,
    trip('09:00', '12:00'),
  );
  await book('10:00', '11:00');
  await change(director, {active: false});
  const {status, steps} = await admin.call(vehicleRequestApi.get, {id});
  assert.equal(status, 'rejected');
  assert.match(steps[0]?.reason ?? '', /dolu/);
});

test('colleagues learn when a vehicle is taken, and nothing more', async () => {
  const {colleague, van, book, request} = await garage();
  const past = await book('09:00', '12:00', '2027-01-20');
  await book('09:00', '12:00');
  await request('13:00', '14:00');
  const {items} = await colleague.call(vehicleApi.bookings, {id: van.id});
  assert.deepEqual(items, [
    {from_at: '2027-02-10T06:00:00.000Z', to_at: '2027-02-10T09:00:00.000Z'},
  ]);
  await colleague.refused(404, vehicleRequestApi.get, past);
  assert.deepEqual((await colleague.call(vehicleRequestApi.list)).items, []);
});

test('a trip that has begun cannot be withdrawn', async () => {
  const {employee, book} = await garage();
  const begun = await book('09:00', '18:00', '2027-02-01');
  await employee.refused(409, vehicleRequestApi.cancel, begun);
});

test('bad times, foreign vehicles and ones out of service are refused', async () => {
  const {admin, employee, manager, van, trip, request} = await garage();
  const outsider = (await server.organisation()).admin;
  const {create} = vehicleRequestApi;
  await employee.refused(422, create, trip('12:00', '12:00'));
  await employee.refused(422, create, {...trip('09:00', '12:00'), to_at: 'x'});
  await outsider.refused(422, create, trip('09:00', '12:00'));
  await outsider.refused(404, vehicleApi.bookings, {id: van.id});
  await outsider.refused(404, vehicleApi.update, {id: van.id, name: 'Mine'});
  await manager.refused(403, vehicleApi.create, {name: 'Car', plate: '00 A 2'});
  await admin.refused(409, vehicleApi.create, {name: 'Car', plate: '00TST1'});

  const {steps} = await request('09:00', '12:00');
  await admin.call(vehicleApi.update, {id: van.id, active: false});
  await employee.refused(409, create, trip('13:00', '14:00'));
  await refusesApproval(409, manager, steps[0]);
});

test('a leaver’s booking no longer blocks the vehicle', async () => {
  const {employee, colleague, trip, book, change} = await garage();
  await book('09:00', '12:00');
  await change(employee, {active: false});
  await colleague.call(vehicleRequestApi.create, trip('09:00', '12:00'));
});

test('taking a vehicle out of service tells those with a trip ahead, once', async () => {
  const {admin, employee, colleague, van, book, request} = await garage();
  await book('09:00', '10:00');
  await request('11:00', '12:00');
  await admin.call(vehicleApi.update, {id: van.id, active: false});
  await admin.call(vehicleApi.update, {id: van.id, name: 'Old van'});
  const told = async (person: typeof employee) =>
    (await person.call(notificationApi.list, {}, inEnglish)).items.filter(
      ({title}) => /out of service/.test(title),
    );
  const [notice, ...others] = await told(employee);
  assert.match(notice?.body ?? '', /09:00 – 10:00\n.*11:00 – 12:00/);
  assert.deepEqual([others, await told(colleague)], [[], []]);
});
