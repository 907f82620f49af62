import {messageApi} from '../../contract/messages.ts';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {taskApi} from '../../contract/tasks.ts';
import first from './fixtures/outbox-v1.json';
import second from './fixtures/outbox-v2.json';
import {withBackend} from './support/backend';
import {launch} from './support/phone';
import {drained, tasksOnServer, unsentTexts} from './support/queue';

// Queues as released apps stored them. Every later release must send them, so
// the files are never made again.
const backend = withBackend();

/** Starts the app on a phone that holds the queue, and lets it send. */
async function sendStored(stored: object) {
  const {app, a, inA} = await backend.signedIn();
  const colleague = await a.join();
  app.kill();
  const [, outbox] = [...app.phone.files].find(([id]) =>
    id.startsWith('outbox'),
  )!;
  const text = JSON.stringify(stored)
    .replaceAll('USER', inA.tokens!.user_id)
    .replaceAll('ORGANISATION', a.id)
    .replaceAll('MEMBER', inA.id)
    .replaceAll('COLLEAGUE', colleague.id);
  for (const [key, entry] of Object.entries<{file?: {uri: string}}>(
    JSON.parse(text),
  )) {
    outbox.values.set(key, JSON.stringify(entry));
    if (entry.file) {
      app.phone.keptFiles.set(entry.file.uri, 'content');
    }
  }
  const updated = await launch(app.phone);
  await drained(updated);
  return {app: updated, member: inA, colleague};
}

test('entries stored by the first release are still sent', async () => {
  const {app, member} = await sendStored(first);
  expect(Object.values(await tasksOnServer(member))).toEqual([
    {title: 'Pump, repaired', log: ['Seal replaced'], files: ['fault.txt']},
  ]);
  expect(unsentTexts(app)).toEqual(['A refused title']);
});

test('every kind of entry that the second release stored is still sent', async () => {
  const {app, member, colleague} = await sendStored(second);
  const [pump, subtask] = (await member.call(taskApi.list, {})).items;
  expect(pump).toMatchObject({
    title: 'Pump, repaired',
    description: 'It leaks',
    status: 'done',
    assignee_ids: [member.id, colleague.id],
  });
  expect(subtask).toMatchObject({title: 'Order a seal', parent_id: pump.id});
  expect((await tasksOnServer(member))[pump.id].files).toEqual(['fault.txt']);
  expect(
    (await member.call(taskLogApi.activities, {task_id: pump.id})).items,
  ).toMatchObject([
    {body: 'Seal replaced', minutes: 45, attachments: [{name: 'receipt.txt'}]},
  ]);
  expect(
    (await colleague.call(messageApi.list, {id: member.id})).items,
  ).toMatchObject([
    {body: '', attachments: [{name: 'report.txt'}]},
    {body: 'The pump runs'},
  ]);
  expect(app.select(app.outbox.selectRefused)).toMatchObject([
    {text: 'In a lost project\nCheck the valve'},
    {input: {body: 'Valve checked'}, refusal: {code: 'depends_on_unsent'}},
  ]);
});
