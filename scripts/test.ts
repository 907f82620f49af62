import {availableParallelism} from 'node:os';
import {checkPhoneBundles} from './checks/phone-bundles.ts';
import {requireProgram} from './checks/programs.ts';
import {runSteps} from './checks/run-steps.ts';
import {runEach, type Step, type StepLog} from './checks/step.ts';
import {installSeaweedIfAble} from './checks/seaweed.ts';
import {startPostgres} from './postgres.ts';
import {filesUnder, runMain} from './project.ts';

// Each step keeps up to two cores busy.
const lanes = Math.min(4, Math.max(1, Math.floor(availableParallelism() / 2)));

const linters = [
  [
    'node_modules/eslint/bin/eslint.js',
    '.',
    '--ext=.ts,.tsx,.js,.cjs,.mjs',
    '--max-warnings=0',
  ],
  ['node_modules/prettier/bin/prettier.cjs', '.', '--check'],
  [
    'node_modules/dependency-cruiser/bin/dependency-cruise.mjs',
    'contract',
    'server',
    'src',
  ],
];

const tsconfigs = [
  'tsconfig.json',
  'web/tsconfig.json',
  'server/tsconfig.json',
];

let built: Promise<string> | undefined;

function buildOnce(log: StepLog): Promise<string> {
  built ??= log.node(['--import', 'tsx', 'scripts/build.ts']);
  return built;
}

async function nodeTests(
  folder: string,
  log: StepLog,
  env?: NodeJS.ProcessEnv,
): Promise<void> {
  const files = filesUnder(folder).filter(file => file.endsWith('.test.ts'));
  if (files.length === 0) {
    throw new Error(`There are no tests in ${folder}`);
  }
  const options = ['--test', '--test-concurrency=2', '--test-reporter=spec'];
  const report = await log.node(['--import', 'tsx', ...options, ...files], env);
  log.notes.push(
    ...(report.match(/(?<=ℹ )(pass|skipped|todo) [1-9]\d*/g) ?? []),
  );
}

async function withPostgres(
  log: StepLog,
  work: (env: NodeJS.ProcessEnv) => Promise<void>,
): Promise<void> {
  await requireProgram('postgresql', log);
  const cluster = await startPostgres();
  try {
    await work({TEST_DATABASE: 'postgres', TEST_POSTGRES_URL: cluster.url});
  } finally {
    await cluster.stop();
  }
}

// The slowest first, so that the lanes finish together.
const steps: Record<string, Step> = {
  async e2e(log) {
    const browser = await requireProgram('chromium', log);
    await buildOnce(log);
    await nodeTests('e2e', log, {CHROMIUM_PATH: browser});
  },
  bundles: checkPhoneBundles,
  async operations(log) {
    await requireProgram('postgresql', log);
    await installSeaweedIfAble(log);
    await buildOnce(log);
    await nodeTests('__tests__/operations', log);
  },
  postgres: log =>
    withPostgres(log, env => nodeTests('__tests__/server', log, env)),
  server: log => nodeTests('__tests__/server', log, {TEST_DATABASE: undefined}),
  async app(log) {
    await log.node(['node_modules/jest/bin/jest.js', '--ci', '--maxWorkers=2']);
    log.notes.push(...(log.output.match(/(?<=^Tests: +)\S.*/m) ?? []));
  },
  types: log =>
    runEach(tsconfigs, file =>
      log.node(['node_modules/typescript/bin/tsc', '-p', file]),
    ),
  lint: log => runEach(linters, args => log.node(args)),
  contract: log => nodeTests('__tests__/contract', log),
  native: log => nodeTests('__tests__/native', log),
};

await runMain(async () => {
  const names = process.argv.slice(2);
  const passed = await runSteps(steps, {names, lanes, print: console.log});
  process.exitCode = passed ? 0 : 1;
});
