import {setImmediate} from 'node:timers/promises';
import {dateIn, yearOf} from '../../../contract/dates.ts';
import type {Department} from '../../../contract/departments.ts';
import type {Phrase} from '../../../contract/language.ts';
import type {MemberChanges} from '../../../contract/members.ts';
import {
  isImportColumn,
  type ImportColumn,
  type ImportProblem,
} from '../../../contract/people-import.ts';
import {fold} from '../../../contract/text.ts';
import type {MemberReading} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {Departments} from '../departments/departments.queries.ts';
import {openingYear} from '../leave/opening-balances.ts';
import {brokenLoginRules, userNamer} from '../members/logins.ts';
import {changedFields} from '../members/member-changes.ts';
import {
  changedMemberRow,
  newMemberRow,
  revisedMemberRow,
} from '../members/member-rows.ts';
import {brokenMemberRules} from '../members/member-rules.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {Revision} from '../../platform/module.ts';
import {finderOf, findManager, identify, possibleDouble} from './identities.ts';
import type {PeopleSheet, SheetRow} from './reading/people-sheet.ts';
import {DepartmentFinder, siteSpeller} from './workplaces.ts';

/** What is saved before the import. */
export interface Saved {
  org_id: string;
  time_zone: string;
  now: Date;
  people: MemberRow[];
  departments: Departments;
  openingBalances: Map<string, number>;
  /** In every organisation, since one login is one account. */
  userNames: Set<string>;
}

export interface PlannedRow extends SheetRow, Revision<MemberRow> {
  changes: ImportColumn[];
}

export interface Plan {
  saved: Saved;
  rows: PlannedRow[];
  /** Everyone afterwards, by id. */
  people: Map<string, MemberRow>;
  /** Every department afterwards. */
  departments: Departments;
  /** Each stands after the one that it is part of. */
  newDepartments: Department[];
  /** The records to write. A manager who is not in the file may be among them. */
  revisions: Revision<MemberRow>[];
  problems: ImportProblem[];
}

type Complain = (row: number, column: ImportColumn, phrase: Phrase) => void;

/** Without the manager, the department and the balance, which need everyone to be placed first. */
function ownFields(
  fields: SheetRow['fields'],
): MemberChanges & {display_name: string} {
  const own = {...fields};
  delete own.manager_id;
  delete own.department_id;
  delete own.opening_balance;
  return own;
}

function changesTo(before: MemberRow, fields: MemberChanges): MemberChanges {
  const {staff_no, email, login} = fields;
  const lostItsZeros =
    staff_no && before.staff_no?.replace(/^0+/, '') === staff_no;
  // An edited export still has the former address in its User name column.
  const loginFollowsEmail =
    email &&
    before.login === before.email &&
    (!login || login === before.login);
  const isRehired =
    !before.active &&
    (fields.hire_date ?? '') > (before.leaving_date ?? '9999');
  return {
    ...(isRehired && {active: true}),
    ...fields,
    ...(lostItsZeros && {staff_no: before.staff_no}),
    ...(loginFollowsEmail && {login: email}),
  };
}

function refuseDoubles(
  rows: PlannedRow[],
  unclaimed: MemberRow[],
  complain: Complain,
): void {
  const byName = indexBy(unclaimed, person => fold(person.display_name));
  for (const {row, fields} of rows.filter(({before}) => !before)) {
    const doubt = possibleDouble(
      fields,
      byName.get(fold(fields.display_name)) ?? [],
    );
    if (doubt) {
      complain(row, doubt.column, doubt.phrase);
    }
  }
}

async function placeRows(
  sheet: PeopleSheet,
  saved: Saved,
  complain: Complain,
): Promise<PlannedRow[]> {
  const find = finderOf(saved.people);
  const given = sheet.rows.flatMap(({fields}) => fields.login ?? []);
  const userNameFor = userNamer(new Set([...saved.userNames, ...given]));
  const today = dateIn(saved.now, saved.time_zone);
  const placed = new Map<string, PlannedRow>();
  for (const batch of batches(sheet.rows)) {
    for (const {row, fields} of batch) {
      const own = ownFields(fields);
      const before = identify(fields, find);
      if (before && 'phrase' in before) {
        complain(row, before.column, before.phrase);
        continue;
      }
      if (own.active && own.leaving_date && own.leaving_date < today) {
        complain(row, 'leaving_date', {
          en: 'The row says that the person is active, but this date has passed. Correct one of the two.',
          tr: 'Satırda kişi aktif görünüyor ama bu tarih geçmiş. İkisinden birini düzeltin.',
        });
        continue;
      }
      const anonymous =
        !before &&
        !own.staff_no &&
        !own.national_id &&
        !own.email &&
        !own.login;
      const after = before
        ? revisedMemberRow(before, changesTo(before, own), today)
        : newMemberRow(
            saved.now,
            saved.org_id,
            {
              ...own,
              login: own.login ?? own.email ?? userNameFor(own.display_name),
            },
            today,
          );
      const key = anonymous ? fold(after.display_name) : after.id;
      const earlier = placed.get(key)?.row;
      if (earlier) {
        complain(row, 'display_name', {
          en: `This is the same person as in row ${earlier}. Delete one, or give each their own staff number.`,
          tr: `${earlier}. satırdaki kişiyle aynı. Birini silin ya da her birine ayrı sicil numarası verin.`,
        });
      } else if (before?.user_id && own.login && own.login !== before.login) {
        complain(row, 'login', {
          en: `${before.display_name} signs in as ${before.login}. Change that on their own page.`,
          tr: `${before.display_name}, ${before.login} adıyla giriş yapıyor. Giriş adını kişinin kendi sayfasından değiştirin.`,
        });
      } else {
        placed.set(key, {row, fields, before, after, changes: []});
      }
    }
    await setImmediate();
  }
  refuseDoubles(
    [...placed.values()],
    saved.people.filter(({id, active}) => active && !placed.has(id)),
    complain,
  );
  return [...placed.values()];
}

