import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {fieldLabels} from './field-labels.ts';
import {peopleHeadings} from './people-import.ts';
import {
  importInput,
  importUpload,
  rowPlace,
  sheetReport,
} from './sheet-import.ts';

const {display_name, first_name, last_name, staff_no, national_id, email} =
  peopleHeadings;

/** What a column of an uploaded list can hold. */
export const leaveHeadings = {
  display_name,
  staff_no,
  type: {en: 'Leave type', tr: 'İzin Türü'},
  start: {en: 'First day', tr: 'Başlangıç'},
  end: {en: 'Last day', tr: 'Bitiş'},
  back: {en: 'Back at work', tr: 'İşe Dönüş'},
  days: {en: 'Days', tr: 'Gün'},
  note: {en: 'Note', tr: 'Not'},
  status: fieldLabels.status,
  national_id,
  email,
  first_name,
  last_name,
};

export type LeaveHeading = keyof typeof leaveHeadings;

const importedLeave = rowPlace.extend({
  display_name: z.string(),
  type: z.string(),
  start: z.string(),
  end: z.string(),
  days: z.number(),
  /** The days since the person's balance began, which come off it. */
  charged: z.number(),
});

export type ImportedLeave = z.output<typeof importedLeave>;

const report = sheetReport.extend({
  /** All the days that come off balances. */
  charged: z.number(),
  /** The first of the new ones, as they were understood. */
  leaves: z.array(importedLeave),
});

export type LeaveImportReport = z.output<typeof report>;

export const leaveImportApi = {
  import: endpoint({
    method: 'POST',
    path: '/admin/leave-import',
    summary: 'Record past leave from a CSV or XLSX file, or preview that',
    access: ['admin'],
    input: importInput,
    reply: report,
    topics: ['leave', 'absences', 'audit'],
    confidential: true,
    upload: importUpload,
  }),
};
