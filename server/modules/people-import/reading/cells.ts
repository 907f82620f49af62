import {addDays, yearOf} from '../../../../contract/dates.ts';
import type {Phrase} from '../../../../contract/language.ts';
import {roleNames} from '../../../../contract/members.ts';
import {roles, type Role} from '../../../../contract/roles.ts';
import {fold} from '../../../../contract/text.ts';
import {wordsOf} from '../../../platform/words.ts';
import type {Cell} from './headers.ts';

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

const monthNames = [
  'oca sub mar nis may haz tem agu eyl eki kas ara',
  'jan feb mar apr may jun jul aug sep oct nov dec',
].map(names => names.split(' '));

const timeOfDay = /[ t,]+\d{1,2}:\d{2}.*$/;
/** Excel's day numbers from 1927 to 2091. Smaller ones could be a year. */
const excelDay = /^[1-6]\d{4}([.,]\d+)?$/;

/** Day, month and year, in whichever of the known orders they are written. */
function dateParts(text: string): (string | undefined)[] {
  const named = /^(\d{1,2})[ ./-]*([a-z]{3})[a-z]*[ .,/-]*(\d{4}|\d{2})$/.exec(
    text.replace(/^([a-z]+)\.? (\d{1,2}),? /, '$2 $1 '),
  );
  if (named) {
    const month =
      Math.max(...monthNames.map(names => names.indexOf(named[2] ?? ''))) + 1;
    return [named[1], String(month), named[3]];
  }
  const yearFirst =
    /^(\d{4})[./-](\d{1,2})[./-](\d{1,2})$/.exec(text) ??
    /^(19\d\d|20\d\d)(\d\d)(\d\d)$/.exec(text);
  return (
    yearFirst?.slice(1).reverse() ??
    /^(\d{1,2}) ?[./-] ?(\d{1,2}) ?[./-] ?(\d{4}|\d{2})\.?$/
      .exec(text)
      ?.slice(1) ??
    []
  );
}

/** A two-digit year is the latest that is not beyond next year. */
function fullYear(year: string, today: string): number {
  const latest = yearOf(today) + 1;
  return year.length === 4
    ? Number(year)
    : latest - ((latest - Number(year)) % 100);
}

/** What Excel and payroll databases write for a date that was never entered. */
const noDate = ['1899-12-30', '1899-12-31', '1900-01-01'];

export function readDate(
  cell: Cell,
  today: string,
): string | undefined | BadCell {
  const text = fold(textOf(cell));
  if (excelDay.test(text)) {
    return addDays('1899-12-30', parseInt(text, 10));
  }
  const [day = '', month = '', year = ''] = dateParts(
    text.replace(timeOfDay, ''),
  );
  const americanClock =
    /^\d{1,2}\/.* [ap]m$/.test(text) && day !== month && Number(day) <= 12;
  if ((Number(month) > 12 && Number(day) <= 12) || americanClock) {
    return new BadCell({
      en: 'The month seems to come first. Write every date in the column day first, as 31.12.2024, or as 2024-12-31.',
      tr: 'Ay, günden önce yazılmış görünüyor. Sütundaki tüm tarihleri 31.12.2024 ya da 2024-12-31 biçiminde yazın.',
    });
  }
  const date = `${fullYear(year, today)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (noDate.includes(date)) {
    return undefined;
  }
  return new Date(date).toJSON()?.startsWith(date)
    ? date
    : new BadCell({
        en: 'This is not a date. Write it as 31.12.2024 or 2024-12-31.',
        tr: 'Geçerli bir tarih değil. 31.12.2024 ya da 2024-12-31 biçiminde yazın.',
      });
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

const roleWords = new Map<string, Role>([
  ...roles.flatMap(role =>
    [role, ...Object.values(roleNames[role])].map(
      name => [fold(name), role] as const,
    ),
  ),
  ['personel', 'employee'],
]);

export function readRoles(cell: Cell): Role[] | BadCell {
  const named = fold(textOf(cell))
    .split(/ ?[,;/|+] ?/)
    .filter(Boolean)
    .map(word => roleWords.get(word));
  const known = named.filter(role => role !== undefined);
  const choices = (language: keyof Phrase): string =>
    roles.map(role => roleNames[role][language]).join(', ');
  return known.length === named.length
    ? [...new Set(known)]
    : new BadCell({
        en: `Choose from: ${choices('en')}.`,
        tr: `Şunlardan seçin: ${choices('tr')}.`,
      });
}

export const weekdayNames: Record<keyof Phrase, string[]> = {
  en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  tr: ['Pzt', 'Sal', 'Çar', 'Per', 'Cum', 'Cmt', 'Paz'],
};

const weekdayNumbers = new Map(
  [
    ...Object.values(weekdayNames).map(names => names.join(' ')),
    'monday tuesday wednesday thursday friday saturday sunday',
    'pazartesi sali carsamba persembe cuma cumartesi pazar',
  ].flatMap(week =>
    wordsOf(week).map((name, index) => [name, index + 1] as const),
  ),
);

/** Days go by name only: a lone "5" could be Friday or five days. */
export function readWorkDays(cell: Cell): number[] | BadCell {
  const spans = fold(textOf(cell))
    .replace(/ ?[-–] ?/g, '-')
    .split(/[,;/ ]+/)
    .filter(Boolean);
  const days = spans.flatMap(span => {
    const ends = span.split('-').map(name => weekdayNumbers.get(name) ?? NaN);
    const [from = NaN, to = from] = ends;
    if (ends.length > 2) {
      return ends;
    }
    return from <= to
      ? Array.from({length: to - from + 1}, (_, offset) => from + offset)
      : [NaN];
  });
  return days.some(Number.isNaN)
    ? new BadCell({
        en: 'Name the days, as Mon-Sat or Mon, Wed, Fri.',
        tr: 'Günleri Pzt-Cmt ya da Pzt, Çar, Cum biçiminde yazın.',
      })
    : [...new Set(days)];
}

export function readActive(cell: Cell): boolean | BadCell {
  const text = fold(textOf(cell));
  if (/^(yes|y|true|1|active|evet|e|dogru|aktif|calisiyor)$/.test(text)) {
    return true;
  }
  return /^(no|n|false|0|inactive|left|hayir|h|yanlis|pasif|ayrildi)$/.test(
    text,
  )
    ? false
    : new BadCell({en: 'Write Yes or No.', tr: 'Evet ya da Hayır yazın.'});
}
