import {setTimeout as pause} from 'node:timers/promises';

/** Repeats a check until it stops throwing, and gives its result. */
export async function eventually<Result>(
  check: () => Promise<Result> | Result,
) {
  for (let triesLeft = 600; ; triesLeft--) {
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) {
        throw error;
      }
      await pause(100);
    }
  }
}
