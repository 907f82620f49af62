import * as z from 'zod';
import {endpoint, fileReply} from './endpoint.ts';
import {fieldLabels} from './field-labels.ts';
import {flag, nothing} from './fields.ts';
import type {Phrase} from './language.ts';

export const importLimits = {
  rows: 50_000,
  bytes: 20 * 1024 * 1024,
  unpackedBytes: 200 * 1024 * 1024,
  /** How many problems, and how many people, a report lists. */
  listed: 200,
};

/** The columns of the template and the export, in order. */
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
  phone: {en: 'Phone', tr: 'Telefon'},
  roles: {en: 'Roles', tr: 'Roller'},
  work_days: {en: 'Work days', tr: 'Çalışma Günleri'},
  login: {en: 'User name', tr: 'Kullanıcı Adı'},
  active: {en: 'Active', tr: 'Aktif'},
} satisfies Record<string, Phrase>;

export type ImportColumn = keyof typeof columnTitles;

export const importColumns = Object.keys(columnTitles) as ImportColumn[];

export function isImportColumn<Name extends string>(
  name: Name,
): name is Name & ImportColumn {
  return name in columnTitles;
}

const problem = z.object({
  /** As the spreadsheet numbers it. */
  row: z.number(),
  /** The header as the file spells it, or null for the whole row. */
  column: z.string().nullable(),
  message: z.string(),
});

export type ImportProblem = z.output<typeof problem>;

const value = z.union([z.string(), z.number()]).nullable();

/** A date is given as 2027-12-31, and a manager or a department by name. */
const difference = z.object({
  column: z.enum(importColumns),
  before: value,
  after: value,
});

export type Difference = z.output<typeof difference>;

const person = z.object({
  row: z.number(),
  display_name: z.string(),
  login: z.string(),
  staff_no: z.string().nullable(),
  hire_date: z.string().nullable(),
  leaving_date: z.string().nullable(),
  department: z.string().nullable(),
  site: z.string().nullable(),
  manager_name: z.string().nullable(),
  opening_balance: z.number().nullable(),
  /** Null for someone new. */
  changes: z.array(z.enum(importColumns)).nullable(),
  differences: z.array(difference),
});

export type ImportedPerson = z.output<typeof person>;

const report = z.object({
  dry_run: z.boolean(),
  added: z.number(),
  changed: z.number(),
  unchanged: z.number(),
  problem_count: z.number(),
  problems: z.array(problem),
  ignored_columns: z.array(z.string()),
  new_departments: z.array(z.string()),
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
    input: z.object({dry_run: flag.default(false)}),
    reply: report,
    topics: ['members', 'memberships', 'leave'],
    confidential: true,
    upload: {maxBytes: importLimits.bytes, maxFiles: 1},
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
    summary: 'Everyone, as a file that the import reads back',
    access: ['admin'],
    input: z.object({format: z.enum(['xlsx', 'csv']).default('xlsx')}),
    reply: fileReply,
    topics: ['members'],
    confidential: true,
  }),
};
