import {readFile} from 'node:fs/promises';
import type * as z from 'zod';
import type {Language} from '../../../../contract/language.ts';
import {halfDays} from '../../../../contract/leave-types.ts';
import {memberChanges} from '../../../../contract/members.ts';
import {
  importLimits,
  type ImportColumn,
  type ImportProblem,
} from '../../../../contract/people-import.ts';
import {requiredText} from '../../../../contract/fields.ts';
import {fold} from '../../../../contract/text.ts';
import {checkInput} from '../../../../contract/validation.ts';
import {brokenRule, tooLarge} from '../../../platform/http/refusal.ts';
import {
  BadCell,
  formulaError,
  isBlank,
  readActive,
  readCode,
  readDate,
  readDays,
  readRoles,
  readText,
  readWorkDays,
  textOf,
} from './cells.ts';
import {csvRows, maxLines} from './csv.ts';
import {
  findHeader,
  headingOf,
  type Cell,
  type Header,
  type Heading,
} from './headers.ts';
import {notASheet, xlsxRows} from './xlsx.ts';

/** The same rules as for one person. The manager and the department are still as they were written. */
const rowFields = memberChanges.extend({
  display_name: memberChanges.shape.display_name.unwrap(),
  manager_id: requiredText(254).optional(),
  department_id: requiredText(1500).optional(),
  opening_balance: halfDays.optional(),
});

export interface SheetRow {
  row: number;
  fields: z.output<typeof rowFields>;
}

export interface PeopleSheet {
  rows: SheetRow[];
  /** What could be read of rows with problems, so that others can refer to them. */
  faultyNames: string[];
  problems: ImportProblem[];
  /** Each column's header as the file spells it. */
  titles: Partial<Record<ImportColumn, string>>;
  ignored_columns: string[];
}

interface Request {
  path: string;
  today: string;
  language: Language;
}

const readers: Record<Heading, (cell: Cell, today: string) => unknown> = {
  display_name: readText,
  first_name: readText,
  last_name: readText,
  email: readText,
  login: readText,
  position: readText,
  department_id: readText,
  site: readText,
  national_id: readCode,
  staff_no: readCode,
  manager_id: readCode,
  phone: readCode,
  hire_date: readDate,
  birth_date: readDate,
  leaving_date: readDate,
  opening_balance: readDays,
  roles: readRoles,
  work_days: readWorkDays,
  active: readActive,
};

const tooManyRows = tooLarge({
  en: `The file has more than ${importLimits.rows} rows.`,
  tr: `Dosyada ${importLimits.rows} satırdan fazlası var.`,
});

const strayCells = {
  en: 'The row has more cells than the header. Put a value that holds a comma or semicolon in quotes.',
  tr: 'Satırda başlıktan fazla hücre var. Virgül ya da noktalı virgül içeren değeri tırnak içine alın.',
};

const notAPerson = {
  en: 'This does not look like a person. Delete the row, or complete it.',
  tr: 'Bu satır bir kişiye benzemiyor. Satırı silin ya da tamamlayın.',
};

async function rowsOf(bytes: Buffer): Promise<Cell[][]> {
  const start = bytes.toString('latin1', 0, 4);
  if (start === '\xd0\xcf\x11\xe0' || start === '%PDF') {
    throw notASheet;
  }
  return start === 'PK\x03\x04' ? xlsxRows(bytes) : csvRows(bytes);
}

function checkHeader({headings, titles}: Header): void {
  const hasName =
    headings.includes('display_name') || headings.includes('first_name');
  if (!hasName) {
    throw brokenRule(
      'no_header',
      {
        en: 'No header row with a Name (Ad Soyad) column was found. Start from the template.',
        tr: 'Ad Soyad sütununu içeren bir başlık satırı bulunamadı. Şablonu kullanabilirsiniz.',
      },
      'file',
    );
  }
  for (const [column, heading] of headings.entries()) {
    const first = headings.indexOf(heading);
    if (heading && first < column) {
      throw brokenRule(
        'repeated_column',
        {
          en: `The columns “${titles[first]}” and “${titles[column]}” mean the same. Remove or rename one.`,
          tr: `“${titles[first]}” ve “${titles[column]}” sütunları aynı anlama geliyor. Birini silin ya da adını değiştirin.`,
        },
        'file',
      );
    }
  }
}

/** Empty rows, a header printed again, and a closing total. */
function isFurniture(texts: string[], {headings}: Header): boolean {
  const first = texts.findIndex(text => !isBlank(text));
  const isHeader = headings.every(
    (heading, column) => !heading || headingOf(texts[column]) === heading,
  );
  return (
    first < 0 ||
    isHeader ||
    /^(genel |ara |grand |sub)?(toplam|total)\b[ :\d]*$/.test(
      fold(texts[first] ?? ''),
    )
  );
}

