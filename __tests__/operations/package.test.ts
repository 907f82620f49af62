import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {payslipApi} from '../../contract/payslips.ts';
import {taskApi} from '../../contract/tasks.ts';
import {root} from '../../scripts/project.ts';
import {scratchFolder, serve, setUp} from '../support/processes.ts';
import {signIn} from '../support/sign-in.ts';

const project = await scratchFolder();
const npm = (args, cwd) => promisify(execFile)('npm', args, {cwd});
const installed = name => path.join(project, 'node_modules', name);

await writeFile(path.join(project, 'package.json'), '{}');
const packed = await npm(
  ['pack', '--silent', '--pack-destination', project],
  root,
);
await npm(
  [
    'install',
    '--ignore-scripts',
    '--prefer-offline',
    `./${packed.stdout.trim()}`,
  ],
  project,
);
const cli = [process.execPath, installed('.bin/hr-task-approval')];

test('the package installs without React Native', () => {
  assert.deepEqual(
    ['fastify', 'react-native', 'react'].map(name =>
      existsSync(installed(name)),
    ),
    [true, false, false],
  );
});

test('the installed demo serves the browser app and its data', async () => {
  const {url} = await serve({DATA_DIR: await scratchFolder()}, 'demo', cli);
  const page = await fetch(`${url}/tasks`);
  assert.match(
    page.headers.get('content-security-policy'),
    /script-src 'self'/,
  );
  const [script] = (await page.text()).match(/\/assets\/[^"]+\.js/);
  assert.match(
    (await fetch(url + script)).headers.get('content-type'),
    /javascript/,
  );
  const employee = await signIn(url, 'employee@demo.example', {
    password: 'demo-password',
  });
  const {items} = await employee.call(payslipApi.list);
  assert.equal(
    (await employee.call(payslipApi.pdf, items[0])).toString('latin1', 0, 5),
    '%PDF-',
  );
});

test('the installed server starts empty and can be set up', async () => {
  const {admin} = await setUp(
    await serve({DATA_DIR: await scratchFolder()}, 'serve', cli),
  );
  await admin.call(taskApi.create, {title: 'First task'});
  assert.deepEqual(
    (await admin.call(taskApi.list)).items.map(task => task.title),
    ['First task'],
  );
});
