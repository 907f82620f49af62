import {setImmediate} from 'node:timers/promises';
import {
  decodePDFRawStream,
  PDFDocument,
  PDFRawStream,
  type PDFPage,
} from 'pdf-lib';
import {extractText} from 'unpdf';
import {payslipBatchApi} from '../../contract/payslip-batches.ts';
import {newPdf} from '../../server/platform/pdf-document.ts';
import type {CallOptions, Client} from './client.ts';

/** A page's lines. A tab starts the next column. */
export type Lines = string[];

function writeLines(page: PDFPage, lines: Lines) {
  for (const [row, line] of lines.entries()) {
    for (const [column, text] of line.split('\t').entries()) {
      page.drawText(text, {x: 40 + column * 140, y: 780 - row * 16, size: 10});
    }
  }
}

export async function pdfOf(...pages: Lines[]) {
  const {document, font} = await newPdf();
  for (const lines of pages) {
    const page = document.addPage();
    page.setFont(font);
    writeLines(page, lines);
  }
  return Buffer.from(await document.save());
}

export async function pagesOf(pdf: Uint8Array) {
  return (await extractText(new Uint8Array(pdf))).text;
}

/** Every object of a file, unpacked, whether or not a page shows it. */
export async function everythingIn(pdf: Uint8Array) {
  const {context} = await PDFDocument.load(pdf);
  return context
    .enumerateIndirectObjects()
    .map(([, object]) =>
      object instanceof PDFRawStream
        ? `${object.dict}${Buffer.from(decodePDFRawStream(object).decode()).toString('latin1')}`
        : String(object),
    )
    .join('\n');
}

export async function untilRead(admin: Client, id: string) {
  for (;;) {
    const batch = await admin.call(payslipBatchApi.get, {id});
    if (batch.status !== 'reading') {
      return batch;
    }
    await setImmediate();
  }
}

/** Uploads a month, and gives the preview once it has been read. */
export async function uploadMonth(
  admin: Client,
  period: string,
  files: CallOptions['files'],
) {
  const {id} = await admin.call(payslipBatchApi.upload, {period}, {files});
  const batch = await untilRead(admin, id);
  const {items: parts} = await admin.call(payslipBatchApi.parts, {
    id,
    limit: 500,
  });
  return {...batch, parts};
}
