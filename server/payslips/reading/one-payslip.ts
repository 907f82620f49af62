import {readFile} from 'node:fs/promises';
import type {PDFPage} from 'pdf-lib';
import {payslipLimits} from '../../../contract/payslips.ts';
import {brokenRule, Refusal} from '../../http/refusal.ts';
import type {ReportProgress} from '../../workers/messages.ts';
import {openPdf, problemBehind} from './open-pdf.ts';
import {isolatePages, saved} from './page-copier.ts';
import {rosterOf, type Person} from './roster.ts';
import {type Source} from './uploaded-files.ts';
import {
  checkPages,
  evidenceIn,
  refusalOf,
  write,
  type WrittenPdf,
} from './pdf-steps.ts';

/** Refuses a file that cannot be opened, or that is plainly a colleague's too. */
export async function checkPayslip(
  {
    source,
    people,
    ownerId,
  }: {source: Source; people: Person[]; ownerId: string},
  report: ReportProgress,
): Promise<void> {
  const roster = rosterOf(people);
  const bytes = await readFile(source.path);
  const pages = await openPdf(bytes)
    .then(pdf => {
      checkPages(payslipLimits.pages - pdf.pageCount);
      return evidenceIn(pdf, roster, report);
    })
    .catch((error: unknown) => {
      throw error instanceof Refusal
        ? error
        : refusalOf(source.name, problemBehind(error));
    });
  const other = pages
    .flatMap(page => page.numbers.map(roster.withNumber))
    .find(
      holders => holders.length > 0 && holders.every(({id}) => id !== ownerId),
    )?.[0];
  if (other) {
    const phrase = {
      en: `${source.name} carries the staff number of ${other.display_name} (${other.staff_no}). Choose the right file, or upload it as the month’s payroll to have it split.`,
      tr: `${source.name} dosyasında ${other.display_name} (${other.staff_no}) sicil numarası var. Doğru dosyayı seçin ya da kişilere ayrılması için toplu bordro olarak yükleyin.`,
    };
    throw brokenRule('someone_elses_payslip', phrase, 'file');
  }
}

async function pagesOf({name, path: file}: Source): Promise<PDFPage[]> {
  const {pages} = await openPdf(await readFile(file));
  if (!pages) {
    throw refusalOf(name, 'locked');
  }
  return pages;
}

/** Makes one PDF of each group of parts. */
export async function joinParts(
  {groups, folder}: {groups: Source[][]; folder: string},
  report: ReportProgress,
): Promise<WrittenPdf[]> {
  const joined: WrittenPdf[] = [];
  for (const group of groups) {
    const pages = (await Promise.all(group.map(pagesOf))).flat();
    report(
      joined.push(write(folder, await saved(await isolatePages(pages)))) /
        groups.length,
    );
  }
  return joined;
}
