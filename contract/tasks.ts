import * as z from 'zod';
import {workplaceFilter} from './departments.ts';
import {approvalStep} from './approvals.ts';
import {editEndpoint, type MergeRule} from './edits.ts';
import {endpoint, fileReply} from './endpoint.ts';
import {
  byId,
  commaList,
  date,
  id,
  instant,
  nothing,
  pageOf,
  paging,
  requiredText,
  text,
} from './fields.ts';
import {languages} from './language.ts';
import {checklist, checklistLine, mergeChecklist} from './tasks-checklist.ts';
import {label, labelList} from './tasks-labels.ts';

export const taskStatuses = [
  'todo',
  'in_progress',
  'awaiting_approval',
  'done',
  'cancelled',
] as const;

export type TaskStatus = (typeof taskStatuses)[number];

export const openStatuses: TaskStatus[] = [
  'todo',
  'in_progress',
  'awaiting_approval',
];

/** Work still to be done. Only such a task can be overdue. */
export const workingStatuses: TaskStatus[] = ['todo', 'in_progress'];

export const repeats = ['daily', 'weekly', 'monthly'] as const;

export type Repeat = (typeof repeats)[number];

/** 1 is the most urgent. */
export const priorities = [1, 2, 3, 4] as const;

export const normalPriority = 3;

/**
 * A task is "mine" when it is assigned to me, or when I created it and it is
 * assigned to nobody. "team" is the same for my direct reports, and for
 * everyone in the departments that I head.
 */
export const taskScopes = ['mine', 'team'] as const;

export type TaskScope = (typeof taskScopes)[number];

export const task = z.object({
  id,
  /** Short, and unique in its organisation. Null only on a device that has yet to send the task. */
  number: z.number().nullable(),
  project_id: id.nullable(),
  parent_id: id.nullable(),
  title: z.string(),
  description: z.string(),
  assignee_ids: z.array(id),
  creator_id: id,
  status: z.enum(taskStatuses),
  priority: z.number(),
  due_at: z.string().nullable(),
  needs_approval: z.boolean(),
  /** Who switched `needs_approval` on. */
  approval_required_by: id.nullable(),
  repeat: z.enum(repeats).nullable(),
  /** Every so many days, weeks or months. */
  repeat_every: z.number(),
  /** Of a weekly series, 1 being Monday. Empty means the weekday of `repeat_from`. */
  repeat_weekdays: z.array(z.number()),
  /** The last date on which the series may fall. */
  repeat_until: z.string().nullable(),
  /** The due time that the series counts from, so that it never drifts. */
  repeat_from: z.string().nullable(),
  checklist: z.array(checklistLine),
  labels: z.array(z.string()),
  total_minutes: z.number(),
  /** Direct subtasks that are not cancelled, whether or not the caller sees them. */
  subtask_count: z.number(),
  subtasks_done: z.number(),
  created_at: z.string(),
  /** Moves forward with every change to the task, its log or its files. */
  updated_at: z.string(),
});

export type Task = z.output<typeof task>;

const taskDetail = task.extend({
  /** Null also when the caller may not see the parent. */
  parent: task.pick({id: true, title: true}).nullable(),
  /** The first page of those that the caller sees. */
  subtasks: z.array(task),
  steps: z.array(approvalStep),
  /** The caller sees it only by standing in for its approver. */
  read_only: z.boolean(),
  /** The caller sees it only as a member of its project. */
  comment_only: z.boolean(),
});

export type TaskDetail = z.output<typeof taskDetail>;

const taskWarning = z.object({
  code: z.literal('assignee_on_leave'),
  message: z.string(),
  membership_id: id,
  /** The last date of the absence. */
  until: z.string(),
});

export type TaskWarning = z.output<typeof taskWarning>;

const savedTask = task.extend({warnings: z.array(taskWarning)});

export type SavedTask = z.output<typeof savedTask>;

const priority = z.number().int().min(1).max(4);

export const taskChanges = z
  .object({
    title: requiredText(200),
    description: text(10_000),
    assignee_ids: z
      .array(id)
      .max(50)
      .overwrite(ids => [...new Set(ids)]),
    project_id: id.nullable(),
    parent_id: id.nullable(),
    status: z.enum(taskStatuses),
    priority,
    due_at: instant.nullable(),
    needs_approval: z.boolean(),
    repeat: z.enum(repeats).nullable(),
    repeat_every: z.number().int().min(1).max(365),
    repeat_weekdays: z
      .array(z.number().int().min(1).max(7))
      .max(7)
      .overwrite(days => [...new Set(days)].sort()),
    repeat_until: date.nullable(),
    repeat_from: instant.nullable(),
    checklist,
    labels: labelList,
  })
  .partial();

export type TaskChanges = z.output<typeof taskChanges>;

export const newTask = taskChanges.required({title: true}).extend({
  id: id.optional(),
  /** A template, or a task to duplicate. The copies go to this task's assignees. */
  subtasks_from: id.optional(),
});

export type NewTask = z.output<typeof newTask>;

/** A date is a whole day in the organisation's zone. Both ends are included. */
const dueBound = z.union([date, instant]);

