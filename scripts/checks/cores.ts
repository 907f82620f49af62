import {availableParallelism} from 'node:os';

const waiting: {rank: number; start(): void}[] = [];
let free = availableParallelism();

/** Runs the work when a core is free. Of those that wait, the lowest rank goes first. */
export async function onFreeCore<Result>(
  rank: number,
  work: () => Promise<Result>,
): Promise<Result> {
  if (free > 0) {
    free -= 1;
  } else {
    await new Promise<void>(start => {
      waiting.push({rank, start});
      waiting.sort((one, other) => one.rank - other.rank);
    });
  }
  try {
    return await work();
  } finally {
    // After a turn, so that a step's next command can keep its place.
    setImmediate(() => {
      const next = waiting.shift();
      free += next ? 0 : 1;
      next?.start();
    });
  }
}
