import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {root} from './project.ts';

type Launcher = [program: string, ...args: string[]];

export const builtCli: Launcher = [
  process.execPath,
  path.join(root, 'dist/server/cli.js'),
];

export type Environment = Record<string, string | undefined>;

export interface Command {
  pid: number;
  /** Everything printed so far, on either stream. */
  output(): string;
  /** The first match in the output, once it is printed. */
  printed(pattern: RegExp): Promise<string>;
  /** The exit code, or null after a signal that was not handled. */
  exited: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the built command with these settings and none of this shell's. */
export function runCommand(
  args: string[],
  settings: Environment,
  [program, ...cli] = builtCli,
): Command {
  const child = spawn(program, [...cli, ...args], {
    env: settings,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close').then(() => child.exitCode);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      child.emit('printed');
    });
  }
  return {
    pid: child.pid ?? 0,
    output: () => output,
    printed: pattern =>
      new Promise((resolve, reject) => {
        const look = (): void => {
          const match = pattern.exec(output);
          if (match) {
            resolve(match[0]);
          }
        };
        child.on('printed', look);
        look();
        void exited.then(() => reject(new Error(`It stopped: ${output}`)));
      }),
    exited,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export interface ServerProcess extends Command {
  url: string;
}

export async function startServerProcess(
  settings: Environment,
  command: 'serve' | 'demo' = 'serve',
  cli = builtCli,
): Promise<ServerProcess> {
  const server = runCommand([command], {PORT: '0', ...settings}, cli);
  return {...server, url: await server.printed(/(?<=running at )\S+(?=\n)/)};
}
