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
