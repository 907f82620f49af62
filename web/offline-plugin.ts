import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {
  type Plugin,
  type ResolvedConfig,
  type Rolldown,
  transformWithOxc,
} from 'vite';

/** What most people never open: the PDF reader, and administration. */
const seldomUsed = /\/pdf-engine\.|\/screens\/[\w-]+-admin\//;

/** Every file that the app can load without opening a seldom used part. */
function everydayFiles(bundle: Rolldown.OutputBundle): Set<string> {
  const chunks = Object.values(bundle).filter(file => file.type === 'chunk');
  const isSeldomUsed = (name: string): boolean =>
    chunks.some(
      chunk =>
        chunk.fileName === name && seldomUsed.test(chunk.facadeModuleId ?? ''),
    );
  const names = new Set(
    chunks.filter(chunk => chunk.isEntry).map(chunk => chunk.fileName),
  );
  for (const name of names) {
    const chunk = bundle[name];
    if (chunk?.type === 'chunk') {
      const assets = Object.keys(bundle).filter(
        file =>
          bundle[file]?.type === 'asset' &&
          !file.endsWith('.css') &&
          chunk.code.includes(path.basename(file)),
      );
      [
        ...chunk.imports,
        ...chunk.dynamicImports.filter(each => !isSeldomUsed(each)),
        ...(chunk.viteMetadata?.importedCss ?? []),
        ...assets,
      ].forEach(file => names.add(file));
    }
  }
  return names;
}

/** Adds the service worker to a build, with the list of files it is to store. */
export function offlinePlugin(): Plugin {
  let config: ResolvedConfig;
  return {
    name: 'offline',
    apply: 'build',
    configResolved(resolved) {
      config = resolved;
    },
    transformIndexHtml: {
      order: 'pre',
      handler: () => [
        {tag: 'script', attrs: {type: 'module', src: '/offline-register.ts'}},
      ],
    },
    generateBundle: {
      order: 'post',
      async handler(_, bundle) {
        const publicFiles = readdirSync(config.publicDir);
        const files = [...Object.keys(bundle), ...publicFiles]
          .filter(name => !/\.(html|map|br|gz)$/.test(name))
          .map(name => `/${name}`)
          .sort();
        // Built files carry their content's hash in their names.
        const hash = createHash('sha256').update(files.join());
        for (const name of publicFiles) {
          hash.update(readFileSync(path.join(config.publicDir, name)));
        }
        const everyday = new Set([...everydayFiles(bundle), ...publicFiles]);
        const build = {
          version: hash.digest('hex').slice(0, 16),
          atOnce: files.filter(name => everyday.has(name.slice(1))),
          onDemand: files.filter(name => !everyday.has(name.slice(1))),
        };
        const file = path.join(config.root, 'service-worker.ts');
        const {code} = await transformWithOxc(readFileSync(file, 'utf8'), file);
        this.emitFile({
          type: 'asset',
          fileName: 'service-worker.js',
          source: `const appBuild = ${JSON.stringify(build)};\n${code}`,
        });
      },
    },
  };
}
