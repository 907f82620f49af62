import {readFile} from 'node:fs/promises';
import type {Language} from '../../../../contract/language.ts';
import {
  importLimits,
  type ImportChoices,
  type ImportProblem,
  type RowPlace,
  type SheetLayout,
} from '../../../../contract/sheet-import.ts';
import {fold} from '../../../../contract/text.ts';
import type {Checked} from '../../../../contract/validation.ts';
import {
  BadCell,
  formulaError,
  isBlank,
  textOf,
  type CellContext,
} from './cells.ts';
import {tooManyRows} from './file-faults.ts';
import type {Cell} from './lines.ts';
import {
  dateColumn,
  headerObstacle,
  layoutOf,
  severalSheets,
  tablesIn,
  tablesToRead,
  unclearDates,
  type DateColumn,
  type Obstacle,
  type Table,
  type TableKind,
} from './tables.ts';

export interface SheetRequest {
  path: string;
  today: string;
  timeZone: string;
  language: Language;
  writesDayFirst: boolean;
  choices: ImportChoices;
}

export type Values<Heading extends string> = Partial<Record<Heading, unknown>>;

export interface SheetKind<
  Heading extends string,
  Fields,
> extends TableKind<Heading> {
  /** Checks a row's values. Problems are keyed by heading, or by "" for the row. */
  check(
    values: Values<Heading>,
    row: {language: Language; filledCells: number},
  ): Checked<Fields>;
}

export interface SheetRow<Fields> extends RowPlace {
  /** Each column's header as the file spells it, by heading. */
  titles: Record<string, string>;
  fields: Fields;
}

export interface ReadSheet<Fields> {
  layout: SheetLayout;
  rows: SheetRow<Fields>[];
  problems: ImportProblem[];
  /** What could be read of the rows with problems. */
  faulty: Values<string>[];
}

export type Reading<Fields> =
  ReadSheet<Fields> | {layout: SheetLayout; obstacle: Obstacle};

const strayCells = {
  en: 'The row has more cells than the header. Put a value that holds a comma or semicolon in quotes.',
  tr: 'Satırda başlıktan fazla hücre var. Virgül ya da noktalı virgül içeren değeri tırnak içine alın.',
};

const noRows: Obstacle = {
  code: 'no_rows',
  phrase: {
    en: 'There is nothing under the header row.',
    tr: 'Başlık satırının altında kayıt yok.',
  },
};

/** Empty rows, a drawn line, a header printed again, and a closing total. */
function isFurniture(texts: string[], {header}: Table<string>): boolean {
  const first = texts.find(text => !isBlank(text) && /[\p{L}\d]/u.test(text));
  return (
    first === undefined ||
    header.headings.every(
      (heading, column) =>
        !heading ||
        header.headings.indexOf(heading) < column ||
        fold(texts[column] ?? '') === fold(header.titles[column] ?? ''),
    ) ||
    /^(genel |ara |grand |sub)?(toplam|total)\b[ :\d]*$/.test(fold(first))
  );
}

function readCells<Heading extends string, Fields>(
  cells: Cell[],
  {name, header: {headings}}: Table<Heading>,
  kind: SheetKind<Heading, Fields>,
  contexts: CellContext[],
  language: Language,
): {values: Values<Heading>; checked: Checked<Fields>} {
  const values: Values<Heading> = {};
  const problems: Record<string, string> = {};
  const filled = [...cells.entries()].filter(
    ([, cell]) => !isBlank(textOf(cell)),
  );
  for (const [column, cell] of filled) {
    const [heading, context] = [headings[column], contexts[column]];
    if (name === null && column >= headings.length) {
      return {values, checked: {ok: false, fields: {'': strayCells[language]}}};
    }
    if (!heading || !context) {
      continue;
    }
    const {read, several} = kind.columns[heading];
    const value = formulaError(cell) ?? read(cell, context);
    if (value instanceof BadCell) {
      problems[heading] = value.phrase[language];
    } else if (value !== undefined) {
      values[heading] =
        several === 'all' ? [values[heading] ?? [], value].flat() : value;
    }
  }
  const checked = kind.check(values, {language, filledCells: filled.length});
  for (const [path, message] of Object.entries(
    checked.ok ? {} : checked.fields,
  )) {
    problems[path.split('.')[0] ?? ''] ??= message;
  }
  return Object.keys(problems).length > 0
    ? {values, checked: {ok: false, fields: problems}}
    : {values, checked};
}

