import {createWriteStream} from 'node:fs';
import {mkdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import type {Services} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {scratchPath} from '../../platform/storage/scratch.ts';
import {workerPool} from '../../platform/workers/worker-pool.ts';
import type {PdfTasks} from './payslips.worker.ts';
import type {Source} from './reading/uploaded-files.ts';

export const runPdfTask = workerPool<PdfTasks>('payslips', import.meta.url);

export async function withScratchFolder<Result>(
  {settings}: Services,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = scratchPath(settings);
  await mkdir(folder);
  return work(folder).finally(() => rm(folder, {recursive: true, force: true}));
}

/** Brings stored files to where a worker can read them. */
export async function fetchSources(
  {files}: Services,
  stored: {name: string; storage_path: string}[],
  folder: string,
): Promise<Source[]> {
  const sources: Source[] = [];
  for (const {name, storage_path} of stored) {
    const file = path.join(folder, newId());
    await pipeline(await files.open(storage_path), createWriteStream(file));
    sources.push({name, path: file});
  }
  return sources;
}
