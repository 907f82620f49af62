import readWorkbook from 'read-excel-file/node';
import {monthEndApi, type MonthScope} from '../../contract/month-end.ts';
import {inEnglish} from './approvals.ts';
import type {Client} from './client.ts';

type SheetName =
  'Totals' | 'Leave' | 'Overtime' | 'Days' | 'Corrections' | 'Key';

type Row = Record<string, unknown>;

/** Each sheet of a month's workbook, with cells under their columns' titles. */
export async function rowsOf(admin: Client, scope: MonthScope) {
  const {body} = await admin.attempt(monthEndApi.file, scope, inEnglish);
  const sheets = (await readWorkbook(body)).map(
    ({sheet, data: [titles = [], ...rows]}) => [
      sheet,
      rows.map(cells =>
        Object.fromEntries(titles.map((title, index) => [title, cells[index]])),
      ),
    ],
  );
  return Object.fromEntries(sheets) as Record<SheetName, Row[]>;
}

export function sumOfColumn(rows: Row[], title: string): number {
  return rows.reduce((sum, row) => sum + Number(row[title]), 0);
}