function fullName({
  display_name,
  first_name,
  last_name,
}: Record<string, unknown>): unknown {
  const given = display_name ?? first_name;
  const isWhole =
    !last_name || fold(String(given)).endsWith(` ${fold(String(last_name))}`);
  return given && !isWhole ? `${given} ${last_name}` : given;
}

/** Lists keep the old leaving date of someone who was hired again. */
function isOutdated({
  leaving_date,
  hire_date = '1950',
}: Record<string, unknown>): boolean {
  return String(leaving_date) < String(hire_date);
}

/** Gives the row's fields, or else its problems by heading ("" for the row). */
function readRow(
  cells: Cell[],
  {headings}: Header,
  {today, language}: Request,
): {fields?: SheetRow['fields']; problems: Record<string, string>} {
  const values: Record<string, unknown> = {};
  const problems: Record<string, string> = {};
  const filled = [...cells.entries()].filter(
    ([, cell]) => !isBlank(textOf(cell)),
  );
  for (const [column, cell] of filled) {
    const heading = headings[column];
    const value =
      heading && (formulaError(cell) ?? readers[heading](cell, today));
    if (column >= headings.length) {
      return {problems: {'': strayCells[language]}};
    } else if (heading && value instanceof BadCell) {
      problems[heading] = value.phrase[language];
    } else if (heading && value !== undefined) {
      values[heading] = value;
    }
  }
  if (isOutdated(values)) {
    delete values.leaving_date;
  }
  const display_name = fullName(values);
  if (
    filled.length === 1 &&
    !/^[\p{L}.'’-]+( [\p{L}.'’-]+){0,4}$/u.test(String(display_name ?? ''))
  ) {
    return {problems: {'': notAPerson[language]}};
  }
  const checked = checkInput(rowFields, {...values, display_name}, language);
  if (!checked.ok) {
    for (const [path, message] of Object.entries(checked.fields)) {
      problems[path.split('.')[0] ?? ''] ??= message;
    }
  }
  return checked.ok && Object.keys(problems).length === 0
    ? {fields: checked.value, problems}
    : {problems};
}

function columnOf({headings}: Header, heading: string): number {
  const exact = headings.indexOf(heading as Heading);
  return exact < 0 && heading === 'display_name'
    ? headings.indexOf('first_name')
    : exact;
}

function emptySheet(header: Header): PeopleSheet {
  const {titles, headings} = header;
  return {
    rows: [],
    faultyNames: [],
    problems: [],
    titles: Object.fromEntries(
      Object.keys(readers).map(heading => [
        heading,
        titles[columnOf(header, heading)],
      ]),
    ),
    ignored_columns: titles
      .filter((title, column) => title && !headings[column])
      .slice(0, importLimits.listed),
  };
}

export async function readPeopleSheet(request: Request): Promise<PeopleSheet> {
  const lines = await rowsOf(await readFile(request.path));
  const header = findHeader(lines);
  checkHeader(header);
  const body = lines
    .map((cells, index) => ({cells, row: index + 1}))
    .slice(header.index + 1)
    .filter(({cells}) => cells.some(cell => cell !== null && cell !== ''));
  if (body.length > importLimits.rows || lines.length > maxLines) {
    throw tooManyRows;
  }
  const sheet = emptySheet(header);
  for (const {cells, row} of body) {
    const texts = cells.map(textOf);
    if (isFurniture(texts, header)) {
      continue;
    }
    const {fields, problems} = readRow(cells, header, request);
    if (fields) {
      sheet.rows.push({row, fields});
    } else {
      sheet.faultyNames.push(
        ...['staff_no', 'email', 'login', 'display_name'].map(heading =>
          fold(texts[columnOf(header, heading)] ?? ''),
        ),
      );
    }
    for (const [heading, message] of Object.entries(problems)) {
      const column = columnOf(header, heading);
      const shown = texts[column] ? `“${texts[column].slice(0, 60)}”: ` : '';
      sheet.problems.push({
        row,
        column: header.titles[column] ?? null,
        message: shown + message,
      });
    }
  }
  if (sheet.rows.length + sheet.problems.length === 0) {
    throw brokenRule(
      'no_rows',
      {
        en: 'There is nobody under the header row.',
        tr: 'Başlık satırının altında kimse yok.',
      },
      'file',
    );
  }
  return sheet;
}
