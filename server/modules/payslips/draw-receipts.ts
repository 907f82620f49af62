import {grayscale, PageSizes, type PDFPage} from 'pdf-lib';
import {newPdf, wrapText} from '../../platform/pdf-document.ts';
import type {ReportProgress} from '../../platform/workers/messages.ts';

interface Receipts {
  title: string;
  subtitle: string;
  footer: string;
  entries: {heading: string; lines: string[]}[];
}

const [width, height] = PageSizes.A4;
const margin = 40;
const top = height - 92;
const bottom = 56;
const lineHeight = 12;
const [headingSize, textSize] = [10, 8];

export async function drawReceipts(
  {title, subtitle, footer, entries}: Receipts,
  report: ReportProgress,
): Promise<Uint8Array> {
  const {document, font} = await newPdf();
  document.setTitle(title);
  const wrap = (text: string, size: number): string[] =>
    wrapText(text, font, size, width - 2 * margin);

  let y = top;
  const addPage = (): PDFPage => {
    const added = document.addPage(PageSizes.A4);
    added.setFont(font);
    added.drawText(subtitle, {x: margin, y: height - 44, size: 9});
    added.drawText(title, {x: margin, y: height - 66, size: 15});
    added.drawText(footer, {x: margin, y: 32, size: textSize});
    added.drawText(String(document.getPageCount()), {
      x: width - margin - 16,
      y: 32,
      size: textSize,
    });
    y = top;
    return added;
  };
  let page = addPage();
  const write = (lines: string[], size: number): void => {
    for (const line of lines) {
      page = y < bottom ? addPage() : page;
      page.drawText(line, {x: margin, y, size});
      y -= lineHeight;
    }
  };

  for (const [done, entry] of entries.entries()) {
    const heading = wrap(entry.heading, headingSize);
    const lines = entry.lines.flatMap(line => wrap(line, textSize));
    // A receipt is split only if it is longer than a page.
    if (y < top && y - (heading.length + lines.length) * lineHeight < bottom) {
      page = addPage();
    }
    write(heading, headingSize);
    write(lines, textSize);
    page.drawLine({
      start: {x: margin, y: y + 4},
      end: {x: width - margin, y: y + 4},
      thickness: 0.4,
      color: grayscale(0.6),
    });
    y -= lineHeight;
    report(done / entries.length);
  }
  return document.save({objectsPerTick: Infinity});
}
