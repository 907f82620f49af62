/** Doubles from a second, with jitter so that a shift does not retry as one. */
export function backoffMs(failures: number, longestMs: number): number {
  const ceiling = Math.min(1000 * 2 ** failures, longestMs);
  return ceiling * (0.5 + Math.random() / 2);
}
