import {isDeepStrictEqual} from 'node:util';
import type {RequestStatus, Verdict} from '../../../contract/approvals.ts';
import type {Reading, Writing} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import type {Refusal} from '../../platform/http/refusal.ts';
import type {ApprovalSubject} from '../hooks.ts';
import {notifyAsked, notifyRequester, tellRound} from './notify-and-audit.ts';
import type {RequestRow, StepRow} from '../../schema/tables/approvals.ts';
import {planSteps, type PlannedStep} from './plan.ts';
import {deciders, saveSteps, type Round} from './rounds.ts';
import {nobodyElse} from './wording.ts';

export function subjectOf(
  {services}: Reading,
  request: Pick<RequestRow, 'subject_type'>,
): ApprovalSubject {
  const [subject] = services.modules.flatMap(
    module => module.approvalSubjects?.[request.subject_type] ?? [],
  );
  if (!subject) {
    throw new Error(`No module settles ${request.subject_type} requests`);
  }
  return subject;
}

export async function obstacleTo(
  tx: Writing,
  request: RequestRow,
): Promise<Refusal | undefined> {
  return subjectOf(tx, request).obstacle?.(tx, request);
}

function newStep(
  request: RequestRow,
  planned: PlannedStep,
  order: number,
): StepRow {
  const [first = null, second] = planned.asked_ids;
  return {
    ...planned,
    id: newId(),
    org_id: request.org_id,
    request_id: request.id,
    subject_type: request.subject_type,
    subject_id: request.subject_id,
    round: request.round,
    order,
    approver_id: second ? null : first,
    state: 'upcoming',
    decision: 'pending',
    reason: null,
    decided_at: null,
    decided_by: null,
    waiting_since: null,
    reminded: false,
    decided_summary: null,
  };
}

/** A step keeps its id. It keeps its waiting time too, unless it passes to someone new. */
function carriedOver(fresh: StepRow, old: StepRow | undefined): StepRow {
  if (!old) {
    return fresh;
  }
  const keepsWaiting =
    old.state === fresh.state &&
    old.asked_ids.some(id => fresh.asked_ids.includes(id));
  const {id, waiting_since, reminded} = old;
  const step = {...fresh, id, ...(keepsWaiting && {waiting_since, reminded})};
  return isDeepStrictEqual(step, {...old}) ? old : step;
}

function remainingSteps(
  round: Round,
  decided: StepRow[],
  now: Date,
): StepRow[] {
  const {request, steps} = round;
  return planSteps(request, decided, round).map((planned, index) => {
    const step = newStep(request, planned, decided.length + index + 1);
    return carriedOver(
      index === 0
        ? {...step, state: 'waiting', waiting_since: now.toISOString()}
        : step,
      steps.find(old => old.link === planned.link),
    );
  });
}

const setStatus = prepared(
  (db, param: Params<{id: string; status: RequestStatus}>) =>
    db
      .updateTable('approval_requests')
      .set({status: param('status')})
      .where('id', '=', param('id')),
);

/** Ends a round. Whatever was not decided by then is skipped. */
export async function close(
  tx: Writing,
  round: Round,
  status: RequestStatus,
  steps = round.steps,
): Promise<Round> {
  await setStatus(tx.db, {id: round.request.id, status});
  const closed = await saveSteps(
    tx,
    round,
    steps.map(step =>
      step.state === 'decided' ? step : {...step, state: 'skipped'},
    ),
  );
  await subjectOf(tx, round.request).approversChanged?.(tx, round.request);
  await tellRound(tx, round);
  return {...closed, request: {...round.request, status}};
}

export async function settle(
  tx: Writing,
  round: Round,
  steps: StepRow[],
  {decision, reason = null}: Verdict,
): Promise<Round> {
  const closed = await close(tx, round, decision, steps);
  const {org_id, subject_id, summary} = round.request;
  const last = steps.filter(step => step.state === 'decided').at(-1);
  const hasWaited = round.steps.length > 0;
  await subjectOf(tx, round.request).settled(tx, {
    org_id,
    subject_id,
    summary,
    decision,
    reason,
    decided_by: (hasWaited && last?.decided_by) || null,
  });
  await notifyRequester(tx, closed, decision, reason);
  return closed;
}

/** Settles a round that has nobody left to ask. An obstacle then rejects it. */
async function settleUnattended(
  tx: Writing,
  round: Round,
  decided: StepRow[],
): Promise<Round> {
  const {request, organisation} = round;
  const obstacle = await obstacleTo(tx, request);
  if (!obstacle && decided.length > 0) {
    return settle(tx, round, decided, {decision: 'approved'});
  }
  const verdict = {
    decision: obstacle ? 'rejected' : 'approved',
    reason: (obstacle?.phrase ?? nobodyElse)[organisation.locale],
  } as const;
  const automatic: StepRow = {
    ...newStep(
      request,
      {link: request.chain.length, kind: 'automatic', asked_ids: []},
      decided.length + 1,
    ),
    ...verdict,
    state: 'decided',
    decided_at: tx.now.toISOString(),
  };
  return settle(tx, round, [...decided, automatic], verdict);
}

/** The step as it is stored once one of its deciders has decided it. */
export function decidedStep(
  round: Round,
  step: StepRow,
  {decision, reason}: Verdict,
  {by, at}: {by: string; at: Date},
): StepRow {
  const principal = step.asked_ids.find(id => round.substitutes.get(id) === by);
  const approver_id = step.asked_ids.includes(by) ? by : (principal ?? null);
  return {
    ...step,
    // Everyone after the first person asked was asked as an administrator.
    kind: approver_id === step.asked_ids[0] ? step.kind : 'admin',
    state: 'decided',
    decision,
    reason: reason || null,
    decided_at: at.toISOString(),
    decided_by: by,
    decided_summary: round.request.summary,
    approver_id,
  };
}

function waitingOn(round: Round): string[] {
  const step = round.steps.find(({state}) => state === 'waiting');
  return step ? deciders(round, step) : [];
}

/**
 * Brings a pending round in line with its approvals so far and with the
 * organisation as it stands. It writes nothing when nothing has moved.
 */
export async function advance(
  tx: Writing,
  round: Round,
  approvals: StepRow[] = [],
): Promise<Round> {
  const earlier = round.steps.filter(step => step.state === 'decided');
  const decided = [...earlier, ...approvals];
  const approval = approvals.at(-1);
  const remaining = remainingSteps(round, decided, tx.now);
  const [current] = remaining;
  if (!current) {
    return approval
      ? settle(tx, round, decided, {
          decision: 'approved',
          reason: approval.reason,
        })
      : settleUnattended(tx, round, decided);
  }
  const steps = [...decided, ...remaining];
  const by = round.request.finished_by;
  if (by && deciders({...round, steps}, current).includes(by)) {
    const own = decidedStep(
      round,
      current,
      {decision: 'approved'},
      {by, at: tx.now},
    );
    return advance(tx, round, [...approvals, own]);
  }
  if (isDeepStrictEqual(steps, round.steps)) {
    return round;
  }
  const next = await saveSteps(tx, round, steps);
  await subjectOf(tx, round.request).approversChanged?.(tx, round.request);
  const alreadyAsked = approval ? [] : waitingOn(round);
  await notifyAsked(
    tx,
    next,
    waitingOn(next).filter(id => !alreadyAsked.includes(id)),
  );
  await tellRound(tx, {...next, steps: [...round.steps, ...steps]});
  return next;
}
