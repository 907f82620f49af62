import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {announcementApi} from '../../contract/announcements.ts';
import {attachmentApi} from '../../contract/attachments.ts';
import {projectApi} from '../../contract/projects.ts';
import {termMatcher} from '../../contract/search-terms.ts';
import {searchApi} from '../../contract/search.ts';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {taskApi} from '../../contract/tasks.ts';
import {attachBytes} from '../../server/modules/attachments/attachments.service.ts';
import {mostFromIndex} from '../../server/modules/search/task-search.queries.ts';
import {insertRows} from '../../server/platform/db/insert-rows.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());
const {database} = server.services;

async function office() {
  const organisation = await server.organisation();
  return {
    ...(await organisation.team()),
    admin: organisation.admin,
    stranger: await organisation.join(),
  };
}

const hits = async (who, q: string) =>
  (await who.call(searchApi.search, {q})).items;
const titles = async (who, q: string) =>
  (await hits(who, q)).map(hit => hit.title);

test('a serial number in a log is found as people write it, by those who see the task', async () => {
  const {employee, manager, stranger} = await office();
  const outsider = (await office()).admin;
  const {id: task_id} = await employee.call(taskApi.create, {title: 'Pompa'});
  const body = 'IŞIK değişti, seri no SN-44710-B, parti 12.345';
  const {id} = await employee.call(taskLogApi.addActivity, {task_id, body});
  for (const [q, isFound] of [
    ['SN-44710-B', true],
    ['sn44710b', true],
    ['sn 4471', true],
    ['parti 12345', true],
    ['ışık DEGIS', true],
    ['"seri" * \'no\' & (', true],
    ['değ se', false],
    ['seri vinç', false],
    ['%', false],
    ['', false],
  ] as const) {
    assert.deepEqual(await titles(manager, q), isFound ? ['Pompa'] : [], q);
    assert.equal(termMatcher(q)(body), isFound, `${q} on the device`);
    assert.deepEqual(
      [...(await hits(stranger, q)), ...(await hits(outsider, q))],
      [],
    );
  }
  const [{found_in, excerpt, entry_id}] = await hits(employee, 'sn 44710');
  assert.deepEqual([found_in, excerpt, entry_id], ['log', body, id]);
  await employee.call(taskLogApi.correctActivity, {
    task_id,
    id,
    body: 'QZ-9000',
  });
  assert.deepEqual(await titles(employee, 'sn 44710'), []);
  assert.deepEqual(await titles(employee, 'QZ9000'), ['Pompa']);
  await employee.call(taskLogApi.deleteEntry, {task_id, id});
  assert.deepEqual(await titles(employee, 'QZ9000'), []);
});

test('a task is found by number, label, checklist and file name, as they are now', async () => {
  const {employee, stranger} = await office();
  const {id} = await employee.call(taskApi.create, {
    title: 'Kazan',
    labels: ['Garanti'],
    checklist: [{id: 'a', text: 'Conta', done: false}],
  });
  const entry = await employee.call(taskLogApi.addActivity, {
    task_id: id,
    minutes: 5,
  });
  const {org_id} = await database.db
    .selectFrom('tasks')
    .select('org_id')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const attach = (owner_type, owner_id, name) =>
    attachBytes(
      server.services,
      {org_id, owner_type, owner_id, name, uploaded_by: employee.id},
      Buffer.from('text'),
    );
  const file = await attach('task', id, 'Şartname_v2.txt');
  await attach('activity', entry.id, 'fatura.txt');
  for (const q of ['#1', '1', 'garanti', 'conta kazan', 'sartname', 'fatura']) {
    assert.deepEqual(
      (await hits(employee, q)).filter(hit => hit.number).map(hit => hit.title),
      ['Kazan'],
      q,
    );
    assert.ok(!(await titles(stranger, q)).includes('Kazan'), q);
  }
  assert.equal(
    (await hits(employee, 'sartname'))[0].excerpt,
    'Şartname_v2.txt',
  );
  await employee.call(attachmentApi.remove, {id: file.id});
  await employee.call(taskLogApi.deleteEntry, {task_id: id, id: entry.id});
  await employee.call(taskApi.update, {id, title: 'Brülör'});
  for (const q of ['kazan', 'sartname', 'fatura']) {
    assert.deepEqual(await titles(employee, q), [], q);
  }
  assert.deepEqual(await titles(employee, 'brulor'), ['Brülör']);
});

test("a word that fills other people's tasks is still found in mine, open ones first", async () => {
  const {employee, manager, stranger} = await office();
  const others = await stranger.call(taskApi.create, {title: 'Other'});
  const filler = {
    task_id: others.id,
    source_id: others.id,
    kind: 'log',
    created_at: '2027',
    terms: ' filtre ',
  } as const;
  const fill = () =>
    database.transact(({db}) =>
      insertRows(db, 'search_texts', Array(mostFromIndex).fill(filler)),
    );
  await fill();
  const {id: task_id} = await employee.call(taskApi.create, {title: 'Open'});
  await employee.call(taskLogApi.addActivity, {task_id, body: 'Filtreler'});
  await employee.call(taskApi.create, {title: 'Filtre', status: 'done'});
  await fill();
  assert.deepEqual(await titles(manager, 'filtre'), ['Open', 'Filtre']);
  for (let count = 0; count < 20; count++) {
    await employee.call(taskApi.create, {title: 'Filtre'});
  }
  const {items, has_more} = await employee.call(searchApi.search, {
    q: 'filtre',
  });
  assert.deepEqual([items.length, has_more], [20, true]);
});

test('people, projects and announcements are found, but no hidden phone and nothing scheduled', async () => {
  const {employee, manager, admin} = await office();
  const setPhone = phone_hidden =>
    database.transact(({db}) =>
      db
        .updateTable('memberships')
        .set({phone: '0532 000 11 22', phone_hidden})
        .where('id', '=', manager.id)
        .execute(),
    );
  await setPhone(false);
  assert.deepEqual(
    (await hits(employee, '532 000')).map(hit => hit.subject_id),
    [manager.id],
  );
  await setPhone(true);
  assert.deepEqual(await hits(employee, '532 000'), []);
  await manager.call(projectApi.create, {name: 'Çatı', owner_id: manager.id});
  await admin.call(announcementApi.create, {
    title: 'Çatı kapalı',
    body: 'Bugün',
  });
  await admin.call(announcementApi.create, {
    title: 'Çatı açık',
    body: 'Yarın',
    published_at: '2027-02-02T09:00:00Z',
  });
  assert.deepEqual(await titles(employee, 'CATI'), ['Çatı', 'Çatı kapalı']);
});
