import type {
  BatchPart,
  PartProblem,
} from '../../../../contract/payslip-batches.ts';
import {wordsOf} from '../../../platform/words.ts';
import type {Evidence} from './page-evidence.ts';
import {showsName} from './printed-name.ts';
import {type Person, type Roster} from './roster.ts';
import {
  differInNationalId,
  hasOtherName,
  hasOtherNationalId,
  showsSeveralPeople,
} from './several-people.ts';

export interface Match extends Omit<
  BatchPart,
  'id' | 'file_name' | 'obstacle'
> {
  /** The page could be the next page of the payslip before it, but does not say so. */
  mayContinue?: boolean;
}

/** More pages than this are a payroll run, not one person's payslip. */
const longestPayslip = 6;
const sameFormShare = 0.9;
const pagesToTellLetterhead = 3;
/** The words of a heading that belongs to one person's payslip. */
const payslipHeadingWord =
  /^(?:ucret|maas|hesap|bordro(?:su)?|pusula(?:si)?|kazanclar|kesintiler|odemeler|yasal|ozel|ek|diger|ve|sayfa|payslip|pay|slip|earnings|deductions|and|page|\d+)$/;

type Verdict = {owner: Person; by?: 'national_id'} | {problem: PartProblem};

/** Whether the page's names disagree with its supposed owner, as when a number was reused. */
function contradicts(
  page: Evidence,
  owner: Person,
  byFileName = owner,
): boolean {
  const shown = wordsOf(owner.display_name).map(word =>
    page.words.includes(` ${word} `),
  );
  const isNamed = page.nameLines
    ? page.named.includes(owner) ||
      showsName(page.nameLines, owner.display_name)
    : shown[0] && shown.at(-1);
  return (
    hasOtherName(page, owner) ||
    hasOtherNationalId(page, owner) ||
    (!isNamed &&
      (byFileName !== owner ||
        page.named.some(person => person !== owner) ||
        page.nameLines !== ''))
  );
}

/** Two known names may be an employee and their manager. Three or more are a list of people. */
function listsPeople({named}: Evidence): boolean {
  return new Set(named.map(person => person.display_name)).size > 2;
}

/** For a page whose staff number, if it has one, does not settle whose it is. */
function judgeByNationalId(
  page: Evidence,
  roster: Roster,
  byFileName?: Person,
): Verdict | undefined {
  const [owner, ...others] = page.nationalIds.flatMap(({holders}) => holders);
  if (!owner) {
    return undefined;
  }
  const numbersAgree = page.numbers
    .map(roster.withNumber)
    .every(
      people =>
        people.includes(owner) || (people.length === 0 && !owner.staff_no),
    );
  return others.length === 0 &&
    numbersAgree &&
    !page.isCompanyList &&
    !page.isSummary &&
    !contradicts(page, owner, byFileName)
    ? {owner, by: 'national_id'}
    : {problem: 'unclear'};
}

function judge(page: Evidence, roster: Roster, byFileName?: Person): Verdict {
  if (
    showsSeveralPeople(page) ||
    (page.numbers.length === 0 && listsPeople(page))
  ) {
    return {problem: 'several_people'};
  }
  if (page.numbers.length === 0 && page.nationalIds.length === 0) {
    return {problem: page.hasText ? 'no_number' : 'scanned'};
  }
  const holders = page.numbers.map(roster.withNumber);
  const certain = new Set(holders.filter(people => people.length === 1).flat());
  const [owner] = certain;
  if (certain.size > 1) {
    return {problem: 'several_people'};
  }
  if (!owner) {
    return (
      judgeByNationalId(page, roster, byFileName) ?? {
        problem: holders.flat().length > 0 ? 'unclear' : 'unknown_number',
      }
    );
  }
  return page.isCompanyList ||
    contradicts(page, owner, byFileName) ||
    holders.some(people => !people.includes(owner))
    ? {problem: 'unclear'}
    : {owner};
}

/** The one colleague whom a page without a staff number names, if nothing on it says otherwise. */
function suggestionFor(
  page: Evidence,
  byFileName?: Person,
): Person | undefined {
  if (
    page.numbers.length > 0 ||
    page.isCompanyList ||
    page.isSummary ||
    showsSeveralPeople(page) ||
    listsPeople(page)
  ) {
    return undefined;
  }
  const fitting = page.named.filter(
    person => !contradicts(page, person, byFileName),
  );
  return fitting.length === 1 ? fitting[0] : undefined;
}

function couldBelongTo(page: Evidence, owner: Person): boolean {
  return (
    page.hasText &&
    !page.standsAlone &&
    !showsSeveralPeople(page) &&
    page.numbers.length === 0 &&
    page.named.every(person => person.display_name === owner.display_name) &&
    !contradicts(page, owner)
  );
}

/** The same form filled in again is the payslip of a namesake, not a second page. */
function repeatsForm(page: Evidence, previous: Evidence): boolean {
  const labels = wordsOf(previous.words).filter(word => !/\d/.test(word));
  const again = labels.filter(word => page.words.includes(` ${word} `));
  return again.length >= sameFormShare * labels.length;
}

/** "(devam)" counts only after a payslip's heading, or one from the page before. */
function continuesHeading(page: Evidence, previous: Evidence): boolean {
  return (
    page.continuedHeading !== undefined &&
    wordsOf(page.continuedHeading).every(
      word =>
        payslipHeadingWord.test(word) || previous.words.includes(` ${word} `),
    )
  );
}

