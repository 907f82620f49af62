import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {
  byId,
  date,
  id,
  nothing,
  pageOf,
  phrase,
  requiredText,
  year,
} from './fields.ts';

export const holiday = z.object({
  id,
  date: z.string(),
  names: phrase,
  /** A half day is a holiday from 13:00, so only its morning is worked. */
  half_day: z.boolean(),
});

export type Holiday = z.output<typeof holiday>;

export const newHoliday = z.object({
  date,
  name: requiredText(120),
  half_day: z.boolean().default(false),
  /** Without it, a date that is already a holiday is refused. */
  replace: z.boolean().default(false),
  /** For a date that has passed: approved leave on it gets the day back. */
  give_back: z.boolean().default(false),
});

export const holidayApi = {
  list: endpoint({
    method: 'GET',
    path: '/holidays',
    summary: "A year's holidays; this year's by default",
    access: 'member',
    input: z.object({year: year.optional()}),
    reply: pageOf(holiday),
    topics: ['holidays'],
  }),
  missingYears: endpoint({
    method: 'GET',
    path: '/admin/holidays/missing-years',
    summary: 'Which of this year and the next have no holidays',
    access: ['admin'],
    input: nothing,
    reply: z.object({
      years: z.array(z.number()),
      /** The country's preloaded list has to be compared with the official one. */
      is_draft: z.boolean(),
    }),
    topics: ['holidays'],
  }),
  save: endpoint({
    method: 'POST',
    path: '/admin/holidays',
    summary: 'Add a holiday, or with `replace` change the one on that date',
    access: ['admin'],
    input: newHoliday,
    reply: holiday,
    topics: ['holidays', 'leave'],
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/admin/holidays/:id',
    summary: 'Make a holiday an ordinary day',
    access: ['admin'],
    input: byId,
    reply: nothing,
    topics: ['holidays', 'leave'],
  }),
};
