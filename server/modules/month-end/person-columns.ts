import {fieldLabels} from '../../../contract/field-labels.ts';
import type {Column} from '../../platform/sheets/sheets.ts';
import type {Figure, MonthLines} from '../../schema/tables/month-end.ts';
import type {Person} from './month-end.queries.ts';

export interface OfPerson {
  person: Person;
}

export interface PersonsMonth extends OfPerson, MonthLines {
  corrections: Figure[];
}

/** Every sheet begins with these. */
export const nameColumns: Column<OfPerson>[] = [
  {
    title: {en: 'Staff no', tr: 'Sicil no'},
    width: 12,
    value: row => row.person.staff_no,
  },
  {
    title: fieldLabels.display_name,
    width: 28,
    value: row => row.person.display_name,
  },
];

export const recordColumns: Column<OfPerson>[] = [
  {
    title: {en: 'Department', tr: 'Departman'},
    width: 24,
    value: row => row.person.department,
  },
  {title: {en: 'Site', tr: 'İşyeri'}, value: row => row.person.site},
  {
    title: {en: 'National id', tr: 'T.C. Kimlik No'},
    value: row => row.person.national_id,
  },
];
