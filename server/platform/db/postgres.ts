import {fairQueue} from '../fair-queue.ts';
import {advanceCounterAtOnce, firstDrawn} from './counters.ts';
import type {Database} from './database.ts';
import {queryBuilder} from './dialect.ts';
import {faultCode} from './faults.ts';
import {openPool, poolSize, runnerOn, usualDeadlines} from './postgres-pool.ts';
import {transactOnce} from './postgres-transaction.ts';
import {wholePostgres} from './postgres-whole.ts';
import type {Work} from './run-work.ts';

const deadlock = '40P01';
const maxAttempts = 4;

export function openPostgres(
  url: string,
  onFault: (error: unknown) => void,
  deadlines = usualDeadlines,
): Database {
  // Two pools, so that writes that wait for a lock cannot hold up the reads.
  const writers = openPool(url, onFault, {deadlines});
  const readers = openPool(url, onFault, {deadlines});
  // A writer asks for a number while it holds a connection, so this has its own.
  const counting = openPool(url, onFault, {deadlines, max: 2});
  const counters = queryBuilder(runnerOn(counting, deadlines));
  // An organisation whose lock is held leaves connections for everyone else.
  const inTurn = fairQueue({
    atOnce: poolSize,
    reserved: 4,
    maxWaitMs: deadlines.lockMs,
  });

  async function retrying<Result>(
    work: Work<Result>,
    isLong: boolean,
  ): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await transactOnce(
          writers,
          work,
          onFault,
          isLong ? undefined : deadlines,
        );
      } catch (error) {
        if (faultCode(error) !== deadlock || attempt === maxAttempts) {
          throw error;
        }
      }
    }
  }

  return {
    engine: 'postgres',
    db: queryBuilder(runnerOn(readers, deadlines)),
    transact: (work, {orgId, isLong = false} = {}) =>
      inTurn({id: orgId ?? Symbol()}, () => retrying(work, isLong)),
    drawNumbers: async (_, draw) =>
      firstDrawn(await advanceCounterAtOnce(counters, draw), draw),
    whole: wholePostgres(readers),
    async close() {
      await Promise.all([writers.end(), readers.end(), counting.end()]);
    },
  };
}
