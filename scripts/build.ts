import {createHash} from 'node:crypto';
import {existsSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import {filesUnder, root, runMain} from './project.ts';

interface Target {
  name: string;
  sources: string[];
  build(outDir: string): Promise<void>;
}

const commonSources = [
  'contract',
  'package.json',
  'package-lock.json',
  'scripts/build.ts',
];

// Kysely and Zod are hundreds of small modules, which Node is slow to load one
// by one. Zod's add-on must share its copy.
const bundledLibraries = ['kysely', 'zod', 'zod-openapi'];

// The bundlers load only when there is work, which keeps a restart quick.
const targets: Target[] = [
  {
    name: 'server',
    sources: ['server'],
    async build(outDir) {
      const {build} = await import('tsdown');
      const workers = filesUnder('server').filter(file =>
        file.endsWith('.worker.ts'),
      );
      await build({
        config: false,
        cwd: root,
        // Flat, so that every chunk finds a worker beside it and ../web.
        entry: Object.fromEntries(
          ['server/cli.ts', ...workers].map(file => [
            basename(file, '.ts'),
            file,
          ]),
        ),
        outDir,
        tsconfig: 'server/tsconfig.json',
        fixedExtension: false,
        dts: false,
        // Any other library missing from `dependencies` fails the build.
        deps: {onlyBundle: bundledLibraries},
        copy: bundledLibraries.map(name => ({
          from: `node_modules/${name}/LICENSE`,
          rename: `${name}.LICENSE`,
        })),
        logLevel: 'warn',
      });
    },
  },
  {
    name: 'web',
    sources: ['src', 'web', 'assets', 'app.json', 'babel.config.cjs'],
    async build(outDir) {
      const {build} = await import('vite');
      await build({
        configFile: join(root, 'web/vite.config.ts'),
        build: {outDir, emptyOutDir: true},
        logLevel: 'warn',
      });
    },
  },
];

function fingerprintOf({sources}: Target): string {
  const hash = createHash('sha256');
  for (const file of [...commonSources, ...sources].flatMap(filesUnder)) {
    hash.update(`${file}\0`).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

async function buildIfChanged(target: Target): Promise<void> {
  const outDir = join(root, 'dist', target.name);
  const record = `${outDir}.fingerprint`;
  const fingerprint = fingerprintOf(target);
  const built = existsSync(outDir) && existsSync(record);
  if (built && readFileSync(record, 'utf8') === fingerprint) {
    return;
  }
  // Not on stdout, where `npm pack` prints its result.
  console.error(`Building dist/${target.name}…`);
  rmSync(record, {force: true});
  await target.build(outDir);
  writeFileSync(record, fingerprint);
}

await runMain(async () => {
  const named = process.argv.slice(2);
  for (const target of targets) {
    if (named.length === 0 || named.includes(target.name)) {
      await buildIfChanged(target);
    }
  }
});
