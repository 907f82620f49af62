import type {Metadata} from 'sharp';

export const storedPixels = 25_000_000;

const mostBytes = 200_000_000;

/** What a decoder holds for each pixel, if it holds the whole picture at once. */
function heldPerPixel(metadata: Metadata, pixelBytes: number): number {
  const {format, isProgressive, isPalette, chromaSubsampling} = metadata;
  switch (format) {
    case 'jpeg': {
      const samples = chromaSubsampling === '4:2:0' ? 2 : metadata.channels;
      return isProgressive ? 2 * samples : 0;
    }
    case 'png':
      return (isProgressive ? pixelBytes : 0) + (isPalette ? 6 : 0);
    case 'heif':
      return pixelBytes > 4 ? 40 : 22;
    case 'tiff':
      return 2 * pixelBytes;
    case 'webp':
      return metadata.hasAlpha ? 22 : 12;
    default:
      return 12;
  }
}

/**
 * Whether decoding stays within the server's memory. A small file can hold a
 * huge picture, so this goes by its header. An ordinary JPEG or PNG is read a
 * band of rows at a time, and passes at any size that phones make.
 */
export function fitsInMemory(metadata: Metadata, frames = 1): boolean {
  const {width, height, channels, depth, orientation = 1} = metadata;
  const pixels = width * height * frames;
  const sampleBytes = {uchar: 1, ushort: 2}[depth as string] ?? 8;
  const pixelBytes = channels * sampleBytes;
  const band = Math.min(pixels, width * 2000) * pixelBytes;
  const whole = pixels * heldPerPixel(metadata, pixelBytes);
  const turned =
    orientation > 1 ? Math.min(pixels, storedPixels) * pixelBytes : 0;
  return Math.max(band, whole) + turned <= mostBytes;
}
