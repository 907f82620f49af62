import {execFileSync, spawnSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {runMain} from './project.ts';
import {
  readVersions,
  versionedFiles,
  type Versions,
  withVersions,
} from './versions.ts';

const usage = 'Usage: npm run release -- major|minor|patch [--dry-run]';
const levels = ['major', 'minor', 'patch'];

function git(...args: string[]): string {
  return execFileSync('git', args, {encoding: 'utf8', stdio: 'pipe'}).trim();
}

function bumped({version, build}: Versions, level: number): Versions {
  const parts = version.split('.').map((part, index) => {
    if (index === level) {
      return Number(part) + 1;
    }
    return index < level ? part : 0;
  });
  return {version: parts.join('.'), build: String(Number(build) + 1)};
}

function checkReady(tag: string): void {
  if (git('status', '--porcelain')) {
    throw new Error('Commit or stash your changes first.');
  }
  if (git('tag', '--list', tag)) {
    throw new Error(`The tag ${tag} exists already.`);
  }
  if (spawnSync('npm test', {shell: true, stdio: 'inherit'}).status !== 0) {
    throw new Error('The checks failed, so nothing was changed.');
  }
}

function commitRelease(next: Versions, tag: string): void {
  const subject = `Release ${next.version}`;
  try {
    for (const file of versionedFiles) {
      writeFileSync(file, withVersions(file, readFileSync(file, 'utf8'), next));
    }
    git('commit', '--message', subject, '--', ...versionedFiles);
  } catch (error) {
    git('checkout', 'HEAD', '--', ...versionedFiles);
    throw error;
  }
  git('tag', '--annotate', '--message', subject, tag);
}

await runMain(() => {
  const {values, positionals} = parseArgs({
    options: {'dry-run': {type: 'boolean'}},
    allowPositionals: true,
  });
  const level = levels.indexOf(positionals.join(' '));
  if (level < 0) {
    throw new Error(usage);
  }
  const next = bumped(readVersions('.'), level);
  const tag = `v${next.version}`;
  const release = `${next.version} (build ${next.build})`;
  checkReady(tag);
  // npm keeps the flag for itself when the "--" is forgotten.
  if (values['dry-run'] || process.env.npm_config_dry_run === 'true') {
    console.log(`Would release ${release} in ${versionedFiles.join(', ')}.`);
    return;
  }
  commitRelease(next, tag);
  console.log(`Released ${release}. Publish it with: git push --follow-tags`);
});
