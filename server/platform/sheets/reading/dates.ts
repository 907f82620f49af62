import {addDays, yearOf} from '../../../../contract/dates.ts';
import type {DateOrder} from '../../../../contract/sheet-import.ts';
import {fold} from '../../../../contract/text.ts';
import {BadCell, textOf, type CellContext} from './cells.ts';
import type {Cell} from './lines.ts';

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

const slashed = /^(\d{1,2}) ?[/-] ?(\d{1,2}) ?[/-] ?(\d{4}|\d{2})(?!\d)/;

/**
 * The order that a date such as 03/04/2027 must have, or "either". Nothing for
 * a cell that reads the same whatever the order.
 */
export function orderShownBy(
  cell: Cell | undefined,
): DateOrder | 'either' | undefined {
  const [, first, second] = (slashed.exec(textOf(cell)) ?? []).map(Number);
  if (!first || !second || first === second) {
    return undefined;
  }
  return first > 12 ? 'day_first' : second > 12 ? 'month_first' : 'either';
}

export function readDate(
  cell: Cell,
  {today, dates}: CellContext,
): string | undefined | BadCell {
  const text = fold(textOf(cell));
  if (excelDay.test(text)) {
    return addDays('1899-12-30', parseInt(text, 10));
  }
  const [day = '', month = '', year = ''] = dateParts(
    text
      .replace(timeOfDay, '')
      .replace(slashed, dates.order === 'month_first' ? '$2/$1/$3' : '$&'),
  );
  if (dates.order === 'month_first' && orderShownBy(cell) === 'day_first') {
    return new BadCell({
      en: 'The day comes first here, but the column is read month first. Write it as 2024-12-31.',
      tr: 'Burada gün önce yazılmış, ama sütun ay önce olarak okunuyor. 2024-12-31 biçiminde yazın.',
    });
  }
  const americanClock =
    !dates.isCertain &&
    /^\d{1,2}\/\d.* [ap]m$/.test(text) &&
    day !== month &&
    Number(day) <= 12;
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

/** The time of day beside a date, as HH:mm. A date alone has midnight. */
export function readTime(cell: Cell): string | BadCell {
  const text = cell instanceof Date ? cell.toJSON() : textOf(cell);
  const [, hours = '0', minutes = '00', half] =
    /(\d{1,2}):(\d\d)[\d:.]* ?([ap]m|öö|ös)?/i.exec(text) ?? [];
  const hour = half
    ? (Number(hours) % 12) + (/pm|ös/i.test(half) ? 12 : 0)
    : Number(hours);
  return hour < 24 && Number(minutes) < 60
    ? `${String(hour).padStart(2, '0')}:${minutes}`
    : new BadCell({
        en: 'Write the time as 14:30.',
        tr: 'Saati 14:30 biçiminde yazın.',
      });
}
