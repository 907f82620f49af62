import {signatories} from './form-words.ts';
import type {Cell, PageText} from './page-text.ts';
import {spanOf, valuesUnder} from './table-columns.ts';

// All text here is folded: lower case, without Turkish marks.

/** A place for a staff number. Its label is the label's first word, such as "sicil". */
export interface StaffField {
  label: string;
  /** Missing when the place is left blank. */
  number?: string;
}

const numberWord = '(?:numarasi|numara|number|kodu|code|num|nu|no|nr|id)\\b|#';

const staffLabel = new RegExp(
  `\\b(?:sicili?(?:[ .]*(?:${numberWord})|\\b)|(?:personel|pers|calisan|isci|staff|employee|emp|personnel|payroll|works)[ .]*(?:${numberWord}))`,
  'g',
);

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

function valueAtStart(text: string): string | undefined {
  const value = leadingValue
    .exec(text.replace(separators, ''))?.[0]
    .replace(/[/.,-]+$/, '');
  return value && !amountOrDate.test(value) ? value : undefined;
}

/** "T.C. No / Sicil No : 123… / 42" becomes a cell for each label and value. */
export function unpaired(line: Cell[]): Cell[] {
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

function fieldsOnLine(page: PageText, row: number): StaffField[] {
  const line = unpaired(page[row] ?? []);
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
      const span = spanOf(cell, index, label.length);
      const numbers =
        beside || isLeftEmpty
          ? [beside]
          : valuesUnder({page, row, line, place, span}, valueAtStart);
      return (numbers.length > 0 ? numbers : [undefined]).map(number => ({
        label: label.replace(/[ .#].*/, ''),
        number,
      }));
    }),
  );
}

/** Each place for a staff number, with the value beside or under its label. */
export function staffFields(page: PageText): StaffField[] {
  return page.flatMap((_, row) => fieldsOnLine(page, row));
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
