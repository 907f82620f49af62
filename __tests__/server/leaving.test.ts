import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {chainApi} from '../../contract/approval-chains.ts';
import {approvalApi} from '../../contract/approvals.ts';
import {departmentApi} from '../../contract/departments.ts';
import {leaveBalanceApi} from '../../contract/leave-balances.ts';
import {leaveApi} from '../../contract/leave.ts';
import {leavingApi, workKinds} from '../../contract/leaving.ts';
import {memberApi} from '../../contract/members.ts';
import {monthEndApi} from '../../contract/month-end.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {overtimeApi} from '../../contract/overtime.ts';
import {projectApi} from '../../contract/projects.ts';
import {correctiveActionApi} from '../../contract/quality.ts';
import {
  inventoryApi,
  jobPostingApi,
  serviceRequestApi,
} from '../../contract/services.ts';
import {substitutionApi} from '../../contract/substitutions.ts';
import {taskApi} from '../../contract/tasks.ts';
import {vehicleApi, vehicleRequestApi} from '../../contract/vehicles.ts';
import {approve, inboxOf, inEnglish, standIn} from '../support/approvals.ts';
import {decide, leaveOffice} from '../support/leave.ts';
import {withMail} from '../support/queued-mail.ts';
import {startTestServer} from '../support/server.ts';
import {
  postForm,
  signIn,
  signInAddress,
  testPassword,
} from '../support/sign-in.ts';

const server = await startTestServer();
after(() => server.stop());
beforeEach(() => server.setClock('2027-02-01T09:00:00Z'));

const shift = date => ({date, start: '18:00', end: '20:00', reason: 'Test'});

const trip = (vehicle_id, date) => ({
  vehicle_id,
  from_at: `${date}T06:00:00Z`,
  to_at: `${date}T12:00:00Z`,
  destination: 'Depot',
  purpose: 'Test',
});

const noticesOf = async person =>
  (await person.call(notificationApi.list, {}, inEnglish)).items.map(
    ({title, body}) => `${title} | ${body}`,
  );

const kindsIn = items => items.map(({kind}) => kind);

/** An employee with plans on both sides of Wednesday 10 February. */
async function withPlans() {
  const office = await leaveOffice(server);
  const {admin, employee, manager, colleague} = office;
  const van = await admin.call(vehicleApi.create, {name: 'Van', plate: 'T 1'});
  const plans = {
    across: await office.take('2027-02-09', '2027-02-12'),
    approved: await office.take('2027-04-05', '2027-04-06'),
    pending: await office.ask('2027-04-12'),
    worked: await employee.call(overtimeApi.create, shift('2027-01-28')),
    planned: await employee.call(overtimeApi.create, shift('2027-02-15')),
    booking: await employee.call(
      vehicleRequestApi.create,
      trip(van.id, '2027-02-16'),
    ),
  };
  await approve(manager, plans.booking.steps[0]);
  await standIn(colleague, employee, '2027-02-08', '2027-02-20');
  const status = async (api, {id}) => (await admin.call(api.get, {id})).status;
  return {
    ...office,
    ...plans,
    van,
    setDate: leaving_date =>
      admin.call(memberApi.update, {id: employee.id, leaving_date}),
    state: async () => ({
      across: (await admin.call(leaveApi.get, {id: plans.across.id})).end,
      approved: await status(leaveApi, plans.approved),
      pending: await status(leaveApi, plans.pending),
      worked: await status(overtimeApi, plans.worked),
      planned: await status(overtimeApi, plans.planned),
      booking: await status(vehicleRequestApi, plans.booking),
      covers: (await admin.call(substitutionApi.list)).items.map(s => s.end),
      inbox: (await inboxOf(manager)).length,
      figures: await office.figures(2027),
    }),
  };
}

