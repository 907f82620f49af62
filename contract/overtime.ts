import * as z from 'zod';
import {cancelling, plainRequest, requestFilters} from './approvals.ts';
import {endpoint} from './endpoint.ts';
import {
  byId,
  date,
  pageOf,
  requiredText,
  saying,
  time,
  year,
} from './fields.ts';

const maxMinutes = 720;

/** Turkey's Labour Law 4857, article 41. Passing it warns and does not block. */
export const yearlyLimitMinutes = 270 * 60;

export interface Shift {
  date: string;
  start: string;
  end: string;
  ends_next_day?: boolean;
}

/** Minutes on the wall clock since the epoch, so no zone can shift them. */
function boundsOf(shift: Shift): [from: number, to: number] {
  const at = (clock: string): number =>
    Date.parse(`${shift.date}T${clock}:00Z`) / 60_000;
  return [at(shift.start), at(shift.end) + (shift.ends_next_day ? 1440 : 0)];
}

export function minutesOf(shift: Shift): number {
  const [from, to] = boundsOf(shift);
  return to - from;
}

export function shiftsOverlap(one: Shift, other: Shift): boolean {
  const [[from, to], [otherFrom, otherTo]] = [boundsOf(one), boundsOf(other)];
  return from < otherTo && otherFrom < to;
}

export const newOvertime = z
  .object({
    date,
    start: time,
    end: time,
    ends_next_day: z.boolean().default(false),
    reason: requiredText(1000),
  })
  .refine(
    shift => minutesOf(shift) > 0,
    saying(
      {
        en: 'The end must be after the start. If the work passed midnight, choose “Ends next day”.',
        tr: 'Bitiş, başlangıçtan sonra olmalı. Çalışma gece yarısını geçtiyse “Ertesi gün bitiyor” seçeneğini açın.',
      },
      'end',
    ),
  )
  .refine(
    shift => minutesOf(shift) <= maxMinutes,
    saying(
      {
        en: 'One entry can be at most 12 hours (720 minutes).',
        tr: 'Bir kayıt en fazla 12 saat (720 dakika) olabilir.',
      },
      'end',
    ),
  );

export type NewOvertime = z.output<typeof newOvertime>;

const overtimeEntry = plainRequest.extend({
  date: z.string(),
  start: z.string(),
  end: z.string(),
  ends_next_day: z.boolean(),
  minutes: z.number(),
  reason: z.string(),
});

export type OvertimeEntry = z.output<typeof overtimeEntry>;

const overtimeDetail = overtimeEntry.extend({
  /** The owner's pending and approved minutes in the entry's year. */
  year_minutes: z.number(),
  warnings: z.array(
    z.object({code: z.literal('yearly_overtime_limit'), message: z.string()}),
  ),
});

export type OvertimeDetail = z.output<typeof overtimeDetail>;

export const overtimeApi = {
  list: endpoint({
    method: 'GET',
    path: '/overtime',
    summary: 'The overtime that I may see, latest first',
    access: 'member',
    input: requestFilters,
    reply: pageOf(overtimeEntry),
    topics: ['overtime'],
  }),
  total: endpoint({
    method: 'GET',
    path: '/overtime/total',
    summary: 'My pending and approved minutes in a year',
    access: 'member',
    input: z.object({year}),
    reply: z.object({minutes: z.number()}),
    topics: ['overtime'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/overtime/:id',
    summary: 'One overtime entry',
    access: 'member',
    input: byId,
    reply: overtimeDetail,
    topics: ['overtime'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/overtime',
    summary: 'Record overtime and send it for approval',
    access: 'member',
    input: newOvertime,
    reply: overtimeDetail,
    topics: ['overtime', 'approvals'],
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/overtime/:id/cancel',
    summary: "Withdraw my pending entry, or with a reason cancel another's",
    access: 'member',
    input: cancelling,
    reply: overtimeDetail,
    topics: ['overtime', 'approvals'],
  }),
};
