import {readFile, writeFile} from 'node:fs/promises';
import type {Metadata, Sharp, SharpOptions} from 'sharp';
import {maxPhotoMegapixels} from '../../../contract/attachments.ts';

export type CleanedPhoto =
  | {outcome: 'clean'; path: string; thumbnail: Buffer | undefined}
  /** Not a readable picture, and with no sign of a position in it. */
  | {outcome: 'opaque'}
  | {outcome: 'damaged'}
  | {outcome: 'too_many_pixels'};

type Open = (path: string, options?: SharpOptions) => Sharp;

const storedPixels = 25_000_000;
const thumbnailEdge = 640;

/** Other types never reach the decoder, least of all SVG. */
export function isPhoto(mime: string): boolean {
  return /^image\/(jpeg|png|webp|gif|tiff|avif|hei[cf])$/.test(mime);
}

async function loadDecoder(): Promise<Open> {
  const {default: sharp} = await import('sharp');
  // Its cache would hold on to memory and to files that are about to go.
  sharp.cache(false);
  // A photo that was cut short still shows what there is of it.
  return (path, options) =>
    sharp(path, {failOn: 'none', autoOrient: true, ...options});
}

/** Encoding afresh leaves out everything but the pixels. */
async function encode(
  image: Sharp,
  {format, autoOrient: {width, height}, isPalette}: Metadata,
  target: string,
): Promise<void> {
  const scale = Math.sqrt(storedPixels / (width * height));
  if (scale < 1) {
    image.resize({width: Math.max(1, Math.floor(width * scale))});
  }
  if (format === 'png') {
    image.png({palette: isPalette, effort: 1});
  } else if (format === 'tiff') {
    image.tiff({compression: 'deflate'});
  } else {
    image.toFormat(format, {quality: 88});
  }
  await image.toFile(target);
}

/**
 * HEIC cannot be decoded here and AVIF is slow to encode. Both keep their
 * rotation outside the metadata, so its bytes can simply be zeroed.
 */
async function blankMetadata(
  path: string,
  {exif, xmp}: Metadata,
  target: string,
): Promise<void> {
  const bytes = await readFile(path);
  const bareExif = exif?.subarray(exif.indexOf('Exif\0\0') === 0 ? 6 : 0);
  for (const block of [bareExif, xmp]) {
    if (block?.length) {
      const start = bytes.indexOf(block);
      if (start < 0) {
        throw new Error('The metadata is not stored in one piece');
      }
      bytes.fill(0, start, start + block.length);
    }
  }
  await writeFile(target, bytes);
}

async function withoutMetadata(
  open: Open,
  path: string,
  metadata: Metadata,
  target: string,
): Promise<string> {
  const {format, pages = 1} = metadata;
  // No camera writes these: they are animations and scans of several pages.
  if (format === 'gif' || (format === 'tiff' && pages > 1)) {
    return path;
  }
  if (format === 'heif') {
    await blankMetadata(path, metadata, target);
  } else {
    const image = open(path, {
      animated: format === 'webp',
      limitInputPixels: maxPhotoMegapixels * 1e6,
    });
    await encode(image, metadata, target);
  }
  return target;
}

function thumbnailOf(image: Sharp): Promise<Buffer> {
  return image
    .resize(thumbnailEdge, thumbnailEdge, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: 72})
    .toBuffer();
}

async function mayHoldPosition(path: string, mime: string): Promise<boolean> {
  if (!/jpeg|png|webp|gif/.test(mime)) {
    return true;
  }
  const bytes = await readFile(path);
  return ['Exif\0\0', 'eXIf', 'EXIF', 'ns.adobe.com', 'Raw profile'].some(
    marker => bytes.includes(marker),
  );
}

async function clean(
  path: string,
  mime: string,
  target: string,
): Promise<CleanedPhoto> {
  const open = await loadDecoder();
  try {
    const metadata = await open(path, {limitInputPixels: false}).metadata();
    if (metadata.width * metadata.height > maxPhotoMegapixels * 1e6) {
      return {outcome: 'too_many_pixels'};
    }
    const cleanPath = await withoutMetadata(open, path, metadata, target);
    const thumbnail =
      metadata.compression === 'hevc'
        ? undefined
        : await thumbnailOf(open(cleanPath));
    return {outcome: 'clean', path: cleanPath, thumbnail};
  } catch (error) {
    if (/no space left/i.test(String(error))) {
      throw Object.assign(new Error('The disk is full'), {code: 'ENOSPC'});
    }
    const isRisky = await mayHoldPosition(path, mime);
    return {outcome: isRisky ? 'damaged' : 'opaque'};
  }
}

let previous: Promise<unknown> = Promise.resolve();

/**
 * Writes an upright copy with no position or other metadata to `target`.
 * Photos take turns, which bounds memory and leaves Node's other worker
 * threads to the disk and to sign-ins.
 */
export function cleanPhoto(
  path: string,
  mime: string,
  target: string,
): Promise<CleanedPhoto> {
  const result = previous.then(() => clean(path, mime, target));
  previous = result.catch(() => undefined);
  return result;
}
