import fc from 'fast-check';
import {compareTasks} from '../../contract/tasks-filters.ts';
import {blankTask} from '../../contract/tasks-rules.ts';
import {openStatuses, taskApi} from '../../contract/tasks.ts';
import {eventually} from '../support/eventually.ts';
import {withBackend} from './support/backend';
import {mountHook} from './support/hooks';
import {launch} from './support/phone';

const backend = withBackend();

function taskModules() {
  require('../../src/locales');
  return {
    ...require('../../src/store/tasks'),
    ...require('../../src/store/tasks/tasks.lists'),
    ...require('../../src/store/tasks/tasks.selectors'),
    ...require('../../src/store/tasks/tasks.tables'),
  };
}

const taskOf = (n: number, owner: string, day = n) => ({
  ...blankTask(`task ${n}`, owner, '2000-01-01T00:00:00.000Z'),
  due_at: new Date(day * 86_400_000).toISOString(),
});

const thousands = (owner: string) =>
  Array.from({length: 3000}, (_, n) => taskOf(n, owner));

test('a kept list is what filtering and sorting afresh would give', async () => {
  const {app, a} = await backend.signedIn();
  const {tasks, taskListOf} = taskModules();
  const isUrgent = task => task.priority === 1;
  const select = taskListOf(isUrgent);
  const model = new Map();
  const change = fc.record({
    n: fc.nat(300),
    day: fc.nat(5),
    priority: fc.integer({min: 0, max: 2}),
  });
  const batch = fc.array(change, {maxLength: 150, size: 'max'});
  fc.assert(
    fc.property(batch, changes => {
      for (const {n, day, priority} of changes) {
        const task = {...taskOf(n, 'someone', day), priority};
        if (priority === 0) {
          model.delete(task.id);
          app.dispatch(tasks.remove(a.id, [task.id]));
        } else {
          model.set(task.id, task);
          app.dispatch(tasks.put(a.id, [task]));
        }
      }
      expect(app.select(select)).toEqual(
        [...model.values()].filter(isUrgent).sort(compareTasks),
      );
      expect(app.select(tasks.select).size).toBe(model.size);
    }),
    {seed: 1, numRuns: 60, endOnFailure: true},
  );
});

test('a change to one task among thousands leaves other lists as they are', async () => {
  const {app, a, inA} = await backend.signedIn();
  const {tasks, taskListOf, editTask} = taskModules();
  const all = thousands(inA.id);
  app.dispatch(tasks.put(a.id, all));
  const selectOpen = taskListOf(task => task.status === 'todo');
  const selectCancelled = taskListOf(task => task.status === 'cancelled');
  const cancelled = app.select(selectCancelled);
  backend.standIn.goOffline();

  app.dispatch(editTask(all[7], {status: 'done'}, {id: inA.id}));
  expect(app.select(selectOpen)).toHaveLength(all.length - 1);
  expect(app.select(selectCancelled)).toBe(cancelled);
});

test("the user's latest changes show in the first frame of a launch, among thousands of rows", async () => {
  const {app, a, inA} = await backend.signedIn();
  const {tasks, editTask} = taskModules();
  const sent = await inA.call(taskApi.create, {title: 'Sent'});
  const all = thousands(inA.id);
  app.dispatch(tasks.put(a.id, all));
  app.dispatch(editTask(sent, {status: 'done'}, {id: inA.id}));
  await eventually(() =>
    expect(app.select(app.outbox.selectUnsent)).toEqual([]),
  );
  backend.standIn.goOffline();
  app.dispatch(editTask(all[7], {status: 'done'}, {id: inA.id}));
  app.kill();

  const again = await launch(app.phone);
  const store = taskModules();
  const shown = again.select(store.selectTasksById);
  expect(shown.get(sent.id).status).toBe('done');
  expect(shown.get(all[7].id)).toMatchObject({status: 'done', sync: 'pending'});

  const list = mountHook(again, () => {
    store.useTasksKeptCurrent();
    return store.useTaskList([{status: ['todo']}]);
  });
  await eventually(() => expect(list.now().items).toHaveLength(all.length - 1));
  const frames = list.frames.map(each =>
    [each.items.length, each.error].join(),
  );
  expect([...new Set(frames)]).toEqual([`${all.length - 1},`]);
});

test('my open tasks download once for the background and the list, and again when asked', async () => {
  const {app, a, inA} = await backend.signedIn();
  const store = taskModules();
  const {id} = await inA.call(taskApi.create, {title: 'Mine'});
  const downloads = () =>
    backend.standIn
      .seen(/^GET \/api\/tasks\?.*status=todo/)
      .filter(({headers}) => headers['x-org-id'] === a.id).length;
  mountHook(app, store.useTasksKeptCurrent);
  await eventually(() => expect(downloads()).toBe(1));
  const list = mountHook(app, api => ({
    ...store.useTaskList([
      {status: openStatuses, scope: 'mine'},
      {status: ['done']},
    ]),
    send: api.useWrite(taskApi.update)[0],
  }));
  await eventually(() =>
    expect(backend.standIn.seen(/status=done/)).toHaveLength(1),
  );
  expect(list.now().items).toHaveLength(1);
  expect(downloads()).toBe(1);

  await list.now().send({id, title: 'Renamed'});
  await eventually(() => expect(list.now().items[0].title).toBe('Renamed'));
  expect(downloads()).toBe(1);

  await list.now().refresh();
  expect(downloads()).toBe(2);
});

test('back in an organisation with thousands of rows, a list is whole in its first frame', async () => {
  const {app, a, b, inA} = await backend.signedIn();
  const store = taskModules();
  const useList = () => store.useTaskList([{status: ['todo']}]);
  const before = mountHook(app, useList);
  await eventually(() => expect(before.now().loading).toBe(false));
  backend.standIn.goOffline();
  app.dispatch(store.tasks.put(a.id, thousands(inA.id)));
  before.unmount();
  app.dispatch(app.session.chooseOrganisation(b.id));
  app.dispatch(app.session.chooseOrganisation(a.id));

  expect(mountHook(app, useList).frames[0].items).toHaveLength(3000);
});
