import type {Phrase} from '../../../contract/language.ts';
import {
  monthAfter,
  type MonthScope,
  type Sending,
} from '../../../contract/month-end.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {brokenRule, clash} from '../../platform/http/refusal.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import {todayOf} from '../../platform/today.ts';
import {audit} from '../audit/audit.ts';
import {correctionsIn} from './corrections.ts';
import {
  deleteSentMonth,
  insertSentMonth,
  sentMonths,
} from './month-end.queries.ts';
import {presentLines, scopeTest} from './month-lines.ts';

export async function showSending(
  context: MemberReading,
  scope: MonthScope,
): Promise<Sending> {
  const sent = await sentMonths(context);
  const own = sent.find(({period}) => period === scope.period);
  const corrections = await correctionsIn(context, scope.period, sent);
  return {
    sent: own ? {sent_at: own.sent_at, sent_by: own.sent_by} : null,
    last_sent: sent.at(-1)?.period ?? null,
    corrections: corrections.filter(await scopeTest(context, scope)).length,
  };
}

async function auditAndTell(
  tx: MemberWriting,
  period: string,
  summary: Phrase,
): Promise<void> {
  await audit(tx, {area: 'leave', subject_id: period, summary});
  tellOrganisation(tx, tx.caller.org_id, {topics: ['month_end']});
}

/** Months are marked in order, so that no correction is in two files or in none. */
export async function markSent(
  tx: MemberWriting,
  {period}: {period: string},
): Promise<Record<string, never>> {
  const sent = await sentMonths(tx);
  if (sent.some(month => month.period === period)) {
    throw clash('already_sent', {
      en: 'This month is already marked as sent.',
      tr: 'Bu ay zaten gönderildi olarak işaretlenmiş.',
    });
  }
  if (`${period}-01` > todayOf(tx)) {
    throw brokenRule('month_not_begun', {
      en: 'This month has not begun.',
      tr: 'Bu ay henüz başlamadı.',
    });
  }
  const last = sent.at(-1);
  const next = last ? monthAfter(last.period) : period;
  if (period !== next) {
    throw clash('month_out_of_order', {
      en: `Months are marked in order. The next is ${next}.`,
      tr: `Aylar sırayla işaretlenir. Sıradaki ay: ${next}.`,
    });
  }
  await insertSentMonth(tx, {
    org_id: tx.caller.org_id,
    period,
    sent_at: tx.now.toISOString(),
    sent_by: tx.caller.id,
    lines: await presentLines(tx, period),
    corrections: await correctionsIn(tx, period, sent),
  });
  await auditAndTell(tx, period, {
    en: `Month-end ${period} marked as sent`,
    tr: `${period} ay sonu dökümü gönderildi olarak işaretlendi`,
  });
  return {};
}

export async function unmarkSent(
  tx: MemberWriting,
  {period}: {period: string},
): Promise<Record<string, never>> {
  if ((await sentMonths(tx)).at(-1)?.period !== period) {
    throw clash('not_last_sent', {
      en: 'Only the latest month that was sent can be reopened.',
      tr: 'Yalnızca en son gönderilen ay yeniden açılabilir.',
    });
  }
  await deleteSentMonth(tx, period);
  await auditAndTell(tx, period, {
    en: `Month-end ${period} reopened`,
    tr: `${period} ay sonu dökümü yeniden açıldı`,
  });
  return {};
}
