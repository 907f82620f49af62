import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {
  calendarAsCounted,
  countLeave,
  isEmpty,
  type LeaveCount,
} from '../../../contract/leave-count.ts';
import {
  spanContains,
  spanOf,
  spanPhrase,
  type FullSpan,
} from '../../../contract/leave-spans.ts';
import type {leaveApi, LeaveRequest} from '../../../contract/leave.ts';
import {withdrawWaitingRound} from '../approvals/engine.ts';
import {cancellingNeedsReason} from '../approvals/plain-requests.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {
  brokenRule,
  clash,
  forbidden,
  found,
  type Refusal,
} from '../../platform/http/refusal.ts';
import {auditAndNotifyOwner} from './notify-and-audit.ts';
import {noWorkingTime} from './assess.ts';
import {storeChange, type Cause} from './changes.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';
import {
  findSeenRequest,
  readRequest,
  type SeenRequest,
} from './requests.queries.ts';
import {followSickness} from './sickness.ts';

export function obstacleToCancelling(seen: SeenRequest): Refusal | undefined {
  const {row, isOwner, isAdmin, isFiler, oversees} = seen;
  if (row.status === 'pending') {
    return isFiler || isAdmin ? undefined : forbidden();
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
        en: 'This leave is approved. Open it and ask to cancel or shorten it.',
        tr: 'Bu izin onaylandı. İzni açıp iptal ya da kısaltma talep edin.',
      })
    : forbidden();
}

export function obstacleToShortening(seen: SeenRequest): Refusal | undefined {
  if (seen.row.status === 'pending') {
    return clash('leave_pending', {
      en: 'Only approved leave can be shortened.',
      tr: 'Yalnızca onaylanmış izin kısaltılabilir.',
    });
  }
  const inHours = (): Refusal =>
    brokenRule('not_shorter', {
      en: 'Leave in hours cannot be shortened. Cancel it and enter it again.',
      tr: 'Saatlik izin kısaltılamaz. İptal edip yeniden girin.',
    });
  return (
    obstacleToCancelling(seen) ?? (seen.row.from_time ? inHours() : undefined)
  );
}

/** What a request would cost if only this part of it were kept. */
export function countPart(row: LeaveRow, span: FullSpan): LeaveCount {
  return countLeave({...row, ...span}, calendarAsCounted(row.breakdown));
}

export function checkShorter(row: LeaveRow, span: FullSpan): void {
  if (
    span.end < span.start ||
    !spanContains(row, span) ||
    spanContains(span, row)
  ) {
    const dates = spanPhrase(row);
    throw brokenRule('not_shorter', {
      en: `Choose a shorter period within ${dates.en}.`,
      tr: `${dates.tr} içinde kalan daha kısa bir süre seçin.`,
    });
  }
  if (isEmpty(countPart(row, span))) {
    throw noWorkingTime();
  }
}

/** Returns to the balance all of a request but the part that is kept. With none, it is cancelled. */
export async function giveBack(
  tx: Writing,
  row: LeaveRow,
  kept: FullSpan | null,
  cause: Cause,
): Promise<LeaveRow> {
  if (kept && row.status === 'approved') {
    // What its owner asked for was about the former dates.
    await withdrawWaitingRound(tx, {org_id: row.org_id, subject_id: row.id});
  }
  const after = await (kept
    ? storeChange(
        tx,
        row,
        {...kept, ...countPart(row, kept)},
        {...cause, kind: 'shortened'},
      )
    : storeChange(
        tx,
        row,
        {status: 'cancelled'},
        {...cause, kind: 'cancelled'},
      ));
  await followSickness(tx, row);
  return after;
}

/** The same when the caller does it, which is logged, and which its owner is told. */
export async function giveBackAndTell(
  tx: MemberWriting,
  row: LeaveRow,
  kept: FullSpan | null,
  reason: string | null,
): Promise<LeaveRow> {
  const after = await giveBack(tx, row, kept, {reason, actor_id: tx.caller.id});
  const title = kept
    ? {en: 'Leave shortened', tr: 'İzin kısaltıldı'}
    : {en: 'Leave cancelled', tr: 'İzin iptal edildi'};
  await auditAndNotifyOwner(tx, after, title, reason);
  return after;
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
  await giveBackAndTell(tx, row, null, reason);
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
  const span = spanOf(input);
  checkShorter(seen.row, span);
  await giveBackAndTell(tx, seen.row, span, input.reason);
  return readRequest(tx, input.id);
}
