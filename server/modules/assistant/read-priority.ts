import {normalPriority} from '../../../contract/tasks.ts';
import {findAll, words, type Note, type Span} from './note.ts';

const pressing =
  'urgent|important|critical|an emergency|a priority|high priority';

/** Denials first, since each contains the word that it denies. */
const phrases: [priority: number, pattern: string][] = [
  [
    4,
    '(?:cok |pek |hic )?(?:acil|onemli|kritik|oncelikli|ivedi) (?:degil(?:dir)?|olmayan)',
  ],
  [
    4,
    `(?:it's |it is |it |this is )?(?:not|isn't|isnt|nothing) (?:that |very |so |at all )?(?:${pressing})|non-urgent`,
  ],
  [
    4,
    '(?:acelesi|acele|aciliyeti?) yok|acele etme(?:yin)?|(?:musait|firsat|vakit) (?:olunca|oldugunda|bulunca)|dusuk oncelik(?:li)?',
  ],
  [
    4,
    'no (?:rush|hurry)|low priority|when(?:ever)? you (?:can|have time|get a chance)',
  ],
  // An emergency exit and "hemen yanındaki" are in no hurry.
  [
    1,
    '(?:cok )?acil(?:en|dir| olarak)?(?! (?:cikis|durum|stop|aydinlatma|servis|toplanma))|ivedi(?:likle)?|derhal|bir an once',
  ],
  [1, '(?<!hemen )hemen(?! (?:hemen|yan|alt|ust|arka|onun|karsi))'],
  [
    1,
    "(?:it's |it is |this is )?(?:very )?urgent(?:ly)?|asap|as soon as possible|immediately|right away|(?:kritik|critical|emergency)(?=[:!,.]|$)",
  ],
  [
    2,
    "(?:cok )?onemli(?:dir)?|(?:yuksek )?oncelikli|yuksek oncelik|(?:it's |it is )?(?:very )?important|high priority",
  ],
];

const patterns = phrases.map(([priority, pattern]) => ({
  priority,
  regex: words(pattern),
}));

export function readPriority(note: Note): {priority: number; spans: Span[]} {
  const named = patterns
    .map(({priority, regex}) => ({priority, spans: findAll(note, regex)}))
    .filter(({spans}) => spans.length > 0);
  const priority = named[0]?.priority ?? normalPriority;
  return {
    priority,
    spans: named.flatMap(each =>
      each.priority === priority ? each.spans : [],
    ),
  };
}
