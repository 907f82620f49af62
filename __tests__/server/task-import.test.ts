import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {readSheet} from 'read-excel-file/node';
import {notificationApi} from '../../contract/notifications.ts';
import {projectApi} from '../../contract/projects.ts';
import {taskImportApi} from '../../contract/task-import.ts';
import {taskApi} from '../../contract/tasks.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-03-01T09:00:00Z'});
after(server.stop);

const upload = content => ({files: [{name: 'tasks', content}]});
const send = (client, content, input = {}) =>
  client.call(taskImportApi.import, input, upload(content));
const preview = (client, content, input = {}) =>
  send(client, content, {dry_run: true, ...input});
const tasksOf = async client =>
  (await client.call(taskApi.list, {limit: 500})).items;

async function crew() {
  const org = await server.organisation();
  const chief = await org.join({roles: ['manager'], display_name: 'Şule Işık'});
  const ali = await org.join({display_name: 'Ali Ak', manager_id: chief.id});
  return {org, chief, ali};
}

test('a Turkish list becomes tasks, each assignee is told once, and a second import adds nothing', async () => {
  const {chief, ali} = await crew();
  const file = [
    'Başlık;Sorumlu;Son Tarih;Öncelik;Açıklama',
    'Kazan bakımı;ALİ AK;05.03.2027;Acil;"Filtre\nConta"',
    `Kazan bakımı;${ali.login}, Şule Işık;06.03.2027 09:30;2;`,
    'Depo sayımı;;;;',
    'Depo sayımı;;;;',
  ].join('\n');
  assert.equal((await preview(chief, file)).added, 4);
  assert.deepEqual(await tasksOf(chief), []);
  assert.equal((await send(chief, file)).added, 4);
  const tasks = await tasksOf(ali);
  assert.deepEqual(
    tasks.map(task => [
      task.assignee_ids,
      task.due_at,
      task.priority,
      task.description,
    ]),
    [
      [[ali.id], '2027-03-05T15:00:00.000Z', 1, 'Filtre\nConta'],
      [[ali.id, chief.id], '2027-03-06T06:30:00.000Z', 2, ''],
    ],
  );
  await ali.call(taskApi.update, {
    id: tasks[0].id,
    title: 'Kazan',
    due_at: null,
  });
  const again = await send(chief, `${file}\nDepo sayımı;;;;`);
  assert.deepEqual([again.added, again.unchanged], [1, 4]);
  const {items} = await ali.call(notificationApi.list, {});
  assert.deepEqual(
    items.map(({body, subject_id}) => [body, subject_id]),
    [['Kazan bakımı, and 1 more', tasks[0].id]],
  );
});

test('a Jira export is read, with questions about what is unknown', async () => {
  const {chief, ali} = await crew();
  const file = [
    'Summary,Issue key,Issue id,Issue Type,Status,Project key,Project name,Priority,Assignee,Reporter,Created,Due date,Labels,Labels,Description',
    'Replace pump,OPS-1,10001,Task,Done,OPS,Operations,Highest,Ali Ak,X,01/Feb/27 9:00 AM,12/Mar/29 12:00 AM,pump,hall,',
    'Check valve,OPS-2,10002,Task,Waiting for parts,OPS,Operations,Medium,A. Ak,X,01/Feb/27 9:00 AM,12/Mar/27 2:30 PM,,,',
  ].join('\n');
  const {questions} = await preview(chief, file);
  assert.deepEqual(
    questions.map(({key}) => key),
    ['project:operations', 'assignee:a. ak', 'status:waitingforparts'],
  );
  assert.equal(questions[1].options[1].value, ali.id);
  await chief.refused(422, taskImportApi.import, {}, upload(file));
  const answers = {
    'project:operations': 'new',
    'assignee:a. ak': ali.id,
    'status:waitingforparts': 'in_progress',
  };
  await ali.refused(422, taskImportApi.import, {answers}, upload(file));
  await send(chief, file, {answers});
  const [project, ...others] = (await chief.call(projectApi.list, {})).items;
  assert.deepEqual(
    (await tasksOf(ali)).map(({number, labels}) => [number > 0, labels]),
    [
      [true, []],
      [true, ['pump', 'hall']],
    ],
  );
  assert.deepEqual([project.name, others], ['Operations', []]);
  assert.deepEqual(
    (await tasksOf(ali)).map(task => [
      task.title,
      task.status,
      task.priority,
      task.due_at,
      task.project_id,
    ]),
    [
      ['Check valve', 'in_progress', 3, '2027-03-12T11:30:00.000Z', project.id],
      ['Replace pump', 'done', 1, '2029-03-12T15:00:00.000Z', project.id],
    ],
  );
});

