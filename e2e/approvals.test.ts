import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {inboxOf, standIn} from '../__tests__/support/approvals.ts';
import {decide, leaveOffice} from '../__tests__/support/leave.ts';
import {chainApi} from '../contract/approval-chains.ts';
import {addDays, dateIn} from '../contract/dates.ts';
import {leaveApi} from '../contract/leave.ts';
import {overtimeApi} from '../contract/overtime.ts';
import {substitutionApi} from '../contract/substitutions.ts';
import {taskApi} from '../contract/tasks.ts';
import {vehicleApi, vehicleRequestApi} from '../contract/vehicles.ts';
import {assertAccessible, startApp} from './support/index.ts';
import {untilEqual} from './support/tasks.ts';

const app = await startApp();
const today = dateIn(new Date(), 'Europe/Istanbul');
const wide = {width: 1200};

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});
const field = (page: Page, label: string | RegExp) =>
  page.getByLabel(label, {exact: true}).filter({visible: true});
const shows = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).first().waitFor();

async function choose(page: Page, label: RegExp, name: string) {
  await button(page, label).click();
  await page.getByRole('radio', {name}).click();
}

/** Every date is a working day here, so the tests can start from today. */
async function office() {
  const made = await leaveOffice(app.server, {
    country: null,
    work_days: [1, 2, 3, 4, 5, 6, 7],
  });
  const director = await made.join({display_name: 'Test Director'});
  return {
    ...made,
    director,
    twoSteps: () =>
      made.admin.call(chainApi.set, {
        subject_type: 'leave',
        steps: [{kind: 'manager'}, {kind: 'member', member_id: director.id}],
      }),
    reload: ({id}: {id: string}) => made.employee.call(leaveApi.get, {id}),
  };
}

test('acceptance 4: after the first of two approvals, leave stays pending and step 1 shows approved', async () => {
  const {employee, manager, twoSteps, ask, reload} = await office();
  await twoSteps();
  const leave = await ask(today);
  const page = await app.open(manager, '/approvals');
  await button(page, /^Test Employee/).click();
  await shows(page, /13 days/);
  await assertAccessible(page);
  await button(page, 'Approve').click();
  await shows(page, 'Step 1 of 2 approved.');
  await shows(page, 'Step 1: approved');
  assert.equal((await reload(leave)).status, 'pending');

  const own = await app.open(employee, `/leave/${leave.id}`);
  await shows(own, 'Step 1: approved');
  await shows(own, 'Step 2: waiting');
  await shows(own, /^Pending$/);
});

test('acceptance 5: Reject stays disabled until a reason is typed', async () => {
  const {manager, ask, reload} = await office();
  const leave = await ask(today);
  const page = await app.open(manager, `/approvals/${leave.id}`);
  const reject = button(page, 'Reject');
  assert.ok(await reject.isDisabled());
  await field(page, /^Reason/).fill('   ');
  assert.ok(await reject.isDisabled());
  await field(page, /^Reason/).fill('Stocktaking week');
  await reject.click();
  await shows(page, 'Step 1: rejected');
  const {status, steps} = await reload(leave);
  assert.deepEqual(
    [status, steps[0]?.reason],
    ['rejected', 'Stocktaking week'],
  );
});

test('leave passes a two-step chain with a substitute', async () => {
  const {admin, employee, manager, director, colleague, ask} = await office();
  const desk = await app.open(admin, '/admin/approval-chains', wide);
  await button(desk, 'Edit: Leave').click();
  await button(desk, 'Add a step').click();
  await choose(desk, /^Step 2/, 'A named person');
  await choose(desk, /^Person/, 'Test Director');
  await button(desk, 'Save').click();
  await shows(desk, '2. Test Director');

  const away = await app.open(manager, '/approvals/substitutes');
  await button(away, 'Name a substitute').click();
  await choose(away, /^Substitute/, 'Test Colleague');
  await field(away, 'Last day').fill(addDays(today, 7));
  await button(away, 'Save').click();
  await shows(away, 'Deciding for me');

  const leave = await ask(today);
  const own = await app.open(employee, `/leave/${leave.id}`, {
    timeZone: 'Pacific/Pago_Pago',
  });
  for (const approver of [colleague, director]) {
    const page = await app.open(approver, '/approvals');
    await button(page, /^Approve: Test Employee/).click();
    await shows(page, 'No approvals waiting');
  }
  await shows(own, 'Test Colleague decided for Test Manager');
  await shows(own, 'Step 2: approved');
  await shows(own, /^Approved$/);
});

test('a decision is refused offline, and the screen says who was first', async () => {
  const {admin, colleague, join, draft} = await office();
  const second = await join({roles: ['admin']});
  const leave = await colleague.call(leaveApi.create, draft(today));
  const page = await app.open(second, `/approvals/${leave.id}`);
  await shows(page, /13 days/);
  await page.context().setOffline(true);
  await shows(page, 'Approving or rejecting needs a connection.');
  await button(page, 'Approve').click();
  await decide(admin, leave, 'rejected');
  await page.context().setOffline(false);
  await shows(page, 'Test Operator has already rejected this request.');
  assert.equal(await button(page, 'Approve').count(), 0);
});

