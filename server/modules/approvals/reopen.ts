import type {RequestStatus} from '../../../contract/approvals.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {found} from '../../platform/http/refusal.ts';
import {advance, close} from './advance.ts';
import {auditOutcome, notifyRequester, tellRound} from './notify-and-audit.ts';
import {findLatestRequest, loadRound, type Round} from './rounds.ts';

async function roundOf(tx: MemberWriting, subject_id: string): Promise<Round> {
  const {org_id} = tx.caller;
  const [request] = await findLatestRequest(tx.db, {org_id, subject_id});
  return loadRound(tx, found(request));
}

/** Takes a cancellation back. The approvals given so far stand, and the rest are asked for. */
export async function reopenApproval(
  tx: MemberWriting,
  subject_id: string,
  status: RequestStatus,
): Promise<void> {
  const {org_id} = tx.caller;
  const [request] = await tx.db
    .updateTable('approval_requests')
    .set({status})
    .where(eb => eb.and({org_id, subject_id, round: 1, status: 'cancelled'}))
    .returningAll()
    .execute();
  if (request) {
    const round = await loadRound(tx, request);
    await (status === 'pending' ? advance(tx, round) : tellRound(tx, round));
  }
}

type PlainTable = 'overtime_entries' | 'vehicle_requests';

/** What is needed to put a cancelled overtime entry or booking back. */
export interface CancelledRequest {
  id: string;
  status: RequestStatus;
}

export async function cancelForLeaving(
  tx: MemberWriting,
  table: PlainTable,
  id: string,
  reason: string,
): Promise<CancelledRequest> {
  const round = await roundOf(tx, id);
  const at = tx.now.toISOString();
  const cancellation = {actor_id: tx.caller.id, at, reason};
  await tx.db
    .updateTable(table)
    .set({status: 'cancelled', cancellation})
    .where('id', '=', id)
    .execute();
  await auditOutcome(tx, await close(tx, round, 'cancelled'), reason);
  await notifyRequester(tx, round, 'cancelled', reason);
  return {id, status: round.request.status};
}

export async function restoreAfterLeaving(
  tx: MemberWriting,
  table: PlainTable,
  {id, status}: CancelledRequest,
): Promise<void> {
  await tx.db
    .updateTable(table)
    .set({status, cancellation: null})
    .where('id', '=', id)
    .execute();
  await notifyRequester(tx, await roundOf(tx, id), 'restored');
  await reopenApproval(tx, id, status);
}
