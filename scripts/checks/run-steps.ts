import {type Step, StepLog} from './step.ts';

interface Outcome {
  passed: boolean;
  line: string;
}

type Print = (text: string) => void;

async function runStep(
  name: string,
  step: Step,
  print: Print,
): Promise<Outcome> {
  print(`… ${name}`);
  const log = new StepLog();
  const start = Date.now();
  let passed = true;
  try {
    await step(log);
  } catch (error) {
    passed = false;
    log.notes.push(error instanceof Error ? error.message : String(error));
    print(`\n──── ${name} ────\n${log.output}`);
  }
  const seconds = `${Math.round((Date.now() - start) / 1000)} s`.padStart(6);
  const verdict = passed ? 'pass' : 'FAIL';
  const line = `${verdict}  ${name.padEnd(10)} ${seconds}  ${log.notes.join('; ')}`;
  print(line);
  return {passed, line};
}

/** Runs the named steps, or all, and tells whether every one of them passed. */
export async function runSteps(
  steps: Record<string, Step>,
  {names, lanes, print}: {names: string[]; lanes: number; print: Print},
): Promise<boolean> {
  const known = Object.keys(steps);
  const unknown = names.find(name => !known.includes(name));
  if (unknown !== undefined) {
    throw new Error(
      `No step is named "${unknown}". Choose from: ${known.join(' ')}`,
    );
  }
  const queue = Object.entries(steps).filter(
    ([name]) => names.length === 0 || names.includes(name),
  );
  const outcomes: Outcome[] = [];
  const lane = async (): Promise<void> => {
    for (let next = queue.shift(); next; next = queue.shift()) {
      outcomes.push(await runStep(...next, print));
    }
  };
  await Promise.all(Array.from({length: lanes}, lane));
  print(`\nSummary\n${outcomes.map(({line}) => line).join('\n')}`);
  return outcomes.every(({passed}) => passed);
}
