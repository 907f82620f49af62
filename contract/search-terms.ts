import type {Task} from './tasks.ts';
import {fold} from './text.ts';

const longestTerm = 40;
const mostTermsAsked = 12;

/** A shorter term must be a whole word, or "1" would find every number. */
const shortestPrefix = 3;

const joiningMarks = /[-./'’]/g;

/** Runs of letters and runs of digits, so "SN4471" and "sn-4471" are alike. */
function runsOf(folded: string): string[] {
  const runs = folded.match(/\p{L}+|\p{N}+/gu) ?? [];
  return runs.map(run => [...run].slice(0, longestTerm).join(''));
}

/** A text as it is indexed: its terms, each between spaces. "12-345" also gives "12345". */
export function indexedTerms(text: string): string {
  const folded = fold(text);
  const joined = folded.replace(joiningMarks, '');
  return ` ${[...new Set([...runsOf(folded), ...runsOf(joined)])].join(' ')} `;
}

export interface Term {
  /** Only letters, or only digits. */
  text: string;
  isPrefix: boolean;
}

export function askedTerms(query: string): Term[] {
  return [...new Set(runsOf(fold(query)))]
    .slice(0, mostTermsAsked)
    .map(text => ({text, isPrefix: text.length >= shortestPrefix}));
}

/** What `indexedTerms` contains if its text has the term. */
export function needleOf({text, isPrefix}: Term): string {
  return isPrefix ? ` ${text}` : ` ${text} `;
}

/** Finds on the device what the server's index would. */
export function termMatcher(query: string): (text: string) => boolean {
  const terms = askedTerms(query);
  return text => {
    const folded = fold(text).replace(joiningMarks, '');
    // Most texts fail this cheaper test.
    if (
      terms.length === 0 ||
      !terms.every(term => folded.includes(term.text))
    ) {
      return false;
    }
    const indexed = indexedTerms(text);
    return terms.every(term => indexed.includes(needleOf(term)));
  };
}

export type TaskWording = Pick<
  Task,
  'title' | 'description' | 'labels' | 'checklist'
>;

/** What is searched in a task besides its title. */
export function wordingBelowTitle(task: TaskWording): string {
  const lines = task.checklist.map(line => line.text);
  return [task.description, ...task.labels, ...lines].join('\n');
}

export function wordingOf(task: TaskWording): string {
  return `${task.title}\n${wordingBelowTitle(task)}`;
}

/** The words around the first one that was asked for, or nothing if there is none. */
export function excerptOf(text: string, query: string): string {
  const needles = askedTerms(query).map(needleOf);
  const words = text.split(/\s+/).filter(Boolean);
  const place = words.findIndex(word => {
    const indexed = indexedTerms(word);
    return needles.some(needle => indexed.includes(needle));
  });
  if (place < 0) {
    return '';
  }
  const [start, end] = [Math.max(0, place - 5), place + 12];
  const shown = words.slice(start, end).join(' ');
  return `${start > 0 ? '…' : ''}${shown}${end < words.length ? '…' : ''}`;
}
