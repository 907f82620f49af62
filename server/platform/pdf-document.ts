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
