import type {Eraser} from './eraser.ts';

// WebM and Matroska are trees of elements: an id, a length and the content.
// The first byte of an id or a length says how many bytes it has.

const tags = '1254c367';
/** The segment and its clusters are entered, because a recorder leaves their lengths open. */
const containers = ['18538067', '1f43b675'];
const voidElement = 0xec;
const longestNumber = 8;

function widthAt(bytes: Buffer, at: number): number {
  return Math.clz32(bytes[at] ?? 0) - 23;
}

/** Turns the tags, the position among them, into an element that players skip. */
export function cleanMatroskaFile(eraser: Eraser): void {
  const {bytes} = eraser;
  for (let start = 0; start < bytes.length;) {
    const lengthAt = start + widthAt(bytes, start);
    const width = widthAt(bytes, lengthAt);
    const body = lengthAt + width;
    if (width > longestNumber || body > bytes.length) {
      return;
    }
    const id = bytes.toString('hex', start, lengthAt);
    const length = bytes
      .subarray(lengthAt + 1, body)
      .reduce(
        (sum, byte) => sum * 256 + byte,
        bytes.readUInt8(lengthAt) % 2 ** (8 - width),
      );
    const end = containers.includes(id) ? body : body + length;
    if (id === tags) {
      // The id shrinks from four bytes to one, and the length is written in four.
      eraser.erase(start, end);
      bytes.writeUInt8(voidElement, start);
      bytes.writeUInt32BE(0x10000000 + end - start - 5, start + 1);
    }
    start = end;
  }
}
