import {addDays, daysBetween, yearOf} from '../../../contract/dates.ts';
import {formatNumber, type Phrase} from '../../../contract/language.ts';
import {minutesPhrase} from '../../../contract/leave-count.ts';
import {spanPhrase, type LeaveSpan} from '../../../contract/leave-spans.ts';
import {
  datesOf,
  minutesOf,
  minutesWithin,
  shiftsOverlap,
  yearlyLimitMinutes,
  type OvertimeEntry,
  type OvertimeWarning,
  type Shift,
} from '../../../contract/overtime.ts';
import type {MemberReading} from '../../platform/context.ts';
import {todayOf} from '../../platform/today.ts';
import {liveRequestsOf} from '../leave/requests.queries.ts';
import {shiftsAround} from './overtime.queries.ts';

// Turkey's Labour Law 4857, articles 63 and 69. No timesheet is held, so only overtime is counted.
const dailyLimitMinutes = 11 * 60;
const nightLimitMinutes = 7.5 * 60;

const farAheadDays = 30;

function total(shifts: Shift[], minutes: (shift: Shift) => number): number {
  return shifts.reduce((sum, shift) => sum + minutes(shift), 0);
}

/** The most that `shifts` put into any of the stretches that the entry is part of. */
function mostIn(stretches: Shift[], entry: Shift, shifts: Shift[]): number {
  const sums = stretches
    .filter(stretch => shiftsOverlap(stretch, entry))
    .map(stretch => total(shifts, shift => minutesWithin(shift, stretch)));
  return Math.max(0, ...sums);
}

function overYear({date}: Shift, minutes: number): Phrase | false {
  const [year, limit] = [yearOf(date), yearlyLimitMinutes / 60];
  return (
    minutes > yearlyLimitMinutes && {
      en: `Overtime in ${year} comes to ${formatNumber(minutes / 60, 'en')} hours, above the yearly limit of ${limit}.`,
      tr: `${year} yılındaki fazla mesai toplamı ${formatNumber(minutes / 60, 'tr')} saat; yıllık ${limit} saat sınırı aşıldı.`,
    }
  );
}

/** A day is a calendar date, or all that was begun on one. */
function overDay(entry: Shift, shifts: Shift[]): Phrase | false {
  const days = datesOf(entry).map(date => ({
    date,
    start: '00:00',
    end: '24:00',
  }));
  const begun = shifts.filter(({date}) => date === entry.date);
  const minutes = Math.max(
    mostIn(days, entry, shifts),
    total(begun, minutesOf),
  );
  const {en, tr} = minutesPhrase(minutes);
  return (
    minutes > dailyLimitMinutes && {
      en: `Overtime on this day comes to ${en}. A day’s work may be at most 11 hours.`,
      tr: `Bu günün fazla mesai toplamı ${tr}. Günlük çalışma en fazla 11 saat olabilir.`,
    }
  );
}

function overNight(entry: Shift, shifts: Shift[]): Phrase | false {
  const nights = [addDays(entry.date, -1), entry.date].map(date => ({
    date,
    start: '20:00',
    end: '06:00',
    ends_next_day: true,
  }));
  const minutes = mostIn(nights, entry, shifts);
  const {en, tr} = minutesPhrase(minutes);
  return (
    minutes > nightLimitMinutes && {
      en: `Overtime between 20:00 and 06:00 comes to ${en}. Night work may be at most 7.5 hours.`,
      tr: `20:00–06:00 arasındaki fazla mesai toplamı ${tr}. Gece çalışması en fazla 7,5 saat olabilir.`,
    }
  );
}

/** Leave in hours matters only where the times meet. The leave's type is not told. */
function onLeave(entry: Shift, leave: LeaveSpan[]): Phrase | false {
  const span = leave.find(
    ({start, from_time, to_time}) =>
      !from_time ||
      !to_time ||
      shiftsOverlap(entry, {date: start, start: from_time, end: to_time}),
  );
  return (
    span !== undefined && {
      en: `This falls on a day of leave: ${spanPhrase(span).en}.`,
      tr: `Bu kayıt izinli bir güne denk geliyor: ${spanPhrase(span).tr}.`,
    }
  );
}

function farAhead({date}: Shift, today: string): Phrase | false {
  const days = daysBetween(today, date);
  return (
    days > farAheadDays && {
      en: `The date is ${days} days ahead. Check that it is right.`,
      tr: `Bu tarihe ${days} gün var. Tarihin doğru olduğunu kontrol edin.`,
    }
  );
}

/** What its owner and approvers should look at. None of it blocks an entry. */
export async function warningsAbout(
  context: MemberReading,
  entry: OvertimeEntry,
  yearMinutes: number,
): Promise<OvertimeWarning[]> {
  const {membership_id: id, date, status} = entry;
  if (status === 'cancelled' || status === 'rejected') {
    return [];
  }
  const {org_id} = context.caller;
  const [shifts, leave] = await Promise.all([
    shiftsAround(context, id, date),
    liveRequestsOf(context, {org_id, id}, date, datesOf(entry).at(-1) ?? date),
  ]);
  const checks: [OvertimeWarning['code'], Phrase | false][] = [
    ['yearly_overtime_limit', overYear(entry, yearMinutes)],
    [
      'on_leave',
      onLeave(
        entry,
        leave.filter(row => row.status === 'approved'),
      ),
    ],
    ['daily_limit', overDay(entry, shifts)],
    ['night_limit', overNight(entry, shifts)],
    ['far_ahead', farAhead(entry, todayOf(context))],
  ];
  return checks.flatMap(([code, phrase]) =>
    phrase ? {code, message: phrase[context.language]} : [],
  );
}
