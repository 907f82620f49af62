import {parseArgs} from 'node:util';
import {isTestOf, nodeTests} from './checks/node-tests.ts';
import {checkPhoneBundles} from './checks/phone-bundles.ts';
import {requireProgram} from './checks/programs.ts';
import {runSteps} from './checks/run-steps.ts';
import {runTogether, type Step, type StepLog} from './checks/step.ts';
import {installSeaweedIfAble} from './checks/seaweed.ts';
import {startPostgres} from './postgres.ts';
import {filesUnder, runMain} from './project.ts';

const {
  positionals,
  values: {only},
} = parseArgs({
  allowPositionals: true,
  options: {only: {type: 'string', default: ''}},
});

const linters = [
  [
    'node_modules/eslint/bin/eslint.js',
    '.',
    '--ext=.ts,.tsx,.js,.cjs,.mjs',
    '--max-warnings=0',
    '--cache',
    '--cache-strategy=content',
    '--cache-location=.cache/eslint',
  ],
  [
    'node_modules/prettier/bin/prettier.cjs',
    '.',
    '--check',
    '--cache',
    '--cache-location=.cache/prettier',
  ],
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

// The slowest first, so that the cores finish together.
const steps: Record<string, Step> = {
  async e2e(log) {
    const browser = await requireProgram('chromium-headless-shell', log);
    await buildOnce(log);
    await nodeTests('e2e', only, log, {CHROMIUM_PATH: browser});
  },
  bundles: checkPhoneBundles,
  async operations(log) {
    await requireProgram('postgresql', log);
    await installSeaweedIfAble(log);
    await buildOnce(log);
    await nodeTests('__tests__/operations', only, log);
  },
  postgres: log =>
    withPostgres(log, env => nodeTests('__tests__/server', only, log, env)),
  server: log =>
    nodeTests('__tests__/server', only, log, {TEST_DATABASE: undefined}),
  async app(log) {
    await log.node([
      'node_modules/jest/bin/jest.js',
      '--ci',
      '--maxWorkers=2',
      `__tests__/app/.*${only}`,
    ]);
    log.notes.push(...(log.output.match(/(?<=^Tests: +)\S.*/m) ?? []));
  },
  types: log =>
    runTogether(tsconfigs, file =>
      log.node([
        'node_modules/typescript/bin/tsc',
        '-p',
        file,
        '--incremental',
        `--tsBuildInfoFile`,
        `.cache/types/${file}`,
      ]),
    ),
  lint: log => runTogether(linters, args => log.node(args)),
  contract: log => nodeTests('__tests__/contract', only, log),
  native: log => nodeTests('__tests__/native', only, log),
};

/** The quick steps that have a test file of the area. */
function stepsOfArea(): string[] {
  const quick = ['contract', 'server', 'app'].filter(step =>
    filesUnder(`__tests__/${step}`).some(file => isTestOf(only, file)),
  );
  if (quick.length === 0) {
    throw new Error(`No test file has "${only}" in its name`);
  }
  return quick;
}

await runMain(async () => {
  const names = only && positionals.length === 0 ? stepsOfArea() : positionals;
  const passed = await runSteps(steps, {names, print: console.log});
  process.exitCode = passed ? 0 : 1;
});
