import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {attachmentApi} from '../../contract/attachments.ts';
import {taskApi} from '../../contract/tasks.ts';
import type {Client} from './client.ts';

const contentOf = (id: string) => Buffer.from(id.repeat(1000));

export interface Acknowledged {
  tasks: string[];
  files: string[];
}

/** Writes tasks and uploads side by side, and kills the server amid them. */
export async function writeUntilKilled(
  person: Client,
  server: {stop(signal: 'SIGKILL'): Promise<unknown>},
  afterUploads: number,
) {
  const acknowledged: Acknowledged = {tasks: [], files: []};
  async function keepWriting() {
    for (let count = 0; count < 500; count++) {
      const task = await person.call(taskApi.create, {title: 'Check the pump'});
      acknowledged.tasks.push(task.id);
      const id = randomUUID();
      const files = [{name: 'reading.txt', content: contentOf(id)}];
      await person.call(
        attachmentApi.upload,
        {id, owner_type: 'task', owner_id: task.id},
        {files},
      );
      if (acknowledged.files.push(id) === afterUploads) {
        await server.stop('SIGKILL');
      }
    }
  }
  const writers = await Promise.allSettled(
    Array.from({length: 8}, keepWriting),
  );
  for (const writer of writers) {
    // A lost connection, and not a refusal, is what must have stopped them.
    assert.notEqual(
      writer.reason?.code,
      'ERR_ASSERTION',
      writer.reason?.message,
    );
  }
  assert.ok(acknowledged.files.length >= afterUploads);
  return acknowledged;
}

export async function assertKept(person: Client, {tasks, files}: Acknowledged) {
  for (const id of tasks) {
    await person.call(taskApi.get, {id});
  }
  for (const id of files) {
    assert.deepEqual(
      await person.call(attachmentApi.file, {id}),
      contentOf(id),
    );
  }
}
