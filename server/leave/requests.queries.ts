import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {RequestFilters} from '../../contract/approvals.ts';
import type {Page} from '../../contract/fields.ts';
import type {LeaveRequest} from '../../contract/leave.ts';
import {withSteps} from '../approvals/engine.ts';
import {
  approves,
  principalsOf,
  seesRequest,
  viewerOf,
  type Viewer,
} from '../approvals/visibility.ts';
import type {MemberReading, Reading} from '../context.ts';
import {paged} from '../db/paging.ts';
import {found} from '../http/refusal.ts';
import type {LeaveRow} from './leave.tables.ts';

const listedColumns = [
  'r.id',
  'r.membership_id',
  'r.leave_type_id',
  't.names as type_names',
  'r.start',
  'r.end',
  'r.half',
  'r.days',
  'r.note',
  'r.status',
  'r.filed_by',
  'r.created_at',
] as const;

/** Pending and approved leave holds its dates and its days. */
export const liveStatuses = ['pending', 'approved'] as const;

/** Lets a list start from a few people, not from the whole organisation. */
function withinReach(viewer: Viewer): RawBuilder<SqlBool> {
  const {viewer_id} = viewer;
  return sql`r.membership_id in (
    select id from memberships where id = ${viewer_id} or manager_id = ${viewer_id}
    union select asked.membership_id
      from approvers join leave_requests asked on asked.id = approvers.subject_id
      where member_id in (select ${viewer_id} union ${principalsOf(viewer)}))`;
}

export async function listRequests(
  context: MemberReading,
  input: RequestFilters & {id?: string},
): Promise<Page<LeaveRequest>> {
  const {db, caller} = context;
  const viewer = viewerOf(context);
  const isOpenEnded = !input.id && !input.membership_id && !viewer.admin;
  const query = db
    .selectFrom('leave_requests as r')
    .innerJoin('leave_types as t', 't.id', 'r.leave_type_id')
    .select(listedColumns)
    .where(eb =>
      eb.and({
        // Naming the type's organisation keeps SQLite off the index of all requests.
        [isOpenEnded ? 't.org_id' : 'r.org_id']: caller.org_id,
        'r.id': input.id,
        'r.membership_id': input.membership_id,
        'r.status': input.status,
      }),
    )
    .$if(isOpenEnded, all => all.where(withinReach(viewer)))
    .where(seesRequest('r', viewer));
  const page = await paged(query, input, ['r.start', 'r.id'], 'desc');
  const items = page.items.map(row => ({...row, half_day: row.half !== null}));
  return {...page, items: await withSteps(context, items)};
}

export async function readRequest(
  context: MemberReading,
  id: string,
): Promise<LeaveRequest> {
  const {items} = await listRequests(context, {id, limit: 1});
  return found(items[0]);
}

export interface SeenRequest {
  row: LeaveRow;
  isOwner: boolean;
  isAdmin: boolean;
  /** An approver or administrator, who may cancel or shorten approved leave. */
  oversees: boolean;
}

/** Undefined when the caller may not see it. */
export async function findSeenRequest(
  context: MemberReading,
  id: string,
): Promise<SeenRequest | undefined> {
  const {db, caller} = context;
  const viewer = viewerOf(context);
  const seen = await db
    .selectFrom('leave_requests as r')
    .selectAll()
    .select(approves('r.id', viewer).as('approves'))
    .where('org_id', '=', caller.org_id)
    .where('id', '=', id)
    .where(seesRequest('r', viewer))
    .executeTakeFirst();
  if (!seen) {
    return undefined;
  }
  const {approves: isApprover, ...row} = seen;
  const isOwner = row.membership_id === caller.id;
  const isAdmin = viewer.admin === 1;
  const oversees = isAdmin || (Boolean(isApprover) && !isOwner);
  return {row, isOwner, isAdmin, oversees};
}

export function liveRequestsOf(
  {db}: Reading,
  {org_id, id}: {org_id: string; id: string},
  from: string,
  to: string,
): Promise<Pick<LeaveRow, 'id' | 'start' | 'end' | 'half' | 'status'>[]> {
  return db
    .selectFrom('leave_requests')
    .select(['id', 'start', 'end', 'half', 'status'])
    .where('org_id', '=', org_id)
    .where('membership_id', '=', id)
    .where('start', '<=', to)
    .where('end', '>=', from)
    .where('status', 'in', liveStatuses)
    .execute();
}
