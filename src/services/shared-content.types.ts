import type {LocalFile} from './local-file.types';

/** What another app shared with us. A link arrives as text. */
export interface SharedContent {
  text: string;
  /** Temporary, like picked files, and not yet checked against the size limit. */
  files: LocalFile[];
}

/** A share waits on the device, through restarts and sign-in, until taken. */
export interface ShareInbox {
  /** Names each waiting share once, oldest first. Returns how to stop. */
  watch(onShare: (id: string) => void): () => void;
  /** Removes a share from the inbox. Gives nothing if it is not there. */
  take(id: string): Promise<SharedContent | undefined>;
}
