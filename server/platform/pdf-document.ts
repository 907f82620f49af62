import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import fontkit from '@pdf-lib/fontkit';
import {PDFDocument, type PDFFont} from 'pdf-lib';

const fontFile = createRequire(import.meta.url).resolve(
  'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
);

/** An empty PDF with a font that, unlike the built-in ones, has Turkish letters. */
export async function newPdf(): Promise<{
  document: PDFDocument;
  font: PDFFont;
}> {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  const font = await document.embedFont(await readFile(fontFile), {
    subset: true,
    features: {kern: false, liga: false},
  });
  return {document, font};
}

/** Breaks at spaces, and inside a word that is wider than the line. */
export function wrapText(
  text: string,
  font: PDFFont,
  size: number,
  room: number,
): string[] {
  // The font has no kerning, so a line is as wide as its characters together.
  const widths = new Map<string, number>();
  const widthOf = (part: string): number =>
    [...part].reduce((sum, character) => {
      const width =
        widths.get(character) ?? font.widthOfTextAtSize(character, size);
      widths.set(character, width);
      return sum + width;
    }, 0);
  return text.split(/\r?\n/).flatMap(paragraph => {
    const lines: string[] = [];
    let line = '';
    for (const character of paragraph.replace(/\s/g, ' ')) {
      if (widthOf(line + character) > room) {
        const cut = line.lastIndexOf(' ') + 1 || line.length;
        lines.push(line.slice(0, cut));
        line = line.slice(cut);
      }
      line += character;
    }
    return [...lines, line];
  });
}
