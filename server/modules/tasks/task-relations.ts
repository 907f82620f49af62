import {sql, type RawBuilder} from 'kysely';
import type {TaskScope} from '../../../contract/tasks.ts';

/** Why someone sees a task. Each viewer has exactly one tie to it. */
export const relations = {
  assigned: 1,
  assignedWithTeam: 2,
  ownUnassigned: 3,
  team: 4,
  other: 5,
};

/**
 * A department or a project is a viewer too, and its heads or members see what
 * it sees. So naming a head or moving a department rewrites no task's rows.
 */
export const groupRelations = {
  /** The only department of the people whose task it is. */
  department: 6,
  /** One of several such departments. */
  sharedDepartment: 7,
  creatorsDepartment: 8,
  project: 9,
};

export const teamGroupRelations = [
  groupRelations.department,
  groupRelations.sharedDepartment,
];

/** Those whose totals are kept in `task_counts`. */
export const countedRelations = [
  relations.assigned,
  relations.assignedWithTeam,
  relations.ownUnassigned,
  relations.team,
  groupRelations.department,
];

export const assignedRelations = [
  relations.assigned,
  relations.assignedWithTeam,
];

export const scopeRelations: Record<TaskScope | 'all', number[]> = {
  mine: [...assignedRelations, relations.ownUnassigned],
  team: [relations.assignedWithTeam, relations.team],
  all: Object.values(relations),
};

export function literals(values: (string | number)[]): RawBuilder<unknown> {
  return sql.join(values.map(value => sql.lit(value)));
}
