import type {Suggestion} from '../../../contract/assistant.ts';
import {noteOf, without} from './note.ts';
import {readDue, type Reader} from './read-due.ts';
import {readPriority} from './read-priority.ts';

const longestTitle = 120;

// The full stops of "2. kat", "Dr. Ahmet" and "A. Yılmaz" end no sentence.
const sentenceEnd =
  /\n|[!?]+(?: |$)|(?<!\d|(?<!\p{L})(?:\p{L}|dr|prof|doç|av|sn|müh|mr|mrs|ms|no|nr|st|vb|vs|bkz|ltd|şti|mah|cad|sok|tel))\.+(?: |$)/iu;

function titleFrom(text: string, locale: string): string {
  const [sentence = ''] = text.split(sentenceEnd);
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
    due_words: due.due_words,
    priority: urgency.priority,
  };
}
