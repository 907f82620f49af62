import {dayFirst, type WallClock} from '../../../contract/dates.ts';
import type {Language, Phrase} from '../../../contract/language.ts';
import {Download} from '../http/download.ts';

/** Text, a number, or a date with or without a time of day. */
export type Cell =
  string | number | null | undefined | (Partial<WallClock> & {date: string});

export interface Column<Row> {
  title: Phrase;
  /** In characters. */
  width?: number;
  value(row: Row): Cell;
}

export interface Sheet {
  name: Phrase;
  columns: Pick<Column<never>, 'title' | 'width'>[];
  cells: Cell[][];
}

export function sheet<Row>(
  name: Phrase,
  rows: Row[],
  columns: Column<NoInfer<Row>>[],
): Sheet {
  const cells = rows.map(row => columns.map(column => column.value(row)));
  return {
    name,
    columns: columns.map(({title, width}) => ({title, width})),
    cells,
  };
}

/** `fileName` has no extension. */
export async function xlsxDownload(
  fileName: string,
  sheets: Sheet[],
  language: Language,
): Promise<Download> {
  const {writeWorkbook} = await import('./write-workbook.ts');
  const content = await writeWorkbook(sheets, language);
  return new Download(content, {
    name: `${fileName}.xlsx`,
    mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    size: content.length,
  });
}

/**
 * A spreadsheet that expects another separator ignores our quotation marks, and
 * starts a new cell at each separator or line break inside a text.
 */
const formulaAfterSeparator = /([,;\t\r\n][ "]*)(?=[=+\-@])/g;

function csvCell(cell: Cell, language: Language): string | number {
  if (typeof cell === 'number') {
    return language === 'tr' ? String(cell).replace('.', ',') : cell;
  }
  if (cell && typeof cell === 'object') {
    const date = language === 'tr' ? dayFirst(cell.date) : cell.date;
    return cell.time ? `${date} ${cell.time}` : date;
  }
  return cell?.replace(formulaAfterSeparator, "$1'") ?? '';
}

/** Text that a spreadsheet would run as a formula. A plain negative number is safe. */
const formula = /^(?!-\d+([.,]\d+)?$)([\s"]*[=+\-@]|[\t\r])/;

/** Turkish Excel splits at ";", and reads UTF-8 only behind a byte order mark. */
export async function csvDownload(
  fileName: string,
  {columns, cells}: Sheet,
  language: Language,
): Promise<Download> {
  const {default: papa} = await import('papaparse');
  const text = papa.unparse(
    [
      columns.map(({title}) => title[language]),
      ...cells.map(row => row.map(cell => csvCell(cell, language))),
    ],
    {delimiter: language === 'tr' ? ';' : ',', escapeFormulae: formula},
  );
  return new Download(`\ufeff${text}\r\n`, {
    name: `${fileName}.csv`,
    mime: 'text/csv; charset=utf-8',
  });
}
