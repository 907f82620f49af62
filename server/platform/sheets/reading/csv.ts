import iconv from 'iconv-lite';
import jschardet from 'jschardet';
import papa from 'papaparse';
import {tooManyRows, unreadable} from './file-faults.ts';
import {rowsAboveHeader, type Header} from './headers.ts';
import {maxLines, type Line} from './lines.ts';

const detectEncodings = ['UTF-8', 'windows-1254', 'UTF-16LE', 'ascii'];

function linesOf(rows: string[][]): Line[] {
  return rows
    .map((cells, index) => ({row: index + 1, cells}))
    .filter(({cells}) => cells.some(Boolean));
}

/** The delimiter is whichever yields the best header: a title above it may have none. */
export function csvLines(
  bytes: Buffer,
  headerOf: (lines: Line[]) => Header<string>,
): Line[] {
  const text = iconv
    .decode(
      bytes,
      jschardet.detect(bytes, {detectEncodings}).encoding ?? 'utf8',
    )
    .replace(/\r\n?/g, '\n');
  const parse = (
    delimiter: string,
    preview: number,
  ): papa.ParseResult<string[]> =>
    papa.parse<string[]>(text, {
      delimiter,
      preview,
      newline: '\n',
      fastMode: false,
    });
  const best = [';', ',', '\t', '|']
    .map(delimiter => ({
      delimiter,
      ...headerOf(linesOf(parse(delimiter, rowsAboveHeader).data)),
    }))
    .reduce((a, b) =>
      (b.known - a.known || b.titles.length - a.titles.length) > 0 ? b : a,
    );
  const {data, errors} = parse(best.delimiter, maxLines + 1);
  if (data.length > maxLines) {
    throw tooManyRows;
  }
  if (errors[0] && best.known > 0) {
    const row = (errors[0].row ?? 0) + 1;
    throw unreadable({
      en: `Row ${row} has a quotation mark that is not closed properly.`,
      tr: `${row}. satırda düzgün kapatılmamış bir tırnak işareti var.`,
    });
  }
  return linesOf(data);
}
