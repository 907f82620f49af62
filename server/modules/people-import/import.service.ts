import type {ImportReport} from '../../../contract/people-import.ts';
import type {ImportInput} from '../../../contract/sheet-import.ts';
import {audit} from '../audit/audit.ts';
import type {
  Caller,
  MemberReading,
  MemberWriting,
} from '../../platform/context.ts';
import type {Staging} from '../../platform/http/routes.ts';
import type {ReadSheet} from '../../platform/sheets/reading/read-sheet.ts';
import {checkTree} from '../departments/department-rules.ts';
import {loadDepartments} from '../departments/departments.queries.ts';
import {saveDepartments} from '../departments/departments.service.ts';
import {startingAtZero} from '../leave/opening-balances.ts';
import {tellOfAddressChanges} from '../members/access-notices.ts';
import {takenUserNames} from '../members/logins.queries.ts';
import {auditMembers, changedFields} from '../members/member-changes.ts';
import {allMemberRows} from '../members/members.queries.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {saveMembers} from '../members/save-member.ts';
import type {Revision} from '../../platform/module.ts';
import {workerPool} from '../../platform/workers/worker-pool.ts';
import {Findings, withoutRows} from '../sheet-import/findings.ts';
import {readUpload} from '../sheet-import/read-upload.ts';
import {loadBalances, saveBalances} from './balances.ts';
import type {ImportTasks} from './people-import.worker.ts';
import {planImport, type Plan} from './plan.ts';
import type {PersonFields} from './people-sheet.ts';
import {reportOn} from './report.ts';

const runImportTask = workerPool<ImportTasks>('people-import', import.meta.url);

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

async function plan(
  context: MemberReading,
  sheet: ReadSheet<PersonFields>,
  findings: Findings,
): Promise<Plan> {
  const {org_id, time_zone} = context.caller;
  const saved = {
    org_id,
    time_zone,
    now: context.now,
    people: await allMemberRows(context, org_id),
    departments: await loadDepartments(context, org_id),
    balances: await loadBalances(context),
    startsAtZero: await startingAtZero(context),
    userNames: await takenUserNames(context),
  };
  const planned = await planImport(context, sheet, saved, findings);
  checkTree(planned.departments);
  return planned;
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
  await saveBalances(tx, rows);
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
  {dry_run, ...choices}: ImportInput,
): Promise<ImportReport> {
  const {language} = context;
  const sheet = await readUpload(context, choices, request =>
    runImportTask('readPeopleSheet', request),
  );
  const findings = new Findings(sheet, choices.answers, language);
  if (dry_run) {
    const planned = await plan(context, sheet, findings);
    return {dry_run, ...findings.report(), ...reportOn(planned, language)};
  }
  return context.commit(async tx => {
    const planned = await plan(tx, sheet, findings);
    findings.refuseIfAny();
    const report = {
      dry_run,
      ...findings.report(),
      ...reportOn(planned, language, 0),
    };
    if (report.added + report.changed > 0) {
      await save(tx, planned, report);
    }
    return withoutRows(report);
  });
}
