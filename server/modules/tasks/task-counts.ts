import {
  taskStatuses,
  type TaskScope,
  type TaskStatus,
} from '../../../contract/tasks.ts';
import type {Caller, MemberReading} from '../../platform/context.ts';
import type {Transaction} from '../../platform/db/database.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {scopeRelations, relations} from './task-relations.ts';
import type {CountRow, ViewerRow} from '../../schema/tables/tasks.ts';

type Counted = Pick<ViewerRow, 'member_id' | 'tie' | 'org_id' | 'status'>;

function byStatus<Value>(
  valueOf: (status: TaskStatus) => Value,
): Record<TaskStatus, Value> {
  const values = {} as Record<TaskStatus, Value>;
  taskStatuses.forEach(status => (values[status] = valueOf(status)));
  return values;
}

const addToCounts = prepared((db, param: Params<CountRow>) =>
  db
    .insertInto('task_counts')
    .values({
      member_id: param('member_id'),
      tie: param('tie'),
      org_id: param('org_id'),
      ...byStatus(status => param(status)),
    })
    .onConflict(conflict =>
      conflict
        .columns(['member_id', 'tie'])
        .doUpdateSet(eb =>
          byStatus(status =>
            eb(`task_counts.${status}`, '+', eb.ref(`excluded.${status}`)),
          ),
        ),
    ),
);

function netChanges(added: Counted[], removed: Counted[]): CountRow[] {
  const changes = new Map<string, CountRow>();
  function add({member_id, tie, org_id, status}: Counted, step: number): void {
    const key = member_id + tie;
    const change = changes.get(key) ?? {
      member_id,
      tie,
      org_id,
      ...byStatus(() => 0),
    };
    change[status] += step;
    changes.set(key, change);
  }
  added.forEach(row => add(row, 1));
  removed.forEach(row => add(row, -1));
  return [...changes]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, change]) => change)
    .filter(change => taskStatuses.some(status => change[status] !== 0));
}

/**
 * A whole team's writes meet at their manager's row, so the rows are changed
 * last, to be held briefly, and in one order, against deadlocks.
 */
export function countViewers(
  {db, beforeCommit}: Transaction,
  added: Counted[],
  removed: Counted[],
): void {
  const changes = netChanges(added, removed);
  beforeCommit(async () => {
    for (const change of changes.filter(({tie}) => tie !== relations.other)) {
      await addToCounts(db, change);
    }
  });
}

const selectCounts = prepared((db, param: Params<Caller>) =>
  db
    .selectFrom('task_counts')
    .select(['tie', ...taskStatuses])
    .where('member_id', '=', param('id')),
);

export async function countByStatus({
  db,
  caller,
}: MemberReading): Promise<Record<TaskScope, Record<TaskStatus, number>>> {
  const rows = await selectCounts(db, caller);
  const within = (scope: TaskScope): Record<TaskStatus, number> =>
    byStatus(status =>
      rows.reduce(
        (sum, row) =>
          sum + (scopeRelations[scope].includes(row.tie) ? row[status] : 0),
        0,
      ),
    );
  return {mine: within('mine'), team: within('team')};
}