test('a double tap approves one request, not also the next', async () => {
  const {manager, ask} = await office();
  await ask(today);
  await ask(addDays(today, 1));
  const page = await app.open(manager, '/approvals');
  const ticks = button(page, /^Approve: /);
  await ticks.nth(1).waitFor();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await ticks.first().click();
  await button(page, /^Approve: /)
    .nth(1)
    .waitFor({state: 'detached'});
  await ticks.first().click({force: true});
  await page.clock.resume();
  await ticks.first().click({trial: true});
  assert.equal((await inboxOf(manager)).length, 1);
});

test('several are approved at once, and a refused one is named', async () => {
  const {admin, employee, manager, ask} = await office();
  const van = await admin.call(vehicleApi.create, {
    name: 'Van',
    plate: '00 T 1',
  });
  await ask(today);
  for (const destination of ['Depot', 'Port']) {
    await employee.call(vehicleRequestApi.create, {
      vehicle_id: van.id,
      from_at: `${today}T09:00:00Z`,
      to_at: `${today}T12:00:00Z`,
      destination,
      purpose: 'Test',
    });
  }
  const page = await app.open(manager, '/approvals');
  await button(page, 'Select several').click();
  await button(page, 'Select all').click();
  await assertAccessible(page);
  await button(page, 'Approve').click();
  await shows(page, /Test Employee: Van \(00 T 1\) is already booked/);
  assert.equal((await inboxOf(manager)).length, 1);
});

test('a substitute approves first steps in bulk, and once removed keeps only the history', async () => {
  const {manager, colleague, twoSteps, ask} = await office();
  await twoSteps();
  const {id} = await standIn(manager, colleague, today, addDays(today, 1));
  const leave = await ask(today);
  await ask(addDays(today, 1));
  const page = await app.open(colleague, '/approvals');
  await button(page, 'Select several').click();
  await button(page, 'Select all').click();
  await button(page, 'Approve').click();
  await shows(page, /^2 requests go on to their next step\.$/);

  await manager.call(substitutionApi.remove, {id});
  await page.goto('/approvals/history');
  await shows(page, 'You no longer have access to this request.');
  await page.goto(`/leave/${leave.id}`);
  await shows(page, 'is not one that you can see');
});

test('a manager who finishes an employee’s task approves it, and a mistaken tick can be undone', async () => {
  const {employee, manager} = await office();
  const create = (title: string) =>
    employee.call(taskApi.create, {
      title,
      needs_approval: true,
      assignee_ids: [employee.id],
    });
  const [checked, mistaken] = [await create('Pump'), await create('Valve')];
  const reload = ({id}: {id: string}) => employee.call(taskApi.get, {id});
  const page = await app.open(manager, `/tasks/${checked.id}`);
  await button(page, 'Finish').click();
  await shows(page, 'Marked as finished');
  await untilEqual(async () => (await reload(checked)).status, 'done');
  assert.deepEqual(await inboxOf(employee), []);

  const own = await app.open(employee, `/tasks/${mistaken.id}`);
  await button(own, 'Edit').click();
  await own.getByRole('switch', {name: 'Needs approval'}).click();
  await button(own, 'Save').click();
  await untilEqual(async () => (await reload(mistaken)).needs_approval, false);
});

test('overtime past midnight is recorded, approved and exported', async () => {
  const {admin, employee, manager} = await office();
  const page = await app.open(employee, '/overtime/new', {
    timeZone: 'Pacific/Kiritimati',
  });
  await field(page, 'Date').fill(today);
  await field(page, 'Start').fill('22:00');
  await field(page, 'End').fill('02:00');
  await field(page, 'Reason').fill('Night repair');
  await button(page, 'Send for approval').click();
  await shows(page, /If the work passed midnight/);
  await page.getByRole('switch', {name: 'Ends next day'}).click();
  await button(page, 'Send for approval').click();
  await shows(page, '22:00–02:00 (next day)');
  const [entry] = (await employee.call(overtimeApi.list)).items;
  assert.ok(entry);
  await decide(manager, entry);

  const desk = await app.open(admin, '/admin/month-end', wide);
  if (Number(today.slice(8)) <= 15) {
    await button(desk, 'Next month').click();
  }
  await shows(desk, /^4 h$/);
  const [download] = await Promise.all([
    desk.waitForEvent('download'),
    button(desk, /Overtime \(CSV\)/).click(),
  ]);
  const csv = await readFile(await download.path(), 'utf8');
  assert.ok(csv.includes(`${today},22:00,02:00,240,Night repair`));
});

test('a vehicle is added, requested and given back', async () => {
  const {admin, employee} = await office();
  const desk = await app.open(admin, '/admin/vehicles', wide);
  await button(desk, 'Add a vehicle').click();
  await field(desk, 'Vehicle').fill('Van');
  await field(desk, 'Plate').fill('00 t 1');
  await button(desk, 'Save').click();
  await shows(desk, '00 T 1');

  const page = await app.open(employee, '/vehicle-requests/new');
  await shows(page, /No bookings from/);
  await field(page, 'Departure').fill(addDays(today, 1));
  await field(page, 'Return').fill(addDays(today, 1));
  await field(page, 'Destination').fill('Depot');
  await field(page, 'Purpose').fill('Spare parts');
  await button(page, 'Send for approval').click();
  await shows(page, 'Step 1: waiting');
  await button(page, 'Withdraw request').click();
  await button(page, 'Withdraw').click();
  await shows(page, /^Cancelled$/);
});
