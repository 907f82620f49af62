import {setImmediate} from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import type {RunQuery} from './dialect.ts';
import {statementRunner} from './sqlite-statements.ts';

/**
 * Reads committed data. Requests that arrive together are read together, in one
 * transaction: they share its file locks, and each statement runs several times
 * in a row, which costs the processor far less than running each request alone.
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
  let gathering: Promise<void> | undefined;

  function stopReading(): void {
    reading = false;
    if (writer.inTransaction) {
      commit.run();
    }
  }

  // A commit empties every other connection's page cache, so reads go through
  // the writer unless it is in the middle of a write. The transaction ends
  // before the event loop moves on, and so before any write begins.
  function startReading(): void {
    gathering = undefined;
    if (!writer.inTransaction) {
      begin.run();
      reading = true;
      process.nextTick(stopReading);
    }
  }

  return query =>
    reading
      ? onWriter(query)
      : (gathering ??= setImmediate().then(startReading)).then(() =>
          reading ? onWriter(query) : onSpare(query),
        );
}
