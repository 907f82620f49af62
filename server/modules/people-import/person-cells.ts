import type {Phrase} from '../../../contract/language.ts';
import {roleNames} from '../../../contract/members.ts';
import {roles, type Role} from '../../../contract/roles.ts';
import {fold} from '../../../contract/text.ts';
import {
  BadCell,
  readCode,
  textOf,
} from '../../platform/sheets/reading/cells.ts';
import type {Cell} from '../../platform/sheets/reading/lines.ts';
import {wordsOf} from '../../platform/words.ts';

/** Active Directory writes a manager as "CN=Ali Ak,OU=…". */
export function readManager(cell: Cell): string | BadCell {
  return (
    /^CN=([^,]+),\s*(?:OU|CN|DC)=/i.exec(textOf(cell))?.[1] ?? readCode(cell)
  );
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
