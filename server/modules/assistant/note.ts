import {fold} from '../../../contract/text.ts';

export interface Span {
  start: number;
  end: number;
}

/** A note, and its folded twin in which every character keeps its place. */
export interface Note {
  text: string;
  folded: string;
}

export function noteOf(typed: string): Note {
  const text = typed.normalize('NFC');
  const folded = text.replace(/’/g, "'").replace(/[^\n]/g, character => {
    const plain = /\s/.test(character) ? ' ' : fold(character);
    return plain.length === 1 ? plain : character;
  });
  return {text, folded};
}

export interface Found extends Span {
  parts: Record<string, string | undefined>;
}

/** A pattern that matches whole words, where a space stands for any run of them. */
export function words(pattern: string): RegExp {
  return new RegExp(
    `(?<![\\w'.:/-])(?:${pattern.replaceAll(' ', '(?: +)')})(?![\\w'-]|[.:/]\\d)`,
    'g',
  );
}

export function findAll(
  {folded}: Pick<Note, 'folded'>,
  pattern: RegExp,
): Found[] {
  return [...folded.matchAll(pattern)].map(match => ({
    start: match.index,
    end: match.index + match[0].length,
    parts: match.groups ?? {},
  }));
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

/** The text with spaces in place of those spans, so that the rest keeps its place. */
export function blanked(text: string, spans: Span[]): string {
  return text.replace(/[^]/g, (character, index: number) =>
    spans.some(({start, end}) => start <= index && index < end)
      ? ' '
      : character,
  );
}

/** The note without those spans, and without the punctuation they leave behind. */
export function without({text}: Note, spans: Span[]): string {
  return blanked(text, spans)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/\( ?\)/g, '')
    .replace(/( ?[,;:])+ ?(?=[,;:.!?](?:\s|$))| (?=[,;:.!?](?:\s|$))/g, '')
    .replace(/^[\s,;:.!?–-]+/, '');
}
