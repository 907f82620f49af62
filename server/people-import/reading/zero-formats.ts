import type {Cell} from './headers.ts';

// Excel shows the number 42 as 00042 under the format "00000". The reader gives
// only the 42, so the formats are looked up in the workbook's own parts.

export type ReadPart = (name: string) => Promise<string>;

function tags(xml: string, name: string): string[] {
  return xml.match(new RegExp(`<(?:\\w+:)?${name}\\b[^<>]*>`, 'g')) ?? [];
}

function attribute(tag: string | undefined, name: string): string {
  return new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag ?? '')?.[1] ?? '';
}

/** For each cell style, how many digits it pads a number to. */
function paddings(styles: string): number[] {
  const formats = new Map(
    tags(styles, 'numFmt').map(tag => [
      attribute(tag, 'numFmtId'),
      attribute(tag, 'formatCode'),
    ]),
  );
  return tags(styles.split(/<(?:\w+:)?cellXfs\b/)[1] ?? '', 'xf').map(
    tag =>
      /^0{2,40}$/.exec(formats.get(attribute(tag, 'numFmtId')) ?? '')?.[0]
        .length ?? 0,
  );
}

async function sheetXml(index: number, readPart: ReadPart): Promise<string> {
  const id = attribute(
    tags(await readPart('xl/workbook.xml'), 'sheet')[index],
    'id',
  );
  const link = tags(
    await readPart('xl/_rels/workbook.xml.rels'),
    'Relationship',
  ).find(tag => attribute(tag, 'Id') === id);
  return readPart(`xl/${attribute(link, 'Target').replace(/^\/?xl\//, '')}`);
}

export async function restoreZeros(
  rows: Cell[][],
  columns: number[],
  sheetIndex: number,
  readPart: ReadPart,
): Promise<void> {
  const digits = paddings(await readPart('xl/styles.xml'));
  if (!digits.some(Boolean)) {
    return;
  }
  for (const tag of tags(await sheetXml(sheetIndex, readPart), 'c')) {
    const [, letters = '', number] =
      /^([A-Z]+)(\d+)$/.exec(attribute(tag, 'r')) ?? [];
    const column =
      [...letters].reduce(
        (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
        0,
      ) - 1;
    const row = rows[Number(number) - 1];
    if (row && columns.includes(column) && Number.isInteger(row[column])) {
      row[column] = String(row[column]).padStart(
        digits[Number(attribute(tag, 's'))] ?? 0,
        '0',
      );
    }
  }
}
