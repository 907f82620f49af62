import {randomUUID} from 'node:crypto';
import path from 'node:path';
import type {Settings} from '../settings.ts';

/** Beside the stored files, so that keeping one is a rename. */
export function scratchFolder({dataDir}: Settings): string {
  return path.join(dataDir, 'scratch');
}

export function scratchPath(settings: Settings): string {
  return path.join(scratchFolder(settings), randomUUID());
}
