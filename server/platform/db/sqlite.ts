import {DatabaseSync} from '@photostructure/sqlite';
import {advanceCounter, firstDrawn} from './counters.ts';
import type {Database} from './database.ts';
import {queryBuilder} from './dialect.ts';
import {groupCommitter} from './sqlite-commits.ts';
import {committedReader} from './sqlite-reads.ts';
import {statementRunner} from './sqlite-statements.ts';
import {wholeSqlite} from './sqlite-whole.ts';

/** How long to wait for another process, such as `recover`, to commit. */
const timeout = 5000;

export function openSqlite(
  file: string,
  onFault: (error: unknown) => void,
): Database {
  const writer = new DatabaseSync(file, {timeout});
  writer.exec(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma temp_store = memory;
    -- A checkpoint costs three syncs, and the default has one every 100 writes.
    pragma wal_autocheckpoint = 3000;`);
  // A second connection reads committed data while a long write is under way.
  const reader = writer.location()
    ? new DatabaseSync(file, {timeout, readOnly: true})
    : writer;
  const transact = groupCommitter(
    writer,
    queryBuilder(statementRunner(writer)),
    onFault,
  );
  return {
    engine: 'sqlite',
    db: queryBuilder(committedReader(writer, reader)),
    transact,
    drawNumbers: async ({db}, draw) =>
      firstDrawn(await advanceCounter(db, draw), draw),
    whole: wholeSqlite(reader),
    async close() {
      await transact(async () => undefined).catch(onFault);
      // The writer last, so that it moves the log into the database file.
      new Set([reader, writer]).forEach(connection => connection.close());
    },
  };
}
