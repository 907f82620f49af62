import {
  mayOverrule,
  type RequestRecord,
  type RequestStatus,
} from '../../../contract/approvals.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {
  clash,
  forbidden,
  found,
  invalidField,
  type Refusal,
} from '../../platform/http/refusal.ts';
import {close} from './advance.ts';
import {auditOutcome, notifyRequester} from './notify-and-audit.ts';
import {findLatestRequest, loadRound} from './rounds.ts';

/** Subjects whose status simply mirrors their request's. */
type PlainTable = 'overtime_entries' | 'vehicle_requests';

export async function setPlainStatus(
  {db}: Writing,
  table: PlainTable,
  id: string,
  status: RequestStatus,
): Promise<void> {
  await db.updateTable(table).set({status}).where('id', '=', id).execute();
}

export const cancellingNeedsReason = (): Refusal =>
  invalidField('reason', {
    en: 'Give a reason for cancelling.',
    tr: 'İptal gerekçesini yazın.',
  });

function whyNotCancellable(request: RequestRecord, isOwner: boolean): Refusal {
  if (request.status === 'rejected' || request.status === 'cancelled') {
    return clash('not_cancellable', {
      en: 'This request is already closed.',
      tr: 'Bu talep zaten kapanmış.',
    });
  }
  return isOwner
    ? clash('not_cancellable', {
        en: 'This request can no longer be withdrawn. Ask your approver or HR to cancel it.',
        tr: 'Bu talep artık geri çekilemez. İptal için onaylayan yöneticinize veya İK’ya başvurun.',
      })
    : forbidden();
}

/** Its owner needs no reason while they may still withdraw it. Anyone else must give one. */
export async function cancelPlainRequest(
  tx: MemberWriting,
  table: PlainTable,
  request: RequestRecord,
  {reason, withdrawable}: {reason?: string | null; withdrawable: boolean},
): Promise<void> {
  const {org_id, id: actor_id} = tx.caller;
  const isOwner = request.membership_id === actor_id;
  if (!(isOwner && withdrawable)) {
    if (!mayOverrule(request, tx.caller)) {
      throw whyNotCancellable(request, isOwner);
    }
    if (!reason) {
      throw cancellingNeedsReason();
    }
  }
  const at = tx.now.toISOString();
  await tx.db
    .updateTable(table)
    .set({
      status: 'cancelled',
      cancellation: reason ? {actor_id, at, reason} : null,
    })
    .where('id', '=', request.id)
    .execute();
  const [latest] = await findLatestRequest(tx.db, {
    org_id,
    subject_id: request.id,
  });
  const round = await loadRound(tx, found(latest));
  await auditOutcome(tx, await close(tx, round, 'cancelled'), reason);
  if (!isOwner) {
    await notifyRequester(tx, round, 'cancelled', reason);
  }
}
