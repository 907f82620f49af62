import {dateIn} from '../../../contract/dates.ts';
import {inEachLanguage, type Language} from '../../../contract/language.ts';
import {
  importLimits,
  type ImportProblem,
  type ImportReport,
} from '../../../contract/people-import.ts';
import {audit} from '../audit/audit.ts';
import type {
  Caller,
  MemberReading,
  MemberWriting,
} from '../../platform/context.ts';
import {brokenRule, type Refusal} from '../../platform/http/refusal.ts';
import type {Staging} from '../../platform/http/routes.ts';
import {onlyUpload} from '../../platform/http/uploads.ts';
import {checkTree} from '../departments/department-rules.ts';
import {loadDepartments} from '../departments/departments.queries.ts';
import {saveDepartments} from '../departments/departments.service.ts';
import {
  readOpeningBalances,
  setOpeningBalances,
} from '../leave/opening-balances.ts';
import {tellOfAddressChanges} from '../members/access-notices.ts';
import {takenUserNames} from '../members/logins.queries.ts';
import {auditMembers, changedFields} from '../members/member-changes.ts';
import {allMemberRows} from '../members/members.queries.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {saveMembers} from '../members/save-member.ts';
import type {Revision} from '../../platform/module.ts';
import {workerPool} from '../../platform/workers/worker-pool.ts';
import {differencesOf} from './differences.ts';
import type {ImportTasks} from './people-import.worker.ts';
import {planImport, type Plan} from './plan.ts';
import type {PeopleSheet} from './reading/people-sheet.ts';
import {departmentWriter} from './workplaces.ts';

const runImportTask = workerPool<ImportTasks>('people-import', import.meta.url);

const problemsInMessage = 5;

/** These decide who gets in, what they see, and whose payslip is whose. */
const accessFields = [
  'active',
  'login',
  'email',
  'roles',
  'leaving_date',
  'manager_id',
  'department_id',
  'staff_no',
];

async function plan(context: MemberReading, sheet: PeopleSheet): Promise<Plan> {
  const {org_id, time_zone} = context.caller;
  const saved = {
    org_id,
    time_zone,
    now: context.now,
    people: await allMemberRows(context, org_id),
    departments: await loadDepartments(context, org_id),
    openingBalances: await readOpeningBalances(context),
    userNames: await takenUserNames(context),
  };
  const planned = await planImport(context, sheet, saved);
  checkTree(planned.departments);
  return planned;
}

function reportOn(
  planned: Plan,
  {ignored_columns}: PeopleSheet,
  {dry_run, language}: {dry_run: boolean; language: Language},
): ImportReport {
  const {rows, people, problems} = planned;
  const departmentName = departmentWriter(planned.departments);
  const affected = rows.filter(
    ({before, changes}) => !before || changes.length > 0,
  );
  const added = rows.filter(({before}) => !before).length;
  return {
    dry_run,
    added,
    changed: affected.length - added,
    unchanged: rows.length - affected.length,
    problem_count: problems.length,
    problems: problems.slice(0, importLimits.listed),
    ignored_columns,
    new_departments: planned.newDepartments.flatMap(
      ({id}) => departmentName(id) ?? [],
    ),
    people: affected
      .slice(0, importLimits.listed)
      .map(({row, before, after, fields, changes}) => ({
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
        changes: before ? changes : null,
        differences: differencesOf(
          planned,
          {before, after, fields, changes},
          language,
        ),
      })),
  };
}

function refusalOf(problems: ImportProblem[]): Refusal {
  const more = problems.length - problemsInMessage;
  const wording = {
    en: {
      start: 'Nothing was saved.',
      row: (row: number) => `Row ${row}`,
      end: `There are ${more} more problems.`,
    },
    tr: {
      start: 'Hiçbir şey kaydedilmedi.',
      row: (row: number) => `${row}. satır`,
      end: `${more} sorun daha var.`,
    },
  };
  const phrase = inEachLanguage(language => {
    const words = wording[language];
    const first = problems
      .slice(0, problemsInMessage)
      .map(
        ({row, column, message}) =>
          `${words.row(row)}${column ? `, ${column}` : ''}: ${message}`,
      );
    return [words.start, ...first, ...(more > 0 ? [words.end] : [])].join(' ');
  });
  return brokenRule('import_problems', phrase);
}

/** Such a change gets its own line in the log, as it would from the person's page. */
function changesAccess({before, after}: Revision<MemberRow>): boolean {
  return before
    ? changedFields(before, after).some(field => accessFields.includes(field))
    : after.roles.includes('admin');
}

async function save(
  tx: MemberWriting,
  {rows, revisions, newDepartments}: Plan,
  {added, changed}: ImportReport,
): Promise<void> {
  const {org_id} = tx.caller;
  await saveDepartments(
    tx,
    newDepartments.map(after => ({after})),
  );
  await saveMembers(tx, org_id, revisions);
  await setOpeningBalances(
    tx,
    rows
      .filter(({changes}) => changes.includes('opening_balance'))
      .map(({after, fields}) => ({
        member: after,
        days: fields.opening_balance ?? 0,
      })),
  );
  await auditMembers(tx, revisions.filter(changesAccess));
  await tellOfAddressChanges(tx, revisions);
  await audit(tx, {
    area: 'people',
    subject_id: org_id,
    summary: {
      en: `Imported people: ${added} added, ${changed} changed`,
      tr: `Personel içe aktarıldı: ${added} eklendi, ${changed} güncellendi`,
    },
  });
}

export async function importPeople(
  context: Staging<Caller>,
  {dry_run}: {dry_run: boolean},
): Promise<ImportReport> {
  const {language} = context;
  const sheet = await runImportTask('readPeopleSheet', {
    path: onlyUpload(context.uploads).path,
    today: dateIn(context.now, context.caller.time_zone),
    language,
  });
  if (dry_run) {
    return reportOn(await plan(context, sheet), sheet, {dry_run, language});
  }
  return context.commit(async tx => {
    const planned = await plan(tx, sheet);
    if (planned.problems.length > 0) {
      throw refusalOf(planned.problems);
    }
    const report = reportOn(planned, sheet, {dry_run, language});
    if (report.added + report.changed > 0) {
      await save(tx, planned, report);
    }
    // This reply is kept for repeats of the request, so it holds no personal data.
    return {...report, people: []};
  });
}
