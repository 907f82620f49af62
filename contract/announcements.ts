import * as z from 'zod';
import {editEndpoint} from './edits.ts';
import {endpoint} from './endpoint.ts';
import {
  byId,
  id,
  instant,
  nothing,
  pageOf,
  paging,
  requiredText,
  text,
} from './fields.ts';

const heading = z.object({
  id,
  title: z.string(),
  author_id: id,
  /** In the future while it is scheduled. */
  published_at: z.string(),
  pinned: z.boolean(),
  needs_confirmation: z.boolean(),
  /** When the caller first opened it. */
  read_at: z.string().nullable(),
  /** When the caller said "I have read this". */
  confirmed_at: z.string().nullable(),
});

export const announcementSummary = heading.extend({excerpt: z.string()});

export type AnnouncementSummary = z.output<typeof announcementSummary>;

const announcement = heading.extend({
  body: z.string(),
  scheduled: z.boolean(),
  /** When its text last changed after it was published. */
  edited_at: z.string().nullable(),
  /** For administrators. The two figures are the lengths of the `readers` lists. */
  readership: z.object({done: z.number(), waiting: z.number()}).nullable(),
});

export type Announcement = z.output<typeof announcement>;

export function awaitsConfirmation(item: z.output<typeof heading>): boolean {
  return item.needs_confirmation && item.confirmed_at === null;
}

/** "done" has confirmed it or, where that is not asked for, opened it. */
export const readerStates = ['waiting', 'done'] as const;

export type ReaderState = (typeof readerStates)[number];

const reader = heading.pick({read_at: true, confirmed_at: true}).extend({
  membership_id: id,
  display_name: z.string(),
  /** False until their invitation is redeemed. */
  joined: z.boolean(),
});

export type Reader = z.output<typeof reader>;

export const newAnnouncement = z.object({
  title: requiredText(200),
  body: requiredText(20_000),
  /** Null publishes it at once. */
  published_at: instant.nullish(),
  pinned: z.boolean().optional(),
  needs_confirmation: z.boolean().optional(),
});

const labels = {
  published_at: {en: 'Publish at', tr: 'Yayın zamanı'},
};

const topics = ['announcements'] as const;

export const announcementApi = {
  list: endpoint({
    method: 'GET',
    path: '/announcements',
    summary:
      'Announcements, latest first. Only administrators have scheduled ones',
    access: 'member',
    input: paging.extend({
      only: z.enum(['pinned', 'scheduled']).optional(),
      q: text(200).optional(),
    }),
    reply: pageOf(announcementSummary),
    topics,
  }),
  get: endpoint({
    method: 'GET',
    path: '/announcements/:id',
    summary: 'One announcement',
    access: 'member',
    input: byId,
    reply: announcement,
    topics,
  }),
  create: endpoint({
    method: 'POST',
    path: '/announcements',
    summary: 'Publish or schedule an announcement',
    access: ['admin'],
    input: newAnnouncement,
    reply: announcement,
    topics,
    labels,
  }),
  update: editEndpoint({
    method: 'PATCH',
    path: '/announcements/:id',
    summary: 'Change the given fields. The time is fixed once it has come',
    access: ['admin'],
    input: newAnnouncement.partial().extend({id}),
    reply: announcement,
    topics,
    labels,
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/announcements/:id',
    summary:
      'Remove an announcement with its files, receipts and notifications',
    access: ['admin'],
    input: byId,
    reply: nothing,
    topics,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/announcements/:id/read',
    summary: 'Record that I opened it, or with `confirmed` that I have read it',
    access: 'member',
    input: z.object({id, confirmed: z.boolean().optional()}),
    reply: nothing,
    topics,
  }),
  readers: endpoint({
    method: 'GET',
    path: '/announcements/:id/readers',
    summary: 'The active members who have read it, or who have not, by name',
    access: ['admin'],
    input: paging.extend({id, state: z.enum(readerStates).default('waiting')}),
    reply: pageOf(reader),
    topics: [...topics, 'members'],
  }),
  remind: endpoint({
    method: 'POST',
    path: '/announcements/:id/remind',
    summary: 'Notify those who have not read it',
    access: ['admin'],
    input: byId,
    reply: z.object({reminded: z.number()}),
    topics: [],
  }),
};
