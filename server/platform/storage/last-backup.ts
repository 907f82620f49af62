import {writeFile} from 'node:fs/promises';
import {text} from 'node:stream/consumers';
import type {Settings} from '../settings.ts';
import type {FileStore} from './file-store.ts';
import {scratchPath} from './scratch.ts';

// In the file store, where every node sees it and no backup or restore changes it.
const notePath = 'notes/last-backup';

export async function noteBackup(
  files: FileStore,
  settings: Settings,
  time: Date,
): Promise<void> {
  const note = scratchPath(settings);
  await writeFile(note, time.toISOString());
  await files.put(notePath, note);
}

export async function lastBackupAt(files: FileStore): Promise<string | null> {
  const exists = (await files.sizeOf(notePath)) !== undefined;
  return exists ? text(await files.open(notePath)) : null;
}
