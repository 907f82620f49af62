import {fold} from '../../contract/text.ts';

/** A text's words, folded and without punctuation. */
export function wordsOf(text: string): string[] {
  return fold(text).match(/[\p{L}\d]+/gu) ?? [];
}
