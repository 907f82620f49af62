import {dayFirst} from '../../../contract/dates.ts';
import {
  isEmployed,
  spellsOf,
  type Employment,
} from '../../../contract/employment.ts';
import type {Phrase} from '../../../contract/language.ts';
import type {MemberChanges} from '../../../contract/members.ts';
import {brokenRule, type Refusal} from '../../platform/http/refusal.ts';

export type Standing = Employment & {active: boolean};

type Changes = Pick<MemberChanges, 'active' | 'hire_date' | 'leaving_date'>;

function hasPassed(date: string | null, today: string): boolean {
  return date !== null && date < today;
}

function whileEmployed(next: Standing, today: string): Standing {
  return {
    ...next,
    active: next.active && !hasPassed(next.leaving_date, today),
  };
}

function rehired(before: Standing, next: Standing, today: string): Standing {
  const given = (field: 'hire_date' | 'leaving_date'): string | null =>
    next[field] === before[field] ? null : next[field];
  return {
    // Someone who left before their first day had no spell.
    earlier_spells: spellsOf(before).filter(
      ({hire_date, leaving_date}) => !hasPassed(leaving_date, hire_date ?? ''),
    ),
    hire_date: given('hire_date') ?? today,
    leaving_date: given('leaving_date'),
    active: true,
  };
}

/**
 * Keeps `active` and the dates in step. Deactivating ends the spell, and
 * reactivating starts another. Clearing the leaving date, or moving it into
 * the future, carries the same spell on.
 */
export function standingAfter(
  {active, hire_date, leaving_date, earlier_spells}: Standing,
  changes: Changes,
  today: string,
): Standing {
  const before = {active, hire_date, leaving_date, earlier_spells};
  const next = {
    earlier_spells,
    active: changes.active ?? active,
    hire_date: changes.hire_date === undefined ? hire_date : changes.hire_date,
    leaving_date:
      changes.leaving_date === undefined ? leaving_date : changes.leaving_date,
  };
  const dateChanged = next.leaving_date !== leaving_date;
  if (active && !next.active) {
    const isSettled = dateChanged || hasPassed(leaving_date, today);
    return {...next, leaving_date: (isSettled && next.leaving_date) || today};
  }
  if (active) {
    return whileEmployed(next, today);
  }
  const carriesOn =
    dateChanged && (next.leaving_date === null || next.leaving_date > today);
  const startsAnew =
    next.hire_date !== hire_date &&
    (next.hire_date ?? '') >= (leaving_date ?? '');
  if (carriesOn && !startsAnew) {
    return {...next, active: true};
  }
  return carriesOn || next.active
    ? whileEmployed(rehired(before, next, today), today)
    : next;
}

function limitOf({hire_date, leaving_date}: Employment, end: string): Phrase {
  if (leaving_date && end > leaving_date) {
    const date = dayFirst(leaving_date);
    return {en: `The leaving date is ${date}.`, tr: `İşten ayrılış: ${date}.`};
  }
  const date = dayFirst(hire_date ?? end);
  return {en: `The hire date is ${date}.`, tr: `İşe giriş: ${date}.`};
}

/** Leave and overtime lie inside one spell. */
export function outsideEmployment(
  member: Employment,
  start: string,
  end = start,
): Refusal | undefined {
  if (isEmployed(member, start, end)) {
    return undefined;
  }
  const limit = limitOf(member, end);
  return brokenRule('outside_employment', {
    en: `This falls outside the time of employment. ${limit.en}`,
    tr: `Seçilen tarih çalışma döneminin dışında kalıyor. ${limit.tr}`,
  });
}

/** Bookings and substitutions end by the leaving date. */
export function afterLeaving(
  {
    display_name,
    leaving_date,
  }: {display_name: string; leaving_date: string | null},
  date: string,
): Refusal | undefined {
  return leaving_date && date > leaving_date
    ? brokenRule('after_leaving', {
        en: `This runs past the last working day of ${display_name}.`,
        tr: `Seçilen tarih, ${display_name} adlı çalışanın son çalışma gününden sonraya uzanıyor.`,
      })
    : undefined;
}
