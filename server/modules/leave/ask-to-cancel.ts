import type {AskedChange} from '../../../contract/approvals.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {spanUntil, type FullSpan} from '../../../contract/leave-spans.ts';
import type {leaveApi, LeaveRequest} from '../../../contract/leave.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {clash, forbidden, found} from '../../platform/http/refusal.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';
import {
  requestApproval,
  waitingChange,
  withdrawWaitingRound,
} from '../approvals/engine.ts';
import {checkShorter, giveBack} from './give-back.ts';
import {
  findSeenRequest,
  loadLeaveRow,
  readRequest,
} from './requests.queries.ts';
import {summaryOf} from './summary.ts';
import {loadLeaveTypes} from './types.queries.ts';

// Asking to cancel or shorten is a further round of the leave's own approval.
// The leave stands as it is until that round is approved.

export function keptAfter(row: LeaveRow, {end}: AskedChange): FullSpan | null {
  return end ? spanUntil(row, end) : null;
}

async function ownLeave(tx: MemberWriting, id: string): Promise<LeaveRow> {
  const {row, isOwner} = found(await findSeenRequest(tx, id));
  if (!isOwner) {
    throw forbidden();
  }
  return row;
}

export async function askToCancel(
  tx: MemberWriting,
  {id, reason, end = null}: ParsedInputOf<typeof leaveApi.askToCancel>,
): Promise<LeaveRequest> {
  const row = await ownLeave(tx, id);
  const key = {org_id: row.org_id, subject_id: id};
  if (row.status !== 'approved') {
    throw clash('leave_not_approved', {
      en: 'Only approved leave needs this. A request that waits can be withdrawn.',
      tr: 'Bu yalnızca onaylanmış izin için gerekir. Onay bekleyen talebi geri çekebilirsiniz.',
    });
  }
  if (await waitingChange(tx, key)) {
    throw clash('already_asked', {
      en: 'You have already asked to change this leave, and it waits for a decision.',
      tr: 'Bu izin için değişiklik talebiniz zaten onay bekliyor.',
    });
  }
  const change = {end, reason};
  const kept = keptAfter(row, change);
  if (kept) {
    checkShorter(row, kept);
  }
  const types = await loadLeaveTypes(tx, row.org_id);
  const type = found(types.find(each => each.id === row.leave_type_id));
  await requestApproval(tx, {
    ...key,
    requester_id: row.membership_id,
    leave_type_id: type.id,
    summary: {...summaryOf(row, type), change},
  });
  return readRequest(tx, id);
}

export async function withdrawAsk(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<LeaveRequest> {
  const key = {org_id: (await ownLeave(tx, id)).org_id, subject_id: id};
  if (!(await waitingChange(tx, key))) {
    throw clash('request_closed', {
      en: 'No change to this leave waits for a decision any more.',
      tr: 'Bu izin için onay bekleyen bir değişiklik kalmadı.',
    });
  }
  await withdrawWaitingRound(tx, key);
  return readRequest(tx, id);
}

export async function applyChange(
  tx: Writing,
  id: string,
  change: AskedChange,
): Promise<void> {
  const row = await loadLeaveRow(tx, id);
  await giveBack(tx, row, keptAfter(row, change), {
    reason: change.reason,
    actor_id: row.membership_id,
  });
}
