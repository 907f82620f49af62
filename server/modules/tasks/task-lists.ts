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
import type {Caller, MemberReading} from '../../platform/context.ts';
import type {Db} from '../../platform/db/database.ts';
import {readCursor, toPage} from '../../platform/db/paging.ts';
import {
  paramsOf,
  preparedByShape,
  type Params,
} from '../../platform/db/prepared.ts';
import {holdsWords} from '../../platform/db/search.ts';
import {WrittenJson} from '../../platform/http/written-json.ts';
import {assignedRelations, literals, scopeRelations} from './task-relations.ts';
import {seenBy} from './task-viewers.ts';
import type {TaskRow} from '../../schema/tables/tasks.ts';

/** What decides the text of a list's query. */
interface Shape {
  relations: number[];
  statuses: TaskStatus[];
  /** When the index read is a colleague's: how the caller must see a task. */
  callerScope: TaskScope | 'all' | undefined;
  inProject: boolean;
  underParent: boolean;
  recent: boolean;
}

interface Values {
  /** Whose part of the index is read. */
  member_id: string;
  caller_id: string;
  project_id: string | undefined;
  parent_id: string | undefined;
  updated_from: string;
  after_key: string;
  after_id: string;
  last_key: string;
  limit: number;
}

function conditions(shape: Shape, param: Params<Values>): RawBuilder<SqlBool> {
  const all = [
    sql`v.member_id = ${param('member_id')}`,
    sql`(v.due_key, v.task_id) > (${param('after_key')}, ${param('after_id')})`,
    sql`v.due_key <= ${param('last_key')}`,
    shape.inProject && sql`v.project_id = ${param('project_id')}`,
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
  // Adding zero keeps the planner off the index that starts with the tie.
  const relations = shape.inProject
    ? [sql`v.tie + 0 in (${literals(shape.relations)})`]
    : shape.relations.map(tie => sql`v.tie = ${sql.lit(tie)}`);
  const runs = relations.flatMap(hasRelation =>
    shape.statuses.map(
      status => sql`
        select * from (
          select v.due_key, v.task_id from task_viewers v
          where ${hasRelation} and v.status = ${sql.lit(status)}
            and ${conditions(shape, param)}
          order by 1, 2
        ) run`,
    ),
  );
  return sql.join(runs, sql` union all `);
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
  return sql`
    select v.due_key, v.task_id from ${source} v.task_id = t.id
      and v.tie in (${literals(shape.relations)})
      and v.status in (${literals(shape.statuses)})
      and t.updated_at >= ${param('updated_from')}
      and ${conditions(shape, param)} and ${holdsWords('t.search_text', q)}`;
}

type Found = Pick<TaskRow, 'reply_json'>;

function pageQuery(
  db: Db,
  shape: Shape,
  param: Params<Values>,
  q?: string,
): Compilable<Found> {
  const keys =
    q || shape.underParent || shape.recent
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

function shapeOf(
  filters: TaskFilters,
  assignee: string | undefined,
  caller: Caller,
): Shape {
  const scope = filters.scope ?? 'all';
  const inScope = scopeRelations[scope];
  const ofColleague = assignee !== undefined && assignee !== caller.id;
  const ownRelations = assignee
    ? assignedRelations.filter(tie => inScope.includes(tie))
    : inScope;
  return {
    relations: ofColleague ? assignedRelations : ownRelations,
    statuses: taskStatuses.filter(
      status => !filters.status?.length || filters.status.includes(status),
    ),
    callerScope: ofColleague ? scope : undefined,
    inProject: filters.project_id !== undefined,
    underParent: filters.parent_id !== undefined,
    recent: filters.updated_from !== undefined,
  };
}

export async function taskPage(
  {db, caller}: MemberReading,
  input: TaskFilters & Paging,
): Promise<WrittenJson<Page<Task>>> {
  const {assignee_id, cursor, limit, q} = input;
  const assignee = assignee_id === 'me' ? caller.id : assignee_id;
  const {from, to} = dueRange(input, caller.time_zone);
  const [key = '', id = ''] = cursor ? readCursor(cursor, 2) : [];
  const shape = shapeOf(input, assignee, caller);
  const values: Values = {
    member_id: assignee ?? caller.id,
    caller_id: caller.id,
    project_id: input.project_id,
    parent_id: input.parent_id,
    updated_from: input.updated_from ?? '',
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
