import * as z from 'zod';
import {editEndpoint} from './edits.ts';
import {endpoint} from './endpoint.ts';
import {byId, id, nothing, pageOf, requiredText} from './fields.ts';
import {fold} from './text.ts';

export const maxDepartments = 1000;

export const maxDepartmentDepth = 12;

const department = z.object({
  id,
  name: z.string(),
  parent_id: id.nullable(),
  /** Has a manager's rights over everyone in it and in the departments below. */
  head_id: id.nullable(),
});

export type Department = z.output<typeof department>;

const departmentChanges = z
  .object({
    name: requiredText(120),
    parent_id: id.nullable(),
    head_id: id.nullable(),
  })
  .partial();

export type DepartmentChanges = z.output<typeof departmentChanges>;

const newDepartment = departmentChanges.required({name: true});

export type NewDepartment = z.output<typeof newDepartment>;

export const siteName = requiredText(120);

/** The one filter by where people work. A department includes those below it. */
export const workplaceFilter = z.object({
  department_id: id.optional(),
  site: siteName.optional(),
});

export type WorkplaceFilter = z.output<typeof workplaceFilter>;

/** Equal for the spellings of one department or site: "AR-GE", "Ar Ge" and "Arge". */
export function nameKey(name: string): string {
  return fold(name).replace(/[\s.\-_/]+/g, '');
}

/** The department itself, then its parent, and so on to the top. */
export function pathToTop(
  departments: ReadonlyMap<string, Department>,
  start: string | null,
): Department[] {
  const path: Department[] = [];
  let next = departments.get(start ?? '');
  while (next && !path.includes(next)) {
    path.push(next);
    next = departments.get(next.parent_id ?? '');
  }
  return path;
}

interface Worker {
  manager_id: string | null;
  department_id: string | null;
  site: string | null;
}

/** Whether someone has a manager's rights over a person: as their manager, or as a head above them. */
export function leads(
  departments: ReadonlyMap<string, Department>,
  leaderId: string,
  person: Worker,
): boolean {
  return (
    person.manager_id === leaderId ||
    pathToTop(departments, person.department_id).some(
      ({head_id}) => head_id === leaderId,
    )
  );
}

export function passesWorkplace(
  departments: ReadonlyMap<string, Department>,
  {department_id, site}: WorkplaceFilter,
  person: Worker,
): boolean {
  return (
    (!site || person.site === site) &&
    (!department_id ||
      pathToTop(departments, person.department_id).some(
        each => each.id === department_id,
      ))
  );
}

const labels = {
  parent_id: {en: 'Part of', tr: 'Bağlı olduğu departman'},
  head_id: {en: 'Head', tr: 'Departman yöneticisi'},
};

export const departmentApi = {
  list: endpoint({
    method: 'GET',
    path: '/departments',
    summary: 'Every department, in name order',
    access: 'member',
    input: nothing,
    reply: pageOf(department),
    topics: ['departments'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/admin/departments',
    summary: 'Add a department',
    access: ['admin'],
    input: newDepartment,
    reply: department,
    topics: ['departments', 'audit'],
    labels,
  }),
  update: editEndpoint({
    method: 'PATCH',
    path: '/admin/departments/:id',
    summary: 'Rename or move a department, or change its head',
    access: ['admin'],
    input: departmentChanges.extend({id}),
    reply: department,
    topics: ['departments', 'audit'],
    labels,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/admin/departments/:id',
    summary: 'Remove a department that has no people and no departments',
    access: ['admin'],
    input: byId,
    reply: nothing,
    topics: ['departments', 'audit'],
  }),
};
