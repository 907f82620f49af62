import type Sqlite from 'better-sqlite3';
import {LRUCache} from 'lru-cache';
import type {Row} from './database.ts';
import {storable, type RunQuery} from './dialect.ts';

interface Prepared {
  statement: Sqlite.Statement<unknown[], Row>;
  booleans: string[];
  jsons: string[];
}

function prepare(connection: Sqlite.Database, sql: string): Prepared {
  const statement = connection.prepare<unknown[], Row>(
    // SQLite plans a statement again on every run if its limit is a bare parameter.
    sql
      .replace(/\$\d+/g, '?')
      .replace(/\blimit \?/g, 'limit cast(? as integer)'),
  );
  const columns = statement.reader ? statement.columns() : [];
  const namesOf = (type: string): string[] =>
    columns.filter(column => column.type === type).map(column => column.name);
  return {statement, booleans: namesOf('boolean'), jsons: namesOf('json')};
}

function toSqlite(value: unknown): unknown {
  return typeof value === 'boolean' ? Number(value) : storable(value);
}

/** SQLite has no boolean or JSON values; the declared column type tells. */
function revive(row: Row, {booleans, jsons}: Prepared): void {
  for (const name of booleans) {
    if (row[name] !== null) {
      row[name] = row[name] === 1;
    }
  }
  for (const name of jsons) {
    const stored = row[name];
    if (typeof stored === 'string') {
      row[name] = JSON.parse(stored);
    }
  }
}

export function statementRunner(connection: Sqlite.Database): RunQuery {
  const statements = new LRUCache<string, Prepared>({
    maxSize: 1_000_000,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: sql => prepare(connection, sql),
  });
  return async ({sql, parameters}) => {
    const prepared = statements.memo(sql);
    const values = parameters.map(toSqlite);
    if (!prepared.statement.reader) {
      const {changes} = prepared.statement.run(values);
      return {rows: [], numAffectedRows: BigInt(changes)};
    }
    const rows = prepared.statement.all(values);
    for (const row of rows) {
      revive(row, prepared);
    }
    return {rows};
  };
}
