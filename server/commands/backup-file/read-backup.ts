import {createWriteStream} from 'node:fs';
import type {Readable} from 'node:stream';
import {json} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {createGunzip} from 'node:zlib';
import tar from 'tar-stream';
import {batches} from '../../platform/db/batches.ts';
import type {Db} from '../../platform/db/database.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {rebuildDerivedData} from '../../modules/index.ts';
import {
  applyMigrations,
  upgrade,
  refuseUnknownMigrations,
} from '../../schema/migrate.ts';
import type {Tables} from '../../platform/db/tables.ts';
import type {Store} from '../../platform/store.ts';
import {
  fileName,
  manifest,
  manifestName,
  rowsName,
  type OnProgress,
  type Totals,
} from './format.ts';

type Entries = ReturnType<tar.Extract[typeof Symbol.asyncIterator]>;

interface Restoring extends Store {
  scratchFile: string;
  onProgress: OnProgress;
}

async function readMigrations(entries: Entries): Promise<string[]> {
  const first = await entries.next();
  const isManifest = !first.done && first.value.header.name === manifestName;
  const {data} = manifest.safeParse(isManifest && (await json(first.value)));
  if (!data) {
    throw new Error('it is not a backup of this product');
  }
  refuseUnknownMigrations(data.migrations);
  return data.migrations;
}

async function loadEntries(
  db: Db,
  entries: Entries,
  target: Restoring,
  totals: Totals,
): Promise<void> {
  for await (const entry of {[Symbol.asyncIterator]: () => entries}) {
    const table = rowsName.exec(entry.header.name)?.[1];
    const storagePath = fileName.exec(entry.header.name)?.[1];
    if (table) {
      const rows = (await json(entry)) as Tables[keyof Tables][];
      await insertRows(db, table as keyof Tables, rows);
      totals.rows += rows.length;
    } else if (storagePath) {
      await pipeline(entry, createWriteStream(target.scratchFile));
      await target.files.put(storagePath, target.scratchFile);
      totals.files++;
    } else {
      throw new Error(`it holds something unknown: ${entry.header.name}`);
    }
    target.onProgress(totals);
  }
}

/** Gives the step that has the sweeper remove the replaced data's files. */
async function noteReplacedFiles(
  db: Db,
  tables: string[],
): Promise<() => Promise<void>> {
  const replaced = tables.includes('stored_files')
    ? await db.selectFrom('stored_files').select('storage_path').execute()
    : [];
  return async () => {
    const discard_at = new Date().toISOString();
    for (const batch of batches(replaced)) {
      await db
        .insertInto('stored_files')
        .values(batch.map(file => ({...file, discard_at})))
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
  };
}

/** Replaces the store's content in one transaction, so a bad backup changes nothing. */
export async function readBackup(
  input: Readable,
  target: Restoring,
): Promise<Totals> {
  const {engine, whole, transact} = target.database;
  const archive = tar.extract();
  // gzip's checksum is only known at the very end.
  const verified = pipeline(input, createGunzip(), archive);
  verified.catch(() => undefined);
  const entries = archive[Symbol.asyncIterator]();
  const migrations = await readMigrations(entries);
  const totals = {rows: 0, files: 0};
  await transact(
    async tx => {
      const {db, lock} = tx;
      await lock('migrations');
      const discardReplaced = await noteReplacedFiles(
        db,
        await whole.tableNames(db),
      );
      await whole.dropTables(db);
      await applyMigrations(db, engine, migrations);
      await whole.loadUnordered(db, () =>
        loadEntries(db, entries, target, totals),
      );
      await verified;
      await upgrade(tx, engine, rebuildDerivedData);
      await discardReplaced();
    },
    {isLong: true},
  );
  return totals;
}
