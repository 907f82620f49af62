import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {leaveBalanceApi} from '../../contract/leave-balances.ts';
import {leaveImportApi} from '../../contract/leave-import.ts';
import {memberApi} from '../../contract/members.ts';
import {peopleImportApi} from '../../contract/people-import.ts';
import {taskApi} from '../../contract/tasks.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-03-01T09:00:00Z'});
after(server.stop);

const upload = content => ({files: [{name: 'list', content}]});
const people = (admin, content, input = {}) =>
  admin.call(peopleImportApi.import, input, upload(content));
const leave = (admin, content, input = {}) =>
  admin.call(leaveImportApi.import, input, upload(content));
const remaining = async client =>
  (await client.call(leaveBalanceApi.list, {year: 2027})).items[0].remaining;

test('last December’s leave is history, this year’s comes off the balance, and neither counts twice', async () => {
  const {admin, join} = await server.organisation();
  const ali = await join({display_name: 'Ali Ak', staff_no: '007'});
  const file = [
    'Sicil No;Ad Soyad;İzin Türü;Başlangıç Tarihi;İşe Dönüş Tarihi;Gün Sayısı;Durum',
    '7;Ali Ak;Yıllık;07.12.2026;10.12.2026;3;Onaylandı',
    '7;ALİ AK;Yıllık İzin;01.02.2027;03.02.2027;2;',
    '7;Ali Ak;Yıllık;08.02.2027;10.02.2027;2;Reddedildi',
  ].join('\n');
  await admin.refused(422, leaveImportApi.import, {}, upload(file));
  const answers = {'status:reddedildi': 'skip'};
  const {leaves, charged} = await leave(admin, file, {dry_run: true, answers});
  assert.deepEqual(
    leaves.map(each => [each.end, each.days, each.charged]),
    [
      ['2026-12-09', 3, 0],
      ['2027-02-02', 2, 2],
    ],
  );
  assert.deepEqual([charged, await remaining(ali)], [2, 14]);
  assert.equal((await leave(admin, file, {answers})).added, 2);
  assert.equal((await leave(admin, file, {answers})).unchanged, 2);
  assert.equal(await remaining(ali), 12);
});

test('a row that is unclear, overlaps or lies ahead saves nothing', async () => {
  const {admin, join} = await server.organisation();
  const ali = await join({display_name: 'Ali Ak', staff_no: '1'});
  await join({display_name: 'Ali Ak', staff_no: '2'});
  await join({display_name: 'Banu Bal', staff_no: '3'});
  const file = [
    'Name,Staff no,Type,Start,End,Days',
    'Ali Ak,1,Annual,01.02.2027,03.02.2027,',
    'Ali Ak,,Annual,01.06.2026,02.06.2026,',
    'Banu Bal,1,Annual,01.06.2026,02.06.2026,',
    'Ali Ak,1,Annual,03.02.2027,04.02.2027,',
    'Ali Ak,1,Annual,01.04.2027,02.04.2027,',
    'Ali Ak,1,Fishing,01.09.2026,02.09.2026,',
    'Ali Ak,1,Annual,15.02.2027,16.02.2027,5',
    'Ali Ak,1,Annual,01.10.2026,,5',
  ].join('\n');
  const {problems, questions} = await leave(admin, file, {dry_run: true});
  assert.deepEqual(
    problems.map(({row, column}) => `${row} ${column}`),
    ['3 Name', '4 Staff no', '5 Start', '6 Start', '7 Type', '8 Days', '9 End'],
  );
  assert.deepEqual(questions[0].options.map(({label}) => label).sort(), [
    'Ali Ak (1)',
    'Ali Ak (2)',
    'Leave these rows out',
  ]);
  await admin.refused(422, leaveImportApi.import, {}, upload(file));
  assert.equal(await remaining(ali), 14);
});

test('“Kalan İzin” starts a balance at that figure, and is asked about beside “Devreden İzin”', async () => {
  const {admin, join} = await server.organisation();
  const ali = await join({
    display_name: 'Ali Ak',
    staff_no: '1',
    hire_date: '2015-01-05',
  });
  const file = 'Ad Soyad;Sicil No;Devreden İzin;Kalan İzin\nAli Ak;1;30;7,5';
  await admin.refused(422, peopleImportApi.import, {}, upload(file));
  const answers = {balance: 'remaining_leave'};
  assert.equal((await people(admin, file, {answers})).changed, 1);
  assert.equal((await people(admin, file, {answers})).changed, 0);
  assert.equal(
    (await people(admin, await admin.call(peopleImportApi.export))).changed,
    0,
  );
  await admin.refused(
    422,
    peopleImportApi.import,
    {answers: {balance: 'opening_balance'}},
    upload(file),
  );
  await leave(
    admin,
    'Sicil No;İzin Türü;Başlangıç;Bitiş\n1;Yıllık;01.02.2027;03.02.2027',
  );
  assert.equal(await remaining(ali), 7.5);
});

test('the preview warns of long-serving people who would start at 0', async () => {
  const {admin} = await server.organisation();
  const file =
    'Name;Hire date;Remaining leave\nAli Ak;01.09.2015;\nBanu Bal;01.09.2015;0\nCem Can;01.09.2026;';
  assert.deepEqual(
    (await people(admin, file, {dry_run: true})).starting_at_zero.names,
    ['Ali Ak'],
  );
});

test('a record is removed only while nothing has happened to it', async () => {
  const {admin, join} = await server.organisation();
  const joined = await join();
  await people(
    admin,
    'Name;Staff no;Manager;Remaining leave\nAli Ak;1;2;5\nBanu Bal;2;;\nCem Can;3;;\nDerya Dal;4;;',
  );
  const listed = async () =>
    (await admin.call(memberApi.list, {})).items.filter(
      ({staff_no}) => staff_no,
    );
  const [ali, manager, assignee, rested] = await listed();
  await admin.call(memberApi.resetAccess, {id: ali.id});
  await joined.call(taskApi.create, {
    title: 'Job',
    assignee_ids: [assignee.id],
  });
  await leave(admin, 'Staff no;Type;Start;End\n4;Annual;01.06.2026;02.06.2026');
  for (const {id} of [joined, manager, assignee, rested]) {
    assert.equal(
      (await admin.refused(409, peopleImportApi.remove, {id})).code,
      'has_history',
    );
  }
  await admin.call(peopleImportApi.remove, {id: ali.id});
  await admin.call(peopleImportApi.remove, {id: manager.id});
  assert.deepEqual(
    (await listed()).map(({staff_no}) => staff_no),
    ['3', '4'],
  );
});
