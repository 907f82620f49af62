import {sql, type SqlBool} from 'kysely';
import type {
  Approval,
  DecisionResult,
  Verdict,
} from '../../../contract/approvals.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {clash, forbidden, found, Refusal} from '../../platform/http/refusal.ts';
import {markNotificationsRead} from '../notifications/inbox.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {
  advance,
  decidedStep,
  obstacleTo,
  settle,
  subjectOf,
} from './advance.ts';
import {auditOutcome} from './notify-and-audit.ts';
import type {RequestRow, StepRow} from '../../schema/tables/approvals.ts';
import {ownersOf} from './plan.ts';
import {deciders, loadRound, stepsOf, type Round} from './rounds.ts';
import {seesRound, viewerOf, type Viewer} from './visibility.ts';

const findRequest = prepared(
  (db, param: Params<Viewer & {org_id: string; id: string}>) =>
    db
      .selectFrom('approval_requests as r')
      .selectAll()
      .where(
        sql<SqlBool>`r.id = coalesce(
          (select request_id from approval_steps where id = ${param('id')}),
          (select id from approval_requests where subject_id = ${param('id')}
            order by round desc limit 1))`,
      )
      .where('r.org_id', '=', param('org_id'))
      .where(seesRound(param)),
);

/** By the id of one of its steps, or the latest round of a subject. */
async function visibleRequest(
  context: MemberReading,
  id: string,
): Promise<RequestRow> {
  const values = {...viewerOf(context), org_id: context.caller.org_id, id};
  return found((await findRequest(context.db, values))[0]);
}

async function presentRound(
  context: MemberReading,
  round: Round,
): Promise<Approval> {
  const {subject_type, subject_id, requester_id, summary} = round.request;
  const myStep = round.steps.find(
    step =>
      step.state === 'waiting' &&
      deciders(round, step).includes(context.caller.id),
  );
  return {
    subject_type,
    subject_id,
    requester_id,
    requester_name: round.staff.people.get(requester_id)?.display_name ?? '',
    summary,
    requested_at: round.request.requested_at,
    status: round.request.status,
    steps: await stepsOf(context, subject_id),
    my_step_id: myStep?.id ?? null,
  };
}

export async function showApproval(
  context: MemberReading,
  {id}: {id: string},
): Promise<Approval> {
  const request = await visibleRequest(context, id);
  return presentRound(context, await loadRound(context, request));
}

async function whyNotWaiting(
  context: MemberReading,
  {steps}: Round,
  step: StepRow,
): Promise<Refusal> {
  if (step.state === 'upcoming') {
    return clash('not_current_step', {
      en: 'An earlier step has to be decided first.',
      tr: 'Önce bir önceki adımın sonuçlanması gerekiyor.',
    });
  }
  const {decided_by, decision} =
    step.state === 'decided'
      ? step
      : (steps.find(other => other.decision === 'rejected') ?? step);
  if (!decided_by) {
    return clash('request_closed', {
      en: 'This request was withdrawn, or no longer needs a decision.',
      tr: 'Bu talep geri çekildi ya da artık karar beklemiyor.',
    });
  }
  const {display_name} = await loadMemberRow(context, step.org_id, decided_by);
  const verb = decision === 'approved' ? 'onayladı' : 'reddetti';
  return clash('already_decided', {
    en: `${display_name} has already ${decision} this request.`,
    tr: `${display_name} bu talebi daha önce ${verb}.`,
  });
}

interface Decision {
  round: Round;
  step: StepRow;
}

/** Every reason to refuse is found here, before anything is written. */
async function checkDecision(
  tx: MemberWriting,
  id: string,
  {decision}: Verdict,
): Promise<Decision> {
  const request = await visibleRequest(tx, id);
  await subjectOf(tx, request).lock(tx, request);
  const round = await loadRound(tx, request);
  const step = found(round.steps.find(candidate => candidate.id === id));
  if (ownersOf(round.request).includes(tx.caller.id)) {
    throw forbidden({
      en: 'You cannot decide your own request, or a task assigned to you.',
      tr: 'Kendi talebiniz ya da size atanmış bir görev hakkında karar veremezsiniz.',
    });
  }
  if (step.state !== 'waiting') {
    throw await whyNotWaiting(tx, round, step);
  }
  if (!deciders(round, step).includes(tx.caller.id)) {
    throw forbidden({
      en: 'This step waits for someone else.',
      tr: 'Bu adım başka birinin kararını bekliyor.',
    });
  }
  const obstacle =
    decision === 'approved' && (await obstacleTo(tx, round.request));
  if (obstacle) {
    throw obstacle;
  }
  return {round, step};
}

async function recordDecision(
  tx: MemberWriting,
  {round, step}: Decision,
  {decision, reason}: Verdict,
): Promise<Round> {
  const decided = decidedStep(
    round,
    step,
    {decision, reason},
    {by: tx.caller.id, at: tx.now},
  );
  await markNotificationsRead(tx, {subject_id: round.request.subject_id});
  const steps = round.steps.map(other => (other === step ? decided : other));
  const after = await (decision === 'approved'
    ? advance(tx, round, [decided])
    : settle(tx, round, steps, {decision, reason}));
  await auditOutcome(tx, after, reason);
  return after;
}

export async function decide(
  tx: MemberWriting,
  {id, ...verdict}: Verdict & {id: string},
): Promise<Approval> {
  const checked = await checkDecision(tx, id, verdict);
  return presentRound(tx, await recordDecision(tx, checked, verdict));
}

export async function decideMany(
  tx: MemberWriting,
  {ids, ...verdict}: Verdict & {ids: string[]},
): Promise<{results: DecisionResult[]}> {
  const results: DecisionResult[] = [];
  for (const id of new Set(ids)) {
    const checked = await checkDecision(tx, id, verdict).catch(error => {
      if (error instanceof Refusal) {
        return error;
      }
      throw error;
    });
    if (checked instanceof Refusal) {
      const message = checked.phrase[tx.language];
      results.push({id, refusal: {code: checked.code, message}, status: null});
    } else {
      const {request} = await recordDecision(tx, checked, verdict);
      results.push({id, refusal: null, status: request.status});
    }
  }
  return {results};
}
