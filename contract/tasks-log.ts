import * as z from 'zod';
import {attachment} from './attachments.ts';
import {editEndpoint} from './edits.ts';
import {endpoint} from './endpoint.ts';
import {
  commaList,
  id,
  instant,
  pageOf,
  paging,
  saying,
  text,
} from './fields.ts';
import {task, taskChanges} from './tasks.ts';

const entry = z.object({
  id,
  task_id: id,
  author_id: id,
  created_at: z.string(),
});

const activity = entry.extend({
  kind: z.literal('activity'),
  body: z.string(),
  minutes: z.number().nullable(),
  edited_at: z.string().nullable(),
  attachments: z.array(attachment),
});

export type Activity = z.output<typeof activity>;

export const editableFields = taskChanges.keyof().options;

const fieldValues = task.partial();

/** `from` and `to` hold only the fields that changed. */
const edit = entry.extend({
  kind: z.literal('edit'),
  from: fieldValues,
  to: fieldValues,
  /** The approver's reason, when the change was a decision. */
  body: z.string(),
});

export type TaskEdit = z.output<typeof edit>;

const logEntry = z.discriminatedUnion('kind', [activity, edit]);

export type LogEntry = z.output<typeof logEntry>;

/** With the task itself, enough to read it offline. */
const taskRecord = z.object({
  /** The task's id and `updated_at`: fetch again when the task's is later. */
  id,
  updated_at: z.string(),
  /** The first page of the log; `next_cursor` continues it. */
  log: pageOf(logEntry),
  attachments: z.array(attachment),
});

export type TaskRecord = z.output<typeof taskRecord>;

const maxActivityMinutes = 24 * 60;

const activityFields = z
  .object({
    body: text(5000),
    minutes: z.number().int().min(0).max(maxActivityMinutes).nullable(),
  })
  .partial();

export const emptyActivity = {
  en: 'Write what was done, or enter the time spent.',
  tr: 'Yapılan işi yazın ya da harcanan süreyi girin.',
};

export function hasContent({
  body,
  minutes,
}: z.output<typeof activityFields>): boolean {
  return Boolean(body || minutes);
}

const labels = {minutes: {en: 'Minutes', tr: 'Dakika'}};

const pageOfTask = paging.extend({task_id: id});

export const taskLogApi = {
  log: endpoint({
    method: 'GET',
    path: '/tasks/:task_id/log',
    summary: "A task's activities and edits together, newest first",
    access: 'member',
    input: pageOfTask,
    reply: pageOf(logEntry),
    topics: ['tasks'],
  }),
  records: endpoint({
    method: 'GET',
    path: '/task-records',
    summary: 'The latest log and the files of up to 100 tasks that I see',
    access: 'member',
    input: z.object({ids: commaList(id)}),
    reply: pageOf(taskRecord),
    topics: ['tasks'],
  }),
  activities: endpoint({
    method: 'GET',
    path: '/tasks/:task_id/activities',
    summary: "A task's activities, oldest first",
    access: 'member',
    input: pageOfTask,
    reply: pageOf(activity),
    topics: ['tasks'],
  }),
  addActivity: endpoint({
    method: 'POST',
    path: '/tasks/:task_id/activities',
    summary: 'Log work. `created_at` is when it was written, if offline',
    access: 'member',
    input: activityFields
      .extend({task_id: id, id: id.optional(), created_at: instant.optional()})
      .refine(hasContent, saying(emptyActivity, 'body')),
    reply: activity,
    topics: ['tasks'],
    labels,
  }),
  correctActivity: editEndpoint({
    method: 'PATCH',
    path: '/tasks/:task_id/activities/:id',
    summary: 'Correct an activity of my own',
    access: 'member',
    input: activityFields.extend({task_id: id, id}),
    reply: activity,
    topics: ['tasks'],
    labels,
  }),
};
