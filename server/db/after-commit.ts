/** The write is already durable, so a failing follow-up must not fail it. */
export function runAfterCommit(
  actions: (() => void)[],
  onFault: (error: unknown) => void,
): void {
  for (const action of actions) {
    try {
      action();
    } catch (error) {
      onFault(error);
    }
  }
}
