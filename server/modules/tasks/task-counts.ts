import {sql} from 'kysely';
import {
  taskStatuses,
  type TaskScope,
  type TaskStatus,
} from '../../../contract/tasks.ts';
import type {Caller, MemberReading} from '../../platform/context.ts';
import type {Transaction} from '../../platform/db/database.ts';
import {headedBy} from '../members/managers.queries.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {
  countedRelations,
  groupRelations,
  literals,
  scopeRelations,
  teamGroupRelations,
} from './task-relations.ts';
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
    for (const change of changes.filter(({tie}) =>
      countedRelations.includes(tie),
    )) {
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

const selectHeaded = prepared((db, param: Params<Caller>) =>
  db
    .selectFrom('departments')
    .select('id')
    .where('head_id', '=', param('id'))
    .limit(sql.lit(1)),
);

/**
 * A head's team, with each task once: the stored totals of their departments,
 * the tasks that departments share, and those of reports who work elsewhere.
 */
const selectHeadsCounts = prepared((db, param: Params<Caller>) => {
  const headed = headedBy(param('id'));
  const tasks = sql`
    select task_id, status from task_viewers
    where member_id in (${headed}) and tie = ${sql.lit(groupRelations.sharedDepartment)}
    union
    select task_id, status from task_viewers own
    where member_id = ${param('id')} and tie in (${literals(scopeRelations.team)})
      and not exists (select 1 from task_viewers other
        where other.task_id = own.task_id and other.tie in (${literals(teamGroupRelations)})
          and other.member_id || '' in (${headed}))`;
  const query = sql<Record<TaskStatus, number>>`
    select ${sql.join(taskStatuses.map(status => sql.ref(status)))} from task_counts where member_id in (${headed})
    union all
    select ${sql.join(taskStatuses.map(status => sql`count(*) filter (where status = ${sql.lit(status)})`))} from (${tasks}) counted`;
  return {compile: () => query.compile(db)};
});

function totals(
  rows: Record<TaskStatus, number>[],
): Record<TaskStatus, number> {
  return byStatus(status => rows.reduce((sum, row) => sum + row[status], 0));
}

export async function countByStatus({
  db,
  caller,
}: MemberReading): Promise<Record<TaskScope, Record<TaskStatus, number>>> {
  const rows = await selectCounts(db, caller);
  const within = (scope: TaskScope): typeof rows =>
    rows.filter(row => scopeRelations[scope].includes(row.tie));
  const isHead = (await selectHeaded(db, caller)).length > 0;
  return {
    mine: totals(within('mine')),
    team: totals(isHead ? await selectHeadsCounts(db, caller) : within('team')),
  };
}
