import assert from 'node:assert/strict';
import net from 'node:net';
import {buffer} from 'node:stream/consumers';
import {test} from 'node:test';
import {sql} from 'kysely';
import pg from 'pg';
import {memberApi} from '../../contract/members.ts';
import {taskApi} from '../../contract/tasks.ts';
import {startPostgres} from '../../scripts/postgres.ts';
import {storeFault} from '../../server/platform/db/faults.ts';
import {usualDeadlines} from '../../server/platform/db/postgres-pool.ts';
import {openPostgres} from '../../server/platform/db/postgres.ts';
import {s3Store} from '../../server/platform/storage/s3-store.ts';
import {eventually} from '../support/eventually.ts';
import {scratchFolder, serve, setUp, stopAtEnd} from '../support/processes.ts';
import {startTestServer} from '../support/server.ts';
import {signIn} from '../support/sign-in.ts';
import {silentServer} from '../support/silent-server.ts';

const cluster = stopAtEnd(await startPostgres());
const isUnreachable = error => storeFault(error) === 'unreachable';

function openNode(deadlines = {}, url = cluster.url) {
  const database = openPostgres(url, () => undefined, {
    ...usualDeadlines,
    ...deadlines,
  });
  stopAtEnd({stop: database.close});
  return database;
}

/** Takes a lock, and then does nothing until it is thawed. */
async function freezeHolding(database, name: string, options?) {
  let thaw, outcome;
  await new Promise<void>(locked => {
    outcome = database.transact(async ({lock}) => {
      await lock(name);
      locked();
      await new Promise(resolve => (thaw = resolve));
    }, options);
  });
  return () => {
    thaw();
    return outcome;
  };
}

test('a frozen node loses its lock, and its write is not reported as saved', async () => {
  const thaw = await freezeHolding(openNode({idleMs: 1000}), 'frozen');
  await openNode().transact(({lock}) => lock('frozen'));
  await assert.rejects(thaw(), isUnreachable);
});

test('a wait for a lock ends, and long work keeps its lock', async () => {
  const node = openNode({idleMs: 200});
  const thaw = await freezeHolding(node, 'long', {isLong: true});
  await assert.rejects(
    openNode({lockMs: 1000}).transact(({lock}) => lock('long')),
    isUnreachable,
  );
  await thaw();
});

test('a statement that runs too long is ended', async () => {
  await assert.rejects(
    sql`select pg_sleep(60)`.execute(openNode({statementMs: 200}).db),
    isUnreachable,
  );
});

test('connections that went silent are dropped and replaced', async () => {
  const relay = stopAtEnd(
    await silentServer(socket => {
      const onward = net.connect(+new URL(cluster.url).port, '127.0.0.1');
      onward.on('error', () => undefined);
      socket.on('close', () => onward.destroy());
      socket.pipe(onward).pipe(socket);
    }),
  );
  const url = cluster.url.replace(/:\d+/, `:${relay.port}`);
  const {db, transact} = openNode({answerMs: 1500}, url);
  const uses = [
    () => sql`select 1`.execute(db),
    () => transact(tx => sql`select 1`.execute(tx.db)),
  ];
  const useBoth = () => Promise.all(uses.map(use => use()));
  await eventually(useBoth);
  relay.sockets.forEach(socket => socket.unpipe());
  await Promise.all(uses.map(use => assert.rejects(use(), isUnreachable)));
  await eventually(useBoth);
});

test('an organisation whose lock is held stops nobody else', async () => {
  const server = stopAtEnd(
    await startTestServer({settings: {databaseUrl: cluster.url}}),
  );
  const [held, other] = [
    await server.organisation(),
    await server.organisation(),
  ];
  const person = await other.join();
  const holder = new pg.Client(cluster.url);
  await holder.connect();
  await holder.query('select pg_advisory_lock(hashtextextended($1, 0))', [
    `organisation:${held.id}`,
  ]);
  const waiting = Array.from({length: 30}, () =>
    held.admin.call(taskApi.create, {title: 'Waiting'}),
  );
  await eventually(async () => {
    const locks = await holder.query(
      'select 1 from pg_locks where not granted',
    );
    assert.equal(locks.rowCount, 6);
  });
  const signedIn = await signIn(server.url, person.login);
  await signedIn.call(taskApi.create, {title: 'Meanwhile'});
  assert.equal((await held.admin.call(taskApi.list)).items.length, 0);
  await holder.end();
  assert.equal((await Promise.all(waiting)).length, 30);
});

test('S3 that goes silent, before or within an answer, is given up', async () => {
  const {port} = stopAtEnd(
    await silentServer(socket =>
      socket.on('data', request => {
        const head = 'HTTP/1.1 200 OK\r\ncontent-length: 100\r\n\r\n';
        if (String(request).startsWith('HEAD /bucket/ ')) {
          socket.write(head);
        } else if (String(request).startsWith('GET /bucket/cut ')) {
          socket.write(`${head}only this`);
        }
      }),
    ),
  );
  const store = await s3Store(`http://a:b@127.0.0.1:${port}/bucket`, 2000);
  await Promise.all(
    [store.sizeOf('silent'), store.open('cut').then(buffer)].map(step =>
      assert.rejects(step, isUnreachable),
    ),
  );
});

test('the server stops when told to, although the mail server hangs', async () => {
  // It greets, so that only the long wait for an answer is left.
  const smtp = stopAtEnd(
    await silentServer(socket => socket.write('220 \r\n')),
  );
  const server = await serve({
    DATA_DIR: await scratchFolder(),
    SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
  });
  const {admin} = await setUp(server);
  await admin.call(memberApi.create, {
    login: 'invited@test.example',
    display_name: 'Test Person',
  });
  await admin.call(memberApi.mailInvitations, {});
  await eventually(async () => assert.notEqual(smtp.sockets.size, 0));
  assert.equal(await server.stop(), 0);
  assert.doesNotMatch(server.output(), /Could not send mail/);
});
