import type {
  DatabaseSyncInstance,
  StatementSyncInstance,
} from '@photostructure/sqlite';
import {LRUCache} from 'lru-cache';
import type {Row} from './database.ts';
import {storable, type RunQuery} from './dialect.ts';

type Execute = (values: unknown[]) => Awaited<ReturnType<RunQuery>>;

const writes = /(^|\))\s*(insert|update|delete|create|alter|drop)\s/i;

function toSqlite(value: unknown): unknown {
  // The driver would cut the text short there. PostgreSQL refuses it too.
  if (typeof value === 'string' && value.includes('\0')) {
    throw new TypeError('Text cannot hold a NUL character');
  }
  return typeof value === 'boolean' ? Number(value) : storable(value ?? null);
}

/** SQLite stores booleans as numbers and JSON as text, so convert by column type. */
function fromSqlite(value: unknown, type?: 'json' | 'boolean'): unknown {
  if (type === 'json' && typeof value === 'string') {
    return JSON.parse(value);
  }
  return type === 'boolean' && value !== null ? value === 1 : value;
}

/** Reads rows as arrays, since the driver is slow to make row objects. */
function rowReader(statement: StatementSyncInstance): Execute {
  const columns = statement.columns();
  const blank = Object.fromEntries(columns.map(({name}) => [name, null]));
  const types = columns.map(({type}) =>
    (['json', 'boolean'] as const).find(known => known === type),
  );
  const toRow = (cells: unknown[]): Row => {
    const row: Row = {...blank};
    columns.forEach(({name}, index) => {
      row[name] = fromSqlite(cells[index], types[index]);
    });
    return row;
  };
  statement.setReturnArrays(true);
  return values => ({rows: statement.all(...values).map(toRow)});
}

function prepare(
  connection: DatabaseSyncInstance,
  sql: string,
  readOnly: boolean,
): Execute {
  const statement = connection.prepare(sql.replace(/\$\d+/g, '?'));
  if (readOnly && writes.test(sql)) {
    throw new Error('Write inside a transaction');
  }
  return statement.columns().length > 0
    ? rowReader(statement)
    : values => ({
        rows: [],
        numAffectedRows: BigInt(statement.run(...values).changes),
      });
}

export function statementRunner(
  connection: DatabaseSyncInstance,
  {readOnly = false} = {},
): RunQuery {
  const statements = new LRUCache<string, Execute>({
    maxSize: 250_000,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: sql => prepare(connection, sql, readOnly),
  });
  return async ({sql, parameters}) =>
    (statements.get(sql) ?? statements.memo(sql))(parameters.map(toSqlite));
}
