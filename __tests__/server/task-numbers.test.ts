import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {taskTemplateApi} from '../../contract/tasks-templates.ts';
import {taskApi} from '../../contract/tasks.ts';
import {startTestServer} from '../support/server.ts';
import {tasksOf} from '../support/tasks.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

const team = async () => (await server.organisation()).team();

test('each organisation counts from 1, also when tasks arrive together', async () => {
  for (const {employee} of [await team(), await team()]) {
    const made = await Promise.all(
      Array.from({length: 12}, () =>
        employee.call(taskApi.create, {title: 'Job'}),
      ),
    );
    const numbers = tasks =>
      tasks.map(task => task.number).sort((a, b) => a - b);
    assert.deepEqual(
      numbers(made),
      made.map((_, index) => index + 1),
    );
    assert.deepEqual(numbers(await tasksOf(employee, {})), numbers(made));
    const again = await employee.call(taskApi.create, {
      id: made[0].id,
      title: 'Job',
    });
    assert.equal(again.number, made[0].number);
  }
});

test('labels merge, and filter whole and whatever the capitals', async () => {
  const {employee} = await team();
  const {id, labels} = await employee.call(taskApi.create, {
    title: 'Pump',
    labels: ['Arıza', 'ARIZA', ' hat  1 '],
  });
  assert.deepEqual(labels, ['Arıza', 'hat 1']);
  await employee.call(taskApi.create, {title: 'Fan', labels: ['hat 12']});
  const base = {labels};
  await employee.call(taskApi.update, {id, base, labels: [...labels, 'Acil']});
  const merged = await employee.call(taskApi.update, {
    id,
    base,
    labels: ['hat 1'],
  });
  assert.deepEqual(merged.labels, ['hat 1', 'Acil']);
  const titles = async label =>
    (await tasksOf(employee, {label})).map(task => task.title);
  assert.deepEqual(await titles('HAT 1'), ['Pump']);
  assert.deepEqual(await titles('ACİL'), ['Pump']);
  assert.deepEqual(await titles('ariza'), []);
});

test('a series, a template and a copied subtask carry labels, and get new numbers', async () => {
  const {employee} = await team();
  const {id} = await employee.call(taskApi.create, {
    title: 'Round',
    labels: ['Bakım'],
    repeat: 'weekly',
    due_at: '2027-02-01T15:00:00Z',
  });
  await employee.call(taskApi.create, {
    title: 'Oil',
    labels: ['Yağ'],
    parent_id: id,
  });
  const template = await employee.call(taskTemplateApi.save, {
    task_id: id,
    name: 'Round',
  });
  assert.deepEqual(template.fields.labels, ['Bakım']);
  await employee.call(taskApi.create, {
    ...template.fields,
    repeat: null,
    subtasks_from: template.id,
  });
  await employee.call(taskApi.update, {id, status: 'done'});
  assert.deepEqual(
    (await tasksOf(employee, {}))
      .map(task => `${task.number} ${task.labels}`)
      .sort(),
    ['1 Bakım', '2 Yağ', '3 Bakım', '4 Yağ', '5 Bakım', '6 Yağ'],
  );
});
