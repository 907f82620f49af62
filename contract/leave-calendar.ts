import * as z from 'zod';
import {workplaceFilter} from './departments.ts';
import {endpoint, fileReply} from './endpoint.ts';
import {
  date,
  id,
  nothing,
  pageOf,
  period,
  phrase,
  saying,
  text,
} from './fields.ts';
import {holiday} from './holidays.ts';
import {leaveSpan} from './leave-spans.ts';

/** All that a colleague learns of someone's leave: never its type or note. */
export const absence = leaveSpan.extend({membership_id: id});

export type Absence = z.output<typeof absence>;

export const calendarEntry = absence.extend({
  /** Only for those who may open the request. */
  request: z.object({id, type_names: phrase, pending: z.boolean()}).nullable(),
});

export type CalendarEntry = z.output<typeof calendarEntry>;

export const calendarScopes = ['team', 'organisation'] as const;

const feed = z.object({created_at: z.string().nullable()});

export const leaveCalendarApi = {
  away: endpoint({
    method: 'GET',
    path: '/leave/away',
    summary: 'Approved absences in the year that begins at `from`, or today',
    access: 'member',
    input: z.object({from: date.optional()}),
    reply: pageOf(absence),
    topics: ['absences'],
  }),
  month: endpoint({
    method: 'GET',
    path: '/leave/calendar',
    summary:
      'Who is away in a month or a week, in my team or the whole organisation',
    access: 'member',
    input: workplaceFilter
      .extend({
        period: period.optional(),
        /** In place of `period`: the seven days from this date. */
        week_from: date.optional(),
        scope: z.enum(calendarScopes).default('team'),
      })
      .refine(
        input => Boolean(input.period) !== Boolean(input.week_from),
        saying(
          {en: 'Choose a month or a week.', tr: 'Bir ay ya da hafta seçin.'},
          'period',
        ),
      ),
    reply: z.object({
      entries: z.array(calendarEntry),
      holidays: z.array(holiday),
      work_days: z.array(z.number()),
    }),
    topics: ['absences', 'leave', 'holidays', 'members', 'departments'],
  }),
  feed: endpoint({
    method: 'GET',
    path: '/calendar-feed',
    summary: 'When my iCalendar link was made, if I have one',
    access: 'member',
    input: nothing,
    reply: feed,
    topics: ['preferences'],
  }),
  createFeed: endpoint({
    method: 'POST',
    path: '/calendar-feed',
    summary: 'Make my iCalendar link, ending any earlier one. Shown only once',
    access: 'member',
    input: nothing,
    reply: feed.extend({url: z.string()}),
    confidential: true,
    topics: ['preferences'],
  }),
  readFeed: endpoint({
    method: 'GET',
    path: '/calendar-feed/:token/calendar.ics',
    summary:
      "Someone's leave and due tasks, for a calendar app that has the link",
    access: 'public',
    input: z.object({token: text(100)}),
    reply: fileReply,
    topics: [],
  }),
  revokeFeed: endpoint({
    method: 'DELETE',
    path: '/calendar-feed',
    summary: 'End my iCalendar link',
    access: 'member',
    input: nothing,
    reply: nothing,
    topics: ['preferences'],
  }),
};
