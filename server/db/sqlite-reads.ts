import type Sqlite from 'better-sqlite3';
import type {RunQuery} from './dialect.ts';
import {statementRunner} from './sqlite-statements.ts';

/**
 * Reads committed data. A commit empties every other connection's page cache,
 * so reads go through the writer unless it is in the middle of a write.
 */
export function committedReader(
  writer: Sqlite.Database,
  spare: Sqlite.Database,
): RunQuery {
  const onWriter = statementRunner(writer, {readOnly: true});
  const onSpare = statementRunner(spare, {readOnly: true});
  const begin = writer.prepare('begin');
  const commit = writer.prepare('commit');
  let reading = false;

  function stopReading(): void {
    reading = false;
    if (writer.inTransaction) {
      commit.run();
    }
  }

  return query => {
    // Queries in a row share one transaction, and so one round of file locks.
    // It ends before the event loop moves on, and so before any write begins.
    if (!reading && !writer.inTransaction) {
      begin.run();
      reading = true;
      process.nextTick(stopReading);
    }
    return reading ? onWriter(query) : onSpare(query);
  };
}
