import * as z from 'zod';
import {login} from './accounts.ts';
import {siteName, workplaceFilter} from './departments.ts';
import {editEndpoint} from './edits.ts';
import {spell} from './employment.ts';
import {endpoint, fileReply} from './endpoint.ts';
import {
  byId,
  date,
  flag,
  id,
  nothing,
  pageOf,
  paging,
  requiredText,
  text,
} from './fields.ts';
import {nationalId} from './national-id.ts';
import {workDays} from './organisations.ts';
import {roles, type Role} from './roles.ts';
import type {Phrase} from './language.ts';
import {fold} from './text.ts';

const colleague = z.object({
  id,
  display_name: z.string(),
  manager_id: id.nullable(),
  department_id: id.nullable(),
  site: z.string().nullable(),
  active: z.boolean(),
});

/** The least that every member knows of every other: enough to show a name. */
export type Colleague = z.output<typeof colleague>;

const contact = colleague.omit({active: true}).extend({
  position: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});

export type Contact = z.output<typeof contact>;

const member = contact.extend({
  login: z.string(),
  /** The person's own choice. Administrators see the number all the same. */
  phone_hidden: z.boolean(),
  roles: z.array(z.enum(roles)),
  staff_no: z.string().nullable(),
  national_id: z.string().nullable(),
  ...spell.shape,
  earlier_spells: z.array(spell),
  birth_date: z.string().nullable(),
  /** Null follows the organisation's week. */
  work_days: z.array(z.number()).nullable(),
  /** They tick their working days on each request for leave. */
  days_vary: z.boolean(),
  active: z.boolean(),
  /** Whether the invitation has been redeemed. */
  joined: z.boolean(),
});

export type Member = z.output<typeof member>;

export const memberChanges = z
  .object({
    login,
    display_name: requiredText(120),
    email: text(254).overwrite(fold).pipe(z.email()).nullable(),
    phone: requiredText(40).nullable(),
    position: requiredText(120).nullable(),
    roles: z.array(z.enum(roles)).max(roles.length),
    manager_id: id.nullable(),
    department_id: id.nullable(),
    site: siteName.nullable(),
    staff_no: requiredText(40).nullable(),
    national_id: nationalId.nullable(),
    hire_date: date.nullable(),
    /** The last day of employment. */
    leaving_date: date.nullable(),
    birth_date: date.nullable(),
    work_days: workDays.nullable(),
    days_vary: z.boolean(),
    active: z.boolean(),
  })
  .partial();

export type MemberChanges = z.output<typeof memberChanges>;

export const newMember = memberChanges.required({
  login: true,
  display_name: true,
});

export type NewMember = z.output<typeof newMember>;

export const memberLabels = {
  phone: {en: 'Phone', tr: 'Telefon'},
  position: {en: 'Position', tr: 'Unvan'},
  roles: {en: 'Roles', tr: 'Roller'},
  manager_id: {en: 'Manager', tr: 'Yönetici'},
  department_id: {en: 'Department', tr: 'Departman'},
  site: {en: 'Site', tr: 'İşyeri'},
  national_id: {en: 'National id', tr: 'T.C. kimlik no'},
  staff_no: {en: 'Staff no', tr: 'Sicil no'},
  hire_date: {en: 'Hire date', tr: 'İşe giriş tarihi'},
  leaving_date: {en: 'Leaving date', tr: 'İşten ayrılış tarihi'},
  birth_date: {en: 'Birth date', tr: 'Doğum tarihi'},
};

export const roleNames: Record<Role, Phrase> = {
  employee: {en: 'Employee', tr: 'Çalışan'},
  manager: {en: 'Manager', tr: 'Yönetici'},
  quality: {en: 'Quality', tr: 'Kalite'},
  admin: {en: 'Administrator', tr: 'Kurum yöneticisi'},
};

export const setUpSteps = [
  'work_week',
  'people',
  'invitations',
  'chain',
  'payslips',
] as const;

export type SetUpStep = (typeof setUpSteps)[number];

const setUp = z.object({
  done: z.array(z.enum(setUpSteps)),
  /** Active people, and those of them who have not yet joined. */
  people: z.number(),
  not_joined: z.number(),
  not_joined_without_email: z.number(),
});

export type SetUp = z.output<typeof setUp>;

/** With no `id`, everyone who has not yet joined. */
const invitees = z.object({id: id.optional()});

const search = paging.extend({
  q: text(200).optional(),
  ...workplaceFilter.shape,
});

export const memberApi = {
  directory: endpoint({
    method: 'GET',
    path: '/directory',
    summary: 'Every name in the organisation at once, for use offline',
    access: 'member',
    input: nothing,
    reply: pageOf(colleague),
    topics: ['members'],
  }),
  addressBook: endpoint({
    method: 'GET',
    path: '/members',
    summary: 'The address book',
    access: 'member',
    input: search,
    reply: pageOf(contact),
    topics: ['members'],
  }),
  list: endpoint({
    method: 'GET',
    path: '/admin/members',
    summary: 'The personnel records',
    access: ['admin'],
    input: search.extend({
      active: flag.optional(),
      joined: flag.optional(),
      /** A whole staff number, whatever its leading zeros, or a national id. */
      number: text(40).optional(),
    }),
    reply: pageOf(member),
    topics: ['members'],
    confidential: true,
  }),
  get: endpoint({
    method: 'GET',
    path: '/admin/members/:id',
    summary: 'One personnel record',
    access: ['admin'],
    input: byId,
    reply: member,
    topics: ['members'],
    confidential: true,
  }),
  create: endpoint({
    method: 'POST',
    path: '/admin/members',
    summary: 'Add a person and get their invitation link',
    access: ['admin'],
    input: newMember,
    reply: member.extend({invite_url: z.string()}),
    topics: ['members'],
    labels: memberLabels,
    confidential: true,
  }),
  update: editEndpoint({
    method: 'PATCH',
    path: '/admin/members/:id',
    summary: 'Change or deactivate a person',
    access: ['admin'],
    input: memberChanges.extend({id}),
    reply: member,
    topics: ['members', 'memberships'],
    labels: memberLabels,
    confidential: true,
  }),
  resetAccess: endpoint({
    method: 'POST',
    path: '/admin/members/:id/reset-access',
    summary: "End a person's sessions and links, and issue a new link",
    access: ['admin'],
    input: byId,
    /** Null when the link went by e-mail, where only its owner sees it. */
    reply: z.object({url: z.string().nullable()}),
    topics: ['members'],
    confidential: true,
  }),
  mailInvitations: endpoint({
    method: 'POST',
    path: '/admin/invitations/mail',
    summary: 'E-mail invitations to people who have not yet joined',
    access: ['admin'],
    input: invitees,
    reply: z.object({sent: z.number()}),
    topics: ['members'],
  }),
  invitationSheet: endpoint({
    method: 'POST',
    path: '/admin/invitations/sheet',
    summary: 'Invitations as a PDF of QR codes, to print and cut up',
    access: ['admin'],
    input: invitees.extend({without_email: z.boolean().default(false)}),
    reply: fileReply,
    topics: ['members'],
    confidential: true,
  }),
  setUp: endpoint({
    method: 'GET',
    path: '/admin/set-up',
    summary: 'How far a new organisation has come',
    access: ['admin'],
    input: nothing,
    reply: setUp,
    topics: ['organisation', 'members', 'approvals', 'payslips'],
  }),
};
