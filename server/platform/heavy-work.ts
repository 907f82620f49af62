import {fairQueue} from './fair-queue.ts';

/**
 * For work that takes a few hundred megabytes, such as a photo or an export.
 * Doing one at a time is what keeps the server within its stated memory.
 */
export const heavyWork = fairQueue({atOnce: 1, maxWaitMs: 300_000});
