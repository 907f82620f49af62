import {
  beginText,
  breakTextIntoLines,
  endText,
  lineTo,
  moveTo,
  PageSizes,
  PDFName,
  setFontAndSize,
  setLineWidth,
  setTextMatrix,
  showText,
  stroke,
  type PDFFont,
  type PDFHexString,
  type PDFOperator,
} from 'pdf-lib';
import {batches} from '../../../platform/db/batches.ts';
import {newPdf} from '../../../platform/pdf-document.ts';
import type {ReportProgress} from '../../../platform/workers/messages.ts';
import {serveTasks} from '../../../platform/workers/serve-tasks.ts';

interface Register {
  /** Labels and their values. */
  head: string[][];
  rows: string[][];
}

interface Registers {
  title: string;
  organisation: string;
  /** Widths are in proportion to each other. */
  columns: {title: string; width: number}[];
  registers: Register[];
}

const [height, width] = PageSizes.A4;
const margin = 30;
const inner = width - 2 * margin;
const tableTop = height - 116;
const headerHeight = 36;
const headerSize = 6.5;
const rowHeight = 22;
const rowsPerPage = Math.floor((tableTop - headerHeight - margin) / rowHeight);
const fontKey = 'F';

type Write = (
  text: string,
  x: number,
  y: number,
  size: number,
) => PDFOperator[];

/** The same dates and labels recur on every page, and encoding is most of the work. */
function writer(font: PDFFont): Write {
  const encoded = new Map<string, PDFHexString>();
  return (text, x, y, size) => {
    if (!text) {
      return [];
    }
    const glyphs =
      encoded.get(text) ?? font.encodeText(text.replace(/\s/g, ' '));
    encoded.set(text, glyphs);
    return [
      beginText(),
      setFontAndSize(fontKey, size),
      setTextMatrix(1, 0, 0, 1, Math.round(x), Math.round(y)),
      showText(glyphs),
      endText(),
    ];
  };
}

function grid(edges: number[], rows: number): PDFOperator[] {
  const levels = [
    tableTop,
    ...Array.from(
      {length: rows + 1},
      (_, row) => tableTop - headerHeight - row * rowHeight,
    ),
  ];
  const bottom = Math.min(...levels);
  return [
    setLineWidth(0.4),
    ...levels.flatMap(y => [moveTo(margin, y), lineTo(margin + inner, y)]),
    ...edges.flatMap(x => [moveTo(x, tableTop), lineTo(x, bottom)]),
    stroke(),
  ];
}

/** Landscape A4, with each person on pages of their own. */
async function drawRegisters(
  {title, organisation, columns, registers}: Registers,
  report: ReportProgress,
): Promise<Uint8Array> {
  const {document, font} = await newPdf();
  document.setTitle(title);
  const write = writer(font);
  const widthUpTo = (count: number): number =>
    columns.slice(0, count).reduce((sum, column) => sum + column.width, 0);
  const edgeOf = (column: number): number =>
    margin + (inner * widthUpTo(column)) / widthUpTo(columns.length);
  const edges = [...columns.keys(), columns.length].map(edgeOf);
  const headings = [
    ...write(organisation, margin, height - 40, 9),
    ...write(title, margin, height - 62, 15),
    ...columns.flatMap((column, index) =>
      breakTextIntoLines(
        column.title,
        [' '],
        edgeOf(index + 1) - edgeOf(index) - 4,
        text => font.widthOfTextAtSize(text, headerSize),
      ).flatMap((line, place) =>
        write(line, edgeOf(index) + 3, tableTop - 10 - 9 * place, headerSize),
      ),
    ),
  ];
  const headAt = (place: number): number =>
    margin + (place === 0 ? 0 : 260 + 130 * place);

  for (const [done, {head, rows}] of registers.entries()) {
    for (const part of batches(rows, rowsPerPage)) {
      const page = document.addPage([width, height]);
      page.node.setFontDictionary(PDFName.of(fontKey), font.ref);
      page.pushOperators(
        ...headings,
        ...head.flatMap(([label = '', value = ''], place) => [
          ...write(label, headAt(place), height - 86, 7),
          ...write(value, headAt(place), height - 100, 10),
        ]),
        ...grid(edges, part.length),
        ...part.flatMap((cells, row) => {
          const y = tableTop - headerHeight - row * rowHeight - 14;
          return cells.flatMap((cell, column) =>
            write(cell, (edges[column] ?? 0) + 3, y, 8),
          );
        }),
      );
    }
    report(done / registers.length);
  }
  return document.save({objectsPerTick: Infinity});
}

const tasks = {drawRegisters};

export type RegisterTasks = typeof tasks;

serveTasks(tasks);
