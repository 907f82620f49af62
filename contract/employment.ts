import * as z from 'zod';

/** One stretch of employment, both dates included. A missing date is an open end. */
export const spell = z.object({
  hire_date: z.string().nullable(),
  leaving_date: z.string().nullable(),
});

export type Spell = z.output<typeof spell>;

/** A member's own dates are their latest spell. */
export interface Employment extends Spell {
  /** The spells before a rehire, oldest first. */
  earlier_spells: Spell[];
}

export function spellsOf({
  earlier_spells,
  hire_date,
  leaving_date,
}: Employment): Spell[] {
  return [...earlier_spells, {hire_date, leaving_date}];
}

/** Whether every date from `start` to `end` lies inside one spell. */
export function isEmployed(
  employment: Employment,
  start: string,
  end = start,
): boolean {
  return spellsOf(employment).some(
    ({hire_date, leaving_date}) =>
      (hire_date ?? start) <= start && end <= (leaving_date ?? end),
  );
}
