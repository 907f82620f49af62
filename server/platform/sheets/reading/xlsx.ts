import {Refusal} from '../../http/refusal.ts';
import {damaged, otherFormat} from './file-faults.ts';
import type {RawSheet} from './lines.ts';
import {WorkbookParts} from './workbook-parts.ts';
import {
  readLines,
  textCollector,
  type NumberStyle,
  type Lookups,
} from './worksheet.ts';

function isBuiltInDate(id: number): boolean {
  return (
    (id >= 14 && id <= 22) || (id >= 27 && id <= 36) || (id >= 50 && id <= 58)
  );
}

function styleOf(id: number, code: string | undefined): NumberStyle {
  const symbols = code?.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  return {
    isDate:
      symbols === undefined ? isBuiltInDate(id) : /[dyh]|mmm/i.test(symbols),
    digits: /^0{2,40}$/.exec(code ?? '')?.[0].length ?? 0,
  };
}

async function readStyles(
  parts: WorkbookParts,
  part: string,
): Promise<NumberStyle[]> {
  const codes = new Map<string | undefined, string | undefined>();
  const styles: NumberStyle[] = [];
  let inCellStyles = false;
  await parts.visit(part, {
    open(name, {numFmtId, formatCode}) {
      inCellStyles ||= name === 'cellXfs';
      if (name === 'numFmt') {
        codes.set(numFmtId, formatCode);
      } else if (name === 'xf' && inCellStyles) {
        styles.push(styleOf(Number(numFmtId), codes.get(numFmtId)));
      }
    },
    close(name) {
      inCellStyles &&= name !== 'cellXfs';
    },
  });
  return styles;
}

async function readTexts(
  parts: WorkbookParts,
  part: string,
): Promise<string[]> {
  const texts: string[] = [];
  const collector = textCollector();
  await parts.visit(part, {
    open: collector.open,
    close(name, text) {
      collector.close(name, text);
      if (name === 'si') {
        texts.push(collector.take());
      }
    },
  });
  return texts;
}

async function mainPart(parts: WorkbookParts): Promise<string> {
  if (parts.has('content.xml')) {
    throw otherFormat({
      en: 'an OpenDocument file (ODS)',
      tr: 'OpenDocument (ODS) biçiminde',
    });
  }
  if (parts.has('xl/workbook.bin')) {
    throw otherFormat({
      en: 'a binary Excel workbook (XLSB)',
      tr: 'ikili Excel (XLSB) biçiminde',
    });
  }
  const links = parts.has('_rels/.rels') ? await parts.linksOf('') : [];
  const main = links.find(({type}) => type === 'officeDocument');
  return main?.part ?? 'xl/workbook.xml';
}

async function read(bytes: Buffer): Promise<RawSheet[]> {
  const parts = await WorkbookParts.open(bytes);
  const main = await mainPart(parts);
  const links = await parts.linksOf(main);
  const partOf = (type: string): string | undefined =>
    links.find(link => link.type === type && parts.has(link.part))?.part;
  const [styles, texts] = [partOf('styles'), partOf('sharedStrings')];
  const lookups: Lookups = {
    styles: styles ? await readStyles(parts, styles) : [],
    texts: texts ? await readTexts(parts, texts) : [],
    startsIn1904: false,
  };
  const tabs: {name: string; id?: string}[] = [];
  await parts.visit(main, {
    open(name, attributes) {
      if (name === 'workbookPr' && attributes.date1904) {
        lookups.startsIn1904 = /^(1|true)$/.test(attributes.date1904);
      } else if (name === 'sheet') {
        const link = Object.keys(attributes).find(key => key.endsWith(':id'));
        tabs.push({name: attributes.name ?? '', id: attributes[link ?? '']});
      }
    },
  });
  if (tabs.length === 0) {
    throw damaged;
  }
  const sheets: RawSheet[] = [];
  for (const {name, id} of tabs) {
    // A tab may also be a chart, a dialog or a macro.
    const link = links.find(each => each.id === id);
    if (link?.type === 'worksheet') {
      sheets.push({name, lines: await readLines(parts, link.part, lookups)});
    }
  }
  return sheets;
}

/**
 * Every sheet of cells, as Excel shows them. The libraries for this job refuse
 * chart tabs and cells without an address, and drop merges, errors and zeros.
 */
export function xlsxSheets(bytes: Buffer): Promise<RawSheet[]> {
  return read(bytes).catch((error: unknown) => {
    throw error instanceof Refusal ? error : damaged;
  });
}
