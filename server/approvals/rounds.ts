import type {ApprovalStep, Summary} from '../../contract/approvals.ts';
import {dateIn} from '../../contract/dates.ts';
import type {Reading, Writing} from '../context.ts';
import {prepared, preparedByShape, slotsFor} from '../db/prepared.ts';
import {indexBy} from '../index-by.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import type {OrganisationRow} from '../organisations/organisations.tables.ts';
import type {ApproverRow, RequestRow, StepRow} from './approvals.tables.ts';
import type {Staff} from './plan.ts';
import {staffFor} from './staff.ts';

/** What routing needs to know of an organisation at this moment. */
export interface Surroundings {
  organisation: OrganisationRow;
  staff: Staff;
  /** Today's substitute of each member who has one. */
  substitutes: Map<string, string>;
}

export interface Round extends Surroundings {
  request: RequestRow;
  steps: StepRow[];
}

const stepColumns = [
  'id',
  'subject_type',
  'subject_id',
  'round',
  'order',
  'kind',
  'approver_id',
  'asked_ids',
  'state',
  'decision',
  'reason',
  'decided_at',
  'decided_by',
] as const;

const findTimeline = prepared((db, {subject_id}: {subject_id: string}) =>
  db
    .selectFrom('approval_steps')
    .select(stepColumns)
    .where('subject_id', '=', subject_id)
    .orderBy('round')
    .orderBy('order'),
);

/** Every round's steps, for a subject that the caller is known to see. */
export function stepsOf(
  {db}: Reading,
  subject_id: string,
): Promise<ApprovalStep[]> {
  return findTimeline(db, {subject_id});
}

const findTimelines = preparedByShape((db, count: number, ids: string[]) =>
  db
    .selectFrom('approval_steps')
    .select(stepColumns)
    .where('subject_id', 'in', slotsFor(ids, count))
    .orderBy('round')
    .orderBy('order'),
);

/** Adds their timelines to a page of subjects. */
export async function withSteps<Row extends {id: string}>(
  {db}: Reading,
  rows: Row[],
): Promise<(Row & {steps: ApprovalStep[]})[]> {
  if (rows.length === 0) {
    return [];
  }
  // Padded to a power of two, so that a few prepared forms serve every page.
  const count = 2 ** Math.ceil(Math.log2(rows.length));
  const ids = Array.from({length: count}, (_, index) => rows[index]?.id ?? '');
  const steps = await findTimelines(db, count, ids);
  const timelines = indexBy(steps, step => step.subject_id);
  return rows.map(row => ({...row, steps: timelines.get(row.id) ?? []}));
}

export const findLatestRequest = prepared(
  (db, key: {org_id: string; subject_id: string}) =>
    db
      .selectFrom('approval_requests')
      .selectAll()
      .where('subject_id', '=', key.subject_id)
      .where('org_id', '=', key.org_id)
      .orderBy('round', 'desc')
      .limit(1),
);

const findSteps = prepared((db, key: {subject_id: string; round: number}) =>
  db
    .selectFrom('approval_steps')
    .selectAll()
    .where('subject_id', '=', key.subject_id)
    .where('round', '=', key.round)
    .orderBy('order'),
);

const findSubstitutions = prepared((db, key: {org_id: string; today: string}) =>
  db
    .selectFrom('substitutions')
    .select(['member_id', 'substitute_id'])
    .where('org_id', '=', key.org_id)
    .where('end', '>=', key.today)
    .where('start', '<=', key.today),
);

export async function loadSurroundings(
  context: Reading,
  org_id: string,
  staff: Staff,
): Promise<Surroundings> {
  const organisation = await loadOrganisation(context, org_id);
  const today = dateIn(context.now, organisation.time_zone);
  const rows = await findSubstitutions(context.db, {org_id, today});
  const substitutes = new Map(
    rows.map(row => [row.member_id, row.substitute_id]),
  );
  return {organisation, staff, substitutes};
}

export async function loadRound(
  context: Reading,
  request: RequestRow,
): Promise<Round> {
  const staff = await staffFor(context, request);
  return {
    ...(await loadSurroundings(context, request.org_id, staff)),
    request,
    steps: await findSteps(context.db, request),
  };
}

/** Those asked and their substitutes, less anyone who has had their say. */
export function deciders(round: Round, step: StepRow): string[] {
  const barred = [
    round.request.requester_id,
    ...round.steps.map(other => other.decided_by),
  ];
  const substitutes = step.asked_ids.flatMap(
    id => round.substitutes.get(id) ?? [],
  );
  return [...new Set([...step.asked_ids, ...substitutes])].filter(
    id => !barred.includes(id),
  );
}

const insertStep = prepared((db, step: StepRow) =>
  db.insertInto('approval_steps').values({
    id: step.id,
    org_id: step.org_id,
    request_id: step.request_id,
    subject_type: step.subject_type,
    subject_id: step.subject_id,
    round: step.round,
    order: step.order,
    link: step.link,
    kind: step.kind,
    approver_id: step.approver_id,
    asked_ids: step.asked_ids,
    state: step.state,
    decision: step.decision,
    reason: step.reason,
    decided_at: step.decided_at,
    decided_by: step.decided_by,
    waiting_since: step.waiting_since,
    reminded: step.reminded,
  }),
);

export function startOf(summary: Summary): string | null {
  switch (summary.type) {
    case 'leave':
      return summary.start;
    case 'overtime':
      return summary.date;
    case 'vehicle':
      return summary.from_at;
    case 'task':
      return null;
  }
}

const insertApprover = prepared((db, approver: ApproverRow) =>
  db.insertInto('approvers').values({
    org_id: approver.org_id,
    step_id: approver.step_id,
    member_id: approver.member_id,
    subject_type: approver.subject_type,
    subject_id: approver.subject_id,
    subject_start: approver.subject_start,
    waiting: approver.waiting,
  }),
);

const deleteApprovers = prepared((db, {id}: {id: string}) =>
  db.deleteFrom('approvers').where('step_id', '=', id),
);

const deleteStep = prepared((db, {id}: {id: string}) =>
  db.deleteFrom('approval_steps').where('id', '=', id),
);

/**
 * Stores the round's new steps; one that is the same object as before is left
 * alone. A step that stops waiting keeps the substitutes who were asked, so
 * they can still see how it ended.
 */
export async function saveSteps(
  {db}: Writing,
  round: Round,
  steps: StepRow[],
): Promise<Round> {
  const subject_start = startOf(round.request.summary);
  for (const old of round.steps.filter(step => !steps.includes(step))) {
    await deleteApprovers(db, old);
    await deleteStep(db, old);
  }
  for (const step of steps.filter(next => !round.steps.includes(next))) {
    await insertStep(db, step);
    const waiting = step.state === 'waiting';
    const hasWaited = step.waiting_since !== null && !waiting;
    for (const member_id of hasWaited
      ? deciders(round, step)
      : step.asked_ids) {
      await insertApprover(db, {
        ...step,
        step_id: step.id,
        member_id,
        subject_start,
        waiting,
      });
    }
  }
  return {...round, steps};
}
