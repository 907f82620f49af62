import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {byId, id, nothing, pageOf, paging} from './fields.ts';

/** No link in a mail outlives `tried`. A failed mail is then `listed` for longer. */
export const mailDays = {tried: 14, listed: 30};

const purposes = ['invitation', 'reset', 'notice'] as const;

export type MailPurpose = (typeof purposes)[number];

/** It has no subject or text, since those can name a task or hold a reset link. */
const mailProblem = z.object({
  id,
  recipient: z.string(),
  purpose: z.enum(purposes),
  queued_at: z.string(),
  /** The mail server's own words. */
  last_error: z.string(),
  /** Null while it is still being tried. */
  failed_at: z.string().nullable(),
});

export type MailProblem = z.output<typeof mailProblem>;

const shared = {
  access: ['admin'],
  topics: ['mail'],
  confidential: true,
} as const;

export const mailProblemApi = {
  list: endpoint({
    ...shared,
    method: 'GET',
    path: '/admin/mail-problems',
    summary:
      "The organisation's e-mail that the mail server has not taken, latest first",
    input: paging,
    reply: pageOf(mailProblem),
  }),
  retry: endpoint({
    ...shared,
    method: 'POST',
    path: '/admin/mail-problems/retry',
    summary: 'Try all of it again now',
    input: nothing,
    reply: nothing,
  }),
  discard: endpoint({
    ...shared,
    method: 'DELETE',
    path: '/admin/mail-problems/:id',
    summary: 'Give one e-mail up',
    input: byId,
    reply: nothing,
  }),
};
