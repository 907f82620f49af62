import * as z from 'zod';
import {
  askedChange,
  cancelling,
  eventExcess,
  requestFilters,
  requestRecord,
} from './approvals.ts';
import {daysBetween} from './dates.ts';
import {endpoint, fileReply} from './endpoint.ts';
import {
  byId,
  date,
  endsAfterStart,
  id,
  pageOf,
  phrase,
  requiredText,
  saying,
  text,
  time,
} from './fields.ts';
import {leaveBalance} from './leave-balances.ts';
import {calendarEntry} from './leave-calendar.ts';
import {countedDay} from './leave-count.ts';
import {halves, leaveSpan} from './leave-spans.ts';

export const maxLeaveLength = 366;

/** Something that happened to a request outside its approval chain. */
const leaveChange = z.object({
  kind: z.enum(['cancelled', 'shortened', 'recounted', 'covered', 'uncovered']),
  at: z.string(),
  /** Null when it followed from a holiday, a work week or other leave. */
  actor_id: id.nullable(),
  reason: z.string().nullable(),
  days_before: z.number(),
  days_after: z.number(),
});

export type LeaveChange = z.output<typeof leaveChange>;

const leaveRequest = requestRecord.extend({
  leave_type_id: id,
  type_names: phrase,
  ...leaveSpan.required().shape,
  half_day: z.boolean(),
  /** Leave in hours has minutes and no days, and other leave the reverse. */
  days: z.number(),
  minutes: z.number(),
  /** For a health type it is empty in lists, and for anyone but its owner and administrators. */
  note: z.string(),
  health: z.boolean(),
  /** Someone else when an administrator or the manager filed it. */
  filed_by: id,
  collective_id: id.nullable(),
});

export type LeaveRequest = z.output<typeof leaveRequest>;

const leaveDetail = leaveRequest.extend({
  breakdown: z.array(countedDay),
  changes: z.array(leaveChange),
  /** The dates that its owner ticked as working days, if their days vary. */
  worked_dates: z.array(z.string()).nullable(),
  /** A change that its owner has asked for, and that waits for a decision. */
  asked_change: askedChange.nullable(),
  event_excess: eventExcess.nullable(),
  /** The owner's balance in each year that the leave touches. */
  balances: z.array(leaveBalance),
  /** The others in the owner's team who are away during it. */
  team_away: z.array(calendarEntry),
  needs_document: z.boolean(),
  has_document: z.boolean(),
  /** False for an approver of a health type, who gets no note either. */
  may_read_documents: z.boolean(),
  may_attach: z.boolean(),
  may_cancel: z.boolean(),
  may_shorten: z.boolean(),
  may_ask_to_cancel: z.boolean(),
});

export type LeaveDetail = z.output<typeof leaveDetail>;

const charge = z.object({
  year: z.number(),
  days: z.number(),
  /** What these dates can draw on, given leave booked in later years too. */
  left: z.number(),
  /** The date of the year's grant, when these dates come before it. */
  before_grant: z.string().nullable(),
});

/** The days of a request that draw on the same part of a balance. */
export type Charge = z.output<typeof charge>;

const leavePreview = z.object({
  days: z.number(),
  minutes: z.number(),
  breakdown: z.array(countedDay),
  charges: z.array(charge),
  /** The person's days vary, so the request must say which dates are worked. */
  days_vary: z.boolean(),
  /** The days of approved annual leave that this sickness would give back. */
  days_returned: z.number(),
  event_excess: eventExcess.nullable(),
  years_without_holidays: z.array(z.number()),
  /** Why sending it now would be refused. */
  problem: z.object({code: z.string(), message: phrase}).nullable(),
});

export type LeavePreview = z.output<typeof leavePreview>;

const dates = {
  start: date,
  end: date,
  half_day: z.boolean().optional(),
  half: z.enum(halves).nullish(),
  from_noon: z.boolean().optional(),
};

export function withSoundDates<
  Schema extends z.ZodType<{start: string; end: string}>,
