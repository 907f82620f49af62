import {addDays, addMonths, daysBetween, yearOf} from './dates.ts';
import type {Spell} from './employment.ts';

/** Why days do not count as service, as the register's columns name it. */
export const gapCauses = [
  'sickness',
  'military',
  'force_majeure',
  'absence',
  'other',
] as const;

/** A `break` is the time between two spells. */
export type GapCause = (typeof gapCauses)[number] | 'break';

/** Calendar days that do not count as service, both ends included. */
export interface ServiceGap {
  start: string;
  end: string;
  cause: GapCause;
}

export interface Service {
  /** Oldest first. */
  spells: Spell[];
  gaps: ServiceGap[];
}

export interface ServiceYear {
  /** The years of service that are complete on `date`. */
  completed: number;
  /** The previous entitlement date, or the hire date. */
  from: string;
  date: string;
  uncounted: Partial<Record<GapCause, number>>;
}

function breaksBetween(spells: Spell[]): ServiceGap[] {
  return spells.flatMap(({leaving_date}, index) => {
    const back = spells[index + 1]?.hire_date;
    return leaving_date && back
      ? {
          start: addDays(leaving_date, 1),
          end: addDays(back, -1),
          cause: 'break' as const,
        }
      : [];
  });
}

/** In order and without overlap, so that no day postpones twice. */
function gapsSince({spells, gaps}: Service, hired: string): ServiceGap[] {
  const all = [...breaksBetween(spells), ...gaps].sort((a, b) =>
    a.start.localeCompare(b.start),
  );
  let free = hired;
  return all.flatMap(gap => {
    const start = gap.start > free ? gap.start : free;
    if (start > gap.end) {
      return [];
    }
    free = addDays(gap.end, 1);
    return {...gap, start};
  });
}

/**
 * Each full year of service that is completed by the end of `lastYear`. Every
 * day that does not count postpones that year's date and all later ones.
 */
export function serviceYears(
  service: Service,
  lastYear: number,
): ServiceYear[] {
  const hired = service.spells[0]?.hire_date;
  if (!hired) {
    return [];
  }
  const left = service.spells.at(-1)?.leaving_date;
  const gaps = gapsSince(service, hired);
  const years: ServiceYear[] = [];
  // Counting from the last postponed date keeps 29 February in leap years.
  let anchor = {date: hired, completed: 0};
  for (let from = hired, completed = 1; ; completed++) {
    let date = addMonths(anchor.date, 12 * (completed - anchor.completed));
    const uncounted: ServiceYear['uncounted'] = {};
    for (const {start, end, cause} of gaps) {
      if (from <= start && start < date && yearOf(date) <= lastYear) {
        const days = daysBetween(start, end) + 1;
        uncounted[cause] = (uncounted[cause] ?? 0) + days;
        date = addDays(date, days);
        anchor = {date, completed};
      }
    }
    // The year is complete when the day before its date was worked.
    if (yearOf(date) > lastYear || (left && daysBetween(left, date) > 1)) {
      return years;
    }
    years.push({completed, from, date, uncounted});
    from = date;
  }
}
