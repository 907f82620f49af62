import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {approvalApi} from '../../contract/approvals.ts';
import {homeApi} from '../../contract/home.ts';
import {leaveBalanceApi} from '../../contract/leave-balances.ts';
import {leaveCalendarApi} from '../../contract/leave-calendar.ts';
import {leaveApi} from '../../contract/leave.ts';
import {memberApi} from '../../contract/members.ts';
import {
  taskApi,
  taskScopes,
  taskStatuses,
  workingStatuses,
} from '../../contract/tasks.ts';
import type {Client} from '../support/client.ts';
import {decide, leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';
import {tasksOf} from '../support/tasks.ts';

// In Istanbul it is already Tuesday, 2 March.
const server = await startTestServer({now: '2027-03-01T22:00:00Z'});
const today = '2027-03-02';
after(() => server.stop());

async function actionsOf(person: Client) {
  const {quick_actions} = await person.call(homeApi.get);
  return quick_actions.map(action => action.action_key);
}

test('a new employee has no tasks, 14 days and no approvals', async () => {
  const employee = await (await server.organisation()).join();
  const home = await employee.call(homeApi.get);
  assert.deepEqual(home.task_counts, {
    todo: 0,
    in_progress: 0,
    awaiting_approval: 0,
    done: 0,
    cancelled: 0,
  });
  assert.deepEqual(home.next_tasks, []);
  assert.equal(home.pending_approvals, 0);
  assert.equal(home.leave_balances[0]?.remaining, 14);
  assert.equal(home.next_holiday?.date, '2027-03-08');
});

async function assertMatchesLists(person: Client) {
  const home = await person.call(homeApi.get, {team: true});
  for (const scope of taskScopes) {
    const overview = scope === 'mine' ? home : home.team_tasks;
    for (const status of taskStatuses) {
      const listed = await tasksOf(person, {scope, status: [status]});
      assert.equal(overview?.task_counts[status] ?? 0, listed.length);
    }
    const working = await tasksOf(person, {scope, status: workingStatuses});
    assert.deepEqual(overview?.next_tasks ?? [], working.slice(0, 5));
  }
  const {items: pending} = await person.call(approvalApi.pending, {});
  assert.equal(home.pending_approvals, pending.length);
  assert.deepEqual(home.oldest_approvals, pending.slice(0, 3));
  assert.deepEqual(
    home.leave_balances,
    (await person.call(leaveBalanceApi.list, {limit: 1})).items,
  );
  const {entries} = await person.call(leaveCalendarApi.month, {
    period: '2027-03',
  });
  assert.deepEqual(
    home.away_today,
    entries
      .filter(each => each.start <= today && today <= each.end)
      .filter(
        each => !each.request?.pending && each.membership_id !== person.id,
      )
      .map(({membership_id, start, end, half, from_noon}) => ({
        membership_id,
        start,
        end,
        half,
        from_noon,
      })),
  );
  return home;
}

test('each figure equals the list that it opens, for every role', async () => {
  const office = await leaveOffice(server);
  const {admin, manager, employee, colleague} = office;
  const quality = await office.join({
    roles: ['quality'],
    manager_id: manager.id,
  });
  const people = [admin, manager, employee, quality, colleague];
  for (let index = 0; index < 60; index++) {
    const [creator, assignee] = [people[index % 5], people[index % 4]];
    assert.ok(creator && assignee);
    const {id} = await creator.call(taskApi.create, {
      title: `Task ${index}`,
      assignee_ids:
        index % 11 === 0
          ? []
          : [assignee.id, ...(index % 7 ? [] : [employee.id])],
      due_at: index % 6 ? `2027-03-${10 + ((index * 7) % 19)}T09:00:00Z` : null,
      needs_approval: index % 2 === 0 && index % 9 !== 2,
    });
    const status = (['done', 'in_progress', 'cancelled', 'done'] as const)[
      index % 9
    ];
    if (status) {
      const doer = status === 'done' && index % 11 ? assignee : creator;
      await doer.call(taskApi.update, {id, status});
    }
  }
  const taken = await office.take(today, '2027-03-03');
  for (const date of ['2027-04-05', '2027-04-06', '2027-04-07']) {
    await office.ask(date);
  }
  await quality.call(leaveApi.create, office.draft(today));
  await decide(
    admin,
    await colleague.call(leaveApi.create, office.draft(today)),
  );

  const [ofAdmin, ofManager, ofEmployee, ofQuality] = await Promise.all(
    people.map(assertMatchesLists),
  );
  assert.ok(ofAdmin && ofManager?.team_tasks && ofEmployee && ofQuality);
  assert.ok(Object.values(ofManager.team_tasks.task_counts).every(Boolean));
  assert.ok(ofManager.pending_approvals > 3);
  assert.deepEqual([ofAdmin.team_tasks, ofAdmin.away_today], [null, []]);
  assert.deepEqual(
    ofQuality.away_today.map(each => each.membership_id),
    [employee.id],
  );
  assert.equal(ofEmployee.next_leave?.id, taken.id);
  assert.equal(ofEmployee.leave_balances[0]?.pending, 3);
  assert.deepEqual(ofQuality.waiting_requests.at(-1)?.asked_ids, [manager.id]);
  assert.equal((await manager.call(homeApi.get)).team_tasks, null);
});

test('quick actions are kept in order, for one person in one organisation', async () => {
  const [org, other] = [
    await server.organisation(),
    await server.organisation(),
  ];
  const person = await org.join();
  const elsewhere = await other.join({login: person.login});
  const defaults = await actionsOf(person);
  await person.call(homeApi.saveQuickActions, {
    action_keys: ['payslips', 'projects', 'payslips'],
  });
  assert.deepEqual(await actionsOf(person), ['payslips', 'projects']);
  assert.deepEqual(await actionsOf(elsewhere), defaults);
  await person.call(homeApi.saveQuickActions, {action_keys: []});
  assert.deepEqual(await actionsOf(person), []);
});

test('quick actions follow the role, also once it is taken away', async () => {
  const org = await server.organisation();
  const person = await org.join({roles: ['manager']});
  await person.refused(403, homeApi.saveQuickActions, {
    action_keys: ['new_announcement'],
  });
  await person.refused(422, homeApi.saveQuickActions, {action_keys: ['fly']});
  await person.call(homeApi.saveQuickActions, {
    action_keys: ['workload', 'payslips'],
  });
  await org.admin.call(memberApi.update, {id: person.id, roles: ['employee']});
  assert.deepEqual(await actionsOf(person), ['payslips']);
});
