import {readFile} from 'node:fs/promises';
import type {Metadata, Sharp, SharpOptions} from 'sharp';
import {maxPhotoMegapixels} from '../../../contract/attachments.ts';
import {fitsInMemory, storedPixels} from './photo-memory.ts';
import {canErasePosition, erasePosition} from './position/erase-position.ts';

export type CleanedMedia =
  | {outcome: 'clean'; thumbnail?: Buffer}
  /** Not a readable picture, and with no sign of a position in it. */
  | {outcome: 'opaque'}
  | {outcome: 'damaged'}
  | {outcome: 'too_many_pixels'}
  | {outcome: 'too_heavy'};

type Open = (path: string, options?: SharpOptions) => Sharp;

const thumbnailEdge = 640;

/** Other types never reach the decoder: it cannot read HEIC, and must not read SVG. */
function isDecoded(mime: string): boolean {
  return /^image\/(jpeg|png|webp|gif|tiff|avif)$/.test(mime);
}

/** A picture or a recording, which may say where it was made. */
export function isMedia(mime: string): boolean {
  return isDecoded(mime) || canErasePosition(mime);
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
    // Optimised coding would hold the whole JPEG in memory.
    image.toFormat(format, {quality: 88, optimiseCoding: false});
  }
  await image.toFile(target);
}

/** Encoding these again would be slow, or would lose frames and pages. */
function keepsItsPixels({format, pages = 1}: Metadata): boolean {
  return (
    format === 'heif' || format === 'gif' || (format === 'tiff' && pages > 1)
  );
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
  if (!/\/(jpeg|png|webp|gif)/.test(mime)) {
    return true;
  }
  const bytes = await readFile(path);
  return ['Exif\0\0', 'eXIf', 'EXIF', 'ns.adobe.com', 'Raw profile'].some(
    marker => bytes.includes(marker),
  );
}

/** Writes a copy with no position in it to `target`. It is `heavyWork`. */
export async function cleanMedia(
  path: string,
  mime: string,
  target: string,
): Promise<CleanedMedia> {
  const open = await loadDecoder();
  try {
    if (!isDecoded(mime)) {
      await erasePosition(path, mime, target);
      return {outcome: 'clean'};
    }
    const metadata = await open(path, {limitInputPixels: false}).metadata();
    if (metadata.width * metadata.height > maxPhotoMegapixels * 1e6) {
      return {outcome: 'too_many_pixels'};
    }
    if (keepsItsPixels(metadata)) {
      await erasePosition(path, mime, target);
      const thumbnail = fitsInMemory(metadata)
        ? await thumbnailOf(open(target))
        : undefined;
      return {outcome: 'clean', thumbnail};
    }
    const animated = metadata.format === 'webp';
    if (!fitsInMemory(metadata, animated ? metadata.pages : 1)) {
      return {outcome: 'too_heavy'};
    }
    const limitInputPixels = maxPhotoMegapixels * 1e6;
    await encode(open(path, {animated, limitInputPixels}), metadata, target);
    return {outcome: 'clean', thumbnail: await thumbnailOf(open(target))};
  } catch (error) {
    if (/no space left/i.test(String(error))) {
      throw Object.assign(new Error('The disk is full'), {code: 'ENOSPC'});
    }
    const isRisky = await mayHoldPosition(path, mime);
    return {outcome: isRisky ? 'damaged' : 'opaque'};
  }
}
