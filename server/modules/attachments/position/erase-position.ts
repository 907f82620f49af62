import {readFile, writeFile} from 'node:fs/promises';
import {cleanGifFile, cleanPngFile} from './animations.ts';
import {cleanBoxFile} from './box-files.ts';
import {Eraser} from './eraser.ts';
import {cleanMatroskaFile} from './matroska-files.ts';
import {cleanTiffFile} from './tiff-files.ts';

type Cleaner = (eraser: Eraser) => void;

const cleaners: [mime: RegExp, clean: Cleaner][] = [
  [/^image\/(avif|hei[cf](-sequence)?)$/, cleanBoxFile],
  [/^(video|audio)\/(mp4|quicktime|3gpp2?|x-m4[av])$/, cleanBoxFile],
  [/^video\/(webm|matroska)$/, cleanMatroskaFile],
  [
    /^image\/(tiff|x-adobe-dng|x-canon-cr2|x-nikon-nef|x-sony-arw)$/,
    cleanTiffFile,
  ],
  [/^image\/apng$/, cleanPngFile],
  [/^image\/gif$/, cleanGifFile],
];

function cleanerFor(mime: string): Cleaner | undefined {
  return cleaners.find(([types]) => types.test(mime))?.[1];
}

export function canErasePosition(mime: string): boolean {
  return cleanerFor(mime) !== undefined;
}

/**
 * Writes a copy without the position, for files that are not encoded again.
 * Throws if the file is too damaged to tell where its position is.
 */
export async function erasePosition(
  path: string,
  mime: string,
  target: string,
): Promise<void> {
  const bytes = await readFile(path);
  cleanerFor(mime)?.(new Eraser(bytes));
  await writeFile(target, bytes);
}
