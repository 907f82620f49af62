import {
  boxesIn,
  findBox,
  numberAt,
  skipping,
  typeAt,
  type Box,
} from './boxes.ts';
import type {Eraser} from './eraser.ts';

// A HEIC or AVIF file lists its items in `iinf`, and says in `iloc` where each
// lies. Every picture in the file can have metadata items of its own.

/** EXIF, XMP and the makers' own records. */
const metadataTypes = ['Exif', 'mime', 'uri '];
const versionAndFlags = 4;

function metadataIds(bytes: Buffer, list: Box): Set<number> {
  const countBytes = bytes[list.body] === 0 ? 2 : 4;
  const entries = boxesIn(bytes, skipping(list, versionAndFlags + countBytes));
  return new Set(
    entries.flatMap(({body}) => {
      const idBytes = bytes[body] === 3 ? 4 : 2;
      const idAt = body + versionAndFlags;
      return metadataTypes.includes(typeAt(bytes, idAt + idBytes + 2))
        ? numberAt(bytes, idAt, idBytes)
        : [];
    }),
  );
}

/** Erases the metadata of every picture. Throws if an item lies outside the file. */
export function eraseItemMetadata(eraser: Eraser, meta: Box): void {
  const {bytes} = eraser;
  const [list, places, inlineData] = ['iinf', 'iloc', 'idat'].map(type =>
    findBox(bytes, skipping(meta, versionAndFlags), type),
  );
  if (!list || !places) {
    throw new Error('The picture has no list of items');
  }
  const ids = metadataIds(bytes, list);
  const version = bytes.readUInt8(places.body);
  let at = places.body + versionAndFlags;
  const next = (width: number): number =>
    numberAt(bytes, (at += width) - width, width);
  const [offsetBytes = 0, lengthBytes = 0, baseBytes = 0, indexBytes = 0] = [
    ...next(2).toString(16).padStart(4, '0'),
  ].map(digit => parseInt(digit, 16));
  const idBytes = version < 2 ? 2 : 4;
  for (let items = next(idBytes); items > 0; items--) {
    const isMetadata = ids.has(next(idBytes));
    // 0 counts from the start of the file, 1 from `idat`, 2 from another item.
    const method = version > 0 ? next(2) : 0;
    next(2);
    const base = next(baseBytes) + (method === 1 ? (inlineData?.body ?? 0) : 0);
    for (let extents = next(2); extents > 0; extents--) {
      next(version > 0 ? indexBytes : 0);
      const start = base + next(offsetBytes);
      const end = start + next(lengthBytes);
      if (end > bytes.length || lengthBytes === 0) {
        throw new Error('The picture is cut short');
      }
      if (isMetadata && (method > 1 || end === start)) {
        throw new Error('The metadata has no place of its own');
      }
      if (isMetadata) {
        eraser.erase(start, end);
      }
    }
  }
}