test('the preview changes nothing, and the leaving then cancels what it showed', async () => {
  const {admin, employee, colleague, van, state} = await withPlans();
  const before = await state();
  const input = {id: employee.id, leaving_date: '2027-02-10'};
  const preview = await admin.call(leavingApi.preview, input);
  assert.deepEqual(kindsIn(preview.items), [
    ...['leave', 'leave', 'leave'],
    ...['overtime', 'bookings', 'substitutions'],
  ]);
  assert.equal(preview.unused_leave[0]?.days, 12);
  assert.deepEqual(await state(), before);

  await admin.call(leavingApi.record, input);
  assert.deepEqual(await state(), {
    across: '2027-02-10',
    approved: 'cancelled',
    pending: 'cancelled',
    worked: 'pending',
    planned: 'cancelled',
    booking: 'cancelled',
    covers: ['2027-02-10'],
    inbox: 1,
    figures: [14, 2, 0, 12],
  });
  const april = await admin.call(monthEndApi.overview, {period: '2027-04'});
  assert.deepEqual([april.leave_days, april.pending], [0, 0]);
  await employee.refused(
    422,
    vehicleRequestApi.create,
    trip(van.id, '2027-02-16'),
  );
  await colleague.call(vehicleRequestApi.create, trip(van.id, '2027-02-16'));
  await colleague.refused(422, substitutionApi.create, {
    substitute_id: employee.id,
    start: '2027-03-01',
    end: '2027-03-02',
  });
});

test('overtime already worked is still decided after the person has left', async () => {
  const {admin, employee, manager, worked} = await withPlans();
  await admin.call(memberApi.update, {id: employee.id, active: false});
  await approve(manager, worked.steps[0]);
  const {status} = await admin.call(overtimeApi.get, {id: worked.id});
  assert.equal(status, 'approved');
});

test('clearing the date restores everything, however often it was moved', async () => {
  const {manager, admin, pending, setDate, state} = await withPlans();
  const before = await state();
  for (const date of ['2027-02-11', '2027-02-09', '2027-04-07', '2027-02-05']) {
    await setDate(date);
  }
  await setDate(null);
  assert.deepEqual(await state(), before);
  await decide(manager, await admin.call(leaveApi.get, {id: pending.id}));
  assert.equal((await state()).pending, 'approved');
});

test('undoing leaves out what no longer fits, and says what that was', async () => {
  const office = await withPlans();
  const {admin, employee, colleague, van, setDate} = office;
  await admin.call(memberApi.update, {id: employee.id, active: false});
  const taken = await colleague.call(
    vehicleRequestApi.create,
    trip(van.id, '2027-02-16'),
  );
  await approve(admin, taken.steps[0]);
  await setDate(null);
  const {cancelled} = await admin.call(leavingApi.preview, {id: employee.id});
  assert.deepEqual(kindsIn(cancelled), ['bookings']);
  const {status} = await admin.call(leaveApi.get, {id: office.approved.id});
  assert.equal(status, 'approved');
});

test('undoing after the unused days were paid out still restores annual leave', async () => {
  const {admin, employee, setDate, state} = await withPlans();
  const before = await state();
  await setDate('2027-02-05');
  await admin.call(leaveBalanceApi.payOut, {membership_id: employee.id});
  await setDate(null);
  assert.deepEqual(await state(), before);
});

test('a rehire restores nothing', async () => {
  const {admin, employee, approved} = await withPlans();
  await admin.call(memberApi.update, {id: employee.id, active: false});
  server.setClock('2027-03-01T09:00:00Z');
  await admin.call(memberApi.update, {id: employee.id, active: true});
  const {status} = await admin.call(leaveApi.get, {id: approved.id});
  assert.equal(status, 'cancelled');
});

/** As the upgrade leaves them: with a leaving date, and nothing cancelled. */
function storeAsLeaver({id}) {
  return server.services.database.transact(({db}) =>
    db
      .updateTable('memberships')
      .set({active: false, leaving_date: '2027-01-20'})
      .where('id', '=', id)
      .execute(),
  );
}

test('a stored leaver’s later leave and booking can be rejected, but not approved', async () => {
  const {admin, employee, manager, ask} = await leaveOffice(server);
  const van = await admin.call(vehicleApi.create, {name: 'Van', plate: 'T 1'});
  const requests = [
    await ask('2027-04-12'),
    await employee.call(vehicleRequestApi.create, trip(van.id, '2027-02-16')),
  ];
  await storeAsLeaver(employee);
  for (const {steps} of requests) {
    const {id} = steps[0];
    await manager.refused(422, approvalApi.decide, {id, decision: 'approved'});
    await manager.call(approvalApi.decide, {
      id,
      decision: 'rejected',
      reason: 'Left',
    });
  }
});

