import {batches} from './batches.ts';
import type {Db} from './database.ts';
import {engineOf} from './dialect.ts';
import {keepPlan} from './prepared.ts';
import type {Tables} from './tables.ts';

const rowsPerStatement = 100;

/** Small inserts are frequent, so their SQL text is built once and kept. */
const mostRowsKept = 4;

const kept = new Map<string, string>();

/** Escapes a name, because a restore reads table and column names from a file. */
function quoted(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

function statementFor(table: string, columns: string[], count: number): string {
  const key = `${table} ${count} ${columns}`;
  const known = kept.get(key);
  if (known) {
    return known;
  }
  let slot = 0;
  const tuples = Array.from(
    {length: count},
    () => `(${columns.map(() => `$${++slot}`)})`,
  );
  const sql = `insert into ${quoted(table)} (${columns.map(quoted)}) values ${tuples}`;
  if (count <= mostRowsKept || count === rowsPerStatement) {
    kept.set(key, sql);
    keepPlan(sql);
  }
  return sql;
}

/**
 * Inserts any number of rows, several times faster than the query builder.
 * Every row must have exactly the keys of the first.
 */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Tables[Table][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] &
    string)[];
  for (const batch of batches(rows, rowsPerStatement)) {
    const parameters: unknown[] = [];
    batch.forEach(row => columns.forEach(name => parameters.push(row[name])));
    await engineOf(db)({
      sql: statementFor(table, columns, batch.length),
      parameters,
    });
  }
}
