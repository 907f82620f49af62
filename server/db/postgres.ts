import type pg from 'pg';
import {runAfterCommit} from './after-commit.ts';
import type {Database, Transaction} from './database.ts';
import {queryBuilder} from './dialect.ts';
import {faultCode} from './faults.ts';
import {openPool, runner} from './postgres-pool.ts';
import {wholePostgres} from './postgres-whole.ts';

const deadlock = '40P01';
const maxAttempts = 4;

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
    whole: wholePostgres(readers),
    async close() {
      await Promise.all([readers.end(), writers.end()]);
    },
  };
}