test('the later leave of a stored leaver is listed until HR settles it', async () => {
  const {admin, employee, take} = await leaveOffice(server);
  await take('2027-04-05');
  await storeAsLeaver(employee);
  await server.runJobs();
  const [listed] = (await admin.call(leavingApi.unsettled)).items;
  assert.deepEqual(listed?.left_behind, [{kind: 'leave', count: 1}]);
  await admin.call(leavingApi.record, {
    id: employee.id,
    leaving_date: '2027-01-20',
  });
  assert.deepEqual((await admin.call(leavingApi.unsettled)).items, []);
});

/** A manager with no manager of their own, who holds one of everything. */
async function withWork() {
  const office = await leaveOffice(server);
  const {admin, manager: leaver, colleague} = office;
  const quality = await office.join({roles: ['quality']});
  const assignee_id = leaver.id;
  await admin.call(chainApi.set, {
    subject_type: 'overtime',
    steps: [{kind: 'member', member_id: leaver.id}],
  });
  await quality.call(overtimeApi.create, shift('2027-01-28'));
  await office.ask('2027-04-12');
  await leaver.call(taskApi.create, {title: 'Oil the press'});
  await leaver.call(taskApi.create, {title: 'Finished', status: 'done'});
  await leaver.call(projectApi.create, {name: 'New line'});
  await quality.call(correctiveActionApi.create, {
    finding: 'Loose guard',
    owner_id: leaver.id,
    due: '2027-03-01',
  });
  await quality.call(serviceRequestApi.create, {title: 'Lamp', assignee_id});
  await admin.call(inventoryApi.create, {title: 'Laptop', assignee_id});
  for (const closes_on of [null, '2027-01-31']) {
    await admin.call(jobPostingApi.create, {
      title: 'Welder',
      assignee_id,
      closes_on,
    });
  }
  await admin.call(departmentApi.create, {name: 'Press', head_id: leaver.id});
  return {
    ...office,
    leaver,
    allTo: ({id}) => Object.fromEntries(workKinds.map(kind => [kind, id])),
    heldBy: async ({id}) =>
      kindsIn((await admin.call(leavingApi.preview, {id})).items),
    taker: colleague,
  };
}

const everything = ['approvals', ...workKinds];

test('work is handed over when the date has passed, and its taker is told twice', async () => {
  const {admin, leaver, taker, allTo, heldBy} = await withWork();
  const input = {
    id: leaver.id,
    leaving_date: '2027-02-10',
    takers: allTo(taker),
  };
  await admin.call(leavingApi.record, input);
  await admin.call(leavingApi.record, input);
  assert.deepEqual(await heldBy(leaver), ['inventory', ...everything]);
  const [coming, ...others] = await noticesOf(taker);
  assert.match(
    coming ?? '',
    /^You take over from Test Manager after 10.02.2027/,
  );
  assert.deepEqual(others, []);

  const noticesBefore = await noticesOf(admin);
  server.setClock('2027-02-11T09:00:00Z');
  await server.runJobs();
  assert.deepEqual(await heldBy(leaver), ['inventory']);
  assert.deepEqual(await heldBy(taker), everything);
  assert.equal((await inboxOf(taker)).length, 2);
  assert.deepEqual(await inboxOf(admin), []);
  const {items} = await taker.call(taskApi.list, {scope: 'mine'});
  assert.deepEqual(
    items.map(({title}) => title),
    ['Oil the press'],
  );
  const {roles} = await admin.call(memberApi.get, {id: taker.id});
  assert.deepEqual(roles, ['employee', 'manager']);
  assert.match(
    (await noticesOf(taker)).join(),
    /taken over from Test Manager .*Open tasks: 1/,
  );
  const news = (await noticesOf(admin)).filter(
    each => !noticesBefore.includes(each),
  );
  assert.doesNotMatch(news.join(), /hand over|awaits/);
});

