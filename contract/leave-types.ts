import * as z from 'zod';
import {editEndpoint} from './edits.ts';
import {endpoint} from './endpoint.ts';
import {id, nothing, pageOf, phrase, saying, text, year} from './fields.ts';

/** Leave is kept to the half day, which also keeps its sums exact. */
export const halfDays = z
  .number()
  .min(-999)
  .max(999)
  .refine(
    days => Number.isInteger(days * 2),
    saying({
      en: 'Enter whole or half days, such as 2 or 2.5.',
      tr: 'Tam ya da yarım gün girin; örneğin 2 veya 2,5.',
    }),
  );

export const leaveLimits = ['yearly', 'per_event', 'unlimited'] as const;

export const grantDays = ['new_year', 'anniversary'] as const;

export const leaveUnits = ['days', 'hours'] as const;

/** How a yearly type grants days. A change applies from its year onwards. */
export const yearlyTerms = z.object({
  annual_days: z.number(),
  grant_on: z.enum(grantDays),
  /** A grant on 1 January follows the months employed and the days worked a week. */
  pro_rata: z.boolean(),
  /** The most that a year passes on to the next; null for everything. */
  carry_cap: z.number().nullable(),
  /** Raises the grant to the minimum of Labour Law 4857, article 53. */
  follows_law: z.boolean(),
});

export type YearlyTerms = z.output<typeof yearlyTerms>;

const datedTerms = yearlyTerms.extend({from_year: z.number()});

export type DatedTerms = z.output<typeof datedTerms>;

/** The terms are this year's. */
const leaveType = yearlyTerms.extend({
  id,
  names: phrase,
  /** What its limits and its balance are counted in. */
  unit: z.enum(leaveUnits),
  limit: z.enum(leaveLimits),
  /** The terms that have been set for next year, if they differ. */
  next_terms: datedTerms.nullable(),
  /** The most that one request of a per-event type may take. */
  event_days: z.number().nullable(),
  needs_document: z.boolean(),
  /** Its notes and documents are for their owner and administrators only. */
  health: z.boolean(),
  /** When false, each day of it postpones the person's anniversaries. */
  counts_as_service: z.boolean(),
  /** Travelling days, which the papers show beside the annual leave that they adjoin. */
  road_leave: z.boolean(),
  active: z.boolean(),
});

export type LeaveType = z.output<typeof leaveType>;

const settings = z
  .object({
    names: z
      .object({tr: text(80), en: text(80)})
      .overwrite(({tr, en}) => ({tr: tr || en, en: en || tr}))
      .refine(
        names => names.tr !== '',
        saying({en: 'Enter a name.', tr: 'Bir ad girin.'}, 'tr'),
      ),
    annual_days: halfDays.min(0).max(366),
    grant_on: z.enum(grantDays),
    pro_rata: z.boolean(),
    carry_cap: halfDays.min(0).nullable(),
    follows_law: z.boolean(),
    event_days: halfDays.min(0.5).max(366).nullable(),
    needs_document: z.boolean(),
    health: z.boolean(),
    counts_as_service: z.boolean(),
    active: z.boolean(),
    /** The year from which the terms hold: this one, or else the next. */
    from_year: year,
  })
  .partial();

export const typeChanges = settings.extend({id});

export type TypeChanges = z.output<typeof typeChanges>;

const labels = {
  names: {en: 'Name', tr: 'Ad'},
  limit: {en: 'Limit', tr: 'Sınır'},
  annual_days: {en: 'Days a year', tr: 'Yıllık gün sayısı'},
  carry_cap: {en: 'Carry-over cap', tr: 'Devir sınırı'},
  from_year: {en: 'Applies from', tr: 'Geçerlilik yılı'},
  event_days: {en: 'Days per event', tr: 'Olay başına gün'},
};

export const leaveTypeApi = {
  list: endpoint({
    method: 'GET',
    path: '/leave/types',
    summary: 'The leave types, annual leave first, retired ones included',
    access: 'member',
    input: nothing,
    reply: pageOf(leaveType),
    topics: ['leave'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/admin/leave-types',
    summary: 'Add a leave type. Its kind of limit is fixed from then on',
    access: ['admin'],
    input: settings.required({names: true}).extend({
      limit: z.enum(leaveLimits),
      unit: z.enum(leaveUnits).default('days'),
    }),
    reply: leaveType,
    topics: ['leave'],
    labels,
  }),
  update: editEndpoint({
    method: 'PATCH',
    path: '/admin/leave-types/:id',
    summary: 'Change or retire a leave type. Past years keep their terms',
    access: ['admin'],
    input: typeChanges,
    reply: leaveType,
    topics: ['leave'],
    labels,
  }),
};
