import {
  mayLiftApproval,
  responsibleFor,
} from '../../../contract/tasks-rules.ts';
import {
  addAssignees,
  isOpen,
  lacksOnlyAssignees,
  requestApproval,
  stepsOf,
  updateSummary,
  withdrawApproval,
  type NewRequest,
} from '../approvals/engine.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {brokenRule} from '../../platform/http/refusal.ts';
import type {ApprovalSubject} from '../hooks.ts';
import {asLeader} from '../members/managers.queries.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {tellOfEdit} from './follower-notices.ts';
import {requestersOf} from './followers.queries.ts';
import {storeTask} from './task-effects.ts';
import {logEdit} from './task-log.queries.ts';
import {lockAnyTask, lockTask, saveTask} from './task-rows.ts';
import type {TaskRow} from '../../schema/tables/tasks.ts';

type People = Omit<NewRequest, 'org_id' | 'subject_id' | 'summary'>;

/** The request is made for the people whose task it is, whoever finishes it. */
async function peopleOf(tx: MemberWriting, task: TaskRow): Promise<People> {
  const {creator_id, assignee_ids, approval_required_by} = task;
  const finisherId = tx.caller.id;
  const responsible = responsibleFor(task);
  // Otherwise a creator could pass the task to a colleague, finish it, and so
  // approve what somebody else wanted to check.
  const isCheckedCreator =
    finisherId === creator_id &&
    !mayLiftApproval(
      task,
      await asLeader(tx, creator_id, [approval_required_by]),
    );
  const isOwn = responsible.includes(finisherId) || isCheckedCreator;
  const requester_id = isOwn ? finisherId : (responsible[0] ?? creator_id);
  const creatorDecides = ![requester_id, ...responsible].includes(creator_id);
  return {
    requester_id,
    assignee_ids,
    finished_by: isOwn ? null : finisherId,
    creator_id: creatorDecides ? creator_id : undefined,
  };
}

/** Assigning a task to all who could approve it would lift the requirement, so it takes that right. */
async function checkNotBypassed(
  tx: MemberWriting,
  task: TaskRow,
): Promise<void> {
  const {org_id, id, approval_required_by} = task;
  const caller = await asLeader(tx, tx.caller.id, [approval_required_by]);
  if (
    !mayLiftApproval(task, caller) &&
    (await lacksOnlyAssignees(tx, {org_id, subject_id: id}))
  ) {
    throw brokenRule('no_approver_left', {
      en: 'Nobody could approve this task, because everyone who might is an assignee. Take one of them off it, or ask the person who required approval to finish it.',
      tr: 'Onay verebilecek herkes görevin sorumlusu olduğu için görevi onaylayacak kimse kalmıyor. Birini sorumlulardan çıkarın ya da görevi onay şartını koyan kişinin tamamlamasını isteyin.',
    });
  }
}

/** Asks for approval or withdraws the request, as a stored change calls for. */
export async function followApproval(
  tx: MemberWriting,
  before: TaskRow | undefined,
  after: TaskRow,
): Promise<TaskRow> {
  const {org_id, id, assignee_ids, title} = after;
  const summary = {type: 'task', title} as const;
  const waited = before?.status === 'awaiting_approval';
  const waits = after.status === 'awaiting_approval';
  if (!waited && !waits) {
    return after;
  }
  if (!waited) {
    const people = await peopleOf(tx, after);
    await requestApproval(tx, {org_id, subject_id: id, summary, ...people});
  } else if (!waits) {
    await withdrawApproval(tx, org_id, id);
  } else {
    if (before.title !== title) {
      await updateSummary(tx, org_id, id, summary);
    }
    if (assignee_ids.some(each => !before.assignee_ids.includes(each))) {
      await addAssignees(tx, {org_id, subject_id: id}, assignee_ids);
    }
  }
  // The engine may have named approvers, or decided it at once.
  const task = await lockAnyTask(tx, org_id, id);
  if (waits && task.status === 'done') {
    await checkNotBypassed(tx, task);
  }
  return task;
}

export const taskApproval: ApprovalSubject = {
  lock: (tx, {subject_id}) => lockTask(tx, subject_id),

  async settled(tx, {org_id, subject_id, decision, decided_by, reason}) {
    const before = await lockAnyTask(tx, org_id, subject_id);
    const status = decision === 'approved' ? 'done' : 'in_progress';
    const after = await storeTask(tx, before, {...before, status});
    if (decided_by) {
      const entry = {author_id: decided_by, body: reason ?? ''};
      await tellOfEdit(
        tx,
        {before, after},
        {
          author: await loadMemberRow(tx, org_id, decided_by),
          entry_id: await logEdit(tx, {before, after}, entry),
          alreadyTold: await requestersOf(tx, after),
        },
      );
    }
  },

  async approversChanged(tx, {org_id, subject_id}) {
    const task = await lockAnyTask(tx, org_id, subject_id);
    const steps = await stepsOf(tx, subject_id);
    const asked = steps.filter(isOpen).flatMap(step => step.asked_ids);
    await saveTask(tx, task, {...task, approver_ids: [...new Set(asked)]});
  },
};
