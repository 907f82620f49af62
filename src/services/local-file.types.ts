/** A file on this device. Plain data, so it can wait in the outbox. */
export interface LocalFile {
  /** Opaque: only `localFiles` can turn it into content or an address. */
  uri: string;
  name: string;
  mime: string;
  size: number;
}

export type FileLabel = Pick<LocalFile, 'name' | 'mime'>;

/** An address that an image or a viewer can show until it is released. */
export interface DisplayedFile {
  uri: string;
  release(): void;
}

export const unknownMime = 'application/octet-stream';

/** The pictures that every platform draws, none of which can hold a script. */
export function isPicture(mime: string): boolean {
  return /^image\/(jpeg|a?png|webp|gif|avif)$/.test(mime);
}

/** The file's content is gone from the device, so trying again is no use. */
export class MissingFileError extends Error {
  constructor(file: LocalFile) {
    super(`The content of ${file.uri} is no longer on this device`);
    this.name = 'MissingFileError';
  }
}

/**
 * Every file starts out temporary: held only in memory in the browser, and
 * deleted at launch and sign-out on the phone. `keep` and `cache` use up the
 * file that they are given and return its longer-lived successor.
 */
export interface LocalFiles {
  /** Makes a temporary file of a reply fetched with `responseType: 'blob'`. */
  saveDownload(content: Blob, label: FileLabel): Promise<LocalFile>;
  /** Makes a file last until it is removed, through restarts and sign-outs. */
  keep(file: LocalFile): Promise<LocalFile>;
  /** Makes a file last until sign-out, or until the system needs the space. */
  cache(key: string, file: LocalFile): Promise<LocalFile>;
  findCached(key: string, label: FileLabel): Promise<LocalFile | undefined>;
  /** Adds it as the field "file". Throws `MissingFileError`. */
  appendTo(form: FormData, file: LocalFile): Promise<void>;
  display(file: LocalFile): Promise<DisplayedFile>;
  /** Never fails, even when the file is gone already. */
  remove(file: LocalFile): Promise<void>;
  /** For launch: deletes the temporary files of the run before, unless a draft has them. */
  removeLeftovers(): Promise<void>;
  /** For sign-out: deletes everything but the kept files. */
  removeUnkept(): Promise<void>;
}
