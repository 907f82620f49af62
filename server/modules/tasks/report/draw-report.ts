import {
  grayscale,
  LineCapStyle,
  PageSizes,
  rgb,
  type Color,
  type PDFPage,
} from 'pdf-lib';
import {signatureSize} from '../../../../contract/tasks-log.ts';
import {newPdf, wrapText} from '../../../platform/pdf-document.ts';
import type {Block, Report} from './blocks.ts';

const [width, height] = PageSizes.A4;
const margin = 56;
const inner = width - 2 * margin;
const labelWidth = 130;
const gap = 8;
const photoBox = {width: (inner - gap) / 2, height: 200};
const signatureScale = 0.35;

interface Style {
  size: number;
  color: Color;
}

const blue = rgb(0.1, 0.34, 0.72);

const styles = {
  title: {size: 18, color: grayscale(0.1)},
  heading: {size: 12, color: blue},
  text: {size: 10, color: grayscale(0.1)},
  note: {size: 8.5, color: grayscale(0.35)},
} satisfies Record<string, Style>;

const leadingOf = ({size}: Style): number => size * 1.45;

/** Lays the blocks out on A4 pages. */
export async function drawReport(report: Report): Promise<Uint8Array> {
  const {document, font} = await newPdf();
  document.setTitle(report.title);
  // Naming the font at each line instead would list it in the page each time.
  function newPage(): PDFPage {
    const added = document.addPage(PageSizes.A4);
    added.setFont(font);
    return added;
  }
  let page = newPage();
  let y = height - margin;

  function makeRoom(needed: number): void {
    if (y - needed < margin) {
      page = newPage();
      y = height - margin;
    }
  }

  function write(text: string, style: Style, indent = 0): void {
    for (const line of wrapText(text, font, style.size, inner - indent)) {
      makeRoom(leadingOf(style));
      y -= leadingOf(style);
      page.drawText(line, {x: margin + indent, y, ...style});
    }
  }

  /** Draws beside the first line of what is written next. */
  function writeBeside(text: string, style: Style): void {
    const leading = leadingOf(styles.text);
    makeRoom(2 * leading);
    page.drawText(text, {x: margin, y: y - leading, ...style});
  }

  function rule(length: number): void {
    y -= gap / 2;
    page.drawLine({
      start: {x: margin, y},
      end: {x: margin + length, y},
      thickness: 0.5,
      color: grayscale(0.7),
    });
  }

  async function drawPhotos(jpegs: Uint8Array[]): Promise<void> {
    for (let first = 0; first < jpegs.length; first += 2) {
      const images = await Promise.all(
        jpegs.slice(first, first + 2).map(jpeg => document.embedJpg(jpeg)),
      );
      const sizeOf = (image: (typeof images)[number]): typeof photoBox =>
        image.scaleToFit(photoBox.width, photoBox.height);
      const tallest = Math.max(...images.map(image => sizeOf(image).height));
      makeRoom(tallest + gap);
      images.forEach((image, column) =>
        page.drawImage(image, {
          x: margin + column * (photoBox.width + gap),
          y: y - gap - sizeOf(image).height,
          ...sizeOf(image),
        }),
      );
      y -= tallest + gap;
    }
  }

  async function draw(block: Block): Promise<void> {
    switch (block.kind) {
      case 'heading':
        // A heading is never the last thing on its page.
        makeRoom(80);
        y -= 1.5 * gap;
        write(block.text, styles.heading);
        return rule(inner);
      case 'fact':
        writeBeside(block.label, {...styles.text, color: styles.note.color});
        return write(block.text, styles.text, labelWidth);
      case 'box':
        writeBeside(block.ticked ? '☑' : '☐', {...styles.text, size: 12});
        write(block.text, styles.text, 18);
        return block.note ? write(block.note, styles.note, 18) : undefined;
      case 'photos':
        return drawPhotos(block.jpegs);
      case 'signature':
        makeRoom(signatureSize.height * signatureScale + 40);
        page.drawSvgPath(block.drawing, {
          x: margin,
          y,
          scale: signatureScale,
          borderColor: blue,
          borderWidth: 3,
          borderLineCap: LineCapStyle.Round,
        });
        y -= signatureSize.height * signatureScale;
        rule(signatureSize.width * signatureScale);
        write(block.text, styles.text);
        return write(block.note, styles.note);
      case 'note':
        // A note introduces what follows it, so it stays with that.
        makeRoom(3 * leadingOf(styles.text));
        y -= gap / 2;
        return write(block.text, styles.note);
      default:
        return write(block.text, styles[block.kind]);
    }
  }

  for (const block of report.blocks) {
    await draw(block);
    y -= 3;
  }
  const pages = document.getPages();
  pages.forEach((each, index) =>
    each.drawText(`${report.footer} · ${index + 1}/${pages.length}`, {
      x: margin,
      y: margin / 2,
      ...styles.note,
    }),
  );
  return document.save({objectsPerTick: Infinity});
}
