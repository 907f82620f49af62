import {payslipLimits} from '../../../../contract/payslips.ts';
import {brokenRule, Refusal, tooLarge} from '../../../platform/http/refusal.ts';
import {indexBy} from '../../../platform/index-by.ts';
import type {ReportProgress} from '../../../platform/workers/messages.ts';
import {personInFileName} from './file-names.ts';
import {matchPages, type Match} from './matching.ts';
import {openPdf, problemBehind, Unreadable} from './open-pdf.ts';
import {isolatePages, saved} from './page-copier.ts';
import {rosterOf, type Person, type Roster} from './roster.ts';
import {
  withUploadedFiles,
  type Source,
  type UploadedPdf,
} from './uploaded-files.ts';
import {
  checkPages,
  evidenceIn,
  refusalOf,
  write,
  type WrittenPdf,
} from './pdf-steps.ts';

export interface ReadPart extends Match {
  file_name: string;
  /** Missing when the file could not be read. */
  pdf?: WrittenPdf;
  /** The month printed on its first page. */
  period?: string;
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

/** Each part repeats the fonts and logo, so the parts together are larger than their source. */
const maxWrittenBytes = 4 * payslipLimits.unpackedBytes;
/** Reading a page's text takes about this share of the time spent on it. */
const readingShare = 0.7;

interface Divided {
  matches: Omit<ReadPart, 'file_name'>[];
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
  const evidence = await evidenceIn(pdf, run.roster, report);
  const matches = matchPages(
    evidence,
    run.roster,
    personInFileName(file.name, run.period, run.roster),
  ).map(match => ({...match, period: evidence[match.first_page - 1]?.period}));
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
    suggested_id: null,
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

/** A name on two payslips may be a namesake's, so neither is suggested. */
function withoutDoubtfulSuggestions(parts: ReadPart[]): ReadPart[] {
  const claims = indexBy(
    parts,
    part => part.membership_id ?? part.suggested_id,
  );
  return parts.map(part =>
    claims.get(part.suggested_id ?? '')?.length === 1
      ? part
      : {...part, suggested_id: null},
  );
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
    return withoutDoubtfulSuggestions(markRepeats(found.flat()));
  });
}
