import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {fieldLabels} from './field-labels.ts';
import {
  importInput,
  importUpload,
  rowPlace,
  sheetReport,
} from './sheet-import.ts';
import {taskLabels, taskStatuses} from './tasks.ts';

/** What a column of an uploaded list can hold. */
export const taskHeadings = {
  title: fieldLabels.title,
  assignees: taskLabels.assignee_id,
  due: taskLabels.due_at,
  project: taskLabels.project_id,
  status: fieldLabels.status,
  priority: taskLabels.priority,
  description: fieldLabels.description,
  labels: taskLabels.labels,
  key: taskLabels.number,
  archived: {en: 'Archived', tr: 'Arşivlendi'},
  completed: {en: 'Marked complete', tr: 'Tamamlandı işareti'},
};

export type TaskHeading = keyof typeof taskHeadings;

const importedTask = rowPlace.extend({
  title: z.string(),
  assignees: z.array(z.string()),
  project: z.string().nullable(),
  status: z.enum(taskStatuses),
  priority: z.number(),
  labels: z.array(z.string()),
  due_at: z.string().nullable(),
});

export type ImportedTask = z.output<typeof importedTask>;

const report = sheetReport.extend({
  /** The first of the new ones, as they were understood. */
  tasks: z.array(importedTask),
});

export type TaskImportReport = z.output<typeof report>;

export const taskImportApi = {
  import: endpoint({
    method: 'POST',
    path: '/task-import',
    summary: 'Create tasks from a CSV or XLSX file, or preview that',
    access: 'member',
    input: importInput,
    reply: report,
    topics: ['tasks', 'projects'],
    upload: importUpload,
  }),
};
