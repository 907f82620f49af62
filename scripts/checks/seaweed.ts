import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {root} from '../project.ts';
import type {StepLog} from './step.ts';

const ownCopy = join(root, '.cache/seaweedfs');

function find(name: string): string | undefined {
  return [...(process.env.PATH ?? '').split(delimiter), join(ownCopy, 'bin')]
    .map(folder => join(folder, name))
    .find(path => existsSync(path));
}

export function findSeaweed(): string | undefined {
  return find('weed');
}

/** Debian has no SeaweedFS, so its absence is reported and not fatal. */
export async function installSeaweedIfAble(log: StepLog): Promise<void> {
  const micromamba = find('micromamba');
  if (micromamba && !findSeaweed()) {
    await log.run(micromamba, [
      'create',
      '-qy',
      '-p',
      ownCopy,
      '-c',
      'conda-forge',
      'seaweedfs',
    ]);
  }
  if (!findSeaweed()) {
    log.notes.push('S3 NOT TESTED: install SeaweedFS (`weed`) or micromamba');
  }
}
