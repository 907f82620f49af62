import {sql, type NotNull, type RawBuilder, type SqlBool} from 'kysely';
import type {
  PastDecision,
  PendingApproval,
  RequestStatus,
  WaitingRequest,
} from '../../../contract/approvals.ts';
import type {Page, Paging} from '../../../contract/fields.ts';
import type {MemberReading} from '../../platform/context.ts';
import {paged, readCursor, toPage} from '../../platform/db/paging.ts';
import {paramsOf, prepared, type Params} from '../../platform/db/prepared.ts';
import {subjectOf} from './advance.ts';
import {principalsOf, seesRound, viewerOf, type Viewer} from './visibility.ts';

const rowColumns = [
  's.id',
  's.subject_type',
  's.subject_id',
  's.order',
  's.approver_id',
  's.decision',
  'r.requester_id',
  'm.display_name as requester_name',
  'r.requested_at',
] as const;

/** The same rule as `deciders`, over the step `s` of the request `r`. */
function waitsFor(param: Params<Viewer>): RawBuilder<SqlBool> {
  const me = param('viewer_id');
  return sql`s.id in (
      select step_id from approvers where waiting and member_id = ${me}
      union all
      select step_id from approvers
        where waiting and member_id in (${principalsOf(param)}))
    and r.requester_id <> ${me}
    and cast(r.assignee_ids as varchar) not like '%' || ${me} || '%'
    and (s."order" = 1 or not exists (select 1 from approval_steps earlier
      where earlier.subject_id = s.subject_id and earlier.round = s.round
        and coalesce(earlier.decided_by, '') = ${me}))`;
}

interface After {
  after_time: string;
  after_id: string;
  limit: number;
}

const findPending = prepared((db, param: Params<Viewer & After>) =>
  db
    .selectFrom('approval_steps as s')
    .innerJoin('approval_requests as r', 'r.id', 's.request_id')
    .innerJoin('memberships as m', 'm.id', 'r.requester_id')
    .select([...rowColumns, 'r.summary'])
    .where(waitsFor(param))
    .where(
      sql<SqlBool>`(r.requested_at, s.id) > (${param('after_time')}, ${param('after_id')})`,
    )
    .orderBy('r.requested_at')
    .orderBy('s.id')
    .limit(param('limit')),
);

export async function listPending(
  context: MemberReading,
  {limit, cursor}: Paging,
): Promise<Page<PendingApproval>> {
  const [after_time = '', after_id = ''] = cursor ? readCursor(cursor, 2) : [];
  const rows = await findPending(context.db, {
    ...viewerOf(context),
    after_time,
    after_id,
    limit: limit + 1,
  });
  const page = toPage(rows, limit, row => [row.requested_at, row.id]);
  const leave = page.items.filter(row => row.subject_type === 'leave');
  const outlooks = await subjectOf(context, {subject_type: 'leave'}).outlooks?.(
    context,
    new Map(leave.map(row => [row.subject_id, row.summary])),
  );
  const items = page.items.map(row => ({
    ...row,
    outlook: outlooks?.get(row.subject_id),
  }));
  return {...page, items};
}

const findCount = prepared((db, param: Params<Viewer>) =>
  db
    .selectFrom('approval_steps as s')
    .innerJoin('approval_requests as r', 'r.id', 's.request_id')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where(waitsFor(param)),
);

export async function countPending(context: MemberReading): Promise<number> {
  const [row] = await findCount(context.db, viewerOf(context));
  return row?.count ?? 0;
}

const findOwnWaiting = prepared(
  (db, param: Params<{org_id: string; id: string; limit: number}>) =>
    db
      .selectFrom('approval_requests as r')
      .innerJoin('approval_steps as s', 's.subject_id', 'r.subject_id')
      .select(['r.subject_type', 'r.subject_id', 'r.summary', 'r.requested_at'])
      .select('s.asked_ids')
      .where('r.org_id', '=', param('org_id'))
      .where('r.requester_id', '=', param('id'))
      .where('r.status', '=', sql.lit('pending'))
      .where('s.state', '=', sql.lit('waiting'))
      .orderBy('r.requested_at')
      .limit(param('limit')),
);

/** The caller's own pending requests, oldest first. */
export function listOwnWaiting(
  {db, caller}: MemberReading,
  limit: number,
): Promise<WaitingRequest[]> {
  return findOwnWaiting(db, {org_id: caller.org_id, id: caller.id, limit});
}

/** What the caller decided, as it was then. Only those who still see it learn more. */
export function listDecisions(
  context: MemberReading,
  paging: Paging,
): Promise<Page<PastDecision>> {
  const isSeen = seesRound(paramsOf(viewerOf(context)));
  const query = context.db
    .selectFrom('approval_steps as s')
    .innerJoin('approval_requests as r', 'r.id', 's.request_id')
    .innerJoin('memberships as m', 'm.id', 'r.requester_id')
    .select([...rowColumns, 's.reason', 's.decided_at'])
    .select('s.decided_summary as summary')
    .$narrowType<{summary: NotNull}>()
    .select(
      sql<RequestStatus | null>`case when ${isSeen} then r.status end`.as(
        'status',
      ),
    )
    .where('s.decided_by', '=', context.caller.id);
  return paged(query, paging, ['s.decided_at', 's.id'], 'desc');
}
