import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {leaveApi, LeaveRequest} from '../../../contract/leave.ts';
import {requestApproval} from '../approvals/engine.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import type {Outcome} from '../hooks.ts';
import {auditAndNotifyOwner, tellAbsences} from './notify-and-audit.ts';
import {summaryOf} from './summary.ts';
import {assess} from './assess.ts';
import {
  addEntries,
  markTaken,
  pendingEntries,
  releasePending,
} from './entries.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';
import {readRequest} from './requests.queries.ts';
import {chosenType} from './types.queries.ts';

/** One person's requests and the decisions on them take turns. */
export function lockLeaveOf(tx: Writing, memberId: string): Promise<void> {
  return tx.lock(`leave:${memberId}`);
}

export async function requestLeave(
  tx: MemberWriting,
  draft: ParsedInputOf<typeof leaveApi.create>,
): Promise<LeaveRequest> {
  await lockLeaveOf(tx, draft.membership_id ?? tx.caller.id);
  const type = await chosenType(tx, draft.leave_type_id);
  const {member, span, days, breakdown, refusal} = await assess(
    tx,
    draft,
    type,
  );
  if (refusal) {
    throw refusal;
  }
  const row: LeaveRow = {
    ...span,
    id: newId(),
    org_id: member.org_id,
    membership_id: member.id,
    leave_type_id: type.id,
    days,
    breakdown,
    note: draft.note ?? '',
    address: draft.address ?? '',
    status: 'pending',
    filed_by: tx.caller.id,
    changes: [],
    created_at: tx.now.toISOString(),
  };
  await insertRows(tx.db, 'leave_requests', [row]);
  await addEntries(tx, pendingEntries(row));
  if (member.id !== tx.caller.id) {
    await auditAndNotifyOwner(tx, row, {
      en: `Leave filed by ${tx.caller.display_name}`,
      tr: `${tx.caller.display_name} izin talebi girdi`,
    });
  }
  await requestApproval(tx, {
    org_id: row.org_id,
    subject_id: row.id,
    requester_id: member.id,
    leave_type_id: type.id,
    summary: summaryOf(row, type),
  });
  return readRequest(tx, row.id);
}

const recordOutcome = prepared(
  (db, param: Params<Pick<Outcome, 'org_id' | 'subject_id' | 'decision'>>) =>
    db
      .updateTable('leave_requests')
      .set({status: param('decision')})
      .where('org_id', '=', param('org_id'))
      .where('id', '=', param('subject_id')),
);

/** Its days were reserved when it was sent, so approving needs no second check of the balance. */
export async function settleLeave(
  tx: Writing,
  {org_id, subject_id, decision}: Outcome,
): Promise<void> {
  await recordOutcome(tx.db, {org_id, subject_id, decision});
  if (decision === 'approved') {
    await markTaken(tx, subject_id);
    tellAbsences(tx, org_id);
  } else {
    await releasePending(tx, [subject_id]);
  }
}
