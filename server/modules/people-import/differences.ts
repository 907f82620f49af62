import type {Language} from '../../../contract/language.ts';
import type {
  Difference,
  ImportColumn,
} from '../../../contract/people-import.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {valuesInWords} from './person-values.ts';
import type {Plan, PlannedRow} from './plan.ts';
import {departmentWriter} from './workplaces.ts';

/** The old and the new value of everything that a row changes in a saved person. */
export function differencesOf(
  {people, departments, saved}: Plan,
  {before, after, fields, changes}: Omit<PlannedRow, 'row'>,
  language: Language,
): Difference[] {
  if (!before) {
    return [];
  }
  const departmentName = departmentWriter(departments);
  const valuesOf = (
    person: MemberRow,
    opening_balance = 0,
  ): Record<ImportColumn, Difference['before']> => ({
    ...person,
    ...valuesInWords(person, language),
    manager_id: people.get(person.manager_id ?? '')?.display_name ?? null,
    department_id: departmentName(person.department_id),
    opening_balance,
  });
  const old = valuesOf(before, saved.openingBalances.get(before.id));
  const now = valuesOf(after, fields.opening_balance);
  return changes.map(column => ({
    column,
    before: old[column],
    after: now[column],
  }));
}
