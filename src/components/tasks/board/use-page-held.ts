import type {UsePageHeld} from './use-page-held.types';

/** Not needed on a phone, where a drag already stops the lists from scrolling. */
export const usePageHeld: UsePageHeld = () => undefined;
