import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {
  receiptWording,
  type Payslip,
  type payslipApi,
} from '../../../contract/payslips.ts';
import type {Caller, MemberWriting} from '../../platform/context.ts';
import {brokenRule, clash} from '../../platform/http/refusal.ts';
import type {Staging} from '../../platform/http/routes.ts';
import {hourly} from '../../platform/jobs.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {audit} from '../audit/audit.ts';
import {activeMembersWithRole} from '../members/members.queries.ts';
import {notify} from '../notifications/notify.ts';
import {sha256Of} from './file-hash.ts';
import {monthName} from './month-name.ts';
import {loadUnsealedPayslip, presentPayslip} from './payslips.queries.ts';
import {announce} from './payslips.service.ts';
import {markReminded, saveAcknowledgement} from './receipts.queries.ts';
import {tellAdministrators} from './tell-administrators.ts';

const betweenRemindersMs = 24 * hourly;

/** The notice leaves the objection's text out, because it travels by push and e-mail. */
async function tellOfObjection(
  tx: MemberWriting,
  period: string,
): Promise<void> {
  const {org_id, display_name} = tx.caller;
  const administrators = await activeMembersWithRole(tx, org_id, 'admin');
  const month = monthName(period);
  await notify(
    tx,
    administrators.map(({id}) => id),
    {
      org_id,
      type: 'payslip',
      subject_type: 'payslip_objections',
      subject_id: org_id,
      title: {
        en: `${display_name} objects to their ${month.en} payslip`,
        tr: `${display_name}, ${month.tr} bordrosuna itiraz etti`,
      },
    },
  );
}

export async function acknowledge(
  context: Staging<Caller>,
  {id, objection: typed}: ParsedInputOf<typeof payslipApi.acknowledge>,
): Promise<Payslip> {
  const objection = typed || null;
  const seen = await loadUnsealedPayslip(context, id);
  const sha256 =
    seen.sha256 ??
    (await sha256Of(await context.services.files.open(seen.pdf_path)));
  return context.commit(async tx => {
    const payslip = await loadUnsealedPayslip(tx, id);
    if (!payslip.opened_at) {
      throw brokenRule('not_opened', {
        en: 'Open the payslip before you acknowledge it.',
        tr: 'Teslim onayı vermeden önce bordroyu açın.',
      });
    }
    if (payslip.acknowledged_at) {
      if (objection && objection !== payslip.objection) {
        throw clash('already_acknowledged', {
          en: 'You have already acknowledged this payslip, and a receipt cannot be changed. Send your objection to HR in a message.',
          tr: 'Bu bordro için teslim onayı verdiniz; kayıt değiştirilemez. İtirazınızı İK’ya mesajla iletin.',
        });
      }
      return presentPayslip(payslip);
    }
    const receipt = {
      acknowledged_at: tx.now.toISOString(),
      wording: receiptWording[context.language],
      objection,
      sha256,
    };
    await saveAcknowledgement(tx, id, receipt);
    if (objection) {
      await tellOfObjection(tx, payslip.period);
    }
    tellMembers(tx, [tx.caller.id], {topics: ['payslips']});
    await tellAdministrators(tx, tx.caller.org_id);
    return presentPayslip({...payslip, ...receipt});
  });
}

export async function remind(
  tx: MemberWriting,
  {period}: {period: string},
): Promise<{reminded: number}> {
  const {org_id} = tx.caller;
  const since = new Date(tx.now.getTime() - betweenRemindersMs).toISOString();
  const waiting = await markReminded(tx, period, since);
  if (waiting.length > 0) {
    const month = monthName(period);
    await announce(tx, waiting, {
      en: `Please acknowledge your ${month.en} payslip`,
      tr: `${month.tr} bordronuz teslim onayınızı bekliyor`,
    });
    await audit(tx, {
      area: 'payslips',
      subject_id: org_id,
      summary: {
        en: `Sent reminders to acknowledge the ${month.en} payslips: ${waiting.length}`,
        tr: `${month.tr} bordrolarının teslim onayı için ${waiting.length} kişiye hatırlatma gönderildi`,
      },
    });
  }
  return {reminded: waiting.length};
}
