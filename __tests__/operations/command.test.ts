import assert from 'node:assert/strict';
import {readdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {DatabaseSync} from '@photostructure/sqlite';
import {accountApi} from '../../contract/accounts.ts';
import {memberApi} from '../../contract/members.ts';
import {freePort} from '../../scripts/free-port.ts';
import {version} from '../../server/platform/package-info.ts';
import {finish, scratchFolder, serve, setUp} from '../support/processes.ts';
import {postForm, signIn, testPassword} from '../support/sign-in.ts';

async function assertStops(args, settings, reason) {
  const {code, output} = await finish(args, settings);
  assert.equal(code, 1);
  assert.match(output, /^[^\n]+\n$/);
  assert.match(output, reason);
}

test('--version and --help answer', async () => {
  assert.deepEqual(await finish(['--version']), {
    code: 0,
    output: `${version}\n`,
  });
  assert.match((await finish(['--help'])).output, /restore FILE/);
});

test('a wrong command or setting stops the start with one line', async () => {
  const DATA_DIR = await scratchFolder();
  const file = path.join(DATA_DIR, 'file');
  await writeFile(file, '');
  const closed = `127.0.0.1:${await freePort()}`;
  await assertStops(['backup'], {}, /^Usage/);
  await assertStops(['serve', '--fast'], {}, /--fast/);
  await assertStops(['serve'], {PORT: 'eighty'}, /^PORT must be/);
  await assertStops(
    ['serve'],
    {PUBLIC_URL: 'hr.example'},
    /^PUBLIC_URL must be/,
  );
  await assertStops(
    ['serve'],
    {DATABASE_URL: 'mysql://localhost/hr'},
    /^DATABASE_URL must be/,
  );
  await assertStops(['serve'], {DATA_DIR: file}, /^Cannot use DATA_DIR/);
  await assertStops(
    ['serve'],
    {DATA_DIR, DATABASE_URL: `postgres://${closed}/hr`},
    /^Cannot open the database/,
  );
  await assertStops(
    ['serve'],
    {DATA_DIR, S3_URL: `http://key:secret@${closed}/hr`},
    /^Cannot use S3_URL/,
  );
  const PORT = new URL((await serve({DATA_DIR})).url).port;
  await assertStops(['serve'], {DATA_DIR, PORT}, /^Port \d+ is taken/);
});

test('a store from a newer release is refused untouched', async () => {
  const DATA_DIR = await scratchFolder();
  await (await serve({DATA_DIR})).stop();
  const file = path.join(DATA_DIR, 'workspace.sqlite');
  const newer = new DatabaseSync(file);
  newer.exec("insert into migrations values ('99-future')");
  newer.close();
  const before = await readFile(file);
  await assertStops(['serve'], {DATA_DIR}, /newer release/);
  assert.deepEqual(await readFile(file), before);
});

test('recover gives the operator a new password while the server runs', async () => {
  const settings = {
    DATA_DIR: await scratchFolder(),
    PORT: String(await freePort()),
  };
  const server = await serve(settings);
  const {admin} = await setUp(server);
  const [link] = (await finish(['recover'], settings)).output.match(/http\S+/);
  assert.equal(
    (await postForm(link, {password: 'recovered-password'})).status,
    200,
  );
  await admin.refused(401, accountApi.me);
  await signIn(server.url, admin.login, {password: 'recovered-password'});
  const {output} = await finish(['recover', admin.login], settings);
  assert.equal((await fetch(output.match(/http\S+/)[0])).status, 200);
  await assertStops(['recover', 'nobody'], settings, /Nobody signs in as/);
});

test('the log is JSON without tokens or personal text, and a signal stops the server cleanly', async () => {
  const server = await serve({
    DATA_DIR: await scratchFolder(),
    LOG_LEVEL: 'info',
  });
  const person = await (
    await setUp(server)
  ).join({display_name: 'Private Name'});
  await person.call(memberApi.addressBook, {q: 'Private'});
  await person.connect();
  assert.equal(await server.stop(), 0);
  const log = server.output().match(/^\{.*/gm);
  assert.ok(log.map(line => JSON.parse(line).route).includes('/invite/:token'));
  for (const secret of [
    'Private',
    person.login,
    testPassword,
    person.tokens.access_token,
  ]) {
    assert.equal(log.join().includes(secret), false, secret);
  }
});

test('the demo keeps to its own store, whatever the settings say', async () => {
  const DATA_DIR = await scratchFolder();
  const DATABASE_URL = `postgres://127.0.0.1:${await freePort()}/real`;
  const demo = await serve({DATA_DIR, DATABASE_URL}, 'demo');
  const manager = await signIn(demo.url, 'manager@demo.example', {
    password: 'demo-password',
  });
  assert.equal((await manager.call(accountApi.memberships)).items.length, 2);
  assert.deepEqual(await readdir(DATA_DIR), ['demo']);
});
