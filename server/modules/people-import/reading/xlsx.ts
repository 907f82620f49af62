import {text} from 'node:stream/consumers';
import readXlsx from 'read-excel-file/node';
import yauzl from 'yauzl';
import {importLimits} from '../../../../contract/people-import.ts';
import {brokenRule, Refusal, tooLarge} from '../../../platform/http/refusal.ts';
import {findHeader, type Cell} from './headers.ts';
import {restoreDetails, type ReadPart} from './cell-details.ts';

export const notASheet = brokenRule(
  'unreadable_file',
  {
    en: 'The file is not an XLSX or CSV file, or is damaged or locked. Save it again as XLSX, without a password.',
    tr: 'Dosya XLSX ya da CSV değil; bozuk veya parolalı da olabilir. Parolasız XLSX olarak yeniden kaydedin.',
  },
  'file',
);

const maxParts = 10_000;

/** Refuses by the sizes in the index, before anything is unpacked. */
async function openParts(bytes: Buffer): Promise<ReadPart> {
  const zip = await yauzl.fromBufferPromise(bytes);
  const entries = new Map<string, yauzl.Entry>();
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    entries.set(entry.fileName, entry);
    unpacked += entry.uncompressedSize;
    if (unpacked > importLimits.unpackedBytes || zip.entryCount > maxParts) {
      const megabytes = importLimits.unpackedBytes / 1024 / 1024;
      throw tooLarge({
        en: `Unpacked, the workbook is larger than ${megabytes} MB.`,
        tr: `Çalışma kitabının açılmış hâli ${megabytes} MB sınırını aşıyor.`,
      });
    }
  }
  return async name => {
    const entry = entries.get(name);
    return entry ? text(await zip.openReadStreamPromise(entry)) : '';
  };
}

interface Workbook {
  rows: Cell[][];
  /** Other sheets that also look like lists of people. */
  otherLists: string[];
}

async function read(bytes: Buffer): Promise<Workbook> {
  const readPart = await openParts(bytes);
  const lists = (await readXlsx(bytes))
    .map(({sheet, data}, index) => {
      const rows = data as Cell[][];
      return {sheet, index, rows, header: findHeader(rows)};
    })
    .filter(({header}) => header.known > 0)
    .sort((a, b) => b.header.known - a.header.known);
  const [best, ...others] = lists;
  if (best) {
    const columns = best.header.headings.flatMap((heading, column) =>
      heading === 'staff_no' || heading === 'manager_id' || heading === 'phone'
        ? [column]
        : [],
    );
    await restoreDetails(best.rows, columns, best.index, readPart);
  }
  return {
    rows: best?.rows ?? [],
    otherLists: others
      .filter(
        ({header, rows}) =>
          header.known === best?.header.known && rows.length > header.index + 1,
      )
      .map(list => list.sheet),
  };
}

/** The rows of the sheet that looks most like a list of people. */
export async function xlsxRows(bytes: Buffer): Promise<Cell[][]> {
  const {rows, otherLists} = await read(bytes).catch((error: unknown) => {
    throw error instanceof Refusal ? error : notASheet;
  });
  if (otherLists.length > 0) {
    throw brokenRule(
      'several_sheets',
      {
        en: `More than one sheet lists people (also ${otherLists.join(', ')}). Put everyone on one sheet, or import one at a time.`,
        tr: `Birden fazla sayfada personel listesi var (ayrıca ${otherLists.join(', ')}). Herkesi tek sayfada toplayın ya da sayfaları ayrı ayrı aktarın.`,
      },
      'file',
    );
  }
  return rows;
}
