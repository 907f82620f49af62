import type {LocalFile} from './local-file.types';

/** Both resolve when the user backs out, and reject when they cannot work. */
export interface FileSharing {
  /** False in browsers that have no share sheet for this kind of file. */
  canShare(file: Pick<LocalFile, 'name' | 'mime'>): boolean;
  share(file: LocalFile): Promise<void>;
  /** Writes a copy to a place that the user owns, such as Downloads. */
  save(file: LocalFile): Promise<void>;
}
