import type * as z from 'zod';
import {addDays} from '../../../contract/dates.ts';
import {date, id} from '../../../contract/fields.ts';
import {startOfDate} from '../../../contract/tasks-dates.ts';
import {label} from '../../../contract/tasks-labels.ts';
import {
  openStatuses,
  type TaskFilters,
  type TaskScope,
  taskScopes,
  taskStatuses,
} from '../../../contract/tasks.ts';
import {siteName} from '../../../contract/departments.ts';

export const taskViews = ['list', 'kanban', 'calendar', 'tree'] as const;

/** The state of the Tasks screen, as its address carries it. */
export interface TasksParams {
  view?: (typeof taskViews)[number];
  /** "mine", unless an assignee or a project is named. */
  scope?: TaskScope | 'all';
  /** One status, or several with commas. */
  status?: string;
  assignee_id?: string;
  project_id?: string;
  department_id?: string;
  site?: string;
  label?: string;
  due_from?: string;
  due_to?: string;
}

const recentDays = 14;

/** Invalid values in the address are ignored. */
function valid<Value>(
  schema: z.ZodType<Value>,
  text: unknown,
): Value | undefined {
  // Most filters are absent. Skipping them saves building an error message for each.
  return text === undefined ? undefined : schema.safeParse(text).data;
}

export function filtersFrom(params: TasksParams, search: string): TaskFilters {
  const assignee_id = valid(id, params.assignee_id);
  const project_id = valid(id, params.project_id);
  const scope = params.scope ?? (assignee_id || project_id ? 'all' : 'mine');
  const named = params.status?.split(',') ?? [];
  const status = taskStatuses.filter(each => named.includes(each));
  return {
    scope: taskScopes.find(each => each === scope),
    assignee_id,
    project_id,
    department_id: valid(id, params.department_id),
    site: valid(siteName, params.site),
    label: valid(label, params.label),
    status: status.length > 0 ? status : undefined,
    due_from: valid(date, params.due_from),
    due_to: valid(date, params.due_to),
    q: search.trim() || undefined,
  };
}

/** Whether anything but the choice of whose tasks narrows the list. */
export function isNarrowed(filters: TaskFilters): boolean {
  return Object.values({...filters, scope: undefined}).some(Boolean);
}

/**
 * Tasks finished long ago are hidden, unless the user filters by status or
 * searches.
 */
export function currentWork(
  filters: TaskFilters,
  today: string,
  zone: string,
): TaskFilters[] {
  if (filters.status || filters.q) {
    return [filters];
  }
  const updated_from = startOfDate(addDays(today, -recentDays), zone);
  return [
    {...filters, status: openStatuses},
    {...filters, status: ['done'], updated_from},
  ];
}

/** The part of the filters' dates that lies in a period. */
export function dueWithin(
  filters: TaskFilters,
  {start, end}: {start: string; end: string},
): TaskFilters[] {
  const {due_from = start, due_to = end} = filters;
  return [
    {
      ...filters,
      status: filters.status ?? [...openStatuses, 'done'],
      due_from: due_from > start ? due_from : start,
      due_to: due_to < end ? due_to : end,
    },
  ];
}
