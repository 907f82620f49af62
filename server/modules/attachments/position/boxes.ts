// MP4, QuickTime, 3GP, HEIC and AVIF are all trees of boxes (ISO 14496-12).
// A box is its length, a type of four letters and its content.

export interface Box {
  type: string;
  start: number;
  /** Where its content starts. */
  body: number;
  end: number;
}

const headerBytes = 8;
const mostBoxes = 200_000;

/** A number of 0, 2, 4 or 8 bytes. */
export function numberAt(bytes: Buffer, at: number, width: number): number {
  if (width === 8) {
    return Number(bytes.readBigUInt64BE(at));
  }
  return width === 0 ? 0 : bytes.readUIntBE(at, width);
}

export function typeAt(bytes: Buffer, at: number): string {
  return bytes.toString('latin1', at, at + 4);
}

/** The boxes in a range, up to the first bytes that are not one. The last may be cut short. */
export function boxesIn(
  bytes: Buffer,
  {body: from, end: limit}: Pick<Box, 'body' | 'end'>,
): Box[] {
  const boxes: Box[] = [];
  for (let start = from; start + headerBytes <= limit;) {
    const type = typeAt(bytes, start + 4);
    const stated = bytes.readUInt32BE(start);
    const isLong = stated === 1;
    const body = start + (isLong ? 2 : 1) * headerBytes;
    const size = isLong ? numberAt(bytes, start + headerBytes, 8) : stated;
    const end = size === 0 ? limit : Math.min(start + size, limit);
    if (end < body || !/^[ -~©]{4}$/.test(type)) {
      break;
    }
    if (boxes.push({type, start, body, end}) > mostBoxes) {
      throw new Error('The file has too many boxes');
    }
    start = end;
  }
  return boxes;
}

/** Follows a path of types down from a box. */
export function findBox(
  bytes: Buffer,
  parent: Box | undefined,
  ...path: string[]
): Box | undefined {
  return path.reduce(
    (box, type) => box && boxesIn(bytes, box).find(each => each.type === type),
    parent,
  );
}

/** The same box, without the first bytes of its content. */
export function skipping(box: Box, length: number): Box {
  return {...box, body: box.body + length};
}
