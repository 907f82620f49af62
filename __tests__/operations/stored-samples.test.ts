import assert from 'node:assert/strict';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {gunzipSync} from 'node:zlib';
import {emptyPostgres} from '../support/database.ts';
import {finish, scratchFolder, serve, stopAtEnd} from '../support/processes.ts';
import {storedWork} from '../support/stored-sample.ts';

// The fictional demo company, as the first release stored it. Every later
// release must open these files, so they are never made again.
const sample = name => path.join(import.meta.dirname, 'format-1', name);
const expected = JSON.parse(await readFile(sample('expected.json'), 'utf8'));

async function restored(DATABASE_URL?: string) {
  const settings = {DATA_DIR: await scratchFolder(), DATABASE_URL};
  const {code, output} = await finish(
    ['restore', sample('demo.backup')],
    settings,
  );
  assert.equal(code, 0, output);
  return settings;
}

async function assertWhole(settings) {
  assert.deepEqual(await storedWork((await serve(settings)).url), expected);
}

test("the first release's backup opens whole on both databases", async () => {
  await assertWhole(await restored());
  await assertWhole(await restored(stopAtEnd(await emptyPostgres()).url));
});

test("the first release's SQLite file opens whole", async () => {
  const withItsFiles = await restored();
  await writeFile(
    path.join(withItsFiles.DATA_DIR, 'workspace.sqlite'),
    gunzipSync(await readFile(sample('workspace.sqlite.gz'))),
  );
  await assertWhole(withItsFiles);
});
