import {fold} from '../../../../contract/text.ts';
import {wordsOf} from '../../../platform/words.ts';

const nameLabel =
  /\badi?[ ,/-]+(?:ve )?soyadi?\b|\bsoyadi?[ ,/-]+adi?\b|\b(?:employee|staff|full) name\b|^name\b/;
const signatureBox = /\bimza|\bsignature/;
/** A table has the name under its heading, and may wrap it around its label. */
const linesUnderLabel = 3;
const shortestCutName = 3;

/** The lines in which a page says whose it is. Empty when it has no such label. */
export function nameLines(lines: string[]): string {
  return lines
    .flatMap((line, row) =>
      nameLabel.test(line) && !signatureBox.test(line)
        ? lines.slice(Math.max(0, row - 1), row + 1 + linesUnderLabel)
        : [],
    )
    .join('\n');
}

/** Payroll programs lose Turkish letters, cut long names short and use initials. */
function isPrinted(word: string, text: string, isSurname: boolean): boolean {
  const plain = fold(word);
  const letters = [...word].map(letter =>
    /[a-z\d]/i.test(letter) ? fold(letter) : `(?:${fold(letter)}|[^\\sa-z])?`,
  );
  return (
    new RegExp(`(?<!\\p{L})${letters.join('')}(?!\\p{L})`, 'u').test(text) ||
    wordsOf(text).some(shown =>
      isSurname
        ? shown.length >= shortestCutName && plain.startsWith(shown)
        : shown === plain[0] && text.includes(`${shown}.`),
    )
  );
}

/** Whether the text has the surname and a given name. Either alone fits too many people. */
export function showsName(text: string, name: string): boolean {
  const given = name.replace(/\(.*\)/, '').match(/[\p{L}\d]+/gu) ?? [];
  const surname = given.pop() ?? '';
  return (
    isPrinted(surname, text, true) &&
    (given.length === 0 || given.some(word => isPrinted(word, text, false)))
  );
}

/** Two prints of one name may differ in order, in initials or by a name left out. */
export function isSameName(one: string, other: string): boolean {
  const [fewer = [], more = []] = [wordsOf(one), wordsOf(other)].sort(
    (a, b) => a.length - b.length,
  );
  const isCutFrom = (short: string, long: string, words: string[]): boolean =>
    long.startsWith(short) && (short.length === 1 || short === words.at(-1));
  return fewer.every(word =>
    more.some(
      match =>
        word === match ||
        isCutFrom(word, match, fewer) ||
        isCutFrom(match, word, more),
    ),
  );
}
