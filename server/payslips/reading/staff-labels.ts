import type {Cell, PageText} from './page-text.ts';

// All text here is folded: lower case, without Turkish marks.

const numberWord = '(?:numarasi|numara|number|kodu|code|num|nu|no|nr|id)\\b|#';

const staffLabel = new RegExp(
  `\\b(?:sicili?(?:[ .]*(?:${numberWord})|\\b)|(?:personel|pers|calisan|isci|staff|employee|emp|personnel|payroll|works)[ .]*(?:${numberWord}))`,
  'g',
);

/** The people who sign a payslip, as opposed to the one it is for. */
const signatories =
  'yonetici|amir|duzenleyen|hazirlayan|onaylayan|manager|supervisor|approver|approved by|prepared by';

export const namesSignatory = new RegExp(`\\b(?:${signatories})`);

/** Words before a label that make it some other register's number. */
const otherRegister = new RegExp(
  `\\b(?:s\\.?[gs]\\.?k|sigorta|is ?yeri|isveren|ticar|tic\\b|vergi|bag-?kur|emekli|sandi|bolge|oda\\b|mersis|sirket|employer|company|tax|${signatories})[a-z'’]*[ ./-]*(?:(?:personel|kayit|staff) )?$`,
);

const separators = /^[\s:=.#|–-]+/;
/** A word with a digit in it, and any digit groups that carry it on. */
const leadingValue = /^[a-z_/-]*\d[\w/.,-]*(?: \d+(?![\d.,/:-]))*/;
const amountOrDate =
  /^\d+[.,]\d{1,2}$|^\d{1,3}([.,]\d{3})+([.,]\d+)?$|^\d{1,4}([./-])\d{1,2}\3\d{2,4}$/;
const linesBelowLabel = 2;

function valueAtStart(text: string): string | undefined {
  const value = leadingValue
    .exec(text.replace(separators, ''))?.[0]
    .replace(/[/.,-]+$/, '');
  return value && !amountOrDate.test(value) ? value : undefined;
}

/** Where a piece of a cell's text lies, taking its letters as equally wide. */
function spanOf(cell: Cell, start: number, length: number): Cell {
  const letter = (cell.to - cell.from) / cell.text.length;
  return {
    text: cell.text.slice(start),
    from: cell.from + start * letter,
    to: cell.from + (start + length) * letter,
  };
}

function valueBelow(label: Cell, below: PageText): string | undefined {
  for (const line of below) {
    const under = line.filter(
      cell => cell.from < label.to && cell.to > label.from,
    );
    if (under.length > 0) {
      return under.length === 1
        ? valueAtStart(under[0]?.text ?? '')
        : undefined;
    }
  }
  return undefined;
}

function numbersOnLine(line: Cell[], below: PageText): string[] {
  return line.flatMap((cell, place) =>
    [...cell.text.matchAll(staffLabel)].flatMap(({0: label, index}) => {
      const after = [
        cell.text.slice(index + label.length),
        ...line.slice(place + 1).map(next => next.text),
      ].join('  ');
      if (otherRegister.test(cell.text.slice(0, index))) {
        return [];
      }
      // A bilingual label: "Sicil No / Staff No: 42" is read at its second half.
      const value =
        valueAtStart(
          after.replace(/^\s*\((?:staff|employee|sicil)[a-z .]*\)/, ''),
        ) ??
        (/^\s*:/.test(after) && /\d/.test(after)
          ? undefined
          : valueBelow(spanOf(cell, index, label.length), below));
      return value ?? [];
    }),
  );
}

/** The values that a page calls a staff number, beside or under the label. */
export function labelledNumbers(page: PageText): string[] {
  const numbers = page.flatMap((line, row) =>
    numbersOnLine(line, page.slice(row + 1, row + 1 + linesBelowLabel)),
  );
  return [...new Set(numbers)];
}
