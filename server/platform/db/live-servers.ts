import {existsSync} from 'node:fs';
import {sql} from 'kysely';
import type {Settings} from '../settings.ts';
import type {Db} from './database.ts';
import {faultCode} from './faults.ts';
import {sqliteFile} from './open.ts';

/** Each node names the connection on which it listens: this, then where its files are. */
export const nodeNamePrefix = 'hr-task-approval ';

/** The names of the nodes that are connected to this PostgreSQL database now. */
export async function liveNodeNames(db: Db): Promise<string[]> {
  const {rows} = await sql<{name: string}>`
    select distinct application_name as name from pg_stat_activity
    where datname = current_database()
      and starts_with(application_name, ${nodeNamePrefix})`.execute(db);
  return rows.map(row => row.name);
}

/** Call it before this process opens the file itself. */
export async function isSqliteOpenElsewhere(
  settings: Settings,
): Promise<boolean> {
  if (!existsSync(sqliteFile(settings))) {
    return false;
  }
  const {DatabaseSync} = await import('@photostructure/sqlite');
  const probe = new DatabaseSync(sqliteFile(settings));
  try {
    // Every open connection holds a shared lock on the file, even when idle.
    probe.exec('pragma locking_mode = exclusive; begin exclusive; rollback');
    return false;
  } catch (error) {
    if (faultCode(error).startsWith('SQLITE_BUSY')) {
      return true;
    }
    throw error;
  } finally {
    probe.close();
  }
}
