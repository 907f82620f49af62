import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {root} from '../project.ts';
import {onFreeCore} from './cores.ts';

const commandLimitMs = 30 * 60 * 1000;

/** What a step works with. Steps run side by side, so each has its own log. */
export class StepLog {
  output = '';
  /** The part of it that failed commands printed. */
  failedOutput = '';
  /** The lines worth showing even when the step passes. */
  readonly notes: string[] = [];
  /** How long its commands ran, without their waits for a core. */
  busyMs = 0;

  constructor(
    readonly name: string,
    private readonly rank: number,
  ) {}

  /** Runs a command with no input and gives its stdout. Throws if it fails. */
  run(
    command: string,
    args: string[],
    env?: NodeJS.ProcessEnv,
  ): Promise<string> {
    return onFreeCore(this.rank, () => this.runNow(command, args, env));
  }

  private async runNow(
    command: string,
    args: string[],
    env?: NodeJS.ProcessEnv,
  ): Promise<string> {
    const start = Date.now();
    const child = spawn(command, args, {
      cwd: root,
      env: {...process.env, ...env},
      stdio: ['ignore', 'pipe', 'pipe'],
      timeout: commandLimitMs,
    });
    let printed = '';
    let output = '';
    child.stdout.setEncoding('utf8').on('data', text => (printed += text));
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', text => (output += text));
    }
    const [code, signal] = await once(child, 'close');
    this.output += output;
    this.busyMs += Date.now() - start;
    if (code !== 0) {
      this.failedOutput += output;
      const line = [command, ...args].slice(0, 4).join(' ');
      throw new Error(`${line} … ended with ${signal ?? `code ${code}`}`);
    }
    return printed;
  }

  node(args: string[], env?: NodeJS.ProcessEnv): Promise<string> {
    return this.run(process.execPath, args, env);
  }
}

export type Step = (log: StepLog) => Promise<unknown>;

/** Runs every part even when one fails, so that one run shows every fault. */
export async function runEach<Part>(
  parts: Part[],
  work: (part: Part) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const part of parts) {
    await work(part).catch(error => failures.push(error));
  }
  if (failures.length > 0) {
    throw failures[0];
  }
}

/** The same, with the parts side by side on whichever cores are free. */
export async function runTogether<Part>(
  parts: Part[],
  work: (part: Part) => Promise<unknown>,
): Promise<void> {
  const runs = parts.map(work);
  await Promise.allSettled(runs);
  await Promise.all(runs);
}
