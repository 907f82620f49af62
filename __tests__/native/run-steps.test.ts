import assert from 'node:assert/strict';
import {test} from 'node:test';
import {runSteps} from '../../scripts/checks/run-steps.ts';

const steps = {
  broken: log =>
    log.node(['-e', 'console.error("the " + "cause"); process.exit(3)']),
  sound: log => log.node(['-e', 'process.stdin.resume()']),
};

async function run(...names) {
  const lines = [];
  const passed = await runSteps(steps, {
    names,
    print: line => lines.push(line),
  });
  return {passed, printed: lines.join('\n')};
}

test('a failed step fails the run and shows why, and later steps still run', async () => {
  const {passed, printed} = await run();
  assert.equal(passed, false);
  assert.match(
    printed,
    /the cause[^]*Summary\nFAIL {2}broken.*code 3\npass {2}sound/,
  );
});

test('steps can be chosen by name', async () => {
  assert.equal((await run('sound')).passed, true);
});

test('a misspelt step is refused, not taken for a pass', async () => {
  await assert.rejects(run('suond'), /Choose from: broken sound/);
});
