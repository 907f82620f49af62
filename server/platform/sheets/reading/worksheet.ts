import {damaged} from './file-faults.ts';
import type {Cell, Line} from './lines.ts';
import type {Attributes, WorkbookParts} from './workbook-parts.ts';

export interface NumberStyle {
  isDate: boolean;
  /** How many digits a whole number is padded to: 42 may show as 00042. */
  digits: number;
}

/** What the cells of a workbook refer to. */
export interface Lookups {
  styles: NumberStyle[];
  texts: string[];
  startsIn1904: boolean;
}

interface TextCollector {
  open(name: string): void;
  close(name: string, text: string): void;
  take(): string;
}

/** Joins the runs of a formatted text, without its guide to pronunciation. */
export function textCollector(): TextCollector {
  let joined = '';
  let inGuide = false;
  return {
    open(name) {
      inGuide ||= name === 'rPh';
    },
    close(name, text) {
      inGuide &&= name !== 'rPh';
      joined += name === 't' && !inGuide ? text : '';
    },
    take() {
      const text = joined.replace(/_x([\da-f]{4})_/gi, (_, code: string) =>
        String.fromCharCode(parseInt(code, 16)),
      );
      joined = '';
      return text;
    },
  };
}

const formulaError = '#ERROR!';

function numberCell(
  value: number,
  style: string | undefined,
  {styles, startsIn1904}: Lookups,
): Cell {
  const {isDate, digits} = styles[Number(style ?? 0)] ?? {};
  if (isDate) {
    const start = Date.parse(startsIn1904 ? '1904-01-01' : '1899-12-30');
    return new Date(start + Math.round(value * 86_400) * 1000);
  }
  return digits && Number.isInteger(value) && value >= 0
    ? String(value).padStart(digits, '0')
    : value;
}

function cellOf(
  {t: type, s: style}: Attributes,
  value: string,
  lookups: Lookups,
): Cell {
  switch (type) {
    case 's':
      return lookups.texts[Number(value)] ?? formulaError;
    case 'b':
      return value === '1' || value === 'true';
    case 'e':
      return formulaError;
    case 'n':
    case undefined:
      return Number.isNaN(Number(value))
        ? value
        : numberCell(Number(value), style, lookups);
    default:
      return value;
  }
}

/** "C7" is row 7 and, counted from 0, column 2. */
function placeOf(address: string): {row: number; column: number} {
  const [, letters, digits] = /^\$?([A-Z]{1,3})\$?(\d*)$/i.exec(address) ?? [];
  if (!letters) {
    throw damaged;
  }
  const column = [...letters].reduce(
    (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
    0,
  );
  return {row: Number(digits), column: column - 1};
}

/** A cell merged downwards holds for each row beside it. One merged sideways stays one value. */
function fillMerged(rows: Map<number, Cell[]>, ranges: string[]): void {
  const lastRow = [...rows.keys()].reduce((a, b) => Math.max(a, b), 0);
  for (const range of ranges) {
    const [first, last] = range.split(':').map(placeOf);
    const value = first && rows.get(first.row)?.[first.column];
    if (!first || !last || value === undefined) {
      continue;
    }
    for (let row = first.row + 1; row <= Math.min(last.row, lastRow); row++) {
      const cells = rows.get(row) ?? [];
      cells[first.column] = value;
    }
  }
}

export async function readLines(
  parts: WorkbookParts,
  part: string,
  lookups: Lookups,
): Promise<Line[]> {
  const rows = new Map<number, Cell[]>();
  const merged: string[] = [];
  const inline = textCollector();
  // A row or a cell without an address follows the one before it.
  let [row, column] = [0, -1];
  let attributes: Attributes = {};
  let value: Cell = null;
  await parts.visit(part, {
    open(name, given) {
      inline.open(name);
      if (name === 'row') {
        [row, column] = [Number(given.r) || row + 1, -1];
      } else if (name === 'c') {
        const place = given.r ? placeOf(given.r) : undefined;
        [row, column] = [place?.row || row, place?.column ?? column + 1];
        [attributes, value] = [given, null];
      } else if (name === 'mergeCell' && given.ref) {
        merged.push(given.ref);
      }
    },
    close(name, text) {
      inline.close(name, text);
      if (name === 'f') {
        // Stays only if the program that wrote the formula never worked it out.
        value ??= formulaError;
      } else if (name === 'v' && (text || attributes.t === 'str')) {
        value = cellOf(attributes, text, lookups);
      } else if (name === 'is') {
        value = inline.take();
      } else if (name === 'c' && value !== null && value !== '') {
        const cells = rows.get(row) ?? [];
        cells[column] = value;
        rows.set(row, cells);
      }
    },
  });
  fillMerged(rows, merged);
  return [...rows]
    .map(([number, cells]) => ({
      row: number,
      cells: Array.from(cells, cell => cell ?? null),
    }))
    .sort((a, b) => a.row - b.row);
}
