import {sql, type Expression, type RawBuilder} from 'kysely';
import type {Database} from './database.ts';

interface Runs {
  /** Two columns to order by, with their `from` and `where`. */
  select: RawBuilder<unknown>;
  /** For each of the `values` of this column, an index has the rows in that order. */
  column: string;
  values: RawBuilder<string>;
  limit: Expression<number>;
  /** A row can be in several runs. To drop such twins, SQLite reads every run whole. */
  overlap: boolean;
}

/**
 * Enough rows to fill a page from many ordered runs, without reading any run to
 * its end. SQLite stops early by itself; PostgreSQL needs a limit on each run.
 */
export function firstOfEach(
  engine: Database['engine'],
  {select, column, values, limit, overlap}: Runs,
): RawBuilder<unknown> {
  const distinct = overlap ? sql`distinct` : sql``;
  return engine === 'postgres'
    ? sql`select ${distinct} run.* from (${values}) as each_value (value) cross join lateral (
        select ${select} and ${sql.ref(column)} = each_value.value order by 1, 2 limit ${limit} + 0) run`
    : sql`select * from (
        select ${distinct} ${select} and ${sql.ref(column)} in (${values}) order by 1, 2 limit ${limit} + 0) run`;
}
