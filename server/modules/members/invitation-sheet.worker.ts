import {deflateSync} from 'node:zlib';
import {
  drawObject,
  concatTransformationMatrix,
  grayscale,
  PageSizes,
  popGraphicsState,
  pushGraphicsState,
  type PDFFont,
  type PDFPage,
} from 'pdf-lib';
import qrcode from 'qrcode';
import type {Language} from '../../../contract/language.ts';
import {lifetimeInDays} from '../accounts/links.ts';
import {batches} from '../../platform/db/batches.ts';
import {newPdf} from '../../platform/pdf-document.ts';
import type {ReportProgress} from '../../platform/workers/messages.ts';
import {serveTasks} from '../../platform/workers/serve-tasks.ts';

interface Card {
  display_name: string;
  login: string;
  staff_no: string | null;
  url: string;
}

interface Sheet {
  organisation: string;
  language: Language;
  cards: Card[];
}

const [pageWidth, pageHeight] = PageSizes.A4;
const cardsPerPage = 6;
const margin = 28;
const padding = 14;
const cardHeight = (pageHeight - 2 * margin) / cardsPerPage;
const codeSize = cardHeight - 2 * padding;
const textLeft = margin + codeSize + 2 * padding + 6;
const textWidth = pageWidth - margin - padding - textLeft;

const wording = {
  en: {
    login: 'You sign in as',
    scan: 'Scan the code with your phone’s camera and choose a password.',
    limits: `It is for you alone, and works once, for ${lifetimeInDays.invite} days.`,
  },
  tr: {
    login: 'Giriş adınız',
    scan: 'Kodu telefonunuzun kamerasıyla okutun ve parolanızı belirleyin.',
    limits: `Size özeldir; ${lifetimeInDays.invite} gün geçerlidir ve bir kez kullanılabilir.`,
  },
};

/** Some viewers smooth an enlarged picture, which would blur single pixels. */
const pixelsPerModule = 8;

/** As a one-bit picture, in which a module is one byte wide. */
function drawCode(page: PDFPage, url: string, x: number, y: number): void {
  const {size, data} = qrcode.create(url, {errorCorrectionLevel: 'M'}).modules;
  const {context} = page.doc;
  const rows = batches([...data], size).flatMap(row =>
    Array<Uint8Array>(pixelsPerModule).fill(
      Uint8Array.from(row, dark => (dark ? 0 : 255)),
    ),
  );
  const picture = context.stream(deflateSync(Buffer.concat(rows)), {
    Type: 'XObject',
    Subtype: 'Image',
    Filter: 'FlateDecode',
    Width: size * pixelsPerModule,
    Height: size * pixelsPerModule,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 1,
  });
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(codeSize, 0, 0, codeSize, x, y),
    drawObject(page.node.newXObject('Code', context.register(picture))),
    popGraphicsState(),
  );
}

function drawCard(
  page: PDFPage,
  font: PDFFont,
  {organisation, language}: Sheet,
  card: Card,
  top: number,
): void {
  const words = wording[language];
  const lines: [text: string, size: number, drop: number][] = [
    [organisation, 9, 22],
    [[card.display_name, card.staff_no].filter(Boolean).join(' · '), 14, 41],
    [`${words.login}: ${card.login}`, 11, 59],
    [words.scan, 9, 80],
    [words.limits, 9, 93],
    [card.url, 7, 113],
  ];
  for (const [line, size, drop] of lines) {
    const text = line.replace(/\s+/g, ' ');
    const fitting = Math.min(size, textWidth / font.widthOfTextAtSize(text, 1));
    page.drawText(text, {x: textLeft, y: top - drop, size: fitting});
  }
  drawCode(page, card.url, margin + padding, top - padding - codeSize);
  page.drawRectangle({
    x: margin,
    y: top - cardHeight,
    width: pageWidth - 2 * margin,
    height: cardHeight,
    borderColor: grayscale(0.6),
    borderWidth: 0.5,
    borderDashArray: [4, 4],
  });
}

async function drawSheet(
  sheet: Sheet,
  report: ReportProgress,
): Promise<Uint8Array> {
  const {document, font} = await newPdf();
  const pages = batches(sheet.cards, cardsPerPage);
  for (const cards of pages) {
    const page = document.addPage(PageSizes.A4);
    page.setFont(font);
    cards.forEach((card, row) =>
      drawCard(page, font, sheet, card, pageHeight - margin - row * cardHeight),
    );
    report(document.getPageCount() / pages.length);
  }
  return document.save({objectsPerTick: Infinity});
}

const tasks = {drawSheet};

export type SheetTasks = typeof tasks;

serveTasks(tasks);
