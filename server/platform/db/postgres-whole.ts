import {sql} from 'kysely';
import type pg from 'pg';
import type {Db, Row, WholeStore} from './database.ts';
import {queryBuilder} from './dialect.ts';
import {runnerOn, withoutDeadlines} from './postgres-pool.ts';

/** Holds large socket events on their way between nodes. Backups leave it out. */
export const relayTable = 'socket_io_attachments';

async function tableNames(db: Db): Promise<string[]> {
  const {rows} = await sql<{name: string}>`
    select relname as name from pg_class
    where relnamespace = current_schema()::regnamespace
      and relkind = 'r' and relname <> ${relayTable} order by oid`.execute(db);
  return rows.map(row => row.name);
}

async function* pagesOf(db: Db, table: string): AsyncIterable<Row[]> {
  await sql`declare whole cursor for select * from ${sql.table(table)}`.execute(
    db,
  );
  const next = sql<Row>`fetch 1000 from whole`;
  for (
    let {rows} = await next.execute(db);
    rows.length > 0;
    {rows} = await next.execute(db)
  ) {
    yield rows;
  }
  await sql`close whole`.execute(db);
}

async function loadUnordered(db: Db, load: () => Promise<void>): Promise<void> {
  const {rows: keys} = await sql<{remove: string; add: string}>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint
    where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(
    db,
  );
  for (const key of keys) {
    await sql.raw(key.remove).execute(db);
  }
  await load();
  for (const key of keys) {
    await sql.raw(key.add).execute(db);
  }
}

export function wholePostgres(pool: pg.Pool): WholeStore {
  return {
    tableNames,
    async *snapshot() {
      const client = await pool.connect();
      try {
        const db = queryBuilder(runnerOn(client));
        await client.query(
          `begin isolation level repeatable read read only; ${withoutDeadlines}`,
        );
        for (const table of await tableNames(db)) {
          for await (const rows of pagesOf(db, table)) {
            yield {table, rows};
          }
        }
      } finally {
        client.release(true);
      }
    },
    async dropTables(db) {
      for (const table of await tableNames(db)) {
        await db.schema.dropTable(table).cascade().execute();
      }
    },
    loadUnordered,
  };
}
