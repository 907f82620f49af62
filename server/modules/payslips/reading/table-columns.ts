import {formWord, payWord} from './form-words.ts';
import {lineText, type Cell, type PageText} from './page-text.ts';

/** A label and its place: in cell number `place` of `line`, the page's line number `row`. */
export interface Label {
  page: PageText;
  row: number;
  line: Cell[];
  place: number;
  span: Cell;
  /** Its values are words, so they are found even in a row with an empty cell. */
  holdsWords?: boolean;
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

/** The cell under a label, or in its column when a table aligns them apart. */
function cellUnder(
  {span, line: header, place, holdsWords}: Label,
  line: Cell[],
): Cell | undefined {
  const under = line.filter(cell => overlap(cell, span));
  if (under.length > 0 || line.length < 2) {
    return under.length === 1 ? under[0] : undefined;
  }
  const [left = -Infinity, right = Infinity] = [
    header[place - 1]?.to,
    header[place + 1]?.from,
  ];
  const candidates =
    line.length === header.length
      ? line.slice(place, place + 1)
      : line.filter(cell => holdsWords && !hasDigit(cell));
  return candidates.find(cell => cell.from > left && cell.to < right);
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
      const text = cellUnder(label, line)?.text ?? '';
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

/** The value under a label, and then that of each other row of its table. */
export function valuesUnder(label: Label, read: ReadValue): string[] {
  const {above, below} = stackedHeadings(label);
  const linesPerPerson = above + 1 + below;
  const lines = label.page.slice(label.row + linesPerPerson);
  const cells = lines
    .slice(0, linesBelowLabel)
    .map(line => cellUnder(label, line));
  const start = cells.findIndex(cell => cell && !restOfLabel.test(cell.text));
  const firstCell = cells[start];
  const first = firstCell && read(firstCell.text);
  if (!first) {
    return [];
  }
  // A short value may miss a centred heading, but lines up with the first value.
  const inColumn = (line: Cell[] = []): Cell | undefined =>
    cellUnder(label, line) ?? line.find(cell => overlap(cell, firstCell));
  const end = lines.findIndex(
    (line, index) => index > start && isHeading(line, label.line),
  );
  const rows = [...lines.entries()]
    .slice(0, end < 0 ? undefined : end)
    .filter(([, line]) => line.some(hasDigit))
    .filter((_, index) => index % linesPerPerson === 0);
  const [, firstRow = []] = rows.find(([index]) => index >= start) ?? [];
  const others = rows
    .filter(([, line]) => line !== firstRow && isSameShape(firstRow, line))
    .flatMap(([index, line]) => {
      // A wrapped cell that is centred in its row starts on the line above.
      const lineAbove = lines[index - 1];
      const cell =
        inColumn(line) ??
        (lineAbove?.some(hasDigit) ? undefined : inColumn(lineAbove));
      return read(cell?.text ?? '') ?? [];
    });
  return [first, ...others];
}
