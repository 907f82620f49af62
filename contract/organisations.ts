import * as z from 'zod';
import {isTimeZone} from './dates.ts';
import {editEndpoint} from './edits.ts';
import {endpoint} from './endpoint.ts';
import {id, nothing, requiredText, saying, text} from './fields.ts';
import {languages} from './language.ts';

/** 1 is Monday and 7 is Sunday. */
export const workDays = z
  .array(z.number().int().min(1).max(7))
  .min(1)
  .max(7)
  .overwrite(days => [...new Set(days)].sort());

export const mondayToFriday = [1, 2, 3, 4, 5];

const timeZone = requiredText(64).refine(
  isTimeZone,
  saying({
    en: 'Enter a time zone such as Europe/Istanbul.',
    tr: 'Europe/Istanbul gibi bir saat dilimi girin.',
  }),
);

const country = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    code => /^[A-Z]{2}$/.test(code),
    saying({
      en: 'Enter a two-letter country code such as TR.',
      tr: 'TR gibi iki harfli bir ülke kodu girin.',
    }),
  );

export const newOrganisation = z.object({
  name: requiredText(120),
  locale: z.enum(languages).default('tr'),
  time_zone: timeZone.default('Europe/Istanbul'),
  country: country.nullable().default('TR'),
  work_days: workDays.default(mondayToFriday),
});

export type NewOrganisation = z.output<typeof newOrganisation>;

const organisation = z.object({
  id,
  name: z.string(),
  locale: z.enum(languages),
  time_zone: z.string(),
  country: z.string().nullable(),
  work_days: z.array(z.number()),
  /** Whether someone has chosen the work week, Saturday included. */
  work_week_confirmed: z.boolean(),
});

export type Organisation = z.output<typeof organisation>;

const labels = {
  locale: {en: 'Language', tr: 'Dil'},
  country: {en: 'Country', tr: 'Ülke'},
  privacy_notice: {en: 'Privacy notice', tr: 'Aydınlatma metni'},
};

export const organisationApi = {
  get: endpoint({
    method: 'GET',
    path: '/organisation',
    summary: 'The active organisation',
    access: 'member',
    input: nothing,
    reply: organisation,
    topics: ['organisation'],
  }),
  privacyNotices: endpoint({
    method: 'GET',
    path: '/privacy-notices',
    summary:
      'The privacy notices that organisations on this server have published',
    access: 'public',
    input: nothing,
    reply: z.object({items: z.array(z.object({org_id: id, text: z.string()}))}),
    topics: ['organisation'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/admin/organisations',
    summary: 'Create an organisation, with the operator as its administrator',
    access: 'operator',
    input: newOrganisation,
    reply: organisation,
    topics: ['memberships'],
    labels,
  }),
  update: editEndpoint({
    method: 'PATCH',
    path: '/admin/organisation',
    summary:
      'Change the name, language, time zone, work week or privacy notice',
    access: ['admin'],
    input: z
      .object({
        name: requiredText(120),
        locale: z.enum(languages),
        time_zone: timeZone,
        work_days: workDays,
        /** Anyone can read it, signed in or not. Empty for the app's own notice. */
        privacy_notice: text(20_000),
      })
      .partial(),
    reply: organisation,
    topics: ['organisation', 'leave'],
    labels,
  }),
};
