import {wordsOf} from '../../../platform/words.ts';
import {namesSignatory} from './form-words.ts';
import {nameFields, type NameField} from './name-labels.ts';
import {nationalIdsOn} from './national-ids.ts';
import {lineText, type PageText} from './page-text.ts';
import {nameLines} from './printed-name.ts';
import {printedPeriod} from './printed-period.ts';
import type {Person, Roster} from './roster.ts';
import {hasStaffLabel, staffFields, type StaffField} from './staff-labels.ts';

/** What one page says about whose it is. */
export interface Evidence {
  hasText: boolean;
  /** Labelled as a staff number, or written on a line with its owner's name. */
  numbers: string[];
  /** Each with the colleagues whose records hold it. */
  nationalIds: {id: string; holders: Person[]}[];
  staffFields: StaffField[];
  nameFields: NameField[];
  /** The same "Net" label stands on it with different sums. */
  hasSeveralNetPays: boolean;
  /** Colleagues whose full name it carries, apart from those who signed it. */
  named: Person[];
  /** Its distinct words, each between spaces. One string takes less memory than a set. */
  words: string;
  /** "Page 2 of 2". */
  position?: {page: number; of: number};
  period?: string;
  /** The words before "(devam)": the heading that it says it continues. */
  continuedHeading?: string;
  /** What stands at and under its "Name" labels. */
  nameLines: string;
  /** It has a place for a staff number, or sums up the whole payroll. */
  standsAlone: boolean;
  /** It sums up the whole payroll. */
  isSummary: boolean;
  /** It is headed as a list or a total of the whole company. */
  isCompanyList: boolean;
}

/** Social security and identity numbers are this long; staff numbers are not. */
const registerDigits = 11;

const pagePosition = /\b(?:sayfa|page)(?: no)?[ :]*(\d+) *(?:\/|of) *(\d+)\b/;
const continued =
  /^(.*?)(?:\((?:devam[i]?|continued|cont\.?)\)|\b(?:onceki )?sayfadan devam|\bcontinued from)/m;
const companyList =
  /(?:^| {2})(?:\S+ ){0,4}(?:(?:banka|odeme|maas|ucret|personel|havale|eft|transfer) (?:listesi|talimati)|(?:bordro|ucret|maas) icmali|(?:sirket|firma|isyeri|kurum|departman|sube) (?:genel )?toplami|payroll (?:summary|register|totals?)|(?:bank|payment|transfer) list|(?:company|department) totals?)\b(?! ile)/m;
const netPay = /\b(net\b[a-z ]*?)[ :]+(\d[\d.,]*)/g;
const summary =
  /\bicmal|\b(?:personel|calisan|kisi) sayisi|\bpayroll summary|\bheadcount|\bnumber of employees/;
const wholeNumbers = /(?<![\w.,/-])[a-z-]*\d[\w/-]*(?![\w/-]|[.,]\d)/g;

/** "0042 Çağrı Yıldız": a number directly beside the name of its owner. */
function numbersBesideNames(
  line: string,
  named: Person[],
  roster: Roster,
): string[] {
  return [...line.matchAll(wholeNumbers)].flatMap(({0: number, index}) => {
    const owners = roster
      .withNumber(number)
      .filter(person => named.includes(person));
    const neighbours = [
      wordsOf(line.slice(0, index)).at(-1),
      wordsOf(line.slice(index + number.length))[0],
    ];
    const touches = owners.some(owner =>
      wordsOf(owner.display_name).some(word => neighbours.includes(word)),
    );
    return touches ? [number] : [];
  });
}

function hasSeveralNetPays(text: string): boolean {
  const sums = [...text.matchAll(netPay)];
  const labels = new Set(sums.map(([, label]) => label));
  return (
    new Set(sums.map(([, label, sum]) => `${label} ${sum}`)).size > labels.size
  );
}

export function evidenceOn(page: PageText, roster: Roster): Evidence {
  const lines = page.map(lineText);
  const fields = staffFields(page).filter(
    ({number = ''}) =>
      number.replace(/\D/g, '').length < registerDigits ||
      roster.withNumber(number).length > 0,
  );
  const numbers = fields.flatMap(({number}) => number ?? []);
  const named = new Set<Person>();
  for (const line of lines) {
    const [unsigned = ''] = line.split(namesSignatory);
    const people = roster.namedIn(wordsOf(unsigned));
    if (people.length > 0) {
      people.forEach(person => named.add(person));
      numbers.push(...numbersBesideNames(unsigned, people, roster));
    }
  }
  const text = lines.join('\n');
  const position = pagePosition.exec(text);
  const words = [...new Set(wordsOf(text))].join(' ');
  const isCompanyList = companyList.test(text);
  const isSummary = summary.test(text);
  return {
    hasText: words !== '',
    numbers: [...new Set(numbers)],
    nationalIds: nationalIdsOn(page).map(id => ({
      id,
      holders: roster.withNationalId(id),
    })),
    staffFields: fields,
    nameFields: nameFields(page, roster),
    hasSeveralNetPays: hasSeveralNetPays(text),
    named: [...named],
    words: ` ${words} `,
    position: position
      ? {page: Number(position[1]), of: Number(position[2])}
      : undefined,
    period: printedPeriod(text),
    continuedHeading: continued.exec(text)?.[1],
    nameLines: nameLines(lines),
    standsAlone: hasStaffLabel(page) || isCompanyList || isSummary,
    isSummary,
    isCompanyList,
  };
}
