import {sql, type RawBuilder} from 'kysely';
import type {TaskScope} from '../../../contract/tasks.ts';

/** Why someone sees a task. Each viewer has exactly one tie to it. */
export const ties = {
  assigned: 1,
  assignedWithTeam: 2,
  ownUnassigned: 3,
  team: 4,
  other: 5,
};

export const assignedTies = [ties.assigned, ties.assignedWithTeam];

export const scopeTies: Record<TaskScope | 'all', number[]> = {
  mine: [...assignedTies, ties.ownUnassigned],
  team: [ties.assignedWithTeam, ties.team],
  all: Object.values(ties),
};

export function literals(values: (string | number)[]): RawBuilder<unknown> {
  return sql.join(values.map(value => sql.lit(value)));
}
