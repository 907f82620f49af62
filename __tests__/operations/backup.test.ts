import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {attachmentApi} from '../../contract/attachments.ts';
import {taskApi} from '../../contract/tasks.ts';
import {openStore} from '../../server/platform/store.ts';
import {readSettings} from '../../server/platform/settings.ts';
import {emptyPostgres} from '../support/database.ts';
import {
  at,
  finish,
  scratchFolder,
  serve,
  setUp,
  stopAtEnd,
} from '../support/processes.ts';

const newFile = async () =>
  path.join(await scratchFolder(), 'workspace.backup');
const onSqlite = async () => ({DATA_DIR: await scratchFolder()});
const onPostgres = async () => ({
  ...(await onSqlite()),
  DATABASE_URL: stopAtEnd(await emptyPostgres()).url,
});

async function succeed(args, settings) {
  const {code, output} = await finish(args, settings);
  assert.equal(code, 0, output);
}

async function everyRow(settings) {
  const {database} = await openStore(readSettings(settings), assert.ifError);
  const rows = [];
  for await (const page of database.whole.snapshot()) {
    rows.push(...page.rows.map(row => page.table + JSON.stringify(row)));
  }
  await database.close();
  return rows.sort();
}

async function demoStore() {
  const folder = await scratchFolder();
  await (await serve({DATA_DIR: folder}, 'demo')).stop();
  return {DATA_DIR: path.join(folder, 'demo')};
}

test('every row survives a move from SQLite to PostgreSQL and back', async () => {
  const stores = [await demoStore(), await onPostgres(), await onSqlite()];
  const original = await everyRow(stores[0]);
  assert.ok(original.length > 100);
  for (const index of [0, 1]) {
    const file = await newFile();
    await succeed(['backup', file], stores[index]);
    await succeed(['restore', file], stores[index + 1]);
    assert.deepEqual(await everyRow(stores[index + 1]), original);
  }
});

for (const [engine, emptyStore] of Object.entries({
  SQLite: onSqlite,
  PostgreSQL: onPostgres,
})) {
  test(`${engine}: a backup taken during uploads holds the file of every attachment in it`, async () => {
    const [source, target, file] = [
      await emptyStore(),
      await emptyStore(),
      await newFile(),
    ];
    const {admin} = await setUp(await serve(source));
    const owner = {
      owner_type: 'task',
      owner_id: (await admin.call(taskApi.create, {title: 'Pump'})).id,
    };
    const content = randomBytes(50_000);
    const upload = () =>
      admin.call(attachmentApi.upload, owner, {
        files: [{name: 'a.bin', content}],
      });
    await upload();
    let backingUp = true;
    const backup = succeed(['backup', file], source).finally(
      () => (backingUp = false),
    );
    for (let count = 0; backingUp && count < 400; count++) {
      await upload();
    }
    await backup;
    await succeed(['restore', file], target);
    const restored = at(await serve(target), admin);
    const {items} = await restored.call(attachmentApi.list, {
      ...owner,
      limit: 500,
    });
    assert.ok(items.length > 0);
    for (const {id} of items) {
      assert.deepEqual(await restored.call(attachmentApi.file, {id}), content);
    }
  });

  test(`${engine}: existing data is replaced only when asked, and never by a damaged backup`, async () => {
    const [source, target, file, damaged] = [
      await demoStore(),
      await emptyStore(),
      await newFile(),
      await newFile(),
    ];
    await succeed(['backup', file], source);
    assert.match((await finish(['backup', file], source)).output, /--replace/);
    const server = await serve(target);
    await setUp(server);
    await server.stop();
    const before = await everyRow(target);
    assert.match(
      (await finish(['restore', file], target)).output,
      /already holds data/,
    );
    const whole = await readFile(file);
    for (const content of [
      whole.subarray(0, whole.length / 2),
      whole.subarray(0, -4),
      'not a backup',
      '',
    ]) {
      await writeFile(damaged, content);
      const {code, output} = await finish(
        ['restore', damaged, '--replace'],
        target,
      );
      assert.equal(code, 1);
      assert.match(
        output,
        /^(.* so far\n)*Cannot restore .*nothing was changed: .+\n$/,
      );
    }
    assert.deepEqual(await everyRow(target), before);
    await succeed(['restore', file, '--replace'], target);
    assert.deepEqual(await everyRow(target), await everyRow(source));
  });
}

test('an empty store is not passed off as a backup', async () => {
  const {code, output} = await finish(
    ['backup', await newFile()],
    await onSqlite(),
  );
  assert.equal(code, 1);
  assert.match(output, /no data to back up/);
});
