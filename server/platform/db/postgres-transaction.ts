import type pg from 'pg';
import type {LockMode} from './database.ts';
import {queryBuilder, type RunQuery} from './dialect.ts';
import {
  runnerOn,
  timed,
  withoutDeadlines,
  type Deadlines,
} from './postgres-pool.ts';
import {keepPlan} from './prepared.ts';
import {runAfterCommit, runWork, type Work} from './run-work.ts';

const lockStatements: Record<LockMode, string> = {
  exclusive: 'select pg_advisory_xact_lock(hashtextextended($1, 0))',
  shared: 'select pg_advisory_xact_lock_shared(hashtextextended($1, 0))',
};
Object.values(lockStatements).forEach(keepPlan);

export async function transactOnce<Result>(
  pool: pg.Pool,
  work: Work<Result>,
  onFault: (error: unknown) => void,
  deadlines: Deadlines | undefined,
): Promise<Result> {
  const client = await pool.connect();
  const send = runnerOn(client, deadlines);
  const command = (text: string): Promise<pg.QueryResult> =>
    client.query(timed(text, deadlines));
  let ended = false;
  let broken = false;
  // When one branch of a Promise.all fails, the others go on running. They must
  // not reach a connection that has gone back to the pool.
  const run: RunQuery = statement =>
    ended
      ? Promise.reject(new Error('The transaction has ended'))
      : send(statement);
  try {
    await command(deadlines ? 'begin' : `begin; ${withoutDeadlines}`);
    const {result, followUps} = await runWork(work, {
      db: queryBuilder(run),
      async lock(name, mode = 'exclusive') {
        await run({sql: lockStatements[mode], parameters: [name]});
      },
    });
    ended = true;
    // After a failed statement, PostgreSQL answers a commit by rolling back.
    if ((await command('commit')).command !== 'COMMIT') {
      throw new Error('A statement failed, so the transaction was undone');
    }
    runAfterCommit(followUps, onFault);
    return result;
  } catch (error) {
    ended = true;
    await command('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
