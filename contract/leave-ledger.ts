import {addDays, yearOf} from './dates.ts';
import type {LeaveBalance} from './leave-balances.ts';
import {sumDays} from './leave-count.ts';
import {
  grantsFor,
  termsIn,
  type Earner,
  type Grant,
} from './leave-entitlement.ts';
import type {DatedTerms} from './leave-types.ts';
import type {Charge} from './leave.ts';

// Grants and carry-over are worked out from the first year onwards at each
// reading, so a new year needs no job, and a late change to an old year reaches
// every later one.

export interface YearTotals {
  adjusted: number;
  used: number;
  pending: number;
}

export interface DatedDays {
  date: string;
  days: number;
}

/** A grant that keeps its days although the facts behind it have changed. */
export interface KeptGrant extends DatedDays {
  year: number;
  /** A cap that was applied in full when this grant arrived. */
  carry_cap: number | null;
}

/** One person's record for one yearly type. */
export interface BalanceRecord {
  earner: Earner;
  /** Leave before this date is history, and changes no balance. */
  begins: string;
  /** The balance began at a given figure, which includes every grant until then. */
  brought_in: boolean;
  /** Oldest first. */
  terms: DatedTerms[];
  kept: KeptGrant[];
  totals: Map<number, YearTotals>;
  /** The dates behind `used` and `pending`. */
  booked: DatedDays[];
  /** Each lets the balance be overdrawn by its days, until the next grant. */
  advances: DatedDays[];
  /** The part of `adjusted` that was paid out on leaving; negative. */
  paid_out: DatedDays[];
}

type Grants = Map<number, Grant>;

interface YearFigures extends YearTotals {
  year: number;
  grant: Grant;
  /** Negative when the year before ended with an advance. */
  carried: number;
  /** Carried days above the cap, lost when the new grant arrives. */
  lapsed: number;
  /** The days booked before the grant's date. */
  early: number;
  /** What is left at the end. Below zero, the next year advances the rest. */
  closing: number;
  /** The part of `closing` that the law gave. */
  legal: number;
}

export const noTotals: YearTotals = {adjusted: 0, used: 0, pending: 0};

const noGrant = (year: number): Grant => ({
  date: `${year}-01-01`,
  days: 0,
  legal_days: 0,
  raised_by: null,
});

/** The grants from the start of the balance to `lastYear`. */
export function grantsUpTo(record: BalanceRecord, lastYear: number): Grants {
  const {terms, earner, begins} = record;
  const grants = grantsFor(terms, earner, yearOf(begins), lastYear);
  for (const {year, date, days} of record.kept) {
    const worked = grants.get(year) ?? noGrant(year);
    const isLegal = termsIn(terms, year)?.follows_law;
    const above = worked.days - worked.legal_days;
    grants.set(year, {
      date,
      days,
      legal_days: isLegal ? Math.max(0, days - above) : 0,
      raised_by: worked.days === days ? worked.raised_by : null,
    });
  }
  return new Map(
    [...grants].filter(([, {date}]) => !record.brought_in || date > begins),
  );
}

function daysBefore(items: DatedDays[], date: string): number {
  const newYear = `${yearOf(date)}-01-01`;
  return sumDays(items.filter(day => newYear <= day.date && day.date < date));
}

function figuresIn(
  record: BalanceRecord,
  grants: Grants,
  year: number,
  {closing: carried, legal}: Pick<YearFigures, 'closing' | 'legal'>,
): YearFigures {
  const totals = record.totals.get(year) ?? noTotals;
  const grant = grants.get(year) ?? noGrant(year);
  const early = daysBefore(record.booked, grant.date);
  const spent = early - daysBefore(record.paid_out, grant.date);
  const cap = termsIn(record.terms, year - 1)?.carry_cap ?? Infinity;
  const passedOn =
    record.kept.find(kept => kept.year === year)?.carry_cap ??
    Math.max(cap, legal - spent);
  const lapsed = grants.has(year) ? Math.max(0, carried - spent - passedOn) : 0;
  const booked = totals.used + totals.pending;
  const closing = carried + totals.adjusted - lapsed + grant.days - booked;
  const brought = termsIn(record.terms, year)?.follows_law
    ? totals.adjusted
    : 0;
  // Leave uses up the law's days first.
  const legalLeft =
    Math.max(0, legal - early) + brought + grant.legal_days - (booked - early);
  return {
    ...totals,
    year,
    grant,
    carried,
    lapsed,
    early,
    closing,
    legal: Math.max(0, Math.min(closing, legalLeft)),
  };
}

