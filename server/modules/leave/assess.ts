import {dayFirst, yearOf} from '../../../contract/dates.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {formatNumber, type Phrase} from '../../../contract/language.ts';
import {
  countLeave,
  daysPhrase,
  spanOf,
  spanPhrase,
  spansOverlap,
  type LeaveCount,
  type LeaveSpan,
} from '../../../contract/leave-count.ts';
import {chargesFor, statementOf} from '../../../contract/leave-ledger.ts';
import type {Charge, leaveApi, LeavePreview} from '../../../contract/leave.ts';
import type {MemberReading} from '../../platform/context.ts';
import {yearsWithoutHolidays} from '../holidays/holidays.queries.ts';
import {
  brokenRule,
  clash,
  forbidden,
  type Refusal,
} from '../../platform/http/refusal.ts';
import {outsideEmployment} from '../members/employment.ts';
import {chosenMember} from '../members/members.queries.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {
  loadBalanceRecord,
  type MemberBalanceRecord,
} from './balance-records.ts';
import type {LeaveTypeRow} from '../../schema/tables/leave.ts';
import {liveRequestsOf} from './requests.queries.ts';
import {todayOf} from '../../platform/today.ts';
import {chosenType} from './types.queries.ts';
import {loadWorkCalendars} from '../holidays/work-calendars.ts';

type Draft = ParsedInputOf<typeof leaveApi.preview>;

interface Assessment extends LeaveCount {
  member: MemberRow;
  span: LeaveSpan;
  charges: Charge[];
  refusal: Refusal | undefined;
}

export const noWorkingTime = (): Refusal =>
  brokenRule('no_working_time', {
    en: 'There is no working time in these dates.',
    tr: 'Seçilen tarihlerde çalışma süresi yok.',
  });

async function overlap(
  context: MemberReading,
  member: MemberRow,
  span: LeaveSpan,
): Promise<Refusal | undefined> {
  const nearby = await liveRequestsOf(context, member, span.start, span.end);
  const other = nearby.find(request => spansOverlap(request, span));
  if (!other) {
    return undefined;
  }
  const dates = spanPhrase(other);
  const isPending = other.status === 'pending';
  return clash('leave_overlap', {
    en: `These dates overlap the ${other.status} leave of ${dates.en}.`,
    tr: `Bu tarihler ${isPending ? 'onay bekleyen' : 'onaylanmış'} bir izinle çakışıyor: ${dates.tr}.`,
  });
}

function overEventLimit(
  type: LeaveTypeRow | undefined,
  days: number,
): Refusal | undefined {
  if (!type?.event_days || days <= type.event_days) {
    return undefined;
  }
  const [asked, limit] = [daysPhrase(days), daysPhrase(type.event_days)];
  return brokenRule('over_event_limit', {
    en: `${asked.en} asked; ${type.names.en} gives at most ${limit.en}.`,
    tr: `${asked.tr} istendi; ${type.names.tr} en fazla ${limit.tr} olabilir.`,
  });
}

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

function overBalance(
  record: MemberBalanceRecord,
  charges: Charge[],
  today: string,
): Refusal | undefined {
  const short = charges.find(({days, left}) => days > left);
  if (!short) {
    return undefined;
  }
  const {year, days, left} = short;
  const asked = daysPhrase(days);
  const why = whyLess(
    short,
    statementOf(record, year, today).figures.remaining,
  );
  const named = charges.length > 1 || year !== yearOf(today);
  return brokenRule('insufficient_balance', {
    en: `Not enough leave${named ? ` in ${year}` : ''}: ${asked.en} asked, ${formatNumber(left, 'en')} left.${why.en}`,
    tr: `${named ? `${year} yılı izin` : 'İzin'} bakiyesi yetersiz: ${asked.tr} istendi, ${daysPhrase(left).tr} kaldı.${why.tr}`,
  });
}

function requester(
  context: MemberReading,
  memberId: string = context.caller.id,
): Promise<MemberRow> {
  const {id, roles} = context.caller;
  if (memberId !== id && !roles.includes('admin')) {
    throw forbidden();
  }
  return chosenMember(context, memberId, 'membership_id');
}

/** Counts a draft and checks it. The preview and the request both use it. */
export async function assess(
  context: MemberReading,
  draft: Draft,
  type: LeaveTypeRow | undefined,
): Promise<Assessment> {
  const member = await requester(context, draft.membership_id);
  const span = spanOf(draft);
  const [calendarOf, record, overlapping] = await Promise.all([
    loadWorkCalendars(context, member.org_id, span.start, span.end),
    type && loadBalanceRecord(context, member.id, type.id),
    overlap(context, member, span),
  ]);
  const count = countLeave(span, calendarOf(member.work_days));
  const charges = record ? chargesFor(record, count.breakdown) : [];
  const refusal =
    count.days === 0
      ? noWorkingTime()
      : (outsideEmployment(member, span.start, span.end) ??
        overlapping ??
        overEventLimit(type, count.days) ??
        (record && overBalance(record, charges, todayOf(context))));
  return {...count, member, span, charges, refusal};
}

export function yearsOf({start, end}: {start: string; end: string}): number[] {
  return [...new Set([start, end].map(yearOf))];
}

export async function previewLeave(
  context: MemberReading,
  draft: Draft,
): Promise<LeavePreview> {
  const type = draft.leave_type_id
    ? await chosenType(context, draft.leave_type_id)
    : undefined;
  const {days, breakdown, charges, refusal} = await assess(
    context,
    draft,
    type,
  );
  return {
    days,
    breakdown,
    charges,
    years_without_holidays: await yearsWithoutHolidays(
      context,
      context.caller.org_id,
      yearsOf(draft),
    ),
    problem: refusal ? {code: refusal.code, message: refusal.phrase} : null,
  };
}
