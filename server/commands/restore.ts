import {createReadStream} from 'node:fs';
import {readBackup} from './backup-file/read-backup.ts';
import {CommandError, stopWith} from '../platform/command-error.ts';
import {
  isSqliteOpenElsewhere,
  liveNodeNames,
} from '../platform/db/live-servers.ts';
import type {Settings} from '../platform/settings.ts';
import {scratchPath} from '../platform/storage/scratch.ts';
import {describeTotals, progressPrinter} from './progress.ts';
import {withStore} from './with-store.ts';

const inUse = new CommandError(
  'A server is running on this store. Stop every node, then restore.',
);

export async function restore(
  settings: Settings,
  file: string,
  replace: boolean,
): Promise<void> {
  const {databaseUrl} = settings;
  if (
    !databaseUrl &&
    (await isSqliteOpenElsewhere(settings).catch(
      stopWith('Cannot open the database'),
    ))
  ) {
    throw inUse;
  }
  return withStore(settings, async (store, hasData) => {
    if (databaseUrl && (await liveNodeNames(store.database.db)).length > 0) {
      throw inUse;
    }
    if (hasData && !replace) {
      throw new CommandError(
        'This store already holds data. Add --replace to delete it and restore.',
      );
    }
    const totals = await readBackup(createReadStream(file), {
      ...store,
      scratchFile: scratchPath(settings),
      onProgress: progressPrinter(),
    }).catch(stopWith(`Cannot restore ${file}, so nothing was changed`));
    console.log(`Restored ${describeTotals(totals)} from ${file}`);
  });
}
