import {setTimeout as pause} from 'node:timers/promises';

/** Repeats a check until it stops throwing, and gives its result. */
export async function eventually<Result>(
  check: () => Promise<Result> | Result,
) {
  const deadline = performance.now() + 60_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) {
        throw error;
      }
      await pause(20);
    }
  }
}
