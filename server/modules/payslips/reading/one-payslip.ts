import {readFile} from 'node:fs/promises';
import type {PDFPage} from 'pdf-lib';
import {payslipLimits} from '../../../../contract/payslips.ts';
import {brokenRule, Refusal} from '../../../platform/http/refusal.ts';
import {withoutLeadingZeros} from '../../members/staff-numbers.ts';
import type {ReportProgress} from '../../../platform/workers/messages.ts';
import {openPdf, problemBehind} from './open-pdf.ts';
import {isolatePages, saved} from './page-copier.ts';
import type {Evidence} from './page-evidence.ts';
import {showsName} from './printed-name.ts';
import {rosterOf, type Person, type Roster} from './roster.ts';
import {type Source} from './uploaded-files.ts';
import {
  checkPages,
  evidenceIn,
  refusalOf,
  write,
  type WrittenPdf,
} from './pdf-steps.ts';

/** By their staff number, or by their name where the owner's should be. */
function colleagueOn(
  page: Evidence,
  roster: Roster,
  ownerId: string,
): Person | undefined {
  const areOthers = (people: Person[]): boolean =>
    people.length > 0 && people.every(({id}) => id !== ownerId);
  const byNumber = page.numbers.map(roster.withNumber).find(areOthers);
  const isNamedOnly = page.numbers.length === 0 && areOthers(page.named);
  const [person] =
    byNumber ??
    (isNamedOnly
      ? page.named.filter(({display_name}) =>
          showsName(page.nameLines, display_name),
        )
      : []);
  return person;
}

/** The others need not be in the organisation for their pay to be private. */
function holdsSeveral(pages: Evidence[]): boolean {
  const [first = [], ...rest] = pages
    .map(page => page.numbers.map(withoutLeadingZeros))
    .filter(numbers => numbers.length > 0);
  return rest.some(numbers => !numbers.some(number => first.includes(number)));
}

/**
 * Refuses a file that cannot be opened, or that is plainly a colleague's too.
 * Gives the month that its first page names.
 */
export async function checkPayslip(
  {
    source,
    people,
    ownerId,
  }: {source: Source; people: Person[]; ownerId: string},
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
  const other = pages
    .map(page => colleagueOn(page, roster, ownerId))
    .find(Boolean);
  if (other || holdsSeveral(pages)) {
    const whose = other
      ? {
          en: `seems to be for ${other.display_name}`,
          tr: `${other.display_name} adına düzenlenmiş görünüyor`,
        }
      : {
          en: 'has pages with different staff numbers',
          tr: 'farklı sicil numaraları taşıyan sayfalar içeriyor',
        };
    const phrase = {
      en: `${source.name} ${whose.en}. Choose the right file, or upload it as the month’s payroll to have it split.`,
      tr: `${source.name}, ${whose.tr}. Doğru dosyayı seçin ya da kişilere ayrılması için toplu bordro olarak yükleyin.`,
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
