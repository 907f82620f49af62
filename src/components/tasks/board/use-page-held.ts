import type {UsePageHeld} from './use-page-held.types';

/** On a phone, a gesture that has begun keeps the touch from the scroll views. */
export const usePageHeld: UsePageHeld = () => undefined;
