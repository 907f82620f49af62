import {changeIn} from '../../../contract/approvals.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {leaveApi, LeaveRequest} from '../../../contract/leave.ts';
import {requestApproval} from '../approvals/engine.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {forbidden, type Refusal} from '../../platform/http/refusal.ts';
import type {Outcome, SubjectKey} from '../hooks.ts';
import {outsideEmployment} from '../members/employment.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {auditAndNotifyOwner, tellAbsences} from './notify-and-audit.ts';
import {summaryOf} from './summary.ts';
import {applyChange} from './ask-to-cancel.ts';
import {assess} from './assess.ts';
import {bookApproved, newLeave} from './book.ts';
import {
  addEntries,
  markTaken,
  pendingEntries,
  releasePending,
} from './entries.ts';
import type {LeaveRow, LeaveTypeRow} from '../../schema/tables/leave.ts';
import {loadLeaveRow, readRequest, writeStatus} from './requests.queries.ts';
import {followSickness} from './sickness.ts';
import {chosenType} from './types.queries.ts';

type Draft = ParsedInputOf<typeof leaveApi.create>;

/** One person's requests and the decisions on them take turns. */
export function lockLeaveOf(tx: Writing, memberId: string): Promise<void> {
  return tx.lock(`leave:${memberId}`);
}

function checkMayRecord(
  {caller}: MemberWriting,
  {membership_id = caller.id}: Draft,
): void {
  if (!caller.roles.includes('admin')) {
    throw forbidden();
  }
  if (membership_id === caller.id) {
    throw forbidden({
      en: 'You cannot record your own leave as approved. Send it for approval.',
      tr: 'Kendi izninizi onaylanmış olarak kaydedemezsiniz. Onaya gönderin.',
    });
  }
}

async function recordAsApproved(
  tx: MemberWriting,
  row: LeaveRow,
): Promise<void> {
  await bookApproved(tx, row.org_id, [row]);
  await auditAndNotifyOwner(tx, row, {
    en: `Leave recorded as approved by ${tx.caller.display_name}`,
    tr: `${tx.caller.display_name} onaylanmış izin kaydetti`,
  });
  await followSickness(tx, row);
}

async function sendForApproval(
  tx: MemberWriting,
  row: LeaveRow,
  type: LeaveTypeRow,
): Promise<void> {
  const {caller} = tx;
  const isForOther = row.membership_id !== caller.id;
  await insertRows(tx.db, 'leave_requests', [row]);
  await addEntries(tx, pendingEntries(row));
  if (isForOther) {
    await auditAndNotifyOwner(tx, row, {
      en: `Leave filed by ${caller.display_name}`,
      tr: `${caller.display_name} izin talebi girdi`,
    });
  }
  await requestApproval(tx, {
    org_id: row.org_id,
    subject_id: row.id,
    requester_id: row.membership_id,
    leave_type_id: type.id,
    summary: summaryOf(row, type),
    // A manager who reports someone sick is not asked to approve it as well.
    finished_by:
      isForOther && type.health && !caller.roles.includes('admin')
        ? caller.id
        : null,
  });
}

export async function requestLeave(
  tx: MemberWriting,
  draft: Draft,
): Promise<LeaveRequest> {
  if (draft.approved) {
    checkMayRecord(tx, draft);
  }
  await lockLeaveOf(tx, draft.membership_id ?? tx.caller.id);
  const type = await chosenType(tx, draft.leave_type_id);
  const {member, span, count, worked_dates, refusal} = await assess(
    tx,
    draft,
    type,
  );
  if (refusal) {
    throw refusal;
  }
  const row = newLeave(
    {
      org_id: member.org_id,
      membership_id: member.id,
      leave_type_id: type.id,
      status: draft.approved ? 'approved' : 'pending',
      filed_by: tx.caller.id,
      note: draft.note ?? '',
      address: draft.address ?? '',
      worked_dates,
    },
    span,
    count,
    tx.now,
  );
  await (draft.approved
    ? recordAsApproved(tx, row)
    : sendForApproval(tx, row, type));
  return readRequest(tx, row.id);
}

/** The upgrade left the later requests of earlier leavers waiting. Giving days back is always possible. */
export async function obstacleToApproving(
  tx: Writing,
  {org_id, subject_id}: SubjectKey,
): Promise<Refusal | undefined> {
  const {status, membership_id, start, end} = await loadLeaveRow(
    tx,
    subject_id,
  );
  return status === 'pending'
    ? outsideEmployment(
        await loadMemberRow(tx, org_id, membership_id),
        start,
        end,
      )
    : undefined;
}

/** Its days were reserved when it was sent, so approving needs no second check of the balance. */
export async function settleLeave(
  tx: Writing,
  {subject_id, decision, summary}: Outcome,
): Promise<void> {
  const change = changeIn(summary);
  if (change) {
    return decision === 'approved'
      ? applyChange(tx, subject_id, change)
      : undefined;
  }
  const row = await writeStatus(tx, subject_id, decision);
  if (decision === 'approved') {
    await markTaken(tx, subject_id);
    await followSickness(tx, row);
    tellAbsences(tx, row.org_id);
  } else {
    await releasePending(tx, [subject_id]);
  }
}
