import type {Transaction} from './database.ts';

export type Work<Result> = (tx: Transaction) => Promise<Result>;

/** Runs the work and its `beforeCommit` actions, and returns its `afterCommit` actions. */
export async function runWork<Result>(
  work: Work<Result>,
  {db, lock}: Pick<Transaction, 'db' | 'lock'>,
): Promise<{result: Result; followUps: (() => void)[]}> {
  const lastSteps: (() => Promise<void>)[] = [];
  const followUps: (() => void)[] = [];
  const result = await work({
    db,
    lock,
    beforeCommit: action => lastSteps.push(action),
    afterCommit: action => followUps.push(action),
  });
  for (const step of lastSteps) {
    await step();
  }
  return {result, followUps};
}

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
