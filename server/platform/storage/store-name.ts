import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Settings} from '../settings.ts';

/** The same on two nodes only if they keep their files in the same place. */
export async function fileStoreName({
  s3Url,
  dataDir,
}: Settings): Promise<string> {
  if (s3Url) {
    // Nodes may reach one bucket through different hosts.
    const bucket = new URL(s3Url).pathname.replace(/\/$/, '');
    return createHash('md5').update(bucket).digest('hex');
  }
  const file = path.join(dataDir, 'folder-id');
  if (!existsSync(file)) {
    await writeFile(file, randomUUID(), {flag: 'a'});
  }
  // Two nodes that start together may both have added to it.
  return (await readFile(file, 'utf8')).slice(0, 36);
}
