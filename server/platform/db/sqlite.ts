import Sqlite from 'better-sqlite3';
import type {Database} from './database.ts';
import {queryBuilder} from './dialect.ts';
import {groupCommitter} from './sqlite-commits.ts';
import {committedReader} from './sqlite-reads.ts';
import {wholeSqlite} from './sqlite-whole.ts';
import {statementRunner} from './sqlite-statements.ts';

export function openSqlite(
  file: string,
  onFault: (error: unknown) => void,
): Database {
  const writer = new Sqlite(file);
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  writer.pragma('temp_store = MEMORY');
  // A checkpoint costs three syncs, and the default has one every 100 writes.
  writer.pragma('wal_autocheckpoint = 3000');
  // A second connection keeps a long write's unfinished rows from readers.
  const reader = writer.memory ? writer : new Sqlite(file, {readonly: true});
  // The system caches the file too, and a larger cache here reads no faster.
  writer.pragma('cache_size = -2000');
  reader.pragma('cache_size = -2000');
  const transact = groupCommitter(
    writer,
    queryBuilder(statementRunner(writer)),
    onFault,
  );
  return {
    engine: 'sqlite',
    db: queryBuilder(committedReader(writer, reader)),
    transact,
    whole: wholeSqlite(reader),
    async close() {
      await transact(async () => undefined).catch(onFault);
      reader.close();
      writer.close();
    },
  };
}
