import {existsSync, readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** The files at or under a path, sorted, all relative to the project's root. */
export function filesUnder(path: string): string[] {
  const absolute = join(root, path);
  if (!existsSync(absolute)) {
    return [];
  }
  return statSync(absolute).isDirectory()
    ? readdirSync(absolute)
        .sort()
        .flatMap(name => filesUnder(`${path}/${name}`))
    : [path];
}

/** Runs a script's work, and reports a failure as its message alone. */
export async function runMain(work: () => Promise<void> | void): Promise<void> {
  try {
    await work();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
