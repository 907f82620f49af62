import {words, type Found, type Span} from '../note.ts';
import {englishDateWords, englishNumbers} from './english.ts';
import {turkishDateWords, turkishMonths, turkishNumbers} from './turkish.ts';

// "Yarınki toplantı" and "Friday's audit" give a date and belong in the title.
const ending =
  "(?:(?<describes>'s|'?(?:[dt][ae])?k[iu])|'?(?:y?[aeiu]|[dt][ae]n?))?";
const partOfDay =
  '(?:sabah|aksam|gece)(?:s?[iu]n?)?[ae]?|ogleden sonra(?:ya)?|(?:in the |at )?(?:morning|afternoon|evening|night)';

/**
 * A phrase with the small words that belong to it, such as "by" and "kadar".
 * The English "on" is one of them, but in "on iki gün" it is the Turkish for ten.
 */
export function withSurroundings(pattern: string): RegExp {
  return words(
    `(?:(?<by>by|before|until|till|due(?: on| by)?|no later than|en gec) |(?:on(?! (?:${turkishNumbers}) (?:gun|is|hafta|ay|${turkishMonths}))|for|at|(?<!bu )(?:${partOfDay})) )?(?:${pattern})` +
      `${ending}(?: gunu(?:ne)?| tarihi(?:ne|nde))?(?: (?:${partOfDay}))?(?: (?<until>kadar|dek|once|icinde)| icin)?`,
  );
}

export function isDeadline({parts}: Found): boolean {
  return Boolean(parts.by ?? parts.until);
}

/** "Not tomorrow", "geçen cuma" and "pazartesiden beri" set no due date. */
export function isRuledOut(folded: string, {start, end}: Span): boolean {
  return (
    /\b(not|last|since|every|instead of|gecen|her) +$/.test(
      folded.slice(0, start),
    ) || /^ +(degil|olmaz|yerine|beri|bu yana)\b/.test(folded.slice(end))
  );
}

/** "The pump broke this morning" and "pompa bugün bozuldu" tell what happened. */
export function tellsOfThePast(folded: string, found: Found): boolean {
  const clauseEnd = /[,;!?\n]|\.(?: |$)| (?:and|so|but|ve|ama) /;
  const before = folded.slice(0, found.start).split(clauseEnd).at(-1) ?? '';
  const [after = ''] = folded.slice(found.end).split(clauseEnd);
  const english =
    /\b(?:was|were|did|(?:broke|came|fell|[a-z]{2,}[^e]ed)(?= (?:down |up |out |again )?$))\b/;
  const turkish =
    /(?:[aeioulnrz]d[iu]|[cks]t[iu]|m[iu]s(?:t[iu])?)(?:m|k|l[ae]r)?$/;
  return !isDeadline(found) && (english.test(before) || turkish.test(after));
}

const nearby = 80;
const dateWords = `(?:${turkishDateWords}|${englishDateWords})`;
const link = '(?: (?:of|from|in|on|the|to|and|before|ile|ya da))*';
const dateWordBefore = new RegExp(`(?<![\\w'])${dateWords}${link},? $`);
// "Yarın ilk iş" and "tomorrow first thing" are whole. "Friday the 15th" is not.
const dateWordAfter = new RegExp(
  `^(?:(?:${link}|,(?= \\w+ (?:\\d|twenty|thirty))) (?!(?:ilk|son|first|last) (?!${dateWords}))${dateWords}| the (?:\\d+(?:st|nd|rd|th)|\\w+teen(?:th)?))(?![\\w'])`,
);
const number = `(?:\\d+|${turkishNumbers}|${englishNumbers})`;
const numberBefore = new RegExp(
  `(?<![\\w'])(?:${turkishNumbers}|${englishNumbers}|\\d+ ?-) $`,
);
// As in "a week and a half" and "15 Ocak'tan 3 gün önce".
const offsetAfter = new RegExp(
  `^ (?:and a half|(?:${number} )+(?:is gunu|gun|hafta|ay) (?:once|evvel|sonra))`,
);
const startsWithCounted = new RegExp(
  `^(?:${number}|\\w+days?|pazartesi|sali|carsamba|persembe|cuma|pazar)`,
);

/**
 * Whether the phrase is part of a longer one that was not understood, as
 * "Friday" is in "the first Friday of July".
 */
export function isPartOfMore(folded: string, found: Found): boolean {
  const before = folded
    .slice(Math.max(0, found.start - nearby), found.start)
    .replace(/ +/g, ' ');
  const after = folded.slice(found.end, found.end + nearby).replace(/ +/g, ' ');
  return (
    dateWordBefore.test(before) ||
    offsetAfter.test(after) ||
    (!found.parts.until && dateWordAfter.test(after)) ||
    (numberBefore.test(before) &&
      startsWithCounted.test(folded.slice(found.start)))
  );
}
