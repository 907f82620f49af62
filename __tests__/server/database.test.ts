import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {insertRows} from '../../server/db/insert-rows.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
const {database} = server.services;

after(() => server.stop());

const filesNamed = (prefix: string, count: number) =>
  Array.from({length: count}, (_, index) => ({
    storage_path: `${prefix}/${index}`,
    discard_at: null,
  }));

async function countOf(prefix: string) {
  const rows = await database.db
    .selectFrom('stored_files')
    .select('storage_path')
    .where('storage_path', 'like', `${prefix}/%`)
    .execute();
  return rows.length;
}

test('a read sees a write once it is committed, and never before', async () => {
  assert.equal(await countOf('new'), 0);
  await database.transact(async ({db}) => {
    await insertRows(db, 'stored_files', filesNamed('new', 1));
    assert.equal(await countOf('new'), 0);
    await setImmediate();
    assert.equal(await countOf('new'), 0);
  });
  assert.equal(await countOf('new'), 1);
});

test('reads between simultaneous writes leave each write whole', async () => {
  const outcomes = await Promise.allSettled(
    Array.from({length: 20}, async (_, index) => {
      await countOf('mixed');
      await database.transact(async ({db}) => {
        await insertRows(db, 'stored_files', filesNamed(`mixed/${index}`, 3));
        assert.ok(index % 2 === 0, 'Every other write fails');
      });
      return countOf(`mixed/${index}`);
    }),
  );
  assert.deepEqual(
    outcomes.flatMap(outcome => ('value' in outcome ? outcome.value : [])),
    Array(10).fill(3),
  );
  assert.equal(await countOf('mixed'), 30);
});

test('any number of rows can be inserted', async () => {
  for (const count of [0, 1, 5, 100, 251]) {
    const rows = filesNamed(`bulk${count}`, count);
    await database.transact(({db}) => insertRows(db, 'stored_files', rows));
    assert.equal(await countOf(`bulk${count}`), count);
  }
});
