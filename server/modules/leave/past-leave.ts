import {daysBetween} from '../../../contract/dates.ts';
import {
  countLeave,
  daysPhrase,
  sumDays,
} from '../../../contract/leave-count.ts';
import {spanPhrase} from '../../../contract/leave-spans.ts';
import {maxLeaveLength} from '../../../contract/leave.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {
  brokenRule,
  clash,
  found,
  type Refusal,
} from '../../platform/http/refusal.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';
import {loadWorkCalendars} from '../holidays/work-calendars.ts';
import {outsideEmployment} from '../members/employment.ts';
import {noWorkingTime} from './assess.ts';
import type {BalanceFacts} from './balance-facts.queries.ts';
import {eachPersonsFacts, recordsOf} from './balance-records.ts';
import {bookApproved, newLeave} from './book.ts';

export interface PastLeave {
  /** A saved member. */
  member: {id: string};
  /** A type that is counted in days. */
  leave_type_id: string;
  start: string;
  end: string;
  /** As the sheet counted it. Without it, the calendar counts. */
  days?: number;
  note?: string;
}

export interface PlannedLeave {
  row: LeaveRow;
  /** The days from the start of the balance on, which come off it. */
  charged: number;
  refusal: Refusal | undefined;
}

function unsoundDates({start, end}: PastLeave): Refusal | undefined {
  return start <= end && daysBetween(start, end) < maxLeaveLength
    ? undefined
    : brokenRule('invalid_input', {
        en: `The end must be on or after the start, and within ${maxLeaveLength} days of it.`,
        tr: `Bitiş, başlangıçtan önce ya da ${maxLeaveLength} günden uzak olamaz.`,
      });
}

function overlap(row: LeaveRow, {bookings}: BalanceFacts): Refusal | undefined {
  const other = bookings.find(
    ({start, end}) => start <= row.end && row.start <= end,
  );
  if (!other) {
    return undefined;
  }
  const dates = spanPhrase({start: other.start, end: other.end, half: null});
  const isSame = (['start', 'end', 'leave_type_id'] as const).every(
    field => other[field] === row[field],
  );
  return isSame
    ? clash('already_recorded', {
        en: `The leave of ${dates.en} is already recorded.`,
        tr: `${dates.tr} tarihli izin zaten kayıtlı.`,
      })
    : clash('leave_overlap', {
        en: `These dates overlap the leave of ${dates.en}.`,
        tr: `Bu tarihler başka bir izinle çakışıyor: ${dates.tr}.`,
      });
}

/** History keeps the sheet's count. Days that come off a balance must agree with the calendar. */
function miscount(row: LeaveRow, charged: number): Refusal | undefined {
  const counted = sumDays(row.breakdown);
  if (charged === 0 || counted === row.days) {
    return row.days > 0 ? undefined : noWorkingTime();
  }
  const [given, worked] = [daysPhrase(row.days), daysPhrase(counted)];
  return brokenRule('days_differ', {
    en: `The row says ${given.en}, but these dates count as ${worked.en} and come off the balance.`,
    tr: `Satırda ${given.tr} yazıyor; bakiyeden düşülecek bu tarihler ise ${worked.tr} tutuyor.`,
  });
}

/** Counts and checks leave that was taken without a request. Nothing is stored. */
export async function planPastLeave(
  context: MemberReading,
  leaves: PastLeave[],
): Promise<PlannedLeave[]> {
  const {org_id, id: filed_by} = context.caller;
  const dates = leaves.flatMap(({start, end}) => [start, end]).sort();
  const [from = '', to = ''] = [dates[0], dates.at(-1)];
  const calendarOf = await loadWorkCalendars(context, org_id, from, to);
  const people = new Map<string, BalanceFacts>();
  const ids = [...new Set(leaves.map(({member}) => member.id))];
  for await (const facts of eachPersonsFacts(context, org_id, ids)) {
    people.set(facts.member.id, facts);
  }
  return leaves.map(leave => {
    const {start, leave_type_id} = leave;
    const facts = found(people.get(leave.member.id));
    const unsound = unsoundDates(leave);
    const calendar = calendarOf(facts.member.work_days);
    const whole = {start, end: unsound ? start : leave.end, half: null};
    const endsAtNoon = leave.days === countLeave(whole, calendar).days - 0.5;
    const span = {...whole, half: endsAtNoon ? ('morning' as const) : null};
    const count = countLeave(span, calendar);
    const whose = {org_id, membership_id: facts.member.id, leave_type_id};
    const row = newLeave(
      {...whose, note: leave.note ?? '', status: 'approved', filed_by},
      span,
      {...count, days: leave.days ?? count.days},
      context.now,
    );
    const begins = recordsOf(facts).find(
      ({type}) => type.id === leave_type_id,
    )?.begins;
    const charged = sumDays(
      row.breakdown.filter(({date}) => begins && date >= begins),
    );
    const refusal =
      unsound ??
      outsideEmployment(facts.member, start, row.end) ??
      overlap(row, facts) ??
      miscount(row, charged);
    if (!refusal) {
      facts.bookings.push(row);
    }
    return {row, charged, refusal};
  });
}

/** Stores planned rows as approved, with no chain and no notification. */
export async function recordPastLeave(
  tx: MemberWriting,
  rows: LeaveRow[],
): Promise<void> {
  await bookApproved(tx, tx.caller.org_id, rows);
  tellOrganisation(tx, tx.caller.org_id, {topics: ['leave']});
}
