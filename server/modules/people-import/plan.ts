import {setImmediate} from 'node:timers/promises';
import {dateIn} from '../../../contract/dates.ts';
import type {Department} from '../../../contract/departments.ts';
import type {MemberChanges} from '../../../contract/members.ts';
import {
  isImportColumn,
  type ImportColumn,
} from '../../../contract/people-import.ts';
import {fold} from '../../../contract/text.ts';
import type {MemberReading} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import type {
  ReadSheet,
  SheetRow,
} from '../../platform/sheets/reading/read-sheet.ts';
import type {Departments} from '../departments/departments.queries.ts';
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
import {placeInWords, type Findings} from '../sheet-import/findings.ts';
import {fullName} from '../sheet-import/person-columns.ts';
import {
  changedBalances,
  refuseLateOpenings,
  withOneBalance,
  type Balances,
} from './balances.ts';
import {finderOf, findManager, identify, type Doubt} from './identities.ts';
import {settleNamesakes} from './namesakes.ts';
import type {PersonFields} from './people-sheet.ts';
import {DepartmentFinder, siteSpeller} from './workplaces.ts';

/** What is saved before the import. */
export interface Saved {
  org_id: string;
  time_zone: string;
  now: Date;
  people: MemberRow[];
  departments: Departments;
  balances: Balances;
  startsAtZero: (member: MemberRow) => boolean;
  /** In every organisation, since one login is one account. */
  userNames: Set<string>;
}

type Row = SheetRow<PersonFields>;

export interface PlannedRow extends Row, Revision<MemberRow> {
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
}

