import type {EventExcess} from '../../../contract/approvals.ts';
import {addDays} from '../../../contract/dates.ts';
import {
  daysPhrase,
  minutesPhrase,
  sumDays,
  type LeaveCount,
} from '../../../contract/leave-count.ts';
import {brokenRule, type Refusal} from '../../platform/http/refusal.ts';
import type {LeaveRow, LeaveTypeRow} from '../../schema/tables/leave.ts';

type Dates = Pick<LeaveRow, 'start' | 'end'>;

type Taken = Dates & Pick<LeaveRow, 'leave_type_id' | 'breakdown'>;

/** Requests of one type this close together may well be for the same event. */
const sameEventDays = 30;

export function datesAround({start, end}: Dates): Dates {
  return {
    start: addDays(start, -sameEventDays),
    end: addDays(end, sameEventDays),
  };
}

function daysOfType(
  type: LeaveTypeRow,
  {start, end}: Dates,
  requests: Taken[],
): LeaveRow['breakdown'] {
  return requests
    .filter(
      other =>
        other.leave_type_id === type.id &&
        other.start <= end &&
        other.end >= start,
    )
    .flatMap(other => other.breakdown);
}

/** One request in days, or all the hours of one date, must keep to the limit. */
export function overEventLimit(
  type: LeaveTypeRow,
  dates: Dates,
  count: LeaveCount,
  others: Taken[],
): Refusal | undefined {
  const {event_days: most, names, unit} = type;
  if (!most) {
    return undefined;
  }
  if (unit === 'hours') {
    const total = daysOfType(type, dates, others).reduce(
      (sum, day) => sum + (day.minutes ?? 0),
      count.minutes,
    );
    const [asked, limit] = [minutesPhrase(total), minutesPhrase(most * 60)];
    return total > most * 60
      ? brokenRule('over_event_limit', {
          en: `That makes ${asked.en} on this date; ${names.en} gives at most ${limit.en} a day.`,
          tr: `Bu tarihte toplam ${asked.tr} oluyor; ${names.tr} günde en fazla ${limit.tr} olabilir.`,
        })
      : undefined;
  }
  const [asked, limit] = [daysPhrase(count.days), daysPhrase(most)];
  return count.days > most
    ? brokenRule('over_event_limit', {
        en: `${asked.en} asked; ${names.en} gives at most ${limit.en}.`,
        tr: `${asked.tr} istendi; ${names.tr} en fazla ${limit.tr} olabilir.`,
      })
    : undefined;
}

/**
 * Two events can follow each other, so requests that pass the limit only
 * together are flagged and not refused. `requests` includes the one in question.
 */
export function eventExcessOf(
  type: LeaveTypeRow,
  dates: Dates,
  requests: Taken[],
): EventExcess | null {
  const limit = type.event_days;
  const days = sumDays(daysOfType(type, datesAround(dates), requests));
  return limit && days > limit ? {days, limit} : null;
}
