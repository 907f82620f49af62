import * as z from 'zod';
import {workplaceFilter} from './departments.ts';
import {endpoint} from './endpoint.ts';
import {
  byId,
  id,
  nothing,
  pageOf,
  paging,
  phrase,
  saying,
  text,
} from './fields.ts';
import type {Phrase} from './language.ts';
import {leaveSpan} from './leave-spans.ts';
import {leaveUnits} from './leave-types.ts';
import type {Role} from './roles.ts';

export const subjectTypes = ['leave', 'overtime', 'vehicle', 'task'] as const;

export type SubjectType = (typeof subjectTypes)[number];

export const requestStatus = z.enum([
  'pending',
  'approved',
  'rejected',
  'cancelled',
]);

export type RequestStatus = z.output<typeof requestStatus>;

export const linkKinds = [
  'manager',
  'managers_manager',
  'department_head',
  'member',
  'admin',
] as const;

export type LinkKind = (typeof linkKinds)[number];

export const approvalStep = z.object({
  id,
  subject_type: z.enum(subjectTypes),
  subject_id: id,
  /** A task that is sent back and finished again starts a new round. */
  round: z.number(),
  /** From 1 within its round. */
  order: z.number(),
  /** "automatic" is the step of a request that nobody else could decide. */
  kind: z.enum([...linkKinds, 'automatic']),
  /** Null while any of several administrators may decide. */
  approver_id: id.nullable(),
  asked_ids: z.array(id),
  /** "skipped": the request was rejected or withdrawn before this step. */
  state: z.enum(['waiting', 'upcoming', 'decided', 'skipped']),
  decision: z.enum(['pending', 'approved', 'rejected']),
  reason: z.string().nullable(),
  decided_at: z.string().nullable(),
  /** Differs from `approver_id` when a substitute decided. */
  decided_by: id.nullable(),
});

export type ApprovalStep = z.output<typeof approvalStep>;

/** What leave, overtime and vehicle requests have in common. */
export const requestRecord = z.object({
  id,
  membership_id: id,
  status: requestStatus,
  created_at: z.string(),
  steps: z.array(approvalStep),
});

export type RequestRecord = z.output<typeof requestRecord>;

/** An overtime entry or a vehicle request. */
export const plainRequest = requestRecord.extend({
  /** Who cancelled it with a reason. Null when its owner simply withdrew it. */
  cancellation: z
    .object({actor_id: id, at: z.string(), reason: z.string()})
    .nullable(),
});

export type PlainRequest = z.output<typeof plainRequest>;

export const cancelling = z.object({id, reason: text(500).nullish()});

export type Cancelling = z.output<typeof cancelling>;

/** For someone who sees the request: an administrator can cancel it, and so can an approver once it is approved. */
export function mayOverrule(
  {membership_id, status, steps}: RequestRecord,
  member: {id: string; roles: Role[]},
): boolean {
  if (member.roles.includes('admin')) {
    return status === 'pending' || status === 'approved';
  }
  return (
    status === 'approved' &&
    member.id !== membership_id &&
    steps.some(step => [step.approver_id, step.decided_by].includes(member.id))
  );
}

/** Without a filter, a list has every request that the caller may see. */
export const requestStatusNames: Record<RequestStatus, Phrase> = {
  pending: {en: 'Pending', tr: 'Onay bekliyor'},
  approved: {en: 'Approved', tr: 'Onaylandı'},
  rejected: {en: 'Rejected', tr: 'Reddedildi'},
  cancelled: {en: 'Cancelled', tr: 'İptal edildi'},
};

export const requestFilters = paging.extend({
  ...workplaceFilter.shape,
  membership_id: id.optional(),
  status: requestStatus.optional(),
});

export type RequestFilters = z.output<typeof requestFilters>;

/** What the owner of approved leave asks for: an earlier last day, or with null to cancel it. */
export const askedChange = z.object({
  end: z.string().nullable(),
  reason: z.string(),
});

export type AskedChange = z.output<typeof askedChange>;

const summary = z.discriminatedUnion('type', [
  leaveSpan.extend({
    type: z.literal('leave'),
    leave_type_name: phrase,
    days: z.number(),
    minutes: z.number().optional(),
    /** Present when this round is about a change to the approved leave. */
    change: askedChange.optional(),
  }),
  z.object({
    type: z.literal('overtime'),
    date: z.string(),
    start: z.string(),
    end: z.string(),
    minutes: z.number(),
  }),
  z.object({
    type: z.literal('vehicle'),
    vehicle_name: z.string(),
    from_at: z.string(),
    to_at: z.string(),
    destination: z.string(),
  }),
  z.object({type: z.literal('task'), title: z.string()}),
]);

/** What is asked for and when: enough to draw a row in any language. */
export type Summary = z.output<typeof summary>;

export function changeIn(asked: Summary): AskedChange | undefined {
  return asked.type === 'leave' ? asked.change : undefined;
}

/** More was taken of a per-event type around these dates than one event allows. */
export const eventExcess = z.object({days: z.number(), limit: z.number()});

