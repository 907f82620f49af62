import {setImmediate as otherRequestsTurn} from 'node:timers/promises';
import {dateIn, yearOf} from '../../../contract/dates.ts';
import {spellsOf} from '../../../contract/employment.ts';
import type {LedgerLine} from '../../../contract/leave-balances.ts';
import {chargesOf, sumDays} from '../../../contract/leave-count.ts';
import type {Earner} from '../../../contract/leave-entitlement.ts';
import {
  noTotals,
  type BalanceRecord,
  type YearTotals,
} from '../../../contract/leave-ledger.ts';
import type {ServiceGap} from '../../../contract/leave-service.ts';
import type {MemberReading, Reading} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import type {EntryRow, LeaveTypeRow} from '../../schema/tables/leave.ts';
import {
  loadBalanceFacts,
  type BalanceFacts,
  type Booking,
} from './balance-facts.queries.ts';

export type Line = LedgerLine & Pick<EntryRow, 'kind' | 'year'>;

/** One person's record for one yearly type. */
export interface MemberBalanceRecord extends BalanceRecord {
  membership_id: string;
  type: LeaveTypeRow;
  /** The stored lines that count, oldest first. */
  lines: Line[];
  advances: Line[];
}

const totalOf: Record<Line['kind'], [keyof YearTotals, sign: number]> = {
  opening: ['adjusted', 1],
  brought_in: ['adjusted', 1],
  adjustment: ['adjusted', 1],
  paid_out: ['adjusted', 1],
  // An advance is lent, not given, so it is in no total.
  advance: ['adjusted', 0],
  pending: ['pending', -1],
  taken: ['used', -1],
  refund: ['used', -1],
  recount: ['used', -1],
};

function totalsOf(lines: Line[]): Map<number, YearTotals> {
  const years = new Map<number, YearTotals>();
  for (const {kind, year, days} of lines) {
    const [field, sign] = totalOf[kind];
    const totals = years.get(year) ?? {...noTotals};
    totals[field] += sign * days;
    years.set(year, totals);
  }
  return years;
}

/** The calendar days of a leave, less a working day of which part was worked. */
function wholeDaysOf({breakdown}: Booking): ServiceGap[] {
  return breakdown
    .filter(({kind, days}) => kind !== 'work' || days === 1)
    .map(({date}) => ({start: date, end: date, cause: 'other'}));
}

export function earnerOf(facts: BalanceFacts): Earner {
  const {member, organisation_week: week, types} = facts;
  const uncounted = facts.bookings.filter(
    ({status, leave_type_id}) =>
      status === 'approved' &&
      types.some(
        type =>
          type.id === leave_type_id &&
          type.unit === 'days' &&
          !type.counts_as_service,
      ),
  );
  return {
    spells: spellsOf(member),
    gaps: [...facts.gaps, ...uncounted.flatMap(wholeDaysOf)],
    birth_date: member.birth_date,
    week_share: (member.work_days ?? week).length / week.length,
  };
}

/** Leaves out what came before the balance began. A request counts from that day. */
function linesSince(
  begins: string,
  entries: EntryRow[],
  bookings: Booking[],
): Line[] {
  const year = yearOf(begins);
  const start = entries.find(({kind}) => kind === 'brought_in');
  const begunEarlier = new Set(
    entries
      .filter(entry => entry.year === year && entry.date < begins)
      .map(entry => entry.request_id),
  );
  const counts = (entry: EntryRow): boolean =>
    entry.year > year ||
    (entry.request_id
      ? entry.year === year && !begunEarlier.has(entry.request_id)
      : entry.id >= (start?.id ?? ''));
  const remainders = bookings
    .filter(({id}) => begunEarlier.has(id))
    .map(({id, status, breakdown}): Line => ({
      kind: status === 'pending' ? 'pending' : 'taken',
      year,
      date: begins,
      days: -sumDays(
        chargesOf(breakdown).filter(
          ({date}) => date >= begins && yearOf(date) === year,
        ),
      ),
      reason: null,
      request_id: id,
      actor_id: null,
    }));
  return [...entries.filter(counts), ...remainders.filter(({days}) => days)];
}

/** A person's record for each yearly type, annual leave first. */
export function recordsOf(facts: BalanceFacts): MemberBalanceRecord[] {
  const {member, time_zone} = facts;
  const earner = earnerOf(facts);
  const entered = yearOf(dateIn(member.created_at, time_zone));
  return facts.types
    .filter(({limit}) => limit === 'yearly')
    .map(type => {
      const own = <Row extends {leave_type_id: string}>(rows: Row[]): Row[] =>
        rows.filter(({leave_type_id}) => leave_type_id === type.id);
      const [entries, bookings] = [own(facts.entries), own(facts.bookings)];
      const kept = own(facts.kept);
      const start = entries.find(({kind}) => kind === 'brought_in');
      const firstYear = Math.min(entered, ...kept.map(({year}) => year));
      const begins = start?.date ?? `${firstYear}-01-01`;
      const lines = linesSince(begins, entries, bookings);
      return {
        membership_id: member.id,
        type,
        earner,
        begins,
        brought_in: Boolean(start),
        terms: type.terms,
        kept,
        lines,
        totals: totalsOf(lines),
        booked: bookings
          .flatMap(({breakdown}) => chargesOf(breakdown))
          .filter(({date, days}) => days > 0 && date >= begins),
        advances: lines.filter(({kind}) => kind === 'advance'),
        paid_out: lines.filter(({kind}) => kind === 'paid_out'),
      };
    });
}

/** The facts of any number of people, a few at a time, so that other requests are answered. */
export async function* eachPersonsFacts(
  context: Reading,
  orgId: string,
  ids: string[],
): AsyncGenerator<BalanceFacts> {
  for (const batch of batches(ids, 100)) {
    yield* await loadBalanceFacts(context, orgId, batch);
    await otherRequestsTurn();
  }
}

/** The records of up to a page of people, annual leave first. */
export async function loadBalanceRecords(
  context: MemberReading,
  ids: string[],
): Promise<MemberBalanceRecord[]> {
  const facts = await loadBalanceFacts(context, context.caller.org_id, ids);
  return facts.flatMap(recordsOf);
}

/** Undefined for a type that has no balance. */
export async function loadBalanceRecord(
  context: MemberReading,
  memberId: string,
  typeId: string,
): Promise<MemberBalanceRecord | undefined> {
  const records = await loadBalanceRecords(context, [memberId]);
  return records.find(({type}) => type.id === typeId);
}
