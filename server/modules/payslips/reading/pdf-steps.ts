import {hash, randomUUID} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  partProblems,
  type PartProblem,
} from '../../../../contract/payslip-batches.ts';
import {payslipLimits} from '../../../../contract/payslips.ts';
import {inEachLanguage} from '../../../../contract/language.ts';
import {brokenRule, Refusal, tooLarge} from '../../../platform/http/refusal.ts';
import type {ReportProgress} from '../../../platform/workers/messages.ts';
import {type OpenPdf} from './open-pdf.ts';
import {evidenceOn, type Evidence} from './page-evidence.ts';
import {type Roster} from './roster.ts';

export interface WrittenPdf {
  path: string;
  size_bytes: number;
  sha256: string;
}

export function write(folder: string, bytes: Uint8Array): WrittenPdf {
  const file = path.join(folder, randomUUID());
  writeFileSync(file, bytes);
  return {path: file, size_bytes: bytes.length, sha256: hash('sha256', bytes)};
}

export function refusalOf(fileName: string, problem: PartProblem): Refusal {
  const phrase = inEachLanguage(
    language => `${fileName}: ${partProblems[problem][language]}`,
  );
  return brokenRule(problem, phrase, 'file');
}

export function checkPages(pagesLeft: number): void {
  if (pagesLeft < 0) {
    throw tooLarge({
      en: `The upload has more than ${payslipLimits.pages} pages.`,
      tr: `Yüklemede ${payslipLimits.pages} sayfadan fazlası var.`,
    });
  }
}

export async function evidenceIn(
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
