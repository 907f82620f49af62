import type {Phrase} from '../../../../contract/language.ts';
import type {DateOrder} from '../../../../contract/sheet-import.ts';
import {fold} from '../../../../contract/text.ts';
import type {Cell} from './lines.ts';

export interface CellContext {
  today: string;
  timeZone: string;
  /** How the column's slashed dates are read, and whether that is more than the country's custom. */
  dates: {order: DateOrder; isCertain: boolean};
}

/** Gives the cell's value, a `BadCell`, or nothing if the cell stands for none. */
export type CellReader = (cell: Cell, context: CellContext) => unknown;

/** A cell that cannot be read without guessing, and how to put it right. */
export class BadCell {
  constructor(readonly phrase: Phrase) {}
}

/** Without invisible characters, odd spaces, or Excel's ways to mark text. */
export function textOf(cell: Cell | undefined): string {
  const text = cell instanceof Date ? cell.toJSON()?.slice(0, 10) : cell;
  return String(text ?? '')
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=[=+\-@\d])/, '$1')
    .replace(/([,;][ "]*)'(?=[=+\-@])/g, '$1');
}

const blank = /^(?:[-–—]*|yok|n\/a|null)$/i;

export function isBlank(text: string): boolean {
  return blank.test(text);
}

export function formulaError(cell: Cell): BadCell | undefined {
  return /^#[A-ZĞİ/0]+[!?]?$|^#{3,}$/.test(textOf(cell))
    ? new BadCell({
        en: 'The cell holds a formula error.',
        tr: 'Hücrede formül hatası var.',
      })
    : undefined;
}

export function readText(cell: Cell): string | BadCell {
  const text = textOf(cell);
  return text.includes('\ufffd')
    ? new BadCell({
        en: 'Some letters were lost. Save the file as XLSX or as CSV UTF-8.',
        tr: 'Bazı harfler bozulmuş. Dosyayı XLSX ya da CSV UTF-8 olarak kaydedin.',
      })
    : text;
}

/** A staff or phone number, which a spreadsheet may have turned into something else. */
export function readCode(cell: Cell): string | BadCell {
  const text = textOf(cell);
  if (
    cell instanceof Date ||
    /^\d([.,]\d+)?e\+\d+$|^\d+[.,]\d*[1-9]\d*$|^\d+[.,]000$/i.test(text)
  ) {
    return new BadCell({
      en: 'The spreadsheet has changed this number. Format the column as text and type it again.',
      tr: 'Tablo programı bu numarayı değiştirmiş. Sütunu metin olarak biçimlendirip yeniden yazın.',
    });
  }
  return readText(text.replace(/^(\d+)[.,]00?$/, '$1'));
}

/** A text of several lines, such as a description. */
export function readParagraphs(cell: Cell): string | BadCell {
  const text = readText(cell);
  return typeof cell === 'string' && typeof text === 'string'
    ? cell
        .split(/\r\n?|\n/)
        .map(textOf)
        .join('\n')
        .trim()
    : text;
}

export function readDays(cell: Cell): number | BadCell {
  if (typeof cell === 'number') {
    return Math.round(cell * 1e6) / 1e6;
  }
  const text = fold(textOf(cell))
    .replace(/ ?(gun|days?)$/, '')
    .replace(/^[−–] ?(.*)|^\((.*)\)$|^(.*)-$/, '-$1$2$3');
  if (/^[-+]?[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return new BadCell({
      en: 'This could be a decimal or a thousand. Write days with one decimal at most, as 12.5.',
      tr: 'Ondalık mı binlik mi olduğu belli değil. Günü en fazla bir ondalıkla, 12,5 gibi yazın.',
    });
  }
  return /^[-+]?(\d+([.,]\d*)?|[.,]\d+)(e[-+]?\d+)?$/.test(text)
    ? Number(text.replace(',', '.'))
    : new BadCell({
        en: 'Write a number of days, such as 12.5.',
        tr: 'Gün sayısını 12,5 gibi yazın.',
      });
}

/** Also takes the words with which lists say whether someone is active. */
export function readYesNo(cell: Cell): boolean | BadCell {
  const text = fold(textOf(cell));
  if (
    /^(yes|y|true|1|active|evet|e|dogru|aktif|calisiyor|enabled|employed|onboarding)$/.test(
      text,
    )
  ) {
    return true;
  }
  return /^(no|n|false|0|inactive|left|hayir|h|yanlis|pasif|ayrildi|disabled|suspended|archived|terminated|former)$/.test(
    text,
  )
    ? false
    : new BadCell({en: 'Write Yes or No.', tr: 'Evet ya da Hayır yazın.'});
}
