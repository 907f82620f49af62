import {sql, type Compilable, type RawBuilder, type SqlBool} from 'kysely';
import type {Page, Paging} from '../../../contract/fields.ts';
import {dueKey, dueRange} from '../../../contract/tasks-filters.ts';
import {
  taskStatuses,
  workingStatuses,
  type Task,
  type TaskFilters,
  type TaskScope,
  type TaskStatus,
} from '../../../contract/tasks.ts';
import type {MemberReading} from '../../platform/context.ts';
import type {Database, Db} from '../../platform/db/database.ts';
import {firstOfEach} from '../../platform/db/first-of-each.ts';
import {readCursor, toPage} from '../../platform/db/paging.ts';
import {
  paramsOf,
  prepared,
  preparedByShape,
  type Params,
} from '../../platform/db/prepared.ts';
import {holdsWords} from '../../platform/db/search.ts';
import {WrittenJson} from '../../platform/http/written-json.ts';
import {
  assignedRelations,
  groupRelations,
  literals,
  scopeRelations,
  teamGroupRelations,
} from './task-relations.ts';
import {headedBy} from '../members/managers.queries.ts';
import {worksIn} from '../members/workplace.queries.ts';
import {projectsJoinedBy} from '../projects/project-members.queries.ts';
import {labelKeys} from './task-rows.ts';
import {seenBy} from './task-viewers.ts';
import type {TaskRow} from '../../schema/tables/tasks.ts';

/** Departments or projects whose part of the index is read besides the person's. */
type Groups = 'headed' | 'filtered' | 'joined';

/** What decides the text of a list's query. */
interface Shape {
  engine: Database['engine'];
  groups: [Groups, relations: number[]][];
  relations: number[];
  statuses: TaskStatus[];
  /** When the index read is a colleague's: how the caller must see a task. */
  callerScope: TaskScope | 'all' | undefined;
  /** The index read is an assignee's, so `responsible_id` is tested row by row. */
  withResponsible: boolean;
  inProject: boolean;
  underParent: boolean;
  recent: boolean;
  labelled: boolean;
  inDepartment: boolean;
  atSite: boolean;
}

interface Values {
  /** Whose part of the index is read. */
  member_id: string;
  caller_id: string;
  responsible_id: string;
  project_id: string | undefined;
  parent_id: string | undefined;
  department_id: string;
  site: string;
  updated_from: string;
  label_key: string;
  after_key: string;
  after_id: string;
  last_key: string;
  limit: number;
}

function idsOf(groups: Groups, param: Params<Values>): RawBuilder<string> {
  return {
    headed: headedBy(param('caller_id')),
    filtered: sql<string>`select department_id from department_tree where above_id = ${param('department_id')}`,
    joined: projectsJoinedBy(param('caller_id')),
  }[groups];
}

function isOfWorkplace(
  shape: Shape,
  param: Params<Values>,
): RawBuilder<SqlBool> {
  const workplace = worksIn('worker', {
    department_id: shape.inDepartment ? param('department_id') : undefined,
    site: shape.atSite ? param('site') : undefined,
  });
  return sql`exists (select 1 from task_viewers own cross join memberships worker
    where own.task_id = v.task_id and own.tie in (${literals(scopeRelations.mine)})
      and worker.id = own.member_id and ${workplace})`;
}

function conditions(shape: Shape, param: Params<Values>): RawBuilder<SqlBool> {
  const all = [
    sql`(v.due_key, v.task_id) > (${param('after_key')}, ${param('after_id')})`,
    sql`v.due_key <= ${param('last_key')}`,
    shape.inProject && sql`v.project_id = ${param('project_id')}`,
    (shape.inDepartment || shape.atSite) && isOfWorkplace(shape, param),
    shape.withResponsible &&
      seenBy(param('responsible_id'), 'v.task_id', 'mine'),
    shape.callerScope &&
      seenBy(param('caller_id'), 'v.task_id', shape.callerScope),
  ];
  return sql`${sql.join(all.filter(Boolean), sql` and `)}`;
}

/**
 * Each tie and status, or within a project each status, is a run of an index
 * that is already in due order. Merging the runs reads about a page of entries
 * and sorts nothing. PostgreSQL merges only runs that state their order.
 */
