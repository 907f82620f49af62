import {brokenRule} from '../../platform/http/refusal.ts';

// A workbook is built in memory.
const maxRows = 20_000;
const maxMillionCharacters = 4;

export function checkSheetSize({
  rows,
  characters,
}: {
  rows: number;
  characters: number;
}): void {
  if (rows > maxRows) {
    throw brokenRule('export_too_large', {
      en: `An export holds at most ${maxRows} rows a sheet. Narrow it by date or project.`,
      tr: `Bir sayfaya en fazla ${maxRows} satır aktarılabilir. Tarih ya da proje seçerek daraltın.`,
    });
  }
  if (characters > maxMillionCharacters * 1e6) {
    throw brokenRule('export_too_large', {
      en: `An export holds at most ${maxMillionCharacters} million characters of text a sheet. Narrow it by date or project.`,
      tr: `Bir sayfaya en fazla ${maxMillionCharacters} milyon karakterlik metin aktarılabilir. Tarih ya da proje seçerek daraltın.`,
    });
  }
}
