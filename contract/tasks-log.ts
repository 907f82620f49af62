import * as z from 'zod';
import {attachment} from './attachments.ts';
import {editEndpoint} from './edits.ts';
import {endpoint} from './endpoint.ts';
import {
  commaList,
  date,
  id,
  instant,
  pageOf,
  paging,
  requiredText,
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
  /** The date on which the work was done. */
  worked_on: z.string(),
  edited_at: z.string().nullable(),
  /** Those who were told of a mention. Absent when there are none. */
  mention_ids: z.array(id).optional(),
  attachments: z.array(attachment),
});

export type Activity = z.output<typeof activity>;

export const editableFields = taskChanges.keyof().options;

const fieldValues = task.partial();

/** `from` and `to` hold only the fields, and the checklist's lines, that changed. */
const edit = entry.extend({
  kind: z.literal('edit'),
  from: fieldValues,
  to: fieldValues,
  /** The approver's reason, when the change was a decision. */
  body: z.string(),
});

export type TaskEdit = z.output<typeof edit>;

/** The box in which a signature is drawn, and the most characters of its path. */
export const signatureSize = {width: 600, height: 300, maxLength: 20_000};

const signature = entry.extend({
  kind: z.literal('signature'),
  signer_name: z.string(),
  /** An SVG path of straight lines, such as "M10 20L12 24", within `signatureSize`. */
  drawing: z.string(),
});

export type Signature = z.output<typeof signature>;

/** What remains of an entry that its author deleted. */
const deletion = entry.extend({
  kind: z.literal('deletion'),
  was: z.enum(['activity', 'signature']),
  /** The time that it had logged, which no longer counts. */
  minutes: z.number().nullable(),
  deleted_at: z.string(),
});

export type Deletion = z.output<typeof deletion>;

const logEntry = z.discriminatedUnion('kind', [
  activity,
  edit,
  signature,
  deletion,
]);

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

export const minutesInDay = 24 * 60;

const activityFields = z
  .object({
    body: text(5000),
    minutes: z.number().int().min(0).max(minutesInDay).nullable(),
    worked_on: date,
  })
  .partial();

export const emptyActivity = {
  en: 'Write what was done, or enter the time spent.',
  tr: 'Yapılan işi yazın ya da harcanan süreyi girin.',
};

export function hasContent({
  body,
  minutes,
}: Omit<z.output<typeof activityFields>, 'worked_on'>): boolean {
  return Boolean(body || minutes);
}

export const futureWork = {
  en: 'Work cannot be logged for a date that has not come yet.',
  tr: 'Henüz gelmemiş bir tarihe çalışma kaydedilemez.',
};

const drawing = text(signatureSize.maxLength).refine(
  path => /^(M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3})+)+$/.test(path),
  saying({en: 'Sign in the box.', tr: 'Kutunun içine imza atın.'}),
);

const labels = {
  minutes: {en: 'Minutes', tr: 'Dakika'},
  worked_on: {en: 'Date of the work', tr: 'Çalışma tarihi'},
  mention_ids: {en: 'Mentions', tr: 'Bahsedilenler'},
  signer_name: {en: 'Name of the signer', tr: 'İmzalayanın adı'},
  drawing: {en: 'Signature', tr: 'İmza'},
};

/** `created_at` is when it was written, if that was offline. */
const newEntry = {
  task_id: id,
  id: id.optional(),
  created_at: instant.optional(),
};

export const mostMentions = 20;

const mentions = z
  .array(id)
  .max(mostMentions)
  .optional()
  .describe('Whom `body` mentions. Any who do not see the task are left out');

const pageOfTask = paging.extend({task_id: id});

export const taskLogApi = {
  log: endpoint({
    method: 'GET',
    path: '/tasks/:task_id/log',
    summary: "A task's activities, edits and signatures, newest first",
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
      .extend({...newEntry, mention_ids: mentions})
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
  sign: endpoint({
    method: 'POST',
    path: '/tasks/:task_id/signatures',
    summary: 'Add a signature that someone drew on my device',
    access: 'member',
    input: z.object({...newEntry, signer_name: requiredText(200), drawing}),
    reply: signature,
    topics: ['tasks'],
    labels,
  }),
  deleteEntry: endpoint({
    method: 'DELETE',
    path: '/tasks/:task_id/log/:id',
    summary: 'Delete an activity or a signature of mine. The log says so',
    access: 'member',
    input: z.object({task_id: id, id}),
    reply: deletion,
    topics: ['tasks'],
  }),
  myTime: endpoint({
    method: 'GET',
    path: '/logged-time',
    summary: 'The minutes of each activity of mine on one date',
    access: 'member',
    input: z.object({worked_on: date}),
    reply: pageOf(z.object({id, minutes: z.number()})),
    topics: ['tasks'],
    labels,
  }),
};
