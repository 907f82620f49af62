import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {attachmentApi} from '../../contract/attachments.ts';
import {taskApi} from '../../contract/tasks.ts';
import {transact} from '../../server/platform/context.ts';
import {finish, scratchFolder, stopAtEnd} from '../support/processes.ts';
import {startTestServer} from '../support/server.ts';
import {signIn} from '../support/sign-in.ts';
import stored from './format-2/idempotency-keys.json' with {type: 'json'};

// The second release stored these keys when the demo's manager made the two
// requests on the first release's sample.
test('keys that the second release stored still replay', async () => {
  const dataDir = await scratchFolder();
  const backup = path.join(import.meta.dirname, 'format-1/demo.backup');
  await finish(['restore', backup], {DATA_DIR: dataDir});
  const server = stopAtEnd(await startTestServer({settings: {dataDir}}));
  await transact(server.services, ({db}) =>
    db.insertInto('idempotency_keys').values(stored.rows).execute(),
  );
  const manager = await signIn(server.url, 'manager@demo.example', {
    password: 'demo-password',
  });
  const [upload, edit] = stored.rows;
  const replies = [
    await manager.attempt(attachmentApi.upload, stored.upload, {
      headers: {'idempotency-key': upload.key},
      files: [{name: 'note.txt', content: 'first'}],
    }),
    await manager.attempt(taskApi.update, stored.edit, {
      headers: {'idempotency-key': edit.key},
    }),
  ];
  assert.deepEqual(
    replies.map(reply => reply.body),
    [upload.reply, edit.reply],
  );
});
