import {maxAttachmentBytes} from '../../contract/attachments.ts';
import type {LocalFile} from './local-file.types';

export type FileSource = 'camera' | 'gallery' | 'files';

export interface PickOptions {
  /** Defaults to true. */
  multiple?: boolean;
  /** Media types that the file picker offers; all by default. */
  types?: string[];
  /** Defaults to the limit for attachments. */
  maxBytes?: number;
}

export interface RefusedFile {
  name: string;
  reason: 'too_large' | 'empty' | 'unreadable';
}

export interface Picked {
  outcome: 'picked';
  /** Temporary files: keep or remove each of them. */
  files: LocalFile[];
  refused: RefusedFile[];
}

export type PickResult =
  Picked | {outcome: 'cancelled' | 'denied' | 'unavailable'};

export type PickFiles = (
  source: FileSource,
  options?: PickOptions,
) => Promise<PickResult>;

export function sizeProblem(
  size: number,
  {maxBytes = maxAttachmentBytes}: PickOptions,
): RefusedFile['reason'] | undefined {
  if (size === 0) {
    return 'empty';
  }
  return size > maxBytes ? 'too_large' : undefined;
}

/** Files that are refused are listed apart, and the others are still taken. */
export function sortPicked(results: (LocalFile | RefusedFile)[]): Picked {
  return {
    outcome: 'picked',
    files: results.filter(result => 'uri' in result),
    refused: results.filter(result => 'reason' in result),
  };
}
