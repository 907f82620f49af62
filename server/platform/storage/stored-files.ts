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

const writesAtOnce = 16;

/**
 * Stores scratch files and gives the storage path of each. Call it before the
 * transaction that uses them: a file that nothing keeps is swept away.
 */
export async function storeFiles(
  services: Services,
  scratchFiles: string[],
  onProgress?: (fraction: number) => void,
): Promise<Map<string, string>> {
  const paths = new Map(
    scratchFiles.map(file => {
      const name = randomUUID();
      return [file, `${name.slice(0, 2)}/${name}`];
    }),
  );
  await transact(services, async ({db, now}) => {
    const discard_at = afterGracePeriod(now);
    for (const batch of batches([...paths.values()])) {
      const rows = batch.map(storage_path => ({storage_path, discard_at}));
      await db.insertInto('stored_files').values(rows).execute();
    }
  });
  const rounds = batches([...paths], writesAtOnce);
  for (const [index, round] of rounds.entries()) {
    await Promise.all(round.map(([file, to]) => services.files.put(to, file)));
    onProgress?.((index + 1) / rounds.length);
  }
  return paths;
}

export async function storeFile(
  services: Services,
  scratchFile: string,
): Promise<string> {
  const paths = await storeFiles(services, [scratchFile]);
  return [...paths.values()].join();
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
