import assert from 'node:assert/strict';
import {execFileSync, spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {test} from 'node:test';
import {root} from '../../scripts/project.ts';
import {
  readVersions,
  versionedFiles,
  withVersions,
} from '../../scripts/versions.ts';
import {read} from './project-files.ts';

const before = {version: '1.9.3', build: '9'};

/** A repository with the project's versioned files and a stand-in `npm test`. */
function checkout(t, {checks = 'exit 0', gradleBuild = before.build} = {}) {
  const cwd = mkdtempSync(join(tmpdir(), 'release-'));
  t.after(() => rmSync(cwd, {recursive: true}));
  for (const file of versionedFiles) {
    const build = file.endsWith('.gradle') ? gradleBuild : before.build;
    const text = withVersions(file, read(file), {...before, build});
    mkdirSync(dirname(join(cwd, file)), {recursive: true});
    writeFileSync(
      join(cwd, file),
      text.replace(/"test": ".*"/, `"test": "${checks}"`),
    );
  }
  const git = (...args) =>
    execFileSync('git', args, {cwd, encoding: 'utf8'}).trim();
  git('init', '--quiet');
  git('config', 'user.name', 'Test');
  git('config', 'user.email', 'test@demo.example');
  git('add', '.');
  git('commit', '--quiet', '--message', 'Start');
  const script = [
    '--import',
    import.meta.resolve('tsx'),
    join(root, 'scripts/release.ts'),
  ];
  const release = (...args) =>
    spawnSync(process.execPath, [...script, ...args], {cwd, encoding: 'utf8'});
  return {cwd, git, release};
}

function assertUntouched({git}) {
  assert.equal(git('status', '--porcelain', '--untracked-files=no'), '');
  assert.equal(git('log', '--format=%s'), 'Start');
}

test('the package, Android and iOS state one version and build number', () => {
  assert.equal(
    readVersions(root).version,
    JSON.parse(read('package.json')).version,
  );
});

for (const [level, version] of [
  ['patch', '1.9.4'],
  ['minor', '1.10.0'],
  ['major', '2.0.0'],
]) {
  test(`a ${level} release bumps, commits and tags`, t => {
    const {cwd, git, release} = checkout(t);
    assert.equal(release(level).status, 0);
    assert.deepEqual(readVersions(cwd), {version, build: '10'});
    assert.equal(git('describe', '--dirty'), `v${version}`);
    assert.match(git('diff', '--shortstat', 'HEAD~'), /4 files changed, 9 ins/);
  });
}

test('a dry run says what it would do, and does nothing', t => {
  const project = checkout(t);
  assert.match(
    project.release('minor', '--dry-run').stdout,
    /1\.10\.0 \(build 10\)/,
  );
  assertUntouched(project);
});

const refusals = [
  {when: 'the checks fail', says: /checks failed/, options: {checks: 'exit 1'}},
  {
    when: 'build numbers differ',
    says: /build 9, but elsewhere it is 8/,
    options: {gradleBuild: '8'},
  },
  {when: 'the level is unknown', says: /Usage/, level: 'huge'},
  {
    when: 'the tag exists',
    says: /v1\.9\.4 exists/,
    prepare: ({git}) => git('tag', 'v1.9.4'),
  },
  {
    when: 'work is uncommitted',
    says: /Commit or stash/,
    prepare: ({cwd}) => writeFileSync(join(cwd, 'new'), ''),
  },
  {
    when: 'git cannot commit',
    says: /git commit/,
    prepare: ({git}) => git('config', 'user.name', ''),
  },
];

for (const {when, says, options, level = 'patch', prepare} of refusals) {
  test(`nothing changes when ${when}`, t => {
    const project = checkout(t, options);
    prepare?.(project);
    const {status, stderr} = project.release(level);
    assert.equal(status, 1);
    assert.match(stderr, says);
    assertUntouched(project);
  });
}
