import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {byId, id, nothing, pageOf, requiredText} from './fields.ts';
import {task} from './tasks.ts';

/** What a template gives a new task, besides its subtasks. */
export const templateFields = task.pick({
  title: true,
  description: true,
  priority: true,
  needs_approval: true,
  checklist: true,
  labels: true,
  repeat: true,
  repeat_every: true,
  repeat_weekdays: true,
});

const taskTemplate = z.object({
  id,
  name: z.string(),
  author_id: id,
  /** Everyone in the organisation may use it, and not only its author. */
  shared: z.boolean(),
  fields: templateFields,
  /** On every level. */
  subtask_count: z.number(),
});

export type TaskTemplate = z.output<typeof taskTemplate>;

export const templateSharers = ['manager', 'admin'] as const;

export const taskTemplateApi = {
  list: endpoint({
    method: 'GET',
    path: '/task-templates',
    summary: 'My own templates and the shared ones, by name',
    access: 'member',
    input: nothing,
    reply: pageOf(taskTemplate),
    topics: ['task_templates'],
  }),
  save: endpoint({
    method: 'POST',
    path: '/task-templates',
    summary:
      'Save a task and its subtasks as a template, in place of mine of that name',
    access: 'member',
    input: z.object({
      task_id: id,
      name: requiredText(200),
      shared: z.boolean().default(false),
    }),
    reply: taskTemplate,
    topics: ['task_templates'],
    labels: {shared: {en: 'Shared', tr: 'Herkese açık'}},
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/task-templates/:id',
    summary: 'Delete a template of mine, or as an administrator a shared one',
    access: 'member',
    input: byId,
    reply: nothing,
    topics: ['task_templates'],
  }),
};
