import {spansOverlap} from '../../../contract/leave-count.ts';
import type {LeaveDetail} from '../../../contract/leave.ts';
import {stepsOf} from '../approvals/engine.ts';
import type {MemberReading} from '../../platform/context.ts';
import {found} from '../../platform/http/refusal.ts';
import {
  activeMembersWithRole,
  loadMemberRow,
} from '../members/members.queries.ts';
import type {AttachmentOwner} from '../hooks.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {loadAccount} from './accounts.ts';
import {yearsOf} from './assess.ts';
import {balanceOf} from './balances.ts';
import {obstacleToCancelling, obstacleToShortening} from './give-back.ts';
import {
  findSeenRequest,
  readRequest,
  type SeenRequest,
} from './requests.queries.ts';
import {calendarEntries} from './team-calendar.ts';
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
    if (seen.isAdmin) {
      return 'manage';
    }
    return mayAttach(seen) ? 'attach' : 'read';
  },
  async changed(tx, orgId, id) {
    const owner = await tx.db
      .selectFrom('leave_requests as r')
      .innerJoin('memberships as m', 'm.id', 'r.membership_id')
      .select(['m.id', 'm.manager_id'])
      .where('r.id', '=', id)
      .executeTakeFirstOrThrow();
    const steps = await stepsOf(tx, id);
    const administrators = await activeMembersWithRole(tx, orgId, 'admin');
    const viewers = [
      owner.id,
      owner.manager_id,
      ...steps.flatMap(step => [...step.asked_ids, step.decided_by]),
      ...administrators.map(administrator => administrator.id),
    ];
    tellMembers(tx, viewers, {topics: ['attachments']});
  },
};

export async function readDetail(
  context: MemberReading,
  {id}: {id: string},
): Promise<LeaveDetail> {
  const seen = found(await findSeenRequest(context, id));
  const {row} = seen;
  const owner = await loadMemberRow(context, row.org_id, row.membership_id);
  const [request, account, types, team] = await Promise.all([
    readRequest(context, id),
    loadAccount(context, owner.id, row.leave_type_id),
    loadLeaveTypes(context, row.org_id),
    calendarEntries(context, row, owner),
  ]);
  return {
    ...request,
    breakdown: row.breakdown,
    changes: row.changes,
    balances: account
      ? yearsOf(row).map(year => balanceOf(account, todayOf(context), year))
      : [],
    team_away: team.filter(
      entry => entry.membership_id !== owner.id && spansOverlap(entry, row),
    ),
    needs_document: types.some(
      type => type.id === row.leave_type_id && type.needs_document,
    ),
    may_attach: mayAttach(seen),
    may_cancel: !obstacleToCancelling(seen),
    may_shorten: !obstacleToShortening(seen),
  };
}
