import type {ShareInbox} from './shared-content.types';

/** Only the phone app is a share target. */
export const shareInbox: ShareInbox = {
  watch: () => () => undefined,
  take: async () => undefined,
};
