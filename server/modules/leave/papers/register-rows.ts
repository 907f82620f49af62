import {addDays, daysBetween, yearOf} from '../../../../contract/dates.ts';
import {sumDays} from '../../../../contract/leave-count.ts';
import {grantsUpTo} from '../../../../contract/leave-ledger.ts';
import {
  serviceYears,
  type ServiceYear,
} from '../../../../contract/leave-service.ts';
import type {BalanceFacts, Booking} from '../balance-facts.queries.ts';
import type {MemberBalanceRecord} from '../balance-records.ts';

export interface RegisteredLeave {
  start: string;
  end: string;
  days: number;
  road_days: number;
}

/** A year's entitlement, with the leave taken from its date until the next. */
export interface RegisterYear extends Partial<ServiceYear> {
  earned?: number;
  leaves: RegisteredLeave[];
}

/** A weekend or a feast may lie between annual leave and its road leave. */
const mostDaysApart = 5;

/** The annual leave, each with the road leave that is nearest to it. */
export function annualLeaves(
  {types, bookings}: BalanceFacts,
  statuses: Booking['status'][],
): (RegisteredLeave & {id: string; away_until: string})[] {
  const ofTypes = (ids: (string | undefined)[]): Booking[] =>
    bookings
      .filter(
        ({leave_type_id, status}) =>
          ids.includes(leave_type_id) && statuses.includes(status),
      )
      .sort((a, b) => a.start.localeCompare(b.start));
  const annual = ofTypes([types[0]?.id]);
  const roads = ofTypes(types.filter(t => t.road_leave).map(({id}) => id));
  const leaveOf = (road: Booking): Booking | undefined => {
    const apart = ({start, end}: Booking): number =>
      Math.max(daysBetween(end, road.start), daysBetween(road.end, start));
    return annual
      .filter(leave => apart(leave) <= mostDaysApart)
      .sort((a, b) => apart(a) - apart(b))[0];
  };
  return annual.map(leave => {
    const {id, start, end, days} = leave;
    const own = roads.filter(road => leaveOf(road) === leave);
    const last = own.find(road => road.end > end) ?? leave;
    return {
      id,
      start,
      end,
      days,
      road_days: sumDays(own),
      away_until: last.end,
    };
  });
}

/**
 * The entitlements from the one in force on `since` up to `until`. Those before
 * the balance began are included, although they are in no balance.
 */
export function entitlements(
  record: MemberBalanceRecord,
  since: string,
  until: string,
): Omit<RegisterYear, 'leaves'>[] {
  const begins = `${yearOf(since) - 2}-01-01`;
  const whole = {...record, begins, brought_in: false};
  const service = serviceYears(record.earner, yearOf(until));
  const grants = [...grantsUpTo(whole, yearOf(until)).values()]
    .filter(({date, days}) => days > 0 && date <= until)
    .sort((a, b) => a.date.localeCompare(b.date));
  return grants
    .map(({date, days}, index) => ({
      from: grants[index - 1]?.date,
      date,
      completed: service.filter(year => year.date <= date).length || undefined,
      ...service.find(year => year.date === date),
      earned: days,
    }))
    .filter((_, index) => (grants[index + 1]?.date ?? '9') > since);
}

/** From the start of the balance, or from the first leave on record if that is earlier. */
export function registerOf(
  facts: BalanceFacts,
  annual: MemberBalanceRecord,
  today: string,
): RegisterYear[] {
  const leaves = annualLeaves(facts, ['approved']);
  const [since = today] = [annual.begins, leaves[0]?.start ?? today].sort();
  const left = facts.member.leaving_date;
  const earned = entitlements(annual, since, left ? addDays(left, 1) : today);
  // Leave before the first entitlement is an advance on it.
  const years: RegisterYear[] = (earned.length > 0 ? earned : [{}]).map(
    year => ({...year, leaves: []}),
  );
  for (const leave of leaves) {
    const inForce = years.filter(({date = ''}) => date <= leave.start).pop();
    (inForce ?? years[0])?.leaves.push(leave);
  }
  return years;
}
