import {fold} from '../../../contract/text.ts';
import {indexBy} from '../../platform/index-by.ts';

/** "0042" and "42" alike, since spreadsheets and payroll programs drop zeros. */
export function withoutLeadingZeros(staffNo: string): string {
  return fold(staffNo).replace(/^0+(?=\d)/, '');
}

/** Finds who has a number as written, or failing that but for leading zeros. */
export function staffNumberFinder<Person extends {staff_no: string | null}>(
  people: Iterable<Person>,
): (staffNo: string) => Person[] {
  const index = indexBy(
    people,
    ({staff_no}) => staff_no && withoutLeadingZeros(staff_no),
  );
  return staffNo => {
    const alike = index.get(withoutLeadingZeros(staffNo)) ?? [];
    const exact = alike.filter(
      person => fold(person.staff_no ?? '') === fold(staffNo),
    );
    return exact.length > 0 ? exact : alike;
  };
}
