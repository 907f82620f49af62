import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {departmentApi} from '../../contract/departments.ts';
import {memberApi} from '../../contract/members.ts';
import {peopleImportApi} from '../../contract/people-import.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-03-01T09:00:00Z'});
after(server.stop);

const send = (admin, content, input = {}) =>
  admin.call(peopleImportApi.import, input, {
    files: [{name: 'people', content}],
  });
const preview = (admin, content) => send(admin, content, {dry_run: true});

async function people(admin) {
  const {items} = await admin.call(memberApi.list, {limit: 500});
  return items.filter(member => member.id !== admin.id);
}

test('the spellings of a department or a site are one, and a path places it in the tree', async () => {
  const {admin} = await server.organisation();
  const file = [
    'Ad Soyad;Departman;İşyeri',
    'Ali Ak;Ar-Ge;Bursa Fabrika',
    'Banu Bal;ARGE;BURSA FABRİKA',
    'Cem Can;kaynak;',
    'Derya Dal;Üretim > Kaynak;',
  ].join('\n');
  assert.deepEqual((await preview(admin, file)).new_departments, [
    'Üretim',
    'Üretim › Kaynak',
    'Ar-Ge',
  ]);
  assert.deepEqual((await admin.call(departmentApi.list)).items, []);
  await send(admin, file);
  const [research, welding, production] = (await admin.call(departmentApi.list))
    .items;
  assert.equal(welding.parent_id, production.id);
  assert.deepEqual(
    (await people(admin)).map(person => [person.department_id, person.site]),
    [
      [research.id, 'Bursa Fabrika'],
      [research.id, 'Bursa Fabrika'],
      [welding.id, null],
      [welding.id, null],
    ],
  );
  assert.equal((await send(admin, file)).unchanged, 4);
  const exported = async filter =>
    (await preview(admin, await admin.call(peopleImportApi.export, filter)))
      .unchanged;
  assert.equal(await exported({department_id: production.id}), 2);
  assert.equal(await exported({site: 'Bursa Fabrika'}), 2);
});

test('a name that two departments share is a question, and the export tells them apart', async () => {
  const {admin} = await server.organisation();
  await send(
    admin,
    'Name;Department\nAli Ak;> Kalite\nBanu Bal;Üretim > Kalite',
  );
  const {problems} = await preview(
    admin,
    'Name;Department\nBanu Bal;Kalite\nCem Can;Kalite',
  );
  assert.deepEqual(
    problems.map(({row}) => row),
    [3],
  );
  assert.match(problems[0].message, /Üretim › Kalite/);
  const other = (await server.organisation()).admin;
  const report = await preview(other, await admin.call(peopleImportApi.export));
  assert.deepEqual(
    report.people.map(person => person.department),
    ['› Kalite', 'Üretim › Kalite'],
  );
});

test('a national id is checked, and says who a row is', async () => {
  const {admin} = await server.organisation();
  const file = row => `Ad Soyad;Sicil No;T.C. Kimlik No\n${row}`;
  await send(admin, file('Ece Su;1;10000000146'));
  await send(admin, file('Ece Demir;2;100 000 001 46'));
  assert.deepEqual(
    (await people(admin)).map(person => [person.display_name, person.staff_no]),
    [['Ece Demir', '2']],
  );
  for (const [row, reason] of [
    ['Ali Ak;3;10000000147', /not a valid national id/],
    ['Ali Ak;3;10000000146', /someone else/],
    ['Ece Demir;2;10000000214', /someone else/],
  ]) {
    assert.match((await preview(admin, file(row))).problems[0].message, reason);
  }
});

test('a leaver’s later hire date is a rehire, and “active” beside a past leaving date is a question', async () => {
  const {admin} = await server.organisation();
  const file = row =>
    `Name;Staff no;Hire date;Leaving date;Active\nAli Ak;1;${row}`;
  await send(admin, file('01.02.2011;31.01.2013;'));
  const {problems} = await preview(admin, file('01.02.2011;31.01.2013;Yes'));
  assert.equal(problems[0].column, 'Leaving date');
  await send(admin, file('01.02.2027;;'));
  const [{active, hire_date, leaving_date, earlier_spells}] =
    await people(admin);
  assert.deepEqual(
    [active, hire_date, leaving_date, earlier_spells],
    [
      true,
      '2027-02-01',
      null,
      [{hire_date: '2011-02-01', leaving_date: '2013-01-31'}],
    ],
  );
});
