import {fold} from '../../../../contract/text.ts';
import {wordsOf} from '../../../platform/words.ts';
import {monthNames} from './printed-period.ts';
import type {Person, Roster} from './roster.ts';

const months = monthNames.join('|');

/** Words that a payslip's file name may hold. In "scan_0042" the number only counts scans. */
const expectedWord = new RegExp(
  `^(?:bordro(?:su)?|ucret|maas|hesap|pusula(?:si)?|payslip|pay|slip|salary|sicil|personel|staff|employee|no|${months})$`,
);

function withoutPeriod(name: string, period: string): string {
  const [year, month] = [period.slice(0, 4), `0?${Number(period.slice(5))}`];
  const spellings = [
    `${year}[-_. ]?${month}`,
    `${month}[-_. ]?${year}`,
    `(?:${months})[-_. ]?${year}`,
    `${year}[-_. ]?(?:${months})`,
  ];
  return name.replace(
    new RegExp(`(?<!\\d)(?:${spellings.join('|')})(?!\\d)`),
    ' ',
  );
}

/** The one person whose staff number or national id is in a file's name, if the name can mean nothing else. */
export function personInFileName(
  fileName: string,
  period: string,
  roster: Roster,
): Person | undefined {
  const stem = fold(fileName).replace(/^.*[/\\]|( ?\(\d+\))?\.pdf$/g, '');
  const rest = withoutPeriod(stem, period);
  const whole = roster.withNumber(stem);
  const numbers = wordsOf(rest).filter(word => /\d/.test(word));
  const [person, ...others] =
    whole.length > 0
      ? whole
      : numbers.length === 1
        ? numbers.flatMap(number => [
            ...roster.withNumber(number),
            ...roster.withNationalId(number),
          ])
        : [];
  if (!person || others.length > 0) {
    return undefined;
  }
  const own = [
    ...wordsOf(`${person.display_name} ${person.staff_no}`),
    ...numbers,
  ];
  const isPlain = wordsOf(rest).every(
    word => own.includes(word) || expectedWord.test(word),
  );
  return isPlain ? person : undefined;
}
