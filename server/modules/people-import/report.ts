import type {Language} from '../../../contract/language.ts';
import type {
  Difference,
  ImportColumn,
  ImportReport,
} from '../../../contract/people-import.ts';
import {importLimits} from '../../../contract/sheet-import.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {BalanceColumn} from './balances.ts';
import {valuesInWords} from './person-values.ts';
import type {Plan, PlannedRow} from './plan.ts';
import {departmentWriter} from './workplaces.ts';

/** The old and the new value of everything that a row changes in a saved person. */
function differencesOf(
  {people, saved}: Plan,
  {before, after, fields, changes}: PlannedRow,
  departmentName: (id: string | null) => string | null,
  language: Language,
): Difference[] {
  if (!before) {
    return [];
  }
  const valuesOf = (
    person: MemberRow,
    {
      opening_balance = 0,
      remaining_leave,
    }: Partial<Record<BalanceColumn, number>>,
  ): Record<ImportColumn, Difference['before']> => ({
    ...person,
    ...valuesInWords(person, language),
    manager_id: people.get(person.manager_id ?? '')?.display_name ?? null,
    department_id: departmentName(person.department_id),
    opening_balance,
    remaining_leave: remaining_leave ?? null,
  });
  const old = valuesOf(before, {
    opening_balance: saved.balances.opening_balance.get(before.id),
    remaining_leave: saved.balances.remaining_leave.get(before.id),
  });
  const now = valuesOf(after, fields);
  return changes.map(column => ({
    column,
    before: old[column],
    after: now[column],
  }));
}

type Outcome = Pick<
  ImportReport,
  | 'added'
  | 'changed'
  | 'unchanged'
  | 'new_departments'
  | 'deactivated'
  | 'reactivated'
  | 'starting_at_zero'
  | 'people'
>;

/** What a plan would do, naming at most `listed` people in each list. */
export function reportOn(
  plan: Plan,
  language: Language,
  listed = importLimits.listed,
): Outcome {
  const {rows, people} = plan;
  const departmentName = departmentWriter(plan.departments);
  const affected = rows.filter(
    ({before, changes}) => !before || changes.length > 0,
  );
  const added = rows.filter(({before}) => !before).length;
  const namesOf = (
    isMeant: (row: PlannedRow) => boolean,
  ): Outcome['deactivated'] => {
    const names = rows.filter(isMeant).map(({after}) => after.display_name);
    return {count: names.length, names: names.slice(0, listed)};
  };
  const becoming = (active: boolean): Outcome['deactivated'] =>
    namesOf(
      ({changes, after}) =>
        changes.includes('active') && after.active === active,
    );
  return {
    added,
    changed: affected.length - added,
    unchanged: rows.length - affected.length,
    new_departments: plan.newDepartments.flatMap(
      ({id}) => departmentName(id) ?? [],
    ),
    deactivated: becoming(false),
    reactivated: becoming(true),
    starting_at_zero: namesOf(
      ({before, after, fields}) =>
        !before &&
        after.active &&
        (fields.opening_balance ?? fields.remaining_leave) === undefined &&
        plan.saved.startsAtZero(after),
    ),
    people: affected.slice(0, listed).map(planned => {
      const {sheet, row, before, after, fields, changes} = planned;
      return {
        sheet,
        row,
        display_name: after.display_name,
        login: after.login,
        staff_no: after.staff_no,
        hire_date: after.hire_date,
        leaving_date: after.leaving_date,
        department: departmentName(after.department_id),
        site: after.site,
        manager_name: people.get(after.manager_id ?? '')?.display_name ?? null,
        opening_balance: fields.opening_balance ?? null,
        remaining_leave: fields.remaining_leave ?? null,
        changes: before ? changes : null,
        differences: differencesOf(plan, planned, departmentName, language),
      };
    }),
  };
}
