import {setImmediate} from 'node:timers/promises';
import type {DatabaseSyncInstance} from '@photostructure/sqlite';
import type {Database, Db} from './database.ts';
import {runAfterCommit, runWork, type Work} from './run-work.ts';

const maxWritesPerCommit = 128;
const maxGatheringTurns = 4;

interface Write {
  /** Does the work, and returns a function that hands its result to the caller. */
  run: Work<() => void>;
  fail(error: unknown): void;
}

/**
 * Writes that arrive together share one commit, and so one disk sync. Each has
 * its own savepoint, and none is answered before the commit.
 */
export function groupCommitter(
  connection: DatabaseSyncInstance,
  db: Db,
  onFault: (error: unknown) => void,
): Database['transact'] {
  const begin = connection.prepare('begin immediate');
  const commit = connection.prepare('commit');
  const savepoint = connection.prepare('savepoint write');
  const release = connection.prepare('release write');
  const undo = connection.prepare('rollback to write');
  const waiting: Write[] = [];
  let busy = false;

  async function runIsolated(write: Write): Promise<(() => void)[]> {
    savepoint.run();
    try {
      const {result: report, followUps} = await runWork(write.run, {
        db,
        lock: async () => undefined,
      });
      release.run();
      return [...followUps, report];
    } catch (error) {
      // A full disk makes SQLite abandon the whole transaction by itself.
      if (!connection.isTransaction) {
        throw error;
      }
      undo.run();
      release.run();
      return [() => write.fail(error)];
    }
  }

  async function commitGroup(group: Write[]): Promise<void> {
    try {
      begin.run();
      const followUps: (() => void)[][] = [];
      for (const write of group) {
        followUps.push(await runIsolated(write));
      }
      commit.run();
      runAfterCommit(followUps.flat(), onFault);
    } catch (error) {
      group.forEach(write => write.fail(error));
      if (connection.isTransaction) {
        connection.exec('rollback');
      }
    }
  }

  /** Gives writes that are already on their way a chance to share the sync. */
  async function gather(): Promise<Write[]> {
    for (
      let turn = 0, seen = 0;
      turn < maxGatheringTurns && waiting.length > seen;
      turn++
    ) {
      seen = waiting.length;
      await setImmediate();
    }
    return waiting.splice(0, maxWritesPerCommit);
  }

  async function commitAll(): Promise<void> {
    busy = true;
    while (waiting.length > 0) {
      await commitGroup(await gather()).catch(onFault);
    }
    busy = false;
  }

  return work =>
    new Promise((resolve, reject) => {
      waiting.push({
        run: async tx => {
          const result = await work(tx);
          return () => resolve(result);
        },
        fail: reject,
      });
      if (!busy) {
        void commitAll();
      }
    });
}
