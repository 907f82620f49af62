import type {Database} from './database.ts';
import {queryBuilder} from './dialect.ts';
import {faultCode} from './faults.ts';
import {openPool, runnerOn} from './postgres-pool.ts';
import {transactOnce} from './postgres-transaction.ts';
import {wholePostgres} from './postgres-whole.ts';

const deadlock = '40P01';
const maxAttempts = 4;

export function openPostgres(
  url: string,
  onFault: (error: unknown) => void,
): Database {
  // Two pools, so that writes that wait for a lock cannot hold up the reads.
  const writers = openPool(url, onFault);
  const readers = openPool(url, onFault);
  return {
    engine: 'postgres',
    db: queryBuilder(runnerOn(readers)),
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
      await Promise.all([writers.end(), readers.end()]);
    },
  };
}
