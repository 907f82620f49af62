import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {rm, writeFile} from 'node:fs/promises';
import {test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {attachmentApi} from '../../contract/attachments.ts';
import {serverStatusApi} from '../../contract/server-status.ts';
import {taskApi} from '../../contract/tasks.ts';
import {startPostgres} from '../../scripts/postgres.ts';
import {builtCli} from '../../scripts/server-process.ts';
import {eventually} from '../support/eventually.ts';
import {assertKept, writeUntilKilled} from '../support/kill-rounds.ts';
import {
  at,
  scratchFolder,
  serve,
  setUp,
  stopAtEnd,
} from '../support/processes.ts';
import {signIn} from '../support/sign-in.ts';

const kills = Number(process.env.KILLS ?? 3);

for (const engine of ['SQLite', 'PostgreSQL']) {
  test(`${engine}: ${kills} kills in mid-write lose nothing acknowledged`, async t => {
    const cluster =
      engine === 'PostgreSQL'
        ? stopAtEnd(await startPostgres({synced: true}))
        : undefined;
    const settings = {
      DATA_DIR: await scratchFolder(),
      DATABASE_URL: cluster?.url,
    };
    let server = await serve(settings);
    const {admin} = await setUp(server);
    const all = {tasks: [], files: []};
    for (let round = 0; round < kills; round++) {
      const {tasks, files} = await writeUntilKilled(
        at(server, admin),
        server,
        5 + ((round * 7) % 30),
      );
      all.tasks.push(...tasks);
      all.files.push(...files);
      server = await serve(settings);
    }
    await assertKept(at(server, admin), all);
    t.diagnostic(
      `${all.tasks.length} tasks and ${all.files.length} uploads kept`,
    );
  });
}

test('a restarted database gives a clear error, then everything works again', async () => {
  const cluster = stopAtEnd(await startPostgres({synced: true}));
  const server = await serve({
    DATA_DIR: await scratchFolder(),
    DATABASE_URL: cluster.url,
  });
  const {admin} = await setUp(server);
  const {id} = await admin.call(taskApi.create, {title: 'Before'});
  await cluster.control('stop');
  for (const endpoint of [accountApi.health, taskApi.list, taskApi.create]) {
    assert.equal(
      (await admin.refused(503, endpoint, {title: 'During'})).code,
      'unavailable',
    );
  }
  await cluster.control('start');
  await eventually(() => admin.call(accountApi.health));
  await admin.call(taskApi.update, {id, title: 'After'});
  assert.deepEqual(
    (await admin.call(taskApi.list)).items.map(task => task.title),
    ['After'],
  );
  assert.equal(await server.stop(), 0);
});

const canMount = spawnSync('unshare', ['-rm', 'true']).status === 0;

test(
  'a full disk gives a clear error, keeps reads working, and passes when there is room',
  {skip: !canMount && 'needs Linux user namespaces for a small disk'},
  async () => {
    const DATA_DIR = await scratchFolder();
    const onSmallDisk =
      'mount -t tmpfs -o size=16m tmpfs "$DATA_DIR" && exec "$@"';
    const server = await serve({DATA_DIR, PATH: process.env.PATH}, 'serve', [
      'unshare',
      '-rm',
      'sh',
      '-c',
      onSmallDisk,
      'sh',
      ...builtCli,
    ]);
    const {admin} = await setUp(server);
    const owner = {
      owner_type: 'task',
      owner_id: (await admin.call(taskApi.create, {title: 'Before'})).id,
    };
    const filling = {
      owner_type: 'task',
      owner_id: (await admin.call(taskApi.create, {title: 'Filling'})).id,
    };
    const upload = {files: [{name: 'a.bin', content: randomBytes(1_000_000)}]};
    const filler = `/proc/${server.pid}/root${DATA_DIR}/filler`;
    await assert.rejects(writeFile(filler, Buffer.alloc(17_000_000)), {
      code: 'ENOSPC',
    });

    assert.equal(
      (await admin.refused(507, taskApi.create, {title: 'During'})).code,
      'storage_full',
    );
    await admin.refused(507, attachmentApi.upload, owner, upload);
    assert.equal((await admin.call(taskApi.list)).items.length, 2);

    // Uploads alone stop while there is still room for the database.
    await rm(filler);
    let status = 200;
    while (status === 200) {
      const files = [{name: 'a.bin', content: randomBytes(200_000)}];
      ({status} = await admin.attempt(attachmentApi.upload, filling, {files}));
    }
    assert.equal(status, 507);
    await signIn(server.url, admin.login);
    assert.notEqual((await admin.call(serverStatusApi.get)).disk.state, 'ok');
    await rm(`/proc/${server.pid}/root${DATA_DIR}/files`, {recursive: true});

    await admin.call(taskApi.create, {title: 'After'});
    await admin.call(attachmentApi.upload, owner, upload);
    assert.equal((await admin.call(taskApi.list)).items.length, 3);
    assert.equal((await admin.call(attachmentApi.list, owner)).items.length, 1);
  },
);
