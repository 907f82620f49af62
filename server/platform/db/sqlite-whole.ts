import type {DatabaseSyncInstance} from '@photostructure/sqlite';
import {sql} from 'kysely';
import type {Db, Row, WholeStore} from './database.ts';
import {queryBuilder} from './dialect.ts';
import {sqliteIndex} from './full-text.ts';
import {statementRunner} from './sqlite-statements.ts';

async function tableNames(db: Db): Promise<string[]> {
  const {rows} = await sql<{name: string}>`
    select name from sqlite_schema
    where type = 'table' and name not like 'sqlite%'
      and name not like ${`${sqliteIndex}%`} order by rowid`.execute(db);
  return rows.map(row => row.name);
}

async function* pagesOf(db: Db, table: string): AsyncIterable<Row[]> {
  for (let after: unknown = 0; after !== undefined;) {
    const {rows}: {rows: Row[]} = await sql<Row>`
      select rowid, * from ${sql.table(table)}
      where rowid > ${after} order by rowid limit 1000`.execute(db);
    after = rows.at(-1)?.rowid;
    if (rows.length > 0) {
      yield rows.map(({rowid: _, ...row}) => row);
    }
  }
}

async function deferForeignKeys(db: Db): Promise<void> {
  await sql`pragma defer_foreign_keys = on`.execute(db);
}

export function wholeSqlite(reader: DatabaseSyncInstance): WholeStore {
  return {
    tableNames,
    async *snapshot() {
      const db = queryBuilder(statementRunner(reader));
      reader.exec('begin');
      try {
        for (const table of await tableNames(db)) {
          for await (const rows of pagesOf(db, table)) {
            yield {table, rows};
          }
        }
      } finally {
        reader.exec('commit');
      }
    },
    async dropTables(db) {
      await deferForeignKeys(db);
      for (const table of (await tableNames(db)).reverse()) {
        await db.schema.dropTable(table).execute();
      }
      await db.schema.dropTable(sqliteIndex).ifExists().execute();
    },
    async loadUnordered(db, load) {
      await deferForeignKeys(db);
      await load();
    },
  };
}
