import type {LeaveChange} from '../../../contract/leave.ts';
import type {Writing} from '../../platform/context.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';
import {updateSummary, withdrawApproval} from '../approvals/engine.ts';
import {
  addEntries,
  entriesFor,
  pendingEntries,
  releasePending,
} from './entries.ts';
import {tellAbsences} from './notify-and-audit.ts';
import {writeLeaveRow} from './requests.queries.ts';
import {summariser} from './summary.ts';

export type Cause = Pick<LeaveChange, 'reason' | 'actor_id'>;

export function withChange(
  before: LeaveRow,
  after: LeaveRow,
  change: Cause & Pick<LeaveChange, 'kind'>,
  now: Date,
): LeaveRow {
  const days_after = after.status === 'cancelled' ? 0 : after.days;
  const line = {
    ...change,
    at: now.toISOString(),
    days_before: before.days,
    days_after,
  };
  return {...after, changes: [...before.changes, line]};
}

/** Stores a cancelled, shorter or recounted request, and brings its ledger and approvals in line. */
export async function storeChange(
  tx: Writing,
  before: LeaveRow,
  columns: Partial<LeaveRow>,
  change: Cause & Pick<LeaveChange, 'kind'>,
): Promise<LeaveRow> {
  const after = withChange(before, {...before, ...columns}, change, tx.now);
  const {id, org_id} = after;
  const isCancelled = after.status === 'cancelled';
  await writeLeaveRow(tx, after);
  if (before.status === 'pending') {
    await releasePending(tx, [id]);
    await addEntries(tx, isCancelled ? [] : pendingEntries(after));
  } else {
    const kind = change.kind === 'uncovered' ? 'taken' : 'refund';
    const kept = isCancelled ? [] : after.breakdown;
    await addEntries(
      tx,
      entriesFor(after, before.breakdown, kept, {...change, kind}),
    );
    tellAbsences(tx, org_id);
  }
  if (isCancelled) {
    await withdrawApproval(tx, org_id, id);
  } else {
    const summarise = await summariser(tx, org_id);
    await updateSummary(tx, org_id, id, summarise(after));
  }
  return after;
}
