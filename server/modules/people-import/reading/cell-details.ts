import type {Cell} from './headers.ts';

// The reader gives 42 for a cell that Excel shows as 00042, and nothing for one
// that shows #N/A. Both are looked up in the workbook's own parts.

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

/** Puts formula errors back, and the leading zeros of numbers in `padded` columns. */
export async function restoreDetails(
  rows: Cell[][],
  padded: number[],
  sheetIndex: number,
  readPart: ReadPart,
): Promise<void> {
  const digits = paddings(await readPart('xl/styles.xml'));
  const xml = await sheetXml(sheetIndex, readPart);
  if (!digits.some(Boolean) && !xml.includes(' t="e"')) {
    return;
  }
  for (const tag of tags(xml, 'c')) {
    const [, letters = '', number] =
      /^([A-Z]{1,3})(\d+)$/.exec(attribute(tag, 'r')) ?? [];
    const column =
      [...letters].reduce(
        (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
        0,
      ) - 1;
    const row = rows[Number(number) - 1] ?? [];
    if (attribute(tag, 't') === 'e' && column < row.length) {
      row[column] = '#ERROR!';
    } else if (padded.includes(column) && Number.isInteger(row[column])) {
      row[column] = String(row[column]).padStart(
        digits[Number(attribute(tag, 's'))] ?? 0,
        '0',
      );
    }
  }
}
