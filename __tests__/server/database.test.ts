import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {sql} from 'kysely';
import {storeFault} from '../../server/platform/db/faults.ts';
import {insertRows} from '../../server/platform/db/insert-rows.ts';
import {prepared} from '../../server/platform/db/prepared.ts';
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

test('a statement that fails undoes its write and names the cause, wherever it stands', async () => {
  const twice = filesNamed('twice', 1);
  const endings = [
    async () => undefined,
    db => insertRows(db, 'stored_files', filesNamed('twice/more', 1)),
    db => db.selectFrom('stored_files').selectAll().execute(),
  ];
  for (const ending of endings) {
    let announced = false;
    await assert.rejects(
      database.transact(async ({db, afterCommit}) => {
        afterCommit(() => (announced = true));
        await insertRows(db, 'stored_files', twice);
        await insertRows(db, 'stored_files', twice);
        await ending(db);
      }),
      error => storeFault(error) === 'duplicate',
    );
    assert.deepEqual([await countOf('twice'), announced], [0, false]);
  }
});

test('the last steps of a write stand or fall with it', async () => {
  const write = (prefix: string, lastPrefix: string) =>
    database.transact(async ({db, beforeCommit}) => {
      beforeCommit(() =>
        insertRows(db, 'stored_files', filesNamed(lastPrefix, 1)),
      );
      await insertRows(db, 'stored_files', filesNamed(prefix, 1));
    });
  await write('steps/a', 'steps/b');
  await assert.rejects(write('steps/c', 'steps/b'));
  assert.equal(await countOf('steps'), 2);
});

test('reads that are asked together get their own answers, also beside one that fails', async () => {
  const echo = prepared((db, param) =>
    db.selectNoFrom(sql`cast(${param('text')} as text)`.as('text')),
  );
  const failing = prepared(db => db.selectFrom('no_such_table').selectAll());
  const texts = Array.from({length: 200}, (_, index) => `answer ${index}`);
  const outcomes = await Promise.allSettled(
    texts.map((text, index) =>
      (index % 50 === 7 ? failing : echo)(database.db, {text}),
    ),
  );
  assert.deepEqual(
    outcomes.map(outcome => outcome.value?.[0].text),
    texts.map((text, index) => (index % 50 === 7 ? undefined : text)),
  );
});

test('a value that cannot be sent undoes its write', async () => {
  await assert.rejects(
    database.transact(async ({db}) => {
      await insertRows(db, 'stored_files', filesNamed('unsent', 1));
      await insertRows(db, 'stored_files', [
        {storage_path: [1n], discard_at: null},
      ]);
    }),
    TypeError,
  );
  assert.equal(await countOf('unsent'), 0);
});

test('a write that has been awaited has been made, or has thrown', async () => {
  const steps: string[] = [];
  await assert.rejects(
    database.transact(async ({db}) => {
      for (const step of ['first', 'second']) {
        await insertRows(db, 'stored_files', filesNamed('awaited', 1));
        steps.push(step);
      }
    }),
  );
  assert.deepEqual(steps, ['first']);
});

test('a transaction that swallows a failure is answered only if it was saved', async () => {
  const saved = await database
    .transact(async ({db}) => {
      const rows = filesNamed('swallowed', 1);
      await insertRows(db, 'stored_files', rows);
      await insertRows(db, 'stored_files', rows).catch(() => undefined);
      return 1;
    })
    .catch(() => 0);
  assert.equal(await countOf('swallowed'), saved);
});

test('text is never cut short at a NUL character', async () => {
  await assert.rejects(
    database.transact(({db}) =>
      insertRows(db, 'stored_files', filesNamed('nul/\0', 1)),
    ),
  );
  assert.equal(await countOf('nul'), 0);
});

test('a broken reference is told apart from a duplicate', async () => {
  await assert.rejects(
    database.transact(({db}) =>
      insertRows(db, 'quick_actions', [
        {org_id: 'none', membership_id: 'none', action_keys: []},
      ]),
    ),
    error => storeFault(error) === 'reference',
  );
});
