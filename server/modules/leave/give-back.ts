import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {
  calendarAsCounted,
  countLeave,
  spanContains,
  spanOf,
  spanPhrase,
  type LeaveCount,
} from '../../../contract/leave-count.ts';
import type {
  leaveApi,
  LeaveChange,
  LeaveRequest,
} from '../../../contract/leave.ts';
import {updateSummary, withdrawApproval} from '../approvals/engine.ts';
import {cancellingNeedsReason} from '../approvals/plain-requests.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {
  brokenRule,
  clash,
  forbidden,
  found,
  type Refusal,
} from '../../platform/http/refusal.ts';
import {auditAndNotifyOwner, tellAbsences} from './notify-and-audit.ts';
import {summariser} from './summary.ts';
import {noWorkingTime} from './assess.ts';
import {addEntries, entriesFor, releasePending} from './entries.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';
import {
  findSeenRequest,
  readRequest,
  type SeenRequest,
} from './requests.queries.ts';

export function obstacleToCancelling(seen: SeenRequest): Refusal | undefined {
  const {row, isOwner, isAdmin, oversees} = seen;
  if (row.status === 'pending') {
    return isOwner || isAdmin ? undefined : forbidden();
  }
  if (row.status !== 'approved') {
    return clash('leave_closed', {
      en: `This request is already ${row.status}.`,
      tr: `Bu talep zaten ${row.status === 'rejected' ? 'reddedilmiş' : 'iptal edilmiş'}.`,
    });
  }
  if (oversees) {
    return undefined;
  }
  return isOwner
    ? clash('leave_approved', {
        en: 'This leave is approved. Ask your approver or HR to cancel or shorten it.',
        tr: 'Bu izin onaylandı. İptal ya da kısaltma için onaylayan yöneticinize veya İK’ya başvurun.',
      })
    : forbidden();
}

export function obstacleToShortening(seen: SeenRequest): Refusal | undefined {
  return seen.row.status === 'pending'
    ? clash('leave_pending', {
        en: 'Only approved leave can be shortened.',
        tr: 'Yalnızca onaylanmış izin kısaltılabilir.',
      })
    : obstacleToCancelling(seen);
}

/** Stores the change, and returns to the balance whatever `kept` leaves out. */
export async function giveBack(
  tx: MemberWriting,
  row: LeaveRow,
  columns: Partial<LeaveRow>,
  kept: LeaveCount,
  {kind, reason}: Pick<LeaveChange, 'kind' | 'reason'>,
): Promise<void> {
  const actor_id = tx.caller.id;
  const change: LeaveChange = {
    kind,
    at: tx.now.toISOString(),
    actor_id,
    reason,
    days_before: row.days,
    days_after: kept.days,
  };
  await tx.db
    .updateTable('leave_requests')
    .set({...columns, changes: [...row.changes, change]})
    .where('id', '=', row.id)
    .execute();
  if (row.status === 'pending') {
    await releasePending(tx, [row.id]);
    return;
  }
  const refund = {kind: 'refund', reason, actor_id} as const;
  await addEntries(tx, entriesFor(row, row.breakdown, kept.breakdown, refund));
  tellAbsences(tx, row.org_id);
}

export async function cancelLeave(
  tx: MemberWriting,
  input: ParsedInputOf<typeof leaveApi.cancel>,
): Promise<LeaveRequest> {
  const seen = found(await findSeenRequest(tx, input.id));
  const {row, isOwner} = seen;
  const obstacle = obstacleToCancelling(seen);
  if (obstacle) {
    throw obstacle;
  }
  const reason = input.reason || null;
  if (!reason && !(isOwner && row.status === 'pending')) {
    throw cancellingNeedsReason();
  }
  await giveBack(
    tx,
    row,
    {status: 'cancelled'},
    {days: 0, breakdown: []},
    {kind: 'cancelled', reason},
  );
  await withdrawApproval(tx, row.org_id, row.id);
  const title = {en: 'Leave cancelled', tr: 'İzin iptal edildi'};
  await auditAndNotifyOwner(tx, row, title, reason);
  return readRequest(tx, row.id);
}

export async function shortenLeave(
  tx: MemberWriting,
  input: ParsedInputOf<typeof leaveApi.shorten>,
): Promise<LeaveRequest> {
  const seen = found(await findSeenRequest(tx, input.id));
  const obstacle = obstacleToShortening(seen);
  if (obstacle) {
    throw obstacle;
  }
  const {row} = seen;
  const span = spanOf(input);
  if (!spanContains(row, span) || spanContains(span, row)) {
    const dates = spanPhrase(row);
    throw brokenRule('not_shorter', {
      en: `Choose a shorter period within ${dates.en}.`,
      tr: `${dates.tr} içinde kalan daha kısa bir süre seçin.`,
    });
  }
  const kept = countLeave(span, calendarAsCounted(row.breakdown));
  if (kept.days === 0) {
    throw noWorkingTime();
  }
  const {reason} = input;
  await giveBack(tx, row, {...span, ...kept}, kept, {
    kind: 'shortened',
    reason,
  });
  const shortened = {...row, ...span, ...kept};
  const summarise = await summariser(tx, row.org_id);
  await updateSummary(tx, row.org_id, row.id, summarise(shortened));
  const title = {en: 'Leave shortened', tr: 'İzin kısaltıldı'};
  await auditAndNotifyOwner(tx, shortened, title, reason);
  return readRequest(tx, row.id);
}
