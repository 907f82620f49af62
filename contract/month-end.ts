import * as z from 'zod';
import {addMonths} from './dates.ts';
import {workplaceFilter} from './departments.ts';
import {endpoint, fileReply} from './endpoint.ts';
import {id, nothing, period} from './fields.ts';

export const monthEndSheets = [
  'totals',
  'leave',
  'overtime',
  'days',
  'corrections',
  'key',
] as const;

export type MonthEndSheet = (typeof monthEndSheets)[number];

export const maxPendingListed = 100;

export function monthAfter(month: string): string {
  return addMonths(`${month}-01`, 1).slice(0, 7);
}

const monthScope = workplaceFilter.extend({period});

export type MonthScope = z.output<typeof monthScope>;

const overview = z.object({
  leave_days: z.number(),
  overtime_minutes: z.number(),
  /** Requests in the month that are undecided, and so left out. */
  pending: z.number(),
});

export type MonthOverview = z.output<typeof overview>;

const pendingRequest = z.object({
  type: z.enum(['leave', 'overtime']),
  id,
  membership_id: id,
  start: z.string(),
  end: z.string(),
});

export type PendingRequest = z.output<typeof pendingRequest>;

const sending = z.object({
  sent: z.object({sent_at: z.string(), sent_by: id}).nullable(),
  /** Only the month after this one can be marked, and only this one unmarked. */
  last_sent: z.string().nullable(),
  /** Lines in this month's file that correct earlier months. */
  corrections: z.number(),
});

export type Sending = z.output<typeof sending>;

export const monthEndApi = {
  overview: endpoint({
    method: 'GET',
    path: '/admin/month-end/:period',
    summary: 'The approved leave and overtime of a month, in sum',
    access: ['admin'],
    input: monthScope,
    reply: overview,
    topics: ['leave', 'overtime', 'month_end'],
  }),
  pending: endpoint({
    method: 'GET',
    path: '/admin/month-end/:period/pending',
    summary: `The first ${maxPendingListed} undecided requests of a month`,
    access: ['admin'],
    input: monthScope,
    reply: z.object({items: z.array(pendingRequest)}),
    topics: ['leave', 'overtime'],
  }),
  file: endpoint({
    method: 'GET',
    path: '/admin/month-end/:period/file',
    summary: 'The month for payroll: every sheet as XLSX, or one as CSV',
    access: ['admin'],
    input: monthScope.extend({
      format: z.enum(['xlsx', 'csv']).default('xlsx'),
      sheet: z.enum(monthEndSheets).default('totals'),
    }),
    reply: fileReply,
    topics: [],
  }),
  sending: endpoint({
    method: 'GET',
    path: '/admin/month-end/:period/sent',
    summary:
      'Whether a month was sent to payroll, and how many corrections it carries',
    access: ['admin'],
    input: monthScope,
    reply: sending,
    topics: ['leave', 'overtime', 'holidays', 'month_end'],
  }),
  markSent: endpoint({
    method: 'POST',
    path: '/admin/month-end/:period/sent',
    summary:
      "Fix a month's figures. Later changes become corrections in the next",
    access: ['admin'],
    input: z.object({period}),
    reply: nothing,
    topics: ['month_end', 'audit'],
  }),
  unmarkSent: endpoint({
    method: 'DELETE',
    path: '/admin/month-end/:period/sent',
    summary: 'Take the mark off the latest month that was sent',
    access: ['admin'],
    input: z.object({period}),
    reply: nothing,
    topics: ['month_end', 'audit'],
  }),
};
