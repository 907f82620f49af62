import {
  requestApproval,
  stepsOf,
  updateSummary,
  withdrawApproval,
} from '../approvals/engine.ts';
import type {MemberWriting} from '../../platform/context.ts';
import type {ApprovalSubject} from '../hooks.ts';
import {storeTask} from './task-effects.ts';
import {logEdit} from './task-log.queries.ts';
import {holdTask, lockTask, saveTask} from './task-rows.ts';
import type {TaskRow} from '../../schema/tables/tasks.ts';

/** Asks for approval or withdraws the request, as a stored change calls for. */
export async function followApproval(
  tx: MemberWriting,
  before: TaskRow | undefined,
  after: TaskRow,
): Promise<TaskRow> {
  const {org_id, id, creator_id, title} = after;
  const summary = {type: 'task', title} as const;
  const waited = before?.status === 'awaiting_approval';
  const waits = after.status === 'awaiting_approval';
  if (!waited && !waits) {
    return after;
  }
  if (!waited) {
    const people = {requester_id: tx.caller.id, creator_id};
    await requestApproval(tx, {org_id, subject_id: id, summary, ...people});
  } else if (!waits) {
    await withdrawApproval(tx, org_id, id);
  } else if (before.title !== title) {
    await updateSummary(tx, org_id, id, summary);
  }
  // The engine may have named approvers, or settled the matter at once.
  return holdTask(tx, org_id, id);
}

export const taskApproval: ApprovalSubject = {
  lock: (tx, {subject_id}) => lockTask(tx, subject_id),

  async settled(tx, {org_id, subject_id, decision, decided_by, reason}) {
    const before = await holdTask(tx, org_id, subject_id);
    const status = decision === 'approved' ? 'done' : 'in_progress';
    const after = await storeTask(tx, before, {...before, status});
    if (decided_by) {
      const entry = {author_id: decided_by, body: reason ?? ''};
      await logEdit(tx, {before, after}, entry);
    }
  },

  async approversChanged(tx, {org_id, subject_id}) {
    const task = await holdTask(tx, org_id, subject_id);
    const steps = await stepsOf(tx, subject_id);
    const approver_ids = [...new Set(steps.flatMap(step => step.asked_ids))];
    await saveTask(tx, task, {...task, approver_ids});
  },
};
