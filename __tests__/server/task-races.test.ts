import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {sql} from 'kysely';
import {approvalApi} from '../../contract/approvals.ts';
import {memberApi} from '../../contract/members.ts';
import {messageApi} from '../../contract/messages.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {taskApi} from '../../contract/tasks.ts';
import {onPostgres} from '../support/database.ts';
import {startTestServer} from '../support/server.ts';
import {assertCountsMatchLists, tasksOf} from '../support/tasks.ts';

// On PostgreSQL these writes run side by side, under locks of their own.

const server = await startTestServer();
after(() => server.stop());

const pick = fc.nat(5);
const moves = fc.sample(fc.tuple(fc.nat(8), pick, pick), {
  seed: 9,
  numRuns: 240,
});

test('a burst of edits, moves, decisions and messages leaves every count true', async () => {
  const org = await server.organisation();
  const {manager, employee, colleague} = await org.team();
  const fields = {title: 'Race', assignee_ids: [employee.id]};
  const ids = [];
  for (let index = 0; index < 6; index++) {
    const task = {...fields, needs_approval: index % 2 === 0};
    ids.push((await manager.call(taskApi.create, task)).id);
  }
  const statuses = ['done', 'todo', 'done', 'in_progress', 'done', 'cancelled'];
  const writes = [
    (a, b) => manager.attempt(taskApi.update, {id: ids[a], parent_id: ids[b]}),
    (a, b) =>
      employee.attempt(taskApi.update, {id: ids[a], status: statuses[b]}),
    a => manager.attempt(taskApi.create, {...fields, parent_id: ids[a]}),
    a =>
      employee.attempt(taskLogApi.addActivity, {task_id: ids[a], minutes: 1}),
    a => manager.attempt(taskApi.update, {id: ids[a], parent_id: null}),
    async () => {
      const [step] = (await manager.call(approvalApi.pending)).items;
      const verdict = {id: step?.id, decision: 'approved'};
      return manager.attempt(approvalApi.decide, verdict);
    },
    a =>
      org.admin.attempt(memberApi.update, {
        id: employee.id,
        manager_id: (a % 2 ? manager : colleague).id,
      }),
    () => manager.attempt(messageApi.send, {threadId: employee.id, body: 'Hi'}),
    a =>
      a % 2
        ? employee.attempt(messageApi.markRead, {id: manager.id})
        : employee.attempt(notificationApi.markRead),
  ];
  const queue = moves.values();
  const lanes = Array.from({length: 8}, async () => {
    for (const [kind, a, b] of queue) {
      const {status, body} = await writes[kind](a, b);
      assert.ok(status < 500, body.message);
    }
  });
  await Promise.all(lanes);
  if (onPostgres) {
    // A deadlock is retried, but only after it has held everyone up for a second.
    const {rows} = await sql`select deadlocks from pg_stat_database
      where datname = current_database()`.execute(server.services.database.db);
    assert.deepEqual(rows, [{deadlocks: 0}]);
  }

  const tasks = await tasksOf(manager);
  const pending = (await manager.call(approvalApi.pending)).items;
  for (const task of tasks) {
    const children = tasks.filter(
      child => child.parent_id === task.id && child.status !== 'cancelled',
    );
    const logged = moves.filter(
      ([kind, a]) => kind === 3 && ids[a] === task.id,
    );
    assert.deepEqual(
      [task.subtask_count, task.subtasks_done, task.total_minutes],
      [
        children.length,
        children.filter(child => child.status === 'done').length,
        logged.length,
      ],
    );
    assert.equal(
      pending.filter(step => step.subject_id === task.id).length,
      Number(task.status === 'awaiting_approval'),
    );
  }
  for (const person of [manager, employee, colleague]) {
    await assertCountsMatchLists(person);
  }
  const {manager_id} = await org.admin.call(memberApi.get, {id: employee.id});
  assert.deepEqual(
    await tasksOf(colleague),
    manager_id === colleague.id ? tasks : [],
  );
  const marks = await employee.call(messageApi.readMarks, {id: manager.id});
  const {count} = await employee.call(messageApi.unread);
  assert.equal(count, marks.last - marks.mine);
});
