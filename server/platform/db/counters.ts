import {sql, type InsertQueryBuilder} from 'kysely';
import type {Db} from './database.ts';
import {prepared, type Params} from './prepared.ts';
import type {Tables} from './tables.ts';

export interface Draw {
  name: string;
  count: number;
}

function advance(
  db: Db,
  param: Params<Draw>,
): InsertQueryBuilder<Tables, 'counters', {last: number}> {
  return db
    .insertInto('counters')
    .values({name: param('name'), last: param('count')})
    .onConflict(conflict =>
      conflict
        .column('name')
        .doUpdateSet({last: sql`counters.last + excluded.last`}),
    )
    .returning('last');
}

export const advanceCounter = prepared(advance);

/**
 * For PostgreSQL, outside any transaction. It need not wait for the disk,
 * because the commit that stores a number writes out all that came before it.
 */
export const advanceCounterAtOnce = prepared((db, param: Params<Draw>) =>
  advance(db, param).returning(
    sql`set_config('synchronous_commit', 'off', true)`.as('synced'),
  ),
);

export function firstDrawn([row]: {last: number}[], {count}: Draw): number {
  return (row?.last ?? count) - count + 1;
}
