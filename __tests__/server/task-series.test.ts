import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {taskApi, type NewTask} from '../../contract/tasks.ts';
import {startTestServer} from '../support/server.ts';
import {assertCountsMatchLists, tasksOf} from '../support/tasks.ts';

// 1 February 2027 is a Monday.
const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

const at = (day: string) => `2027-${day}T15:00:00.000Z`;

async function series(fields: Partial<NewTask> = {}) {
  const {employee, manager} = await (await server.organisation()).team();
  const first = await manager.call(taskApi.create, {
    title: 'Round',
    repeat: 'weekly',
    due_at: at('02-01'),
    assignee_ids: [employee.id],
    ...fields,
  });
  const open = async () =>
    (await tasksOf(manager, {status: ['todo', 'in_progress']})).filter(
      task => task.title === 'Round',
    );
  const change = async changes =>
    employee.call(taskApi.update, {id: (await open())[0]?.id, ...changes});
  /** Finishes one occurrence after another, and gives the dates that follow. */
  async function following(count: number) {
    const dates: unknown[] = [];
    while (dates.length < count) {
      await change({status: 'done'});
      dates.push((await open())[0]?.due_at?.slice(5, 10));
    }
    return dates;
  }
  return {employee, manager, first, open, change, following};
}

for (const [name, fields, dates] of [
  ['every third day', {repeat: 'daily', repeat_every: 3}, ['02-04', '02-07']],
  ['every other week', {repeat_every: 2}, ['02-15', '03-01']],
  ['each quarter', {repeat: 'monthly', repeat_every: 3}, ['05-01', '08-01']],
  [
    'on chosen weekdays of every other week',
    {repeat_every: 2, repeat_weekdays: [4, 1]},
    ['02-04', '02-15', '02-18'],
  ],
  ['until its end', {repeat_until: '2027-02-08'}, ['02-08', undefined]],
] as const) {
  test(`a series falls ${name}`, async () => {
    const {following} = await series(fields as Partial<NewTask>);
    assert.deepEqual(await following(dates.length), dates);
  });
}

test('moving one Monday, later or earlier, leaves the other Mondays', async () => {
  const {change, following} = await series();
  await change({due_at: at('02-02')});
  assert.deepEqual(await following(1), ['02-08']);
  await change({due_at: at('02-05')});
  assert.deepEqual(await following(1), ['02-15']);
});

test('moving the series is a choice of its own', async () => {
  const {change, following} = await series();
  await change({due_at: at('02-02'), repeat_from: at('02-02')});
  assert.deepEqual(await following(2), ['02-09', '02-16']);
});

test('cancelling skips one occurrence, and ending the series brings no more', async () => {
  const {change, open, following} = await series();
  await change({status: 'cancelled'});
  assert.equal((await open())[0]?.due_at, at('02-08'));
  await change({repeat: null});
  assert.deepEqual(await following(1), [undefined]);
});

async function seriesWithSubtasks() {
  const made = await series({
    checklist: [{id: 'a', text: 'Oil', done: true}],
  });
  const add = (title: string, parent_id: string, fields = {}) =>
    made.manager.call(taskApi.create, {
      title,
      parent_id,
      assignee_ids: [made.employee.id],
      ...fields,
    });
  const filter = await add('Filter', made.first.id, {
    status: 'done',
    due_at: '2027-01-31T06:00:00Z',
  });
  await add('Order it', filter.id, {status: 'done'});
  const dropped = await add('Dropped', made.first.id, {status: 'cancelled'});
  await add('Under dropped', dropped.id, {status: 'done'});
  return made;
}

test('each occurrence brings its subtasks and an unticked checklist', async () => {
  const {employee, following, open} = await seriesWithSubtasks();
  await following(1);
  const [{id}] = await open();
  const next = await employee.call(taskApi.get, {id});
  assert.deepEqual(next.checklist, [{id: 'a', text: 'Oil', done: false}]);
  assert.deepEqual([next.subtasks_done, next.subtask_count], [0, 1]);
  assert.deepEqual(
    next.subtasks.map(each => [each.title, each.status, each.due_at]),
    [['Filter', 'todo', '2027-02-07T06:00:00.000Z']],
  );
  const below = await tasksOf(employee, {parent_id: next.subtasks[0].id});
  assert.deepEqual(
    below.map(each => each.title),
    ['Order it'],
  );
  assert.equal(next.subtasks[0].subtask_count, 1);
});

test('reopening takes back the next occurrence, and finishing brings it again', async () => {
  const {employee, manager, first, following, open} =
    await seriesWithSubtasks();
  const before = (await tasksOf(manager)).length;
  await following(1);
  await employee.call(taskApi.update, {id: first.id, status: 'in_progress'});
  assert.deepEqual(
    (await open()).map(task => task.id),
    [first.id],
  );
  assert.equal((await tasksOf(manager)).length, before);
  await assertCountsMatchLists(employee);
  await assertCountsMatchLists(manager);
  assert.deepEqual(await following(1), ['02-08']);
});

test('a next occurrence stays once somebody has touched any part of it', async () => {
  const {employee, first, following, open} = await seriesWithSubtasks();
  await following(1);
  const [next] = await open();
  const [filter] = await tasksOf(employee, {parent_id: next.id});
  await employee.call(taskLogApi.addActivity, {task_id: filter.id, minutes: 5});
  await employee.call(taskApi.update, {id: first.id, status: 'todo'});
  await employee.call(taskApi.update, {id: first.id, status: 'done'});
  assert.deepEqual(
    (await open()).map(task => task.id),
    [next.id],
  );
});

test('the parent of a series counts only the occurrences that exist', async () => {
  const {employee, manager, first, change, following} = await series();
  const {id} = await employee.call(taskApi.create, {title: 'Plant'});
  await change({parent_id: id});
  const counts = async () => {
    const parent = await manager.call(taskApi.get, {id});
    return [parent.subtasks_done, parent.subtask_count];
  };
  await following(1);
  assert.deepEqual(await counts(), [1, 2]);
  await employee.call(taskApi.update, {id: first.id, status: 'todo'});
  assert.deepEqual(await counts(), [0, 1]);
});
