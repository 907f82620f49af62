import * as z from 'zod';
import {endpoint, fileReply} from './endpoint.ts';
import {period} from './fields.ts';

export const monthEndSheets = ['totals', 'leave', 'overtime'] as const;

export type MonthEndSheet = (typeof monthEndSheets)[number];

const overview = z.object({
  leave_days: z.number(),
  overtime_minutes: z.number(),
  /** Requests in the month that are undecided, and so left out. */
  pending: z.number(),
});

export type MonthOverview = z.output<typeof overview>;

export const monthEndApi = {
  overview: endpoint({
    method: 'GET',
    path: '/admin/month-end/:period',
    summary: 'The approved leave and overtime of a month, in sum',
    access: ['admin'],
    input: z.object({period}),
    reply: overview,
    topics: ['leave', 'overtime'],
  }),
  file: endpoint({
    method: 'GET',
    path: '/admin/month-end/:period/file',
    summary: 'The month for payroll: every sheet as XLSX, or one as CSV',
    access: ['admin'],
    input: z.object({
      period,
      format: z.enum(['xlsx', 'csv']).default('xlsx'),
      sheet: z.enum(monthEndSheets).default('totals'),
    }),
    reply: fileReply,
    topics: [],
  }),
};
