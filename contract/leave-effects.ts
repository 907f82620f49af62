import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {id, nothing, phrase, year} from './fields.ts';
import {holiday, newHoliday} from './holidays.ts';
import {leaveBalance} from './leave-balances.ts';
import {typeChanges} from './leave-types.ts';
import {workDays} from './organisations.ts';

const standing = leaveBalance.pick({
  remaining: true,
  advance: true,
  next_grant: true,
});

export type Standing = z.output<typeof standing>;

const balanceChange = z.object({
  membership_id: id,
  display_name: z.string(),
  type_names: phrase,
  unit: leaveBalance.shape.unit,
  /** This year, or the next if this one stays as it is. */
  year: z.number(),
  before: standing,
  after: standing,
});

export type BalanceChange = z.output<typeof balanceChange>;

const leaveEffect = z.object({
  changes: z.array(balanceChange),
  /** How many requests, of any type, would be counted differently. */
  recounted: z.number(),
  /** The holiday that is on that date now. */
  replaces: holiday.nullable(),
});

export type LeaveEffect = z.output<typeof leaveEffect>;

export const leaveEffectApi = {
  preview: endpoint({
    method: 'POST',
    path: '/admin/leave-effects',
    summary: 'Whose balance a change would alter, and how. Saves nothing',
    access: ['admin'],
    input: z
      .object({
        type: typeChanges,
        holiday: newHoliday,
        removed_holiday: newHoliday.pick({date: true}),
        work_days: workDays,
        own_week: z.object({membership_id: id, work_days: workDays.nullable()}),
        default_terms: z.object({from_year: year}),
      })
      .partial(),
    reply: leaveEffect,
    topics: [],
    confidential: true,
  }),
  offer: endpoint({
    method: 'GET',
    path: '/admin/leave-terms-offer',
    summary:
      "Whether the organisation has yet to decide on today's default terms",
    access: ['admin'],
    input: nothing,
    reply: z.object({is_open: z.boolean()}),
    topics: ['leave'],
  }),
  answerOffer: endpoint({
    method: 'POST',
    path: '/admin/leave-terms-offer',
    summary:
      'Adopt the default terms from this year or the next; null keeps the present ones',
    access: ['admin'],
    input: z.object({from_year: year.nullable()}),
    reply: nothing,
    topics: ['leave'],
  }),
};
