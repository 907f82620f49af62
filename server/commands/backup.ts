import {createWriteStream, existsSync} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {writeBackup, type BackupResult} from './backup-file/write-backup.ts';
import {CommandError, stopWith} from '../platform/command-error.ts';
import type {Settings} from '../platform/settings.ts';
import {noteBackup} from '../platform/storage/last-backup.ts';
import type {Store} from '../platform/store.ts';
import {describeTotals, progressPrinter} from './progress.ts';
import {withStore} from './with-store.ts';

/** The file gets its name only once it is whole. */
async function writeTo(file: string, store: Store): Promise<BackupResult> {
  const partial = `${file}.partial`;
  try {
    const output = createWriteStream(partial, {mode: 0o600, flush: true});
    const result = await writeBackup(store, output, progressPrinter());
    await rename(partial, file);
    return result;
  } finally {
    await rm(partial, {force: true});
  }
}

export function backup(
  settings: Settings,
  file: string,
  replace: boolean,
): Promise<void> {
  return withStore(settings, async (store, hasData) => {
    if (!hasData) {
      throw new CommandError(
        'There is no data to back up. Check DATA_DIR and DATABASE_URL.',
      );
    }
    if (!replace && existsSync(file)) {
      throw new CommandError(`${file} exists. Add --replace to overwrite it.`);
    }
    const {missing, ...totals} = await writeTo(file, store).catch(
      stopWith('Cannot back up'),
    );
    console.log(`Saved ${describeTotals(totals)} to ${file}`);
    if (missing.length > 0) {
      throw new CommandError(
        `${missing.length} files are missing from the file store and so from the backup, such as ${missing[0]}`,
      );
    }
    // The backup is whole even if the server's own disk has no room for the note.
    await noteBackup(store.files, settings, new Date()).catch((error: Error) =>
      console.error(
        `The status page will not show this backup: ${error.message}`,
      ),
    );
  });
}
