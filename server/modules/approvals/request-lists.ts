import {
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type {
  ApprovalStep,
  RequestFilters,
  RequestStatus,
  SubjectType,
} from '../../../contract/approvals.ts';
import type {Page} from '../../../contract/fields.ts';
import type {MemberReading} from '../../platform/context.ts';
import type {Db} from '../../platform/db/database.ts';
import {readCursor, toPage} from '../../platform/db/paging.ts';
import {
  prepared,
  preparedByShape,
  type Params,
} from '../../platform/db/prepared.ts';
import {found} from '../../platform/http/refusal.ts';
import {stepsOf, withSteps} from './rounds.ts';
import {
  isStillApprover,
  principalsOf,
  seesRequest,
  viewerOf,
  type Viewer,
} from './visibility.ts';
import {headedBy} from '../members/managers.queries.ts';
import {worksIn} from '../members/workplace.queries.ts';

interface Subject<Key> {
  type: SubjectType;
  table: string;
  /** The column that lists are ordered by; `startOf` gives the same value. */
  start: Key;
}

interface Shape {
  whose: 'member' | 'everyone' | 'within_reach';
  status: RequestStatus | undefined;
  isLaterPage: boolean;
  inDepartment: boolean;
  atSite: boolean;
}

interface Values extends Viewer {
  org_id: string;
  membership_id: string;
  department_id: string;
  site: string;
  last_start: string;
  last_id: string;
  limit: number;
}

interface Source {
  /** Tables and a `where` clause. */
  from: RawBuilder<unknown>;
  start: string;
  id: string;
}

/** Where a viewer's requests are found. Each source has an index in list order. */
function sources(
  {type, table, start}: Subject<string>,
  {whose, status}: Shape,
  param: Params<Values>,
): Source[] {
  const org_id = param('org_id');
  const viewer_id = param('viewer_id');
  const requests = sql`${sql.table(table)} r`;
  const own = {start: `r.${start}`, id: 'r.id'};
  const asked = {start: 'a.subject_start', id: 'a.subject_id'};
  const all = sql`${requests} where r.org_id = ${org_id}`;
  if (whose === 'everyone') {
    // The condition repeats that of the partial index, so that the database uses the index.
    const isRare = status && status !== 'approved';
    return [
      {...own, from: isRare ? sql`${all} and r.status <> 'approved'` : all},
    ];
  }
  if (whose === 'member') {
    const from = sql`${all} and r.membership_id = ${param('membership_id')}
      and ${seesRequest('r', param)}`;
    return [{...own, from}];
  }
  // A cross join keeps SQLite from starting at the organisation's requests.
  const team = sql`memberships m cross join ${requests}
    where m.manager_id = ${viewer_id}
      and r.org_id = m.org_id and r.membership_id = m.id`;
  const steps = sql`approvers a cross join ${requests} where r.id = a.subject_id`;
  return [
    {...own, from: sql`${all} and r.membership_id = ${viewer_id}`},
    {...own, from: team},
    {
      ...own,
      // The first condition is tested once, so that others' lists pay nothing for it.
      from: sql`${all} and exists (${headedBy(viewer_id)})
        and r.membership_id || '' in (select id from memberships where department_id in (${headedBy(viewer_id)}))`,
    },
    {
      ...asked,
      from: sql`${steps} and a.member_id = ${viewer_id}
        and a.subject_type = ${sql.lit(type)} and a.subject_start is not null
        and ${isStillApprover(param)}`,
    },
    {
      ...asked,
      from: sql`${steps} and a.waiting and a.member_id in (${principalsOf(param)})`,
    },
  ];
}

/** A page from each source, so the cost does not grow with the organisation. */
function candidates(
  subject: Subject<string>,
  shape: Shape,
  param: Params<Values>,
): RawBuilder<SqlBool> {
  // Written as an expression, so that SQLite uses the person's index and not the one on status.
  const status =
    shape.whose === 'everyone' ? sql`r.status` : sql`r.status || ''`;
  const workplace = worksIn('memberships', {
    department_id: shape.inDepartment ? param('department_id') : undefined,
    site: shape.atSite ? param('site') : undefined,
  });
  const pages = sources(subject, shape, param).map(source => {
    const [start, id] = [sql.ref(source.start), sql.ref(source.id)];
    return sql`select id from (
      select distinct ${start} as start, ${id} as id from ${source.from}
      ${shape.status ? sql`and ${status} = ${sql.lit(shape.status)}` : sql``}
      ${shape.inDepartment || shape.atSite ? sql`and exists (select 1 from memberships where id = r.membership_id and ${workplace})` : sql``}
      ${shape.isLaterPage ? sql`and (${start}, ${id}) < (${param('last_start')}, ${param('last_id')})` : sql``}
      order by 1 desc, 2 desc limit ${param('limit')}) page`;
  });
  return sql`r.id in (${sql.join(pages, sql` union all `)})`;
}

interface RequestReader<Request> {
  /** The requests that the caller may see, latest start first. */
  list(context: MemberReading, filters: RequestFilters): Promise<Page<Request>>;
  load(context: MemberReading, id: string): Promise<Request>;
}

/** Reads one type of request with its timeline. `select` names its table `r`. */
export function requestReader<
  Schema,
  From extends keyof Schema,
  Key extends string,
  Row extends Record<Key | 'id', string>,
>(
  subject: Subject<Key>,
  select: (db: Db) => SelectQueryBuilder<Schema, From, Row>,
): RequestReader<Row & {steps: ApprovalStep[]}> {
  const findPage = preparedByShape((db, shape: Shape, param: Params<Values>) =>
    select(db)
      .where(candidates(subject, shape, param))
      .orderBy(sql.ref(`r.${subject.start}`), 'desc')
      .orderBy(sql.ref('r.id'), 'desc')
      .limit(param('limit')),
  );
  const findOne = prepared(
    (db, param: Params<Viewer & {org_id: string; id: string}>) =>
      select(db)
        .where(
          sql<SqlBool>`r.id = ${param('id')} and r.org_id = ${param('org_id')}`,
        )
        .where(seesRequest('r', param)),
  );
  return {
    async list(context, filters) {
      const {membership_id = '', status, cursor, limit} = filters;
      const {department_id = '', site = ''} = filters;
      const viewer = viewerOf(context);
      const unfiltered = viewer.admin ? 'everyone' : 'within_reach';
      const [last_start = '', last_id = ''] = cursor
        ? readCursor(cursor, 2)
        : [];
      const rows = await findPage(
        context.db,
        {
          whose: membership_id ? 'member' : unfiltered,
          status,
          isLaterPage: Boolean(cursor),
          inDepartment: department_id !== '',
          atSite: site !== '',
        },
        {
          ...viewer,
          org_id: context.caller.org_id,
          membership_id,
          department_id,
          site,
          last_start,
          last_id,
          limit: limit + 1,
        },
      );
      const page = toPage(rows, limit, row => [row[subject.start], row.id]);
      return {...page, items: await withSteps(context, page.items)};
    },
    async load(context, id) {
      const key = {...viewerOf(context), org_id: context.caller.org_id, id};
      const [rows, steps] = await Promise.all([
        findOne(context.db, key),
        stepsOf(context, id),
      ]);
      return {...found(rows[0]), steps};
    },
  };
}
