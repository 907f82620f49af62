import {updateSummaries} from '../approvals/engine.ts';
import type {Writing} from '../../platform/context.ts';
import type {LeaveTypeRow} from '../../schema/tables/leave.ts';
import {summaryOf} from './summary.ts';

/** Approvals keep a summary of each request, with the name of its type. */
export async function renameInApprovals(
  tx: Writing,
  type: LeaveTypeRow,
): Promise<void> {
  const requests = await tx.db
    .selectFrom('leave_requests')
    .selectAll()
    .where('org_id', '=', type.org_id)
    .where('leave_type_id', '=', type.id)
    .execute();
  await updateSummaries(
    tx,
    new Map(requests.map(row => [row.id, summaryOf(row, type)])),
  );
}
