import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {sql} from 'kysely';
import {memberApi} from '../../contract/members.ts';
import {overtimeApi} from '../../contract/overtime.ts';
import {inMemory, openDatabase} from '../../server/platform/db/open.ts';
import {applyMigrations} from '../../server/schema/migrate.ts';
import {migrations} from '../../server/schema/migrations/index.ts';
import {emptyPostgres, onPostgres} from '../support/database.ts';
import {leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
after(() => server.stop());
beforeEach(() => server.setClock('2027-03-10T09:00:00Z'));

const standing = ({active, hire_date, leaving_date, earlier_spells}) => [
  active,
  ...[...earlier_spells, {hire_date, leaving_date}].map(
    spell => `${spell.hire_date ?? ''}..${spell.leaving_date ?? ''}`,
  ),
];

async function hired(fields = {}) {
  const {admin} = await server.organisation();
  const {id} = await admin.call(memberApi.create, {
    login: `${admin.id}@test.example`,
    display_name: 'Test Person',
    hire_date: '2011-05-02',
    ...fields,
  });
  return {
    now: async () => standing(await admin.call(memberApi.get, {id})),
    change: async changes =>
      standing(await admin.call(memberApi.update, {id, ...changes})),
    refuse: changes => admin.refused(422, memberApi.update, {id, ...changes}),
  };
}

test('deactivating makes today the leaving date, and reactivating starts a new spell', async () => {
  const {change} = await hired({leaving_date: '2027-12-31'});
  const first = '2011-05-02..2027-03-10';
  assert.deepEqual(await change({active: false}), [false, first]);
  server.setClock('2027-06-01T09:00:00Z');
  assert.deepEqual(await change({active: true}), [true, first, '2027-06-01..']);
});

test('someone entered with a past leaving date is rehired on the date given', async () => {
  const {now, change, refuse} = await hired({leaving_date: '2013-05-01'});
  const first = '2011-05-02..2013-05-01';
  assert.deepEqual(await now(), [false, first]);
  await refuse({active: true, hire_date: '2012-01-01'});
  assert.deepEqual(await change({active: true, hire_date: '2027-04-01'}), [
    true,
    first,
    '2027-04-01..',
  ]);
  await refuse({hire_date: null});
});

test('clearing or postponing the leaving date carries the same spell on', async () => {
  const {change} = await hired();
  await change({active: false});
  assert.deepEqual(await change({leaving_date: null}), [true, '2011-05-02..']);
  await change({leaving_date: '2027-03-01'});
  assert.deepEqual(await change({leaving_date: '2027-03-02'}), [
    false,
    '2011-05-02..2027-03-02',
  ]);
  assert.deepEqual(await change({leaving_date: '2027-04-01'}), [
    true,
    '2011-05-02..2027-04-01',
  ]);
});

test('a person works through their leaving date, by the organisation’s clock', async () => {
  const {now} = await hired({leaving_date: '2027-03-15'});
  server.setClock('2027-03-15T20:59:00Z');
  await server.runJobs();
  assert.deepEqual(await now(), [true, '2011-05-02..2027-03-15']);
  server.setClock('2027-03-15T21:01:00Z');
  await server.runJobs();
  assert.deepEqual(await now(), [false, '2011-05-02..2027-03-15']);
});

test('dates that contradict each other are refused', async () => {
  const {refuse} = await hired();
  await refuse({leaving_date: '2011-05-01'});
  await refuse({active: false, leaving_date: '2027-04-01'});
});

test('someone who never started leaves no spell behind', async () => {
  const {change} = await hired({hire_date: '2027-05-01'});
  await change({active: false});
  assert.deepEqual(await change({active: true}), [true, '2027-03-10..']);
});

test('the last administrator cannot be given a leaving date', async () => {
  const {admin} = await server.organisation();
  await admin.refused(409, memberApi.update, {
    id: admin.id,
    leaving_date: '2028-01-01',
  });
});

test('leave and overtime lie inside a spell', async () => {
  const {admin, employee, typeId, ask, refuse} = await leaveOffice(server);
  await admin.call(memberApi.update, {
    id: employee.id,
    hire_date: '2027-03-02',
    leaving_date: '2027-04-15',
  });
  const sick = {leave_type_id: typeId('Sick')};
  const early = await refuse(422, '2027-03-01', '2027-03-02', sick);
  assert.match(early.message, /The hire date is 02\.03\.2027/);
  const late = await refuse(422, '2027-04-15', '2027-04-16', sick);
  assert.match(late.message, /The leaving date is 15\.04\.2027/);
  await ask('2027-04-15', '2027-04-15', sick);
  const shift = {start: '18:00', end: '20:00', reason: 'Test'};
  await employee.refused(422, overtimeApi.create, {
    ...shift,
    date: '2027-03-01',
  });
  await employee.call(overtimeApi.create, {...shift, date: '2027-03-02'});
});

test('stored deactivations and returns become spells', async () => {
  const postgres = onPostgres ? await emptyPostgres() : undefined;
  const database = await openDatabase(
    {databaseUrl: postgres?.url ?? inMemory, dataDir: ''},
    assert.ifError,
  );
  const names = Object.keys(migrations);
  const upTo = names.findIndex(name => name.endsWith('-spells'));
  const away = {from: '2026-02-01', until: '2026-09-01'};
  const stored = [
    [false, '2020-01-01', [{from: '2026-12-20', until: null}]],
    [true, '2020-01-01', [away]],
    [false, null, [away, {from: '2026-11-01', until: null}]],
    [true, '2020-01-01', [{from: '2026-02-01', until: '2026-02-01'}]],
    [true, '2026-09-01', [away]],
  ] as const;
  await database.transact(async ({db}) => {
    await applyMigrations(db, database.engine, names.slice(0, upTo));
    await sql`insert into organisations (id, name, locale, country, time_zone, work_days, work_week_confirmed, created_at)
      values ('o', 'Test', 'tr', 'TR', 'UTC', '[1]', true, '2026')`.execute(db);
    for (const [index, [active, hire_date, breaks]] of stored.entries()) {
      const id = String(index);
      await sql`insert into memberships (id, org_id, login, display_name, search_text, sort_name, roles, hire_date, active, created_at)
        values (${id}, 'o', ${id}, '', '', '', '[]', ${hire_date}, ${active}, '2026')`.execute(
        db,
      );
      await sql`insert into service_breaks values (${id}, 'o', ${JSON.stringify(breaks)})`.execute(
        db,
      );
    }
  });
  const rows = await database.transact(async ({db}) => {
    await applyMigrations(db, database.engine, names.slice(0, upTo + 1));
    return db.selectFrom('memberships').selectAll().orderBy('id').execute();
  });
  await database.close();
  await postgres?.stop();
  assert.deepEqual(rows.map(standing), [
    [false, '2020-01-01..2026-12-20'],
    [true, '2020-01-01..2026-02-01', '2026-09-01..'],
    [false, '..2026-02-01', '2026-09-01..2026-11-01'],
    [true, '2020-01-01..'],
    [true, '2026-09-01..'],
  ]);
});
