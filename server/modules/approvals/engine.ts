import {linksFor, type ChainLink} from '../../../contract/approval-chains.ts';
import {
  changeIn,
  type AskedChange,
  type Summary,
} from '../../../contract/approvals.ts';
import type {Topic} from '../../../contract/events.ts';
import type {MemberWriting, Reading, Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {newId} from '../../platform/db/ids.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {clash, found} from '../../platform/http/refusal.ts';
import type {SubjectKey} from '../hooks.ts';
import {advance, close} from './advance.ts';
import {auditOutcome, tellRound} from './notify-and-audit.ts';
import type {RequestRow} from '../../schema/tables/approvals.ts';
import {chainOf} from './chains.queries.ts';
import {planSteps} from './plan.ts';
import {findLatestRequest, findRequests, loadRound, startOf} from './rounds.ts';

export {isOpen, stepsOf} from './rounds.ts';

export interface NewRequest
  extends
    Pick<RequestRow, 'org_id' | 'subject_id' | 'requester_id' | 'summary'>,
    Partial<Pick<RequestRow, 'assignee_ids' | 'finished_by'>> {
  /** A task's creator, who takes the manager's place in the chain. */
  creator_id?: string;
  /** Its type may have a chain of its own. */
  leave_type_id?: string;
}

function withCreator(
  chain: ChainLink[],
  {creator_id}: NewRequest,
): ChainLink[] {
  return chain.map(link =>
    link.kind === 'manager' && creator_id
      ? {kind: 'member', member_id: creator_id}
      : link,
  );
}

/**
 * Starts a round for a subject that is already stored as pending. When nobody
 * else could decide, the subject is settled before this returns.
 */
export async function requestApproval(
  tx: MemberWriting,
  fields: NewRequest,
): Promise<void> {
  const {org_id, subject_id, requester_id, summary} = fields;
  const [[previous], chain] = await Promise.all([
    findLatestRequest(tx.db, fields),
    chainOf(tx, org_id, summary.type, fields.leave_type_id),
  ]);
  if (previous?.status === 'pending') {
    await close(tx, await loadRound(tx, previous), 'cancelled');
  }
  const request: RequestRow = {
    id: newId(),
    org_id,
    subject_type: summary.type,
    subject_id,
    round: (previous?.round ?? 0) + 1,
    requester_id,
    assignee_ids: fields.assignee_ids ?? [],
    finished_by: fields.finished_by ?? null,
    chain: withCreator(
      linksFor(chain, summary.type === 'leave' ? summary.days : 0),
      fields,
    ),
    summary,
    status: 'pending',
    requested_at: tx.now.toISOString(),
  };
  await insertRows(tx.db, 'approval_requests', [request]);
  const round = await advance(tx, await loadRound(tx, request));
  if (round.steps.some(step => step.decided_by === tx.caller.id)) {
    await auditOutcome(tx, round);
  }
}

/**
 * Gives a first round, with no steps, to subjects that an administrator has
 * recorded as approved.
 */
export async function recordApproved(
  {db, now}: Writing,
  subjects: NewRequest[],
): Promise<void> {
  const rows = subjects.map(
    ({org_id, subject_id, requester_id, summary}): RequestRow => ({
      id: newId(),
      org_id,
      subject_type: summary.type,
      subject_id,
      round: 1,
      requester_id,
      assignee_ids: [],
      finished_by: null,
      chain: [],
      summary,
      status: 'approved',
      requested_at: now.toISOString(),
    }),
  );
  await insertRows(db, 'approval_requests', rows);
}

/** The change to approved leave that waits for a decision, if there is one. */
export async function waitingChange(
  {db}: Reading,
  key: SubjectKey,
): Promise<AskedChange | undefined> {
  const [request] = await findLatestRequest(db, key);
  return request?.status === 'pending' ? changeIn(request.summary) : undefined;
}

/** Ends the round that waits. The subject, and its earlier rounds, stay as they are. */
export async function withdrawWaitingRound(
  tx: Writing,
  key: SubjectKey,
): Promise<void> {
  const [request] = await findLatestRequest(tx.db, key);
  if (request?.status === 'pending') {
    await close(tx, await loadRound(tx, request), 'cancelled');
  }
}

/** Moves a waiting task's steps away from people who were just assigned to it. */
export async function addAssignees(
  tx: Writing,
  key: SubjectKey,
  ids: string[],
): Promise<void> {
  const request = found((await findLatestRequest(tx.db, key))[0]);
  const assignee_ids = [...new Set([...request.assignee_ids, ...ids])];
  await tx.db
    .updateTable('approval_requests')
    .set({assignee_ids})
    .where('id', '=', request.id)
    .execute();
  await advance(tx, await loadRound(tx, {...request, assignee_ids}));
}

/** Whether the latest round ended only because those left to ask are assignees. */
export async function lacksOnlyAssignees(
  tx: MemberWriting,
  key: SubjectKey,
): Promise<boolean> {
  const request = found((await findLatestRequest(tx.db, key))[0]);
  const round = await loadRound(tx, request);
  const decided = round.steps.filter(step => step.decided_by);
  return (
    decided.every(step => step.decided_by !== tx.caller.id) &&
    planSteps({...request, assignee_ids: []}, decided, round).length > 0
  );
}

/** Refreshes the open screens of those who see the subject's request. */
export async function tellViewers(
  tx: Writing,
  key: SubjectKey,
  topics: Topic[],
): Promise<void> {
  const request = found((await findLatestRequest(tx.db, key))[0]);
  await tellRound(tx, await loadRound(tx, request), topics);
}

const findRoundOf = prepared((db, param: Params<{id: string}>) =>
  db
    .selectFrom('approval_requests')
    .select('round')
    .where('subject_id', '=', param('id'))
    .where('round', '=', 1),
);

/**
 * Rounds are found by their subject's id alone, so a record that took another's
 * id would get its timeline and its approvers. Check each id a client chooses.
 */
export async function checkUnusedId({db}: Reading, id: string): Promise<void> {
  if ((await findRoundOf(db, {id})).length > 0) {
    throw clash('id_in_use', {
      en: 'Another record already has this id.',
      tr: 'Bu kimlik başka bir kayıt için kullanılmış.',
    });
  }
}

/** Call when a subject is cancelled, whether or not it still waits. */
export async function withdrawApproval(
  tx: Writing,
  org_id: string,
  subject_id: string,
): Promise<void> {
  for (const request of await findRequests(tx.db, {org_id, subject_id})) {
    const {status, subject_type, round} = request;
    const standsUntilCancelled =
      status === 'approved' && subject_type !== 'task' && round === 1;
    if (status === 'pending' || standsUntilCancelled) {
      await close(tx, await loadRound(tx, request), 'cancelled');
    }
  }
}

/** The same for many approved requests for leave. The caller refreshes screens. */
export async function withdrawApprovals(
  tx: Writing,
  subjectIds: string[],
): Promise<void> {
  for (const ids of batches(subjectIds)) {
    await tx.db
      .updateTable('approval_requests')
      .set({status: 'cancelled'})
      .where('subject_id', 'in', ids)
      .where('round', '=', 1)
      .execute();
    const later = await tx.db
      .selectFrom('approval_requests')
      .selectAll()
      .where('subject_id', 'in', ids)
      .where('round', '>', 1)
      .execute();
    for (const request of later.filter(({status}) => status === 'pending')) {
      await close(tx, await loadRound(tx, request), 'cancelled');
    }
  }
}

/** A change that is decided keeps the dates that it was about. */
function revised(request: RequestRow, summary: Summary | undefined): Summary {
  const change = changeIn(request.summary);
  if (!change || summary?.type !== 'leave') {
    return summary ?? request.summary;
  }
  return request.status === 'pending' ? {...summary, change} : request.summary;
}

/** Updates what approvers' lists show when the subject itself changes. */
export async function updateSummary(
  tx: Writing,
  org_id: string,
  subject_id: string,
  summary: Summary,
): Promise<void> {
  const requests = await findRequests(tx.db, {org_id, subject_id});
  // A task's earlier rounds keep the title that it had then.
  for (const request of summary.type === 'task'
    ? requests.slice(-1)
    : requests) {
    await tx.db
      .updateTable('approval_requests')
      .set({summary: revised(request, summary)})
      .where('id', '=', request.id)
      .execute();
    const round = await loadRound(tx, request);
    await tx.db
      .updateTable('approvers')
      .set({subject_start: startOf(summary)})
      .where(
        'step_id',
        'in',
        tx.db
          .selectFrom('approval_steps')
          .select('id')
          .where(eb => eb.and({subject_id, round: request.round})),
      )
      .execute();
    await tellRound(tx, round);
  }
}

/** Updates the summaries of many subjects whose dates have not changed. The caller refreshes screens. */
export async function updateSummaries(
  {db}: Writing,
  summaries: Map<string, Summary>,
): Promise<void> {
  for (const ids of batches([...summaries.keys()])) {
    const requests = await db
      .selectFrom('approval_requests')
      .selectAll()
      .where('subject_id', 'in', ids)
      .execute();
    await db
      .insertInto('approval_requests')
      .values(
        requests.map(request => ({
          ...request,
          summary: revised(request, summaries.get(request.subject_id)),
        })),
      )
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(eb => ({summary: eb.ref('excluded.summary')})),
      )
      .execute();
  }
}
