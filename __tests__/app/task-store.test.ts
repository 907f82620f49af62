import {maxPageSize} from '../../contract/fields.ts';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {blankTask} from '../../contract/tasks-rules.ts';
import {taskApi} from '../../contract/tasks.ts';
import {eventually} from '../support/eventually.ts';
import {withBackend} from './support/backend';
import {mountHook} from './support/hooks';
import {gate} from './support/phone';

const backend = withBackend();

/** A signed-in phone that keeps its tasks current, as the workspace makes it. */
async function withTasks(titles: string[]) {
  const {app, inA: client, a} = await backend.signedIn();
  const made = await Promise.all(
    titles.map(title => client.call(taskApi.create, {title})),
  );
  require('../../src/locales');
  const store = require('../../src/store/tasks');
  const list = mountHook(app, () => {
    store.useTasksKeptCurrent();
    return store.useStoredTasks();
  });
  await eventually(() => expect(list.now()).toHaveLength(titles.length));
  const shown = id => list.now().find(task => task.id === id);
  const {selectTasksById} = require('../../src/store/tasks/tasks.selectors');
  const stored = id => app.select(selectTasksById).get(id);
  const viewer = {id: client.id, leads: () => false};
  const edit = (task, changes) =>
    app.dispatch(store.editTask(task, changes, viewer));
  return {app, client, orgId: a.id, store, made, list, shown, stored, edit};
}

test('an edit shows before it is sent, changes no other row, and outlasts a refetch', async () => {
  const {app, client, made, shown, edit} = await withTasks(['A', 'B', 'C']);
  const {selectTasksById} = require('../../src/store/tasks/tasks.selectors');
  const [a, b, c] = made;
  backend.standIn.set(/^PATCH/, {error: 503}, Infinity);
  edit(b, {priority: 1});
  const before = app.select(selectTasksById);

  edit(a, {status: 'in_progress'});
  const after = app.select(selectTasksById);
  expect(after.get(a.id)).toMatchObject({
    status: 'in_progress',
    sync: 'pending',
  });
  expect(after.get(b.id)).toBe(before.get(b.id));
  expect(after.get(c.id)).toBe(before.get(c.id));

  await client.call(taskApi.update, {id: a.id, title: 'Renamed'});
  await eventually(() => expect(shown(a.id).title).toBe('Renamed'));
  expect(shown(a.id).status).toBe('in_progress');
});

test('a task untouched for years and finished offline is among the recently finished', async () => {
  const {app, orgId, store, made, edit} = await withTasks(['A']);
  const {tasks} = require('../../src/store/tasks/tasks.tables');
  const updated_from = '2001-01-01T00:00:00.000Z';
  backend.standIn.goOffline();
  app.dispatch(
    tasks.put(orgId, [{...made[0], updated_at: '2000-01-01T00:00:00.000Z'}]),
  );
  const recent = mountHook(app, () =>
    store.useTaskList([{status: ['done'], updated_from}]),
  );
  edit(made[0], {status: 'done'});
  await eventually(() => expect(recent.now().items).toHaveLength(1));
});

test('offline, a parent counts its subtasks as they are added and finished', async () => {
  const {app, store, made, stored, edit} = await withTasks(['A']);
  const parent_id = made[0].id;
  const counts = () => [
    stored(parent_id).subtasks_done,
    stored(parent_id).subtask_count,
  ];
  backend.standIn.goOffline();
  const id = app.dispatch(store.createTask({title: 'B', parent_id}, {id: ''}));
  expect(counts()).toEqual([0, 1]);
  edit(stored(id), {status: 'done'});
  expect(counts()).toEqual([1, 1]);
});

test('a task that an earlier release stored has an empty checklist', async () => {
  const {app, orgId, made, stored} = await withTasks(['A']);
  const {tasks} = require('../../src/store/tasks/tasks.tables');
  const older = {...made[0]};
  delete older.checklist;
  backend.standIn.goOffline();
  app.dispatch(tasks.put(orgId, [older]));
  expect(stored(older.id).checklist).toEqual([]);
});

