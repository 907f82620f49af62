import {indexBy} from '../../../platform/index-by.ts';
import {staffNumberFinder} from '../../members/staff-numbers.ts';
import {wordsOf} from '../../../platform/words.ts';

export interface Person {
  id: string;
  display_name: string;
  staff_no: string | null;
  national_id: string | null;
}

export interface Roster {
  withNumber(staffNo: string): Person[];
  withNationalId(nationalId: string): Person[];
  /** Everyone whose full name stands in these words, surname first or last. */
  namedIn(words: string[]): Person[];
}

const nameLengths = [2, 3, 4];

function nameKey(words: string[]): string {
  return words.toSorted().join(' ');
}

export function rosterOf(people: Person[]): Roster {
  const byName = indexBy(people, person =>
    nameKey(wordsOf(person.display_name)),
  );
  const nameWords = new Set(
    people.flatMap(person => wordsOf(person.display_name)),
  );
  const byNationalId = indexBy(people, person => person.national_id);
  return {
    withNumber: staffNumberFinder(people),
    withNationalId: nationalId => byNationalId.get(nationalId) ?? [],
    namedIn: words =>
      words.flatMap((word, start) =>
        nameWords.has(word)
          ? nameLengths
              .filter(length => start + length <= words.length)
              .flatMap(
                length =>
                  byName.get(nameKey(words.slice(start, start + length))) ?? [],
              )
          : [],
      ),
  };
}
