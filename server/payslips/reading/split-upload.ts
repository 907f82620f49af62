import {randomUUID} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {PDFPage} from 'pdf-lib';
import {
  partProblems,
  payslipLimits,
  type PartProblem,
} from '../../../contract/payslips.ts';
import {inEachLanguage} from '../../../contract/language.ts';
import {brokenRule, Refusal, tooLarge} from '../../http/refusal.ts';
import type {ReportProgress} from '../../workers/messages.ts';
import {personInFileName} from './file-names.ts';
import {matchPages, type Match} from './matching.ts';
import {openPdf, problemBehind, Unreadable, type OpenPdf} from './open-pdf.ts';
import {isolatePages, saved} from './page-copier.ts';
import {evidenceOn, type Evidence} from './page-evidence.ts';
import {rosterOf, type Person, type Roster} from './roster.ts';
import {
  withUploadedFiles,
  type Source,
  type UploadedPdf,
} from './uploaded-files.ts';

export interface WrittenPdf {
  path: string;
  size_bytes: number;
}

export interface ReadPart extends Match {
  file_name: string;
  /** Missing when the file could not be read. */
  pdf?: WrittenPdf;
}

interface Upload {
  sources: Source[];
  people: Person[];
  period: string;
  /** Where to write the parts. */
  folder: string;
}

interface Run extends Upload {
  roster: Roster;
  pagesLeft: number;
  bytesLeft: number;
}

/** Each part repeats the fonts and logo, so parts outweigh their source. */
const maxWrittenBytes = 4 * payslipLimits.unpackedBytes;
/** Reading a page's text takes about this share of the time spent on it. */
const readingShare = 0.7;

function write(folder: string, bytes: Uint8Array): WrittenPdf {
  const file = path.join(folder, randomUUID());
  writeFileSync(file, bytes);
  return {path: file, size_bytes: bytes.length};
}

function refusalOf(fileName: string, problem: PartProblem): Refusal {
  const phrase = inEachLanguage(
    language => `${fileName}: ${partProblems[problem][language]}`,
  );
  return brokenRule(problem, phrase, 'file');
}

function checkPages(pagesLeft: number): void {
  if (pagesLeft < 0) {
    throw tooLarge({
      en: `The upload has more than ${payslipLimits.pages} pages.`,
      tr: `Yüklemede ${payslipLimits.pages} sayfadan fazlası var.`,
    });
  }
}

async function evidenceIn(
  pdf: OpenPdf,
  roster: Roster,
  report: ReportProgress,
): Promise<Evidence[]> {
  const pages: Evidence[] = [];
  for await (const text of pdf.texts()) {
    report(pages.push(evidenceOn(text, roster)) / pdf.pageCount);
  }
  return pages;
}

interface Divided {
  matches: Match[];
  contentOf(match: Match): Promise<Uint8Array>;
}

async function divide(
  file: UploadedPdf,
  run: Run,
  report: ReportProgress,
): Promise<Divided> {
  const bytes = await file.read();
  const pdf = await openPdf(bytes);
  checkPages((run.pagesLeft -= pdf.pageCount));
  const matches = matchPages(
    await evidenceIn(pdf, run.roster, report),
    run.roster,
    personInFileName(file.name, run.period, run.roster),
  );
  if (matches.length === 1) {
    // One person's file stays byte for byte, which keeps a signature valid.
    return {matches, contentOf: async () => bytes};
  }
  const {pages} = pdf;
  if (!pages) {
    throw new Unreadable('locked');
  }
  return {
    matches,
    contentOf: async ({first_page, page_count}) =>
      saved(
        await isolatePages(
          pages.slice(first_page - 1, first_page - 1 + page_count),
        ),
      ),
  };
}

function unreadPart(file_name: string, error: unknown): ReadPart {
  if (error instanceof Refusal) {
    throw error;
  }
  return {
    file_name,
    first_page: 1,
    page_count: 0,
    numbers: [],
    problem: problemBehind(error),
    membership_id: null,
    matched_by: null,
  };
}

async function partsOf(
  file: UploadedPdf,
  run: Run,
  report: ReportProgress,
): Promise<ReadPart[]> {
  let divided: Divided;
  try {
    divided = await divide(file, run, done => report(done * readingShare));
  } catch (error) {
    return [unreadPart(file.name, error)];
  }
  const parts: ReadPart[] = [];
  for (const match of divided.matches) {
    const pdf = write(run.folder, await divided.contentOf(match));
    if (
      (run.bytesLeft -= pdf.size_bytes) < 0 ||
      pdf.size_bytes > payslipLimits.payslipBytes
    ) {
      throw tooLarge({
        en: `The payslips in ${file.name} are too large. Save it with smaller pictures and fonts.`,
        tr: `${file.name} içindeki bordrolar çok büyük. Daha küçük resim ve yazı tipleriyle kaydedin.`,
      });
    }
    const written = parts.push({...match, file_name: file.name, pdf});
    report(
      readingShare + ((1 - readingShare) * written) / divided.matches.length,
    );
  }
  return parts;
}

/** A second run of pages for someone may be a copy, or another month. */
function markRepeats(parts: ReadPart[]): ReadPart[] {
  const seen = new Set<string>();
  return parts.map(part => {
    if (part.membership_id && seen.has(part.membership_id)) {
      return {
        ...part,
        membership_id: null,
        matched_by: null,
        problem: 'repeated',
      };
    }
    seen.add(part.membership_id ?? '');
    return part;
  });
}

function refuseIfNothingRead([first, ...rest]: ReadPart[]): void {
  if (!first) {
    throw brokenRule('not_pdf', {
      en: 'The upload holds no PDF.',
      tr: 'Yüklemede PDF dosyası yok.',
    });
  }
  const isUnread = (part: ReadPart): boolean =>
    !part.pdf || part.problem === 'scanned';
  if (first.problem && [first, ...rest].every(isUnread)) {
    throw refusalOf(first.file_name, first.problem);
  }
}

export function splitUpload(
  upload: Upload,
  report: ReportProgress,
): Promise<ReadPart[]> {
  const run = {
    ...upload,
    roster: rosterOf(upload.people),
    pagesLeft: payslipLimits.pages,
    bytesLeft: maxWrittenBytes,
  };
  return withUploadedFiles(upload.sources, async files => {
    const found: ReadPart[][] = [];
    for (const [index, file] of files.entries()) {
      found.push(
        await partsOf(file, run, done => report((index + done) / files.length)),
      );
    }
    refuseIfNothingRead(found.flat());
    return markRepeats(found.flat());
  });
}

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