test('a refused edit is rolled back and marked', async () => {
  const {made, shown, edit} = await withTasks(['A']);
  edit(made[0], {parent_id: made[0].id, title: 'Its own parent'});
  await eventually(() =>
    expect(shown(made[0].id)).toMatchObject({title: 'A', sync: 'failed'}),
  );
});

test('an entry and its minutes count once at every moment, though the reply is late', async () => {
  const {app, client, store, made} = await withTasks(['A']);
  const [task] = made;
  await client.call(taskLogApi.addActivity, {task_id: task.id, minutes: 15});
  const log = mountHook(app, () =>
    store.useTaskLog(store.useTask(task.id).data ?? task),
  );
  await eventually(() => expect(log.now().totalMinutes).toBe(15));
  const reply = gate();
  backend.standIn.set(/^POST .*activities/, reply);
  const asked = log.now().fetchedAt;

  app.dispatch(store.logActivity(task, {minutes: 45}));
  await eventually(() => expect(log.now().totalMinutes).toBe(60));
  const from = log.frames.length - 1;
  const {records} = require('../../src/store/tasks/tasks.tables');
  await eventually(() =>
    expect(app.select(records.select).get(task.id).log.items).toHaveLength(2),
  );
  reply.open();
  await eventually(() => expect(log.now().entries[0].sync).toBeUndefined());

  expect(log.now().fetchedAt).toBeGreaterThan(asked);
  const seen = log.frames
    .slice(from)
    .map(each => `${each.entries.length} ${each.totalMinutes}`);
  expect([...new Set(seen)]).toEqual(['2 60']);
});

test('what changed during a gap is caught up, over more than one page', async () => {
  const titles = Array.from({length: maxPageSize + 2}, (_, n) => `Task ${n}`);
  const {client, made, list, shown} = await withTasks(titles);
  const [first, , last] = [...made]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .filter((_, place) => place < 2 || place === titles.length - 1);
  backend.standIn.goOffline();
  await client.call(taskApi.update, {id: first.id, status: 'done'});
  await client.call(taskApi.update, {id: last.id, status: 'cancelled'});
  backend.standIn.reset();

  // A late word of its creation may fetch one again, as it is now.
  const toDo = () => list.now().filter(task => task.status === 'todo');
  await eventually(() => expect(toDo()).toHaveLength(maxPageSize));
  expect(toDo()).not.toContain(shown(first.id));
  expect(toDo()).not.toContain(shown(last.id));
});

test("others' tasks are dropped past a limit, oldest first, and mine and those on screen never", async () => {
  const {app, orgId, made} = await withTasks(['Mine']);
  const {tasks} = require('../../src/store/tasks/tasks.tables');
  const {
    claim,
    mostSpareTasks,
    prune,
  } = require('../../src/store/tasks/tasks.retention');
  const others = Array.from({length: mostSpareTasks + 3}, (_, n) =>
    blankTask(`other ${n}`, 'someone', new Date(n).toISOString()),
  );
  app.dispatch(tasks.put(orgId, [{...made[0], updated_at: '1900'}, ...others]));
  claim({id: 'other 0'});

  app.dispatch(prune(orgId));
  const held = app.select(tasks.select);
  expect(
    [made[0], ...others].filter(({id}) => !held.get(id)).map(({id}) => id),
  ).toEqual(['other 1', 'other 2']);
});

test('a list that lost rows to the limit is fetched again when it returns', async () => {
  const {app, client, orgId, store} = await withTasks(['Mine']);
  const {tasks} = require('../../src/store/tasks/tasks.tables');
  const {
    mostSpareTasks,
    prune,
  } = require('../../src/store/tasks/tasks.retention');
  const {id} = await client.call(taskApi.create, {title: 'Old'});
  await client.call(taskApi.update, {id, status: 'cancelled'});
  const open = () =>
    mountHook(app, () => store.useTaskList([{status: ['cancelled']}]));
  const first = open();
  await first.now().refresh();
  first.unmount();
  const newer = Array.from({length: mostSpareTasks}, (_, n) =>
    blankTask(`other ${n}`, 'someone', '9999'),
  );
  app.dispatch(tasks.put(orgId, newer));
  app.dispatch(prune(orgId));

  const second = open();
  expect(second.now().loading).toBe(true);
  await eventually(() => expect(second.now().items).toHaveLength(1));
});
