import {strToU8, zipSync} from 'fflate';

interface Tab {
  name: string;
  /** Written without cell addresses. A cell that starts with "<" is XML. */
  rows?: string[][];
  merged?: string[];
  kind?: 'worksheet' | 'chartsheet';
}

const links = (targets: [string, string][]): string =>
  `<Relationships>${targets.map(([type, target], index) => `<Relationship Id="r${index}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${target}"/>`).join('')}</Relationships>`;

const cellXml = (cell: string): string =>
  cell.startsWith('<') ? cell : `<c t="inlineStr"><is><t>${cell}</t></is></c>`;

function tabXml({rows = [], merged = [], kind = 'worksheet'}: Tab): string {
  const data = rows.map(row => `<row>${row.map(cellXml).join('')}</row>`);
  const merges = merged.map(range => `<mergeCell ref="${range}"/>`);
  return `<${kind}><sheetData>${data.join('')}</sheetData><mergeCells>${merges.join('')}</mergeCells></${kind}>`;
}

/** An XLSX file as spare as other programs than Excel write it. Style 1 is a date. */
export function workbook(tabs: Tab[], properties = ''): Buffer {
  const sheets = tabs.map(
    ({name}, index) => `<sheet name="${name}" r:id="r${index}"/>`,
  );
  const parts = {
    '_rels/.rels': links([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook xmlns:r="r">${properties}<sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': links([
      ...tabs.map(({kind = 'worksheet'}, index): [string, string] => [
        kind,
        `tab${index}.xml`,
      ]),
      ['styles', '/xl/styles.xml'],
    ]),
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      tabs.map((tab, index) => [`xl/tab${index}.xml`, tabXml(tab)]),
    ),
  };
  return Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]),
      ),
    ),
  );
}
