import type {RequestRecord, RequestStatus} from '../../contract/approvals.ts';
import type {MemberWriting, Writing} from '../context.ts';
import {clash, forbidden, found} from '../http/refusal.ts';
import {close} from './advance.ts';
import {auditOutcome} from './announce.ts';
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

export async function cancelOwnRequest(
  tx: MemberWriting,
  table: PlainTable,
  {id, membership_id}: RequestRecord,
  isCancellable: boolean,
): Promise<void> {
  if (membership_id !== tx.caller.id) {
    throw forbidden({
      en: 'Only the person who made a request can withdraw it.',
      tr: 'Bir talebi yalnızca sahibi geri çekebilir.',
    });
  }
  if (!isCancellable) {
    throw clash('not_cancellable', {
      en: 'This request can no longer be withdrawn.',
      tr: 'Bu talep artık geri çekilemez.',
    });
  }
  const key = {org_id: tx.caller.org_id, subject_id: id};
  const [request] = await findLatestRequest(tx.db, key);
  const round = await loadRound(tx, found(request));
  await setPlainStatus(tx, table, id, 'cancelled');
  await close(tx, round, 'cancelled');
  await auditOutcome(tx, round, 'cancelled');
}