export type EventExcess = z.output<typeof eventExcess>;

const leaveOutlook = z.object({
  /** What is left once it is approved. Null for a type without a balance. */
  balance: z.object({left: z.number(), unit: z.enum(leaveUnits)}).nullable(),
  /** How many others in the requester's team have approved leave then. */
  team_away: z.number(),
  event_excess: eventExcess.nullable(),
});

/** What an approver needs beside a one-tap approval of leave. */
export type LeaveOutlook = z.output<typeof leaveOutlook>;

const request = z.object({
  subject_type: z.enum(subjectTypes),
  subject_id: id,
  requester_id: id,
  requester_name: z.string(),
  summary,
  requested_at: z.string(),
});

export const pendingApproval = request.extend({
  /** The step to decide. */
  id,
  order: z.number(),
  /** Someone else when the reader stands in for them. */
  approver_id: id.nullable(),
  decision: approvalStep.shape.decision,
  outlook: leaveOutlook.optional(),
});

export type PendingApproval = z.output<typeof pendingApproval>;

export const waitingRequest = request
  .pick({
    subject_type: true,
    subject_id: true,
    summary: true,
    requested_at: true,
  })
  .extend({asked_ids: z.array(id)});

/** One of the reader's own requests, and whom it waits for. */
export type WaitingRequest = z.output<typeof waitingRequest>;

const pastDecision = pendingApproval.omit({outlook: true}).extend({
  reason: z.string().nullable(),
  decided_at: z.string().nullable(),
  /** Where the whole request stands now. Null once the reader no longer sees it. */
  status: requestStatus.nullable(),
});

export type PastDecision = z.output<typeof pastDecision>;

const approval = request.extend({
  status: requestStatus,
  steps: z.array(approvalStep),
  /** The step that the reader may decide now. */
  my_step_id: id.nullable(),
});

export type Approval = z.output<typeof approval>;

/** How far the latest round has come, as in "step 1 of 2". */
export function progressOf(steps: Pick<ApprovalStep, 'round' | 'state'>[]): {
  step: number;
  steps: number;
} {
  const latest = steps.filter(({round}) => round === steps.at(-1)?.round);
  const decided = latest.filter(({state}) => state === 'decided');
  return {step: decided.length, steps: latest.length};
}

export const maxReasonLength = 1000;

const verdict = z.object({
  decision: z.enum(['approved', 'rejected']),
  reason: text(maxReasonLength).nullish(),
});

export type Verdict = z.output<typeof verdict>;

export function isExplained({decision, reason}: Verdict): boolean {
  return decision === 'approved' || Boolean(reason?.trim());
}

const needsReason = saying(
  {en: 'Give a reason for rejecting.', tr: 'Ret gerekçesini yazın.'},
  'reason',
);

export const maxDecisionsAtOnce = 100;

const decisionResult = z.object({
  id,
  /** Null when the decision was recorded. */
  refusal: z.object({code: z.string(), message: z.string()}).nullable(),
  /** Where the whole request stands after the decision. Null when it was refused. */
  status: requestStatus.nullable(),
});

export type DecisionResult = z.output<typeof decisionResult>;

const decisionTopics = [
  'approvals',
  'tasks',
  'leave',
  'overtime',
  'vehicles',
  'audit',
] as const;

const labels = {decision: {en: 'Decision', tr: 'Karar'}};

export const approvalApi = {
  pending: endpoint({
    method: 'GET',
    path: '/approvals',
    summary: 'The steps that wait for me, oldest first',
    access: 'member',
    input: paging,
    reply: pageOf(pendingApproval),
    topics: ['approvals'],
  }),
  count: endpoint({
    method: 'GET',
    path: '/approvals/count',
    summary: 'How many steps wait for me',
    access: 'member',
    input: nothing,
    reply: z.object({count: z.number()}),
    topics: ['approvals'],
  }),
  history: endpoint({
    method: 'GET',
    path: '/approvals/history',
    summary: 'My decisions, latest first',
    access: 'member',
    input: paging,
    reply: pageOf(pastDecision),
    topics: ['approvals'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/approvals/:id',
    summary:
      'A request and its timeline, by the id of a step or of its subject',
    access: 'member',
    input: byId,
    reply: approval,
    topics: ['approvals'],
  }),
  decide: endpoint({
    method: 'POST',
    path: '/approvals/:id',
    summary: 'Approve or reject a step',
    access: 'member',
    input: verdict.extend({id}).refine(isExplained, needsReason),
    reply: approval,
    topics: decisionTopics,
    labels,
  }),
  decideMany: endpoint({
    method: 'POST',
    path: '/approvals',
    summary: 'Decide several steps; one that is refused does not stop the rest',
    access: 'member',
    input: verdict
      .extend({ids: z.array(id).min(1).max(maxDecisionsAtOnce)})
      .refine(isExplained, needsReason),
    reply: z.object({results: z.array(decisionResult)}),
    topics: decisionTopics,
    labels,
  }),
};
