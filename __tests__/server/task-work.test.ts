import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {PDFDocument, PDFName, PDFRawStream} from 'pdf-lib';
import sharp from 'sharp';
import {extractText} from 'unpdf';
import {attachmentApi} from '../../contract/attachments.ts';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {taskApi} from '../../contract/tasks.ts';
import {startTestServer} from '../support/server.ts';

// Half past midnight on 2 February in Istanbul.
const server = await startTestServer({now: '2027-02-01T21:30:00Z'});
after(() => server.stop());

const line = (id: string, done = false) => ({id, text: `Line ${id}`, done});
const drawing = 'M10 200L80 40L150 220M200 100L320 110';

async function visit() {
  const team = await (await server.organisation()).team();
  const task = await team.manager.call(taskApi.create, {
    title: 'Çağrı: ısıtıcı bakımı',
    assignee_ids: [team.employee.id],
    checklist: [line('a'), line('b'), line('c')],
  });
  const task_id = task.id;
  const log = async () =>
    (await team.manager.call(taskLogApi.log, {task_id})).items;
  return {...team, task, task_id, log};
}

test('two people’s ticks, additions and removals all hold, and the log says whose', async () => {
  const {employee, manager, task, task_id: id, log} = await visit();
  const base = {checklist: task.checklist};
  await manager.call(taskApi.update, {
    id,
    base,
    checklist: [line('a'), line('b', true), line('d')],
  });
  const {checklist} = await employee.call(taskApi.update, {
    id,
    base,
    checklist: [line('a', true), line('b'), line('c', true)],
  });
  assert.deepEqual(checklist, [line('a', true), line('b', true), line('d')]);
  const [last] = await log();
  assert.deepEqual(
    [last.author_id, last.kind === 'edit' && last.to],
    [employee.id, {checklist: [line('a', true)]}],
  );
});

test('an activity has the date of its work, by default the day it was written', async () => {
  const {employee, task_id} = await visit();
  const add = fields =>
    employee.call(taskLogApi.addActivity, {task_id, minutes: 60, ...fields});
  assert.equal((await add({})).worked_on, '2027-02-02');
  const offline = await add({created_at: '2027-01-30T10:00:00Z'});
  assert.equal(offline.worked_on, '2027-01-30');
  const late = await add({worked_on: '2027-01-30', minutes: 45});
  const {items} = await employee.call(taskLogApi.myTime, {
    worked_on: '2027-01-30',
  });
  assert.deepEqual(items.map(each => each.minutes).sort(), [45, 60]);
  await employee.refused(422, taskLogApi.correctActivity, {
    task_id,
    id: late.id,
    worked_on: '2027-03-01',
  });
});

test('only its author deletes an entry, and the log keeps that fact alone', async () => {
  const {employee, manager, task_id, log} = await visit();
  const {id} = await employee.call(taskLogApi.addActivity, {
    task_id,
    body: 'Wrong task',
    minutes: 90,
  });
  const file = await employee.call(
    attachmentApi.upload,
    {owner_type: 'activity', owner_id: id},
    {files: [{name: 'note.txt', content: 'Private'}]},
  );
  await manager.refused(403, taskLogApi.deleteEntry, {task_id, id});
  const deleted = await employee.call(taskLogApi.deleteEntry, {task_id, id});
  await employee.call(taskLogApi.deleteEntry, {task_id, id});
  assert.deepEqual(await log(), [deleted]);
  assert.deepEqual([deleted.was, deleted.minutes], ['activity', 90]);
  assert.doesNotMatch(JSON.stringify(deleted), /Wrong task/);
  assert.equal(
    (await manager.call(taskApi.get, {id: task_id})).total_minutes,
    0,
  );
  await employee.refused(404, attachmentApi.file, file);
  await employee.refused(404, taskLogApi.correctActivity, {
    task_id,
    id,
    minutes: 5,
  });
});

test('a signature counts once, is only lines, and is taken from a former assignee', async () => {
  const {employee, manager, task_id, log} = await visit();
  const input = {task_id, id: randomUUID(), signer_name: 'Ayşe Işık', drawing};
  await employee.refused(422, taskLogApi.sign, {...input, drawing: ''});
  await employee.refused(422, taskLogApi.sign, {...input, drawing: '"/><a>'});
  await manager.call(taskApi.update, {id: task_id, assignee_ids: []});
  const signature = await employee.call(taskLogApi.sign, input);
  await employee.call(taskLogApi.sign, input);
  assert.deepEqual(
    (await log()).filter(entry => entry.kind === 'signature'),
    [signature],
  );
});

test('the work report holds the whole visit, in either language', async () => {
  const {employee, manager, colleague, task_id} = await visit();
  await employee.call(taskApi.update, {
    id: task_id,
    checklist: [line('a', true), line('b')],
  });
  const {id} = await employee.call(taskLogApi.addActivity, {
    task_id,
    body: `Rezistans değişti 🙂\t${'uzun '.repeat(900)}son`,
    minutes: 90,
    worked_on: '2027-01-29',
  });
  const content = await sharp({
    create: {width: 40, height: 30, channels: 3, background: 'red'},
  })
    .jpeg()
    .toBuffer();
  await employee.call(
    attachmentApi.upload,
    {owner_type: 'activity', owner_id: id},
    {files: [{name: 'heater.jpg', content}]},
  );
  await employee.call(taskLogApi.sign, {
    task_id,
    signer_name: 'Ayşe Işık',
    drawing,
  });
  const report = async (language: 'tr' | 'en') =>
    new Uint8Array(await manager.call(taskApi.report, {id: task_id, language}));

  const {text} = await extractText(await report('en'));
  for (const part of [
    'Çağrı: ısıtıcı bakımı',
    '☑ Line a',
    '☐ Line b',
    '29.01.2027',
    'Rezistans değişti',
    'uzun son',
    '1 h 30 min',
    'Ayşe Işık',
  ]) {
    assert.ok(text.join(' ').replace(/\s+/g, ' ').includes(part), part);
  }
  const {context} = await PDFDocument.load(await report('en'));
  const widths = context
    .enumerateIndirectObjects()
    .flatMap(([, part]) =>
      part instanceof PDFRawStream
        ? (part.dict.get(PDFName.of('Width')) ?? [])
        : [],
    );
  assert.deepEqual(widths.map(String), ['40']);
  const turkish = await extractText(await report('tr'), {mergePages: true});
  assert.match(turkish.text, /İş raporu.*Kontrol listesi.*1 sa 30 dk.*İmza/s);
  await colleague.refused(404, taskApi.report, {id: task_id});
});
