import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {approvalApi} from '../../contract/approvals.ts';
import {leavingApi} from '../../contract/leaving.ts';
import {memberApi} from '../../contract/members.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {peopleImportApi} from '../../contract/people-import.ts';
import {projectApi} from '../../contract/projects.ts';
import {taskFollowerApi} from '../../contract/tasks-followers.ts';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {taskApi, type NewTask} from '../../contract/tasks.ts';
import {newId} from '../../server/platform/db/ids.ts';
import type {Client} from '../support/client.ts';
import {leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';
import {tasksOf} from '../support/tasks.ts';

// 1 February 2027 is a Monday.
const server = await startTestServer({now: '2027-02-01T03:00:00Z'});
after(() => server.stop());

const at = (day: string) => `2027-${day}T15:00:00.000Z`;

async function unread(client: Client) {
  const {items} = await client.call(notificationApi.list, {});
  return items.filter(notice => !notice.read);
}

/** What someone has heard since they last looked, without the author's name. */
async function news(client: Client) {
  const notices = await unread(client);
  await client.call(notificationApi.markRead, {});
  return notices.map(({title}) => title.replace(/^.*?(?= [a-z]) /, ''));
}

async function job(fields: Partial<NewTask> = {}) {
  const org = await leaveOffice(server);
  const {employee, manager} = org;
  const [colleague, stranger] = [await org.join(), await org.join()];
  const project = await manager.call(projectApi.create, {
    name: 'Yard',
    member_ids: [colleague.id],
  });
  const {id} = await manager.call(taskApi.create, {
    title: 'Pump',
    due_at: at('02-10'),
    assignee_ids: [employee.id],
    project_id: project.id,
    ...fields,
  });
  await Promise.all([employee, colleague].map(news));
  const say = (client: Client, body: string, more = {}) =>
    client.call(taskLogApi.addActivity, {task_id: id, body, ...more});
  const change = (client: Client, changes: object) =>
    client.call(taskApi.update, {id, ...changes});
  const follow = (client: Client, following: boolean) =>
    client.call(taskFollowerApi.follow, {task_id: id, following});
  return {...org, id, colleague, stranger, say, change, follow};
}

test('followers hear of comments, dates, finishing, reopening and cancelling, and never of their own', async () => {
  const {id, employee, manager, colleague, say, change} = await job();
  const entry = await say(manager, 'Take the long ladder');
  const [notice] = await unread(employee);
  assert.deepEqual(
    [notice.subject_type, notice.subject_id, notice.entry_id, notice.body],
    ['task', id, entry.id, 'Take the long ladder'],
  );
  assert.deepEqual(await news(employee), ['commented: Pump']);

  await change(employee, {status: 'in_progress', priority: 1});
  await say(employee, '', {minutes: 30});
  assert.deepEqual(await news(manager), []);
  await change(employee, {due_at: at('03-24')});
  assert.equal(
    (await unread(manager))[0].body,
    'Due: 10.02.2027 18:00 → 24.03.2027 18:00',
  );
  assert.deepEqual(await news(manager), ['changed the due date: Pump']);
  for (const [status, deed] of [
    ['done', 'finished'],
    ['todo', 'reopened'],
    ['cancelled', 'cancelled'],
  ]) {
    await change(employee, {status});
    assert.deepEqual(await news(manager), [`${deed}: Pump`]);
  }
  assert.deepEqual([await news(employee), await news(colleague)], [[], []]);
});

test('an unread notice is updated, a mention stands apart, and a repeated send tells nobody twice', async () => {
  const {id, employee, manager, say, change} = await job();
  const mention = {id: newId(), mention_ids: [manager.id]};
  await say(employee, 'Which valve?', mention);
  await say(employee, 'Which valve?', mention);
  await say(employee, 'Found it');
  await change(employee, {status: 'done'});
  const log = await manager.call(taskLogApi.log, {task_id: id});
  assert.deepEqual(
    (await unread(manager)).map(each => [each.body, each.entry_id]),
    [
      ['and 1 earlier change', log.items[0].id],
      ['Which valve?', mention.id],
    ],
  );
  await employee.call(taskLogApi.deleteEntry, {task_id: id, id: mention.id});
  assert.equal((await unread(manager))[1].body, 'The entry was deleted.');
  assert.deepEqual(await news(manager), [
    'finished: Pump',
    'mentioned you: Pump',
  ]);
});

test('only those who see the task can follow it, be mentioned or hear of it', async () => {
  const {id, employee, manager, colleague, stranger, say, change} = await job();
  await stranger.refused(404, taskFollowerApi.follow, {
    task_id: id,
    following: true,
  });
  const entry = await say(employee, 'Help', {
    mention_ids: [colleague.id, stranger.id, employee.id],
  });
  assert.deepEqual(entry.mention_ids, [colleague.id]);
  assert.deepEqual(await news(colleague), ['mentioned you: Pump']);
  const people = await employee.call(taskFollowerApi.people, {task_id: id});
  assert.deepEqual(people.follower_ids, [
    manager.id,
    employee.id,
    colleague.id,
  ]);
  assert.ok(!people.viewer_ids.includes(stranger.id));

  await change(manager, {assignee_ids: [manager.id]});
  assert.deepEqual(await news(colleague), ['changed the assignees: Pump']);
  await change(manager, {project_id: null});
  await say(manager, 'Private now');
  for (const client of [employee, colleague, stranger]) {
    assert.deepEqual(await news(client), []);
  }
});

test('someone who stops hears only mentions, until they are given the task', async () => {
  const {employee, manager, colleague, say, change, follow} = await job();
  await say(colleague, 'I have the part');
  await say(employee, 'Thanks');
  assert.deepEqual(await news(colleague), ['commented: Pump']);
  await follow(colleague, false);
  await say(colleague, 'It is in the van');
  await say(employee, 'Where?', {mention_ids: [colleague.id]});
  await say(employee, 'Got it');
  assert.deepEqual(await news(colleague), ['mentioned you: Pump']);
  await change(manager, {assignee_ids: [employee.id, colleague.id]});
  assert.deepEqual(await news(colleague), ['assigned you a task']);
  await say(employee, 'Welcome');
  assert.deepEqual(await news(colleague), ['commented: Pump']);
});

test('choices carry over to the next occurrence, which can still be taken back', async () => {
  const {employee, manager, colleague, change, follow} = await job({
    repeat: 'weekly',
  });
  await follow(colleague, true);
  await follow(manager, false);
  await change(employee, {status: 'done'});
  const [next] = await tasksOf(employee, {status: ['todo']});
  const people = await employee.call(taskFollowerApi.people, {
    task_id: next.id,
  });
  assert.deepEqual(people.follower_ids, [employee.id, colleague.id]);
  await change(employee, {status: 'todo'});
  assert.equal((await tasksOf(employee)).length, 1);
});

test('whoever takes over a leaver’s series follows it, and gets its subtasks next time', async () => {
  const {id, admin, employee, manager, colleague, say, change, follow} =
    await job({repeat: 'weekly'});
  for (const assignee_ids of [[], [employee.id]]) {
    await employee.call(taskApi.create, {
      title: 'Filter',
      parent_id: id,
      status: 'done',
      assignee_ids,
    });
  }
  await follow(colleague, false);
  await admin.call(leavingApi.record, {
    id: employee.id,
    leaving_date: '2027-01-29',
    takers: {tasks: colleague.id},
  });
  await news(colleague);
  await say(manager, 'Yours now');
  assert.deepEqual(await news(colleague), ['commented: Pump']);
  await change(colleague, {status: 'done'});
  const next = await tasksOf(colleague, {scope: 'mine', status: ['todo']});
  assert.deepEqual(
    next.map(task => task.title),
    ['Pump', 'Filter', 'Filter'],
  );
});

test('a member of the project puts no subtask under a task that is not theirs', async () => {
  const {id, colleague} = await job();
  await colleague.refused(422, taskApi.create, {title: 'Part', parent_id: id});
  const own = await colleague.call(taskApi.create, {title: 'Part'});
  await colleague.refused(422, taskApi.update, {id: own.id, parent_id: id});
});

test('a follower who was entered by mistake can be removed', async () => {
  const {id, admin, employee, manager, say} = await job();
  const mistake = await admin.call(memberApi.create, {
    display_name: 'Mistake',
    login: 'mistake',
  });
  const project_id = (await manager.call(taskApi.get, {id})).project_id;
  await manager.call(projectApi.update, {
    id: project_id,
    member_ids: [mistake.id],
  });
  await say(employee, 'Help', {mention_ids: [mistake.id]});
  const followers = async () =>
    (await employee.call(taskFollowerApi.people, {task_id: id})).follower_ids;
  assert.ok((await followers()).includes(mistake.id));
  await manager.call(projectApi.update, {id: project_id, member_ids: []});
  await admin.call(peopleImportApi.remove, {id: mistake.id});
  await say(employee, 'Never mind');
  assert.deepEqual(await followers(), [manager.id, employee.id]);
});

test('an approval tells each follower once', async () => {
  const {id, employee, manager, colleague, change, follow} = await job({
    needs_approval: true,
  });
  await follow(colleague, true);
  await change(employee, {status: 'done'});
  assert.equal((await news(manager)).length, 1);
  assert.deepEqual(await news(colleague), ['sent for approval: Pump']);
  const {my_step_id} = await manager.call(approvalApi.get, {id});
  await manager.call(approvalApi.decide, {
    id: my_step_id,
    decision: 'approved',
  });
  assert.equal((await news(employee)).length, 1);
  assert.deepEqual(await news(colleague), ['approved: Pump']);
});

test('one notice on each working morning lists what is due, and nobody on leave gets it', async () => {
  const {employee, manager, take} = await job({due_at: at('02-01')});
  for (const due_at of [at('01-20'), at('02-02'), null]) {
    await employee.call(taskApi.create, {
      title: `Own ${due_at}`.slice(0, 14),
      due_at,
    });
  }
  await employee.call(taskApi.create, {
    title: 'Finished',
    due_at: at('01-20'),
    status: 'done',
  });
  await take('2027-02-02');
  async function listsAt(time: string) {
    server.setClock(`2027-02-${time}:00+03:00`);
    await server.runJobs();
    const rows = await server.services.database.db
      .selectFrom('notifications')
      .select(['body', 'created_at'])
      .where('membership_id', 'in', [employee.id, manager.id])
      .where('subject_type', '=', 'tasks_due')
      .execute();
    return rows.map(row => `${row.created_at.slice(8, 16)} ${row.body.en}`);
  }
  const monday = '01T05:00 1 due today, 1 overdue\n• Pump\n• Own 2027-01-20';
  assert.deepEqual(await listsAt('01T07:50'), []);
  assert.deepEqual(await listsAt('01T08:00'), [monday]);
  assert.deepEqual(await listsAt('01T09:00'), [monday]);
  assert.deepEqual(await listsAt('02T08:00'), [monday], 'on leave');
  assert.deepEqual(await listsAt('07T08:00'), [monday], 'Sunday');
  assert.deepEqual(await listsAt('08T08:00'), [
    '08T05:00 3 overdue\n• Own 2027-02-02\n• Pump\n• Own 2027-01-20',
  ]);
});
