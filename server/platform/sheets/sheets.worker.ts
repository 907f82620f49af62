import writeXlsx, {type CellObject} from 'write-excel-file/node';
import type {Language} from '../../../contract/language.ts';
import {serveTasks} from '../workers/serve-tasks.ts';
import type {Cell, Sheet} from './sheets.ts';

/** Each cell states its type, so text is never taken for a formula. */
function xlsxCell(cell: Cell): CellObject | null {
  if (cell === null || cell === undefined) {
    return null;
  }
  if (typeof cell === 'object') {
    return {
      type: Date,
      value: new Date(`${cell.date}T${cell.time ?? '00:00'}:00Z`),
      format: cell.time ? 'dd.mm.yyyy hh:mm' : 'dd.mm.yyyy',
    };
  }
  return {type: typeof cell === 'number' ? Number : String, value: cell};
}

function writeWorkbook({
  sheets,
  language,
}: {
  sheets: Sheet[];
  language: Language;
}): Promise<Uint8Array> {
  return writeXlsx(
    sheets.map(({name, columns, cells}) => ({
      sheet: name[language],
      stickyRowsCount: 1,
      columns: columns.map(({width = 18}) => ({width})),
      data: [
        columns.map(({title}) => ({
          value: title[language],
          fontWeight: 'bold' as const,
        })),
        ...cells.map(row => row.map(xlsxCell)),
      ],
    })),
  ).toBuffer();
}

const tasks = {writeWorkbook};

export type SheetTasks = typeof tasks;

serveTasks(tasks);