function readTable<Heading extends string, Fields>(
  into: ReadSheet<Fields>,
  table: Table<Heading> & {
    dates: (DateColumn | undefined)[];
    sheet: string | null;
  },
  kind: SheetKind<Heading, Fields>,
  {today, timeZone, language}: SheetRequest,
): void {
  const {header, sheet} = table;
  const headings: (string | undefined)[] = header.headings;
  const titles = Object.fromEntries(
    headings.flatMap((heading, column) =>
      heading ? [[heading, header.titles[column] ?? '']] : [],
    ),
  );
  const contexts = table.dates.map((column): CellContext => ({
    today,
    timeZone,
    dates: column?.dates ?? {order: 'day_first', isCertain: false},
  }));
  for (const {cells, row} of table.body) {
    const texts = cells.map(textOf);
    if (isFurniture(texts, table)) {
      continue;
    }
    const {values, checked} = readCells(cells, table, kind, contexts, language);
    if (checked.ok) {
      into.rows.push({sheet, row, titles, fields: checked.value});
      continue;
    }
    into.faulty.push(values);
    for (const [heading, message] of Object.entries(checked.fields)) {
      const text = texts[headings.indexOf(heading)];
      into.problems.push({
        sheet,
        row,
        column: titles[heading] ?? null,
        message: text ? `“${text.slice(0, 60)}”: ${message}` : message,
      });
    }
  }
}

/** Reads an XLSX or CSV file into checked rows. Call it in a worker. */
export async function readSheet<Heading extends string, Fields>(
  kind: SheetKind<Heading, Fields>,
  request: SheetRequest,
): Promise<Reading<Fields>> {
  const {choices, writesDayFirst} = request;
  const all = await tablesIn(await readFile(request.path), kind, choices);
  const chosen = tablesToRead(all, kind, choices);
  if (chosen.length > 1 && !choices.sheets) {
    const layout = {...layoutOf(all, []), slashed_date: null};
    return {layout, obstacle: severalSheets(chosen)};
  }
  if (
    chosen.reduce((sum, {body}) => sum + body.length, 0) > importLimits.rows
  ) {
    throw tooManyRows;
  }
  const tables = chosen.map(table => ({
    ...table,
    sheet: chosen.length > 1 ? table.name : null,
    dates: table.header.headings.map((heading, column) =>
      heading && kind.columns[heading].isDate
        ? dateColumn(table, column, choices.date_order, writesDayFirst)
        : undefined,
    ),
  }));
  const slashed = tables.flatMap(({dates, header}) =>
    dates.flatMap((column, index) =>
      column?.example
        ? {
            example: column.example,
            order: column.dates?.order ?? null,
            title: header.titles[index] ?? '',
          }
        : [],
    ),
  );
  const unclear = slashed.find(({order}) => !order);
  const shown = unclear ?? slashed[0];
  const layout = {
    ...layoutOf(all, chosen),
    slashed_date: shown ? {example: shown.example, order: shown.order} : null,
  };
  const obstacle =
    [tables[0], ...tables.slice(1)]
      .map(table => headerObstacle(kind, table))
      .find(Boolean) ??
    (unclear && unclearDates(unclear.title, unclear.example));
  if (obstacle) {
    return {layout, obstacle};
  }
  const sheet: ReadSheet<Fields> = {layout, rows: [], problems: [], faulty: []};
  tables.forEach(table => readTable(sheet, table, kind, request));
  return sheet.rows.length + sheet.problems.length > 0
    ? sheet
    : {layout, obstacle: noRows};
}
