import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import fontkit from '@pdf-lib/fontkit';
import {PDFDocument, type PDFFont} from 'pdf-lib';

export interface Pdf {
  document: PDFDocument;
  regular: PDFFont;
  bold: PDFFont;
}

const {resolve} = createRequire(import.meta.url);

/** An empty PDF with fonts that have the Turkish letters the built-in ones lack. */
export async function newPdf(): Promise<Pdf> {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  const embed = async (name: string): Promise<PDFFont> =>
    document.embedFont(
      await readFile(resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`)),
      {subset: true},
    );
  return {
    document,
    regular: await embed('DejaVuSans'),
    bold: await embed('DejaVuSans-Bold'),
  };
}
