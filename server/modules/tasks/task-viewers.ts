import {sql, type Expression, type SqlBool} from 'kysely';
import {dueKey} from '../../../contract/tasks-filters.ts';
import {responsibleFor} from '../../../contract/tasks-rules.ts';
import type {TaskScope} from '../../../contract/tasks.ts';
import type {Reading, Writing} from '../../platform/context.ts';
import type {Transaction} from '../../platform/db/database.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {managersOf} from '../members/managers.queries.ts';
import {countViewers} from './task-counts.ts';
import {literals, scopeRelations, relations} from './task-relations.ts';
import type {TaskRow, ViewerRow} from '../../schema/tables/tasks.ts';

/** Where a task's viewers come from, besides the task itself. */
export interface Surroundings {
  managers: Map<string, string | null>;
  projectOwners: Map<string, string>;
}

/**
 * The one rule of who sees a task: its creator, its assignees, their direct
 * managers, its project's owner and the approvers for whom it still waits.
 */
export function viewersOf(
  task: TaskRow,
  {managers, projectOwners}: Surroundings,
): ViewerRow[] {
  const responsible = responsibleFor(task);
  const leaders = responsible.map(id => managers.get(id));
  const everyone = new Set([
    ...responsible,
    ...leaders,
    task.creator_id,
    managers.get(task.creator_id),
    projectOwners.get(task.project_id ?? ''),
    ...task.approver_ids,
  ]);
  function relationOf(id: string): number {
    if (task.assignee_ids.includes(id)) {
      return leaders.includes(id)
        ? relations.assignedWithTeam
        : relations.assigned;
    }
    if (responsible.includes(id)) {
      return relations.ownUnassigned;
    }
    return leaders.includes(id) ? relations.team : relations.other;
  }
  return [...everyone]
    .filter(id => typeof id === 'string')
    .map(member_id => ({
      task_id: task.id,
      member_id,
      org_id: task.org_id,
      tie: relationOf(member_id),
      status: task.status,
      due_key: dueKey(task),
      project_id: task.project_id,
    }));
}

/** Whether the member sees the task whose id is in that column. */
export function seenBy(
  memberId: string | Expression<string>,
  taskColumn: string,
  scope: TaskScope | 'all' = 'all',
): Expression<SqlBool> {
  const inScope =
    scope === 'all'
      ? sql`true`
      : sql`seen.tie in (${literals(scopeRelations[scope])})`;
  return sql`exists (
    select 1 from task_viewers seen
    where seen.task_id = ${sql.ref(taskColumn)} and seen.member_id = ${memberId}
      and ${inScope}
  )`;
}

const selectOwner = prepared((db, param: Params<{id: string}>) =>
  db.selectFrom('projects').select('owner_id').where('id', '=', param('id')),
);

async function surroundingsOf(
  context: Pick<Reading, 'db'>,
  tasks: TaskRow[],
): Promise<Surroundings> {
  const people = tasks.flatMap(task => [task.creator_id, ...task.assignee_ids]);
  const projectOwners = new Map<string, string>();
  for (const id of new Set(tasks.flatMap(task => task.project_id ?? []))) {
    const owners = await selectOwner(context.db, {id});
    owners.forEach(({owner_id}) => projectOwners.set(id, owner_id));
  }
  return {managers: await managersOf(context, people), projectOwners};
}

/** `former` are the rows of the same tasks that have just been deleted. */
export async function storeViewers(
  tx: Transaction,
  rows: ViewerRow[],
  former: ViewerRow[] = [],
): Promise<void> {
  await insertRows(tx.db, 'task_viewers', rows);
  countViewers(tx, rows, former);
}

/** For tasks that have no viewers yet. Gives those who see them. */
export async function addViewers(
  tx: Transaction,
  ...tasks: TaskRow[]
): Promise<string[]> {
  const surroundings = await surroundingsOf(tx, tasks);
  const rows = tasks.flatMap(task => viewersOf(task, surroundings));
  await storeViewers(tx, rows);
  return rows.map(row => row.member_id);
}

/** Works the viewers out again. Gives those who see the tasks or saw them. */
export async function rebuildViewers(
  tx: Writing,
  tasks: TaskRow[],
): Promise<string[]> {
  const surroundings = await surroundingsOf(tx, tasks);
  const rows = tasks.flatMap(task => viewersOf(task, surroundings));
  const ids = tasks.map(task => task.id);
  const former = await tx.db
    .deleteFrom('task_viewers')
    .where('task_id', 'in', ids)
    .returningAll()
    .execute();
  await storeViewers(tx, rows, former);
  return [...new Set([...former, ...rows].map(row => row.member_id))];
}

const selectViewers = prepared((db, param: Params<{id: string}>) =>
  db
    .selectFrom('task_viewers')
    .select(['member_id', 'tie'])
    .where('task_id', '=', param('id')),
);

const moveViewers = prepared(
  (db, param: Params<Pick<ViewerRow, 'task_id' | 'status' | 'due_key'>>) =>
    db
      .updateTable('task_viewers')
      .set({status: param('status'), due_key: param('due_key')})
      .where('task_id', '=', param('task_id'))
      .returning(['member_id', 'tie']),
);

/** Keeps the viewers in step with a change. Gives those who see or saw the task. */
export async function followChange(
  tx: Writing,
  before: TaskRow,
  after: TaskRow,
): Promise<string[]> {
  const circleOf = (task: TaskRow): string =>
    [task.assignee_ids, task.project_id, task.approver_ids].join(' ');
  if (circleOf(before) !== circleOf(after)) {
    return rebuildViewers(tx, [after]);
  }
  const {id: task_id, org_id, status} = after;
  const rows =
    before.status === status && before.due_at === after.due_at
      ? await selectViewers(tx.db, after)
      : await moveViewers(tx.db, {task_id, status, due_key: dueKey(after)});
  countViewers(
    tx,
    rows.map(row => ({...row, org_id, status})),
    rows.map(row => ({...row, org_id, status: before.status})),
  );
  return rows.map(row => row.member_id);
}
