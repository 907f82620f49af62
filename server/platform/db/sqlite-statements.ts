import type Sqlite from 'better-sqlite3';
import {LRUCache} from 'lru-cache';
import type {Row} from './database.ts';
import {storable, type RunQuery} from './dialect.ts';

type Execute = (values: unknown[]) => Awaited<ReturnType<RunQuery>>;

function toSqlite(value: unknown): unknown {
  return typeof value === 'boolean' ? Number(value) : storable(value);
}

/** SQLite has no boolean or JSON values; the declared column type tells. */
function fromSqlite(value: unknown, type?: 'json' | 'boolean'): unknown {
  if (type === 'json' && typeof value === 'string') {
    return JSON.parse(value);
  }
  return type === 'boolean' && value !== null ? value === 1 : value;
}

/** The driver's own row objects cost several times as much as these. */
function rowReader(statement: Sqlite.Statement): Execute {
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
  const raw = statement.raw() as Sqlite.Statement<unknown[], unknown[]>;
  return values => ({rows: raw.all(values).map(toRow)});
}

function prepare(
  connection: Sqlite.Database,
  sql: string,
  readOnly: boolean,
): Execute {
  const statement = connection.prepare(sql.replace(/\$\d+/g, '?'));
  if (readOnly && !statement.readonly) {
    throw new Error('Write inside a transaction');
  }
  return statement.reader
    ? rowReader(statement)
    : values => ({
        rows: [],
        numAffectedRows: BigInt(statement.run(values).changes),
      });
}

export function statementRunner(
  connection: Sqlite.Database,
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
