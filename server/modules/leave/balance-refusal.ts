import {dayFirst, yearOf} from '../../../contract/dates.ts';
import {formatNumber, type Phrase} from '../../../contract/language.ts';
import {daysPhrase, minutesPhrase} from '../../../contract/leave-count.ts';
import {statementOf, type DatedDays} from '../../../contract/leave-ledger.ts';
import type {Charge} from '../../../contract/leave.ts';
import {brokenRule, type Refusal} from '../../platform/http/refusal.ts';
import type {MemberBalanceRecord} from './balance-records.ts';

/** Says why less is left than the year's balance shows, when that is so. */
function whyLess(charge: Charge, remaining: number): Phrase {
  if (charge.before_grant) {
    const due = dayFirst(charge.before_grant);
    return {
      en: ` The year's days are granted on ${due}.`,
      tr: ` Yıllık izin ${due} tarihinde hak edilir.`,
    };
  }
  return charge.left < remaining
    ? {
        en: ' The rest of the balance is needed for other booked days.',
        tr: ' Bakiyenin kalanı planlanmış diğer izin günleri için ayrıldı.',
      }
    : {en: '', tr: ''};
}

/** No balance pays for such days, so a request for them would cost nothing. */
export function beforeBalance(
  {begins}: MemberBalanceRecord,
  charged: DatedDays[],
): Refusal | undefined {
  if (!charged.some(({date, days}) => days > 0 && date < begins)) {
    return undefined;
  }
  return brokenRule('insufficient_balance', {
    en: `This balance begins on ${dayFirst(begins)}. Ask HR to record leave from before that date.`,
    tr: `Bu izin bakiyesi ${dayFirst(begins)} tarihinde başlıyor. Daha önceki izinlerin kaydı için İK’ya başvurun.`,
  });
}

export function overBalance(
  record: MemberBalanceRecord,
  charges: Charge[],
  today: string,
): Refusal | undefined {
  const short = charges.find(({days, left}) => days > left);
  if (!short) {
    return undefined;
  }
  const {year, days, left} = short;
  const inHours = record.type.unit === 'hours';
  const amount = (value: number): Phrase =>
    inHours ? minutesPhrase(value * 60) : daysPhrase(value);
  const asked = amount(days);
  const why = whyLess(
    short,
    statementOf(record, year, today).figures.remaining,
  );
  const named = charges.length > 1 || year !== yearOf(today);
  return brokenRule('insufficient_balance', {
    en: `Not enough leave${named ? ` in ${year}` : ''}: ${asked.en} asked, ${inHours ? amount(left).en : formatNumber(left, 'en')} left.${why.en}`,
    tr: `${named ? `${year} yılı izin` : 'İzin'} bakiyesi yetersiz: ${asked.tr} istendi, ${amount(left).tr} kaldı.${why.tr}`,
  });
}
