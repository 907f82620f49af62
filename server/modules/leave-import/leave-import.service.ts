import {formatNumber} from '../../../contract/language.ts';
import type {
  ImportedLeave,
  LeaveImportReport,
} from '../../../contract/leave-import.ts';
import {
  importLimits,
  type ImportInput,
} from '../../../contract/sheet-import.ts';
import type {Caller, MemberReading} from '../../platform/context.ts';
import {found} from '../../platform/http/refusal.ts';
import type {Staging} from '../../platform/http/routes.ts';
import type {SheetRow} from '../../platform/sheets/reading/read-sheet.ts';
import {todayOf} from '../../platform/today.ts';
import {workerPool} from '../../platform/workers/worker-pool.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';
import {audit} from '../audit/audit.ts';
import {planPastLeave, recordPastLeave} from '../leave/past-leave.ts';
import {loadLeaveTypes} from '../leave/types.queries.ts';
import {allMemberRows} from '../members/members.queries.ts';
import {Findings, withoutRows} from '../sheet-import/findings.ts';
import {readUpload} from '../sheet-import/read-upload.ts';
import type {LeaveImportTasks} from './leave-import.worker.ts';
import type {LeaveFields} from './leave-sheet.ts';
import {takenChooser, typeChooser} from './leave-words.ts';
import {ownerFinder} from './owners.ts';

const inWorker = workerPool<LeaveImportTasks>('leave-import', import.meta.url);

interface Plan {
  added: {stored: LeaveRow; shown: ImportedLeave}[];
  unchanged: number;
}

const notPast = {
  en: 'This leave has not begun. Record it as a request, so that the balance is checked.',
  tr: 'Bu izin henüz başlamadı. Bakiyenin kontrol edilmesi için talep olarak girin.',
};

async function plan(
  context: MemberReading,
  rows: SheetRow<LeaveFields>[],
  findings: Findings,
): Promise<Plan> {
  const {caller, language} = context;
  const today = todayOf(context);
  const ownerOf = ownerFinder(
    await allMemberRows(context, caller.org_id),
    findings,
  );
  const typeOf = typeChooser(
    await loadLeaveTypes(context, caller.org_id),
    findings,
  );
  const wasTaken = takenChooser(findings);
  const understood = rows.flatMap(place => {
    const {status, start, end, days, note} = place.fields;
    if (status && !wasTaken(place, status)) {
      return [];
    }
    const [member, type] = [ownerOf(place), typeOf(place, place.fields.type)];
    if (member && type && start > today) {
      findings.complain(place, 'start', notPast);
      return [];
    }
    return member && type
      ? {place, type, member, leave_type_id: type.id, start, end, days, note}
      : [];
  });
  const planned =
    understood.length > 0 ? await planPastLeave(context, understood) : [];
  const result: Plan = {added: [], unchanged: 0};
  understood.forEach(({place, type, member}, index) => {
    const {row: stored, charged, refusal} = found(planned[index]);
    const {start, end, days} = stored;
    if (refusal?.code === 'already_recorded') {
      result.unchanged += 1;
    } else if (refusal) {
      findings.complain(
        place,
        refusal.code === 'days_differ' ? 'days' : 'start',
        refusal.phrase,
      );
    } else {
      const {sheet, row} = place;
      const names = {
        display_name: member.display_name,
        type: type.names[language],
      };
      result.added.push({
        stored,
        shown: {sheet, row, ...names, start, end, days, charged},
      });
    }
  });
  return result;
}

export async function importLeave(
  context: Staging<Caller>,
  {dry_run, ...choices}: ImportInput,
): Promise<LeaveImportReport> {
  const sheet = await readUpload(context, choices, request =>
    inWorker('readLeaveSheet', request),
  );
  const findings = new Findings(sheet, choices.answers, context.language);
  const reportOn = ({added, unchanged}: Plan): LeaveImportReport => ({
    dry_run,
    ...findings.report(),
    added: added.length,
    unchanged,
    charged: added.reduce((sum, {shown}) => sum + shown.charged, 0),
    leaves: added
      .slice(0, dry_run ? importLimits.listed : 0)
      .map(({shown}) => shown),
  });
  if (dry_run) {
    return reportOn(await plan(context, sheet.rows, findings));
  }
  return context.commit(async tx => {
    const planned = await plan(tx, sheet.rows, findings);
    findings.refuseIfAny();
    const report = reportOn(planned);
    if (report.added > 0) {
      await recordPastLeave(
        tx,
        planned.added.map(({stored}) => stored),
      );
      await audit(tx, {
        area: 'leave',
        subject_id: tx.caller.org_id,
        summary: {
          en: `Imported past leave. Records: ${report.added}; days off balances: ${report.charged}`,
          tr: `Geçmiş izinler içe aktarıldı. Kayıt: ${report.added}; bakiyelerden düşülen gün: ${formatNumber(report.charged, 'tr')}`,
        },
      });
    }
    return withoutRows(report);
  });
}
