import {importLimits} from '../../../../contract/sheet-import.ts';

export type Cell = string | number | boolean | Date | null;

/** A row with something in it. */
export interface Line {
  /** As the spreadsheet numbers it. */
  row: number;
  cells: Cell[];
}

export interface RawSheet {
  /** Null for a CSV file. */
  name: string | null;
  lines: Line[];
}

/** Room for the empty rows that a spreadsheet leaves under its data. */
export const maxLines = 4 * importLimits.rows;
