import {createAdapter} from '@socket.io/postgres-adapter';
import {sql} from 'kysely';
import type pg from 'pg';
import type {Services} from '../context.ts';
import {lease, openPool, type Lease} from '../db/postgres-pool.ts';
import {relayTable} from '../db/postgres-whole.ts';

/** The adapter never gives back a listening connection that died. */
function reclaimDeadConnections(pool: pg.Pool): void {
  const held = new Set<pg.PoolClient>();
  pool.on('acquire', client => held.add(client));
  pool.on('release', (_, client) => held.delete(client));
  pool.on('connect', client =>
    client.once('end', () => held.has(client) && client.release(true)),
  );
}

/**
 * Lets the pool's queries follow each other down one connection without waiting
 * for answers. A round trip for each event falls behind a busy server's writes.
 */
function pipelineQueries(pool: pg.Pool): void {
  let shared: Lease | undefined;
  function query(text: string, values?: unknown[]): Promise<unknown> {
    shared = shared?.unanswered ? shared : lease(pool);
    return shared.send(text, values);
  }
  Object.assign(pool, {query});
}

/** Relays socket events between the nodes. Gives the step that leaves. */
export async function joinCluster(
  {database, realtime, log}: Services,
  databaseUrl: string,
): Promise<() => Promise<void>> {
  await database.transact(async ({db, lock}) => {
    await lock('migrations');
    await sql`create unlogged table if not exists ${sql.table(relayTable)} (
      id bigserial primary key, created_at timestamptz default now(), payload bytea
    )`.execute(db);
  });
  const errorHandler = (err: unknown): void =>
    log.warn({err}, 'Could not relay an event');
  // One connection listens and one publishes, which keeps events in order.
  const pool = openPool(databaseUrl, errorHandler, {max: 2});
  reclaimDeadConnections(pool);
  pipelineQueries(pool);
  const listening = new Promise(resolve => pool.once('release', resolve));
  realtime.adapter(createAdapter(pool, {tableName: relayTable, errorHandler}));
  await realtime.sockets.adapter.init();
  await listening;
  return async () => {
    await realtime.sockets.adapter.close();
    await pool.end();
  };
}
