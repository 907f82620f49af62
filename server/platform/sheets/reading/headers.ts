import type {Phrase} from '../../../../contract/language.ts';
import type {ImportChoices} from '../../../../contract/sheet-import.ts';
import {wordsOf} from '../../words.ts';
import {textOf, type CellReader} from './cells.ts';
import type {Cell, Line} from './lines.ts';

export interface ColumnKind {
  title: Phrase;
  /** Its other titles, separated by "|". */
  synonyms: string;
  /** Titles that count only where no other column means the same. */
  vague?: string;
  /** Of several such columns, the first or all are read. Otherwise the import asks. */
  several?: 'first' | 'all';
  read: CellReader;
  isDate?: true;
}

export type ColumnKinds<Heading extends string> = Record<Heading, ColumnKind>;

/** Joins the titles of a contract with the ways in which the columns are found and read. */
export function columnKinds<Heading extends string>(
  titles: Record<Heading, Phrase>,
  kinds: Record<NoInfer<Heading>, Omit<ColumnKind, 'title'>>,
): ColumnKinds<Heading> {
  const entries = (Object.keys(titles) as Heading[]).map(heading => [
    heading,
    {...kinds[heading], title: titles[heading]},
  ]);
  return Object.fromEntries(entries);
}

export interface Header<Heading> {
  /** Its place among the lines. */
  index: number;
  /** No two are the same, unless they are empty. */
  titles: string[];
  headings: (Heading | undefined)[];
  /** How many columns were recognised. */
  known: number;
}

export const rowsAboveHeader = 50;

const abbreviations = new Map([
  ['tar', 'tarihi'],
  ['trh', 'tarihi'],
]);

/** Case, marks, spacing, punctuation, a note in brackets and "Trh." for a date do not count. */
function keyOf(title: string): string {
  return wordsOf(
    title.replace(/\([^)]*\)|\[[^\]]*\]/g, '').replace(/ ?#$/, ' no'),
  )
    .map(word => abbreviations.get(word) ?? word)
    .join('');
}

function titlesOf(cells: Cell[]): string[] {
  const seen = new Map<string, number>();
  return cells.map(cell => {
    const title = textOf(cell).slice(0, 80);
    const count = (seen.get(title) ?? 0) + 1;
    seen.set(title, count);
    return title && count > 1 ? `${title} (${count})` : title;
  });
}

const strengths = {vague: 0, known: 1, chosen: 2};

interface Meaning<Heading> {
  heading: Heading | undefined;
  strength: number;
}

/** Gives the function that finds a sheet's header, whatever stands above it. */
export function headerFinder<Heading extends string>(
  kinds: ColumnKinds<Heading>,
  choices: ImportChoices['columns'] = {},
): (lines: Line[]) => Header<Heading> {
  const headings = Object.keys(kinds) as Heading[];
  const meanings = new Map<string, Meaning<Heading>>();
  for (const heading of headings) {
    const {title, synonyms, vague = ''} = kinds[heading];
    const learn = (titles: string[], strength: number): void =>
      titles.forEach(each => meanings.set(keyOf(each), {heading, strength}));
    learn([title.en, title.tr, ...synonyms.split('|')], strengths.known);
    learn(vague.split('|'), strengths.vague);
  }
  meanings.delete('');

  function meaningOf(title: string): Meaning<Heading> | undefined {
    return Object.hasOwn(choices, title)
      ? {
          heading: headings.find(heading => heading === choices[title]),
          strength: strengths.chosen,
        }
      : meanings.get(keyOf(title));
  }

  function headerAt(cells: Cell[], index: number): Header<Heading> {
    const titles = titlesOf(cells);
    const meant = titles.map(meaningOf);
    const strongest = new Map<Heading | undefined, number>();
    for (const {heading, strength} of meant.filter(each => !!each)) {
      strongest.set(heading, Math.max(strength, strongest.get(heading) ?? 0));
    }
    const taken = new Set<Heading>();
    const found = meant.map(meaning => {
      if (!meaning?.heading) {
        return undefined;
      }
      const {heading, strength} = meaning;
      const {several} = kinds[heading];
      const yields =
        (several !== 'all' && strength !== strongest.get(heading)) ||
        (several === 'first' && taken.has(heading));
      if (!yields) {
        taken.add(heading);
      }
      return yields ? undefined : heading;
    });
    return {index, titles, headings: found, known: taken.size};
  }

  // Where no title is known, the header is the first of the fullest rows.
  const rank = ({known, titles}: Header<Heading>): number =>
    known > 0 ? known * 1e6 : titles.filter(Boolean).length;
  return lines =>
    lines
      .slice(0, rowsAboveHeader)
      .map(({cells}, index) => headerAt(cells, index))
      .reduce(
        (best, header) => (rank(header) > rank(best) ? header : best),
        headerAt([], 0),
      );
}
