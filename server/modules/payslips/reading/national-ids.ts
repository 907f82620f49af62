import {isNationalId} from '../../../../contract/national-id.ts';
import {belongsToOtherParty} from './name-labels.ts';
import type {PageText} from './page-text.ts';
import {unpaired} from './staff-labels.ts';
import {spanOf, valuesUnder} from './table-columns.ts';

// All text here is folded: lower case, without Turkish marks.

const idLabel =
  /\b(?:tckn|t\.? ?c\b\.?(?: ?kimlik)?|t\.?c\.?(?=kimlik|no)(?:kimlik)?|kimlik|national id(?:entity)?|identity)(?:[ .]*(?:numarasi|number|no|nu)\b)?/g;

/** A sole trader's tax number is a national id, and a payslip may list the family's. */
const notTheEmployees =
  /\b(?:vergi|vkn|v\.d|is ?yeri|tax|es|esi|esinin|cocu[kg]\w*|spouse|child)\b[^:\d]*$/;

/** Its digits may be printed in groups, and after a translation of the label. */
const leadingId =
  /^(?:[\s:=.#|–-]|\([a-z .]*\)|\/ ?[a-z][a-z .]*(?=:))*(\d(?: ?\d){10})(?![\d.,]?\d)/;

function idAtStart(text: string): string | undefined {
  const digits = leadingId.exec(text)?.[1]?.replaceAll(' ', '');
  return digits && isNationalId(digits) ? digits : undefined;
}

function idsOnLine(page: PageText, row: number): string[] {
  const line = unpaired(page[row] ?? []);
  return line.flatMap((cell, place) =>
    [...cell.text.matchAll(idLabel)].flatMap(({0: text, index}) => {
      const before = cell.text.slice(0, index);
      const span = spanOf(cell, index, text.length);
      const label = {page, row, line, place, span};
      if (notTheEmployees.test(before) || belongsToOtherParty(label, before)) {
        return [];
      }
      const after = [
        cell.text.slice(index + text.length),
        ...line.slice(place + 1).map(next => next.text),
      ].join('  ');
      return idAtStart(after) ?? valuesUnder(label, idAtStart);
    }),
  );
}

/** The valid national ids beside or under an employee's label. A masked one is not read. */
export function nationalIdsOn(page: PageText): string[] {
  return [...new Set(page.flatMap((_, row) => idsOnLine(page, row)))];
}
