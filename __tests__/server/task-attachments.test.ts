import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {attachmentApi} from '../../contract/attachments.ts';
import {taskApi} from '../../contract/tasks.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
after(() => server.stop());
const {manager, employee, colleague} = await (
  await server.organisation()
).team();
const report = {files: [{name: 'report.txt', content: 'Pump 3'}]};

test("a task's files are seen for as long as the task is", async () => {
  const task = await employee.call(taskApi.create, {title: 'Pump'});
  const owner = {owner_type: 'task', owner_id: task.id} as const;
  const {id} = await employee.call(attachmentApi.upload, owner, report);
  const assign = (assignee_ids: string[]) =>
    employee.call(taskApi.update, {id: task.id, assignee_ids});

  assert.equal(String(await manager.call(attachmentApi.file, {id})), 'Pump 3');
  await colleague.refused(404, attachmentApi.file, {id});
  await assign([colleague.id]);
  await colleague.call(attachmentApi.file, {id});
  await colleague.refused(403, attachmentApi.remove, {id});
  await assign([]);
  await colleague.refused(404, attachmentApi.file, {id});
  await colleague.refused(
    404,
    attachmentApi.upload,
    {...owner, owner_type: 'activity'},
    report,
  );
});

test('those who see the task are told of a new file', async t => {
  const task = await employee.call(taskApi.create, {title: 'Valve'});
  const socket = await manager.connect();
  t.after(() => socket.close());
  const told = new Promise<{id: string}>(resolve =>
    socket.on(
      'changed',
      change => change.topics.includes('attachments') && resolve(change),
    ),
  );
  await employee.call(
    attachmentApi.upload,
    {owner_type: 'task', owner_id: task.id},
    report,
  );
  assert.equal((await told).id, task.id);
});

test('a key that comes again with other bytes of the same size is refused', async () => {
  const task = await employee.call(taskApi.create, {title: 'Tank'});
  for (const id of [undefined, randomUUID()]) {
    const input = {owner_type: 'task', owner_id: task.id, id} as const;
    const headers = {'idempotency-key': randomUUID()};
    const sending = content => ({headers, files: [{name: 'a.txt', content}]});
    const first = await employee.call(
      attachmentApi.upload,
      input,
      sending('one'),
    );
    const {code} = await employee.refused(
      422,
      attachmentApi.upload,
      input,
      sending('two'),
    );
    assert.equal(code, 'idempotency_key_reused');
    assert.deepEqual(
      await employee.call(attachmentApi.upload, input, sending('one')),
      first,
    );
  }
});

test('an id that comes again with other bytes is refused, also without a key', async () => {
  const task = await employee.call(taskApi.create, {title: 'Boiler'});
  const input = {
    owner_type: 'task',
    owner_id: task.id,
    id: randomUUID(),
  } as const;
  const sending = content => ({files: [{name: 'a.txt', content}]});
  const first = await employee.call(
    attachmentApi.upload,
    input,
    sending('one'),
  );
  const {code} = await employee.refused(
    409,
    attachmentApi.upload,
    input,
    sending('two'),
  );
  assert.equal(code, 'id_in_use');
  assert.deepEqual(
    await employee.call(attachmentApi.upload, input, sending('one')),
    first,
  );
});
