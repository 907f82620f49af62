import {crc32} from 'node:zlib';
import type {Eraser} from './eraser.ts';

const signatureBytes = 8;
/** A chunk's length, type and checksum. */
const frameBytes = 12;
const metadataChunk = /^(?:eXIf|iTXt|tEXt|zTXt)$/;

/** Turns an animated PNG's metadata into empty chunks of a type that viewers skip. */
export function cleanPngFile(eraser: Eraser): void {
  const {bytes} = eraser;
  for (let start = signatureBytes; start + frameBytes <= bytes.length;) {
    const checksumAt = start + 8 + bytes.readUInt32BE(start);
    if (metadataChunk.test(bytes.toString('latin1', start + 4, start + 8))) {
      bytes.write('voId', start + 4, 'latin1');
      eraser.erase(start + 8, checksumAt);
      bytes.writeUInt32BE(
        crc32(bytes.subarray(start + 4, checksumAt)),
        checksumAt,
      );
    }
    start = checksumAt + 4;
  }
}

/** A GIF has no place for a position but XMP. */
export function cleanGifFile(eraser: Eraser): void {
  eraser.eraseXmp();
}
