import {createAdapter} from '@socket.io/postgres-adapter';
import {sql} from 'kysely';
import type pg from 'pg';
import {CommandError} from '../command-error.ts';
import type {Services} from '../context.ts';
import {liveNodeNames, nodeNamePrefix} from '../db/live-servers.ts';
import {openPool, timed, usualDeadlines} from '../db/postgres-pool.ts';
import {relayTable} from '../db/postgres-whole.ts';
import {fileStoreName} from '../storage/store-name.ts';

/** The adapter never gives back a listening connection that died. */
function reclaimDeadConnections(pool: pg.Pool): void {
  const held = new Set<pg.PoolClient>();
  pool.on('acquire', client => held.add(client));
  pool.on('release', (_, client) => held.delete(client));
  pool.on('connect', client =>
    // Later, so that a query which was under way can give it back itself.
    client.once('end', () =>
      setImmediate(() => held.has(client) && client.release(true)),
    ),
  );
}

/**
 * Sends the adapter's events down one connection, without waiting for the answer
 * to the one before. With a round trip each, they fall behind on a busy server.
 */
function pipelineQueries(pool: pg.Pool): void {
  let connecting: Promise<pg.PoolClient>;
  let unanswered = 0;
  async function query(text: string, values?: unknown[]): Promise<unknown> {
    if (unanswered++ === 0) {
      connecting = pool.connect();
    }
    let client: pg.PoolClient | undefined;
    try {
      client = await connecting;
      return await client.query(timed(text, usualDeadlines), values);
    } finally {
      if (--unanswered === 0) {
        client?.release();
      }
    }
  }
  Object.assign(pool, {query});
}

/** Relays socket events between the nodes. Returns a function that stops it. */
export async function joinCluster(
  {database, realtime, log, settings}: Services,
  databaseUrl: string,
): Promise<() => Promise<void>> {
  await database.transact(
    async ({db, lock}) => {
      await lock('migrations');
      await sql`create unlogged table if not exists ${sql.table(relayTable)} (
      id bigserial primary key, created_at timestamptz default now(), payload bytea
    )`.execute(db);
    },
    {isLong: true},
  );
  const errorHandler = (err: unknown): void =>
    log.warn({err}, 'Could not relay an event');
  const name = nodeNamePrefix + (await fileStoreName(settings));
  // One connection listens and one publishes, which keeps events in order.
  const pool = openPool(databaseUrl, errorHandler, {max: 2, name});
  reclaimDeadConnections(pool);
  pipelineQueries(pool);
  const listening = new Promise(resolve => pool.once('release', resolve));
  realtime.adapter(createAdapter(pool, {tableName: relayTable, errorHandler}));
  await realtime.sockets.adapter.init();
  await listening;
  // Asked once this node shows too, so that two that start together see each other.
  if ((await liveNodeNames(database.db)).some(other => other !== name)) {
    throw new CommandError(
      'Another node on this database keeps its files somewhere else, so neither could open the files of the other. Give every node the same S3_URL, or one shared DATA_DIR.',
    );
  }
  return async () => {
    await realtime.sockets.adapter.close();
    await pool.end();
  };
}