/** Every year from the record's first to `lastYear`. */
function yearsUpTo(
  record: BalanceRecord,
  grants: Grants,
  lastYear: number,
): YearFigures[] {
  const years: YearFigures[] = [];
  const first = Math.min(
    yearOf(record.begins),
    lastYear,
    ...record.totals.keys(),
  );
  for (let year = first; year <= lastYear; year++) {
    const before = years.at(-1) ?? {closing: 0, legal: 0};
    years.push(figuresIn(record, grants, year, before));
  }
  return years;
}

function figuresOf(
  record: BalanceRecord,
  grants: Grants,
  year: number,
): YearFigures {
  const [last] = yearsUpTo(record, grants, year).slice(-1) as [YearFigures];
  return last;
}

/** The advances that HR had allowed by a date, and no grant had yet repaid. */
function advancesOn(
  record: BalanceRecord,
  grants: Grants,
  date: string,
): DatedDays[] {
  return record.advances.filter(
    allowed =>
      allowed.date <= date &&
      ![...grants.values()].some(
        grant =>
          grant.days > 0 && allowed.date < grant.date && grant.date <= date,
      ),
  );
}

/** Long enough for a grant that maternity and unpaid leave have postponed. */
const yearsLookedAhead = 4;

export function nextGrant(
  record: BalanceRecord,
  today: string,
): DatedDays | null {
  const grants = grantsUpTo(record, yearOf(today) + yearsLookedAhead);
  const [next] = [...grants.values()]
    .filter(({date, days}) => date > today && days > 0)
    .sort((a, b) => a.date.localeCompare(b.date));
  return next ? {date: next.date, days: next.days} : null;
}

type Figures = Omit<LeaveBalance, 'leave_type_id' | 'type_names' | 'unit'>;

export interface Statement {
  figures: Figures;
  /** The parts of `entitled` that the rules give, by date. */
  grant: Grant;
  carried: number;
  lapsed: number;
  /** The advances that HR allowed and that still stand. */
  allowed: DatedDays[];
  /** The days before the next grant that neither the balance nor those cover. */
  overdrawn: number;
}

/** A year as it stands today. A later year is shown as it would begin. */
export function statementOf(
  record: BalanceRecord,
  year: number,
  today: string,
): Statement {
  const grants = grantsUpTo(record, year);
  const last = figuresOf(record, grants, year);
  const {carried, adjusted, used, pending} = last;
  const isCurrent = year === yearOf(today);
  const awaited = isCurrent && last.grant.date > today;
  const grant = awaited ? {...last.grant, days: 0} : last.grant;
  const lapsed = awaited ? 0 : last.lapsed;
  const earned = carried - lapsed + grant.days + adjusted;
  const early = awaited ? last.early : used + pending;
  const allowed = isCurrent ? advancesOn(record, grants, today) : [];
  const overdrawn = Math.max(0, early - earned - sumDays(allowed));
  // Leave booked from the grant's date on takes what is left, then that grant.
  const bookedAhead = used + pending - early - Math.max(0, earned - early);
  const advance = sumDays(allowed) + overdrawn + Math.max(0, bookedAhead);
  const entitled = earned + advance;
  const remaining = entitled - used - pending;
  const waits = isCurrent && (awaited || grant.days === 0);
  const next_grant = waits ? nextGrant(record, today) : null;
  return {
    figures: {year, entitled, used, pending, remaining, advance, next_grant},
    grant,
    carried,
    lapsed,
    allowed,
    overdrawn,
  };
}