test('a Trello export is read', async () => {
  const {chief, ali} = await crew();
  const file = [
    'Card ID,Card Name,Card URL,Card Description,Labels,Members,Due Date,List ID,List Name,Board ID,Board Name,Archived,Start Date,Due Complete',
    'a1,Paint hall,,White,,aliak7,2027-03-12T10:00:00.000Z,l1,Doing,b1,Site,false,,false',
    'a2,Order paint,,,,,,l1,Doing,b1,Site,false,,true',
    'a3,Old idea,,,,,,l1,Doing,b1,Site,true,,false',
  ].join('\n');
  const answers = {
    archived: 'skip',
    'project:site': 'none',
    'assignee:aliak7': ali.id,
  };
  const {tasks, problems} = await preview(chief, file, {answers});
  assert.deepEqual(problems, []);
  assert.deepEqual(
    tasks.map(task => [task.title, task.status, task.assignees, task.due_at]),
    [
      ['Paint hall', 'in_progress', ['Ali Ak'], '2027-03-12T10:00:00.000Z'],
      ['Order paint', 'done', [], null],
    ],
  );
});

test('a namesake and a stranger are never assigned by a guess', async () => {
  const [{org, chief}, other] = [await crew(), await crew()];
  await org.join({display_name: 'Ali Ak'});
  const file = `Title,Assignee\nOne,Ali Ak\nTwo,${other.ali.login}\n,Şule Işık`;
  const answers = {[`assignee:${other.ali.login}`]: other.ali.id};
  const {problems} = await preview(chief, file, {answers});
  assert.deepEqual(
    problems.map(({row, column}) => `${row} ${column}`),
    ['2 Assignee', '3 Assignee', '4 Title'],
  );
});

test('the export names priority and completion, and reads back in here and elsewhere', async () => {
  const [{chief, ali}, other] = [await crew(), await crew()];
  const {id} = await chief.call(taskApi.create, {
    title: '=Pompa',
    assignee_ids: [ali.id],
    priority: 2,
    due_at: '2027-03-04T07:15:00Z',
    description: 'a\nb',
  });
  await ali.call(taskApi.update, {id, status: 'done'});
  await chief.call(taskApi.create, {title: 'Vana', labels: ['a', 'b']});
  const [titles, first] = await readSheet(
    Buffer.from(await chief.call(taskApi.export, {})),
  );
  assert.equal(
    first[titles.indexOf('Number')],
    (await chief.call(taskApi.get, {id})).number,
  );
  assert.equal(first[titles.indexOf('Priority')], 'High');
  assert.equal(
    first[titles.indexOf('Completed')].toJSON().slice(0, 13),
    '2027-03-01T12',
  );
  const portable = async client =>
    (await tasksOf(client)).map(task => [
      task.title,
      task.description,
      task.labels,
      task.status,
      task.priority,
      task.due_at,
      task.assignee_ids.length,
    ]);
  for (const language of ['tr', 'en']) {
    const file = await chief.call(
      taskApi.export,
      {},
      {headers: {'accept-language': language}},
    );
    assert.equal((await send(chief, file)).unchanged, 2);
    await send(other.chief, file);
    assert.deepEqual(await portable(other.chief), await portable(chief));
  }
  const older = await chief.call(taskApi.export, {});
  await chief.call(taskApi.update, {id, due_at: null});
  assert.equal((await send(chief, older)).added, 0);
});

test('a large file sent twice at once is saved once', async () => {
  const {chief} = await crew();
  const file = [
    'Title,Assignee',
    ...Array.from({length: 600}, (_, index) => `Job ${index},Ali Ak`),
  ].join('\n');
  const [one, two] = await Promise.all([send(chief, file), send(chief, file)]);
  assert.equal(one.added + two.added, 600);
});

test('an import that fails halfway says how far it got, and the same file adds the rest', async t => {
  const {chief, ali} = await crew();
  const rows = Array.from({length: 260}, (_, row) => `Job ${row};Ali Ak`);
  const file = ['Title;Assignee', ...rows].join('\n');
  t.mock
    .method(server.services.database, 'drawNumbers')
    .mock.mockImplementationOnce(() => Promise.reject(new Error('Full')), 1);
  const {message} = await chief.refused(
    409,
    taskImportApi.import,
    {},
    upload(file),
  );
  assert.match(message, /250 of 260/);
  const {items} = await ali.call(notificationApi.list, {});
  assert.deepEqual(
    items.map(({body}) => body),
    ['Job 0, and 249 more'],
  );
  const again = await send(chief, file);
  assert.deepEqual([again.added, again.unchanged], [10, 250]);
});
