import * as z from 'zod';
import {workplaceFilter} from './departments.ts';
import {endpoint, fileReply} from './endpoint.ts';
import {fieldLabels} from './field-labels.ts';
import {byId, nothing} from './fields.ts';
import type {Phrase} from './language.ts';
import {
  importInput,
  importUpload,
  rowPlace,
  sheetReport,
} from './sheet-import.ts';

/** The columns of the template, in order. The export has all but the remaining leave. */
export const columnTitles = {
  display_name: {en: 'Name', tr: 'Ad Soyad'},
  email: fieldLabels.email,
  staff_no: {en: 'Staff no', tr: 'Sicil No'},
  national_id: {en: 'National id', tr: 'T.C. Kimlik No'},
  position: {en: 'Position', tr: 'Unvan'},
  department_id: {en: 'Department', tr: 'Departman'},
  site: {en: 'Site', tr: 'İşyeri'},
  hire_date: {en: 'Hire date', tr: 'İşe Giriş Tarihi'},
  leaving_date: {en: 'Leaving date', tr: 'İşten Ayrılış Tarihi'},
  birth_date: {en: 'Birth date', tr: 'Doğum Tarihi'},
  manager_id: {en: 'Manager', tr: 'Yönetici'},
  opening_balance: {en: 'Opening balance', tr: 'Devreden İzin'},
  remaining_leave: {en: 'Remaining leave', tr: 'Kalan İzin'},
  phone: {en: 'Phone', tr: 'Telefon'},
  roles: {en: 'Roles', tr: 'Roller'},
  work_days: {en: 'Work days', tr: 'Çalışma Günleri'},
  login: {en: 'User name', tr: 'Kullanıcı Adı'},
  active: {en: 'Active', tr: 'Aktif'},
} satisfies Record<string, Phrase>;

export type ImportColumn = keyof typeof columnTitles;

/** What a column of an uploaded list can hold. */
export const peopleHeadings = {
  ...columnTitles,
  first_name: {en: 'First name', tr: 'Ad'},
  last_name: {en: 'Last name', tr: 'Soyad'},
};

export type PeopleHeading = keyof typeof peopleHeadings;

export const importColumns = Object.keys(columnTitles) as ImportColumn[];

export function isImportColumn<Name extends string>(
  name: Name,
): name is Name & ImportColumn {
  return name in columnTitles;
}

const value = z.union([z.string(), z.number()]).nullable();

/** A date is given as 2027-12-31, and a manager or a department by name. */
const difference = z.object({
  column: z.enum(importColumns),
  before: value,
  after: value,
});

export type Difference = z.output<typeof difference>;

const person = rowPlace.extend({
  display_name: z.string(),
  login: z.string(),
  staff_no: z.string().nullable(),
  hire_date: z.string().nullable(),
  leaving_date: z.string().nullable(),
  department: z.string().nullable(),
  site: z.string().nullable(),
  manager_name: z.string().nullable(),
  opening_balance: z.number().nullable(),
  remaining_leave: z.number().nullable(),
  /** Null for someone new. */
  changes: z.array(z.enum(importColumns)).nullable(),
  differences: z.array(difference),
});

export type ImportedPerson = z.output<typeof person>;

const someNames = z.object({count: z.number(), names: z.array(z.string())});

const report = sheetReport.extend({
  changed: z.number(),
  new_departments: z.array(z.string()),
  /** Saved people who lose their access, and leavers who get it back. */
  deactivated: someNames,
  reactivated: someNames,
  /** New people with a year of service, to whom the file gives no annual leave. */
  starting_at_zero: someNames,
  /** The first of those added or changed, as they were understood. */
  people: z.array(person),
});

export type ImportReport = z.output<typeof report>;

export const peopleImportApi = {
  import: endpoint({
    method: 'POST',
    path: '/admin/members/import',
    summary: 'Add and update people from a CSV or XLSX file, or preview that',
    access: ['admin'],
    input: importInput,
    reply: report,
    topics: ['members', 'memberships', 'leave', 'departments'],
    confidential: true,
    upload: importUpload,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/admin/members/:id',
    summary: 'Remove a person who has never joined and has no history',
    access: ['admin'],
    input: byId,
    reply: nothing,
    topics: ['members', 'audit'],
  }),
  template: endpoint({
    method: 'GET',
    path: '/admin/members/template',
    summary: 'An empty sheet to fill in, with a guide to its columns',
    access: ['admin'],
    input: nothing,
    reply: fileReply,
    topics: [],
  }),
  export: endpoint({
    method: 'GET',
    path: '/admin/members/export',
    summary: 'The people, as a file that the import reads back',
    access: ['admin'],
    input: workplaceFilter.extend({
      format: z.enum(['xlsx', 'csv']).default('xlsx'),
    }),
    reply: fileReply,
    topics: ['members'],
    confidential: true,
  }),
};
