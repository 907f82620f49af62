import {grayscale, PageSizes, type PDFPage} from 'pdf-lib';
import {newPdf, wrapText} from '../../platform/pdf-document.ts';

interface SignedForm {
  organisation: string;
  title: string;
  /** Labels and their values. */
  rows: [string, string][];
  /** A caption for each place to sign. */
  signatures: string[];
}

const [width, height] = PageSizes.A4;
const margin = 56;
const labelWidth = 150;
const size = 10;
const leading = 14;
const padding = 6;
const signingRoom = 110;

function rule(page: PDFPage, x: number, y: number, length: number): void {
  page.drawLine({
    start: {x, y},
    end: {x: x + length, y},
    thickness: 0.5,
    color: grayscale(0.6),
  });
}

/** An A4 form: a heading, a table of facts, and places to sign. */
export async function drawSignedForm(form: SignedForm): Promise<Buffer> {
  const {document, font} = await newPdf();
  document.setTitle(form.title);
  const inner = width - 2 * margin;
  let page = document.addPage(PageSizes.A4);
  let y = height - margin;
  const advance = (by: number): void => {
    if (y - by < margin) {
      page = document.addPage(PageSizes.A4);
      y = height - margin;
    }
    y -= by;
  };

  for (const line of wrapText(form.organisation, font, size, inner)) {
    advance(leading);
    page.drawText(line, {x: margin, y, size, font});
  }
  advance(2 * leading);
  page.drawText(form.title, {x: margin, y, size: 18, font});
  advance(leading);

  for (const [label, value] of form.rows) {
    rule(page, margin, y, inner);
    advance(padding);
    wrapText(value, font, size, inner - labelWidth).forEach((line, index) => {
      advance(leading);
      page.drawText(index === 0 ? label : '', {
        x: margin,
        y,
        size,
        font,
        color: grayscale(0.35),
      });
      page.drawText(line, {x: margin + labelWidth, y, size, font});
    });
    advance(2 * padding);
  }
  rule(page, margin, y, inner);

  advance(signingRoom);
  const column = inner / form.signatures.length;
  form.signatures.forEach((caption, index) => {
    const x = margin + index * column;
    rule(page, x, y + leading, column - 2 * leading);
    page.drawText(caption, {x, y, size, font});
  });
  return Buffer.from(await document.save());
}
