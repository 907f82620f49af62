import {sql, type Expression, type SqlBool} from 'kysely';
import {dueKey} from '../../../contract/tasks-filters.ts';
import {responsibleFor} from '../../../contract/tasks-rules.ts';
import type {TaskScope} from '../../../contract/tasks.ts';
import type {Reading, Writing} from '../../platform/context.ts';
import type {Transaction} from '../../platform/db/database.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {
  headedBy,
  headsOver,
  positionsOf,
  type Position,
} from '../members/managers.queries.ts';
import {
  membersOfProjects,
  projectsJoinedBy,
} from '../projects/project-members.queries.ts';
import {countViewers} from './task-counts.ts';
import {
  groupRelations,
  literals,
  relations,
  scopeRelations,
  teamGroupRelations,
} from './task-relations.ts';
import type {TaskRow, ViewerRow} from '../../schema/tables/tasks.ts';

/** Where a task's viewers come from, besides the task itself. */
export interface Surroundings {
  positions: Map<string, Position>;
  projectOwners: Map<string, string>;
}

/** The departments and the project through which heads and members see a task. */
function groupsOf(
  task: TaskRow,
  positions: Surroundings['positions'],
): [id: string | null | undefined, tie: number][] {
  const departmentOf = (id: string): string | null =>
    positions.get(id)?.department_id ?? null;
  const departments = [
    ...new Set(responsibleFor(task).flatMap(id => departmentOf(id) ?? [])),
  ];
  const tie =
    departments.length > 1
      ? groupRelations.sharedDepartment
      : groupRelations.department;
  return [
    [task.project_id, groupRelations.project],
    [departmentOf(task.creator_id), groupRelations.creatorsDepartment],
    ...departments.map((id): [string, number] => [id, tie]),
  ];
}

/**
 * The one rule of who sees a task: its creator, its assignees, their managers
 * and heads, its project's owner and members, and the approvers for whom it still waits.
 */
export function viewersOf(
  task: TaskRow,
  {positions, projectOwners}: Surroundings,
): ViewerRow[] {
  const responsible = responsibleFor(task);
  const leaders = responsible.map(id => positions.get(id)?.manager_id);
  const everyone = new Set([
    ...responsible,
    ...leaders,
    task.creator_id,
    positions.get(task.creator_id)?.manager_id,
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
  const viewers = new Map(groupsOf(task, positions));
  everyone.forEach(id => id && viewers.set(id, relationOf(id)));
  return [...viewers].flatMap(([member_id, tie]) =>
    member_id
      ? {
          task_id: task.id,
          member_id,
          org_id: task.org_id,
          tie,
          status: task.status,
          due_key: dueKey(task),
          project_id: task.project_id,
        }
      : [],
  );
}

type Id = string | Expression<string>;

function hasViewer(
  taskColumn: string,
  condition: Expression<SqlBool>,
): Expression<SqlBool> {
  return sql`exists (select 1 from task_viewers seen where seen.task_id = ${sql.ref(taskColumn)} and (${condition}))`;
}

function isOwnOrHeaded(memberId: Id): Expression<SqlBool> {
  return sql`seen.member_id = ${memberId} or seen.member_id in (${headedBy(memberId)})`;
}

/** Whoever sees a task may change it, unless only as a member of its project. */
export function changeableBy(
  memberId: Id,
  taskColumn: string,
): Expression<SqlBool> {
  return hasViewer(taskColumn, isOwnOrHeaded(memberId));
}

/** Whether the member sees the task whose id is in that column. */
export function seenBy(
  memberId: Id,
  taskColumn: string,
  scope: TaskScope | 'all' = 'all',
): Expression<SqlBool> {
  const conditions = {
    mine: sql<SqlBool>`seen.member_id = ${memberId} and seen.tie in (${literals(scopeRelations.mine)})`,
    team: sql<SqlBool>`seen.tie in (${literals([...scopeRelations.team, ...teamGroupRelations])}) and (${isOwnOrHeaded(memberId)})`,
    all: sql<SqlBool>`${isOwnOrHeaded(memberId)} or seen.member_id in (${projectsJoinedBy(memberId)})`,
  };
  return hasViewer(taskColumn, conditions[scope]);
}

type Viewer = Pick<ViewerRow, 'member_id' | 'tie'>;

/** The people behind viewers, some of which are departments and projects. */
export async function peopleBehind(
  context: Reading,
  viewers: Viewer[],
): Promise<string[]> {
  const idsOf = (ties: number[]): string[] =>
    viewers.filter(({tie}) => ties.includes(tie)).map(row => row.member_id);
  const {project, ...departments} = groupRelations;
  return [
    ...new Set([
      ...idsOf(scopeRelations.all),
      ...(await headsOver(context, idsOf(Object.values(departments)))),
      ...(await membersOfProjects(context, idsOf([project]))).map(
        row => row.member_id,
      ),
    ]),
  ];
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
  return {positions: await positionsOf(context, people), projectOwners};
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

/** For tasks that have no viewers yet. */
export async function addViewers(
  tx: Transaction,
  ...tasks: TaskRow[]
): Promise<Viewer[]> {
  const surroundings = await surroundingsOf(tx, tasks);
  const rows = tasks.flatMap(task => viewersOf(task, surroundings));
  await storeViewers(tx, rows);
  return rows;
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
  return peopleBehind(tx, [...former, ...rows]);
}

/** For a task that is being deleted. Gives those who saw it. */
export async function removeViewers(
  tx: Writing,
  id: string,
): Promise<string[]> {
  const former = await tx.db
    .deleteFrom('task_viewers')
    .where('task_id', '=', id)
    .returningAll()
    .execute();
  countViewers(tx, [], former);
  return peopleBehind(tx, former);
}

const selectViewers = prepared((db, param: Params<{id: string}>) =>
  db
    .selectFrom('task_viewers')
    .select(['member_id', 'tie'])
    .where('task_id', '=', param('id')),
);

export async function everyoneWhoSees(
  context: Reading,
  task: TaskRow,
): Promise<string[]> {
  return peopleBehind(context, await selectViewers(context.db, task));
}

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
  return peopleBehind(tx, rows);
}
