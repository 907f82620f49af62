import type {LeaveDetail} from '../../../contract/leave.ts';
import {tellViewers, waitingChange} from '../approvals/engine.ts';
import {attachmentsOf} from '../attachments/attachments.queries.ts';
import type {MemberReading} from '../../platform/context.ts';
import {found} from '../../platform/http/refusal.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import type {AttachmentOwner} from '../hooks.ts';
import {loadBalanceRecord} from './balance-records.ts';
import {yearsOf} from './assess.ts';
import {balanceOf} from './balances.ts';
import {datesAround, eventExcessOf} from './event-limit.ts';
import {obstacleToCancelling, obstacleToShortening} from './give-back.ts';
import {
  findSeenRequest,
  liveRequestsOf,
  mayReadDocuments,
  readRequest,
  type SeenRequest,
} from './requests.queries.ts';
import {teammatesAwayDuring} from './team-calendar.ts';
import {todayOf} from '../../platform/today.ts';
import {loadLeaveTypes} from './types.queries.ts';

/** A medical report often comes after the leave has been approved. */
function mayAttach({row, isOwner, isAdmin}: SeenRequest): boolean {
  return (isOwner || isAdmin) && ['pending', 'approved'].includes(row.status);
}

export const leaveAttachments: AttachmentOwner = {
  async access(context, id) {
    const seen = await findSeenRequest(context, id);
    if (!seen) {
      return 'none';
    }
    const {org_id, membership_id, leave_type_id} = seen.row;
    const types = await loadLeaveTypes(context, org_id);
    const {health} = found(types.find(type => type.id === leave_type_id));
    if (!mayReadDocuments(context.caller, {health, membership_id})) {
      return 'none';
    }
    if (seen.isAdmin) {
      return 'manage';
    }
    return mayAttach(seen) ? 'attach' : 'read';
  },
  changed: (tx, org_id, subject_id) =>
    tellViewers(tx, {org_id, subject_id}, ['attachments', 'leave']),
};

export async function readDetail(
  context: MemberReading,
  {id}: {id: string},
): Promise<LeaveDetail> {
  const seen = found(await findSeenRequest(context, id));
  const {row} = seen;
  const owner = await loadMemberRow(context, row.org_id, row.membership_id);
  const around = datesAround(row);
  const [request, record, types, team, files, nearby, asked] =
    await Promise.all([
      readRequest(context, id),
      loadBalanceRecord(context, owner.id, row.leave_type_id),
      loadLeaveTypes(context, row.org_id),
      teammatesAwayDuring(context, row, owner),
      attachmentsOf(context, row.org_id, 'leave', [id]),
      liveRequestsOf(context, owner, around.start, around.end),
      waitingChange(context, {org_id: row.org_id, subject_id: id}),
    ]);
  const type = found(types.find(each => each.id === row.leave_type_id));
  return {
    ...request,
    breakdown: row.breakdown,
    changes: row.changes,
    worked_dates: row.worked_dates,
    asked_change: asked ?? null,
    event_excess:
      row.status === 'pending' ? eventExcessOf(type, row, nearby) : null,
    balances: record
      ? yearsOf(row).map(year => balanceOf(record, todayOf(context), year))
      : [],
    team_away: team,
    needs_document: type.needs_document,
    has_document: Boolean(files.get(id)?.length),
    may_read_documents: mayReadDocuments(context.caller, request),
    may_attach: mayAttach(seen),
    may_cancel: !obstacleToCancelling(seen),
    may_shorten: !obstacleToShortening(seen),
    may_ask_to_cancel: seen.isOwner && row.status === 'approved' && !asked,
  };
}
