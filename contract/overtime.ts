import * as z from 'zod';
import {cancelling, plainRequest, requestFilters} from './approvals.ts';
import {addDays} from './dates.ts';
import {endpoint} from './endpoint.ts';
import {
  byId,
  date,
  id,
  pageOf,
  requiredText,
  saying,
  time,
  year,
} from './fields.ts';
import type {WorkCalendar} from './leave-count.ts';
import {noon} from './leave-spans.ts';

const maxMinutes = 720;

const maxPeopleAtOnce = 100;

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

/** How much of a shift lies inside another stretch of time. */
export function minutesWithin(shift: Shift, stretch: Shift): number {
  const [[from, to], [opens, closes]] = [boundsOf(shift), boundsOf(stretch)];
  return Math.max(0, Math.min(to, closes) - Math.max(from, opens));
}

/** The date on which it begins, and the next if it passes midnight. */
export function datesOf(shift: Shift): string[] {
  return shift.ends_next_day && shift.end !== '00:00'
    ? [shift.date, addDays(shift.date, 1)]
    : [shift.date];
}

export const dayTypes = ['working_day', 'day_off', 'holiday'] as const;

export type DayType = (typeof dayTypes)[number];

export type MinutesByDayType = Record<DayType, number>;

/** A holiday counts as one even on a day off. A half-day holiday begins at noon. */
export function splitByDayType(
  shift: Shift,
  calendar: WorkCalendar,
): MinutesByDayType {
  const split = {working_day: 0, day_off: 0, holiday: 0};
  for (const day of datesOf(shift)) {
    const {kind} = calendar(day, true);
    const holidayFrom =
      kind === 'holiday' ? '00:00' : kind === 'half_holiday' ? noon : '24:00';
    const usual = calendar(day).kind === 'rest' ? 'day_off' : 'working_day';
    split[usual] += minutesWithin(shift, {
      date: day,
      start: '00:00',
      end: holidayFrom,
    });
    split.holiday += minutesWithin(shift, {
      date: day,
      start: holidayFrom,
      end: '24:00',
    });
  }
  return split;
}

const hoursWorked = z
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

export const newOvertime = hoursWorked.safeExtend({
  /** For their manager, a head above them or an administrator. */
  membership_id: id.optional(),
});

export type NewOvertime = z.output<typeof newOvertime>;

const overtimeOfSeveral = hoursWorked.safeExtend({
  membership_ids: z.array(id).min(1).max(maxPeopleAtOnce),
});

export type OvertimeOfSeveral = z.output<typeof overtimeOfSeveral>;

const overtimeEntry = plainRequest.extend({
  date: z.string(),
  start: z.string(),
  end: z.string(),
  ends_next_day: z.boolean(),
  minutes: z.number(),
  minutes_by_day_type: z.record(z.enum(dayTypes), z.number()),
  reason: z.string(),
  /** Who entered it: its owner, or someone on their behalf. */
  filed_by: id,
});

export type OvertimeEntry = z.output<typeof overtimeEntry>;

const warning = z.object({
  code: z.enum([
    'yearly_overtime_limit',
    'on_leave',
    'daily_limit',
    'night_limit',
    'far_ahead',
  ]),
  message: z.string(),
});

export type OvertimeWarning = z.output<typeof warning>;

const overtimeDetail = overtimeEntry.extend({
  /** The owner's pending and approved minutes in the entry's year. */
  year_minutes: z.number(),
  warnings: z.array(warning),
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
    topics: ['overtime', 'holidays', 'leave'],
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
  createForSeveral: endpoint({
    method: 'POST',
    path: '/overtime/several',
    summary:
      'Record the same overtime for several people: for all, or for none',
    access: 'member',
    input: overtimeOfSeveral,
    reply: z.object({items: z.array(overtimeDetail)}),
    topics: ['overtime', 'approvals'],
    labels: {membership_ids: {en: 'Who worked', tr: 'Mesai yapanlar'}},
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
