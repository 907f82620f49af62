import type {RequestFilters} from '../../../contract/approvals.ts';
import type {Page} from '../../../contract/fields.ts';
import type {LeaveRequest} from '../../../contract/leave.ts';
import {requestReader} from '../approvals/request-lists.ts';
import {
  approves,
  seesRequest,
  viewerOf,
  type Viewer,
} from '../approvals/visibility.ts';
import type {
  Caller,
  MemberReading,
  Reading,
  Writing,
} from '../../platform/context.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {found} from '../../platform/http/refusal.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';

const listedColumns = [
  'r.id',
  'r.membership_id',
  'r.leave_type_id',
  't.names as type_names',
  'r.start',
  'r.end',
  'r.half',
  'r.from_noon',
  'r.from_time',
  'r.to_time',
  'r.days',
  'r.minutes',
  'r.note',
  't.health',
  'r.status',
  'r.filed_by',
  'r.collective_id',
  'r.created_at',
] as const;

/** Leave in these statuses blocks its dates and counts against the balance. */
export const liveStatuses = ['pending', 'approved'] as const;

const requests = requestReader(
  {type: 'leave', table: 'leave_requests', start: 'start'},
  db =>
    db
      .selectFrom('leave_requests as r')
      .innerJoin('leave_types as t', 't.id', 'r.leave_type_id')
      .select(listedColumns),
);

/** The note and documents of health leave are for its owner and administrators, in person. */
export function mayReadDocuments(
  caller: Caller,
  {health, membership_id}: Pick<LeaveRequest, 'health' | 'membership_id'>,
): boolean {
  return (
    !health ||
    (!caller.api_token &&
      (membership_id === caller.id || caller.roles.includes('admin')))
  );
}

function present(
  row: Omit<LeaveRequest, 'half_day'>,
  withNote: boolean,
): LeaveRequest {
  return {...row, half_day: row.half !== null, note: withNote ? row.note : ''};
}

export async function listRequests(
  context: MemberReading,
  filters: RequestFilters,
): Promise<Page<LeaveRequest>> {
  const page = await requests.list(context, filters);
  return {...page, items: page.items.map(row => present(row, !row.health))};
}

export async function readRequest(
  context: MemberReading,
  id: string,
): Promise<LeaveRequest> {
  const row = await requests.load(context, id);
  return present(row, mayReadDocuments(context.caller, row));
}

export interface SeenRequest {
  row: LeaveRow;
  isOwner: boolean;
  isAdmin: boolean;
  /** Its owner, or the manager or administrator who filed it for them. */
  isFiler: boolean;
  /** An approver or administrator, who may cancel or shorten approved leave. */
  oversees: boolean;
}

const findSeen = prepared(
  (db, param: Params<Viewer & {org_id: string; id: string}>) =>
    db
      .selectFrom('leave_requests as r')
      .selectAll()
      .select(approves('r.id', param).as('approves'))
      .where('org_id', '=', param('org_id'))
      .where('id', '=', param('id'))
      .where(seesRequest('r', param)),
);

/** Undefined when the caller may not see it. */
export async function findSeenRequest(
  context: MemberReading,
  id: string,
): Promise<SeenRequest | undefined> {
  const {db, caller} = context;
  const viewer = viewerOf(context);
  const [seen] = await findSeen(db, {...viewer, org_id: caller.org_id, id});
  if (!seen) {
    return undefined;
  }
  const {approves: isApprover, ...row} = seen;
  const isOwner = row.membership_id === caller.id;
  const isAdmin = viewer.admin === 1;
  const oversees = isAdmin || (Boolean(isApprover) && !isOwner);
  return {
    row,
    isOwner,
    isAdmin,
    isFiler: isOwner || row.filed_by === caller.id,
    oversees,
  };
}

const findLive = prepared(
  (db, param: Params<Record<'org_id' | 'id' | 'from' | 'to', string>>) =>
    db
      .selectFrom('leave_requests')
      .selectAll()
      .where('org_id', '=', param('org_id'))
      .where('membership_id', '=', param('id'))
      .where('start', '<=', param('to'))
      .where('end', '>=', param('from'))
      .where('status', 'in', liveStatuses)
      .orderBy('end'),
);

export function liveRequestsOf(
  {db}: Reading,
  {org_id, id}: {org_id: string; id: string},
  from: string,
  to: string,
): Promise<LeaveRow[]> {
  return findLive(db, {org_id, id, from, to});
}

const findRow = prepared((db, param: Params<{id: string}>) =>
  db.selectFrom('leave_requests').selectAll().where('id', '=', param('id')),
);

/** It does not check who is asking. */
export async function loadLeaveRow(
  {db}: Reading,
  id: string,
): Promise<LeaveRow> {
  return found((await findRow(db, {id}))[0]);
}

const setStatus = prepared(
  (db, param: Params<Pick<LeaveRow, 'id' | 'status'>>) =>
    db
      .updateTable('leave_requests')
      .set({status: param('status')})
      .where('id', '=', param('id'))
      .returningAll(),
);

export async function writeStatus(
  {db}: Writing,
  id: string,
  status: LeaveRow['status'],
): Promise<LeaveRow> {
  return found((await setStatus(db, {id, status}))[0]);
}

export async function writeLeaveRow(
  {db}: Writing,
  {id, ...columns}: LeaveRow,
): Promise<void> {
  await db
    .updateTable('leave_requests')
    .set(columns)
    .where('id', '=', id)
    .execute();
}

/** For up to a page of requests. It does not check who is asking. */
export function loadLeaveRows(
  {db}: Reading,
  ids: string[],
): Promise<LeaveRow[]> {
  return db
    .selectFrom('leave_requests')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
}
