import {PDFDocument, PDFName, type PDFPage} from 'pdf-lib';
import {getDocumentProxy} from 'unpdf';
import type {PartProblem} from '../../../../contract/payslip-batches.ts';
import {batches} from '../../../platform/db/batches.ts';
import {isolatePages, saved} from './page-copier.ts';
import {layOutText, type PageText} from './page-text.ts';
import {hasPdfEnding, pdfMarkerBytes} from '../../../platform/pdf-ending.ts';

export class Unreadable extends Error {
  constructor(readonly problem: PartProblem) {
    super(problem);
  }
}

export interface OpenPdf {
  pageCount: number;
  /** Missing when the file is protected: it can be read, but not divided. */
  pages?: PDFPage[];
  texts(): AsyncIterable<PageText>;
}

const pagesPerReading = 100;
const unbounded = 1_000_000;

async function* textsOf(bytes: Uint8Array): AsyncIterable<PageText> {
  const document = await getDocumentProxy(bytes, {verbosity: 0});
  try {
    for (let number = 1; number <= document.numPages; number++) {
      const {items} = await (await document.getPage(number)).getTextContent();
      yield layOutText(items.filter(item => 'str' in item));
    }
  } finally {
    await document.destroy();
  }
}

/**
 * Reads the copies that people would get, ignoring the page's edges, because
 * text that a page merely crops away would still be in the file.
 */
async function* textsOfCopies(pages: PDFPage[]): AsyncIterable<PageText> {
  for (const some of batches(pages, pagesPerReading)) {
    const copy = await isolatePages(some);
    for (const page of copy.getPages()) {
      page.node.delete(PDFName.of('CropBox'));
      page.setMediaBox(-unbounded, -unbounded, 2 * unbounded, 2 * unbounded);
    }
    yield* textsOf(await saved(copy));
  }
}

/** A file that only restricts copying opens without a password. */
async function openProtected(bytes: Buffer): Promise<OpenPdf> {
  const document = await getDocumentProxy(new Uint8Array(bytes), {
    verbosity: 0,
  });
  const pageCount = document.numPages;
  await document.destroy();
  return {pageCount, texts: () => textsOf(new Uint8Array(bytes))};
}

export async function openPdf(bytes: Buffer): Promise<OpenPdf> {
  if (!bytes.subarray(0, pdfMarkerBytes).includes('%PDF-')) {
    throw new Unreadable('not_pdf');
  }
  if (!hasPdfEnding(bytes)) {
    throw new Unreadable('damaged');
  }
  const document = await PDFDocument.load(bytes, {
    parseSpeed: Infinity,
    throwOnInvalidObject: true,
    updateMetadata: false,
  }).catch((error: unknown) => {
    // Encrypted objects can fail to parse before the lock is even noticed.
    if (!bytes.includes('/Encrypt')) {
      throw error;
    }
  });
  if (!document) {
    return openProtected(bytes);
  }
  const pages = document.getPages();
  if (
    pages.length === 0 ||
    pages.length < document.catalog.Pages().Count().asNumber()
  ) {
    throw new Unreadable('damaged');
  }
  return {pageCount: pages.length, pages, texts: () => textsOfCopies(pages)};
}

/** What is wrong with a file, given what opening or reading it threw. */
export function problemBehind(error: unknown): PartProblem {
  if (error instanceof Unreadable) {
    return error.problem;
  }
  return error instanceof Error && error.name === 'PasswordException'
    ? 'locked'
    : 'damaged';
}
