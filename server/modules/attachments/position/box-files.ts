import {boxesIn, findBox, skipping, typeAt, type Box} from './boxes.ts';
import type {Eraser} from './eraser.ts';
import {eraseItemMetadata} from './heif-items.ts';
import {eraseSamples} from './track-samples.ts';

/** What a player needs at the top of a file. Makers put their own records beside these. */
const playedBoxes = /^(?:ftyp|styp|mdat|moof|mfra|sidx|ssix|pdin|wide)$/;
/** Where a movie or a track keeps its tags, the position among them. */
const tagBoxes = /^(?:udta|meta|uuid|free|skip)$/;
/** Tracks of sensor readings, which can hold the whole route. */
const sensorTracks = /^(?:meta|camm|data)$/;
/** A position as a video states it: "+40.1833+029.0667/". */
const writtenPosition = /[+-]\d{2}\.\d+[+-]\d{3}\.\d+/g;

/** Turns a box into an empty one of the same length, which players skip. */
function eraseBox(eraser: Eraser, {start, body, end}: Box): void {
  eraser.bytes.write('free', start + 4, 'latin1');
  eraser.erase(body, end);
}

function handlerOf(bytes: Buffer, parent: Box | undefined): string {
  const handler = findBox(bytes, parent, 'hdlr');
  return handler ? typeAt(bytes, handler.body + 8) : '';
}

function cleanMovie(eraser: Eraser, movie: Box, origin: number): void {
  const {bytes} = eraser;
  const boxes = boxesIn(bytes, movie);
  const isFragmented = boxes.some(box => box.type === 'mvex');
  for (const box of boxes) {
    if (tagBoxes.test(box.type)) {
      eraseBox(eraser, box);
    } else if (box.type !== 'trak') {
      continue;
    } else if (
      !sensorTracks.test(handlerOf(bytes, findBox(bytes, box, 'mdia')))
    ) {
      boxesIn(bytes, box)
        .filter(({type}) => tagBoxes.test(type))
        .forEach(tags => eraseBox(eraser, tags));
    } else if (isFragmented) {
      throw new Error('The sensor readings are spread over fragments');
    } else {
      eraseSamples(eraser, box, origin);
      eraseBox(eraser, box);
    }
  }
}

function cleanBoxes(eraser: Eraser, range: Pick<Box, 'body' | 'end'>): void {
  const {bytes} = eraser;
  let origin = range.body;
  for (const box of boxesIn(bytes, range)) {
    if (box.type === 'ftyp') {
      // A motion photo's clip may follow the picture as a whole second file.
      origin = box.start;
    } else if (box.type === 'mpvd') {
      cleanBoxes(eraser, box);
    } else if (box.type === 'moov') {
      cleanMovie(eraser, box, origin);
    } else if (
      box.type === 'meta' &&
      handlerOf(bytes, skipping(box, 4)) === 'pict'
    ) {
      eraseItemMetadata(eraser, box);
    } else if (!playedBoxes.test(box.type)) {
      eraseBox(eraser, box);
    }
  }
}

/** Erases the position from a video, a HEIC or AVIF picture, and the clip inside one. */
export function cleanBoxFile(eraser: Eraser): void {
  const {bytes} = eraser;
  cleanBoxes(eraser, {body: 0, end: bytes.length});
  // Some makers add a clip or a record where no box leads to it.
  eraser.eraseXmp();
  for (const {0: text, index} of bytes
    .toString('latin1')
    .matchAll(writtenPosition)) {
    eraser.erase(index, index + text.length);
  }
}
