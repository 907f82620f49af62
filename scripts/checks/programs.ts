import {existsSync} from 'node:fs';
import {findHeadlessShell, findTestBrowser} from '../chromium.ts';
import {findPostgres} from '../postgres.ts';
import type {StepLog} from './step.ts';

// Each under the name of its Debian package. `choose` may settle for another program.
const programs = {
  'chromium-headless-shell': {
    find: findHeadlessShell,
    choose: findTestBrowser,
    advice: 'Install Chromium or Chrome, or set CHROMIUM_PATH.',
  },
  postgresql: {
    find: findPostgres,
    choose: findPostgres,
    advice:
      'Install PostgreSQL: `sudo apt-get install postgresql` or `brew install postgresql`.',
  },
};

const aptGet = '/usr/bin/apt-get';

// apt runs one install at a time.
let lastInstall: Promise<unknown> = Promise.resolve();

async function install(name: string, log: StepLog): Promise<void> {
  const env = {DEBIAN_FRONTEND: 'noninteractive'};
  await log.run(aptGet, ['update', '-qq'], env);
  await log.run(
    aptGet,
    ['install', '-qqy', '--no-install-recommends', name],
    env,
  );
}

/** Finds a program, installing it if we can, or throws a line that says how. */
export async function requireProgram(
  name: keyof typeof programs,
  log: StepLog,
): Promise<string> {
  const {find, choose, advice} = programs[name];
  if (!find() && process.getuid?.() === 0 && existsSync(aptGet)) {
    // apt's complaint is in the log, and the advice follows it.
    lastInstall = lastInstall
      .then(() => install(name, log))
      .catch(() => undefined);
    await lastInstall;
  }
  const path = choose();
  if (!path) {
    throw new Error(advice);
  }
  return path;
}
