import {setImmediate} from 'node:timers/promises';
import escapeHtml from 'escape-html';
import {Zip, ZipDeflate} from 'fflate';
import type {Language} from '../../../contract/language.ts';
import type {Cell, Sheet} from './sheets.ts';

// Rows are compressed as they are written. A library that first builds the
// whole workbook needs 200 MB for the month-end file of 10,000 people.

const rowsPerChunk = 100;

const schemas = 'http://schemas.openxmlformats.org';
const spreadsheet = `${schemas}/spreadsheetml/2006/main`;
const relations = `${schemas}/officeDocument/2006/relationships`;
const declaration = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

/** Places in `cellXfs` below. */
const style = {plain: 0, title: 1, date: 2, dateTime: 3};

const styles = `<styleSheet xmlns="${spreadsheet}">
<numFmts count="2"><numFmt numFmtId="164" formatCode="dd.mm.yyyy"/><numFmt numFmtId="165" formatCode="dd.mm.yyyy hh:mm"/></numFmts>
<fonts count="2"><font><sz val="12"/><name val="Calibri"/></font><font><b/><sz val="12"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4"><xf numFmtId="0" fontId="0"/><xf numFmtId="0" fontId="1" applyFont="1"/><xf numFmtId="164" fontId="0" applyNumberFormat="1"/><xf numFmtId="165" fontId="0" applyNumberFormat="1"/></cellXfs>
</styleSheet>`;

const notInXml = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function xmlText(text: string): string {
  return escapeHtml(text.replace(notInXml, ''));
}

/** A to Z, then AA. */
function columnName(index: number): string {
  const before = index < 26 ? '' : columnName(Math.floor(index / 26) - 1);
  return before + String.fromCharCode(65 + (index % 26));
}

const dayZero = Date.parse('1899-12-30');
const dayMs = 86_400_000;

/** Each cell states its type, so text is never taken for a formula. */
function cellXml(cell: Cell, address: string, textStyle: number): string {
  if (cell === null || cell === undefined || cell === '') {
    return '';
  }
  if (typeof cell === 'string') {
    return `<c r="${address}" s="${textStyle}" t="inlineStr"><is><t xml:space="preserve">${xmlText(cell)}</t></is></c>`;
  }
  if (typeof cell === 'number') {
    return `<c r="${address}"><v>${cell}</v></c>`;
  }
  const at = Date.parse(`${cell.date}T${cell.time ?? '00:00'}:00Z`);
  return `<c r="${address}" s="${cell.time ? style.dateTime : style.date}"><v>${(at - dayZero) / dayMs}</v></c>`;
}

function* sheetXml(
  {columns, cells}: Sheet,
  language: Language,
): Generator<string> {
  const names = columns.map((_, index) => columnName(index));
  const rowXml = (
    row: Cell[],
    number: number,
    textStyle = style.plain,
  ): string =>
    `<row r="${number}">${row.map((cell, index) => cellXml(cell, `${names[index]}${number}`, textStyle)).join('')}</row>`;
  const widths = columns.map(
    ({width = 18}, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `<worksheet xmlns="${spreadsheet}"><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData>`;
  yield rowXml(
    columns.map(({title}) => title[language]),
    1,
    style.title,
  );
  for (let first = 0; first < cells.length; first += rowsPerChunk) {
    yield cells
      .slice(first, first + rowsPerChunk)
      .map((row, index) => rowXml(row, first + index + 2))
      .join('');
  }
  yield '</sheetData></worksheet>';
}

interface Part {
  type: string;
  path: string;
  xml: Iterable<string>;
}

function relationsXml(parts: Pick<Part, 'type' | 'path'>[]): string {
  const lines = parts.map(
    ({type, path}, index) =>
      `<Relationship Id="rId${index + 1}" Type="${relations}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${schemas}/package/2006/relationships">${lines.join('')}</Relationships>`;
}

function contentTypesXml(parts: Pick<Part, 'type' | 'path'>[]): string {
  const lines = parts.map(
    ({type, path}) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  return `<Types xmlns="${schemas}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${lines.join('')}</Types>`;
}

function filesOf(
  sheets: Sheet[],
  language: Language,
): Record<string, Iterable<string>> {
  const parts: Part[] = [
    ...sheets.map((each, index) => ({
      type: 'worksheet',
      path: `worksheets/sheet${index + 1}.xml`,
      xml: sheetXml(each, language),
    })),
    {type: 'styles', path: 'styles.xml', xml: [styles]},
  ];
  const tabs = sheets.map(
    ({name}, index) =>
      `<sheet name="${xmlText(name[language])}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': [
      contentTypesXml([{type: 'sheet.main', path: 'workbook.xml'}, ...parts]),
    ],
    '_rels/.rels': [
      relationsXml([{type: 'officeDocument', path: 'xl/workbook.xml'}]),
    ],
    'xl/workbook.xml': [
      `<workbook xmlns="${spreadsheet}" xmlns:r="${relations}"><bookViews><workbookView/></bookViews><sheets>${tabs.join('')}</sheets></workbook>`,
    ],
    'xl/_rels/workbook.xml.rels': [relationsXml(parts)],
    ...Object.fromEntries(parts.map(({path, xml}) => [`xl/${path}`, xml])),
  };
}

/** Other requests are answered between one chunk of rows and the next. */
export async function writeWorkbook(
  sheets: Sheet[],
  language: Language,
): Promise<Buffer> {
  const output: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    output.push(bytes);
  });
  for (const [name, chunks] of Object.entries(filesOf(sheets, language))) {
    const file = new ZipDeflate(name, {level: 2});
    zip.add(file);
    file.push(Buffer.from(declaration));
    for (const chunk of chunks) {
      file.push(Buffer.from(chunk));
      await setImmediate();
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  return Buffer.concat(output);
}
