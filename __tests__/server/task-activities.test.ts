import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {attachmentApi} from '../../contract/attachments.ts';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {taskApi} from '../../contract/tasks.ts';
import {startTestServer} from '../support/server.ts';
import {signIn} from '../support/sign-in.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

async function assignedTask() {
  const team = await (await server.organisation()).team();
  const {id} = await team.manager.call(taskApi.create, {
    title: 'Pump',
    assignee_ids: [team.employee.id],
  });
  return {
    ...team,
    task_id: id,
    load: () => team.manager.call(taskApi.get, {id}),
  };
}

test('an activity counts once, however often it is sent', async () => {
  const {employee, manager, task_id, load} = await assignedTask();
  const input = {
    task_id,
    id: randomUUID(),
    body: 'Changed the seal',
    minutes: 45,
  };
  await Promise.all([
    ...[1, 2, 3].map(() => employee.call(taskLogApi.addActivity, input)),
    manager.call(taskLogApi.addActivity, {task_id, minutes: 10}),
  ]);
  assert.equal((await load()).total_minutes, 55);
  assert.equal(
    (await manager.call(taskLogApi.activities, {task_id})).items.length,
    2,
  );
});

test('an activity keeps the time it was logged offline, but never a future one', async () => {
  const {employee, task_id} = await assignedTask();
  await employee.call(taskLogApi.addActivity, {
    task_id,
    body: 'Ahead',
    created_at: '2030-01-01T00:00:00Z',
  });
  await employee.call(taskLogApi.addActivity, {
    task_id,
    body: 'Basement',
    created_at: '2027-01-30T12:00:00+03:00',
  });
  const {items} = await employee.call(taskLogApi.activities, {task_id});
  assert.deepEqual(
    items.map(({body, created_at}) => [body, created_at.slice(0, 13)]),
    [
      ['Basement', '2027-01-30T09'],
      ['Ahead', '2027-02-01T09'],
    ],
  );
});

test('only its author corrects an activity, and the total follows', async () => {
  const {employee, manager, task_id, load} = await assignedTask();
  const {id} = await employee.call(taskLogApi.addActivity, {
    task_id,
    minutes: 450,
  });
  await manager.refused(403, taskLogApi.correctActivity, {
    task_id,
    id,
    minutes: 1,
  });
  await employee.refused(422, taskLogApi.correctActivity, {
    task_id,
    id,
    minutes: null,
  });
  const corrected = await employee.call(taskLogApi.correctActivity, {
    task_id,
    id,
    minutes: 45,
  });
  assert.ok(corrected.edited_at);
  assert.equal((await load()).total_minutes, 45);
  const other = await employee.call(taskApi.create, {title: 'Other'});
  await employee.refused(404, taskLogApi.correctActivity, {
    task_id: other.id,
    id,
    minutes: 5,
  });
});

test('the record of an edit cannot be rewritten as an activity', async () => {
  const {employee, task_id} = await assignedTask();
  await employee.call(taskApi.update, {id: task_id, priority: 1});
  const [edit] = (await employee.call(taskLogApi.log, {task_id})).items;
  await employee.refused(404, taskLogApi.correctActivity, {
    task_id,
    id: edit?.id,
    body: 'Not me',
  });
});

test('an empty activity and impossible minutes are refused', async () => {
  const {employee, task_id} = await assignedTask();
  for (const fields of [
    {},
    {body: ' '},
    {minutes: -1},
    {minutes: 1.5},
    {minutes: 1441},
  ]) {
    await employee.refused(422, taskLogApi.addActivity, {task_id, ...fields});
  }
});

test('a record holds the latest log and the files, and shows when it is stale', async () => {
  const {employee, task_id, load} = await assignedTask();
  let last = '';
  for (let step = 1; step <= 33; step++) {
    last = (
      await employee.call(taskLogApi.addActivity, {
        task_id,
        body: `Step ${step}`,
      })
    ).id;
  }
  const before = await load();
  const files = [{name: 'ölçüm.txt', content: '160 bar'}];
  await employee.call(
    attachmentApi.upload,
    {owner_type: 'activity', owner_id: last},
    {files},
  );
  await employee.call(
    attachmentApi.upload,
    {owner_type: 'task', owner_id: task_id},
    {files},
  );
  const [record] = (
    await employee.call(taskLogApi.records, {ids: [task_id, randomUUID()]})
  ).items;
  assert.ok(record && record.updated_at > before.updated_at);
  assert.equal(record.attachments.length, 1);
  const [newest] = record.log.items;
  assert.equal(newest?.kind === 'activity' && newest.attachments.length, 1);
  const rest = await employee.call(taskLogApi.log, {
    task_id,
    cursor: record.log.next_cursor ?? '',
  });
  assert.deepEqual(
    rest.items.map(entry => entry.body),
    ['Step 3', 'Step 2', 'Step 1'],
  );
});

test("a former assignee's work is accepted for 30 days, though they no longer see the task", async () => {
  const {employee, colleague, manager, task_id, load} = await assignedTask();
  const photo = {files: [{name: 'rope.txt', content: 'Frayed'}]};
  const toTask = {owner_type: 'task', owner_id: task_id} as const;
  const work = {task_id, minutes: 60};
  const others = await manager.call(taskLogApi.addActivity, {
    task_id,
    body: 'Mine',
  });
  await colleague.refused(404, taskLogApi.addActivity, work);
  await manager.call(taskApi.update, {id: task_id, assignee_ids: [manager.id]});

  const {id} = await employee.call(taskLogApi.addActivity, work);
  const toActivity = {owner_type: 'activity', owner_id: id} as const;
  const file = await employee.call(attachmentApi.upload, toActivity, photo);
  await employee.call(attachmentApi.upload, toTask, photo);
  await employee.call(taskLogApi.correctActivity, {task_id, id, minutes: 75});
  assert.equal((await load()).total_minutes, 75);

  await employee.refused(404, taskApi.get, {id: task_id});
  await employee.refused(404, taskApi.update, {id: task_id, status: 'done'});
  await employee.refused(404, taskLogApi.log, {task_id});
  await employee.refused(404, attachmentApi.list, toTask);
  await employee.refused(404, attachmentApi.file, {id: file.id});
  await employee.refused(
    404,
    attachmentApi.upload,
    {...toActivity, owner_id: others.id},
    photo,
  );
  await colleague.refused(404, attachmentApi.upload, toTask, photo);

  server.setClock('2027-03-03T08:00:00Z');
  const later = await signIn(server.url, employee.login);
  await later.call(taskLogApi.addActivity, work);
  server.setClock('2027-03-03T10:00:00Z');
  const tooLate = await signIn(server.url, employee.login);
  await tooLate.refused(404, taskLogApi.addActivity, work);
  await tooLate.refused(404, attachmentApi.upload, toActivity, photo);
  await tooLate.refused(404, attachmentApi.upload, toTask, photo);
});
