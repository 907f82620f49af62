import {setImmediate} from 'node:timers/promises';
import type {DatabaseSyncInstance} from '@photostructure/sqlite';
import type {RunQuery} from './dialect.ts';
import {statementRunner} from './sqlite-statements.ts';

/**
 * Reads committed data. Reads that are asked in the same turn of the event loop
 * run in one transaction, so SQLite takes its file locks once for all of them.
 */
export function committedReader(
  writer: DatabaseSyncInstance,
  spare: DatabaseSyncInstance,
): RunQuery {
  const onWriter = statementRunner(writer, {readOnly: true});
  const onSpare = statementRunner(spare, {readOnly: true});
  const begin = writer.prepare('begin');
  const commit = writer.prepare('commit');
  let reading = false;
  let gathering: Promise<void> | undefined;

  function stopReading(): void {
    reading = false;
    if (writer.isTransaction) {
      commit.run();
    }
  }

  // Each commit empties the spare connection's page cache, so reads use the
  // writer's unless a write is under way. The read transaction ends before the
  // event loop moves on, so no write can begin inside it.
  function startReading(): void {
    gathering = undefined;
    if (!writer.isTransaction) {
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
