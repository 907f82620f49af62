import {yearOf} from '../../../contract/dates.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import type {
  LeaveBalance,
  leaveBalanceApi,
} from '../../../contract/leave-balances.ts';
import {amountPhrase} from '../../../contract/leave-count.ts';
import {
  nextGrant,
  roomToDeduct,
  statementOf,
} from '../../../contract/leave-ledger.ts';
import {audit} from '../audit/audit.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {brokenRule, found, invalidField} from '../../platform/http/refusal.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import type {EntryRow} from '../../schema/tables/leave.ts';
import {
  loadBalanceRecord,
  type MemberBalanceRecord,
} from './balance-records.ts';
import {balanceOf, tellBalances} from './balances.ts';
import {addEntries} from './entries.ts';
import {todayOf} from '../../platform/today.ts';

type Adjustment = ParsedInputOf<typeof leaveBalanceApi.adjust>;
type Advance = ParsedInputOf<typeof leaveBalanceApi.advance>;

async function chosenRecord(
  tx: MemberWriting,
  {membership_id, leave_type_id}: Adjustment | Advance,
): Promise<MemberBalanceRecord> {
  await loadMemberRow(tx, tx.caller.org_id, membership_id);
  const record = await loadBalanceRecord(tx, membership_id, leave_type_id);
  if (!record) {
    throw invalidField('leave_type_id', {
      en: 'Choose a leave type that has a yearly balance.',
      tr: 'Yıllık bakiyesi olan bir izin türü seçin.',
    });
  }
  return record;
}

/** Stores an administrator's line, logs it, and gives the balance of its year. */
export async function enterLine(
  tx: MemberWriting,
  {membership_id, type}: MemberBalanceRecord,
  line: Pick<EntryRow, 'kind' | 'year' | 'date' | 'days' | 'reason'>,
  describe: (name: string) => Phrase,
): Promise<LeaveBalance> {
  const {org_id, id: actor_id} = tx.caller;
  const member = await loadMemberRow(tx, org_id, membership_id);
  const whose = {org_id, membership_id, leave_type_id: type.id};
  await addEntries(tx, [{...whose, ...line, actor_id, request_id: null}]);
  await audit(tx, {
    area: 'leave',
    subject_id: membership_id,
    summary: describe(member.display_name),
  });
  await tellBalances(tx, [membership_id]);
  const record = found(await loadBalanceRecord(tx, membership_id, type.id));
  return balanceOf(record, todayOf(tx), line.year);
}

export async function adjustBalance(
  tx: MemberWriting,
  input: Adjustment,
): Promise<LeaveBalance> {
  const {year, days, reason} = input;
  const record = await chosenRecord(tx, input);
  const {unit} = record.type;
  const room = roomToDeduct(record, year);
  if (-days > room) {
    const [asked, left] = [amountPhrase(-days, unit), amountPhrase(room, unit)];
    const phrase = {
      en: `${asked.en} cannot be taken from ${year}: only ${left.en} left unbooked.`,
      tr: `${year} yılından ${asked.tr} düşülemez: kullanılmamış yalnızca ${left.tr} var.`,
    };
    throw brokenRule('insufficient_balance', phrase, 'days');
  }
  const change = inEachLanguage(
    language =>
      `${record.type.names[language]} ${year}: ${days > 0 ? '+' : ''}${amountPhrase(days, unit)[language]} (${reason})`,
  );
  const line = {year, date: todayOf(tx), days, reason};
  return enterLine(tx, record, {...line, kind: 'adjustment'}, name => ({
    en: `Adjusted the balance of ${name}. ${change.en}`,
    tr: `${name} için bakiye düzeltildi. ${change.tr}`,
  }));
}

export async function allowAdvance(
  tx: MemberWriting,
  input: Advance,
): Promise<LeaveBalance> {
  const record = await chosenRecord(tx, input);
  const {unit} = record.type;
  const date = todayOf(tx);
  const year = yearOf(date);
  const {figures, overdrawn} = statementOf(record, year, date);
  const room = (nextGrant(record, date)?.days ?? 0) - figures.advance;
  if (input.days > room) {
    const most = amountPhrase(Math.max(0, room), unit);
    const phrase = {
      en: `An advance must fit into the next grant, which has ${most.en} free.`,
      tr: `Avans, sıradaki hak edişi aşamaz. Verilebilecek avans: ${most.tr}.`,
    };
    throw brokenRule('over_next_grant', phrase, 'days');
  }
  const {reason} = input;
  const asked = amountPhrase(input.days, unit);
  // The line also covers what was overdrawn, so the balance rises by all that was asked.
  const line = {year, date, days: input.days + overdrawn, reason};
  return enterLine(tx, record, {...line, kind: 'advance'}, name => ({
    en: `Allowed ${name} an advance of ${asked.en} (${reason})`,
    tr: `${name} için ${asked.tr} avans izin verildi (${reason})`,
  }));
}
