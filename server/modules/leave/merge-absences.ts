import type {Absence} from '../../../contract/leave-calendar.ts';
import {spanAround, spansOverlap} from '../../../contract/leave-spans.ts';

/**
 * Joins a person's absences that overlap, keeping their order. Only sickness
 * can overlap other leave, so two of them would tell a colleague why.
 */
export function mergeAbsences<Item extends Absence>(absences: Item[]): Item[] {
  const merged = new Set<Item>();
  const byPerson = new Map<string, Item[]>();
  for (const absence of absences) {
    const own = byPerson.get(absence.membership_id) ?? [];
    const overlapping = own.filter(other => spansOverlap(other, absence));
    const whole = overlapping.reduce(
      (sofar, other) => ({...sofar, ...spanAround(sofar, other)}),
      absence,
    );
    overlapping.forEach(other => merged.delete(other));
    merged.add(whole);
    byPerson.set(absence.membership_id, [
      ...own.filter(other => merged.has(other)),
      whole,
    ]);
  }
  return [...merged];
}
