import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {inMemory, openDatabase} from '../../server/platform/db/open.ts';
import {applyMigrations} from '../../server/schema/migrate.ts';
import {migrations} from '../../server/schema/migrations/index.ts';
import {emptyPostgres, onPostgres} from '../support/database.ts';

const member = (id: string) => [
  `insert into users (id, login, display_name, language, password_hash, is_operator, created_at)
    values ('${id}', '${id}', '', 'tr', '', false, '2026')`,
  `insert into memberships (id, org_id, user_id, login, display_name, search_text, sort_name, roles, active, created_at)
    values ('${id}', 'o', '${id}', '${id}', '', '', '', '[]', true, '2026')`,
];

const taskWithApprover = (status: string) =>
  `insert into tasks values ('${status}', '', 'o', null, null, 'Valve', '["owner"]', 'owner', '${status}', 3,
    null, true, 'owner', '["approver"]', null, null, false, 0, 0, 0, '2026', '2026', '', '')`;

const leaveType = (id: string, name: string) =>
  `insert into leave_types values ('${id}', 'o', '{"en":"${name}"}', 'none', '[]', null, false, true)`;

const keptReply = (user: string, type: string) =>
  `insert into idempotency_keys values ('${user}', '${user} ${type}', '',
    '{"membership_id":"owner","leave_type_id":"${type}","note":"Fictional"}', '2026')`;

const postgres = onPostgres ? await emptyPostgres() : undefined;
const database = await openDatabase(
  {databaseUrl: postgres?.url ?? inMemory, dataDir: ''},
  assert.ifError,
);
after(async () => {
  await database.close();
  await postgres?.stop();
});
const {db} = database;

await database.transact(async tx => {
  const released = Object.keys(migrations).slice(0, 19);
  await applyMigrations(tx.db, database.engine, released);
  for (const statement of [
    `insert into organisations (id, name, locale, country, time_zone, work_days, work_week_confirmed, created_at)
      values ('o', 'Test', 'tr', 'TR', 'Europe/Istanbul', '[1]', true, '2026')`,
    ...['owner', 'approver'].flatMap(member),
    ...['done', 'awaiting_approval'].map(taskWithApprover),
    leaveType('type-1', 'Annual'),
    leaveType('type-2', 'Renamed'),
    leaveType('type-3', 'Unpaid'),
    leaveType('type-4', 'Long sickness'),
    keptReply('approver', 'type-1'),
    keptReply('approver', 'type-2'),
    keptReply('owner', 'type-2'),
  ]) {
    await sql.raw(statement).execute(tx.db);
  }
});
await database.transact(tx => applyMigrations(tx.db, database.engine));

test('after the upgrade only a task that waits keeps its approvers', async () => {
  const tasks = await db
    .selectFrom('tasks')
    .selectAll()
    .orderBy('id')
    .execute();
  assert.deepEqual(
    tasks.map(task => [task.status, task.approver_ids]),
    [
      ['awaiting_approval', ['approver']],
      ['done', []],
    ],
  );
});

test('the upgrade marks sick leave by its place or its name', async () => {
  const types = await db
    .selectFrom('leave_types')
    .selectAll()
    .orderBy('id')
    .execute();
  assert.deepEqual(
    types.filter(type => type.health).map(type => type.id),
    ['type-2', 'type-4'],
  );
});

test('the upgrade drops the kept replies that showed an approver a health note, and no others', async () => {
  const kept = await db
    .selectFrom('idempotency_keys')
    .select('key')
    .orderBy('key')
    .execute();
  assert.deepEqual(
    kept.map(row => row.key),
    ['approver type-1', 'owner type-2'],
  );
});
