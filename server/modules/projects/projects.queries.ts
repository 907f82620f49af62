import {sql, type SqlBool} from 'kysely';
import {dateIn} from '../../../contract/dates.ts';
import type {Page} from '../../../contract/fields.ts';
import {
  closedProject,
  type Project,
  type ProjectName,
  type ProjectOverview,
  type ProjectSearch,
} from '../../../contract/projects.ts';
import {startOfDate} from '../../../contract/tasks-dates.ts';
import {shareOfProgress} from '../../../contract/tasks-tree.ts';
import {workingStatuses} from '../../../contract/tasks.ts';
import type {
  Caller,
  MemberReading,
  Reading,
  Writing,
} from '../../platform/context.ts';
import {paged, wholeList} from '../../platform/db/paging.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {holdsWords} from '../../platform/db/search.ts';
import {found, invalidField} from '../../platform/http/refusal.ts';
import {asLeader, headedBy} from '../members/managers.queries.ts';
import type {ProjectRow} from '../../schema/tables/tasks.ts';
import type {TaskViewer} from '../../../contract/tasks-rules.ts';
import {
  membersOfProjects,
  projectsJoinedBy,
} from './project-members.queries.ts';

type Progress = ProjectOverview['progress'];

const selectProject = prepared(
  (db, param: Params<{org_id: string; id: string}>) =>
    db
      .selectFrom('projects')
      .selectAll()
      .where('org_id', '=', param('org_id'))
      .where('id', '=', param('id')),
);

export async function findProject(
  {db}: Reading,
  org_id: string,
  id: string,
): Promise<ProjectRow | undefined> {
  return (await selectProject(db, {org_id, id}))[0];
}

export async function checkOpenProject(
  context: MemberReading,
  id: string,
): Promise<void> {
  const project = await findProject(context, context.caller.org_id, id);
  if (project?.status !== 'active') {
    throw invalidField('project_id', closedProject);
  }
}

export async function writeProject(
  {db}: Writing,
  {id, org_id, ...columns}: ProjectRow,
): Promise<void> {
  await db
    .insertInto('projects')
    .values({id, org_id, ...columns})
    .onConflict(conflict => conflict.column('id').doUpdateSet(columns))
    .execute();
}

export function mayEditProject(
  caller: Caller,
  {owner_id}: Project,
  leader: TaskViewer,
): boolean {
  return (
    caller.roles.includes('admin') ||
    owner_id === caller.id ||
    leader.leads(owner_id)
  );
}

async function progressOf(
  {db, caller, now}: MemberReading,
  ids: string[],
): Promise<Map<string | null, Progress>> {
  const today = startOfDate(dateIn(now, caller.time_zone), caller.time_zone);
  const groups = await db
    .selectFrom('task_viewers')
    .select([
      'project_id',
      'status',
      sql<number>`count(distinct task_id)`.as('count'),
    ])
    .select(
      sql<number>`count(distinct task_id) filter (where due_key < ${today})`.as(
        'past',
      ),
    )
    .where(
      sql<boolean>`member_id in (select id from memberships where id = ${caller.id}
      union all ${headedBy(caller.id)} union all ${projectsJoinedBy(caller.id)})`,
    )
    .where('project_id', 'in', ids)
    .groupBy(['project_id', 'status'])
    .execute();
  const byProject = new Map<string | null, Progress>();
  for (const group of groups) {
    const sum = byProject.get(group.project_id) ?? noProgress;
    const share = shareOfProgress(group);
    byProject.set(group.project_id, {
      done: sum.done + share.done * group.count,
      total: sum.total + share.total * group.count,
      overdue:
        sum.overdue + (workingStatuses.includes(group.status) ? group.past : 0),
    });
  }
  return byProject;
}

const noProgress: Progress = {done: 0, total: 0, overdue: 0};

async function overviewsOf(
  context: MemberReading,
  rows: ProjectRow[],
): Promise<ProjectOverview[]> {
  if (rows.length === 0) {
    return [];
  }
  const progress = await progressOf(
    context,
    rows.map(row => row.id),
  );
  const members = await membersOfProjects(
    context,
    rows.map(row => row.id),
  );
  const leader = await asLeader(
    context,
    context.caller.id,
    rows.map(row => row.owner_id),
  );
  return rows.map(row => {
    const {id, name, description, owner_id, status, start, end} = row;
    const project = {id, name, description, owner_id, status, start, end};
    return {
      ...project,
      member_ids: members
        .filter(each => each.project_id === id)
        .map(each => each.member_id),
      progress: progress.get(id) ?? noProgress,
      can_edit: mayEditProject(context.caller, project, leader),
    };
  });
}

export async function showProject(
  context: MemberReading,
  {id}: {id: string},
): Promise<ProjectOverview> {
  const row = found(await findProject(context, context.caller.org_id, id));
  return found((await overviewsOf(context, [row]))[0]);
}

export async function listProjects(
  context: MemberReading,
  {q, status, ...paging}: ProjectSearch,
): Promise<Page<ProjectOverview>> {
  const query = context.db
    .selectFrom('projects')
    .selectAll()
    .where(eb => eb.and({org_id: context.caller.org_id, status}))
    .where(holdsWords('search_text', q));
  const page = await paged(query, paging, ['sort_name', 'id']);
  return {...page, items: await overviewsOf(context, page.items)};
}

/** Without their progress, which a search does not show. */
export function projectsHolding(
  {db, caller}: MemberReading,
  q: string,
  limit: number,
): Promise<ProjectRow[]> {
  return db
    .selectFrom('projects')
    .selectAll()
    .where('org_id', '=', caller.org_id)
    .where(holdsWords('search_text', q))
    .orderBy('sort_name')
    .limit(limit)
    .execute();
}

export async function listProjectNames({
  db,
  caller,
}: MemberReading): Promise<Page<ProjectName>> {
  const rows = await db
    .selectFrom('projects')
    .select(['id', 'name', 'status'])
    .select(
      sql<SqlBool>`owner_id = ${caller.id} or id in (${projectsJoinedBy(caller.id)})`.as(
        'joined',
      ),
    )
    .where('org_id', '=', caller.org_id)
    .orderBy('sort_name')
    .orderBy('id')
    .execute();
  return wholeList(rows.map(row => ({...row, joined: Boolean(row.joined)})));
}
