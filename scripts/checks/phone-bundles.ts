import {
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {root} from '../project.ts';
import {runEach, type StepLog} from './step.ts';

type Platform = 'android' | 'ios';

interface Autolinking {
  project: Record<Platform, object | null>;
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

const platforms: Platform[] = ['android', 'ios'];
const cli = 'node_modules/react-native/cli.js';
const codegen =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const outDir = join(root, '.cache/phone-bundles');

const systemFolders: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

const systemFolder = systemFolders[process.platform] ?? 'linux64-bin';
const hermesc = join(
  root,
  'node_modules/hermes-compiler/hermesc',
  systemFolder,
  'hermesc',
);

/** The last Hermes VM that Meta published as a program. The phones' is newer. */
const hermes = join(
  root,
  'node_modules/hermes-engine-cli',
  systemFolder,
  'hermes',
);
const standIns = join(root, 'scripts/checks/hermes-stand-ins.js');

async function checkAutolinking(log: StepLog): Promise<void> {
  const config: Autolinking = JSON.parse(await log.node([cli, 'config']));
  const libraries = Object.entries(config.dependencies);
  for (const platform of platforms) {
    if (!config.project[platform]) {
      throw new Error(`Autolinking finds no ${platform} project`);
    }
    const unlinked = libraries.find(([, found]) => !found.platforms[platform]);
    if (unlinked) {
      throw new Error(`${unlinked[0]} does not link on ${platform}`);
    }
  }
  log.notes.push(`${libraries.length} native libraries`);
}

/** Runs the bundle on Hermes until it has drawn the screen of a first launch. */
async function start(
  platform: Platform,
  script: string,
  log: StepLog,
): Promise<void> {
  const whole = `${script}.with-stand-ins.js`;
  writeFileSync(
    whole,
    [
      readFileSync(standIns, 'utf8'),
      readFileSync(script, 'utf8'),
      'launchApp();',
    ].join('\n'),
  );
  const output = await log.run(hermes, ['-w', '-O0', '-lazy', whole]);
  if (!/^drawn: .*Sunucu adresi/m.test(output) || /^error: /m.test(output)) {
    throw new Error(
      `The ${platform} bundle did not start on Hermes:\n${output}`,
    );
  }
}

async function compile(platform: Platform, log: StepLog): Promise<void> {
  const folder = join(outDir, platform);
  const script = join(folder, 'index.bundle');
  const bytecode = join(folder, 'index.hbc');
  mkdirSync(folder);
  await log.node([codegen, '-p', root, '-t', platform, '-o', folder]);
  // The options that Gradle and Xcode pass for a release.
  await log.node([
    cli,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${script}`,
    `--assets-dest=${folder}`,
  ]);
  await log.run(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecode,
    script,
  ]);
  await start(platform, script, log);
  log.notes.push(
    `${platform} ${(statSync(bytecode).size / 1e6).toFixed(2)} MB`,
  );
}

/** Every part of a release build that needs no SDK. */
export async function checkPhoneBundles(log: StepLog): Promise<void> {
  rmSync(outDir, {recursive: true, force: true});
  mkdirSync(outDir, {recursive: true});
  await checkAutolinking(log);
  await runEach(platforms, platform => compile(platform, log));
}
