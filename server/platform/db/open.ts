import path from 'node:path';
import type {Settings} from '../settings.ts';
import type {Database} from './database.ts';

/** The DATABASE_URL of a store that lives only as long as the process. */
export const inMemory = ':memory:';

export function sqliteFile({dataDir}: Pick<Settings, 'dataDir'>): string {
  return path.join(dataDir, 'workspace.sqlite');
}

export async function openDatabase(
  {databaseUrl, dataDir}: Pick<Settings, 'databaseUrl' | 'dataDir'>,
  onFault: (error: unknown) => void,
): Promise<Database> {
  if (databaseUrl && databaseUrl !== inMemory) {
    const {openPostgres} = await import('./postgres.ts');
    return openPostgres(databaseUrl, onFault);
  }
  const {openSqlite} = await import('./sqlite.ts');
  return openSqlite(databaseUrl ?? sqliteFile({dataDir}), onFault);
}
