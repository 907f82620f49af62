import type {WorkplaceFilter} from './departments.ts';
import {endOfDate, startOfDate} from './tasks-dates.ts';
import {hasLabel} from './tasks-labels.ts';
import {responsibleFor, type TaskViewer} from './tasks-rules.ts';
import type {Task, TaskFilters} from './tasks.ts';
import {compareText, fold, searchMatcher} from './text.ts';

/** Sorts after every instant. */
const undated = '~';

export function dueKey({due_at}: Pick<Task, 'due_at'>): string {
  return due_at ?? undated;
}

/** The order of every list of tasks. */
export function compareTasks(a: Task, b: Task): number {
  return compareText(dueKey(a), dueKey(b)) || compareText(a.id, b.id);
}

export function searchText({title, description}: Task): string {
  return fold(`${title} ${description}`);
}

/** The due keys that pass, both ends included. Any bound leaves out the undated. */
export function dueRange(
  {due_from, due_to}: TaskFilters,
  timeZone: string,
): {from: string; to: string} {
  const isDate = (bound: string): boolean => !bound.includes('T');
  const from = due_from ?? '';
  const to = due_to ?? (due_from ? '9999-12-31T23:59:59.999Z' : undated);
  return {
    from: due_from && isDate(from) ? startOfDate(from, timeZone) : from,
    to: due_to && isDate(to) ? endOfDate(to, timeZone) : to,
  };
}

export interface ListViewer extends TaskViewer {
  worksIn(memberId: string, workplace: WorkplaceFilter): boolean;
}

/** Picks from the tasks on the device exactly those that the server would list. */
export function taskMatcher(
  filters: TaskFilters,
  viewer: ListViewer,
  timeZone: string,
): (task: Task) => boolean {
  const {scope, assignee_id, project_id, parent_id, status, q = ''} = filters;
  const assignee = assignee_id === 'me' ? viewer.id : assignee_id;
  const {from, to} = dueRange(filters, timeZone);
  const holdsWords = searchMatcher(q);
  const inScope = (person: string): boolean =>
    scope === 'team' ? viewer.leads(person) : person === viewer.id;
  return task =>
    (!status?.length || status.includes(task.status)) &&
    (!project_id || task.project_id === project_id) &&
    (!parent_id || task.parent_id === parent_id) &&
    (!assignee || task.assignee_ids.includes(assignee)) &&
    (!filters.responsible_id ||
      responsibleFor(task).includes(filters.responsible_id)) &&
    (!scope || responsibleFor(task).some(inScope)) &&
    (!(filters.department_id ?? filters.site) ||
      responsibleFor(task).some(person => viewer.worksIn(person, filters))) &&
    (!filters.label || hasLabel(task.labels, filters.label)) &&
    task.updated_at >= (filters.updated_from ?? '') &&
    dueKey(task) >= from &&
    dueKey(task) <= to &&
    (!q || holdsWords(searchText(task)));
}