const taskFilters = z
  .object({
    scope: z.enum(taskScopes),
    assignee_id: z.union([z.literal('me'), id]),
    /** As `assignee_id`, and also what the person made and assigned to nobody. */
    responsible_id: id,
    project_id: id,
    parent_id: id,
    status: commaList(z.enum(taskStatuses)),
    due_from: dueBound,
    due_to: dueBound,
    updated_from: instant,
    label,
    q: text(200),
    ...workplaceFilter.shape,
  })
  .partial();

export type TaskFilters = z.output<typeof taskFilters>;

const quickTaskDefaults = z.object({
  project_id: id.nullable().default(null),
  /** Null is the user themselves. */
  assignee_id: id.nullable().default(null),
  priority: priority.default(normalPriority),
  /** Null gives no due date. */
  due_offset_days: z.number().int().min(0).max(365).nullable().default(null),
});

export type QuickTaskDefaults = z.output<typeof quickTaskDefaults>;

export const initialQuickTaskDefaults = quickTaskDefaults.parse({});

export const taskLabels = {
  assignee_ids: {en: 'Assignees', tr: 'Sorumlular'},
  assignee_id: {en: 'Assignee', tr: 'Sorumlu'},
  project_id: {en: 'Project', tr: 'Proje'},
  parent_id: {en: 'Parent task', tr: 'Üst görev'},
  priority: {en: 'Priority', tr: 'Öncelik'},
  due_at: {en: 'Due', tr: 'Son tarih'},
  due_from: {en: 'Due from', tr: 'En erken son tarih'},
  due_to: {en: 'Due until', tr: 'En geç son tarih'},
  due_offset_days: {en: 'Days until due', tr: 'Son tarihe kalan gün'},
  needs_approval: {en: 'Needs approval', tr: 'Onay gerekli'},
  repeat: {en: 'Repeat', tr: 'Tekrar'},
  repeat_every: {en: 'Interval', tr: 'Tekrar aralığı'},
  repeat_weekdays: {en: 'Weekdays', tr: 'Günler'},
  repeat_until: {en: 'Repeat until', tr: 'Tekrar bitişi'},
  repeat_from: {en: 'Series start', tr: 'Tekrar başlangıcı'},
  checklist: {en: 'Checklist', tr: 'Kontrol listesi'},
  labels: {en: 'Labels', tr: 'Etiketler'},
  label: {en: 'Label', tr: 'Etiket'},
  number: {en: 'Number', tr: 'Numara'},
};

const isWorking = (status: unknown): boolean =>
  status === 'todo' || status === 'in_progress';

const isFinished = (status: unknown): boolean =>
  status === 'done' || status === 'awaiting_approval';

/**
 * Between To do and In progress the later arrival wins, and such a move does
 * not stand in the way of finishing. A task that both finished stays as it is.
 */
const mergeStatus: MergeRule = ({base, mine, theirs}) => {
  const finishes = isWorking(base) && isFinished(mine);
  if (isWorking(theirs) && (isWorking(mine) || finishes)) {
    return mine;
  }
  return mine === base || (finishes && isFinished(theirs)) ? theirs : undefined;
};

export const taskApi = {
  list: endpoint({
    method: 'GET',
    path: '/tasks',
    summary: 'The tasks that I see, by due time, with undated ones last',
    access: 'member',
    input: paging.extend(taskFilters.shape),
    reply: pageOf(task),
    topics: ['tasks'],
    labels: taskLabels,
  }),
  get: endpoint({
    method: 'GET',
    path: '/tasks/:id',
    summary: 'One task, with its parent and subtasks',
    access: 'member',
    input: byId,
    reply: taskDetail,
    topics: ['tasks'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/tasks',
    summary: 'Create a task. Sending its id again creates no second one',
    access: 'member',
    input: newTask,
    reply: savedTask,
    topics: ['tasks'],
    labels: taskLabels,
  }),
  update: editEndpoint({
    method: 'PATCH',
    path: '/tasks/:id',
    summary: 'Change the given fields of a task',
    access: 'member',
    input: taskChanges.extend({id}),
    merging: {status: mergeStatus, checklist: mergeChecklist},
    reply: savedTask,
    topics: ['tasks'],
    labels: taskLabels,
  }),
  report: endpoint({
    method: 'GET',
    path: '/tasks/:id/pdf',
    summary: 'The work report: fields, checklist, log, photos and signatures',
    access: 'member',
    input: byId.extend({language: z.enum(languages).optional()}),
    reply: fileReply,
    topics: [],
  }),
  export: endpoint({
    method: 'GET',
    path: '/task-export',
    summary: 'The matching tasks and the time logged on them, as XLSX',
    access: 'member',
    input: taskFilters,
    reply: fileReply,
    topics: [],
    labels: taskLabels,
  }),
  quickDefaults: endpoint({
    method: 'GET',
    path: '/quick-task-defaults',
    summary: 'What a quick task of mine starts with',
    access: 'member',
    input: nothing,
    reply: quickTaskDefaults,
    topics: ['preferences', 'projects', 'members'],
  }),
  saveQuickDefaults: editEndpoint({
    method: 'PUT',
    path: '/quick-task-defaults',
    summary: 'Set what a quick task of mine starts with',
    access: 'member',
    input: quickTaskDefaults,
    reply: quickTaskDefaults,
    topics: ['preferences'],
    labels: taskLabels,
  }),
};
