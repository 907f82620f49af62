import * as z from 'zod';
import {workplaceFilter} from './departments.ts';
import {endpoint} from './endpoint.ts';
import {
  byId,
  date,
  flag,
  id,
  pageOf,
  paging,
  phrase,
  requiredText,
  saying,
  text,
} from './fields.ts';
import type {LeaveType} from './leave-types.ts';
import {withSoundDates} from './leave.ts';

export const maxChosenPeople = 10_000;

export function suitsCollectiveLeave({
  unit,
  health,
  limit,
}: Pick<LeaveType, 'unit' | 'health' | 'limit'>): boolean {
  return unit === 'days' && !health && limit !== 'per_event';
}

const collectiveLeave = z.object({
  id,
  leave_type_id: id,
  type_names: phrase,
  start: z.string(),
  end: z.string(),
  note: z.string(),
  /** How many people it was booked for. */
  people: z.number(),
  created_by: id,
  created_at: z.string(),
  undone_at: z.string().nullable(),
});

export type CollectiveLeave = z.output<typeof collectiveLeave>;

const participant = z.object({
  membership_id: id,
  display_name: z.string(),
  days: z.number(),
  /** The days that their balance does not cover, which become an advance. */
  short: z.number(),
  /** They have other leave in these dates. It stays, and the rest is booked. */
  already_away: z.boolean(),
  /** Some of the dates lie outside their employment, and are left out. */
  outside_employment: z.boolean(),
  /** Their days vary, and they are counted by their usual week. */
  days_vary: z.boolean(),
});

export type Participant = z.output<typeof participant>;

const booking = z.object({
  /** Null for a preview. */
  id: id.nullable(),
  people: z.array(participant),
});

export type CollectiveBooking = z.output<typeof booking>;

const newCollectiveLeave = withSoundDates(
  workplaceFilter.extend({
    leave_type_id: id,
    start: date,
    end: date,
    note: text(1000).nullish(),
    /** These people, and with a department or a site only those of them who work there. */
    membership_ids: z.array(id).max(maxChosenPeople).optional(),
    everyone: z.boolean().optional(),
    dry_run: flag.optional(),
  }),
).refine(
  ({everyone, department_id, site, membership_ids}) =>
    membership_ids
      ? membership_ids.length > 0
      : Boolean(everyone || department_id || site),
  saying(
    {
      en: 'Choose who takes this leave.',
      tr: 'Bu izni kimlerin kullanacağını seçin.',
    },
    'membership_ids',
  ),
);

export type NewCollectiveLeave = z.output<typeof newCollectiveLeave>;

const topics = ['leave', 'absences', 'approvals', 'audit'] as const;

export const collectiveLeaveApi = {
  list: endpoint({
    method: 'GET',
    path: '/admin/collective-leave',
    summary: 'Collective leave, latest booked first',
    access: ['admin'],
    input: paging,
    reply: pageOf(collectiveLeave),
    topics: ['leave'],
  }),
  book: endpoint({
    method: 'POST',
    path: '/admin/collective-leave',
    summary: 'Book approved leave for many people at once, or preview it',
    access: ['admin'],
    input: newCollectiveLeave,
    reply: booking,
    topics,
    labels: {
      leave_type_id: {en: 'Leave type', tr: 'İzin türü'},
      membership_ids: {en: 'People', tr: 'Çalışanlar'},
    },
  }),
  undo: endpoint({
    method: 'POST',
    path: '/admin/collective-leave/:id/undo',
    summary:
      'Cancel all that is left of a collective leave; the days come back',
    access: ['admin'],
    input: byId.extend({reason: requiredText(500)}),
    reply: z.object({people: z.number()}),
    topics,
  }),
};
