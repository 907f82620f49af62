import {daysBetween} from '../../../contract/dates.ts';
import type {LeaveBalance} from '../../../contract/leave-balances.ts';
import {daysPhrase} from '../../../contract/leave-count.ts';
import {unusedOnLeaving} from '../../../contract/leave-ledger.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {clash, found} from '../../platform/http/refusal.ts';
import type {Revision} from '../../platform/module.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {enterLine} from './adjustments.ts';
import {
  eachPersonsFacts,
  loadBalanceRecords,
  recordsOf,
} from './balance-records.ts';
import {addEntries, removePayOut} from './entries.ts';

export function leavingDateOf({leaving_date}: MemberRow): string {
  if (!leaving_date) {
    throw clash('not_a_leaver', {
      en: 'This person has no leaving date. Enter it in their record first.',
      tr: 'Bu çalışanın işten ayrılış tarihi yok. Önce çalışan kaydına girin.',
    });
  }
  return leaving_date;
}

export async function payOut(
  tx: MemberWriting,
  {membership_id}: {membership_id: string},
): Promise<LeaveBalance> {
  const member = await loadMemberRow(tx, tx.caller.org_id, membership_id);
  const date = leavingDateOf(member);
  const annual = found((await loadBalanceRecords(tx, [membership_id]))[0]);
  if ([...annual.totals.values()].some(({pending}) => pending > 0)) {
    throw clash('leave_pending', {
      en: 'Annual leave still waits for approval. Have it decided first.',
      tr: 'Onay bekleyen yıllık izin var. Önce bu talebin sonuçlanması gerekir.',
    });
  }
  const {year, days} = unusedOnLeaving(annual, date);
  if (days === 0) {
    throw clash('nothing_to_pay', {
      en: 'No annual leave is left to pay out.',
      tr: 'Ücreti ödenecek yıllık izin kalmamış.',
    });
  }
  const amount = daysPhrase(days);
  const line = {year, date, days: -days, reason: null};
  return enterLine(tx, annual, {...line, kind: 'paid_out'}, name => ({
    en: `Paid out the unused leave of ${name}: ${amount.en}`,
    tr: `${name} için kullanılmayan iznin ücreti ödendi: ${amount.tr}`,
  }));
}

/**
 * A rehire starts at nothing, so what HR has not yet marked as paid out is marked
 * now. A leaving that is undone takes its pay-out with it.
 */
export async function followSpells(
  tx: Writing,
  org_id: string,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  const leftOn = new Map<string, string>();
  for (const {before, after} of revisions) {
    const left = before?.leaving_date;
    if (!left) {
      continue;
    }
    if (after.earlier_spells.length <= before.earlier_spells.length) {
      if (!after.leaving_date || (after.active && !before.active)) {
        await removePayOut(tx, before);
      }
    } else if (daysBetween(left, after.hire_date ?? left) > 1) {
      leftOn.set(after.id, left);
    }
  }
  for await (const facts of eachPersonsFacts(tx, org_id, [...leftOn.keys()])) {
    const annual = found(recordsOf(facts)[0]);
    const date = found(leftOn.get(annual.membership_id));
    const {year, days} = unusedOnLeaving(annual, date);
    if (days !== 0) {
      await addEntries(tx, [
        {
          org_id,
          membership_id: annual.membership_id,
          leave_type_id: annual.type.id,
          kind: 'paid_out',
          year,
          date,
          days: -days,
          reason: null,
          request_id: null,
          actor_id: null,
        },
      ]);
    }
  }
}
