import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {inEachLanguage} from '../../../contract/language.ts';
import type {
  LeaveBalance,
  leaveBalanceApi,
} from '../../../contract/leave-balances.ts';
import {daysPhrase} from '../../../contract/leave-count.ts';
import {roomToDeduct} from '../../../contract/leave-ledger.ts';
import {audit} from '../audit/audit.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {brokenRule, found, invalidField} from '../../platform/http/refusal.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {loadBalanceRecord} from './balance-records.ts';
import {balanceOf} from './balances.ts';
import {addEntries} from './entries.ts';
import {todayOf} from '../../platform/today.ts';

type Adjustment = ParsedInputOf<typeof leaveBalanceApi.adjust>;

async function checkAdjustment(
  tx: MemberWriting,
  {membership_id, leave_type_id, year, days}: Adjustment,
): Promise<void> {
  const record = await loadBalanceRecord(tx, membership_id, leave_type_id);
  if (!record) {
    throw invalidField('leave_type_id', {
      en: 'Choose a leave type that has a yearly balance.',
      tr: 'Yıllık bakiyesi olan bir izin türü seçin.',
    });
  }
  const room = roomToDeduct(record, year);
  if (-days > room) {
    const [asked, left] = [daysPhrase(-days), daysPhrase(room)];
    const phrase = {
      en: `${asked.en} cannot be taken from ${year}: only ${left.en} left unbooked.`,
      tr: `${year} yılından ${asked.tr} düşülemez: kullanılmamış yalnızca ${left.tr} var.`,
    };
    throw brokenRule('insufficient_balance', phrase, 'days');
  }
}

export async function adjustBalance(
  tx: MemberWriting,
  input: Adjustment,
): Promise<LeaveBalance> {
  const {membership_id, leave_type_id, year, days, reason} = input;
  const {org_id, id: actor_id} = tx.caller;
  const member = await loadMemberRow(tx, org_id, membership_id);
  await checkAdjustment(tx, input);
  const date = todayOf(tx);
  await addEntries(tx, [
    {...input, org_id, actor_id, date, kind: 'adjustment', request_id: null},
  ]);
  const record = found(
    await loadBalanceRecord(tx, membership_id, leave_type_id),
  );
  const change = inEachLanguage(
    language =>
      `${record.type.names[language]} ${year}: ${days > 0 ? '+' : ''}${daysPhrase(days)[language]} (${reason})`,
  );
  await audit(tx, {
    area: 'leave',
    subject_id: membership_id,
    summary: {
      en: `Adjusted the balance of ${member.display_name}. ${change.en}`,
      tr: `${member.display_name} için bakiye düzeltildi. ${change.tr}`,
    },
  });
  tellMembers(tx, [membership_id, member.manager_id], {topics: ['leave']});
  return balanceOf(record, date, year);
}