/** Whether a page with no number itself says that it carries a payslip on. */
function saysItContinues(
  page: Evidence,
  previous: Evidence,
  pagesSoFar: number,
): boolean {
  const {position, named} = page;
  const isNextPage =
    position?.page === pagesSoFar + 1 && position.of <= longestPayslip;
  return (
    pagesSoFar < longestPayslip &&
    (isNextPage ||
      continuesHeading(page, previous) ||
      (named.length > 0 && !repeatsForm(page, previous)))
  );
}

/** A number that stands on every page and belongs to nobody is the employer's, and is ignored. */
function withoutLetterhead(pages: Evidence[], roster: Roster): Evidence[] {
  const numbered = pages.filter(page => page.numbers.length > 0);
  const owners = new Set(
    numbered.flatMap(page => page.numbers).flatMap(roster.withNumber),
  );
  const letterhead = (numbered[0]?.numbers ?? []).filter(
    number =>
      owners.size >= pagesToTellLetterhead &&
      roster.withNumber(number).length === 0 &&
      numbered.every(page => page.numbers.includes(number)),
  );
  return pages.map(page => ({
    ...page,
    numbers: page.numbers.filter(number => !letterhead.includes(number)),
    staffFields: page.staffFields.filter(
      ({number = ''}) => !letterhead.includes(number),
    ),
  }));
}

/** A sole trader's national id stands on every page, beside those of several employees. */
function withoutEmployersId(pages: Evidence[]): Evidence[] {
  const printed = pages
    .map(page => page.nationalIds.map(({id}) => id))
    .filter(ids => ids.length > 0);
  const employers =
    new Set(printed.flat()).size > pagesToTellLetterhead
      ? (printed[0] ?? []).filter(id => printed.every(ids => ids.includes(id)))
      : [];
  // On a single page, or on copies of one, every id would seem to be the employer's.
  return employers.length === 1
    ? pages.map(page => ({
        ...page,
        nationalIds: page.nationalIds.filter(({id}) => id !== employers[0]),
      }))
    : pages;
}

function matchOf(
  verdict: Verdict,
  first_page: number,
  numbers: string[],
): Match {
  const place = {
    first_page,
    page_count: 1,
    suggested_id: null,
    numbers: numbers.slice(0, 5).map(number => number.slice(0, 40)),
  };
  return 'owner' in verdict
    ? {
        ...place,
        membership_id: verdict.owner.id,
        matched_by: verdict.by ?? 'page',
        problem: null,
      }
    : {
        ...place,
        membership_id: null,
        matched_by: null,
        problem: verdict.problem,
      };
}

/** A short file named for a person is theirs, unless a page says otherwise. */
function matchWholeFile(
  pages: Evidence[],
  roster: Roster,
  owner: Person,
): Match | undefined {
  const agrees = (page: Evidence): boolean => {
    const verdict = judge(page, roster, owner);
    return page.numbers.length > 0
      ? 'owner' in verdict && verdict.owner === owner
      : !contradicts(page, owner) &&
          !listsPeople(page) &&
          !showsSeveralPeople(page) &&
          !page.isCompanyList;
  };
  if (
    pages.length > longestPayslip ||
    differInNationalId(pages) ||
    !pages.every(agrees)
  ) {
    return undefined;
  }
  const numbers = [...new Set(pages.flatMap(page => page.numbers))];
  return {
    ...matchOf({owner}, 1, numbers),
    page_count: pages.length,
    matched_by: numbers.length > 0 ? 'page' : 'file_name',
  };
}

/** Divides one file's pages among people, and leaves any doubt to HR. */
export function matchPages(
  pages: Evidence[],
  roster: Roster,
  byFileName?: Person,
): Match[] {
  const whole = byFileName && matchWholeFile(pages, roster, byFileName);
  if (whole) {
    return [whole];
  }
  const matches: Match[] = [];
  // Whose pages came last, whether matched or only suggested, and the first of them.
  let run: {owner: Person; first: Evidence} | undefined;
  for (const [index, page] of withoutEmployersId(
    withoutLetterhead(pages, roster),
  ).entries()) {
    const verdict = judge(page, roster, byFileName);
    const last = matches.at(-1);
    const mayContinue =
      run !== undefined &&
      couldBelongTo(page, run.owner) &&
      !differInNationalId([run.first, page]);
    const carriesOn =
      last &&
      ('owner' in verdict
        ? last.membership_id === verdict.owner.id &&
          !differInNationalId([run?.first ?? page, page])
        : (last.membership_id ?? last.suggested_id) &&
          mayContinue &&
          saysItContinues(page, pages[index - 1] ?? page, last.page_count));
    if (carriesOn) {
      last.page_count += 1;
      continue;
    }
    const suggested =
      'owner' in verdict || mayContinue
        ? undefined
        : suggestionFor(page, byFileName);
    matches.push({
      ...matchOf(verdict, index + 1, page.numbers),
      suggested_id: suggested?.id ?? null,
      mayContinue,
    });
    const owner = 'owner' in verdict ? verdict.owner : suggested;
    run = owner ? {owner, first: page} : mayContinue ? run : undefined;
  }
  return matches;
}
