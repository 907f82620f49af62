import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {nextOccurrence} from '../../contract/tasks-series.ts';
import {inMemory, openDatabase} from '../../server/platform/db/open.ts';
import {applyMigrations} from '../../server/schema/migrate.ts';
import {migrations} from '../../server/schema/migrations/index.ts';
import {emptyPostgres, onPostgres} from '../support/database.ts';

test('a stored repeating task keeps its rhythm, and stored work gets its local date', async () => {
  const postgres = onPostgres ? await emptyPostgres() : undefined;
  const database = await openDatabase(
    {databaseUrl: postgres?.url ?? inMemory, dataDir: ''},
    assert.ifError,
  );
  const released = Object.keys(migrations).slice(0, 19);
  await database.transact(async ({db}) => {
    await applyMigrations(db, database.engine, released);
    for (const statement of [
      `insert into organisations (id, name, locale, country, time_zone, work_days, work_week_confirmed, created_at)
        values ('o', 'Test', 'tr', 'TR', 'Europe/Istanbul', '[1]', true, '2026')`,
      `insert into memberships (id, org_id, login, display_name, search_text, sort_name, roles, active, created_at)
        values ('m', 'o', 'm', '', '', '', '[]', true, '2026')`,
      `insert into tasks values ('t', '', 'o', null, null, 'Rent', '[]', 'm', 'todo', 3,
        '2027-02-28T05:30:00.000Z', false, null, '[]', 'monthly', '2027-01-31T05:30:00.000Z',
        false, 0, 0, 0, '2026', '2026', '', '')`,
      `insert into task_entries values
        ('a', 'o', 't', 'm', 'Night', 30, null, '2027-02-01T22:00:00.000Z', null),
        ('b', 'o', 't', 'm', 'Noon', 30, null, '2027-02-01T10:00:00.000Z', null),
        ('c', 'o', 't', 'm', '', null, '{"from":{},"to":{}}', '2027-02-01T10:00:00.000Z', null)`,
    ]) {
      await sql.raw(statement).execute(db);
    }
  });
  const [task, entries] = await database.transact(async ({db}) => {
    await applyMigrations(db, database.engine);
    return [
      await db.selectFrom('tasks').selectAll().executeTakeFirstOrThrow(),
      await db.selectFrom('task_entries').selectAll().orderBy('id').execute(),
    ] as const;
  });
  await database.close();
  await postgres?.stop();
  assert.deepEqual([task.checklist, task.labels, task.number], [[], [], 1]);
  assert.equal(
    nextOccurrence(
      task,
      task.planned_at ?? '',
      '2027-02-28',
      'Europe/Istanbul',
    ),
    '2027-03-31T05:30:00.000Z',
  );
  assert.deepEqual(
    entries.map(({kind, worked_on}) => [kind, worked_on]),
    [
      ['activity', '2027-02-02'],
      ['activity', '2027-02-01'],
      ['edit', null],
    ],
  );
});
