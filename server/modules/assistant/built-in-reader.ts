import type {Suggestion} from '../../../contract/assistant.ts';
import {noteOf, without} from './note.ts';
import {readDue, type Reader} from './read-due.ts';
import {readPriority} from './read-priority.ts';

const longestTitle = 120;

function titleFrom(text: string, locale: string): string {
  // "2. kat" is no end of a sentence.
  const [sentence = ''] = text.split(/\n|(?<!\d)[.!?]+(?: |$)/);
  const whole = sentence.replace(/[\s,;:.–-]+$/, '');
  const title =
    whole.length > longestTitle
      ? `${whole.slice(0, longestTitle).replace(/ \S*$/, '')}…`
      : whole;
  return title.replace(/^./u, letter => letter.toLocaleUpperCase(locale));
}

/** Reads everyday Turkish and English dates and urgency, with no model. */
export function readNote(typed: string, reader: Reader): Suggestion {
  const note = noteOf(typed);
  const due = readDue(note, reader);
  const urgency = readPriority(note);
  const isTurkish =
    /[çğıöşüİ]/.test(typed) ||
    (reader.language === 'tr' && !/\b(the|by|to)\b/.test(note.folded));
  const locale = isTurkish ? 'tr' : 'en';
  const title =
    titleFrom(without(note, [...due.spans, ...urgency.spans]), locale) ||
    titleFrom(note.text, locale) ||
    note.text.slice(0, longestTitle);
  return {
    title,
    description: note.text,
    due_at: due.due_at,
    priority: urgency.priority,
  };
}
