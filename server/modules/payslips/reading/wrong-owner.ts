import type {Phrase} from '../../../../contract/language.ts';
import {withoutLeadingZeros} from '../../members/staff-numbers.ts';
import type {Evidence} from './page-evidence.ts';
import {showsName} from './printed-name.ts';
import type {Person, Roster} from './roster.ts';
import {
  differInNationalId,
  hasOtherName,
  hasOtherNationalId,
  showsSeveralPeople,
} from './several-people.ts';

/** A colleague whose staff number is on the page, or whose name is at its name label. */
function colleagueOn(
  page: Evidence,
  roster: Roster,
  owner: Person,
): Person | undefined {
  const areOthers = (people: Person[]): boolean =>
    people.length > 0 && people.every(({id}) => id !== owner.id);
  const byNumber = page.numbers.map(roster.withNumber).find(areOthers);
  return page.numbers.length === 0 && areOthers(page.named)
    ? page.named.find(({display_name}) =>
        showsName(page.nameLines, display_name),
      )
    : byNumber?.[0];
}

/** An owner who has no staff number in the records is known by their name. */
function hasOtherNumber(page: Evidence, owner: Person): boolean {
  const isOwners = owner.staff_no
    ? page.numbers
        .map(withoutLeadingZeros)
        .includes(withoutLeadingZeros(owner.staff_no))
    : showsName(page.nameLines || page.words, owner.display_name);
  return page.numbers.length > 0 && !isOwners;
}

function pagesDifferInNumber(pages: Evidence[]): boolean {
  const [first = [], ...rest] = pages
    .map(page => page.numbers.map(withoutLeadingZeros))
    .filter(numbers => numbers.length > 0);
  return rest.some(numbers => !numbers.some(number => first.includes(number)));
}

/** Why a file cannot be this person's payslip, as words that follow the file's name. */
export function objectionTo(
  pages: Evidence[],
  roster: Roster,
  owner: Person,
): Phrase | undefined {
  const colleague = pages
    .map(page => colleagueOn(page, roster, owner))
    .find(Boolean);
  if (colleague) {
    return {
      en: `seems to be for ${colleague.display_name}`,
      tr: `${colleague.display_name} adına düzenlenmiş görünüyor`,
    };
  }
  if (
    pagesDifferInNumber(pages) ||
    differInNationalId(pages) ||
    pages.some(page => showsSeveralPeople(page) || page.isCompanyList)
  ) {
    return {
      en: 'shows the pay of more than one person',
      tr: 'birden fazla kişinin ücretini gösteriyor',
    };
  }
  if (
    pages.some(
      page =>
        hasOtherName(page, owner) ||
        hasOtherNumber(page, owner) ||
        hasOtherNationalId(page, owner),
    )
  ) {
    return {
      en: `has a name or number that is not that of ${owner.display_name}`,
      tr: `${owner.display_name} adlı çalışana ait olmayan bir ad ya da numara taşıyor`,
    };
  }
  return undefined;
}
