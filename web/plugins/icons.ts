import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import type {Plugin} from 'vite';
import {cached, projectRoot} from './cache.ts';

const iconPackage = path.join(
  projectRoot,
  'node_modules/@react-native-vector-icons/material-design-icons',
);

const scanned = [
  'src',
  'contract',
  'node_modules/react-native-paper/src/components',
];

/** Every quoted word that could be an icon's name. */
async function quotedWords(folder: string): Promise<string[]> {
  const root = path.join(projectRoot, folder);
  const files = (await readdir(root, {recursive: true})).filter(file =>
    /\.tsx?$/.test(file),
  );
  const sources = await Promise.all(
    files.map(file => readFile(path.join(root, file), 'utf8')),
  );
  return sources.flatMap(
    source => source.match(/(?<=['"`])[a-z0-9-]+(?=['"`])/g) ?? [],
  );
}

/** Provides "virtual:icons": the icon font and its names, cut to those in use. */
export function icons(): Plugin {
  const id = '\0icons';
  return {
    name: 'icons',
    resolveId: {filter: {id: /^virtual:icons$/}, handler: () => id},
    load: {
      filter: {id: new RegExp(`^${id}$`)},
      async handler() {
        const all: Record<string, number> = JSON.parse(
          await readFile(
            path.join(iconPackage, 'glyphmaps/MaterialDesignIcons.json'),
            'utf8',
          ),
        );
        const words = new Set(
          (await Promise.all(scanned.map(quotedWords))).flat(),
        );
        const used = Object.entries(all).filter(([name]) => words.has(name));
        const text = String.fromCodePoint(...used.map(([, glyph]) => glyph));
        const font = await readFile(
          path.join(iconPackage, 'fonts/MaterialDesignIcons.ttf'),
        );
        const source = await cached([font, text], () =>
          subsetFont(font, text, {targetFormat: 'woff2'}),
        );
        const asset = this.emitFile({
          type: 'asset',
          name: 'icons.woff2',
          source,
        });
        return `export const glyphs = ${JSON.stringify(Object.fromEntries(used))};
          export const fontUrl = import.meta.ROLLUP_FILE_URL_${asset};`;
      },
    },
  };
}
