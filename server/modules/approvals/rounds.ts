import type {ApprovalStep, Summary} from '../../../contract/approvals.ts';
import {dateIn} from '../../../contract/dates.ts';
import type {Reading, Writing} from '../../platform/context.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {
  paramList,
  prepared,
  preparedByShape,
  type Params,
} from '../../platform/db/prepared.ts';
import {indexBy} from '../../platform/index-by.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import type {OrganisationRow} from '../../schema/tables/organisations.ts';
import type {
  ApproverRow,
  RequestRow,
  StepRow,
} from '../../schema/tables/approvals.ts';
import {ownersOf, type Deciding, type Staff} from './plan.ts';
import {staffFor} from './staff.ts';

/** What routing needs to know of an organisation at this moment. */
export interface RoutingFacts extends Deciding {
  organisation: OrganisationRow;
}

export interface Round extends RoutingFacts {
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

const findTimeline = prepared((db, param: Params<{subject_id: string}>) =>
  db
    .selectFrom('approval_steps')
    .select(stepColumns)
    .where('subject_id', '=', param('subject_id'))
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

const findTimelines = preparedByShape(
  (db, count: number, param: Params<string[]>) =>
    db
      .selectFrom('approval_steps')
      .select(stepColumns)
      .where('subject_id', 'in', paramList(param, count))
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
  (db, param: Params<{org_id: string; subject_id: string}>) =>
    db
      .selectFrom('approval_requests')
      .selectAll()
      .where('subject_id', '=', param('subject_id'))
      .where('org_id', '=', param('org_id'))
      .orderBy('round', 'desc')
      .limit(1),
);

export const findRequests = prepared(
  (db, param: Params<{org_id: string; subject_id: string}>) =>
    db
      .selectFrom('approval_requests')
      .selectAll()
      .where('subject_id', '=', param('subject_id'))
      .where('org_id', '=', param('org_id'))
      .orderBy('round'),
);

const findSteps = prepared(
  (db, param: Params<{subject_id: string; round: number}>) =>
    db
      .selectFrom('approval_steps')
      .selectAll()
      .where('subject_id', '=', param('subject_id'))
      .where('round', '=', param('round'))
      .orderBy('order'),
);

const findSubstitutions = prepared(
  (db, param: Params<{org_id: string; today: string}>) =>
    db
      .selectFrom('substitutions')
      .select(['member_id', 'substitute_id'])
      .where('org_id', '=', param('org_id'))
      .where('end', '>=', param('today'))
      .where('start', '<=', param('today')),
);

export async function loadRoutingFacts(
  context: Reading,
  org_id: string,
  loadingStaff: Promise<Staff>,
): Promise<RoutingFacts> {
  const [organisation, staff] = await Promise.all([
    loadOrganisation(context, org_id),
    loadingStaff,
  ]);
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
  const [routingFacts, steps] = await Promise.all([
    loadRoutingFacts(context, request.org_id, staffFor(context, request)),
    findSteps(context.db, request),
  ]);
  return {...routingFacts, request, steps};
}

export function isOpen({state}: Pick<StepRow, 'state'>): boolean {
  return state === 'waiting' || state === 'upcoming';
}

/** Those asked and their substitutes, without the request's owners and earlier deciders. */
export function deciders(round: Round, step: StepRow): string[] {
  const barred = [
    ...ownersOf(round.request),
    ...round.steps.map(other => other.decided_by),
  ];
  const substitutes = step.asked_ids.flatMap(
    id => round.substitutes.get(id) ?? [],
  );
  return [...new Set([...step.asked_ids, ...substitutes])].filter(
    id => !barred.includes(id),
  );
}

const updateStep = prepared((db, param: Params<StepRow>) =>
  db
    .updateTable('approval_steps')
    .set({
      order: param('order'),
      kind: param('kind'),
      approver_id: param('approver_id'),
      asked_ids: param('asked_ids'),
      state: param('state'),
      decision: param('decision'),
      reason: param('reason'),
      decided_at: param('decided_at'),
      decided_by: param('decided_by'),
      decided_summary: param('decided_summary'),
      waiting_since: param('waiting_since'),
      reminded: param('reminded'),
    })
    .where('id', '=', param('id')),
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

/**
 * A step that stops waiting records the substitutes who were asked, so that
 * they see how it ended for the rest of their period.
 */
function approversOf(round: Round, step: StepRow): ApproverRow[] {
  const {id: step_id, org_id, subject_type, subject_id} = step;
  const waiting = step.state === 'waiting';
  const hasWaited = step.waiting_since !== null && !waiting;
  const subject_start = startOf(round.request.summary);
  return (hasWaited ? deciders(round, step) : step.asked_ids).map(
    member_id => ({
      org_id,
      step_id,
      member_id,
      subject_type,
      subject_id,
      subject_start,
      waiting,
    }),
  );
}

const deleteApprovers = prepared((db, param: Params<{id: string}>) =>
  db.deleteFrom('approvers').where('step_id', '=', param('id')),
);

const deleteStep = prepared((db, param: Params<{id: string}>) =>
  db.deleteFrom('approval_steps').where('id', '=', param('id')),
);

/** Stores the round's steps. One that is the same object as before is not written again. */
export async function saveSteps(
  {db}: Writing,
  round: Round,
  steps: StepRow[],
): Promise<Round> {
  const changed = steps.filter(step => !round.steps.includes(step));
  for (const old of round.steps.filter(step => !steps.includes(step))) {
    const step = changed.find(({id}) => id === old.id);
    await deleteApprovers(db, old);
    await (step ? updateStep(db, step) : deleteStep(db, old));
  }
  const added = changed.filter(
    ({id}) => !round.steps.some(old => old.id === id),
  );
  await insertRows(db, 'approval_steps', added);
  await insertRows(
    db,
    'approvers',
    changed.flatMap(step => approversOf(round, step)),
  );
  return {...round, steps};
}
