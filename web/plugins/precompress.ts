import {readdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import type {Plugin} from 'vite';

const brotliOptions = {params: {[zlib.constants.BROTLI_PARAM_QUALITY]: 9}};

const encoders = {
  br: (bytes: Buffer) => promisify(zlib.brotliCompress)(bytes, brotliOptions),
  gz: (bytes: Buffer) => promisify(zlib.gzip)(bytes),
};

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  for (const [extension, encode] of Object.entries(encoders)) {
    await writeFile(`${file}.${extension}`, await encode(bytes));
  }
}

/** Writes a .br and a .gz beside each text file, for the server to send as is. */
export function precompress(): Plugin {
  return {
    name: 'precompress',
    writeBundle: {
      order: 'post',
      sequential: true,
      async handler({dir = ''}) {
        const files = await readdir(dir, {recursive: true});
        await Promise.all(
          files
            .filter(file => /\.(m?js|css|html|svg|json)$/.test(file))
            .map(file => compress(path.join(dir, file))),
        );
      },
    },
  };
}
