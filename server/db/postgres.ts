import pg from 'pg';
import {runAfterCommit} from './after-commit.ts';
import type {Database, Transaction} from './database.ts';
import {queryBuilder, storable, type RunQuery} from './dialect.ts';
import {faultCode} from './faults.ts';
import {preparedName} from './prepared.ts';

const deadlock = '40P01';
const maxAttempts = 4;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPool(
  url: string,
  onFault: (error: unknown) => void,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    types,
  });
  pool.on('error', onFault);
  // A lost connection also rejects its query, which is where it is handled.
  pool.on('connect', client => client.on('error', () => undefined));
  return pool;
}

function runner(client: pg.Pool | pg.PoolClient): RunQuery {
  return async ({sql, parameters}) => {
    const {rows, rowCount} = await client.query({
      name: preparedName(sql),
      text: sql,
      values: parameters.map(storable),
    });
    return {rows, numAffectedRows: BigInt(rowCount ?? 0)};
  };
}

async function transactOnce<Result>(
  pool: pg.Pool,
  work: (tx: Transaction) => Promise<Result>,
  onFault: (error: unknown) => void,
): Promise<Result> {
  const client = await pool.connect();
  const followUps: (() => void)[] = [];
  let broken = false;
  try {
    await client.query('begin');
    const result = await work({
      db: queryBuilder(runner(client)),
      async lock(name, mode = 'exclusive') {
        const suffix = mode === 'shared' ? '_shared' : '';
        await client.query({
          name: `lock_${mode}`,
          text: `select pg_advisory_xact_lock${suffix}(hashtextextended($1, 0))`,
          values: [name],
        });
      },
      afterCommit: action => followUps.push(action),
    });
    // After a swallowed error PostgreSQL answers a commit with a rollback.
    if ((await client.query('commit')).command !== 'COMMIT') {
      throw new Error('The transaction was rolled back');
    }
    runAfterCommit(followUps, onFault);
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

export function openPostgres(
  url: string,
  onFault: (error: unknown) => void,
): Database {
  // Two pools, so that writes waiting for a lock cannot starve the reads.
  const readers = openPool(url, onFault);
  const writers = openPool(url, onFault);
  return {
    engine: 'postgres',
    db: queryBuilder(runner(readers)),
    async transact(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await transactOnce(writers, work, onFault);
        } catch (error) {
          if (faultCode(error) !== deadlock || attempt === maxAttempts) {
            throw error;
          }
        }
      }
    },
    async close() {
      await Promise.all([readers.end(), writers.end()]);
    },
  };
}
