import type {Eraser} from './eraser.ts';

// A RAW photo (DNG) is a TIFF file: directories of numbered tags, some of which
// lead to further directories. An entry is a tag, a type, a count and a value.

const gpsDirectory = 34853;
/** The directories of further pictures, and of EXIF. */
const otherDirectories = [330, 34665];
/** XMP, IPTC and Photoshop's records, which name places. */
const placeRecords = [700, 33723, 34377];
const entryBytes = 12;
/** The length of one value, by the number of its type. */
const typeBytes = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const classicTiff = 42;
const mostEntries = 1_000_000;

/** The JPEG previews inside a RAW photo repeat its EXIF. */
function erasePreviewExif(eraser: Eraser): void {
  const {bytes} = eraser;
  for (const marker of eraser.find('Exif\0\0', 4)) {
    if (bytes.readUInt16BE(marker - 4) === 0xffe1) {
      eraser.erase(marker, marker - 2 + bytes.readUInt16BE(marker - 2));
    }
  }
}

export function cleanTiffFile(eraser: Eraser): void {
  const {bytes} = eraser;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const isLittleEndian = bytes.toString('latin1', 0, 2) === 'II';
  const short = (at: number): number => view.getUint16(at, isLittleEndian);
  const long = (at: number): number => view.getUint32(at, isLittleEndian);
  if (short(2) !== classicTiff) {
    throw new Error('Only classic TIFF is read');
  }
  let entriesRead = 0;
  const entriesOf = (directory: number): number[] => {
    const length = short(directory);
    if ((entriesRead += length + 1) > mostEntries) {
      throw new Error('The file has too many tags');
    }
    return Array.from(
      {length},
      (_, index) => directory + 2 + index * entryBytes,
    );
  };
  const valueOf = (entry: number): [start: number, end: number] => {
    const length = (typeBytes[short(entry + 2)] ?? 0) * long(entry + 4);
    const start = length > 4 ? long(entry + 8) : entry + 8;
    return [start, start + length];
  };
  const directories = new Set([long(4)]);
  // A set's loop also visits what is added on the way, and each of them once.
  for (const directory of directories) {
    const entries = directory === 0 ? [] : entriesOf(directory);
    for (const entry of entries) {
      const tag = short(entry);
      if (tag === gpsDirectory && long(entry + 8) > 0) {
        const gps = long(entry + 8);
        const gpsEntries = entriesOf(gps);
        gpsEntries.forEach(each => eraser.erase(...valueOf(each)));
        eraser.erase(gps, gps + 2 + gpsEntries.length * entryBytes);
      } else if (placeRecords.includes(tag)) {
        eraser.erase(...valueOf(entry));
      } else if (otherDirectories.includes(tag)) {
        const [start, end] = valueOf(entry);
        for (let at = start; at < end; at += 4) {
          directories.add(long(at));
        }
      }
    }
    if (entries.length > 0) {
      directories.add(long(directory + 2 + entries.length * entryBytes));
    }
  }
  erasePreviewExif(eraser);
  eraser.eraseXmp();
}
