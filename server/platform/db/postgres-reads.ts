import {setImmediate} from 'node:timers/promises';
import type pg from 'pg';
import type {RunQuery} from './dialect.ts';
import {lease, runner, type Lease} from './postgres-pool.ts';
import {preparedName} from './prepared.ts';

const statementsPerConnection = 32;

/**
 * Hot statements that are asked together share a connection and a round trip.
 * Any other may be slow, so it gets a connection to itself, from another pool.
 */
export function pooledReader(hot: pg.Pool, other: pg.Pool): RunQuery {
  let gathering: Promise<void> | undefined;
  let shared: Lease | undefined;

  function startOver(): void {
    gathering = undefined;
    shared = undefined;
  }

  return runner(async (text, values) => {
    if (!preparedName(text)) {
      return lease(other).send(text, values);
    }
    await (gathering ??= setImmediate().then(startOver));
    if (!shared || shared.unanswered >= statementsPerConnection) {
      shared = lease(hot);
    }
    return shared.send(text, values);
  });
}
