import type {Phrase} from '../../../../contract/language.ts';
import {
  importLimits,
  type DateOrder,
  type ImportChoices,
  type SheetLayout,
} from '../../../../contract/sheet-import.ts';
import {textOf, type CellContext} from './cells.ts';
import {csvLines} from './csv.ts';
import {orderShownBy} from './dates.ts';
import {formatFault} from './file-faults.ts';
import {headerFinder, type ColumnKinds, type Header} from './headers.ts';
import type {Line} from './lines.ts';
import {xlsxSheets} from './xlsx.ts';

/** What an import looks for in a file. */
export interface TableKind<Heading extends string> {
  columns: ColumnKinds<Heading>;
  /** A table needs one column of each group. */
  required: [Heading, ...Heading[]][];
  /** Sheets that our own downloads have beside the table. */
  otherSheets: Phrase[];
}

export interface Table<Heading> {
  name: string | null;
  header: Header<Heading>;
  body: Line[];
}

/** Something that the user must settle before any row can be read. */
export interface Obstacle {
  code: string;
  phrase: Phrase;
}

export async function tablesIn<Heading extends string>(
  bytes: Buffer,
  {columns}: TableKind<Heading>,
  choices: ImportChoices,
): Promise<Table<Heading>[]> {
  const fault = formatFault(bytes);
  if (fault) {
    throw fault;
  }
  const headerOf = headerFinder(columns, choices.columns);
  const sheets =
    bytes.toString('latin1', 0, 4) === 'PK\x03\x04'
      ? await xlsxSheets(bytes)
      : [{name: null, lines: csvLines(bytes, headerOf)}];
  return sheets
    .filter(({lines}) => lines.length > 0)
    .map(({name, lines}) => {
      const header = headerOf(lines);
      return {name, header, body: lines.slice(header.index + 1)};
    });
}

function missingFrom<Heading extends string>(
  {required}: TableKind<Heading>,
  table: Table<Heading> | undefined,
): Heading | undefined {
  return required.find(
    group => !group.some(heading => table?.header.headings.includes(heading)),
  )?.[0];
}

/** The chosen sheets, or else all that fit, or else the one that comes closest. */
export function tablesToRead<Heading extends string>(
  all: Table<Heading>[],
  kind: TableKind<Heading>,
  {sheets}: ImportChoices,
): Table<Heading>[] {
  if (sheets) {
    return all.filter(({name}) => name === null || sheets.includes(name));
  }
  const others = kind.otherSheets.flatMap(name => Object.values(name));
  const candidates = all.filter(
    ({name}) => all.length === 1 || !others.includes(name ?? ''),
  );
  const fitting = candidates.filter(
    table => table.body.length > 0 && !missingFrom(kind, table),
  );
  return fitting.length > 0
    ? fitting
    : candidates
        .sort(
          (a, b) =>
            b.header.known - a.header.known || b.body.length - a.body.length,
        )
        .slice(0, 1);
}

export function severalSheets(tables: Table<string>[]): Obstacle {
  const names = tables.map(({name}) => `“${name}”`).join(', ');
  return {
    code: 'several_sheets',
    phrase: {
      en: `More than one sheet has such a list: ${names}. Choose which to read.`,
      tr: `Birden fazla sayfada liste var: ${names}. Hangilerinin okunacağını seçin.`,
    },
  };
}

export function headerObstacle<Heading extends string>(
  kind: TableKind<Heading>,
  table: Table<Heading> | undefined,
): Obstacle | undefined {
  const missing = missingFrom(kind, table);
  if (missing) {
    const {en, tr} = kind.columns[missing].title;
    const sheet = table?.name;
    return {
      code: 'no_header',
      phrase: {
        en: `No “${en}” column was found${sheet ? ` in the sheet “${sheet}”` : ''}. Say which column holds it, or add a header row.`,
        tr: `${sheet ? `“${sheet}” sayfasında ` : ''}“${tr}” sütunu bulunamadı. Hangi sütunda olduğunu seçin ya da başlık satırı ekleyin.`,
      },
    };
  }
  const {headings = [], titles = []} = table?.header ?? {};
  const second = headings.findIndex(
    (heading, column) =>
      heading &&
      kind.columns[heading].several !== 'all' &&
      headings.indexOf(heading) < column,
  );
  const [one, other] = [
    titles[headings.indexOf(headings[second])],
    titles[second],
  ];
  return second < 0
    ? undefined
    : {
        code: 'repeated_column',
        phrase: {
          en: `The columns “${one}” and “${other}” mean the same. Leave one of them out.`,
          tr: `“${one}” ve “${other}” sütunları aynı anlama geliyor. Birini aktarmayın.`,
        },
      };
}

export interface DateColumn {
  /** Its first date that depends on the order. */
  example: string | undefined;
  /** Missing if it could be either. */
  dates: CellContext['dates'] | undefined;
}

/** The user's choice decides, then a country that writes the day first, then the column's own dates. */
export function dateColumn(
  {body}: Table<string>,
  column: number,
  chosen: DateOrder | undefined,
  countryWritesDayFirst: boolean,
): DateColumn {
  const cells = body.map(line => line.cells[column]).filter(orderShownBy);
  const example = cells[0] === undefined ? undefined : textOf(cells[0]);
  if (!chosen && (countryWritesDayFirst || !example)) {
    return {example, dates: {order: 'day_first', isCertain: false}};
  }
  const order =
    chosen ?? cells.map(orderShownBy).find(shown => shown !== 'either');
  return {example, dates: order && {order, isCertain: true}};
}

export function unclearDates(title: string, example: string): Obstacle {
  return {
    code: 'unclear_dates',
    phrase: {
      en: `The dates under “${title}”, such as ${example}, could be day first or month first. Choose which.`,
      tr: `“${title}” sütunundaki tarihlerde (örneğin ${example}) günün mü ayın mı önce yazıldığı belli değil. Hangisi olduğunu seçin.`,
    },
  };
}

export function layoutOf(
  all: Table<string>[],
  read: Table<string>[],
): Omit<SheetLayout, 'slashed_date'> {
  const columns = new Map<string, SheetLayout['columns'][number]>();
  for (const {header, body} of read) {
    header.titles.forEach((title, column) => {
      const example = body
        .slice(0, 100)
        .map(({cells}) => textOf(cells[column]))
        .find(Boolean);
      const holds = header.headings[column] ?? null;
      const hasRoom = holds || columns.size < importLimits.listed;
      if (title && hasRoom && !columns.has(title)) {
        columns.set(title, {
          title,
          holds,
          example: example?.slice(0, 60) ?? '',
        });
      }
    });
  }
  return {
    sheets: all.flatMap(table =>
      table.name === null
        ? []
        : {
            name: table.name,
            rows: table.body.length,
            read: read.includes(table),
          },
    ),
    columns: [...columns.values()],
  };
}
