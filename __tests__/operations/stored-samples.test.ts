import assert from 'node:assert/strict';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {gunzipSync} from 'node:zlib';
import {approvalApi} from '../../contract/approvals.ts';
import {leaveBalanceApi} from '../../contract/leave-balances.ts';
import {leaveEffectApi} from '../../contract/leave-effects.ts';
import {leaveTypeApi} from '../../contract/leave-types.ts';
import {emptyPostgres} from '../support/database.ts';
import {finish, scratchFolder, serve, stopAtEnd} from '../support/processes.ts';
import {startTestServer} from '../support/server.ts';
import {signIn} from '../support/sign-in.ts';
import {storedBalances, storedWork} from '../support/stored-sample.ts';

// The fictional demo company, as each release stored it on 6 January 2027.
// Every later release must open these files, so they are never made again.
const sample = (format, name) => path.join(import.meta.dirname, format, name);

async function expected(format, name) {
  return JSON.parse(await readFile(sample(format, name), 'utf8'));
}

async function restored(format, DATABASE_URL?: string) {
  const settings = {DATA_DIR: await scratchFolder(), DATABASE_URL};
  const {code, output} = await finish(
    ['restore', sample(format, 'demo.backup')],
    settings,
  );
  assert.equal(code, 0, output);
  return settings;
}

async function assertWhole(format, settings) {
  assert.deepEqual(
    await storedWork((await serve(settings)).url),
    await expected(format, 'expected.json'),
  );
}

for (const format of ['format-1', 'format-2']) {
  test(`a backup of ${format} opens whole on both databases`, async () => {
    await assertWhole(format, await restored(format));
    const {url} = stopAtEnd(await emptyPostgres());
    await assertWhole(format, await restored(format, url));
  });

  test(`a SQLite file of ${format} opens whole`, async () => {
    const withItsFiles = await restored(format);
    await writeFile(
      path.join(withItsFiles.DATA_DIR, 'workspace.sqlite'),
      gunzipSync(await readFile(sample(format, 'workspace.sqlite.gz'))),
    );
    await assertWhole(format, withItsFiles);
  });
}

// This sample also has a leaver, unpaid and sick leave, a new hire and an adjustment.
test('the upgrade from format-2 changes no balance', async () => {
  const {DATA_DIR} = await restored('format-2');
  const server = stopAtEnd(
    await startTestServer({
      now: '2027-01-06T14:00:00Z',
      settings: {dataDir: DATA_DIR},
    }),
  );
  await server.runJobs();
  assert.deepEqual(
    await storedBalances(server.url),
    await expected('format-2', 'balances.json'),
  );
});

test('the upgrade from format-2 marks the health types and keeps past decisions', async () => {
  const {DATA_DIR} = await restored('format-2');
  const server = stopAtEnd(
    await startTestServer({settings: {dataDir: DATA_DIR}}),
  );
  const manager = await signIn(server.url, 'manager@demo.example', {
    password: 'demo-password',
  });
  const types = (await manager.call(leaveTypeApi.list)).items;
  assert.deepEqual(
    types.filter(type => type.health).map(type => type.names.en),
    ['Sick leave', 'Maternity leave'],
  );
  const history = (await manager.call(approvalApi.history)).items;
  assert.ok(history.length > 0);
  assert.ok(history.every(line => line.summary.type === line.subject_type));
});

test('an upgraded organisation is offered the new terms, with their effect', async () => {
  const {DATA_DIR} = await restored('format-2');
  const server = stopAtEnd(
    await startTestServer({
      now: '2027-01-06T14:00:00Z',
      settings: {dataDir: DATA_DIR},
    }),
  );
  const admin = await signIn(server.url, 'admin@demo.example', {
    password: 'demo-password',
  });
  assert.equal((await admin.call(leaveEffectApi.offer)).is_open, true);
  const default_terms = {from_year: 2027};
  const {changes} = await admin.call(leaveEffectApi.preview, {default_terms});
  const newcomer = changes.find(each => each.display_name === 'Deniz Kurgu');
  assert.deepEqual(
    [newcomer?.before.remaining, newcomer?.after.remaining],
    [14, 0],
  );

  await admin.call(leaveEffectApi.answerOffer, default_terms);
  for (const {membership_id, year, after} of changes) {
    const {items} = await admin.call(leaveBalanceApi.list, {
      membership_id,
      year,
    });
    const {remaining, advance, next_grant} = items[0] ?? assert.fail();
    assert.deepEqual({remaining, advance, next_grant}, after);
  }
  const types = (await admin.call(leaveTypeApi.list)).items;
  assert.deepEqual(
    types.filter(type => !type.counts_as_service).map(type => type.names.en),
    ['Unpaid leave', 'Fostering leave', 'Road leave'],
  );
  assert.equal((await admin.call(leaveEffectApi.offer)).is_open, false);
});
