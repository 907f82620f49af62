import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {type Plugin, type ResolvedConfig, transformWithOxc} from 'vite';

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
        const build = {version: hash.digest('hex').slice(0, 16), files};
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