/** Without the manager, the department and the balance, which need everyone to be placed first. */
function ownFields(
  fields: PersonFields,
): MemberChanges & {display_name: string} {
  const own = {...fields};
  delete own.manager_id;
  delete own.department_id;
  delete own.opening_balance;
  delete own.remaining_leave;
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

/** The saved person that each row is about. A row in doubt is left out. */
async function matchRows(
  rows: Row[],
  saved: Saved,
  findings: Findings,
): Promise<Map<Row, MemberRow | undefined>> {
  const find = finderOf(saved.people);
  const matches = new Map<Row, MemberRow | undefined>();
  for (const batch of batches(rows)) {
    for (const row of batch) {
      const match = identify(row.fields, find);
      if (match && 'phrase' in match) {
        findings.complain(row, match.column, match.phrase);
      } else {
        matches.set(row, match);
      }
    }
    await setImmediate();
  }
  const claimed = new Set(matches.values());
  const settled = settleNamesakes(
    [...matches.keys()].filter(row => !matches.get(row)),
    saved.people.filter(person => !claimed.has(person)),
    findings,
  );
  return new Map([...matches, ...settled]);
}

function faultOf(
  {fields, before}: PlannedRow,
  earlier: PlannedRow | undefined,
  today: string,
): Doubt | undefined {
  if (earlier) {
    const place = placeInWords(earlier);
    const phrase = {
      en: `This person is in the file twice (${place.en}). Delete one, or give each their own staff number.`,
      tr: `Bu kişi dosyada iki kez geçiyor (${place.tr}). Birini silin ya da her birine ayrı sicil numarası verin.`,
    };
    return {column: 'display_name', phrase};
  }
  if (before?.user_id && fields.login && fields.login !== before.login) {
    const phrase = {
      en: `${before.display_name} signs in as ${before.login}. Change that on their own page.`,
      tr: `${before.display_name}, ${before.login} adıyla giriş yapıyor. Giriş adını kişinin kendi sayfasından değiştirin.`,
    };
    return {column: 'login', phrase};
  }
  if (fields.active && fields.leaving_date && fields.leaving_date < today) {
    const phrase = {
      en: 'The row says that the person is active, but this date has passed. Correct one of the two.',
      tr: 'Satırda kişi aktif görünüyor ama bu tarih geçmiş. İkisinden birini düzeltin.',
    };
    return {column: 'leaving_date', phrase};
  }
  return undefined;
}

async function placeRows(
  rows: Row[],
  saved: Saved,
  findings: Findings,
): Promise<PlannedRow[]> {
  const given = rows.flatMap(({fields}) => fields.login ?? []);
  const userNameFor = userNamer(new Set([...saved.userNames, ...given]));
  const today = dateIn(saved.now, saved.time_zone);
  const placed = new Map<string, PlannedRow>();
  for (const batch of batches([...(await matchRows(rows, saved, findings))])) {
    for (const [row, before] of batch) {
      const own = ownFields(row.fields);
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
      const planned = {...row, before, after, changes: []};
      const fault = faultOf(planned, placed.get(key), today);
      if (fault) {
        findings.complain(row, fault.column, fault.phrase);
      } else {
        placed.set(key, planned);
      }
    }
    await setImmediate();
  }
  return [...placed.values()];
}

function placeInWorkplaces(
  rows: PlannedRow[],
  saved: Saved,
  findings: Findings,
): DepartmentFinder {
  const departments = new DepartmentFinder(saved.departments);
  const spellSite = siteSpeller(saved.people.map(({site}) => site));
  const hasPath = ({fields}: PlannedRow): number =>
    Number(DepartmentFinder.isPath(fields.department_id ?? ''));
  // Paths go first, so that "Kaynak" finds another row's "Üretim › Kaynak".
  for (const row of rows.toSorted((a, b) => hasPath(b) - hasPath(a))) {
    const {fields, after} = row;
    after.site &&= spellSite(after.site);
    const department =
      fields.department_id &&
      departments.find(fields.department_id, after.department_id);
    if (department && 'id' in department) {
      after.department_id = department.id;
    } else if (department) {
      findings.complain(row, 'department_id', department);
    }
  }
  return departments;
}

/** Someone who gains a report becomes a manager, unless their row lists roles. */
function linkManagers(
  rows: PlannedRow[],
  people: Map<string, MemberRow>,
  sheet: ReadSheet<PersonFields>,
  findings: Findings,
): void {
  const find = finderOf([...people.values()]);
  // A manager whose own row has a problem is no problem of their reports.
  const faulty = new Set(
    sheet.faulty
      .flatMap(values => [
        values.staff_no,
        values.email,
        values.login,
        fullName(values),
      ])
      .map(name => fold(String(name))),
  );
  const rolesGiven = new Set(
    rows.filter(({fields}) => fields.roles).map(({after}) => after.id),
  );
  for (const row of rows) {
    const {fields, before, after} = row;
    const manager = fields.manager_id && findManager(fields.manager_id, find);
    if (!manager) {
      continue;
    }
    if ('phrase' in manager) {
      if (!faulty.has(fold(fields.manager_id ?? ''))) {
        findings.complain(row, manager.column, manager.phrase);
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

function changesOf(row: PlannedRow, saved: Saved): ImportColumn[] {
  const {before, after} = row;
  return [
    ...(before ? changedFields(before, after).filter(isImportColumn) : []),
    ...changedBalances(row, saved.balances),
  ];
}

/** The name and the login may come from other columns, which then get their problems. */
function withTitlesForAll(row: Row): Row {
  const {first_name, email} = row.titles;
  return {
    ...row,
    titles: {
      ...(first_name && {display_name: first_name}),
      ...(email && {login: email}),
      ...row.titles,
    },
  };
}

/** Works out what a sheet would change, and everything that stands in its way. */
export async function planImport(
  context: MemberReading,
  sheet: ReadSheet<PersonFields>,
  saved: Saved,
  findings: Findings,
): Promise<Plan> {
  const rows = await placeRows(
    sheet.rows.map(row => ({
      ...withTitlesForAll(row),
      fields: withOneBalance(row, findings),
    })),
    saved,
    findings,
  );
  const people = new Map(
    [
      ...saved.people.map(person => ({...person})),
      ...rows.map(row => row.after),
    ].map(person => [person.id, person]),
  );
  const departments = placeInWorkplaces(rows, saved, findings);
  linkManagers(rows, people, sheet, findings);
  await setImmediate();
  const savedById = new Map(saved.people.map(person => [person.id, person]));
  const revisions = [...people.values()]
    .map(after => ({before: savedById.get(after.id), after}))
    .filter(
      ({before, after}) => !before || changedFields(before, after).length > 0,
    );
  const rowOf = new Map(rows.map(row => [row.after.id, row]));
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
    findings.complain(
      rowOf.get(member.id) ?? {sheet: null, row: 0, titles: {}},
      isImportColumn(field) ? field : 'display_name',
      refusal.phrase,
    );
  }
  const planned = rows.map(row => ({...row, changes: changesOf(row, saved)}));
  refuseLateOpenings(
    planned,
    saved,
    dateIn(saved.now, saved.time_zone),
    findings,
  );
  return {
    saved,
    rows: planned,
    people,
    departments: departments.all,
    newDepartments: departments.added,
    revisions,
  };
}
