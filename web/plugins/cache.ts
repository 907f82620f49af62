import {createHash, randomUUID} from 'node:crypto';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const projectRoot = fileURLToPath(new URL('../..', import.meta.url));

const folder = path.join(projectRoot, '.cache/web');

/** Keeps the result of a slow build step on disk, under a hash of its inputs. */
export async function cached(
  inputs: (string | Uint8Array)[],
  make: () => Promise<string | Uint8Array>,
): Promise<Buffer> {
  const hash = createHash('sha256');
  inputs.forEach(input => hash.update(input).update('\0'));
  const file = path.join(folder, hash.digest('hex'));
  return readFile(file).catch(async () => {
    const draft = path.join(folder, randomUUID());
    await mkdir(folder, {recursive: true});
    await writeFile(draft, await make());
    await rename(draft, file);
    return readFile(file);
  });
}
