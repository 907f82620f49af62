const space = 0x20;
/** What one erasure counts for at least, so that endless empty ones run out too. */
const smallestCost = 8;

/**
 * Overwrites parts of a file in memory. Nothing moves, so every offset in the
 * file stays right, and its pictures and sound stay as they were.
 */
export class Eraser {
  /** A sound file never has the same bytes erased over and over. */
  private allowance: number;

  constructor(readonly bytes: Buffer) {
    this.allowance = 4 * bytes.length;
  }

  erase(start: number, end: number, filler = 0): void {
    const {length} = this.bytes;
    const [from, to] = [Math.min(start, length), Math.min(end, length)];
    this.allowance -= Math.max(smallestCost, to - from);
    if (this.allowance < 0) {
      throw new Error('The parts of the file overlap');
    }
    this.bytes.fill(filler, from, to);
  }

  /** Where each copy of a marker starts. */
  *find(marker: string, from = 0): Generator<number> {
    let at = this.bytes.indexOf(marker, from, 'latin1');
    while (at >= 0) {
      yield at;
      at = this.bytes.indexOf(marker, at + 1, 'latin1');
    }
  }

  /** XMP is text, and can be found in any format without reading that format. */
  eraseXmp(): void {
    const closing = '</x:xmpmeta>';
    for (const start of this.find('<x:xmpmeta')) {
      const end = this.bytes.indexOf(closing, start);
      if (end < 0) {
        return;
      }
      this.erase(start, end + closing.length, space);
    }
  }
}
