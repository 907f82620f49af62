import {type Step, StepLog} from './step.ts';

interface Outcome {
  passed: boolean;
  line: string;
}

type Print = (text: string) => void;

async function runStep(
  step: Step,
  log: StepLog,
  print: Print,
): Promise<Outcome> {
  const {name} = log;
  let passed = true;
  try {
    await step(log);
  } catch (error) {
    passed = false;
    log.notes.push(error instanceof Error ? error.message : String(error));
    print(`\n──── ${name} ────\n${log.failedOutput}`);
  }
  const seconds = `${Math.round(log.busyMs / 1000)} s`.padStart(6);
  const verdict = passed ? 'pass' : 'FAIL';
  const line = `${verdict}  ${name.padEnd(10)} ${seconds}  ${log.notes.join('; ')}`;
  print(line);
  return {passed, line};
}

/** Runs the named steps, or all, side by side, and tells whether every one of them passed. */
export async function runSteps(
  steps: Record<string, Step>,
  {names, print}: {names: string[]; print: Print},
): Promise<boolean> {
  const known = Object.keys(steps);
  const unknown = names.find(name => !known.includes(name));
  if (unknown !== undefined) {
    throw new Error(
      `No step is named "${unknown}". Choose from: ${known.join(' ')}`,
    );
  }
  const chosen = Object.entries(steps).filter(
    ([name]) => names.length === 0 || names.includes(name),
  );
  print(`… ${chosen.map(([name]) => name).join(' ')}`);
  const start = Date.now();
  const outcomes = await Promise.all(
    chosen.map(([name, step], rank) =>
      runStep(step, new StepLog(name, rank), print),
    ),
  );
  print(`\nSummary\n${outcomes.map(({line}) => line).join('\n')}`);
  print(`${Math.round((Date.now() - start) / 1000)} s in all, side by side`);
  return outcomes.every(({passed}) => passed);
}
