import {statSync} from 'node:fs';
import {readFile, rm} from 'node:fs/promises';
import {basename, dirname, join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {build, type Plugin} from 'esbuild';
import {filesUnder, root} from '../project.ts';
import {runTogether, type StepLog} from './step.ts';

/** Code finds its samples and workers beside its source file, not its bundle. */
const sourceLocations: Plugin = {
  name: 'source-locations',
  setup(bundler) {
    bundler.onLoad({filter: /\.ts$/}, async ({path}) => ({
      loader: 'ts',
      contents: (await readFile(path, 'utf8'))
        .replaceAll('import.meta.url', JSON.stringify(pathToFileURL(path)))
        .replaceAll('import.meta.dirname', JSON.stringify(dirname(path))),
    }));
  },
};

/** A test of the server loads about two seconds sooner as a bundle than through tsx. */
async function bundle(files: string[], outdir: string): Promise<void> {
  await rm(outdir, {recursive: true, force: true});
  await build({
    absWorkingDir: root,
    entryPoints: files,
    outbase: '.',
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    packages: 'external',
    sourcemap: true,
    sourcesContent: false,
    plugins: [sourceLocations],
    logLevel: 'silent',
  });
}

function countOf(outcome: string, output: string): number {
  const counts = output.match(new RegExp(`(?<=ℹ ${outcome} )\\d+`, 'g')) ?? [];
  return [...counts].reduce((sum, count) => sum + Number(count), 0);
}

export function isTestOf(area: string, file: string): boolean {
  return /\.test\.tsx?$/.test(file) && basename(file).includes(area);
}

/** Runs the folder's test files that have `only` in their name, each in its own process. */
export async function nodeTests(
  folder: string,
  only: string,
  log: StepLog,
  env?: NodeJS.ProcessEnv,
): Promise<void> {
  const sizeOf = (file: string): number => statSync(join(root, file)).size;
  const files = filesUnder(folder)
    .filter(file => isTestOf(only, file))
    // The longest first, so that the cores finish together.
    .sort((one, other) => sizeOf(other) - sizeOf(one));
  if (files.length === 0) {
    throw new Error(`There are no tests in ${folder}`);
  }
  const outdir = join(root, '.cache/tests', log.name);
  await bundle(files, outdir);
  const options = ['--enable-source-maps', '--test-reporter=spec'];
  await runTogether(files, file =>
    log.node([...options, join(outdir, file.replace(/ts$/, 'js'))], env),
  );
  for (const outcome of ['pass', 'skipped', 'todo']) {
    const count = countOf(outcome, log.output);
    if (count > 0) {
      log.notes.push(`${outcome} ${count}`);
    }
  }
}
