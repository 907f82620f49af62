import {readFile} from 'node:fs/promises';
import type {PDFPage} from 'pdf-lib';
import {payslipLimits} from '../../../../contract/payslips.ts';
import {brokenRule, Refusal} from '../../../platform/http/refusal.ts';
import type {ReportProgress} from '../../../platform/workers/messages.ts';
import {openPdf, problemBehind} from './open-pdf.ts';
import {isolatePages, saved} from './page-copier.ts';
import {objectionTo} from './wrong-owner.ts';
import {rosterOf, type Person} from './roster.ts';
import {type Source} from './uploaded-files.ts';
import {
  checkPages,
  evidenceIn,
  refusalOf,
  write,
  type WrittenPdf,
} from './pdf-steps.ts';

/**
 * Refuses a file that cannot be opened, or that shows anyone but its owner.
 * Gives the month that its first page names.
 */
export async function checkPayslip(
  {source, people, owner}: {source: Source; people: Person[]; owner: Person},
  report: ReportProgress,
): Promise<{printed?: string}> {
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
  const objection = objectionTo(pages, roster, owner);
  if (objection) {
    const phrase = {
      en: `${source.name} ${objection.en}. Choose the right file, or upload it as the month’s payroll and check its pages there.`,
      tr: `${source.name}, ${objection.tr}. Doğru dosyayı seçin ya da toplu bordro olarak yükleyip sayfalarını orada kontrol edin.`,
    };
    throw brokenRule('someone_elses_payslip', phrase, 'file');
  }
  return {printed: pages[0]?.period};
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