function mergedRuns(shape: Shape, param: Params<Values>): RawBuilder<unknown> {
  const runsOf = (relations: number[]): RawBuilder<SqlBool>[] =>
    // Adding zero keeps the planner off the index that starts with the tie.
    (shape.inProject && relations.length > 0
      ? [sql`v.tie + 0 in (${literals(relations)})`]
      : relations.map(tie => sql`v.tie = ${sql.lit(tie)}`)
    ).flatMap(hasRelation =>
      shape.statuses.map(
        status =>
          sql<SqlBool>`${hasRelation} and v.status = ${sql.lit(status)} and ${conditions(shape, param)}`,
      ),
    );
  const own = runsOf(shape.relations).map(
    run => sql`
      select * from (
        select v.due_key, v.task_id from task_viewers v
        where v.member_id = ${param('member_id')} and ${run}
        order by 1, 2 ${shape.groups.length > 0 ? sql`limit ${param('limit')} + 0` : sql``}
      ) run`,
  );
  const ofGroups = shape.groups.flatMap(([groups, relations]) =>
    (shape.inProject ? [relations] : relations.map(tie => [tie])).flatMap(
      ties =>
        runsOf(ties).map(run =>
          firstOfEach(shape.engine, {
            select: sql`v.due_key, v.task_id from task_viewers v where ${run}`,
            column: 'v.member_id',
            values: idsOf(groups, param),
            limit: param('limit'),
            overlap: ties.includes(groupRelations.sharedDepartment),
          }),
        ),
    ),
  );
  // A task can be seen through several groups, and only then are there twins to drop.
  return sql.join(
    [...own, ...ofGroups],
    ofGroups.length > 0 ? sql` union ` : sql` union all `,
  );
}

/** For filters on the task itself: reads the candidates and sorts what passes. */
function sifted(
  shape: Shape,
  param: Params<Values>,
  q?: string,
): RawBuilder<unknown> {
  const source = shape.underParent
    ? sql`tasks t cross join task_viewers v where t.parent_id = ${param('parent_id')} and`
    : sql`task_viewers v cross join tasks t where`;
  const viewers = [
    ...(shape.relations.length > 0
      ? [
          sql`v.member_id = ${param('member_id')} and v.tie in (${literals(shape.relations)})`,
        ]
      : []),
    ...shape.groups.map(
      ([groups, relations]) =>
        sql`v.member_id in (${idsOf(groups, param)}) and v.tie in (${literals(relations)})`,
    ),
  ];
  const hasLabel = shape.labelled
    ? sql`replace(t.label_keys, ${param('label_key')}, '') <> t.label_keys`
    : sql`true`;
  const parts = viewers.map(
    isViewer => sql`
      select distinct v.due_key, v.task_id from ${source} v.task_id = t.id and ${isViewer}
        and v.status in (${literals(shape.statuses)})
        and t.updated_at >= ${param('updated_from')} and ${hasLabel}
        and ${conditions(shape, param)} and ${holdsWords('t.search_text', q)}`,
  );
  return sql.join(parts, sql` union `);
}

type Found = Pick<TaskRow, 'reply_json'>;

function pageQuery(
  db: Db,
  shape: Shape,
  param: Params<Values>,
  q?: string,
): Compilable<Found> {
  const keys =
    q || shape.underParent || shape.recent || shape.labelled
      ? sifted(shape, param, q)
      : mergedRuns(shape, param);
  const query = sql<Found>`
    select reply_json
    from (${keys} order by 1, 2 limit ${param('limit')} + 0) page cross join tasks
    where tasks.id = page.task_id
    order by page.due_key, page.task_id`;
  return {compile: () => query.compile(db)};
}

const selectPage = preparedByShape<Shape, Values, Found>(pageQuery);

const selectGroups = prepared(
  (db, param: Params<{id: string; department_id: string}>) => {
    const query = sql<{kind: Groups}>`
    select 'headed' as kind where exists (${headedBy(param('id'))})
    union all select 'filtered' where ${param('department_id')} in (${headedBy(param('id'))})
    union all select 'joined' where exists (${projectsJoinedBy(param('id'))})`;
    return {compile: () => query.compile(db)};
  },
);

