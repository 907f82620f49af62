import {addMonths, yearOf} from './dates.ts';
import type {YearlyTerms} from './leave-types.ts';

export interface PersonalDates {
  hire_date: string | null;
  birth_date: string | null;
}

/**
 * The least annual leave under Labour Law 4857, article 53, by the service
 * completed and the age reached in that year. Zero when neither is known.
 */
export function statutoryDays(
  {hire_date, birth_date}: PersonalDates,
  year: number,
): number {
  if (hire_date === null && birth_date === null) {
    return 0;
  }
  const service = hire_date === null ? 0 : year - yearOf(hire_date);
  const byService = service >= 15 ? 26 : service > 5 ? 20 : 14;
  const age = birth_date === null ? null : year - yearOf(birth_date);
  const youngOrOld = age !== null && (age <= 18 || age >= 50);
  return Math.max(byService, youngOrOld ? 20 : 0);
}

export interface Grant {
  date: string;
  days: number;
}

/** What a year's terms give a person, and on which date. */
export function grantFor(
  terms: YearlyTerms,
  person: PersonalDates,
  year: number,
): Grant {
  const newYear = `${year}-01-01`;
  const days = Math.max(
    terms.annual_days,
    terms.follows_law ? statutoryDays(person, year) : 0,
  );
  if (person.hire_date === null) {
    return {date: newYear, days};
  }
  const service = year - yearOf(person.hire_date);
  if (terms.grant_on === 'new_year') {
    return {date: newYear, days: service >= 0 ? days : 0};
  }
  return service >= 1
    ? {date: addMonths(person.hire_date, 12 * service), days}
    : {date: newYear, days: 0};
}