/**
 * What is unused when employment ends, and the year that holds it. It is
 * negative when more was taken than earned.
 */
export function unusedOnLeaving(
  record: BalanceRecord,
  leavingDate: string,
): {year: number; days: number} {
  const spells = record.earner.spells.filter(
    ({leaving_date}) => leaving_date && leaving_date <= leavingDate,
  );
  const ended = {...record, earner: {...record.earner, spells}};
  const dayAfter = addDays(leavingDate, 1);
  // A year of service that ends on 31 December is granted on 1 January.
  const grants = grantsUpTo(ended, yearOf(dayAfter));
  const year = yearOf(
    grants.get(yearOf(dayAfter))?.days ? dayAfter : leavingDate,
  );
  return {year, days: figuresOf(ended, grants, year).closing};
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

/** The record once these days are booked too. */
export function withBooking(
  record: BalanceRecord,
  day: DatedDays,
): BalanceRecord {
  return day.date < record.begins
    ? record
    : {
        ...withChange(record, yearOf(day.date), 'pending', day.days),
        booked: [...record.booked, day],
      };
}

/** What is left, allowed advances included, before each grant and at each year's end. */
function margins(
  record: BalanceRecord,
  grants: Grants,
  lastYear: number,
): number[] {
  const allowedOn = (date: string): number =>
    sumDays(advancesOn(record, grants, date));
  return yearsUpTo(record, grants, lastYear).flatMap(
    ({year, grant, carried, adjusted, early, closing}) => [
      early > 0
        ? carried + adjusted - early + allowedOn(addDays(grant.date, -1))
        : 0,
      closing + allowedOn(`${year}-12-31`),
    ],
  );
}

/** Days are kept to the half and hours to the quarter, so sums stay exact. */
const step = 0.25;

/** The most days that `take` can remove without any year's shortfall growing. */
function mostThatFits(
  record: BalanceRecord,
  year: number,
  take: (days: number) => BalanceRecord,
): number {
  const lastYear = Math.max(year, ...record.totals.keys());
  const grants = grantsUpTo(record, lastYear);
  const before = margins(take(0), grants, lastYear);
  const fits = (days: number): boolean =>
    margins(take(days), grants, lastYear).every(
      (left, index) => left >= Math.min(0, before[index] ?? 0),
    );
  const {closing, lapsed} = figuresOf(record, grants, year);
  let low = 0;
  // Days that would lapse anyway can be taken without lowering the closing balance.
  let high = Math.floor((closing + lapsed + sumDays(record.advances)) / step);
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    [low, high] = fits(middle * step) ? [middle, high] : [low, middle - 1];
  }
  return low * step;
}

/** The most that an adjustment can take from a year. */
export function roomToDeduct(record: BalanceRecord, year: number): number {
  const own = {...record, advances: []};
  return mostThatFits(own, year, days =>
    withChange(own, year, 'adjusted', -days),
  );
}

/** Splits a request by year and grant date. The balance covers it if it covers each part. */
export function chargesFor(
  record: BalanceRecord,
  breakdown: DatedDays[],
): Charge[] {
  const charged = breakdown.filter(
    ({date, days}) => days > 0 && date >= record.begins,
  );
  const grants = grantsUpTo(
    record,
    Math.max(0, ...charged.map(({date}) => yearOf(date))),
  );
  const parts = new Map<string, DatedDays & {grant: string | null}>();
  for (const {date, days} of charged) {
    const due = grants.get(yearOf(date))?.date ?? date;
    const grant = date < due ? due : null;
    const key = `${yearOf(date)} ${grant}`;
    const part = parts.get(key) ?? {date, days: 0, grant};
    parts.set(key, {...part, days: part.days + days});
  }
  let booked = record;
  return [...parts.values()].map(({date, days, grant}) => {
    const year = yearOf(date);
    const left = mostThatFits(booked, year, taken =>
      withBooking(booked, {date, days: taken}),
    );
    booked = withBooking(booked, {date, days: Math.min(days, left)});
    return {year, days, left, before_grant: grant};
  });
}
