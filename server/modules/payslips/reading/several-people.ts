import {indexBy} from '../../../platform/index-by.ts';
import {withoutLeadingZeros} from '../../members/staff-numbers.ts';
import type {Evidence} from './page-evidence.ts';
import {isSameName, showsName} from './printed-name.ts';
import type {Person} from './roster.ts';

/**
 * Whether a page shows more than one employee. It reads only what is printed,
 * because the pay of someone who is not in the records is just as private.
 */
export function showsSeveralPeople({
  staffFields,
  nameFields,
  nationalIds,
  hasSeveralNetPays,
}: Evidence): boolean {
  const differInNumber = [
    ...indexBy(staffFields, field => field.label).values(),
  ].some(fields => {
    const numbers = fields.flatMap(({number}) => number ?? []);
    const hasBlank = fields.length > Math.max(1, numbers.length);
    return (
      new Set(numbers.map(withoutLeadingZeros)).size > 1 ||
      (hasBlank && hasSeveralNetPays)
    );
  });
  const differInName = [
    ...indexBy(nameFields, field => field.part).values(),
  ].some(([first, ...rest]) =>
    rest.some(({name}) => !isSameName(name, first?.name ?? '')),
  );
  return differInNumber || differInName || nationalIds.length > 1;
}

/** Whether the name that a page gives as the employee's is someone else's. */
export function hasOtherName(
  {nameFields}: Evidence,
  {display_name}: Person,
): boolean {
  const names = nameFields.map(field => field.name);
  const printed = [...new Set(names)].join(' ');
  return (
    printed !== '' &&
    !showsName(printed, display_name) &&
    !isSameName(printed, display_name)
  );
}

/** An id that nobody's record holds may be that of an owner whose record has none. */
export function hasOtherNationalId(
  {nationalIds}: Evidence,
  {national_id}: Person,
): boolean {
  return nationalIds.some(({id, holders}) =>
    national_id ? id !== national_id : holders.length > 0,
  );
}

export function differInNationalId(pages: Evidence[]): boolean {
  return (
    new Set(pages.flatMap(page => page.nationalIds.map(({id}) => id))).size > 1
  );
}
