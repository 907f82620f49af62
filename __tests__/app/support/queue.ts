import {randomUUID} from 'node:crypto';
import {attachmentApi} from '../../../contract/attachments.ts';
import {taskApi} from '../../../contract/tasks.ts';
import {taskLogApi} from '../../../contract/tasks-log.ts';
import type {Client} from '../../support/client.ts';
import {eventually} from '../../support/eventually.ts';
import {type App} from './phone';

/** Queues writes in the active organisation, as the task screens do. */
export function queueOn(app: App) {
  const enqueue = (endpoint, input, text: string, more = {}) =>
    app.dispatch(
      app.outbox.enqueue({
        endpoint,
        input,
        orgId: app.select(app.session.selectOrgId),
        record: input.id,
        label: 'Test',
        text,
        ...more,
      }),
    );
  const table = {name: 'tasks'};

  return {
    create: (title: string, fields = {}) =>
      enqueue(taskApi.create, {id: randomUUID(), title, ...fields}, title, {
        table,
      }),
    rename: (id: string, title: string) =>
      enqueue(taskApi.update, {id, title}, title, {table}),
    log: (task_id: string, body: string) =>
      enqueue(taskLogApi.addActivity, {id: randomUUID(), task_id, body}, body, {
        needs: [task_id],
      }),
    attach(owner_id: string, name: string) {
      const file = {uri: `kept/${name}`, name, mime: 'text/plain', size: 7};
      app.phone.keptFiles.set(file.uri, 'content');
      const input = {id: randomUUID(), owner_type: 'task', owner_id, name};
      return enqueue(attachmentApi.upload, input, name, {
        file,
        needs: [owner_id],
      });
    },
  };
}

export const unsentTexts = (app: App) =>
  app.select(app.outbox.selectUnsent).map(entry => entry.text);

/** Waits until nothing is left but the "not sent" list. */
export const drained = (app: App) =>
  eventually(() =>
    expect(app.select(app.outbox.selectUnsent)).toEqual(
      app.select(app.outbox.selectRefused),
    ),
  );

/** A member's tasks as the server has them, by id. */
export async function tasksOnServer(member: Client) {
  const tasks = {};
  for (const {id, title} of (await member.call(taskApi.list, {})).items) {
    const log = await member.call(taskLogApi.activities, {task_id: id});
    const files = await member.call(attachmentApi.list, {
      owner_type: 'task',
      owner_id: id,
    });
    tasks[id] = {
      title,
      log: log.items
        .map(each => each.body)
        .filter(Boolean)
        .sort(),
      files: files.items.map(each => each.name).sort(),
    };
  }
  return tasks;
}
