import {yearOf} from './dates.ts';
import type {LeaveBalance} from './leave-balances.ts';
import {sumDays} from './leave-count.ts';
import {grantFor, type Grant, type PersonalDates} from './leave-entitlement.ts';
import type {YearlyTerms} from './leave-types.ts';
import type {Charge} from './leave.ts';

// Grants and carry-over are never stored. They are worked out from the first
// year onwards at each reading, so a new year needs no job, and a late change
// to an old year reaches every later one.

export type DatedTerms = YearlyTerms & {from_year: number};

/** A time when the person was not a member. `until` is null while it lasts. */
export interface ServiceBreak {
  from: string;
  until: string | null;
}

interface Employment extends PersonalDates {
  /** The year in which the person joined the system. */
  first_year: number;
  breaks: ServiceBreak[];
}

export interface YearTotals {
  adjusted: number;
  used: number;
  pending: number;
}

interface BookedDay {
  date: string;
  days: number;
}

/** One person's record for one yearly type. */
export interface BalanceRecord {
  employment: Employment;
  /** Oldest first. */
  terms: DatedTerms[];
  totals: Map<number, YearTotals>;
  /** The dates behind `used` and `pending`; needed for anniversaries only. */
  booked: BookedDay[];
}

interface YearFigures extends YearTotals {
  year: number;
  grant: Grant;
  /** Negative when the year before ended with an advance. */
  carried: number;
  /** Carried days above the cap, lost when the new grant arrives. */
  lapsed: number;
  /** What is left before the grant's date; negative if that is overspent. */
  beforeGrant: number;
  /** What is left at the end. Below zero, the next year advances the rest. */
  closing: number;
}

export const noTotals: YearTotals = {adjusted: 0, used: 0, pending: 0};

function termsIn(terms: DatedTerms[], year: number): DatedTerms | undefined {
  return terms.filter(({from_year}) => from_year <= year).pop();
}

function grantIn({employment, terms}: BalanceRecord, year: number): Grant {
  const none = {date: `${year}-01-01`, days: 0};
  const current = termsIn(terms, year);
  if (!current || year < employment.first_year) {
    return none;
  }
  const grant = grantFor(current, employment, year);
  const gone = employment.breaks.some(
    ({from, until}) => from < grant.date && (!until || yearOf(until) > year),
  );
  return gone ? none : grant;
}

function figuresIn(
  record: BalanceRecord,
  year: number,
  carried: number,
): YearFigures {
  const totals = record.totals.get(year) ?? noTotals;
  const grant = grantIn(record, year);
  const early = sumDays(
    record.booked.filter(
      ({date}) => date < grant.date && yearOf(date) === year,
    ),
  );
  const cap = termsIn(record.terms, year - 1)?.carry_cap ?? Infinity;
  const lapsed = Math.max(0, carried - early - cap);
  const opening = carried + totals.adjusted;
  return {
    ...totals,
    year,
    grant,
    carried,
    lapsed,
    beforeGrant: early > 0 ? opening - early : 0,
    closing: opening - lapsed + grant.days - totals.used - totals.pending,
  };
}

/** Every year from the record's first to `lastYear`. */
function yearsUpTo(record: BalanceRecord, lastYear: number): YearFigures[] {
  const years: YearFigures[] = [];
  const first = Math.min(
    record.employment.first_year,
    lastYear,
    ...record.totals.keys(),
  );
  for (let year = first, carried = 0; year <= lastYear; year++) {
    const figures = figuresIn(record, year, carried);
    years.push(figures);
    carried = figures.closing;
  }
  return years;
}

type Figures = Omit<LeaveBalance, 'leave_type_id' | 'type_names'>;

export interface Statement {
  figures: Figures;
  /** The parts of `entitled` that the rules give, by date. */
  grant: Grant;
  /** The law gave more than the type's own figure. */
  raisedByLaw: boolean;
  carried: number;
  lapsed: number;
}

/** A year as it stands today. A later year is shown as it would begin. */
export function statementOf(
  record: BalanceRecord,
  year: number,
  today: string,
): Statement {
  const [last] = yearsUpTo(record, year).slice(-1) as [YearFigures];
  const {carried, adjusted, used, pending} = last;
  const awaited = year === yearOf(today) && last.grant.date > today;
  const grant = awaited ? {...last.grant, days: 0} : last.grant;
  const lapsed = awaited ? 0 : last.lapsed;
  const earned = carried - lapsed + grant.days + adjusted;
  const advance = Math.max(0, used + pending - earned);
  const entitled = earned + advance;
  const remaining = entitled - used - pending;
  const next_grant = awaited ? last.grant : null;
  return {
    figures: {year, entitled, used, pending, remaining, advance, next_grant},
    grant,
    raisedByLaw: grant.days > (termsIn(record.terms, year)?.annual_days ?? 0),
    carried,
    lapsed,
  };
}

function withChange(
  record: BalanceRecord,
  year: number,
  field: keyof YearTotals,
  days: number,
): BalanceRecord {
  const totals = record.totals.get(year) ?? noTotals;
  return {
    ...record,
    totals: new Map(record.totals).set(year, {
      ...totals,
      [field]: totals[field] + days,
    }),
  };
}

function withBooking(record: BalanceRecord, day: BookedDay): BalanceRecord {
  return {
    ...withChange(record, yearOf(day.date), 'pending', day.days),
    booked: [...record.booked, day],
  };
}

/** The most days that `take` can remove without any year's shortfall growing. */
function mostThatFits(
  record: BalanceRecord,
  year: number,
  take: (days: number) => BalanceRecord,
): number {
  const lastYear = Math.max(year, ...record.totals.keys());
  const before = yearsUpTo(take(0), lastYear);
  const fits = (days: number): boolean =>
    yearsUpTo(take(days), lastYear).every((after, index) =>
      (['closing', 'beforeGrant'] as const).every(
        key => after[key] >= Math.min(0, before[index]?.[key] ?? 0),
      ),
    );
  const own = before.find(figures => figures.year === year);
  let low = 0;
  // Days that would lapse anyway can be taken without lowering the closing balance.
  let high = own ? 2 * Math.max(0, own.closing + own.lapsed) : 0;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    [low, high] = fits(middle / 2) ? [middle, high] : [low, middle - 1];
  }
  return low / 2;
}

/** The most that an adjustment can take from a year. */
export function roomToDeduct(record: BalanceRecord, year: number): number {
  return mostThatFits(record, year, days =>
    withChange(record, year, 'adjusted', -days),
  );
}

/** Splits a request by year and grant date. The balance covers it if it covers each part. */
export function chargesFor(
  record: BalanceRecord,
  breakdown: BookedDay[],
): Charge[] {
  const parts = new Map<string, BookedDay & {grant: string | null}>();
  for (const {date, days} of breakdown.filter(day => day.days > 0)) {
    const due = grantIn(record, yearOf(date)).date;
    const grant = date < due ? due : null;
    const key = `${yearOf(date)} ${grant}`;
    const part = parts.get(key) ?? {date, days: 0, grant};
    parts.set(key, {...part, days: part.days + days});
  }
  let charged = record;
  return [...parts.values()].map(({date, days, grant}) => {
    const year = yearOf(date);
    const left = mostThatFits(charged, year, taken =>
      withBooking(charged, {date, days: taken}),
    );
    charged = withBooking(charged, {date, days: Math.min(days, left)});
    return {year, days, left, before_grant: grant};
  });
}
