import * as z from 'zod';
import {daysBetween} from './dates.ts';
import {workplaceFilter} from './departments.ts';
import {endpoint, fileReply} from './endpoint.ts';
import {
  byId,
  date,
  endsAfterStart,
  id,
  nothing,
  pageOf,
  requiredText,
  saying,
} from './fields.ts';
import {gapCauses} from './leave-service.ts';

const enteredGap = z.object({
  id,
  start: z.string(),
  end: z.string(),
  cause: z.enum(gapCauses),
  reason: z.string(),
});

/** Days that HR says do not count as service. */
export type EnteredGap = z.output<typeof enteredGap>;

export const leaveRecordApi = {
  register: endpoint({
    method: 'GET',
    path: '/admin/leave-register',
    summary:
      'The annual leave register of a person, a department, a site or everyone',
    access: ['admin'],
    input: workplaceFilter.extend({
      membership_id: id.optional(),
      format: z.enum(['pdf', 'xlsx']).default('pdf'),
    }),
    reply: fileReply,
    topics: [],
  }),
  statement: endpoint({
    method: 'GET',
    path: '/admin/members/:id/leave-statement',
    summary: "A leaver's unused annual leave, to print and sign",
    access: ['admin'],
    input: byId,
    reply: fileReply,
    topics: [],
  }),
  gaps: endpoint({
    method: 'GET',
    path: '/admin/service-gaps',
    summary:
      "The days that HR entered as not counting towards a person's service",
    access: ['admin'],
    input: z.object({membership_id: id}),
    reply: pageOf(enteredGap),
    topics: ['leave'],
    confidential: true,
  }),
  addGap: endpoint({
    method: 'POST',
    path: '/admin/service-gaps',
    summary:
      'Enter days that do not count as service, which postpones anniversaries',
    access: ['admin'],
    input: z
      .object({
        membership_id: id,
        start: date,
        end: date,
        cause: z.enum(gapCauses),
        reason: requiredText(500),
      })
      .refine(({start, end}) => start <= end, endsAfterStart)
      // A mistyped year would otherwise put off every grant for good.
      .refine(
        ({start, end}) => daysBetween(start, end) < 366,
        saying(
          {
            en: 'Enter at most a year at a time.',
            tr: 'Bir defada en fazla bir yıllık süre girin.',
          },
          'end',
        ),
      ),
    reply: enteredGap,
    topics: ['leave'],
    labels: {cause: {en: 'Cause', tr: 'Neden'}},
  }),
  removeGap: endpoint({
    method: 'DELETE',
    path: '/admin/service-gaps/:id',
    summary: 'Count those days as service again',
    access: ['admin'],
    input: byId,
    reply: nothing,
    topics: ['leave'],
  }),
};
