import {readdir, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {reading, transact, type Services} from '../context.ts';
import {batches} from '../db/batches.ts';
import {forgetOldKeys} from '../http/idempotency.ts';
import {hourly} from '../jobs.ts';
import type {Module} from '../module.ts';
import {scratchFolder} from './scratch.ts';
import {forgetOldUploads} from './upload-allowance.ts';

async function sweepDiscardedFiles(services: Services): Promise<void> {
  const {db, now} = reading(services);
  const due = await db
    .selectFrom('stored_files')
    .select('storage_path')
    .where('discard_at', '<', now.toISOString())
    .execute();
  for (const batch of batches(
    due.map(row => row.storage_path),
    50,
  )) {
    await Promise.all(batch.map(services.files.remove));
    await transact(services, tx =>
      tx.db
        .deleteFrom('stored_files')
        .where('storage_path', 'in', batch)
        .execute(),
    );
  }
}

/** Removes what a killed server left in mid-upload. */
async function sweepScratchFiles({settings}: Services): Promise<void> {
  for (const name of await readdir(scratchFolder(settings))) {
    const file = path.join(scratchFolder(settings), name);
    const stats = await stat(file).catch(() => undefined);
    if (stats && stats.mtimeMs < Date.now() - hourly) {
      await rm(file, {force: true, recursive: true});
    }
  }
}

export const storageModule: Module = {
  jobs: [
    {name: 'sweep discarded files', everyMs: hourly, run: sweepDiscardedFiles},
    {name: 'sweep scratch files', everyMs: hourly, run: sweepScratchFiles},
    forgetOldKeys,
    forgetOldUploads,
  ],
};