function placeInWorkplaces(
  rows: PlannedRow[],
  saved: Saved,
  complain: Complain,
): DepartmentFinder {
  const departments = new DepartmentFinder(saved.departments);
  const spellSite = siteSpeller(saved.people.map(({site}) => site));
  const hasPath = ({fields}: PlannedRow): number =>
    Number(DepartmentFinder.isPath(fields.department_id ?? ''));
  // Paths go first, so that "Kaynak" finds another row's "Üretim › Kaynak".
  for (const {row, fields, after} of rows.toSorted(
    (a, b) => hasPath(b) - hasPath(a),
  )) {
    after.site &&= spellSite(after.site);
    const department =
      fields.department_id &&
      departments.find(fields.department_id, after.department_id);
    if (department && 'id' in department) {
      after.department_id = department.id;
    } else if (department) {
      complain(row, 'department_id', department);
    }
  }
  return departments;
}

/** Someone who gains a report becomes a manager, unless their row lists roles. */
function linkManagers(
  rows: PlannedRow[],
  people: Map<string, MemberRow>,
  sheet: PeopleSheet,
  complain: Complain,
): void {
  const find = finderOf([...people.values()]);
  const faulty = new Set(sheet.faultyNames);
  const rolesGiven = new Set(
    rows.filter(({fields}) => fields.roles).map(({after}) => after.id),
  );
  for (const {row, fields, before, after} of rows) {
    const manager = fields.manager_id && findManager(fields.manager_id, find);
    if (!manager) {
      continue;
    }
    if ('phrase' in manager) {
      if (!faulty.has(fold(fields.manager_id ?? ''))) {
        complain(row, manager.column, manager.phrase);
      }
      continue;
    }
    after.manager_id = manager.id;
    const isNewLink = before?.manager_id !== manager.id;
    if (
      isNewLink &&
      !rolesGiven.has(manager.id) &&
      !manager.roles.includes('manager')
    ) {
      manager.roles = changedMemberRow(manager, {
        roles: [...manager.roles, 'manager'],
      }).roles;
    }
  }
}

function changesOf(
  {before, after, fields}: PlannedRow,
  saved: Saved,
): ImportColumn[] {
  const days = fields.opening_balance;
  const balanceChanges =
    days !== undefined && days !== (saved.openingBalances.get(after.id) ?? 0);
  return [
    ...(before ? changedFields(before, after).filter(isImportColumn) : []),
    ...(balanceChanges ? (['opening_balance'] as const) : []),
  ];
}

/** A later year's carried-over figure is in the ledger already, and would count twice. */
function refuseLateOpenings(
  rows: PlannedRow[],
  {now, time_zone}: Saved,
  complain: Complain,
): void {
  const thisYear = yearOf(dateIn(now, time_zone));
  for (const {row, before, changes} of rows) {
    const year =
      before && changes.includes('opening_balance')
        ? openingYear(before, time_zone)
        : thisYear;
    if (year < thisYear) {
      complain(row, 'opening_balance', {
        en: `This person's ledger began in ${year} and carries days over by itself. Empty this cell, and correct a balance with an adjustment.`,
        tr: `Bu kişinin izin kaydı ${year} yılında başladı ve devir kendiliğinden hesaplanıyor. Hücreyi boş bırakın; bakiyeyi düzeltme kaydıyla değiştirin.`,
      });
    }
  }
}

/** Works out what a sheet would change, and everything that stands in its way. */
export async function planImport(
  context: MemberReading,
  sheet: PeopleSheet,
  saved: Saved,
): Promise<Plan> {
  const {language} = context;
  const problems = [...sheet.problems];
  const complain: Complain = (row, column, phrase) => {
    const title =
      sheet.titles[column] ??
      (column === 'login' ? sheet.titles.email : undefined);
    problems.push({row, column: title ?? null, message: phrase[language]});
  };
  const rows = await placeRows(sheet, saved, complain);
  const people = new Map(
    [
      ...saved.people.map(person => ({...person})),
      ...rows.map(row => row.after),
    ].map(person => [person.id, person]),
  );
  const departments = placeInWorkplaces(rows, saved, complain);
  linkManagers(rows, people, sheet, complain);
  await setImmediate();
  const savedById = new Map(saved.people.map(person => [person.id, person]));
  const revisions = [...people.values()]
    .map(after => ({before: savedById.get(after.id), after}))
    .filter(
      ({before, after}) => !before || changedFields(before, after).length > 0,
    );
  const rowOf = new Map(rows.map(({after, row}) => [after.id, row]));
  const broken = brokenMemberRules(
    people,
    revisions,
    dateIn(saved.now, saved.time_zone),
  );
  const refused = new Set(broken.map(({member}) => member.id));
  const brokenLogins = await brokenLoginRules(
    context,
    revisions.filter(({after}) => !refused.has(after.id)),
    {countInvited: false},
  );
  for (const {member, field, refusal} of [...broken, ...brokenLogins]) {
    complain(
      rowOf.get(member.id) ?? 0,
      isImportColumn(field) ? field : 'display_name',
      refusal.phrase,
    );
  }
  const planned = rows.map(row => ({...row, changes: changesOf(row, saved)}));
  refuseLateOpenings(planned, saved, complain);
  return {
    saved,
    rows: planned,
    people,
    departments: departments.all,
    newDepartments: departments.added,
    revisions,
    problems: problems.sort((a, b) => a.row - b.row),
  };
}
