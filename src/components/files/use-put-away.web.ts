import type {UsePutAway} from './use-put-away.types';

/** A browser holds a download only in memory, so it can stay. */
export const usePutAway: UsePutAway = () => false;
