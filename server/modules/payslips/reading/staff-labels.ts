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
/** "Sicil No (Staff No): 42". */
const translatedLabel = /^\s*\((?:staff|employee|sicil)[a-z .]*\)/;
/** The second line of a label that is wrapped in its cell. */
const restOfLabel = new RegExp(`^(?:${numberWord})\\.?$`);
const linesBelowLabel = 3;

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

/** The cell under a label, or in its column when a table aligns them apart. */
function cellUnder(
  label: Cell,
  header: Cell[],
  place: number,
  line: Cell[],
): Cell | undefined {
  const under = line.filter(
    cell => cell.from < label.to && cell.to > label.from,
  );
  if (under.length > 0 || line.length !== header.length || line.length < 2) {
    return under.length === 1 ? under[0] : undefined;
  }
  const [left = -Infinity, right = Infinity] = [
    header[place - 1]?.to,
    header[place + 1]?.from,
  ];
  const cell = line[place];
  return cell && cell.from > left && cell.to < right ? cell : undefined;
}

function valueBelow(
  label: Cell,
  header: Cell[],
  place: number,
  below: PageText,
): string | undefined {
  const cell = below
    .map(line => cellUnder(label, header, place, line))
    .find(under => under && !restOfLabel.test(under.text));
  return cell && valueAtStart(cell.text);
}

/** "T.C. No / Sicil No : 123… / 42" becomes a cell for each label and value. */
function unpaired(line: Cell[]): Cell[] {
  return line.flatMap((cell, place) => {
    const [heading = '', ...rest] = cell.text.split(':');
    const labels = heading.split('/');
    const values = [
      rest.join(':'),
      ...line.slice(place + 1, place + 3).map(next => next.text),
    ]
      .map(text => text.replace(separators, ''))
      .find(Boolean)
      ?.split(' / ');
    return labels.length > 1 && values?.length === labels.length
      ? labels.map((label, index) => ({
          ...cell,
          text: `${label.trim()}: ${values[index]}`,
        }))
      : [cell];
  });
}

function numbersOnLine(line: Cell[], below: PageText): string[] {
  return line.flatMap((cell, place) =>
    [...cell.text.matchAll(staffLabel)].flatMap(({0: label, index}) => {
      const before = cell.text.slice(0, index);
      const after = [
        cell.text.slice(index + label.length),
        ...line.slice(place + 1).map(next => next.text),
      ]
        .join('  ')
        .replace(translatedLabel, '');
      const beside = valueAtStart(after);
      // "SGK | Sicil No | 5" in three cells. A header row has no value beside it.
      const qualifier = before || (beside && line[place - 1]?.text) || '';
      if (
        otherRegister.exec(qualifier)?.index === 0 ||
        otherRegister.test(before)
      ) {
        return [];
      }
      const isLeftEmpty = /^\s*:/.test(after) && /\d/.test(after);
      return (
        beside ??
        (isLeftEmpty
          ? undefined
          : valueBelow(
              spanOf(cell, index, label.length),
              line,
              place,
              below,
            )) ??
        []
      );
    }),
  );
}

/** The values that a page calls a staff number, beside or under the label. */
export function labelledNumbers(page: PageText): string[] {
  const numbers = page.flatMap((line, row) =>
    numbersOnLine(
      unpaired(line),
      page.slice(row + 1, row + 1 + linesBelowLabel),
    ),
  );
  return [...new Set(numbers)];
}

/** Whether it has a staff number's label, filled in or not. */
export function hasStaffLabel(page: PageText): boolean {
  return page
    .flat()
    .some(({text}) =>
      [...text.matchAll(staffLabel)].some(
        ({index}) => !otherRegister.test(text.slice(0, index)),
      ),
    );
}
