import {
  maxDepartmentDepth,
  maxDepartments,
  nameKey,
  pathToTop,
  type Department,
} from '../../../contract/departments.ts';
import {brokenRule, clash} from '../../platform/http/refusal.ts';
import {unknownDepartment} from '../members/workplace.queries.ts';
import type {Departments} from './departments.queries.ts';

/** Refuses a tree that is too large or too deep. */
export function checkTree(all: Departments): void {
  if (all.size > maxDepartments) {
    throw brokenRule('too_many_departments', {
      en: `An organisation can have at most ${maxDepartments} departments.`,
      tr: `Bir kurumda en fazla ${maxDepartments} departman olabilir.`,
    });
  }
  if (
    [...all.keys()].some(id => pathToTop(all, id).length > maxDepartmentDepth)
  ) {
    const phrase = {
      en: `Departments can be at most ${maxDepartmentDepth} levels deep.`,
      tr: `Departmanlar en fazla ${maxDepartmentDepth} kademe olabilir.`,
    };
    throw brokenRule('too_deep', phrase, 'parent_id');
  }
}

/** Refuses a department that does not fit among the others. `all` includes it. */
export function checkPlace(
  all: Departments,
  {id, name, parent_id}: Department,
): void {
  if (parent_id && !all.has(parent_id)) {
    throw unknownDepartment('parent_id');
  }
  if (pathToTop(all, parent_id).some(above => above.id === id)) {
    const phrase = {
      en: 'A department cannot be part of itself or of one below it.',
      tr: 'Departman kendisine ya da altındaki bir departmana bağlanamaz.',
    };
    throw brokenRule('department_cycle', phrase, 'parent_id');
  }
  const twin = [...all.values()].find(
    other =>
      other.id !== id &&
      other.parent_id === parent_id &&
      nameKey(other.name) === nameKey(name),
  );
  if (twin) {
    const phrase = {
      en: `There is already a department named ${twin.name} here.`,
      tr: `Burada zaten ${twin.name} adlı bir departman var.`,
    };
    throw clash('name_taken', phrase, 'name');
  }
}
