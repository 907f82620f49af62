import {randomUUID} from 'node:crypto';
import {rm, writeFile} from 'node:fs/promises';
import {transact, type Services, type Writing} from '../context.ts';
import {batches} from '../db/batches.ts';
import {hourly} from '../jobs.ts';
import {scratchPath} from './scratch.ts';

// Long enough for a running backup to copy what its snapshot refers to.
const gracePeriodMs = 24 * hourly;

function afterGracePeriod(now: Date): string {
  return new Date(now.getTime() + gracePeriodMs).toISOString();
}

/**
 * Stores a scratch file and gives its storage path. Call it before the
 * transaction that uses it: a file that nothing keeps is swept away.
 */
export async function storeFile(
  services: Services,
  scratchFile: string,
): Promise<string> {
  const name = randomUUID();
  const storage_path = `${name.slice(0, 2)}/${name}`;
  await transact(services, ({db, now}) =>
    db
      .insertInto('stored_files')
      .values({storage_path, discard_at: afterGracePeriod(now)})
      .execute(),
  );
  await services.files.put(storage_path, scratchFile);
  return storage_path;
}

export async function storeBytes(
  services: Services,
  content: Uint8Array,
): Promise<string> {
  const file = scratchPath(services.settings);
  try {
    await writeFile(file, content);
    return await storeFile(services, file);
  } finally {
    await rm(file, {force: true});
  }
}

async function setDiscardTime(
  {db}: Writing,
  storagePaths: string[],
  discard_at: string | null,
): Promise<void> {
  for (const batch of batches(storagePaths)) {
    await db
      .updateTable('stored_files')
      .set({discard_at})
      .where('storage_path', 'in', batch)
      .execute();
  }
}

export function keepFiles(tx: Writing, storagePaths: string[]): Promise<void> {
  return setDiscardTime(tx, storagePaths, null);
}

export function discardFiles(
  tx: Writing,
  storagePaths: string[],
): Promise<void> {
  return setDiscardTime(tx, storagePaths, afterGracePeriod(tx.now));
}
