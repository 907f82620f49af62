import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {stopWith} from './command-error.ts';
import type {Database} from './db/database.ts';
import {openDatabase} from './db/open.ts';
import type {Settings} from './settings.ts';
import {diskStore} from './storage/disk-store.ts';
import type {FileStore} from './storage/file-store.ts';
import {scratchFolder} from './storage/scratch.ts';

/** Everything that users have saved. */
export interface Store {
  database: Database;
  files: FileStore;
}

async function openFiles({s3Url, dataDir}: Settings): Promise<FileStore> {
  if (!s3Url) {
    return diskStore(path.join(dataDir, 'files'));
  }
  const {s3Store} = await import('./storage/s3-store.ts');
  return s3Store(s3Url).catch(stopWith('Cannot use S3_URL'));
}

/** Opens the store as it is, without migrating it. */
export async function openStore(
  settings: Settings,
  onFault: (error: unknown) => void,
): Promise<Store> {
  await mkdir(scratchFolder(settings), {recursive: true, mode: 0o700}).catch(
    stopWith('Cannot use DATA_DIR'),
  );
  return {
    files: await openFiles(settings),
    database: await openDatabase(settings, onFault).catch(
      stopWith('Cannot open the database'),
    ),
  };
}
