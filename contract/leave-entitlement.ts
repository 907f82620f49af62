import {addDays, monthBounds, yearOf} from './dates.ts';
import type {Spell} from './employment.ts';
import {serviceYears, type Service, type ServiceYear} from './leave-service.ts';
import type {DatedTerms} from './leave-types.ts';

/** What decides a person's grants. */
export interface Earner extends Service {
  birth_date: string | null;
  /** The days that they work in a week, over the organisation's. */
  week_share: number;
}

export interface Grant {
  date: string;
  days: number;
  /** The part of `days` that the law gives, which no cap can take. */
  legal_days: number;
  /** Why the law gave more than the type's own figure. */
  raised_by: {service: number} | 'age' | null;
}

const leastByLaw = 14;

function ageOn(birth: string, date: string): number {
  return (
    yearOf(date) - yearOf(birth) - (date.slice(5) < birth.slice(5) ? 1 : 0)
  );
}

/** The least annual leave under Labour Law 4857, article 53. */
export function statutoryDays(service: number, age: number | null): number {
  const byService = service >= 15 ? 26 : service > 5 ? 20 : leastByLaw;
  const youngOrOld = age !== null && (age <= 18 || age >= 50);
  return Math.max(byService, youngOrOld ? 20 : 0);
}

export function termsIn(
  terms: DatedTerms[],
  year: number,
): DatedTerms | undefined {
  return terms.filter(({from_year}) => from_year <= year).pop();
}

function isEmployedDuring(spells: Spell[], from: string, to: string): boolean {
  return spells.some(
    ({hire_date, leaving_date}) =>
      (hire_date ?? to) <= to && from <= (leaving_date ?? from),
  );
}

function wholeMonthsIn(spells: Spell[], year: number): number {
  const covers = (start: string, end: string): boolean => {
    // A rehire on the day after leaving carries the month on.
    let next = start;
    for (const {hire_date, leaving_date} of spells) {
      if ((hire_date ?? next) <= next && next <= (leaving_date ?? next)) {
        if (!leaving_date || leaving_date >= end) {
          return true;
        }
        next = addDays(leaving_date, 1);
      }
    }
    return false;
  };
  if (covers(`${year}-01-01`, `${year}-12-31`)) {
    return 12;
  }
  return Array.from({length: 12}, (_, month) =>
    monthBounds(`${year}-${String(month + 1).padStart(2, '0')}`),
  ).filter(({start, end}) => covers(start, end)).length;
}

/** The day of a year's grant, if the person gets one. */
function grantDate(
  {grant_on}: DatedTerms,
  {spells}: Earner,
  year: number,
  earned: ServiceYear | undefined,
): string | undefined {
  const newYear = `${year}-01-01`;
  if (grant_on === 'anniversary' && spells[0]?.hire_date) {
    return earned?.date;
  }
  const until = grant_on === 'anniversary' ? newYear : `${year}-12-31`;
  return isEmployedDuring(spells, newYear, until) ? newYear : undefined;
}

function grantIn(
  terms: DatedTerms,
  person: Earner,
  year: number,
  years: ServiceYear[],
): Grant | undefined {
  const earned = years.find(({date}) => yearOf(date) === year);
  const date = grantDate(terms, person, year, earned);
  if (!date) {
    return undefined;
  }
  // A grant on 1 January pays ahead for what is earned later in that year.
  const earnedOn = earned?.date ?? date;
  const service = years.filter(past => past.date <= earnedOn).length;
  const age = person.birth_date ? ageOn(person.birth_date, earnedOn) : null;
  const minimum = terms.follows_law ? statutoryDays(service, age) : 0;
  const isKnown = age !== null || Boolean(person.spells[0]?.hire_date);
  const full = Math.max(terms.annual_days, isKnown ? minimum : 0);
  const share =
    terms.pro_rata && terms.grant_on === 'new_year'
      ? (wholeMonthsIn(person.spells, year) * person.week_share) / 12
      : 1;
  // The margin keeps a rounding error in `share` from adding half a day.
  const days = Math.max(0, Math.ceil(2 * full * share - 1e-9) / 2);
  const cause = statutoryDays(service, null) < full ? 'age' : {service};
  return {
    date,
    days,
    legal_days: Math.min(days, minimum),
    raised_by: full > terms.annual_days ? cause : null,
  };
}

/** What the terms give a person in each of these years, and on which date. */
export function grantsFor(
  terms: DatedTerms[],
  person: Earner,
  firstYear: number,
  lastYear: number,
): Map<number, Grant> {
  const years = serviceYears(person, lastYear);
  const grants = new Map<number, Grant>();
  for (let year = firstYear; year <= lastYear; year++) {
    const current = termsIn(terms, year);
    const grant = current && grantIn(current, person, year, years);
    if (grant) {
      grants.set(year, grant);
    }
  }
  return grants;
}
