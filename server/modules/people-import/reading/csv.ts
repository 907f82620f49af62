import iconv from 'iconv-lite';
import jschardet from 'jschardet';
import papa from 'papaparse';
import {importLimits} from '../../../../contract/people-import.ts';
import {brokenRule} from '../../../platform/http/refusal.ts';
import {findHeader, rowsAboveHeader, type Cell} from './headers.ts';

const detectEncodings = ['UTF-8', 'windows-1254', 'UTF-16LE', 'ascii'];

/** Room for the empty rows that a spreadsheet leaves under its data. */
export const maxLines = 4 * importLimits.rows;

/** The delimiter is whichever yields a header: a title above it may have none. */
export function csvRows(bytes: Buffer): Cell[][] {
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
  const [best] = [';', ',', '\t', '|']
    .map(delimiter => ({
      delimiter,
      known: findHeader(parse(delimiter, rowsAboveHeader).data).known,
    }))
    .sort((a, b) => b.known - a.known);
  if (!best?.known) {
    return [];
  }
  const {data, errors} = parse(best.delimiter, maxLines + 1);
  if (errors[0]) {
    const row = (errors[0].row ?? 0) + 1;
    throw brokenRule(
      'unreadable_file',
      {
        en: `Row ${row} has a quotation mark that is not closed properly.`,
        tr: `${row}. satırda düzgün kapatılmamış bir tırnak işareti var.`,
      },
      'file',
    );
  }
  return data;
}