/** Where the caller's list is found. Most people have no groups, and read only their own rows. */
async function sourcesOf(
  {db, caller}: MemberReading,
  {scope, department_id = ''}: TaskFilters,
): Promise<Pick<Shape, 'relations' | 'groups'>> {
  const rows =
    scope === 'mine'
      ? []
      : await selectGroups(db, {id: caller.id, department_id});
  const has = (groups: Groups): boolean =>
    rows.some(row => row.kind === groups);
  if (has('filtered')) {
    // The caller heads the chosen department, so all its tasks are the whole answer.
    return {relations: [], groups: [['filtered', teamGroupRelations]]};
  }
  const groups: Shape['groups'] =
    scope === 'team'
      ? [['headed', teamGroupRelations]]
      : [
          [
            'headed',
            [...teamGroupRelations, groupRelations.creatorsDepartment],
          ],
          ['joined', [groupRelations.project]],
        ];
  return {
    relations: scopeRelations[scope ?? 'all'],
    groups: groups.filter(([kind]) => has(kind)),
  };
}

async function shapeOf(
  context: MemberReading,
  filters: TaskFilters,
  assignee: string | undefined,
): Promise<Shape> {
  const person = assignee ?? filters.responsible_id;
  const isOwnList = person === context.caller.id && filters.scope !== 'team';
  return {
    ...(person
      ? {
          relations: assignee ? assignedRelations : scopeRelations.mine,
          groups: [],
        }
      : await sourcesOf(context, filters)),
    engine: context.services.database.engine,
    statuses: taskStatuses.filter(
      status => !filters.status?.length || filters.status.includes(status),
    ),
    callerScope: person && !isOwnList ? (filters.scope ?? 'all') : undefined,
    withResponsible: Boolean(assignee && filters.responsible_id),
    inProject: filters.project_id !== undefined,
    underParent: filters.parent_id !== undefined,
    recent: filters.updated_from !== undefined,
    labelled: filters.label !== undefined,
    inDepartment: filters.department_id !== undefined,
    atSite: filters.site !== undefined,
  };
}

export async function taskPage(
  context: MemberReading,
  input: TaskFilters & Paging,
): Promise<WrittenJson<Page<Task>>> {
  const {db, caller} = context;
  const {assignee_id, cursor, limit, q} = input;
  const assignee = assignee_id === 'me' ? caller.id : assignee_id;
  const {from, to} = dueRange(input, caller.time_zone);
  const [key = '', id = ''] = cursor ? readCursor(cursor, 2) : [];
  const shape = await shapeOf(context, input, assignee);
  const values: Values = {
    member_id: assignee ?? input.responsible_id ?? caller.id,
    caller_id: caller.id,
    responsible_id: input.responsible_id ?? '',
    project_id: input.project_id,
    parent_id: input.parent_id,
    department_id: input.department_id ?? '',
    site: input.site ?? '',
    updated_from: input.updated_from ?? '',
    label_key: labelKeys([input.label ?? '']),
    after_key: key < from ? from : key,
    after_id: key < from ? '' : id,
    last_key: to,
    limit: limit + 1,
  };
  const rows = q
    ? (
        await db.executeQuery(
          pageQuery(db, shape, paramsOf(values), q).compile(),
        )
      ).rows
    : await selectPage(db, shape, values);
  const page = toPage(rows, limit, row => {
    const last: Task = JSON.parse(row.reply_json);
    return [dueKey(last), last.id];
  });
  const items = page.items.map(row => row.reply_json).join();
  return new WrittenJson(
    `{"items":[${items}],"next_cursor":${JSON.stringify(page.next_cursor)}}`,
  );
}

export async function listTasks(
  context: MemberReading,
  input: TaskFilters & Paging,
): Promise<Page<Task>> {
  return (await taskPage(context, input)).parse();
}

/** The first five of the scope's list of tasks to do or in progress. */
export async function nextDue(
  context: MemberReading,
  scope: TaskScope,
): Promise<Task[]> {
  const page = await listTasks(context, {
    scope,
    status: workingStatuses,
    limit: 5,
  });
  return page.items;
}