>(schema: Schema): Schema {
  return schema
    .refine(({start, end}) => start <= end, endsAfterStart)
    .refine(
      ({start, end}) => daysBetween(start, end) < maxLeaveLength,
      saying(
        {
          en: `One request can cover at most ${maxLeaveLength} calendar days.`,
          tr: `Bir talep en fazla ${maxLeaveLength} takvim gününü kapsayabilir.`,
        },
        'end',
      ),
    );
}

const newLeave = z.object({
  leave_type_id: id,
  ...dates,
  /** For a type in hours. */
  from_time: time.nullish(),
  to_time: time.nullish(),
  /** From someone whose days vary: the dates that they would have worked. */
  worked_dates: z.array(date).max(maxLeaveLength).nullish(),
  note: text(1000).nullish(),
  /** The address on leave, for the printed form. */
  address: text(300).nullish(),
  /** An administrator can file for someone else, and a manager can report them sick. */
  membership_id: id.optional(),
  /** An administrator records someone's leave as approved, with no chain. */
  approved: z.boolean().optional(),
});

export const leaveForSomeone = withSoundDates(
  newLeave.required({membership_id: true}),
);

const changedTopics = ['leave', 'approvals'] as const;

const labels = {
  leave_type_id: {en: 'Leave type', tr: 'İzin türü'},
  address: {en: 'Address on leave', tr: 'İzindeki adres'},
  from_time: {en: 'From', tr: 'Başlangıç saati'},
  to_time: {en: 'To', tr: 'Bitiş saati'},
  worked_dates: {en: 'Working days', tr: 'Çalışma günleri'},
  half_day: {en: 'Half day', tr: 'Yarım gün'},
  half: {en: 'Half day', tr: 'Yarım gün'},
};

export const leaveApi = {
  list: endpoint({
    method: 'GET',
    path: '/leave',
    summary: 'The requests that I may see, latest start first',
    access: 'member',
    input: requestFilters,
    reply: pageOf(leaveRequest),
    topics: ['leave'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/leave/:id',
    summary: 'A request with its count, timeline and surroundings',
    access: 'member',
    input: byId,
    reply: leaveDetail,
    topics: ['leave', 'absences'],
  }),
  preview: endpoint({
    method: 'POST',
    path: '/leave/preview',
    summary: 'What a request would cost, whatever the balance. Saves nothing',
    access: 'member',
    input: withSoundDates(newLeave.partial({leave_type_id: true})),
    reply: leavePreview,
    topics: ['leave', 'holidays'],
    labels,
    confidential: true,
  }),
  create: endpoint({
    method: 'POST',
    path: '/leave',
    summary: 'Request leave',
    access: 'member',
    input: withSoundDates(newLeave),
    reply: leaveRequest,
    topics: changedTopics,
    labels,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/leave/:id/cancel',
    summary: "Withdraw my pending request, or with a reason cancel another's",
    access: 'member',
    input: cancelling,
    reply: leaveRequest,
    topics: changedTopics,
  }),
  shorten: endpoint({
    method: 'POST',
    path: '/leave/:id/shorten',
    summary: 'Narrow approved leave to these dates; the other days come back',
    access: 'member',
    input: withSoundDates(z.object({id, ...dates, reason: requiredText(500)})),
    reply: leaveRequest,
    topics: changedTopics,
    labels,
  }),
  askToCancel: endpoint({
    method: 'POST',
    path: '/leave/:id/ask-to-cancel',
    summary: 'Ask to cancel my approved leave, or with `end` to shorten it',
    access: 'member',
    input: z.object({id, reason: requiredText(500), end: date.nullish()}),
    reply: leaveRequest,
    topics: changedTopics,
  }),
  withdrawAsk: endpoint({
    method: 'DELETE',
    path: '/leave/:id/ask-to-cancel',
    summary: 'Keep my leave as it is after all',
    access: 'member',
    input: byId,
    reply: leaveRequest,
    topics: changedTopics,
  }),
  form: endpoint({
    method: 'GET',
    path: '/leave/:id/pdf',
    summary: 'The leave form, to print and sign',
    access: 'member',
    input: byId,
    reply: fileReply,
    topics: [],
  }),
};
