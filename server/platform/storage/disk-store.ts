import {statSync} from 'node:fs';
import {mkdir, open, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import type {FileStore} from './file-store.ts';

async function sync(target: string, flags: string): Promise<void> {
  const handle = await open(target, flags);
  await handle.sync().finally(() => handle.close());
}

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and journals a rename by itself.
  if (process.platform !== 'win32') {
    await sync(folder, 'r');
  }
}

export function diskStore(root: string): FileStore {
  return {
    async put(storagePath, scratchFile) {
      const target = path.join(root, storagePath);
      if (await mkdir(path.dirname(target), {recursive: true})) {
        await syncFolder(root);
      }
      await sync(scratchFile, 'r+');
      await rename(scratchFile, target);
      await syncFolder(path.dirname(target));
    },
    async open(storagePath) {
      return (await open(path.join(root, storagePath))).createReadStream();
    },
    sizeOf: async storagePath =>
      statSync(path.join(root, storagePath), {throwIfNoEntry: false})?.size,
    remove: storagePath => rm(path.join(root, storagePath), {force: true}),
  };
}
