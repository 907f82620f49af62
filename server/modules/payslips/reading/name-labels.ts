import {wordsOf} from '../../../platform/words.ts';
import {amount, formWord, signatories} from './form-words.ts';
import {lineText, type Cell, type PageText} from './page-text.ts';
import type {Roster} from './roster.ts';
import {overlap, spanOf, valuesUnder, type Label} from './table-columns.ts';

// All text here is folded: lower case, without Turkish marks.

/** A name that a page gives as the employee's. Some forms print it in two parts. */
export interface NameField {
  part: 'full' | 'given' | 'surname';
  name: string;
}

const nameLabel = new RegExp(
  [
    '\\badi?[ ,/-]+(?:ve )?soyadi?\\b|\\bsoyadi?[ ,/-]+adi?\\b|\\bisim[ ,/-]+soyisim\\b',
    '\\b(?:employee|staff|full) name\\b|^(?:personel|calisan|isci)(?:n?in)? adi$',
    '^(?:name|isim|sayin)\\b|^(?:personel|calisan|isci|employee)(?= *:|$)',
    '(?<given>^(?:adi?|first name)(?= *:|$))',
    '(?<surname>\\b(?:soyadi?|surname|last name)(?= *:|$))',
  ].join('|'),
  'g',
);

/** People other than the employee whom a payslip may name. */
const otherParty = new RegExp(
  `\\b(?:${signatories}|isveren|yetkili|mudur|(?:teslim|kontrol) eden|insan kaynaklari|ik\\b|hr\\b|employer|authori[sz]ed|signed by)`,
);
const employeeParty =
  /\b(?:isci|personel|calisan|teslim alan|employee|received by)/;
const signature = /\bimza|\bkase\b|\bsignature/;
const company = /\b(?:a\.s|ltd|sti|sanayi|ticaret|limited|inc|llc|plc|gmbh)\b/;
/** "Adı Soyadı (Name): …" and "Adı Soyadı / Name: …". */
const translatedLabel = /^ *[(/][a-z ]*(?:name|soyadi?)\)?/;
/** These may also head a column of earnings, or of the employee's share of a tax. */
const vagueLabel = /^(?:name|isim|adi?|personel|calisan|isci|employee)$/;
const peopleTableHeading = /\b(?:net|sicil|soyadi?|staff)\b/;
const signatureBoxLines = 3;
const longestName = 6;

/** The name that a text starts with, up to the next label or figure. */
function nameAtStart(text: string, fewestWords: number): string | undefined {
  const [name = ''] = text
    .replace(/^[\s:=.|–-]*(?:\S*\d\S*[\s–-]+)?/, '')
    .split(/\S+ *:|[\d(]/, 1)
    .flatMap(start => start.split(formWord, 1));
  const {length} = name.split(' ').filter(word => /\p{L}/u.test(word));
  return length >= fewestWords && length <= longestName && !company.test(text)
    ? name.trim()
    : undefined;
}

/** Whether the words before a label, or the heading above it, name another party. */
export function belongsToOtherParty(
  {page, row, line, place}: Label,
  before: string,
): boolean {
  const isParty = ({text}: Cell): boolean =>
    !/: *\S/.test(text) && (otherParty.test(text) || employeeParty.test(text));
  const headings = page[row - 1] ?? [];
  const cell = line[place];
  const heading = headings.every(isParty)
    ? (headings.find(above => cell && overlap(above, cell)) ??
      headings[Math.floor((place * headings.length) / line.length)])
    : undefined;
  const rowTitle = place === 1 ? line.slice(0, 1).find(isParty) : undefined;
  return otherParty.test(before || (rowTitle ?? heading)?.text || '');
}

/** A signature box names someone near a signature, and no pay follows the name. */
function isInSignatureBox({page, row}: Label): boolean {
  const next = page.findIndex(
    (line, index) =>
      index > row && line.some(({text}) => text.search(nameLabel) >= 0),
  );
  const nearby = page
    .slice(Math.max(0, row - signatureBoxLines), row + 1 + signatureBoxLines)
    .map(lineText);
  return (
    nearby.some(text => signature.test(text) || otherParty.test(text)) &&
    !page
      .slice(row, next < 0 ? undefined : next)
      .some(line => amount.test(lineText(line)))
  );
}

/** The name beside a label, or the names in the column under it. */
function namesAt(
  label: Label,
  after: string,
  fewestWords: number,
  roster: Roster,
): string[] {
  const {line, place} = label;
  const read = (text: string): string | undefined =>
    nameAtStart(text, fewestWords);
  const [first = '', second = ''] = [
    after.replace(translatedLabel, ''),
    ...line.slice(place + 1).map(cell => cell.text),
  ].filter(text => text.trim());
  const hasColon = /^\s*:/.test(first);
  const beside = read(first.trim() === ':' ? second : first);
  if (hasColon) {
    return beside ? [beside] : [];
  }
  const isKnown = (name: string): boolean =>
    roster.namedIn(wordsOf(name)).length > 0;
  const column = valuesUnder(label, read);
  const holdsPeople =
    !vagueLabel.test(label.span.text) ||
    peopleTableHeading.test(lineText(line)) ||
    column.some(isKnown);
  const under = holdsPeople ? column : [];
  // Without a colon, what stands beside a label may be the next column's heading.
  const isTable =
    column.some(isKnown) || (column.length > 0 && line.length > 2);
  return beside && (isKnown(beside) || !isTable) ? [beside] : under;
}

/** Every name under an employee's label, whether or not it is in the records. */
export function nameFields(page: PageText, roster: Roster): NameField[] {
  const fields = page.flatMap((line, row) =>
    line.flatMap((cell, place) =>
      [...cell.text.matchAll(nameLabel)].flatMap(({0: text, index, groups}) => {
        const span = spanOf(cell, index, text.length);
        const label = {page, row, line, place, span, holdsWords: true};
        if (belongsToOtherParty(label, cell.text.slice(0, index))) {
          return [];
        }
        const part: NameField['part'] = groups?.given
          ? 'given'
          : groups?.surname
            ? 'surname'
            : 'full';
        const after = cell.text.slice(index + text.length);
        return namesAt(label, after, part === 'full' ? 2 : 1, roster).map(
          name => ({part, name, signs: isInSignatureBox(label)}),
        );
      }),
    ),
  );
  // Some forms name the employee only where they sign.
  const isNamedOnce =
    fields.length === 1 &&
    roster.namedIn(wordsOf(page.map(lineText).join(' '))).length === 0;
  return fields
    .filter(({signs}) => !signs || isNamedOnce)
    .map(({part, name}) => ({part, name}));
}
