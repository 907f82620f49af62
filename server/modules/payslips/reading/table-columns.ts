import {formWord, payWord} from './form-words.ts';
import {lineText, type Cell, type PageText} from './page-text.ts';

/** A label and its place: in cell number `place` of `line`, the page's line number `row`. */
export interface Label {
  page: PageText;
  row: number;
  line: Cell[];
  place: number;
  span: Cell;
}

/** Gives the number or name in a cell's text, if it holds one. */
type ReadValue = (text: string) => string | undefined;

/** The second line of a label that is wrapped in its cell. */
const restOfLabel =
  /^(?:numarasi|numara|number|kodu|code|num|nu|no|nr|id|#)\.?$/;
const linesBelowLabel = 3;

const hasDigit = ({text}: Cell): boolean => /\d/.test(text);

export function overlap(one: Cell, other: Cell): boolean {
  return one.from < other.to && one.to > other.from;
}

/** Where a piece of a cell's text lies, taking its letters as equally wide. */
export function spanOf(cell: Cell, start: number, length: number): Cell {
  const letter = (cell.to - cell.from) / cell.text.length;
  return {
    text: cell.text.slice(start),
    from: cell.from + start * letter,
    to: cell.from + (start + length) * letter,
  };
}

/** The text under a label, or in its column when a table aligns them apart. */
function textUnder(
  {span, line: header, place}: Label,
  line: Cell[] = [],
): string | undefined {
  const under = line.filter(cell => overlap(cell, span));
  if (under.length > 0 || header.length < 2) {
    return under.length === 1 ? under[0]?.text : undefined;
  }
  const [left = -Infinity, right = Infinity] = [
    header[place - 1]?.to,
    header[place + 1]?.from,
  ];
  const inColumn = (line.length === header.length ? [line[place]] : []).find(
    cell => cell && cell.from > left && cell.to < right,
  );
  return inColumn?.text;
}

/** A line without figures that starts another part of the form. */
function isHeading(line: Cell[], header: Cell[]): boolean {
  return (
    !line.some(hasDigit) &&
    (line.length > 1
      ? line.length >= header.length || formWord.test(lineText(line))
      : payWord.test(lineText(line)))
  );
}

/** Two rows of one table have figures and words in the same columns. */
function isSameShape(first: Cell[], line: Cell[]): boolean {
  const agreements = line.flatMap(cell =>
    first
      .filter(above => overlap(above, cell))
      .map(above => hasDigit(above) === hasDigit(cell)),
  );
  const agreeing = agreements.filter(Boolean).length;
  return line.length > 1 && agreeing > 2 * (agreements.length - agreeing);
}

/**
 * Wide payrolls stack several headings in each column, and give each person as
 * many lines. Counts the headings that stand above and below the label.
 */
function stackedHeadings(label: Label): {above: number; below: number} {
  const count = (step: number): number => {
    for (let lines = 0; ; lines++) {
      const line = label.page[label.row + step * (lines + 1)] ?? [];
      const text = textUnder(label, line) ?? '';
      if (
        line.length < 3 ||
        line.some(hasDigit) ||
        !formWord.test(text) ||
        restOfLabel.test(text)
      ) {
        return lines;
      }
    }
  };
  return {above: count(-1), below: count(1)};
}

/** The value under a label, and then that of each further row of its table. */
export function valuesUnder(label: Label, read: ReadValue): string[] {
  const {above, below} = stackedHeadings(label);
  const linesPerPerson = above + 1 + below;
  const lines = label.page.slice(label.row + linesPerPerson);
  const start = lines.slice(0, linesBelowLabel).findIndex(line => {
    const text = textUnder(label, line);
    return text !== undefined && !restOfLabel.test(text);
  });
  const valueAt = (index: number): string | undefined =>
    read(textUnder(label, lines[index]) ?? '');
  const first = valueAt(start);
  if (!first) {
    return [];
  }
  const end = lines.findIndex(
    (line, index) => index > start && isHeading(line, label.line),
  );
  const [firstRow, ...laterRows] = [...lines.entries()]
    .slice(start, end < 0 ? undefined : end)
    .filter(([, line]) => line.some(hasDigit))
    .filter((_, index) => index % linesPerPerson === 0);
  const later = laterRows
    .filter(([, line]) => isSameShape(firstRow?.[1] ?? [], line))
    .flatMap(([index, line]) => {
      // A wrapped cell that is centred in its row starts on the line above.
      const isWrapped =
        textUnder(label, line) === undefined &&
        !lines[index - 1]?.some(hasDigit);
      return valueAt(isWrapped ? index - 1 : index) ?? [];
    });
  return [first, ...later];
}
