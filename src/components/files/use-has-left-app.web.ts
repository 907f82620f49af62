import type {UseHasLeftApp} from './use-has-left-app.types';

/** A browser holds a download only in memory, so it can stay. */
export const useHasLeftApp: UseHasLeftApp = () => false;
