import {readFileSync} from 'node:fs';
import path from 'node:path';
import {rollup, VERSION} from 'rollup';
import type {Plugin} from 'vite';
import {cached, projectRoot} from './cache.ts';

/** Vite's bundler cannot write this format, so Rollup rewrites each file alone. */
async function toSystemFormat(code: string): Promise<string> {
  const build = await rollup({
    input: 'chunk',
    external: (_, importer) => importer !== undefined,
    makeAbsoluteExternalsRelative: false,
    treeshake: false,
    logLevel: 'silent',
    plugins: [{name: 'chunk', resolveId: id => id, load: () => code}],
  });
  const {output} = await build.generate({format: 'system', compact: true});
  return output[0].code;
}

/** Runs the module that the same file has just registered. */
const start = `{
  const hooks = System.constructor.prototype;
  const {instantiate} = hooks;
  const [entry, address] = [System.getRegister(), document.currentScript.src];
  const failures = new Set();
  const note = error => {
    failures.add(error);
    throw error;
  };
  hooks.instantiate = (url, parent) =>
    url === address ? entry : instantiate.call(System, url, parent).catch(note);
  // The importer is told of a missing file, but the loader leaves a copy unhandled.
  addEventListener('unhandledrejection', event => {
    if (failures.has(event.reason)) event.preventDefault();
  });
  // Vite would take this loader's import.meta.resolve for the synchronous one.
  hooks.createContext = url => ({url});
  System.import(address);
}`;

/** The entry carries it, so that one file starts the app. */
const loader = readFileSync(
  path.join(projectRoot, 'node_modules/systemjs/dist/s.min.js'),
  'utf8',
).replace(/\/\/# sourceMappingURL.*/, '');

/**
 * Turns the build's modules into classic scripts. Chromium compiles those for
 * keeps when the service worker stores them, but compiles a module again in
 * every new browser process, which delays the first screen and each first tap.
 */
export function classicScripts(): Plugin {
  return {
    name: 'classic-scripts',
    apply: 'build',
    config: () => ({build: {modulePreload: false}}),
    transformIndexHtml: {
      order: 'post',
      handler: html =>
        html.replace('<script type="module" crossorigin', '<script defer'),
    },
    // Names are given before the rewriting, and browsers keep a name's file for good.
    augmentChunkHash: () => [VERSION, loader, start].join(),
    generateBundle: {
      order: 'post',
      async handler(_, bundle) {
        for (const chunk of Object.values(bundle)) {
          if (chunk.type === 'chunk') {
            const code = String(
              await cached(['system', VERSION, chunk.code], () =>
                toSystemFormat(chunk.code),
              ),
            );
            chunk.code = chunk.isEntry
              ? [loader, code, start].join('\n')
              : code;
          }
        }
      },
    },
  };
}
