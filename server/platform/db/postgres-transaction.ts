import type pg from 'pg';
import type {LockMode} from './database.ts';
import {queryBuilder, type RunQuery} from './dialect.ts';
import {runner, sender} from './postgres-pool.ts';
import {keepPlan} from './prepared.ts';
import {runAfterCommit, runWork, type Work} from './run-work.ts';

const mostUnanswered = 100;

const lockStatements: Record<LockMode, string> = {
  exclusive: 'select pg_advisory_xact_lock(hashtextextended($1, 0))',
  shared: 'select pg_advisory_xact_lock_shared(hashtextextended($1, 0))',
};
Object.values(lockStatements).forEach(keepPlan);

/**
 * Waits only for the statements whose results are used. PostgreSQL runs them
 * all in order, and refuses those after a failure, so each answer that is
 * awaited gives the first failure so far.
 */
function runningAhead(send: RunQuery): RunQuery {
  let failure: unknown;
  let unanswered = 0;
  return async statement => {
    // It may never have reached PostgreSQL, which would then commit the rest.
    if (failure) {
      throw failure;
    }
    const answer = send(statement).catch((error: unknown) => {
      failure ??= error;
    });
    if (statement.resultUnused && unanswered++ < mostUnanswered) {
      return {rows: []};
    }
    unanswered = 0;
    const result = await answer;
    if (failure || !result) {
      throw failure;
    }
    return result;
  };
}

export async function transactOnce<Result>(
  pool: pg.Pool,
  work: Work<Result>,
  onFault: (error: unknown) => void,
): Promise<Result> {
  const client = await pool.connect();
  const send = sender(client);
  let ended = false;
  // Work that was started side by side may outlive a refusal.
  const run = runningAhead(
    runner((text, values) =>
      ended
        ? Promise.reject(new Error('The transaction has ended'))
        : send(text, values),
    ),
  );
  let broken = false;
  try {
    await run({sql: 'begin', parameters: [], resultUnused: true});
    const {result, followUps} = await runWork(work, {
      db: queryBuilder(run),
      async lock(name, mode = 'exclusive') {
        const sql = lockStatements[mode];
        await run({sql, parameters: [name], resultUnused: true});
      },
    });
    await run({sql: 'commit', parameters: []});
    runAfterCommit(followUps, onFault);
    return result;
  } catch (error) {
    ended = true;
    await send('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
