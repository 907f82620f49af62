import {findBox, numberAt, type Box} from './boxes.ts';
import type {Eraser} from './eraser.ts';

/**
 * Erases what a track recorded. Its samples lie in chunks: `stco` or `co64`
 * says where each chunk starts, `stsc` how many samples it has, and `stsz` how
 * long each sample is. Chunks count from `origin`, the start of the clip.
 */
export function eraseSamples(eraser: Eraser, track: Box, origin: number): void {
  const {bytes} = eraser;
  const table = findBox(bytes, track, 'mdia', 'minf', 'stbl');
  const [runs, sizes, shortOffsets, offsets = shortOffsets] = [
    'stsc',
    'stsz',
    'stco',
    'co64',
  ].map(type => findBox(bytes, table, type));
  if (!runs || !sizes || !offsets) {
    throw new Error('The track does not say where its samples are');
  }
  const field = (box: Box, index: number): number =>
    bytes.readUInt32BE(box.body + 4 * index);
  const offsetBytes = offsets.type === 'co64' ? 8 : 4;
  const commonSize = field(sizes, 1);
  let [run, sample] = [0, 0];
  for (let chunk = 0; chunk < field(offsets, 1); chunk++) {
    if (run + 1 < field(runs, 1) && field(runs, 5 + 3 * run) === chunk + 1) {
      run += 1;
    }
    const count = field(runs, 3 + 3 * run);
    let start =
      origin +
      numberAt(bytes, offsets.body + 8 + chunk * offsetBytes, offsetBytes);
    for (const last = sample + count; sample < last; sample++) {
      eraser.erase(start, (start += commonSize || field(sizes, 3 + sample)));
    }
  }
}
