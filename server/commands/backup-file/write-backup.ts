import type {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import tar from 'tar-stream';
import {version} from '../../platform/package-info.ts';
import type {Store} from '../../platform/store.ts';
import {
  manifestName,
  type Manifest,
  type OnProgress,
  type Totals,
} from './format.ts';

export interface BackupResult extends Totals {
  /** Files that a record refers to but the file store has lost. */
  missing: string[];
}

function addJson(
  archive: tar.Pack,
  name: string,
  value: unknown,
): Promise<void> {
  return new Promise((resolve, reject) => {
    archive.entry({name}, JSON.stringify(value), error =>
      error ? reject(error) : resolve(),
    );
  });
}

async function fill(
  archive: tar.Pack,
  {database, files}: Store,
  onProgress: OnProgress,
): Promise<BackupResult> {
  const applied = await database.db
    .selectFrom('migrations')
    .select('name')
    .execute();
  await addJson(archive, manifestName, {
    product: 'hr-task-approval',
    version,
    created_at: new Date().toISOString(),
    migrations: applied.map(row => row.name),
  } satisfies Manifest);

  const result: BackupResult = {rows: 0, files: 0, missing: []};
  const filesInUse: string[] = [];
  for await (const {table, rows} of database.whole.snapshot()) {
    if (table !== 'migrations') {
      await addJson(archive, `rows/${table}/${result.rows}.json`, rows);
      result.rows += rows.length;
      onProgress(result);
    }
    if (table === 'stored_files') {
      filesInUse.push(
        ...rows
          .filter(row => !row.discard_at)
          .map(row => String(row.storage_path)),
      );
    }
  }
  // A file deleted since the snapshot is still there: deleting waits a day.
  for (const storagePath of filesInUse) {
    const size = await files.sizeOf(storagePath);
    if (size === undefined) {
      result.missing.push(storagePath);
    } else {
      await pipeline(
        await files.open(storagePath),
        archive.entry({name: `files/${storagePath}`, size}),
      );
      result.files++;
      onProgress(result);
    }
  }
  archive.finalize();
  return result;
}

export async function writeBackup(
  store: Store,
  output: Writable,
  onProgress: OnProgress,
): Promise<BackupResult> {
  const archive = tar.pack();
  try {
    const [result] = await Promise.all([
      fill(archive, store, onProgress),
      pipeline(archive, createGzip({level: 1}), output),
    ]);
    return result;
  } finally {
    archive.destroy();
  }
}
