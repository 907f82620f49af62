import {words, type Found} from '../note.ts';
import {englishNumbers} from './english.ts';
import {turkishNumbers} from './turkish.ts';

export const timePatterns = [
  '(?:saat )?(?<hour>[01]?\\d|2[0-3]):(?<minute>[0-5]\\d)(?: )?(?<half>am|pm)?',
  '(?<hour>1[0-2]|0?[1-9])(?:\\.(?<minute>[0-5]\\d))?(?: )?(?<half>am|pm)',
  'saat (?<hour>[01]?\\d|2[0-3])(?:\\.(?<minute>[0-5]\\d))?',
  // The others could be dates, such as 15.01.
  "(?<hour>[01]?\\d|2[0-3])\\.(?<minute>00|1[3-9]|[2-5]\\d)(?='[dty]?[ae])",
  "(?<=(?:yarin|bugun|gunu|sabah|aksam|gece|ogleden sonra)(?:s?[iu])? )(?<hour>[01]?\\d|2[0-3])(?:\\.(?<minute>[0-5]\\d))?(?='[dty]?[ae])",
  '(?<=at )(?<hour>1[0-2]|[1-9])(?! (?!on |tomorrow|today|tonight)[a-z])',
  'oglen|ogleye|noon',
];

const timeInWords = words(
  [
    "bucuk'?ta|bucug'?a",
    'ceyrek (?:gece|kala|var)',
    `saat (?:${turkishNumbers})'?[dty]?[aeiu]`,
    '(?:half|quarter) past|quarter to',
    `${englishNumbers} (?:o'clock|pm|am)`,
  ].join('|'),
);

/** A time such as "üç buçukta" is not read, and the usual hour would be wrong for it. */
export function hasTimeInWords(folded: string): boolean {
  return folded.search(timeInWords) >= 0;
}

/** The time as HH:mm, or nothing for the small hours, which could be on either of two dates. */
export function clockTime(
  {hour = '12', minute, half}: Found['parts'],
  wordsAround: string,
): string | undefined {
  const isNight = /gece|night/.test(wordsAround);
  if (isNight && (Number(hour) < 6 || hour === '12')) {
    return undefined;
  }
  // "Saat 3'te" is in the afternoon unless the note says morning.
  const isLate = half
    ? half === 'pm'
    : isNight ||
      /aksam|evening|afternoon|ogleden sonra/.test(wordsAround) ||
      (/^[1-6]$/.test(hour) && !/sabah|morning/.test(wordsAround));
  const hours =
    half || isLate ? (Number(hour) % 12) + (isLate ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minute ?? '00'}`;
}
