import * as z from 'zod';
import {workplaceFilter} from './departments.ts';
import {endpoint} from './endpoint.ts';
import {
  id,
  optionalPaging,
  pageOf,
  paging,
  phrase,
  requiredText,
  saying,
  text,
  year,
} from './fields.ts';
import {halfDays, leaveUnits} from './leave-types.ts';

/** Only a yearly type has a balance. Remaining = entitled − used − pending. */
export const leaveBalance = z.object({
  leave_type_id: id,
  type_names: phrase,
  unit: z.enum(leaveUnits),
  year: z.number(),
  entitled: z.number(),
  used: z.number(),
  pending: z.number(),
  remaining: z.number(),
  /** The part of `entitled` that is borrowed from a later grant. */
  advance: z.number(),
  /** The next grant, while this year has brought none yet. */
  next_grant: z.object({date: z.string(), days: z.number()}).nullable(),
});

export type LeaveBalance = z.output<typeof leaveBalance>;

/** Annual leave, which comes first, and any other balance once it has been used. */
export function isProminent(
  {used, pending}: LeaveBalance,
  place: number,
): boolean {
  return place === 0 || used + pending > 0;
}

/** Lines that record an event. */
export const recordedKinds = [
  'opening',
  'brought_in',
  'adjustment',
  'advance',
  'paid_out',
  'pending',
  'taken',
  'refund',
  'recount',
] as const;

/** Lines that follow from the rules, worked out whenever they are read. */
const derivedKinds = [
  'carry_over',
  'lapsed',
  'grant',
  'advance_repaid',
] as const;

const ledgerLine = z.object({
  kind: z.enum([...derivedKinds, ...recordedKinds]),
  date: z.string(),
  /** Negative when it takes days away. */
  days: z.number(),
  reason: z.string().nullable(),
  request_id: id.nullable(),
  actor_id: id.nullable(),
});

export type LedgerLine = z.output<typeof ledgerLine>;

const ledger = z.object({
  balance: leaveBalance,
  /** They add up to the balance's `remaining`. */
  lines: z.array(ledgerLine),
});

export type Ledger = z.output<typeof ledger>;

const memberBalances = z.object({
  membership_id: id,
  display_name: z.string(),
  staff_no: z.string().nullable(),
  hire_date: z.string().nullable(),
  leaving_date: z.string().nullable(),
  active: z.boolean(),
  balances: z.array(leaveBalance),
});

export type MemberBalances = z.output<typeof memberBalances>;

/** A person's manager, department heads and administrators may read their balances too. */
const whoseAndWhen = z.object({
  year: year.optional(),
  membership_id: id.optional(),
});

const labels = {leave_type_id: {en: 'Leave type', tr: 'İzin türü'}};

export const leaveBalanceApi = {
  list: endpoint({
    method: 'GET',
    path: '/leave/balances',
    summary: "A year's balances, annual leave first",
    access: 'member',
    input: optionalPaging.extend(whoseAndWhen.shape),
    reply: pageOf(leaveBalance),
    topics: ['leave'],
  }),
  ledger: endpoint({
    method: 'GET',
    path: '/leave/ledger',
    summary: 'The lines that make up one balance',
    access: 'member',
    input: whoseAndWhen.extend({leave_type_id: id}),
    reply: ledger,
    topics: ['leave'],
  }),
  everyone: endpoint({
    method: 'GET',
    path: '/admin/leave-balances',
    summary: "Everyone's balances for a year",
    access: ['admin'],
    input: paging.extend({
      ...workplaceFilter.shape,
      year: year.optional(),
      q: text(200).optional(),
    }),
    reply: pageOf(memberBalances),
    topics: ['leave', 'members'],
    confidential: true,
  }),
  adjust: endpoint({
    method: 'POST',
    path: '/admin/leave-adjustments',
    summary: 'Add days to a balance or take days from it, with a reason',
    access: ['admin'],
    input: z.object({
      membership_id: id,
      leave_type_id: id,
      year,
      days: halfDays.refine(
        days => days !== 0,
        saying({
          en: 'Enter a number other than zero.',
          tr: 'Sıfırdan farklı bir sayı girin.',
        }),
      ),
      reason: requiredText(500),
    }),
    reply: leaveBalance,
    topics: ['leave'],
    labels,
  }),
  advance: endpoint({
    method: 'POST',
    path: '/admin/leave-advances',
    summary: 'Raise a balance now; the next grant repays what is used',
    access: ['admin'],
    input: z.object({
      membership_id: id,
      leave_type_id: id,
      days: halfDays.min(0.5),
      reason: requiredText(500),
    }),
    reply: leaveBalance,
    topics: ['leave'],
    labels,
  }),
  payOut: endpoint({
    method: 'POST',
    path: '/admin/leave-payouts',
    summary: "Close a leaver's annual leave with a line that pays it out",
    access: ['admin'],
    input: z.object({membership_id: id}),
    reply: leaveBalance,
    topics: ['leave'],
  }),
};
