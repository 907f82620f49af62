import type {Reading} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {
  paramList,
  preparedByShape,
  type Params,
} from '../../platform/db/prepared.ts';

const selectPeople = preparedByShape(
  (db, count: number, param: Params<string[]>) =>
    db
      .selectFrom('memberships')
      .select(['id', 'manager_id'])
      .where('id', 'in', paramList(param, count)),
);

export async function managersOf(
  {db}: Pick<Reading, 'db'>,
  memberIds: string[],
): Promise<Map<string, string | null>> {
  const managers: Map<string, string | null> = new Map();
  for (const ids of batches([...new Set(memberIds)], 50)) {
    for (const {id, manager_id} of await selectPeople(db, ids.length, ids)) {
      managers.set(id, manager_id);
    }
  }
  return managers;
}
