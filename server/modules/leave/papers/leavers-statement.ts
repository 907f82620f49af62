import {dayFirst, yearOf} from '../../../../contract/dates.ts';
import type {Phrase} from '../../../../contract/language.ts';
import {daysPhrase, sumDays} from '../../../../contract/leave-count.ts';
import {
  statementOf,
  unusedOnLeaving,
} from '../../../../contract/leave-ledger.ts';
import type {MemberReading} from '../../../platform/context.ts';
import {Download} from '../../../platform/http/download.ts';
import {found} from '../../../platform/http/refusal.ts';
import {loadMemberRow} from '../../members/members.queries.ts';
import {loadOrganisation} from '../../organisations/organisations.queries.ts';
import {
  loadBalanceRecords,
  type MemberBalanceRecord,
} from '../balance-records.ts';
import {leavingDateOf} from '../pay-out.ts';

const title: Phrase = {
  en: 'Statement of unused annual leave',
  tr: 'Kullanılmayan Yıllık İzin Dökümü',
};

/** Signed amounts that add up to the days that were unused on leaving. */
function amountsOf(
  annual: MemberBalanceRecord,
  left: string,
): {parts: [Phrase, number][]; unused: number; paid: number} {
  const {year: lastYear, days: unpaid} = unusedOnLeaving(annual, left);
  const firstYear = Math.min(yearOf(annual.begins), ...annual.totals.keys());
  const years = Array.from({length: lastYear - firstYear + 1}, (_, offset) =>
    statementOf(annual, firstYear + offset, `${lastYear + 1}-01-01`),
  );
  const linesOf = (...kinds: string[]): number =>
    sumDays(
      annual.lines.filter(
        ({kind, year}) => kinds.includes(kind) && year <= lastYear,
      ),
    );
  const hired = annual.earner.spells.at(-1)?.hire_date ?? '';
  const paid = -sumDays(annual.paid_out.filter(({date}) => date >= hired));
  const parts: [Phrase, number][] = [
    [{en: 'Brought in', tr: 'Devreden'}, linesOf('opening', 'brought_in')],
    ...years.map(({grant}): [Phrase, number] => [
      {
        en: `Earned on ${dayFirst(grant.date)}`,
        tr: `${dayFirst(grant.date)} hak edişi`,
      },
      grant.days,
    ]),
    [{en: 'Adjustments', tr: 'Düzeltmeler'}, linesOf('adjustment')],
    [
      {en: 'Lapsed', tr: 'Devretmeyen'},
      -years.reduce((sum, {lapsed}) => sum + lapsed, 0),
    ],
    [{en: 'Used', tr: 'Kullanılan'}, linesOf('taken', 'refund', 'recount')],
    [{en: 'Waiting for approval', tr: 'Onay bekleyen'}, linesOf('pending')],
    [
      {en: 'Paid out earlier', tr: 'Daha önce ücreti ödenen'},
      linesOf('paid_out') + paid,
    ],
  ];
  return {parts: parts.filter(([, days]) => days), unused: unpaid + paid, paid};
}

export async function printLeaversStatement(
  context: MemberReading,
  {id}: {id: string},
): Promise<Download> {
  const {caller, language} = context;
  const member = await loadMemberRow(context, caller.org_id, id);
  const left = leavingDateOf(member);
  const annual = found((await loadBalanceRecords(context, [id]))[0]);
  const {parts, unused, paid} = amountsOf(annual, left);
  const days = (amount: number): string => daysPhrase(amount)[language];
  const rows: [Phrase, string | null][] = [
    [{en: 'Name', tr: 'Adı soyadı'}, member.display_name],
    [{en: 'Staff no', tr: 'Sicil no'}, member.staff_no],
    [{en: 'National id', tr: 'T.C. kimlik no'}, member.national_id],
    [
      {en: 'Hire date', tr: 'İşe giriş tarihi'},
      member.hire_date && dayFirst(member.hire_date),
    ],
    [{en: 'Leaving date', tr: 'İşten ayrılış tarihi'}, dayFirst(left)],
    [{en: 'Counted from', tr: 'Hesap başlangıcı'}, dayFirst(annual.begins)],
    ...parts.map(([label, amount]): [Phrase, string] => [label, days(amount)]),
    [
      unused < 0
        ? {en: 'Taken in advance', tr: 'Fazla kullanılan (avans)'}
        : {en: 'Unused, to be paid out', tr: 'Ücreti ödenecek izin'},
      days(Math.abs(unused)),
    ],
    [
      {en: 'Marked as paid out', tr: 'Ödendi olarak işlenen'},
      paid ? days(paid) : null,
    ],
  ];
  const {drawSignedForm} = await import('../draw-form.ts');
  const content = await drawSignedForm({
    organisation: (await loadOrganisation(context, caller.org_id)).name,
    title: title[language],
    rows: rows.flatMap(([label, value]) =>
      value ? [[label[language], value]] : [],
    ),
    signatures: [
      {en: 'Employee', tr: 'Çalışan'}[language],
      {en: 'Human resources', tr: 'İnsan Kaynakları'}[language],
    ],
  });
  return new Download(content, {
    name: `${title[language]} ${member.display_name}.pdf`,
    mime: 'application/pdf',
  });
}
