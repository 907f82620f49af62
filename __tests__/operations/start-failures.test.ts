import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {TLSSocket} from 'node:tls';
import pg from 'pg';
import {serverStatusApi} from '../../contract/server-status.ts';
import {taskApi} from '../../contract/tasks.ts';
import {startPostgres} from '../../scripts/postgres.ts';
import {cert, key} from '../support/certificate.ts';
import {
  finish,
  scratchFolder,
  serve,
  setUp,
  stopAtEnd,
} from '../support/processes.ts';
import {silentServer} from '../support/silent-server.ts';

const cluster = stopAtEnd(await startPostgres());

async function assertStops(args: string[], settings: object, advice: RegExp) {
  const DATA_DIR = await scratchFolder();
  const {code, output} = await finish(args, {PORT: '0', DATA_DIR, ...settings});
  assert.equal(code, 1, output);
  assert.match(output, advice);
}

test('a PostgreSQL user who may not create tables is told to own the database', async () => {
  const client = new pg.Client(cluster.url);
  await client.connect();
  await client.query(
    'create user guest; revoke create on schema public from public',
  );
  await client.end();
  const DATABASE_URL = cluster.url.replace('//postgres', '//guest');
  await assertStops(['serve'], {DATABASE_URL}, /ALTER DATABASE name OWNER TO/);
});

test("a company's own certificate is named as the cause", async () => {
  const {port} = stopAtEnd(
    await silentServer(socket =>
      socket.once('data', () => {
        // PostgreSQL's yes to a request for TLS.
        socket.write('S');
        const secured = new TLSSocket(socket, {isServer: true, key, cert});
        secured.on('error', () => undefined);
      }),
    ),
  );
  const DATABASE_URL = `postgres://hr@127.0.0.1:${port}/hr?sslmode=require`;
  await assertStops(['serve'], {DATABASE_URL}, /Set NODE_EXTRA_CA_CERTS/);
});

for (const [engine, DATABASE_URL] of [
  ['SQLite'],
  ['PostgreSQL', cluster.url],
]) {
  test(`${engine}: restore refuses while a server runs, and works once it is killed`, async () => {
    const settings = {DATA_DIR: await scratchFolder(), DATABASE_URL};
    const file = path.join(await scratchFolder(), 'backup');
    const server = await serve(settings);
    const {admin} = await setUp(server);
    assert.equal((await finish(['backup', file], settings)).code, 0);
    assert.match(
      (await admin.call(serverStatusApi.get)).last_backup_at,
      /^2\d{3}-/,
    );
    await admin.call(taskApi.create, {title: 'After the backup'});
    const restore = ['restore', file, '--replace'];
    await assertStops(restore, settings, /A server is running/);
    assert.equal((await admin.call(taskApi.list)).items.length, 1);
    await server.stop('SIGKILL');
    assert.match((await finish(restore, settings)).output, /^Restored/m);
  });
}

test('a second node starts only if it shares the files of the first', async () => {
  const settings = {DATA_DIR: await scratchFolder(), DATABASE_URL: cluster.url};
  await serve(settings);
  await assertStops(['serve'], {DATABASE_URL: cluster.url}, /same S3_URL/);
  await serve(settings);
});
