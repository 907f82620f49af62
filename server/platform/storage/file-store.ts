import type {Readable} from 'node:stream';

/** Where the content of files lives. A stored file never changes. */
export interface FileStore {
  /** Takes a scratch file over, and resolves once it is durable. */
  put(storagePath: string, scratchFile: string): Promise<void>;
  open(storagePath: string): Promise<Readable>;
  /** Nothing if the file is missing. */
  sizeOf(storagePath: string): Promise<number | undefined>;
  remove(storagePath: string): Promise<void>;
}
