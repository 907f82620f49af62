// All text here is folded: lower case, without Turkish marks.

export const monthNames = [
  'ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik',
  'january february march april may june july august september october november december',
].flatMap(names => names.split(' '));

const named = `(?<month>${monthNames.join('|')})`;
const number = '(?<month>\\d{1,2})';
const apart = ' ?[./-] ?';
const year = '(?<year>20\\d\\d)';
const label = '\\b(?:donemi?|period|ayi?|month|ay ?/ ?yil)[ :]+';
const labelAfter = ' (?:donemi|ayi)(?! *:)';

/** A month and its year, but not a date such as "5 Mart 2020". */
const spellings = [
  `(?<!\\b\\d{1,2}[ .])\\b${named}[ /-]{1,3}${year}`,
  `(?<![./])\\b${year}[ /-]{1,3}${named}(?![ /-]{1,3}20\\d\\d)`,
  `${label}${number}${apart}${year}`,
  `${label}${year}(?:${apart}|(?=\\d\\d))${number}`,
  `(?<![./-])\\b${number}${apart}${year}${labelAfter}`,
  `\\b${year}${apart}${number}${labelAfter}`,
  `\\byili?[ :]+${year} +ayi?[ :]+${number}`,
  // A range of dates counts only if it starts on the 1st and ends in the same month.
  `${label}0?1[./]${number}[./]${year} ?[-–] ?\\d\\d[./]\\k<month>[./]\\k<year>`,
].map(pattern => new RegExp(`${pattern}\\b`));

/** The month that a page says it is for, as YYYY-MM. */
export function printedPeriod(text: string): string | undefined {
  const [first] = spellings
    .map(spelling => spelling.exec(text))
    .filter(match => match !== null)
    .sort((a, b) => a.index - b.index);
  const {month = '', year: yyyy} = first?.groups ?? {};
  const place = Number(month) || (monthNames.indexOf(month) % 12) + 1;
  return place >= 1 && place <= 12
    ? `${yyyy}-${String(place).padStart(2, '0')}`
    : undefined;
}