test('work that nobody took is listed for administrators, who hand it over later', async () => {
  const {admin, leaver, taker, allTo} = await withWork();
  await admin.call(memberApi.update, {id: leaver.id, active: false});
  assert.match(
    (await noticesOf(admin)).join(),
    /Test Manager has left, with work to hand over/,
  );
  const listed = async () =>
    (await admin.call(leavingApi.unsettled)).items.flatMap(each =>
      kindsIn(each.left_behind),
    );
  assert.deepEqual(await listed(), ['inventory', ...workKinds]);
  const input = {id: leaver.id, leaving_date: '2027-02-01'};
  await admin.refused(422, leavingApi.record, {
    ...input,
    takers: allTo(leaver),
  });
  await admin.call(leavingApi.record, {...input, takers: allTo(taker)});
  assert.deepEqual(await listed(), ['inventory']);
  assert.equal(
    (await admin.call(memberApi.get, {id: leaver.id})).active,
    false,
  );
});

test('a taker who leaves first takes nothing, and one whose leaver stays is told', async () => {
  const {admin, leaver, taker, allTo, heldBy} = await withWork();
  const input = {
    id: leaver.id,
    leaving_date: '2027-02-10',
    takers: allTo(taker),
  };
  await admin.call(leavingApi.record, input);
  await admin.call(memberApi.update, {id: leaver.id, leaving_date: null});
  assert.match((await noticesOf(taker))[0] ?? '', /will not be taking over/);
  await admin.call(leavingApi.record, input);
  await admin.call(memberApi.update, {id: taker.id, active: false});
  server.setClock('2027-02-11T09:00:00Z');
  await server.runJobs();
  assert.deepEqual(await heldBy(leaver), ['inventory', ...everything]);
});

test('a taker from further down the line moves up into the leaver’s place', async () => {
  const {admin, manager, employee, colleague, join} = await leaveOffice(server);
  await admin.call(memberApi.update, {
    id: manager.id,
    manager_id: colleague.id,
  });
  const junior = await join({manager_id: employee.id});
  await admin.call(leavingApi.record, {
    id: manager.id,
    leaving_date: '2027-02-01',
    at_once: true,
    takers: {reports: junior.id},
  });
  const bossOf = async ({id}) =>
    (await admin.call(memberApi.get, {id})).manager_id;
  assert.deepEqual(
    [await bossOf(junior), await bossOf(employee)],
    [colleague.id, junior.id],
  );
});

test('choosing someone as a manager gives them the role, once', async () => {
  const {admin, join} = await server.organisation();
  const boss = await join();
  const report = await join({manager_id: boss.id});
  const rolesNow = async () =>
    (await admin.call(memberApi.get, {id: boss.id})).roles;
  assert.deepEqual(await rolesNow(), ['employee', 'manager']);
  await admin.call(memberApi.update, {id: boss.id, roles: []});
  await admin.call(memberApi.update, {id: report.id, position: 'Welder'});
  assert.deepEqual(await rolesNow(), ['employee']);
});

test('an account with no active membership is signed out, and stays out until a rehire', async context => {
  const [first, second] = [
    await server.organisation(),
    await server.organisation(),
  ];
  const person = await first.join();
  const {login} = person;
  const inSecond = await second.join({login});
  await first.admin.call(memberApi.update, {id: person.id, active: false});
  await person.refused(403, taskApi.list);
  await inSecond.call(taskApi.list);

  await second.admin.call(memberApi.update, {id: inSecond.id, active: false});
  await inSecond.refused(401, taskApi.list);
  const attempt = await postForm(signInAddress(server.url, 'verifier'), {
    login,
    password: testPassword,
  });
  assert.equal(attempt.status, 403);
  const mailTo = withMail(server, context);
  await postForm(`${server.url}/forgot-password`, {login});
  assert.deepEqual(await mailTo(login), []);

  await first.admin.call(memberApi.update, {id: person.id, active: true});
  await (await signIn(server.url, login)).call(taskApi.list);
});
