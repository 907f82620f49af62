// All text here is folded: lower case, without Turkish marks.

export const monthNames = [
  'ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik',
  'january february march april may june july august september october november december',
].flatMap(names => names.split(' '));

const named = `(?<month>${monthNames.join('|')})`;
const year = '(?<year>20\\d\\d)';
const label = '\\b(?:donemi?|period|ayi?|month)[ :]+';

/** A month and its year, but not a date such as "5 Mart 2020". */
const spellings = [
  `(?<!\\b\\d{1,2}[ .])\\b${named}[ /-]{1,3}${year}`,
  `(?<![./])\\b${year}[ /-]{1,3}${named}(?![ /-]{1,3}20\\d\\d)`,
  `${label}(?<month>\\d{1,2}) ?[./-] ?${year}`,
  `${label}${year} ?[./-] ?(?<month>\\d{1,2})`,
].map(pattern => new RegExp(`${pattern}\\b`));

/** The month that a page says it is for, as YYYY-MM. */
export function printedPeriod(text: string): string | undefined {
  const [first] = spellings
    .map(spelling => spelling.exec(text))
    .filter(match => match !== null)
    .sort((a, b) => a.index - b.index);
  const {month = '', year: yyyy} = first?.groups ?? {};
  const number = Number(month) || (monthNames.indexOf(month) % 12) + 1;
  return number >= 1 && number <= 12
    ? `${yyyy}-${String(number).padStart(2, '0')}`
    : undefined;
}
