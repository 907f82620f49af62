import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {attachmentApi} from '../../contract/attachments.ts';
import {taskApi} from '../../contract/tasks.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-03-01T09:00:00Z'});
const {database} = server.services;

after(() => server.stop());

test("a person's uploads stop at a gigabyte a day, and nobody else's do", async () => {
  const org = await server.organisation();
  const [person, colleague] = [await org.join(), await org.join()];
  const {id} = await person.call(taskApi.create, {
    title: 'Files',
    assignee_ids: [colleague.id],
  });
  const upload = async (sender, owner_id = id) => {
    const files = [{name: 'a.txt', content: 'ten bytes.'}];
    const owner = {owner_type: 'task', owner_id};
    const {body} = await sender.attempt(attachmentApi.upload, owner, {files});
    return body.code ?? 'saved';
  };
  await upload(person);
  await database.transact(({db}) =>
    db
      .updateTable('uploaded_bytes')
      .set({bytes: 1024 ** 3 - 25})
      .execute(),
  );
  assert.equal(await upload(person, person.id), 'not_found');
  assert.deepEqual(
    (await Promise.all([1, 2, 3].map(() => upload(person)))).sort(),
    ['daily_allowance', 'saved', 'saved'],
  );
  assert.equal(await upload(colleague), 'saved');

  server.setClock('2027-03-02T09:00:00Z');
  assert.equal(await upload(person), 'saved');
  await server.runJobs();
  assert.deepEqual(
    await database.db
      .selectFrom('uploaded_bytes')
      .select(['day', 'bytes'])
      .execute(),
    [{day: '2027-03-02', bytes: 10}],
  );
});
