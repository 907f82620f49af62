import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {approvalApi} from '../../contract/approvals.ts';
import {departmentApi} from '../../contract/departments.ts';
import {homeApi} from '../../contract/home.ts';
import {leaveCalendarApi} from '../../contract/leave-calendar.ts';
import {leaveTypeApi} from '../../contract/leave-types.ts';
import {leaveApi} from '../../contract/leave.ts';
import {memberApi} from '../../contract/members.ts';
import {projectApi} from '../../contract/projects.ts';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {taskApi} from '../../contract/tasks.ts';
import {startTestServer} from '../support/server.ts';
import {assertCountsMatchLists, titlesOf} from '../support/tasks.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

/** A head two levels above an employee who has a task and asks for leave. */
async function factory() {
  const org = await server.organisation();
  const {admin} = org;
  const {manager, employee, colleague: head} = await org.team();
  const plant = await admin.call(departmentApi.create, {
    name: 'Plant',
    head_id: head.id,
  });
  const line = await admin.call(departmentApi.create, {
    name: 'Line',
    parent_id: plant.id,
  });
  await admin.call(memberApi.update, {
    id: employee.id,
    department_id: line.id,
    site: 'Gebze',
  });
  const task = await employee.call(taskApi.create, {title: 'Pump'});
  const [annual] = (await employee.call(leaveTypeApi.list)).items;
  const leave = await employee.call(leaveApi.create, {
    leave_type_id: annual.id,
    start: '2027-02-08',
    end: '2027-02-09',
  });
  return {admin, manager, employee, head, plant, line, task, leave};
}

async function sight({head, task, leave}) {
  const opens = async (endpoint, input) =>
    (await head.attempt(endpoint, input)).status === 200;
  const lists = async (endpoint, input, key = 'items') =>
    (await head.call(endpoint, input))[key].length === 1;
  await assertCountsMatchLists(head);
  return [
    await opens(taskApi.get, {id: task.id}),
    await opens(leaveApi.get, {id: leave.id}),
    await lists(taskApi.list, {scope: 'team'}),
    await lists(leaveApi.list, {}),
    await lists(projectApi.workload, {from: '2027-02-01', to: '2027-02-07'}),
    await lists(
      leaveCalendarApi.month,
      {period: '2027-02', scope: 'team'},
      'entries',
    ),
    (await head.call(homeApi.get, {team: true})).team_tasks !== null,
  ];
}

const endings = {
  'another head is named': ({admin, plant}) =>
    admin.call(departmentApi.update, {id: plant.id, head_id: admin.id}),
  'the department moves': ({admin, line}) =>
    admin.call(departmentApi.update, {id: line.id, parent_id: null}),
  'the person moves': ({admin, employee}) =>
    admin.call(memberApi.update, {id: employee.id, department_id: null}),
};

for (const [ending, end] of Object.entries(endings)) {
  test(`a head has a manager's sight of the departments below, until ${ending}`, async () => {
    const scene = await factory();
    assert.deepEqual(await sight(scene), Array(7).fill(true));
    await end(scene);
    assert.deepEqual(await sight(scene), Array(7).fill(false));
  });
}

test('a head changes tasks, but decides no request whose chain does not name them', async () => {
  const {head, task, leave} = await factory();
  await head.call(taskApi.update, {id: task.id, priority: 1});
  assert.deepEqual((await head.call(approvalApi.pending)).items, []);
  await head.refused(403, approvalApi.decide, {
    id: leave.steps[0].id,
    decision: 'approved',
  });
});

test('a head who works in their own department gains nothing over themselves', async () => {
  const {admin, head, employee, plant} = await factory();
  await admin.call(memberApi.update, {id: head.id, department_id: plant.id});
  const {id} = await employee.call(taskApi.create, {
    title: 'Audit',
    assignee_ids: [head.id],
    needs_approval: true,
  });
  await head.refused(403, taskApi.update, {id, needs_approval: false});
  await head.refused(403, taskApi.update, {id, status: 'cancelled'});

  const types = (await head.call(leaveTypeApi.list)).items;
  const sick = await head.call(leaveApi.create, {
    leave_type_id: types.find(type => type.health).id,
    membership_id: head.id,
    start: '2027-02-01',
    end: '2027-02-01',
  });
  assert.equal(sick.status, 'pending');
  await head.refused(403, approvalApi.decide, {
    id: sick.steps[0].id,
    decision: 'approved',
  });
  await assertCountsMatchLists(head);
});

test('a head who reports someone sick does not approve it for the manager', async () => {
  const {head, employee} = await factory();
  const types = (await head.call(leaveTypeApi.list)).items;
  const sick = await head.call(leaveApi.create, {
    leave_type_id: types.find(type => type.health).id,
    membership_id: employee.id,
    start: '2027-02-01',
    end: '2027-02-01',
  });
  assert.equal(sick.status, 'pending');
});

test('a leaver’s open work stays in the head’s counts, workload and lists', async () => {
  const {admin, head, employee} = await factory();
  await admin.call(memberApi.update, {id: employee.id, active: false});
  await assertCountsMatchLists(head);
  const period = {from: '2027-02-01', to: '2027-02-07'};
  const [row] = (await head.call(projectApi.workload, period)).items;
  assert.equal(row.open, 1);
  assert.deepEqual(await titlesOf(head, {responsible_id: employee.id}), [
    'Pump',
  ]);
  assert.deepEqual(await titlesOf(admin, {responsible_id: employee.id}), []);
});

test('requests and the workload filter by department and site', async () => {
  const {admin, head, plant} = await factory();
  const other = await admin.call(departmentApi.create, {name: 'Office'});
  const period = {from: '2027-02-01', to: '2027-02-07'};
  for (const [filter, count] of [
    [{department_id: plant.id, site: 'Gebze'}, 1],
    [{department_id: other.id}, 0],
    [{site: 'Bursa'}, 0],
  ]) {
    assert.equal((await admin.call(leaveApi.list, filter)).items.length, count);
    assert.equal(
      (await head.call(projectApi.workload, {...period, ...filter})).items
        .length,
      count,
    );
  }
});

test("a project's member sees and comments on its tasks, changes none, and keeps nothing afterwards", async () => {
  const {manager, employee, colleague} = await (
    await server.organisation()
  ).team();
  const project = await manager.call(projectApi.create, {
    name: 'Line',
    member_ids: [colleague.id],
  });
  const {id} = await employee.call(taskApi.create, {
    title: 'Pump',
    project_id: project.id,
  });
  assert.deepEqual(await titlesOf(colleague), ['Pump']);
  assert.equal((await colleague.call(taskApi.get, {id})).comment_only, true);
  assert.equal(
    (await colleague.call(projectApi.get, project)).progress.total,
    1,
  );
  await colleague.call(taskLogApi.addActivity, {task_id: id, body: 'Seen'});
  await colleague.refused(403, taskApi.update, {id, status: 'done'});
  await colleague.refused(403, projectApi.update, {
    id: project.id,
    member_ids: [],
  });

  await manager.call(projectApi.update, {id: project.id, member_ids: []});
  assert.deepEqual(await titlesOf(colleague), []);
  await colleague.refused(404, taskLogApi.log, {task_id: id});
});
