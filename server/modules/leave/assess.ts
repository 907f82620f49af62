import {yearOf} from '../../../contract/dates.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {
  chargesOf,
  countLeave,
  isEmpty,
  type LeaveCount,
} from '../../../contract/leave-count.ts';
import {chargesFor} from '../../../contract/leave-ledger.ts';
import {
  spanOf,
  spanPhrase,
  spansOverlap,
  type FullSpan,
} from '../../../contract/leave-spans.ts';
import type {leaveApi, LeavePreview} from '../../../contract/leave.ts';
import type {MemberReading} from '../../platform/context.ts';
import {yearsWithoutHolidays} from '../holidays/holidays.queries.ts';
import {
  brokenRule,
  clash,
  forbidden,
  invalidField,
  type Refusal,
} from '../../platform/http/refusal.ts';
import {outsideEmployment} from '../members/employment.ts';
import {leadersOf} from '../members/managers.queries.ts';
import {chosenMember} from '../members/members.queries.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {loadBalanceRecord} from './balance-records.ts';
import {beforeBalance, overBalance} from './balance-refusal.ts';
import {datesAround, eventExcessOf, overEventLimit} from './event-limit.ts';
import type {LeaveRow, LeaveTypeRow} from '../../schema/tables/leave.ts';
import {liveRequestsOf} from './requests.queries.ts';
import {approvedAnnual, daysReturnedBy, isSickness} from './sickness.ts';
import {todayOf} from '../../platform/today.ts';
import {chosenType, loadLeaveTypes} from './types.queries.ts';
import {loadWorkCalendars} from '../holidays/work-calendars.ts';

type Draft = ParsedInputOf<typeof leaveApi.preview>;

interface Assessment extends Pick<
  LeavePreview,
  'charges' | 'days_returned' | 'event_excess'
> {
  member: MemberRow;
  span: FullSpan;
  worked_dates: string[] | null;
  count: LeaveCount;
  refusal: Refusal | undefined;
}

export const noWorkingTime = (): Refusal =>
  brokenRule('no_working_time', {
    en: 'There is no working time in these dates.',
    tr: 'Seçilen tarihlerde çalışma süresi yok.',
  });

function overlapWith(other: LeaveRow | undefined): Refusal | undefined {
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

/** A type in hours takes two times on one date, and a type in days takes none. */
function wrongTimes(
  {start, end, from_time, to_time}: Draft,
  type: LeaveTypeRow | undefined,
): Refusal | undefined {
  const hasTimes = Boolean(from_time || to_time);
  if (type ? type.unit === 'days' : !hasTimes) {
    return hasTimes
      ? invalidField('from_time', {
          en: 'This type is counted in days. For a few hours, choose a type in hours.',
          tr: 'Bu izin türü gün olarak sayılır. Birkaç saat için saatlik bir tür seçin.',
        })
      : undefined;
  }
  if (!from_time || !to_time) {
    return invalidField(from_time ? 'to_time' : 'from_time', {
      en: 'Enter when the leave begins and ends.',
      tr: 'İznin başlangıç ve bitiş saatini girin.',
    });
  }
  if (start !== end) {
    return invalidField('end', {
      en: 'Leave in hours lies on one date.',
      tr: 'Saatlik izin tek bir güne girilir.',
    });
  }
  return to_time > from_time
    ? undefined
    : invalidField('to_time', {
        en: 'The end must be later than the start.',
        tr: 'Bitiş saati başlangıçtan sonra olmalı.',
      });
}

/** Someone whose days vary would have worked a single date that they ask for. */
function workedDatesOf(
  {days_vary}: MemberRow,
  {start, end, worked_dates}: Draft,
): string[] | null {
  if (!days_vary) {
    return null;
  }
  const ticked = start === end ? [start] : [...new Set(worked_dates)];
  return ticked.filter(date => start <= date && date <= end).sort();
}

function wrongTicks(
  given: Draft['worked_dates'],
  ticked: string[] | null,
): Refusal | undefined {
  if (!ticked && given?.length) {
    return invalidField('worked_dates', {
      en: 'Only someone whose working days vary ticks their dates.',
      tr: 'Yalnızca çalışma günleri değişken olanlar gün işaretler.',
    });
  }
  return ticked?.length === 0
    ? invalidField('worked_dates', {
        en: 'Tick the dates that would have been working days.',
        tr: 'İzin olmasaydı çalışılacak günleri işaretleyin.',
      })
    : undefined;
}

/** Oneself; for an administrator anyone; and for a manager a team member who is sick. */
async function requester(
  context: MemberReading,
  {membership_id = context.caller.id}: Draft,
  type: LeaveTypeRow | undefined,
): Promise<MemberRow> {
  const {id, roles} = context.caller;
  const mayFile =
    membership_id === id ||
    roles.includes('admin') ||
    (type?.health && (await leadersOf(context, [membership_id])).includes(id));
  if (!mayFile) {
    throw forbidden();
  }
  return chosenMember(context, membership_id, 'membership_id');
}

/** Counts a draft and checks it. The preview and the request both use it. */
export async function assess(
  context: MemberReading,
  draft: Draft,
  type: LeaveTypeRow | undefined,
): Promise<Assessment> {
  const member = await requester(context, draft, type);
  const span = spanOf(draft);
  const around = type?.event_days ? datesAround(span) : span;
  const [calendarOf, record, nearby, types] = await Promise.all([
    loadWorkCalendars(context, member.org_id, span.start, span.end),
    type && loadBalanceRecord(context, member.id, type.id),
    liveRequestsOf(context, member, around.start, around.end),
    type && isSickness(type) ? loadLeaveTypes(context, member.org_id) : [],
  ]);
  const worked_dates = workedDatesOf(member, draft);
  const count = countLeave(
    {...span, worked_dates},
    calendarOf(member.work_days),
  );
  const charged = chargesOf(count.breakdown);
  const charges = record ? chargesFor(record, charged) : [];
  const mayEnterHistory =
    context.caller.roles.includes('admin') && member.id !== context.caller.id;
  const overlapping = nearby.filter(other => spansOverlap(other, span));
  const covered = approvedAnnual(overlapping, types);
  const refusal =
    wrongTimes(draft, type) ??
    wrongTicks(draft.worked_dates, worked_dates) ??
    (isEmpty(count) ? noWorkingTime() : undefined) ??
    outsideEmployment(member, span.start, span.end) ??
    overlapWith(overlapping.find(other => !covered.includes(other))) ??
    (type && overEventLimit(type, span, count, nearby)) ??
    (record && !mayEnterHistory ? beforeBalance(record, charged) : undefined) ??
    (record && overBalance(record, charges, todayOf(context)));
  return {
    member,
    span,
    worked_dates,
    count,
    charges,
    days_returned: daysReturnedBy(span, covered),
    event_excess: type
      ? eventExcessOf(type, span, [
          ...nearby,
          {...span, ...count, leave_type_id: type.id},
        ])
      : null,
    refusal,
  };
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
  const {member, count, charges, days_returned, event_excess, refusal} =
    await assess(context, draft, type);
  return {
    ...count,
    charges,
    days_vary: member.days_vary,
    days_returned,
    event_excess,
    years_without_holidays: await yearsWithoutHolidays(
      context,
      context.caller.org_id,
      yearsOf(draft),
    ),
    problem: refusal ? {code: refusal.code, message: refusal.phrase} : null,
  };
}
